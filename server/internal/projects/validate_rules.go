package projects

import (
	"slices"

	"github.com/shopspring/decimal"

	"lodeline/internal/model"
)

// MaxRuleHours bounds the time span of a rule at ten years.
const MaxRuleHours = 10 * 365 * 24

func (v *validator) checkRule(rule model.Rule) {
	v.setSubject("Rule", rule.Message)
	v.requireText("message", rule.Message, MaxMessageLength)
	requireKnown(v, "kind", rule.Kind, RuleKinds)
	requireKnown(v, "severity", rule.Severity, Severities)
	if rule.TxTypeID != nil && v.configuration.FindTxType(*rule.TxTypeID) == nil {
		v.require(false, "it applies to the unknown transaction type %s.", rule.TxTypeID)
		return
	}

	params := rule.Params
	for _, number := range []*decimal.Decimal{params.LimitValue, params.MaxPercent} {
		v.require(number == nil || isValidNumber(number), "its limit must be under one trillion, with at most 3 decimals.")
	}
	switch rule.Kind {
	case model.KindRequiredPrior, model.KindForbiddenPrior:
		v.checkRuleStatuses(params.Statuses)
	case model.KindMaxGapHours:
		v.checkRuleStatuses(params.Statuses)
		v.require(params.MaxHours > 0 && params.MaxHours <= MaxRuleHours, "its hours must be above 0 and at most %d.", MaxRuleHours)
	case model.KindMaxValue, model.KindMinValue:
		_, field := FindRuleField(v.configuration, rule)
		v.require(field != nil, "it checks “%.80s”, which is not a number field of a type that it applies to.", params.FieldKey)
		v.require(params.LimitValue != nil, "its limit is missing.")
	case model.KindDuplicateWithinMinutes:
		v.require(params.WindowMinutes > 0 && params.WindowMinutes <= MaxRuleHours*60,
			"its minutes must be above 0 and at most %d.", MaxRuleHours*60)
	case model.KindMaxQuantityDifference:
		v.require(params.MaxPercent != nil && !params.MaxPercent.IsNegative(), "its percentage must be 0 or more.")
	}
}

func (v *validator) checkRuleStatuses(keys []string) {
	v.require(len(keys) > 0, "it names no status.")
	statuses := ListStatuses(v.configuration)
	for _, key := range keys {
		v.require(slices.ContainsFunc(statuses, func(status model.StatusLabel) bool { return status.Key == key }),
			"it names the unknown status “%.80s”.", key)
	}
}

// FindRuleField returns the number field that rule checks, in the first type that has it, or nil for both.
func FindRuleField(c *model.Configuration, rule model.Rule) (*model.TxType, *model.Field) {
	for index := range c.TxTypes {
		txType := &c.TxTypes[index]
		if rule.AppliesTo(txType.ID) && hasNumberField(txType, rule.Params.FieldKey) {
			return txType, txType.FindField(rule.Params.FieldKey)
		}
	}
	return nil, nil
}
