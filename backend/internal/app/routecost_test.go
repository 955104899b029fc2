package app_test

import (
	"cmp"
	"encoding/json"
	"flag"
	"maps"
	"net/http"
	"os"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/config"
	"fivestack/backend/internal/testsupport"
)

const readRepeatCount = 5

var (
	reportPath     = flag.String("route-report", "", "use the full data size and write each route's cost to this file")
	requestPattern = regexp.MustCompile(`msg=request .* duration=(\S+) queryCount=(\d+)\n$`)

	// These remove what other routes need, so they run last and in this order.
	destructiveOperationIDs = []string{
		"deleteChannel", "kickMember", "banUsers", "unbanUser", "blockUser", "unblockUser", "transferServer", "leaveServer",
		"deleteServer", "deleteAccount",
	}
)

type routeCost struct {
	// Error is empty unless every caller was refused.
	Error        api.ErrorCode `json:"error,omitempty"`
	QueryCount   int           `json:"queryCount"`
	Milliseconds float64       `json:"milliseconds"`
}

func TestNoQueryCountGrowsWithData(t *testing.T) {
	sizes := map[string]dataSize{"small": smallData, "large": mediumData}
	if *reportPath != "" {
		sizes["large"] = largeData
	}
	costs := map[string]map[string]routeCost{}
	for name, size := range sizes {
		// The outer subtest waits for the inner one, which the fixture makes parallel.
		t.Run(name, func(t *testing.T) {
			t.Run("routes", func(t *testing.T) { costs[name] = measureRoutes(t, size) })
		})
	}

	if *reportPath != "" {
		report, err := json.Marshal(costs)
		require.NoError(t, err)
		require.NoError(t, os.WriteFile(*reportPath, report, 0o600))
	}
	for operationID, small := range costs["small"] {
		large := costs["large"][operationID]
		assert.Equal(t, small.Error, large.Error, operationID)
		assert.LessOrEqual(t, large.QueryCount, small.QueryCount, operationID)
	}
}

func measureRoutes(t *testing.T, size dataSize) map[string]routeCost {
	f := startRouteFixture(t)
	f.insertData(size)
	node := f.StartNode(listRaisedRateLimits(t)...)
	costs := map[string]routeCost{}
	for _, r := range listRoutesByDestructiveness(t) {
		fixture, callers := f, []*testsupport.Client{f.Owner, f.Member}
		switch r.operationID {
		case "redeemInvite":
			callers = []*testsupport.Client{f.Outsider}
		case "transferServer":
			fixture.body = maps.Clone(f.body)
			fixture.body["userId"] = f.Member.Account.ID
		}
		for _, caller := range callers {
			if costs[r.operationID] = fixture.measureRoute(t, node, caller, r); costs[r.operationID].Error == "" {
				break
			}
		}
	}
	return costs
}

// measureRoute returns the median of several reads, or the cost of one write.
func (f routeFixture) measureRoute(t *testing.T, node *testsupport.Node, caller *testsupport.Client, r route) routeCost {
	costs := make([]routeCost, 1)
	if r.method == http.MethodGet {
		costs = make([]routeCost, readRepeatCount)
	}
	for index := range costs {
		logLength := len(node.GetLog())
		for code := range testsupport.CountOutcomes([]testsupport.Response{f.send(caller.WithNode(node), r)}) {
			costs[index].Error = code
		}
		var fields []string
		f.WaitUntil(r.operationID+" is logged", func() bool {
			for line := range strings.Lines(node.GetLog()[logLength:]) {
				if fields = requestPattern.FindStringSubmatch(line); fields != nil {
					return true
				}
			}
			return false
		})
		duration, err := time.ParseDuration(fields[1])
		require.NoError(t, err)
		costs[index].Milliseconds = float64(duration.Microseconds()) / 1000
		costs[index].QueryCount, _ = strconv.Atoi(fields[2]) // The pattern matches only digits.
	}
	slices.SortFunc(costs, func(a, b routeCost) int { return cmp.Compare(a.Milliseconds, b.Milliseconds) })
	return costs[len(costs)/2]
}

// listRoutesByDestructiveness orders reads, then writes, then deletions, children before parents.
func listRoutesByDestructiveness(t *testing.T) []route {
	methods := []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete}
	routes := listRoutes(t)
	slices.SortStableFunc(routes, func(a, b route) int {
		return cmp.Or(
			slices.Index(destructiveOperationIDs, a.operationID)-slices.Index(destructiveOperationIDs, b.operationID),
			slices.Index(methods, a.method)-slices.Index(methods, b.method),
			len(b.path)-len(a.path),
		)
	})
	return routes
}

func listRaisedRateLimits(t *testing.T) []string {
	fields, err := env.GetFieldParams(&config.Config{})
	require.NoError(t, err)
	var settings []string
	for _, field := range fields {
		if strings.HasPrefix(field.Key, "RATE_LIMIT_") {
			settings = append(settings, field.Key+"=1000/1s")
		}
	}
	return settings
}
