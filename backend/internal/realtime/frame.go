package realtime

import (
	"encoding/binary"
	"math"
	"slices"
)

// The header of a frame, from RFC 6455, section 5.2.
const (
	finalBit        = 0x80
	maxShortLength  = 125
	has16BitLength  = 126
	has64BitLength  = 127
	maxHeaderLength = 10
)

// appendFrame appends a WebSocket frame whose payload is prefix and body. A server's frames are
// not masked, so every connection can write the same bytes.
func appendFrame(frames []byte, opcode byte, prefix, body string) []byte {
	length := len(prefix) + len(body)
	frames = append(slices.Grow(frames, maxHeaderLength+length), finalBit|opcode)
	switch {
	case length <= maxShortLength:
		frames = append(frames, byte(length))
	case length <= math.MaxUint16:
		frames = binary.BigEndian.AppendUint16(append(frames, has16BitLength), uint16(length))
	default:
		frames = binary.BigEndian.AppendUint64(append(frames, has64BitLength), uint64(length))
	}
	return append(append(frames, prefix...), body...)
}
