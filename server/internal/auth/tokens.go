package auth

import (
	"context"
	"crypto/sha256"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"lodeline/internal/model"
)

// Lifetimes of the two token kinds.
const (
	SessionTokenLifetime = 14 * 24 * time.Hour
	UploadTokenLifetime  = 90 * 24 * time.Hour
)

const (
	sessionAudience = "lodeline-session"
	uploadAudience  = "lodeline-upload"
)

// Tokens are the two bearer tokens of a device session.
type Tokens struct {
	Session string
	Upload  string
}

type claims struct {
	jwt.RegisteredClaims
	TenantID model.ID `json:"tenant"`
	DeviceID model.ID `json:"device"`
	// PasswordVersion ends a session token when the password changes. The upload
	// token ignores it, so that records already queued still arrive.
	PasswordVersion string `json:"passwordVersion"`
}

// IssueTokens returns new tokens for the device session of principal.
func (s *Service) IssueTokens(principal model.Principal) (Tokens, error) {
	sessionToken, sessionErr := s.signToken(principal, sessionAudience, SessionTokenLifetime)
	uploadToken, uploadErr := s.signToken(principal, uploadAudience, UploadTokenLifetime)
	if err := errors.Join(sessionErr, uploadErr); err != nil {
		return Tokens{}, fmt.Errorf("sign tokens: %w", err)
	}
	return Tokens{Session: sessionToken, Upload: uploadToken}, nil
}

// AuthenticateSession verifies the session token of an active user on a device that is not revoked.
func (s *Service) AuthenticateSession(ctx context.Context, token string) (model.Principal, error) {
	principal, err := s.authenticate(ctx, token, sessionAudience)
	switch {
	case err != nil:
		return model.Principal{}, err
	case principal.Device.IsRevoked():
		return model.Principal{}, ErrInvalidToken
	case !principal.User.IsActive():
		return model.Principal{}, ErrInactive
	}
	return principal, nil
}

// AuthenticateUploader verifies a token of either kind. The user may be
// deactivated and the device revoked: the caller decides what follows.
func (s *Service) AuthenticateUploader(ctx context.Context, token string) (model.Principal, error) {
	return s.authenticate(ctx, token, sessionAudience, uploadAudience)
}

func (s *Service) authenticate(ctx context.Context, token string, audiences ...string) (model.Principal, error) {
	var tokenClaims claims
	_, err := jwt.ParseWithClaims(token, &tokenClaims,
		func(*jwt.Token) (any, error) { return s.signingKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(), jwt.WithAudience(audiences...), jwt.WithTimeFunc(s.now))
	if err != nil {
		return model.Principal{}, ErrInvalidToken
	}
	principal, err := s.store.GetPrincipal(ctx, tokenClaims.TenantID, tokenClaims.DeviceID)
	if errors.Is(err, model.ErrNotFound) {
		return model.Principal{}, ErrInvalidToken
	}
	if err != nil {
		return model.Principal{}, err
	}
	isSessionToken := slices.Contains(tokenClaims.Audience, sessionAudience)
	if isSessionToken && tokenClaims.PasswordVersion != getPasswordVersion(principal.User) {
		return model.Principal{}, ErrInvalidToken
	}
	return principal, nil
}

func (s *Service) signToken(principal model.Principal, audience string, lifetime time.Duration) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   principal.User.ID.String(),
			Audience:  jwt.ClaimStrings{audience},
			IssuedAt:  jwt.NewNumericDate(s.now()),
			ExpiresAt: jwt.NewNumericDate(s.now().Add(lifetime)),
		},
		TenantID:        principal.User.TenantID,
		DeviceID:        principal.Device.ID,
		PasswordVersion: getPasswordVersion(principal.User),
	}).SignedString(s.signingKey)
}

// getPasswordVersion digests the salted hash, which gives nothing to test a guess against.
func getPasswordVersion(user model.User) string {
	digest := sha256.Sum256([]byte(user.PasswordHash))
	return base64.RawURLEncoding.EncodeToString(digest[:9])
}
