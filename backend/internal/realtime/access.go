package realtime

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
)

const accessLoadTimeout = 5 * time.Second

// access is what a set of connections may receive.
type access struct {
	callersBySession map[uuid.UUID]api.Caller
	topicsByUser     map[uuid.UUID][]event.Topic
	err              error
}

func (h *Hub) reloadAccess(ctx context.Context, connections []*connection) {
	if len(connections) > 0 {
		h.applyAccess(ctx, connections, h.loadAccess(ctx, connections))
	}
}

// loadAccess runs the same number of queries for any number of connections.
func (h *Hub) loadAccess(ctx context.Context, connections []*connection) access {
	ctx, cancel := context.WithTimeout(ctx, accessLoadTimeout)
	defer cancel()

	var sessionIDs, userIDs []uuid.UUID
	for _, c := range connections {
		caller := c.caller.Load()
		sessionIDs = append(sessionIDs, caller.SessionID)
		userIDs = append(userIDs, caller.UserID)
	}
	callers, err := h.sessions.ResolveSessions(ctx, sessionIDs)
	if err != nil {
		return access{err: err}
	}
	topicsByUser, err := h.topics.ResolveTopics(ctx, userIDs)
	if err != nil {
		return access{err: err}
	}
	return access{callersBySession: callers, topicsByUser: topicsByUser}
}

// applyAccess replaces the caller and the topics of connections. It closes a connection whose
// session has ended or whose access could not be loaded.
func (h *Hub) applyAccess(ctx context.Context, connections []*connection, loaded access) {
	reason := closeSessionEnded
	if loaded.err != nil {
		h.logger.ErrorContext(ctx, "access not loaded; closing sockets", "count", len(connections), "error", loaded.err)
		reason = closeUnavailable
	}
	for _, c := range connections {
		caller, isActive := loaded.callersBySession[c.caller.Load().SessionID]
		if !isActive {
			h.registry.subscribe(c, nil)
			c.close(reason)
			continue
		}
		c.caller.Store(&caller)
		ownTopics := []event.Topic{event.SessionTopic(caller.SessionID), event.UserTopic(caller.UserID)}
		h.registry.subscribe(c, slices.Concat(ownTopics, loaded.topicsByUser[caller.UserID]))
	}
}
