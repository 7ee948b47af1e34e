package store

import (
	"context"
	"database/sql/driver"
)

// lockName includes the schema, because GET_LOCK is server-wide. The digest fits its 64-character limit.
const lockName = `SHA2(CONCAT(DATABASE(), ':', ?), 256)`

// RunExclusively calls operation unless another connection to this schema holds
// the lock called name. The lock ends with its connection, so a crashed
// instance never keeps it.
func (s *Store) RunExclusively(ctx context.Context, name string, operation func(context.Context) error) error {
	connection, err := s.db.Connx(ctx)
	if err != nil {
		return wrapError("open lock connection", err)
	}
	defer connection.Close()
	var isAcquired bool
	if err := connection.GetContext(ctx, &isAcquired, `SELECT GET_LOCK(`+lockName+`, 0)`, name); err != nil || !isAcquired {
		return wrapError("acquire lock", err)
	}
	defer func() {
		if _, err := connection.ExecContext(ctx, `DO RELEASE_LOCK(`+lockName+`)`, name); err != nil {
			// Close would return the connection to the pool with the lock still held.
			_ = connection.Raw(func(any) error { return driver.ErrBadConn })
		}
	}()
	return operation(ctx)
}
