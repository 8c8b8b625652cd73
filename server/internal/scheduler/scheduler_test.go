package scheduler_test

import (
	"context"
	"log/slog"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"

	"ashore/internal/scheduler"
)

// startJob runs job every minute on synctest's clock, and returns after its first run has begun.
func startJob(t *testing.T, job func()) (*scheduler.Scheduler, *atomic.Int32) {
	var runCount atomic.Int32
	jobs := scheduler.New(slog.New(slog.DiscardHandler))
	jobs.AddJob("job", time.Minute, func(context.Context) error {
		runCount.Add(1)
		job()
		return nil
	})
	go jobs.Run(t.Context())
	synctest.Wait()
	return jobs, &runCount
}

func TestRun_RunsAtStartAndOnEachInterval(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		_, runCount := startJob(t, func() {})

		time.Sleep(150 * time.Second)

		assert.EqualValues(t, 3, runCount.Load())
	})
}

func TestRun_ContinuesAfterAPanic(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		_, runCount := startJob(t, func() { panic("job failed") })

		time.Sleep(90 * time.Second)

		assert.EqualValues(t, 2, runCount.Load())
	})
}

func TestTriggerJob_CoalescesTriggersDuringARun(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		jobs, runCount := startJob(t, func() { time.Sleep(time.Second) })

		jobs.TriggerJob("job")
		jobs.TriggerJob("job")
		time.Sleep(10 * time.Second)

		assert.EqualValues(t, 2, runCount.Load())
	})
}

func TestGetJobLag_IsZeroWhileAJobSucceeds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		jobs, _ := startJob(t, func() {})

		time.Sleep(150 * time.Second)

		assert.Zero(t, jobs.GetJobLag("job"))
	})
}

func TestGetJobLag_GrowsWhileAJobFails(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		jobs, _ := startJob(t, func() { panic("job failed") })

		time.Sleep(150 * time.Second)

		assert.Equal(t, 90*time.Second, jobs.GetJobLag("job"))
	})
}
