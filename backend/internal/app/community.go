package app

import (
	"fivestack/backend/internal/admin"
	"fivestack/backend/internal/channel"
	"fivestack/backend/internal/member"
	"fivestack/backend/internal/moderation"
	"fivestack/backend/internal/ratelimit"
	"fivestack/backend/internal/role"
	"fivestack/backend/internal/server"
	"fivestack/backend/internal/serverimport"
	"fivestack/backend/internal/ticket"
)

type (
	channelHandler    = channel.Handler
	memberHandler     = member.Handler
	moderationHandler = moderation.Handler
	roleHandler       = role.Handler
	importHandler     = serverimport.Handler
	ticketHandler     = ticket.Handler
)

// communityHandlers implements the routes that administer a server.
type communityHandlers struct {
	channelHandler
	memberHandler
	moderationHandler
	roleHandler
	importHandler
	ticketHandler
}

func (n *node) wireCommunity(changes *admin.Runner, servers *server.Service, limits *ratelimit.Store) communityHandlers {
	rates := n.Config.RateLimits
	var routes communityHandlers
	routes.channelHandler.Service = &channel.Service{Runner: changes, Servers: servers}
	routes.memberHandler.Service = &member.Service{Runner: changes}
	routes.moderationHandler.Service = &moderation.Service{Runner: changes}
	routes.roleHandler.Service = &role.Service{Runner: changes, Servers: servers}
	routes.ticketHandler.Service = &ticket.Service{
		Runner:      changes,
		Servers:     servers,
		OpenLimiter: limits.NewLimiter("ticket-open", rates.TicketOpen),
	}
	routes.importHandler.Service = &serverimport.Service{
		DB:      n.db,
		Servers: servers,
		Source: &serverimport.Source{
			Settings:  n.Config.Templates,
			PublicURL: n.Config.PublicURL,
			Redis:     n.redis,
			KeyPrefix: n.Config.RedisKeyPrefix,
			Limiter:   limits.NewLimiter("template-fetch", rates.TemplateFetch),
		},
	}
	return routes
}
