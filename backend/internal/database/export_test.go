package database

import (
	"github.com/golang-migrate/migrate/v4"
)

// RevertMigrations applies every down migration.
func (db *DB) RevertMigrations() error {
	return db.runMigrator((*migrate.Migrate).Down)
}
