package ingest_test

import (
	"fmt"
	"testing"

	"lodeline/internal/fixture"
	"lodeline/internal/model"
	"lodeline/internal/testdb"
)

func TestAnExceptionShowsItsReasonOnTheAnomaly(t *testing.T) {
	h := newHarness(t)
	receive := h.NewCapture(h.Receive, "TL-1", fixture.AddHours(1))
	receive.OverrideReason = "Paper ticket only"

	anomaly := getOnly(t, h.Post(receive)[0].Anomalies)

	assertEqual(t, "Paper ticket only", anomaly.OverrideReason)
}

func TestAnAnomalyStopsWaitingWhenItsPredecessorArrivesAndItStillHolds(t *testing.T) {
	h := newHarness(t)
	weigh := h.NewCapture(h.Weigh, "TL-1", fixture.StartTime)
	results := h.Post(h.NewCapture(h.Receive, "TL-1", fixture.AddHours(1), fixture.WithPrevious(weigh)))
	assertEqual(t, true, getOnly(t, results[0].Anomalies).IsWaitingForSync)

	h.Post(weigh)

	assertEqual(t, nil, getOnly(t, h.listUnclearedAnomalies()).WaitingUntil)
}

func TestAReopenedAnomalyKeepsTheReviewersStatusAndComment(t *testing.T) {
	h := newHarness(t)
	trip := h.buildTrip("TL-1", 0)
	anomalyID := getOnly(t, h.Post(trip[1])[0].Anomalies).ID
	_, err := testdb.Connect(t).Exec(
		"UPDATE anomalies SET status = 'acknowledged', comment = 'Called the pit' WHERE tenant_id = ?", h.TenantID)
	assertNoError(t, err)

	h.Post(trip[0])
	h.voidTransaction(trip[0])

	anomaly := getOnly(t, h.listUnclearedAnomalies())
	assertEqual(t, []any{model.AnomalyAcknowledged, new("Called the pit")}, []any{anomaly.Status, anomaly.Comment})
	assertEqual(t, []model.AnomalyAction{model.ActionOpened, model.ActionCleared, model.ActionReopened}, h.listHistory(anomalyID))
}

// postOverdueLoadOut posts a Load out in time, then runs the overdue job 25 hours after it.
func (h harness) postOverdueLoadOut() {
	h.t.Helper()
	h.Post(h.buildLoadOut(fixture.WithDestination(h.Landfill)))
	h.SetNow(fixture.AddHours(25))
	h.FlagOverdueUnits()
}

func TestTheOverdueJobFlagsNothingAtTheLimit(t *testing.T) {
	h := newHarness(t)
	h.Post(h.buildLoadOut())
	h.SetNow(fixture.AddHours(24))

	h.FlagOverdueUnits()

	h.assertKinds()
}

func TestTheOverdueJobOpensAnAnomalyOnce(t *testing.T) {
	h := newHarness(t)
	h.postOverdueLoadOut()

	h.SetNow(fixture.AddHours(30))
	h.FlagOverdueUnits()

	anomaly := getOnly(t, h.listAnomalies())
	assertEqual(t, model.SeverityServerFlag, anomaly.Severity)
	assertEqual(t, []model.AnomalyAction{model.ActionOpened}, h.listHistory(anomaly.ID))
	h.assertConsistent()
}

func TestTheOverdueJobCatchesUpOnMoreThanOneBatch(t *testing.T) {
	h := newHarness(t)
	var captures []model.Capture
	for number := range 250 {
		captures = append(captures, h.NewCapture(h.LoadOut, fmt.Sprint("TL-", number), fixture.StartTime))
	}
	h.Post(captures...)
	h.SetNow(fixture.AddHours(30 * 24))

	h.FlagOverdueUnits()

	assertEqual(t, 250, len(h.listUnclearedAnomalies()))
}

func TestAnOverdueAnomalyClearsWhenTheArrivalWasOnlySyncedLate(t *testing.T) {
	h := newHarness(t)
	h.postOverdueLoadOut()

	h.Post(h.NewCapture(h.Receive, "TL-1", fixture.AddHours(3)))

	assertEqual(t, true, getOnly(t, h.listAnomalies()).IsCleared)
	h.assertConsistent()
}

func TestAnOverdueAnomalyStaysOpenAfterALateArrivalAndStatesTheDuration(t *testing.T) {
	h := newHarness(t)
	h.postOverdueLoadOut()
	h.SetNow(fixture.AddHours(31))

	h.Post(h.NewCapture(h.Receive, "TL-1", fixture.AddHours(30)))

	assertEqual(t, model.Measurement{Hours: new(30.0), MaxHours: 24, HasArrived: new(true), DestinationLocationID: &h.Landfill.ID},
		getOnly(t, h.listUnclearedAnomalies()).Measurement)
}

func TestAnOpenOverdueAnomalyCountsItsHoursUntilTheTimeOfReading(t *testing.T) {
	h := newHarness(t)
	h.postOverdueLoadOut()
	anomaly := getOnly(t, h.listAnomalies())

	anomaly.Refresh(fixture.AddHours(40.5))

	assertEqual(t, new(40.5), anomaly.Measurement.Hours)
}
