package main

import (
	"context"
	"net/http"
	"slices"
	"sync"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/notification"
)

const maxRecordedEvents = 1000

// recordingNotifier records the latest notifications and passes every event to the production Notifier.
type recordingNotifier struct {
	db   *gorm.DB
	next notification.Notifier

	mutex    sync.Mutex
	eventIDs []uuid.UUID
}

type recordedNotification struct {
	api.Notification
	UserID uuid.UUID `json:"userId"`
}

func (n *recordingNotifier) Announce(ctx context.Context, events []notification.Event) error {
	n.record(events)
	return n.next.Announce(ctx, events)
}

func (n *recordingNotifier) record(events []notification.Event) {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	for _, event := range events {
		if event.NotificationID != uuid.Nil {
			n.eventIDs = append(n.eventIDs, event.NotificationID)
		}
	}
	n.eventIDs = n.eventIDs[max(0, len(n.eventIDs)-maxRecordedEvents):]
}

func (n *recordingNotifier) listEventIDs() []uuid.UUID {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	return slices.Clone(n.eventIDs)
}

// handleList responds with one item per recipient, oldest first.
func (n *recordingNotifier) handleList(c *gin.Context) {
	items := []recordedNotification{}
	for _, eventID := range n.listEventIDs() {
		deliveries, err := notification.ListDeliveries(c.Request.Context(), n.db, eventID, func(uuid.UUID) bool { return true })
		if err != nil {
			c.String(http.StatusInternalServerError, "%v", err)
			return
		}
		for _, delivery := range deliveries {
			for _, userID := range delivery.UserIDs {
				items = append(items, recordedNotification{delivery.Notification, userID})
			}
		}
	}
	c.JSON(http.StatusOK, gin.H{"items": items, "nextCursor": nil})
}

// handleReplay sends a recorded notification to its recipients' sockets again.
func (n *recordingNotifier) handleReplay(c *gin.Context) {
	eventID, err := uuid.Parse(c.Param("id"))
	if err != nil || !slices.Contains(n.listEventIDs(), eventID) {
		c.String(http.StatusNotFound, "id is not that of a recorded notification")
		return
	}
	if err := n.next.Announce(c.Request.Context(), []notification.Event{{NotificationID: eventID}}); err != nil {
		c.String(http.StatusInternalServerError, "%v", err)
		return
	}
	c.Status(http.StatusNoContent)
}
