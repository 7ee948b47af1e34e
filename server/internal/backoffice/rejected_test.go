package backoffice_test

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"lodeline/internal/fixture"
	"lodeline/internal/model"
)

// getRejectionPath returns the page of the latest rejected transaction.
func (s *recordSite) getRejectionPath() string {
	s.t.Helper()
	return s.projectPath + s.openPage("/rejected").findPathSuffix("/rejected")
}

func TestRejectedTransactionShowsItsReasonAndValues(t *testing.T) {
	s := newRecordSite(t)
	s.postCapture(s.Weigh, "TL-1", 0, fixture.WithGross("-3"))

	s.admin.get(s.getRejectionPath()).expectText("Gross weight must be at least 0.").expectText("Gross weight -3")
}

func TestUnreadablePayloadIsShownAsItWasSent(t *testing.T) {
	s := newRecordSite(t)
	if _, err := s.Ingest.Submit(t.Context(), s.operator, nil, []json.RawMessage{[]byte(`{"id": "<b>`)}); err != nil {
		t.Fatal(err)
	}

	s.admin.get(s.getRejectionPath()).expectText(`{"id": "<b>`)
}

func TestRejectedTransactionIsHiddenFromTheAdministratorOfAnotherProject(t *testing.T) {
	s := newRecordSite(t)
	s.postCapture(s.Weigh, "TL-1", 0, fixture.WithGross("-3"))
	s.postCapture(s.Weigh, "TL-2", 0, func(capture *model.Capture) { capture.ProjectID = model.NewID() })
	other := newSiteWithProject(t, s.tenant, fixture.NewProject().Configuration)

	other.signInAs(model.RoleAdmin).get(other.projectPath + "/rejected").expectText("Nothing to review")
}

func TestResubmitAcceptsTheTransactionOfADeactivatedUser(t *testing.T) {
	s := newRecordSite(t)
	s.operator.User.DeactivatedAt = new(fixture.StartTime)
	s.postCapture(s.Weigh, "TL-1", 1)

	s.admin.post(s.getRejectionPath()+"/resubmit", nil).followRedirect().expectText("Nothing to review")

	s.openPage("/transactions").expectText("TL-1")
}

func TestFailedResubmissionGivesTheReasonAndStaysPending(t *testing.T) {
	s := newRecordSite(t)
	s.postCapture(s.Weigh, "TL-1", 0, fixture.WithGross("-3"))

	s.admin.post(s.getRejectionPath()+"/resubmit", nil).expectStatus(http.StatusUnprocessableEntity).expectText("Rejected again")

	s.openPage("/rejected").expectText("TL-1")
}

func TestRejectedTransactionLeavesTheListOnceItsEditIsAccepted(t *testing.T) {
	s := newRecordSite(t)
	original := s.postCapture(s.Weigh, "TL-1", 0, fixture.WithGross("-3"))
	rejectionPath := s.getRejectionPath()
	s.clockOffset += time.Minute

	s.postCapture(s.Weigh, "TL-1", 0, func(edit *model.Capture) { edit.OriginalTransactionID = &original.ID })

	s.openPage("/rejected").expectText("Nothing to review")
	s.admin.get(rejectionPath).expectText("The phone sent it again").expectText("Gross weight -3")
}

func TestEditOfARecordedTransactionSaysWhyItCannotBeResubmitted(t *testing.T) {
	s := newRecordSite(t)
	original := s.postCapture(s.Weigh, "TL-1", 0)

	s.postCapture(s.Weigh, "TL-2", 0, func(edit *model.Capture) { edit.OriginalTransactionID = &original.ID })

	s.admin.get(s.getRejectionPath()).expectText("It would count twice")
}

func TestDismissedTransactionStaysReadableAndIsAudited(t *testing.T) {
	s := newRecordSite(t)
	s.postCapture(s.Weigh, "TL-1", 0, fixture.WithGross("-3"))

	s.admin.post(s.getRejectionPath()+"/dismiss", nil).followRedirect().expectText("Nothing to review")

	s.openPage("/rejected?status=dismissed").expectText("TL-1")
	s.openPage("/audit-log").expectText("Dismissed the rejected transaction of TL-1")
}
