package role_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/permission"
	"fivestack/backend/internal/testsupport"
)

func TestMain(m *testing.M) { testsupport.RunMain(m) }

var viewChannel = permission.NewSet(api.PermissionViewChannel)

// hierarchy has four roles, highest first. Its Member has the role manager.
type hierarchy struct {
	testsupport.Community
	higher, manager, lower, lowest api.Role
}

func startHierarchy(t *testing.T) hierarchy {
	c := testsupport.StartCommunity(t)
	return hierarchy{
		Community: c,
		higher:    c.CreateRole("Higher", nil),
		manager:   c.CreateRole("Manager", c.Member, api.PermissionManageRoles, api.PermissionKickMembers),
		lower:     c.CreateRole("Lower", nil, api.PermissionBanMembers),
		lowest:    c.CreateRole("Lowest", nil),
	}
}

func (h hierarchy) getRolePath(role api.Role) string {
	return h.GetPath("/roles/" + role.ID.String())
}

func (h hierarchy) getAssignmentPath(member *testsupport.Client, role api.Role) string {
	return h.GetMemberPath(member, "/roles/"+role.ID.String())
}

func (h hierarchy) reorder(roles ...api.Role) testsupport.Response {
	roleIDs := api.ConvertAll(roles, func(role api.Role) uuid.UUID { return role.ID })
	return h.Member.Put(h.GetPath("/role-order"), api.RoleOrder{RoleIds: roleIDs})
}

func listNames(roles []api.Role, isListed func(api.Role) bool) (names []string) {
	for _, role := range roles {
		if isListed(role) {
			names = append(names, role.Name)
		}
	}
	return names
}

func TestServerListsRolesOfCaller(t *testing.T) {
	h := startHierarchy(t)

	server := h.Member.GetServer(h.Server.ID)

	assert.Equal(t, []uuid.UUID{h.manager.ID}, server.OwnRoleIds)
}

func TestServerTellsWhichRolesCallerControls(t *testing.T) {
	h := startHierarchy(t)

	roles := h.Member.GetServer(h.Server.ID).Roles

	assert.Equal(t, []string{"Lower", "Lowest", "@everyone"}, listNames(roles, func(r api.Role) bool { return r.IsManageable }))
	assert.Equal(t, []string{"Lowest"}, listNames(roles, func(r api.Role) bool { return r.IsAssignable }))
}

func TestLowerRolesCanBeReordered(t *testing.T) {
	h := startHierarchy(t)

	server := testsupport.Decode[api.Server](h.reorder(h.higher, h.manager, h.lowest, h.lower), http.StatusOK)

	names := api.ConvertAll(server.Roles, func(role api.Role) string { return role.Name })
	assert.Equal(t, []string{"Higher", "Manager", "Lowest", "Lower", "@everyone"}, names)
}

func TestReorderingCannotRaiseRank(t *testing.T) {
	h := startHierarchy(t)

	h.reorder(h.manager, h.higher, h.lower, h.lowest).RequireError(api.ErrorCodeRankTooLow)
	h.reorder(h.higher, h.lower, h.manager, h.lowest).RequireError(api.ErrorCodeRankTooLow)
	h.reorder(h.manager, h.lower, h.lowest).RequireError(api.ErrorCodeOrderOutdated)
	h.reorder(h.higher, h.manager, h.lower, h.lower).RequireError(api.ErrorCodeOrderOutdated)
}

func TestOwnAndHigherRolesCannotBeChanged(t *testing.T) {
	h := startHierarchy(t)

	for _, role := range []api.Role{h.higher, h.manager} {
		h.Member.Patch(h.getRolePath(role), api.RoleUpdate{Name: new("Mine")}).RequireError(api.ErrorCodeRankTooLow)
		h.Member.Delete(h.getRolePath(role)).RequireError(api.ErrorCodeRankTooLow)
		h.Member.Put(h.getAssignmentPath(h.Member, role), nil).RequireError(api.ErrorCodeRankTooLow)
	}
}

func TestUnheldPermissionCannotBeGranted(t *testing.T) {
	h := startHierarchy(t)
	names := &[]api.Permission{api.PermissionAdministrator}

	for _, response := range []testsupport.Response{
		h.Member.Post(h.GetPath("/roles"), api.RoleCreation{Name: "Admin", Permissions: names}),
		h.Member.Patch(h.getRolePath(h.lowest), api.RoleUpdate{Permissions: names}),
		h.Member.Patch(h.getRolePath(api.Role{ID: h.Server.ID}), api.RoleUpdate{Permissions: names}),
		h.Member.Put(h.getAssignmentPath(h.Member, h.lower), nil),
	} {
		response.RequireError(api.ErrorCodePermissionNotHeld)
	}
}

