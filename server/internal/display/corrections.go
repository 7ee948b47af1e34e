package display

import (
	"reflect"

	"lodeline/internal/model"
)

// Correction is a correction with the values that it changed.
type Correction struct {
	model.CorrectionDetail
	Changes []ValueChange
}

// ValueChange is one field before and after a correction. An absent value is "".
type ValueChange struct {
	Label, Before, After string
}

// ListCorrections returns the corrections of transaction, oldest first, each compared with the
// values before it. fields are those of the version that transaction was captured under.
func ListCorrections(transaction model.TransactionDetail, fields []model.Field) []Correction {
	corrections := make([]Correction, len(transaction.Corrections))
	previous := transaction.OriginalValues
	for index, correction := range transaction.Corrections {
		corrections[index].CorrectionDetail = correction
		if correction.Kind == model.CorrectionAmend {
			corrections[index].Changes = listValueChanges(fields, previous, correction.Values)
			previous = correction.Values
		}
	}
	return corrections
}

func listValueChanges(fields []model.Field, before, after model.Values) []ValueChange {
	var changes []ValueChange
	for _, field := range fields {
		if !reflect.DeepEqual(before[field.Key], after[field.Key]) {
			changes = append(changes, ValueChange{field.Label, FormatValue(before, field.Key), FormatValue(after, field.Key)})
		}
	}
	return changes
}
