package backoffice

import (
	"errors"
	"net/http"
	"slices"
	"strings"

	"lodeline/internal/display"
	"lodeline/internal/model"
	"lodeline/internal/projects"
	"lodeline/internal/rules"
)

var errLateEntriesDisabled = model.NewError(model.ErrForbidden, "correctionsDisabled",
	"This project allows no corrections or late entries. An administrator can allow them in the project settings.")

// lateEntryPage is the data of the late-entry template. Without TxType, it asks for the type.
type lateEntryPage struct {
	TxTypes                            []model.TxType
	TxType                             *model.TxType
	Locations, Destinations, UnitTypes []option
	Inputs                             []field
}

func (s *Server) showLateEntry(w http.ResponseWriter, r *request) error {
	if !r.Configuration.Project.AllowCorrections {
		return errLateEntriesDisabled
	}
	f := newForm(nil)
	// The ID makes a repeated submission idempotent.
	f.setValue("id", model.NewID())
	return s.render(w, r, page{Template: "late_entry", Form: f, Data: buildLateEntryPage(r, f)})
}

func (s *Server) submitLateEntry(w http.ResponseWriter, r *request) error {
	f := newForm(r.PostForm)
	choices, transactionID := buildLateEntryPage(r, f), f.getOptionalID("id")
	if choices.TxType == nil || transactionID == nil {
		return errMalformedForm
	}
	capture := readLateEntry(r, f, choices)
	capture.ID = *transactionID
	var err error
	if capture.UnitTypeID, err = s.readUnitType(r, f, capture.UnitID); err != nil {
		return err
	}
	// The inputs are listed again, now with their errors.
	p := page{Template: "late_entry", Form: f, Data: buildLateEntryPage(r, f)}
	if !f.isValid() {
		return s.render(w, r, p)
	}
	if err := s.Ingest.SubmitLateEntry(r.Context(), r.Scope, capture); err != nil {
		return s.renderFormError(w, r, p, err)
	}
	return redirect(w, r, r.getProjectPath(formatUnitPathSuffix(capture.UnitID)), choices.TxType.Name+" is saved as a late entry.")
}

// buildLateEntryPage offers the active types of the user's locations, or the form of the one that
// the query names.
func buildLateEntryPage(r *request, f *form) lateEntryPage {
	var data lateEntryPage
	assignedLocations := r.listAssignedLocations()
	for _, txType := range r.Configuration.TxTypes {
		locations := slices.DeleteFunc(slices.Clone(assignedLocations), func(location model.Location) bool {
			return !slices.Contains(location.AllowedTxTypeIDs, txType.ID)
		})
		if !txType.Active || len(locations) == 0 {
			continue
		}
		data.TxTypes = append(data.TxTypes, txType)
		if txType.ID.String() == r.URL.Query().Get("type") {
			data.TxType, data.Locations = &txType, listLocationChoices("Choose…", locations)
			data.Inputs = f.listValueInputs(&txType, describeQuantityUnits(r.Configuration.UnitTypes))
		}
	}
	if data.TxType != nil && data.TxType.DestinationMode != "" {
		data.Destinations = listLocationChoices("Choose…", r.Configuration.Locations)
	}
	if f.inputErrors["unitType"] != "" || f.getText("unitType") != "" {
		data.UnitTypes = listMatchingUnitTypes(r.Configuration, f.getText("unit"))
	}
	return data
}

// describeQuantityUnits returns "Tonnes (t)", or "Truckload in t, Bin in kg" if unitTypes differ.
func describeQuantityUnits(unitTypes []model.UnitType) string {
	var descriptions []string
	var units []model.QuantityUnit
	for _, unitType := range unitTypes {
		descriptions = append(descriptions, unitType.Name+" in "+display.FormatQuantityUnit(unitType.QuantityUnit))
		units = append(units, unitType.QuantityUnit)
	}
	if len(slices.Compact(units)) == 1 {
		return projects.QuantityUnits.GetText(units[0])
	}
	return strings.Join(descriptions, ", ")
}

func readLateEntry(r *request, f *form, choices lateEntryPage) model.Capture {
	txType := choices.TxType
	capture := model.Capture{
		ProjectID: r.Configuration.Project.ID, ConfigVersion: r.Configuration.Project.ConfigVersion, TxTypeID: txType.ID,
		UnitID:     f.readUnitID("unit"),
		LocationID: f.readChosenID("location", choices.Locations[1:]),
		CapturedAt: model.DeviceTime{Time: f.readLocalTime("time", r.Zone)},
		Values:     f.readValueInputs(txType.Fields),
	}
	if txType.DestinationMode == model.DestinationRequired || txType.DestinationMode != "" && f.getText("destination") != "" {
		capture.DestinationLocationID = new(f.readChosenID("destination", choices.Destinations[1:]))
	}
	if txType.Kind.UsesStockpile() {
		capture.StockpileUnitID = new(f.readUnitID("stockpile"))
	}
	return capture
}

// readUnitType returns the type of a known unit, else the only type whose pattern unitID matches,
// else the one that the user chose.
func (s *Server) readUnitType(r *request, f *form, unitID string) (model.ID, error) {
	unit, err := s.Store.GetUnit(r.Context(), r.Scope, unitID)
	if !errors.Is(err, model.ErrNotFound) {
		return unit.UnitTypeID, err
	}
	switch matches := listMatchingUnitTypes(r.Configuration, unitID); len(matches) {
	case 0:
		f.addError("unit", "This ID does not match any unit type of the project.")
		return model.ID{}, nil
	case 1:
		return model.ParseID(matches[0].Value)
	default:
		return f.readChosenID("unitType", matches), nil
	}
}

func listMatchingUnitTypes(configuration *model.Configuration, unitID string) []option {
	var options []option
	for _, unitType := range configuration.UnitTypes {
		if rules.MatchesPattern(unitType.IDPattern, unitID) {
			options = append(options, option{Value: unitType.ID.String(), Label: unitType.Name})
		}
	}
	return options
}
