package store

import (
	"context"
	"database/sql"
	"errors"

	"github.com/jmoiron/sqlx"

	"lodeline/internal/model"
)

const projectColumns = `id, name, material_kind, time_zone, is_active, config_version`

// TenantProject is a project with its tenant, for work that spans tenants.
type TenantProject struct {
	TenantID model.ID `db:"tenant_id"`
	model.Project
}

// Publication is the next configuration version of a project.
type Publication struct {
	// Project.ConfigVersion is the number of the new version; 1 creates the project.
	Project  model.Project
	Document string
	// DraftRevision names the draft that the version replaces. The zero ID leaves any draft alone.
	DraftRevision model.ID
	// AuditEntry also gives the tenant, the publisher and the time.
	AuditEntry model.AuditEntry
}

// GetProject returns the columns of a project that its current version sets.
func (s *Store) GetProject(ctx context.Context, tenantID, projectID model.ID) (model.Project, error) {
	var project model.Project
	err := s.db.GetContext(ctx, &project,
		`SELECT `+projectColumns+` FROM projects WHERE tenant_id = ? AND id = ?`, tenantID, projectID)
	return project, wrapError("get project", err)
}

// ListProjects returns those of projectIDs that exist, by name.
func (s *Store) ListProjects(ctx context.Context, tenantID model.ID, projectIDs []model.ID) ([]model.Project, error) {
	if len(projectIDs) == 0 {
		return nil, nil
	}
	var projects []model.Project
	err := selectIn(ctx, s.db, &projects,
		`SELECT `+projectColumns+` FROM projects WHERE tenant_id = ? AND id IN (?) ORDER BY LOWER(name), id`,
		tenantID, projectIDs)
	return projects, wrapError("list projects", err)
}

// ListTenantProjects returns every project of a tenant, by name.
func (s *Store) ListTenantProjects(ctx context.Context, tenantID model.ID) ([]model.Project, error) {
	var projects []model.Project
	err := s.db.SelectContext(ctx, &projects,
		`SELECT `+projectColumns+` FROM projects WHERE tenant_id = ? ORDER BY LOWER(name), id`, tenantID)
	return projects, wrapError("list tenant's projects", err)
}

// ListActiveProjects returns the active projects of every tenant.
func (s *Store) ListActiveProjects(ctx context.Context) ([]TenantProject, error) {
	var projects []TenantProject
	err := s.db.SelectContext(ctx, &projects,
		`SELECT tenant_id, `+projectColumns+` FROM projects WHERE is_active ORDER BY tenant_id, id`)
	return projects, wrapError("list active projects", err)
}

// GetConfigurationDocument returns the JSON document of a published version.
func (s *Store) GetConfigurationDocument(ctx context.Context, tenantID, projectID model.ID, version int) ([]byte, error) {
	var document []byte
	err := s.db.GetContext(ctx, &document,
		`SELECT document FROM configuration_versions WHERE tenant_id = ? AND project_id = ? AND version = ?`,
		tenantID, projectID, version)
	return document, wrapError("get configuration document", err)
}

// PublishConfiguration stores a version and makes it current. The publisher of a first version
// becomes a member of the project. It gives model.ErrConflict unless the version directly
// follows the current one and the draft, if one is named, is unchanged.
func (s *Store) PublishConfiguration(ctx context.Context, publication Publication) error {
	entry, project := publication.AuditEntry, publication.Project
	err := s.runInTransaction(ctx, func(tx *sqlx.Tx) error {
		writeProject := updateProject
		if project.ConfigVersion == 1 {
			writeProject = insertProject
		}
		if err := writeProject(ctx, tx, publication); err != nil {
			return err
		}
		_, err := tx.ExecContext(ctx, `
			INSERT INTO configuration_versions (tenant_id, project_id, version, document, published_by, published_at)
			VALUES (?, ?, ?, ?, ?, ?)`,
			entry.TenantID, project.ID, project.ConfigVersion, publication.Document, entry.UserID, entry.CreatedAt)
		if err != nil {
			return err
		}
		if !publication.DraftRevision.IsZero() {
			if err := deleteDraft(ctx, tx, entry.TenantID, project.ID, publication.DraftRevision); err != nil {
				return err
			}
		}
		return insertAuditEntry(ctx, tx, entry)
	})
	if isDuplicateKey(err) {
		return model.ErrConflict
	}
	return wrapError("publish configuration", err)
}

func insertProject(ctx context.Context, tx *sqlx.Tx, publication Publication) error {
	entry, project := publication.AuditEntry, publication.Project
	_, err := tx.ExecContext(ctx, `
		INSERT INTO projects (tenant_id, `+projectColumns+`, created_at, updated_at)
		VALUES (?, ?, ?, ?, ?, ?, 1, ?, CURRENT_TIMESTAMP(3))`,
		entry.TenantID, project.ID, project.Name, project.MaterialKind, project.TimeZone, project.Active, entry.CreatedAt)
	if err != nil || entry.UserID == nil {
		return err
	}
	return insertMemberships(ctx, tx, entry.TenantID, *entry.UserID,
		[]model.Membership{{ProjectID: project.ID, HasAllLocations: true}})
}

func updateProject(ctx context.Context, tx *sqlx.Tx, publication Publication) error {
	tenantID, project := publication.AuditEntry.TenantID, publication.Project
	previous, err := lockProject(ctx, tx, tenantID, project.ID, project.ConfigVersion-1)
	if err != nil {
		return err
	}
	_, err = tx.ExecContext(ctx, `
		UPDATE projects
		SET name = ?, material_kind = ?, time_zone = ?, is_active = ?, config_version = ?, updated_at = CURRENT_TIMESTAMP(3)
		WHERE tenant_id = ? AND id = ?`,
		project.Name, project.MaterialKind, project.TimeZone, project.Active, project.ConfigVersion, tenantID, project.ID)
	if err != nil || previous.TimeZone == project.TimeZone {
		return err
	}
	zone, err := model.LoadTimeZone(project.TimeZone)
	if err != nil {
		return err
	}
	return rebuildRollups(ctx, tx, tenantID, project.ID, zone)
}

// lockProject locks a project's row, and gives model.ErrConflict unless its current version is version.
func lockProject(ctx context.Context, tx *sqlx.Tx, tenantID, projectID model.ID, version int) (model.Project, error) {
	var project model.Project
	err := tx.GetContext(ctx, &project,
		`SELECT `+projectColumns+` FROM projects WHERE tenant_id = ? AND id = ? AND config_version = ? FOR UPDATE`,
		tenantID, projectID, version)
	if errors.Is(err, sql.ErrNoRows) {
		return project, model.ErrConflict
	}
	return project, err
}

// HasLocationTransactions reports whether a transaction was ever recorded at a location.
func (s *Store) HasLocationTransactions(ctx context.Context, tenantID, projectID, locationID model.ID) (bool, error) {
	var hasTransactions bool
	err := s.db.GetContext(ctx, &hasTransactions,
		`SELECT EXISTS (SELECT 1 FROM transaction_rollups WHERE tenant_id = ? AND project_id = ? AND location_id = ?)`,
		tenantID, projectID, locationID)
	return hasTransactions, wrapError("look for transactions of location", err)
}
