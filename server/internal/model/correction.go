package model

import "time"

// CorrectionKind is the effect of a correction.
type CorrectionKind string

// Correction kinds.
const (
	CorrectionAmend CorrectionKind = "amend"
	CorrectionVoid  CorrectionKind = "void"
)

// Correction replaces all values of a transaction, or voids it. Corrections are only appended.
type Correction struct {
	ID            ID             `json:"id" db:"id"`
	TransactionID ID             `json:"transactionId" db:"transaction_id"`
	Kind          CorrectionKind `json:"kind" db:"kind"`
	Values        Values         `json:"values,omitzero" db:"field_values"`
	Reason        string         `json:"reason" db:"reason"`
	UserID        ID             `json:"userId" db:"user_id"`
	CreatedAt     time.Time      `json:"createdAt" db:"created_at"`
}
