package store

import (
	"context"
	"time"

	"github.com/jmoiron/sqlx"

	"lodeline/internal/model"
)

// EnqueueMail adds mail to the outbox, due at now.
func (s *Store) EnqueueMail(ctx context.Context, mail model.Mail, now time.Time) error {
	return wrapError("enqueue mail", insertMail(ctx, s.db, mail, now))
}

// ListDueMail returns up to limit messages of any tenant that are due at now, longest due first.
func (s *Store) ListDueMail(ctx context.Context, now time.Time, limit int) ([]model.QueuedMail, error) {
	var messages []model.QueuedMail
	err := s.db.SelectContext(ctx, &messages, `
		SELECT tenant_id, id, recipient, subject, body, attempt_count
		FROM mail_outbox WHERE next_attempt_at <= ? ORDER BY next_attempt_at, id LIMIT ?`, now, limit)
	return messages, wrapError("list due mail", err)
}

// PostponeMail counts a failed attempt and sets the time of the next one.
func (s *Store) PostponeMail(ctx context.Context, mail model.QueuedMail, nextAttemptAt time.Time) error {
	_, err := s.db.ExecContext(ctx,
		`UPDATE mail_outbox SET attempt_count = attempt_count + 1, next_attempt_at = ? WHERE tenant_id = ? AND id = ?`,
		nextAttemptAt, mail.TenantID, mail.ID)
	return wrapError("postpone mail", err)
}

// DeleteMail removes mail from the outbox.
func (s *Store) DeleteMail(ctx context.Context, mail model.QueuedMail) error {
	_, err := s.db.ExecContext(ctx, `DELETE FROM mail_outbox WHERE tenant_id = ? AND id = ?`, mail.TenantID, mail.ID)
	return wrapError("delete mail", err)
}

func insertMail(ctx context.Context, execer sqlx.ExecerContext, mail model.Mail, now time.Time) error {
	_, err := execer.ExecContext(ctx, `
		INSERT INTO mail_outbox (tenant_id, id, recipient, subject, body, next_attempt_at) VALUES (?, ?, ?, ?, ?, ?)`,
		mail.TenantID, model.NewID(), mail.Recipient, mail.Subject, mail.Body, now)
	return err
}
