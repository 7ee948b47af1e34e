package display

import (
	"fmt"
	"math"
	"time"

	"lodeline/internal/model"
)

// maxSkewSeconds keeps a skew within the range of time.Duration.
const maxSkewSeconds = int64(math.MaxInt64 / time.Second)

var kindNames = map[model.Kind]string{
	model.KindRequiredPrior:             "Out of sequence",
	model.KindForbiddenPrior:            "Out of sequence",
	model.KindMaxValue:                  "Above the limit",
	model.KindMinValue:                  "Below the limit",
	model.KindGeofence:                  "Outside the site",
	model.KindDuplicateWithinMinutes:    "Recorded twice",
	model.KindMaxGapHours:               "Overdue",
	model.KindDestinationMatch:          "Wrong destination",
	model.KindMaxQuantityDifference:     "Quantity differs on arrival",
	model.KindClockSkew:                 "Phone clock is wrong",
	model.KindGPSMissing:                "No GPS position",
	model.KindGPSInaccurate:             "Inaccurate GPS position",
	model.KindGPSMocked:                 "Simulated GPS position",
	model.KindReceivedAfterDeactivation: "Sent after the account was deactivated",
	model.KindLocationNotAssigned:       "Recorded at a location not assigned to the user",
	model.KindStockpileOverdrawn:        "Stockpile overdrawn",
}

// GetKindName returns a short name for all anomalies of a kind, such as "Outside the site".
func GetKindName(kind model.Kind) string {
	return kindNames[kind]
}

// DescribeAnomaly states the measured fact, such as "2.0 km from the site". Without a
// measurement it gives the name of the kind.
func (l Labels) DescribeAnomaly(finding model.Finding) string {
	switch m := finding.Measurement; {
	case m.PriorStatus == model.StatusNew:
		return l.GetTxTypeName(finding.TxTypeID) + " with no earlier record"
	case m.PriorStatus != "":
		return fmt.Sprintf("%s while the status was %s", l.GetTxTypeName(finding.TxTypeID), l.GetStatusLabel(m.PriorStatus))
	case m.FieldValue != nil && m.LimitValue != nil:
		direction := "above"
		if finding.Kind == model.KindMinValue {
			direction = "below"
		}
		return fmt.Sprintf("%s %s is %s the limit of %s",
			l.GetFieldLabel(finding.TxTypeID, m.FieldKey), FormatNumber(*m.FieldValue), direction, FormatNumber(*m.LimitValue))
	case m.DistanceM != nil:
		return FormatDistance(*m.DistanceM) + " from the site"
	case m.Minutes != nil:
		return fmt.Sprintf("%s repeated after %s", l.GetTxTypeName(finding.TxTypeID), formatHours(*m.Minutes/60))
	case m.Hours != nil && m.HasArrived != nil && *m.HasArrived:
		return "Arrived after " + formatHours(*m.Hours)
	case m.Hours != nil:
		return "Not arrived after " + formatHours(*m.Hours)
	case m.ExpectedLocationID != nil:
		return fmt.Sprintf("Arrived at %s instead of %s", l.GetLocationName(finding.LocationID), l.GetLocationName(*m.ExpectedLocationID))
	case m.DispatchedQuantity != nil && m.ReceivedQuantity != nil:
		return describeQuantityDifference(m)
	case m.SkewSeconds != nil && *m.SkewSeconds != 0:
		return describeClockSkew(*m.SkewSeconds)
	case m.AccuracyM != nil:
		return "GPS accurate only to " + FormatDistance(*m.AccuracyM)
	case m.ExcessQuantity != nil:
		return fmt.Sprintf("%s more than %s held", FormatQuantity(*m.ExcessQuantity, m.QuantityUnit), m.StockpileUnitID)
	default:
		return GetKindName(finding.Kind)
	}
}

func formatHours(hours float64) string {
	return FormatDuration(time.Duration(hours * float64(time.Hour)).Round(time.Second))
}

func describeQuantityDifference(m model.Measurement) string {
	quantities := fmt.Sprintf("%s sent, %s received",
		FormatQuantity(*m.DispatchedQuantity, m.QuantityUnit), FormatQuantity(*m.ReceivedQuantity, m.QuantityUnit))
	if m.Percent == nil {
		return quantities
	}
	direction := "more"
	if m.ReceivedQuantity.LessThan(*m.DispatchedQuantity) {
		direction = "less"
	}
	return fmt.Sprintf("%s%% %s on arrival: %s", FormatNumber(m.Percent.Abs().Round(1)), direction, quantities)
}

// describeClockSkew takes server time minus device time.
func describeClockSkew(skewSeconds int64) string {
	direction := "slow"
	if skewSeconds < 0 {
		skewSeconds, direction = -skewSeconds, "fast"
	}
	return fmt.Sprintf("Phone clock %s %s", FormatDuration(time.Duration(min(skewSeconds, maxSkewSeconds))*time.Second), direction)
}
