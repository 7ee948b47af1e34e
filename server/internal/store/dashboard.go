package store

import (
	"context"
	"time"

	"golang.org/x/sync/errgroup"

	"lodeline/internal/model"
)

// GetDashboard reads the aggregates of the scope's locations from the daily rollups. Rollup rows
// stay when their count falls to zero, hence each HAVING.
func (s *Store) GetDashboard(ctx context.Context, scope model.Scope, dates model.DateRange) (model.Dashboard, error) {
	isInRange := match("local_date BETWEEN ? AND ?", dates.From.Format(time.DateOnly), dates.To.Format(time.DateOnly))
	isAtLocation := matchLocations(scope, "location_id").and(isInRange)

	var dashboard model.Dashboard
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() (err error) {
		dashboard.UnitsByStatus, err = selectWhere[model.StatusCount](ctx, s,
			"SELECT status, SUM(unit_count) AS unit_count FROM unit_rollups", isAtLocation,
			"GROUP BY status HAVING SUM(unit_count) > 0 ORDER BY status")
		return err
	})
	group.Go(func() (err error) {
		dashboard.TransactionsPerDay, err = selectWhere[model.DailyCount](ctx, s,
			"SELECT CAST(local_date AS CHAR) AS date, SUM(transaction_count) AS transaction_count FROM transaction_rollups",
			isAtLocation, "GROUP BY local_date HAVING SUM(transaction_count) > 0 ORDER BY local_date")
		return err
	})
	group.Go(func() (err error) {
		dashboard.QuantityByLocation, err = selectWhere[model.LocationQuantity](ctx, s,
			"SELECT location_id, tx_type_id, quantity_unit, SUM(quantity) AS quantity FROM transaction_rollups",
			isAtLocation.and(match("quantity_unit <> '' AND transaction_count > 0")),
			"GROUP BY location_id, tx_type_id, quantity_unit ORDER BY quantity_unit DESC, 4 DESC, location_id, tx_type_id")
		return err
	})
	group.Go(func() (err error) {
		dashboard.AnomaliesByRule, err = selectWhere[model.RuleCount](ctx, s,
			"SELECT rule_id, kind, SUM(anomaly_count) AS anomaly_count FROM anomaly_rollups",
			matchLocations(scope, anomalyLocationColumns...).and(isInRange),
			"GROUP BY rule_id, kind HAVING SUM(anomaly_count) > 0 ORDER BY 3 DESC, kind, rule_id")
		return err
	})
	if err := group.Wait(); err != nil {
		return model.Dashboard{}, wrapError("get dashboard", err)
	}
	for index, count := range dashboard.AnomaliesByRule {
		// The rollup's key holds the nil UUID for a system kind.
		if count.RuleID.IsZero() {
			dashboard.AnomaliesByRule[index].RuleID = nil
		}
	}
	return dashboard, nil
}
