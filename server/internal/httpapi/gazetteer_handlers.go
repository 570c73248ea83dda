package httpapi

import (
	"context"

	"wardline/server/internal/gazetteer"
	"wardline/server/internal/httpapi/apigen"
	"wardline/server/internal/paging"
)

func (h *Handlers) GeocodeAddress(_ context.Context, request apigen.GeocodeAddressRequestObject) (apigen.GeocodeAddressResponseObject, error) {
	return apigen.GeocodeAddress200JSONResponse{Items: h.Gazetteer.GeocodeAddress(request.Params.Address)}, nil
}

func (h *Handlers) ListTowns(_ context.Context, request apigen.ListTownsRequestObject) (apigen.ListTownsResponseObject, error) {
	params := request.Params
	limit := paging.DefaultLimit
	if params.Limit != nil {
		limit = *params.Limit
	}
	bounds := gazetteer.Bounds{South: params.South, West: params.West, North: params.North, East: params.East}
	return apigen.ListTowns200JSONResponse{Items: h.Gazetteer.ListTowns(bounds, limit)}, nil
}
