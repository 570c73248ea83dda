package app

import (
	"wardline/server/internal/account"
	"wardline/server/internal/httpapi"
)

func (a *App) wireServices(dependencies Dependencies) error {
	db, clock := dependencies.DB, dependencies.Clock
	a.Services = &httpapi.Handlers{DB: db}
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
	return nil
}
