package backoffice_test

import (
	"html"
	"maps"
	"net/http"
	"net/url"
	"regexp"
	"testing"
	"time"

	"lodeline/internal/apitest"
	"lodeline/internal/fixture"
	"lodeline/internal/ingesttest"
	"lodeline/internal/model"
	"lodeline/internal/photos"
	"lodeline/internal/testdb"
)

// recordSite is a site with the sample project. Its clock starts at fixture.AddHours(12).
type recordSite struct {
	*site
	*fixture.Project
	operator model.Principal
	// admin has all locations.
	admin *browser
}

func newRecordSite(t *testing.T, edits ...func(*fixture.Project)) *recordSite {
	t.Helper()
	project := fixture.NewProject()
	for _, edit := range edits {
		edit(project)
	}
	s := &recordSite{site: newSiteWithProject(t, testdb.CreateTenant(t), project.Configuration), Project: project}
	s.clockOffset = time.Until(fixture.AddHours(12))
	s.operator, s.admin = testdb.CreatePrincipal(t, s.createUser(model.RoleOperator)), s.signInAs(model.RoleAdmin)
	return s
}

// postCapture submits a capture of the operator, made hours after fixture.StartTime. It may be rejected.
func (s *recordSite) postCapture(txType *model.TxType, unitID string, hours float64, options ...fixture.Option) model.Capture {
	s.t.Helper()
	capture := s.NewCapture(txType, unitID, fixture.AddHours(hours), options...)
	if _, err := s.Ingest.Submit(s.t.Context(), s.operator, nil, ingesttest.Encode(s.t, capture)); err != nil {
		s.t.Fatal(err)
	}
	return capture
}

// openPage returns the administrator's view of a page of the project.
func (s *recordSite) openPage(pathSuffix string) response {
	s.t.Helper()
	return s.admin.get(s.projectPath + pathSuffix).expectStatus(http.StatusOK)
}

var inputValuePattern = regexp.MustCompile(`<input [^>]*name="([^"]+)"[^>]* value="([^"]*)"`)

// fillForm returns what a browser would submit from the page's input elements with every
// checkbox checked, after overrides replace some of the values.
func (r response) fillForm(overrides url.Values) url.Values {
	values := url.Values{}
	for _, match := range inputValuePattern.FindAllStringSubmatch(r.Body.String(), -1) {
		values.Add(match[1], html.UnescapeString(match[2]))
	}
	maps.Copy(values, overrides)
	return values
}

func TestNoRecordPageAddsTheWeighingsOfOneTruck(t *testing.T) {
	s := newRecordSite(t)
	s.postCapture(s.LoadOut, "TL-1", 0, fixture.WithGross("20"), fixture.WithLocation(s.Landfill))
	s.postCapture(s.Weigh, "TL-1", 1, fixture.WithGross("21.5"))
	s.postCapture(s.Receive, "TL-1", 2, fixture.WithGross("21.4"))

	for _, pathSuffix := range []string{"", "/transactions", "/units/TL-1"} {
		page := s.openPage(pathSuffix).expectText("20 t").expectText("21.5 t").expectText("21.4 t")
		for _, sum := range []string{"62.9", "41.5", "41.4", "42.9"} {
			page.expectNoText(sum)
		}
	}
}

func TestRecordPagesOfAnEmptyProjectSayWhatComesNext(t *testing.T) {
	s := newRecordSite(t)

	for pathSuffix, expected := range map[string]string{
		"":              "Nothing recorded yet",
		"/transactions": "Nothing recorded yet",
		"/anomalies":    "No open anomaly",
		"/in-transit":   "Nothing is on the road",
		"/rejected":     "Nothing to review",
	} {
		s.openPage(pathSuffix).expectText(expected)
	}
}

func TestRecordPagesShowASupervisorNothingOfAnotherLocation(t *testing.T) {
	s := newRecordSite(t)
	s.postCapture(s.LoadOut, "TL-1", 0, fixture.WithDistantFix())
	supervisor := s.signInAs(model.RoleSupervisor, s.Landfill.ID)

	for _, pathSuffix := range []string{"", "/transactions", "/anomalies", "/in-transit"} {
		supervisor.get(s.projectPath + pathSuffix).expectStatus(http.StatusOK).expectNoText("TL-1").expectNoText(s.Pit.Name)
	}
	supervisor.get(s.projectPath + "/units/TL-1").expectStatus(http.StatusNotFound)
}

func TestProjectWithoutDestinationsLinksToNoInTransitPage(t *testing.T) {
	s := newRecordSite(t, func(project *fixture.Project) {
		project.LoadOut.DestinationMode = ""
		project.Configuration.Rules = nil
	})
	s.postCapture(s.Weigh, "TL-1", 0)

	s.openPage("").expectNoText("In transit")
}

func TestOverviewChartsALongRangeByMonth(t *testing.T) {
	s := newRecordSite(t)
	s.postCapture(s.Weigh, "TL-1", -24)
	s.postCapture(s.Weigh, "TL-2", -48)

	s.openPage("?from=2026-01-01&to=2026-06-30").expectText("Apr 2026 0 May 2026 2 Jun 2026 0")
}