func TestUpdateMayKeepUnheldPermission(t *testing.T) {
	h := startHierarchy(t)
	names := []api.Permission{api.PermissionKickMembers, api.PermissionBanMembers}

	response := h.Member.Patch(h.getRolePath(h.lower), api.RoleUpdate{Color: new("#8fe0ff"), Permissions: &names})

	role := testsupport.Decode[api.Role](response, http.StatusOK)
	assert.Equal(t, names, role.Permissions)
	assert.Equal(t, new("#8FE0FF"), role.Color)
	assert.Equal(t, &[]api.Permission{api.PermissionKickMembers}, h.GetLastAuditEntry().Detail.Allowed)
}

func TestRoleThatRevealsHiddenChannelCannotBeAssigned(t *testing.T) {
	h := startHierarchy(t)
	override := testsupport.NewOverride(api.OverrideTargetTypeRole, h.lowest.ID, viewChannel, 0)
	h.Owner.UpdateOverrides(h.CreateChannel("secret", true).ID, override).RequireSuccess()

	h.Member.Put(h.getAssignmentPath(h.Member, h.lowest), nil).RequireError(api.ErrorCodePermissionNotHeld)
}

func TestRoleThatRestrictsActorCannotBeDropped(t *testing.T) {
	h := startHierarchy(t)
	h.Owner.Put(h.getAssignmentPath(h.Member, h.lowest), nil).RequireSuccess()
	override := testsupport.NewOverride(api.OverrideTargetTypeRole, h.lowest.ID, 0, viewChannel)
	h.Owner.UpdateOverrides(h.ChannelID, override).RequireSuccess()

	h.Member.Delete(h.getAssignmentPath(h.Member, h.lowest)).RequireError(api.ErrorCodePermissionNotHeld)
	h.Member.Delete(h.getRolePath(h.lowest)).RequireError(api.ErrorCodePermissionNotHeld)
}

func TestRolesOfHigherMemberCannotBeChanged(t *testing.T) {
	h := startHierarchy(t)

	h.Member.Put(h.getAssignmentPath(h.Owner, h.lowest), nil).RequireError(api.ErrorCodeRankTooLow)
}

func TestRoleOfAnotherServerIsNotFound(t *testing.T) {
	h := startHierarchy(t)
	foreign := h.Outsider.CreateServer("Other").Roles[0]

	h.Owner.Patch(h.getRolePath(foreign), api.RoleUpdate{}).RequireError(api.ErrorCodeNotFound)
}

func TestEveryoneCannotBeRenamedAssignedOrDeleted(t *testing.T) {
	h := startHierarchy(t)
	everyone := h.Server.Roles[0]

	h.Owner.Patch(h.getRolePath(everyone), api.RoleUpdate{Name: new("All")}).RequireError(api.ErrorCodeInvalidRequest)
	h.Owner.Put(h.getAssignmentPath(h.Member, everyone), nil).RequireError(api.ErrorCodeInvalidRequest)
	h.Owner.Delete(h.getRolePath(everyone)).RequireError(api.ErrorCodeInvalidRequest)
}

func TestLosingRoleStopsEventsOfItsChannels(t *testing.T) {
	for name, getPath := range map[string]func(hierarchy) string{
		"unassign": func(h hierarchy) string { return h.getAssignmentPath(h.Member, h.manager) },
		"delete":   func(h hierarchy) string { return h.getRolePath(h.manager) },
	} {
		t.Run(name, func(t *testing.T) {
			h := startHierarchy(t)
			channelID := h.CreateChannel("staff", true).ID
			override := testsupport.NewOverride(api.OverrideTargetTypeRole, h.manager.ID, viewChannel, 0)
			h.Owner.UpdateOverrides(channelID, override).RequireSuccess()
			socket := h.Member.Connect()

			h.Owner.Delete(getPath(h)).RequireSuccess()
			h.Owner.SendMessage(channelID, "secret")
			h.Owner.SendMessage(h.ChannelID, "public")

			assert.Equal(t, "public", testsupport.WaitForEvent[api.Message](socket, event.MessageNew).Content)
		})
	}
}

func TestRoleLimitIncludesEveryone(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.Execute(`INSERT INTO roles (server_id, name, position, permissions)
		SELECT $1, 'Role', n, 0 FROM generate_series(1, 248) n`, c.Server.ID)
	c.CreateRole("Last", nil)

	failure := c.Owner.Post(c.GetPath("/roles"), api.RoleCreation{Name: "Extra"}).RequireError(api.ErrorCodeRoleLimitReached)

	assert.Equal(t, new(250), failure.Limit)
}
