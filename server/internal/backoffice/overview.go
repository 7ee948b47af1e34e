package backoffice

import (
	"cmp"
	"net/http"
	"time"

	"lodeline/internal/model"
)

const (
	defaultOverviewDayCount = 30
	latestAnomalyCount      = 5
)

var datePresets = []struct {
	label    string
	dayCount int
}{{"Today", 1}, {"7 days", 7}, {"30 days", defaultOverviewDayCount}, {"12 months", 365}}

// datePreset is a link to the overview of a recent date range.
type datePreset struct {
	Label, From, To string
	IsCurrent       bool
}

// overview is the data of the overview template.
type overview struct {
	dashboardCharts
	Presets         []datePreset
	LatestAnomalies []anomalyView
	// These counts describe the present, whatever the date range.
	InTransitCount, OpenAnomalyCount, RejectedCount int
	HasUnits                                        bool
}

func (s *Server) showOverview(w http.ResponseWriter, r *request) error {
	f := newForm(r.URL.Query())
	now := s.Now().In(r.Zone)
	dates := readOverviewDates(f, now)
	dashboard, err := s.Store.GetDashboard(r.Context(), r.Scope, dates)
	if err != nil {
		return err
	}
	data := overview{dashboardCharts: buildDashboardCharts(r.Configuration, dashboard, dates), Presets: listDatePresets(now, dates)}
	if err := s.loadCurrentState(r, &data); err != nil {
		return err
	}
	return s.render(w, r, page{Template: "overview", Form: f, Data: data})
}

// readOverviewDates returns the default range, with a problem in f, if f's range is invalid.
func readOverviewDates(f *form, now time.Time) model.DateRange {
	recent := model.NewRecentDateRange(now, defaultOverviewDayCount)
	f.setValue("from", cmp.Or(f.getText("from"), recent.From.Format(time.DateOnly)))
	f.setValue("to", cmp.Or(f.getText("to"), recent.To.Format(time.DateOnly)))
	dates, err := model.ParseDateRange(f.getText("from"), f.getText("to"))
	if err != nil {
		f.Problems = append(f.Problems, err.Error()+" The figures below are those of the last 30 days.")
		return recent
	}
	return dates
}

func listDatePresets(now time.Time, current model.DateRange) []datePreset {
	presets := make([]datePreset, len(datePresets))
	for index, preset := range datePresets {
		dates := model.NewRecentDateRange(now, preset.dayCount)
		presets[index] = datePreset{
			Label: preset.label, From: dates.From.Format(time.DateOnly), To: dates.To.Format(time.DateOnly),
			IsCurrent: dates.From.Equal(current.From) && dates.To.Equal(current.To),
		}
	}
	return presets
}

func (s *Server) loadCurrentState(r *request, data *overview) error {
	ctx := r.Context()
	units, err := s.Store.SearchUnits(ctx, r.Scope, "", "")
	if err != nil {
		return err
	}
	data.HasUnits = len(units.Items) > 0
	openAnomalies, err := s.Anomalies.List(ctx, r.Scope, model.AnomalyFilter{Status: model.AnomalyOpen, IsGrouped: true}, "")
	if err != nil {
		return err
	}
	data.LatestAnomalies = r.buildAnomalyViews(openAnomalies.Items[:min(len(openAnomalies.Items), latestAnomalyCount)])
	if data.OpenAnomalyCount, err = s.Store.CountOpenAnomalies(ctx, r.Scope, s.Now()); err != nil {
		return err
	}
	if data.InTransitCount, err = s.Store.CountUnitsInTransit(ctx, r.Scope); err != nil {
		return err
	}
	if r.Scope.Role == model.RoleAdmin {
		data.RejectedCount, err = s.Store.CountPendingRejections(ctx, r.Scope)
	}
	return err
}
