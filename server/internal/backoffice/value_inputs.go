package backoffice

import (
	"encoding/json"
	"fmt"
	"strconv"
	"strings"

	"lodeline/internal/display"
	"lodeline/internal/model"
)

var yesNoOptions = []option{{Label: "Not answered"}, {Value: "true", Label: "Yes"}, {Value: "false", Label: "No"}}

func getValueInputName(definition model.Field) string {
	return "values." + definition.Key
}

// listValueInputs returns an input for each field but signatures, which only a device can draw.
// The fields that make up the quantity show quantityHint.
func (f *form) listValueInputs(txType *model.TxType, quantityHint string) []field {
	var inputs []field
	for _, definition := range txType.Fields {
		input := f.Field(getValueInputName(definition), definition.Label)
		input.IsOptional = !definition.Required
		switch definition.Kind {
		case model.FieldSignature:
			continue
		case model.FieldNumber:
			input.InputMode = "decimal"
			if txType.IsQuantityOperand(definition.Key) {
				input.Hint = quantityHint
			}
		case model.FieldBool:
			input.Options = yesNoOptions
		case model.FieldList:
			input.Options = []option{{Label: "Choose…"}}
			for _, choice := range definition.Options {
				input.Options = append(input.Options, option{Value: choice, Label: choice})
			}
		}
		inputs = append(inputs, input)
	}
	return inputs
}

// IsMultiline reports whether the value has a line break, which a one-line input would drop.
func (f field) IsMultiline() bool {
	return strings.Contains(f.Value(), "\n")
}

func (f *form) setValueInputs(definitions []model.Field, values model.Values) {
	for _, definition := range definitions {
		if value, isPresent := values[definition.Key]; isPresent && definition.Kind != model.FieldSignature {
			f.setValue(getValueInputName(definition), fmt.Sprint(value))
		}
	}
}

// readValueInputs returns the values of the inputs that listValueInputs lists.
func (f *form) readValueInputs(definitions []model.Field) model.Values {
	values := model.Values{}
	for _, definition := range definitions {
		if definition.Kind == model.FieldSignature {
			continue
		}
		if value := f.readValueInput(definition); value != nil {
			values[definition.Key] = value
		}
	}
	return values
}

// readValueInput returns nil for a blank or invalid input.
func (f *form) readValueInput(definition model.Field) any {
	name := getValueInputName(definition)
	if f.getText(name) == "" {
		if definition.Required {
			f.addError(name, "Fill this in.")
		}
		return nil
	}
	switch definition.Kind {
	case model.FieldNumber:
		number := f.readNumber(name)
		if definition.Min != nil && number.LessThan(*definition.Min) {
			f.addError(name, "Enter at least %s.", display.FormatNumber(*definition.Min))
		}
		if definition.Max != nil && number.GreaterThan(*definition.Max) {
			f.addError(name, "Enter at most %s.", display.FormatNumber(*definition.Max))
		}
		return json.Number(number.String())
	case model.FieldBool:
		return f.readOption(name, yesNoOptions) == strconv.FormatBool(true)
	default:
		// Browsers submit each line break as CR LF.
		return strings.ReplaceAll(f.readText(name, model.MaxTextLength), "\r\n", "\n")
	}
}
