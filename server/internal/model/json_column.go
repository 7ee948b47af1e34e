package model

import (
	"database/sql/driver"
	"encoding/json"
	"fmt"
)

// EncodeJSONColumn returns a string, because the driver sends []byte as binary.
func EncodeJSONColumn(value any) (driver.Value, error) {
	encoded, err := json.Marshal(value)
	return string(encoded), err
}

// DecodeJSONColumn leaves destination unchanged for a NULL source.
func DecodeJSONColumn(source, destination any) error {
	switch content := source.(type) {
	case nil:
		return nil
	case []byte:
		return json.Unmarshal(content, destination)
	default:
		return fmt.Errorf("scan %T: expected []byte, got %T", destination, source)
	}
}

// List is a slice that is stored as a JSON array, or as NULL when empty.
type List[T any] []T

// Value implements driver.Valuer.
func (l List[T]) Value() (driver.Value, error) {
	if len(l) == 0 {
		return nil, nil
	}
	return EncodeJSONColumn(l)
}

// Scan implements sql.Scanner. NULL becomes an empty slice, which encodes as [] in JSON.
func (l *List[T]) Scan(source any) error {
	*l = List[T]{}
	return DecodeJSONColumn(source, l)
}
