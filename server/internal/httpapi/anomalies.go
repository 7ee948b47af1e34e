package httpapi

import (
	"net/http"

	"lodeline/api"
	"lodeline/internal/model"
)

// ListAnomalies lists the anomalies at the caller's locations.
func (s *server) ListAnomalies(w http.ResponseWriter, r *http.Request, params api.ListAnomaliesParams) {
	filter := model.AnomalyFilter{
		LocationID: params.Location,
		Severity:   model.Severity(getValue(params.Severity)),
		Status:     model.AnomalyStatus(getValue(params.Status)),
		IsGrouped:  getValue(params.Grouped),
	}
	if params.Group != nil {
		filter.GroupKeys = []model.ID{*params.Group}
	}
	s.serveRead(w, r, params.Project, func(scope model.Scope) (any, error) {
		return s.Anomalies.List(r.Context(), scope, filter, getValue(params.Cursor))
	})
}

// CountAnomalies counts the open anomalies at the caller's locations.
func (s *server) CountAnomalies(w http.ResponseWriter, r *http.Request, params api.CountAnomaliesParams) {
	s.serveRead(w, r, params.Project, func(scope model.Scope) (any, error) {
		openCount, err := s.Store.CountOpenAnomalies(r.Context(), scope, s.Now())
		return api.AnomalyCount{OpenCount: openCount}, err
	})
}

// GetAnomaly returns an anomaly with its transaction and history.
func (s *server) GetAnomaly(w http.ResponseWriter, r *http.Request, anomalyID model.ID) {
	detail, err := s.Store.GetAnomalyDetail(r.Context(), getPrincipal(r).User.Scope(), anomalyID, s.Now())
	s.writeResult(w, r, detail, err)
}

// UpdateAnomaly acknowledges or resolves an anomaly.
func (s *server) UpdateAnomaly(w http.ResponseWriter, r *http.Request, anomalyID model.ID) {
	var review model.AnomalyReview
	if err := decodeJSON(w, r, &review); err != nil {
		s.writeError(w, r, err)
		return
	}
	anomaly, err := s.Anomalies.Review(r.Context(), getPrincipal(r).User.Scope(), anomalyID, review)
	s.writeResult(w, r, anomaly, err)
}

// UpdateAnomalyGroup acknowledges or resolves the anomalies of a group.
func (s *server) UpdateAnomalyGroup(w http.ResponseWriter, r *http.Request, groupKey model.ID) {
	var review model.AnomalyReview
	if err := decodeJSON(w, r, &review); err != nil {
		s.writeError(w, r, err)
		return
	}
	filter := model.AnomalyFilter{GroupKeys: []model.ID{groupKey}}
	updatedCount, err := s.Anomalies.ReviewSelection(r.Context(), getPrincipal(r).User.Scope(), filter, review)
	s.writeResult(w, r, api.AnomalyGroupResult{UpdatedCount: updatedCount}, err)
}
