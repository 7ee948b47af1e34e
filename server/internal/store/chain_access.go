package store

import (
	"context"

	"lodeline/internal/model"
)

// CanViewPhoto reports whether photoID belongs to a transaction of a chain that the scope may see.
func (s *Store) CanViewPhoto(ctx context.Context, scope model.Scope, photoID model.ID) (bool, error) {
	var captures []model.Capture
	err := s.db.SelectContext(ctx, &captures, `
		SELECT project_id, unit_id, stockpile_unit_id
		FROM transaction_photos AS link
		JOIN transactions ON transactions.tenant_id = link.tenant_id AND transactions.id = link.transaction_id
		WHERE link.tenant_id = ? AND link.photo_id = ?`, scope.TenantID, photoID)
	if err != nil {
		return false, wrapError("list transactions of photo", err)
	}
	var keys []model.UnitKey
	for _, capture := range captures {
		keys = append(keys, capture.ListUnitKeys()...)
	}
	return s.canViewAnyChain(ctx, scope, keys)
}

// canViewAnyChain reports whether one of the units was at, or is dispatched to, a location of the scope.
func (s *Store) canViewAnyChain(ctx context.Context, scope model.Scope, keys []model.UnitKey) (bool, error) {
	for projectID, unitIDs := range groupUnitIDsByProject(keys) {
		if canView, err := s.canViewAnyChainOfProject(ctx, scope, projectID, unitIDs); canView || err != nil {
			return canView, err
		}
	}
	return false, nil
}

func (s *Store) canViewAnyChainOfProject(ctx context.Context, scope model.Scope, projectID model.ID, unitIDs []string) (bool, error) {
	membership, isMember := scope.FindMembership(projectID)
	if !isMember || membership.HasAllLocations {
		return isMember, nil
	}
	isAtLocation := match("tenant_id = ? AND project_id = ?", scope.TenantID, projectID).and(matchAny(
		matchAnyColumn([]string{"location_id"}, membership.LocationIDs),
		matchAnyColumn([]string{"destination_location_id"}, membership.LocationIDs).and(match("NOT is_voided")),
	))
	// One query per column, because each has its own index.
	for _, unitColumn := range []string{"unit_id", "stockpile_unit_id"} {
		where := isAtLocation.and(match(unitColumn+" IN (?)", unitIDs))
		rows, err := selectWhere[int](ctx, s, "SELECT 1 FROM transactions", where, "LIMIT 1")
		if len(rows) > 0 || err != nil {
			return len(rows) > 0, wrapError("check chain access", err)
		}
	}
	return false, nil
}
