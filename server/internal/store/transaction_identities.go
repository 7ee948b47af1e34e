package store

import (
	"context"

	"lodeline/internal/model"
)

// TransactionIdentity holds the columns that tell a repeat or a second version from a new transaction.
type TransactionIdentity struct {
	ID          model.ID `db:"id"`
	OriginalID  model.ID `db:"original_id"`
	UserID      model.ID `db:"user_id"`
	ContentHash []byte   `db:"content_hash"`
}

// ListTransactionIdentities returns the transactions that have one of ids or one of originalIDs,
// possibly twice. The two lists must have the same length.
func (w *ChainWriter) ListTransactionIdentities(ctx context.Context, ids, originalIDs []model.ID) ([]TransactionIdentity, error) {
	if len(ids) == 0 {
		return nil, nil
	}
	var identities []TransactionIdentity
	err := selectIn(ctx, w.tx, &identities, `
		SELECT id, original_id, user_id, content_hash FROM transactions FORCE INDEX (transactions_by_id)
		WHERE tenant_id = ? AND id IN (?)
		UNION ALL
		SELECT id, original_id, user_id, content_hash FROM transactions FORCE INDEX (transactions_by_original)
		WHERE tenant_id = ? AND original_id IN (?)`, w.tenantID, ids, w.tenantID, originalIDs)
	return identities, wrapError("list transaction identities", err)
}
