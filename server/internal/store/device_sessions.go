package store

import (
	"context"
	"slices"
	"time"

	"github.com/jmoiron/sqlx"

	"lodeline/internal/model"
)

// CreateDeviceSession inserts device and returns it with the tenant's next device number.
func (s *Store) CreateDeviceSession(ctx context.Context, device model.DeviceSession) (model.DeviceSession, error) {
	err := s.runInTransaction(ctx, func(tx *sqlx.Tx) error {
		_, err := tx.ExecContext(ctx,
			`UPDATE tenants SET last_device_number = last_device_number + 1 WHERE id = ?`, device.TenantID)
		if err != nil {
			return err
		}
		err = tx.GetContext(ctx, &device.DeviceNumber, `SELECT last_device_number FROM tenants WHERE id = ?`, device.TenantID)
		if err != nil {
			return err
		}
		_, err = tx.NamedExecContext(ctx, `
			INSERT INTO device_sessions (tenant_id, id, user_id, device_number, device_name, created_at, last_sync_at)
			VALUES (:tenant_id, :id, :user_id, :device_number, :device_name, :created_at, :last_sync_at)`, device)
		return err
	})
	return device, wrapError("insert device session", err)
}

// GetPrincipal returns a device session with its user and memberships, in one round trip.
func (s *Store) GetPrincipal(ctx context.Context, tenantID, deviceID model.ID) (model.Principal, error) {
	var rows []struct {
		userRow
		Device model.DeviceSession `db:"device"`
	}
	err := s.db.SelectContext(ctx, &rows, `
		SELECT `+userColumns+`,
			d.tenant_id AS 'device.tenant_id', d.id AS 'device.id', d.user_id AS 'device.user_id',
			d.device_number AS 'device.device_number', d.device_name AS 'device.device_name',
			d.created_at AS 'device.created_at', d.last_sync_at AS 'device.last_sync_at',
			d.revoked_at AS 'device.revoked_at'
		FROM `+userTables+`
		JOIN device_sessions d ON d.tenant_id = u.tenant_id AND d.user_id = u.id
		WHERE d.tenant_id = ? AND d.id = ?`, tenantID, deviceID)
	if err != nil {
		return model.Principal{}, wrapError("get principal", err)
	}
	if len(rows) == 0 {
		return model.Principal{}, model.ErrNotFound
	}
	principal := model.Principal{User: rows[0].User, Device: rows[0].Device}
	for _, row := range rows {
		row.appendMembershipTo(&principal.User)
	}
	// Every request runs this query, and ORDER BY would add a filesort to it.
	slices.SortFunc(principal.User.Memberships, func(a, b model.Membership) int { return model.CompareIDs(a.ProjectID, b.ProjectID) })
	return principal, nil
}

// ListDeviceSessions returns the tenant's device sessions, most recently synced first.
func (s *Store) ListDeviceSessions(ctx context.Context, tenantID model.ID) ([]model.DeviceSession, error) {
	var devices []model.DeviceSession
	err := s.db.SelectContext(ctx, &devices, `
		SELECT tenant_id, id, user_id, device_number, device_name, created_at, last_sync_at, revoked_at
		FROM device_sessions WHERE tenant_id = ? ORDER BY last_sync_at DESC, device_number DESC`, tenantID)
	return devices, wrapError("list device sessions", err)
}

// RecordDeviceSync sets the last sync time of a device session.
func (s *Store) RecordDeviceSync(ctx context.Context, tenantID, deviceID model.ID, syncedAt time.Time) error {
	_, err := s.db.ExecContext(ctx,
		`UPDATE device_sessions SET last_sync_at = ? WHERE tenant_id = ? AND id = ?`, syncedAt, tenantID, deviceID)
	return wrapError("record device sync", err)
}

// RevokeDeviceSession ends a device session. Revoking it again changes nothing.
func (s *Store) RevokeDeviceSession(ctx context.Context, tenantID, deviceID model.ID, revokedAt time.Time) error {
	return wrapError("revoke device session", s.changeAccess(ctx, tenantID, func(tx *sqlx.Tx) error {
		_, err := tx.ExecContext(ctx,
			`UPDATE device_sessions SET revoked_at = ? WHERE tenant_id = ? AND id = ? AND revoked_at IS NULL`,
			revokedAt, tenantID, deviceID)
		return err
	}))
}
