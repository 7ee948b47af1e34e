package model

import "time"

// AnomalyFilter selects anomalies. A zero field matches everything.
type AnomalyFilter struct {
	LocationID *ID
	Severity   Severity
	Status     AnomalyStatus
	GroupKeys  []ID
	IDs        []ID
	// OpenedBy leaves out the anomalies that opened later.
	OpenedBy time.Time
	// IsGrouped lists only the latest matching anomaly of each group.
	IsGrouped bool
}

// AnomalyDetail is what a reviewer needs to judge an anomaly.
type AnomalyDetail struct {
	Anomaly     Anomaly           `json:"anomaly"`
	Transaction TransactionDetail `json:"transaction"`
	History     []AnomalyEvent    `json:"history"`
	// DestinationLastSyncAt is set for an overdue unit whose destination has a known device.
	DestinationLastSyncAt *time.Time `json:"destinationLastSyncAt,omitempty"`
}

// AnomalyEvent is an entry of an anomaly's history. Entries of the replay have no user.
type AnomalyEvent struct {
	Action    AnomalyAction `json:"action" db:"action"`
	Comment   *string       `json:"comment,omitempty" db:"comment"`
	UserID    *ID           `json:"userId,omitempty" db:"user_id"`
	UserName  *string       `json:"userName,omitempty" db:"user_name"`
	CreatedAt time.Time     `json:"createdAt" db:"created_at"`
}

// AnomalyReview is a reviewer's decision.
type AnomalyReview struct {
	Status  AnomalyStatus `json:"status"`
	Comment string        `json:"comment"`
}
