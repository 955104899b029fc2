package message_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/testsupport"
)

func TestMentionNotifiesWithNamesAndWithoutSpoilers(t *testing.T) {
	c := testsupport.StartCommunity(t)
	token := c.Member.RegisterPushToken()

	message := c.Owner.SendMessage(c.ChannelID, c.Member.FormatMention()+"\nthe boss ||is your father||!")

	assert.Equal(t, api.Notification{
		ID: message.ID.String(), Title: "owner (#general, Night Shift)", Body: "@member the boss ▒▒▒!",
		Data: map[string]string{
			"type": "message", "serverId": c.Server.ID.String(), "channelId": c.ChannelID.String(), "messageId": message.ID.String(),
		},
	}, c.WaitForPush(token))
}

func TestDMWithOnlyFileNotifies(t *testing.T) {
	c := testsupport.StartCommunity(t)
	token, threadID := c.Member.RegisterPushToken(), c.Owner.OpenThread(c.Member).ID

	c.Owner.PostAttachments(threadID, c.Owner.UploadFile(threadID, "notes.txt", []byte("notes"))).RequireSuccess()

	notification := c.WaitForPush(token)
	assert.Equal(t, "Sent an attachment", notification.Body)
	assert.NotContains(t, notification.Data, "serverId")
}

func TestWhoIsNotified(t *testing.T) {
	type community = testsupport.Community
	setLevels := func(server, channel api.NotificationLevel) func(community) {
		return func(c community) {
			c.Member.SetNotificationLevel(c.GetPath(""), server)
			c.Member.SetNotificationLevel(testsupport.GetChannelPath(c.ChannelID), channel)
		}
	}
	for name, test := range map[string]struct {
		arrange    func(community)
		content    string
		isNotified bool
	}{
		"plain text by default":  {setLevels("", ""), "hi", false},
		"everyone by default":    {setLevels("", ""), "@everyone", true},
		"own role by default":    {setLevels("", ""), "ROLE", true},
		"server level all":       {setLevels("all", ""), "hi", true},
		"server level none":      {setLevels("none", ""), "@everyone", false},
		"channel level all":      {setLevels("none", "all"), "hi", true},
		"channel level mentions": {setLevels("all", "mentions"), "hi", false},
		"hidden channel":         {func(c community) { c.DenyEveryone(api.PermissionViewChannel) }, "@everyone ROLE", false},
		"blocked author":         {func(c community) { c.Member.Block(c.Owner) }, "@everyone", false},
		"presence do not disturb": {func(c community) {
			c.Execute("UPDATE users SET chosen_presence = 'dnd' WHERE id = $1", c.Member.Account.ID)
		}, "@everyone", false},
	} {
		t.Run(name, func(t *testing.T) {
			c := testsupport.StartCommunity(t)
			role := c.CreateRole("Squad", c.Member)
			witness := c.Join(c.Outsider)
			c.CreateRole("Admin", witness, api.PermissionAdministrator)
			witness.SetNotificationLevel(c.GetPath(""), api.NotificationLevelAll)
			memberToken, ownerToken := c.Member.RegisterPushToken(), c.Owner.RegisterPushToken()
			witnessToken := witness.RegisterPushToken()
			test.arrange(c)

			c.Owner.SendMessage(c.ChannelID, strings.ReplaceAll(test.content, "ROLE", testsupport.FormatRoleMention(role)))

			c.WaitForPush(witnessToken)
			c.WaitForIdleQueue()
			assert.Equal(t, test.isNotified, len(c.PushQueue.Drain(memberToken)) == 1)
			assert.Empty(t, c.PushQueue.Drain(ownerToken))
		})
	}
}
