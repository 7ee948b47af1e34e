package store

import (
	"context"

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
