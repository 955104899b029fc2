package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/auth"
	"fivestack/backend/internal/testsupport"
)

func postRefresh(backend *testsupport.Backend, tokens api.TokenPair) testsupport.Response {
	return backend.NewClient().Post("/auth/refresh", api.RefreshTokenRequest{RefreshToken: tokens.RefreshToken})
}

func refreshTokens(backend *testsupport.Backend, tokens api.TokenPair) api.TokenPair {
	return testsupport.Decode[api.TokenPair](postRefresh(backend, tokens), http.StatusOK)
}

func TestAccessTokenExpiresAfterFifteenMinutes(t *testing.T) {
	backend := testsupport.Start(t)
	client := backend.SignUp("player")

	backend.Clock.Advance(15*time.Minute - time.Second)
	client.Get("/me").RequireStatus(http.StatusOK)
	backend.Clock.Advance(time.Second)

	client.Get("/me").RequireError(api.ErrorCodeUnauthorized)
	client.RequireConnectError(api.ErrorCodeUnauthorized)
}

func TestAccessTokenOfAnotherSecretIsRejected(t *testing.T) {
	backend := testsupport.Start(t)
	client := backend.SignIn(email)

	otherNode := backend.StartNode("TOKEN_SECRET=" + strings.Repeat("x", 32))

	client.WithNode(otherNode).Get("/me").RequireError(api.ErrorCodeUnauthorized)
}

func TestRefreshRotatesBothTokens(t *testing.T) {
	backend := testsupport.Start(t)
	client := backend.SignIn(email)
	first := client.Tokens
	backend.Clock.Advance(time.Hour)

	client.Tokens = refreshTokens(backend, first)

	assert.NotEqual(t, first.RefreshToken, client.Tokens.RefreshToken)
	client.Get("/me").RequireStatus(http.StatusOK)
}

func TestRepeatedRefreshReturnsSameSuccessor(t *testing.T) {
	backend := testsupport.Start(t)
	first := backend.SignIn(email).Tokens

	responses := testsupport.RunConcurrently(5, func(int) testsupport.Response { return postRefresh(backend, first) })

	successor := refreshTokens(backend, first)
	for _, response := range responses {
		assert.Equal(t, successor, testsupport.Decode[api.TokenPair](response, http.StatusOK))
	}
	postRefresh(backend, successor).RequireStatus(http.StatusOK)
}

func TestReuseAfterSuccessorRevokesSession(t *testing.T) {
	backend := testsupport.Start(t)
	client := backend.SignUp("player")
	socket := client.Connect()
	first := client.Tokens
	client.Tokens = refreshTokens(backend, refreshTokens(backend, first))

	postRefresh(backend, first).RequireError(api.ErrorCodeUnauthorized)

	postRefresh(backend, client.Tokens).RequireError(api.ErrorCodeUnauthorized)
	client.Get("/me").RequireError(api.ErrorCodeUnauthorized)
	socket.RequireClose(websocket.ClosePolicyViolation)
}

func TestUnknownRefreshTokenIsRejected(t *testing.T) {
	backend := testsupport.Start(t)

	postRefresh(backend, api.TokenPair{RefreshToken: "unknown"}).RequireError(api.ErrorCodeUnauthorized)
}

func TestSignOutEndsHTTPAndSocketAccess(t *testing.T) {
	backend := testsupport.Start(t)
	client := backend.SignUp("player")
	socket := client.Connect()

	client.SignOut()

	socket.RequireClose(websocket.ClosePolicyViolation)
	client.RequireConnectError(api.ErrorCodeUnauthorized)
	client.Get("/me").RequireError(api.ErrorCodeUnauthorized)
	postRefresh(backend, client.Tokens).RequireError(api.ErrorCodeUnauthorized)
}

func TestSignOutKeepsOtherDevices(t *testing.T) {
	backend := testsupport.Start(t)
	phone := backend.SignUp("player")
	tablet := backend.SignIn(email)
	tabletSocket := tablet.Connect()

	phone.SignOut()

	tablet.Get("/me").RequireStatus(http.StatusOK)
	tabletSocket.RequireNoEvent()
}

func TestPurgeDeletesOnlyExpiredRows(t *testing.T) {
	backend := testsupport.Start(t)
	backend.SignIn("idle@example.com")
	backend.RequestCode("abandoned@example.com")
	tokens := backend.SignIn(email).Tokens
	backend.Clock.Advance(89 * 24 * time.Hour)
	tokens = refreshTokens(backend, tokens)
	backend.Clock.Advance(24 * time.Hour)
	backend.RequestCode("pending@example.com")

	backend.EnqueueTask(auth.PurgeTask)

	backend.WaitUntil("one refresh token remains", func() bool { return backend.CountRows("refresh_tokens") == 1 })
	assert.Equal(t, 1, backend.CountRows("sessions"))
	assert.Equal(t, 1, backend.CountRows("sign_in_codes"))
	postRefresh(backend, tokens).RequireStatus(http.StatusOK)
}
