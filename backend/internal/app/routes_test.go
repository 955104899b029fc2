package app_test

import (
	"cmp"
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/dev/templates"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/testsupport"
)

// Outcomes of a route for one kind of caller.
const (
	success   api.ErrorCode = ""
	forbidden               = api.ErrorCodeForbidden
	notFound                = api.ErrorCodeNotFound
)

type routeRule struct {
	isPublic bool
	// nonMember and unprivileged are the outcomes for a user outside the server, and for a member
	// whose only permission is viewChannel.
	nonMember, unprivileged api.ErrorCode
}

var (
	openToUsers   = routeRule{nonMember: success, unprivileged: success}
	openToMembers = routeRule{nonMember: notFound, unprivileged: success}
	privileged    = routeRule{nonMember: notFound, unprivileged: forbidden}
	notInvolved   = routeRule{nonMember: notFound, unprivileged: notFound}
)

func newPublicRule(outcome api.ErrorCode) routeRule {
	return routeRule{isPublic: true, nonMember: outcome, unprivileged: outcome}
}

// routeGroup describes the operations of a group of features.
type routeGroup struct {
	rules map[string]routeRule
	// prepare creates what the group's routes name. It returns pairs of a path parameter and its
	// value, and properties for the request body.
	prepare func(testsupport.Community) (parameters []string, body map[string]any)
	// bodies holds, by operation, the properties that conflict with the shared body.
	bodies map[string]map[string]any
}

var routeGroups = []routeGroup{accountRoutes, botRoutes, safetyRoutes}

// rulesByOperation must list every operation of the OpenAPI document.
var rulesByOperation = collectRules()

func collectRules() map[string]routeRule {
	rules := maps.Clone(coreRules)
	for _, group := range routeGroups {
		maps.Copy(rules, group.rules)
	}
	return rules
}

var coreRules = map[string]routeRule{
	"requestSignInCode": newPublicRule(success),
	"verifySignInCode":  newPublicRule(api.ErrorCodeCodeExpired),
	"refreshSession":    newPublicRule(api.ErrorCodeUnauthorized),
	"signOut":           newPublicRule(success),
	"getIcon":           newPublicRule(notFound),

	"downloadAttachment": newPublicRule(forbidden),
	"getConfig":          newPublicRule(success),

	"setPushToken":      openToUsers,
	"listGames":         openToUsers,
	"getMatchmaking":    openToUsers,
	"joinQueue":         openToUsers,
	"leaveQueue":        openToUsers,
	"listQuests":        openToUsers,
	"getShop":           openToUsers,
	"listRelationships": openToUsers,
	"removeFriend":      openToUsers,
	"addFriend":         openToUsers,
	"blockUser":         openToUsers,
	"unblockUser":       openToUsers,
	"listThreads":       openToUsers,
	"getAccount":        openToUsers,
	"updateAccount":     openToUsers,
	"listServers":       openToUsers,
	"createServer":      openToUsers,
	"previewInvite":     openToUsers,
	"setVoiceVolume":    openToUsers,
	"listNotices":       openToUsers,
	"acknowledgeNotice": openToUsers,
	"previewImport":     openToUsers,
	"importServer":      openToUsers,
	"redeemInvite":      openToUsers,
	"listReadStates":    openToUsers,

	"openThread":      {nonMember: api.ErrorCodeUserUnavailable, unprivileged: api.ErrorCodeUserUnavailable}, // After blockUser.
	"claimQuest":      {nonMember: api.ErrorCodeQuestIncomplete, unprivileged: api.ErrorCodeQuestIncomplete},
	"buyCosmetic":     {nonMember: api.ErrorCodeInsufficientTokens, unprivileged: api.ErrorCodeInsufficientTokens},
	"equipCosmetic":   {nonMember: forbidden, unprivileged: forbidden},
	"unequipCosmetic": openToUsers,
	"getMatch":        notInvolved,
	"renameGroup":     notInvolved,
	"leaveGroup":      notInvolved,
	"addGroupMembers": notInvolved,
	"startCall":       notInvolved,
	"declineCall":     notInvolved,

	"getServer":      openToMembers,
	"listInvites":    openToMembers,
	"listMessages":   openToMembers,
	"listVoiceRooms": openToMembers,
	"listMembers":    openToMembers,
	"getMember":      openToMembers,
	"leaveServer":    openToMembers,
	"openTicket":     {nonMember: notFound, unprivileged: api.ErrorCodeTicketsDisabled},
	"closeTicket":    {nonMember: notFound, unprivileged: notFound},

	"removeReaction":              openToMembers,
	"getAttachment":               openToMembers,
	"listMentionSuggestions":      openToMembers,
	"searchServer":                openToMembers,
	"searchChannel":               openToMembers,
	"getReadState":                openToMembers,
	"markRead":                    openToMembers,
	"setChannelNotificationLevel": openToMembers,
	"setServerNotificationLevel":  openToMembers,

	"addReaction":        privileged,
	"uploadAttachment":   privileged,
	"updateServer":       privileged,
	"deleteServer":       privileged,
	"transferServer":     privileged,
	"setServerIcon":      privileged,
	"deleteServerIcon":   privileged,
	"listAuditEntries":   privileged,
	"listAuditActors":    privileged,
	"createInvite":       privileged,
	"revokeInvite":       privileged,
	"sendMessage":        privileged,
	"editMessage":        privileged,
	"deleteMessage":      privileged,
	"createCategory":     privileged,
	"updateCategory":     privileged,
	"deleteCategory":     privileged,
	"createChannel":      privileged,
	"updateChannel":      privileged,
	"deleteChannel":      privileged,
	"reorderChannels":    privileged,
	"listOverrides":      privileged,
	"updateOverrides":    privileged,
	"createRole":         privileged,
	"updateRole":         privileged,
	"deleteRole":         privileged,
	"reorderRoles":       privileged,
	"assignRole":         privileged,
	"unassignRole":       privileged,
	"updateMember":       privileged,
	"listWarnings":       privileged,
	"warnMember":         privileged,
	"muteMember":         privileged,
	"unmuteMember":       privileged,
	"kickMember":         privileged,
	"listBans":           privileged,
	"banUsers":           privileged,
	"unbanUser":          privileged,
	"setTicketConfig":    privileged,
	"deleteTicketConfig": privileged,
}

