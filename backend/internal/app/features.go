package app

import (
	"errors"
	"net/http"

	"fivestack/backend/internal/admin"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/audit"
	"fivestack/backend/internal/auth"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/mail"
	"fivestack/backend/internal/matchmaking"
	"fivestack/backend/internal/permission"
	"fivestack/backend/internal/push"
	"fivestack/backend/internal/quest"
	"fivestack/backend/internal/ratelimit"
	"fivestack/backend/internal/realtime"
	"fivestack/backend/internal/server"
	"fivestack/backend/internal/shop"
	"fivestack/backend/internal/storage"
	"fivestack/backend/internal/task"
	"fivestack/backend/internal/user"
	"fivestack/backend/internal/voice"
)

// The aliases give the embedded handlers distinct field names.
type (
	auditHandler       = audit.Handler
	authHandler        = auth.Handler
	serverHandler      = server.Handler
	userHandler        = user.Handler
	voiceHandler       = voice.Handler
	matchmakingHandler = matchmaking.Handler
	pushHandler        = push.Handler
	questHandler       = quest.Handler
	shopHandler        = shop.Handler
)

// handlers implements every route of the OpenAPI document.
type handlers struct {
	auditHandler
	authHandler
	serverHandler
	userHandler
	voiceHandler
	matchmakingHandler
	pushHandler
	questHandler
	shopHandler
	configHandler
	communityHandlers
	messagingHandlers
	socialHandlers
	accountHandlers
	botHandlers
	safetyHandlers
}

type features struct {
	routes   handlers
	sessions *auth.Service
	hub      *realtime.Hub
	tasks    *task.Queue
	// pages holds the handlers of HTML pages by the path at which they are mounted.
	pages map[string]http.Handler
}

type sharedServices struct {
	events        *event.Bus
	tasks         *task.Queue
	hub           *realtime.Hub
	limits        *ratelimit.Store
	permissions   *permission.Service
	notifications *push.Service
	changes       *admin.Runner
	bucket        *storage.Bucket
	keys          auth.Keys
	mailer        *mail.Sender
}

