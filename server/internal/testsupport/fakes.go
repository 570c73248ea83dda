package testsupport

import (
	"bytes"
	"context"
	"errors"
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"github.com/jackc/pgx/v5"

	"wardline/server/internal/mail"
)

// Clock stands still until the test moves it.
type Clock struct {
	unixMicroseconds atomic.Int64
}

// Now implements clock.Clock.
func (c *Clock) Now() time.Time {
	return time.UnixMicro(c.unixMicroseconds.Load()).UTC()
}

// Set moves the clock to now.
func (c *Clock) Set(now time.Time) {
	c.unixMicroseconds.Store(now.UnixMicro())
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.unixMicroseconds.Add(duration.Microseconds())
}

// Mailer records messages, and fails on demand.
type Mailer struct {
	failing  atomic.Bool
	mutex    sync.Mutex
	messages []mail.Message
}

// Send implements mail.Mailer.
func (m *Mailer) Send(_ context.Context, message mail.Message) error {
	if m.failing.Load() {
		return errors.New("injected mailer failure")
	}
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, message)
	return nil
}

// SetFailing makes Send fail, or succeed again.
func (m *Mailer) SetFailing(failing bool) {
	m.failing.Store(failing)
}

// ListMessages returns the delivered messages, oldest first.
func (m *Mailer) ListMessages() []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return slices.Clone(m.messages)
}

// LogBuffer collects output from several goroutines.
type LogBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *LogBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(data)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}

// statementCounter counts the statements of HTTP requests, and not those of background workers.
type statementCounter struct {
	count atomic.Int64
}

func (c *statementCounter) TraceQueryStart(ctx context.Context, _ *pgx.Conn, _ pgx.TraceQueryStartData) context.Context {
	if ctx.Value(http.ServerContextKey) != nil {
		c.count.Add(1)
	}
	return ctx
}

func (c *statementCounter) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData) {}
