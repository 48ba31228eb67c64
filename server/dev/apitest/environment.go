// Package apitest starts the whole server for a test: real PostgreSQL, real HTTP and the fake
// external services. The clock is stopped, and jobs run only when the test asks.
package apitest

import (
	"bytes"
	"context"
	"log/slog"
	"net"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/devdb"
	"temquadra/server/dev/fakeclock"
	"temquadra/server/dev/fakes"
	"temquadra/server/internal/app"
	"temquadra/server/internal/config"
)

// Tests of several packages run side by side within PostgreSQL's default 100 connections.
const maxConnectionsPerInstance = 4

// Environment is a server instance on a scratch database.
type Environment struct {
	T *testing.T
	*fakes.Services
	App *app.App
	URL string
	// Stop shuts this instance down. The end of the test also does.
	Stop func()

	databaseURL string
	configure   []func(*config.Config)
	log         *logBuffer
}

// Start starts a server whose clock reads Monday, 1 March 2027, 10:00 in São Paulo. It marks the
// test as parallel. configure may change the server's settings.
func Start(t *testing.T, configure ...func(*config.Config)) *Environment {
	t.Helper()
	t.Parallel()
	return StartOnDatabase(t, CreateDatabase(t), configure...)
}

// CreateDatabase creates an empty database that the end of the test drops.
func CreateDatabase(t *testing.T) (databaseURL string) {
	t.Helper()
	databaseURL, err := devdb.NewScratchURL("temquadra_test")
	require.NoError(t, err)
	require.NoError(t, devdb.CreateIfMissing(t.Context(), databaseURL))
	t.Cleanup(func() { assert.NoError(t, devdb.Drop(context.Background(), databaseURL)) })
	return databaseURL
}

// StartOnDatabase is Start for a database that the test has prepared.
func StartOnDatabase(t *testing.T, databaseURL string, configure ...func(*config.Config)) *Environment {
	t.Helper()
	fakeServices, err := fakes.Start(fakeclock.NewStopped(March(1, "10:00")), "")
	require.NoError(t, err)
	t.Cleanup(fakeServices.Close)

	base := &Environment{T: t, Services: fakeServices, databaseURL: databaseURL, configure: configure, log: &logBuffer{}}
	t.Cleanup(func() {
		if t.Failed() {
			t.Log("server log:\n" + base.log.getTail())
		}
	})
	env := base.StartInstance()
	fakeServices.SendWebhooksTo(env.URL)
	return env
}

// StartInstance starts another server on the same database and fakes.
func (e *Environment) StartInstance() *Environment {
	e.T.Helper()
	listener, err := new(net.ListenConfig).Listen(e.T.Context(), "tcp", "127.0.0.1:0")
	require.NoError(e.T, err)

	instance := *e
	instance.URL = "http://" + listener.Addr().String()
	settings := e.NewConfig(e.databaseURL, instance.URL)
	settings.DatabaseMaxConnections = maxConnectionsPerInstance
	for _, configure := range e.configure {
		configure(&settings)
	}
	instance.App, err = app.New(e.T.Context(), settings, e.Clock, slog.New(slog.NewJSONHandler(e.log, nil)))
	require.NoError(e.T, err)

	ctx, cancel := context.WithCancel(context.Background())
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- instance.App.Serve(ctx, listener) }()
	instance.Stop = sync.OnceFunc(func() {
		// An unused connection that the client dialled would delay the graceful shutdown.
		httpClient.CloseIdleConnections()
		cancel()
		assert.NoError(e.T, <-serveErrors)
		assert.NoError(e.T, instance.App.Close())
	})
	e.T.Cleanup(instance.Stop)
	return &instance
}

// DatabaseURL returns the address of the scratch database.
func (e *Environment) DatabaseURL() string {
	return e.databaseURL
}

// RunJobs runs every background job once, and fails the test if one fails.
func (e *Environment) RunJobs() {
	e.T.Helper()
	require.NoError(e.T, e.App.RunDueJobs(e.T.Context()))
}

// AdvanceAndRunJobs moves the clock forwards, then runs the jobs.
func (e *Environment) AdvanceAndRunJobs(duration time.Duration) {
	e.T.Helper()
	e.Clock.Advance(duration)
	e.RunJobs()
}

// GetLog returns what every instance has logged.
func (e *Environment) GetLog() string {
	return e.log.getText()
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(line)
}

func (b *logBuffer) getText() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}

func (b *logBuffer) getTail() string {
	const maxByteCount = 2000
	text := b.getText()
	return text[max(0, len(text)-maxByteCount):]
}
