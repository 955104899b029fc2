package realtime

import (
	"bytes"
	"encoding/json"
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var validFrames = map[string]packet{
	`1`:                    {frameType: frameClose},
	`3`:                    {frameType: framePong},
	`40`:                   {frameType: frameConnect, namespace: "/", payload: []byte{}},
	`40{"token":"a"}`:      {frameType: frameConnect, namespace: "/", payload: []byte(`{"token":"a"}`)},
	`40/admin,{}`:          {frameType: frameConnect, namespace: "/admin", payload: []byte(`{}`)},
	`40/admin`:             {frameType: frameConnect, namespace: "/admin"},
	`41`:                   {frameType: frameDisconnect, namespace: "/"},
	`42["typing"]`:         {frameType: frameEvent, namespace: "/", eventName: "typing"},
	`420["typing",{},"b"]`: {frameType: frameEvent, namespace: "/", ackID: "0", eventName: "typing", payload: []byte(`{}`)},
}

var malformedFrames = []string{
	``, `4`, `9`, `abc`, `3probe`, `4abc`, `40"token"`, `40{`, `41{}`, `42`, `42{}`, `42[]`, `42[1]`, `42[null]`,
	`42abc["typing"]`, `42["typing"`, `4299999999999999999999["typing"]`, `430[]`, `451-["typing",{}]`,
}

func TestParsePacketAcceptsValidFrames(t *testing.T) {
	for frame, expected := range validFrames {
		parsed, err := parsePacket([]byte(frame))

		require.NoError(t, err, frame)
		assert.Equal(t, expected, parsed, frame)
	}
}

func TestParsePacketRejectsMalformedFrames(t *testing.T) {
	for _, frame := range malformedFrames {
		_, err := parsePacket([]byte(frame))

		assert.Error(t, err, frame)
	}
}

func FuzzParsePacket(f *testing.F) {
	for _, frame := range slices.Concat(slices.Sorted(maps.Keys(validFrames)), malformedFrames) {
		f.Add([]byte(frame))
	}
	f.Fuzz(func(t *testing.T, frame []byte) {
		parsed, err := parsePacket(frame)
		if err != nil {
			const maxCloseReasonBytes = 123 // The error becomes the reason of a close frame.
			require.LessOrEqual(t, len(err.Error()), maxCloseReasonBytes)
			return
		}
		require.True(t, bytes.HasPrefix(frame, []byte(parsed.frameType)))
		require.Regexp(t, `^[0-9]*$`, parsed.ackID)
		require.Equal(t, parsed.frameType == frameEvent, parsed.eventName != "")
		require.True(t, len(parsed.payload) == 0 || json.Valid(parsed.payload))
	})
}
