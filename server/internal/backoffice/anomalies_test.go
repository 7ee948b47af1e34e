package backoffice_test

import (
	"net/http"
	"net/url"
	"regexp"
	"testing"
	"time"

	"lodeline/internal/fixture"
)

// findPathSuffix returns the target of the page's first link to an item of a section, such as "/anomalies".
func (r response) findPathSuffix(section string) string {
	r.browser.site.t.Helper()
	pathSuffix := regexp.MustCompile(section + `/[0-9a-f-]{36}`).FindString(r.Body.String())
	if pathSuffix == "" {
		r.browser.site.t.Fatalf("no link below %s in page: %s", section, r.getText())
	}
	return pathSuffix
}

func newResolution(comment string) url.Values {
	return url.Values{"decision": {"resolved"}, "comment": {comment}}
}

func TestBulkResolveSettlesEveryMemberOfTheSelectedGroups(t *testing.T) {
	s := newRecordSite(t)
	s.postCapture(s.Weigh, "TL-1", 0, fixture.WithDistantFix())
	s.postCapture(s.Weigh, "TL-2", 1, fixture.WithDistantFix())
	s.postCapture(s.Receive, "TL-3", 2)

	s.admin.post(s.projectPath+"/anomalies", s.openPage("/anomalies").fillForm(newResolution("Known"))).
		followRedirect().expectText("3 anomalies resolved.").expectText("No open anomaly")
}

func TestBulkResolveSparesAnAnomalyThatOpenedAfterTheListWasShown(t *testing.T) {
	s := newRecordSite(t)
	s.postCapture(s.Weigh, "TL-1", 0, fixture.WithDistantFix())
	values := s.openPage("/anomalies").fillForm(newResolution("Known"))
	s.clockOffset += time.Minute
	s.postCapture(s.Weigh, "TL-2", 1, fixture.WithDistantFix())

	s.admin.post(s.projectPath+"/anomalies", values).followRedirect().expectText("1 anomaly resolved.").expectText("TL-2")
}

func TestBulkResolveSparesGroupMembersThatTheFilterHides(t *testing.T) {
	s := newRecordSite(t)
	s.postCapture(s.Weigh, "TL-1", 0, fixture.WithDistantFix())
	s.postCapture(s.LoadOut, "TL-2", 1, fixture.WithDistantFix())
	listPath := "/anomalies?location=" + s.Pit.ID.String()

	s.admin.post(s.projectPath+listPath, s.openPage(listPath).fillForm(newResolution("Known"))).expectStatus(http.StatusSeeOther)

	s.openPage("/anomalies").expectText("TL-1").expectNoText("TL-2")
}

func TestOneMemberOfAGroupCanBeResolvedAlone(t *testing.T) {
	s := newRecordSite(t)
	s.postCapture(s.Weigh, "TL-1", 0, fixture.WithDistantFix())
	s.postCapture(s.Weigh, "TL-2", 1, fixture.WithDistantFix())
	groupPath := "/anomalies?group=" + s.openPage("/anomalies").fillForm(nil).Get("selected")
	values := s.openPage(groupPath).fillForm(newResolution("Known"))
	values["selected"] = values["selected"][:1]

	s.admin.post(s.projectPath+groupPath, values).followRedirect().expectText("TL-1").expectNoText("TL-2")
}

func TestBulkResolveNeedsAComment(t *testing.T) {
	s := newRecordSite(t)
	s.postCapture(s.Receive, "TL-1", 0)

	s.admin.post(s.projectPath+"/anomalies", s.openPage("/anomalies").fillForm(newResolution(" "))).
		expectStatus(http.StatusUnprocessableEntity).expectText("Add a comment").expectText("TL-1")
}

func TestBulkResolveNeedsASelection(t *testing.T) {
	s := newRecordSite(t)
	s.postCapture(s.Receive, "TL-1", 0)
	values := s.openPage("/anomalies").fillForm(newResolution("Known"))
	values.Del("selected")

	s.admin.post(s.projectPath+"/anomalies", values).expectText("Select at least one anomaly.").expectText("TL-1")
}

func TestAnomalyPageKeepsAReviewInItsHistory(t *testing.T) {
	s := newRecordSite(t)
	s.postCapture(s.Weigh, "TL-1", 0, fixture.WithDistantFix())
	anomalyPath := s.openPage("/anomalies").findPathSuffix("/anomalies")

	s.admin.post(s.projectPath+anomalyPath, newResolution("The gate moved")).expectStatus(http.StatusSeeOther)

	s.openPage(anomalyPath).expectText("2.0 km from the site").expectText("Resolved The gate moved Ana Roy")
}

func TestAnomalyWithAMissingPredecessorReadsAsWaiting(t *testing.T) {
	s := newRecordSite(t)
	s.postCapture(s.Receive, "TL-1", 1, fixture.WithPrevious(s.NewCapture(s.LoadOut, "TL-1", fixture.StartTime)))

	s.openPage("/anomalies").expectText("Waiting for the other phone to sync")
}
