// Package relay is the development stand-in for coturn, with the same credential scheme.
package relay

import (
	"errors"
	"fmt"
	"net"

	"github.com/pion/turn/v5"
)

// Server is a running TURN server.
type Server struct {
	*turn.Server
	// URLs are the values of the TURN_URLS setting.
	URLs []string
}

// Start listens on address for TCP, which adb can forward, and on the same port for UDP. It relays
// only to its own IP address, that is, between its clients.
func Start(address *net.TCPAddr, secret string) (*Server, error) {
	listener, err := net.ListenTCP("tcp4", address)
	if err != nil {
		return nil, fmt.Errorf("TURN stand-in: %w", err)
	}
	boundAddress := listener.Addr().String()
	packetConn, err := net.ListenPacket("udp4", boundAddress)
	if err != nil {
		return nil, errors.Join(fmt.Errorf("TURN stand-in: %w", err), listener.Close())
	}

	generator := &turn.RelayAddressGeneratorStatic{RelayAddress: address.IP, Address: address.IP.String()}
	isPeerAllowed := func(_ net.Addr, peerIP net.IP) bool { return peerIP.Equal(address.IP) }
	server, err := turn.NewServer(turn.ServerConfig{
		Realm:       "fivestack",
		AuthHandler: turn.LongTermTURNRESTAuthHandler(secret, nil),
		PacketConnConfigs: []turn.PacketConnConfig{
			{PacketConn: packetConn, RelayAddressGenerator: generator, PermissionHandler: isPeerAllowed},
		},
		ListenerConfigs: []turn.ListenerConfig{
			{Listener: listener, RelayAddressGenerator: generator, PermissionHandler: isPeerAllowed},
		},
	})
	if err != nil {
		return nil, fmt.Errorf("TURN stand-in: %w", err)
	}
	turnURL := "turn:" + boundAddress
	return &Server{Server: server, URLs: []string{turnURL + "?transport=udp", turnURL + "?transport=tcp"}}, nil
}
