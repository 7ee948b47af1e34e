package httpapi_test

import (
	"bytes"
	"log/slog"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"lodeline/api"
	"lodeline/internal/anomalies"
	"lodeline/internal/apitest"
	"lodeline/internal/auth"
	"lodeline/internal/events"
	"lodeline/internal/exporter"
	"lodeline/internal/fixture"
	"lodeline/internal/httpapi"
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

// harness is a running API with a tenant of its own.
type harness struct {
	httpapi.Options
	t              *testing.T
	tenant         model.Tenant
	url            string
	photoDirectory string
	// client has no token.
	client      apitest.Client
	clockOffset atomic.Int64
}

func newHarness(t *testing.T) *harness {
	t.Helper()
	h := &harness{t: t, tenant: testdb.CreateTenant(t), photoDirectory: t.TempDir()}
	h.Now = func() time.Time { return time.Now().Add(time.Duration(h.clockOffset.Load())) }
	h.Logger = slog.New(slog.NewTextHandler(t.Output(), nil))
	h.Store = testdb.Open(t)
	h.Auth = auth.NewService(h.Store, bytes.Repeat([]byte{1}, 32), h.Now)
	h.Projects = projects.NewService(h.Store, h.Now)
	h.Ingest = ingest.NewService(h.Store, h.Projects, h.Now)
	h.Anomalies = anomalies.NewService(h.Store, h.Now)
	h.Events = events.NewHub(h.Store, h.Logger, 20*time.Millisecond)
	var err error
	if h.Photos, err = photos.NewService(h.Store, h.photoDirectory, bytes.Repeat([]byte{2}, 32), h.Now); err != nil {
		t.Fatal(err)
	}
	h.Exporter = exporter.NewService(h.Store, h.Projects, h.Photos, h.Now)
	server := httptest.NewServer(httpapi.New(h.Options))
	t.Cleanup(server.Close)
	h.url = server.URL
	h.client = apitest.NewClient(t, server.URL)
	return h
}

func (h *harness) advanceClock(duration time.Duration) {
	h.clockOffset.Add(int64(duration))
}

// publishConfiguration creates the project of configuration in the harness's tenant, or its next version.
func (h *harness) publishConfiguration(configuration *model.Configuration) {
	h.t.Helper()
	if _, err := h.Projects.Publish(h.t.Context(), h.tenant.ID, configuration, nil); err != nil {
		h.t.Fatal(err)
	}
}

func (h *harness) publishSampleProject() *fixture.Project {
	h.t.Helper()
	project := fixture.NewProject()
	h.publishConfiguration(project.Configuration)
	return project
}

func (h *harness) deactivateUser(user model.User) {
	h.t.Helper()
	if err := users.NewService(h.Store, h.Now).SetActive(h.t.Context(), h.tenant.ID, nil, user.ID, false); err != nil {
		h.t.Fatal(err)
	}
}

func (h *harness) updateProfile(user model.User, profile users.Profile) {
	h.t.Helper()
	if _, err := users.NewService(h.Store, h.Now).Update(h.t.Context(), h.tenant.ID, nil, user.ID, profile); err != nil {
		h.t.Fatal(err)
	}
}

// session is a signed-in user. Its client sends the session token.
type session struct {
	apitest.Client
	user  model.User
	login api.LoginResponse
}

// signInAs creates a user in the harness's tenant and signs them in.
func (h *harness) signInAs(role model.Role, memberships ...model.Membership) session {
	h.t.Helper()
	user := testdb.CreateUser(h.t, h.tenant.ID, role, memberships...)
	login := h.client.SignIn(h.getSignInName(user), testdb.Password)
	return session{Client: h.client.WithToken(login.Token), user: user, login: login}
}

func (h *harness) getSignInName(user model.User) string {
	return user.Username + "@" + h.tenant.Slug
}

// newMembership assigns locationIDs of a project, or all of its locations if none is given.
func newMembership(projectID model.ID, locationIDs ...model.ID) model.Membership {
	return model.Membership{ProjectID: projectID, HasAllLocations: len(locationIDs) == 0, LocationIDs: locationIDs}
}
