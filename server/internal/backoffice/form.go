package backoffice

import (
	"fmt"
	"net/url"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/shopspring/decimal"

	"lodeline/internal/display"
	"lodeline/internal/model"
	"lodeline/internal/projects"
	"lodeline/internal/rules"
)

// checkedValue is what a single checkbox submits.
const checkedValue = "on"

// ambiguousNumber matches a number whose comma can separate thousands or decimals.
var ambiguousNumber = regexp.MustCompile(`^-?[1-9]\d{0,2},\d{3}$`)

// form holds the values of an HTML form as typed. Its read methods record an error for a value
// that they cannot accept, which the form parts show under the input.
type form struct {
	Values url.Values
	// Problems are the errors that belong to no single input.
	Problems    []string
	inputErrors map[string]string
}

// newForm returns a form with values, which may be nil.
func newForm(values url.Values) *form {
	if values == nil {
		values = url.Values{}
	}
	return &form{Values: values, inputErrors: map[string]string{}}
}

func (f *form) isValid() bool {
	return len(f.Problems) == 0 && len(f.inputErrors) == 0
}

// addError records an input's error, unless it already has one.
func (f *form) addError(name, format string, args ...any) {
	if f.inputErrors[name] == "" {
		f.inputErrors[name] = fmt.Sprintf(format, args...)
	}
}

// setValue fills in an input: a bool for a checkbox, a slice for several, otherwise its text form.
func (f *form) setValue(name string, value any) {
	switch typed := value.(type) {
	case bool:
		f.Values.Del(name)
		if typed {
			f.Values.Set(name, checkedValue)
		}
	case []string:
		f.Values[name] = typed
	case []model.ID:
		f.Values.Del(name)
		for _, id := range typed {
			f.Values.Add(name, id.String())
		}
	case *decimal.Decimal:
		if typed != nil {
			f.Values.Set(name, typed.String())
		}
	case float64:
		f.Values.Set(name, strconv.FormatFloat(typed, 'f', -1, 64))
	default:
		f.Values.Set(name, fmt.Sprint(value))
	}
}

func (f *form) getText(name string) string {
	return strings.TrimSpace(strings.ToValidUTF8(f.Values.Get(name), "\ufffd"))
}

func (f *form) isChecked(name string) bool {
	return f.Values.Get(name) == checkedValue
}

func (f *form) readOptionalText(name string, maxLength int) string {
	text := f.getText(name)
	if utf8.RuneCountInString(text) > maxLength {
		f.addError(name, "Use at most %s characters.", display.FormatCount(maxLength))
	}
	return text
}

func (f *form) readText(name string, maxLength int) string {
	if f.getText(name) == "" {
		f.addError(name, "Fill this in.")
	}
	return f.readOptionalText(name, maxLength)
}

// readLines returns the distinct non-empty lines of a text area.
func (f *form) readLines(name string, maxLength int) []string {
	var lines []string
	isSeen := map[string]bool{"": true}
	for line := range strings.Lines(f.getText(name)) {
		line = strings.TrimSpace(line)
		if utf8.RuneCountInString(line) > maxLength {
			f.addError(name, "Use at most %d characters on each line.", maxLength)
		}
		if !isSeen[line] {
			lines, isSeen[line] = append(lines, line), true
		}
	}
	return lines
}

// readOptionalNumber accepts a decimal point or comma. It returns nil for a blank or invalid input.
func (f *form) readOptionalNumber(name string) *decimal.Decimal {
	text := strings.Join(strings.Fields(f.getText(name)), "")
	if text == "" {
		return nil
	}
	withPoint := strings.Replace(text, ",", ".", 1)
	if ambiguousNumber.MatchString(text) {
		f.addError(name, "Write %s or %s, whichever you mean.", strings.Replace(text, ",", "", 1), withPoint)
		return nil
	}
	number, err := rules.ParseNumber(withPoint)
	if err != nil {
		f.addError(name, "Enter a number such as 12.5, with at most 3 decimals.")
		return nil
	}
	return &number
}

func (f *form) readNumber(name string) decimal.Decimal {
	number := f.readOptionalNumber(name)
	if number == nil {
		f.addError(name, "Enter a number.")
		return decimal.Zero
	}
	return *number
}

func (f *form) readPositiveNumber(name string) decimal.Decimal {
	number := f.readNumber(name)
	if !number.IsPositive() {
		f.addError(name, "Enter a number above 0.")
	}
	return number
}

// readIDs returns the IDs of the checked boxes, without the malformed ones.
func (f *form) readIDs(name string) []model.ID {
	var ids []model.ID
	for _, text := range f.Values[name] {
		if id, err := model.ParseID(text); err == nil {
			ids = append(ids, id)
		}
	}
	return ids
}

// readOption returns the value of a select or radio group, which must be among options.
func (f *form) readOption(name string, options []option) string {
	value := f.Values.Get(name)
	if !slices.ContainsFunc(options, func(candidate option) bool { return candidate.Value == value }) {
		f.addError(name, "Choose one.")
	}
	return value
}

func readLabel[T ~string](f *form, name string, labels projects.Labels[T]) T {
	return T(f.readOption(name, listOptions(labels)))
}
