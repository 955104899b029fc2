package quest_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/testsupport"
)

func TestMain(m *testing.M) { testsupport.RunMain(m) }

func getQuests(client *testsupport.Client) map[string]api.Quest {
	quests := map[string]api.Quest{}
	for _, quest := range testsupport.Decode[api.QuestBoard](client.Get("/quests"), http.StatusOK).Items {
		quests[quest.ID] = quest
	}
	return quests
}

func stayInVoice(community testsupport.Community, voice testsupport.VoiceClient, duration time.Duration) {
	const step = 20 * time.Second
	for range duration / step {
		community.Clock.Advance(step)
		voice.Update(api.VoiceFlags{})
	}
}

func TestVoiceMinuteIsPublished(t *testing.T) {
	community := testsupport.StartCommunity(t)
	voice := community.Owner.JoinVoice(community.GetVoiceChannelID())

	stayInVoice(community, voice, time.Minute)

	assert.Equal(t, api.QuestProgress{QuestID: "daily_voice", Progress: 1},
		testsupport.WaitForEvent[api.QuestProgress](voice.Socket, event.QuestProgress))
}

func TestVoiceTimeIsSplitAtMidnight(t *testing.T) {
	community := testsupport.StartCommunity(t)
	community.Clock.Advance(24*time.Hour - 70*time.Second)
	community.Owner.RefreshTokens()
	voice := community.Owner.JoinVoice(community.GetVoiceChannelID())

	stayInVoice(community, voice, 200*time.Second)

	assert.Equal(t, 2, community.CountRows("quest_progress WHERE quest_id = 'daily_voice' AND value IN (70000, 130000)"))
}

func TestWeekEndsOnMonday(t *testing.T) {
	backend := testsupport.Start(t)

	resetsIn := time.Duration(getQuests(backend.SignUp("player"))["weekly_voice"].ResetsInMs) * time.Millisecond

	assert.Equal(t, "Mon 00:00", backend.Clock.Now().Add(resetsIn).UTC().Format("Mon 15:04"))
}

func TestIncompleteQuestCannotBeClaimed(t *testing.T) {
	community := testsupport.StartCommunity(t)
	community.Owner.MatchWith(community.Member)

	community.Owner.Post("/quests/weekly_team/claim", nil).RequireError(api.ErrorCodeQuestIncomplete)
}

func TestConcurrentClaimsPayOnce(t *testing.T) {
	community := testsupport.StartCommunity(t)
	community.Owner.MatchWith(community.Member)

	testsupport.RunConcurrently(50, func(int) testsupport.Response {
		return community.Owner.Post("/quests/daily_team/claim", nil)
	})

	assert.Equal(t, 60, testsupport.Decode[api.QuestBoard](community.Owner.Get("/quests"), http.StatusOK).TokenBalance)
	assert.Equal(t, 1, community.CountRows("token_ledger"))
}

func TestUnclaimedRewardExpiresAtReset(t *testing.T) {
	community := testsupport.StartCommunity(t)
	community.Owner.MatchWith(community.Member)

	community.Clock.Advance(24 * time.Hour)
	community.Owner.RefreshTokens()

	community.Owner.Post("/quests/daily_team/claim", nil).RequireError(api.ErrorCodeQuestIncomplete)
}
