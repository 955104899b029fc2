package moderation_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/testsupport"
)

func TestMain(m *testing.M) { testsupport.RunMain(m) }

var spam = api.ModerationRequest{Reason: new("Spam")}

func muteMember(c testsupport.Community, durationSec int) testsupport.Response {
	return c.Owner.Put(c.GetMemberPath(c.Member, "/mute"), api.MuteRequest{DurationSec: &durationSec, Reason: spam.Reason})
}

func listNotices(client *testsupport.Client) []api.Notice {
	return testsupport.Decode[api.NoticeList](client.Get("/me/notices"), http.StatusOK).Items
}

func TestNobodyModeratesEqualRankOrOwner(t *testing.T) {
	c := testsupport.StartCommunity(t)
	role := c.CreateRole("Admin", c.Member, api.PermissionAdministrator)
	c.Owner.Put(c.GetMemberPath(c.Join(c.Outsider), "/roles/"+role.ID.String()), nil).RequireSuccess()

	for _, target := range []*testsupport.Client{c.Owner, c.Outsider, c.Member} {
		c.Member.Post(c.GetMemberPath(target, "/warnings"), spam).RequireError(api.ErrorCodeRankTooLow)
		c.Member.Put(c.GetMemberPath(target, "/mute"), api.MuteRequest{DurationSec: new(60)}).RequireError(api.ErrorCodeRankTooLow)
		c.Member.Post(c.GetMemberPath(target, "/kick"), spam).RequireError(api.ErrorCodeRankTooLow)
		c.Member.Post(c.GetPath("/bans"), newBanRequest(target)).RequireError(api.ErrorCodeRankTooLow)
	}
}

func TestWarningHistoryNamesModeratorOnlyToStaff(t *testing.T) {
	c := testsupport.StartCommunity(t)
	path := c.GetMemberPath(c.Member, "/warnings")

	c.Owner.Post(path, api.ModerationRequest{Reason: new(" Spam\r\n")}).RequireSuccess()

	for viewer, moderator := range map[*testsupport.Client]*api.User{c.Owner: new(c.Owner.GetUser()), c.Member: nil} {
		warning := testsupport.Decode[api.WarningPage](viewer.Get(path), http.StatusOK).Items[0]
		assert.Equal(t, "Spam", warning.Reason)
		assert.Equal(t, moderator, warning.Moderator)
	}
}

func TestWarningNeedsReasonWithinLimit(t *testing.T) {
	c := testsupport.StartCommunity(t)

	for _, reason := range []*string{nil, new(" "), new(strings.Repeat("x", 501))} {
		response := c.Owner.Post(c.GetMemberPath(c.Member, "/warnings"), api.ModerationRequest{Reason: reason})
		assert.Equal(t, new(500), response.RequireError(api.ErrorCodeInvalidReason).Limit)
	}
}

func TestOfflineMemberFindsEveryNotice(t *testing.T) {
	c := testsupport.StartCommunity(t)

	c.Owner.Post(c.GetMemberPath(c.Member, "/warnings"), spam).RequireSuccess()
	muteMember(c, 60).RequireSuccess()
	c.Owner.Delete(c.GetMemberPath(c.Member, "/mute")).RequireSuccess()
	c.Owner.Post(c.GetMemberPath(c.Member, "/kick"), spam).RequireSuccess()
	c.Owner.Post(c.GetPath("/bans"), newBanRequest(c.Join(c.Member))).RequireSuccess()

	kinds := api.ConvertAll(listNotices(c.Member), func(notice api.Notice) api.NoticeKind { return notice.Kind })
	assert.Equal(t, []api.NoticeKind{"warn", "mute", "unmute", "kick", "ban"}, kinds)
}

func TestOnlyRecipientAcknowledgesNotice(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.Owner.Post(c.GetMemberPath(c.Member, "/warnings"), spam).RequireSuccess()
	path := "/me/notices/" + listNotices(c.Member)[0].ID.String()

	c.Owner.Delete(path).RequireSuccess()
	require.Len(t, listNotices(c.Member), 1)

	c.Member.Delete(path).RequireSuccess()
	assert.Empty(t, listNotices(c.Member))
}

