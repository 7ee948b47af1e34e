package model

import (
	"database/sql/driver"
	"fmt"
	"time"

	"github.com/shopspring/decimal"
)

// Limits on the content of one transaction.
const (
	MaxTextLength   = 2000
	MaxUnitIDLength = 128
	MaxPhotoCount   = 5
)

// Capture is a transaction as a device posts it.
type Capture struct {
	ID                    ID           `json:"id" db:"id"`
	ProjectID             ID           `json:"projectId" db:"project_id"`
	ConfigVersion         int          `json:"configVersion" db:"config_version"`
	LocationID            ID           `json:"locationId" db:"location_id"`
	UnitID                string       `json:"unitId" db:"unit_id"`
	UnitTypeID            ID           `json:"unitTypeId" db:"unit_type_id"`
	TxTypeID              ID           `json:"txTypeId" db:"tx_type_id"`
	Values                Values       `json:"values" db:"field_values"`
	CapturedAt            DeviceTime   `json:"capturedAt" db:"captured_at"`
	BatchID               *ID          `json:"batchId,omitempty" db:"batch_id"`
	PreviousTransactionID *ID          `json:"previousTransactionId,omitempty" db:"previous_transaction_id"`
	Lat                   *float64     `json:"lat,omitempty" db:"lat"`
	Lng                   *float64     `json:"lng,omitempty" db:"lng"`
	GPSAccuracyM          *float64     `json:"gpsAccuracyM,omitempty" db:"gps_accuracy_m"`
	GPSMocked             bool         `json:"gpsMocked" db:"is_gps_mocked"`
	PhotoIDs              List[ID]     `json:"photoIds" db:"photo_ids"`
	RuleWarnings          List[string] `json:"ruleWarnings" db:"rule_warnings"`
	DestinationLocationID *ID          `json:"destinationLocationId,omitempty" db:"destination_location_id"`
	StockpileUnitID       *string      `json:"stockpileUnitId,omitempty" db:"stockpile_unit_id"`
	OverrideReason        string       `json:"overrideReason,omitempty" db:"override_reason"`
	// OriginalTransactionID is set on an edit of a failed transaction, and names its first version.
	OriginalTransactionID *ID `json:"originalTransactionId,omitempty" db:"-"`
}

// Transaction is an accepted capture. Values, Quantity and IsVoided reflect its corrections;
// OriginalValues holds the captured values once it has been amended.
type Transaction struct {
	Capture
	UserID         ID               `json:"userId" db:"user_id"`
	DeviceID       *ID              `json:"-" db:"device_id"`
	TxKind         TxKind           `json:"-" db:"tx_kind"`
	EffectiveAt    time.Time        `json:"effectiveAt" db:"effective_at"`
	ReceivedAt     time.Time        `json:"receivedAt" db:"received_at"`
	Quantity       *decimal.Decimal `json:"quantity,omitempty" db:"quantity"`
	QuantityUnit   QuantityUnit     `json:"quantityUnit" db:"quantity_unit"`
	IsLateEntry    bool             `json:"isLateEntry" db:"is_late_entry"`
	IsVoided       bool             `json:"isVoided" db:"is_voided"`
	OriginalValues Values           `json:"originalValues,omitzero" db:"original_values"`
	ContentHash    []byte           `json:"-" db:"content_hash"`

	// The following checks are fixed at first acceptance.
	ClockSkewSeconds    *int64 `json:"-" db:"clock_skew_seconds"`
	IsAfterDeactivation bool   `json:"-" db:"is_after_deactivation"`
	IsOutsideAssignment bool   `json:"-" db:"is_outside_assignment"`
}

// GetOriginalID returns the ID that an original and all its edits share.
func (c *Capture) GetOriginalID() ID {
	if c.OriginalTransactionID != nil && !c.OriginalTransactionID.IsZero() {
		return *c.OriginalTransactionID
	}
	return c.ID
}

// ListUnitKeys returns the units whose chains contain the capture.
func (c *Capture) ListUnitKeys() []UnitKey {
	unitIDs := []string{c.UnitID}
	if c.StockpileUnitID != nil {
		unitIDs = append(unitIDs, *c.StockpileUnitID)
	}
	return BuildUnitKeys(c.ProjectID, unitIDs)
}

// DeviceTime is a device's clock reading. It is stored as RFC 3339 text, which keeps its UTC
// offset and admits any year that a wrong clock may report.
type DeviceTime struct {
	time.Time
}

// Value implements driver.Valuer.
func (t DeviceTime) Value() (driver.Value, error) {
	return t.Format(time.RFC3339Nano), nil
}

// Scan implements sql.Scanner.
func (t *DeviceTime) Scan(source any) error {
	text, ok := source.([]byte)
	if !ok {
		return fmt.Errorf("scan DeviceTime: expected []byte, got %T", source)
	}
	return t.UnmarshalText(text)
}
