package rules

import (
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/shopspring/decimal"

	"lodeline/internal/model"
)

// NormalizeValues returns values without null or blank elements and with each number in its
// shortest form. It leaves invalid elements for ValidateValues to report.
func NormalizeValues(values model.Values) model.Values {
	normalized := make(model.Values, len(values))
	for key, value := range values {
		switch typed := value.(type) {
		case nil:
			continue
		case string:
			if strings.TrimSpace(typed) == "" {
				continue
			}
		case json.Number:
			if number, err := ParseNumber(typed.String()); err == nil {
				value = json.Number(number.String())
			}
		}
		normalized[key] = value
	}
	return normalized
}

// ValidateValues checks normalized values against the fields of txType. A late entry needs no
// signature, because its paper ticket carries it.
func ValidateValues(txType *model.TxType, values model.Values, isLateEntry bool) error {
	for _, key := range slices.Sorted(maps.Keys(values)) {
		if txType.FindField(key) == nil {
			return model.NewInvalidError(CodeInvalidValue, "%s has no field %.64q.", txType.Name, key)
		}
	}
	for index := range txType.Fields {
		field := txType.Fields[index]
		if isLateEntry && field.Kind == model.FieldSignature {
			field.Required = false
		}
		if err := validateField(&field, values); err != nil {
			return model.NewInvalidError(CodeInvalidValue, "%s %v.", field.Label, err)
		}
	}
	quantity := ComputeQuantity(txType, values)
	switch {
	case quantity == nil && txType.Kind.UsesStockpile():
		return model.NewInvalidError(CodeInvalidValue, "%s needs a quantity.", txType.Name)
	case quantity != nil && quantity.IsNegative():
		return model.NewInvalidError(CodeNegativeQuantity, "The net quantity is negative (%s).", quantity)
	default:
		return nil
	}
}

// ComputeQuantity returns the quantity field minus the deduction fields, or nil if values
// hold no quantity.
func ComputeQuantity(txType *model.TxType, values model.Values) *decimal.Decimal {
	quantity, ok := values.GetNumber(txType.QuantityField)
	if !ok {
		return nil
	}
	for _, key := range txType.DeductionFields {
		if deduction, ok := values.GetNumber(key); ok {
			quantity = quantity.Sub(deduction)
		}
	}
	return &quantity
}

// validateField returns an error that completes a sentence starting with the field's label.
func validateField(field *model.Field, values model.Values) error {
	value, isPresent := values[field.Key]
	if !isPresent {
		if field.Required {
			return errors.New("is required")
		}
		return nil
	}
	switch field.Kind {
	case model.FieldNumber:
		return validateNumber(field, value)
	case model.FieldText:
		if text, ok := value.(string); !ok || !IsValidText(text) {
			return fmt.Errorf("must be text of at most %d characters", model.MaxTextLength)
		}
	case model.FieldList:
		if option, ok := value.(string); !ok || !slices.Contains(field.Options, option) {
			return errors.New("must be one of the listed options")
		}
	case model.FieldBool:
		if _, ok := value.(bool); !ok {
			return errors.New("must be yes or no")
		}
	case model.FieldSignature:
		if signature, ok := values.GetSignature(field.Key); !ok || !isValidSignature(signature) {
			return errors.New("must be a signature with the signer's name")
		}
	}
	return nil
}

func validateNumber(field *model.Field, value any) error {
	text, ok := value.(json.Number)
	if !ok {
		return errNotNumber
	}
	number, err := ParseNumber(text.String())
	switch {
	case err != nil:
		return err
	case field.Min != nil && number.LessThan(*field.Min):
		return fmt.Errorf("must be at least %s", field.Min)
	case field.Max != nil && number.GreaterThan(*field.Max):
		return fmt.Errorf("must be at most %s", field.Max)
	}
	return nil
}

func isValidSignature(signature model.Signature) bool {
	if strings.TrimSpace(signature.SignerName) == "" || !IsValidText(signature.SignerName) {
		return false
	}
	pointCount := 0
	for _, stroke := range signature.Strokes {
		if len(stroke) == 0 || len(stroke)%2 != 0 {
			return false
		}
		for point := range slices.Chunk(stroke, 2) {
			x, y := point[0], point[1]
			if x < 0 || x > model.SignatureWidth || y < 0 || y > model.SignatureHeight {
				return false
			}
			pointCount++
		}
	}
	return pointCount > 0 && pointCount <= model.MaxSignaturePoints
}

// IsValidText reports whether text is UTF-8 of at most model.MaxTextLength characters.
func IsValidText(text string) bool {
	return utf8.ValidString(text) && utf8.RuneCountInString(text) <= model.MaxTextLength
}
