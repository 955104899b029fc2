package testsupport

import (
	"net/http"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
)

// DuoChoice queues for a team of two.
var DuoChoice = api.QueueChoice{GameID: "valorant", TierIndex: new(3), TeamSize: 2, PlayerName: "Name#1"}

// PutTicket requests to join the queue.
func (c *Client) PutTicket(choice api.QueueChoice) Response {
	return c.Do(http.MethodPut, "/matchmaking/ticket", api.TicketCreation{ClientID: uuid.New(), Choice: choice})
}

// JoinQueue is PutTicket that must succeed.
func (c *Client) JoinQueue(choice api.QueueChoice) api.MatchmakingState {
	return Decode[api.MatchmakingState](c.PutTicket(choice), http.StatusOK)
}

// GetMatchmaking returns the client's ticket and match.
func (c *Client) GetMatchmaking() api.MatchmakingState {
	return Decode[api.MatchmakingState](c.Get("/matchmaking"), http.StatusOK)
}

// MatchWith forms a team of the client and other.
func (c *Client) MatchWith(other *Client) api.Match {
	c.JoinQueue(DuoChoice)
	return *other.JoinQueue(DuoChoice).Match
}

// RefreshTokens replaces the access token, after the clock has advanced past its expiry.
func (c *Client) RefreshTokens() {
	request := api.RefreshTokenRequest{RefreshToken: c.Tokens.RefreshToken}
	c.Tokens = Decode[api.TokenPair](c.Post("/auth/refresh", request), http.StatusOK)
}

// RegisterPushToken registers a new token for the device and returns it.
func (c *Client) RegisterPushToken() string {
	token := uuid.NewString()
	c.Do(http.MethodPut, "/me/push-token", api.PushTokenUpdate{Token: token}).RequireStatus(http.StatusNoContent)
	return token
}

// WaitForPush returns the next notification that the push stand-in receives for token.
func (b *Backend) WaitForPush(token string) api.Notification {
	b.t.Helper()
	var notifications []api.Notification
	b.WaitUntil("a push arrives", func() bool {
		notifications = b.PushQueue.Drain(token)
		return len(notifications) > 0
	})
	return notifications[0]
}
