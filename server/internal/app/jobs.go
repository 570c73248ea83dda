package app

import "wardline/server/internal/jobs"

// listJobs returns the jobs in the order in which RunJobsOnce runs them.
func (a *App) listJobs() []jobs.Job {
	return []jobs.Job{
		{Name: "mark started offers past", Schedule: jobs.EveryMinute, Run: a.Services.Offers.MarkStartedOffersPast},
		{Name: "alert unfilled offers", Schedule: jobs.EveryMinute, Run: a.Services.Offers.AlertUnfilledOffers},
		{Name: "send document expiry reminders", Schedule: jobs.EveryHour, Run: a.Services.Documents.SendExpiryReminders},
		{Name: "purge deleted accounts", Schedule: jobs.EveryHour, Run: a.Services.Accounts.PurgeDeletedAccounts},
		{Name: "delete expired credentials", Schedule: jobs.EveryHour, Run: a.Services.Accounts.DeleteExpiredCredentials},
		{Name: "delete discarded files", Schedule: jobs.EveryMinute, Run: a.Services.Documents.DeleteDiscardedFiles},
		{Name: "delete expired rate limits", Schedule: jobs.EveryHour, Run: a.limiter.DeleteExpired},
		{Name: "create timesheets", Schedule: jobs.EveryMinute, Run: a.Services.Timesheets.CreateDue},
		{Name: "mail unread notifications", Schedule: "@every 15s", Run: a.Services.Notifications.EnqueueDueMail},
		{Name: "delete expired notifications", Schedule: "23 2 * * *", Run: a.Services.Notifications.DeleteExpired},
	}
}