type route struct{ operationID, method, path string }

// listRoutes returns the operations of the OpenAPI document. Those that change the caller's access are last.
func listRoutes(t *testing.T) []route {
	spec, err := api.GetSpec()
	require.NoError(t, err)
	var routes []route
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			// The embedded document capitalizes the ids.
			operationID := strings.ToLower(operation.OperationID[:1]) + operation.OperationID[1:]
			routes = append(routes, route{operationID, method, path})
		}
	}
	lastOperationIDs := []string{"leaveServer", "redeemInvite", "deleteAccount"}
	getStage := func(r route) int { return slices.Index(lastOperationIDs, r.operationID) }
	slices.SortFunc(routes, func(a, b route) int {
		return cmp.Or(cmp.Compare(getStage(a), getStage(b)), cmp.Compare(a.operationID, b.operationID))
	})
	return routes
}

// routeFixture is a community with one of each thing that a route can name.
type routeFixture struct {
	testsupport.Community
	parameters *strings.Replacer
	// body is valid for every operation.
	body map[string]any
}

func startRouteFixture(t *testing.T) routeFixture {
	c := testsupport.StartCommunity(t)
	targetID := c.Join(c.SignUp("target")).Account.ID
	roleID := c.CreateRole("Regular", nil).ID
	category := testsupport.Decode[api.Category](c.Owner.Post(c.GetPath("/categories"), api.CategoryInput{Name: "Chat"}), 201)
	onlyView := api.RoleUpdate{Permissions: &[]api.Permission{api.PermissionViewChannel}}
	c.Owner.Patch(c.GetPath("/roles/"+c.Server.ID.String()), onlyView).RequireSuccess()
	upload := c.Owner.UploadFile(c.ChannelID, "notes.txt", []byte("secret"))
	c.Owner.PostAttachments(c.ChannelID, upload).RequireSuccess()

	var groupParameters []string
	groupBody := map[string]any{}
	for _, group := range routeGroups {
		parameters, body := group.prepare(c)
		groupParameters = append(groupParameters, parameters...)
		maps.Copy(groupBody, body)
	}

	fixture := routeFixture{
		Community: c,
		parameters: strings.NewReplacer(append(groupParameters,
			"{serverId}", c.Server.ID.String(),
			"{channelId}", c.ChannelID.String(),
			"{messageId}", c.Owner.SendMessage(c.ChannelID, "secret").ID.String(),
			"{code}", c.Owner.CreateInvite(c.Server.ID, api.InviteCreation{}).Code,
			"{categoryId}", category.ID.String(),
			"{roleId}", roleID.String(),
			"{userId}", targetID.String(),
			"{matchId}", c.Owner.MatchWith(c.SignUp("teammate")).ID.String(),
			"{attachmentId}", upload.ID.String(),
			"{variant}", "original",
			"{emoji}", "🔥",
			"{questId}", "daily_team",
			"{cosmeticId}", "orbit",
			"{iconId}", uuid.NewString(),
			"{noticeId}", uuid.NewString(),
		)...),
		body: map[string]any{
			"email": "someone@example.com", "code": "123456", "deviceName": "Phone", "refreshToken": "unknown",
			"name": "Name", "content": "hello", "type": "text", "volume": 50, "nickname": "Nick", "reason": "spam",
			"durationSec": 60, "link": templates.SampleLink, "userId": targetID, "userIds": []uuid.UUID{targetID},
			"roleIds": []uuid.UUID{roleID}, "categoryIds": []uuid.UUID{category.ID}, "channels": []any{},
			"token": "push-token", "choice": testsupport.DuoChoice, "isVideo": false, "sequence": 1,
			"panelChannelId": c.ChannelID, "staffRoleId": roleID, "buttonLabel": "Help",
			"items": []api.OverrideInput{testsupport.NewOverride(api.OverrideTargetTypeRole, roleID, 0, 0)},
		},
	}
	maps.Copy(fixture.body, groupBody)
	return fixture
}

