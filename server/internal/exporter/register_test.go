package exporter_test

import (
	"encoding/json"
	"errors"
	"slices"
	"testing"

	"lodeline/internal/exporter"
	"lodeline/internal/fixture"
	"lodeline/internal/model"
)

func TestRegisterHasAColumnPerField(t *testing.T) {
	e := newExportTest(t)
	e.postCapture(e.LoadOut, "TL-1", 0, fixture.WithValue("plate", "L52 4107"), fixture.WithValue("isCovered", false))
	e.postCapture(e.Receive, "TL-1", 1, fixture.WithValue("signature", fixture.NewSignature("R. Bouchard")))

	content := e.exportTransactions(exporter.FormatCSV)

	e.expectColumn(content, "Plate", "L52 4107", "")
	e.expectColumn(content, "Covered", "No", "")
	e.expectColumn(content, "Driver's signature", "", "R. Bouchard")
}

func TestRegisterWritesNumbersWithoutSeparators(t *testing.T) {
	e := newExportTest(t)
	e.postCapture(e.Weigh, "BIN-1", 0, fixture.WithGross("12345.678"))

	e.expectColumn(e.exportTransactions(exporter.FormatCSV), "Quantity", "12345.678")
}

func TestRegisterSelectsAndShowsLocalTimes(t *testing.T) {
	e := newExportTest(t)
	e.SetNow(fixture.AddHours(48))
	e.postCapture(e.Weigh, "TL-1", -8.5)
	e.postCapture(e.Weigh, "TL-2", 15.5)
	e.postCapture(e.Weigh, "TL-3", 16)

	e.expectColumn(e.exportTransactions(exporter.FormatCSV), "Time", "2026-06-01 23:30:00")
}

func TestRegisterKeepsTheValuesOfARemovedField(t *testing.T) {
	e := newExportTest(t)
	e.postCapture(e.Weigh, "TL-1", 0, fixture.WithValue("plate", "L52 4107"))
	e.Weigh.Fields = slices.DeleteFunc(e.Weigh.Fields, func(field model.Field) bool { return field.Key == "plate" })
	e.Publish()

	e.expectColumn(e.exportTransactions(exporter.FormatCSV), "Plate", "L52 4107")
}

func TestRegisterShowsCorrectedValues(t *testing.T) {
	e := newExportTest(t)
	e.correctCapture(e.postCapture(e.Weigh, "TL-1", 0), model.Values{"gross": json.Number("21.5")})

	content := e.exportTransactions(exporter.FormatCSV)

	e.expectColumn(content, "Quantity", "21.5")
	e.expectColumn(content, "Corrected", "Yes")
}

func TestVoidedRowHasNoQuantity(t *testing.T) {
	e := newExportTest(t)
	e.correctCapture(e.postCapture(e.Weigh, "TL-1", 0), nil)

	content := e.exportTransactions(exporter.FormatCSV)

	e.expectColumn(content, "Voided", "Yes")
	e.expectColumn(content, "Quantity", "")
}

func TestRegisterHoldsOnlyTheSupervisorsLocations(t *testing.T) {
	e := newExportTest(t)
	e.postCapture(e.LoadOut, "TL-1", 0)
	e.postCapture(e.Receive, "TL-1", 1)
	e.scope = e.CreateScope(model.RoleSupervisor, e.Landfill)

	e.expectColumn(e.exportTransactions(exporter.FormatCSV), "Location", "Landfill")
}

func TestOperatorCannotExport(t *testing.T) {
	e := newExportTest(t)

	_, err := e.exporter.ExportTransactions(t.Context(), e.Operator.User.Scope(), exporter.Request{Format: exporter.FormatCSV})

	if !errors.Is(err, model.ErrForbidden) {
		t.Errorf("error = %v, expected ErrForbidden", err)
	}
}

func TestUnknownFormatIsRefused(t *testing.T) {
	e := newExportTest(t)

	_, err := e.exporter.ExportTransactions(t.Context(), e.scope, exporter.Request{Format: "ods"})

	expectReason(t, err, `"ods"`)
}
