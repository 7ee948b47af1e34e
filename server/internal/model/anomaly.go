package model

import (
	"database/sql/driver"
	"math"
	"time"

	"github.com/shopspring/decimal"
)

// AnomalyStatus is the review state of an anomaly.
type AnomalyStatus string

// Anomaly statuses.
const (
	AnomalyOpen         AnomalyStatus = "open"
	AnomalyAcknowledged AnomalyStatus = "acknowledged"
	AnomalyResolved     AnomalyStatus = "resolved"
)

// AnomalyAction is the type of an entry in an anomaly's history.
type AnomalyAction string

// History actions. Replay records the first three, a reviewer the last two.
const (
	ActionOpened       AnomalyAction = "opened"
	ActionCleared      AnomalyAction = "cleared"
	ActionReopened     AnomalyAction = "reopened"
	ActionAcknowledged AnomalyAction = "acknowledged"
	ActionResolved     AnomalyAction = "resolved"
)

// Finding is the part of an anomaly that replay derives from a chain.
type Finding struct {
	// ID is derived from the transaction and the rule or system kind.
	ID             ID          `json:"id" db:"id"`
	ProjectID      ID          `json:"projectId" db:"project_id"`
	TransactionID  ID          `json:"transactionId" db:"transaction_id"`
	UnitID         string      `json:"unitId" db:"unit_id"`
	TxTypeID       ID          `json:"txTypeId" db:"tx_type_id"`
	LocationID     ID          `json:"locationId" db:"location_id"`
	RuleID         *ID         `json:"ruleId" db:"rule_id"`
	Kind           Kind        `json:"kind" db:"kind"`
	Severity       Severity    `json:"severity" db:"severity"`
	Message        string      `json:"message" db:"message"`
	Measurement    Measurement `json:"measurement" db:"measurement"`
	OccurredAt     time.Time   `json:"occurredAt" db:"occurred_at"`
	OverrideReason string      `json:"overrideReason,omitempty" db:"override_reason"`
	GroupKey       ID          `json:"groupKey" db:"group_key"`

	// ChainUnitID is the unit whose replay yields the finding: UnitID, or an overdrawn stockpile.
	ChainUnitID string `json:"-" db:"chain_unit_id"`
	// An anomaly about a movement is also visible at both of its ends.
	OriginLocationID      *ID `json:"-" db:"origin_location_id"`
	DestinationLocationID *ID `json:"-" db:"destination_location_id"`
	// WaitingUntil is set while the transaction's predecessor has not arrived.
	WaitingUntil *time.Time `json:"-" db:"waiting_until"`
}

// Anomaly is a finding with its review state. Status reads resolved while it is cleared.
type Anomaly struct {
	Finding
	Status           AnomalyStatus `json:"status" db:"effective_status"`
	IsCleared        bool          `json:"isCleared" db:"is_cleared"`
	IsWaitingForSync bool          `json:"isWaitingForSync" db:"-"`
	Comment          *string       `json:"comment,omitempty" db:"comment"`
	UpdatedBy        *ID           `json:"updatedBy,omitempty" db:"updated_by"`
	OpenedAt         time.Time     `json:"openedAt" db:"opened_at"`
	UpdatedAt        time.Time     `json:"updatedAt" db:"updated_at"`
	// GroupCount is set in lists: the number of listed anomalies that share GroupKey.
	GroupCount int `json:"groupCount,omitempty" db:"-"`
}

// Refresh sets the fields that depend on the time of reading.
func (a *Anomaly) Refresh(now time.Time) {
	a.IsWaitingForSync = !a.IsCleared && a.WaitingUntil != nil && now.Before(*a.WaitingUntil)
	if hasArrived := a.Measurement.HasArrived; hasArrived != nil && !*hasArrived {
		end := now
		if a.IsCleared {
			end = a.UpdatedAt
		}
		a.Measurement.Hours = new(RoundToTenth(end.Sub(a.OccurredAt).Hours()))
	}
}

// GroupAnomaliesByTransaction keeps the order of anomalies within each transaction.
func GroupAnomaliesByTransaction(anomalies []Anomaly) map[ID][]Anomaly {
	groups := map[ID][]Anomaly{}
	for _, anomaly := range anomalies {
		groups[anomaly.TransactionID] = append(groups[anomaly.TransactionID], anomaly)
	}
	return groups
}

// Measurement holds the measured facts of an anomaly. Its kind decides which fields are set.
type Measurement struct {
	PriorStatus           string           `json:"priorStatus,omitempty"`
	FieldKey              string           `json:"fieldKey,omitempty"`
	FieldValue            *decimal.Decimal `json:"value,omitempty"`
	LimitValue            *decimal.Decimal `json:"limitValue,omitempty"`
	DistanceM             *float64         `json:"distanceM,omitempty"`
	RadiusM               *int             `json:"radiusM,omitempty"`
	Minutes               *float64         `json:"minutes,omitempty"`
	Hours                 *float64         `json:"hours,omitempty"`
	MaxHours              float64          `json:"maxHours,omitempty"`
	HasArrived            *bool            `json:"hasArrived,omitempty"`
	DestinationLocationID *ID              `json:"destinationLocationId,omitempty"`
	ExpectedLocationID    *ID              `json:"expectedLocationId,omitempty"`
	DispatchedQuantity    *decimal.Decimal `json:"dispatchedQuantity,omitempty"`
	ReceivedQuantity      *decimal.Decimal `json:"receivedQuantity,omitempty"`
	Percent               *decimal.Decimal `json:"percent,omitempty"`
	QuantityUnit          QuantityUnit     `json:"quantityUnit,omitempty"`
	SkewSeconds           *int64           `json:"skewSeconds,omitempty"`
	AccuracyM             *float64         `json:"accuracyM,omitempty"`
	StockpileUnitID       string           `json:"stockpileUnitId,omitempty"`
	ExcessQuantity        *decimal.Decimal `json:"excessQuantity,omitempty"`
}

// Value implements driver.Valuer.
func (m Measurement) Value() (driver.Value, error) {
	return EncodeJSONColumn(m)
}

// Scan implements sql.Scanner.
func (m *Measurement) Scan(source any) error {
	*m = Measurement{}
	return DecodeJSONColumn(source, m)
}

// RoundToTenth rounds a measured duration to one fraction digit.
func RoundToTenth(value float64) float64 {
	return math.Round(value*10) / 10
}
