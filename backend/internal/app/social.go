package app

import (
	"fivestack/backend/internal/call"
	"fivestack/backend/internal/dm"
	"fivestack/backend/internal/friend"
	"fivestack/backend/internal/message"
	"fivestack/backend/internal/voice"
)

type (
	callHandler   = call.Handler
	dmHandler     = dm.Handler
	friendHandler = friend.Handler
)

// socialHandlers implements the routes of friends, DMs and calls.
type socialHandlers struct {
	callHandler
	dmHandler
	friendHandler
}

func (n *node) wireSocial(shared sharedServices, messages *message.Service, rooms *voice.Service) socialHandlers {
	rates := n.Config.RateLimits
	presence := &friend.PresenceTracker{
		DB: n.db, Redis: n.redis, KeyPrefix: n.Config.RedisKeyPrefix, Clock: n.Clock, Events: shared.events,
		Limiter: shared.limits.NewLimiter("presence-update", rates.PresenceUpdate),
	}
	presence.Register(shared.hub, shared.tasks)

	calls := &call.Service{
		DB: n.db, Clock: n.Clock, Events: shared.events, Permissions: shared.permissions,
		Notifications: shared.notifications,
		StartLimiter:  shared.limits.NewLimiter("call-start", rates.CallStart),
	}
	calls.RegisterTasks(shared.tasks)
	rooms.OnDirectRoomChange = calls.Reconcile

	return socialHandlers{
		callHandler{Service: calls},
		dmHandler{Service: &dm.Service{
			DB: n.db, Clock: n.Clock, Events: shared.events, Permissions: shared.permissions, Messages: messages,
			EditLimiter: shared.limits.NewLimiter("thread-edit", rates.ThreadEdit),
		}},
		friendHandler{Service: &friend.Service{
			DB: n.db, Clock: n.Clock, Events: shared.events,
			EditLimiter: shared.limits.NewLimiter("relationship-edit", rates.RelationshipEdit),
		}},
	}
}
