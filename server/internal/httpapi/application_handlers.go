package httpapi

import (
	"context"

	"wardline/server/internal/httpapi/apigen"
)

func (h *Handlers) ApplyToOffer(ctx context.Context, request apigen.ApplyToOfferRequestObject) (apigen.ApplyToOfferResponseObject, error) {
	application, err := h.Offers.Apply(getRequestContext(ctx), getActor(ctx), request.ID)
	return apigen.ApplyToOffer200JSONResponse(application), err
}

func (h *Handlers) WithdrawApplication(ctx context.Context, request apigen.WithdrawApplicationRequestObject) (apigen.WithdrawApplicationResponseObject, error) {
	application, err := h.Offers.Withdraw(getRequestContext(ctx), getActor(ctx), request.ID)
	return apigen.WithdrawApplication200JSONResponse(application), err
}

func (h *Handlers) ListApplications(ctx context.Context, request apigen.ListApplicationsRequestObject) (apigen.ListApplicationsResponseObject, error) {
	applications, err := h.Offers.ListApplicants(getRequestContext(ctx), getActor(ctx), request.ID, request.Params)
	return apigen.ListApplications200JSONResponse(applications), err
}

func (h *Handlers) SelectApplicant(ctx context.Context, request apigen.SelectApplicantRequestObject) (apigen.SelectApplicantResponseObject, error) {
	application, err := h.Offers.SelectApplicant(getRequestContext(ctx), getActor(ctx), request.ID, request.Body.ApplicationID)
	return apigen.SelectApplicant200JSONResponse(application), err
}

func (h *Handlers) ReleaseSeat(ctx context.Context, request apigen.ReleaseSeatRequestObject) (apigen.ReleaseSeatResponseObject, error) {
	application, err := h.Offers.ReleaseSeat(getRequestContext(ctx), getActor(ctx), request.ID, request.Body.ApplicationID)
	return apigen.ReleaseSeat200JSONResponse(application), err
}

func (h *Handlers) ListSchedule(ctx context.Context, request apigen.ListScheduleRequestObject) (apigen.ListScheduleResponseObject, error) {
	applications, err := h.Offers.ListSchedule(getRequestContext(ctx), getActor(ctx), request.Params)
	return apigen.ListSchedule200JSONResponse(applications), err
}

func (h *Handlers) GetScheduleMonth(ctx context.Context, request apigen.GetScheduleMonthRequestObject) (apigen.GetScheduleMonthResponseObject, error) {
	month, err := h.Offers.GetScheduleMonth(getRequestContext(ctx), getActor(ctx), request.Params.Month)
	return apigen.GetScheduleMonth200JSONResponse(month), err
}
