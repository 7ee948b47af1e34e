package backoffice

import (
	"slices"
	"strconv"
	"strings"

	"github.com/shopspring/decimal"

	"lodeline/internal/display"
	"lodeline/internal/model"
	"lodeline/internal/projects"
)

const (
	txTypesPath   = "/transaction-types"
	maxCodeLength = 64
)

var txTypeEditor = editor[model.TxType]{
	template: "tx_type_form",
	find:     findTxType,
	add: func(e *editing) *model.TxType {
		return appendElement(&e.Configuration.TxTypes, model.TxType{ID: model.NewID(), Kind: model.TxOther, RequiresGPS: true, Active: true})
	},
	fill:     fillTxType,
	read:     readTxType,
	describe: describeTxType,
	getNextPath: func(_ *editing, txType *model.TxType) string {
		return formatTxTypePath(txType)
	},
}

func (s *Server) listTxTypeRoutes() []route {
	const pattern = projectPattern + txTypesPath
	return append(listEditorRoutes(s, txTypeEditor, txTypesPath, "txTypeID"),
		route{"GET " + pattern, forAdministrators, s.showDraftList("tx_types", describeTxTypes)},
		route{"GET " + pattern + "/{txTypeID}/fields", forAdministrators, s.showDraftList("tx_type", describeTxTypeFields)},
		route{"POST " + pattern + "/{txTypeID}/remove", forAdministrators, s.changeDraft(removedMessage, removeTxType)},
		route{"POST " + pattern + "/{txTypeID}/move-up", forAdministrators, s.changeDraft("", moveTxTypeUp)},
	)
}

// formatTxTypePath returns the project's page that shows a transaction type with its fields.
func formatTxTypePath(txType *model.TxType) string {
	return txTypesPath + "/" + txType.ID.String() + "/fields"
}

type txTypeRow struct {
	model.TxType
	KindLabel, StatusLabel, DestinationLabel, Quantity string
	LocationCount                                      int
}

func newTxTypeRow(c *model.Configuration, txType model.TxType) txTypeRow {
	row := txTypeRow{
		TxType:           txType,
		KindLabel:        projects.TxKinds.GetText(txType.Kind),
		StatusLabel:      display.Labels{c}.GetStatusLabel(txType.NextStatus),
		DestinationLabel: projects.DestinationModes.GetText(txType.DestinationMode),
		Quantity:         projects.DescribeQuantity(txType),
	}
	for _, location := range c.Locations {
		if slices.Contains(location.AllowedTxTypeIDs, txType.ID) {
			row.LocationCount++
		}
	}
	return row
}

func describeTxTypes(_ *request, c *model.Configuration) (map[string]any, error) {
	var rows []txTypeRow
	for _, txType := range c.TxTypes {
		rows = append(rows, newTxTypeRow(c, txType))
	}
	return map[string]any{"Rows": rows}, nil
}

func describeTxType(e *editing, _ *model.TxType) map[string]any {
	return map[string]any{
		"Kinds":            listOptions(projects.TxKinds),
		"Statuses":         listNextStatusOptions(e.Configuration),
		"PhotoCounts":      listPhotoCountOptions(),
		"DestinationModes": listOptions(projects.DestinationModes),
		"LocationKinds":    listOptions(projects.LocationKinds),
	}
}

func listNextStatusOptions(c *model.Configuration) []option {
	return append([]option{{Label: "Stays as it is"}}, listStatusOptions(c)...)
}

func listPhotoCountOptions() []option {
	options := []option{{Value: "0", Label: "None"}}
	for count := 1; count <= model.MaxPhotoCount; count++ {
		options = append(options, option{Value: strconv.Itoa(count), Label: "At least " + strconv.Itoa(count)})
	}
	return options
}

func findTxType(e *editing) *model.TxType {
	return e.Configuration.FindTxType(e.getPathID("txTypeID"))
}

