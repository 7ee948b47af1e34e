package store

import (
	"context"
	"slices"
	"time"

	"github.com/jmoiron/sqlx"

	"lodeline/internal/model"
)

// ChainWriter is one database transaction that changes chains of one tenant. Its write methods
// keep the rollups exact. To avoid deadlocks, call LockProjects once, then LockUnits once.
type ChainWriter struct {
	tx       *sqlx.Tx
	tenantID model.ID
	rollups  *rollupDeltas
}

// WriteChains runs operation in a database transaction and commits it. It runs operation again
// from the start after a deadlock, or when a concurrent writer has inserted one of its IDs.
func (s *Store) WriteChains(ctx context.Context, tenantID model.ID, operation func(*ChainWriter) error) error {
	var err error
	for range maxTransactionAttemptCount {
		err = s.runInTransaction(ctx, func(tx *sqlx.Tx) error {
			writer := &ChainWriter{tx: tx, tenantID: tenantID, rollups: newRollupDeltas(tenantID)}
			if err := operation(writer); err != nil {
				return err
			}
			// Rollup rows are the most contended, so they are locked last.
			return writer.rollups.write(ctx, tx)
		})
		if !isDuplicateKey(err) {
			break
		}
	}
	return err
}

// LockProjects returns those of projectIDs that exist. No new version of them is published
// until the commit, so the rollups cannot change their time zone meanwhile.
func (w *ChainWriter) LockProjects(ctx context.Context, projectIDs []model.ID) (map[model.ID]model.Project, error) {
	// On a small table MySQL may scan the index on updated_at, which deadlocks with a publisher.
	projects, err := selectByIDs[model.Project](ctx, w.tx,
		`SELECT `+projectColumns+` FROM projects FORCE INDEX (PRIMARY) WHERE tenant_id = ? AND id IN (?) LOCK IN SHARE MODE`,
		w.tenantID, projectIDs)
	if err != nil {
		return nil, wrapError("lock projects", err)
	}
	projectByID := make(map[model.ID]model.Project, len(projects))
	for _, project := range projects {
		var zone *time.Location
		if zone, err = model.LoadTimeZone(project.TimeZone); err != nil {
			return nil, err
		}
		projectByID[project.ID], w.rollups.zones[project.ID] = project, zone
	}
	return projectByID, nil
}

// selectByIDs runs a query whose parameters are a tenant and a possibly empty list of IDs.
func selectByIDs[T any](ctx context.Context, queryer sqlx.QueryerContext, query string, tenantID model.ID, ids []model.ID) ([]T, error) {
	var rows []T
	if len(ids) == 0 {
		return nil, nil
	}
	err := selectIn(ctx, queryer, &rows, query, tenantID, ids)
	return rows, err
}

// selectByUnits runs a query whose parameters are a tenant, a project and a list of unit IDs,
// as often as keys require.
func selectByUnits[T any](ctx context.Context, queryer sqlx.QueryerContext, query string, tenantID model.ID, keys []model.UnitKey) ([]T, error) {
	var rows []T
	for projectID, unitIDs := range groupUnitIDsByProject(keys) {
		for chunk := range slices.Chunk(unitIDs, maxRowsPerStatement) {
			var chunkRows []T
			if err := selectIn(ctx, queryer, &chunkRows, query, tenantID, projectID, chunk); err != nil {
				return nil, err
			}
			rows = append(rows, chunkRows...)
		}
	}
	return rows, nil
}

func groupUnitIDsByProject(keys []model.UnitKey) map[model.ID][]string {
	unitIDsByProject := map[model.ID][]string{}
	for _, key := range keys {
		unitIDsByProject[key.ProjectID] = append(unitIDsByProject[key.ProjectID], key.UnitID)
	}
	return unitIDsByProject
}
