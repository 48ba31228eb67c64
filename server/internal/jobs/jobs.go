// Package jobs runs the background work. Every job is safe to run on several instances at once.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/robfig/cron/v3"

	"temquadra/server/internal/database"
)

// Job does whatever is due by the injected clock.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error

	mutex sync.Mutex
}

// runExclusively waits for a run in progress, so that its caller sees the effects of both.
func (j *Job) runExclusively(ctx context.Context) error {
	j.mutex.Lock()
	defer j.mutex.Unlock()
	if err := j.Run(ctx); err != nil {
		return fmt.Errorf("job %s: %w", j.Name, err)
	}
	return nil
}

// RunOnSchedule runs each job at its interval until ctx ends, then waits for the runs in progress.
func RunOnSchedule(ctx context.Context, jobs []*Job, logger *slog.Logger) {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(logger.Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)))
	for _, job := range jobs {
		scheduler.Schedule(cron.Every(job.Interval), cron.FuncJob(func() {
			if err := job.runExclusively(ctx); err != nil && ctx.Err() == nil {
				logger.ErrorContext(ctx, "job failed", "error", err)
			}
		}))
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
}

// RunOnce runs every job in order, and returns their errors.
func RunOnce(ctx context.Context, jobs []*Job) error {
	return database.ProcessEach(jobs, func(job *Job) error { return job.runExclusively(ctx) })
}
