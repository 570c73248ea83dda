package notification

import (
	"context"
	"encoding/json"
	"fmt"
	"sync"
	"time"

	"gorm.io/gorm"
)

// Channel is the PostgreSQL channel on which each payload is a JSON array of Event.
const Channel = "wardline_events"

// maxPayloadBytes is the longest payload that NOTIFY accepts.
const maxPayloadBytes = 7999

const sendTimeout = 5 * time.Second

// PostgresNotifier announces events to every replica with NOTIFY. PostgreSQL commits one NOTIFY at
// a time, so the calls that arrive during one statement share the next.
type PostgresNotifier struct {
	DB *gorm.DB

	sendMutex  sync.Mutex
	groupMutex sync.Mutex
	openGroup  *eventGroup
}

// eventGroup holds the events of the calls that share one statement.
type eventGroup struct {
	events []Event
	once   sync.Once
	err    error
}

// Announce sends events in order, and returns once they are sent. It ignores the cancellation of
// ctx, because the statement also carries the events of other calls.
func (n *PostgresNotifier) Announce(ctx context.Context, events []Event) error {
	group := n.joinGroup(events)
	group.once.Do(func() {
		n.sendMutex.Lock()
		defer n.sendMutex.Unlock()
		n.closeGroup()
		sendCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), sendTimeout)
		defer cancel()
		group.err = n.sendEvents(sendCtx, group.events)
	})
	return group.err
}

func (n *PostgresNotifier) joinGroup(events []Event) *eventGroup {
	n.groupMutex.Lock()
	defer n.groupMutex.Unlock()
	if n.openGroup == nil {
		n.openGroup = &eventGroup{}
	}
	n.openGroup.events = append(n.openGroup.events, events...)
	return n.openGroup
}

func (n *PostgresNotifier) closeGroup() {
	n.groupMutex.Lock()
	defer n.groupMutex.Unlock()
	n.openGroup = nil
}

func (n *PostgresNotifier) sendEvents(ctx context.Context, events []Event) error {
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
