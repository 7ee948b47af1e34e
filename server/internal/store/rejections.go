package store

import (
	"context"
	"slices"
	"time"

	"lodeline/internal/model"
)

// InsertRejections stores rejected payloads. A repeated ID only updates the code and the reason.
func (w *ChainWriter) InsertRejections(ctx context.Context, rejections []model.RejectedTransaction) error {
	slices.SortFunc(rejections, func(a, b model.RejectedTransaction) int { return model.CompareIDs(a.ID, b.ID) })
	rows := make([][]any, len(rejections))
	for index, r := range rejections {
		rows[index] = []any{
			w.tenantID, r.ID, r.ProjectID, r.UnitID, r.UserID, r.DeviceID, r.Payload, r.Code, r.Reason, r.SkewSeconds,
			r.ReceivedAt, r.Status, r.ReviewedBy, r.ReviewedAt,
		}
	}
	return insertRows(ctx, w.tx, "rejected_transactions", "tenant_id, "+rejectionColumns, buildOverwrite("code, reason"), rows)
}

// GetRejectedTransaction returns every column of a rejected transaction that scope may see.
func (s *Store) GetRejectedTransaction(ctx context.Context, scope model.Scope, id model.ID) (model.RejectedTransaction, error) {
	rejection, err := getWhere[model.RejectedTransaction](ctx, s,
		"SELECT "+rejectionColumns+" FROM rejected_transactions", matchRejections(scope).and(match("id = ?", id)))
	return rejection, wrapError("get rejected transaction", err)
}

// CloseRejection records the review of a rejected transaction. It returns false if that is no
// longer pending.
func (w *ChainWriter) CloseRejection(ctx context.Context, id model.ID, status model.RejectionStatus, reviewerID model.ID, now time.Time) (bool, error) {
	result, err := w.tx.ExecContext(ctx, `
		UPDATE rejected_transactions SET status = ?, reviewed_by = ?, reviewed_at = ?
		WHERE tenant_id = ? AND id = ? AND status = ?`, status, reviewerID, now, w.tenantID, id, model.RejectionPending)
	if err != nil {
		return false, wrapError("close rejected transaction", err)
	}
	rowCount, err := result.RowsAffected()
	return rowCount == 1, wrapError("close rejected transaction", err)
}
