package httpapi

import (
	"context"

	"wardline/server/internal/httpapi/apigen"
)

func (h *Handlers) GetProfile(ctx context.Context, _ apigen.GetProfileRequestObject) (apigen.GetProfileResponseObject, error) {
	profile, err := h.Profiles.Get(getRequestContext(ctx), getActor(ctx))
	return apigen.GetProfile200JSONResponse(profile), err
}

func (h *Handlers) SaveProfile(ctx context.Context, request apigen.SaveProfileRequestObject) (apigen.SaveProfileResponseObject, error) {
	profile, err := h.Profiles.Save(getRequestContext(ctx), getActor(ctx), *request.Body)
	return apigen.SaveProfile200JSONResponse(profile), err
}
