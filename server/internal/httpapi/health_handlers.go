package httpapi

import (
	"context"
	"time"

	"wardline/server/internal/database"
	"wardline/server/internal/httpapi/apigen"
)

const readinessTimeout = 2 * time.Second

func (h *Handlers) CheckHealth(context.Context, apigen.CheckHealthRequestObject) (apigen.CheckHealthResponseObject, error) {
	return apigen.CheckHealth204Response{}, nil
}

func (h *Handlers) CheckReadiness(ctx context.Context, _ apigen.CheckReadinessRequestObject) (apigen.CheckReadinessResponseObject, error) {
	pingContext, cancel := context.WithTimeout(getRequestContext(ctx), readinessTimeout)
	defer cancel()
	return apigen.CheckReadiness204Response{}, database.Ping(pingContext, h.DB)
}
