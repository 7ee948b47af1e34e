package store

import (
	"context"
	"time"

	"github.com/jmoiron/sqlx"

	"lodeline/internal/model"
)

// ListUnnotifiedAnomalies returns up to limit open anomalies that no digest has
// listed and that are not waiting at now, the more severe first.
func (s *Store) ListUnnotifiedAnomalies(ctx context.Context, tenantID model.ID, now time.Time, limit int) ([]model.Anomaly, error) {
	var anomalies []model.Anomaly
	err := s.db.SelectContext(ctx, &anomalies, `
		SELECT `+anomalyColumns+` FROM anomalies
		WHERE tenant_id = ? AND effective_status = ? AND notified_at IS NULL
			AND (waiting_until IS NULL OR waiting_until <= ?)
		ORDER BY severity = ? DESC, occurred_at, id LIMIT ?`,
		tenantID, model.AnomalyOpen, now, model.SeverityServerFlag, limit)
	return anomalies, wrapError("list unnotified anomalies", err)
}

// EnqueueDigests adds messages to the outbox and marks anomalyIDs as notified, atomically.
func (s *Store) EnqueueDigests(ctx context.Context, tenantID model.ID, anomalyIDs []model.ID, messages []model.Mail, now time.Time) error {
	// Assigning updated_at to itself keeps the mark from counting as a change.
	query, args, err := sqlx.In(
		`UPDATE anomalies SET notified_at = ?, updated_at = updated_at WHERE tenant_id = ? AND id IN (?)`,
		now, tenantID, anomalyIDs)
	if err != nil {
		return wrapError("enqueue digests", err)
	}
	return wrapError("enqueue digests", s.runInTransaction(ctx, func(tx *sqlx.Tx) error {
		for _, message := range messages {
			if err := insertMail(ctx, tx, message, now); err != nil {
				return err
			}
		}
		_, err := tx.ExecContext(ctx, query, args...)
		return err
	}))
}
