// Package fakestore is a loopback S3 server with one bucket.
package fakestore

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"sync/atomic"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"
	"github.com/johannesboyne/gofakes3/backend/s3mem"

	"temquadra/server/internal/objectstore"
)

const bucketName = "temquadra"

// Server is a running fake.
type Server struct {
	httpServer *httptest.Server
	isDown     atomic.Bool
}

// Start listens on a free loopback port. Objects are files under stateDirectory, or are kept in
// memory if it is empty.
func Start(stateDirectory string) (*Server, error) {
	backend, err := openBackend(stateDirectory)
	if err != nil {
		return nil, fmt.Errorf("fakestore: open stateDirectory %q: %w", stateDirectory, err)
	}
	if err := backend.CreateBucket(bucketName); err != nil && !gofakes3.IsAlreadyExists(err) {
		return nil, fmt.Errorf("fakestore: create bucket: %w", err)
	}

	server := &Server{}
	handler := gofakes3.New(backend).Server()
	server.httpServer = httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if server.isDown.Load() {
			w.WriteHeader(http.StatusServiceUnavailable)
			return
		}
		handler.ServeHTTP(w, r)
	}))
	return server, nil
}

func openBackend(stateDirectory string) (gofakes3.Backend, error) {
	if stateDirectory == "" {
		return s3mem.New(), nil
	}
	fileSystem, err := s3afero.FsPath(stateDirectory, s3afero.FsPathCreateAll)
	if err != nil {
		return nil, err
	}
	return s3afero.MultiBucket(fileSystem)
}

// Config returns the settings that reach this server.
func (s *Server) Config() objectstore.Config {
	return objectstore.Config{
		Endpoint:        s.httpServer.URL,
		Region:          "sa-east-1",
		Bucket:          bucketName,
		AccessKeyID:     "fakestore",
		SecretAccessKey: "fakestore",
	}
}

// SetDown makes every request fail with status 503.
func (s *Server) SetDown(isDown bool) {
	s.isDown.Store(isDown)
}

// Close stops the server.
func (s *Server) Close() {
	s.httpServer.Close()
}
