package auth

import (
	"bytes"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"strings"
	"time"

	"lodeline/internal/model"
	"lodeline/internal/store"
)

// Lifetimes of the opaque tokens that a browser holds.
const (
	BrowserSessionLifetime = 12 * time.Hour
	PasswordLinkLifetime   = 72 * time.Hour
)

const (
	purposeSession      = "session"
	purposePasswordLink = "passwordLink"
)

// OpenBrowserSession returns the token of a new back-office session of user.
func (s *Service) OpenBrowserSession(ctx context.Context, user model.User) (string, error) {
	return s.issueBrowserToken(ctx, user, purposeSession, BrowserSessionLifetime)
}

// VerifyBrowserSession returns the user of a back-office session, or ErrInvalidToken.
func (s *Service) VerifyBrowserSession(ctx context.Context, token string) (model.User, error) {
	return s.verifyBrowserToken(ctx, token, purposeSession)
}

// IssuePasswordLink returns a token with which user can set a password. It revokes their earlier links.
func (s *Service) IssuePasswordLink(ctx context.Context, user model.User) (string, error) {
	if err := s.store.DeleteUserBrowserTokens(ctx, user.TenantID, user.ID, purposePasswordLink); err != nil {
		return "", err
	}
	return s.issueBrowserToken(ctx, user, purposePasswordLink, PasswordLinkLifetime)
}

// VerifyPasswordLink returns the user of a password link, or ErrInvalidToken.
func (s *Service) VerifyPasswordLink(ctx context.Context, token string) (model.User, error) {
	return s.verifyBrowserToken(ctx, token, purposePasswordLink)
}

// RevokeBrowserToken ends a session or uses up a link. Only the first call succeeds; others get ErrInvalidToken.
func (s *Service) RevokeBrowserToken(ctx context.Context, token string) error {
	return convertNotFound(s.store.DeleteBrowserToken(ctx, parseTenantID(token), hashText(token)))
}

func (s *Service) issueBrowserToken(ctx context.Context, user model.User, purpose string, lifetime time.Duration) (string, error) {
	token := user.TenantID.String() + "_" + rand.Text()
	now := s.now()
	return token, s.store.CreateBrowserToken(ctx, store.BrowserToken{
		TenantID: user.TenantID, SecretHash: hashText(token), Purpose: purpose, UserID: user.ID,
		CredentialHash: hashText(user.PasswordHash), ExpiresAt: now.Add(lifetime),
	}, now)
}

// verifyBrowserToken also refuses the token of a user who is deactivated or has changed their password since.
func (s *Service) verifyBrowserToken(ctx context.Context, token, purpose string) (model.User, error) {
	stored, err := s.store.GetBrowserToken(ctx, parseTenantID(token), hashText(token))
	if err != nil {
		return model.User{}, convertNotFound(err)
	}
	user, err := s.store.GetUser(ctx, stored.TenantID, stored.UserID)
	if err != nil {
		return model.User{}, err
	}
	isCurrent := s.now().Before(stored.ExpiresAt) && bytes.Equal(stored.CredentialHash, hashText(user.PasswordHash))
	if stored.Purpose != purpose || !isCurrent || !user.IsActive() {
		return model.User{}, ErrInvalidToken
	}
	return user, nil
}

// parseTenantID returns the tenant that token names, or the zero ID, which no tenant has.
func parseTenantID(token string) model.ID {
	text, _, _ := strings.Cut(token, "_")
	tenantID, _ := model.ParseID(text)
	return tenantID
}

func hashText(text string) []byte {
	hash := sha256.Sum256([]byte(text))
	return hash[:]
}

func convertNotFound(err error) error {
	if errors.Is(err, model.ErrNotFound) {
		return ErrInvalidToken
	}
	return err
}