// wireFeatures creates each feature's service and registers its routes, events and tasks.
func (n *node) wireFeatures() (features, error) {
	keyPrefix, rates := n.Config.RedisKeyPrefix, n.Config.RateLimits
	events := event.NewBus(n.redis, keyPrefix, n.Logger)
	tasks := task.NewQueue(n.redis, keyPrefix, n.Logger)
	limits := ratelimit.NewStore(n.redis, keyPrefix, n.Clock)
	permissions := permission.NewService(n.db, n.Clock)
	mailer, err := mail.NewSender(n.Config.SMTP)
	if err != nil {
		return features{}, err
	}
	keys, err := auth.DeriveKeys(n.Config.TokenSecret)
	if err != nil {
		return features{}, err
	}

	bucket, err := storage.NewBucket(n.Config.S3, tasks)
	if err != nil {
		return features{}, err
	}
	changes := &admin.Runner{
		DB:          n.db,
		Clock:       n.Clock,
		Events:      events,
		Permissions: permissions,
		Limiter:     limits.NewLimiter("server-change", rates.ServerChange),
	}

	var routes handlers
	sessions := &auth.Service{
		DB:               n.db,
		Clock:            n.Clock,
		Events:           events,
		Tasks:            tasks,
		Mailer:           mailer,
		Keys:             keys,
		CodeEmailLimiter: limits.NewLimiter("code-email", rates.CodePerEmail),
		CodeIPLimiter:    limits.NewLimiter("code-ip", rates.CodePerIP),
		VerifyIPLimiter:  limits.NewLimiter("verify-ip", rates.VerifyPerIP),
		ConvertAccount:   user.ConvertAccount,
	}
	routes.authHandler.Service = sessions
	sessions.RegisterTasks(tasks)

	hub := realtime.NewHub(realtime.Options{
		Settings: n.Config.Socket,
		Spec:     n.spec,
		Events:   events,
		Sessions: n.newAuthenticator(sessions),
		Topics:   permissions,
		Logger:   n.Logger,
		Metrics:  n.metrics,
	})

	routes.auditHandler.Service = &audit.Service{DB: n.db, Clock: n.Clock, Permissions: permissions}
	routes.auditHandler.Service.RegisterTasks(tasks)

	routes.userHandler.Service = &user.Service{
		DB:          n.db,
		Events:      events,
		EditLimiter: limits.NewLimiter("account-edit", rates.AccountEdit),
	}

	routes.serverHandler.Service = &server.Service{
		DB:                  n.db,
		Clock:               n.Clock,
		Events:              events,
		Permissions:         permissions,
		PublicURL:           n.Config.PublicURL,
		CreateLimiter:       limits.NewLimiter("server-create", rates.ServerCreate),
		InviteCreateLimiter: limits.NewLimiter("invite-create", rates.InviteCreate),
		InviteLookupLimiter: limits.NewLimiter("invite-lookup", rates.InviteLookup),
		IconUploadLimiter:   limits.NewLimiter("icon-upload", rates.IconUpload),
		Changes:             changes,
		Bucket:              bucket,
	}
	routes.communityHandlers = n.wireCommunity(changes, routes.serverHandler.Service, limits)

	notifications := &push.Service{DB: n.db, Clock: n.Clock, Events: events, Tasks: tasks, Sender: n.PushSender, Logger: n.Logger}
	routes.pushHandler.Service = notifications
	notifications.RegisterTasks(tasks)
	routes.config = api.BackendConfig{IsPushConfigured: n.PushSender != nil}

	quests := &quest.Service{DB: n.db, Clock: n.Clock, Events: events}
	routes.questHandler.Service = quests

	routes.shopHandler.Service = &shop.Service{
		DB: n.db, Clock: n.Clock, Events: events, ConvertAccount: user.ConvertAccount,
		EquipLimiter: limits.NewLimiter("account-edit", rates.AccountEdit),
	}

	routes.matchmakingHandler.Service = &matchmaking.Service{
		DB: n.db, Clock: n.Clock, Events: events, Notifications: notifications, Quests: quests,
		QueueLimiter: limits.NewLimiter("queue-join", rates.QueueJoin),
	}
	routes.matchmakingHandler.Service.RegisterTasks(tasks)

	routes.voiceHandler.Service = &voice.Service{
		Quests:        quests,
		DB:            n.db,
		Clock:         n.Clock,
		Events:        events,
		Permissions:   permissions,
		Sessions:      sessions,
		TURN:          n.Config.TURN,
		JoinLimiter:   limits.NewLimiter("voice-join", rates.VoiceJoin),
		UpdateLimiter: limits.NewLimiter("voice-update", rates.VoiceUpdate),
		SignalLimiter: limits.NewLimiter("voice-signal", rates.VoiceSignal),
		VolumeLimiter: limits.NewLimiter("voice-volume", rates.VoiceVolume),
	}
	routes.voiceHandler.RegisterEvents(hub)
	routes.voiceHandler.Service.RegisterTasks(tasks)
	events.OnAccessChange(routes.voiceHandler.Service.ReviseAccess)

	shared := sharedServices{
		events: events, tasks: tasks, hub: hub, limits: limits, permissions: permissions, notifications: notifications,
		changes: changes, bucket: bucket, keys: keys, mailer: mailer,
	}
	routes.messagingHandlers = n.wireMessaging(shared)
	routes.socialHandlers = n.wireSocial(shared, routes.messageHandler.Service, routes.voiceHandler.Service)

	wired := features{routes: routes, sessions: sessions, hub: hub, tasks: tasks, pages: map[string]http.Handler{}}
	err = errors.Join(n.wireBots(shared, &wired), n.wireAccounts(shared, &wired))
	n.wireSafety(shared, &wired)
	return wired, err
}
