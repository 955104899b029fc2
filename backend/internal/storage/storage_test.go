package storage_test

import (
	"io"
	"log/slog"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/dev/objectstore"
	"fivestack/backend/internal/config"
	"fivestack/backend/internal/storage"
	"fivestack/backend/internal/task"
)

func startBucket(t *testing.T) *storage.Bucket {
	store, err := objectstore.Start(t.TempDir())
	require.NoError(t, err)
	t.Cleanup(store.Close)
	endpoint, err := url.Parse(store.URL)
	require.NoError(t, err)
	settings := config.S3{
		Endpoint: *endpoint, Bucket: store.GetEnvironment()["S3_BUCKET"], AccessKey: "access", SecretKey: "secret", Region: "us-east-1",
	}
	// These tests enqueue nothing, so the queue needs no Redis.
	bucket, err := storage.NewBucket(settings, task.NewQueue(nil, "", slog.Default()))
	require.NoError(t, err)
	require.NoError(t, bucket.Put(t.Context(), "notes/1", strings.NewReader("0123456789"), 10, "text/plain"))
	return bucket
}

func TestObjectIsReadFromOffset(t *testing.T) {
	object, err := startBucket(t).Get(t.Context(), "notes/1")
	require.NoError(t, err)
	defer object.Close()

	_, err = object.Seek(6, io.SeekStart)
	require.NoError(t, err)
	content, err := io.ReadAll(object)

	require.NoError(t, err)
	assert.Equal(t, "6789", string(content))
	assert.Equal(t, []any{int64(10), "text/plain"}, []any{object.Size, object.ContentType})
}

func TestDeletedObjectIsNotFound(t *testing.T) {
	bucket := startBucket(t)

	require.NoError(t, bucket.Delete(t.Context(), "notes/1"))

	_, err := bucket.Get(t.Context(), "notes/1")
	assert.ErrorIs(t, err, storage.ErrNotFound)
}
