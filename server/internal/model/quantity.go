package model

import "github.com/shopspring/decimal"

func init() {
	// The API and the configuration document carry decimals as JSON numbers.
	decimal.MarshalJSONWithoutQuotes = true
}

// QuantityUnit is a unit of measure.
type QuantityUnit string

// Units of measure.
const (
	Tonnes      QuantityUnit = "t"
	Kilograms   QuantityUnit = "kg"
	CubicMeters QuantityUnit = "m3"
)

const kilogramsPerTonneExponent = 3

// GetTotalUnit returns the unit in which quantities of u are totalled: t for mass, m3 for volume.
func (u QuantityUnit) GetTotalUnit() QuantityUnit {
	if u == Kilograms {
		return Tonnes
	}
	return u
}

// ConvertQuantity converts exactly between units. It returns false between mass and volume.
func ConvertQuantity(quantity decimal.Decimal, from, to QuantityUnit) (decimal.Decimal, bool) {
	switch {
	case from == to:
		return quantity, true
	case from == Kilograms && to == Tonnes:
		return quantity.Shift(-kilogramsPerTonneExponent), true
	case from == Tonnes && to == Kilograms:
		return quantity.Shift(kilogramsPerTonneExponent), true
	default:
		return decimal.Zero, false
	}
}
