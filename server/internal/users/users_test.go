package users_test

import (
	"errors"
	"net/netip"
	"strings"
	"sync"
	"testing"
	"time"

	"lodeline/internal/auth"
	"lodeline/internal/fixture"
	"lodeline/internal/model"
	"lodeline/internal/projects"
	"lodeline/internal/testdb"
	"lodeline/internal/users"
)

// userTest is a tenant with two projects, and an administrator of the first only.
type userTest struct {
	*testing.T
	service            *users.Service
	tenantID           model.ID
	own, foreign       model.Membership
	administrator      model.User
	administratorScope model.Scope
}

func newUserTest(t *testing.T) userTest {
	u := userTest{T: t, service: users.NewService(testdb.Open(t), time.Now), tenantID: testdb.CreateTenant(t).ID}
	for _, membership := range []*model.Membership{&u.own, &u.foreign} {
		project := fixture.NewProject()
		if _, err := projects.NewService(testdb.Open(t), time.Now).Publish(t.Context(), u.tenantID, project.Configuration, nil); err != nil {
			t.Fatal(err)
		}
		*membership = model.Membership{ProjectID: project.ID, HasAllLocations: true}
	}
	u.administrator = testdb.CreateUser(t, u.tenantID, model.RoleAdmin, u.own)
	u.administratorScope = u.administrator.Scope()
	return u
}

func (u userTest) createUser(profile users.Profile, password string) (model.User, error) {
	return u.service.Create(u.Context(), u.tenantID, &u.administratorScope, profile, password)
}

func (u userTest) updateUser(user model.User, role model.Role, memberships ...model.Membership) error {
	_, err := u.service.Update(u.Context(), u.tenantID, &u.administratorScope, user.ID, users.Profile{Role: role, Memberships: memberships})
	return err
}

func (u userTest) deactivateUser(user model.User) error {
	return u.service.SetActive(u.Context(), u.tenantID, &u.administratorScope, user.ID, false)
}

func (u userTest) reloadUser(user model.User) model.User {
	u.Helper()
	user, err := testdb.Open(u.T).GetUser(u.Context(), u.tenantID, user.ID)
	expectError(u.T, err, nil)
	return user
}

func expectError(t *testing.T, actual, expected error) {
	t.Helper()
	if !errors.Is(actual, expected) {
		t.Fatalf("error = %v, expected %v", actual, expected)
	}
}

func expectCode(t *testing.T, err error, code string) {
	t.Helper()
	if clientError, ok := errors.AsType[*model.Error](err); !ok || clientError.Code != code {
		t.Errorf("error = %v, expected code %s", err, code)
	}
}

func TestCreateRefusesInvalidInput(t *testing.T) {
	u := newUserTest(t)
	operator := model.RoleOperator
	for name, test := range map[string]struct {
		profile        users.Profile
		password, code string
	}{
		"at sign in the username":  {users.Profile{Username: "ana@acme", Role: operator}, "", "invalidUsername"},
		"username in another case": {users.Profile{Username: strings.ToUpper(u.administrator.Username), Role: operator}, "", "usernameTaken"},
		"unknown role":             {users.Profile{Username: "ana", Role: "owner"}, "", "invalidRole"},
		"line break in the name":   {users.Profile{Username: "ana", DisplayName: "Ana\nRoy", Role: operator}, "", "invalidName"},
		"two addresses":            {users.Profile{Username: "ana", Email: "a@example.com, b@example.com", Role: operator}, "", "invalidEmail"},
		"short password":           {users.Profile{Username: "ana", Role: operator}, "1234567", "invalidPassword"},
		"password past 72 bytes":   {users.Profile{Username: "ana", Role: operator}, strings.Repeat("é", 37), "invalidPassword"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := u.createUser(test.profile, test.password)

			expectCode(t, err, test.code)
		})
	}
}

func TestUserWithoutAPasswordCannotSignIn(t *testing.T) {
	u := newUserTest(t)
	_, err := u.createUser(users.Profile{Username: "ana", Role: model.RoleOperator}, "")
	expectError(t, err, nil)
	tenant, err := testdb.Open(t).GetTenant(t.Context(), u.tenantID)
	expectError(t, err, nil)

	_, err = auth.NewService(testdb.Open(t), nil, time.Now).CheckCredentials(t.Context(), "ana@"+tenant.Slug, "", netip.Addr{})

	expectError(t, err, auth.ErrInvalidCredentials)
}

