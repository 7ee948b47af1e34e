package httpapi_test

import (
	"fmt"
	"math"
	"net/http"
	"testing"
	"time"

	"lodeline/api"
	"lodeline/internal/apitest"
	"lodeline/internal/fixture"
	"lodeline/internal/model"
	"lodeline/internal/store"
)

func listAnomalyUnitIDs(reader session, query string) (unitIDs []string) {
	for _, anomaly := range listItems[model.Anomaly](reader, "/anomalies?"+query) {
		unitIDs = append(unitIDs, anomaly.UnitID)
	}
	return unitIDs
}

func countOpenAnomalies(reader session) int {
	return apitest.Decode[api.AnomalyCount](reader.Get("/anomalies/count")).OpenCount
}

func getAnomalyDetail(reader session, anomaly model.Anomaly) model.AnomalyDetail {
	return apitest.Decode[model.AnomalyDetail](reader.Get("/anomalies/" + anomaly.ID.String()))
}

// openGeofenceAnomalies opens count anomalies of one group and returns the latest.
func (h *recordsHarness) openGeofenceAnomalies(count int) model.Anomaly {
	h.t.Helper()
	for number := 1; number <= count; number++ {
		h.postCapture(h.LoadOut, fmt.Sprintf("TL-%d", number), float64(number)/100, fixture.WithDistantFix())
	}
	return listItems[model.Anomaly](h.supervisor, "/anomalies")[0]
}

// openOverdueAnomaly dispatches a unit from Pit to Landfill and lets 26 hours pass.
func (h *recordsHarness) openOverdueAnomaly() model.Anomaly {
	h.t.Helper()
	h.advanceClock(14 * time.Hour)
	h.postCapture(h.LoadOut, "TL-99", 0, fixture.WithDestination(h.Landfill))
	if err := h.Ingest.FlagOverdueUnits(h.t.Context()); err != nil {
		h.t.Fatal(err)
	}
	return apitest.Decode[model.Chain](h.supervisor.Get("/units/TL-99/chain")).Anomalies[0]
}

func TestAcceptanceCheck6CaptureTwoKilometersAwayOpensAnAnomalyForTheSupervisor(t *testing.T) {
	h := newRecordsHarness(t)
	h.postCapture(h.LoadOut, "TL-1", 0, fixture.WithDistantFix())

	anomalies := listItems[model.Anomaly](h.signInAt(model.RoleSupervisor, h.Pit), "/anomalies?status=open")

	if len(anomalies) != 1 {
		t.Fatalf("anomalies = %+v, expected one", anomalies)
	}
	expectEqual(t, "kind", anomalies[0].Kind, model.KindGeofence)
	expectEqual(t, "severity", anomalies[0].Severity, model.SeverityWarn)
	expectEqual(t, "distance in km", math.Round(*anomalies[0].Measurement.DistanceM/1000), 2)
}

func TestOperatorGetsNoSupervisionData(t *testing.T) {
	h := newRecordsHarness(t)
	anomaly := h.openGeofenceAnomalies(1)

	for _, path := range []string{"/anomalies", "/anomalies/count", "/anomalies/" + anomaly.ID.String(), dashboardPath, "/units-in-transit"} {
		h.operator.Get(path).ExpectError(http.StatusForbidden, "forbidden")
	}
}

func TestAnomalyOfAnotherLocationIsHidden(t *testing.T) {
	h := newRecordsHarness(t)
	anomaly := h.openGeofenceAnomalies(1)
	supervisor := h.signInAt(model.RoleSupervisor, h.Landfill)

	expectEqual(t, "list", listAnomalyUnitIDs(supervisor, "location="+h.Pit.ID.String()), nil)
	expectEqual(t, "count", countOpenAnomalies(supervisor), 0)
	supervisor.Get("/anomalies/"+anomaly.ID.String()).ExpectError(http.StatusNotFound, "notFound")
}

func TestAnomalyAboutAMovementShowsAtBothEnds(t *testing.T) {
	h := newRecordsHarness(t)
	h.openOverdueAnomaly()
	h.postCapture(h.LoadOut, "TL-2", 1, fixture.WithDestination(h.Landfill))
	h.postCapture(h.Receive, "TL-2", 2, fixture.WithGross("15"))

	for _, location := range []*model.Location{h.Pit, h.Landfill} {
		expectEqual(t, location.Name, listAnomalyUnitIDs(h.signInAt(model.RoleSupervisor, location), "status=open"), []string{"TL-2", "TL-99"})
	}
}

func TestAnomalyFilters(t *testing.T) {
	h := newRecordsHarness(t)
	h.openGeofenceAnomalies(1)
	h.postCapture(h.Receive, "TL-2", 2)
	h.postCapture(h.Receive, "TL-3", 3)
	h.postCapture(h.LoadOut, "TL-3", 2.5)

	for query, expected := range map[string][]string{
		"":                              {"TL-3", "TL-2", "TL-1"},
		"status=open":                   {"TL-2", "TL-1"},
		"status=resolved":               {"TL-3"},
		"severity=warn":                 {"TL-1"},
		"location=" + h.Pit.ID.String(): {"TL-1"},
	} {
		expectEqual(t, query, listAnomalyUnitIDs(h.supervisor, query), expected)
	}
}

