package model

// Mail is a plain-text message to one recipient.
type Mail struct {
	TenantID  ID     `db:"tenant_id"`
	Recipient string `db:"recipient"`
	Subject   string `db:"subject"`
	Body      string `db:"body"`
}

// QueuedMail is a Mail in the outbox.
type QueuedMail struct {
	Mail
	ID           ID  `db:"id"`
	AttemptCount int `db:"attempt_count"`
}
