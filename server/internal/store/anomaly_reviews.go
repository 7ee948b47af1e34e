package store

import (
	"context"
	"slices"
	"time"

	"github.com/jmoiron/sqlx"

	"lodeline/internal/model"
)

// reviewChunkSize bounds the rows of one statement.
const reviewChunkSize = 500

// ReviewAnomaly records a review of an anomaly at one of the scope's locations. A repetition of
// its latest review, as after a lost response, changes nothing.
func (s *Store) ReviewAnomaly(ctx context.Context, scope model.Scope, anomalyID model.ID, review model.AnomalyReview, now time.Time) error {
	isNewReview := match("id = ? AND NOT (status = ? AND comment <=> ? AND updated_by <=> ?)",
		anomalyID, review.Status, review.Comment, scope.UserID)
	_, err := s.reviewAnomalies(ctx, scope, matchAnomalies(scope, model.AnomalyFilter{}).and(isNewReview), review, now)
	return err
}

// ReviewPendingAnomalies records one review for the anomalies that match filter, and returns
// their number. It never takes a resolved anomaly back to acknowledged, and keeps the comment of
// one that has the review's status already.
func (s *Store) ReviewPendingAnomalies(
	ctx context.Context, scope model.Scope, filter model.AnomalyFilter, review model.AnomalyReview, now time.Time,
) (int, error) {
	isPending := matchAnomalies(scope, filter).and(match("effective_status NOT IN (?, ?)", model.AnomalyResolved, review.Status))
	return s.reviewAnomalies(ctx, scope, isPending, review, now)
}

func (s *Store) reviewAnomalies(
	ctx context.Context, scope model.Scope, where condition, review model.AnomalyReview, now time.Time,
) (reviewedCount int, err error) {
	err = s.runInTransaction(ctx, func(tx *sqlx.Tx) error {
		var anomalyIDs []model.ID
		if err := selectIn(ctx, tx, &anomalyIDs, "SELECT id FROM anomalies WHERE "+where.sql+" FOR UPDATE", where.args...); err != nil {
			return err
		}
		reviewedCount = len(anomalyIDs)
		for chunk := range slices.Chunk(anomalyIDs, reviewChunkSize) {
			if err := writeReview(ctx, tx, scope, chunk, review, now); err != nil {
				return err
			}
		}
		return nil
	})
	return reviewedCount, wrapError("review anomalies", err)
}

func writeReview(ctx context.Context, tx *sqlx.Tx, scope model.Scope, anomalyIDs []model.ID, review model.AnomalyReview, now time.Time) error {
	query, args, err := sqlx.In("UPDATE anomalies SET status = ?, comment = ?, updated_by = ? WHERE tenant_id = ? AND id IN (?)",
		review.Status, review.Comment, scope.UserID, scope.TenantID, anomalyIDs)
	if err != nil {
		return err
	}
	if _, err := tx.ExecContext(ctx, query, args...); err != nil {
		return err
	}
	// An event ID is unique per anomaly, so one serves them all. A reviewer's action is named
	// after the status that it sets.
	query, args, err = sqlx.In(`
		INSERT INTO anomaly_events (tenant_id, anomaly_id, id, action, comment, user_id, created_at)
		SELECT tenant_id, id, ?, status, comment, updated_by, ? FROM anomalies WHERE tenant_id = ? AND id IN (?)`,
		model.NewID(), now, scope.TenantID, anomalyIDs)
	if err != nil {
		return err
	}
	_, err = tx.ExecContext(ctx, query, args...)
	return err
}
