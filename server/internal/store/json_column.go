package store

import (
	"database/sql/driver"

	"lodeline/internal/model"
)

// jsonColumn binds and scans Data as JSON text. NULL scans as the zero value.
type jsonColumn[T any] struct {
	Data T
}

// Value implements driver.Valuer.
func (c jsonColumn[T]) Value() (driver.Value, error) {
	return model.EncodeJSONColumn(c.Data)
}

// Scan implements sql.Scanner.
func (c *jsonColumn[T]) Scan(source any) error {
	*c = jsonColumn[T]{}
	return model.DecodeJSONColumn(source, &c.Data)
}
