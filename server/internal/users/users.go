// Package users manages tenants, their accounts and their devices. A method
// with an actor parameter acts for that administrator, or for the command line
// if it is nil.
package users

import (
	"context"
	"errors"
	"strings"
	"time"

	"lodeline/internal/auth"
	"lodeline/internal/model"
	"lodeline/internal/store"
)

// Service creates and changes accounts.
type Service struct {
	store *store.Store
	now   func() time.Time
}

// NewService returns a Service on st.
func NewService(st *store.Store, now func() time.Time) *Service {
	return &Service{store: st, now: now}
}

// Create adds a user. With an empty password the user cannot sign in until one is set.
func (s *Service) Create(ctx context.Context, tenantID model.ID, actor *model.Scope, profile Profile, password string) (model.User, error) {
	now := s.now()
	user := model.User{
		ID:        model.NewID(),
		TenantID:  tenantID,
		Username:  strings.ToLower(strings.TrimSpace(profile.Username)),
		CreatedAt: now,
		UpdatedAt: now,
	}
	profile.applyTo(&user)
	if err := validateUser(user); err != nil {
		return model.User{}, err
	}
	if !canManage(actor, user) {
		return model.User{}, model.ErrNotFound
	}
	if err := s.checkProjectsExist(ctx, tenantID, profile.Memberships); err != nil {
		return model.User{}, err
	}
	var err error
	if password != "" {
		if user.PasswordHash, err = hashValidPassword(password); err != nil {
			return model.User{}, err
		}
	}
	err = s.store.CreateUser(ctx, user)
	if errors.Is(err, model.ErrConflict) {
		return model.User{}, model.NewInvalidError("usernameTaken", "The username %q is already taken.", user.Username)
	}
	return user, err
}

// Update replaces a user's profile, except the username.
func (s *Service) Update(ctx context.Context, tenantID model.ID, actor *model.Scope, userID model.ID, profile Profile) (model.User, error) {
	if err := s.checkProjectsExist(ctx, tenantID, profile.Memberships); err != nil {
		return model.User{}, err
	}
	return s.changeUser(ctx, tenantID, actor, userID, func(user *model.User) error {
		profile.applyTo(user)
		return validateUser(*user)
	})
}

// SetActive deactivates or reactivates a user. Deactivating again keeps the first time.
func (s *Service) SetActive(ctx context.Context, tenantID model.ID, actor *model.Scope, userID model.ID, isActive bool) error {
	_, err := s.changeUser(ctx, tenantID, actor, userID, func(user *model.User) error {
		if isActive {
			user.DeactivatedAt = nil
		} else if user.IsActive() {
			user.DeactivatedAt = new(s.now())
		}
		return nil
	})
	return err
}

// SetPassword replaces a user's password, which ends their session tokens. The caller checks access.
func (s *Service) SetPassword(ctx context.Context, tenantID, userID model.ID, password string) error {
	hash, err := hashValidPassword(password)
	if err != nil {
		return err
	}
	_, err = s.changeUser(ctx, tenantID, nil, userID, func(user *model.User) error {
		user.PasswordHash = hash
		return nil
	})
	return err
}

func (s *Service) changeUser(ctx context.Context, tenantID model.ID, actor *model.Scope, userID model.ID,
	change func(user *model.User) error,
) (model.User, error) {
	return s.store.UpdateUser(ctx, tenantID, userID, func(user *model.User, administrators []model.User) error {
		before := *user
		if !canManage(actor, before) {
			return model.ErrNotFound
		}
		if err := change(user); err != nil {
			return err
		}
		if !canManage(actor, *user) {
			return model.ErrNotFound
		}
		user.UpdatedAt = s.now()
		// The command line can always create another administrator, and must be
		// able to stop a compromised one.
		if actor == nil {
			return nil
		}
		return checkAdministratorRemains(before, *user, administrators)
	})
}

func (s *Service) checkProjectsExist(ctx context.Context, tenantID model.ID, memberships []model.Membership) error {
	for _, membership := range memberships {
		if _, err := s.store.GetProject(ctx, tenantID, membership.ProjectID); err != nil {
			return err
		}
	}
	return nil
}

func hashValidPassword(password string) (string, error) {
	if err := ValidatePassword(password); err != nil {
		return "", err
	}
	return auth.HashPassword(password)
}
