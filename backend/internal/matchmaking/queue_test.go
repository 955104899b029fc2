package matchmaking_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/matchmaking"
	"fivestack/backend/internal/testsupport"
)

func TestMain(m *testing.M) { testsupport.RunMain(m) }

func TestArrivalNotifiesWaitingPlayerOnAnotherNode(t *testing.T) {
	community := testsupport.StartCommunity(t)
	socket := community.Owner.WithNode(community.StartNode()).Connect()

	match := community.Owner.MatchWith(community.Member)

	assert.Equal(t, match, testsupport.WaitForEvent[api.Match](socket, event.MatchFound))
}

func TestMatchIsPushedInTheUsersLanguage(t *testing.T) {
	community := testsupport.StartCommunity(t)
	community.Owner.Do(http.MethodPatch, "/me", api.AccountUpdate{Locale: new(api.LocaleEs)})
	token := community.Owner.RegisterPushToken()

	community.Owner.MatchWith(community.Member)

	assert.Equal(t, "Equipo encontrado", community.WaitForPush(token).Title)
}

func TestSignOutDeletesPushToken(t *testing.T) {
	community := testsupport.StartCommunity(t)
	community.Owner.RegisterPushToken()

	community.Owner.SignOut()

	assert.Zero(t, community.CountRows("push_tokens"))
}

func TestRoomAdmitsOnlyTheTeam(t *testing.T) {
	community := testsupport.StartCommunity(t)
	match := community.Owner.MatchWith(community.Member)

	community.Member.JoinVoice(match.ID)
	community.Member.SendMessage(match.ID, "invite me")

	community.Outsider.Get("/matches/" + match.ID.String()).RequireError(api.ErrorCodeNotFound)
	community.Outsider.Get(testsupport.GetMessagesPath(match.ID)).RequireError(api.ErrorCodeNotFound)
	community.Outsider.Connect().Emit("voice:join", api.VoiceJoinRequest{ChannelID: match.ID}).
		RequireError(api.ErrorCodeNotFound)
}

func TestNewTicketReplacesQueuedOne(t *testing.T) {
	community := testsupport.StartCommunity(t)

	community.Owner.JoinQueue(testsupport.DuoChoice)
	community.Owner.JoinQueue(testsupport.DuoChoice)

	assert.Equal(t, 1, community.CountRows("match_tickets WHERE status = 'queued'"))
}

func TestRepeatedRequestDoesNotQueueAMatchedPlayerAgain(t *testing.T) {
	community := testsupport.StartCommunity(t)
	community.Owner.JoinQueue(testsupport.DuoChoice)
	creation := api.TicketCreation{ClientID: uuid.New(), Choice: testsupport.DuoChoice}

	community.Member.Do(http.MethodPut, "/matchmaking/ticket", creation)
	community.Member.Do(http.MethodPut, "/matchmaking/ticket", creation)

	assert.Equal(t, api.MatchTicketStatusMatched, community.Member.GetMatchmaking().Ticket.Status)
}

func TestTicketCountsOnlyCompatiblePlayers(t *testing.T) {
	community := testsupport.StartCommunity(t)
	community.Member.JoinQueue(api.QueueChoice{GameID: "valorant", TierIndex: new(4), TeamSize: 5})
	community.Outsider.JoinQueue(api.QueueChoice{GameID: "valorant", TierIndex: new(5), TeamSize: 5})

	state := community.Owner.JoinQueue(api.QueueChoice{GameID: "valorant", TierIndex: new(3), TeamSize: 5})

	assert.Equal(t, 1, state.Ticket.CompatibleCount)
}

func TestTeamLargerThanTheGameAllowsIsRefused(t *testing.T) {
	player := testsupport.Start(t).SignUp("player")

	failure := player.PutTicket(api.QueueChoice{GameID: "apex-legends", TeamSize: 4}).RequireError(api.ErrorCodeInvalidRequest)

	assert.Equal(t, new(3), failure.Limit)
}

