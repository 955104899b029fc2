package realtime

import (
	"maps"
	"slices"
	"sync"

	"fivestack/backend/internal/event"
)

// registry holds a node's connections and their subscriptions.
type registry struct {
	mutex sync.Mutex
	// isOpen is true while the node receives events from Redis.
	isOpen      bool
	topics      map[*connection][]event.Topic
	subscribers map[event.Topic]map[*connection]struct{}
	// active counts the connections between add and remove.
	active sync.WaitGroup
}

func newRegistry() *registry {
	return &registry{
		topics:      map[*connection][]event.Topic{},
		subscribers: map[event.Topic]map[*connection]struct{}{},
	}
}

func (r *registry) open() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.isOpen = true
}

// close closes every connection and refuses new ones until the next call of open.
func (r *registry) close() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.isOpen = false
	for c := range r.topics {
		c.close(closeUnavailable)
		r.clearTopics(c)
	}
}

func (r *registry) acceptsConnections() bool {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.isOpen
}

// add registers c without topics. It returns false when the registry is closed.
func (r *registry) add(c *connection) bool {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.isOpen {
		r.topics[c] = nil
		r.active.Add(1)
	}
	return r.isOpen
}

func (r *registry) remove(c *connection) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.clearTopics(c)
	delete(r.topics, c)
	r.active.Done()
}

// subscribe replaces the topics of c, unless c has closed.
func (r *registry) subscribe(c *connection, topics []event.Topic) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.clearTopics(c)
	if c.isClosed() {
		return
	}
	r.topics[c] = topics
	for _, topic := range topics {
		if r.subscribers[topic] == nil {
			r.subscribers[topic] = map[*connection]struct{}{}
		}
		r.subscribers[topic][c] = struct{}{}
	}
}

func (r *registry) listSubscribers(topic event.Topic) []*connection {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.AppendSeq(make([]*connection, 0, len(r.subscribers[topic])), maps.Keys(r.subscribers[topic]))
}

func (r *registry) isSubscribed(c *connection, topic event.Topic) bool {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	_, isSubscribed := r.subscribers[topic][c]
	return isSubscribed
}

// clearTopics requires the mutex.
func (r *registry) clearTopics(c *connection) {
	topics, isRegistered := r.topics[c]
	if !isRegistered {
		return
	}
	for _, topic := range topics {
		delete(r.subscribers[topic], c)
		if len(r.subscribers[topic]) == 0 {
			delete(r.subscribers, topic)
		}
	}
	r.topics[c] = nil
}
