package rules

import (
	"errors"
	"regexp"

	"github.com/shopspring/decimal"
)

const maxFractionDigitCount = 3

// numberSyntax bounds the digits and the exponent, because the cost of decimal arithmetic
// grows with both.
var numberSyntax = regexp.MustCompile(`^-?(\d{1,32}(\.\d{1,32})?|\.\d{1,32})([eE][+-]?\d{1,2})?$`)

var numberLimit = decimal.New(1, 12)

// Each error completes a sentence that starts with a field's label.
var (
	errNotNumber      = errors.New("must be a number")
	errNumberTooLarge = errors.New("must have at most 12 digits before the decimal point")
	errTooPrecise     = errors.New("must have at most 3 decimals")
)

// ParseNumber parses a number in the syntax of JSON or of an HTML number input. It accepts at
// most 3 fraction digits and a magnitude under 1e12.
func ParseNumber(text string) (decimal.Decimal, error) {
	if !numberSyntax.MatchString(text) {
		return decimal.Zero, errNotNumber
	}
	number, err := decimal.NewFromString(text)
	switch {
	case err != nil:
		return decimal.Zero, errNotNumber
	case number.Abs().GreaterThanOrEqual(numberLimit):
		return decimal.Zero, errNumberTooLarge
	case !number.Equal(number.Truncate(maxFractionDigitCount)):
		return decimal.Zero, errTooPrecise
	}
	return number, nil
}
