package app

import (
	"fivestack/backend/internal/auth"
	"fivestack/backend/internal/bot"
	"fivestack/backend/internal/bot/template"
	"fivestack/backend/internal/ratelimit"
)

type botHandler = bot.Handler

// botHandlers implements the routes of bots, flows and interactions.
type botHandlers struct {
	botHandler
}

// newAuthenticator adds bot tokens to the access tokens of users.
func (n *node) newAuthenticator(users *auth.Service) *bot.Authenticator {
	limits := ratelimit.NewStore(n.redis, n.Config.RedisKeyPrefix, n.Clock)
	return &bot.Authenticator{
		Users: users, DB: n.db, Clock: n.Clock, RequestLimiter: limits.NewLimiter("bot-request", n.Config.Bots.BotRequestRate),
	}
}

func (n *node) wireBots(shared sharedServices, wired *features) error {
	settings, routes := n.Config.Bots, &wired.routes
	bots := &bot.Service{
		Runner:             shared.changes,
		Tasks:              shared.tasks,
		Logger:             n.Logger,
		Messages:           routes.messageHandler.Service,
		Roles:              routes.roleHandler.Service,
		Moderation:         routes.moderationHandler.Service,
		Templates:          template.Load(n.Config.PublicURL),
		RunTimeout:         settings.FlowRunTimeout,
		CreateLimiter:      shared.limits.NewLimiter("bot-create", settings.BotCreateRate),
		EditLimiter:        shared.limits.NewLimiter("bot-edit", settings.BotEditRate),
		InteractionLimiter: shared.limits.NewLimiter("interaction", settings.InteractRate),
	}
	bots.RegisterTasks(shared.tasks)
	routes.botHandler.Service = bots
	routes.messageHandler.Service.OnKeywordCandidate = bots.EnqueueMessage
	routes.serverHandler.Service.OnJoin = bots.EnqueueJoin
	return nil
}
