package store

import (
	"context"

	"lodeline/internal/model"
	"lodeline/internal/rules"
)

// ListTransactions lists the transactions at the scope's locations that match filter, newest
// first. Voided transactions are included.
func (s *Store) ListTransactions(
	ctx context.Context, scope model.Scope, filter model.TransactionFilter, cursor string,
) (model.Page[model.TransactionDetail], error) {
	order := orderNewestFirst("effective_at", func(transaction *model.Transaction) timePosition {
		return timePosition{Time: transaction.EffectiveAt, ID: transaction.ID}
	})
	page, err := selectPage(ctx, s, selectRegister, matchTransactions(scope, filter), order, cursor)
	if err != nil {
		return model.Page[model.TransactionDetail]{}, wrapError("list transactions", err)
	}
	details, err := s.loadTransactionDetails(ctx, scope.TenantID, page.Items)
	return model.Page[model.TransactionDetail]{Items: details, NextCursor: page.NextCursor}, err
}

// StreamTransactions calls visit for each transaction that ListTransactions would list, oldest
// first and in constant memory. It holds a connection until it returns, and stops at visit's first error.
func (s *Store) StreamTransactions(
	ctx context.Context, scope model.Scope, filter model.TransactionFilter, visit func(*model.Transaction) error,
) error {
	return s.streamTransactions(ctx, selectRegister, matchTransactions(scope, filter), "ORDER BY effective_at, id", visit)
}

// selectRegister names the clustered index. The optimizer may otherwise pick a secondary index
// with the same prefix, and sort the whole project.
const selectRegister = selectTransactions + " FORCE INDEX (PRIMARY)"

func matchTransactions(scope model.Scope, filter model.TransactionFilter) condition {
	where := matchLocations(scope, "location_id").and(match("project_id = ?", filter.ProjectID))
	if !filter.Start.IsZero() {
		where = where.and(match("effective_at >= ?", filter.Start))
	}
	if !filter.End.IsZero() {
		where = where.and(match("effective_at < ?", filter.End))
	}
	if filter.LocationID != nil {
		where = where.and(match("location_id = ?", *filter.LocationID))
	}
	if filter.TxTypeID != nil {
		where = where.and(match("tx_type_id = ?", *filter.TxTypeID))
	}
	if filter.Query != "" {
		valuePattern := "%" + escapeLike(filter.Query) + "%"
		unitPattern := "%" + escapeLike(rules.NormalizeLookup(filter.Query)) + "%"
		where = where.and(match("search_text LIKE ? OR unit_id LIKE ? OR stockpile_unit_id LIKE ?", valuePattern, unitPattern, unitPattern))
	}
	return where
}
