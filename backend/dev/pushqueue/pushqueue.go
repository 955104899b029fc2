// Package pushqueue is the stand-in for a push vendor. It holds notifications until the device's
// fake gateway collects them.
package pushqueue

import (
	"context"
	"sync"

	"fivestack/backend/internal/api"
)

// Queue implements push.Sender. The zero value is ready to use.
type Queue struct {
	mutex   sync.Mutex
	byToken map[string][]api.Notification
}

// Send queues notification for the device of token.
func (q *Queue) Send(_ context.Context, token string, notification api.Notification) error {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if q.byToken == nil {
		q.byToken = map[string][]api.Notification{}
	}
	q.byToken[token] = append(q.byToken[token], notification)
	return nil
}

// Drain removes and returns the notifications of token, oldest first.
func (q *Queue) Drain(token string) []api.Notification {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	notifications := append([]api.Notification{}, q.byToken[token]...)
	delete(q.byToken, token)
	return notifications
}