func TestUnknownAnomalyStatusIsRefused(t *testing.T) {
	newRecordsHarness(t).supervisor.Get("/anomalies?status=closed").ExpectError(http.StatusUnprocessableEntity, "invalidFilter")
}

func TestAnomalyListContinuesAtItsCursor(t *testing.T) {
	h := newRecordsHarness(t)
	h.openGeofenceAnomalies(store.PageSize + 1)

	cursor := apitest.Decode[model.Page[model.Anomaly]](h.supervisor.Get("/anomalies")).NextCursor

	expectEqual(t, "second page", listAnomalyUnitIDs(h.supervisor, "cursor="+*cursor), []string{"TL-1"})
}

func TestGroupedListHasOneItemPerKindDeviceAndDay(t *testing.T) {
	h := newRecordsHarness(t)
	h.openGeofenceAnomalies(3)
	h.postCapture(h.Receive, "TL-4", 1)
	h.postCapture(h.Weigh, "TL-5", -24, fixture.WithDistantFix())
	h.operator = h.signInAt(model.RoleOperator)
	h.postCapture(h.Weigh, "TL-6", 1, fixture.WithDistantFix())

	countByUnit := map[string]int{}
	for _, anomaly := range listItems[model.Anomaly](h.supervisor, "/anomalies?grouped=true") {
		countByUnit[anomaly.UnitID] = anomaly.GroupCount
	}

	expectEqual(t, "groups", countByUnit, map[string]int{"TL-3": 3, "TL-4": 1, "TL-5": 1, "TL-6": 1})
}

func TestGroupedListShowsTheLatestMemberThatMatchesTheFilter(t *testing.T) {
	h := newRecordsHarness(t)
	reviewAnomaly(h.supervisor, h.openGeofenceAnomalies(3), model.AnomalyResolved, "Known").ExpectStatus(http.StatusOK)

	anomalies := listItems[model.Anomaly](h.supervisor, "/anomalies?grouped=true&status=open")

	if len(anomalies) != 1 || anomalies[0].UnitID != "TL-2" || anomalies[0].GroupCount != 2 {
		t.Errorf("anomalies = %+v, expected TL-2 for a group of 2", anomalies)
	}
}

func TestAnomalyWaitingForAnotherDeviceStaysOutOfTheCountFor72Hours(t *testing.T) {
	h := newRecordsHarness(t)
	h.postCapture(h.Receive, "TL-1", 1, fixture.WithPrevious(h.NewCapture(h.LoadOut, "TL-1", fixture.StartTime)))

	h.advanceClock(71 * time.Hour)
	expectEqual(t, "is waiting", listItems[model.Anomaly](h.supervisor, "/anomalies")[0].IsWaitingForSync, true)
	expectEqual(t, "count after 71 hours", countOpenAnomalies(h.supervisor), 0)
	h.advanceClock(2 * time.Hour)
	expectEqual(t, "count after 73 hours", countOpenAnomalies(h.supervisor), 1)
}

func TestOverdueAnomalyHasTheLastSyncOfTheDeviceThatCapturesAtTheDestination(t *testing.T) {
	h := newRecordsHarness(t)
	h.signInAt(model.RoleOperator).Post("/transactions", h.NewCapture(h.Weigh, "TL-1", fixture.StartTime)).ExpectStatus(http.StatusOK)

	lastSyncAt := getAnomalyDetail(h.supervisor, h.openOverdueAnomaly()).DestinationLastSyncAt

	expectEqual(t, "last sync", lastSyncAt.Round(time.Hour), fixture.AddHours(12))
}

func TestOverdueAnomalyHasTheLastSyncOfAnAssignedOperatorBeforeTheFirstCaptureThere(t *testing.T) {
	h := newRecordsHarness(t)
	h.signInAt(model.RoleOperator, h.Landfill)

	lastSyncAt := getAnomalyDetail(h.supervisor, h.openOverdueAnomaly()).DestinationLastSyncAt

	expectEqual(t, "last sync", lastSyncAt.Round(time.Hour), fixture.AddHours(12))
}

func TestOverdueAnomalyHasNoLastSyncWithoutADeviceAtTheDestination(t *testing.T) {
	h := newRecordsHarness(t)

	expectEqual(t, "last sync", getAnomalyDetail(h.supervisor, h.openOverdueAnomaly()).DestinationLastSyncAt, nil)
}

func TestBlankFiltersListEveryAnomaly(t *testing.T) {
	h := newRecordsHarness(t)
	h.openGeofenceAnomalies(1)

	unitIDs := listAnomalyUnitIDs(h.supervisor, "project=&location&severity=&status&cursor=")

	expectEqual(t, "unit IDs", unitIDs, []string{"TL-1"})
}
