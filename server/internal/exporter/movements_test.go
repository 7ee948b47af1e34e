package exporter_test

import (
	"testing"

	"lodeline/internal/exporter"
	"lodeline/internal/fixture"
	"lodeline/internal/model"
)

func (e *exportTest) exportMovements() []byte {
	e.t.Helper()
	return e.readFile(e.exporter.ExportMovements(e.t.Context(), e.scope, firstDay, exporter.FormatCSV))
}

func TestMovementComparesDispatchAndArrival(t *testing.T) {
	e := newExportTest(t)
	e.postCapture(e.LoadOut, "TL-1", 0, fixture.WithValue("plate", "L52 4107"))
	e.postCapture(e.Weigh, "TL-1", 1, fixture.WithGross("21.5"))
	e.postCapture(e.Receive, "TL-1", 2, fixture.WithGross("19.5"))

	content := e.exportMovements()

	for title, expected := range map[string]string{
		"Origin": "North pit", "Arrived at": "Landfill", "Plate": "L52 4107",
		"Departure time": "2026-06-01 08:00:00", "Arrival time": "2026-06-01 10:00:00",
		"Dispatched quantity": "20", "Received quantity": "19.5", "Difference": "-0.5", "Difference (%)": "-2.5",
	} {
		e.expectColumn(content, title, expected)
	}
}

func TestMovementIncludesAnArrivalAfterTheRange(t *testing.T) {
	e := newExportTest(t)
	e.SetNow(fixture.AddHours(48))
	e.postCapture(e.LoadOut, "TL-1", 15)
	e.postCapture(e.Receive, "TL-1", 17)

	e.expectColumn(e.exportMovements(), "Arrival time", "2026-06-02 01:00:00")
}

func TestReusableUnitHasOneRowPerDispatchInTheRange(t *testing.T) {
	e := newExportTest(t)
	for _, hours := range []float64{-24, 0, 4} {
		e.postCapture(e.LoadOut, "BIN-1", hours)
		e.postCapture(e.Receive, "BIN-1", hours+1)
	}

	e.expectColumn(e.exportMovements(), "Departure time", "2026-06-01 08:00:00", "2026-06-01 12:00:00")
}

func TestLoadWithoutArrivalIsListed(t *testing.T) {
	e := newExportTest(t)
	e.postCapture(e.LoadOut, "TL-1", 0)

	e.expectColumn(e.exportMovements(), "Outcome", "Not arrived")
}

func TestRefusedLoadHasNoReceivedQuantity(t *testing.T) {
	e := newExportTest(t)
	e.postCapture(e.LoadOut, "TL-1", 0)
	e.postCapture(e.Refuse, "TL-1", 1)

	e.expectColumn(e.exportMovements(), "Received quantity", "")
}

func TestMovementIsListedOnlyAtItsEnds(t *testing.T) {
	e := newExportTest(t)
	e.postCapture(e.LoadOut, "TL-1", 0, fixture.WithDestination(e.Landfill))
	e.postCapture(e.LoadOut, "TL-2", 1, fixture.WithDestination(e.Yard))
	e.postCapture(e.LoadOut, "TL-3", 2)
	e.postCapture(e.Receive, "TL-3", 3)
	e.scope = e.CreateScope(model.RoleSupervisor, e.Landfill)

	e.expectColumn(e.exportMovements(), "Unit ID", "TL-1", "TL-3")
}
