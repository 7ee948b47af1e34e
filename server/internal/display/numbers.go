// Package display words records in English, for the back office, mail and documents.
package display

import (
	"fmt"
	"math"
	"strings"
	"time"

	"github.com/shopspring/decimal"
	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"lodeline/internal/model"
)

var printer = message.NewPrinter(language.English)

// FormatCount formats an integer with thousands separators.
func FormatCount(count int) string {
	return printer.Sprint(count)
}

// FormatNumber formats number exactly, with thousands separators and no trailing zeros.
func FormatNumber(number decimal.Decimal) string {
	text := printer.Sprint(number.Abs().IntPart())
	if _, fraction, hasFraction := strings.Cut(number.String(), "."); hasFraction {
		text += "." + fraction
	}
	if number.IsNegative() {
		return "-" + text
	}
	return text
}

// FormatQuantity formats a quantity with its unit, such as "21.4 t". It rounds to the three
// fraction digits that a captured number can have.
func FormatQuantity(quantity decimal.Decimal, unit model.QuantityUnit) string {
	return FormatNumber(quantity.Round(3)) + " " + FormatQuantityUnit(unit)
}

// FormatQuantityUnit returns the symbol of unit.
func FormatQuantityUnit(unit model.QuantityUnit) string {
	if unit == model.CubicMeters {
		return "m³"
	}
	return string(unit)
}

// FormatDistance formats a distance as "850 m" or "2.0 km".
func FormatDistance(distanceM float64) string {
	if math.Round(distanceM) < 1000 {
		return fmt.Sprintf("%.0f m", distanceM)
	}
	return printer.Sprintf("%.1f km", distanceM/1000)
}

// FormatDuration formats the magnitude of a duration in its most readable whole unit.
func FormatDuration(duration time.Duration) string {
	switch duration = duration.Abs(); {
	case duration < time.Minute:
		return fmt.Sprintf("%d s", duration/time.Second)
	case duration < 2*time.Hour:
		return fmt.Sprintf("%d min", duration.Round(time.Minute)/time.Minute)
	case duration < 100*time.Hour:
		return fmt.Sprintf("%d h", duration.Round(time.Hour)/time.Hour)
	default:
		return printer.Sprintf("%.0f days", duration.Hours()/24)
	}
}
