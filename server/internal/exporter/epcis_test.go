package exporter_test

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"

	"lodeline/internal/exporter"
	"lodeline/internal/fixture"
	"lodeline/internal/model"
)

type quantityElement struct {
	EPCClass string
	Quantity float64
	UOM      string
}

type event struct {
	Type, EventID, EventTimeZoneOffset, BizStep         string
	QuantityList, InputQuantityList, OutputQuantityList []quantityElement
	ErrorDeclaration                                    *struct {
		Reason             string
		CorrectiveEventIDs []string
	}
}

func (e *exportTest) exportEvents(expectedCount int) []event {
	e.t.Helper()
	var document struct{ EPCISBody struct{ EventList []event } }
	if err := json.Unmarshal(e.exportTransactions(exporter.FormatEPCIS), &document); err != nil {
		e.t.Fatal(err)
	}
	if events := document.EPCISBody.EventList; len(events) != expectedCount {
		e.t.Fatalf("events = %+v, expected %d", events, expectedCount)
	}
	return document.EPCISBody.EventList
}

func TestEPCISDocumentWithoutTransactionsIsValidJSON(t *testing.T) {
	newExportTest(t).exportEvents(0)
}

func TestEPCISBusinessStepFollowsTheKind(t *testing.T) {
	e := newExportTest(t)
	e.postCapture(e.LoadOut, "TL-1", 0)
	e.postCapture(e.Weigh, "TL-1", 1)
	e.postCapture(e.Receive, "TL-1", 2)

	events := e.exportEvents(3)

	actual := []string{events[0].BizStep, events[1].BizStep, events[2].BizStep}
	if diff := cmp.Diff([]string{"shipping", "sensor_reporting", "receiving"}, actual); diff != "" {
		t.Error(diff)
	}
}

func TestEPCISQuantityHasItsUnitCode(t *testing.T) {
	e := newExportTest(t)
	e.postCapture(e.Weigh, "BIN-1", 0, fixture.WithGross("850.5"))

	expected := []quantityElement{{"urn:lodeline:" + e.ID.String() + ":unit:BIN-1", 850.5, "KGM"}}
	if diff := cmp.Diff(expected, e.exportEvents(1)[0].QuantityList); diff != "" {
		t.Error(diff)
	}
}

func TestEPCISSplitTransformsTheStockpileIntoTheUnit(t *testing.T) {
	e := newExportTest(t)
	e.postCapture(e.Withdraw, "TL-1", 0)

	split := e.exportEvents(1)[0]

	if split.Type != "TransformationEvent" || !strings.HasSuffix(split.InputQuantityList[0].EPCClass, ":SP-1") ||
		!strings.HasSuffix(split.OutputQuantityList[0].EPCClass, ":TL-1") {
		t.Errorf("event = %+v", split)
	}
}

func TestEPCISAmendmentDeclaresTheErrorAndAddsACorrectiveEvent(t *testing.T) {
	e := newExportTest(t)
	e.correctCapture(e.postCapture(e.Weigh, "TL-1", 0), model.Values{"gross": json.Number("21.5")})

	events := e.exportEvents(3)

	original, declaration, corrective := events[0], events[1], events[2]
	if declaration.EventID != original.EventID || declaration.ErrorDeclaration.Reason != "incorrect_data" ||
		declaration.ErrorDeclaration.CorrectiveEventIDs[0] != corrective.EventID {
		t.Errorf("declaration = %+v", declaration)
	}
	if original.QuantityList[0].Quantity != 20 || corrective.QuantityList[0].Quantity != 21.5 {
		t.Errorf("original = %+v, corrective = %+v", original, corrective)
	}
}

func TestEPCISVoidDeclaresThatTheEventDidNotOccur(t *testing.T) {
	e := newExportTest(t)
	e.correctCapture(e.postCapture(e.Weigh, "TL-1", 0), nil)

	if declaration := e.exportEvents(2)[1].ErrorDeclaration; declaration.Reason != "did_not_occur" {
		t.Errorf("declaration = %+v", declaration)
	}
}
