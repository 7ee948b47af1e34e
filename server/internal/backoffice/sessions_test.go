package backoffice_test

import (
	"maps"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"lodeline/internal/auth"
	"lodeline/internal/model"
	"lodeline/internal/testdb"
)

func expectSignedOut(b *browser) {
	b.site.t.Helper()
	b.get("/admin/projects").followRedirect().expectText("Forgot your password?")
}

func TestSignInOpensTheRequestedPage(t *testing.T) {
	s := newSite(t)
	user := s.createUser(model.RoleAdmin)

	s.newBrowser().post("/admin/sign-in", url.Values{
		"username": {user.Username + "@" + s.tenant.Slug}, "password": {testdb.Password}, "next": {s.projectPath + "/audit-log"},
	}).followRedirect().expectText("Created the project and published version 1")
}

func TestSignInNeverRedirectsOutsideTheBackOffice(t *testing.T) {
	s := newSite(t)
	user := s.createUser(model.RoleAdmin)

	for _, next := range []string{"https://other.example/admin/", "//other.example", `/admin/../\other.example`} {
		location := s.newBrowser().post("/admin/sign-in", url.Values{
			"username": {user.Username + "@" + s.tenant.Slug}, "password": {testdb.Password}, "next": {next},
		}).Header().Get("Location")

		if location != "/admin/" {
			t.Errorf("next %q redirects to %q, expected /admin/", next, location)
		}
	}
}

func TestWrongPasswordIsRefused(t *testing.T) {
	s := newSite(t)

	s.newBrowser().submitSignIn(s.createUser(model.RoleAdmin), "wrong").expectText("Wrong username or password")
}

func TestSignInIsRateLimited(t *testing.T) {
	s := newSite(t)
	user, b := s.createUser(model.RoleAdmin), s.newBrowser()
	for range 20 {
		b.submitSignIn(user, "wrong")
	}

	b.submitSignIn(user, testdb.Password).expectStatus(http.StatusTooManyRequests)
}

func TestOperatorCannotSignIn(t *testing.T) {
	s := newSite(t)
	b := s.newBrowser()

	b.submitSignIn(s.createUser(model.RoleOperator), testdb.Password).expectStatus(http.StatusForbidden)

	expectSignedOut(b)
}

func TestSessionCookieIsProtected(t *testing.T) {
	cookie := newSite(t).signInAs(model.RoleAdmin).cookies["lodeline_session"]

	if !cookie.HttpOnly || !cookie.Secure || cookie.SameSite != http.SameSiteLaxMode {
		t.Errorf("cookie = %s, expected HttpOnly, Secure and SameSite=Lax", cookie)
	}
}

func TestSignOutEndsTheSessionOnTheServer(t *testing.T) {
	b := newSite(t).signInAs(model.RoleAdmin)
	cookies := maps.Clone(b.cookies)

	b.post("/admin/sign-out", nil)

	b.cookies = cookies
	expectSignedOut(b)
}

func TestSessionExpires(t *testing.T) {
	s := newSite(t)
	b := s.signInAs(model.RoleAdmin)

	s.clockOffset = auth.BrowserSessionLifetime

	expectSignedOut(b)
}

func TestDeactivationEndsTheSession(t *testing.T) {
	s := newSite(t)
	b := s.signInAs(model.RoleSupervisor)

	if err := s.Users.SetActive(t.Context(), s.tenant.ID, nil, b.user.ID, false); err != nil {
		t.Fatal(err)
	}

	expectSignedOut(b)
}

func TestCrossSiteFormIsRefused(t *testing.T) {
	request := newFormRequest("/admin/sign-out", nil)
	request.Header.Set("Sec-Fetch-Site", "cross-site")

	newSite(t).signInAs(model.RoleAdmin).send(request).expectStatus(http.StatusForbidden)
}

func TestPagesForbidInlineAndForeignContent(t *testing.T) {
	policy := newSite(t).newBrowser().get("/admin/sign-in").Header().Get("Content-Security-Policy")

	if !strings.HasPrefix(policy, "default-src 'none'") || strings.Contains(policy, "unsafe") {
		t.Errorf("Content-Security-Policy = %q, expected default-src 'none' and nothing unsafe", policy)
	}
}

func TestSupervisorCannotOpenAdministratorPages(t *testing.T) {
	s := newSite(t)

	s.signInAs(model.RoleSupervisor).get(s.projectPath + "/audit-log").expectStatus(http.StatusForbidden)
}

func TestProjectOfOthersIsNotFound(t *testing.T) {
	s := newSite(t)

	s.signIn(testdb.CreateUser(t, s.tenant.ID, model.RoleAdmin)).get(s.projectPath + "/audit-log").expectStatus(http.StatusNotFound)
}
