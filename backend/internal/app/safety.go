package app

import (
	"fivestack/backend/internal/report"
)

type reportHandler = report.Handler

// safetyHandlers implements the routes of reports.
type safetyHandlers struct {
	reportHandler
}

func (n *node) wireSafety(shared sharedServices, wired *features) error {
	wired.routes.reportHandler.Service = &report.Service{
		DB: n.db, Clock: n.Clock, Permissions: shared.permissions,
		CreateLimiter: shared.limits.NewLimiter("report-create", n.Config.Safety.ReportCreate),
	}
	return nil
}
