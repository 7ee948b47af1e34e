// Package model defines the domain types and errors that all other packages share.
package model

import (
	"bytes"
	"database/sql/driver"
	"fmt"

	"github.com/google/uuid"
)

// ID is a UUID that is text in JSON and BINARY(16) in SQL. An optional ID is a *ID.
type ID uuid.UUID

// NewID returns a time-ordered (version 7) ID.
func NewID() ID {
	return ID(uuid.Must(uuid.NewV7()))
}

// DeriveID returns the same ID for every call with the same namespace and name.
func DeriveID(namespace ID, name string) ID {
	return ID(uuid.NewSHA1(uuid.UUID(namespace), []byte(name)))
}

// ParseID parses the text form of a UUID.
func ParseID(text string) (ID, error) {
	parsed, err := uuid.Parse(text)
	if err != nil {
		return ID{}, fmt.Errorf("parse ID %.64q: %w", text, err)
	}
	return ID(parsed), nil
}

// CompareIDs orders IDs as the database orders BINARY(16) values.
func CompareIDs(a, b ID) int {
	return bytes.Compare(a[:], b[:])
}

// IsZero reports whether id is the nil UUID.
func (id ID) IsZero() bool {
	return id == ID{}
}

// String returns the canonical text form.
func (id ID) String() string {
	return uuid.UUID(id).String()
}

// MarshalText implements encoding.TextMarshaler.
func (id ID) MarshalText() ([]byte, error) {
	return uuid.UUID(id).MarshalText()
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (id *ID) UnmarshalText(text []byte) (err error) {
	*id, err = ParseID(string(text))
	return err
}

// Value implements driver.Valuer.
func (id ID) Value() (driver.Value, error) {
	return id[:], nil
}

// Scan implements sql.Scanner.
func (id *ID) Scan(source any) error {
	content, ok := source.([]byte)
	if !ok || len(content) != len(id) {
		return fmt.Errorf("scan ID: expected %d bytes, got %T %v", len(id), source, source)
	}
	copy(id[:], content)
	return nil
}
