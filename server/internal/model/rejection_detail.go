package model

// RejectionDetail is a rejected transaction with the names of its author and of its reviewer.
type RejectionDetail struct {
	RejectedTransaction
	UserName     string  `db:"user_name"`
	ReviewerName *string `db:"reviewer_name"`
}
