package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/testsupport"
)

func listDevices(client *testsupport.Client) []api.Device {
	return testsupport.Decode[api.DeviceList](client.Get("/me/devices"), http.StatusOK).Items
}

func getDevicePath(client *testsupport.Client) string {
	return "/me/devices/" + listDevices(client)[0].ID.String()
}

func TestDevicesAreListedCurrentFirstWithLastRefresh(t *testing.T) {
	b := testsupport.Start(t)
	phone, signedInAt := b.SignUp("player"), b.Clock.Now()
	tablet := b.SignIn("player@example.com")
	b.Clock.Advance(10 * time.Minute)
	tablet.RefreshTokens()

	devices := listDevices(phone)

	require.Len(t, devices, 2)
	assert.Equal(t, []bool{true, false}, []bool{devices[0].IsCurrent, devices[1].IsCurrent})
	assert.Equal(t, "Test phone", devices[1].Name)
	assert.WithinDuration(t, signedInAt, devices[1].SignedInAt, 0)
	assert.WithinDuration(t, b.Clock.Now(), devices[1].LastActiveAt, 0)
}

func TestRevokedDeviceLosesAccessAtOnceOnAnotherNode(t *testing.T) {
	b := testsupport.Start(t)
	phone := b.SignUp("player")
	tablet := b.SignIn("player@example.com").WithNode(b.StartNode())
	socket := tablet.Connect()

	phone.Delete(getDevicePath(tablet)).RequireSuccess()

	socket.RequireClose(websocket.ClosePolicyViolation)
	tablet.Get("/me").RequireError(api.ErrorCodeUnauthorized)
	tablet.Post("/auth/refresh", api.RefreshTokenRequest{RefreshToken: tablet.Tokens.RefreshToken}).RequireError(api.ErrorCodeUnauthorized)
	assert.Len(t, listDevices(phone), 1)
}

func TestRevokedDeviceLosesPushToken(t *testing.T) {
	b := testsupport.Start(t)
	phone, tablet := b.SignUp("player"), b.SignIn("player@example.com")
	phone.RegisterPushToken()
	tablet.RegisterPushToken()

	phone.Delete(getDevicePath(tablet)).RequireSuccess()

	assert.Equal(t, 1, b.CountRows("push_tokens"))
}

func TestSigningOutOtherDevicesKeepsCurrentOne(t *testing.T) {
	b := testsupport.Start(t)
	phone, tablet, laptop := b.SignUp("player"), b.SignIn("player@example.com"), b.SignIn("player@example.com")
	phoneSocket, tabletSocket := phone.Connect(), tablet.Connect()

	phone.Delete("/me/devices").RequireSuccess()

	tabletSocket.RequireClose(websocket.ClosePolicyViolation)
	laptop.Get("/me").RequireError(api.ErrorCodeUnauthorized)
	phoneSocket.RequireNoEvent()
	assert.Len(t, listDevices(phone), 1)
}

func TestDeviceOfAnotherUserIsNotRevoked(t *testing.T) {
	clients := testsupport.Start(t).SignUpMany(2)

	clients[0].Delete(getDevicePath(clients[1])).RequireSuccess()

	clients[1].Get("/me").RequireSuccess()
}

func TestSuspendedAccountSignsInOnlyAfterSuspension(t *testing.T) {
	b := testsupport.Start(t)
	b.SignUp("player")
	end := b.Clock.Now().Add(time.Minute)
	b.Execute("UPDATE users SET suspended_until = $1", end)
	email := b.RequestCode("player@example.com")

	refusal := b.VerifyCode(email.To, email.Code).RequireError(api.ErrorCodeAccountSuspended)
	b.Clock.Advance(time.Minute)

	assert.WithinDuration(t, end, *refusal.EndsAt, 0)
	b.VerifyCode(email.To, email.Code).RequireSuccess()
}
