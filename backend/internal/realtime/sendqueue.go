package realtime

import "sync"

// maxQueuedBytes limits the frames that wait for one connection's writer. A client that falls
// further behind is disconnected, and refetches when it reconnects.
const maxQueuedBytes = 1 << 20

// sendQueue is a bounded queue whose producers never block. It has at most one writer.
type sendQueue struct {
	mutex     sync.Mutex
	chunks    [][]byte
	byteCount int
	hasWriter bool
}

// push appends chunk, which connections share and must not modify, and returns the length of the
// queue. It returns 0 on overflow, and for every later chunk, so that a client never receives
// events after a gap.
func (q *sendQueue) push(chunk []byte) int {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.byteCount += len(chunk)
	if q.byteCount > maxQueuedBytes {
		return 0
	}
	q.chunks = append(q.chunks, chunk)
	return len(q.chunks)
}

// claimWriter reports whether the caller has become the writer, which must drain the queue until
// it is empty.
func (q *sendQueue) claimWriter() bool {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if q.hasWriter || len(q.chunks) == 0 {
		return false
	}
	q.hasWriter = true
	return true
}

// drain removes and returns all chunks. When it returns nil, the caller is no longer the writer.
func (q *sendQueue) drain() [][]byte {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	chunks := q.chunks
	q.chunks, q.hasWriter = nil, chunks != nil
	if q.byteCount <= maxQueuedBytes {
		q.byteCount = 0
	}
	return chunks
}
