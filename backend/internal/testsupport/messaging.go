package testsupport

import (
	"net/http"
	"net/url"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
)

// FormatMention returns the mention of the client's user.
func (c *Client) FormatMention() string {
	return "<@" + c.Account.ID.String() + ">"
}

// FormatRoleMention returns the mention of a role.
func FormatRoleMention(role api.Role) string {
	return "<@&" + role.ID.String() + ">"
}

// PostReply requests a reply to original in the channel channelID.
func (c *Client) PostReply(channelID uuid.UUID, original api.Message) Response {
	return c.Post(GetMessagesPath(channelID), api.MessageCreation{ClientID: uuid.New(), Content: "reply", ReplyToID: &original.ID})
}

// PostFile requests the upload of content.
func (c *Client) PostFile(channelID uuid.UUID, name string, content []byte) Response {
	return c.Post(GetChannelPath(channelID)+"/attachments?name="+url.QueryEscape(name), string(content))
}

// UploadFile is PostFile that must succeed.
func (c *Client) UploadFile(channelID uuid.UUID, name string, content []byte) api.Attachment {
	c.t.Helper()
	return Decode[api.Attachment](c.PostFile(channelID, name, content), http.StatusCreated)
}

// PostAttachments requests a message that has uploads and no text.
func (c *Client) PostAttachments(channelID uuid.UUID, uploads ...api.Attachment) Response {
	ids := api.ConvertAll(uploads, func(upload api.Attachment) uuid.UUID { return upload.ID })
	return c.Post(GetMessagesPath(channelID), api.MessageCreation{ClientID: uuid.New(), AttachmentIds: &ids})
}

// GetReadState returns the client's state of a channel.
func (c *Client) GetReadState(channelID uuid.UUID) api.ReadState {
	c.t.Helper()
	return Decode[api.ReadState](c.Get(GetChannelPath(channelID)+"/read-state"), http.StatusOK)
}

// SetNotificationLevel sets the level of the server or channel at path.
func (c *Client) SetNotificationLevel(path string, level api.NotificationLevel) {
	c.t.Helper()
	c.Put(path+"/notification-level", api.NotificationLevelUpdate{Level: api.OmitZero(level)}).RequireSuccess()
}