func (f routeFixture) send(client *testsupport.Client, r route) testsupport.Response {
	body := maps.Clone(f.body)
	body["clientId"] = uuid.New()
	for _, group := range routeGroups {
		maps.Copy(body, group.bodies[r.operationID])
	}
	if r.operationID == "verifySignInCode" {
		body["email"] = "no-code@example.com"
	}
	return client.Do(r.method, f.parameters.Replace(r.path)+"?name=a&query=a&expires=1&signature=a", body)
}

func (f routeFixture) assertOutcomes(t *testing.T, client *testsupport.Client, getExpected func(routeRule) api.ErrorCode) {
	for _, r := range listRoutes(t) {
		outcomes := testsupport.CountOutcomes([]testsupport.Response{f.send(client, r)})
		assert.Equal(t, map[api.ErrorCode]int{getExpected(rulesByOperation[r.operationID]): 1}, outcomes, r.operationID)
	}
}

func TestEveryRouteHasRule(t *testing.T) {
	operationIDs := api.ConvertAll(listRoutes(t), func(r route) string { return r.operationID })

	assert.ElementsMatch(t, operationIDs, slices.Collect(maps.Keys(rulesByOperation)))
}

func TestEveryRouteForAnonymousCaller(t *testing.T) {
	f := startRouteFixture(t)

	f.assertOutcomes(t, f.NewClient(), func(rule routeRule) api.ErrorCode {
		if rule.isPublic {
			return rule.nonMember
		}
		return api.ErrorCodeUnauthorized
	})
}

func TestEveryRouteForNonMember(t *testing.T) {
	f := startRouteFixture(t)

	f.assertOutcomes(t, f.Outsider, func(rule routeRule) api.ErrorCode { return rule.nonMember })
}

func TestEveryRouteForUnprivilegedMember(t *testing.T) {
	f := startRouteFixture(t)

	f.assertOutcomes(t, f.Member, func(rule routeRule) api.ErrorCode { return rule.unprivileged })
}

func TestNonMemberCannotTellServerFromMissingOne(t *testing.T) {
	f := startRouteFixture(t)
	missingIDs := strings.NewReplacer("{serverId}", uuid.NewString(), "{channelId}", uuid.NewString())

	for _, existing := range listRoutes(t) {
		missing := route{existing.operationID, existing.method, missingIDs.Replace(existing.path)}
		if missing != existing {
			assert.Equal(t, f.send(f.Outsider, missing).Body, f.send(f.Outsider, existing).Body, existing.operationID)
		}
	}
}

func TestPrivateChannelIsMissingOnEveryRoute(t *testing.T) {
	f := startRouteFixture(t)

	f.DenyEveryone(api.PermissionViewChannel)

	for _, r := range listRoutes(t) {
		if strings.Contains(r.path, "{channelId}") {
			f.send(f.Member, r).RequireError(notFound)
		}
	}
}
