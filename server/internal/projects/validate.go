package projects

import (
	"fmt"
	"math"
	"regexp"
	"strings"
	"unicode/utf8"

	"lodeline/internal/model"
	"lodeline/internal/rules"
)

// Limits of a configuration.
const (
	MaxNameLength    = 200
	MaxMessageLength = 500
	MaxRadiusM       = 1_000_000
	MaxLocationCount = 10_000
	// maxElementCount bounds the unit types, transaction types, rules, statuses and a type's fields.
	maxElementCount = 200
	maxKeyLength    = 64
	maxProblemCount = 100
)

// validator collects the problems of one configuration.
type validator struct {
	configuration *model.Configuration
	problems      []string
	// subject names the element that is being checked.
	subject string
}

// Validate returns the reasons why c cannot be published, in the administrator's words.
func Validate(c *model.Configuration) []string {
	v := &validator{configuration: c, subject: "Project"}
	v.checkCounts()
	if len(v.problems) > 0 {
		return v.problems
	}
	v.checkProject(c.Project)
	v.checkIDs()
	v.checkStatuses(c.Statuses)
	for _, location := range c.Locations {
		v.checkLocation(location)
	}
	for _, unitType := range c.UnitTypes {
		v.checkUnitType(unitType)
	}
	v.checkTxTypes(c.TxTypes)
	for _, rule := range c.Rules {
		v.checkRule(rule)
	}
	return v.problems
}

func (v *validator) require(isValid bool, format string, args ...any) {
	if !isValid && len(v.problems) < maxProblemCount {
		v.problems = append(v.problems, v.subject+": "+fmt.Sprintf(format, args...))
	}
}

func (v *validator) setSubject(noun, name string) {
	v.subject = fmt.Sprintf("%s “%.80s”", noun, name)
}

func (v *validator) requireText(noun, text string, maxLength int) {
	v.require(strings.TrimSpace(text) != "", "the %s is missing.", noun)
	v.limitText(noun, text, maxLength)
}

func (v *validator) limitText(noun, text string, maxLength int) {
	v.require(utf8.RuneCountInString(text) <= maxLength, "the %s is longer than %d characters.", noun, maxLength)
}

func (v *validator) requireUnique(noun string, values []string) {
	isSeen := map[string]bool{}
	for _, value := range values {
		v.require(!isSeen[value], "the %s “%.80s” is used twice.", noun, value)
		isSeen[value] = true
	}
}

func requireKnown[T ~string](v *validator, noun string, value T, labels Labels[T]) {
	v.require(labels.Has(value), "the %s “%.80s” is not one of %s.", noun, value, strings.Join(labels.ListValues(), ", "))
}

func (v *validator) checkCounts() {
	c := v.configuration
	v.require(len(c.Locations) <= MaxLocationCount, "there are more than %d locations.", MaxLocationCount)
	v.require(max(len(c.UnitTypes), len(c.TxTypes), len(c.Rules), len(c.Statuses)) <= maxElementCount,
		"there are more than %d unit types, transaction types, rules or statuses.", maxElementCount)
}

func (v *validator) checkProject(project model.Project) {
	v.requireText("name", project.Name, MaxNameLength)
	v.limitText("material", project.MaterialKind, MaxNameLength)
	v.require(IsTimeZone(project.TimeZone), "“%.80s” is not a time zone such as America/Toronto.", project.TimeZone)
	for _, reason := range project.OverrideReasons {
		v.requireText("exception reason", reason, MaxNameLength)
	}
	v.requireUnique("exception reason", project.OverrideReasons)
}

// timeZonePattern excludes the names that only the host's zone directory resolves, such as "localtime".
var timeZonePattern = regexp.MustCompile(`^(UTC|[A-Z][A-Za-z]+(/[A-Z][\w+-]*){1,2})$`)

// IsTimeZone reports whether name is an IANA time zone.
func IsTimeZone(name string) bool {
	_, err := model.LoadTimeZone(name)
	return err == nil && timeZonePattern.MatchString(name)
}

func (v *validator) checkIDs() {
	var ids []string
	for _, id := range listIDs(v.configuration) {
		if id.IsZero() {
			v.require(false, "the project and every location, unit type, transaction type and rule needs an id.")
			return
		}
		ids = append(ids, id.String())
	}
	v.requireUnique("id", ids)
}

func (v *validator) checkStatuses(statuses []model.StatusLabel) {
	var keys []string
	for _, status := range statuses {
		v.setSubject("Status", status.Key)
		v.requireText("key", status.Key, maxKeyLength)
		v.requireText("label", status.Label, MaxNameLength)
		keys = append(keys, status.Key)
	}
	v.subject = "Statuses"
	v.requireUnique("key", keys)
}

func (v *validator) checkLocation(location model.Location) {
	v.setSubject("Location", location.Name)
	v.requireText("name", location.Name, MaxNameLength)
	requireKnown(v, "kind", location.Kind, LocationKinds)
	v.require(math.Abs(location.Lat) <= 90, "the latitude %g is not between -90 and 90.", location.Lat)
	v.require(math.Abs(location.Lng) <= 180, "the longitude %g is not between -180 and 180.", location.Lng)
	v.require(location.RadiusM >= 1 && location.RadiusM <= MaxRadiusM,
		"the radius %d is not between 1 and %d m.", location.RadiusM, MaxRadiusM)
	for _, txTypeID := range location.AllowedTxTypeIDs {
		v.require(v.configuration.FindTxType(txTypeID) != nil, "it allows the unknown transaction type %s.", txTypeID)
	}
}

func (v *validator) checkUnitType(unitType model.UnitType) {
	v.setSubject("Unit type", unitType.Name)
	v.requireText("name", unitType.Name, MaxNameLength)
	requireKnown(v, "quantity unit", unitType.QuantityUnit, QuantityUnits)
	v.requireText("ID pattern", unitType.IDPattern, MaxMessageLength)
	v.limitText("ID prefix", unitType.IDPrefix, maxKeyLength)
	if _, err := rules.CompilePattern(unitType.IDPattern); err != nil {
		v.require(false, "the ID pattern “%.80s” is not a valid regular expression.", unitType.IDPattern)
		return
	}
	if unitID := FindRefusedGeneratedID(unitType); unitID != "" {
		v.require(false, "phones would create IDs such as %s, which the ID pattern refuses.", unitID)
	}
}

// FindRefusedGeneratedID returns an ID that a device can build from the type's prefix and that
// its pattern refuses, or "" if there is none.
func FindRefusedGeneratedID(unitType model.UnitType) string {
	if unitType.IDPrefix == "" {
		return ""
	}
	// The suffix is a device number and a counter of at least 4 digits; neither has an upper bound.
	for _, suffix := range []string{"1-0001", "12-0001", "123-0001", "1234-0001", "12345-0001", "12-10000"} {
		if unitID := unitType.IDPrefix + suffix; !rules.MatchesPattern(unitType.IDPattern, unitID) {
			return unitID
		}
	}
	return ""
}
