package app

import "wardline/server/internal/jobs"

// listJobs returns the jobs in the order in which RunJobsOnce runs them.
func (a *App) listJobs() []jobs.Job {
	return []jobs.Job{
		{Name: "delete expired rate limits", Schedule: jobs.EveryHour, Run: a.limiter.DeleteExpired},
	}
}
