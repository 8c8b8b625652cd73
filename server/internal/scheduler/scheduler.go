// Package scheduler runs background jobs. Every replica runs every job, so a job claims its
// rows with FOR UPDATE SKIP LOCKED or is idempotent.
package scheduler

import (
	"context"
	"fmt"
	"iter"
	"log/slog"
	"maps"
	"sync"
	"sync/atomic"
	"time"

	"github.com/robfig/cron/v3"
)

// Scheduler runs each job on its interval, never concurrently with itself.
type Scheduler struct {
	cron   *cron.Cron
	logger *slog.Logger
	jobs   map[string]*job
}

type job struct {
	run      func(context.Context) error
	interval time.Duration
	// succeededAt is the time of registration until the first successful run.
	succeededAt atomic.Pointer[time.Time]
	// due holds at most one pending run, so triggers during a run coalesce and none is lost.
	due chan struct{}
}

// New returns a Scheduler without jobs.
func New(logger *slog.Logger) *Scheduler {
	return &Scheduler{cron: cron.New(), logger: logger, jobs: map[string]*job{}}
}

// AddJob registers a job under a unique name. Call it before Run.
func (s *Scheduler) AddJob(name string, interval time.Duration, run func(context.Context) error) {
	s.jobs[name] = &job{run: run, interval: interval, due: make(chan struct{}, 1)}
	s.jobs[name].succeededAt.Store(new(time.Now()))
	s.cron.Schedule(cron.Every(interval), cron.FuncJob(func() { s.TriggerJob(name) }))
}

// GetJobNames returns the names of the registered jobs.
func (s *Scheduler) GetJobNames() iter.Seq[string] {
	return maps.Keys(s.jobs)
}

// GetJobLag returns how long a successful run of a registered job is overdue.
func (s *Scheduler) GetJobLag(name string) time.Duration {
	registered := s.jobs[name]
	return max(0, time.Since(*registered.succeededAt.Load())-registered.interval)
}

// TriggerJob requests a run ahead of the job's interval. It does not block.
func (s *Scheduler) TriggerJob(name string) {
	registered, ok := s.jobs[name]
	if !ok {
		return
	}
	select {
	case registered.due <- struct{}{}:
	default:
	}
}

// RunJob runs a job once on the caller's goroutine and returns a panic as an error.
func (s *Scheduler) RunJob(ctx context.Context, name string) (err error) {
	registered, ok := s.jobs[name]
	if !ok {
		return fmt.Errorf("no job is named %q", name)
	}
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic: %v", recovered)
		}
	}()
	return registered.run(ctx)
}

// Run runs every job at once and then on its interval. It returns when ctx is done and the
// running jobs have returned.
func (s *Scheduler) Run(ctx context.Context) {
	var workers sync.WaitGroup
	for name := range s.jobs {
		s.TriggerJob(name)
		workers.Go(func() { s.runWorker(ctx, name) })
	}
	s.cron.Start()
	defer s.cron.Stop()
	workers.Wait()
}

func (s *Scheduler) runWorker(ctx context.Context, name string) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-s.jobs[name].due:
			if err := s.RunJob(ctx, name); err == nil {
				s.jobs[name].succeededAt.Store(new(time.Now()))
			} else if ctx.Err() == nil {
				s.logger.Error("job failed", "job", name, "error", err)
			}
		}
	}
}
