package store

import (
	"context"
	"strings"

	"lodeline/internal/model"
)

// condition is a boolean SQL expression with its arguments. Column names are unqualified, and a
// slice argument expands to an IN list.
type condition struct {
	sql  string
	args []any
}

func match(sql string, args ...any) condition {
	return condition{sql: sql, args: args}
}

func (c condition) and(other condition) condition {
	return joinConditions(" AND ", []condition{c, other})
}

// matchAny is false for no alternatives.
func matchAny(alternatives ...condition) condition {
	if len(alternatives) == 0 {
		return match("FALSE")
	}
	return joinConditions(" OR ", alternatives)
}

func joinConditions(operator string, operands []condition) condition {
	expressions := make([]string, len(operands))
	var args []any
	for index, operand := range operands {
		expressions[index] = "(" + operand.sql + ")"
		args = append(args, operand.args...)
	}
	return condition{sql: strings.Join(expressions, operator), args: args}
}

// An anomaly about a movement is visible at both of its ends.
var anomalyLocationColumns = []string{"location_id", "origin_location_id", "destination_location_id"}

// matchProjects matches all rows of the scope's projects.
func matchProjects(scope model.Scope) condition {
	if len(scope.Memberships) == 0 {
		return matchAny()
	}
	return match("tenant_id = ? AND project_id IN (?)", scope.TenantID, scope.ProjectIDs())
}

// matchLocations matches the rows of the scope's projects in which one of locationColumns is a
// location of the scope.
func matchLocations(scope model.Scope, locationColumns ...string) condition {
	var memberships []condition
	for _, membership := range scope.Memberships {
		isInProject := match("project_id = ?", membership.ProjectID)
		if !membership.HasAllLocations {
			isInProject = isInProject.and(matchAnyColumn(locationColumns, membership.LocationIDs))
		}
		memberships = append(memberships, isInProject)
	}
	return match("tenant_id = ?", scope.TenantID).and(matchAny(memberships...))
}

func matchAnyColumn(columns []string, ids []model.ID) condition {
	if len(ids) == 0 {
		return matchAny()
	}
	alternatives := make([]condition, len(columns))
	for index, column := range columns {
		alternatives[index] = match(column+" IN (?)", ids)
	}
	return matchAny(alternatives...)
}

// matchAfter matches the rows that follow a position in the ascending order of two columns. A
// row comparison, "(a, b) > (?, ?)", would not use an index.
func matchAfter(firstColumn, secondColumn string, first, second any) condition {
	return match(firstColumn+" > ? OR ("+firstColumn+" = ? AND "+secondColumn+" > ?)", first, first, second)
}

// matchBefore is matchAfter for a descending order.
func matchBefore(firstColumn, secondColumn string, first, second any) condition {
	return match(firstColumn+" < ? OR ("+firstColumn+" = ? AND "+secondColumn+" < ?)", first, first, second)
}

// escapeLike makes text match itself in a LIKE pattern.
var escapeLike = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`).Replace

// selectWhere runs "selection WHERE where suffix" and returns the rows, never nil.
func selectWhere[T any](ctx context.Context, s *Store, selection string, where condition, suffix string) ([]T, error) {
	rows := []T{}
	err := selectIn(ctx, s.db, &rows, selection+" WHERE "+where.sql+" "+suffix, where.args...)
	return rows, err
}

// getWhere returns the first row of selectWhere, or model.ErrNotFound.
func getWhere[T any](ctx context.Context, s *Store, selection string, where condition) (row T, err error) {
	rows, err := selectWhere[T](ctx, s, selection, where, "LIMIT 1")
	if err != nil {
		return row, err
	}
	if len(rows) == 0 {
		return row, model.ErrNotFound
	}
	return rows[0], nil
}
