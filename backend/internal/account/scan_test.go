package account_test

import (
	"encoding/hex"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"fivestack/backend/dev/providers"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/testsupport"
)

// marker is part of every personal value of the user that createActiveUser returns.
const marker = "zebulon"

// createActiveUser returns a user who has used every feature, and a friend who shares their servers.
func createActiveUser(b *testsupport.Backend) (subject, other *testsupport.Client) {
	subject, other = b.SignUp(marker), b.SignUp("other")
	b.PostSocialSignIn(subject.Account.Email).RequireSuccess()
	b.NewClient().Post("/auth/verify", api.SignInVerification{
		Email: subject.Account.Email, Code: b.RequestCode(subject.Account.Email).Code, DeviceName: marker + "'s phone",
	}).RequireSuccess()
	b.RequestCode(subject.Account.Email)
	subject.Put("/me/push-token", api.PushTokenUpdate{Token: marker + "-push-token"}).RequireSuccess()
	subject.UpdateAccount(api.AccountUpdate{Bio: new(marker + " bio"), StatusText: new(marker + " status")})
	subject.UploadAvatar()
	for provider, service := range b.Providers.Services {
		service.SetActivity(marker, providers.Activity{Title: marker + " title"})
		subject.LinkAccount(provider, marker)
	}

	subject.Befriend(other)
	subject.SendMessage(subject.OpenThread(other).ID, "direct message")
	choice := testsupport.DuoChoice
	choice.PlayerName = marker + "#1"
	subject.JoinQueue(choice)
	other.JoinQueue(testsupport.DuoChoice)
	subject.Put("/me/voice-volumes/"+other.Account.ID.String(), api.VoiceVolumeUpdate{Volume: 50}).RequireSuccess()
	other.Put("/me/voice-volumes/"+subject.Account.ID.String(), api.VoiceVolumeUpdate{Volume: 50}).RequireSuccess()

	subject.CreateServer("Solo")
	owned := subject.CreateServer("Owned")
	subject.UploadServerIcon(owned.ID)
	other.RedeemInvite(subject.CreateInvite(owned.ID, api.InviteCreation{}).Code).RequireSuccess()
	joined := other.CreateServer("Joined")
	subject.RedeemInvite(other.CreateInvite(joined.ID, api.InviteCreation{}).Code).RequireSuccess()
	memberPath, channelID := testsupport.GetServerPath(joined.ID)+"/members/"+subject.Account.ID.String(), joined.Channels[0].ID
	subject.Patch(memberPath, api.MemberUpdate{Nickname: marker + " nickname"}).RequireSuccess()
	other.Post(memberPath+"/warnings", api.ModerationRequest{Reason: new("Spam")}).RequireSuccess()
	mention := other.SendMessage(channelID, "hello "+subject.FormatMention())
	subject.Put(testsupport.GetMessagePath(mention)+"/reactions/🔥", nil).RequireSuccess()
	subject.SendMessage(channelID, "server message")
	upload := subject.UploadFile(channelID, marker+".txt", []byte(marker+" sent"))
	other.CreateReport(api.ReportTargetTypeMessage, testsupport.Decode[api.Message](subject.PostAttachments(channelID, upload), 201).ID)
	other.CreateReport(api.ReportTargetTypeUser, subject.Account.ID)
	subject.CreateReport(api.ReportTargetTypeServer, joined.ID)
	subject.PostBot(api.BotKindCode, marker+" bot").RequireSuccess()
	subject.UploadFile(channelID, marker+"-draft.txt", []byte(marker+" unsent"))
	b.WaitForIdleQueue()
	return subject, other
}

// findMarker returns the columns and Redis keys that hold marker, and "bucket" if an object does.
func findMarker(t *testing.T, b *testsupport.Backend) []string {
	locations := findInTables(t, b, marker)
	keys, err := b.Redis.Keys(t.Context(), "*"+b.Sandbox.KeyPrefix+"*").Result()
	require.NoError(t, err)
	for _, key := range keys {
		if strings.Contains(key+readRedisValue(t, b, key), marker) {
			locations = append(locations, key)
		}
	}
	for _, path := range listObjects(t, b) {
		content, err := os.ReadFile(path)
		require.NoError(t, err)
		if strings.Contains(string(content), marker) {
			locations = append(locations, "bucket")
		}
	}
	return locations
}

// findInTables returns each column of any table and type that holds text, as text or as bytes.
func findInTables(t *testing.T, b *testsupport.Backend, text string) (locations []string) {
	rows, err := b.DB.Pool.Query(t.Context(), `
		SELECT table_name, column_name FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
		WHERE table_schema = 'public' AND table_type = 'BASE TABLE'`)
	require.NoError(t, err)
	columns, err := pgx.CollectRows(rows, pgx.RowToStructByPos[struct{ Table, Name string }])
	require.NoError(t, err)
	for _, column := range columns {
		source := fmt.Sprintf("%s WHERE %s::text ~* $1", pgx.Identifier{column.Table}.Sanitize(), pgx.Identifier{column.Name}.Sanitize())
		if b.CountRows(source, text+"|"+hex.EncodeToString([]byte(text))) > 0 {
			locations = append(locations, column.Table+"."+column.Name)
		}
	}
	return locations
}

// readRedisValue returns the text of a key of any type. A key that has expired meanwhile has none.
func readRedisValue(t *testing.T, b *testsupport.Backend, key string) string {
	commands := map[string][]any{
		"none": {"GET", key}, "string": {"GET", key}, "hash": {"HGETALL", key}, "set": {"SMEMBERS", key},
		"list": {"LRANGE", key, 0, -1}, "zset": {"ZRANGE", key, 0, -1}, "stream": {"XRANGE", key, "-", "+"},
	}
	return fmt.Sprint(b.Redis.Do(t.Context(), commands[b.Redis.Type(t.Context(), key).Val()]...).Val())
}

// listObjects returns the files in which the S3 stand-in keeps objects.
func listObjects(t *testing.T, b *testsupport.Backend) (paths []string) {
	require.NoError(t, filepath.WalkDir(filepath.Join(b.Sandbox.ObjectDirectory, "buckets"), func(path string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			paths = append(paths, path)
		}
		return err
	}))
	return paths
}
