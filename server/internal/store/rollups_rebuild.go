package store

import (
	"context"
	"time"

	"github.com/jmoiron/sqlx"

	"lodeline/internal/model"
)

// rebuildRollups recounts a project's rollups in zone. tx must hold the exclusive lock on the
// project's row, which keeps every ChainWriter of the project waiting.
func rebuildRollups(ctx context.Context, tx *sqlx.Tx, tenantID, projectID model.ID, zone *time.Location) error {
	const ofProject = " WHERE tenant_id = ? AND project_id = ?"
	for _, table := range []string{"transaction_rollups", "unit_rollups", "anomaly_rollups"} {
		if _, err := tx.ExecContext(ctx, "DELETE FROM "+table+ofProject, tenantID, projectID); err != nil {
			return wrapError("delete "+table, err)
		}
	}
	deltas := newRollupDeltas(tenantID)
	deltas.zones[projectID] = zone
	err := countRows(ctx, tx, deltas.addTransaction, `
		SELECT project_id, effective_at, location_id, tx_type_id, quantity, quantity_unit, is_voided
		FROM transactions`+ofProject, tenantID, projectID)
	if err != nil {
		return wrapError("recount transactions", err)
	}
	err = countRows(ctx, tx, deltas.addUnit,
		`SELECT project_id, last_tx_at, last_location_id, status, balance FROM units`+ofProject, tenantID, projectID)
	if err != nil {
		return wrapError("recount units", err)
	}
	err = countRows(ctx, tx, deltas.addFinding, `
		SELECT project_id, occurred_at, location_id, origin_location_id, destination_location_id, rule_id, kind
		FROM anomalies`+ofProject+` AND NOT is_cleared`, tenantID, projectID)
	if err != nil {
		return wrapError("recount anomalies", err)
	}
	return deltas.write(ctx, tx)
}

// countRows streams the rows of a query into an add method of rollupDeltas.
func countRows[T any](ctx context.Context, tx *sqlx.Tx, add func(row *T, sign int), query string, args ...any) error {
	rows, err := tx.QueryxContext(ctx, query, args...)
	if err != nil {
		return err
	}
	defer rows.Close()
	for rows.Next() {
		var row T
		if err := rows.StructScan(&row); err != nil {
			return err
		}
		add(&row, 1)
	}
	return rows.Err()
}
