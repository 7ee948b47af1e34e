package store

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/go-sql-driver/mysql"
	"github.com/jmoiron/sqlx"

	"lodeline/internal/model"
)

// Server error numbers that MySQL and MariaDB share.
const (
	errorNumberDuplicateKey    = 1062
	errorNumberLockWaitTimeout = 1205
	errorNumberDeadlock        = 1213
)

const maxTransactionAttemptCount = 5

// runInTransaction runs operation in a READ COMMITTED database transaction and
// commits it. A deadlock or lock wait timeout runs operation again from the
// start. After a commit error the outcome is unknown.
func (s *Store) runInTransaction(ctx context.Context, operation func(tx *sqlx.Tx) error) error {
	var err error
	for range maxTransactionAttemptCount {
		err = s.attemptTransaction(ctx, operation)
		if !hasErrorNumber(err, errorNumberDeadlock) && !hasErrorNumber(err, errorNumberLockWaitTimeout) {
			break
		}
	}
	return err
}

func (s *Store) attemptTransaction(ctx context.Context, operation func(tx *sqlx.Tx) error) error {
	// Under REPEATABLE READ, a SELECT before a row lock fixes a snapshot that
	// hides what the previous lock holder committed.
	tx, err := s.db.BeginTxx(ctx, &sql.TxOptions{Isolation: sql.LevelReadCommitted})
	if err != nil {
		return fmt.Errorf("begin transaction: %w", err)
	}
	defer func() { _ = tx.Rollback() }()
	if err := operation(tx); err != nil {
		return err
	}
	if err := tx.Commit(); err != nil {
		return fmt.Errorf("commit transaction: %w", err)
	}
	return nil
}

func isDuplicateKey(err error) bool {
	return hasErrorNumber(err, errorNumberDuplicateKey)
}

func hasErrorNumber(err error, number uint16) bool {
	serverError, ok := errors.AsType[*mysql.MySQLError](err)
	return ok && serverError.Number == number
}

// wrapError prefixes err with the failed operation and turns sql.ErrNoRows
// into model.ErrNotFound. It returns nil for a nil err.
func wrapError(operation string, err error) error {
	if err == nil {
		return nil
	}
	if errors.Is(err, sql.ErrNoRows) {
		err = model.ErrNotFound
	}
	return fmt.Errorf("%s: %w", operation, err)
}

// selectIn runs a query whose slice arguments expand to "IN (?)" lists. No
// slice may be empty.
func selectIn(ctx context.Context, queryer sqlx.QueryerContext, destination any, query string, args ...any) error {
	query, args, err := sqlx.In(query, args...)
	if err != nil {
		return err
	}
	return sqlx.SelectContext(ctx, queryer, destination, query, args...)
}
