package testsupport

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/permission"
)

// Put sends a PUT request.
func (c *Client) Put(path string, body any) Response {
	return c.Do(http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) Response {
	return c.Do(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response {
	return c.Do(http.MethodDelete, path, nil)
}

// RequireSuccess stops the test unless the status is 2xx.
func (r Response) RequireSuccess() {
	r.t.Helper()
	require.Equal(r.t, 2, r.Status/100, "status: %d, body: %s", r.Status, r.Body)
}

// GetPath returns a route of the community's server.
func (c Community) GetPath(suffix string) string {
	return GetServerPath(c.Server.ID) + suffix
}

// GetMemberPath returns a route of a member.
func (c Community) GetMemberPath(member *Client, suffix string) string {
	return c.GetPath("/members/" + member.Account.ID.String() + suffix)
}

// GetChannelPath returns the route of a channel.
func GetChannelPath(channelID uuid.UUID) string {
	return "/channels/" + channelID.String()
}

// Join adds client to the server through a new invite.
func (c Community) Join(client *Client) *Client {
	c.t.Helper()
	client.RedeemInvite(c.Owner.CreateInvite(c.Server.ID, api.InviteCreation{}).Code).RequireSuccess()
	return client
}

// CreateRole creates the lowest role, and gives it to holder unless that is nil.
func (c Community) CreateRole(name string, holder *Client, names ...api.Permission) api.Role {
	c.t.Helper()
	creation := api.RoleCreation{Name: name, Permissions: new(append([]api.Permission{}, names...))}
	role := Decode[api.Role](c.Owner.Post(c.GetPath("/roles"), creation), http.StatusCreated)
	if holder != nil {
		c.Owner.Put(c.GetMemberPath(holder, "/roles/"+role.ID.String()), nil).RequireSuccess()
	}
	return role
}

// CreateChannel creates a text channel as the owner.
func (c Community) CreateChannel(name string, isPrivate bool) api.Channel {
	c.t.Helper()
	creation := api.ChannelCreation{Type: api.ChannelTypeText, Name: name, IsPrivate: &isPrivate}
	return Decode[api.Channel](c.Owner.Post(c.GetPath("/channels"), creation), http.StatusCreated)
}

// NewOverride returns the input that gives a target the override allow and deny.
func NewOverride(targetType api.OverrideTargetType, targetID uuid.UUID, allow, deny permission.Set) api.OverrideInput {
	return api.OverrideInput{TargetType: targetType, TargetID: targetID, Allow: allow.ToNames(), Deny: deny.ToNames()}
}

// UpdateOverrides requests new overrides for a channel.
func (c *Client) UpdateOverrides(channelID uuid.UUID, items ...api.OverrideInput) Response {
	return c.Patch(GetChannelPath(channelID)+"/overrides", api.OverridesUpdate{Items: items})
}

// ListChannelNames returns the names of the channels that the client can view, in display order.
func (c *Client) ListChannelNames(serverID uuid.UUID) []string {
	c.t.Helper()
	return api.ConvertAll(c.GetServer(serverID).Channels, func(channel api.Channel) string { return channel.Name })
}

// GetLastAuditEntry returns the newest entry of the server's audit log.
func (c Community) GetLastAuditEntry() api.AuditEntry {
	c.t.Helper()
	return c.Owner.ListAuditEntries(c.Server.ID).Items[0]
}
