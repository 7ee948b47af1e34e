package users

import (
	"context"
	"slices"

	"lodeline/internal/model"
)

var errLastAdministrator = model.NewInvalidError("lastAdministrator",
	"This is the last administrator of a project or of the organization. Appoint another one first.")

// GetManaged returns a user that actor may manage, or model.ErrNotFound.
func (s *Service) GetManaged(ctx context.Context, actor model.Scope, userID model.ID) (model.User, error) {
	user, err := s.store.GetUser(ctx, actor.TenantID, userID)
	if err != nil {
		return model.User{}, err
	}
	if !canManage(&actor, user) {
		return model.User{}, model.ErrNotFound
	}
	return user, nil
}

// ListManaged returns the users that actor may manage, by username.
func (s *Service) ListManaged(ctx context.Context, actor model.Scope) ([]model.User, error) {
	users, err := s.store.ListUsers(ctx, actor.TenantID)
	return slices.DeleteFunc(users, func(user model.User) bool { return !canManage(&actor, user) }), err
}

// ListDevices returns the device sessions of the users that actor may manage, latest sync first.
func (s *Service) ListDevices(ctx context.Context, actor model.Scope) ([]model.Principal, error) {
	users, err := s.ListManaged(ctx, actor)
	if err != nil {
		return nil, err
	}
	devices, err := s.store.ListDeviceSessions(ctx, actor.TenantID)
	if err != nil {
		return nil, err
	}
	usersByID := make(map[model.ID]model.User, len(users))
	for _, user := range users {
		usersByID[user.ID] = user
	}
	var principals []model.Principal
	for _, device := range devices {
		if user, isManaged := usersByID[device.UserID]; isManaged {
			principals = append(principals, model.Principal{User: user, Device: device})
		}
	}
	return principals, nil
}

// RevokeDevice ends a device session of a user that actor may manage.
func (s *Service) RevokeDevice(ctx context.Context, actor model.Scope, deviceID model.ID) error {
	principal, err := s.store.GetPrincipal(ctx, actor.TenantID, deviceID)
	if err != nil {
		return err
	}
	if !canManage(&actor, principal.User) {
		return model.ErrNotFound
	}
	return s.store.RevokeDeviceSession(ctx, actor.TenantID, deviceID, s.now())
}

// canManage requires that all of the user's projects are among the actor's.
// Otherwise a password reset would open a project that the actor is not in.
func canManage(actor *model.Scope, user model.User) bool {
	if actor == nil {
		return true
	}
	hasForeignProject := slices.ContainsFunc(user.Memberships, func(membership model.Membership) bool {
		return !actor.HasProject(membership.ProjectID)
	})
	return actor.Role == model.RoleAdmin && actor.TenantID == user.TenantID && !hasForeignProject
}

// checkAdministratorRemains refuses a change that leaves the tenant, or one of
// the user's projects, without an active administrator.
func checkAdministratorRemains(before, after model.User, administrators []model.User) error {
	if !isActiveAdministrator(before) {
		return nil
	}
	var remaining []model.Scope
	for _, administrator := range administrators {
		if administrator.ID == after.ID {
			administrator = after
		}
		if isActiveAdministrator(administrator) {
			remaining = append(remaining, administrator.Scope())
		}
	}
	if len(remaining) == 0 {
		return errLastAdministrator
	}
	for _, membership := range before.Memberships {
		if !slices.ContainsFunc(remaining, func(scope model.Scope) bool { return scope.HasProject(membership.ProjectID) }) {
			return errLastAdministrator
		}
	}
	return nil
}

func isActiveAdministrator(user model.User) bool {
	return user.Role == model.RoleAdmin && user.IsActive()
}
