package model

import (
	"slices"
	"time"
)

// Tenant is a client organization.
type Tenant struct {
	ID        ID        `db:"id"`
	Slug      string    `db:"slug"`
	Name      string    `db:"name"`
	CreatedAt time.Time `db:"created_at"`
}

// Role is what a user may do in every project that they are a member of.
type Role string

// The roles, from least to most privileged.
const (
	RoleOperator   Role = "operator"
	RoleSupervisor Role = "supervisor"
	RoleAdmin      Role = "admin"
)

// IsValid reports whether r is a known role.
func (r Role) IsValid() bool {
	return r == RoleOperator || r.CanSupervise()
}

// CanSupervise reports whether r may read anomalies, figures and exports.
func (r Role) CanSupervise() bool {
	return r == RoleSupervisor || r == RoleAdmin
}

// Membership assigns a user to a project. HasAllLocations is explicit, so an
// empty LocationIDs grants no location.
type Membership struct {
	ProjectID       ID
	HasAllLocations bool
	LocationIDs     []ID
}

// HasLocation reports whether the membership covers locationID.
func (m Membership) HasLocation(locationID ID) bool {
	return m.HasAllLocations || slices.Contains(m.LocationIDs, locationID)
}

// User is an account of one tenant.
type User struct {
	ID          ID     `db:"id"`
	TenantID    ID     `db:"tenant_id"`
	Username    string `db:"username"`
	DisplayName string `db:"display_name"`
	// Email is empty for a user without an address.
	Email string `db:"email"`
	Role  Role   `db:"role"`
	// PasswordHash is empty until a password is set; nothing matches it then.
	PasswordHash  string       `db:"password_hash" json:"-"`
	DeactivatedAt *time.Time   `db:"deactivated_at"`
	CreatedAt     time.Time    `db:"created_at"`
	UpdatedAt     time.Time    `db:"updated_at"`
	Memberships   []Membership `db:"-"`
}

// IsActive reports whether the user may sign in.
func (u User) IsActive() bool {
	return u.DeactivatedAt == nil
}

// HasLocationLimit reports whether the user lacks locations of one of their projects.
func (u User) HasLocationLimit() bool {
	return slices.ContainsFunc(u.Memberships, func(membership Membership) bool { return !membership.HasAllLocations })
}

// Scope returns what the user may access.
func (u User) Scope() Scope {
	return Scope{TenantID: u.TenantID, UserID: u.ID, Role: u.Role, Memberships: u.Memberships}
}

// DeviceSession is one sign-in on one device. Its session and upload tokens
// stop working together when it is revoked.
type DeviceSession struct {
	ID       ID `db:"id"`
	TenantID ID `db:"tenant_id"`
	UserID   ID `db:"user_id"`
	// DeviceNumber is unique in the tenant; the device builds new unit IDs from it.
	DeviceNumber int        `db:"device_number"`
	DeviceName   string     `db:"device_name"`
	CreatedAt    time.Time  `db:"created_at"`
	LastSyncAt   time.Time  `db:"last_sync_at"`
	RevokedAt    *time.Time `db:"revoked_at"`
}

// IsRevoked reports whether the session was signed out or revoked.
func (d DeviceSession) IsRevoked() bool {
	return d.RevokedAt != nil
}

// Principal is the authenticated sender of an API request, as the database
// describes it at the time of that request.
type Principal struct {
	User   User
	Device DeviceSession
}
