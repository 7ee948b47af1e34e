package model

import "github.com/shopspring/decimal"

// Dashboard holds the four aggregates of a date range. It has no entry with a count of zero.
type Dashboard struct {
	UnitsByStatus      []StatusCount      `json:"unitsByStatus"`
	TransactionsPerDay []DailyCount       `json:"transactionsPerDay"`
	AnomaliesByRule    []RuleCount        `json:"anomaliesByRule"`
	QuantityByLocation []LocationQuantity `json:"quantityByLocation"`
}

// StatusCount counts the units with a current status whose latest transaction is in the range.
type StatusCount struct {
	Status    string `json:"status" db:"status"`
	UnitCount int    `json:"unitCount" db:"unit_count"`
}

// DailyCount counts the transactions of a local date, given as YYYY-MM-DD.
type DailyCount struct {
	Date             string `json:"date" db:"date"`
	TransactionCount int    `json:"transactionCount" db:"transaction_count"`
}

// RuleCount counts the uncleared anomalies of a rule, or of a system kind if RuleID is nil.
type RuleCount struct {
	RuleID       *ID  `json:"ruleId" db:"rule_id"`
	Kind         Kind `json:"kind" db:"kind"`
	AnomalyCount int  `json:"anomalyCount" db:"anomaly_count"`
}

// LocationQuantity totals one transaction type at one location. Totals of different types must
// never be added: each of them measures the same material again.
type LocationQuantity struct {
	LocationID   ID              `json:"locationId" db:"location_id"`
	TxTypeID     ID              `json:"txTypeId" db:"tx_type_id"`
	QuantityUnit QuantityUnit    `json:"quantityUnit" db:"quantity_unit"`
	Quantity     decimal.Decimal `json:"quantity" db:"quantity"`
}
