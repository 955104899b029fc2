package app_test

import "fivestack/backend/internal/testsupport"

var safetyRoutes = routeGroup{
	rules:   map[string]routeRule{},
	prepare: func(testsupport.Community) ([]string, map[string]any) { return nil, nil },
}
