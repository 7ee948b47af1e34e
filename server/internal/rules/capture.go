package rules

import (
	"math"
	"slices"
	"strings"

	"lodeline/internal/model"
)

const maxRuleWarningCount = 100

// NormalizeCapture brings capture to its canonical form and checks everything that does not
// depend on a configuration.
func NormalizeCapture(capture *model.Capture) error {
	if problem := findShapeProblem(capture); problem != "" {
		return NewMalformedError(problem)
	}
	unitID, err := NormalizeUnitID(capture.UnitID)
	if err != nil {
		return err
	}
	capture.UnitID = unitID
	if capture.StockpileUnitID != nil {
		stockpileUnitID, err := NormalizeUnitID(*capture.StockpileUnitID)
		if err != nil {
			return model.NewInvalidError(CodeInvalidStockpile, "The stockpile's ID is not valid. %v", err)
		}
		capture.StockpileUnitID = &stockpileUnitID
	}
	capture.Values = NormalizeValues(capture.Values)
	capture.OverrideReason = strings.TrimSpace(capture.OverrideReason)
	capture.PhotoIDs = append(model.List[model.ID]{}, capture.PhotoIDs...)
	capture.RuleWarnings = append(model.List[string]{}, capture.RuleWarnings...)
	return nil
}

// NewMalformedError returns the error for a capture that no configuration could accept.
func NewMalformedError(problem string) error {
	return model.NewInvalidError(CodeMalformed, "The transaction is malformed: %s.", problem)
}

func findShapeProblem(capture *model.Capture) string {
	distinctPhotoIDs := slices.Compact(slices.SortedFunc(slices.Values(capture.PhotoIDs), model.CompareIDs))
	// Parsing accepts some UTC offsets, such as +24:00, that cannot be encoded again.
	_, timeErr := capture.CapturedAt.MarshalText()
	switch {
	case capture.ID.IsZero():
		return "id is required"
	case capture.ConfigVersion < 1 || capture.ConfigVersion > math.MaxInt32:
		return "configVersion must be a positive 32-bit integer"
	case capture.Values == nil:
		return "values is required"
	case capture.CapturedAt.IsZero() || timeErr != nil:
		return "capturedAt must be an RFC 3339 time"
	case (capture.Lat == nil) != (capture.Lng == nil):
		return "lat and lng must be given together"
	case capture.Lat != nil && (math.Abs(*capture.Lat) > 90 || math.Abs(*capture.Lng) > 180):
		return "lat must be within ±90 and lng within ±180"
	case capture.GPSAccuracyM != nil && *capture.GPSAccuracyM < 0:
		return "gpsAccuracyM must not be negative"
	case len(capture.PhotoIDs) > model.MaxPhotoCount || len(distinctPhotoIDs) != len(capture.PhotoIDs):
		return "photoIds must hold at most 5 IDs, each once"
	case len(capture.RuleWarnings) > maxRuleWarningCount || slices.ContainsFunc(capture.RuleWarnings, func(text string) bool { return !IsValidText(text) }):
		return "ruleWarnings must hold at most 100 texts of at most 2000 characters"
	case !IsValidText(capture.OverrideReason):
		return "overrideReason must have at most 2000 characters"
	default:
		return ""
	}
}

// ValidateCapture checks a normalized capture against what the form of its configuration
// version accepts, rules aside. A late entry needs no photo.
func ValidateCapture(configuration *model.Configuration, capture *model.Capture, isLateEntry bool) error {
	location := configuration.FindLocation(capture.LocationID)
	unitType := configuration.FindUnitType(capture.UnitTypeID)
	txType := configuration.FindTxType(capture.TxTypeID)
	switch {
	case location == nil:
		return model.NewInvalidError(CodeUnknownLocation, "Unknown location.")
	case unitType == nil:
		return model.NewInvalidError(CodeUnknownUnitType, "Unknown unit type.")
	case txType == nil:
		return model.NewInvalidError(CodeUnknownTxType, "Unknown transaction type.")
	case !slices.Contains(location.AllowedTxTypeIDs, txType.ID):
		return model.NewInvalidError(CodeTypeNotAllowed, "%s is not allowed at %s.", txType.Name, location.Name)
	case !MatchesPattern(unitType.IDPattern, capture.UnitID):
		return model.NewInvalidError(CodeInvalidUnitID, "%s is not a valid %s ID.", capture.UnitID, unitType.Name)
	case !isLateEntry && len(capture.PhotoIDs) < txType.PhotoMin:
		return model.NewInvalidError(CodePhotoRequired, "%s has too few photos: the minimum is %d.", txType.Name, txType.PhotoMin)
	}
	if err := validateDestination(configuration, txType, capture.DestinationLocationID); err != nil {
		return err
	}
	if err := validateStockpile(configuration, txType, unitType, capture); err != nil {
		return err
	}
	return ValidateValues(txType, capture.Values, isLateEntry)
}

func validateDestination(configuration *model.Configuration, txType *model.TxType, destinationID *model.ID) error {
	isDispatch := txType.Kind == model.TxDispatch
	switch {
	case destinationID == nil && isDispatch && txType.DestinationMode == model.DestinationRequired:
		return model.NewInvalidError(CodeInvalidDestination, "%s needs a destination.", txType.Name)
	case destinationID == nil:
		return nil
	case !isDispatch:
		return model.NewInvalidError(CodeInvalidDestination, "%s cannot have a destination.", txType.Name)
	case configuration.FindLocation(*destinationID) == nil:
		return model.NewInvalidError(CodeInvalidDestination, "Unknown destination.")
	default:
		return nil
	}
}

func validateStockpile(configuration *model.Configuration, txType *model.TxType, unitType *model.UnitType, capture *model.Capture) error {
	needsStockpile := txType.Kind.UsesStockpile()
	switch {
	case capture.StockpileUnitID == nil && needsStockpile:
		return model.NewInvalidError(CodeInvalidStockpile, "%s needs a stockpile.", txType.Name)
	case capture.StockpileUnitID == nil:
		return nil
	case !needsStockpile:
		return model.NewInvalidError(CodeInvalidStockpile, "%s cannot have a stockpile.", txType.Name)
	}
	stockpileUnitID := *capture.StockpileUnitID
	stockpileType := FindStockpileType(configuration, stockpileUnitID)
	switch {
	case stockpileType == nil:
		return model.NewInvalidError(CodeInvalidStockpile, "%s is not a stockpile ID.", stockpileUnitID)
	case stockpileUnitID == capture.UnitID:
		return model.NewInvalidError(CodeInvalidStockpile, "%s cannot be its own stockpile.", stockpileUnitID)
	case stockpileType.QuantityUnit.GetTotalUnit() != unitType.QuantityUnit.GetTotalUnit():
		return model.NewInvalidError(CodeInvalidStockpile, "%s is measured in %s and %s in %s, which cannot be combined.",
			capture.UnitID, unitType.QuantityUnit, stockpileUnitID, stockpileType.QuantityUnit)
	default:
		return nil
	}
}
