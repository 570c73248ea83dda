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

func (h *Handlers) RequestPasswordReset(ctx context.Context, request apigen.RequestPasswordResetRequestObject) (apigen.RequestPasswordResetResponseObject, error) {
	return apigen.RequestPasswordReset204Response{}, h.Accounts.RequestPasswordReset(getRequestContext(ctx), *request.Body)
}

func (h *Handlers) ResetPassword(ctx context.Context, request apigen.ResetPasswordRequestObject) (apigen.ResetPasswordResponseObject, error) {
	return apigen.ResetPassword204Response{}, h.Accounts.ResetPassword(getRequestContext(ctx), *request.Body)
}

func (h *Handlers) ChangePassword(ctx context.Context, request apigen.ChangePasswordRequestObject) (apigen.ChangePasswordResponseObject, error) {
	return apigen.ChangePassword204Response{}, h.Accounts.ChangePassword(getRequestContext(ctx), getActor(ctx), *request.Body)
}

func (h *Handlers) DeleteMe(ctx context.Context, _ apigen.DeleteMeRequestObject) (apigen.DeleteMeResponseObject, error) {
	deletion, err := h.Accounts.DeleteMe(getRequestContext(ctx), getActor(ctx))
	return apigen.DeleteMe200JSONResponse(deletion), err
}

func (h *Handlers) ExportMyData(ctx context.Context, _ apigen.ExportMyDataRequestObject) (apigen.ExportMyDataResponseObject, error) {
	archive, err := h.Accounts.ExportData(getRequestContext(ctx), getActor(ctx))
	return apigen.ExportMyData200ApplicationZipResponse{
		Body:    archive,
		Headers: apigen.ExportMyData200ResponseHeaders{ContentDisposition: `attachment; filename="wardline-data.zip"`},
	}, err
}
