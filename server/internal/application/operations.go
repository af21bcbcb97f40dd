package application

import (
	"context"
	"errors"
	"math"
	"time"

	"ninefold/server/internal/httpapi"
	"ninefold/server/internal/postgres"
)

const gaugeTimeout = 2 * time.Second

// wireOperations runs after the features, because it adds a gauge for each of their jobs.
func (a *Application) wireOperations() error {
	a.handlers.HealthHandler = httpapi.HealthHandler{PingDatabase: a.Pool.Ping}
	quotaStore, jobStore := postgres.NewQuotaStore(a.Pool), postgres.NewJobStore(a.Pool)
	err := a.Scheduler.Add("cleanup", "@hourly", func(ctx context.Context) error {
		now := a.Now()
		return errors.Join(
			quotaStore.DeleteExpired(ctx, now),
			postgres.NewAuthStore(a.Pool).DeleteExpired(ctx, now),
			postgres.NewCacheStore(a.Pool).DeleteExpired(ctx, now))
	})
	a.addDatabaseGauge("ninefold_quota_used", "Publisher budget that all instances used in the last hour.", nil,
		func(ctx context.Context) (float64, error) {
			usage, err := quotaStore.GetUsage(ctx, a.Now())
			return float64(usage), err
		})
	for _, name := range a.Scheduler.ListJobNames() {
		a.addDatabaseGauge("ninefold_job_age_seconds", "Time since the job last succeeded.", map[string]string{"name": name},
			func(ctx context.Context) (float64, error) {
				succeededAt, err := jobStore.FindLastSuccess(ctx, name)
				return a.Now().Sub(succeededAt).Seconds(), err
			})
	}
	return err
}

// addDatabaseGauge registers a gauge whose value is NaN when read fails.
func (a *Application) addDatabaseGauge(
	name, help string, labels map[string]string, read func(context.Context) (float64, error),
) {
	a.Metrics.AddGauge(name, help, labels, func() float64 {
		ctx, cancel := context.WithTimeout(context.Background(), gaugeTimeout)
		defer cancel()
		value, err := read(ctx)
		if err != nil {
			return math.NaN()
		}
		return value
	})
}
