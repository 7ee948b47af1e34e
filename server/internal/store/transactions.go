package store

import (
	"context"
	"encoding/json"
	"maps"
	"slices"
	"strings"

	"github.com/jmoiron/sqlx"

	"lodeline/internal/model"
)

// Chains maps a unit to its transactions, in no particular order.
type Chains map[model.UnitKey][]*model.Transaction

// ListChain returns the transactions of one unit, in no particular order, without an access check.
func (s *Store) ListChain(ctx context.Context, tenantID model.ID, key model.UnitKey) ([]*model.Transaction, error) {
	chains, err := selectChains(ctx, s.db, transactionColumns, tenantID, []model.UnitKey{key})
	return chains[key], err
}

// ListFlowChains returns the transactions of distinct units, with only the fields that provenance
// reads and without an access check.
func (s *Store) ListFlowChains(ctx context.Context, tenantID model.ID, keys []model.UnitKey) (Chains, error) {
	return selectChains(ctx, s.db, `id, project_id, config_version, location_id, unit_id, unit_type_id, stockpile_unit_id,
		previous_transaction_id, tx_kind, effective_at, quantity, quantity_unit, is_voided`, tenantID, keys)
}

// ListChains returns the transactions of distinct locked units.
func (w *ChainWriter) ListChains(ctx context.Context, keys []model.UnitKey) (Chains, error) {
	return selectChains(ctx, w.tx, transactionColumns, w.tenantID, keys)
}

func selectChains(ctx context.Context, queryer sqlx.QueryerContext, columns string, tenantID model.ID, keys []model.UnitKey) (Chains, error) {
	own, err := selectByUnits[*model.Transaction](ctx, queryer, `
		SELECT `+columns+` FROM transactions FORCE INDEX (transactions_by_unit)
		WHERE tenant_id = ? AND project_id = ? AND unit_id IN (?)`, tenantID, keys)
	if err != nil {
		return nil, wrapError("list transactions of units", err)
	}
	flows, err := selectByUnits[*model.Transaction](ctx, queryer, `
		SELECT `+columns+` FROM transactions FORCE INDEX (transactions_by_stockpile)
		WHERE tenant_id = ? AND project_id = ? AND stockpile_unit_id IN (?)`, tenantID, keys)
	if err != nil {
		return nil, wrapError("list transactions of stockpiles", err)
	}
	chains := make(Chains, len(keys))
	for _, transaction := range own {
		key := model.UnitKey{ProjectID: transaction.ProjectID, UnitID: transaction.UnitID}
		chains[key] = append(chains[key], transaction)
	}
	for _, transaction := range flows {
		key := model.UnitKey{ProjectID: transaction.ProjectID, UnitID: *transaction.StockpileUnitID}
		chains[key] = append(chains[key], transaction)
	}
	return chains, nil
}

// ListStoredTransactionIDs returns those of ids that name a transaction of the tenant.
func (s *Store) ListStoredTransactionIDs(ctx context.Context, tenantID model.ID, ids []model.ID) ([]model.ID, error) {
	storedIDs, err := selectByIDs[model.ID](ctx, s.db,
		`SELECT id FROM transactions FORCE INDEX (transactions_by_id) WHERE tenant_id = ? AND id IN (?)`, tenantID, ids)
	return storedIDs, wrapError("list stored transaction IDs", err)
}

// FindTransactions returns those of ids that exist.
func (w *ChainWriter) FindTransactions(ctx context.Context, ids []model.ID) (map[model.ID]*model.Transaction, error) {
	transactions, err := selectByIDs[*model.Transaction](ctx, w.tx, `
		SELECT `+transactionColumns+` FROM transactions FORCE INDEX (transactions_by_id)
		WHERE tenant_id = ? AND id IN (?)`, w.tenantID, ids)
	transactionByID := make(map[model.ID]*model.Transaction, len(ids))
	for _, transaction := range transactions {
		transactionByID[transaction.ID] = transaction
	}
	return transactionByID, wrapError("find transactions", err)
}

// FindPhotoAuthors returns the uploader of each of photoIDs that exists.
func (w *ChainWriter) FindPhotoAuthors(ctx context.Context, photoIDs []model.ID) (map[model.ID]model.ID, error) {
	type photoRow struct {
		ID     model.ID `db:"id"`
		UserID model.ID `db:"user_id"`
	}
	rows, err := selectByIDs[photoRow](ctx, w.tx,
		`SELECT id, user_id FROM photos WHERE tenant_id = ? AND id IN (?)`, w.tenantID, photoIDs)
	authorByPhoto := make(map[model.ID]model.ID, len(rows))
	for _, row := range rows {
		authorByPhoto[row.ID] = row.UserID
	}
	return authorByPhoto, wrapError("find photo authors", err)
}

// InsertTransactions stores new transactions of locked units.
func (w *ChainWriter) InsertTransactions(ctx context.Context, transactions []*model.Transaction) error {
	var rows, photoRows [][]any
	for _, t := range transactions {
		rows = append(rows, append([]any{w.tenantID, t.GetOriginalID(), buildSearchText(t.Values)}, listTransactionFields(t)...))
		for _, photoID := range t.PhotoIDs {
			photoRows = append(photoRows, []any{w.tenantID, photoID, t.ID})
		}
		w.rollups.addTransaction(t, 1)
	}
	if err := insertRows(ctx, w.tx, "transactions", "tenant_id, original_id, search_text, "+transactionColumns, "", rows); err != nil {
		return err
	}
	return insertRows(ctx, w.tx, "transaction_photos", "tenant_id, photo_id, transaction_id", "", photoRows)
}

// buildSearchText returns the texts, numbers and signer names, one per line.
func buildSearchText(values model.Values) string {
	var lines []string
	for _, key := range slices.Sorted(maps.Keys(values)) {
		switch value := values[key].(type) {
		case string:
			lines = append(lines, value)
		case json.Number:
			lines = append(lines, value.String())
		case map[string]any:
			signature, _ := values.GetSignature(key)
			lines = append(lines, signature.SignerName)
		}
	}
	return strings.Join(lines, "\n")
}
