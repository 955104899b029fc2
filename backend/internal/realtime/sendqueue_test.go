package realtime

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestDrainFreesCapacity(t *testing.T) {
	queue := newSendQueue()
	require.True(t, queue.push(make([]byte, maxQueuedBytes)))

	queue.drain()

	assert.True(t, queue.push([]byte("next")))
}

func TestNoFrameFollowsOverflow(t *testing.T) {
	queue := newSendQueue()
	require.False(t, queue.push(make([]byte, maxQueuedBytes+1)))

	queue.drain()

	assert.False(t, queue.push([]byte("after the gap")))
}
