package store

import (
	"context"
	"time"

	"lodeline/internal/model"
)

const selectAnomalies = "SELECT " + anomalyColumns + " FROM anomalies"

func matchAnomalies(scope model.Scope, filter model.AnomalyFilter) condition {
	where := matchLocations(scope, anomalyLocationColumns...)
	if filter.LocationID != nil {
		where = where.and(matchAnyColumn(anomalyLocationColumns, []model.ID{*filter.LocationID}))
	}
	if filter.Severity != "" {
		where = where.and(match("severity = ?", filter.Severity))
	}
	if filter.Status != "" {
		where = where.and(match("effective_status = ?", filter.Status))
	}
	if len(filter.GroupKeys) > 0 {
		where = where.and(match("group_key IN (?)", filter.GroupKeys))
	}
	if len(filter.IDs) > 0 {
		where = where.and(match("id IN (?)", filter.IDs))
	}
	if !filter.OpenedBy.IsZero() {
		where = where.and(match("opened_at <= ?", filter.OpenedBy))
	}
	return where
}

// ListAnomalies lists the anomalies at the scope's locations that match filter, newest first.
// Each has the number of matching anomalies in its group.
func (s *Store) ListAnomalies(
	ctx context.Context, scope model.Scope, filter model.AnomalyFilter, cursor string, now time.Time,
) (model.Page[model.Anomaly], error) {
	isMatch := matchAnomalies(scope, filter)
	where := isMatch
	if filter.IsGrouped {
		// Inside the subquery, the unqualified columns of isMatch refer to newer.
		where = where.and(match(`NOT EXISTS (
			SELECT 1 FROM anomalies AS newer FORCE INDEX (anomalies_by_group)
			WHERE group_key = anomalies.group_key
			AND (occurred_at, id) > (anomalies.occurred_at, anomalies.id) AND `+isMatch.sql+")", isMatch.args...))
	}
	order := orderNewestFirst("occurred_at", func(anomaly model.Anomaly) timePosition {
		return timePosition{Time: anomaly.OccurredAt, ID: anomaly.ID}
	})
	page, err := selectPage(ctx, s, selectAnomalies+" FORCE INDEX ("+chooseAnomalyIndex(filter)+")", where, order, cursor)
	if err != nil {
		return page, wrapError("list anomalies", err)
	}
	refreshAnomalies(page.Items, now)
	return page, s.setGroupCounts(ctx, page.Items, isMatch)
}

// chooseAnomalyIndex overrides the optimizer, which expects statuses to be spread evenly over time
// and so scans past every recent open anomaly to find the resolved ones.
func chooseAnomalyIndex(filter model.AnomalyFilter) string {
	switch {
	case len(filter.IDs) > 0:
		return "PRIMARY"
	case len(filter.GroupKeys) > 0:
		return "anomalies_by_group"
	case filter.Status != "":
		return "anomalies_by_status"
	default:
		return "anomalies_by_time"
	}
}

func (s *Store) setGroupCounts(ctx context.Context, anomalies []model.Anomaly, isMatch condition) error {
	type groupRow struct {
		Key          model.ID `db:"group_key"`
		AnomalyCount int      `db:"anomaly_count"`
	}
	groupKeys := make([]model.ID, len(anomalies))
	for index, anomaly := range anomalies {
		groupKeys[index] = anomaly.GroupKey
	}
	groups, err := selectWhere[groupRow](ctx, s,
		"SELECT group_key, COUNT(*) AS anomaly_count FROM anomalies FORCE INDEX (anomalies_by_group)",
		isMatch.and(matchAnyColumn([]string{"group_key"}, groupKeys)), "GROUP BY group_key")
	countsByGroup := make(map[model.ID]int, len(groups))
	for _, group := range groups {
		countsByGroup[group.Key] = group.AnomalyCount
	}
	for index := range anomalies {
		// A review between the two queries can empty a group.
		anomalies[index].GroupCount = max(countsByGroup[anomalies[index].GroupKey], 1)
	}
	return wrapError("count anomaly groups", err)
}

// CountOpenAnomalies counts the open anomalies at the scope's locations, except those that wait
// for another device to sync.
func (s *Store) CountOpenAnomalies(ctx context.Context, scope model.Scope, now time.Time) (int, error) {
	where := matchAnomalies(scope, model.AnomalyFilter{Status: model.AnomalyOpen}).
		and(match("waiting_until IS NULL OR waiting_until <= ?", now))
	openCount, err := getWhere[int](ctx, s, "SELECT COUNT(*) FROM anomalies FORCE INDEX (anomalies_by_status)", where)
	return openCount, wrapError("count open anomalies", err)
}

// GetAnomaly returns an anomaly at one of the scope's locations.
func (s *Store) GetAnomaly(ctx context.Context, scope model.Scope, anomalyID model.ID, now time.Time) (model.Anomaly, error) {
	where := matchAnomalies(scope, model.AnomalyFilter{}).and(match("id = ?", anomalyID))
	anomaly, err := getWhere[model.Anomaly](ctx, s, selectAnomalies, where)
	anomaly.Refresh(now)
	return anomaly, wrapError("get anomaly", err)
}

// ListTransactionAnomalies lists the anomalies of transactions that are at the scope's
// locations, cleared ones included, oldest first.
func (s *Store) ListTransactionAnomalies(
	ctx context.Context, scope model.Scope, transactions []model.TransactionDetail, now time.Time,
) ([]model.Anomaly, error) {
	transactionIDs := make([]model.ID, len(transactions))
	for index := range transactions {
		transactionIDs[index] = transactions[index].ID
	}
	where := matchAnomalies(scope, model.AnomalyFilter{}).and(matchAnyColumn([]string{"transaction_id"}, transactionIDs))
	anomalies, err := selectWhere[model.Anomaly](ctx, s,
		selectAnomalies+" FORCE INDEX (anomalies_by_transaction)", where, "ORDER BY occurred_at, id")
	refreshAnomalies(anomalies, now)
	return anomalies, wrapError("list anomalies of transactions", err)
}

// ListOverdueInTransit returns those of unitsInTransit that became overdue since their dispatch.
func (s *Store) ListOverdueInTransit(ctx context.Context, scope model.Scope, unitsInTransit []model.Unit) ([]string, error) {
	var isCurrent []condition
	for _, unit := range unitsInTransit {
		isCurrent = append(isCurrent, match("project_id = ? AND chain_unit_id = ? AND occurred_at >= ?", unit.ProjectID, unit.ID, *unit.DispatchedAt))
	}
	where := matchAnomalies(scope, model.AnomalyFilter{}).
		and(match("kind = ? AND NOT is_cleared", model.KindMaxGapHours)).and(matchAny(isCurrent...))
	unitIDs, err := selectWhere[string](ctx, s, "SELECT chain_unit_id FROM anomalies FORCE INDEX (anomalies_by_chain)", where, "")
	return unitIDs, wrapError("list overdue units", err)
}

func refreshAnomalies(anomalies []model.Anomaly, now time.Time) {
	for index := range anomalies {
		anomalies[index].Refresh(now)
	}
}
