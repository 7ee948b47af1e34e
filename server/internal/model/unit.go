package model

import (
	"time"

	"github.com/shopspring/decimal"
)

// StatusNew is the status of a unit before any transaction has set one.
const StatusNew = "new"

// UnitKey identifies a unit within a tenant.
type UnitKey struct {
	ProjectID ID
	UnitID    string
}

// BuildUnitKeys returns the keys of unitIDs in one project.
func BuildUnitKeys(projectID ID, unitIDs []string) []UnitKey {
	keys := make([]UnitKey, len(unitIDs))
	for index, unitID := range unitIDs {
		keys[index] = UnitKey{ProjectID: projectID, UnitID: unitID}
	}
	return keys
}

// Unit is the state derived from a unit's chain. The Last fields are nil when every transaction
// of the chain is voided.
type Unit struct {
	ID                string     `json:"id" db:"id"`
	ProjectID         ID         `json:"projectId" db:"project_id"`
	UnitTypeID        ID         `json:"unitTypeId" db:"unit_type_id"`
	Status            string     `json:"status" db:"status"`
	StatusSince       *time.Time `json:"statusSince,omitempty" db:"status_since"`
	LastLocationID    *ID        `json:"lastLocationId,omitempty" db:"last_location_id"`
	LastTxAt          *time.Time `json:"lastTxAt,omitempty" db:"last_tx_at"`
	LastTransactionID *ID        `json:"lastTransactionId,omitempty" db:"last_transaction_id"`
	LastTxTypeID      *ID        `json:"lastTxTypeId,omitempty" db:"last_tx_type_id"`

	// These three are set only while the unit is in transit.
	DispatchedAt          *time.Time `json:"dispatchedAt,omitempty" db:"dispatched_at"`
	OriginLocationID      *ID        `json:"originLocationId,omitempty" db:"origin_location_id"`
	DestinationLocationID *ID        `json:"destinationLocationId,omitempty" db:"destination_location_id"`

	// These two describe the latest dispatch, also after the arrival.
	DispatchedQuantity    *decimal.Decimal `json:"dispatchedQuantity,omitempty" db:"dispatched_quantity"`
	DispatchDestinationID *ID              `json:"dispatchDestinationId,omitempty" db:"dispatch_destination_id"`

	// Balance is set for a stockpile, in the quantity unit of its unit type.
	Balance *decimal.Decimal `json:"balance,omitempty" db:"balance"`
}

// GetKey returns the unit's key.
func (u *Unit) GetKey() UnitKey {
	return UnitKey{ProjectID: u.ProjectID, UnitID: u.ID}
}

// Provenance states where a unit's material came from and where it went.
type Provenance struct {
	Balance      *decimal.Decimal `json:"balance,omitempty"`
	QuantityUnit QuantityUnit     `json:"quantityUnit"`
	Origins      []Origin         `json:"origins"`
	Destinations []Destination    `json:"destinations"`
}

// Origin is the share of a unit's material from one location. A nil LocationID means unknown.
type Origin struct {
	LocationID *ID             `json:"locationId"`
	Quantity   decimal.Decimal `json:"quantity"`
	Percent    decimal.Decimal `json:"percent"`
}

// Destination is a unit that now holds some of another unit's material.
type Destination struct {
	UnitID     string          `json:"unitId"`
	LocationID ID              `json:"locationId"`
	Status     string          `json:"status"`
	Quantity   decimal.Decimal `json:"quantity"`
}
