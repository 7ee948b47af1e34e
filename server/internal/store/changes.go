package store

import (
	"context"
	"slices"
	"time"

	"lodeline/internal/model"
)

// ListChangeMarkers returns the tenant's access and configuration versions, and
// a marker for the units and anomalies written within window by the database's
// clock. A window, unlike a cursor, also finds a row that commits late.
func (s *Store) ListChangeMarkers(ctx context.Context, tenantID model.ID, window time.Duration) ([]model.ChangeMarker, error) {
	var accessMarkers, configurationMarkers, unitMarkers, anomalyMarkers []model.ChangeMarker
	err := s.db.SelectContext(ctx, &accessMarkers,
		`SELECT ? AS change_type, access_version AS revision FROM tenants WHERE id = ?`, model.ChangeAccount, tenantID)
	if err != nil {
		return nil, wrapError("read access version", err)
	}
	err = s.db.SelectContext(ctx, &configurationMarkers,
		`SELECT ? AS change_type, id AS project_id, config_version AS revision FROM projects WHERE tenant_id = ?`,
		model.ChangeConfiguration, tenantID)
	if err != nil || len(configurationMarkers) == 0 {
		return accessMarkers, wrapError("read configuration versions", err)
	}

	// Naming the projects turns each of the next two queries into index range scans.
	projectIDs := make([]model.ID, len(configurationMarkers))
	for index, marker := range configurationMarkers {
		projectIDs[index] = marker.ProjectID
	}
	const isRecent = `tenant_id = ? AND project_id IN (?) AND updated_at > NOW(3) - INTERVAL ? SECOND`
	err = selectIn(ctx, s.db, &unitMarkers, `
		SELECT DISTINCT ? AS change_type, project_id, updated_at AS revision FROM units WHERE `+isRecent,
		model.ChangeTransactions, tenantID, projectIDs, window.Seconds())
	if err != nil {
		return nil, wrapError("read recent unit changes", err)
	}
	err = selectIn(ctx, s.db, &anomalyMarkers, `
		SELECT DISTINCT ? AS change_type, project_id, updated_at AS revision, location_id,
			COALESCE(origin_location_id, location_id) AS origin_location_id,
			COALESCE(destination_location_id, location_id) AS destination_location_id
		FROM anomalies WHERE `+isRecent,
		model.ChangeAnomalies, tenantID, projectIDs, window.Seconds())
	if err != nil {
		return nil, wrapError("read recent anomaly changes", err)
	}
	return slices.Concat(accessMarkers, configurationMarkers, unitMarkers, anomalyMarkers), nil
}
