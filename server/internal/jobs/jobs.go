// Package jobs runs periodic work on one instance at a time.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"runtime/debug"
	"sync"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/robfig/cron/v3"

	"lodeline/internal/store"
)

const runTimeout = 30 * time.Minute

// Job is work that is safe to repeat. Run finds what is due by itself, so one
// run catches up after any downtime.
type Job struct {
	Name string
	// Schedule is a cron expression or descriptor, such as "@every 1m".
	Schedule string
	Run      func(context.Context) error
}

// Scheduler runs jobs under a database lock.
type Scheduler struct {
	store     *store.Store
	logger    *slog.Logger
	runCounts *prometheus.CounterVec
}

// NewScheduler returns a Scheduler that counts its runs in registry.
func NewScheduler(st *store.Store, logger *slog.Logger, registry prometheus.Registerer) *Scheduler {
	runCounts := promauto.With(registry).NewCounterVec(prometheus.CounterOpts{
		Name: "lodeline_job_runs_total",
		Help: "Runs of scheduled jobs on this instance, by job name and outcome.",
	}, []string{"name", "outcome"})
	return &Scheduler{store: st, logger: logger, runCounts: runCounts}
}

// Run runs each job at once and then on its schedule. It returns when ctx has
// ended and the running jobs have returned.
func (s *Scheduler) Run(ctx context.Context, jobs []Job) error {
	timetable := cron.New(cron.WithLocation(time.UTC))
	for _, job := range jobs {
		if _, err := timetable.AddFunc(job.Schedule, func() { s.runJob(ctx, job) }); err != nil {
			return fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
	}
	var firstRuns sync.WaitGroup
	for _, job := range jobs {
		firstRuns.Go(func() { s.runJob(ctx, job) })
	}
	timetable.Start()
	<-ctx.Done()
	<-timetable.Stop().Done()
	firstRuns.Wait()
	return nil
}

// runJob skips job while it still runs, on this instance or another.
func (s *Scheduler) runJob(ctx context.Context, job Job) {
	runCtx, cancel := context.WithTimeout(ctx, runTimeout)
	defer cancel()
	err := s.store.RunExclusively(runCtx, job.Name, func(ctx context.Context) (err error) {
		defer func() {
			if recovered := recover(); recovered != nil {
				err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
			}
		}()
		if err = job.Run(ctx); err == nil {
			s.runCounts.WithLabelValues(job.Name, "success").Inc()
		}
		return err
	})
	if err != nil && ctx.Err() == nil {
		s.runCounts.WithLabelValues(job.Name, "failure").Inc()
		s.logger.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
	}
}
