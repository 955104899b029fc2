// Package storage keeps objects in one bucket of an S3-compatible service.
package storage

import (
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"

	"fivestack/backend/internal/config"
	"fivestack/backend/internal/task"
)

const deleteTask = "storage:delete"

// ErrNotFound means that no object has the key.
var ErrNotFound = errors.New("object not found")

// Bucket stores objects by key. The bucket must exist, and should be private.
type Bucket struct {
	client *minio.Client
	name   string
	tasks  *task.Queue
}

// Object is an open object. Reads and seeks become range requests.
type Object struct {
	io.ReadSeekCloser
	Size        int64
	ContentType string
}

// NewBucket returns the configured bucket and registers its tasks. It makes no request.
func NewBucket(settings config.S3, tasks *task.Queue) (*Bucket, error) {
	client, err := minio.New(settings.Endpoint.Host, &minio.Options{
		Creds:  credentials.NewStaticV4(settings.AccessKey, settings.SecretKey, ""),
		Secure: settings.Endpoint.Scheme == "https",
		Region: settings.Region,
	})
	if err != nil {
		return nil, fmt.Errorf("S3_ENDPOINT: %w", err)
	}
	bucket := &Bucket{client: client, name: settings.Bucket, tasks: tasks}
	tasks.Handle(deleteTask, func(ctx context.Context, key []byte) error { return bucket.Delete(ctx, string(key)) })
	return bucket, nil
}

// Put streams size bytes of content to the object key.
func (b *Bucket) Put(ctx context.Context, key string, content io.Reader, size int64, contentType string) error {
	// A multipart upload would hold its parts in memory.
	options := minio.PutObjectOptions{ContentType: contentType, DisableMultipart: true}
	_, err := b.client.PutObject(ctx, b.name, key, content, size, options)
	if err != nil {
		return fmt.Errorf("put object: %w", err)
	}
	return nil
}

// Get opens an object, which stays readable until it is closed or ctx ends.
func (b *Bucket) Get(ctx context.Context, key string) (Object, error) {
	object, err := b.client.GetObject(ctx, b.name, key, minio.GetObjectOptions{})
	if err != nil {
		return Object{}, fmt.Errorf("get object: %w", err)
	}
	info, err := object.Stat()
	if err != nil {
		_ = object.Close()
		if minio.ToErrorResponse(err).Code == minio.NoSuchKey {
			return Object{}, ErrNotFound
		}
		return Object{}, fmt.Errorf("stat object: %w", err)
	}
	return Object{ReadSeekCloser: object, Size: info.Size, ContentType: info.ContentType}, nil
}

// Delete removes an object. A missing object is not an error.
func (b *Bucket) Delete(ctx context.Context, key string) error {
	if err := b.client.RemoveObject(ctx, b.name, key, minio.RemoveObjectOptions{}); err != nil {
		return fmt.Errorf("delete object: %w", err)
	}
	return nil
}

// DeleteLater is Delete in a background task, which is retried while the service is unreachable.
func (b *Bucket) DeleteLater(ctx context.Context, key string) error {
	return b.tasks.Enqueue(ctx, deleteTask, []byte(key))
}