func TestTicketExpiresWithAPush(t *testing.T) {
	community := testsupport.StartCommunity(t)
	token := community.Owner.RegisterPushToken()
	community.Owner.JoinQueue(testsupport.DuoChoice)

	community.Clock.Advance(30 * time.Minute)
	community.EnqueueTask(matchmaking.TaskExpireTickets)

	assert.Equal(t, "No team found", community.WaitForPush(token).Title)
	assert.Equal(t, 1, community.CountRows("match_tickets WHERE status = 'expired'"))
}

func TestTicketSurvivesRestartAndLossOfRedisData(t *testing.T) {
	community := testsupport.StartCommunity(t)
	community.Owner.JoinQueue(testsupport.DuoChoice)
	community.Stop()
	keys := community.Redis.Keys(t.Context(), "*"+community.Sandbox.KeyPrefix+"*").Val()
	require.NoError(t, community.Redis.Del(t.Context(), keys...).Err())

	state := community.Member.WithNode(community.StartNode()).JoinQueue(testsupport.DuoChoice)

	assert.NotNil(t, state.Match)
}

func TestConcurrentQueueCancelAndExpiryGiveEachTicketOneOutcome(t *testing.T) {
	backend := testsupport.Start(t, "RATE_LIMIT_CODE_PER_IP=100/1h")
	nodes := []*testsupport.Node{backend.Node, backend.StartNode()}
	players := backend.SignUpMany(20)
	backend.Clock.Advance(time.Second)

	responses := testsupport.RunConcurrently(100, func(index int) testsupport.Response {
		player := players[index%len(players)].WithNode(nodes[index%3%2])
		switch index / len(players) {
		case 1:
			return player.Do(http.MethodDelete, "/matchmaking/ticket", nil)
		case 3:
			_, _ = backend.DB.Pool.Exec(t.Context(),
				"UPDATE match_tickets SET expires_at = 'epoch' WHERE user_id = $1 AND status = 'queued'", player.Account.ID)
			_, _ = backend.DB.ExpireMatchTickets(t.Context(), backend.Clock.Now())
			return player.Get("/matchmaking")
		default:
			return player.PutTicket(testsupport.DuoChoice)
		}
	})

	assert.Equal(t, map[api.ErrorCode]int{"": 100}, testsupport.CountOutcomes(responses))
	matchCount := backend.CountRows("matches")
	assert.Positive(t, matchCount)
	assert.Equal(t, 2*matchCount, backend.CountRows("match_tickets WHERE status = 'matched'"))
	assert.Zero(t, backend.CountRows("matches m WHERE (SELECT count(*) FROM match_tickets WHERE match_id = m.id) <> 2"))
}

func TestRoomClosesAfterTenEmptyMinutes(t *testing.T) {
	community := testsupport.StartCommunity(t)
	match := community.Owner.MatchWith(community.Member)
	socket := community.Owner.Connect()

	community.Clock.Advance(10 * time.Minute)
	community.EnqueueTask(matchmaking.TaskCloseRooms)

	assert.Equal(t, match.ID, testsupport.WaitForEvent[api.MatchReference](socket, event.MatchClosed).ID)
	assert.Nil(t, community.Owner.GetMatchmaking().Match)
}

func TestOccupiedRoomStaysOpen(t *testing.T) {
	community := testsupport.StartCommunity(t)
	match := community.Owner.MatchWith(community.Member)
	community.Owner.JoinVoice(match.ID)
	community.Execute("UPDATE matches SET occupied_at = occupied_at - interval '1 hour'")

	community.EnqueueTask(matchmaking.TaskCloseRooms)

	community.WaitUntil("the room is marked occupied", func() bool {
		return community.CountRows("matches WHERE occupied_at = $1", community.Clock.Now()) == 1
	})
	assert.NotNil(t, community.Owner.GetMatchmaking().Match)
}
