package backoffice

import (
	"slices"
	"strings"

	"lodeline/internal/model"
	"lodeline/internal/projects"
	"lodeline/internal/rules"
)

const (
	unitTypesPath     = "/unit-types"
	maxIDPrefixLength = 20
)

var unitTypeEditor = editor[model.UnitType]{
	template: "unit_type_form",
	find:     findUnitType,
	add: func(e *editing) *model.UnitType {
		return appendElement(&e.Configuration.UnitTypes, model.UnitType{ID: model.NewID(), QuantityUnit: model.Tonnes})
	},
	fill: fillUnitType,
	read: readUnitType,
	describe: func(e *editing, unitType *model.UnitType) map[string]any {
		return map[string]any{"QuantityUnits": listOptions(projects.QuantityUnits), "Sample": matchSampleID(e.form, unitType)}
	},
	getNextPath: func(*editing, *model.UnitType) string { return unitTypesPath },
}

func (s *Server) listUnitTypeRoutes() []route {
	const pattern = projectPattern + unitTypesPath
	return append(listEditorRoutes(s, unitTypeEditor, unitTypesPath, "unitTypeID"),
		route{"GET " + pattern, forAdministrators, s.showDraftList("unit_types", describeUnitTypes)},
		route{"POST " + pattern + "/{unitTypeID}/remove", forAdministrators, s.changeDraft(removedMessage, removeUnitType)},
	)
}

type unitTypeRow struct {
	model.UnitType
	IDFormats, QuantityUnitLabel string
}

func describeUnitTypes(_ *request, c *model.Configuration) (map[string]any, error) {
	var rows []unitTypeRow
	for _, unitType := range c.UnitTypes {
		rows = append(rows, unitTypeRow{unitType, projects.DescribeIDs(unitType), projects.QuantityUnits.GetText(unitType.QuantityUnit)})
	}
	return map[string]any{"Rows": rows}, nil
}

func findUnitType(e *editing) *model.UnitType {
	return e.Configuration.FindUnitType(e.getPathID("unitTypeID"))
}

func fillUnitType(e *editing, unitType *model.UnitType) {
	f := e.form
	formats, hasFormats := projects.ListIDFormats(*unitType)
	f.setValue("name", unitType.Name)
	f.setValue("formats", strings.Join(formats, "\n"))
	f.setValue("usesPattern", !hasFormats)
	f.setValue("pattern", unitType.IDPattern)
	f.setValue("idPrefix", unitType.IDPrefix)
	f.setValue("quantityUnit", unitType.QuantityUnit)
	f.setValue("isStockpile", unitType.IsStockpile)
}

func readUnitType(e *editing, unitType *model.UnitType) {
	f, previous := e.form, *unitType
	unitType.Name = readUniqueName(f, e.Configuration.UnitTypes, unitType, func(other model.UnitType) string { return other.Name })
	unitType.IDPrefix = strings.ToUpper(f.readOptionalText("idPrefix", maxIDPrefixLength))
	unitType.QuantityUnit = readLabel(f, "quantityUnit", projects.QuantityUnits)
	unitType.IsStockpile = f.isChecked("isStockpile")

	if !f.isChecked("usesPattern") {
		formats := f.readLines("formats", projects.MaxNameLength)
		if len(formats) == 0 && unitType.IDPrefix == "" {
			f.addError("formats", "Enter at least one format. A single * accepts any ID.")
		}
		// An equivalent pattern that is spelled differently would read as a change.
		previousFormats, hadFormats := projects.ListIDFormats(previous)
		if !hadFormats || !slices.Equal(previousFormats, formats) || previous.IDPrefix != unitType.IDPrefix {
			unitType.IDPattern = projects.BuildPattern(formats, unitType.IDPrefix)
		}
		return
	}
	unitType.IDPattern = f.readText("pattern", projects.MaxMessageLength)
	if _, err := rules.CompilePattern(unitType.IDPattern); err != nil {
		f.addError("pattern", "This is not a valid regular expression.")
	} else if unitID := projects.FindRefusedGeneratedID(*unitType); unitID != "" {
		f.addError("idPrefix", "Phones would create IDs such as %s, which the regular expression refuses.", unitID)
	}
}

// sampleMatch is the result of trying an ID against a unit type.
type sampleMatch struct {
	UnitID  string
	IsMatch bool
}

// matchSampleID tries the input "sample" as a phone would, or returns nil if it is blank.
func matchSampleID(f *form, unitType *model.UnitType) *sampleMatch {
	text := f.getText("sample")
	if text == "" {
		return nil
	}
	unitID, err := rules.NormalizeUnitID(text)
	if err != nil {
		return &sampleMatch{UnitID: text}
	}
	// MatchesPattern would keep every half-typed pattern in its cache.
	pattern, err := rules.CompilePattern(unitType.IDPattern)
	return &sampleMatch{unitID, err == nil && pattern.MatchString(unitID)}
}

func removeUnitType(e *editing) (string, error) {
	return unitTypesPath, removeElement(&e.Configuration.UnitTypes, findUnitType(e))
}
