package attachment

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"slices"
	"strings"

	"github.com/gabriel-vasile/mimetype"
	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/picture"
)

var (
	imageTypes = []string{"image/jpeg", "image/png", "image/apng", "image/vnd.mozilla.apng", "image/gif", "image/webp"}
	// These photo formats can hold a location, and there is no decoder for them.
	unsupportedImageTypes = []string{"image/heic", "image/heic-sequence", "image/heif", "image/heif-sequence", "image/avif"}
	boxedVideoTypes       = []string{"video/mp4", "video/quicktime", "video/x-m4v", "video/3gpp", "video/3gpp2"}
)

// inspection describes a received file. Its Photo has only a ContentType unless kind is image.
type inspection struct {
	picture.Photo
	kind api.AttachmentKind
}

// Upload stores a file for a later message of the caller. The body passes through a temporary file,
// because removing metadata needs random access.
func (s *Service) Upload(
	ctx context.Context, caller api.Caller, channelID uuid.UUID, name string, body io.Reader,
) (api.Attachment, error) {
	channel, err := s.Permissions.GetTextChannel(ctx, caller.UserID, channelID)
	if err != nil {
		return api.Attachment{}, err
	}
	if err := RequirePermission(channel); err != nil {
		return api.Attachment{}, err
	}
	if name, err = normalizeName(name); err != nil {
		return api.Attachment{}, err
	}
	if err := s.UploadLimiter.Admit(ctx, caller.UserID.String()); err != nil {
		return api.Attachment{}, err
	}

	file, err := os.CreateTemp("", "fivestack-upload-")
	if err != nil {
		return api.Attachment{}, fmt.Errorf("create temporary file: %w", err)
	}
	defer os.Remove(file.Name())
	defer file.Close()
	received, err := receiveFile(ctx, file, body)
	if err != nil {
		return api.Attachment{}, err
	}
	size, err := file.Seek(0, io.SeekEnd)
	if err != nil {
		return api.Attachment{}, fmt.Errorf("measure upload: %w", err)
	}

	// The row precedes the objects, so that the purge finds those of a failed upload.
	stored, err := s.DB.CreateAttachment(ctx, database.CreateAttachmentParams{
		ID: uuid.New(), ChannelID: channelID, UploaderID: caller.UserID, Name: name, Kind: string(received.kind),
		ContentType: received.ContentType, SizeBytes: size, Width: api.OmitZero(received.Width),
		Height: api.OmitZero(received.Height), Now: s.Clock.Now(),
	})
	if err != nil {
		return api.Attachment{}, fmt.Errorf("create attachment: %w", err)
	}
	err = s.Bucket.Put(ctx, GetObjectKey(stored.ID, api.AttachmentVariantOriginal),
		io.NewSectionReader(file, 0, size), size, received.ContentType)
	if thumbnail := received.Thumbnail; thumbnail != nil {
		err = errors.Join(err, s.Bucket.Put(ctx, GetObjectKey(stored.ID, api.AttachmentVariantThumbnail),
			bytes.NewReader(thumbnail), int64(len(thumbnail)), received.ThumbnailType))
	}
	return s.Describe(stored), err
}

// receiveFile copies body to file, identifies its type and removes its location metadata.
func receiveFile(ctx context.Context, file *os.File, body io.Reader) (inspection, error) {
	size, err := io.Copy(file, body)
	if err != nil {
		return inspection{}, fmt.Errorf("receive upload: %w", err)
	}
	if size == 0 {
		return inspection{}, api.NewError(api.ErrorCodeAttachmentEmpty, "body has no bytes")
	}
	detected, err := mimetype.DetectReader(io.NewSectionReader(file, 0, size))
	if err != nil {
		return inspection{}, fmt.Errorf("detect content type: %w", err)
	}

	contentType, _, _ := strings.Cut(detected.String(), ";")
	result := inspection{Photo: picture.Photo{ContentType: contentType}, kind: api.AttachmentKindFile}
	switch {
	case slices.Contains(imageTypes, contentType):
		result.kind = api.AttachmentKindImage
		result.Photo, err = picture.SanitizeFile(ctx, file)
	case slices.Contains(unsupportedImageTypes, contentType):
		err = api.NewError(api.ErrorCodeUnsupportedImage, "convert %s to JPEG before the upload", contentType)
	case slices.Contains(boxedVideoTypes, contentType):
		result.kind = api.AttachmentKindVideo
		err = eraseVideoMetadata(file, 0, size, 0)
	case contentType == "video/webm":
		result.kind = api.AttachmentKindVideo
	case strings.HasPrefix(contentType, "audio/"):
		result.kind = api.AttachmentKindAudio
	}
	return result, err
}
