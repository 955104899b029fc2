package profile_test

import (
	"bytes"
	"image/png"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/testsupport"
)

func TestMain(m *testing.M) { testsupport.RunMain(m) }

func TestPastedTextIsNormalized(t *testing.T) {
	client := testsupport.Start(t).SignUp("player")

	account := client.UpdateAccount(api.AccountUpdate{Bio: new(" Support main.\r\n<b>EU</b> "), StatusText: new(" one\nmore\tgame ")})

	assert.Equal(t, "Support main.\n<b>EU</b>", account.Bio)
	assert.Equal(t, "one more game", account.StatusText)
}

func TestTextIsLimitedInCodePoints(t *testing.T) {
	client := testsupport.Start(t).SignUp("player")
	bio, status := strings.Repeat("🎮", api.MaxBioLength), strings.Repeat("🎮", api.MaxStatusTextLength)

	client.UpdateAccount(api.AccountUpdate{Bio: &bio, StatusText: &status})

	client.Patch("/me", api.AccountUpdate{Bio: new(bio + "a")}).RequireError(api.ErrorCodeInvalidBio)
	client.Patch("/me", api.AccountUpdate{StatusText: new(status + "a")}).RequireError(api.ErrorCodeInvalidStatusText)
}

func TestBlankTextClearsOnlyItsField(t *testing.T) {
	client := testsupport.Start(t).SignUp("player")
	client.UpdateAccount(api.AccountUpdate{Bio: new("Bio"), StatusText: new("Status")})

	account := client.UpdateAccount(api.AccountUpdate{StatusText: new(" \u200b")})

	assert.Equal(t, []string{"Bio", ""}, []string{account.Bio, account.StatusText})
}

func TestProfanityIsMaskedForOthers(t *testing.T) {
	clients := testsupport.Start(t).SignUpMany(2)
	clients[0].Befriend(clients[1])

	account := clients[0].UpdateAccount(api.AccountUpdate{Bio: new("fuck lag"), StatusText: new("fuck ping")})

	profile := clients[1].GetProfile(clients[0])
	assert.Equal(t, "fuck lag", account.Bio)
	assert.Equal(t, []string{"•••• lag", "•••• ping"}, []string{profile.Bio, profile.StatusText})
	assert.Equal(t, "•••• ping", clients[1].ListRelationships()[0].StatusText)
}

func TestFriendIsToldOfProfileChange(t *testing.T) {
	clients := testsupport.Start(t).SignUpMany(2)
	clients[0].Befriend(clients[1])
	socket := clients[1].Connect()

	clients[0].UpdateAccount(api.AccountUpdate{StatusText: new("afk")})

	assert.Equal(t, clients[0].Account.ID, testsupport.ReadEvent[api.ProfileReference](socket, event.ProfileUpdate).UserID)
}

func TestProfileListsOnlyMutualServers(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.Owner.CreateServer("Private")

	assert.Equal(t, []api.ServerSummary{{ID: c.Server.ID, Name: c.Server.Name}}, c.Member.GetProfile(c.Owner).MutualServers)
	assert.Empty(t, c.Outsider.GetProfile(c.Owner).MutualServers)
}

func TestOnlyFriendSeesPresence(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.Owner.Befriend(c.Outsider)

	assert.Equal(t, new(api.PresenceOffline), c.Outsider.GetProfile(c.Owner).Presence)
	assert.Nil(t, c.Member.GetProfile(c.Owner).Presence)
}

func TestBlockedUserSeesEmptyProfile(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.Owner.UpdateAccount(api.AccountUpdate{Bio: new("Bio"), StatusText: new("Status")})

	c.Owner.Block(c.Member)

	profile := c.Member.GetProfile(c.Owner)
	assert.Empty(t, profile.Bio+profile.StatusText)
	assert.Nil(t, profile.Relationship)
	assert.False(t, profile.CanMessage)
}

func TestUnknownUserIsNotFound(t *testing.T) {
	testsupport.Start(t).SignUp("player").Get("/users/" + uuid.NewString()).RequireError(api.ErrorCodeNotFound)
}

func TestAvatarIsServedAsSquare(t *testing.T) {
	b := testsupport.Start(t)

	response := b.NewClient().Get(b.SignUp("player").UploadAvatar())

	response.RequireStatus(http.StatusOK)
	header, err := png.DecodeConfig(bytes.NewReader(response.Body))
	require.NoError(t, err)
	assert.Equal(t, []int{256, 256}, []int{header.Width, header.Height})
}

func TestOpenSocketSendsMessagesWithNewAvatar(t *testing.T) {
	c := testsupport.StartCommunity(t)
	sender, receiver := c.Owner.Connect(), c.Member.Connect()
	avatarURL := c.Owner.UploadAvatar()
	testsupport.ReadEvent[api.ProfileReference](sender, event.ProfileUpdate)

	sender.WriteEvent("message:send", testsupport.NewSendRequest(c.ChannelID, "new look"))

	assert.Equal(t, avatarURL, testsupport.WaitForEvent[api.Message](receiver, event.MessageNew).Author.Appearance.AvatarURL)
}

func TestReplacedAndRemovedAvatarsAreDeleted(t *testing.T) {
	b := testsupport.Start(t)
	client := b.SignUp("player")
	urls := []string{client.UploadAvatar(), client.UploadAvatar()}

	account := testsupport.Decode[api.Account](client.Delete("/me/avatar"), http.StatusOK)

	assert.Empty(t, account.Appearance.AvatarURL)
	b.WaitForIdleQueue()
	for _, url := range urls {
		client.Get(url).RequireError(api.ErrorCodeNotFound)
		assert.False(t, b.Objects.HasObject(strings.TrimPrefix(url, "/")))
	}
}

func TestInvalidImageKeepsAvatar(t *testing.T) {
	client := testsupport.Start(t).SignUp("player")
	avatarURL := client.UploadAvatar()

	client.Put("/me/avatar", "<svg/>").RequireError(api.ErrorCodeInvalidImage)

	assert.Equal(t, avatarURL, client.GetProfile(client).User.Appearance.AvatarURL)
}

func TestOnlyDisabledNotificationCategoryIsSilent(t *testing.T) {
	b := testsupport.Start(t)
	clients := b.SignUpMany(2)
	clients[0].Befriend(clients[1])
	token := clients[0].RegisterPushToken()
	clients[0].UpdateAccount(api.AccountUpdate{DisabledNotifications: &[]api.NotificationCategory{api.NotificationCategoryMessage}})

	clients[1].SendMessage(clients[1].OpenThread(clients[0]).ID, "duo?")
	clients[1].MatchWith(clients[0])
	b.WaitForIdleQueue()

	notifications := b.PushQueue.Drain(token)
	require.Len(t, notifications, 1)
	assert.Equal(t, "match:found", notifications[0].Data["type"])
}
