package server_test

import (
	"bytes"
	"image"
	"image/png"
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

func listInviteCodes(c testsupport.Community, client *testsupport.Client) []string {
	page := testsupport.Decode[api.InvitePage](client.Get(c.GetPath("/invites")), http.StatusOK)
	return api.ConvertAll(page.Items, func(invite api.Invite) string { return invite.Code })
}

func uploadIcon(t *testing.T, c testsupport.Community) string {
	var encoded strings.Builder
	require.NoError(t, png.Encode(&encoded, image.NewGray(image.Rect(0, 0, 40, 30))))
	// The padding takes the upload past the limit of a JSON body.
	response := c.Owner.Put(c.GetPath("/icon"), encoded.String()+strings.Repeat("x", api.MaxPayloadBytes))
	return *testsupport.Decode[api.Server](response, http.StatusOK).IconURL
}

func TestRenameReachesMembersAndLog(t *testing.T) {
	c := testsupport.StartCommunity(t)
	socket := c.Member.Connect()

	c.Owner.Patch(c.GetPath(""), api.ServerUpdate{Name: new(" Day  Shift ")}).RequireSuccess()

	testsupport.ReadEvent[api.ServerReference](socket, event.ServerUpdate)
	assert.Equal(t, "Day Shift", c.Member.GetServer(c.Server.ID).Name)
	assert.Equal(t, new("Night Shift"), c.GetLastAuditEntry().Detail.PreviousName)
}

func TestPauseBlocksInvitesWithoutUsingThem(t *testing.T) {
	c := testsupport.StartCommunity(t)
	invite := c.Owner.CreateInvite(c.Server.ID, api.InviteCreation{MaxUses: new(1)})

	c.Owner.Patch(c.GetPath(""), api.ServerUpdate{AreInvitesPaused: new(true)}).RequireSuccess()
	c.Outsider.RedeemInvite(invite.Code).RequireError(api.ErrorCodeInvitesPaused)

	c.Owner.Patch(c.GetPath(""), api.ServerUpdate{AreInvitesPaused: new(false)}).RequireSuccess()
	c.Outsider.RedeemInvite(invite.Code).RequireSuccess()
}

func TestMemberListsOwnUsableInvites(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.Member.CreateInvite(c.Server.ID, api.InviteCreation{ExpiresInSeconds: new(60)})
	usable := c.Member.CreateInvite(c.Server.ID, api.InviteCreation{})

	c.Clock.Advance(time.Minute)

	assert.Equal(t, []string{usable.Code}, listInviteCodes(c, c.Member))
	assert.Len(t, listInviteCodes(c, c.Owner), 2)
	assert.Equal(t, new(2), c.Owner.GetServer(c.Server.ID).ActiveInviteCount)
}

func TestRevokedInviteIsUnknown(t *testing.T) {
	c := testsupport.StartCommunity(t)
	code := c.Member.CreateInvite(c.Server.ID, api.InviteCreation{}).Code

	c.Member.Delete(c.GetPath("/invites/" + strings.ToLower(code))).RequireSuccess()

	c.Outsider.RedeemInvite(code).RequireError(api.ErrorCodeInviteNotFound)
}

func TestOwnerLeavesOnlyAfterTransfer(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.Owner.Post(c.GetPath("/leave"), nil).RequireError(api.ErrorCodeOwnerCannotLeave)

	c.Owner.Put(c.GetPath("/owner"), api.ServerTransfer{UserID: c.Member.Account.ID}).RequireSuccess()
	c.Owner.Post(c.GetPath("/leave"), nil).RequireSuccess()

	server := c.Member.GetServer(c.Server.ID)
	assert.Equal(t, c.Member.Account.ID, server.OwnerID)
	assert.Equal(t, 1, server.MemberCount)
}

func TestAdministratorCannotTransferOrDelete(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.GrantRole(api.PermissionAdministrator)

	c.Member.Put(c.GetPath("/owner"), api.ServerTransfer{UserID: c.Member.Account.ID}).RequireError(api.ErrorCodeForbidden)
	c.Member.Delete(c.GetPath("")).RequireError(api.ErrorCodeForbidden)
}

func TestDeletionEndsVoiceAndMemberships(t *testing.T) {
	c := testsupport.StartCommunity(t)
	voice := c.Member.JoinVoice(c.GetVoiceChannelID())

	c.Owner.Delete(c.GetPath("")).RequireSuccess()

	testsupport.ReadEvent[api.VoiceParticipantReference](voice.Socket, event.VoiceEnd)
	testsupport.ReadEvent[api.ServerReference](voice.Socket, event.ServerLeave)
	c.Member.Get(c.GetPath("")).RequireError(api.ErrorCodeNotFound)
}

func TestIconIsServedWithoutToken(t *testing.T) {
	c := testsupport.StartCommunity(t)

	response := c.NewClient().Get(uploadIcon(t, c))

	header, err := png.DecodeConfig(bytes.NewReader(response.Body))
	require.NoError(t, err)
	assert.Equal(t, []int{256, 256}, []int{header.Width, header.Height})
	assert.Contains(t, response.Header.Get("Cache-Control"), "immutable")
}

func TestIconAppearsInListAndInvitePreview(t *testing.T) {
	c := testsupport.StartCommunity(t)

	iconURL := uploadIcon(t, c)

	code := c.Owner.CreateInvite(c.Server.ID, api.InviteCreation{}).Code
	assert.Equal(t, &iconURL, testsupport.Decode[api.InvitePreview](c.Outsider.Get("/invites/"+code), http.StatusOK).Server.IconURL)
	assert.Equal(t, &iconURL, testsupport.Decode[api.ServerList](c.Member.Get("/servers"), http.StatusOK).Items[0].IconURL)
}

func TestUnusedIconIsDeleted(t *testing.T) {
	for name, discard := range map[string]func(*testing.T, testsupport.Community){
		"replaced":       func(t *testing.T, c testsupport.Community) { uploadIcon(t, c) },
		"removed":        func(_ *testing.T, c testsupport.Community) { c.Owner.Delete(c.GetPath("/icon")).RequireSuccess() },
		"server deleted": func(_ *testing.T, c testsupport.Community) { c.Owner.Delete(c.GetPath("")).RequireSuccess() },
	} {
		t.Run(name, func(t *testing.T) {
			c := testsupport.StartCommunity(t)
			iconURL := uploadIcon(t, c)
			key := strings.TrimPrefix(iconURL, "/")
			require.True(t, c.Objects.HasObject(key))

			discard(t, c)

			c.NewClient().Get(iconURL).RequireError(api.ErrorCodeNotFound)
			c.WaitUntil("the object is deleted", func() bool { return !c.Objects.HasObject(key) })
		})
	}
}

func TestOversizedIconNamesLimit(t *testing.T) {
	c := testsupport.StartCommunity(t)
	limit := int(api.CommunityLimitsIconBytesMax)

	failure := c.Owner.Put(c.GetPath("/icon"), strings.Repeat("x", limit+1)).RequireError(api.ErrorCodePayloadTooLarge)

	assert.Equal(t, &limit, failure.Limit)
}
