package realtime

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestDrainFreesCapacity(t *testing.T) {
	var queue sendQueue
	require.Equal(t, 1, queue.push(make([]byte, maxQueuedBytes)))

	queue.drain()

	assert.Equal(t, 1, queue.push([]byte("next")))
}

func TestNoFrameFollowsOverflow(t *testing.T) {
	var queue sendQueue
	require.Zero(t, queue.push(make([]byte, maxQueuedBytes+1)))

	queue.drain()

	assert.Zero(t, queue.push([]byte("after the gap")))
}

func TestQueueHasOneWriterAtATime(t *testing.T) {
	var queue sendQueue
	queue.push([]byte("first"))
	require.True(t, queue.claimWriter())
	queue.drain()

	queue.push([]byte("during the write"))

	assert.False(t, queue.claimWriter())
}
