package store

import (
	"cmp"
	"context"
	"maps"
	"slices"
	"strings"
	"time"

	"github.com/jmoiron/sqlx"
	"github.com/shopspring/decimal"

	"lodeline/internal/model"
)

// rollupKey is the union of the keys of the three rollup tables.
type rollupKey struct {
	projectID  model.ID
	localDate  string
	locationID model.ID
	// typeID is a transaction type or a rule.
	typeID model.ID
	// label is a quantity unit, a unit status or an anomaly kind.
	label                   string
	originID, destinationID model.ID
}

func compareRollupKeys(a, b rollupKey) int {
	return cmp.Or(
		model.CompareIDs(a.projectID, b.projectID), strings.Compare(a.localDate, b.localDate),
		model.CompareIDs(a.locationID, b.locationID), model.CompareIDs(a.originID, b.originID),
		model.CompareIDs(a.destinationID, b.destinationID), model.CompareIDs(a.typeID, b.typeID),
		strings.Compare(a.label, b.label))
}

// rollupDeltas accumulates changes to the daily rollups. The sign argument of each add method
// is 1 to count a row and -1 to remove it from the count.
type rollupDeltas struct {
	tenantID          model.ID
	zones             map[model.ID]*time.Location
	transactionCounts map[rollupKey]int
	quantities        map[rollupKey]decimal.Decimal
	unitCounts        map[rollupKey]int
	anomalyCounts     map[rollupKey]int
}

func newRollupDeltas(tenantID model.ID) *rollupDeltas {
	return &rollupDeltas{
		tenantID:          tenantID,
		zones:             map[model.ID]*time.Location{},
		transactionCounts: map[rollupKey]int{},
		quantities:        map[rollupKey]decimal.Decimal{},
		unitCounts:        map[rollupKey]int{},
		anomalyCounts:     map[rollupKey]int{},
	}
}

func (d *rollupDeltas) buildKey(projectID model.ID, instant time.Time, locationID model.ID) rollupKey {
	return rollupKey{projectID: projectID, localDate: model.FormatLocalDate(instant, d.zones[projectID]), locationID: locationID}
}

func (d *rollupDeltas) addTransaction(transaction *model.Transaction, sign int) {
	if transaction.IsVoided {
		return
	}
	key := d.buildKey(transaction.ProjectID, transaction.EffectiveAt, transaction.LocationID)
	key.typeID = transaction.TxTypeID
	if transaction.Quantity != nil {
		totalUnit := transaction.QuantityUnit.GetTotalUnit()
		quantity, _ := model.ConvertQuantity(*transaction.Quantity, transaction.QuantityUnit, totalUnit)
		key.label = string(totalUnit)
		d.quantities[key] = d.quantities[key].Add(quantity.Mul(decimal.NewFromInt(int64(sign))))
	}
	d.transactionCounts[key] += sign
}

func (d *rollupDeltas) addUnit(unit *model.Unit, sign int) {
	// Merges and splits give a stockpile no status, so it would count as a new load for good.
	isStockpileWithoutStatus := unit.Balance != nil && unit.Status == model.StatusNew
	if unit.LastTxAt == nil || isStockpileWithoutStatus {
		return
	}
	key := d.buildKey(unit.ProjectID, *unit.LastTxAt, *unit.LastLocationID)
	key.label = unit.Status
	d.unitCounts[key] += sign
}

func (d *rollupDeltas) addFinding(finding *model.Finding, sign int) {
	key := d.buildKey(finding.ProjectID, finding.OccurredAt, finding.LocationID)
	key.typeID, key.label = getIDOrZero(finding.RuleID), string(finding.Kind)
	key.originID, key.destinationID = getIDOrZero(finding.OriginLocationID), getIDOrZero(finding.DestinationLocationID)
	d.anomalyCounts[key] += sign
}

func getIDOrZero(id *model.ID) model.ID {
	if id == nil {
		return model.ID{}
	}
	return *id
}

// write applies the deltas. Tables and rows are always locked in the same order, so that
// concurrent writers cannot deadlock.
func (d *rollupDeltas) write(ctx context.Context, tx *sqlx.Tx) error {
	const keyColumns = "tenant_id, project_id, local_date, location_id, "
	var transactionRows, unitRows, anomalyRows [][]any
	for _, key := range sortRollupKeys(d.transactionCounts) {
		transactionRows = append(transactionRows, d.buildRow(key, key.typeID, key.label, d.transactionCounts[key], d.quantities[key]))
	}
	for _, key := range sortRollupKeys(d.unitCounts) {
		if count := d.unitCounts[key]; count != 0 {
			unitRows = append(unitRows, d.buildRow(key, key.label, count))
		}
	}
	for _, key := range sortRollupKeys(d.anomalyCounts) {
		anomalyRows = append(anomalyRows, d.buildRow(key, key.originID, key.destinationID, key.typeID, key.label, d.anomalyCounts[key]))
	}
	err := insertRows(ctx, tx, "transaction_rollups", keyColumns+"tx_type_id, quantity_unit, transaction_count, quantity",
		"transaction_count = transaction_count + VALUES(transaction_count), quantity = quantity + VALUES(quantity)", transactionRows)
	if err != nil {
		return err
	}
	err = insertRows(ctx, tx, "unit_rollups", keyColumns+"status, unit_count",
		"unit_count = unit_count + VALUES(unit_count)", unitRows)
	if err != nil {
		return err
	}
	return insertRows(ctx, tx, "anomaly_rollups", keyColumns+"origin_location_id, destination_location_id, rule_id, kind, anomaly_count",
		"anomaly_count = anomaly_count + VALUES(anomaly_count)", anomalyRows)
}

func (d *rollupDeltas) buildRow(key rollupKey, values ...any) []any {
	return append([]any{d.tenantID, key.projectID, key.localDate, key.locationID}, values...)
}

func sortRollupKeys(counts map[rollupKey]int) []rollupKey {
	return slices.SortedFunc(maps.Keys(counts), compareRollupKeys)
}
