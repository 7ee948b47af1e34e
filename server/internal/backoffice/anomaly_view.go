package backoffice

import (
	"lodeline/internal/display"
	"lodeline/internal/model"
)

// anomalyView is an anomaly in a reviewer's words.
type anomalyView struct {
	model.Anomaly
	Fact, LocationName, TypeName string
	// SeverityBadge and StatusBadge are arguments of the "badge" part.
	SeverityBadge, StatusBadge badge
}

// badge is a short status. Tone is a class of the style sheet.
type badge struct {
	Text, Tone, Icon string
}

var (
	severityBadges = map[model.Severity]badge{
		model.SeverityWarn:       {"Warning", "warning", "triangle-alert"},
		model.SeverityServerFlag: {"Flag", "danger", "circle-alert"},
	}
	anomalyStatusBadges = map[model.AnomalyStatus]badge{
		model.AnomalyOpen:         {Text: "Open"},
		model.AnomalyAcknowledged: {Text: "Acknowledged", Tone: "neutral"},
		model.AnomalyResolved:     {"Resolved", "success", "circle-check"},
	}
	clearedBadge = badge{"No longer applies", "success", "circle-check"}
	waitingBadge = badge{"Waiting for the other phone to sync", "neutral", "smartphone"}
)

func newAnomalyView(labels display.Labels, anomaly model.Anomaly) anomalyView {
	view := anomalyView{
		Anomaly:       anomaly,
		Fact:          labels.DescribeAnomaly(anomaly.Finding),
		LocationName:  labels.GetLocationName(anomaly.LocationID),
		TypeName:      labels.GetTxTypeName(anomaly.TxTypeID),
		SeverityBadge: severityBadges[anomaly.Severity],
		StatusBadge:   anomalyStatusBadges[anomaly.Status],
	}
	if anomaly.IsCleared {
		view.StatusBadge = clearedBadge
	} else if anomaly.IsWaitingForSync && anomaly.Status == model.AnomalyOpen {
		view.StatusBadge = waitingBadge
	}
	return view
}

func (r *request) buildAnomalyViews(anomalies []model.Anomaly) []anomalyView {
	views := make([]anomalyView, len(anomalies))
	for index, anomaly := range anomalies {
		views[index] = newAnomalyView(display.Labels{r.Configuration}, anomaly)
	}
	return views
}
