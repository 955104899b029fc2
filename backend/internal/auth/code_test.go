package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/task"
	"fivestack/backend/internal/testsupport"
)

const email = "player@example.com"

func TestMain(m *testing.M) { testsupport.RunMain(m) }

func getIncorrectCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func TestFirstSignInCreatesAccountWithoutUsername(t *testing.T) {
	backend := testsupport.Start(t)

	account := backend.SignIn(email).Account

	assert.Equal(t, email, account.Email)
	assert.Equal(t, api.LocaleEn, account.Locale)
	assert.Nil(t, account.Username)
}

func TestPastedEmailAndCodeSignInToExistingAccount(t *testing.T) {
	backend := testsupport.Start(t)
	expectedID := backend.SignIn(email).Account.ID

	for _, separator := range []string{" ", "-", "\u00a0", "\u2013"} {
		code := backend.RequestCode(email).Code
		response := backend.VerifyCode(" Player@Example.COM\u200b\n", " "+code[:3]+separator+code[3:]+"\n")

		assert.Equal(t, expectedID, testsupport.Decode[api.SignInResult](response, http.StatusOK).Account.ID)
	}
}

func TestEmailAndNewAccountUseLocaleOfRequest(t *testing.T) {
	backend := testsupport.Start(t)

	request := api.SignInCodeRequest{Email: email, Locale: new(api.LocaleEs)}
	backend.NewClient().Post("/auth/code", request).RequireStatus(http.StatusNoContent)
	received := backend.WaitForEmail(email, 1)
	result := testsupport.Decode[api.SignInResult](backend.VerifyCode(email, received.Code), http.StatusOK)

	assert.Equal(t, "Tu código para entrar en Fivestack", received.Subject)
	assert.Equal(t, api.LocaleEs, result.Account.Locale)
}

func TestMalformedEmailIsRejected(t *testing.T) {
	client := testsupport.Start(t).NewClient()

	for _, input := range []string{
		"", "player", "player@example", "a b@example.com", "Player <player@example.com>",
		"a@example.com\r\nBcc: b@example.com", "a@[127.0.0.1]", strings.Repeat("a", 250) + "@example.com",
	} {
		client.Post("/auth/code", api.SignInCodeRequest{Email: input}).RequireError(api.ErrorCodeInvalidEmail)
	}
}

func TestConcurrentVerificationsUseCodeOnce(t *testing.T) {
	backend := testsupport.Start(t)
	code := backend.RequestCode(email).Code

	responses := testsupport.RunConcurrently(5, func(int) testsupport.Response { return backend.VerifyCode(email, code) })

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeCodeExpired: 4}, testsupport.CountOutcomes(responses))
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	backend := testsupport.Start(t)
	code := backend.RequestCode(email).Code

	backend.Clock.Advance(10 * time.Minute)

	backend.VerifyCode(email, code).RequireError(api.ErrorCodeCodeExpired)
}

func TestCodeAllowsFiveAttemptsUnderConcurrency(t *testing.T) {
	backend := testsupport.Start(t)
	code := backend.RequestCode(email).Code

	responses := testsupport.RunConcurrently(12, func(int) testsupport.Response {
		return backend.VerifyCode(email, getIncorrectCode(code))
	})

	expected := map[api.ErrorCode]int{api.ErrorCodeCodeIncorrect: 5, api.ErrorCodeCodeExpired: 7}
	assert.Equal(t, expected, testsupport.CountOutcomes(responses))
	backend.VerifyCode(email, code).RequireError(api.ErrorCodeCodeExpired)
}

func TestNewCodeRestoresAttempts(t *testing.T) {
	backend := testsupport.Start(t)
	incorrectCode := getIncorrectCode(backend.RequestCode(email).Code)
	for range 5 {
		backend.VerifyCode(email, incorrectCode).RequireError(api.ErrorCodeCodeIncorrect)
	}

	code := backend.RequestCode(email).Code

	backend.VerifyCode(email, code).RequireStatus(http.StatusOK)
}

func TestSixthCodeInAnHourIsRateLimited(t *testing.T) {
	backend := testsupport.Start(t)
	request := api.SignInCodeRequest{Email: email}
	for range 5 {
		backend.NewClient().Post("/auth/code", request).RequireStatus(http.StatusNoContent)
		backend.Clock.Advance(time.Minute)
	}

	response := backend.NewClient().Post("/auth/code", request)

	assert.Equal(t, new(55*60*1000), response.RequireError(api.ErrorCodeRateLimited).RetryAfterMs)
	assert.Equal(t, "3300", response.Header.Get("Retry-After"))
}

func requestCodeForwardedFor(backend *testsupport.Backend, clientIP string) testsupport.Response {
	client := backend.NewClient()
	client.Header.Set("X-Forwarded-For", clientIP)
	return client.Post("/auth/code", api.SignInCodeRequest{Email: email})
}

func TestForwardedAddressIsIgnoredByDefault(t *testing.T) {
	backend := testsupport.Start(t, "RATE_LIMIT_CODE_PER_IP=1/1h")

	requestCodeForwardedFor(backend, "192.0.2.1").RequireStatus(http.StatusNoContent)

	requestCodeForwardedFor(backend, "192.0.2.2").RequireError(api.ErrorCodeRateLimited)
}

func TestAddressFromTrustedProxyIsLimitedPerIPv6Network(t *testing.T) {
	backend := testsupport.Start(t, "RATE_LIMIT_CODE_PER_IP=1/1h", "TRUSTED_PROXIES=127.0.0.0/8")

	requestCodeForwardedFor(backend, "2001:db8:0:1::1").RequireStatus(http.StatusNoContent)

	requestCodeForwardedFor(backend, "2001:db8:0:2::1").RequireStatus(http.StatusNoContent)
	requestCodeForwardedFor(backend, "2001:db8:0:1::2").RequireError(api.ErrorCodeRateLimited)
}

func TestRelayWithoutTLSReceivesNothingByDefault(t *testing.T) {
	backend := testsupport.Start(t, "SMTP_SECURITY=")

	backend.NewClient().Post("/auth/code", api.SignInCodeRequest{Email: email}).RequireStatus(http.StatusNoContent)

	backend.WaitUntil("the task fails", func() bool { return strings.Contains(backend.GetLog(), "STARTTLS") })
	assert.Empty(t, backend.Mailbox.List(""))
}

func TestFailedTaskHoldsNoReadableEmail(t *testing.T) {
	backend := testsupport.Start(t)
	backend.Mailbox.Close()

	backend.NewClient().Post("/auth/code", api.SignInCodeRequest{Email: email}).RequireStatus(http.StatusNoContent)

	var failed []*asynq.TaskInfo
	backend.WaitUntil("the task awaits a retry", func() bool {
		var err error
		failed, err = asynq.NewInspectorFromRedisClient(backend.Redis).ListRetryTasks(task.GetQueueName(backend.Sandbox.KeyPrefix))
		require.NoError(t, err)
		return len(failed) == 1
	})
	assert.NotRegexp(t, `[0-9]{6}|example\.com`, string(failed[0].Payload))
}
