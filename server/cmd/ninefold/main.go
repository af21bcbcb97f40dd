// Command ninefold runs the Ninefold server. "ninefold check" tests the publisher credentials instead.
package main

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"strings"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/afero"
	"golang.org/x/sync/errgroup"

	"ninefold/server/internal/application"
	"ninefold/server/internal/config"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, os.Args[1:], env.ToMap(os.Environ()), os.Stdout)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "ninefold:", strings.Join(strings.Fields(err.Error()), " "))
		os.Exit(1)
	}
}

func run(ctx context.Context, arguments []string, environment map[string]string, output io.Writer) error {
	execute := serve
	if len(arguments) > 0 {
		check, err := parseCheckCommand(arguments, output)
		if err != nil {
			return err
		}
		execute = check.run
	}
	settings, err := config.Load(environment)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(output, &slog.HandlerOptions{Level: settings.LogLevel}))
	app, err := application.New(ctx, application.Options{
		Config: settings, Logger: logger, Now: time.Now, FileSystem: afero.NewOsFs(),
	})
	if err != nil {
		return err
	}
	defer app.Close()
	return execute(ctx, app)
}

func serve(ctx context.Context, app *application.Application) error {
	group, ctx := errgroup.WithContext(ctx)
	startServer := func(setting, address string, handler http.Handler) {
		group.Go(func() error {
			listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
			if err != nil {
				return fmt.Errorf("listen on %s: %w", setting, err)
			}
			app.Logger.InfoContext(ctx, "listening", "setting", setting, "address", listener.Addr().String())
			return application.ServeHTTP(ctx, listener, handler)
		})
	}
	startServer("LISTEN_ADDRESS", app.Config.ListenAddress, app.Handler)
	if app.Config.MetricsAddress != "" {
		startServer("METRICS_ADDRESS", app.Config.MetricsAddress, app.Metrics.Handler())
	}
	app.Scheduler.Start()
	return group.Wait()
}
