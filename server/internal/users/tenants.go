package users

import (
	"context"
	"errors"
	"regexp"
	"strings"

	"lodeline/internal/model"
)

var slugPattern = regexp.MustCompile(`^[a-z0-9][a-z0-9-]{0,62}$`)

// CreateTenant adds a tenant. Its users sign in as name@slug.
func (s *Service) CreateTenant(ctx context.Context, slug, name string) (model.Tenant, error) {
	tenant := model.Tenant{ID: model.NewID(), Slug: strings.ToLower(slug), Name: strings.TrimSpace(name), CreatedAt: s.now()}
	if !slugPattern.MatchString(tenant.Slug) {
		return model.Tenant{}, model.NewInvalidError("invalidSlug",
			"A slug has up to 63 unaccented letters, digits or hyphens, and starts with a letter or digit.")
	}
	if !isValidName(tenant.Name) {
		return model.Tenant{}, errInvalidName
	}
	err := s.store.CreateTenant(ctx, tenant)
	if errors.Is(err, model.ErrConflict) {
		return model.Tenant{}, model.NewInvalidError("slugTaken", "The slug %q is already taken.", tenant.Slug)
	}
	return tenant, err
}
