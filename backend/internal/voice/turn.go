package voice

import (
	"crypto/hmac"
	"crypto/sha1"
	"encoding/base64"
	"fmt"
	"time"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
)

const credentialLifetime = time.Hour

// createIceServer issues credentials in coturn's use-auth-secret scheme, which prescribes HMAC-SHA1.
func (s *Service) createIceServer(userID uuid.UUID) api.IceServer {
	username := fmt.Sprintf("%d:%s", s.Clock.Now().Add(credentialLifetime).Unix(), userID)
	mac := hmac.New(sha1.New, []byte(s.TURN.Secret))
	mac.Write([]byte(username))
	return api.IceServer{
		Urls:       s.TURN.URLs,
		Username:   username,
		Credential: base64.StdEncoding.EncodeToString(mac.Sum(nil)),
	}
}
