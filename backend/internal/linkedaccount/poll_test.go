package linkedaccount_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"fivestack/backend/dev/providers"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/linkedaccount"
	"fivestack/backend/internal/testsupport"
)

func (f fixture) pollAfter(delay time.Duration) {
	f.Clock.Advance(delay)
	f.PollProviders()
	f.player.RefreshTokens()
}

func (f fixture) getPlayProgress() (minutes []int) {
	for _, quest := range testsupport.Decode[api.QuestBoard](f.player.Get("/quests"), http.StatusOK).Items {
		if quest.Kind == api.QuestKindPlayMinutes {
			minutes = append(minutes, quest.Progress)
		}
	}
	return minutes
}

func TestFriendIsToldOnlyOfChangedActivity(t *testing.T) {
	f := startFixture(t, music)
	friend := f.SignUp("friend")
	friend.Befriend(f.player)
	socket := friend.Connect()

	f.pollAfter(time.Minute)
	f.service.SetActivity(accountName, providers.Activity{Title: "Paper Satellites"})
	f.pollAfter(time.Minute)

	assert.Equal(t, []string{"Paper Satellites"}, listTitles(testsupport.ReadEvent[api.ActivityChange](socket, event.ActivityUpdate).Activities))
}

func TestContinuedActivityKeepsItsStart(t *testing.T) {
	f := startFixture(t, game)
	start := f.Clock.Now()

	f.pollAfter(time.Minute)

	assert.WithinDuration(t, start, f.listLinks()[0].Activity.StartedAt, 0)
}

func TestInactiveRepliesClearActivityAndKeepLink(t *testing.T) {
	f := startFixture(t, music)

	for name, reply := range map[string]providers.Reply{
		"no content":      {Status: http.StatusNoContent},
		"empty body":      {Status: http.StatusOK},
		"null item":       {Status: http.StatusOK, Body: `{"is_playing": true, "item": null}`},
		"paused":          {Status: http.StatusOK, Body: `{"is_playing": false, "item": {"name": "Night Drive"}}`},
		"private fields":  {Status: http.StatusOK, Body: `{}`},
		"private profile": {Status: http.StatusForbidden, Body: "Forbidden"},
		"wrong type":      {Status: http.StatusOK, Body: `{"is_playing": true, "item": [7]}`},
	} {
		f.service.SetActivity(accountName, sampleActivity)
		f.pollAfter(5 * time.Minute)
		assert.NotNil(t, f.listLinks()[0].Activity, name)
		f.service.SetReply(accountName, reply)
		f.pollAfter(time.Minute)

		link := f.listLinks()[0]
		assert.Nil(t, link.Activity, name)
		assert.False(t, link.IsExpired, name)
	}
}

func TestProviderTextIsOneBoundedLine(t *testing.T) {
	f := startFixture(t, game)
	f.service.SetActivity(accountName, providers.Activity{Title: strings.Repeat("é", 500), Detail: " Ranked\x00\n duo "})

	f.pollAfter(time.Minute)

	activity := f.listLinks()[0].Activity
	assert.Equal(t, []string{strings.Repeat("é", 128), "Ranked duo"}, []string{activity.Title, activity.Detail})
}

func TestFailingProviderKeepsActivityForFiveMinutes(t *testing.T) {
	f := startFixture(t, game)
	f.service.SetReply(accountName, providers.Reply{Status: http.StatusBadGateway, Body: "<html>"})

	f.pollAfter(4 * time.Minute)
	assert.NotNil(t, f.listLinks()[0].Activity)
	f.pollAfter(2 * time.Minute)

	assert.Nil(t, f.listLinks()[0].Activity)
}

func TestRateLimitPausesEveryAccountUntilRetryAfter(t *testing.T) {
	f := startFixture(t, game)
	f.service.SetReply(accountName, providers.Reply{Status: http.StatusTooManyRequests, RetryAfter: "180"})
	f.pollAfter(time.Minute)
	pollCount := f.service.CountPolls()

	f.SignUp("other").LinkAccount(game, "other")
	f.pollAfter(179 * time.Second)
	assert.Equal(t, pollCount, f.service.CountPolls())
	f.pollAfter(time.Second)

	assert.Equal(t, pollCount+2, f.service.CountPolls())
}

func TestRefreshTokenIsKeptWhenRefreshOmitsIt(t *testing.T) {
	f := startFixture(t, game)
	f.pollAfter(providers.AccessTokenLifetime)
	f.service.SetActivity(accountName, providers.Activity{Title: "Valorant"})

	f.pollAfter(providers.AccessTokenLifetime)

	assert.Equal(t, "Valorant", f.listLinks()[0].Activity.Title)
}

func TestExpiredGrantDiscardsTokensAndTellsUser(t *testing.T) {
	f := startFixture(t, game)
	socket := f.player.Connect()
	f.service.ExpireGrant(accountName)

	f.pollAfter(time.Minute)

	assert.Equal(t, game, testsupport.ReadEvent[api.LinkedAccountReference](socket, event.LinkedAccountUpdate).Provider)
	assert.True(t, f.listLinks()[0].IsExpired)
	assert.Equal(t, 1, f.CountRows("linked_accounts WHERE encrypted_tokens IS NULL AND activity_title = ''"))
}

func TestIdleOfflineUserIsPolledEveryFiveMinutes(t *testing.T) {
	f := startFixture(t, game)
	f.service.SetActivity(accountName, providers.Activity{})
	f.pollAfter(time.Minute)
	pollCount := f.service.CountPolls()

	for range 5 {
		f.pollAfter(time.Minute)
	}

	assert.Equal(t, pollCount+1, f.service.CountPolls())
}

func TestDeletedAccountIsNotPolled(t *testing.T) {
	f := startFixture(t, game)
	pollCount := f.service.CountPolls()

	f.player.DeleteAccount()
	f.Clock.Advance(time.Minute)
	f.PollProviders()

	assert.Equal(t, pollCount, f.service.CountPolls())
}

func TestPlayMinutesAdvanceQuestsOnceAcrossConcurrentPolls(t *testing.T) {
	f := startFixture(t, game)

	for range 3 {
		f.Clock.Advance(2 * time.Minute)
		for range 4 {
			f.EnqueueTask(linkedaccount.PollTask)
		}
		f.WaitForIdleQueue()
	}

	assert.Equal(t, []int{6, 6}, f.getPlayProgress())
}

func TestUnobservedTimeAdvancesNoQuest(t *testing.T) {
	f := startFixture(t, game)

	f.pollAfter(30 * time.Minute)

	assert.Equal(t, []int{0, 0}, f.getPlayProgress())
}

func TestMusicAdvancesNoQuest(t *testing.T) {
	f := startFixture(t, music)

	f.pollAfter(2 * time.Minute)

	assert.Equal(t, []int{0, 0}, f.getPlayProgress())
}

func TestPlayQuestsAreAbsentWithoutGameStore(t *testing.T) {
	assert.Empty(t, fixture{player: testsupport.Start(t).SignUp("player")}.getPlayProgress())
}
