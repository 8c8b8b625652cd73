// Package migrations embeds the SQL migrations, which goose applies in numeric order.
package migrations

import "embed"

// Files holds every migration.
//
//go:embed *.sql
var Files embed.FS
