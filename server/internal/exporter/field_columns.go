package exporter

import (
	"slices"

	"lodeline/internal/model"
)

type fieldColumn struct{ key, label string }

// fieldColumns assigns a column to each configured field of any version. Fields with the same key
// and current label share one, whatever their transaction type.
type fieldColumns struct {
	columns []fieldColumn
	// indexes maps a transaction type and a field key to an index of columns.
	indexes map[model.ID]map[string]int
}

func newFieldColumns(catalogs []*catalog, isIncluded func(*model.TxType) bool) *fieldColumns {
	result := &fieldColumns{indexes: map[model.ID]map[string]int{}}
	for _, source := range catalogs {
		for _, configuration := range source.versions {
			for _, txType := range configuration.TxTypes {
				if isIncluded(&txType) {
					result.addFields(&txType)
				}
			}
		}
	}
	return result
}

// addFields skips the fields that a newer version of txType has already added.
func (c *fieldColumns) addFields(txType *model.TxType) {
	if c.indexes[txType.ID] == nil {
		c.indexes[txType.ID] = map[string]int{}
	}
	for _, field := range txType.Fields {
		if _, isAdded := c.indexes[txType.ID][field.Key]; isAdded {
			continue
		}
		column := fieldColumn{key: field.Key, label: field.Label}
		if !slices.Contains(c.columns, column) {
			c.columns = append(c.columns, column)
		}
		c.indexes[txType.ID][field.Key] = slices.Index(c.columns, column)
	}
}

// appendTitles adds the key to a label that header already has, so that titles are unique.
func (c *fieldColumns) appendTitles(header []string) []string {
	header = slices.Clone(header)
	for _, column := range c.columns {
		title := column.label
		if slices.Contains(header, title) {
			title += " (" + column.key + ")"
		}
		header = append(header, title)
	}
	return header
}

func (c *fieldColumns) appendCells(row []cell, transaction *model.Transaction) []cell {
	start := len(row)
	for range c.columns {
		row = append(row, "")
	}
	for key, index := range c.indexes[transaction.TxTypeID] {
		row[start+index] = newValueCell(transaction.Values, key)
	}
	return row
}
