package model

import "time"

// Chain is a unit with its transactions in chain order and the anomalies that the reader may see.
type Chain struct {
	Unit         Unit                `json:"unit"`
	Transactions []TransactionDetail `json:"transactions"`
	Anomalies    []Anomaly           `json:"anomalies"`
}

// TransactionDetail is a transaction with its author's name and its corrections, oldest first.
type TransactionDetail struct {
	Transaction
	UserName    string             `json:"userName"`
	Corrections []CorrectionDetail `json:"corrections"`
}

// CorrectionDetail is a correction with its author's name.
type CorrectionDetail struct {
	Correction
	UserName string `json:"userName"`
}

// TransactionFilter selects transactions of one project. A zero field matches everything.
type TransactionFilter struct {
	ProjectID ID
	// Start is inclusive and End exclusive; both compare with EffectiveAt.
	Start      time.Time
	End        time.Time
	LocationID *ID
	TxTypeID   *ID
	// Query is a part of a unit ID, of a text or list value, or of a signer's name.
	Query string
}
