// Command dev runs the server on loopback with fake external services, seed data and a control API.
package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"
	"time"

	"golang.org/x/sync/errgroup"

	"temquadra/server/dev/control"
	"temquadra/server/dev/devdb"
	"temquadra/server/dev/fakeclock"
	"temquadra/server/dev/fakes"
	"temquadra/server/dev/seed"
	"temquadra/server/internal/app"
	"temquadra/server/internal/database"
)

func main() {
	if err := runDevServer(); err != nil {
		fmt.Fprintln(os.Stderr, "dev server:", err)
		os.Exit(1)
	}
}

func runDevServer() (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	apiListener, err := listenOnLoopback(ctx, "PORT", "8080")
	if err != nil {
		return err
	}
	controlListener, err := listenOnLoopback(ctx, "CONTROL_PORT", "8090")
	if err != nil {
		return err
	}
	databaseURL, publicURL := devdb.GetConfiguredURL(), "http://"+apiListener.Addr().String()
	if err := devdb.CreateIfMissing(ctx, databaseURL); err != nil {
		return err
	}
	stateDirectory, err := createStateDirectory(databaseURL)
	if err != nil {
		return err
	}

	clock, err := createClock(stateDirectory)
	if err != nil {
		return err
	}
	fakeServices, err := fakes.Start(clock, stateDirectory)
	if err != nil {
		return err
	}
	defer fakeServices.Close()
	fakeServices.SendWebhooksTo(publicURL)

	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))
	server, err := app.New(ctx, fakeServices.NewConfig(databaseURL, publicURL), clock, logger)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.Close()) }()
	if err := seed.FillIfEmpty(ctx, server, fakeServices); err != nil {
		return fmt.Errorf("seed the database: %w", err)
	}
	server.Handler = control.AllowLoopbackOrigins(control.PostDeepLinksToParent(server.Handler))

	fmt.Printf("API %s, control API http://%s\n", publicURL, controlListener.Addr())
	group, groupContext := errgroup.WithContext(ctx)
	group.Go(func() error { return server.Run(groupContext, apiListener) })
	group.Go(func() error {
		return control.Serve(groupContext, controlListener, &control.API{App: server, Fakes: fakeServices, StateDirectory: stateDirectory})
	})
	return group.Wait()
}

func listenOnLoopback(ctx context.Context, portVariable, defaultPort string) (net.Listener, error) {
	port := cmp.Or(os.Getenv(portVariable), defaultPort)
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:"+port)
	if err != nil {
		return nil, fmt.Errorf("cannot listen on port %s; free it or set %s: %w", port, portVariable, err)
	}
	return listener, nil
}

// createClock starts at START_TIME if that is set, and otherwise where the last run left off.
func createClock(stateDirectory string) (*fakeclock.Clock, error) {
	startTimeText := os.Getenv("START_TIME")
	if startTimeText == "" {
		return control.LoadClock(stateDirectory)
	}
	startTime, err := time.Parse(time.RFC3339, startTimeText)
	if err != nil {
		return nil, fmt.Errorf("START_TIME %q is not an RFC 3339 time", startTimeText)
	}
	return fakeclock.NewRunning(time.Until(startTime)), nil
}

// createStateDirectory gives each database its own fake state, because their rows refer to each other.
func createStateDirectory(databaseURL string) (string, error) {
	connectionConfig, err := database.ParseURL(databaseURL)
	if err != nil {
		return "", err
	}
	stateDirectory := filepath.Join(cmp.Or(os.Getenv("STATE_DIRECTORY"), ".dev-state"), connectionConfig.Database)
	return stateDirectory, os.MkdirAll(stateDirectory, 0o750)
}
