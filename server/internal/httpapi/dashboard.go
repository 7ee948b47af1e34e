package httpapi

import (
	"net/http"

	"lodeline/api"
	"lodeline/internal/model"
)

// GetDashboard returns the aggregates of the caller's locations over a range of local dates.
func (s *server) GetDashboard(w http.ResponseWriter, r *http.Request, params api.GetDashboardParams) {
	s.serveRead(w, r, params.Project, func(scope model.Scope) (any, error) {
		dates, err := model.ParseDateRange(params.From, params.To)
		if err != nil {
			return nil, err
		}
		return s.Store.GetDashboard(r.Context(), scope, dates)
	})
}
