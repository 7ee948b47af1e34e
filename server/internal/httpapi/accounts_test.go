package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"

	"lodeline/api"
	"lodeline/internal/apitest"
	"lodeline/internal/auth"
	"lodeline/internal/model"
	"lodeline/internal/testdb"
	"lodeline/internal/users"
)

func (h *harness) attemptSignIn(username, password string) apitest.Response {
	return h.client.Post("/auth/login", api.LoginRequest{Username: username, Password: password})
}

func TestAcceptanceCheck1InactiveAccountGetsNoProject(t *testing.T) {
	h := newHarness(t)
	user := testdb.CreateUser(t, h.tenant.ID, model.RoleOperator, newMembership(h.publishSampleProject().ID))
	h.deactivateUser(user)

	response := h.attemptSignIn(h.getSignInName(user), testdb.Password)

	response.ExpectStatus(http.StatusForbidden)
	if expected := `{"code":"inactive","reason":"Account inactive"}`; string(response.Body) != expected {
		t.Errorf("body = %s, expected %s", response.Body, expected)
	}
}

func TestFailedSignInDoesNotRevealWhichPartIsWrong(t *testing.T) {
	h := newHarness(t)
	user := testdb.CreateUser(t, h.tenant.ID, model.RoleOperator)
	inactiveUser := testdb.CreateUser(t, h.tenant.ID, model.RoleOperator)
	h.deactivateUser(inactiveUser)

	for _, request := range []api.LoginRequest{
		{Username: h.getSignInName(user), Password: "wrong password"},
		{Username: h.getSignInName(inactiveUser), Password: "wrong password"},
		{Username: "nobody@" + h.tenant.Slug, Password: testdb.Password},
		{Username: user.Username + "@" + testdb.CreateTenant(t).Slug, Password: testdb.Password},
		{Username: user.Username + "@unknown", Password: testdb.Password},
		{},
	} {
		h.attemptSignIn(request.Username, request.Password).ExpectError(http.StatusUnauthorized, "invalidCredentials")
	}
}

func TestSignInIgnoresCaseAndSurroundingSpaces(t *testing.T) {
	h := newHarness(t)
	user := testdb.CreateUser(t, h.tenant.ID, model.RoleOperator)

	h.attemptSignIn(" "+strings.ToUpper(h.getSignInName(user))+" ", testdb.Password).ExpectStatus(http.StatusOK)
}

func TestRepeatedFailedSignInsGet429(t *testing.T) {
	h := newHarness(t)
	username := h.getSignInName(testdb.CreateUser(t, h.tenant.ID, model.RoleOperator))
	for range 10 {
		h.attemptSignIn(username, "wrong password").ExpectStatus(http.StatusUnauthorized)
	}

	h.attemptSignIn(strings.ToUpper(username)+" ", testdb.Password).ExpectError(http.StatusTooManyRequests, "rateLimited")
}

func TestSignInReturnsOnlyTheConfigurationsOfTheUsersProjects(t *testing.T) {
	h := newHarness(t)
	project := h.publishSampleProject()
	h.publishSampleProject()

	login := h.signInAs(model.RoleAdmin, newMembership(project.ID)).login

	if len(login.Configurations) != 1 || login.Configurations[0].Project.ID != project.ID {
		t.Errorf("configurations = %+v, expected only project %s", login.Configurations, project.ID)
	}
}

func TestLocationIDsIncludeEveryLocationOfAnUnlimitedProject(t *testing.T) {
	h := newHarness(t)
	limited, unlimited := h.publishSampleProject(), h.publishSampleProject()

	user := h.signInAs(model.RoleOperator, newMembership(limited.ID, limited.Pit.ID), newMembership(unlimited.ID)).login.User

	if expectedCount := 1 + len(unlimited.Configuration.Locations); len(user.LocationIds) != expectedCount {
		t.Errorf("locationIds = %v, expected %d ids", user.LocationIds, expectedCount)
	}
}

func TestConfigReturnsTheLatestVersion(t *testing.T) {
	h := newHarness(t)
	project := h.publishSampleProject()
	operator := h.signInAs(model.RoleOperator, newMembership(project.ID))
	project.Pit.Name = "South pit"
	h.publishConfiguration(project.Configuration)

	actual := apitest.Decode[model.Configuration](operator.Get("/config?project=" + project.ID.String()))

	if diff := cmp.Diff(*project.Configuration, actual); diff != "" {
		t.Errorf("configuration (-expected +actual):\n%s", diff)
	}
}

func TestConfigVersionReturnsAnEarlierDocument(t *testing.T) {
	h := newHarness(t)
	project := h.publishSampleProject()
	project.Pit.Name = "South pit"
	h.publishConfiguration(project.Configuration)
	operator := h.signInAs(model.RoleOperator, newMembership(project.ID))

	actual := apitest.Decode[model.Configuration](operator.Get("/config-versions/1?project=" + project.ID.String()))

	if name := actual.FindLocation(project.Pit.ID).Name; name != "North pit" {
		t.Errorf("location name = %q, expected North pit", name)
	}
}

