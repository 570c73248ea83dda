package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
)

// Delivery is one rendering of an event, with the recipients who share it.
type Delivery struct {
	Notification api.Notification
	UserIDs      []uuid.UUID
}

type deliveryVariant struct {
	locale api.Locale
	silent bool
}

// ListDeliveries renders the notification eventID for the recipients that isIncluded accepts.
// It renders once per locale and silent flag, however many recipients there are.
func ListDeliveries(ctx context.Context, db *gorm.DB, eventID uuid.UUID, isIncluded func(userID uuid.UUID) bool) ([]Delivery, error) {
	var recipients []struct {
		UserID uuid.UUID
		Locale api.Locale
		Silent bool
	}
	err := db.WithContext(ctx).
		Raw("SELECT user_id, locale, silent FROM notifications JOIN users ON users.id = user_id WHERE event_id = ?", eventID).
		Scan(&recipients).Error
	if err != nil {
		return nil, fmt.Errorf("list recipients of notification %s: %w", eventID, err)
	}
	userIDsByVariant := map[deliveryVariant][]uuid.UUID{}
	for _, recipient := range recipients {
		if isIncluded(recipient.UserID) {
			variant := deliveryVariant{recipient.Locale, recipient.Silent}
			userIDsByVariant[variant] = append(userIDsByVariant[variant], recipient.UserID)
		}
	}
	if len(userIDsByVariant) == 0 {
		return nil, nil
	}

	var row inboxRow
	if err := selectInboxRows(db.WithContext(ctx)).Where("event_id = ?", eventID).Take(&row).Error; err != nil {
		return nil, fmt.Errorf("read notification %s: %w", eventID, err)
	}
	var deliveries []Delivery
	for variant, userIDs := range userIDsByVariant {
		row.Silent, row.ReadAt = variant.silent, nil
		rendered, err := row.render(variant.locale)
		if err != nil {
			return nil, err
		}
		deliveries = append(deliveries, Delivery{Notification: rendered, UserIDs: userIDs})
	}
	return deliveries, nil
}

// ListRecipientIDs returns the users who are in the change's audience now. The managers of a suspended
// institution receive only the changes of that institution and of their accounts.
func (c Change) ListRecipientIDs(ctx context.Context, db *gorm.DB) ([]uuid.UUID, error) {
	audience := c.Audience
	var query *gorm.DB
	switch audience.Role {
	case api.RoleManager:
		query = db.WithContext(ctx).Raw(`
			SELECT users.id FROM users JOIN institutions ON institutions.id = institution_id
			WHERE institution_id = ? AND (suspended_at IS NULL OR ?)`,
			audience.InstitutionID, c.Resource == api.ResourceInstitution || c.Resource == api.ResourceAccount)
	case api.RoleProfessional:
		query = db.WithContext(ctx).Raw(`
			SELECT user_id FROM memberships JOIN profiles USING (user_id)
			WHERE institution_id = ? AND status = 'accepted' AND ? IN ('', profession)`, audience.InstitutionID, audience.Profession)
	default:
		return audience.UserIDs, nil
	}
	var userIDs []uuid.UUID
	if err := query.Scan(&userIDs).Error; err != nil {
		return nil, fmt.Errorf("list %s audience of institution %s: %w", audience.Role, audience.InstitutionID, err)
	}
	return userIDs, nil
}
