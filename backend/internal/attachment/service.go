// Package attachment receives, serves and purges the files of messages.
package attachment

import (
	"cmp"
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/permission"
	"fivestack/backend/internal/ratelimit"
	"fivestack/backend/internal/storage"
)

// urlPeriod is how long a URL stays the same, so that clients can cache by it. It then stays valid
// for one more period.
const urlPeriod = 30 * time.Minute

var errNotFound = api.NewError(api.ErrorCodeNotFound, "attachment not found")

// Service implements attachments.
type Service struct {
	DB            *database.DB
	Clock         clockwork.Clock
	Permissions   *permission.Service
	Bucket        *storage.Bucket
	UploadLimiter *ratelimit.Limiter
	// URLKey signs the download URLs.
	URLKey []byte
}

// RequirePermission fails unless the viewer of channel may send files to it.
func RequirePermission(channel permission.Channel) error {
	return cmp.Or(channel.Require(api.PermissionSendMessages), channel.Require(api.PermissionAttachFiles))
}

// GetObjectKey returns the key of an attachment's object in the bucket.
func GetObjectKey(id uuid.UUID, variant api.AttachmentVariant) string {
	return fmt.Sprintf("attachments/%s-%s", id, variant)
}

// Get returns an attachment with fresh URLs. An unsent one is visible only to its uploader.
func (s *Service) Get(ctx context.Context, caller api.Caller, channelID, id uuid.UUID) (api.Attachment, error) {
	if _, err := s.Permissions.GetTextChannel(ctx, caller.UserID, channelID); err != nil {
		return api.Attachment{}, err
	}
	stored, err := s.getStored(ctx, id)
	if err != nil {
		return api.Attachment{}, err
	}
	if *stored.ChannelID != channelID || stored.MessageID == nil && stored.UploaderID != caller.UserID {
		return api.Attachment{}, errNotFound
	}
	return s.Describe(stored), nil
}

// Describe returns the API form of an attachment. Its URLs grant access, so the caller authorizes it.
func (s *Service) Describe(stored database.Attachment) api.Attachment {
	expiresAt := s.Clock.Now().Truncate(urlPeriod).Add(2 * urlPeriod)
	createURL := func(variant api.AttachmentVariant) string {
		return fmt.Sprintf("/attachments/%s/%s?expires=%d&signature=%s",
			stored.ID, variant, expiresAt.Unix(), s.computeSignature(stored.ID, variant, expiresAt.Unix()))
	}
	attachment := api.Attachment{
		ID: stored.ID, Name: stored.Name, Kind: api.AttachmentKind(stored.Kind), ContentType: stored.ContentType,
		SizeBytes: stored.SizeBytes, Width: stored.Width, Height: stored.Height,
		URL: createURL(api.AttachmentVariantOriginal), ExpiresAt: expiresAt,
	}
	if attachment.Kind == api.AttachmentKindImage {
		attachment.ThumbnailURL = new(createURL(api.AttachmentVariantThumbnail))
	}
	return attachment
}

// Open verifies a signed URL and returns its attachment and content. The content outlives ctx.
func (s *Service) Open(
	ctx context.Context, id uuid.UUID, variant api.AttachmentVariant, expires int64, signature string,
) (database.Attachment, storage.Object, error) {
	if !hmac.Equal([]byte(signature), []byte(s.computeSignature(id, variant, expires))) || s.Clock.Now().Unix() >= expires {
		return database.Attachment{}, storage.Object{}, api.NewError(api.ErrorCodeForbidden, "signature is invalid or expired")
	}
	stored, err := s.getStored(ctx, id)
	if err != nil {
		return stored, storage.Object{}, err
	}
	object, err := s.Bucket.Get(context.WithoutCancel(ctx), GetObjectKey(id, variant))
	if errors.Is(err, storage.ErrNotFound) {
		err = errNotFound
	}
	return stored, object, err
}

func (s *Service) getStored(ctx context.Context, id uuid.UUID) (database.Attachment, error) {
	stored, err := s.DB.GetAttachment(ctx, id)
	if database.IsNoRows(err) {
		return stored, errNotFound
	}
	if err != nil {
		return stored, fmt.Errorf("get attachment: %w", err)
	}
	return stored, nil
}

func (s *Service) computeSignature(id uuid.UUID, variant api.AttachmentVariant, expires int64) string {
	mac := hmac.New(sha256.New, s.URLKey)
	mac.Write(fmt.Appendf(nil, "%s/%s/%d", id, variant, expires))
	return base64.RawURLEncoding.EncodeToString(mac.Sum(nil))
}
