package backoffice

import (
	"net/http"
	"net/url"

	"lodeline/internal/model"
)

const maxQueryLength = 200

var registerFilterNames = []string{"query", "location", "type", "from", "to"}

func (s *Server) showRegister(w http.ResponseWriter, r *request) error {
	f := newForm(r.URL.Query())
	filter := readTransactionFilter(r, f)
	var transactions model.Page[model.TransactionDetail]
	var err error
	if f.isValid() {
		if transactions, err = s.Store.ListTransactions(r.Context(), r.Scope, filter, f.getText("cursor")); err != nil {
			return err
		}
	}
	anomalies, err := s.Store.ListTransactionAnomalies(r.Context(), r.Scope, transactions.Items, s.Now())
	if err != nil {
		return err
	}
	views, err := s.buildTransactionViews(r, transactions.Items, anomalies)
	if err != nil {
		return err
	}
	return s.render(w, r, page{Template: "register", Form: f, Data: map[string]any{
		"Transactions": views,
		"NextCursor":   transactions.NextCursor,
		"IsFiltered":   filter != model.TransactionFilter{ProjectID: filter.ProjectID},
		"Locations":    listLocationChoices("All locations", r.listAssignedLocations()),
		"TxTypes":      listTxTypeFilterOptions(r.Configuration),
		"Downloads":    listRegisterDownloads(r, f),
	}})
}

// readTransactionFilter reads the inputs of registerFilterNames, which are all optional.
func readTransactionFilter(r *request, f *form) model.TransactionFilter {
	filter := model.TransactionFilter{
		ProjectID:  r.Configuration.Project.ID,
		LocationID: f.getOptionalID("location"),
		TxTypeID:   f.getOptionalID("type"),
		Query:      f.readOptionalText("query", maxQueryLength),
	}
	filter.Start, _ = f.readDayBounds("from", r.Zone)
	_, filter.End = f.readDayBounds("to", r.Zone)
	if !filter.End.IsZero() && !filter.End.After(filter.Start) {
		f.addError("to", "The last date is before the first date.")
	}
	return filter
}

// listRegisterDownloads returns a link per export format, each with the register's filter.
func listRegisterDownloads(r *request, f *form) []option {
	query := url.Values{}
	for _, name := range registerFilterNames {
		if value := f.getText(name); value != "" {
			query.Set(name, value)
		}
	}
	downloads := []option{{Value: "xlsx", Label: "Excel"}, {Value: "csv", Label: "CSV"}, {Value: "epcis", Label: "EPCIS"}}
	for index, download := range downloads {
		query.Set("format", download.Value)
		downloads[index].Value = r.getProjectPath("/exports/transactions?" + query.Encode())
	}
	return downloads
}
