// Package icon stores the square pictures of servers and users. Each upload gets a new id, so an
// icon never changes.
package icon

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"strings"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/picture"
	"fivestack/backend/internal/ratelimit"
	"fivestack/backend/internal/storage"
)

const (
	sizePixels = 256
	urlPrefix  = "/icons/"
)

var errNotFound = api.NewError(api.ErrorCodeNotFound, "icon not found")

// Store keeps icons in the bucket. An icon is in use while a server or a user refers to it.
type Store struct {
	DB            *database.DB
	Bucket        *storage.Bucket
	UploadLimiter *ratelimit.Limiter
}

// GetURL returns the path that serves an icon, or nil for a nil id.
func GetURL(id *uuid.UUID) *string {
	if id == nil {
		return nil
	}
	return new(urlPrefix + id.String())
}

// ParseURL is the inverse of GetURL. It returns nil for any other text.
func ParseURL(url string) *uuid.UUID {
	id, err := uuid.Parse(strings.TrimPrefix(url, urlPrefix))
	if err != nil {
		return nil
	}
	return &id
}

// GetObjectKey returns the key of an icon's object in the bucket.
func GetObjectKey(id uuid.UUID) string {
	return "icons/" + id.String()
}

// Save converts an uploaded image to an icon and stores it. Call Discard if it does not come into use.
func (s Store) Save(ctx context.Context, caller api.Caller, body io.Reader) (uuid.UUID, error) {
	if err := s.UploadLimiter.Admit(ctx, caller.UserID.String()); err != nil {
		return uuid.Nil, err
	}
	upload, err := io.ReadAll(body)
	if err != nil {
		return uuid.Nil, fmt.Errorf("read upload: %w", err)
	}
	square, err := picture.CreateSquare(ctx, upload, sizePixels)
	if err != nil {
		return uuid.Nil, err
	}
	id := uuid.New()
	return id, s.Bucket.Put(ctx, GetObjectKey(id), bytes.NewReader(square), int64(len(square)), "image/png")
}

// Open returns the content of an icon that is in use.
func (s Store) Open(ctx context.Context, id uuid.UUID) (storage.Object, error) {
	isInUse, err := s.isInUse(ctx, id)
	if err != nil {
		return storage.Object{}, fmt.Errorf("find icon: %w", err)
	}
	if !isInUse {
		return storage.Object{}, errNotFound
	}
	object, err := s.Bucket.Get(ctx, GetObjectKey(id))
	if errors.Is(err, storage.ErrNotFound) {
		return object, errNotFound
	}
	return object, err
}

// Discard deletes the object of an icon unless it is in use. It ignores a nil id.
func (s Store) Discard(ctx context.Context, id *uuid.UUID) error {
	if id == nil {
		return nil
	}
	if isInUse, err := s.isInUse(ctx, *id); err != nil || isInUse {
		return err
	}
	return s.Bucket.DeleteLater(ctx, GetObjectKey(*id))
}

func (s Store) isInUse(ctx context.Context, id uuid.UUID) (bool, error) {
	if isInUse, err := s.DB.IsIconInUse(ctx, id); err != nil || isInUse {
		return isInUse, err
	}
	return s.DB.IsAvatarInUse(ctx, *GetURL(&id))
}
