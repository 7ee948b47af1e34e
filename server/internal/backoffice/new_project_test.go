package backoffice_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"lodeline/internal/model"
	"lodeline/internal/testdb"
)

func submitNewProject(b *browser, values url.Values, file string) response {
	values.Set("name", "Harbour works")
	values.Set("timeZone", "Europe/Paris")
	return b.uploadFile("/admin/new-project", values, file)
}

func TestAdministratorWithoutAProjectCreatesOneFromATemplate(t *testing.T) {
	s := newSite(t)
	admin := s.signIn(testdb.CreateUser(t, s.tenant.ID, model.RoleAdmin))

	created := submitNewProject(admin, url.Values{"source": {"ore"}, "weightLimit": {"62,5"}}, "").expectStatus(http.StatusSeeOther)

	admin.get(strings.Replace(created.Header().Get("Location"), "/locations", "/rules", 1)).expectText("Gross weight is at most 62.5 t")
}

func TestCopyKeepsLocationsOnlyIfAsked(t *testing.T) {
	s, admin := newAdminSite(t)
	values := url.Values{"source": {"copy"}, "projectID": {s.configuration.Project.ID.String()}}

	submitNewProject(admin, values, "").followRedirect().expectText("No location yet")
	values.Set("copiesLocations", "on")
	submitNewProject(admin, values, "").followRedirect().expectText("North pit Extraction site 45.48000, -73.57000 200 m Load out, Weigh")
}

func TestProjectOfOthersCannotBeCopied(t *testing.T) {
	s := newSite(t)
	admin := s.signIn(testdb.CreateUser(t, s.tenant.ID, model.RoleAdmin))

	submitNewProject(admin, url.Values{"source": {"copy"}, "projectID": {s.configuration.Project.ID.String()}}, "").
		expectStatus(http.StatusNotFound)
}

func TestFileWithAnExistingProjectsIDsCreatesAnotherProject(t *testing.T) {
	s, admin := newAdminSite(t)
	file := admin.get(s.projectPath + "/configuration.json").Body.String()

	submitNewProject(admin, url.Values{"source": {"file"}}, file).followRedirect().expectText("Harbour works").expectText("North pit")

	if project := admin.getDraft().Published.Project; project.ConfigVersion != 1 {
		t.Errorf("original project = %+v, expected it unchanged", project)
	}
}

func TestInvalidFileListsItsProblems(t *testing.T) {
	s, admin := newAdminSite(t)
	file := strings.Replace(admin.get(s.projectPath+"/configuration.json").Body.String(), `"fieldKey": "gross"`, `"fieldKey": "depth"`, 1)

	submitNewProject(admin, url.Values{"source": {"file"}}, file).expectStatus(http.StatusUnprocessableEntity).expectText("it checks “depth”")
}
