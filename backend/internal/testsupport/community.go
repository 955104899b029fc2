package testsupport

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/permission"
)

// Community is a backend with one server, which has an owner and one more member.
type Community struct {
	*Backend
	Owner, Member, Outsider *Client
	Server                  api.Server
	// ChannelID is the id of the server's text channel.
	ChannelID uuid.UUID
}

// StartCommunity is Start followed by the creation of a server through the API.
func StartCommunity(t *testing.T, settings ...string) Community {
	t.Helper()
	backend := Start(t, settings...)
	clients := backend.SignUpAll("owner", "member", "outsider")
	community := Community{Backend: backend, Owner: clients[0], Member: clients[1], Outsider: clients[2]}
	community.Server = community.Owner.CreateServer("Night Shift")
	community.ChannelID = community.Server.Channels[0].ID

	invite := community.Owner.CreateInvite(community.Server.ID, api.InviteCreation{})
	community.Member.RedeemInvite(invite.Code).RequireStatus(http.StatusOK)
	return community
}

// DenyEveryone adds an @everyone override to the text channel.
func (c Community) DenyEveryone(name api.Permission) {
	c.t.Helper()
	c.Execute("INSERT INTO permission_overrides (channel_id, role_id, allow, deny) VALUES ($1, $2, 0, $3)",
		c.ChannelID, c.Server.ID, permission.NewSet(name))
}

// GrantRole gives the member a new role that has the permissions names, and returns its id.
func (c Community) GrantRole(names ...api.Permission) uuid.UUID {
	c.t.Helper()
	roleID := uuid.New()
	c.Execute("INSERT INTO roles (id, server_id, name, position, permissions) VALUES ($1, $2, 'Staff', 1, $3)",
		roleID, c.Server.ID, permission.NewSet(names...))
	c.Execute("INSERT INTO member_roles (server_id, user_id, role_id) VALUES ($1, $2, $3)",
		c.Server.ID, c.Member.Account.ID, roleID)
	return roleID
}

// GetServerPath returns the route of a server.
func GetServerPath(serverID uuid.UUID) string {
	return "/servers/" + serverID.String()
}

// GetMessagesPath returns the route of a channel's messages.
func GetMessagesPath(channelID uuid.UUID) string {
	return "/channels/" + channelID.String() + "/messages"
}

// GetMessagePath returns the route of a message.
func GetMessagePath(message api.Message) string {
	return GetMessagesPath(message.ChannelID) + "/" + message.ID.String()
}

// NewSendRequest returns a message:send payload with a new client id.
func NewSendRequest(channelID uuid.UUID, content string) api.MessageSendRequest {
	return api.MessageSendRequest{ChannelID: channelID, ClientID: uuid.New(), Content: content}
}

// PostServer requests a new server.
func (c *Client) PostServer(name string) Response {
	return c.Post("/servers", api.ServerCreation{ClientID: uuid.New(), Name: name})
}

// CreateServer is PostServer that must succeed.
func (c *Client) CreateServer(name string) api.Server {
	c.t.Helper()
	return Decode[api.Server](c.PostServer(name), http.StatusCreated)
}

// GetServer returns a server as the client sees it.
func (c *Client) GetServer(serverID uuid.UUID) api.Server {
	c.t.Helper()
	return Decode[api.Server](c.Get(GetServerPath(serverID)), http.StatusOK)
}

// CreateInvite creates an invite.
func (c *Client) CreateInvite(serverID uuid.UUID, creation api.InviteCreation) api.Invite {
	c.t.Helper()
	return Decode[api.Invite](c.Post(GetServerPath(serverID)+"/invites", creation), http.StatusCreated)
}

// RedeemInvite requests to join by invite.
func (c *Client) RedeemInvite(code string) Response {
	return c.Post("/invites/"+code+"/redeem", nil)
}

// PostMessage sends a message over HTTP with a new client id.
func (c *Client) PostMessage(channelID uuid.UUID, content string) Response {
	return c.Post(GetMessagesPath(channelID), api.MessageCreation{ClientID: uuid.New(), Content: content})
}

// SendMessage is PostMessage that must succeed.
func (c *Client) SendMessage(channelID uuid.UUID, content string) api.Message {
	c.t.Helper()
	return Decode[api.Message](c.PostMessage(channelID, content), http.StatusCreated)
}

// EditMessage requests new content for a message.
func (c *Client) EditMessage(message api.Message, content string) Response {
	return c.Do(http.MethodPatch, GetMessagePath(message), api.MessageUpdate{Content: content})
}

// DeleteMessage requests the deletion of a message.
func (c *Client) DeleteMessage(message api.Message) Response {
	return c.Do(http.MethodDelete, GetMessagePath(message), nil)
}

// ListMessages returns the newest page of a channel.
func (c *Client) ListMessages(channelID uuid.UUID) api.MessagePage {
	c.t.Helper()
	return Decode[api.MessagePage](c.Get(GetMessagesPath(channelID)), http.StatusOK)
}

// ListAuditEntries returns the newest page of a server's audit log.
func (c *Client) ListAuditEntries(serverID uuid.UUID) api.AuditEntryPage {
	c.t.Helper()
	return Decode[api.AuditEntryPage](c.Get(GetServerPath(serverID)+"/audit-entries"), http.StatusOK)
}
