package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"lodeline/api"
	"lodeline/internal/apitest"
	"lodeline/internal/model"
)

func reviewAnomaly(reviewer session, anomaly model.Anomaly, status model.AnomalyStatus, comment string) apitest.Response {
	return reviewer.Patch("/anomalies/"+anomaly.ID.String(), model.AnomalyReview{Status: status, Comment: comment})
}

func reviewGroup(reviewer session, member model.Anomaly, status model.AnomalyStatus) apitest.Response {
	return reviewer.Patch("/anomaly-groups/"+member.GroupKey.String(), model.AnomalyReview{Status: status, Comment: "The gate moved"})
}

func listHistory(reader session, anomaly model.Anomaly) (entries []string) {
	for _, event := range getAnomalyDetail(reader, anomaly).History {
		entry := string(event.Action)
		if event.UserName != nil {
			entry += " by " + *event.UserName + ": " + *event.Comment
		}
		entries = append(entries, entry)
	}
	return entries
}

func TestAcceptanceCheck10ResolvingNeedsAComment(t *testing.T) {
	h := newRecordsHarness(t)
	anomaly := h.openGeofenceAnomalies(1)

	reviewAnomaly(h.supervisor, anomaly, model.AnomalyResolved, " \n").ExpectError(http.StatusUnprocessableEntity, "commentRequired")
	expectEqual(t, "status without a comment", getAnomalyDetail(h.supervisor, anomaly).Anomaly.Status, model.AnomalyOpen)

	resolved := apitest.Decode[model.Anomaly](reviewAnomaly(h.supervisor, anomaly, model.AnomalyResolved, "Loaded at the far gate"))
	expectEqual(t, "status with a comment", resolved.Status, model.AnomalyResolved)
}

func TestReviewRefusesAnOverlongComment(t *testing.T) {
	h := newRecordsHarness(t)

	reviewAnomaly(h.supervisor, h.openGeofenceAnomalies(1), model.AnomalyResolved, strings.Repeat("é", model.MaxTextLength+1)).
		ExpectError(http.StatusUnprocessableEntity, "commentTooLong")
}

func TestReviewRefusesTheStatusOpen(t *testing.T) {
	h := newRecordsHarness(t)

	reviewAnomaly(h.supervisor, h.openGeofenceAnomalies(1), model.AnomalyOpen, "Again").ExpectError(http.StatusUnprocessableEntity, "invalidStatus")
}

func TestHistoryKeepsEveryReviewAndTheClearance(t *testing.T) {
	h := newRecordsHarness(t)
	h.postCapture(h.Receive, "TL-1", 1)
	anomaly := listItems[model.Anomaly](h.supervisor, "/anomalies")[0]
	reviewAnomaly(h.supervisor, anomaly, model.AnomalyAcknowledged, "Calling the pit").ExpectStatus(http.StatusOK)
	h.postCapture(h.LoadOut, "TL-1", 0)

	expectEqual(t, "history", listHistory(h.supervisor, anomaly), []string{"opened", "acknowledged by Ana Roy: Calling the pit", "cleared"})
}

func TestRepeatedReviewIsRecordedOnce(t *testing.T) {
	h := newRecordsHarness(t)
	anomaly := h.openGeofenceAnomalies(1)

	for range 2 {
		reviewAnomaly(h.supervisor, anomaly, model.AnomalyResolved, "Known").ExpectStatus(http.StatusOK)
	}

	expectEqual(t, "history", listHistory(h.supervisor, anomaly), []string{"opened", "resolved by Ana Roy: Known"})
}

func TestSupervisorCannotReviewAnomaliesOfAnotherLocation(t *testing.T) {
	h := newRecordsHarness(t)
	anomaly := h.openGeofenceAnomalies(1)
	outsider := h.signInAt(model.RoleSupervisor, h.Landfill)

	reviewAnomaly(outsider, anomaly, model.AnomalyResolved, "Known").ExpectError(http.StatusNotFound, "notFound")
	reviewGroup(outsider, anomaly, model.AnomalyResolved).ExpectError(http.StatusNotFound, "notFound")

	expectEqual(t, "open count", countOpenAnomalies(h.supervisor), 1)
}

func TestOneCommentResolvesAGroupAndNothingElse(t *testing.T) {
	h := newRecordsHarness(t)
	anomaly := h.openGeofenceAnomalies(3)
	h.postCapture(h.Receive, "TL-4", 1)

	result := apitest.Decode[api.AnomalyGroupResult](reviewGroup(h.supervisor, anomaly, model.AnomalyResolved))

	expectEqual(t, "updated count", result.UpdatedCount, 3)
	expectEqual(t, "still open", listAnomalyUnitIDs(h.supervisor, "status=open"), []string{"TL-4"})
}

func TestAcknowledgingAGroupLeavesItsResolvedMembersResolved(t *testing.T) {
	h := newRecordsHarness(t)
	anomaly := h.openGeofenceAnomalies(2)
	reviewAnomaly(h.supervisor, anomaly, model.AnomalyResolved, "Known").ExpectStatus(http.StatusOK)

	reviewGroup(h.supervisor, anomaly, model.AnomalyAcknowledged).ExpectStatus(http.StatusOK)

	expectEqual(t, "resolved", listAnomalyUnitIDs(h.supervisor, "status=resolved"), []string{"TL-2"})
}

func TestRepeatedGroupReviewSucceedsWithoutAChange(t *testing.T) {
	h := newRecordsHarness(t)
	anomaly := h.openGeofenceAnomalies(1)
	reviewGroup(h.supervisor, anomaly, model.AnomalyResolved).ExpectStatus(http.StatusOK)

	result := apitest.Decode[api.AnomalyGroupResult](reviewGroup(h.supervisor, anomaly, model.AnomalyResolved))

	expectEqual(t, "updated count", result.UpdatedCount, 0)
}
