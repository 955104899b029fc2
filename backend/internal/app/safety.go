package app

import (
	"fivestack/backend/internal/report"
	"fivestack/backend/internal/safetyconsole"
)

type reportHandler = report.Handler

// safetyHandlers implements the routes of reports.
type safetyHandlers struct {
	reportHandler
}

func (n *node) wireSafety(shared sharedServices, wired *features) {
	routes := &wired.routes
	routes.reportHandler.Service = &report.Service{
		DB: n.db, Clock: n.Clock, Permissions: shared.permissions,
		CreateLimiter: shared.limits.NewLimiter("report-create", n.Config.Safety.ReportCreate),
	}

	reviews := &safetyconsole.Service{
		DB: n.db, Clock: n.Clock, Events: shared.events, Tasks: shared.tasks,
		Messages: routes.messageHandler.Service, Users: routes.userHandler.Service,
		Servers: routes.serverHandler.Service, Icons: routes.serverHandler.Service.GetIconStore(),
		DisconnectBots: routes.botHandler.Service.DisconnectOwned,
	}
	reviews.RegisterTasks(shared.tasks)
	console := &safetyconsole.Console{
		Service: reviews, Sessions: wired.sessions, Bucket: shared.bucket, Logger: n.Logger,
		IsSecure: n.Config.PublicURL.Scheme == "https",
	}
	wired.pages[safetyconsole.Path] = console.NewRouter()
}
