package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"wardline/server/internal/account"
	"wardline/server/internal/availability"
	"wardline/server/internal/calendar"
	"wardline/server/internal/document"
	"wardline/server/internal/gazetteer"
	"wardline/server/internal/institution"
	"wardline/server/internal/membership"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
	"wardline/server/internal/offer"
	"wardline/server/internal/profile"
	"wardline/server/internal/realtime"
	"wardline/server/internal/timesheet"
)

// Handlers implements the contract: each method calls one operation of one service.
// The generated code ignores the response of a method that returns an error.
type Handlers struct {
	DB            *gorm.DB
	Accounts      *account.Service
	Profiles      *profile.Service
	Documents     *document.Service
	Institutions  *institution.Service
	Memberships   *membership.Service
	Gazetteer     *gazetteer.Gazetteer
	Offers        *offer.Service
	Availability  *availability.Service
	Calendars     *calendar.Service
	Notifications *notification.Service
	Realtime      *realtime.Hub
	Timesheets    *timesheet.Service
}

type actorKey struct{}

// getGinContext unwraps the ctx argument of a handler.
func getGinContext(ctx context.Context) *gin.Context {
	return ctx.(*gin.Context)
}

// getRequestContext returns the context to hand to an operation. A handler's own ctx is a pooled
// gin.Context: database/sql would read it from another goroutine after Gin has reused it.
func getRequestContext(ctx context.Context) context.Context {
	return getGinContext(ctx).Request.Context()
}

// getActor returns the authenticated caller. It panics in a public operation.
func getActor(ctx context.Context) model.Actor {
	return getGinContext(ctx).MustGet(actorKey{}).(model.Actor)
}
