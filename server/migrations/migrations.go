// Package migrations embeds the golang-migrate SQL files.
package migrations

import "embed"

// Files holds the migrations. They only go forward: a rollback restores a backup.
//
//go:embed *.sql
var Files embed.FS
