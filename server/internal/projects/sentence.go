package projects

import (
	"slices"
	"strconv"
	"strings"

	"lodeline/internal/display"
	"lodeline/internal/model"
)

// Sentence states a rule. Its parts alternate between fixed words and configured values,
// starting with fixed words.
type Sentence []string

// String returns the sentence as plain text.
func (s Sentence) String() string {
	return strings.Join(s, "")
}

// DescribeRule states what rule requires, in the labels of c.
func DescribeRule(c *model.Configuration, rule model.Rule) Sentence {
	params := rule.Params
	switch rule.Kind {
	case model.KindRequiredPrior:
		return append(Sentence{"The unit must be "}, describeStatuses(c, params.Statuses)...)
	case model.KindForbiddenPrior:
		return append(Sentence{"The unit must not be "}, describeStatuses(c, params.Statuses)...)
	case model.KindMaxValue:
		return describeLimit(c, rule, " is at most ")
	case model.KindMinValue:
		return describeLimit(c, rule, " is at least ")
	case model.KindGeofence:
		return Sentence{"Recorded within the location’s radius"}
	case model.KindDuplicateWithinMinutes:
		return Sentence{"Not repeated within ", describeDuration(params.WindowMinutes, "minute")}
	case model.KindMaxGapHours:
		return slices.Concat(Sentence{""}, describeStatuses(c, params.Statuses),
			Sentence{" for at most ", describeDuration(params.MaxHours, "hour")})
	case model.KindDestinationMatch:
		return Sentence{"Arrives at the destination that was named at dispatch"}
	case model.KindMaxQuantityDifference:
		return Sentence{"The quantity is within ", describeNumber(params.MaxPercent) + "%", " of what was dispatched"}
	default:
		return Sentence{rule.Message}
	}
}

// DescribeRuleScope names the transaction types that rule applies to.
func DescribeRuleScope(c *model.Configuration, rule model.Rule) string {
	if rule.TxTypeID == nil {
		return "All types"
	}
	return DescribeTxTypes(c, []model.ID{*rule.TxTypeID})
}

// describeStatuses returns parts that start and end with a value.
func describeStatuses(c *model.Configuration, keys []string) Sentence {
	parts := Sentence{""}
	for index, key := range keys {
		if index == 0 {
			parts = Sentence{display.Labels{c}.GetStatusLabel(key)}
		} else {
			parts = append(parts, " or ", display.Labels{c}.GetStatusLabel(key))
		}
	}
	return parts
}

func describeLimit(c *model.Configuration, rule model.Rule, comparison string) Sentence {
	label, limit := rule.Params.FieldKey, describeNumber(rule.Params.LimitValue)
	if txType, field := FindRuleField(c, rule); field != nil {
		label = field.Label
		if txType.IsQuantityOperand(field.Key) {
			limit += describeCommonUnit(c)
		}
	}
	return Sentence{"", label, comparison, limit}
}

// describeCommonUnit returns a space and the quantity unit, if all unit types share it.
func describeCommonUnit(c *model.Configuration) string {
	isOtherUnit := func(unitType model.UnitType) bool { return unitType.QuantityUnit != c.UnitTypes[0].QuantityUnit }
	if len(c.UnitTypes) == 0 || slices.ContainsFunc(c.UnitTypes, isOtherUnit) {
		return ""
	}
	return " " + display.FormatQuantityUnit(c.UnitTypes[0].QuantityUnit)
}

func describeDuration(count float64, unit string) string {
	if count != 1 {
		unit += "s"
	}
	return strconv.FormatFloat(count, 'f', -1, 64) + " " + unit
}
