package httpapi

import (
	"context"

	"wardline/server/internal/api"
	"wardline/server/internal/httpapi/apigen"
)

func (h *Handlers) ListOffers(ctx context.Context, request apigen.ListOffersRequestObject) (apigen.ListOffersResponseObject, error) {
	actor, listOffers := getActor(ctx), h.Offers.ListFeed
	if actor.Role == api.RoleManager {
		listOffers = h.Offers.ListManaged
	}
	offers, err := listOffers(getRequestContext(ctx), actor, request.Params)
	return apigen.ListOffers200JSONResponse(offers), err
}

func (h *Handlers) GetOffer(ctx context.Context, request apigen.GetOfferRequestObject) (apigen.GetOfferResponseObject, error) {
	actor, getOffer := getActor(ctx), h.Offers.Get
	if actor.Role == api.RoleManager {
		getOffer = h.Offers.GetManaged
	}
	offer, err := getOffer(getRequestContext(ctx), actor, request.ID)
	return apigen.GetOffer200JSONResponse(offer), err
}

func (h *Handlers) CountFeedOffers(ctx context.Context, request apigen.CountFeedOffersRequestObject) (apigen.CountFeedOffersResponseObject, error) {
	count, err := h.Offers.CountFeed(getRequestContext(ctx), getActor(ctx), request.Params)
	return apigen.CountFeedOffers200JSONResponse(count), err
}

func (h *Handlers) GetOfferSummary(ctx context.Context, _ apigen.GetOfferSummaryRequestObject) (apigen.GetOfferSummaryResponseObject, error) {
	summary, err := h.Offers.GetSummary(getRequestContext(ctx), getActor(ctx))
	return apigen.GetOfferSummary200JSONResponse(summary), err
}

func (h *Handlers) ListRecentOffers(ctx context.Context, _ apigen.ListRecentOffersRequestObject) (apigen.ListRecentOffersResponseObject, error) {
	offers, err := h.Offers.ListRecent(getRequestContext(ctx), getActor(ctx))
	return apigen.ListRecentOffers200JSONResponse(offers), err
}

func (h *Handlers) PreviewOffer(ctx context.Context, request apigen.PreviewOfferRequestObject) (apigen.PreviewOfferResponseObject, error) {
	preview, err := h.Offers.Preview(getRequestContext(ctx), getActor(ctx), request.Params)
	return apigen.PreviewOffer200JSONResponse(preview), err
}

func (h *Handlers) CreateOffer(ctx context.Context, request apigen.CreateOfferRequestObject) (apigen.CreateOfferResponseObject, error) {
	offer, err := h.Offers.Create(getRequestContext(ctx), getActor(ctx), *request.Body)
	return apigen.CreateOffer201JSONResponse(offer), err
}

func (h *Handlers) PublishOfferSeries(ctx context.Context, request apigen.PublishOfferSeriesRequestObject) (apigen.PublishOfferSeriesResponseObject, error) {
	series, err := h.Offers.PublishSeries(getRequestContext(ctx), getActor(ctx), *request.Body)
	return apigen.PublishOfferSeries201JSONResponse(series), err
}

func (h *Handlers) UpdateOffer(ctx context.Context, request apigen.UpdateOfferRequestObject) (apigen.UpdateOfferResponseObject, error) {
	offer, err := h.Offers.Update(getRequestContext(ctx), getActor(ctx), request.ID, *request.Body)
	return apigen.UpdateOffer200JSONResponse(offer), err
}

func (h *Handlers) DeleteDraftOffer(ctx context.Context, request apigen.DeleteDraftOfferRequestObject) (apigen.DeleteDraftOfferResponseObject, error) {
	return apigen.DeleteDraftOffer204Response{}, h.Offers.DeleteDraft(getRequestContext(ctx), getActor(ctx), request.ID)
}

func (h *Handlers) PublishOffer(ctx context.Context, request apigen.PublishOfferRequestObject) (apigen.PublishOfferResponseObject, error) {
	offer, err := h.Offers.Publish(getRequestContext(ctx), getActor(ctx), request.ID)
	return apigen.PublishOffer200JSONResponse(offer), err
}

func (h *Handlers) CancelOffer(ctx context.Context, request apigen.CancelOfferRequestObject) (apigen.CancelOfferResponseObject, error) {
	offer, err := h.Offers.Cancel(getRequestContext(ctx), getActor(ctx), request.ID)
	return apigen.CancelOffer200JSONResponse(offer), err
}

func (h *Handlers) ListOfferHistory(ctx context.Context, request apigen.ListOfferHistoryRequestObject) (apigen.ListOfferHistoryResponseObject, error) {
	entries, err := h.Offers.ListHistory(getRequestContext(ctx), getActor(ctx), request.ID, request.Params)
	return apigen.ListOfferHistory200JSONResponse(entries), err
}
