package projects

import (
	"regexp"
	"strconv"
	"strings"
)

// An ID format is a regular expression in a notation that an administrator can read: # is a
// digit, @ a letter, * one or more of any character, and every other character stands for itself.
var wildcardPatterns = map[rune]string{'#': `\d`, '@': `[A-Z]`, '*': `.+`}

// patternToken matches one wildcard or literal of a pattern, with its repeat count.
var patternToken = regexp.MustCompile(`^(?:(\\d|\[A-Z\])(?:\{(\d{1,2})\})?|(\.\+)|\\([[:punct:]])|([^\\.+*?()|\[\]{}^$]))`)

// ConvertFormatsToPattern returns the regular expression that accepts an ID of any of formats.
func ConvertFormatsToPattern(formats []string) string {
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
	return strings.Join(alternatives, "|")
}

// ConvertPatternToFormats is the inverse of ConvertFormatsToPattern. It returns false for a
// pattern that the notation cannot express.
func ConvertPatternToFormats(pattern string) ([]string, bool) {
	formats := []string{""}
	for pattern != "" {
		if rest, found := strings.CutPrefix(pattern, "|"); found {
			formats, pattern = append(formats, ""), rest
			continue
		}
		match := patternToken.FindStringSubmatch(pattern)
		if match == nil {
			return nil, false
		}
		wildcard, literal := match[1]+match[3], match[4]+match[5]
		if strings.ContainsAny(literal, "#@*") {
			return nil, false
		}
		repeatCount, err := strconv.Atoi(match[2])
		if err != nil {
			repeatCount = 1
		}
		for character, wildcardPattern := range wildcardPatterns {
			if wildcardPattern == wildcard {
				literal = strings.Repeat(string(character), repeatCount)
			}
		}
		formats[len(formats)-1] += literal
		pattern = pattern[len(match[0]):]
	}
	return formats, true
}

// DescribePattern returns the ID formats of pattern or, if it has none, pattern itself.
func DescribePattern(pattern string) string {
	if formats, ok := ConvertPatternToFormats(pattern); ok {
		return strings.Join(formats, " or ")
	}
	return pattern
}
