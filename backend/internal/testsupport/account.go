package testsupport

import (
	"fmt"
	"net/http"

	"fivestack/backend/dev/mailbox"
	"fivestack/backend/internal/api"
)

// RequestCode requests a sign-in code for email and returns the email that arrives.
func (b *Backend) RequestCode(email string) mailbox.Email {
	b.t.Helper()
	previousCount := len(b.Mailbox.List(email))
	b.NewClient().Post("/auth/code", api.SignInCodeRequest{Email: email}).RequireStatus(http.StatusNoContent)
	return b.WaitForEmail(email, previousCount+1)
}

// WaitForEmail waits until recipient has received emailCount emails, and returns the newest.
func (b *Backend) WaitForEmail(recipient string, emailCount int) mailbox.Email {
	b.t.Helper()
	b.WaitUntil("an email arrives for "+recipient, func() bool { return len(b.Mailbox.List(recipient)) >= emailCount })
	return b.Mailbox.List(recipient)[0]
}

// VerifyCode submits a sign-in code.
func (b *Backend) VerifyCode(email, code string) Response {
	return b.NewClient().Post("/auth/verify", api.SignInVerification{Email: email, Code: code, DeviceName: "Test phone"})
}

// SignIn returns a new device of the account of email.
func (b *Backend) SignIn(email string) *Client {
	b.t.Helper()
	return b.completeSignIn(b.RequestCode(email))
}

// SignUp returns a device of a new account whose address is username@example.com.
func (b *Backend) SignUp(username string) *Client {
	b.t.Helper()
	return b.SignUpAll(username)[0]
}

// SignUpAll is SignUp for several accounts, whose emails are sent concurrently.
func (b *Backend) SignUpAll(usernames ...string) []*Client {
	b.t.Helper()
	for _, username := range usernames {
		request := api.SignInCodeRequest{Email: username + "@example.com"}
		b.NewClient().Post("/auth/code", request).RequireStatus(http.StatusNoContent)
	}
	clients := make([]*Client, len(usernames))
	for index, username := range usernames {
		client := b.completeSignIn(b.WaitForEmail(username+"@example.com", 1))
		client.Account = Decode[api.Account](client.SetUsername(username), http.StatusOK)
		clients[index] = client
	}
	return clients
}

// SignUpMany creates count accounts with generated usernames.
func (b *Backend) SignUpMany(count int) []*Client {
	b.t.Helper()
	usernames := make([]string, count)
	for index := range usernames {
		usernames[index] = fmt.Sprintf("player%d", index)
	}
	return b.SignUpAll(usernames...)
}

func (b *Backend) completeSignIn(email mailbox.Email) *Client {
	b.t.Helper()
	result := Decode[api.SignInResult](b.VerifyCode(email.To, email.Code), http.StatusOK)
	client := b.NewClient()
	client.Account, client.Tokens = result.Account, result.Tokens
	return client
}

// SetUsername requests a new username.
func (c *Client) SetUsername(username string) Response {
	return c.Do(http.MethodPatch, "/me", api.AccountUpdate{Username: &username})
}

// SignOut revokes the device's session.
func (c *Client) SignOut() {
	c.t.Helper()
	c.Post("/auth/sign-out", api.RefreshTokenRequest{RefreshToken: c.Tokens.RefreshToken}).RequireStatus(http.StatusNoContent)
}

// GetUser returns the client's account as other users see it.
func (c *Client) GetUser() api.User {
	return api.User{ID: c.Account.ID, Username: *c.Account.Username}
}
