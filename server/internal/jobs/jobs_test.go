package jobs_test

import (
	"context"
	"log/slog"
	"sync"
	"testing"
	"time"

	"github.com/prometheus/client_golang/prometheus"

	"lodeline/internal/jobs"
	"lodeline/internal/testdb"
)

func startScheduler(t *testing.T, job jobs.Job) {
	scheduler := jobs.NewScheduler(testdb.Open(t), slog.New(slog.DiscardHandler), prometheus.NewRegistry())
	var running sync.WaitGroup
	running.Go(func() {
		if err := scheduler.Run(t.Context(), []jobs.Job{job}); err != nil {
			t.Error(err)
		}
	})
	t.Cleanup(running.Wait)
}

func waitForRun(t *testing.T, runs <-chan struct{}) {
	t.Helper()
	select {
	case <-runs:
	case <-time.After(time.Minute):
		t.Fatal("the job did not run")
	}
}

func TestJobRunsAtStartToCatchUpAfterDowntime(t *testing.T) {
	runs := make(chan struct{}, 1)

	startScheduler(t, jobs.Job{Name: t.Name(), Schedule: "@every 24h", Run: func(context.Context) error {
		runs <- struct{}{}
		return nil
	}})

	waitForRun(t, runs)
}

func TestJobRunsAgainAfterAPanic(t *testing.T) {
	runs := make(chan struct{}, 100)

	startScheduler(t, jobs.Job{Name: t.Name(), Schedule: "@every 1s", Run: func(context.Context) error {
		runs <- struct{}{}
		panic("failure under test")
	}})

	waitForRun(t, runs)
	waitForRun(t, runs)
}
