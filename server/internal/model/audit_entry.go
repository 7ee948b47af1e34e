package model

import "time"

// AuditEntry records one administrative change in the log of a project.
type AuditEntry struct {
	TenantID  ID `db:"tenant_id"`
	ProjectID ID `db:"project_id"`
	// UserID is nil for a change made from the command line.
	UserID *ID `db:"user_id"`
	// UserName is filled in on reads.
	UserName  string    `db:"user_name"`
	Summary   string    `db:"summary"`
	Details   []string  `db:"-"`
	CreatedAt time.Time `db:"created_at"`
}
