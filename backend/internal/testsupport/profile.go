package testsupport

import (
	"bytes"
	"image"
	"image/png"
	"net/http"

	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
)

// GetProfile returns the profile of other as the client sees it.
func (c *Client) GetProfile(other *Client) api.Profile {
	c.t.Helper()
	return Decode[api.Profile](c.Get("/users/"+other.Account.ID.String()), http.StatusOK)
}

// UpdateAccount applies an update that must succeed.
func (c *Client) UpdateAccount(update api.AccountUpdate) api.Account {
	c.t.Helper()
	return Decode[api.Account](c.Patch("/me", update), http.StatusOK)
}

// UploadAvatar sets an avatar and returns its URL.
func (c *Client) UploadAvatar() string {
	c.t.Helper()
	var upload bytes.Buffer
	require.NoError(c.t, png.Encode(&upload, image.NewGray(image.Rect(0, 0, 30, 20))))
	return Decode[api.Account](c.Put("/me/avatar", upload.String()), http.StatusOK).Appearance.AvatarURL
}

// DeleteAccount starts the grace period.
func (c *Client) DeleteAccount() {
	c.t.Helper()
	c.Delete("/me").RequireStatus(http.StatusNoContent)
}
