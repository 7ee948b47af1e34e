package projects

import (
	"fmt"
	"slices"

	"github.com/shopspring/decimal"

	"lodeline/internal/model"
	"lodeline/internal/rules"
)

// ReasonFieldKey is the key of the field that holds the reason of a refusal.
const ReasonFieldKey = "reason"

func (v *validator) checkTxTypes(txTypes []model.TxType) {
	var codes []string
	for _, txType := range txTypes {
		v.checkTxType(&txType)
		for _, field := range txType.Fields {
			v.subject = fmt.Sprintf("Field “%.80s” of “%.80s”", field.Label, txType.Name)
			v.checkField(field)
		}
		codes = append(codes, txType.Code)
	}
	v.subject = "Transaction types"
	v.requireUnique("code", codes)
}

func (v *validator) checkTxType(txType *model.TxType) {
	v.setSubject("Transaction type", txType.Name)
	v.requireText("name", txType.Name, MaxNameLength)
	v.requireText("code", txType.Code, maxKeyLength)
	v.limitText("next status", txType.NextStatus, maxKeyLength)
	requireKnown(v, "kind", txType.Kind, TxKinds)
	v.require(txType.PhotoMin >= 0 && txType.PhotoMin <= model.MaxPhotoCount,
		"the number of required photos is not between 0 and %d.", model.MaxPhotoCount)
	v.require(DestinationModes.Has(txType.DestinationMode),
		"the destination mode “%.80s” is neither optional nor required.", txType.DestinationMode)
	v.require(txType.Kind == model.TxDispatch || txType.DestinationMode == "" && !txType.OffersTicket,
		"only a dispatch can have a destination or a ticket.")
	v.require(len(txType.Fields) <= maxElementCount, "it has more than %d fields.", maxElementCount)

	var keys []string
	for _, field := range txType.Fields {
		keys = append(keys, field.Key)
	}
	v.requireUnique("field key", keys)
	v.checkQuantity(txType)

	if txType.Kind == model.TxReject {
		reason := txType.FindField(ReasonFieldKey)
		v.require(reason != nil && reason.Required && (reason.Kind == model.FieldText || reason.Kind == model.FieldList),
			"a refusal needs a required text or list field named “Reason” (key reason).")
	}
}

func (v *validator) checkQuantity(txType *model.TxType) {
	if txType.QuantityField == "" {
		v.require(!txType.Kind.UsesStockpile(),
			"a stockpile movement needs a number field that is its quantity.")
		v.require(len(txType.DeductionFields) == 0, "it subtracts a field, but no field is its quantity.")
		return
	}
	keys := slices.Concat([]string{txType.QuantityField}, txType.DeductionFields)
	for _, key := range keys {
		v.require(hasNumberField(txType, key), "its quantity uses “%.80s”, which is not one of its number fields.", key)
	}
	v.requireUnique("quantity field", keys)
}

func (v *validator) checkField(field model.Field) {
	v.requireText("key", field.Key, maxKeyLength)
	v.requireText("label", field.Label, MaxNameLength)
	requireKnown(v, "kind", field.Kind, FieldKinds)
	v.require(field.Kind != model.FieldList || len(field.Options) > 0, "a list needs at least one choice.")
	for _, option := range field.Options {
		v.requireText("choice", option, MaxNameLength)
	}
	v.requireUnique("choice", field.Options)
	v.require(field.Kind != model.FieldSignature || !field.RetainValue, "a signature cannot be reused for the next load.")

	areBoundsValid := (field.Min == nil || isValidNumber(field.Min)) && (field.Max == nil || isValidNumber(field.Max))
	v.require(areBoundsValid, "its minimum and maximum must be under one trillion, with at most 3 decimals.")
	if areBoundsValid && field.Min != nil && field.Max != nil {
		v.require(field.Min.LessThanOrEqual(*field.Max), "its minimum is above its maximum.")
	}
}

func hasNumberField(txType *model.TxType, key string) bool {
	field := txType.FindField(key)
	return field != nil && field.Kind == model.FieldNumber
}

// isValidNumber reports whether a field could hold number.
func isValidNumber(number *decimal.Decimal) bool {
	// Formatting a number with an extreme exponent would exhaust memory.
	const maxExponent = 30
	if number == nil || number.Exponent() < -maxExponent || number.Exponent() > maxExponent {
		return false
	}
	_, err := rules.ParseNumber(number.String())
	return err == nil
}
