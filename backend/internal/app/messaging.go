package app

import (
	"fivestack/backend/internal/attachment"
	"fivestack/backend/internal/message"
	"fivestack/backend/internal/unread"
)

type (
	attachmentHandler = attachment.Handler
	messageHandler    = message.Handler
	unreadHandler     = unread.Handler
)

// messagingHandlers implements the routes of messages, their files and their read state.
type messagingHandlers struct {
	attachmentHandler
	messageHandler
	unreadHandler
}

func (n *node) wireMessaging(shared sharedServices) messagingHandlers {
	rates := n.Config.RateLimits
	var routes messagingHandlers
	routes.attachmentHandler.Service = &attachment.Service{
		DB: n.db, Clock: n.Clock, Permissions: shared.permissions, Bucket: shared.bucket, URLKey: shared.keys.AttachmentURL,
		UploadLimiter: shared.limits.NewLimiter("attachment-upload", rates.AttachmentUpload),
	}
	routes.attachmentHandler.Service.RegisterTasks(shared.tasks)

	routes.messageHandler.Service = &message.Service{
		DB:              n.db,
		Clock:           n.Clock,
		Events:          shared.events,
		Tasks:           shared.tasks,
		Permissions:     shared.permissions,
		Attachments:     routes.attachmentHandler.Service,
		Notifications:   shared.notifications,
		Logger:          n.Logger,
		Batches:         message.NewSendBatches(n.db),
		SendLimiter:     shared.limits.NewLimiter("message-send", rates.MessageSend),
		EditLimiter:     shared.limits.NewLimiter("message-edit", rates.MessageEdit),
		TypingLimiter:   shared.limits.NewLimiter("typing", rates.Typing),
		ReactionLimiter: shared.limits.NewLimiter("reaction", rates.Reaction),
		SearchLimiter:   shared.limits.NewLimiter("search", rates.Search),
	}
	routes.messageHandler.RegisterEvents(shared.hub)
	routes.messageHandler.Service.RegisterTasks(shared.tasks)

	routes.unreadHandler.Service = &unread.Service{
		DB: n.db, Events: shared.events, Permissions: shared.permissions,
		UpdateLimiter: shared.limits.NewLimiter("read-state-update", rates.ReadStateUpdate),
	}
	return routes
}
