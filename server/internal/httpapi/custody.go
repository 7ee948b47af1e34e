package httpapi

import (
	"net/http"

	"lodeline/api"
	"lodeline/internal/model"
	"lodeline/internal/rules"
)

// GetUnitOrigins returns where a unit's material came from and went, under the chain's access rule.
func (s *server) GetUnitOrigins(w http.ResponseWriter, r *http.Request, unitID string, params api.GetUnitOriginsParams) {
	s.serveRead(w, r, params.Project, func(scope model.Scope) (any, error) {
		unit, err := s.Store.GetChainUnit(r.Context(), scope, rules.NormalizeLookup(unitID))
		if err != nil {
			return nil, err
		}
		return s.Ingest.TraceProvenance(r.Context(), scope.TenantID, unit.GetKey())
	})
}

// PostCorrection amends or voids a transaction and returns it.
func (s *server) PostCorrection(w http.ResponseWriter, r *http.Request, transactionID model.ID) {
	var correction model.Correction
	if err := decodeJSON(w, r, &correction); err != nil {
		s.writeError(w, r, err)
		return
	}
	scope := getPrincipal(r).User.Scope()
	correction.TransactionID = transactionID
	if _, err := s.Ingest.Correct(r.Context(), scope, correction); err != nil {
		s.writeError(w, r, err)
		return
	}
	// An author may correct a transaction whose chain they can no longer see.
	detail, err := s.Store.FindTransactionDetail(r.Context(), scope.TenantID, transactionID)
	s.writeResult(w, r, detail, err)
}
