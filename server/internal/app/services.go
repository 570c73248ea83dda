package app

import (
	"github.com/prometheus/client_golang/prometheus"

	"wardline/server/internal/account"
	"wardline/server/internal/availability"
	"wardline/server/internal/calendar"
	"wardline/server/internal/database"
	"wardline/server/internal/document"
	"wardline/server/internal/gazetteer"
	"wardline/server/internal/httpapi"
	"wardline/server/internal/institution"
	"wardline/server/internal/membership"
	"wardline/server/internal/notification"
	"wardline/server/internal/offer"
	"wardline/server/internal/profile"
	"wardline/server/internal/realtime"
	"wardline/server/internal/rest"
	"wardline/server/internal/timesheet"
)

func (a *App) wireServices(dependencies Dependencies) error {
	db, clock := dependencies.DB, dependencies.Clock
	towns, err := gazetteer.Load()
	if err != nil {
		return err
	}
	a.Services = &httpapi.Handlers{DB: db, Gazetteer: towns}
	a.Services.Offers = &offer.Service{
		DB:         db,
		Clock:      clock,
		Notifier:   dependencies.Notifier,
		RestLimits: rest.Limits{MinimumRest: dependencies.MinimumRest, MaximumWeeklyWork: dependencies.MaximumWeeklyWork},
	}
	a.Services.Profiles = &profile.Service{DB: db, Clock: clock, Notifier: dependencies.Notifier}
	a.Services.Documents = &document.Service{DB: db, Clock: clock, Files: dependencies.Files, Notifier: dependencies.Notifier}
	a.Services.Institutions = &institution.Service{DB: db, Clock: clock, Notifier: dependencies.Notifier, Limiter: a.limiter}
	a.Services.Memberships = &membership.Service{DB: db, Clock: clock, Notifier: dependencies.Notifier, Institutions: a.Services.Institutions}
	a.Services.Accounts = &account.Service{
		DB:         db,
		Clock:      clock,
		Limiter:    a.limiter,
		Outbox:     a.Outbox,
		Files:      dependencies.Files,
		Notifier:   dependencies.Notifier,
		Secret:     dependencies.Secret,
		BcryptCost: dependencies.BcryptCost,
	}
	a.Services.Availability = &availability.Service{DB: db, Clock: clock}
	a.Services.Calendars = &calendar.Service{DB: db, Clock: clock, PublicURL: dependencies.PublicURL}
	a.Services.Notifications = &notification.Service{DB: db, Clock: clock, Notifier: dependencies.Notifier, Outbox: a.Outbox}
	a.Services.Timesheets = &timesheet.Service{DB: db, Clock: clock, Notifier: dependencies.Notifier}
	return a.wireRealtime(dependencies)
}

func (a *App) wireRealtime(dependencies Dependencies) error {
	listenerConfig, err := database.ParseURL(dependencies.DatabaseURL)
	if err != nil {
		return err
	}
	hub := realtime.NewHub(realtime.Dependencies{
		DB:             dependencies.DB,
		ListenerConfig: listenerConfig,
		Clock:          dependencies.Clock,
		Logger:         dependencies.Logger,
		Authenticate:   a.Services.Accounts.Authenticate,
	})
	a.Services.Realtime = hub
	a.workers = append(a.workers, hub.Run)
	return a.Metrics.Register(prometheus.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "wardline_websockets", Help: "Authenticated WebSockets on this replica."},
		func() float64 { return float64(hub.CountSockets()) },
	))
}
