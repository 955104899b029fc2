package database

import (
	"github.com/golang-migrate/migrate/v4"
)

// MigrateToVersion applies the up or down migrations that lead to version.
func (db *DB) MigrateToVersion(version uint) error {
	return db.runMigrator(func(migrator *migrate.Migrate) error { return migrator.Migrate(version) })
}

// RevertMigrations applies every down migration.
func (db *DB) RevertMigrations() error {
	return db.runMigrator((*migrate.Migrate).Down)
}
