package httpapi

import (
	"context"

	"wardline/server/internal/httpapi/apigen"
)

func (h *Handlers) CreateInstitution(ctx context.Context, request apigen.CreateInstitutionRequestObject) (apigen.CreateInstitutionResponseObject, error) {
	institution, err := h.Institutions.Create(getRequestContext(ctx), getActor(ctx), *request.Body)
	return apigen.CreateInstitution201JSONResponse(institution), err
}

func (h *Handlers) GetInstitution(ctx context.Context, request apigen.GetInstitutionRequestObject) (apigen.GetInstitutionResponseObject, error) {
	institution, err := h.Institutions.Get(getRequestContext(ctx), getActor(ctx), request.ID)
	return apigen.GetInstitution200JSONResponse(institution), err
}

func (h *Handlers) UpdateInstitution(ctx context.Context, request apigen.UpdateInstitutionRequestObject) (apigen.UpdateInstitutionResponseObject, error) {
	institution, err := h.Institutions.Update(getRequestContext(ctx), getActor(ctx), request.ID, *request.Body)
	return apigen.UpdateInstitution200JSONResponse(institution), err
}

func (h *Handlers) ListNearbyInstitutions(ctx context.Context, request apigen.ListNearbyInstitutionsRequestObject) (apigen.ListNearbyInstitutionsResponseObject, error) {
	list, err := h.Institutions.ListNearby(getRequestContext(ctx), getActor(ctx), request.Params)
	return apigen.ListNearbyInstitutions200JSONResponse(list), err
}

func (h *Handlers) GetInstitutionByCode(ctx context.Context, request apigen.GetInstitutionByCodeRequestObject) (apigen.GetInstitutionByCodeResponseObject, error) {
	institution, err := h.Institutions.GetByJoinCode(getRequestContext(ctx), getActor(ctx), request.Code)
	return apigen.GetInstitutionByCode200JSONResponse(institution), err
}

func (h *Handlers) RegenerateJoinCode(ctx context.Context, request apigen.RegenerateJoinCodeRequestObject) (apigen.RegenerateJoinCodeResponseObject, error) {
	institution, err := h.Institutions.RegenerateJoinCode(getRequestContext(ctx), getActor(ctx), request.ID)
	return apigen.RegenerateJoinCode200JSONResponse(institution), err
}

func (h *Handlers) ListManagers(ctx context.Context, request apigen.ListManagersRequestObject) (apigen.ListManagersResponseObject, error) {
	list, err := h.Institutions.ListManagers(getRequestContext(ctx), getActor(ctx), request.ID, request.Params)
	return apigen.ListManagers200JSONResponse(list), err
}

func (h *Handlers) RemoveManager(ctx context.Context, request apigen.RemoveManagerRequestObject) (apigen.RemoveManagerResponseObject, error) {
	return apigen.RemoveManager204Response{}, h.Institutions.RemoveManager(getRequestContext(ctx), getActor(ctx), request.ID, request.UserID)
}

func (h *Handlers) CreateInvitation(ctx context.Context, request apigen.CreateInvitationRequestObject) (apigen.CreateInvitationResponseObject, error) {
	invitation, err := h.Institutions.CreateInvitation(getRequestContext(ctx), getActor(ctx), request.ID)
	return apigen.CreateInvitation201JSONResponse(invitation), err
}

func (h *Handlers) AcceptInvitation(ctx context.Context, request apigen.AcceptInvitationRequestObject) (apigen.AcceptInvitationResponseObject, error) {
	institution, err := h.Institutions.AcceptInvitation(getRequestContext(ctx), getActor(ctx), request.Body.Code)
	return apigen.AcceptInvitation200JSONResponse(institution), err
}
