package backoffice

import (
	"cmp"
	"net/http"
	"net/url"
	"time"

	"lodeline/internal/model"
)

// anyStatus is the value of the status filter that lists every status; a blank one lists the open.
const anyStatus = "all"

var (
	anomalyStatusOptions = []option{
		{Value: string(model.AnomalyOpen), Label: "Open"},
		{Value: string(model.AnomalyAcknowledged), Label: "Acknowledged"},
		{Value: string(model.AnomalyResolved), Label: "Resolved"},
		{Value: anyStatus, Label: "All statuses"},
	}
	anomalySeverityOptions = []option{
		{Label: "All severities"},
		{Value: string(model.SeverityServerFlag), Label: "Flag"},
		{Value: string(model.SeverityWarn), Label: "Warning"},
	}
)

func (s *Server) showAnomalies(w http.ResponseWriter, r *request) error {
	p, err := s.buildAnomalyList(r, newForm(nil))
	if err != nil {
		return err
	}
	return s.render(w, r, p)
}

// buildAnomalyList takes the filter from the query, and the selection and comment from reviewForm.
func (s *Server) buildAnomalyList(r *request, reviewForm *form) (page, error) {
	// Read the clock first: an anomaly that opens during the query may be missing from its result.
	listedAt := s.Now()
	filterForm := newForm(r.URL.Query())
	filter := readAnomalyFilter(filterForm)
	anomalies, err := s.Anomalies.List(r.Context(), r.Scope, filter, filterForm.getText("cursor"))
	return page{Template: "anomalies", Form: reviewForm, Data: map[string]any{
		"Anomalies":  r.buildAnomalyViews(anomalies.Items),
		"NextCursor": anomalies.NextCursor,
		"Filter":     filter,
		"FilterForm": filterForm,
		"ListedAt":   listedAt.UTC().Format(time.RFC3339Nano),
		"Statuses":   anomalyStatusOptions,
		"Severities": anomalySeverityOptions,
		"Locations":  listLocationChoices("All locations", r.listAssignedLocations()),
	}}, err
}

func readAnomalyFilter(f *form) model.AnomalyFilter {
	filter := model.AnomalyFilter{
		LocationID: f.getOptionalID("location"),
		Severity:   model.Severity(f.getText("severity")),
		GroupKeys:  f.readIDs("group"),
	}
	filter.IsGrouped = len(filter.GroupKeys) == 0
	if status := cmp.Or(f.getText("status"), string(model.AnomalyOpen)); status != anyStatus {
		filter.Status = model.AnomalyStatus(status)
	}
	return filter
}

// reviewAnomalies applies one review to the selected rows. A row of a grouped list stands for the
// members of its group that the list's filter matched when the list was shown.
func (s *Server) reviewAnomalies(w http.ResponseWriter, r *request) error {
	f := newForm(r.PostForm)
	review := readAnomalyReview(f)
	selection := readAnomalyFilter(newForm(r.URL.Query()))
	if selection.IsGrouped {
		selection.GroupKeys = f.readIDs("selected")
	} else {
		selection.GroupKeys, selection.IDs = nil, f.readIDs("selected")
	}
	var err error
	if selection.OpenedBy, err = time.Parse(time.RFC3339Nano, f.getText("listedAt")); err != nil {
		return errMalformedForm
	}
	if len(f.readIDs("selected")) == 0 {
		f.Problems = append(f.Problems, "Select at least one anomaly.")
	}
	if !f.isValid() {
		p, err := s.buildAnomalyList(r, f)
		if err != nil {
			return err
		}
		return s.render(w, r, p)
	}
	reviewedCount, err := s.Anomalies.ReviewSelection(r.Context(), r.Scope, selection, review)
	if err != nil {
		return err
	}
	listPath := formatAnomalyListPath(r.URL, r.URL.Query().Get("group"))
	return redirect(w, r, listPath, pluralize(reviewedCount, "anomaly", "anomalies")+" "+string(review.Status)+".")
}

// GetGroupPath returns the URL of one group's anomalies, or of all groups for an empty groupKey.
func (v view) GetGroupPath(groupKey string) string {
	return formatAnomalyListPath(v.URL, groupKey)
}

// formatAnomalyListPath returns the first page of the list at listURL, with the same filter.
func formatAnomalyListPath(listURL *url.URL, groupKey string) string {
	query := listURL.Query()
	query.Del("cursor")
	query.Set("group", groupKey)
	return listURL.EscapedPath() + "?" + query.Encode()
}

func readAnomalyReview(f *form) model.AnomalyReview {
	if f.getText("comment") == "" {
		f.addError("comment", "Add a comment that says what happened.")
	}
	return model.AnomalyReview{
		Status:  model.AnomalyStatus(f.getText("decision")),
		Comment: f.readOptionalText("comment", model.MaxTextLength),
	}
}
