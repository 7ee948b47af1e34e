package rules

// Error codes of a capture that does not fit its configuration version.
const (
	CodeMalformed          = "malformedTransaction"
	CodeUnknownLocation    = "unknownLocation"
	CodeUnknownUnitType    = "unknownUnitType"
	CodeUnknownTxType      = "unknownTxType"
	CodeTypeNotAllowed     = "typeNotAllowed"
	CodeInvalidUnitID      = "invalidUnitId"
	CodeInvalidValue       = "invalidValue"
	CodeNegativeQuantity   = "negativeQuantity"
	CodePhotoRequired      = "photoRequired"
	CodeInvalidDestination = "invalidDestination"
	CodeInvalidStockpile   = "invalidStockpile"
)