func TestMuteBlocksSendsEditsAndTypingUntilItEnds(t *testing.T) {
	c := testsupport.StartCommunity(t)
	message := c.Member.SendMessage(c.ChannelID, "before")

	muteMember(c, 60).RequireSuccess()

	c.Member.PostMessage(c.ChannelID, "muted").RequireError(api.ErrorCodeMuted)
	c.Member.EditMessage(message, "muted").RequireError(api.ErrorCodeMuted)
	c.Member.Connect().Emit("typing", api.TypingRequest{ChannelID: c.ChannelID}).RequireError(api.ErrorCodeMuted)
	c.Clock.Advance(time.Minute)
	c.Member.PostMessage(c.ChannelID, "after").RequireSuccess()
}

func TestMuteSurvivesRejoining(t *testing.T) {
	c := testsupport.StartCommunity(t)
	muteMember(c, 60).RequireSuccess()

	c.Member.Post(c.GetPath("/leave"), nil).RequireSuccess()

	c.Join(c.Member).PostMessage(c.ChannelID, "back").RequireError(api.ErrorCodeMuted)
	assert.Equal(t, time.Minute, c.Clock.Until(*c.Member.GetServer(c.Server.ID).MutedUntil))
}

func TestListenersSilenceMutedMemberUntilMuteEnds(t *testing.T) {
	c := testsupport.StartCommunity(t)
	speaker := c.Member.JoinVoice(c.GetVoiceChannelID())
	listener := c.Owner.Connect()

	muteMember(c, 5).RequireSuccess()
	assert.False(t, testsupport.WaitForEvent[api.VoiceRoom](listener, event.VoiceState).Participants[0].CanSpeak)

	c.Clock.Advance(5 * time.Second)
	require.Nil(t, speaker.Update(api.VoiceFlags{}).Error)
	assert.True(t, testsupport.WaitForEvent[api.VoiceRoom](listener, event.VoiceState).Participants[0].CanSpeak)
}

func TestAdministratorCannotBeMuted(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.GrantRole(api.PermissionAdministrator)

	muteMember(c, 60).RequireError(api.ErrorCodeAdministratorNotMutable)
}

func TestMuteEndMustBeWithinLimit(t *testing.T) {
	c := testsupport.StartCommunity(t)
	now := c.Clock.Now()

	for _, request := range []api.MuteRequest{
		{},
		{Until: &now},
		{Until: new(now.AddDate(0, 0, 366))},
		{DurationSec: new(-1)},
		{DurationSec: new(1 << 50)},
		{Until: new(now.Add(time.Hour)), DurationSec: new(60)},
	} {
		c.Owner.Put(c.GetMemberPath(c.Member, "/mute"), request).RequireError(api.ErrorCodeInvalidMuteEnd)
	}
}

func TestKickEndsEventsAndVoiceOnAnotherNode(t *testing.T) {
	c := testsupport.StartCommunity(t)
	voice := c.Member.WithNode(c.StartNode()).JoinVoice(c.GetVoiceChannelID())

	c.Owner.Post(c.GetMemberPath(c.Member, "/kick"), spam).RequireSuccess()
	c.Owner.SendMessage(c.ChannelID, "secret")

	testsupport.ReadEvent[api.VoiceParticipantReference](voice.Socket, event.VoiceEnd)
	testsupport.ReadEvent[api.ServerReference](voice.Socket, event.ServerLeave)
	assert.Equal(t, spam.Reason, testsupport.ReadEvent[api.Notice](voice.Socket, event.NoticeNew).Reason)
	voice.RequireNoEvent()
	assert.Empty(t, c.Owner.ListVoiceParticipants(c.Server.ID))
}

func TestAuditLogFiltersFindKick(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.GrantRole(api.PermissionKickMembers)
	c.Member.Post(c.GetMemberPath(c.Join(c.Outsider), "/kick"), spam).RequireSuccess()

	for _, filter := range []string{"action=member_kick", "actorId=" + c.Member.Account.ID.String()} {
		entries := testsupport.Decode[api.AuditEntryPage](c.Owner.Get(c.GetPath("/audit-entries?"+filter)), http.StatusOK).Items
		require.Len(t, entries, 1)
		assert.Equal(t, []api.User{c.Member.GetUser(), c.Outsider.GetUser()}, []api.User{entries[0].Actor, *entries[0].TargetUser})
	}
	actors := testsupport.Decode[api.UserList](c.Owner.Get(c.GetPath("/audit-actors")), http.StatusOK).Items
	assert.Equal(t, []api.User{c.Member.GetUser(), c.Owner.GetUser()}, actors)
}
