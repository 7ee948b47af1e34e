package store

import (
	"context"

	"github.com/jmoiron/sqlx"

	"lodeline/internal/model"
)

// userColumns and userTables yield one userRow per membership, or one for a
// user with none.
const (
	userColumns = `u.tenant_id, u.id, u.username, u.display_name, u.email, u.role, u.password_hash,
		u.deactivated_at, u.created_at, u.updated_at,
		m.project_id, COALESCE(m.has_all_locations, FALSE) AS has_all_locations, m.location_ids`
	userTables = `users u LEFT JOIN memberships m ON m.tenant_id = u.tenant_id AND m.user_id = u.id`
)

type userRow struct {
	model.User
	ProjectID       *model.ID              `db:"project_id"`
	HasAllLocations bool                   `db:"has_all_locations"`
	LocationIDs     jsonColumn[[]model.ID] `db:"location_ids"`
}

// CreateUser inserts user with its memberships. A username in use gives model.ErrConflict.
func (s *Store) CreateUser(ctx context.Context, user model.User) error {
	err := s.runInTransaction(ctx, func(tx *sqlx.Tx) error {
		_, err := tx.NamedExecContext(ctx, `
			INSERT INTO users (tenant_id, id, username, display_name, email, role, password_hash,
				deactivated_at, created_at, updated_at)
			VALUES (:tenant_id, :id, :username, :display_name, :email, :role, :password_hash,
				:deactivated_at, :created_at, :updated_at)`, user)
		if err != nil {
			return err
		}
		return insertMemberships(ctx, tx, user.TenantID, user.ID, user.Memberships)
	})
	if isDuplicateKey(err) {
		return model.ErrConflict
	}
	return wrapError("insert user", err)
}

// GetUser returns a user with its memberships.
func (s *Store) GetUser(ctx context.Context, tenantID, userID model.ID) (model.User, error) {
	return getUser(ctx, s.db, `u.tenant_id = ? AND u.id = ?`, tenantID, userID)
}

// GetUserByUsername returns the user with the lower-case username.
func (s *Store) GetUserByUsername(ctx context.Context, tenantID model.ID, username string) (model.User, error) {
	return getUser(ctx, s.db, `u.tenant_id = ? AND u.username = ?`, tenantID, username)
}

// GetUserBySignInName returns the user with username in the tenant with
// tenantSlug, or in the oldest tenant if tenantSlug is empty. It is one query,
// so its duration does not tell which of the two is unknown.
func (s *Store) GetUserBySignInName(ctx context.Context, username, tenantSlug string) (model.User, error) {
	if tenantSlug == "" {
		return getUser(ctx, s.db,
			`u.tenant_id = (SELECT id FROM tenants ORDER BY created_at, id LIMIT 1) AND u.username = ?`, username)
	}
	return getUser(ctx, s.db, `u.tenant_id = (SELECT id FROM tenants WHERE slug = ?) AND u.username = ?`, tenantSlug, username)
}

// UpdateUser lets change edit a user, given all administrators of the tenant as
// they are before the edit, and saves the result. Updates of one tenant run one
// at a time, so a check that change makes on the administrators stays true.
func (s *Store) UpdateUser(ctx context.Context, tenantID, userID model.ID,
	change func(user *model.User, administrators []model.User) error,
) (model.User, error) {
	var user model.User
	err := s.changeAccess(ctx, tenantID, func(tx *sqlx.Tx) error {
		administrators, err := selectUsers(ctx, tx, `u.tenant_id = ? AND u.role = ?`, tenantID, model.RoleAdmin)
		if err != nil {
			return err
		}
		if user, err = getUser(ctx, tx, `u.tenant_id = ? AND u.id = ?`, tenantID, userID); err != nil {
			return err
		}
		if err := change(&user, administrators); err != nil {
			return err
		}
		return saveUser(ctx, tx, user)
	})
	return user, wrapError("update user", err)
}

// ListUsers returns every user of the tenant, by username.
func (s *Store) ListUsers(ctx context.Context, tenantID model.ID) ([]model.User, error) {
	return selectUsers(ctx, s.db, `u.tenant_id = ?`, tenantID)
}

func getUser(ctx context.Context, queryer sqlx.QueryerContext, condition string, args ...any) (model.User, error) {
	users, err := selectUsers(ctx, queryer, condition, args...)
	if err != nil {
		return model.User{}, err
	}
	if len(users) == 0 {
		return model.User{}, model.ErrNotFound
	}
	return users[0], nil
}

func selectUsers(ctx context.Context, queryer sqlx.QueryerContext, condition string, args ...any) ([]model.User, error) {
	var rows []userRow
	err := sqlx.SelectContext(ctx, queryer, &rows,
		`SELECT `+userColumns+` FROM `+userTables+` WHERE `+condition+` ORDER BY u.username, m.project_id`, args...)
	if err != nil {
		return nil, wrapError("select users", err)
	}
	var users []model.User
	for _, row := range rows {
		if len(users) == 0 || users[len(users)-1].ID != row.ID {
			users = append(users, row.User)
		}
		row.appendMembershipTo(&users[len(users)-1])
	}
	return users, nil
}

func (r userRow) appendMembershipTo(user *model.User) {
	if r.ProjectID != nil {
		user.Memberships = append(user.Memberships, model.Membership{
			ProjectID: *r.ProjectID, HasAllLocations: r.HasAllLocations, LocationIDs: r.LocationIDs.Data,
		})
	}
}

func saveUser(ctx context.Context, tx *sqlx.Tx, user model.User) error {
	_, err := tx.NamedExecContext(ctx, `
		UPDATE users SET display_name = :display_name, email = :email, role = :role,
			password_hash = :password_hash, deactivated_at = :deactivated_at, updated_at = :updated_at
		WHERE tenant_id = :tenant_id AND id = :id`, user)
	if err != nil {
		return err
	}
	_, err = tx.ExecContext(ctx, `DELETE FROM memberships WHERE tenant_id = ? AND user_id = ?`, user.TenantID, user.ID)
	if err != nil {
		return err
	}
	return insertMemberships(ctx, tx, user.TenantID, user.ID, user.Memberships)
}

func insertMemberships(ctx context.Context, tx *sqlx.Tx, tenantID, userID model.ID, memberships []model.Membership) error {
	for _, membership := range memberships {
		_, err := tx.ExecContext(ctx, `
			INSERT INTO memberships (tenant_id, user_id, project_id, has_all_locations, location_ids)
			VALUES (?, ?, ?, ?, ?)`,
			tenantID, userID, membership.ProjectID, membership.HasAllLocations,
			jsonColumn[[]model.ID]{membership.LocationIDs})
		if err != nil {
			return err
		}
	}
	return nil
}
