package rules

import "strings"

// NormalizeLookup returns the canonical form of a unit ID, or of a part of one, to search for.
// Text that is not a valid ID is only trimmed: it finds no unit, or is a part such as "" or "/".
func NormalizeLookup(text string) string {
	if unitID, err := NormalizeUnitID(text); err == nil {
		return unitID
	}
	return strings.TrimSpace(strings.ToValidUTF8(text, "\ufffd"))
}
