package model

import (
	"errors"
	"fmt"
)

// Error classes. Every Error belongs to one, which decides its HTTP status.
var (
	ErrInvalid         = errors.New("invalid input")
	ErrUnauthenticated = errors.New("not authenticated")
	ErrForbidden       = errors.New("forbidden")
	ErrNotFound        = errors.New("not found")
	ErrConflict        = errors.New("conflict")
	ErrTooLarge        = errors.New("too large")
	ErrRateLimited     = errors.New("rate limited")
)

// Error is a failure that a client may see. Code is stable and translated by the app.
type Error struct {
	Class  error  `json:"-"`
	Code   string `json:"code"`
	Reason string `json:"reason"`
}

// NewError returns an Error of the given class with a formatted reason.
func NewError(class error, code, format string, args ...any) *Error {
	return &Error{Class: class, Code: code, Reason: fmt.Sprintf(format, args...)}
}

// NewInvalidError returns an Error of class ErrInvalid.
func NewInvalidError(code, format string, args ...any) *Error {
	return NewError(ErrInvalid, code, format, args...)
}

// Error returns the reason.
func (e *Error) Error() string {
	return e.Reason
}

// Unwrap returns the class, so that errors.Is matches it.
func (e *Error) Unwrap() error {
	return e.Class
}