func fillTxType(e *editing, txType *model.TxType) {
	f := e.form
	f.setValue("name", txType.Name)
	f.setValue("code", txType.Code)
	f.setValue("kind", txType.Kind)
	f.setValue("nextStatus", txType.NextStatus)
	f.setValue("photoMin", txType.PhotoMin)
	f.setValue("requiresGPS", txType.RequiresGPS)
	f.setValue("destinationMode", txType.DestinationMode)
	f.setValue("offersTicket", txType.OffersTicket)
	f.setValue("active", txType.Active)
	f.setValue("locationKinds", projects.LocationKinds.ListValues())
}

func readTxType(e *editing, txType *model.TxType) {
	f, c := e.form, e.Configuration
	txType.Name = readUniqueName(f, c.TxTypes, txType, func(other model.TxType) string { return other.Name })
	txType.Code = readTxTypeCode(e, txType)
	txType.Kind = readLabel(f, "kind", projects.TxKinds)
	txType.NextStatus = f.readOption("nextStatus", listNextStatusOptions(c))
	// readOption has recorded the error of any value that is not a number.
	txType.PhotoMin, _ = strconv.Atoi(f.readOption("photoMin", listPhotoCountOptions()))
	txType.RequiresGPS = f.isChecked("requiresGPS")
	txType.Active = f.isChecked("active")
	txType.DestinationMode, txType.OffersTicket = "", false
	if txType.Kind == model.TxDispatch {
		txType.DestinationMode = readLabel(f, "destinationMode", projects.DestinationModes)
		txType.OffersTicket = f.isChecked("offersTicket")
	}
	addRequiredField(txType)
	for index := range c.Locations {
		if location := &c.Locations[index]; e.isNew && slices.Contains(f.Values["locationKinds"], string(location.Kind)) {
			location.AllowedTxTypeIDs = append(location.AllowedTxTypeIDs, txType.ID)
		}
	}
}

func readTxTypeCode(e *editing, txType *model.TxType) string {
	isTaken := func(code string) bool {
		return slices.ContainsFunc(e.Configuration.TxTypes, func(other model.TxType) bool {
			return other.ID != txType.ID && strings.EqualFold(other.Code, code)
		})
	}
	code := e.form.readOptionalText("code", maxCodeLength)
	if code == "" {
		return strings.ToUpper(generateKey(txType.Name, isTaken))
	}
	if code != txType.Code && isTaken(code) {
		e.form.addError("code", "Another type already has this code.")
	}
	return code
}

// addRequiredField adds the field that a refusal or a stockpile movement cannot do without.
func addRequiredField(txType *model.TxType) {
	if txType.Kind == model.TxReject && txType.FindField(projects.ReasonFieldKey) == nil {
		txType.Fields = append(txType.Fields,
			model.Field{Key: projects.ReasonFieldKey, Label: "Reason", Kind: model.FieldText, Required: true})
	}
	if txType.Kind.UsesStockpile() && txType.QuantityField == "" {
		txType.QuantityField = generateKey("Quantity", func(key string) bool { return txType.FindField(key) != nil })
		txType.Fields = append(txType.Fields,
			model.Field{Key: txType.QuantityField, Label: "Quantity", Kind: model.FieldNumber, Required: true, Min: new(decimal.Zero)})
	}
}

// removeTxType also removes the type's own rules, and the type from every location.
func removeTxType(e *editing) (string, error) {
	c, txTypeID := e.Configuration, e.getPathID("txTypeID")
	c.Rules = slices.DeleteFunc(c.Rules, func(rule model.Rule) bool { return rule.TxTypeID != nil && *rule.TxTypeID == txTypeID })
	for index, location := range c.Locations {
		c.Locations[index].AllowedTxTypeIDs = slices.DeleteFunc(location.AllowedTxTypeIDs, func(id model.ID) bool { return id == txTypeID })
	}
	return txTypesPath, removeElement(&c.TxTypes, findTxType(e))
}

func moveTxTypeUp(e *editing) (string, error) {
	return txTypesPath, moveElementUp(e.Configuration.TxTypes, findTxType(e))
}
