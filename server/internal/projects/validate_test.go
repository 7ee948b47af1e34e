package projects_test

import (
	"strings"
	"testing"

	"github.com/shopspring/decimal"

	"lodeline/internal/model"
	"lodeline/internal/projects"
)

func TestValidateNamesEachProblem(t *testing.T) {
	type configuration = *model.Configuration
	validLocation := model.Location{ID: model.NewID(), Name: "Pit", Kind: model.LocationExtraction, RadiusM: 200}
	addLocation := func(change func(*model.Location)) func(configuration) {
		return func(c configuration) {
			c.Locations = append(c.Locations, validLocation)
			change(&c.Locations[0])
		}
	}
	for expected, change := range map[string]func(configuration){
		"Project: the name is missing":        func(c configuration) { c.Project.Name = " " },
		"“Local” is not a time zone":          func(c configuration) { c.Project.TimeZone = "Local" },
		"“America/Gotham” is not a time zone": func(c configuration) { c.Project.TimeZone = "America/Gotham" },
		"needs an id":                                 func(c configuration) { c.Rules[0].ID = model.ID{} },
		"is used twice":                               func(c configuration) { c.Rules[0].ID = c.TxTypes[0].ID },
		"Location “Pit”: the latitude 91":             addLocation(func(l *model.Location) { l.Lat = 91 }),
		"Location “Pit”: the radius 0":                addLocation(func(l *model.Location) { l.RadiusM = 0 }),
		"the kind “barn” is not one of extraction":    addLocation(func(l *model.Location) { l.Kind = "barn" }),
		"it allows the unknown transaction type":      addLocation(func(l *model.Location) { l.AllowedTxTypeIDs = []model.ID{l.ID} }),
		"“Truckload”: the ID pattern “TL-(” is not":   func(c configuration) { c.UnitTypes[0].IDPattern = "TL-(" },
		"would create IDs such as XX1-0001":           func(c configuration) { c.UnitTypes[0].IDPrefix = "XX" },
		"would create IDs such as TL-1234-0001":       func(c configuration) { c.UnitTypes[0].IDPattern = `TL-\d{1,3}-\d+` },
		"the code “LOAD_OUT” is used twice":           func(c configuration) { c.TxTypes[1].Code = "LOAD_OUT" },
		"the field key “gross” is used twice":         func(c configuration) { c.TxTypes[0].Fields[2].Key = "gross" },
		"required photos is not between 0 and 5":      func(c configuration) { c.TxTypes[0].PhotoMin = 6 },
		"its quantity uses “plate”":                   func(c configuration) { c.TxTypes[0].QuantityField = "plate" },
		"only a dispatch can have a destination":      func(c configuration) { c.TxTypes[1].OffersTicket = true },
		"a refusal needs a required text or list":     func(c configuration) { c.TxTypes[1].Kind = model.TxReject },
		"a stockpile movement needs a number field":   func(c configuration) { c.TxTypes[4].QuantityField = "" },
		"“Plate” of “Load out”: a list needs":         func(c configuration) { c.TxTypes[0].Fields[2].Kind = model.FieldList },
		"its minimum is above its maximum":            func(c configuration) { c.TxTypes[0].Fields[0].Max = new(decimal.NewFromInt(-1)) },
		"must be under one trillion":                  func(c configuration) { c.TxTypes[0].Fields[0].Max = new(decimal.New(1, 999_999_999)) },
		"it names the unknown status “lost”":          func(c configuration) { c.Rules[0].Params.Statuses = []string{"lost"} },
		"it applies to the unknown transaction type":  func(c configuration) { c.Rules[0].TxTypeID = &c.Project.ID },
		"it checks “depth”, which is not a number":    func(c configuration) { findRule(c, model.KindMaxValue).Params.FieldKey = "depth" },
		"its limit is missing":                        func(c configuration) { findRule(c, model.KindMaxValue).Params.LimitValue = nil },
		"its hours must be above 0":                   func(c configuration) { findRule(c, model.KindMaxGapHours).Params.MaxHours = 0 },
		"the kind “moonPhase” is not one of maxValue": func(c configuration) { c.Rules[0].Kind = "moonPhase" },
	} {
		c := loadTemplate(t, "soil")
		change(c)

		if problems := projects.Validate(c); len(problems) != 1 || !strings.Contains(problems[0], expected) {
			t.Errorf("problems = %q, expected one with %q", problems, expected)
		}
	}
}
