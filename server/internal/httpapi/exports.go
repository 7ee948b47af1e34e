package httpapi

import (
	"cmp"
	"net/http"

	"lodeline/api"
	"lodeline/internal/exporter"
	"lodeline/internal/model"
	"lodeline/internal/rules"
)

func (s *server) ExportTransactions(w http.ResponseWriter, r *http.Request, params api.ExportTransactionsParams) {
	s.serveFile(w, r, params.Project, func(scope model.Scope) (exporter.File, error) {
		dates, err := model.ParseDateRange(params.From, params.To)
		if err != nil {
			return exporter.File{}, err
		}
		return s.Exporter.ExportTransactions(r.Context(), scope, exporter.Request{Dates: &dates, Format: getFormat(params.Format)})
	})
}

func (s *server) ExportMovements(w http.ResponseWriter, r *http.Request, params api.ExportMovementsParams) {
	s.serveFile(w, r, params.Project, func(scope model.Scope) (exporter.File, error) {
		dates, err := model.ParseDateRange(params.From, params.To)
		if err != nil {
			return exporter.File{}, err
		}
		return s.Exporter.ExportMovements(r.Context(), scope, dates, getFormat(params.Format))
	})
}

func (s *server) GetUnitCustodyPdf(w http.ResponseWriter, r *http.Request, unitID string, params api.GetUnitCustodyPdfParams) {
	s.serveFile(w, r, params.Project, func(scope model.Scope) (exporter.File, error) {
		return s.Exporter.ExportCustody(r.Context(), scope, rules.NormalizeLookup(unitID))
	})
}

// serveFile is serveRead for a download.
func (s *server) serveFile(w http.ResponseWriter, r *http.Request, projectID *model.ID, export func(model.Scope) (exporter.File, error)) {
	scope, err := getScope(r, projectID)
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	file, err := export(scope)
	if err == nil {
		err = file.Serve(w, r)
	}
	if err != nil {
		s.writeError(w, r, err)
	}
}

func getFormat[T ~string](parameter *T) exporter.Format {
	return cmp.Or(exporter.Format(getValue(parameter)), exporter.FormatCSV)
}
