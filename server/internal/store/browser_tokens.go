package store

import (
	"context"
	"time"

	"lodeline/internal/model"
)

// BrowserToken is a back-office session or a password link. Only hashes are stored.
type BrowserToken struct {
	TenantID   model.ID `db:"tenant_id"`
	SecretHash []byte   `db:"secret_hash"`
	Purpose    string   `db:"purpose"`
	UserID     model.ID `db:"user_id"`
	// CredentialHash binds the token to the password that the user had when it was issued.
	CredentialHash []byte    `db:"credential_hash"`
	ExpiresAt      time.Time `db:"expires_at"`
}

// CreateBrowserToken inserts token and deletes those of its user that expired before now.
func (s *Store) CreateBrowserToken(ctx context.Context, token BrowserToken, now time.Time) error {
	_, err := s.db.ExecContext(ctx,
		`DELETE FROM browser_tokens WHERE tenant_id = ? AND user_id = ? AND expires_at < ?`, token.TenantID, token.UserID, now)
	if err != nil {
		return wrapError("delete expired browser tokens", err)
	}
	_, err = s.db.NamedExecContext(ctx, `
		INSERT INTO browser_tokens (tenant_id, secret_hash, purpose, user_id, credential_hash, expires_at)
		VALUES (:tenant_id, :secret_hash, :purpose, :user_id, :credential_hash, :expires_at)`, token)
	return wrapError("insert browser token", err)
}

// GetBrowserToken returns the token with secretHash, expired or not.
func (s *Store) GetBrowserToken(ctx context.Context, tenantID model.ID, secretHash []byte) (BrowserToken, error) {
	var token BrowserToken
	err := s.db.GetContext(ctx, &token, `
		SELECT tenant_id, secret_hash, purpose, user_id, credential_hash, expires_at
		FROM browser_tokens WHERE tenant_id = ? AND secret_hash = ?`, tenantID, secretHash)
	return token, wrapError("get browser token", err)
}

// DeleteBrowserToken deletes a token. Of concurrent calls one succeeds and the others get model.ErrNotFound.
func (s *Store) DeleteBrowserToken(ctx context.Context, tenantID model.ID, secretHash []byte) error {
	result, err := s.db.ExecContext(ctx,
		`DELETE FROM browser_tokens WHERE tenant_id = ? AND secret_hash = ?`, tenantID, secretHash)
	if err != nil {
		return wrapError("delete browser token", err)
	}
	rowCount, err := result.RowsAffected()
	if err == nil && rowCount == 0 {
		return model.ErrNotFound
	}
	return wrapError("delete browser token", err)
}

// DeleteUserBrowserTokens deletes a user's tokens of one purpose.
func (s *Store) DeleteUserBrowserTokens(ctx context.Context, tenantID, userID model.ID, purpose string) error {
	_, err := s.db.ExecContext(ctx,
		`DELETE FROM browser_tokens WHERE tenant_id = ? AND user_id = ? AND purpose = ?`, tenantID, userID, purpose)
	return wrapError("delete user's browser tokens", err)
}
