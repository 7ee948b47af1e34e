package store

import (
	"context"
	"slices"
	"strconv"
	"time"

	"lodeline/internal/model"
)

// HasMoreTransactions reports whether more than count transactions at the scope's locations match filter.
func (s *Store) HasMoreTransactions(ctx context.Context, scope model.Scope, filter model.TransactionFilter, count int) (bool, error) {
	rows, err := selectWhere[int](ctx, s, "SELECT 1 FROM transactions FORCE INDEX (PRIMARY)",
		matchTransactions(scope, filter), "LIMIT 1 OFFSET "+strconv.Itoa(count))
	return len(rows) > 0, wrapError("count transactions", err)
}

// ListDispatchedUnitIDs returns the units with a dispatch from start until before end, at any
// location, ordered by their first such dispatch.
func (s *Store) ListDispatchedUnitIDs(ctx context.Context, tenantID, projectID model.ID, start, end time.Time) ([]string, error) {
	where := match("tenant_id = ? AND project_id = ? AND effective_at >= ? AND effective_at < ? AND tx_kind = ?",
		tenantID, projectID, start, end, model.TxDispatch)
	unitIDs, err := selectWhere[string](ctx, s, "SELECT unit_id FROM transactions FORCE INDEX (PRIMARY)", where, "ORDER BY effective_at, id")
	// Cheaper than GROUP BY, whose temporary table spills to disk.
	isListed := map[string]bool{}
	return slices.DeleteFunc(unitIDs, func(unitID string) bool {
		isRepeated := isListed[unitID]
		isListed[unitID] = true
		return isRepeated
	}), wrapError("list dispatched units", err)
}

// VisitChains calls visit once per unit with the unit's own transactions, unordered and at any
// location. It holds one chain in memory at a time.
func (s *Store) VisitChains(ctx context.Context, tenantID, projectID model.ID, unitIDs []string, visit func([]*model.Transaction)) error {
	var transactions []*model.Transaction
	where := match("tenant_id = ? AND project_id = ? AND unit_id IN (?)", tenantID, projectID, unitIDs)
	err := s.streamTransactions(ctx, selectTransactions+" FORCE INDEX (transactions_by_unit)", where, "ORDER BY unit_id",
		func(transaction *model.Transaction) error {
			if len(transactions) > 0 && transactions[0].UnitID != transaction.UnitID {
				visit(transactions)
				transactions = nil
			}
			transactions = append(transactions, transaction)
			return nil
		})
	if err == nil && len(transactions) > 0 {
		visit(transactions)
	}
	return err
}

// ListCorrections returns the corrections of transaction, oldest first.
func (s *Store) ListCorrections(ctx context.Context, tenantID model.ID, transaction *model.Transaction) ([]model.Correction, error) {
	return s.listCorrectionsOf(ctx, tenantID, []*model.Transaction{transaction})
}

// ListUsedUnitIDs returns those of unitIDs that have a transaction in the project, in order.
func (s *Store) ListUsedUnitIDs(ctx context.Context, tenantID, projectID model.ID, unitIDs []string) ([]string, error) {
	where := match("tenant_id = ? AND project_id = ? AND id IN (?)", tenantID, projectID, unitIDs)
	usedIDs, err := selectWhere[string](ctx, s, "SELECT id FROM units", where, "ORDER BY id")
	return usedIDs, wrapError("list used unit IDs", err)
}
