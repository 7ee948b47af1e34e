package store

import (
	"context"

	"github.com/jmoiron/sqlx"

	"lodeline/internal/model"
)

const selectTenants = `SELECT id, slug, name, created_at FROM tenants `

// CreateTenant inserts tenant. A slug in use gives model.ErrConflict.
func (s *Store) CreateTenant(ctx context.Context, tenant model.Tenant) error {
	_, err := s.db.NamedExecContext(ctx,
		`INSERT INTO tenants (id, slug, name, created_at) VALUES (:id, :slug, :name, :created_at)`, tenant)
	if isDuplicateKey(err) {
		return model.ErrConflict
	}
	return wrapError("insert tenant", err)
}

// GetTenant returns the tenant with tenantID.
func (s *Store) GetTenant(ctx context.Context, tenantID model.ID) (model.Tenant, error) {
	var tenant model.Tenant
	err := s.db.GetContext(ctx, &tenant, selectTenants+`WHERE id = ?`, tenantID)
	return tenant, wrapError("get tenant", err)
}

// GetTenantBySlug returns the tenant with slug.
func (s *Store) GetTenantBySlug(ctx context.Context, slug string) (model.Tenant, error) {
	var tenant model.Tenant
	err := s.db.GetContext(ctx, &tenant, selectTenants+`WHERE slug = ?`, slug)
	return tenant, wrapError("get tenant by slug", err)
}

// ListTenants returns every tenant, oldest first.
func (s *Store) ListTenants(ctx context.Context) ([]model.Tenant, error) {
	var tenants []model.Tenant
	err := s.db.SelectContext(ctx, &tenants, selectTenants+`ORDER BY created_at, id`)
	return tenants, wrapError("list tenants", err)
}

// changeAccess runs operation in a transaction that increments the tenant's
// access version, and so holds the lock on the tenant's row.
func (s *Store) changeAccess(ctx context.Context, tenantID model.ID, operation func(tx *sqlx.Tx) error) error {
	return s.runInTransaction(ctx, func(tx *sqlx.Tx) error {
		if _, err := tx.ExecContext(ctx, `UPDATE tenants SET access_version = access_version + 1 WHERE id = ?`, tenantID); err != nil {
			return err
		}
		return operation(tx)
	})
}
