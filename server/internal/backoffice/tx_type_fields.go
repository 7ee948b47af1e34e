package backoffice

import (
	"slices"
	"strings"

	"lodeline/internal/model"
	"lodeline/internal/projects"
)

const fieldsPath = txTypesPath + "/{txTypeID}/fields"

// The parts that a number field can play in its type's quantity.
const (
	roleQuantity  = "quantity"
	roleDeduction = "deduction"
)

var quantityRoles = projects.Labels[string]{
	{Value: "", Text: "Only recorded", Description: "Such as moisture."},
	{Value: roleQuantity, Text: "The load’s quantity", Description: "Such as gross weight."},
	{Value: roleDeduction, Text: "Subtracted from it", Description: "Such as tare, or a refused part."},
}

var fieldEditor = editor[model.Field]{
	template: "field_form",
	find:     findField,
	add: func(e *editing) *model.Field {
		txType := findTxType(e)
		if txType == nil {
			return nil
		}
		return appendElement(&txType.Fields, model.Field{Kind: model.FieldText})
	},
	fill: fillField,
	read: readField,
	describe: func(e *editing, _ *model.Field) map[string]any {
		return map[string]any{"TxType": findTxType(e), "Kinds": listOptions(projects.FieldKinds), "Roles": listOptions(quantityRoles)}
	},
	getNextPath: func(e *editing, _ *model.Field) string { return formatTxTypePath(findTxType(e)) },
}

func (s *Server) listFieldRoutes() []route {
	const pattern = projectPattern + fieldsPath + "/{fieldKey}"
	return append(listEditorRoutes(s, fieldEditor, fieldsPath, "fieldKey"),
		route{"POST " + pattern + "/remove", forAdministrators, s.changeDraft(removedMessage, removeField)},
		route{"POST " + pattern + "/move-up", forAdministrators, s.changeDraft("", moveFieldUp)},
	)
}

type fieldRow struct {
	model.Field
	BadgeKey, KindLabel, Details string
}

func describeTxTypeFields(r *request, c *model.Configuration) (map[string]any, error) {
	txTypeID, err := r.getPathID("txTypeID")
	txType := c.FindTxType(txTypeID)
	if err != nil || txType == nil {
		return nil, model.ErrNotFound
	}
	var rows []fieldRow
	for _, field := range txType.Fields {
		rows = append(rows,
			fieldRow{field, projects.FormatFieldKey(txType.ID, field.Key), projects.FieldKinds.GetText(field.Kind), describeFieldDetails(field)})
	}
	return map[string]any{"TxType": newTxTypeRow(c, *txType), "Rows": rows}, nil
}

func describeFieldDetails(field model.Field) string {
	var details []string
	if len(field.Options) > 0 {
		details = append(details, pluralize(len(field.Options), "choice", "choices"))
	}
	if field.Min != nil {
		details = append(details, "At least "+field.Min.String())
	}
	if field.Max != nil {
		details = append(details, "At most "+field.Max.String())
	}
	if field.RetainValue {
		details = append(details, "Offered for the next load")
	}
	return strings.Join(details, " · ")
}

func findField(e *editing) *model.Field {
	txType := findTxType(e)
	if txType == nil {
		return nil
	}
	return txType.FindField(e.request.PathValue("fieldKey"))
}

func fillField(e *editing, field *model.Field) {
	f := e.form
	f.setValue("name", field.Label)
	f.setValue("kind", field.Kind)
	f.setValue("required", field.Required)
	f.setValue("options", strings.Join(field.Options, "\n"))
	f.setValue("min", field.Min)
	f.setValue("max", field.Max)
	f.setValue("retainValue", field.RetainValue)
	f.setValue("role", getQuantityRole(findTxType(e), field.Key))
}

func readField(e *editing, field *model.Field) {
	f, txType := e.form, findTxType(e)
	field.Label = readUniqueName(f, txType.Fields, field, func(other model.Field) string { return other.Label })
	if e.isNew {
		field.Key = generateKey(field.Label, func(key string) bool { return txType.FindField(key) != nil })
	}
	field.Kind = readLabel(f, "kind", projects.FieldKinds)
	field.Required = f.isChecked("required")
	field.RetainValue = f.isChecked("retainValue") && field.Kind != model.FieldSignature
	field.Options, field.Min, field.Max = nil, nil, nil
	role := ""
	switch field.Kind {
	case model.FieldList:
		if field.Options = f.readLines("options", projects.MaxNameLength); len(field.Options) == 0 {
			f.addError("options", "Enter at least one choice.")
		}
	case model.FieldNumber:
		field.Min, field.Max = f.readOptionalNumber("min"), f.readOptionalNumber("max")
		if field.Min != nil && field.Max != nil && field.Min.GreaterThan(*field.Max) {
			f.addError("max", "The maximum is below the minimum.")
		}
		role = readLabel(f, "role", quantityRoles)
	}
	setQuantityRole(txType, field.Key, role)
}

func getQuantityRole(txType *model.TxType, key string) string {
	switch {
	case key != "" && txType.QuantityField == key:
		return roleQuantity
	case slices.Contains(txType.DeductionFields, key):
		return roleDeduction
	default:
		return ""
	}
}

// setQuantityRole with roleQuantity takes that role from the field that had it.
func setQuantityRole(txType *model.TxType, key, role string) {
	if getQuantityRole(txType, key) == role {
		return
	}
	if txType.QuantityField == key {
		txType.QuantityField = ""
	}
	txType.DeductionFields = slices.DeleteFunc(txType.DeductionFields, func(other string) bool { return other == key })
	switch role {
	case roleQuantity:
		txType.QuantityField = key
	case roleDeduction:
		txType.DeductionFields = append(txType.DeductionFields, key)
	}
}

func removeField(e *editing) (string, error) {
	txType, field := findTxType(e), findField(e)
	if field == nil {
		return "", model.ErrNotFound
	}
	setQuantityRole(txType, field.Key, "")
	return formatTxTypePath(txType), removeElement(&txType.Fields, field)
}

func moveFieldUp(e *editing) (string, error) {
	txType := findTxType(e)
	if txType == nil {
		return "", model.ErrNotFound
	}
	return formatTxTypePath(txType), moveElementUp(txType.Fields, findField(e))
}
