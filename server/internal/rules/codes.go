package rules

// Error codes of a capture that does not fit its configuration version.
const (
	CodeMalformed          = "malformed_transaction"
	CodeUnknownLocation    = "unknown_location"
	CodeUnknownUnitType    = "unknown_unit_type"
	CodeUnknownTxType      = "unknown_tx_type"
	CodeTypeNotAllowed     = "type_not_allowed"
	CodeInvalidUnitID      = "invalid_unit_id"
	CodeInvalidValue       = "invalid_value"
	CodeNegativeQuantity   = "negative_quantity"
	CodePhotoRequired      = "photo_required"
	CodeInvalidDestination = "invalid_destination"
	CodeInvalidStockpile   = "invalid_stockpile"
)
