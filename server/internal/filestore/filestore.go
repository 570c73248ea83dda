// Package filestore stores the bytes of documents.
package filestore

import (
	"context"
	"errors"
	"io"

	"github.com/google/uuid"
)

// ErrNotFound reports that no file has the given key.
var ErrNotFound = errors.New("filestore: file not found")

// FileStore holds immutable files. A key is written at most once.
type FileStore interface {
	// Put stores all of content, or nothing if it returns an error.
	Put(ctx context.Context, key uuid.UUID, content io.Reader) error
	// Open returns the content of key, or ErrNotFound.
	Open(ctx context.Context, key uuid.UUID) (io.ReadCloser, error)
	// Delete removes key and whatever an interrupted Put left of it. A missing key is not an error.
	Delete(ctx context.Context, key uuid.UUID) error
}
