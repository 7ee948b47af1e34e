package store

import (
	"context"
	"reflect"
	"time"

	"lodeline/internal/model"
)

const (
	findingWriteColumns = "tenant_id, opened_at, is_cleared, " + findingColumns
	anomalyEventColumns = "tenant_id, anomaly_id, id, action, created_at"
)

var findingOverwrite = buildOverwrite(findingWriteColumns)

// ListRevisableAnomalies returns the anomalies that replay derived from the chains of
// replayedUnits, and those with one of findingIDs.
func (w *ChainWriter) ListRevisableAnomalies(ctx context.Context, replayedUnits []model.UnitKey, findingIDs []model.ID) ([]model.Anomaly, error) {
	ofChains, err := selectByUnits[model.Anomaly](ctx, w.tx, `
		SELECT `+anomalyColumns+` FROM anomalies FORCE INDEX (anomalies_by_chain)
		WHERE tenant_id = ? AND project_id = ? AND chain_unit_id IN (?)`, w.tenantID, replayedUnits)
	if err != nil {
		return nil, wrapError("list anomalies of chains", err)
	}
	byID, err := selectByIDs[model.Anomaly](ctx, w.tx,
		`SELECT `+anomalyColumns+` FROM anomalies FORCE INDEX (PRIMARY) WHERE tenant_id = ? AND id IN (?)`, w.tenantID, findingIDs)
	return append(ofChains, byID...), wrapError("list anomalies by ID", err)
}

// ListUnclearedAnomalies returns the anomalies that hold for any of transactionIDs.
func (w *ChainWriter) ListUnclearedAnomalies(ctx context.Context, transactionIDs []model.ID) ([]model.Anomaly, error) {
	anomalies, err := selectByIDs[model.Anomaly](ctx, w.tx, `
		SELECT `+anomalyColumns+` FROM anomalies FORCE INDEX (anomalies_by_transaction)
		WHERE tenant_id = ? AND transaction_id IN (?) AND NOT is_cleared ORDER BY kind, id`, w.tenantID, transactionIDs)
	return anomalies, wrapError("list anomalies of transactions", err)
}

// ReconcileAnomalies makes the stored anomalies equal to findings: it opens, updates, reopens
// and clears them, and records each change of state. It leaves reviewers' columns untouched.
func (w *ChainWriter) ReconcileAnomalies(ctx context.Context, stored []model.Anomaly, findings []model.Finding, now time.Time) error {
	unmatched := make(map[model.ID]*model.Anomaly, len(stored))
	for index := range stored {
		unmatched[stored[index].ID] = &stored[index]
	}
	var rows, eventRows [][]any
	recordEvent := func(anomalyID model.ID, action model.AnomalyAction) {
		eventRows = append(eventRows, []any{w.tenantID, anomalyID, model.NewID(), action, now})
	}
	for index := range findings {
		finding := &findings[index]
		anomaly, openedAt := unmatched[finding.ID], now
		delete(unmatched, finding.ID)
		switch {
		case anomaly == nil:
			recordEvent(finding.ID, model.ActionOpened)
		case anomaly.IsCleared:
			recordEvent(finding.ID, model.ActionReopened)
		case areFindingsEqual(anomaly.Finding, *finding):
			continue
		default:
			openedAt = anomaly.OpenedAt
			w.rollups.addFinding(&anomaly.Finding, -1)
		}
		w.rollups.addFinding(finding, 1)
		rows = append(rows, w.buildFindingRow(finding, openedAt, false))
	}
	for _, anomaly := range unmatched {
		if !anomaly.IsCleared {
			recordEvent(anomaly.ID, model.ActionCleared)
			w.rollups.addFinding(&anomaly.Finding, -1)
			rows = append(rows, w.buildFindingRow(&anomaly.Finding, anomaly.OpenedAt, true))
		}
	}
	if err := insertRows(ctx, w.tx, "anomalies", findingWriteColumns, findingOverwrite, rows); err != nil {
		return err
	}
	return insertRows(ctx, w.tx, "anomaly_events", anomalyEventColumns, "", eventRows)
}

func (w *ChainWriter) buildFindingRow(f *model.Finding, openedAt time.Time, isCleared bool) []any {
	return []any{
		w.tenantID, openedAt, isCleared,
		f.ID, f.ProjectID, f.TransactionID, f.UnitID, f.TxTypeID, f.LocationID, f.RuleID, f.Kind, f.Severity,
		f.Message, f.Measurement, f.OccurredAt, f.OverrideReason, f.GroupKey,
		f.ChainUnitID, f.OriginLocationID, f.DestinationLocationID, f.WaitingUntil,
	}
}

// areFindingsEqual compares what can differ between two findings with the same ID. It compares
// measurements in their stored form, because equal decimals can differ in scale.
func areFindingsEqual(a, b model.Finding) bool {
	measurementA, errA := a.Measurement.Value()
	measurementB, errB := b.Measurement.Value()
	return errA == nil && errB == nil && measurementA == measurementB &&
		(a.WaitingUntil == nil) == (b.WaitingUntil == nil) &&
		reflect.DeepEqual(a.OriginLocationID, b.OriginLocationID) &&
		reflect.DeepEqual(a.DestinationLocationID, b.DestinationLocationID)
}
