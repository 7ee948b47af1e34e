package store

import (
	"context"
	"errors"
	"fmt"
	"io/fs"

	"github.com/golang-migrate/migrate/v4"
	migratemysql "github.com/golang-migrate/migrate/v4/database/mysql"
	"github.com/golang-migrate/migrate/v4/source"
	"github.com/golang-migrate/migrate/v4/source/iofs"

	"lodeline/migrations"
)

const errorNumberNoSuchTable = 1146

// ErrSchemaOutdated reports a database that lacks a migration of this binary.
var ErrSchemaOutdated = errors.New(`the database schema is out of date: run "lodeline migrate"`)

// Migrate applies the pending migrations to the database at dsn.
func Migrate(ctx context.Context, dsn string) error {
	// golang-migrate closes the pool that it is given, so it gets its own.
	db, err := Connect(ctx, dsn)
	if err != nil {
		return err
	}
	defer func() { _ = db.Close() }()
	sourceDriver, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	databaseDriver, err := migratemysql.WithInstance(db.DB, &migratemysql.Config{})
	if err != nil {
		return fmt.Errorf("prepare migrations: %w", err)
	}
	defer func() { _ = databaseDriver.Close() }()
	migrator, err := migrate.NewWithInstance("iofs", sourceDriver, "mysql", databaseDriver)
	if err != nil {
		return fmt.Errorf("prepare migrations: %w", err)
	}
	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// CheckSchema returns ErrSchemaOutdated unless every embedded migration is applied.
func (s *Store) CheckSchema(ctx context.Context) error {
	filenames, err := fs.Glob(migrations.Files, "*.up.sql")
	if err != nil {
		return fmt.Errorf("list migrations: %w", err)
	}
	latest, err := source.Parse(filenames[len(filenames)-1])
	if err != nil {
		return fmt.Errorf("parse migration name: %w", err)
	}
	var isCurrent bool
	err = s.db.GetContext(ctx, &isCurrent,
		`SELECT COUNT(*) > 0 FROM schema_migrations WHERE version >= ? AND NOT dirty`, latest.Version)
	if hasErrorNumber(err, errorNumberNoSuchTable) || (err == nil && !isCurrent) {
		return ErrSchemaOutdated
	}
	return wrapError("read schema version", err)
}
