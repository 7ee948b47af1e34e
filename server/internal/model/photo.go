package model

import "time"

// Photo describes an uploaded image. Its encrypted bytes are in the photo directory.
type Photo struct {
	ID       ID `db:"id"`
	TenantID ID `db:"tenant_id"`
	// UserID is the uploader, the only author whose transactions may reference the photo.
	UserID ID `db:"user_id"`
	// TransactionID is the transaction named at upload; others of its batch may share the photo.
	TransactionID ID        `db:"transaction_id"`
	SHA256        []byte    `db:"sha256"`
	ContentType   string    `db:"content_type"`
	ByteCount     int       `db:"byte_count"`
	Width         int       `db:"width"`
	Height        int       `db:"height"`
	CreatedAt     time.Time `db:"created_at"`
}
