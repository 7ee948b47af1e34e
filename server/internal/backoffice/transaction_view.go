package backoffice

import (
	"fmt"
	"slices"
	"strings"

	"lodeline/internal/display"
	"lodeline/internal/ingest"
	"lodeline/internal/model"
)

// transactionView is a transaction with the labels of the version that it was captured under.
type transactionView struct {
	model.TransactionDetail
	Labels    display.Labels
	Anomalies []anomalyView
	// Number is the 1-based position in a chain, or 0 outside one.
	Number     int
	CanCorrect bool
	txType     *model.TxType
}

// transactionInPage is the argument of the parts that show a transaction, which need the page too.
type transactionInPage struct {
	transactionView
	Page view
}

// BindTransaction pairs transaction with the page.
func (v view) BindTransaction(transaction transactionView) transactionInPage {
	return transactionInPage{transactionView: transaction, Page: v}
}

// fieldValue is one filled-in field. SignaturePath is SVG path data.
type fieldValue struct {
	Label, Text, SignaturePath string
}

// buildTransactionViews gives each transaction those of anomalies that belong to it.
func (s *Server) buildTransactionViews(r *request, transactions []model.TransactionDetail, anomalies []model.Anomaly) ([]transactionView, error) {
	anomaliesByTransaction := model.GroupAnomaliesByTransaction(anomalies)
	views := make([]transactionView, len(transactions))
	for index, transaction := range transactions {
		var err error
		if views[index], err = s.buildTransactionView(r, transaction, anomaliesByTransaction[transaction.ID]); err != nil {
			return nil, err
		}
	}
	return views, nil
}

func (s *Server) buildTransactionView(r *request, transaction model.TransactionDetail, anomalies []model.Anomaly) (transactionView, error) {
	captured, err := s.getVersion(r, transaction.ConfigVersion)
	if err != nil {
		return transactionView{}, err
	}
	view := transactionView{
		TransactionDetail: transaction,
		Labels:            display.Labels{r.Configuration, captured},
		CanCorrect:        ingest.CheckCorrectionAccess(r.Scope, r.Configuration.Project, &transaction.Transaction, s.Now()) == nil,
		// Ingest accepts a transaction only if its version has its type.
		txType: captured.FindTxType(transaction.TxTypeID),
	}
	for _, anomaly := range anomalies {
		view.Anomalies = append(view.Anomalies, newAnomalyView(view.Labels, anomaly))
	}
	return view, nil
}

// GetTypeName returns the name of the transaction's type.
func (v transactionView) GetTypeName() string {
	return v.Labels.GetTxTypeName(v.TxTypeID)
}

// GetLocationName returns the name of the transaction's location.
func (v transactionView) GetLocationName() string {
	return v.Labels.GetLocationName(v.LocationID)
}

// CountUnresolvedAnomalies counts the open and the acknowledged anomalies.
func (v transactionView) CountUnresolvedAnomalies() (count int) {
	for _, anomaly := range v.Anomalies {
		if anomaly.Status != model.AnomalyResolved {
			count++
		}
	}
	return count
}

// ListValues returns the filled-in fields, in the order of the form.
func (v transactionView) ListValues() []fieldValue {
	return listFieldValues(v.txType, v.Values, v.QuantityUnit)
}

// SummarizeValues joins the text and list values, which are those that the register searches.
func (v transactionView) SummarizeValues() string {
	var texts []string
	for _, field := range v.txType.Fields {
		if text, ok := v.Values[field.Key].(string); ok {
			texts = append(texts, text)
		}
	}
	return strings.Join(texts, " · ")
}

// ListCorrections returns the corrections, oldest first, each compared with the values before it.
func (v transactionView) ListCorrections() []display.Correction {
	return display.ListCorrections(v.TransactionDetail, v.txType.Fields)
}

// listFieldValues adds unit, unless it is empty, to the values that make up the quantity.
func listFieldValues(txType *model.TxType, values model.Values, unit model.QuantityUnit) []fieldValue {
	var filled []fieldValue
	for _, field := range txType.Fields {
		text := display.FormatValue(values, field.Key)
		if text == "" {
			continue
		}
		if unit != "" && txType.IsQuantityOperand(field.Key) {
			text += " " + display.FormatQuantityUnit(unit)
		}
		signature, _ := values.GetSignature(field.Key)
		filled = append(filled, fieldValue{Label: field.Label, Text: text, SignaturePath: formatSignaturePath(signature)})
	}
	return filled
}

func formatSignaturePath(signature model.Signature) string {
	var path strings.Builder
	for _, stroke := range signature.Strokes {
		command := 'M'
		for point := range slices.Chunk(stroke, 2) {
			fmt.Fprintf(&path, "%c%d %d", command, point[0], point[len(point)-1])
			command = 'L'
		}
		// A segment of no length draws a stroke of one point as a dot.
		path.WriteString("h0")
	}
	return path.String()
}
