// Package scheduler runs periodic jobs. A job runs on one instance at a time and must be safe to repeat.
package scheduler

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/robfig/cron/v3"

	"ninefold/server/internal/background"
	"ninefold/server/internal/quota"
)

// Job is the work of one run. Its publisher requests have background priority.
type Job func(ctx context.Context) error

// Store coordinates the instances.
type Store interface {
	// RunExclusively calls job unless the lock called name is held, in which case it returns nil.
	RunExclusively(ctx context.Context, name string, job func(context.Context) error) error
	RecordSuccess(ctx context.Context, name string, at time.Time) error
}

// Scheduler holds the jobs of one instance.
type Scheduler struct {
	store      Store
	tasks      *background.Group
	now        func() time.Time
	cron       *cron.Cron
	jobsByName map[string]Job
}

// New returns a stopped Scheduler.
func New(store Store, tasks *background.Group, now func() time.Time) *Scheduler {
	return &Scheduler{
		store: store, tasks: tasks, now: now, cron: cron.New(cron.WithLocation(time.UTC)), jobsByName: map[string]Job{},
	}
}

// Add registers job under name, with a cron schedule in UTC such as "*/5 * * * *" or "@hourly".
func (s *Scheduler) Add(name, schedule string, job Job) error {
	if _, err := s.cron.AddFunc(schedule, func() { s.startJob(name) }); err != nil {
		return fmt.Errorf("schedule job %s at %q: %w", name, schedule, err)
	}
	s.jobsByName[name] = job
	return nil
}

// AddInstanceJob registers a job that every instance runs for itself, such as the upkeep of its own disk.
func (s *Scheduler) AddInstanceJob(name, schedule string, job Job) error {
	_, err := s.cron.AddFunc(schedule, func() { s.tasks.Go(context.Background(), name, job) })
	return err
}

// ListJobNames returns the names of the registered jobs, sorted.
func (s *Scheduler) ListJobNames() []string {
	return slices.Sorted(maps.Keys(s.jobsByName))
}

// Start runs every job once, which resumes work that a restart interrupted, and then on its schedule.
func (s *Scheduler) Start() {
	for name := range s.jobsByName {
		s.startJob(name)
	}
	s.cron.Start()
}

// Stop starts no further run. Closing the background group cancels the running ones.
func (s *Scheduler) Stop() {
	s.cron.Stop()
}

// RunJob runs the job called name now, unless it is already running on any instance.
func (s *Scheduler) RunJob(ctx context.Context, name string) error {
	job, isRegistered := s.jobsByName[name]
	if !isRegistered {
		return fmt.Errorf("job %q is not among %v", name, s.ListJobNames())
	}
	return s.store.RunExclusively(quota.WithPriority(ctx, quota.Background), name, func(ctx context.Context) error {
		if err := job(ctx); err != nil {
			return err
		}
		return s.store.RecordSuccess(ctx, name, s.now())
	})
}

func (s *Scheduler) startJob(name string) {
	s.tasks.Go(context.Background(), name, func(ctx context.Context) error { return s.RunJob(ctx, name) })
}