func TestAdministratorCannotGrantAForeignProject(t *testing.T) {
	u := newUserTest(t)

	_, err := u.createUser(users.Profile{Username: "ana", Role: model.RoleAdmin, Memberships: []model.Membership{u.foreign}}, "")

	expectError(t, err, model.ErrNotFound)
	expectError(t, u.updateUser(u.administrator, model.RoleAdmin, u.own, u.foreign), model.ErrNotFound)
}

func TestUserWithAForeignProjectIsNotManaged(t *testing.T) {
	u := newUserTest(t)
	user := testdb.CreateUser(t, u.tenantID, model.RoleOperator, u.own, u.foreign)

	_, err := u.service.GetManaged(t.Context(), u.administratorScope, user.ID)

	expectError(t, err, model.ErrNotFound)
	expectError(t, u.updateUser(user, model.RoleOperator, u.own), model.ErrNotFound)
	expectError(t, u.deactivateUser(user), model.ErrNotFound)
	expectError(t, u.service.RevokeDevice(t.Context(), u.administratorScope, testdb.CreatePrincipal(t, user).Device.ID), model.ErrNotFound)
}

func TestListDevicesLeavesOutUnmanagedUsers(t *testing.T) {
	u := newUserTest(t)
	managed := testdb.CreatePrincipal(t, testdb.CreateUser(t, u.tenantID, model.RoleOperator, u.own))
	testdb.CreatePrincipal(t, testdb.CreateUser(t, u.tenantID, model.RoleOperator, u.foreign))

	devices, err := u.service.ListDevices(t.Context(), u.administratorScope)

	if err != nil || len(devices) != 1 || devices[0].Device.ID != managed.Device.ID {
		t.Errorf("devices = %+v (error %v), expected only %s", devices, err, managed.Device.ID)
	}
}

func TestRemovingTheLastLocationGrantsNone(t *testing.T) {
	u := newUserTest(t)
	locationID := model.NewID()
	user := testdb.CreateUser(t, u.tenantID, model.RoleOperator, model.Membership{ProjectID: u.own.ProjectID, LocationIDs: []model.ID{locationID}})

	expectError(t, u.updateUser(user, model.RoleOperator, model.Membership{ProjectID: u.own.ProjectID}), nil)

	if u.reloadUser(user).Scope().HasLocation(u.own.ProjectID, locationID) {
		t.Error("the user still has the location")
	}
}

func TestLastAdministratorOfAProjectCannotBeRemoved(t *testing.T) {
	u := newUserTest(t)
	testdb.CreateUser(t, u.tenantID, model.RoleAdmin, u.foreign)

	expectCode(t, u.deactivateUser(u.administrator), "lastAdministrator")
	expectCode(t, u.updateUser(u.administrator, model.RoleSupervisor, u.own), "lastAdministrator")
	expectCode(t, u.updateUser(u.administrator, model.RoleAdmin), "lastAdministrator")
}

func TestConcurrentDeactivationsLeaveOneAdministrator(t *testing.T) {
	u := newUserTest(t)
	colleague := testdb.CreateUser(t, u.tenantID, model.RoleAdmin, u.own)

	var group sync.WaitGroup
	group.Go(func() { _ = u.deactivateUser(u.administrator) })
	group.Go(func() { _ = u.deactivateUser(colleague) })
	group.Wait()

	if u.reloadUser(u.administrator).IsActive() == u.reloadUser(colleague).IsActive() {
		t.Error("expected exactly one active administrator")
	}
}

func TestRepeatedDeactivationKeepsTheFirstTime(t *testing.T) {
	u := newUserTest(t)
	user := testdb.CreateUser(t, u.tenantID, model.RoleOperator, u.own)
	expectError(t, u.deactivateUser(user), nil)
	expected := *u.reloadUser(user).DeactivatedAt
	u.service = users.NewService(testdb.Open(t), func() time.Time { return expected.Add(time.Hour) })

	expectError(t, u.deactivateUser(user), nil)

	if actual := *u.reloadUser(user).DeactivatedAt; !actual.Equal(expected) {
		t.Errorf("deactivatedAt = %v, expected %v", actual, expected)
	}
}

func TestAnAdministratorCannotBeLimitedToSomeLocations(t *testing.T) {
	u := newUserTest(t)
	limited := model.Membership{ProjectID: u.own.ProjectID, LocationIDs: []model.ID{model.NewID()}}

	_, err := u.createUser(users.Profile{Username: "ana", Role: model.RoleAdmin, Memberships: []model.Membership{limited}}, "")

	expectCode(t, err, "limitedAdministrator")
}