func TestConfigRefusesAMalformedProjectID(t *testing.T) {
	newHarness(t).signInAs(model.RoleOperator).Get("/config?project=canal").ExpectError(http.StatusBadRequest, "badRequest")
}

func TestConfigRecordsTheSyncTime(t *testing.T) {
	h := newHarness(t)
	operator := h.signInAs(model.RoleOperator)
	h.advanceClock(time.Hour)

	operator.Get("/config").ExpectStatus(http.StatusOK)

	devices, err := h.Store.ListDeviceSessions(t.Context(), h.tenant.ID)
	if err != nil || devices[0].LastSyncAt.Sub(devices[0].CreatedAt) < time.Hour {
		t.Errorf("devices = %+v (error %v), expected a sync one hour after sign-in", devices, err)
	}
}

func TestSessionTokenExpiresAfter14Days(t *testing.T) {
	h := newHarness(t)
	operator := h.signInAs(model.RoleOperator)

	h.advanceClock(14 * 24 * time.Hour)

	operator.Get("/config").ExpectError(http.StatusUnauthorized, "unauthorized")
}

func TestRenewedSessionTokenOutlivesTheFirst(t *testing.T) {
	h := newHarness(t)
	operator := h.signInAs(model.RoleOperator)
	h.advanceClock(13 * 24 * time.Hour)
	renewed := apitest.Decode[api.ConfigResponse](operator.Get("/config"))

	h.advanceClock(13 * 24 * time.Hour)

	h.client.WithToken(renewed.Token).Get("/config").ExpectStatus(http.StatusOK)
}

func TestUploadTokenExpiresAfter90Days(t *testing.T) {
	h := newHarness(t)
	uploader := h.client.WithToken(h.signInAs(model.RoleOperator).login.UploadToken)

	h.advanceClock(89 * 24 * time.Hour)
	uploader.Post("/photos", newSamplePhoto()).ExpectStatus(http.StatusOK)
	h.advanceClock(24 * time.Hour)
	uploader.Post("/photos", newSamplePhoto()).ExpectStatus(http.StatusUnauthorized)
}

func TestTokenSignedWithAnotherKeyIsRefused(t *testing.T) {
	h := newHarness(t)
	principal := testdb.CreatePrincipal(t, testdb.CreateUser(t, h.tenant.ID, model.RoleOperator))
	tokens, err := auth.NewService(h.Store, make([]byte, 32), h.Now).IssueTokens(principal)
	if err != nil {
		t.Fatal(err)
	}

	h.client.WithToken(tokens.Session).Get("/config").ExpectStatus(http.StatusUnauthorized)
}

func TestDeactivatedUserIsRefusedAtTheNextRefresh(t *testing.T) {
	h := newHarness(t)
	operator := h.signInAs(model.RoleOperator)

	h.deactivateUser(operator.user)

	operator.Get("/config").ExpectError(http.StatusForbidden, "inactive")
}

func TestLogoutEndsBothTokens(t *testing.T) {
	h := newHarness(t)
	operator := h.signInAs(model.RoleOperator)

	operator.Post("/auth/logout", nil).ExpectStatus(http.StatusNoContent)

	operator.Get("/config").ExpectStatus(http.StatusUnauthorized)
	h.client.WithToken(operator.login.UploadToken).Post("/photos", newSamplePhoto()).ExpectStatus(http.StatusUnauthorized)
}

func TestLogoutLeavesTheUsersOtherDevicesSignedIn(t *testing.T) {
	h := newHarness(t)
	operator := h.signInAs(model.RoleOperator)
	otherDevice := h.client.WithToken(h.client.SignIn(h.getSignInName(operator.user), testdb.Password).Token)

	operator.Post("/auth/logout", nil).ExpectStatus(http.StatusNoContent)

	otherDevice.Get("/config").ExpectStatus(http.StatusOK)
}

func TestPasswordChangeEndsTheSessionButNotTheUploads(t *testing.T) {
	h := newHarness(t)
	operator := h.signInAs(model.RoleOperator)

	if err := users.NewService(h.Store, h.Now).SetPassword(t.Context(), h.tenant.ID, operator.user.ID, "another password"); err != nil {
		t.Fatal(err)
	}

	operator.Get("/config").ExpectStatus(http.StatusUnauthorized)
	h.client.WithToken(operator.login.UploadToken).Post("/photos", newSamplePhoto()).ExpectStatus(http.StatusOK)
}

func TestRoleChangeAppliesToAnExistingToken(t *testing.T) {
	h := newHarness(t)
	supervisor := h.signInAs(model.RoleSupervisor)

	h.updateProfile(supervisor.user, users.Profile{Role: model.RoleOperator})

	supervisor.Get("/anomalies").ExpectError(http.StatusForbidden, "forbidden")
}

func TestUnknownPathGetsAJSONError(t *testing.T) {
	newHarness(t).client.Get("/unknown").ExpectError(http.StatusNotFound, "notFound")
}

func TestSignInRefusesAnOversizedBody(t *testing.T) {
	newHarness(t).attemptSignIn("ana", strings.Repeat("x", 1<<20)).ExpectError(http.StatusRequestEntityTooLarge, "tooLarge")
}
