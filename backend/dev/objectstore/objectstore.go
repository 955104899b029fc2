// Package objectstore is the stand-in for S3: gofakes3 on a loopback port, with its objects on disk.
package objectstore

import (
	"fmt"
	"net/http/httptest"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"
)

const bucketName = "fivestack"

// Store is a running S3 server with one bucket. It does not check credentials.
type Store struct {
	*httptest.Server
	backend gofakes3.Backend
}

// Start serves the objects in directory, which it creates if needed.
func Start(directory string) (*Store, error) {
	files, err := s3afero.FsPath(directory, s3afero.FsPathCreateAll)
	if err != nil {
		return nil, fmt.Errorf("open object directory: %w", err)
	}
	backend, err := s3afero.MultiBucket(files)
	if err != nil {
		return nil, fmt.Errorf("open object store: %w", err)
	}
	if err := backend.CreateBucket(bucketName); err != nil && !gofakes3.IsAlreadyExists(err) {
		return nil, fmt.Errorf("create bucket: %w", err)
	}
	return &Store{Server: httptest.NewServer(gofakes3.New(backend).Server()), backend: backend}, nil
}

// GetEnvironment returns the settings of a node that uses the store.
func (s *Store) GetEnvironment() map[string]string {
	return map[string]string{
		"S3_ENDPOINT":   s.URL,
		"S3_BUCKET":     bucketName,
		"S3_ACCESS_KEY": "access-key-for-development",
		"S3_SECRET_KEY": "secret-key-for-development",
	}
}

// HasObject reports whether the bucket has an object with key.
func (s *Store) HasObject(key string) bool {
	_, err := s.backend.HeadObject(bucketName, key)
	return err == nil
}
