// Package jobs runs periodic work on one replica at a time.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/robfig/cron/v3"
	"gorm.io/gorm"
)

// Schedules in cron syntax, in UTC.
const (
	EveryMinute = "* * * * *"
	EveryHour   = "7 * * * *"
)

const jobTimeout = 10 * time.Minute

// Job is periodic work. Run must be idempotent: replicas may run it one after the other.
type Job struct {
	Name     string
	Schedule string
	Run      func(ctx context.Context) error
}

// Scheduler runs jobs under PostgreSQL advisory locks.
type Scheduler struct {
	DB     *gorm.DB
	Logger *slog.Logger
	Jobs   []Job

	// A running job holds one connection for its lock, so simultaneous jobs could exhaust the pool.
	runMutex sync.Mutex
}

// Run runs each job on its schedule until ctx ends, then waits for the running one.
func (s *Scheduler) Run(ctx context.Context) error {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(s.Logger.Handler(), slog.LevelError))
	runner := cron.New(
		cron.WithLocation(time.UTC),
		cron.WithLogger(cronLogger),
		// Recover is the inner wrapper: a panic through SkipIfStillRunning would skip the job forever.
		cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)),
	)
	for _, job := range s.Jobs {
		_, err := runner.AddFunc(job.Schedule, func() {
			if err := s.runExclusively(ctx, job); err != nil && ctx.Err() == nil {
				s.Logger.Error("run job", "job", job.Name, "error", err)
			}
		})
		if err != nil {
			return fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
	}
	runner.Start()
	<-ctx.Done()
	<-runner.Stop().Done()
	return nil
}

// RunAllOnce runs every job once, in order, and returns their joined errors.
func (s *Scheduler) RunAllOnce(ctx context.Context) error {
	var failures []error
	for _, job := range s.Jobs {
		if err := s.runExclusively(ctx, job); err != nil {
			failures = append(failures, fmt.Errorf("run job %s: %w", job.Name, err))
		}
	}
	return errors.Join(failures...)
}

// runExclusively skips job if another replica is running it.
func (s *Scheduler) runExclusively(ctx context.Context, job Job) error {
	s.runMutex.Lock()
	defer s.runMutex.Unlock()
	ctx, cancel := context.WithTimeout(ctx, jobTimeout)
	defer cancel()
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var isLocked bool
		if err := tx.Raw("SELECT pg_try_advisory_xact_lock(hashtextextended(?, 0))", "job:"+job.Name).Scan(&isLocked).Error; err != nil {
			return fmt.Errorf("take advisory lock: %w", err)
		}
		if !isLocked {
			return nil
		}
		return job.Run(ctx)
	})
}
