// Package migrations embeds the SQL migrations in golang-migrate's file format.
package migrations

import "embed"

// Files holds every up and down migration.
//
//go:embed *.sql
var Files embed.FS
