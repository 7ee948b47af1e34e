package model

import "github.com/shopspring/decimal"

// Kind identifies a check: either a configurable rule kind or a system anomaly kind.
type Kind string

// Rule kinds.
const (
	KindRequiredPrior          Kind = "requiredPrior"
	KindForbiddenPrior         Kind = "forbiddenPrior"
	KindMaxValue               Kind = "maxValue"
	KindMinValue               Kind = "minValue"
	KindGeofence               Kind = "geofence"
	KindDuplicateWithinMinutes Kind = "duplicateWithinMinutes"
	KindMaxGapHours            Kind = "maxGapHours"
	KindDestinationMatch       Kind = "destinationMatch"
	KindMaxQuantityDifference  Kind = "maxQuantityDifference"
)

// System anomaly kinds, which have no rule.
const (
	KindClockSkew                 Kind = "clockSkew"
	KindGPSMissing                Kind = "gpsMissing"
	KindGPSInaccurate             Kind = "gpsInaccurate"
	KindGPSMocked                 Kind = "gpsMocked"
	KindReceivedAfterDeactivation Kind = "receivedAfterDeactivation"
	KindLocationNotAssigned       Kind = "locationNotAssigned"
	KindStockpileOverdrawn        Kind = "stockpileOverdrawn"
)

// Severity is block or warn for a rule, and serverFlag or warn for an anomaly.
type Severity string

// Severities.
const (
	SeverityBlock      Severity = "block"
	SeverityWarn       Severity = "warn"
	SeverityServerFlag Severity = "serverFlag"
)

// Rule is a configured check on transactions.
type Rule struct {
	ID            ID         `json:"id"`
	TxTypeID      *ID        `json:"txTypeId,omitempty"`
	Kind          Kind       `json:"kind"`
	Params        RuleParams `json:"params"`
	Severity      Severity   `json:"severity"`
	Message       string     `json:"message"`
	AllowOverride bool       `json:"allowOverride,omitempty"`
}

// RuleParams is the union of the parameters of all rule kinds.
type RuleParams struct {
	Statuses      []string         `json:"statuses,omitempty"`
	FieldKey      string           `json:"fieldKey,omitempty"`
	LimitValue    *decimal.Decimal `json:"limitValue,omitempty"`
	WindowMinutes float64          `json:"windowMinutes,omitempty"`
	MaxHours      float64          `json:"maxHours,omitempty"`
	MaxPercent    *decimal.Decimal `json:"maxPercent,omitempty"`
}

// AppliesTo reports whether the rule checks transactions of the given type.
func (r *Rule) AppliesTo(txTypeID ID) bool {
	return r.TxTypeID == nil || *r.TxTypeID == txTypeID
}
