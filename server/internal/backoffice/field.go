package backoffice

import (
	"html/template"
	"slices"

	"lodeline/internal/projects"
)

// field is the argument of the parts in templates/parts/fields.html.
type field struct {
	// ID is the element's id, which is Name unless two forms of a page share that.
	ID, Name, Label string
	Values          []string
	Error, Hint     string
	IsOptional      bool
	Type            string
	InputMode       string
	Autocomplete    string
	Options         []option
}

// option is one choice of a select, a radio group or a checkbox group.
type option struct {
	Value, Label, Description string
}

// fieldFunctions refine a field in a pipeline: .Form.Field "email" "Email" | type "email" | optional.
var fieldFunctions = template.FuncMap{
	"id":           func(id string, f field) field { f.ID = id; return f },
	"hint":         func(hint string, f field) field { f.Hint = hint; return f },
	"optional":     func(f field) field { f.IsOptional = true; return f },
	"type":         func(inputType string, f field) field { f.Type = inputType; return f },
	"inputMode":    func(mode string, f field) field { f.InputMode = mode; return f },
	"autocomplete": func(token string, f field) field { f.Autocomplete = token; return f },
	"options":      func(options []option, f field) field { f.Options = options; return f },
}

// Field returns the input called name, with its value and its error.
func (f *form) Field(name, label string) field {
	return field{
		ID: name, Name: name, Label: label, Values: f.Values[name], Error: f.inputErrors[name],
		Type: "text", Autocomplete: "off",
	}
}

// Value returns the text to show in the input. A password is never sent back.
func (f field) Value() string {
	if len(f.Values) == 0 || f.Type == "password" {
		return ""
	}
	return f.Values[0]
}

// Has reports whether the option with value is selected.
func (f field) Has(value string) bool {
	return slices.Contains(f.Values, value)
}

func listOptions[T ~string](labels projects.Labels[T]) []option {
	options := make([]option, len(labels))
	for index, label := range labels {
		options[index] = option{string(label.Value), label.Text, label.Description}
	}
	return options
}
