package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"

	"wardline/server/internal/clock"
	"wardline/server/internal/filestore"
	"wardline/server/internal/mail"
)

// standIns holds the dependencies that the /dev routes read and control.
type standIns struct {
	clock    *settableClock
	mailer   *printingMailer
	files    *failingFileStore
	notifier *recordingNotifier
}

// settableClock runs at normal speed from the time to which it was last set.
type settableClock struct {
	offsetMicroseconds atomic.Int64
}

func (c *settableClock) Now() time.Time {
	return clock.System{}.Now().Add(time.Duration(c.offsetMicroseconds.Load()) * time.Microsecond)
}

func (c *settableClock) set(now time.Time) {
	c.offsetMicroseconds.Store(time.Until(now).Microseconds())
}

// printingMailer prints and records messages instead of sending them.
type printingMailer struct {
	output   io.Writer
	mutex    sync.Mutex
	messages []mail.Message
}

func (m *printingMailer) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, message)
	_, err := fmt.Fprintf(m.output, "Mail to %s: %s\n%s\n", message.To, message.Subject, message.Text)
	return err
}

func (m *printingMailer) listMessages() []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return append([]mail.Message{}, m.messages...)
}

// failingFileStore fails one upload on demand.
type failingFileStore struct {
	filestore.FileStore
	failsNextPut atomic.Bool
}

func (s *failingFileStore) Put(ctx context.Context, key uuid.UUID, content io.Reader) error {
	if s.failsNextPut.Swap(false) {
		return errors.New("injected file store failure")
	}
	return s.FileStore.Put(ctx, key, content)
}
