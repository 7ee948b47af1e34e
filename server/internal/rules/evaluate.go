package rules

import (
	"math"
	"slices"
	"time"

	"github.com/shopspring/decimal"

	"lodeline/internal/model"
)

// History is what the rules need to know about the earlier transactions of a unit.
type History struct {
	Status           string                 `json:"status"`
	LastTimeByTxType map[model.ID]time.Time `json:"lastTimeByTxType,omitempty"`
	LastDispatch     *Dispatch              `json:"lastDispatch,omitempty"`
}

// Dispatch summarizes a transaction of kind dispatch.
type Dispatch struct {
	OriginID      model.ID           `json:"originId"`
	DestinationID *model.ID          `json:"destinationId,omitempty"`
	Quantity      *decimal.Decimal   `json:"quantity,omitempty"`
	QuantityUnit  model.QuantityUnit `json:"quantityUnit"`
}

// Breach is a check that a transaction fails. Rule is nil for a system kind.
type Breach struct {
	Rule        *model.Rule
	Kind        model.Kind
	Severity    model.Severity
	Measurement model.Measurement
}

// EvaluateRules returns the breaches of the configuration's rules. It leaves out maxGapHours,
// which depends on later transactions.
func EvaluateRules(configuration *model.Configuration, history History, transaction *model.Transaction) []Breach {
	var breaches []Breach
	for index := range configuration.Rules {
		rule := &configuration.Rules[index]
		if !rule.AppliesTo(transaction.TxTypeID) {
			continue
		}
		measurement := evaluateRule(configuration, rule, history, transaction)
		if measurement == nil {
			continue
		}
		severity := model.SeverityWarn
		if rule.Severity == model.SeverityBlock {
			severity = model.SeverityServerFlag
		}
		breaches = append(breaches, Breach{Rule: rule, Kind: rule.Kind, Severity: severity, Measurement: *measurement})
	}
	return breaches
}

// evaluateRule and the check functions return the measurement of a breach, or nil.
func evaluateRule(configuration *model.Configuration, rule *model.Rule, history History, transaction *model.Transaction) *model.Measurement {
	switch rule.Kind {
	case model.KindRequiredPrior, model.KindForbiddenPrior:
		return checkPriorStatus(rule, history.Status)
	case model.KindMaxValue, model.KindMinValue:
		return checkValueLimit(rule, transaction.Values)
	case model.KindGeofence:
		return checkGeofence(configuration.FindLocation(transaction.LocationID), transaction)
	case model.KindDuplicateWithinMinutes:
		return checkDuplicate(rule.Params.WindowMinutes, history, transaction)
	case model.KindDestinationMatch:
		return checkDestination(history.LastDispatch, transaction)
	case model.KindMaxQuantityDifference:
		return checkQuantityDifference(*rule.Params.MaxPercent, history.LastDispatch, transaction)
	default:
		return nil
	}
}

func checkPriorStatus(rule *model.Rule, priorStatus string) *model.Measurement {
	isListed := slices.Contains(rule.Params.Statuses, priorStatus)
	if isListed == (rule.Kind == model.KindRequiredPrior) {
		return nil
	}
	return &model.Measurement{PriorStatus: priorStatus}
}

func checkValueLimit(rule *model.Rule, values model.Values) *model.Measurement {
	value, isPresent := values.GetNumber(rule.Params.FieldKey)
	limit := rule.Params.LimitValue
	isBeyondLimit := value.GreaterThan(*limit)
	if rule.Kind == model.KindMinValue {
		isBeyondLimit = value.LessThan(*limit)
	}
	if !isPresent || !isBeyondLimit {
		return nil
	}
	return &model.Measurement{FieldKey: rule.Params.FieldKey, FieldValue: &value, LimitValue: limit}
}

func checkGeofence(location *model.Location, transaction *model.Transaction) *model.Measurement {
	if transaction.Lat == nil {
		return nil
	}
	maxDistanceM := float64(location.RadiusM)
	if transaction.GPSAccuracyM != nil {
		maxDistanceM += *transaction.GPSAccuracyM
	}
	distanceM := ComputeDistanceM(location.Lat, location.Lng, *transaction.Lat, *transaction.Lng)
	if distanceM <= maxDistanceM {
		return nil
	}
	return &model.Measurement{DistanceM: new(math.Round(distanceM)), RadiusM: new(location.RadiusM)}
}

func checkDuplicate(windowMinutes float64, history History, transaction *model.Transaction) *model.Measurement {
	lastTime, hasOccurred := history.LastTimeByTxType[transaction.TxTypeID]
	// A predecessor can carry a later time than its successor when a clock was wrong.
	minutes := transaction.EffectiveAt.Sub(lastTime).Abs().Minutes()
	if !hasOccurred || minutes >= windowMinutes {
		return nil
	}
	return &model.Measurement{Minutes: new(model.RoundToTenth(minutes))}
}

func checkDestination(dispatch *Dispatch, transaction *model.Transaction) *model.Measurement {
	if dispatch == nil || dispatch.DestinationID == nil || *dispatch.DestinationID == transaction.LocationID {
		return nil
	}
	return &model.Measurement{ExpectedLocationID: dispatch.DestinationID}
}

func checkQuantityDifference(maxPercent decimal.Decimal, dispatch *Dispatch, transaction *model.Transaction) *model.Measurement {
	if dispatch == nil || dispatch.Quantity == nil || transaction.Quantity == nil {
		return nil
	}
	dispatched, isComparable := model.ConvertQuantity(*dispatch.Quantity, dispatch.QuantityUnit, transaction.QuantityUnit)
	if !isComparable || dispatched.IsZero() {
		return nil
	}
	// The comparison multiplies instead of dividing, so that it is exact.
	hundredfoldDifference := transaction.Quantity.Sub(dispatched).Abs().Shift(2)
	if hundredfoldDifference.LessThanOrEqual(maxPercent.Mul(dispatched)) {
		return nil
	}
	return &model.Measurement{
		DispatchedQuantity: &dispatched,
		ReceivedQuantity:   transaction.Quantity,
		Percent:            new(hundredfoldDifference.DivRound(dispatched, 1)),
		QuantityUnit:       transaction.QuantityUnit,
	}
}
