// Package application wires the server's packages together. The entry points and the integration tests start it.
package application

import (
	"context"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/spf13/afero"

	"ninefold/server/internal/auth"
	"ninefold/server/internal/background"
	"ninefold/server/internal/cache"
	"ninefold/server/internal/config"
	"ninefold/server/internal/gamedata"
	"ninefold/server/internal/httpapi"
	"ninefold/server/internal/live"
	"ninefold/server/internal/media"
	"ninefold/server/internal/metrics"
	"ninefold/server/internal/postgres"
	"ninefold/server/internal/publisher"
	"ninefold/server/internal/quota"
	"ninefold/server/internal/scheduler"
	"ninefold/server/internal/season"
)

// Options are what an entry point hands in.
type Options struct {
	Config     config.Config
	Logger     *slog.Logger
	Now        func() time.Time
	FileSystem afero.Fs
}

// Application is one server instance.
type Application struct {
	Options
	Season    *season.Data
	Pool      *pgxpool.Pool
	Metrics   *metrics.Metrics
	Tasks     *background.Group
	Scheduler *scheduler.Scheduler
	Broker    *live.Broker
	Cache     *cache.Cache
	Publisher *publisher.Client
	Auth      *auth.Service
	GameData  *gamedata.Service
	Media     *media.Service
	characterFeature
	characterDetailFeature
	vaultFeature
	talentFeature
	tokenFeature
	auctionFeature

	// Handler serves the API.
	Handler http.Handler

	handlers    httpapi.Handlers
	liveHandler httpapi.LiveHandler
	// daemons holds the tasks that run until shutdown, so that Tasks can become idle.
	daemons *background.Group
}

// New connects to the database, migrates it and wires every feature. Jobs run only after Scheduler.Start.
func New(ctx context.Context, options Options) (*Application, error) {
	seasonData, err := season.Load(options.Config.SeasonFile)
	if err != nil {
		return nil, err
	}
	pool, err := postgres.Open(ctx, options.Config.DatabaseURL)
	if err != nil {
		return nil, err
	}
	a := &Application{Options: options, Season: seasonData, Pool: pool}
	a.createInfrastructure()
	for _, wire := range []func() error{
		a.wireAuth, a.wireGameData, a.wireMedia, a.wireCharacterFeature, a.wireVaultFeature,
		a.wireCharacterDetailFeature, a.wireTalentFeature, a.wireTokenFeature, a.wireAuctionFeature,
		a.wireOperations, a.wireRouter,
	} {
		if err := wire(); err != nil {
			a.Close()
			return nil, err
		}
	}
	if err := a.startLiveListener(ctx); err != nil {
		a.Close()
		return nil, err
	}
	return a, nil
}

// Close stops the jobs, the background tasks and the WebSockets, then disconnects from the database.
func (a *Application) Close() {
	a.Scheduler.Stop()
	a.daemons.Close()
	a.Tasks.Close()
	a.Pool.Close()
}

func (a *Application) createInfrastructure() {
	a.Metrics = metrics.New()
	a.Tasks, a.daemons = background.NewGroup(a.Logger), background.NewGroup(a.Logger)
	a.Scheduler = scheduler.New(postgres.NewJobStore(a.Pool), a.Tasks, a.Now)
	a.Broker = live.NewBroker(postgres.NewLiveTransport(a.Pool))
	a.Cache = cache.New(postgres.NewCacheStore(a.Pool), a.Tasks, a.Metrics, a.Now)
	settings := a.Config.Publisher
	limits := quota.Limits{
		PerSecond: settings.RequestsPerSecond, PerHour: settings.RequestsPerHour, BackgroundShare: settings.BackgroundShare,
	}
	a.Publisher = publisher.NewClient(publisher.Options{
		Config: settings, RedirectURL: a.Config.PublicURL + "/auth/callback",
		Limiter: quota.NewLimiter(limits, postgres.NewQuotaStore(a.Pool), a.Now),
		Tasks:   a.Tasks, Metrics: a.Metrics, Logger: a.Logger, Now: a.Now,
	})
}

func (a *Application) wireRouter() (err error) {
	a.liveHandler.Broker, a.liveHandler.Auth, a.liveHandler.Connections = a.Broker, a.Auth, a.daemons
	a.Handler, err = httpapi.NewRouter(httpapi.Options{
		Config: a.Config, Handlers: &a.handlers, Live: &a.liveHandler, Auth: a.Auth, Metrics: a.Metrics, Logger: a.Logger,
		IsDatabaseUnavailable: postgres.IsUnavailable,
	})
	return err
}

// startLiveListener returns once the instance receives live events.
func (a *Application) startLiveListener(ctx context.Context) error {
	listening := make(chan struct{})
	a.daemons.Go(ctx, "live listener", func(ctx context.Context) error {
		postgres.NewLiveTransport(a.Pool).Listen(ctx, a.Broker, a.Logger, sync.OnceFunc(func() { close(listening) }))
		return nil
	})
	select {
	case <-listening:
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}
