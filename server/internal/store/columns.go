package store

import "lodeline/internal/model"

// transactionColumns scan into model.Transaction.
const transactionColumns = `id, project_id, config_version, location_id, unit_id, unit_type_id, tx_type_id,
	field_values, captured_at, batch_id, previous_transaction_id, lat, lng, gps_accuracy_m, is_gps_mocked,
	photo_ids, rule_warnings, destination_location_id, stockpile_unit_id, override_reason,
	user_id, device_id, tx_kind, effective_at, received_at, quantity, quantity_unit, is_late_entry, is_voided,
	original_values, content_hash, clock_skew_seconds, is_after_deactivation, is_outside_assignment`

// listTransactionFields returns pointers to the fields of t, in the order of transactionColumns.
func listTransactionFields(t *model.Transaction) []any {
	return []any{
		&t.ID, &t.ProjectID, &t.ConfigVersion, &t.LocationID, &t.UnitID, &t.UnitTypeID, &t.TxTypeID,
		&t.Values, &t.CapturedAt, &t.BatchID, &t.PreviousTransactionID, &t.Lat, &t.Lng, &t.GPSAccuracyM, &t.GPSMocked,
		&t.PhotoIDs, &t.RuleWarnings, &t.DestinationLocationID, &t.StockpileUnitID, &t.OverrideReason,
		&t.UserID, &t.DeviceID, &t.TxKind, &t.EffectiveAt, &t.ReceivedAt, &t.Quantity, &t.QuantityUnit, &t.IsLateEntry, &t.IsVoided,
		&t.OriginalValues, &t.ContentHash, &t.ClockSkewSeconds, &t.IsAfterDeactivation, &t.IsOutsideAssignment,
	}
}

// unitColumns scan into model.Unit.
const unitColumns = `id, project_id, unit_type_id, status, status_since,
	last_location_id, last_tx_at, last_transaction_id, last_tx_type_id,
	dispatched_at, origin_location_id, destination_location_id,
	dispatched_quantity, dispatch_destination_id, balance`

// findingColumns scan into model.Finding.
const findingColumns = `id, project_id, transaction_id, unit_id, tx_type_id, location_id, rule_id, kind, severity,
	message, measurement, occurred_at, override_reason, group_key,
	chain_unit_id, origin_location_id, destination_location_id, waiting_until`

// anomalyColumns scan into model.Anomaly.
const anomalyColumns = findingColumns + `, effective_status, is_cleared, comment, updated_by, opened_at, updated_at`
