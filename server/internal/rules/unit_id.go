// Package rules validates captures and evaluates rules. It performs no I/O.
package rules

import (
	"regexp"
	"strings"
	"sync"
	"unicode"
	"unicode/utf8"

	"lodeline/internal/model"
)

var symbologyPrefix = regexp.MustCompile(`^\][A-Za-z][0-9A-Za-z]`)

// compiledPatterns maps the idPattern of a published unit type to its *regexp.Regexp.
var compiledPatterns sync.Map

// NormalizeUnitID returns the canonical form of a typed or scanned unit ID.
func NormalizeUnitID(text string) (string, error) {
	unitID := strings.TrimSpace(strings.Map(normalizeCharacter, text))
	for symbologyPrefix.MatchString(unitID) {
		unitID = strings.TrimSpace(unitID[len("]C1"):])
	}
	switch {
	case unitID == "":
		return "", model.NewInvalidError(CodeInvalidUnitID, "The ID is empty.")
	case utf8.RuneCountInString(unitID) > model.MaxUnitIDLength:
		return "", model.NewInvalidError(CodeInvalidUnitID, "The ID is longer than %d characters.", model.MaxUnitIDLength)
	case unitID == "." || unitID == ".." || unitID == "/":
		// No URL path can carry these as a segment.
		return "", model.NewInvalidError(CodeInvalidUnitID, "%q cannot be used as an ID.", unitID)
	}
	return unitID, nil
}

// normalizeCharacter drops control and zero-width characters. It upper-cases only ASCII
// letters, because Go and JavaScript map the others differently.
func normalizeCharacter(character rune) rune {
	switch {
	case unicode.IsControl(character), strings.ContainsRune("\u200b\u200c\u200d\u2060\ufeff", character):
		return -1
	case 'a' <= character && character <= 'z':
		return unicode.ToUpper(character)
	default:
		return character
	}
}

// CompilePattern compiles an idPattern so that it matches a whole ID, ignoring case.
func CompilePattern(idPattern string) (*regexp.Regexp, error) {
	// An unbalanced pattern such as "a)|(b" would compile once it is inside the group.
	if _, err := regexp.Compile(idPattern); err != nil {
		return nil, err
	}
	return regexp.Compile(`(?i)\A(?:` + idPattern + `)\z`)
}

// MatchesPattern reports whether unitID matches the idPattern of a published unit type.
// An invalid pattern matches nothing.
func MatchesPattern(idPattern, unitID string) bool {
	if pattern, ok := compiledPatterns.Load(idPattern); ok {
		return pattern.(*regexp.Regexp).MatchString(unitID)
	}
	pattern, err := CompilePattern(idPattern)
	if err != nil {
		return false
	}
	compiledPatterns.Store(idPattern, pattern)
	return pattern.MatchString(unitID)
}

// FindStockpileType returns the first stockpile unit type that unitID matches, or nil.
func FindStockpileType(configuration *model.Configuration, unitID string) *model.UnitType {
	for index := range configuration.UnitTypes {
		unitType := &configuration.UnitTypes[index]
		if unitType.IsStockpile && MatchesPattern(unitType.IDPattern, unitID) {
			return unitType
		}
	}
	return nil
}
