package projects

import (
	"regexp"
	"slices"
	"strconv"
	"strings"

	"lodeline/internal/model"
)

// An ID format is a regular expression in a notation that an administrator can read: # is a
// digit, @ a letter, * one or more of any character, and every other character stands for itself.
var wildcardPatterns = map[rune]string{'#': `\d`, '@': `[A-Z]`, '*': `.+`}

// patternToken matches a wildcard with its optional repeat count, or a literal.
var patternToken = regexp.MustCompile(`^(?:(\\d|\[A-Z\])(?:\{(\d{1,2})\})?|(\.\+)|\\([[:punct:]])|([^\\.+*?()|\[\]{}^$]))`)

// BuildPattern returns the regular expression that accepts an ID in any of formats, and the IDs
// that a device builds from idPrefix, if there is one.
func BuildPattern(formats []string, idPrefix string) string {
	alternatives := make([]string, len(formats))
	for index, format := range formats {
		for _, character := range format {
			pattern, isWildcard := wildcardPatterns[character]
			if !isWildcard {
				pattern = regexp.QuoteMeta(string(character))
			}
			alternatives[index] += pattern
		}
	}
	if idPrefix != "" {
		alternatives = append(alternatives, buildPrefixPattern(idPrefix))
	}
	return strings.Join(alternatives, "|")
}

// ListIDFormats is the inverse of BuildPattern. It returns false for a pattern that formats cannot express.
func ListIDFormats(unitType model.UnitType) ([]string, bool) {
	pattern := unitType.IDPattern
	if unitType.IDPrefix != "" {
		pattern = strings.TrimSuffix(pattern, buildPrefixPattern(unitType.IDPrefix))
	}
	formats := []string{""}
	for pattern != "" {
		if rest, found := strings.CutPrefix(pattern, "|"); found {
			formats, pattern = append(formats, ""), rest
			continue
		}
		match := patternToken.FindStringSubmatch(pattern)
		if match == nil || strings.ContainsAny(match[4]+match[5], "#@*") {
			return nil, false
		}
		formats[len(formats)-1] += formatToken(match[1]+match[3], match[2], match[4]+match[5])
		pattern = pattern[len(match[0]):]
	}
	return slices.DeleteFunc(formats, func(format string) bool { return format == "" }), true
}

// DescribeIDs returns the ID formats of unitType or, if it has none, its pattern.
func DescribeIDs(unitType model.UnitType) string {
	if formats, ok := ListIDFormats(unitType); ok {
		return strings.Join(formats, " or ")
	}
	return unitType.IDPattern
}

func formatToken(wildcard, repeatText, literal string) string {
	repeatCount, err := strconv.Atoi(repeatText)
	if err != nil {
		repeatCount = 1
	}
	for character, pattern := range wildcardPatterns {
		if pattern == wildcard {
			return strings.Repeat(string(character), repeatCount)
		}
	}
	return literal
}

func buildPrefixPattern(idPrefix string) string {
	return regexp.QuoteMeta(idPrefix) + `\d+-\d{4,}`
}
