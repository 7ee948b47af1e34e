package store

import (
	"context"

	"lodeline/internal/model"
)

// CreatePhoto inserts photo. An id in use gives model.ErrConflict.
func (s *Store) CreatePhoto(ctx context.Context, photo model.Photo) error {
	_, err := s.db.NamedExecContext(ctx, `
		INSERT INTO photos (tenant_id, id, user_id, transaction_id, sha256, content_type, byte_count,
			width, height, created_at)
		VALUES (:tenant_id, :id, :user_id, :transaction_id, :sha256, :content_type, :byte_count,
			:width, :height, :created_at)`, photo)
	if isDuplicateKey(err) {
		return model.ErrConflict
	}
	return wrapError("insert photo", err)
}

// GetPhoto returns a photo of the tenant, with no access check.
func (s *Store) GetPhoto(ctx context.Context, tenantID, photoID model.ID) (model.Photo, error) {
	var photo model.Photo
	err := s.db.GetContext(ctx, &photo, `
		SELECT tenant_id, id, user_id, transaction_id, sha256, content_type, byte_count, width, height, created_at
		FROM photos WHERE tenant_id = ? AND id = ?`, tenantID, photoID)
	return photo, wrapError("get photo", err)
}
