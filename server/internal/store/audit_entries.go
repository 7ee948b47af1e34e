package store

import (
	"context"

	"github.com/jmoiron/sqlx"

	"lodeline/internal/model"
)

// CreateAuditEntry appends entry to its project's audit log.
func (s *Store) CreateAuditEntry(ctx context.Context, entry model.AuditEntry) error {
	return wrapError("insert audit entry", insertAuditEntry(ctx, s.db, entry))
}

// ListAuditEntries returns up to limit entries of a project, newest first, after skipping offset.
func (s *Store) ListAuditEntries(ctx context.Context, tenantID, projectID model.ID, offset, limit int) ([]model.AuditEntry, error) {
	var rows []struct {
		model.AuditEntry
		StoredDetails jsonColumn[[]string] `db:"details"`
	}
	err := s.db.SelectContext(ctx, &rows, `
		SELECT a.tenant_id, a.project_id, a.user_id, COALESCE(u.display_name, '') AS user_name,
			a.summary, a.details, a.created_at
		FROM audit_entries a LEFT JOIN users u ON u.tenant_id = a.tenant_id AND u.id = a.user_id
		WHERE a.tenant_id = ? AND a.project_id = ?
		ORDER BY a.created_at DESC, a.id DESC LIMIT ? OFFSET ?`, tenantID, projectID, limit, offset)
	entries := make([]model.AuditEntry, len(rows))
	for index, row := range rows {
		entries[index] = row.AuditEntry
		entries[index].Details = row.StoredDetails.Data
	}
	return entries, wrapError("list audit entries", err)
}

func insertAuditEntry(ctx context.Context, execer sqlx.ExecerContext, entry model.AuditEntry) error {
	_, err := execer.ExecContext(ctx, `
		INSERT INTO audit_entries (tenant_id, project_id, created_at, id, user_id, summary, details)
		VALUES (?, ?, ?, ?, ?, ?, ?)`,
		entry.TenantID, entry.ProjectID, entry.CreatedAt, model.NewID(), entry.UserID, entry.Summary,
		jsonColumn[[]string]{entry.Details})
	return err
}
