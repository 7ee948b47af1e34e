package model

import "time"

// RejectionStatus is the review state of a rejected transaction.
type RejectionStatus string

// Review states.
const (
	RejectionPending     RejectionStatus = "pending"
	RejectionResubmitted RejectionStatus = "resubmitted"
	RejectionDismissed   RejectionStatus = "dismissed"
	// RejectionSuperseded is never stored. A pending rejection reads as superseded once a retry or
	// an edit that was received after it is accepted.
	RejectionSuperseded RejectionStatus = "superseded"
)

// RejectedTransaction is a refused payload that is kept for an administrator's review.
// ProjectID is nil when the payload names no project of the tenant, and OriginalID when it has no
// readable id.
type RejectedTransaction struct {
	ID          ID              `db:"id"`
	OriginalID  *ID             `db:"original_id"`
	ProjectID   *ID             `db:"project_id"`
	UnitID      string          `db:"unit_id"`
	UserID      ID              `db:"user_id"`
	DeviceID    *ID             `db:"device_id"`
	Payload     []byte          `db:"payload"`
	Code        string          `db:"code"`
	Reason      string          `db:"reason"`
	SkewSeconds int64           `db:"skew_seconds"`
	ReceivedAt  time.Time       `db:"received_at"`
	Status      RejectionStatus `db:"status"`
	ReviewedBy  *ID             `db:"reviewed_by"`
	ReviewedAt  *time.Time      `db:"reviewed_at"`
}

// RejectionDetail is a rejected transaction with the names of its author and of its reviewer.
type RejectionDetail struct {
	RejectedTransaction
	UserName     string  `db:"user_name"`
	ReviewerName *string `db:"reviewer_name"`
}
