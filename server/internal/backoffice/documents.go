package backoffice

import (
	"net/http"
	"strconv"
	"time"

	"lodeline/internal/exporter"
	"lodeline/internal/model"
	"lodeline/internal/rules"
)

const defaultLabelCount = 100

var paperSizeOptions = []option{{Value: "Letter", Label: "Letter, 4 × 2 in labels"}, {Value: "A4", Label: "A4, 99.1 × 57 mm labels"}}

func (s *Server) listDocumentRoutes() []route {
	return []route{
		{"GET " + projectPattern + "/documents", forSupervisors, s.showDocuments},
		{"GET " + projectPattern + "/exports/transactions", forSupervisors, s.serveDownload(s.exportTransactions)},
		{"GET " + projectPattern + "/exports/movements", forSupervisors, s.serveDownload(s.exportMovements)},
		{"GET " + projectPattern + "/exports/labels", forSupervisors, s.serveDownload(s.exportLabels)},
		{"GET " + projectPattern + "/units/{unitID}/custody.pdf", forSupervisors, s.downloadCustody},
	}
}

func (s *Server) showDocuments(w http.ResponseWriter, r *request) error {
	return s.render(w, r, s.newDocumentsPage(r, newForm(nil)))
}

// newDocumentsPage fills in the inputs that f lacks; the dates cover this month so far.
func (s *Server) newDocumentsPage(r *request, f *form) page {
	today := s.Now().In(r.Zone)
	for name, value := range map[string]any{
		"from":       today.AddDate(0, 0, 1-today.Day()).Format(time.DateOnly),
		"to":         today.Format(time.DateOnly),
		"labelCount": defaultLabelCount,
		"paperSize":  paperSizeOptions[0].Value,
	} {
		if !f.Values.Has(name) {
			f.setValue(name, value)
		}
	}
	return page{Template: "documents", Form: f, Data: map[string]any{
		"PaperSizes": paperSizeOptions, "MaxXLSXRowCount": exporter.MaxXLSXRowCount,
	}}
}

// serveDownload sends the file that export builds from the query. A refusal shows on the
// Documents page, with the inputs as typed.
func (s *Server) serveDownload(export func(*request, *form) (exporter.File, error)) handlerFunc {
	return func(w http.ResponseWriter, r *request) error {
		f := newForm(r.URL.Query())
		file, err := export(r, f)
		if err == nil {
			err = file.Serve(w, r.Request)
		}
		if err != nil {
			return s.renderFormError(w, r, s.newDocumentsPage(r, f), err)
		}
		return nil
	}
}

func (s *Server) exportTransactions(r *request, f *form) (exporter.File, error) {
	request := exporter.Request{Filter: readTransactionFilter(r, f), Format: exporter.Format(f.getText("format"))}
	if !f.isValid() {
		return exporter.File{}, model.NewInvalidError("invalidFilter", "Check the dates and filters, then download again.")
	}
	// The register's filter may leave either date open; with both, they also name the file.
	if f.getText("from") != "" && f.getText("to") != "" {
		dates, err := model.ParseDateRange(f.getText("from"), f.getText("to"))
		if err != nil {
			return exporter.File{}, err
		}
		request.Dates = &dates
	}
	return s.Exporter.ExportTransactions(r.Context(), r.Scope, request)
}

func (s *Server) exportMovements(r *request, f *form) (exporter.File, error) {
	dates, err := model.ParseDateRange(f.getText("from"), f.getText("to"))
	if err != nil {
		return exporter.File{}, err
	}
	return s.Exporter.ExportMovements(r.Context(), r.Scope, dates, exporter.Format(f.getText("format")))
}

func (s *Server) exportLabels(r *request, f *form) (exporter.File, error) {
	// Text that is no number gives 0, which ExportLabels refuses with the allowed range.
	labelCount, _ := strconv.Atoi(f.getText("labelCount"))
	return s.Exporter.ExportLabels(r.Context(), r.Scope, exporter.LabelRequest{
		ProjectID: r.Configuration.Project.ID, FirstID: f.getText("firstId"), LabelCount: labelCount, PaperSize: f.getText("paperSize"),
	})
}

func (s *Server) downloadCustody(w http.ResponseWriter, r *request) error {
	file, err := s.Exporter.ExportCustody(r.Context(), r.Scope, rules.NormalizeLookup(r.PathValue("unitID")))
	if err != nil {
		return err
	}
	return file.Serve(w, r.Request)
}
