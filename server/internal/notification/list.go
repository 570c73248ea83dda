package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/paging"
)

type inboxKey struct {
	EventID uuid.UUID
}

// List returns a page of the actor's inbox, latest first, in the actor's language.
func (s *Service) List(ctx context.Context, actor model.Actor, params api.ListNotificationsParams) (api.NotificationList, error) {
	page, err := paging.Parse[inboxKey](params.Cursor, params.Limit)
	if err != nil {
		return api.NotificationList{}, err
	}
	query := selectInboxRows(s.DB.WithContext(ctx)).Where("user_id = ?", actor.UserID)
	if page.After != nil {
		query = query.Where("event_id < ?", page.After.EventID)
	}
	var rows []inboxRow
	if err := query.Order("event_id DESC").Limit(page.QueryLimit()).Find(&rows).Error; err != nil {
		return api.NotificationList{}, fmt.Errorf("list notifications of user %s: %w", actor.UserID, err)
	}

	rows, nextCursor := paging.Trim(page, rows, func(row inboxRow) inboxKey { return inboxKey{row.EventID} })
	items := make([]api.Notification, len(rows))
	for index, row := range rows {
		if items[index], err = row.render(actor.Locale); err != nil {
			return api.NotificationList{}, err
		}
	}
	return api.NotificationList{Items: items, NextCursor: nextCursor}, nil
}
