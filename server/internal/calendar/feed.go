// Package calendar serves a professional's confirmed shifts as a private iCalendar subscription.
package calendar

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wardline/server/internal/api"
	"wardline/server/internal/clock"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
)

// Some calendar applications recognize a subscription by the extension of its address.
const fileExtension = ".ics"

// Service holds the dependencies of the operations.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
	// PublicURL is the address at which calendar applications reach the API.
	PublicURL string
}

// calendarFeed stores only a hash, so the address is shown once and a backup does not disclose it.
type calendarFeed struct {
	UserID    uuid.UUID `gorm:"primaryKey"`
	TokenHash []byte
	CreatedAt time.Time
}

// GetFeedState reports whether the actor has a subscription address.
func (s *Service) GetFeedState(ctx context.Context, actor model.Actor) (api.CalendarFeedState, error) {
	var feeds []calendarFeed
	if err := s.DB.WithContext(ctx).Where("user_id = ?", actor.UserID).Find(&feeds).Error; err != nil {
		return api.CalendarFeedState{}, fmt.Errorf("read calendar feed of user %s: %w", actor.UserID, err)
	}
	if len(feeds) == 0 {
		return api.CalendarFeedState{}, nil
	}
	return api.CalendarFeedState{Active: true, CreatedAt: &feeds[0].CreatedAt}, nil
}

// CreateFeed returns a new address and revokes the previous one.
func (s *Service) CreateFeed(ctx context.Context, actor model.Actor) (api.CalendarFeed, error) {
	token := rand.Text()
	feed := calendarFeed{UserID: actor.UserID, TokenHash: hashToken(token), CreatedAt: s.Clock.Now()}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.LockActor(tx, actor); err != nil {
			return err
		}
		return tx.Clauses(clause.OnConflict{
			Columns:   []clause.Column{{Name: "user_id"}},
			DoUpdates: clause.AssignmentColumns([]string{"token_hash", "created_at"}),
		}).Create(&feed).Error
	})
	if err != nil {
		return api.CalendarFeed{}, fmt.Errorf("create calendar feed of user %s: %w", actor.UserID, err)
	}
	return api.CalendarFeed{URL: s.PublicURL + "/calendar-feeds/" + token + fileExtension}, nil
}

// RevokeFeed invalidates the actor's address, if there is one.
func (s *Service) RevokeFeed(ctx context.Context, actor model.Actor) error {
	return DeleteFeed(s.DB.WithContext(ctx), actor.UserID)
}

// DeleteFeed invalidates a user's address, in the caller's transaction.
func DeleteFeed(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Where("user_id = ?", userID).Delete(&calendarFeed{}).Error; err != nil {
		return fmt.Errorf("revoke calendar feed of user %s: %w", userID, err)
	}
	return nil
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
