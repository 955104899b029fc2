package testsupport

import (
	"bytes"
	"image"
	"image/png"
	"net/http"

	"github.com/google/uuid"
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
	return Decode[api.Account](c.putImage("/me/avatar"), http.StatusOK).Appearance.AvatarURL
}

// UploadServerIcon sets the icon of a server and returns its URL.
func (c *Client) UploadServerIcon(serverID uuid.UUID) string {
	c.t.Helper()
	return *Decode[api.Server](c.putImage(GetServerPath(serverID)+"/icon"), http.StatusOK).IconURL
}

func (c *Client) putImage(path string) Response {
	c.t.Helper()
	var upload bytes.Buffer
	require.NoError(c.t, png.Encode(&upload, image.NewGray(image.Rect(0, 0, 30, 20))))
	return c.Put(path, upload.String())
}

// DeleteAccount starts the grace period.
func (c *Client) DeleteAccount() {
	c.t.Helper()
	c.Delete("/me").RequireStatus(http.StatusNoContent)
}
