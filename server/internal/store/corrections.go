package store

import (
	"context"

	"lodeline/internal/model"
)

// GetCorrection returns the correction with the given id, or model.ErrNotFound.
func (w *ChainWriter) GetCorrection(ctx context.Context, id model.ID) (model.Correction, error) {
	var correction model.Correction
	err := w.tx.GetContext(ctx, &correction, `
		SELECT id, transaction_id, kind, field_values, reason, user_id, created_at
		FROM corrections WHERE tenant_id = ? AND id = ?`, w.tenantID, id)
	return correction, wrapError("get correction", err)
}

// InsertCorrection appends a correction and stores its effect on a transaction of locked units.
func (w *ChainWriter) InsertCorrection(ctx context.Context, correction model.Correction, before, after *model.Transaction) error {
	var earlierCount int
	err := w.tx.GetContext(ctx, &earlierCount,
		`SELECT COUNT(*) FROM corrections WHERE tenant_id = ? AND transaction_id = ?`, w.tenantID, after.ID)
	if err != nil {
		return wrapError("count corrections", err)
	}
	_, err = w.tx.ExecContext(ctx, `
		INSERT INTO corrections (tenant_id, id, transaction_id, sequence_number, kind, field_values, reason, user_id, created_at)
		VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
		w.tenantID, correction.ID, after.ID, earlierCount+1, correction.Kind, correction.Values, correction.Reason,
		correction.UserID, correction.CreatedAt)
	if err != nil {
		return wrapError("insert correction", err)
	}
	_, err = w.tx.ExecContext(ctx, `
		UPDATE transactions SET field_values = ?, original_values = ?, search_text = ?, quantity = ?, is_voided = ?
		WHERE tenant_id = ? AND id = ?`,
		after.Values, after.OriginalValues, buildSearchText(after.Values), after.Quantity, after.IsVoided, w.tenantID, after.ID)
	w.rollups.addTransaction(before, -1)
	w.rollups.addTransaction(after, 1)
	return wrapError("apply correction", err)
}