func TestOverviewExplainsAReversedRange(t *testing.T) {
	s := newRecordSite(t)

	s.admin.get(s.projectPath + "?from=2026-06-02&to=2026-06-01").expectText("The last date is before the first date.")
}

func TestRegisterFindsATransactionByPlate(t *testing.T) {
	s := newRecordSite(t)
	s.postCapture(s.Weigh, "TL-1", 0, fixture.WithValue("plate", "L52 4107"))
	s.postCapture(s.Weigh, "TL-2", 0, fixture.WithValue("plate", "F37 2254"))

	s.openPage("/transactions?query=l52").expectText("TL-1").expectNoText("TL-2")
}

func TestRegisterDatesAreInclusiveAndLocal(t *testing.T) {
	s := newRecordSite(t)
	// These are 23:30 on 31 May and 00:30 on 1 June in Toronto.
	s.postCapture(s.Weigh, "TL-1", -8.5)
	s.postCapture(s.Weigh, "TL-2", -7.5)

	s.openPage("/transactions?from=2026-05-31&to=2026-05-31").expectText("TL-1").expectNoText("TL-2")
}

func TestUnitPageKeepsMarkupInAValueAsText(t *testing.T) {
	s := newRecordSite(t)
	s.postCapture(s.Weigh, "TL-1", 0, fixture.WithValue("plate", "<b>L52</b>"))

	s.openPage("/units/TL-1").expectText("<b>L52</b>")
}

func TestUnitPageNamesATypeAndALocationThatWereRemoved(t *testing.T) {
	s := newRecordSite(t)
	s.postCapture(s.Weigh, "TL-1", 0)
	replacement := fixture.NewProject().Configuration
	replacement.Project.ID = s.ID
	replacement.Locations[3].Name, replacement.TxTypes[1].Name = "Other site", "Other step"
	if _, err := s.Projects.Publish(t.Context(), s.tenant.ID, replacement, nil); err != nil {
		t.Fatal(err)
	}

	s.openPage("/units/TL-1").expectText("Weigh").expectText("Landfill").expectNoText("Removed")
}

// recordLongChain gives TL-1 one transaction more than a page holds, and returns the first.
func (s *recordSite) recordLongChain() model.Capture {
	first := s.postCapture(s.Weigh, "TL-1", 0, fixture.WithValue("plate", "first plate"))
	for number := range 50 {
		s.postCapture(s.Weigh, "TL-1", 1+float64(number)/10, fixture.WithValue("plate", "later plate"))
	}
	return first
}

func TestUnitPageOpensAtTheEndOfALongChain(t *testing.T) {
	s := newRecordSite(t)
	s.recordLongChain()

	s.openPage("/units/TL-1").expectText("later plate").expectNoText("first plate")
	s.openPage("/units/TL-1?page=2").expectText("first plate").expectNoText("later plate")
}

func TestUnitPageOpensAtTheLinkedTransaction(t *testing.T) {
	s := newRecordSite(t)

	s.openPage("/units/TL-1?transaction=" + s.recordLongChain().ID.String()).expectText("first plate")
}

func TestStockpilePageShowsItsBalanceAndOrigins(t *testing.T) {
	s := newRecordSite(t)
	s.postCapture(s.LoadOut, "TL-1", 0)
	s.postCapture(s.Deposit, "TL-1", 1)
	s.postCapture(s.Withdraw, "TL-2", 2, fixture.WithGross("5"))

	s.openPage("/units/SP-1").expectText("Balance 15 t").expectText("North pit · 15 t 100%")
}

func TestPhotoIsServedOnlyWithItsChain(t *testing.T) {
	s := newRecordSite(t)
	photoID := model.NewID()
	upload := photos.Upload{ID: photoID, TransactionID: model.NewID(), Content: apitest.GenerateJPEG(8, 8)}
	if err := s.Photos.Save(t.Context(), s.operator.User, upload); err != nil {
		t.Fatal(err)
	}
	s.postCapture(s.LoadOut, "TL-1", 0, fixture.WithPhotos(photoID))
	photoPath := s.projectPath + "/photos/" + photoID.String()

	s.signInAs(model.RoleSupervisor, s.Pit.ID).get(photoPath).expectStatus(http.StatusOK)
	s.signInAs(model.RoleSupervisor, s.Landfill.ID).get(photoPath).expectStatus(http.StatusNotFound)
}

func TestInTransitMarksOnlyTheOverdueUnit(t *testing.T) {
	s := newRecordSite(t)
	s.postCapture(s.LoadOut, "TL-1", -14)
	s.postCapture(s.LoadOut, "TL-2", 9)
	if err := s.Ingest.FlagOverdueUnits(t.Context()); err != nil {
		t.Fatal(err)
	}

	s.openPage("/in-transit").expectText("26 h Overdue 20 t").expectText("3 h 20 t")
}
