// Package auth checks passwords, opens device sessions and verifies their tokens.
package auth

import (
	"context"
	"errors"
	"net/netip"
	"strings"
	"time"

	"lodeline/internal/model"
	"lodeline/internal/store"
)

const (
	maxDeviceNameLength = 200
	// syncTimeResolution keeps a burst of uploads from writing its session row on every request.
	syncTimeResolution = time.Minute
)

// Errors of sign-in and token verification.
var (
	ErrInvalidCredentials = model.NewError(model.ErrUnauthenticated, "invalidCredentials", "Wrong username or password")
	ErrInactive           = model.NewError(model.ErrForbidden, "inactive", "Account inactive")
	ErrRateLimited        = model.NewError(model.ErrRateLimited, "rateLimited", "Too many attempts. Try again in a minute.")
	ErrInvalidToken       = model.NewError(model.ErrUnauthenticated, "unauthorized",
		"The bearer token is missing, expired, revoked or of the wrong kind.")
)

// Service authenticates users. The API and the back office share one, and so one rate limit.
type Service struct {
	store      *store.Store
	signingKey []byte
	now        func() time.Time
	limiter    *attemptLimiter
}

// NewService returns a Service that signs tokens with signingKey.
func NewService(st *store.Store, signingKey []byte, now func() time.Time) *Service {
	return &Service{store: st, signingKey: signingKey, now: now, limiter: newAttemptLimiter()}
}

// CheckCredentials returns the active user that username ("name@tenant", or a
// bare name of the first tenant) and password identify. It returns ErrInactive
// only after a correct password.
func (s *Service) CheckCredentials(ctx context.Context, username, password string, clientAddress netip.Addr) (model.User, error) {
	name, tenantSlug, _ := strings.Cut(strings.ToLower(username), "@")
	name, tenantSlug = strings.TrimSpace(name), strings.TrimSpace(tenantSlug)

	var user model.User
	err := s.limiter.runAttempt(ctx, clientAddress, name+"@"+tenantSlug, func() (err error) {
		user, err = s.verifyPassword(ctx, name, tenantSlug, password)
		return err
	})
	if err != nil {
		return model.User{}, err
	}
	if !user.IsActive() {
		return model.User{}, ErrInactive
	}
	return user, nil
}

// OpenDeviceSession starts a session of user on a device.
func (s *Service) OpenDeviceSession(ctx context.Context, user model.User, deviceName string) (model.Principal, error) {
	nameRunes := []rune(strings.TrimSpace(deviceName))
	now := s.now()
	device, err := s.store.CreateDeviceSession(ctx, model.DeviceSession{
		ID:         model.NewID(),
		TenantID:   user.TenantID,
		UserID:     user.ID,
		DeviceName: string(nameRunes[:min(len(nameRunes), maxDeviceNameLength)]),
		CreatedAt:  now,
		LastSyncAt: now,
	})
	return model.Principal{User: user, Device: device}, err
}

// CloseDeviceSession revokes device, and with it both of its tokens.
func (s *Service) CloseDeviceSession(ctx context.Context, device model.DeviceSession) error {
	return s.store.RevokeDeviceSession(ctx, device.TenantID, device.ID, s.now())
}

// RecordSync notes that device syncs now.
func (s *Service) RecordSync(ctx context.Context, device model.DeviceSession) error {
	now := s.now()
	if now.Sub(device.LastSyncAt) < syncTimeResolution {
		return nil
	}
	return s.store.RecordDeviceSync(ctx, device.TenantID, device.ID, now)
}

func (s *Service) verifyPassword(ctx context.Context, name, tenantSlug, password string) (model.User, error) {
	user, err := s.store.GetUserBySignInName(ctx, name, tenantSlug)
	if err != nil && !errors.Is(err, model.ErrNotFound) {
		return model.User{}, err
	}
	if !MatchesPassword(selectHash(user), password) || user.PasswordHash == "" {
		return model.User{}, ErrInvalidCredentials
	}
	return user, nil
}
