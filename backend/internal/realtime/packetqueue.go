package realtime

import (
	"slices"
	"sync"
)

// maxPendingPackets limits the packets of one connection that wait for their handler. Joining a
// full voice room sends an offer and several candidates to each participant at once.
const maxPendingPackets = 64

// packetQueue holds the packet that is being handled, followed by those that wait.
type packetQueue struct {
	mutex   sync.Mutex
	packets []packet
}

// push appends received and returns the length of the queue, or 0 when the queue is full.
func (q *packetQueue) push(received packet) int {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if len(q.packets) > maxPendingPackets {
		return 0
	}
	q.packets = append(q.packets, received)
	return len(q.packets)
}

// advance removes the first packet and returns the next.
func (q *packetQueue) advance() (next packet, exists bool) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if q.packets = slices.Delete(q.packets, 0, 1); len(q.packets) == 0 {
		q.packets = nil
		return packet{}, false
	}
	return q.packets[0], true
}
