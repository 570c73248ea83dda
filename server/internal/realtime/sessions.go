package realtime

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"wardline/server/internal/model"
)

const (
	sessionCheckInterval  = time.Minute
	sessionCheckBatchSize = 1000
)

// checkSessionsOnTick covers sessions that expire, and revocations whose announcement failed.
func (h *Hub) checkSessionsOnTick(ctx context.Context, ticks <-chan time.Time) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticks:
			if err := h.closeRevokedSockets(ctx, h.sockets.listAll()); err != nil {
				h.logError(ctx, err)
			}
		}
	}
}

// closeRevokedSockets closes those of sockets whose session is deleted or expired.
func (h *Hub) closeRevokedSockets(ctx context.Context, sockets []*socket) error {
	for chunk := range slices.Chunk(sockets, sessionCheckBatchSize) {
		sessionIDs := make([]uuid.UUID, len(chunk))
		for index, checked := range chunk {
			sessionIDs[index] = checked.sessionID
		}
		var validIDs []uuid.UUID
		err := h.DB.WithContext(ctx).Model(&model.Session{}).
			Where("id IN ? AND expires_at > ?", sessionIDs, h.Clock.Now()).Pluck("id", &validIDs).Error
		if err != nil {
			return fmt.Errorf("check %d sessions: %w", len(sessionIDs), err)
		}
		for _, checked := range chunk {
			if !slices.Contains(validIDs, checked.sessionID) {
				checked.requestClose(closeUnauthenticated)
			}
		}
	}
	return nil
}
