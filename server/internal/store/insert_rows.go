package store

import (
	"context"
	"slices"
	"strings"

	"github.com/jmoiron/sqlx"
)

// maxRowsPerStatement keeps a statement well under the server's max_allowed_packet.
const maxRowsPerStatement = 500

// insertRows inserts rows, in their order, with as few statements as possible. Each row holds
// one value per column. onDuplicate is a list of assignments, or empty to fail on a duplicate key.
func insertRows(ctx context.Context, tx *sqlx.Tx, table, columns, onDuplicate string, rows [][]any) error {
	for chunk := range slices.Chunk(rows, maxRowsPerStatement) {
		placeholders := "(?" + strings.Repeat(",?", len(chunk[0])-1) + ")"
		statement := "INSERT INTO " + table + " (" + columns + ") VALUES " +
			placeholders + strings.Repeat(","+placeholders, len(chunk)-1)
		if onDuplicate != "" {
			statement += " ON DUPLICATE KEY UPDATE " + onDuplicate
		}
		if _, err := tx.ExecContext(ctx, statement, slices.Concat(chunk...)...); err != nil {
			return wrapError("insert into "+table, err)
		}
	}
	return nil
}

// buildOverwrite returns the assignments that replace each of columns by its inserted value.
func buildOverwrite(columns string) string {
	assignments := strings.Split(columns, ",")
	for index, column := range assignments {
		column = strings.TrimSpace(column)
		assignments[index] = column + " = VALUES(" + column + ")"
	}
	return strings.Join(assignments, ", ")
}
