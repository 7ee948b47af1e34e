package rules_test

import (
	"encoding/json"
	"errors"
	"strings"
	"testing"
	"time"

	"lodeline/internal/fixture"
	"lodeline/internal/model"
	"lodeline/internal/rules"
)

// captureEdit changes a valid Load out, or its project.
type captureEdit func(p *fixture.Project, capture *model.Capture)

func getErrorCode(edit captureEdit, isLateEntry bool) string {
	p := fixture.NewProject()
	capture := p.NewCapture(p.LoadOut, "TL-1", fixture.StartTime)
	edit(p, &capture)
	err := rules.NormalizeCapture(&capture)
	if err == nil {
		err = rules.ValidateCapture(p.Configuration, &capture, isLateEntry)
	}
	if cause, ok := errors.AsType[*model.Error](err); ok {
		return cause.Code
	}
	return ""
}

func setValue(key string, value any) captureEdit {
	return func(_ *fixture.Project, capture *model.Capture) { capture.Values[key] = value }
}

func setSignature(signerName string, coordinates ...any) captureEdit {
	return setValue("signature", map[string]any{"signerName": signerName, "strokes": []any{coordinates}})
}

func mergeInto(stockpileUnitID *string) captureEdit {
	return func(p *fixture.Project, capture *model.Capture) {
		capture.TxTypeID, capture.StockpileUnitID = p.Deposit.ID, stockpileUnitID
	}
}

func assertErrorCode(t *testing.T, expectedCode string, edits map[string]captureEdit) {
	t.Helper()
	for name, edit := range edits {
		t.Run(name, func(t *testing.T) {
			if code := getErrorCode(edit, false); code != expectedCode {
				t.Errorf("got code %q, expected %q", code, expectedCode)
			}
		})
	}
}

func TestValidCapturesAreAccepted(t *testing.T) {
	assertErrorCode(t, "", map[string]captureEdit{
		"zero in a required number":  setValue("gross", json.Number("0")),
		"false in a yes/no field":    setValue("isCovered", false),
		"blank optional value":       setValue("tare", " "),
		"null optional value":        setValue("tare", nil),
		"longest text":               setValue("plate", strings.Repeat("é", model.MaxTextLength)),
		"signature":                  setSignature("Luc Roy", 0, 0, 1000, 400),
		"merge into a lower-case ID": mergeInto(new("sp-1")),
		"inactive type and location": func(p *fixture.Project, _ *model.Capture) { p.LoadOut.Active, p.Pit.Active = false, false },
	})
}

func TestMalformedCapturesAreRefused(t *testing.T) {
	photoID := model.NewID()
	assertErrorCode(t, rules.CodeMalformed, map[string]captureEdit{
		"no id":      func(_ *fixture.Project, c *model.Capture) { c.ID = model.ID{} },
		"no version": func(_ *fixture.Project, c *model.Capture) { c.ConfigVersion = 0 },
		"no values":  func(_ *fixture.Project, c *model.Capture) { c.Values = nil },
		"no time":    func(_ *fixture.Project, c *model.Capture) { c.CapturedAt.Time = time.Time{} },
		"offset of 24 h": func(_ *fixture.Project, c *model.Capture) {
			c.CapturedAt.Time = c.CapturedAt.In(time.FixedZone("", 24*3600))
		},
		"lat without lng":   func(_ *fixture.Project, c *model.Capture) { c.Lng = nil },
		"lat beyond a pole": func(_ *fixture.Project, c *model.Capture) { c.Lat = new(90.1) },
		"negative accuracy": func(_ *fixture.Project, c *model.Capture) { c.GPSAccuracyM = new(-1.0) },
		"repeated photo":    func(_ *fixture.Project, c *model.Capture) { c.PhotoIDs = []model.ID{photoID, photoID} },
		"long exception":    func(_ *fixture.Project, c *model.Capture) { c.OverrideReason = strings.Repeat("a", 2001) },
	})
}

