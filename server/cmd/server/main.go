// Command server runs the Temquadra API, configured by environment variables.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"

	"github.com/caarlos0/env/v11"

	"temquadra/server/internal/app"
	"temquadra/server/internal/clock"
	"temquadra/server/internal/config"
)

// The live heap is small, so Go's default of 100 would collect dozens of times a second. At 400 the
// process exceeds 200 MB under load.
const garbageCollectionPercent = 250

func main() {
	debug.SetGCPercent(garbageCollectionPercent)
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	if err := runServer(logger); err != nil {
		logger.Error("server stopped", "error", err)
		os.Exit(1)
	}
}

func runServer(logger *slog.Logger) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	server, err := app.New(ctx, settings, clock.System{}, logger)
	if err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", net.JoinHostPort(settings.Host, fmt.Sprint(settings.Port)))
	if err != nil {
		return errors.Join(err, server.Close())
	}
	logger.Info("server listening", "address", listener.Addr().String())
	return errors.Join(server.Run(ctx, listener), server.Close())
}
