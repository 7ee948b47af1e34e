package main

import (
	"context"
	"flag"
	"fmt"

	"lodeline/internal/store"
)

func runMigrate(ctx context.Context, in invocation) error {
	if err := parseFlags(&flag.FlagSet{}, in.args, 0); err != nil {
		return err
	}
	settings, err := readSettings[databaseSettings](in)
	if err != nil {
		return err
	}
	if err := store.Migrate(ctx, settings.DatabaseDSN); err != nil {
		return fmt.Errorf("DATABASE_DSN: %w", err)
	}
	_, err = fmt.Fprintln(in.stdout, "The database schema is up to date.")
	return err
}
