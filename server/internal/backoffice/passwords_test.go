package backoffice_test

import (
	"net/http"
	"net/netip"
	"net/url"
	"regexp"
	"strings"
	"testing"

	"lodeline/internal/auth"
	"lodeline/internal/model"
	"lodeline/internal/testdb"
)

const newPassword = "gravel and sand"

var (
	linkPattern       = regexp.MustCompile(`https://lodeline\.example(/admin/set-password\?token=[\w-]+)`)
	newPasswordValues = url.Values{"newPassword": {newPassword}, "repeatedPassword": {newPassword}}
)

// createPasswordLink returns the path of a new link for user.
func createPasswordLink(admin *browser, user model.User) string {
	admin.site.t.Helper()
	page := admin.post(admin.site.getElementPath("/users", user.ID, "password-link"), nil).expectStatus(http.StatusOK)
	return linkPattern.FindStringSubmatch(page.Body.String())[1]
}

func (s *site) expectPassword(user model.User, password string) {
	s.t.Helper()
	if _, err := s.Auth.CheckCredentials(s.t.Context(), user.Username+"@"+s.tenant.Slug, password, netip.Addr{}); err != nil {
		s.t.Errorf("sign-in with %q: %v", password, err)
	}
}

func TestLinkSetsThePassword(t *testing.T) {
	s, admin := newAdminSite(t)
	operator := s.createUser(model.RoleOperator)

	s.newBrowser().openForm(createPasswordLink(admin, operator)).submit(newPasswordValues).expectText("Your password is saved")

	s.expectPassword(operator, newPassword)
}

func TestLinkWorksOnce(t *testing.T) {
	s, admin := newAdminSite(t)
	form := s.newBrowser().openForm(createPasswordLink(admin, s.createUser(model.RoleOperator)))
	form.submit(newPasswordValues)

	form.submit(newPasswordValues).expectText("has expired or was already used")
}

func TestShortPasswordDoesNotUseTheLinkUp(t *testing.T) {
	s, admin := newAdminSite(t)
	form := s.newBrowser().openForm(createPasswordLink(admin, s.createUser(model.RoleOperator)))
	form.submit(url.Values{"newPassword": {"short"}}).expectText("needs at least 8 characters")

	form.submit(newPasswordValues).expectText("Your password is saved")
}

func TestLinkExpires(t *testing.T) {
	s, admin := newAdminSite(t)
	link := createPasswordLink(admin, s.createUser(model.RoleOperator))

	s.clockOffset = auth.PasswordLinkLifetime

	s.newBrowser().get(link).expectText("has expired")
}

func TestNewLinkReplacesTheEarlierOne(t *testing.T) {
	s, admin := newAdminSite(t)
	operator := s.createUser(model.RoleOperator)
	earlierLink := createPasswordLink(admin, operator)

	createPasswordLink(admin, operator)

	s.newBrowser().get(earlierLink).expectText("has expired")
}

func TestLinkIsNotASession(t *testing.T) {
	s, admin := newAdminSite(t)
	_, token, _ := strings.Cut(createPasswordLink(admin, s.createUser(model.RoleAdmin)), "=")
	b := s.newBrowser()

	b.cookies["lodeline_session"] = &http.Cookie{Name: "lodeline_session", Value: token}

	expectSignedOut(b)
}

func TestLinkIsMailedToAUserWithAnAddress(t *testing.T) {
	s, admin := newAdminSite(t)

	page := admin.openForm(s.projectPath + "/users/new").submit(url.Values{"name": {"Omar"}, "username": {"omar"}, "email": {"omar@quay.example"}})

	var body string
	if err := testdb.Connect(t).Get(&body, `SELECT body FROM mail_outbox WHERE tenant_id = ? AND recipient = 'omar@quay.example'`, s.tenant.ID); err != nil {
		t.Fatal(err)
	}
	if link := linkPattern.FindString(page.Body.String()); link == "" || !strings.Contains(body, link) {
		t.Errorf("mail = %q, expected the link %q in it", body, link)
	}
}

func changePassword(b *browser, user model.User, currentPassword string) response {
	form := b.openForm("/admin/change-password")
	form.values.Set("username", user.Username+"@"+b.site.tenant.Slug)
	form.values.Set("password", currentPassword)
	return form.submit(newPasswordValues)
}

func TestOperatorChangesTheirOwnPassword(t *testing.T) {
	s := newSite(t)
	operator := s.createUser(model.RoleOperator)

	changePassword(s.newBrowser(), operator, testdb.Password)

	s.expectPassword(operator, newPassword)
}

func TestChangingAPasswordNeedsTheCurrentOne(t *testing.T) {
	s, admin := newAdminSite(t)

	changePassword(admin, admin.user, "wrong").expectText("Wrong username or password")

	s.expectPassword(admin.user, testdb.Password)
}

func TestChangingAPasswordEndsOtherSessions(t *testing.T) {
	s, admin := newAdminSite(t)

	changePassword(s.newBrowser(), admin.user, testdb.Password)

	expectSignedOut(admin)
}
