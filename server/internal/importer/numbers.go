package importer

import (
	"fmt"
	"math"
	"regexp"
	"strconv"
	"strings"

	"lodeline/internal/projects"
)

var (
	decimalPattern = regexp.MustCompile(`^[-+−]?\d*[.,]?\d+(?:[eE][-+]?\d{1,2})?$`)
	// anglePattern matches an unsigned angle such as 45.5°, 45°30.2' or 45° 30' 12".
	anglePattern = regexp.MustCompile(`^([\d.,]+) ?[°º](?: ?([\d.,]+) ?['′’](?: ?([\d.,]+) ?(?:["″”]|''))?)?$`)
	// ambiguousPattern matches a number whose separator can mark thousands or decimals.
	ambiguousPattern = regexp.MustCompile(`^[1-9]\d{0,2}[.,]\d{3}$`)
)

// Axis describes latitudes or longitudes.
type Axis struct {
	label, example                   string
	maxDegrees                       float64
	positiveLetters, negativeLetters string
}

// The two axes. O is the French letter for west.
var (
	LatitudeAxis  = Axis{"latitude", "45.4801", 90, "N", "S"}
	LongitudeAxis = Axis{"longitude", "-73.5702", 180, "E", "WO"}
)

// ParseCoordinate reads decimal degrees, with a point or a comma, or degrees, minutes and seconds.
// It returns degrees rounded to 7 fraction digits (1 cm), or a problem in the administrator's words.
func (a Axis) ParseCoordinate(text string) (degrees float64, problem string) {
	if text == "" {
		return 0, fmt.Sprintf("The %s is missing.", a.label)
	}
	magnitude, sign := a.splitSign(strings.ToUpper(strings.TrimPrefix(text, "'")))
	degrees, ok := parseAngle(magnitude)
	if !ok {
		return 0, fmt.Sprintf("“%.40s” is not a %s. Write it like %s.", text, a.label, a.example)
	}
	if degrees > a.maxDegrees {
		return 0, fmt.Sprintf("The %s %.40s is not between -%g and %[3]g.", a.label, text, a.maxDegrees)
	}
	return sign * math.Round(degrees*1e7) / 1e7, ""
}

// splitSign removes one sign or hemisphere letter from text.
func (a Axis) splitSign(text string) (magnitude string, sign float64) {
	for _, marker := range "-−–+" + a.negativeLetters + a.positiveLetters {
		magnitude, found := strings.CutPrefix(text, string(marker))
		if !found && marker >= 'A' && marker <= 'Z' {
			magnitude, found = strings.CutSuffix(text, string(marker))
		}
		if !found {
			continue
		}
		if strings.ContainsRune("+"+a.positiveLetters, marker) {
			return strings.TrimSpace(magnitude), 1
		}
		return strings.TrimSpace(magnitude), -1
	}
	return text, 1
}

// parseAngle reads an unsigned angle.
func parseAngle(text string) (degrees float64, ok bool) {
	parts := anglePattern.FindStringSubmatch(text)
	if parts == nil {
		degrees, ok = parseDecimal(text)
		return degrees, ok && !math.Signbit(degrees)
	}
	for index, part := range parts[1:] {
		if part == "" {
			break
		}
		value, ok := parseDecimal(part)
		if !ok || index > 0 && value >= 60 {
			return 0, false
		}
		degrees += value / math.Pow(60, float64(index))
	}
	return degrees, true
}

// ParseRadius reads a distance in metres, with or without its unit, and rounds it to a whole number.
func ParseRadius(text string) (radiusM int, problem string) {
	number := strings.ReplaceAll(strings.TrimSuffix(strings.ToLower(text), "m"), " ", "")
	if ambiguousPattern.MatchString(number) {
		whole, fraction := number[:len(number)-4], number[len(number)-3:]
		return 0, fmt.Sprintf("The radius %s can mean %s%s m or about %[2]s m. Write it without a separator.", number, whole, fraction)
	}
	value, ok := parseDecimal(number)
	if !ok || value < 1 || value > projects.MaxRadiusM {
		return 0, fmt.Sprintf("“%.40s” is not a radius. Write a number of metres from 1 to %d.", text, projects.MaxRadiusM)
	}
	return int(math.Round(value)), ""
}

func parseDecimal(text string) (float64, bool) {
	value, err := strconv.ParseFloat(strings.Replace(text, ",", ".", 1), 64)
	return value, err == nil && decimalPattern.MatchString(text)
}
