package backoffice_test

import (
	"net/http"
	"net/url"
	"testing"

	"lodeline/internal/model"
)

func renameProject(b *browser, name string) {
	b.site.t.Helper()
	b.saveForm(b.site.projectPath+"/settings", url.Values{"name": {name}})
}

func TestReviewShowsWhatChanged(t *testing.T) {
	s, admin := newAdminSite(t)
	renameProject(admin, "Canal works")

	admin.get(s.projectPath + "/publish").expectText("Name: Contaminated soil to Canal works")
}

func TestPublishingCreatesTheNextVersion(t *testing.T) {
	s, admin := newAdminSite(t)
	renameProject(admin, "Canal works")

	admin.saveForm(s.projectPath+"/publish", nil).expectText("Version 2 is published")

	if name := admin.getDraft().Published.Project.Name; name != "Canal works" {
		t.Errorf("published name = %q, expected Canal works", name)
	}
}

func TestPublishingShowsTheReviewAgainAfterAnotherEdit(t *testing.T) {
	s, admin := newAdminSite(t)
	renameProject(admin, "Canal works")
	review := admin.openForm(s.projectPath + "/publish")
	renameProject(s.signInAs(model.RoleAdmin), "Harbour works")

	review.submit(nil).expectStatus(http.StatusConflict).expectText("Someone else changed").expectText("to Harbour works")
}

func TestReviewWarnsOfAChangedUnitOfMeasure(t *testing.T) {
	s, admin := newAdminSite(t)
	admin.saveForm(s.projectPath+"/unit-types/"+s.configuration.UnitTypes[0].ID.String()+"/edit", url.Values{"quantityUnit": {"m3"}})

	admin.get(s.projectPath + "/publish").expectText("changes its unit of measure")
}

func TestReviewWarnsThatADraftUndoesAPublishedFile(t *testing.T) {
	s, admin := newAdminSite(t)
	renameProject(admin, "Canal works")
	s.configuration.Locations[0].RadiusM = 900
	if _, err := s.Projects.Publish(t.Context(), s.tenant.ID, s.configuration, nil); err != nil {
		t.Fatal(err)
	}

	admin.get(s.projectPath + "/publish").expectText("Version 2 was published from a file").expectText("Radius: 900 m to 200 m")
}

func TestReviewWarnsAboutARemovedType(t *testing.T) {
	s, admin := newAdminSite(t)
	admin.post(s.getElementPath("/transaction-types", s.configuration.TxTypes[1].ID, "remove"), nil)

	admin.get(s.projectPath + "/publish").expectText("“Weigh” is removed. Records of this type that are still waiting")
}

func TestDiscardingRestoresThePublishedVersion(t *testing.T) {
	s, admin := newAdminSite(t)
	renameProject(admin, "Canal works")

	admin.post(s.projectPath+"/discard", admin.openForm(s.projectPath+"/publish").values).followRedirect()

	expectNoDraft(admin)
}

func TestAuditLogNamesWhoPublishedWhat(t *testing.T) {
	s, admin := newAdminSite(t)
	renameProject(admin, "Canal works")
	admin.saveForm(s.projectPath+"/publish", nil)

	admin.get(s.projectPath + "/audit-log").
		expectText("Ana Roy Published version 2 Changed project settings “Canal works”: was “Contaminated soil”")
}
