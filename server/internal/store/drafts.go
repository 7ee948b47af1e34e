package store

import (
	"context"

	"github.com/jmoiron/sqlx"

	"lodeline/internal/model"
)

// DraftSummary describes a project's unpublished configuration.
type DraftSummary struct {
	// Revision changes with every edit. It is the zero ID if the project has no draft.
	Revision model.ID `db:"revision"`
	// BaseVersion is the published version that the draft was started from.
	BaseVersion int `db:"base_version"`
	ChangeCount int `db:"change_count"`
}

// Draft is a project's unpublished configuration.
type Draft struct {
	DraftSummary
	Document string `db:"document"`
}

// DraftReplacement replaces a project's draft, provided that neither it nor the published version has changed.
type DraftReplacement struct {
	ExpectedVersion  int
	ExpectedRevision model.ID
	// Draft is nil to leave the project without one.
	Draft *Draft
	// AuditEntry also gives the tenant and the project.
	AuditEntry model.AuditEntry
}

// GetDraft returns a project's draft.
func (s *Store) GetDraft(ctx context.Context, tenantID, projectID model.ID) (Draft, error) {
	var draft Draft
	err := s.db.GetContext(ctx, &draft, `
		SELECT revision, base_version, change_count, document
		FROM configuration_drafts WHERE tenant_id = ? AND project_id = ?`, tenantID, projectID)
	return draft, wrapError("get draft", err)
}

// GetDraftSummary returns a project's draft without its document.
func (s *Store) GetDraftSummary(ctx context.Context, tenantID, projectID model.ID) (DraftSummary, error) {
	var summary DraftSummary
	err := s.db.GetContext(ctx, &summary, `
		SELECT revision, base_version, change_count
		FROM configuration_drafts WHERE tenant_id = ? AND project_id = ?`, tenantID, projectID)
	return summary, wrapError("get draft summary", err)
}

// ReplaceDraft applies replacement, or gives model.ErrConflict.
func (s *Store) ReplaceDraft(ctx context.Context, replacement DraftReplacement) error {
	tenantID, projectID := replacement.AuditEntry.TenantID, replacement.AuditEntry.ProjectID
	err := s.runInTransaction(ctx, func(tx *sqlx.Tx) error {
		if _, err := lockProject(ctx, tx, tenantID, projectID, replacement.ExpectedVersion); err != nil {
			return err
		}
		if !replacement.ExpectedRevision.IsZero() {
			if err := deleteDraft(ctx, tx, tenantID, projectID, replacement.ExpectedRevision); err != nil {
				return err
			}
		}
		if draft := replacement.Draft; draft != nil {
			_, err := tx.ExecContext(ctx, `
				INSERT INTO configuration_drafts (tenant_id, project_id, revision, base_version, change_count, document)
				VALUES (?, ?, ?, ?, ?, ?)`,
				tenantID, projectID, draft.Revision, draft.BaseVersion, draft.ChangeCount, draft.Document)
			if err != nil {
				return err
			}
		}
		return insertAuditEntry(ctx, tx, replacement.AuditEntry)
	})
	if isDuplicateKey(err) {
		return model.ErrConflict
	}
	return wrapError("replace draft", err)
}

// deleteDraft gives model.ErrConflict unless the project's draft is at revision.
func deleteDraft(ctx context.Context, tx *sqlx.Tx, tenantID, projectID, revision model.ID) error {
	result, err := tx.ExecContext(ctx,
		`DELETE FROM configuration_drafts WHERE tenant_id = ? AND project_id = ? AND revision = ?`, tenantID, projectID, revision)
	if err != nil {
		return err
	}
	rowCount, err := result.RowsAffected()
	if err == nil && rowCount == 0 {
		return model.ErrConflict
	}
	return err
}
