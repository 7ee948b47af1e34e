package ingest_test

import (
	"fmt"
	"slices"
	"time"

	"github.com/shopspring/decimal"

	"lodeline/internal/chain"
	"lodeline/internal/model"
)

// assertConsistent compares all derived rows with a replay and a recount of the transactions.
func (h harness) assertConsistent() {
	h.t.Helper()
	h.assertEqualToReplay()
	h.assertRollupsEqualRecount()
}

func (h harness) assertEqualToReplay() {
	h.t.Helper()
	chains, configurations := map[model.UnitKey][]*model.Transaction{}, chain.Configurations{}
	for _, transaction := range h.listTransactions() {
		configuration, err := h.Projects.GetVersion(h.t.Context(), h.TenantID, h.ID, transaction.ConfigVersion)
		assertNoError(h.t, err)
		configurations[transaction.ConfigVersion] = configuration
		for _, key := range transaction.ListUnitKeys() {
			chains[key] = append(chains[key], transaction)
		}
	}
	var expectedFindings, storedFindings []model.Finding
	for key, transactions := range chains {
		state := chain.NewState(key)
		expectedFindings = append(expectedFindings, state.Replay(transactions, configurations, h.GetNow())...)
		assertEqual(h.t, state.Unit, h.getUnit(key.UnitID))
	}
	for _, anomaly := range h.listUnclearedAnomalies() {
		storedFindings = append(storedFindings, anomaly.Finding)
	}
	compareFindings := func(a, b model.Finding) int { return model.CompareIDs(a.ID, b.ID) }
	slices.SortFunc(expectedFindings, compareFindings)
	slices.SortFunc(storedFindings, compareFindings)
	assertEqual(h.t, expectedFindings, storedFindings)
}

// assertRollupsEqualRecount runs one query on each rollup table and one on the rows that it sums.
func (h harness) assertRollupsEqualRecount() {
	h.t.Helper()
	zone, err := time.LoadLocation(h.Configuration.Project.TimeZone)
	assertNoError(h.t, err)
	for _, queries := range []struct{ rollup, raw string }{
		{
			rollup: `SELECT local_date AS instant, HEX(CONCAT(location_id, tx_type_id, quantity_unit)) AS label,
				transaction_count AS row_count, quantity FROM transaction_rollups WHERE tenant_id = ?`,
			raw: `SELECT effective_at AS instant,
				HEX(CONCAT(location_id, tx_type_id, IF(quantity IS NULL, '', REPLACE(quantity_unit, 'kg', 't')))) AS label,
				1 AS row_count, IFNULL(quantity * IF(quantity_unit = 'kg', 0.001, 1), 0) AS quantity
				FROM transactions WHERE tenant_id = ? AND NOT is_voided`,
		},
		{
			rollup: `SELECT local_date AS instant, HEX(CONCAT(location_id, status)) AS label, unit_count AS row_count
				FROM unit_rollups WHERE tenant_id = ?`,
			raw: `SELECT last_tx_at AS instant, HEX(CONCAT(last_location_id, status)) AS label, 1 AS row_count
				FROM units WHERE tenant_id = ? AND last_tx_at IS NOT NULL AND (balance IS NULL OR status <> 'new')`,
		},
		{
			rollup: `SELECT local_date AS instant, anomaly_count AS row_count,
				HEX(CONCAT(location_id, origin_location_id, destination_location_id, rule_id, kind)) AS label
				FROM anomaly_rollups WHERE tenant_id = ?`,
			raw: `SELECT occurred_at AS instant, 1 AS row_count,
				HEX(CONCAT(location_id, IFNULL(origin_location_id, nil), IFNULL(destination_location_id, nil), IFNULL(rule_id, nil), kind)) AS label
				FROM anomalies, (SELECT UNHEX(REPEAT('0', 32)) AS nil) constants WHERE tenant_id = ? AND NOT is_cleared`,
		},
	} {
		assertEqual(h.t, h.sumByDay(queries.raw, zone), h.sumByDay(queries.rollup, time.UTC))
	}
}

type dailySum struct {
	RowCount int             `db:"row_count"`
	Quantity decimal.Decimal `db:"quantity"`
}

func (h harness) sumByDay(query string, zone *time.Location) map[string]dailySum {
	type countedRow struct {
		dailySum
		Instant time.Time `db:"instant"`
		Label   string    `db:"label"`
	}
	sums := map[string]dailySum{}
	for _, row := range selectRows[countedRow](h, query) {
		key := fmt.Sprint(row.Instant.In(zone).Format(time.DateOnly), " ", row.Label)
		if row.RowCount != 0 || !row.Quantity.IsZero() {
			sums[key] = dailySum{RowCount: sums[key].RowCount + row.RowCount, Quantity: sums[key].Quantity.Add(row.Quantity)}
		}
	}
	return sums
}
