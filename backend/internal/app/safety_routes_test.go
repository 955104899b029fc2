package app_test

import "fivestack/backend/internal/testsupport"

var safetyRoutes = routeGroup{
	rules: map[string]routeRule{
		"listReports":  openToUsers,
		"createReport": openToMembers,
	},
	prepare: func(c testsupport.Community) ([]string, map[string]any) {
		return nil, map[string]any{"targetType": "server", "targetId": c.Server.ID}
	},
}
