package httpapi

import (
	"context"

	"wardline/server/internal/httpapi/apigen"
)

func (h *Handlers) SignUp(ctx context.Context, request apigen.SignUpRequestObject) (apigen.SignUpResponseObject, error) {
	session, err := h.Accounts.SignUp(getRequestContext(ctx), *request.Body)
	return apigen.SignUp201JSONResponse(session), err
}

func (h *Handlers) SignIn(ctx context.Context, request apigen.SignInRequestObject) (apigen.SignInResponseObject, error) {
	session, err := h.Accounts.SignIn(getRequestContext(ctx), *request.Body)
	return apigen.SignIn200JSONResponse(session), err
}

func (h *Handlers) SignOut(ctx context.Context, _ apigen.SignOutRequestObject) (apigen.SignOutResponseObject, error) {
	return apigen.SignOut204Response{}, h.Accounts.SignOut(getRequestContext(ctx), getActor(ctx))
}

func (h *Handlers) GetMe(ctx context.Context, _ apigen.GetMeRequestObject) (apigen.GetMeResponseObject, error) {
	user, err := h.Accounts.GetMe(getRequestContext(ctx), getActor(ctx))
	return apigen.GetMe200JSONResponse(user), err
}

func (h *Handlers) UpdateMe(ctx context.Context, request apigen.UpdateMeRequestObject) (apigen.UpdateMeResponseObject, error) {
	user, err := h.Accounts.UpdateMe(getRequestContext(ctx), getActor(ctx), *request.Body)
	return apigen.UpdateMe200JSONResponse(user), err
}

func (h *Handlers) GetBadges(ctx context.Context, _ apigen.GetBadgesRequestObject) (apigen.GetBadgesResponseObject, error) {
	badges, err := h.Accounts.GetBadges(getRequestContext(ctx), getActor(ctx))
	return apigen.GetBadges200JSONResponse(badges), err
}

func (h *Handlers) SaveDeviceToken(ctx context.Context, request apigen.SaveDeviceTokenRequestObject) (apigen.SaveDeviceTokenResponseObject, error) {
	return apigen.SaveDeviceToken204Response{}, h.Accounts.SaveDeviceToken(getRequestContext(ctx), getActor(ctx), *request.Body)
}
