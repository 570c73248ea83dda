package mail

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hkdf"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/clock"
	"wardline/server/internal/model"
)

const insertBatchSize = 1000

// Entry is a message to the account UserID. It is dropped if it is still undelivered at ExpiresAt.
type Entry struct {
	UserID    uuid.UUID
	Message   Message
	ExpiresAt time.Time
}

// Outbox is the durable queue of outgoing e-mail. Messages are stored encrypted, because they
// contain reset codes.
type Outbox struct {
	db         *gorm.DB
	clock      clock.Clock
	mailer     Mailer
	logger     *slog.Logger
	cipher     cipher.AEAD
	wakeSignal chan struct{}
	drainMutex sync.Mutex
}

type outboxRow struct {
	ID            uuid.UUID
	UserID        uuid.UUID
	Message       []byte
	AttemptCount  int
	NextAttemptAt time.Time
	ExpiresAt     time.Time
}

func (outboxRow) TableName() string { return "mail_outbox" }

// NewOutbox returns an outbox whose encryption key is derived from secret.
func NewOutbox(db *gorm.DB, timeSource clock.Clock, mailer Mailer, secret []byte, logger *slog.Logger) (*Outbox, error) {
	key, err := hkdf.Key(sha256.New, secret, nil, "mail outbox", 32)
	if err != nil {
		return nil, fmt.Errorf("derive outbox key: %w", err)
	}
	block, err := aes.NewCipher(key)
	if err != nil {
		return nil, fmt.Errorf("create outbox cipher: %w", err)
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	if err != nil {
		return nil, fmt.Errorf("create outbox cipher: %w", err)
	}
	return &Outbox{db: db, clock: timeSource, mailer: mailer, logger: logger, cipher: aead, wakeSignal: make(chan struct{}, 1)}, nil
}

// Enqueue stores entries in the caller's transaction. Call Wake after the commit.
func (o *Outbox) Enqueue(tx *gorm.DB, now time.Time, entries ...Entry) error {
	if len(entries) == 0 {
		return nil
	}
	rows := make([]outboxRow, len(entries))
	for index, entry := range entries {
		plaintext, err := json.Marshal(entry.Message)
		if err != nil {
			return fmt.Errorf("encode mail for user %s: %w", entry.UserID, err)
		}
		rows[index] = outboxRow{
			ID:            model.NewID(),
			UserID:        entry.UserID,
			Message:       o.cipher.Seal(nil, nil, plaintext, nil),
			NextAttemptAt: now,
			ExpiresAt:     entry.ExpiresAt,
		}
	}
	if err := tx.CreateInBatches(rows, insertBatchSize).Error; err != nil {
		return fmt.Errorf("enqueue %d messages: %w", len(rows), err)
	}
	return nil
}

// Wake starts delivery without waiting for the next poll. It never blocks.
func (o *Outbox) Wake() {
	select {
	case o.wakeSignal <- struct{}{}:
	default:
	}
}

// DiscardPending deletes the undelivered messages of a user, in the caller's transaction.
// It does not wait for a message that is being sent.
func DiscardPending(tx *gorm.DB, userID uuid.UUID) error {
	const discardSQL = "DELETE FROM mail_outbox WHERE id IN (SELECT id FROM mail_outbox WHERE user_id = ? FOR UPDATE SKIP LOCKED)"
	if err := tx.Exec(discardSQL, userID).Error; err != nil {
		return fmt.Errorf("discard mail of user %s: %w", userID, err)
	}
	return nil
}

func (o *Outbox) decryptMessage(ciphertext []byte) (Message, error) {
	var message Message
	plaintext, err := o.cipher.Open(nil, nil, ciphertext, nil)
	if err != nil {
		return message, fmt.Errorf("decrypt message: %w", err)
	}
	err = json.Unmarshal(plaintext, &message)
	return message, err
}
