package notification

import (
	"context"
	"encoding/json"
	"fmt"

	"gorm.io/gorm"
)

// Channel is the PostgreSQL channel on which each payload is a JSON array of Event.
const Channel = "wardline_events"

// maxPayloadBytes is the longest payload that NOTIFY accepts.
const maxPayloadBytes = 7999

// PostgresNotifier announces events to every replica with NOTIFY.
type PostgresNotifier struct {
	DB *gorm.DB
}

// Announce sends events in order, in one statement.
func (n PostgresNotifier) Announce(ctx context.Context, events []Event) error {
	payloads, err := encodePayloads(events)
	if err != nil {
		return err
	}
	encodedPayloads, err := json.Marshal(payloads)
	if err != nil {
		return fmt.Errorf("encode %d payloads: %w", len(payloads), err)
	}
	return n.DB.WithContext(ctx).
		Exec("SELECT pg_notify(?, payload) FROM json_array_elements_text(?) AS payload", Channel, string(encodedPayloads)).Error
}

// encodePayloads halves events until each part encodes to at most maxPayloadBytes.
func encodePayloads(events []Event) ([]string, error) {
	encoded, err := json.Marshal(events)
	if err != nil {
		return nil, fmt.Errorf("encode %d events: %w", len(events), err)
	}
	if len(encoded) <= maxPayloadBytes || len(events) == 1 {
		return []string{string(encoded)}, nil
	}
	firstHalf, err := encodePayloads(events[:len(events)/2])
	if err != nil {
		return nil, err
	}
	secondHalf, err := encodePayloads(events[len(events)/2:])
	return append(firstHalf, secondHalf...), err
}
