package backoffice

import (
	"net/http"

	"lodeline/internal/model"
)

var anomalyActionLabels = map[model.AnomalyAction]string{
	model.ActionOpened:       "Opened",
	model.ActionCleared:      "Closed automatically, because it no longer applies",
	model.ActionReopened:     "Opened again, because it applies again",
	model.ActionAcknowledged: "Acknowledged",
	model.ActionResolved:     "Resolved",
}

func (s *Server) showAnomaly(w http.ResponseWriter, r *request) error {
	return s.renderAnomaly(w, r, newForm(nil))
}

func (s *Server) reviewAnomaly(w http.ResponseWriter, r *request) error {
	anomalyID, err := r.getPathID("anomalyID")
	if err != nil {
		return err
	}
	f := newForm(r.PostForm)
	review := readAnomalyReview(f)
	if !f.isValid() {
		return s.renderAnomaly(w, r, f)
	}
	anomaly, err := s.Anomalies.Review(r.Context(), r.Scope, anomalyID, review)
	if err != nil {
		return err
	}
	return redirect(w, r, r.getProjectPath("/anomalies"), "The anomaly of "+anomaly.UnitID+" is "+string(review.Status)+".")
}

func (s *Server) renderAnomaly(w http.ResponseWriter, r *request, f *form) error {
	anomalyID, err := r.getPathID("anomalyID")
	if err != nil {
		return err
	}
	detail, err := s.Store.GetAnomalyDetail(r.Context(), r.Scope, anomalyID, s.Now())
	if err != nil {
		return err
	}
	transaction, err := s.buildTransactionView(r, detail.Transaction, []model.Anomaly{detail.Anomaly})
	if err != nil {
		return err
	}
	// The transaction was judged by the rule as its own version states it.
	captured, err := s.getVersion(r, transaction.ConfigVersion)
	if err != nil {
		return err
	}
	return s.render(w, r, page{Template: "anomaly", Form: f, Data: map[string]any{
		"Anomaly":               transaction.Anomalies[0],
		"Rule":                  describeRuleByID(captured, detail.Anomaly.RuleID),
		"Transaction":           transaction,
		"Map":                   buildMap([]transactionView{transaction}),
		"History":               detail.History,
		"ActionLabels":          anomalyActionLabels,
		"DestinationLastSyncAt": detail.DestinationLastSyncAt,
	}})
}
