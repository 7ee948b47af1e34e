package store

import (
	"context"
	"strconv"
	"time"

	"lodeline/internal/model"
)

// A location's devices are those that captured its latest transactions, within these bounds.
const (
	recentCaptureDayCount = 7
	recentCaptureCount    = 200
)

// GetAnomalyDetail returns an anomaly at one of the scope's locations, with its transaction and history.
func (s *Store) GetAnomalyDetail(ctx context.Context, scope model.Scope, anomalyID model.ID, now time.Time) (detail model.AnomalyDetail, err error) {
	if detail.Anomaly, err = s.GetAnomaly(ctx, scope, anomalyID, now); err != nil {
		return detail, err
	}
	if detail.Transaction, err = s.FindTransactionDetail(ctx, scope.TenantID, detail.Anomaly.TransactionID); err != nil {
		return detail, err
	}
	if detail.History, err = s.listAnomalyEvents(ctx, scope.TenantID, anomalyID); err != nil {
		return detail, err
	}
	// Only an overdue anomaly has a destination in its measurement.
	if destinationID := detail.Anomaly.Measurement.DestinationLocationID; destinationID != nil {
		detail.DestinationLastSyncAt, err = s.getLocationLastSync(ctx, scope.TenantID, detail.Anomaly.ProjectID, *destinationID)
	}
	return detail, err
}

func (s *Store) listAnomalyEvents(ctx context.Context, tenantID, anomalyID model.ID) ([]model.AnomalyEvent, error) {
	events, err := selectWhere[model.AnomalyEvent](ctx, s, `
		SELECT entry.action, entry.comment, entry.user_id, users.display_name AS user_name, entry.created_at
		FROM anomaly_events AS entry
		LEFT JOIN users ON users.tenant_id = entry.tenant_id AND users.id = entry.user_id`,
		match("entry.tenant_id = ? AND entry.anomaly_id = ?", tenantID, anomalyID), "ORDER BY entry.created_at, entry.id")
	return events, wrapError("list anomaly events", err)
}

// getLocationLastSync returns the latest sync of the devices that last captured at a location,
// else of the operators assigned to it by name, else nil.
func (s *Store) getLocationLastSync(ctx context.Context, tenantID, projectID, locationID model.ID) (*time.Time, error) {
	deviceIDs, err := s.listRecentDeviceIDs(ctx, tenantID, projectID, locationID)
	if err != nil {
		return nil, wrapError("list devices of location", err)
	}
	isAtLocation := match("id IN (?)", deviceIDs)
	if len(deviceIDs) == 0 {
		isAtLocation = match(`user_id IN (
			SELECT users.id FROM memberships
			JOIN users ON users.tenant_id = memberships.tenant_id AND users.id = memberships.user_id
			WHERE memberships.tenant_id = ? AND project_id = ? AND users.role = ?
			AND NOT has_all_locations AND JSON_CONTAINS(location_ids, JSON_QUOTE(?)))`,
			tenantID, projectID, model.RoleOperator, locationID.String())
	}
	row, err := getWhere[latestTimeRow](ctx, s, "SELECT MAX(last_sync_at) AS latest FROM device_sessions",
		match("tenant_id = ?", tenantID).and(isAtLocation))
	return row.Latest, wrapError("get last sync of location", err)
}

type latestTimeRow struct {
	Latest *time.Time `db:"latest"`
}

// listRecentDeviceIDs takes the location's latest date from the rollups, which bounds the scan:
// transactions has no index by location.
func (s *Store) listRecentDeviceIDs(ctx context.Context, tenantID, projectID, locationID model.ID) ([]model.ID, error) {
	isAtLocation := match("tenant_id = ? AND project_id = ? AND location_id = ?", tenantID, projectID, locationID)
	row, err := getWhere[latestTimeRow](ctx, s, "SELECT MAX(local_date) AS latest FROM transaction_rollups",
		isAtLocation.and(match("transaction_count > 0")))
	if err != nil || row.Latest == nil {
		return nil, err
	}
	// In every time zone, a local date ends less than two days after its midnight in UTC.
	isRecent := match("device_id IS NOT NULL AND effective_at BETWEEN ? AND ?",
		row.Latest.AddDate(0, 0, -recentCaptureDayCount), row.Latest.AddDate(0, 0, 2))
	return selectWhere[model.ID](ctx, s, "SELECT device_id FROM transactions FORCE INDEX (PRIMARY)",
		isAtLocation.and(isRecent), "ORDER BY effective_at DESC LIMIT "+strconv.Itoa(recentCaptureCount))
}
