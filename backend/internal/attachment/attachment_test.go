package attachment_test

import (
	"io"
	"math/rand/v2"
	"mime"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/attachment"
	"fivestack/backend/internal/testsupport"
)

func TestMain(m *testing.M) { testsupport.RunMain(m) }

var notes = []byte("smoke mid at 0:45")

func sendNotes(client *testsupport.Client, channelID uuid.UUID) (api.Message, api.Attachment) {
	response := client.PostAttachments(channelID, client.UploadFile(channelID, "notes.txt", notes))
	message := testsupport.Decode[api.Message](response, http.StatusCreated)
	return message, (*message.Attachments)[0]
}

func getAttachmentPath(channelID uuid.UUID, file api.Attachment) string {
	return testsupport.GetChannelPath(channelID) + "/attachments/" + file.ID.String()
}

func TestMessageListsAttachmentsInOrder(t *testing.T) {
	c := testsupport.StartCommunity(t)
	second, first := c.Member.UploadFile(c.ChannelID, "b.txt", notes), c.Member.UploadFile(c.ChannelID, "a.txt", notes)

	c.Member.PostAttachments(c.ChannelID, first, second).RequireSuccess()

	assert.Equal(t, &[]api.Attachment{first, second}, c.Owner.ListMessages(c.ChannelID).Items[0].Attachments)
	assert.Equal(t, notes, c.NewClient().Get(first.URL).Body)
}

func TestNameIsNormalized(t *testing.T) {
	c := testsupport.StartCommunity(t)

	for input, expected := range map[string]string{
		`作戦 "final" 🔥.txt`:                `作戦 "final" 🔥.txt`,
		"cancio\u0301n.txt":               "canción.txt",
		`../C:\clips/a` + "\r\nb.txt":     "a b.txt",
		"photo\u202egpj.exe":              "photogpj.exe",
		"..":                              "file",
		strings.Repeat("長", 300) + ".txt": strings.Repeat("長", 251) + ".txt",
	} {
		file := c.Member.UploadFile(c.ChannelID, input, notes)

		_, parameters, err := mime.ParseMediaType(c.NewClient().Get(file.URL).Header.Get("Content-Disposition"))
		require.NoError(t, err)
		assert.Equal(t, expected, file.Name)
		assert.Equal(t, expected, parameters["filename"])
	}
}

func TestActiveContentIsOnlyDownloaded(t *testing.T) {
	c := testsupport.StartCommunity(t)

	for _, content := range []string{"<!DOCTYPE html><script></script>", `<svg xmlns="http://www.w3.org/2000/svg"/>`} {
		header := c.NewClient().Get(c.Member.UploadFile(c.ChannelID, "image.png", []byte(content)).URL).Header

		assert.Equal(t, "application/octet-stream", header.Get("Content-Type"))
		assert.Equal(t, "attachment; filename=image.png", header.Get("Content-Disposition"))
	}
}

func TestSizeLimit(t *testing.T) {
	c := testsupport.StartCommunity(t)
	const limit = int(api.MessagingLimitsAttachmentBytesMax)

	assert.EqualValues(t, limit, c.Member.UploadFile(c.ChannelID, "demo.bin", make([]byte, limit)).SizeBytes)
	c.Member.PostFile(c.ChannelID, "demo.bin", nil).RequireError(api.ErrorCodeAttachmentEmpty)
	failure := c.Member.PostFile(c.ChannelID, "demo.bin", make([]byte, limit+1)).RequireError(api.ErrorCodePayloadTooLarge)
	assert.Equal(t, limit, *failure.Limit)
}

func TestSizeLimitAppliesWithoutContentLength(t *testing.T) {
	c := testsupport.StartCommunity(t)
	body := io.LimitReader(rand.NewChaCha8([32]byte{}), int64(api.MessagingLimitsAttachmentBytesMax)+1)
	request, err := http.NewRequest(http.MethodPost, c.URL+testsupport.GetChannelPath(c.ChannelID)+"/attachments?name=a", body)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+c.Member.Tokens.AccessToken)

	response, err := http.DefaultClient.Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusRequestEntityTooLarge, response.StatusCode)
}

func TestEleventhAttachmentIsRefused(t *testing.T) {
	c := testsupport.StartCommunity(t)

	c.Member.PostAttachments(c.ChannelID, make([]api.Attachment, 11)...).RequireError(api.ErrorCodeTooManyAttachments)
}

