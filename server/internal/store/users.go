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
