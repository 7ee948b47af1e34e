package httpapi

import (
	"net/http"

	"lodeline/api"
	"lodeline/internal/model"
	"lodeline/internal/rules"
)

// SearchUnits lists the units whose ID starts with the query.
func (s *server) SearchUnits(w http.ResponseWriter, r *http.Request, params api.SearchUnitsParams) {
	s.serveRead(w, r, params.Project, func(scope model.Scope) (any, error) {
		return s.Store.SearchUnits(r.Context(), scope, rules.NormalizeLookup(getValue(params.Query)), getValue(params.Cursor))
	})
}

// GetUnit returns the status of one unit.
func (s *server) GetUnit(w http.ResponseWriter, r *http.Request, unitID string, params api.GetUnitParams) {
	s.serveRead(w, r, params.Project, func(scope model.Scope) (any, error) {
		return s.Store.GetUnit(r.Context(), scope, rules.NormalizeLookup(unitID))
	})
}

// GetUnitChain returns a unit's transactions and anomalies.
func (s *server) GetUnitChain(w http.ResponseWriter, r *http.Request, unitID string, params api.GetUnitChainParams) {
	s.serveRead(w, r, params.Project, func(scope model.Scope) (any, error) {
		return s.Store.GetChain(r.Context(), scope, rules.NormalizeLookup(unitID), s.Now())
	})
}

// ListUnitStatuses lists the units that changed since the cursor.
func (s *server) ListUnitStatuses(w http.ResponseWriter, r *http.Request, params api.ListUnitStatusesParams) {
	s.serveRead(w, r, params.Project, func(scope model.Scope) (any, error) {
		return s.Store.ListUnitChanges(r.Context(), scope, getValue(params.Cursor))
	})
}

// ListUnitsInTransit lists the units on their way from or to the caller's locations.
func (s *server) ListUnitsInTransit(w http.ResponseWriter, r *http.Request, params api.ListUnitsInTransitParams) {
	s.serveRead(w, r, params.Project, func(scope model.Scope) (any, error) {
		return s.Store.ListUnitsInTransit(r.Context(), scope, getValue(params.Cursor))
	})
}