func TestValuesThatTheFormWouldRefuseAreRefused(t *testing.T) {
	assertErrorCode(t, rules.CodeInvalidValue, map[string]captureEdit{
		"blank required field":        setValue("gross", ""),
		"number as text":              setValue("gross", "20"),
		"number below the minimum":    setValue("gross", json.Number("-1")),
		"four decimals":               setValue("gross", json.Number("1.2345")),
		"huge exponent":               setValue("gross", json.Number("1e999999999")),
		"unknown key":                 setValue("color", "red"),
		"text that is too long":       setValue("plate", strings.Repeat("a", model.MaxTextLength+1)),
		"text that is not UTF-8":      setValue("plate", "\xff"),
		"unlisted option":             setValue("soilClass", "Z"),
		"text in a yes/no field":      setValue("isCovered", "yes"),
		"signature without a name":    setSignature(" ", 1, 1),
		"signature without a point":   setSignature("Luc Roy"),
		"signature outside its box":   setSignature("Luc Roy", 1, 401),
		"signature with half a point": setSignature("Luc Roy", 1, 1, 1),
		"number above the maximum": func(p *fixture.Project, _ *model.Capture) {
			p.LoadOut.Fields[0].Max = p.LoadOut.Fields[0].Min
		},
		"merge without a quantity": func(p *fixture.Project, c *model.Capture) {
			mergeInto(new("SP-1"))(p, c)
			p.Deposit.Fields[0].Required, c.Values = false, model.Values{}
		},
		"refusal without a reason": func(p *fixture.Project, c *model.Capture) { c.TxTypeID = p.Refuse.ID },
	})
}

func TestWrongDestinationsAreRefused(t *testing.T) {
	assertErrorCode(t, rules.CodeInvalidDestination, map[string]captureEdit{
		"absent but required": func(p *fixture.Project, _ *model.Capture) { p.LoadOut.DestinationMode = model.DestinationRequired },
		"unknown":             func(_ *fixture.Project, c *model.Capture) { c.DestinationLocationID = new(model.NewID()) },
		"not on a dispatch": func(p *fixture.Project, c *model.Capture) {
			c.TxTypeID, c.DestinationLocationID = p.Weigh.ID, &p.Yard.ID
		},
	})
}

func TestWrongStockpilesAreRefused(t *testing.T) {
	assertErrorCode(t, rules.CodeInvalidStockpile, map[string]captureEdit{
		"absent":          mergeInto(nil),
		"not a stockpile": mergeInto(new("TL-2")),
		"on a dispatch":   func(_ *fixture.Project, c *model.Capture) { c.StockpileUnitID = new("SP-1") },
		"the unit itself": func(p *fixture.Project, c *model.Capture) {
			mergeInto(new("SP-1"))(p, c)
			c.UnitID, c.UnitTypeID = "SP-1", p.Stockpile.ID
		},
		"volume and mass": func(p *fixture.Project, c *model.Capture) {
			mergeInto(new("SP-1"))(p, c)
			p.Stockpile.QuantityUnit = model.CubicMeters
		},
	})
}

func TestEachOtherSchemaErrorHasItsOwnCode(t *testing.T) {
	for code, edit := range map[string]captureEdit{
		rules.CodeUnknownLocation:  func(_ *fixture.Project, c *model.Capture) { c.LocationID = model.NewID() },
		rules.CodeUnknownUnitType:  func(_ *fixture.Project, c *model.Capture) { c.UnitTypeID = model.NewID() },
		rules.CodeUnknownTxType:    func(_ *fixture.Project, c *model.Capture) { c.TxTypeID = model.NewID() },
		rules.CodeTypeNotAllowed:   func(p *fixture.Project, _ *model.Capture) { p.Pit.AllowedTxTypeIDs = nil },
		rules.CodeInvalidUnitID:    func(_ *fixture.Project, c *model.Capture) { c.UnitID = "XX-1" },
		rules.CodePhotoRequired:    func(p *fixture.Project, _ *model.Capture) { p.LoadOut.PhotoMin = 1 },
		rules.CodeNegativeQuantity: setValue("tare", json.Number("20.001")),
	} {
		assertErrorCode(t, code, map[string]captureEdit{code: edit})
	}
}

func TestALateEntryNeedsNeitherPhotoNorSignature(t *testing.T) {
	code := getErrorCode(func(p *fixture.Project, _ *model.Capture) {
		p.LoadOut.PhotoMin, p.LoadOut.FindField("signature").Required = 1, true
	}, true)

	if code != "" {
		t.Errorf("got code %q, expected none", code)
	}
}
