package event

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestLineBreakInPayloadStaysInItsEnvelope(t *testing.T) {
	topic := ChannelTopic(uuid.New())
	lines, err := encodeEvent([]Topic{topic}, Typing, "first\nsecond line")
	require.NoError(t, err)

	envelopes, err := decodeEnvelopes(lines)

	require.NoError(t, err)
	assert.Equal(t, []Envelope{{Topic: topic, Arguments: `["typing","first\nsecond line"]`}}, envelopes)
}
