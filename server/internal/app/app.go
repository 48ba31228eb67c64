// Package app wires the server together. Entry points give it their settings and clock.
package app

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/clock"
	"temquadra/server/internal/config"
	"temquadra/server/internal/database"
	"temquadra/server/internal/httpapi"
	"temquadra/server/internal/jobs"
	"temquadra/server/internal/realtime"
)

const shutdownTimeout = 20 * time.Second

// App is one server instance.
type App struct {
	DB       *gorm.DB
	Handler  http.Handler
	Services httpapi.Services

	logger    *slog.Logger
	publisher *realtime.Publisher
	hub       *realtime.Hub
	jobs      []*jobs.Job
}

// New connects to the database, migrates it and builds the services.
func New(ctx context.Context, settings config.Config, serverClock clock.Clock, logger *slog.Logger) (_ *App, err error) {
	db, err := database.Open(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections, serverClock)
	if err != nil {
		return nil, err
	}
	defer func() {
		if err != nil {
			err = errors.Join(err, database.Close(db))
		}
	}()
	if err := database.Migrate(settings.DatabaseURL); err != nil {
		return nil, err
	}

	app := &App{DB: db, logger: logger, publisher: realtime.NewPublisher(db, logger)}
	if app.Services, err = newServices(settings, db, serverClock, app.publisher, logger); err != nil {
		return nil, err
	}
	app.jobs = listJobs(app.Services)
	app.hub = realtime.NewHub(settings.DatabaseURL, app.authenticateUser, logger)
	app.Handler, err = httpapi.NewHandler(&httpapi.Server{
		Config: settings, DB: db, Clock: serverClock, Logger: logger, Hub: app.hub, Services: app.Services,
	})
	return app, err
}

func (a *App) authenticateUser(ctx context.Context, token string) (uuid.UUID, error) {
	session, err := a.Services.Accounts.Authenticate(ctx, token)
	return session.UserID, err
}

// Serve serves Handler and live updates on listener until ctx ends, then lets the requests in
// progress finish.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	// Live updates outlast ctx, because the requests that are still finishing publish them.
	liveContext, stopLiveUpdates := context.WithCancel(context.WithoutCancel(ctx))
	var liveGroup sync.WaitGroup
	liveGroup.Go(func() { a.publisher.Run(liveContext) })
	liveGroup.Go(func() { a.hub.Run(liveContext) })
	defer liveGroup.Wait()
	defer stopLiveUpdates()

	server := &http.Server{
		Handler:           a.Handler,
		ReadHeaderTimeout: 5 * time.Second,
		ReadTimeout:       30 * time.Second,
		WriteTimeout:      45 * time.Second,
		IdleTimeout:       2 * time.Minute,
		MaxHeaderBytes:    16 << 10,
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()

	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
		shutdownContext, cancel := context.WithTimeout(liveContext, shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownContext)
	}
}

// Run is Serve with the background jobs on their schedule.
func (a *App) Run(ctx context.Context, listener net.Listener) error {
	jobsContext, stopJobs := context.WithCancel(ctx)
	var jobsGroup sync.WaitGroup
	jobsGroup.Go(func() { jobs.RunOnSchedule(jobsContext, a.jobs, a.logger) })
	defer jobsGroup.Wait()
	defer stopJobs()
	return a.Serve(ctx, listener)
}

// RunDueJobs runs every background job once.
func (a *App) RunDueJobs(ctx context.Context) error {
	return jobs.RunOnce(ctx, a.jobs)
}

// Close closes the database connections.
func (a *App) Close() error {
	return database.Close(a.DB)
}
