package testdb

import (
	"testing"
	"time"

	"lodeline/internal/model"
)

// Password is the password of every user that CreateUser inserts.
const Password = "correct horse battery"

// passwordHash is the bcrypt hash of Password at the minimum cost, which keeps tests fast.
const passwordHash = "$2a$04$eKWiDvMXgvkDhblFcGxusej5N2U/0mwq5.NvDvF0EXfOwdnVOjugO"

// CreateTenant inserts a tenant with a unique slug.
func CreateTenant(t testing.TB) model.Tenant {
	t.Helper()
	tenant := model.Tenant{ID: model.NewID(), Slug: "t" + generateSuffix(), Name: "Acme Soils", CreatedAt: time.Now()}
	if err := Open(t).CreateTenant(t.Context(), tenant); err != nil {
		t.Fatal(err)
	}
	return tenant
}

// CreateUser inserts an active user with a unique username.
func CreateUser(t testing.TB, tenantID model.ID, role model.Role, memberships ...model.Membership) model.User {
	t.Helper()
	now := time.Now().UTC().Truncate(time.Millisecond)
	user := model.User{
		ID: model.NewID(), TenantID: tenantID, Username: "u" + generateSuffix(), DisplayName: "Ana Roy",
		Role: role, PasswordHash: passwordHash, CreatedAt: now, UpdatedAt: now, Memberships: memberships,
	}
	if err := Open(t).CreateUser(t.Context(), user); err != nil {
		t.Fatal(err)
	}
	return user
}

// CreatePrincipal inserts a device session for user.
func CreatePrincipal(t testing.TB, user model.User) model.Principal {
	t.Helper()
	now := time.Now().UTC().Truncate(time.Millisecond)
	device, err := Open(t).CreateDeviceSession(t.Context(), model.DeviceSession{
		ID: model.NewID(), TenantID: user.TenantID, UserID: user.ID, DeviceName: "Gate phone",
		CreatedAt: now, LastSyncAt: now,
	})
	if err != nil {
		t.Fatal(err)
	}
	return model.Principal{User: user, Device: device}
}
