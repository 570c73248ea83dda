package httpapi

import (
	"context"

	"wardline/server/internal/httpapi/apigen"
)

func (h *Handlers) ListMemberships(ctx context.Context, request apigen.ListMembershipsRequestObject) (apigen.ListMembershipsResponseObject, error) {
	list, err := h.Memberships.List(getRequestContext(ctx), getActor(ctx), request.Params)
	return apigen.ListMemberships200JSONResponse(list), err
}

func (h *Handlers) RequestMembership(ctx context.Context, request apigen.RequestMembershipRequestObject) (apigen.RequestMembershipResponseObject, error) {
	membership, err := h.Memberships.Request(getRequestContext(ctx), getActor(ctx), *request.Body)
	return apigen.RequestMembership201JSONResponse(membership), err
}

func (h *Handlers) GetMembership(ctx context.Context, request apigen.GetMembershipRequestObject) (apigen.GetMembershipResponseObject, error) {
	membership, err := h.Memberships.Get(getRequestContext(ctx), getActor(ctx), request.ID)
	return apigen.GetMembership200JSONResponse(membership), err
}

func (h *Handlers) UpdateMembership(ctx context.Context, request apigen.UpdateMembershipRequestObject) (apigen.UpdateMembershipResponseObject, error) {
	membership, err := h.Memberships.Update(getRequestContext(ctx), getActor(ctx), request.ID, *request.Body)
	return apigen.UpdateMembership200JSONResponse(membership), err
}

func (h *Handlers) SetMembershipMute(ctx context.Context, request apigen.SetMembershipMuteRequestObject) (apigen.SetMembershipMuteResponseObject, error) {
	membership, err := h.Memberships.SetMute(getRequestContext(ctx), getActor(ctx), request.ID, request.Body.Muted)
	return apigen.SetMembershipMute200JSONResponse(membership), err
}
