// Command dev runs the server together with the stand-in publisher, for `npm run dev` and the end-to-end tests.
package main

import (
	"context"
	"encoding/json"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/afero"
	"golang.org/x/sync/errgroup"

	"ninefold/server/dev/devdb"
	"ninefold/server/dev/standin"
	"ninefold/server/internal/application"
	"ninefold/server/internal/config"
)

var (
	apiAddress       = flag.String("listen", "127.0.0.1:8080", "address of the API")
	publisherAddress = flag.String("publisher-listen", "127.0.0.1:8090", "address of the stand-in publisher")
	glyphsFile       = flag.String("glyphs", "../node_modules/@iconify-json/game-icons/icons.json",
		"icon set from which the stand-in draws pictures")
	isTemporary = flag.Bool("temporary-database", false,
		"use a new database, drop it at exit, and run jobs only through /control/jobs")
)

func main() {
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "dev:", err)
		os.Exit(1)
	}
}

func run(ctx context.Context) error {
	if !*isTemporary {
		if err := devdb.CreateIfMissing(ctx, devdb.GetURL()); err != nil {
			return err
		}
		return serve(ctx, devdb.GetURL())
	}
	databaseURL, err := devdb.CreateTemporary(ctx)
	if err != nil {
		return err
	}
	return errors.Join(serve(ctx, databaseURL), devdb.Drop(context.WithoutCancel(ctx), databaseURL))
}

func serve(ctx context.Context, databaseURL string) error {
	apiListener, err := new(net.ListenConfig).Listen(ctx, "tcp", *apiAddress)
	if err != nil {
		return err
	}
	publisherListener, err := new(net.ListenConfig).Listen(ctx, "tcp", *publisherAddress)
	if err != nil {
		return err
	}
	apiURL := "http://" + apiListener.Addr().String()
	publisher := standin.New(standin.Options{
		URL:              "http://" + publisherListener.Addr().String(),
		SamplesDirectory: os.Getenv("PUBLISHER_SAMPLES_DIR"), GlyphsFile: *glyphsFile,
	})
	mailSettings, stopMailReceiver, err := startMailReceiver(ctx, publisher)
	if err != nil {
		return err
	}
	defer stopMailReceiver()
	environment := publisher.BuildServerSettings(databaseURL, apiURL)
	maps.Copy(environment, mailSettings)
	app, err := startApplication(ctx, publisher, environment)
	if err != nil {
		return err
	}
	defer app.Close()

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return application.ServeHTTP(ctx, publisherListener, publisher) })
	group.Go(func() error { return application.ServeHTTP(ctx, apiListener, addPreviewSupport(app.Handler)) })
	if !*isTemporary {
		app.Scheduler.Start()
	}
	_ = json.NewEncoder(os.Stdout).Encode(map[string]string{"apiUrl": apiURL, "publisherUrl": publisher.URL})
	return group.Wait()
}

func startApplication(
	ctx context.Context, publisher *standin.Server, environment map[string]string,
) (*application.Application, error) {
	settings, err := config.Load(environment)
	if err != nil {
		return nil, err
	}
	app, err := application.New(ctx, application.Options{
		Config: settings, Now: publisher.Clock.Now, FileSystem: afero.NewMemMapFs(),
		Logger: slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
	})
	if err != nil {
		return nil, err
	}
	registerServerControls(ctx, publisher, app)
	if err := errors.Join(seedDatabase(ctx, publisher, app), scheduleWeeklyActivity(publisher, app)); err != nil {
		app.Close()
		return nil, err
	}
	return app, nil
}
