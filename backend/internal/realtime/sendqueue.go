package realtime

import "sync"

// maxQueuedBytes limits the frames that wait for one connection's writer. A client that falls
// further behind is disconnected, and refetches when it reconnects.
const maxQueuedBytes = 1 << 20

// sendQueue is a bounded queue whose producers never block.
type sendQueue struct {
	// ready has a value when frames may be waiting.
	ready chan struct{}

	mutex     sync.Mutex
	frames    [][]byte
	byteCount int
}

func newSendQueue() *sendQueue {
	return &sendQueue{ready: make(chan struct{}, 1)}
}

// push appends frame, which connections share and must not modify. It returns false on overflow,
// and for every later frame, so that a client never receives events after a gap.
func (q *sendQueue) push(frame []byte) bool {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.byteCount += len(frame)
	if q.byteCount > maxQueuedBytes {
		return false
	}
	q.frames = append(q.frames, frame)
	select {
	case q.ready <- struct{}{}:
	default:
	}
	return true
}

// drain removes and returns all frames.
func (q *sendQueue) drain() [][]byte {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	frames := q.frames
	q.frames = nil
	if q.byteCount <= maxQueuedBytes {
		q.byteCount = 0
	}
	return frames
}
