package store_test

import (
	"context"
	"testing"

	"lodeline/internal/store"
	"lodeline/internal/testdb"
)

// canAcquireLock reports whether st runs an operation under the lock named after the test.
func canAcquireLock(t *testing.T, st *store.Store) (hasRun bool) {
	t.Helper()
	holdLock(t, st, func() { hasRun = true })
	return hasRun
}

func holdLock(t *testing.T, st *store.Store, operation func()) {
	t.Helper()
	err := st.RunExclusively(t.Context(), t.Name(), func(context.Context) error {
		operation()
		return nil
	})
	if err != nil {
		t.Fatal(err)
	}
}

func openEmptyStore(t *testing.T, dsn string) *store.Store {
	t.Helper()
	st, err := store.Open(t.Context(), dsn)
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(func() { _ = st.Close() })
	return st
}

func TestLockExcludesAnotherInstanceWhileItIsHeld(t *testing.T) {
	dsn := testdb.CreateEmptySchema(t)
	first, second := openEmptyStore(t, dsn), openEmptyStore(t, dsn)
	hasSecondRun := true

	holdLock(t, first, func() { hasSecondRun = canAcquireLock(t, second) })

	if hasSecondRun {
		t.Error("the second instance ran while the first held the lock")
	}
}

func TestLockIsReleasedAfterTheOperation(t *testing.T) {
	dsn := testdb.CreateEmptySchema(t)

	holdLock(t, openEmptyStore(t, dsn), func() {})

	if !canAcquireLock(t, openEmptyStore(t, dsn)) {
		t.Error("the lock is still held")
	}
}

func TestLockDoesNotExcludeAnotherSchema(t *testing.T) {
	other := openEmptyStore(t, testdb.CreateEmptySchema(t))
	hasOtherRun := false

	holdLock(t, testdb.Open(t), func() { hasOtherRun = canAcquireLock(t, other) })

	if !hasOtherRun {
		t.Error("the lock of one schema excluded another")
	}
}
