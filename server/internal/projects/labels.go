package projects

import (
	"slices"

	"lodeline/internal/display"
	"lodeline/internal/model"
)

// Label gives the administrator's words for one value of an enumeration.
type Label[T ~string] struct {
	Value       T
	Text        string
	Description string
}

// Labels lists every valid value of an enumeration, in display order.
type Labels[T ~string] []Label[T]

// The enumerations of a configuration.
var (
	LocationKinds = Labels[model.LocationKind]{
		{model.LocationExtraction, "Extraction site", ""},
		{model.LocationTransfer, "Transfer station", ""},
		{model.LocationTreatment, "Treatment facility", ""},
		{model.LocationDisposal, "Disposal site", ""},
	}
	QuantityUnits = Labels[model.QuantityUnit]{
		{model.Tonnes, "Tonnes (t)", ""},
		{model.Kilograms, "Kilograms (kg)", ""},
		{model.CubicMeters, "Cubic metres (m³)", ""},
	}
	TxKinds = Labels[model.TxKind]{
		{model.TxDispatch, "Dispatch", "The load leaves a location."},
		{model.TxReceive, "Receipt", "The load arrives at a location."},
		{model.TxMeasure, "Measurement", "The load is weighed or sampled."},
		{model.TxTerminal, "End of the chain", "The load is disposed of or processed."},
		{model.TxReject, "Refusal", "The whole load is turned away."},
		{model.TxMerge, "Into a stockpile", "The load is added to a stockpile or lot."},
		{model.TxSplit, "Out of a stockpile", "The load is drawn from a stockpile or lot."},
		{model.TxOther, "Other", "Anything else worth recording."},
	}
	DestinationModes = Labels[string]{
		{"", "Not asked", ""},
		{model.DestinationOptional, "Optional", ""},
		{model.DestinationRequired, "Required", ""},
	}
	FieldKinds = Labels[model.FieldKind]{
		{model.FieldText, "Text", "A plate or a ticket number."},
		{model.FieldNumber, "Number", "A weight or a volume."},
		{model.FieldList, "List", "One of your choices."},
		{model.FieldBool, "Yes or no", "A check on site."},
		{model.FieldSignature, "Signature", "Drawn with a finger."},
	}
	RuleKinds = Labels[model.Kind]{
		{model.KindMaxValue, "Upper limit", "A number must not be too high."},
		{model.KindMinValue, "Lower limit", "A number must not be too low."},
		{model.KindRequiredPrior, "Required status", "A step must come first."},
		{model.KindForbiddenPrior, "Forbidden status", "A step must not come first."},
		{model.KindMaxGapHours, "Overdue", "A load must move on in time."},
		{model.KindDuplicateWithinMinutes, "Double entry", "A load is not recorded twice."},
		{model.KindGeofence, "On site", "The phone is at the location."},
		{model.KindDestinationMatch, "Right destination", "A load arrives where it was sent."},
		{model.KindMaxQuantityDifference, "Quantity difference", "What arrives matches what left."},
	}
	Severities = Labels[model.Severity]{
		{model.SeverityWarn, "Warn", "The operator can save. Supervisors get an anomaly."},
		{model.SeverityBlock, "Block", "The operator cannot save."},
	}
)

// Has reports whether value belongs to the enumeration.
func (l Labels[T]) Has(value T) bool {
	return slices.Contains(l.ListValues(), string(value))
}

// GetText returns the label of value, or value itself if it has none.
func (l Labels[T]) GetText(value T) string {
	for _, label := range l {
		if label.Value == value {
			return label.Text
		}
	}
	return string(value)
}

// ListValues returns the values of the enumeration.
func (l Labels[T]) ListValues() []string {
	values := make([]string, len(l))
	for index, label := range l {
		values[index] = string(label.Value)
	}
	return values
}

// ListStatuses returns every status that a unit of c can have: the initial one, those with a label,
// and those that a transaction type sets.
func ListStatuses(c *model.Configuration) []model.StatusLabel {
	keys := []string{model.StatusNew}
	for _, status := range c.Statuses {
		keys = append(keys, status.Key)
	}
	for _, txType := range c.TxTypes {
		keys = append(keys, txType.NextStatus)
	}
	var statuses []model.StatusLabel
	for index, key := range keys {
		if key != "" && slices.Index(keys, key) == index {
			statuses = append(statuses, model.StatusLabel{Key: key, Label: display.Labels{c}.GetStatusLabel(key)})
		}
	}
	return statuses
}
