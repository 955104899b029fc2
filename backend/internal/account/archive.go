package account

import (
	"archive/zip"
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"os"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/attachment"
	"fivestack/backend/internal/icon"
	"fivestack/backend/internal/storage"
)

// WriteArchive streams a ZIP archive of a user's data. After a failure the archive has no central
// directory, so it cannot be mistaken for a complete one.
func (s *Service) WriteArchive(ctx context.Context, owner api.Caller, output io.Writer) error {
	archive := zip.NewWriter(output)
	for _, section := range sections {
		if err := s.addSection(ctx, archive, section, owner.UserID); err != nil {
			return fmt.Errorf("export %s: %w", section.name, err)
		}
	}
	if avatarID := icon.ParseURL(owner.Appearance.AvatarURL); avatarID != nil {
		if err := s.addObject(ctx, archive, "avatar.png", icon.GetObjectKey(*avatarID)); err != nil {
			return fmt.Errorf("export avatar: %w", err)
		}
	}
	uploads, err := s.DB.ListUploads(ctx, owner.UserID)
	if err != nil {
		return fmt.Errorf("list uploads: %w", err)
	}
	for _, upload := range uploads {
		name := fmt.Sprintf("attachments/%s/%s", upload.ID, upload.Name)
		if err := s.addObject(ctx, archive, name, attachment.GetObjectKey(upload.ID, api.AttachmentVariantOriginal)); err != nil {
			return fmt.Errorf("export attachment %s: %w", upload.ID, err)
		}
	}
	return archive.Close()
}

// addSection passes the rows through a temporary file, so a slow client holds neither memory nor a
// database connection.
func (s *Service) addSection(ctx context.Context, archive *zip.Writer, section section, userID uuid.UUID) error {
	file, err := os.CreateTemp("", "fivestack-export-")
	if err != nil {
		return err
	}
	defer os.Remove(file.Name())
	defer file.Close()

	if err := s.writeRows(ctx, file, section.query, userID); err != nil {
		return err
	}
	if _, err := file.Seek(0, io.SeekStart); err != nil {
		return err
	}
	return s.addEntry(archive, section.name+".json", zip.Deflate, file)
}

// writeRows writes the result of query as a JSON array with one row per line.
func (s *Service) writeRows(ctx context.Context, output io.Writer, query string, userID uuid.UUID) error {
	rows, err := s.DB.Pool.Query(ctx, "SELECT row_to_json(section)::text FROM ("+query+") section", userID)
	if err != nil {
		return err
	}
	buffered := bufio.NewWriter(output)
	_, _ = buffered.WriteString("[") // Flush reports the first failure of a write.
	var row string
	separator := "\n"
	_, err = pgx.ForEachRow(rows, []any{&row}, func() error {
		_, err := buffered.WriteString(separator + row)
		separator = ",\n"
		return err
	})
	_, _ = buffered.WriteString("\n]\n")
	return errors.Join(err, buffered.Flush())
}

// addObject skips an object that was deleted after it was listed. Uploads are mostly compressed already.
func (s *Service) addObject(ctx context.Context, archive *zip.Writer, name, key string) error {
	object, err := s.Bucket.Get(ctx, key)
	if errors.Is(err, storage.ErrNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	defer object.Close()
	return s.addEntry(archive, name, zip.Store, object)
}

func (s *Service) addEntry(archive *zip.Writer, name string, method uint16, content io.Reader) error {
	entry, err := archive.CreateHeader(&zip.FileHeader{Name: name, Method: method, Modified: s.Clock.Now()})
	if err != nil {
		return err
	}
	_, err = io.Copy(entry, content)
	return err
}
