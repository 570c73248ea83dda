// Package filestoretest provides an in-memory file store for tests.
package filestoretest

import (
	"bytes"
	"context"
	"errors"
	"io"
	"sync"
	"sync/atomic"

	"github.com/google/uuid"

	"wardline/server/internal/filestore"
)

// ErrInjected is the error of every operation while the store is failing.
var ErrInjected = errors.New("filestoretest: injected failure")

// Memory is a filestore.FileStore that fails on demand. Its zero value is an empty store.
type Memory struct {
	failing atomic.Bool
	files   sync.Map
}

// SetFailing makes every operation fail, or succeed again.
func (m *Memory) SetFailing(failing bool) {
	m.failing.Store(failing)
}

// CountFiles returns the number of stored files.
func (m *Memory) CountFiles() int {
	fileCount := 0
	for range m.files.Range {
		fileCount++
	}
	return fileCount
}

// Put implements filestore.FileStore.
func (m *Memory) Put(_ context.Context, key uuid.UUID, content io.Reader) error {
	if m.failing.Load() {
		return ErrInjected
	}
	data, err := io.ReadAll(content)
	if err != nil {
		return err
	}
	m.files.Store(key, data)
	return nil
}

// Open implements filestore.FileStore.
func (m *Memory) Open(_ context.Context, key uuid.UUID) (io.ReadCloser, error) {
	if m.failing.Load() {
		return nil, ErrInjected
	}
	value, _ := m.files.Load(key)
	data, found := value.([]byte)
	if !found {
		return nil, filestore.ErrNotFound
	}
	return io.NopCloser(bytes.NewReader(data)), nil
}

// Delete implements filestore.FileStore.
func (m *Memory) Delete(_ context.Context, key uuid.UUID) error {
	if m.failing.Load() {
		return ErrInjected
	}
	m.files.Delete(key)
	return nil
}
