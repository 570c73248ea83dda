package httpapi

import (
	"context"

	"wardline/server/internal/httpapi/apigen"
)

func (h *Handlers) ListNotifications(ctx context.Context, request apigen.ListNotificationsRequestObject) (apigen.ListNotificationsResponseObject, error) {
	list, err := h.Notifications.List(getRequestContext(ctx), getActor(ctx), request.Params)
	return apigen.ListNotifications200JSONResponse(list), err
}

func (h *Handlers) MarkNotificationsRead(ctx context.Context, request apigen.MarkNotificationsReadRequestObject) (apigen.MarkNotificationsReadResponseObject, error) {
	err := h.Notifications.MarkRead(getRequestContext(ctx), getActor(ctx), request.Params.NotificationID)
	return apigen.MarkNotificationsRead204Response{}, err
}

// OpenWebSocket returns no response, because the upgrade has written it.
func (h *Handlers) OpenWebSocket(ctx context.Context, _ apigen.OpenWebSocketRequestObject) (apigen.OpenWebSocketResponseObject, error) {
	ginContext := getGinContext(ctx)
	return nil, h.Realtime.Accept(ginContext.Writer, ginContext.Request)
}
