// Package devdb creates and drops the databases of development, tests and benchmarks.
package devdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"

	"temquadra/server/internal/database"
)

const defaultURL = "postgres://127.0.0.1:5432/temquadra_dev?sslmode=disable"

// GetConfiguredURL returns DATABASE_URL, or the address of a local development database.
func GetConfiguredURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultURL)
}

// NewScratchURL returns the address of a uniquely named database on the configured server.
func NewScratchURL(namePrefix string) (string, error) {
	return NewURL(namePrefix + "_" + strings.ToLower(rand.Text()))
}

// NewURL returns the address of the database called name on the configured server.
func NewURL(name string) (string, error) {
	address, err := url.Parse(GetConfiguredURL())
	if err != nil {
		return "", errors.New("DATABASE_URL is not a valid URL")
	}
	address.Path = name
	return address.String(), nil
}

// CreateIfMissing creates the database of databaseURL.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	return RunOnServer(ctx, databaseURL, func(connection *pgx.Conn, name string) error {
		var exists bool
		err := connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
		if err != nil || exists {
			return err
		}
		_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize())
		return err
	})
}

// Drop deletes the database of databaseURL, closing its connections.
func Drop(ctx context.Context, databaseURL string) error {
	return RunOnServer(ctx, databaseURL, func(connection *pgx.Conn, name string) error {
		_, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{name}.Sanitize()+" WITH (FORCE)")
		return err
	})
}

// RunOnServer gives action a connection to the server's maintenance database.
func RunOnServer(ctx context.Context, databaseURL string, action func(connection *pgx.Conn, name string) error) error {
	connectionConfig, err := database.ParseURL(databaseURL)
	if err != nil {
		return err
	}
	name := connectionConfig.Database
	connectionConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return fmt.Errorf("cannot connect to PostgreSQL at %s:%d as %q; start it or set DATABASE_URL: %w",
			connectionConfig.Host, connectionConfig.Port, connectionConfig.User, err)
	}
	return errors.Join(action(connection, name), connection.Close(ctx))
}
