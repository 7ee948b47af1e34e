package projects_test

import (
	"encoding/json"
	"slices"
	"testing"
	"time"

	"lodeline/internal/fixture"
	"lodeline/internal/ingesttest"
	"lodeline/internal/model"
	"lodeline/internal/projects"
)

// fillRequiredFields returns values for a net weight of 20 t.
func fillRequiredFields(txType model.TxType) model.Values {
	weights := map[string]json.Number{"gross": "32", "tare": "12", "net": "20"}
	values := model.Values{}
	for _, field := range txType.Fields {
		switch {
		case field.Required && field.Kind == model.FieldNumber:
			values[field.Key] = weights[field.Key]
		case field.Required && field.Kind == model.FieldList:
			values[field.Key] = field.Options[0]
		case field.Required:
			values[field.Key] = "A1"
		}
	}
	return values
}

// newTemplateCapture returns a capture, at the project's only location, of the first type of kind.
func newTemplateCapture(c *model.Configuration, kind model.TxKind, unitID string, capturedAt time.Time) model.Capture {
	txType := c.TxTypes[slices.IndexFunc(c.TxTypes, func(txType model.TxType) bool { return txType.Kind == kind })]
	truckload := c.UnitTypes[slices.IndexFunc(c.UnitTypes, func(unitType model.UnitType) bool { return unitType.Name == "Truckload" })]
	location := c.Locations[0]
	capture := model.Capture{
		ID: model.NewID(), ProjectID: c.Project.ID, ConfigVersion: c.Project.ConfigVersion, LocationID: location.ID,
		UnitID: unitID, UnitTypeID: truckload.ID, TxTypeID: txType.ID, Values: fillRequiredFields(txType),
		CapturedAt: model.DeviceTime{Time: capturedAt}, Lat: &location.Lat, Lng: &location.Lng, GPSAccuracyM: new(5.0),
	}
	if kind == model.TxMerge || kind == model.TxSplit {
		formats, _ := projects.ListIDFormats(c.UnitTypes[len(c.UnitTypes)-1])
		capture.StockpileUnitID = &formats[0]
	}
	return capture
}

func TestOrdinaryChainRaisesNoAnomalyUnderAnyTemplate(t *testing.T) {
	steps := []struct {
		unitID string
		kind   model.TxKind
	}{
		{"TL-00001", model.TxDispatch}, {"TL-00001", model.TxMeasure}, {"TL-00001", model.TxReceive}, {"TL-00001", model.TxMerge},
		{"TL-1-0001", model.TxSplit}, {"TL-1-0001", model.TxDispatch}, {"TL-1-0001", model.TxReject},
		{"TL-1-0001", model.TxDispatch}, {"TL-1-0001", model.TxReceive}, {"TL-1-0001", model.TxTerminal},
	}
	for _, name := range projects.Templates.ListValues() {
		tenant := ingesttest.NewTenant(t)
		c := loadTemplate(t, name)
		c.Project.ID, c.TxTypes[0].PhotoMin = tenant.ID, 0
		c.Locations = []model.Location{{
			ID: model.NewID(), Name: "Plant", Kind: model.LocationTreatment, Lat: 45.5, Lng: -73.6, RadiusM: 200, Active: true,
			AllowedTxTypeIDs: projects.ListUsualTxTypeIDs(c, model.LocationTreatment),
		}}
		tenant.Configuration = c
		tenant.Publish()

		for index, step := range steps {
			results := tenant.Post(newTemplateCapture(c, step.kind, step.unitID, fixture.AddHours(float64(index))))

			if anomalies := results[0].Anomalies; len(anomalies) > 0 {
				t.Errorf("template %s, step %d: anomalies = %+v, expected none", name, index, anomalies)
			}
		}
	}
}
