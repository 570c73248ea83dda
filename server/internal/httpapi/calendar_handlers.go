package httpapi

import (
	"context"
	"strings"

	"wardline/server/internal/httpapi/apigen"
)

func (h *Handlers) GetCalendarFeed(ctx context.Context, _ apigen.GetCalendarFeedRequestObject) (apigen.GetCalendarFeedResponseObject, error) {
	state, err := h.Calendars.GetFeedState(getRequestContext(ctx), getActor(ctx))
	return apigen.GetCalendarFeed200JSONResponse(state), err
}

func (h *Handlers) CreateCalendarFeed(ctx context.Context, _ apigen.CreateCalendarFeedRequestObject) (apigen.CreateCalendarFeedResponseObject, error) {
	feed, err := h.Calendars.CreateFeed(getRequestContext(ctx), getActor(ctx))
	return apigen.CreateCalendarFeed201JSONResponse(feed), err
}

func (h *Handlers) RevokeCalendarFeed(ctx context.Context, _ apigen.RevokeCalendarFeedRequestObject) (apigen.RevokeCalendarFeedResponseObject, error) {
	err := h.Calendars.RevokeFeed(getRequestContext(ctx), getActor(ctx))
	return apigen.RevokeCalendarFeed204Response{}, err
}

func (h *Handlers) DownloadCalendar(ctx context.Context, request apigen.DownloadCalendarRequestObject) (apigen.DownloadCalendarResponseObject, error) {
	file, err := h.Calendars.RenderCalendar(getRequestContext(ctx), request.Token)
	return apigen.DownloadCalendar200TextCalendarResponse{
		Body:          strings.NewReader(file),
		ContentLength: int64(len(file)),
		Headers:       apigen.DownloadCalendar200ResponseHeaders{ContentDisposition: `inline; filename="wardline.ics"`},
	}, err
}