func TestAttachingRequiresPermission(t *testing.T) {
	c := testsupport.StartCommunity(t)
	upload := c.Member.UploadFile(c.ChannelID, "notes.txt", notes)

	c.DenyEveryone(api.PermissionAttachFiles)

	c.Member.PostFile(c.ChannelID, "notes.txt", notes).RequireError(api.ErrorCodeForbidden)
	c.Member.PostAttachments(c.ChannelID, upload).RequireError(api.ErrorCodeForbidden)
}

func TestOnlyOwnUnsentUploadOfChannelCanBeAttached(t *testing.T) {
	c := testsupport.StartCommunity(t)
	_, sent := sendNotes(c.Member, c.ChannelID)
	foreign := c.Owner.UploadFile(c.ChannelID, "notes.txt", notes)
	ofOtherChannel := c.Member.UploadFile(c.CreateChannel("clips", false).ID, "notes.txt", notes)

	for _, upload := range []api.Attachment{sent, foreign, ofOtherChannel} {
		c.Member.PostAttachments(c.ChannelID, upload).RequireError(api.ErrorCodeAttachmentNotFound)
	}
	assert.Len(t, c.Member.ListMessages(c.ChannelID).Items, 1)
}

func TestURLExpiresAndIsRenewed(t *testing.T) {
	c := testsupport.StartCommunity(t)
	_, file := sendNotes(c.Owner, c.ChannelID)

	c.Clock.Advance(c.Clock.Until(file.ExpiresAt))
	c.Member.RefreshTokens()

	c.NewClient().Get(file.URL).RequireError(api.ErrorCodeForbidden)
	renewed := testsupport.Decode[api.Attachment](c.Member.Get(getAttachmentPath(c.ChannelID, file)), http.StatusOK)
	assert.Equal(t, notes, c.NewClient().Get(renewed.URL).Body)
}

func TestAttachmentOfHiddenChannelIsUnreachable(t *testing.T) {
	c := testsupport.StartCommunity(t)
	_, visible := sendNotes(c.Owner, c.ChannelID)
	message, hidden := sendNotes(c.Owner, c.CreateChannel("staff", true).ID)

	c.Member.Get(getAttachmentPath(message.ChannelID, hidden)).RequireError(api.ErrorCodeNotFound)
	c.Member.Get(getAttachmentPath(c.ChannelID, hidden)).RequireError(api.ErrorCodeNotFound)
	c.Member.Get(strings.Replace(visible.URL, visible.ID.String(), hidden.ID.String(), 1)).RequireError(api.ErrorCodeForbidden)
}

func TestDeletionRemovesAttachment(t *testing.T) {
	type community = testsupport.Community
	for name, deleteMessage := range map[string]func(community, api.Message) testsupport.Response{
		"message": func(c community, message api.Message) testsupport.Response { return c.Member.DeleteMessage(message) },
		"channel": func(c community, _ api.Message) testsupport.Response {
			return c.Owner.Delete(testsupport.GetChannelPath(c.ChannelID))
		},
		"server": func(c community, _ api.Message) testsupport.Response { return c.Owner.Delete(c.GetPath("")) },
		"ban": func(c community, _ api.Message) testsupport.Response {
			return c.Owner.Post(c.GetPath("/bans"), map[string]any{"userIds": testsupport.ListUserIDs(c.Member), "deleteMessageSeconds": 3600})
		},
	} {
		t.Run(name, func(t *testing.T) {
			c := testsupport.StartCommunity(t)
			message, file := sendNotes(c.Member, c.ChannelID)

			deleteMessage(c, message).RequireSuccess()

			c.NewClient().Get(file.URL).RequireError(api.ErrorCodeNotFound)
			c.EnqueueTask(attachment.PurgeTask)
			c.WaitUntil("the row is purged", func() bool { return c.CountRows("attachments") == 0 })
			assert.False(t, c.Objects.HasObject(attachment.GetObjectKey(file.ID, api.AttachmentVariantOriginal)))
		})
	}
}

func TestPurgeDeletesOnlyExpiredUnsentUploads(t *testing.T) {
	c := testsupport.StartCommunity(t)
	_, sent := sendNotes(c.Member, c.ChannelID)
	expired := c.Member.UploadFile(c.ChannelID, "notes.txt", notes)
	c.Clock.Advance(25 * time.Hour)
	c.Member.RefreshTokens()
	recent := c.Member.UploadFile(c.ChannelID, "notes.txt", notes)

	c.EnqueueTask(attachment.PurgeTask)

	c.WaitUntil("the expired upload is purged", func() bool { return c.CountRows("attachments WHERE id = $1", expired.ID) == 0 })
	c.Member.Get(getAttachmentPath(c.ChannelID, sent)).RequireSuccess()
	c.Member.Get(getAttachmentPath(c.ChannelID, recent)).RequireSuccess()
}
