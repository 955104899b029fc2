package realtime

import (
	"bytes"
	"encoding/json"
	"errors"
	"strconv"
)

// A frame holds one packet. Its first character is the Engine.IO type; type 4 (message) is
// followed by the Socket.IO type.
const (
	frameOpen         = "0"
	frameClose        = "1"
	framePing         = "2"
	framePong         = "3"
	frameConnect      = "40"
	frameDisconnect   = "41"
	frameEvent        = "42"
	frameAck          = "43"
	frameConnectError = "44"

	defaultNamespace = "/"
)

// packet is a frame that a client may send.
type packet struct {
	frameType string
	namespace string
	// ackID is empty when the client expects no acknowledgement.
	ackID     string
	eventName string
	// payload is the auth object of a CONNECT or the first argument of an EVENT. It can be empty.
	payload json.RawMessage
}

// parsePacket parses a client's text frame. The backend requests no acknowledgements and accepts
// no binary attachments, so those packet types are errors.
func parsePacket(frame []byte) (packet, error) {
	if text := string(frame); text == framePong || text == frameClose {
		return packet{frameType: text}, nil
	}
	if len(frame) < len(frameConnect) {
		return packet{}, errors.New("unsupported packet type")
	}

	parsed := packet{frameType: string(frame[:len(frameConnect)]), namespace: defaultNamespace}
	body := frame[len(frameConnect):]
	if bytes.HasPrefix(body, []byte("/")) {
		var namespace []byte
		namespace, body, _ = bytes.Cut(body, []byte(","))
		parsed.namespace = string(namespace)
	}

	switch parsed.frameType {
	case frameConnect:
		if len(body) > 0 && (body[0] != '{' || !json.Valid(body)) {
			return packet{}, errors.New("CONNECT payload is not a JSON object")
		}
		parsed.payload = body
		return parsed, nil
	case frameDisconnect:
		if len(body) > 0 {
			return packet{}, errors.New("DISCONNECT has a payload")
		}
		return parsed, nil
	case frameEvent:
		return parseEvent(parsed, body)
	default:
		return packet{}, errors.New("unsupported packet type")
	}
}

func parseEvent(parsed packet, body []byte) (packet, error) {
	array := bytes.TrimLeft(body, "0123456789")
	parsed.ackID = string(body[:len(body)-len(array)])
	if _, err := strconv.ParseUint(parsed.ackID, 10, 64); errors.Is(err, strconv.ErrRange) {
		return packet{}, errors.New("EVENT ack id exceeds 64 bits")
	}

	var arguments []json.RawMessage
	if json.Unmarshal(array, &arguments) != nil || len(arguments) == 0 {
		return packet{}, errors.New("EVENT payload is not a non-empty JSON array")
	}
	if json.Unmarshal(arguments[0], &parsed.eventName) != nil || parsed.eventName == "" {
		return packet{}, errors.New("EVENT name is not a non-empty string")
	}
	if len(arguments) > 1 {
		parsed.payload = arguments[1]
	}
	return parsed, nil
}
