package testsupport

import (
	"io"
	"net"
	"net/url"
	"sync"

	"github.com/stretchr/testify/require"
)

// RedisProxy forwards TCP connections to Redis, and can simulate an outage for the nodes behind it.
type RedisProxy struct {
	// URL is the REDIS_URL of a node that uses the proxy.
	URL string

	mutex       sync.Mutex
	isDown      bool
	connections []net.Conn
}

// StartRedisProxy starts a proxy on a loopback port.
func (b *Backend) StartRedisProxy() *RedisProxy {
	listener := b.listen()
	redisURL, err := url.Parse(b.Sandbox.RedisURL)
	require.NoError(b.t, err)
	redisURL.Host = listener.Addr().String()

	proxy := &RedisProxy{URL: redisURL.String()}
	b.t.Cleanup(func() {
		_ = listener.Close()
		proxy.SetDown(true)
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forward(client, b.Redis.Options().Addr)
		}
	}()
	return proxy
}

// SetDown drops the open connections. New ones are dropped too while isDown is true.
func (p *RedisProxy) SetDown(isDown bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = isDown
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}

func (p *RedisProxy) forward(client net.Conn, address string) {
	defer client.Close()
	p.mutex.Lock()
	isDown := p.isDown
	p.connections = append(p.connections, client)
	p.mutex.Unlock()
	if isDown {
		return
	}

	upstream, err := net.Dial("tcp", address)
	if err != nil {
		return
	}
	defer upstream.Close()
	go func() { _, _ = io.Copy(client, upstream) }()
	_, _ = io.Copy(upstream, client)
}
