package app_test

import "fivestack/backend/internal/testsupport"

var botRoutes = routeGroup{
	rules:   map[string]routeRule{},
	prepare: func(testsupport.Community) ([]string, map[string]any) { return nil, nil },
}
