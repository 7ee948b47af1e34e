package store

import (
	"context"
	"time"

	"lodeline/internal/model"
)

const selectUnits = "SELECT " + unitColumns + " FROM units"

// unitPosition locates a unit in an order by time, project and ID.
type unitPosition struct {
	Time time.Time
	model.UnitKey
}

func matchUnitsAfter(key model.UnitKey) condition {
	return matchAfter("project_id", "id", key.ProjectID, key.UnitID)
}

// SearchUnits lists the units whose ID starts with prefix. Units are visible across their project.
func (s *Store) SearchUnits(ctx context.Context, scope model.Scope, prefix, cursor string) (model.Page[model.Unit], error) {
	order := listOrder[model.Unit, model.UnitKey]{
		orderBy:        "project_id, id",
		getPosition:    func(unit model.Unit) model.UnitKey { return unit.GetKey() },
		matchFollowing: matchUnitsAfter,
	}
	where := matchProjects(scope).and(match("id LIKE ?", escapeLike(prefix)+"%"))
	page, err := selectPage(ctx, s, selectUnits, where, order, cursor)
	return page, wrapError("search units", err)
}

// GetUnit returns a unit of the scope's projects. If several have the ID, the one with the
// latest transaction wins.
func (s *Store) GetUnit(ctx context.Context, scope model.Scope, unitID string) (model.Unit, error) {
	units, err := s.listUnitsWithID(ctx, scope, unitID)
	if err != nil {
		return model.Unit{}, err
	}
	if len(units) == 0 {
		return model.Unit{}, model.ErrNotFound
	}
	return units[0], nil
}

func (s *Store) listUnitsWithID(ctx context.Context, scope model.Scope, unitID string) ([]model.Unit, error) {
	where := matchProjects(scope).and(match("id = ?", unitID))
	units, err := selectWhere[model.Unit](ctx, s, selectUnits, where, "ORDER BY last_tx_at DESC, project_id")
	return units, wrapError("list units with ID", err)
}

// ListUnitsInTransit lists the units on their way from or to the scope's locations, earliest
// dispatch first.
func (s *Store) ListUnitsInTransit(ctx context.Context, scope model.Scope, cursor string) (model.Page[model.Unit], error) {
	order := listOrder[model.Unit, unitPosition]{
		orderBy: "dispatched_at, project_id, id",
		getPosition: func(unit model.Unit) unitPosition {
			return unitPosition{Time: *unit.DispatchedAt, UnitKey: unit.GetKey()}
		},
		matchFollowing: func(position unitPosition) condition {
			return matchAny(
				match("dispatched_at > ?", position.Time),
				match("dispatched_at = ?", position.Time).and(matchUnitsAfter(position.UnitKey)),
			)
		},
	}
	page, err := selectPage(ctx, s, selectUnits, matchUnitsInTransit(scope), order, cursor)
	return page, wrapError("list units in transit", err)
}

// CountUnitsInTransit counts the units that ListUnitsInTransit lists.
func (s *Store) CountUnitsInTransit(ctx context.Context, scope model.Scope) (int, error) {
	unitCount, err := getWhere[int](ctx, s, "SELECT COUNT(*) FROM units", matchUnitsInTransit(scope))
	return unitCount, wrapError("count units in transit", err)
}

func matchUnitsInTransit(scope model.Scope) condition {
	return matchLocations(scope, "origin_location_id", "destination_location_id").and(match("dispatched_at IS NOT NULL"))
}
