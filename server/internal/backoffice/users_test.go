package backoffice_test

import (
	"net/http"
	"net/url"
	"slices"
	"testing"

	"lodeline/internal/model"
	"lodeline/internal/testdb"
)

func (s *site) getUser(userID model.ID) model.User {
	s.t.Helper()
	user, err := s.Store.GetUser(s.t.Context(), s.tenant.ID, userID)
	if err != nil {
		s.t.Fatal(err)
	}
	return user
}

// createSharedUser returns an operator of the site's project and of one that its administrators are not in.
func (s *site) createSharedUser() model.User {
	return testdb.CreateUser(s.t, s.tenant.ID, model.RoleOperator,
		model.Membership{ProjectID: s.configuration.Project.ID, HasAllLocations: true}, model.Membership{ProjectID: model.NewID()})
}

func (s *site) limitToLocations(locationIDs ...string) url.Values {
	projectID := s.configuration.Project.ID.String()
	return url.Values{"access-" + projectID: {"some"}, "locations-" + projectID: locationIDs}
}

func TestAddedUserIsListedWithoutAPassword(t *testing.T) {
	s, admin := newAdminSite(t)

	admin.openForm(s.projectPath + "/users/new").submit(url.Values{"name": {"Omar Bélanger"}, "username": {"Omar"}}).expectStatus(http.StatusOK)

	admin.get(s.projectPath + "/users").expectText("Omar Bélanger No password yet omar@" + s.tenant.Slug + " Operator All locations")
}

func TestTakenUsernameIsRefused(t *testing.T) {
	s, admin := newAdminSite(t)

	admin.openForm(s.projectPath + "/users/new").submit(url.Values{"name": {"Omar"}, "username": {admin.user.Username}}).
		expectStatus(http.StatusUnprocessableEntity).expectText("already taken")
}

func TestUserCanBeLimitedToALocation(t *testing.T) {
	s, admin := newAdminSite(t)
	operator, landfill := s.createUser(model.RoleOperator), s.configuration.Locations[1]

	admin.saveForm(s.getElementPath("/users", operator.ID, "edit"), s.limitToLocations(landfill.ID.String()))

	if membership := s.getUser(operator.ID).Memberships[0]; membership.HasAllLocations || !slices.Equal(membership.LocationIDs, []model.ID{landfill.ID}) {
		t.Errorf("membership = %+v, expected only the landfill", membership)
	}
}

func TestClearingEveryLocationDoesNotGrantAll(t *testing.T) {
	s, admin := newAdminSite(t)
	operator := s.createUser(model.RoleOperator, s.configuration.Locations[0].ID)

	admin.openForm(s.getElementPath("/users", operator.ID, "edit")).submit(s.limitToLocations()).expectText("Choose at least one location.")
}

func TestSecondEditOfOneUserIsRefused(t *testing.T) {
	s, admin := newAdminSite(t)
	path := s.getElementPath("/users", s.createUser(model.RoleSupervisor).ID, "edit")
	staleForm := admin.openForm(path)
	admin.saveForm(path, url.Values{"role": {"operator"}})

	staleForm.submit(url.Values{"name": {"Ana Roy-Silva"}}).expectText("Someone else changed this")
}

func TestUserOfAnotherProjectIsListedButCannotBeManaged(t *testing.T) {
	s, admin := newAdminSite(t)
	user := s.createSharedUser()

	admin.get(s.projectPath + "/users").expectText("Managed elsewhere")
	for _, action := range []string{"edit", "deactivate", "password-link"} {
		admin.post(s.getElementPath("/users", user.ID, action), nil).expectStatus(http.StatusNotFound)
	}
}

func TestLastAdministratorCannotBeDeactivated(t *testing.T) {
	s, admin := newAdminSite(t)

	admin.post(s.getElementPath("/users", admin.user.ID, "deactivate"), nil).expectText("last administrator")
}

func TestLastAdministratorCannotBeDemoted(t *testing.T) {
	s, admin := newAdminSite(t)

	admin.openForm(s.getElementPath("/users", admin.user.ID, "edit")).submit(url.Values{"role": {"operator"}}).expectText("last administrator")
}

func TestDeactivatedUserCanBeReactivated(t *testing.T) {
	s, admin := newAdminSite(t)
	operator := s.createUser(model.RoleOperator)

	admin.post(s.getElementPath("/users", operator.ID, "deactivate"), nil).followRedirect().expectText("Inactive")
	admin.post(s.getElementPath("/users", operator.ID, "reactivate"), nil).followRedirect().expectNoText("Inactive")
}

func TestAuditLogShowsAUserBeforeAndAfter(t *testing.T) {
	s, admin := newAdminSite(t)
	admin.saveForm(s.getElementPath("/users", s.createUser(model.RoleOperator).ID, "edit"), url.Values{"role": {"supervisor"}})

	admin.get(s.projectPath + "/audit-log").expectText("Now: Ana Roy · Supervisor · All locations · No email Before: Ana Roy · Operator")
}

func TestDeviceCanBeRevoked(t *testing.T) {
	s, admin := newAdminSite(t)
	device := testdb.CreatePrincipal(t, s.createUser(model.RoleOperator)).Device

	admin.post(s.getElementPath("/devices", device.ID, "revoke"), nil).followRedirect().expectText("Phone 1 Gate phone Signed out")
}

func TestDeviceOfAnUnmanagedUserCannotBeRevoked(t *testing.T) {
	s, admin := newAdminSite(t)
	device := testdb.CreatePrincipal(t, s.createSharedUser()).Device

	admin.post(s.getElementPath("/devices", device.ID, "revoke"), nil).expectStatus(http.StatusNotFound)
}
