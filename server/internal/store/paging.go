package store

import (
	"context"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"lodeline/internal/model"
)

// PageSize is the number of items on a full page of a list.
const PageSize = 50

var errInvalidCursor = model.NewInvalidError("invalidCursor", "The cursor is not one that this list returned.")

// listOrder is a total order of rows of type T, in which a position P identifies a row.
type listOrder[T, P any] struct {
	orderBy        string
	getPosition    func(row T) P
	matchFollowing func(position P) condition
}

// selectPage returns the page that follows cursor, or the first page for an empty cursor.
func selectPage[T, P any](
	ctx context.Context, s *Store, selection string, where condition, order listOrder[T, P], cursor string,
) (model.Page[T], error) {
	if cursor != "" {
		position, err := decodeCursor[P](cursor)
		if err != nil {
			return model.Page[T]{}, err
		}
		where = where.and(order.matchFollowing(position))
	}
	// One extra row tells whether another page follows.
	rows, err := selectWhere[T](ctx, s, selection, where, fmt.Sprintf("ORDER BY %s LIMIT %d", order.orderBy, PageSize+1))
	if err != nil || len(rows) <= PageSize {
		return model.Page[T]{Items: rows}, err
	}
	nextCursor, err := encodeCursor(order.getPosition(rows[PageSize-1]))
	return model.Page[T]{Items: rows[:PageSize], NextCursor: &nextCursor}, err
}

type timePosition struct {
	Time time.Time
	ID   model.ID
}

// orderNewestFirst orders rows by timeColumn and then by id, both descending.
func orderNewestFirst[T any](timeColumn string, getPosition func(row T) timePosition) listOrder[T, timePosition] {
	return listOrder[T, timePosition]{
		orderBy:     timeColumn + " DESC, id DESC",
		getPosition: getPosition,
		matchFollowing: func(position timePosition) condition {
			return matchBefore(timeColumn, "id", position.Time, position.ID)
		},
	}
}

// encodeCursor does not sign its result: a position grants no access, the scope does.
func encodeCursor(position any) (string, error) {
	encoded, err := json.Marshal(position)
	return base64.RawURLEncoding.EncodeToString(encoded), err
}

func decodeCursor[P any](cursor string) (position P, err error) {
	encoded, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || json.Unmarshal(encoded, &position) != nil {
		return position, errInvalidCursor
	}
	return position, nil
}
