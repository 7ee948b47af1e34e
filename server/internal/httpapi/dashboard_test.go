package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"lodeline/internal/apitest"
	"lodeline/internal/display"
	"lodeline/internal/fixture"
	"lodeline/internal/model"
)

// dashboardPath covers the local date of fixture.StartTime.
const dashboardPath = "/dashboard?from=2026-06-01&to=2026-06-01"

func getDashboard(reader session) model.Dashboard {
	return apitest.Decode[model.Dashboard](reader.Get(dashboardPath))
}

func (h *recordsHarness) listQuantities(reader session) (totals []string) {
	labels := display.Labels{h.Configuration}
	for _, total := range getDashboard(reader).QuantityByLocation {
		totals = append(totals, fmt.Sprintf("%s, %s: %s %s",
			labels.GetLocationName(total.LocationID), labels.GetTxTypeName(total.TxTypeID), total.Quantity, total.QuantityUnit))
	}
	return totals
}

func TestDashboardNeverAddsTheWeighingsOfOneTruck(t *testing.T) {
	h := newRecordsHarness(t)
	h.postCapture(h.LoadOut, "TL-1", 0, fixture.WithGross("20"), fixture.WithLocation(h.Landfill))
	h.postCapture(h.Weigh, "TL-1", 1, fixture.WithGross("21.5"))
	h.postCapture(h.Receive, "TL-1", 2, fixture.WithGross("21.4"))

	expectEqual(t, "quantities", h.listQuantities(h.supervisor),
		[]string{"Landfill, Weigh: 21.5 t", "Landfill, Receive: 21.4 t", "Landfill, Load out: 20 t"})
}

func TestDashboardDoesNotCountAStockpileAsANewUnit(t *testing.T) {
	h := newRecordsHarness(t)
	h.postCapture(h.Deposit, "TL-1", 0)

	expectEqual(t, "units", getDashboard(h.supervisor).UnitsByStatus, []model.StatusCount{{Status: fixture.StatusStockpiled, UnitCount: 1}})
}

func TestDashboardAddsKilogramsToTonnesAndKeepsVolumeApart(t *testing.T) {
	h := newRecordsHarness(t, func(project *fixture.Project) { project.Stockpile.QuantityUnit = model.CubicMeters })
	h.postCapture(h.Weigh, "TL-1", 0, fixture.WithGross("20"))
	h.postCapture(h.Weigh, "BIN-1", 0, fixture.WithGross("40.125"))
	h.postCapture(h.Weigh, "SP-1", 0, fixture.WithGross("7"))

	expectEqual(t, "quantities", h.listQuantities(h.supervisor), []string{"Landfill, Weigh: 20.040125 t", "Landfill, Weigh: 7 m3"})
}

func TestDashboardCountsByTheProjectsLocalDate(t *testing.T) {
	h := newRecordsHarness(t)
	// 23:30 on 31 May and 00:30 on 1 June in Toronto are both on 1 June in UTC.
	h.postCapture(h.Weigh, "TL-1", -8.5)
	h.postCapture(h.Weigh, "TL-2", -7.5)

	expectEqual(t, "days", getDashboard(h.supervisor).TransactionsPerDay, []model.DailyCount{{Date: "2026-06-01", TransactionCount: 1}})
}

func TestDashboardCountsAUnitOnceUnderItsCurrentStatus(t *testing.T) {
	h := newRecordsHarness(t)
	h.postCapture(h.LoadOut, "TL-1", 0)
	h.postCapture(h.Receive, "TL-1", 1)

	expectEqual(t, "statuses", getDashboard(h.supervisor).UnitsByStatus, []model.StatusCount{{Status: fixture.StatusReceived, UnitCount: 1}})
}

func TestDashboardLeavesOutClearedAnomalies(t *testing.T) {
	h := newRecordsHarness(t)
	h.postCapture(h.Receive, "TL-1", 1)
	h.postCapture(h.LoadOut, "TL-1", 0)

	expectEqual(t, "anomalies", getDashboard(h.supervisor).AnomaliesByRule, []model.RuleCount{})
}

func TestDashboardCountsASystemAnomalyWithoutARule(t *testing.T) {
	h := newRecordsHarness(t)
	h.postCapture(h.LoadOut, "TL-1", 0, func(capture *model.Capture) { capture.GPSMocked = true })

	expectEqual(t, "anomalies", getDashboard(h.supervisor).AnomaliesByRule, []model.RuleCount{{Kind: model.KindGPSMocked, AnomalyCount: 1}})
}

func TestDashboardOfASupervisorCoversOnlyTheirLocations(t *testing.T) {
	h := newRecordsHarness(t)
	h.postCapture(h.LoadOut, "TL-1", 0, fixture.WithDistantFix())

	expectEqual(t, "dashboard", getDashboard(h.signInAt(model.RoleSupervisor, h.Yard)), model.Dashboard{
		UnitsByStatus: []model.StatusCount{}, TransactionsPerDay: []model.DailyCount{},
		AnomaliesByRule: []model.RuleCount{}, QuantityByLocation: []model.LocationQuantity{},
	})
}

func TestDashboardRefusesAReversedRange(t *testing.T) {
	newRecordsHarness(t).supervisor.Get("/dashboard?from=2026-06-02&to=2026-06-01").ExpectError(http.StatusUnprocessableEntity, "invalidDateRange")
}
