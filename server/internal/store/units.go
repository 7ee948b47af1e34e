package store

import (
	"cmp"
	"context"
	"slices"
	"strings"
	"time"

	"lodeline/internal/chain"
	"lodeline/internal/model"
)

const unitStateColumns = unitColumns + ", overdue_at, checkpoint"

// The explicit updated_at also signals a correction that leaves the unit's state unchanged.
var unitOverwrite = buildOverwrite(unitStateColumns) + ", updated_at = CURRENT_TIMESTAMP(3)"

// UnitChange is the state of a unit before and after a replay.
type UnitChange struct {
	Before model.Unit
	After  *chain.State
}

// LockUnits locks distinct units until the commit, creating those that do not exist, and returns
// their states. Each must be passed to SaveUnits unless it existed.
func (w *ChainWriter) LockUnits(ctx context.Context, keys []model.UnitKey) (map[model.UnitKey]*chain.State, error) {
	// One sorted upsert cannot deadlock with another. INSERT IGNORE and FOR UPDATE on an absent
	// row both can.
	var keyRows [][]any
	for _, key := range slices.SortedFunc(slices.Values(keys), compareUnitKeys) {
		keyRows = append(keyRows, []any{w.tenantID, key.ProjectID, key.UnitID})
	}
	if err := insertRows(ctx, w.tx, "units", "tenant_id, project_id, id", "id = id", keyRows); err != nil {
		return nil, err
	}

	type unitRow struct {
		model.Unit
		Checkpoint jsonColumn[chain.Checkpoint] `db:"checkpoint"`
	}
	rows, err := selectByUnits[unitRow](ctx, w.tx, `
		SELECT `+unitColumns+`, checkpoint FROM units FORCE INDEX (PRIMARY)
		WHERE tenant_id = ? AND project_id = ? AND id IN (?) AND checkpoint IS NOT NULL`, w.tenantID, keys)
	if err != nil {
		return nil, wrapError("read locked units", err)
	}
	states := make(map[model.UnitKey]*chain.State, len(keys))
	for _, key := range keys {
		states[key] = new(chain.NewState(key))
	}
	for _, row := range rows {
		states[row.GetKey()] = &chain.State{Unit: row.Unit, Checkpoint: row.Checkpoint.Data}
	}
	return states, nil
}

func compareUnitKeys(a, b model.UnitKey) int {
	return cmp.Or(model.CompareIDs(a.ProjectID, b.ProjectID), strings.Compare(a.UnitID, b.UnitID))
}

// SaveUnits stores the new states of locked units.
func (w *ChainWriter) SaveUnits(ctx context.Context, changes []UnitChange) error {
	rows := make([][]any, len(changes))
	for index, change := range changes {
		u := &change.After.Unit
		rows[index] = []any{
			w.tenantID, u.ID, u.ProjectID, u.UnitTypeID, u.Status, u.StatusSince,
			u.LastLocationID, u.LastTxAt, u.LastTransactionID, u.LastTxTypeID,
			u.DispatchedAt, u.OriginLocationID, u.DestinationLocationID,
			u.DispatchedQuantity, u.DispatchDestinationID, u.Balance,
			change.After.GetOverdueTime(), jsonColumn[chain.Checkpoint]{Data: change.After.Checkpoint},
		}
		w.rollups.addUnit(&change.Before, -1)
		w.rollups.addUnit(u, 1)
	}
	return insertRows(ctx, w.tx, "units", "tenant_id, "+unitStateColumns, unitOverwrite, rows)
}

// ListOverdueUnitIDs returns up to limit units of a project with a gap that is due and not yet flagged.
func (s *Store) ListOverdueUnitIDs(ctx context.Context, tenantID, projectID model.ID, now time.Time, limit int) ([]string, error) {
	var unitIDs []string
	err := s.db.SelectContext(ctx, &unitIDs, `
		SELECT id FROM units WHERE tenant_id = ? AND project_id = ? AND overdue_at < ? ORDER BY overdue_at LIMIT ?`,
		tenantID, projectID, now, limit)
	return unitIDs, wrapError("list overdue units", err)
}

// FindUnits returns those of keys that exist, without an access check.
func (s *Store) FindUnits(ctx context.Context, tenantID model.ID, keys []model.UnitKey) (map[model.UnitKey]model.Unit, error) {
	units, err := selectByUnits[model.Unit](ctx, s.db,
		`SELECT `+unitColumns+` FROM units WHERE tenant_id = ? AND project_id = ? AND id IN (?)`, tenantID, keys)
	unitByKey := make(map[model.UnitKey]model.Unit, len(units))
	for _, unit := range units {
		unitByKey[unit.GetKey()] = unit
	}
	return unitByKey, wrapError("find units", err)
}
