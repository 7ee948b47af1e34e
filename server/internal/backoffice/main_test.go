package backoffice_test

import (
	"bytes"
	"html"
	"io"
	"log/slog"
	"mime/multipart"
	"net/http"
	"net/http/httptest"
	"net/url"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/shopspring/decimal"

	"lodeline/internal/anomalies"
	"lodeline/internal/auth"
	"lodeline/internal/backoffice"
	"lodeline/internal/exporter"
	"lodeline/internal/ingest"
	"lodeline/internal/model"
	"lodeline/internal/photos"
	"lodeline/internal/projects"
	"lodeline/internal/testdb"
	"lodeline/internal/users"
)

func TestMain(m *testing.M) {
	testdb.Run(m)
}

// site is a back office with one tenant and one project.
type site struct {
	backoffice.Options
	t             testing.TB
	handler       http.Handler
	tenant        model.Tenant
	configuration *model.Configuration
	// projectPath is the path of the project's overview.
	projectPath string
	// clockOffset is added to the server's time.
	clockOffset time.Duration
}

// newSite publishes the soil template with the locations North pit and Landfill.
func newSite(t testing.TB) *site {
	t.Helper()
	configuration, err := projects.LoadTemplate("soil", decimal.NewFromInt(40))
	if err != nil {
		t.Fatal(err)
	}
	for _, location := range []model.Location{
		{Name: "North pit", Kind: model.LocationExtraction, Lat: 45.48, Lng: -73.57},
		{Name: "Landfill", Kind: model.LocationDisposal, Lat: 45.7, Lng: -73.5},
	} {
		location.ID, location.RadiusM, location.Active = model.NewID(), 200, true
		location.AllowedTxTypeIDs = projects.ListUsualTxTypeIDs(configuration, location.Kind)
		configuration.Locations = append(configuration.Locations, location)
	}
	return newSiteWithProject(t, testdb.CreateTenant(t), configuration)
}

// newSiteWithProject publishes configuration in tenant.
func newSiteWithProject(t testing.TB, tenant model.Tenant, configuration *model.Configuration) *site {
	t.Helper()
	s := &site{t: t, tenant: tenant, configuration: configuration}
	st := testdb.Open(t)
	now := func() time.Time { return time.Now().Add(s.clockOffset) }
	s.Options = backoffice.Options{
		Store:         st,
		Auth:          auth.NewService(st, make([]byte, 32), now),
		Users:         users.NewService(st, now),
		Projects:      projects.NewService(st, now),
		Logger:        slog.New(slog.NewTextHandler(t.Output(), nil)),
		Now:           now,
		PublicURL:     "https://lodeline.example",
		IsMailEnabled: true,
	}
	s.Ingest, s.Anomalies = ingest.NewService(st, s.Projects, now), anomalies.NewService(st, now)
	var err error
	if s.Photos, err = photos.NewService(st, t.TempDir(), make([]byte, 32), now); err != nil {
		t.Fatal(err)
	}
	s.Exporter = exporter.NewService(st, s.Projects, s.Photos, now)
	s.handler = backoffice.New(s.Options)
	if _, err := s.Projects.Publish(t.Context(), tenant.ID, configuration, nil); err != nil {
		t.Fatal(err)
	}
	s.projectPath = "/admin/projects/" + configuration.Project.ID.String()
	return s
}

// createUser adds a member of the project, limited to locationIDs if any are given.
func (s *site) createUser(role model.Role, locationIDs ...model.ID) model.User {
	s.t.Helper()
	return testdb.CreateUser(s.t, s.tenant.ID, role,
		model.Membership{ProjectID: s.configuration.Project.ID, HasAllLocations: len(locationIDs) == 0, LocationIDs: locationIDs})
}

// signInAs returns the browser of a new member of the project.
func (s *site) signInAs(role model.Role, locationIDs ...model.ID) *browser {
	s.t.Helper()
	return s.signIn(s.createUser(role, locationIDs...))
}

func (s *site) signIn(user model.User) *browser {
	s.t.Helper()
	b := s.newBrowser()
	b.user = user
	b.submitSignIn(user, testdb.Password).expectStatus(http.StatusSeeOther)
	return b
}

func (s *site) newBrowser() *browser {
	return &browser{site: s, cookies: map[string]*http.Cookie{}}
}

// browser keeps cookies and follows no redirect.
type browser struct {
	site    *site
	user    model.User
	cookies map[string]*http.Cookie
}

func (b *browser) submitSignIn(user model.User, password string) response {
	return b.post("/admin/sign-in", url.Values{"username": {user.Username + "@" + b.site.tenant.Slug}, "password": {password}})
}

func (b *browser) get(path string) response {
	return b.send(httptest.NewRequest(http.MethodGet, path, nil))
}

func (b *browser) post(path string, values url.Values) response {
	return b.send(newFormRequest(path, values))
}

// uploadFile posts values with content as the input "file".
func (b *browser) uploadFile(path string, values url.Values, content string) response {
	var body bytes.Buffer
	// Writes to a buffer cannot fail.
	writer := multipart.NewWriter(&body)
	for name := range values {
		_ = writer.WriteField(name, values.Get(name))
	}
	file, _ := writer.CreateFormFile("file", "upload")
	_, _ = io.WriteString(file, content)
	_ = writer.Close()
	request := httptest.NewRequest(http.MethodPost, path, &body)
	request.Header.Set("Content-Type", writer.FormDataContentType())
	return b.send(request)
}

func (b *browser) send(request *http.Request) response {
	for _, cookie := range b.cookies {
		request.AddCookie(cookie)
	}
	recorder := httptest.NewRecorder()
	b.site.handler.ServeHTTP(recorder, request)
	for _, cookie := range recorder.Result().Cookies() {
		b.cookies[cookie.Name] = cookie
		if cookie.MaxAge < 0 {
			delete(b.cookies, cookie.Name)
		}
	}
	return response{recorder, b}
}

func newFormRequest(path string, values url.Values) *http.Request {
	request := httptest.NewRequest(http.MethodPost, path, strings.NewReader(values.Encode()))
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	return request
}

type response struct {
	*httptest.ResponseRecorder
	browser *browser
}

var tagPattern = regexp.MustCompile(`<[^>]*>`)

// getText returns the page's text, with single spaces and no markup.
func (r response) getText() string {
	return strings.Join(strings.Fields(html.UnescapeString(tagPattern.ReplaceAllString(r.Body.String(), " "))), " ")
}

func (r response) expectStatus(expected int) response {
	r.browser.site.t.Helper()
	if r.Code != expected {
		r.browser.site.t.Fatalf("status = %d, expected %d; page: %s", r.Code, expected, r.getText())
	}
	return r
}

func (r response) expectText(expected string) response {
	r.browser.site.t.Helper()
	if !strings.Contains(r.getText(), expected) {
		r.browser.site.t.Errorf("expected %q in page: %s", expected, r.getText())
	}
	return r
}

func (r response) expectNoText(unexpected string) response {
	r.browser.site.t.Helper()
	if strings.Contains(r.getText(), unexpected) {
		r.browser.site.t.Errorf("unexpected %q in page: %s", unexpected, r.getText())
	}
	return r
}

func (r response) followRedirect() response {
	r.browser.site.t.Helper()
	return r.browser.get(r.expectStatus(http.StatusSeeOther).Header().Get("Location"))
}
