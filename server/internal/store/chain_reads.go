package store

import (
	"context"
	"maps"
	"slices"
	"time"

	"lodeline/internal/chain"
	"lodeline/internal/model"
)

const selectTransactions = "SELECT " + transactionColumns + " FROM transactions"

// GetChainUnit returns a unit if the scope may see its chain, and model.ErrNotFound otherwise.
// If several projects have the ID, the unit with the latest transaction wins.
func (s *Store) GetChainUnit(ctx context.Context, scope model.Scope, unitID string) (model.Unit, error) {
	units, err := s.listUnitsWithID(ctx, scope, unitID)
	if err != nil {
		return model.Unit{}, err
	}
	for _, unit := range units {
		canView, err := s.canViewAnyChain(ctx, scope, []model.UnitKey{unit.GetKey()})
		if err != nil {
			return model.Unit{}, err
		}
		if canView {
			return unit, nil
		}
	}
	return model.Unit{}, model.ErrNotFound
}

// GetChain returns a unit's chain under the access rule of GetChainUnit, with the anomalies of
// the scope's locations.
func (s *Store) GetChain(ctx context.Context, scope model.Scope, unitID string, now time.Time) (model.Chain, error) {
	unit, err := s.GetChainUnit(ctx, scope, unitID)
	if err != nil {
		return model.Chain{}, err
	}
	transactions, err := s.ListChain(ctx, scope.TenantID, unit.GetKey())
	if err != nil {
		return model.Chain{}, err
	}
	details, err := s.loadTransactionDetails(ctx, scope.TenantID, chain.Order(unit.ID, transactions))
	if err != nil {
		return model.Chain{}, err
	}
	anomalies, err := s.ListTransactionAnomalies(ctx, scope, details, now)
	return model.Chain{Unit: unit, Transactions: details, Anomalies: anomalies}, err
}

// GetTransactionDetail returns a transaction of a chain that the scope may see.
func (s *Store) GetTransactionDetail(ctx context.Context, scope model.Scope, transactionID model.ID) (model.TransactionDetail, error) {
	detail, err := s.FindTransactionDetail(ctx, scope.TenantID, transactionID)
	if err != nil {
		return model.TransactionDetail{}, err
	}
	canView, err := s.canViewAnyChain(ctx, scope, detail.ListUnitKeys())
	if err != nil {
		return model.TransactionDetail{}, err
	}
	if !canView {
		return model.TransactionDetail{}, model.ErrNotFound
	}
	return detail, nil
}

// FindTransactionDetail returns a transaction without an access check, or model.ErrNotFound.
func (s *Store) FindTransactionDetail(ctx context.Context, tenantID, transactionID model.ID) (model.TransactionDetail, error) {
	where := match("tenant_id = ? AND id = ?", tenantID, transactionID)
	transaction, err := getWhere[*model.Transaction](ctx, s, selectTransactions, where)
	if err != nil {
		return model.TransactionDetail{}, wrapError("get transaction", err)
	}
	details, err := s.loadTransactionDetails(ctx, tenantID, []*model.Transaction{transaction})
	if err != nil {
		return model.TransactionDetail{}, err
	}
	return details[0], nil
}

// loadTransactionDetails adds names and corrections with at most two queries.
func (s *Store) loadTransactionDetails(
	ctx context.Context, tenantID model.ID, transactions []*model.Transaction,
) ([]model.TransactionDetail, error) {
	corrections, err := s.listCorrectionsOf(ctx, tenantID, transactions)
	if err != nil {
		return nil, err
	}
	userIDs := map[model.ID]bool{}
	for _, transaction := range transactions {
		userIDs[transaction.UserID] = true
	}
	for _, correction := range corrections {
		userIDs[correction.UserID] = true
	}
	userNames, err := s.GetUserNames(ctx, tenantID, slices.Collect(maps.Keys(userIDs)))
	if err != nil {
		return nil, err
	}

	correctionsByTransaction := map[model.ID][]model.CorrectionDetail{}
	for _, correction := range corrections {
		correctionsByTransaction[correction.TransactionID] = append(correctionsByTransaction[correction.TransactionID],
			model.CorrectionDetail{Correction: correction, UserName: userNames[correction.UserID]})
	}
	details := make([]model.TransactionDetail, len(transactions))
	for index, transaction := range transactions {
		details[index] = model.TransactionDetail{
			Transaction: *transaction,
			UserName:    userNames[transaction.UserID],
			Corrections: append([]model.CorrectionDetail{}, correctionsByTransaction[transaction.ID]...),
		}
	}
	return details, nil
}

func (s *Store) listCorrectionsOf(ctx context.Context, tenantID model.ID, transactions []*model.Transaction) ([]model.Correction, error) {
	var correctedIDs []model.ID
	for _, transaction := range transactions {
		if transaction.IsVoided || transaction.OriginalValues != nil {
			correctedIDs = append(correctedIDs, transaction.ID)
		}
	}
	if len(correctedIDs) == 0 {
		return nil, nil
	}
	corrections, err := selectWhere[model.Correction](ctx, s,
		"SELECT id, transaction_id, kind, field_values, reason, user_id, created_at FROM corrections",
		match("tenant_id = ? AND transaction_id IN (?)", tenantID, correctedIDs), "ORDER BY transaction_id, sequence_number")
	return corrections, wrapError("list corrections", err)
}

// GetUserNames returns the display names of userIDs.
func (s *Store) GetUserNames(ctx context.Context, tenantID model.ID, userIDs []model.ID) (map[model.ID]string, error) {
	where := match("tenant_id = ?", tenantID).and(matchAnyColumn([]string{"id"}, userIDs))
	users, err := selectWhere[model.User](ctx, s, "SELECT id, display_name FROM users", where, "")
	names := make(map[model.ID]string, len(users))
	for _, user := range users {
		names[user.ID] = user.DisplayName
	}
	return names, wrapError("get user names", err)
}
