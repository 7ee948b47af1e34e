package store

import (
	"context"
	"slices"
	"time"

	"lodeline/internal/model"
)

const rejectionWriteColumns = `tenant_id, id, original_id, project_id, unit_id, user_id, device_id, payload, code, reason, skew_seconds,
	received_at, status`

// rejectionsPerStatement keeps payloads of 1 MB, which escaping can double, under MariaDB's default
// max_allowed_packet of 16 MB.
const rejectionsPerStatement = 5

// InsertRejections stores rejected payloads. A repeated ID only updates the code and the reason.
func (w *ChainWriter) InsertRejections(ctx context.Context, rejections []model.RejectedTransaction) error {
	slices.SortFunc(rejections, func(a, b model.RejectedTransaction) int { return model.CompareIDs(a.ID, b.ID) })
	rows := make([][]any, len(rejections))
	for index, r := range rejections {
		rows[index] = []any{
			w.tenantID, r.ID, r.OriginalID, r.ProjectID, r.UnitID, r.UserID, r.DeviceID, r.Payload, r.Code, r.Reason, r.SkewSeconds,
			r.ReceivedAt, r.Status,
		}
	}
	for chunk := range slices.Chunk(rows, rejectionsPerStatement) {
		if err := insertRows(ctx, w.tx, "rejected_transactions", rejectionWriteColumns, buildOverwrite("code, reason"), chunk); err != nil {
			return err
		}
	}
	return nil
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
