package httpapi

import (
	"context"

	"wardline/server/internal/httpapi/apigen"
)

func (h *Handlers) GetAlertPreferences(ctx context.Context, _ apigen.GetAlertPreferencesRequestObject) (apigen.GetAlertPreferencesResponseObject, error) {
	preferences, err := h.Availability.GetAlertPreferences(getRequestContext(ctx), getActor(ctx))
	return apigen.GetAlertPreferences200JSONResponse(preferences), err
}

func (h *Handlers) SaveAlertPreferences(ctx context.Context, request apigen.SaveAlertPreferencesRequestObject) (apigen.SaveAlertPreferencesResponseObject, error) {
	preferences, err := h.Availability.SaveAlertPreferences(getRequestContext(ctx), getActor(ctx), *request.Body)
	return apigen.SaveAlertPreferences200JSONResponse(preferences), err
}

func (h *Handlers) SetUnavailability(ctx context.Context, request apigen.SetUnavailabilityRequestObject) (apigen.SetUnavailabilityResponseObject, error) {
	err := h.Availability.SetUnavailability(getRequestContext(ctx), getActor(ctx), *request.Body)
	return apigen.SetUnavailability204Response{}, err
}
