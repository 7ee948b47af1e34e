package backoffice

import (
	"cmp"
	"slices"
	"time"

	"lodeline/internal/display"
	"lodeline/internal/model"
	"lodeline/internal/plot"
	"lodeline/internal/projects"
)

// maxDailyColumnCount is the longest range that is charted by day; a longer one is charted by month.
const maxDailyColumnCount = 93

// dashboardCharts is a model.Dashboard, labelled and laid out.
type dashboardCharts struct {
	TransactionCount int
	Activity         activityChart
	UnitsByStatus    []bar
	AnomaliesByRule  []bar
	// QuantitiesByUnit has one chart per unit of measure, because mass and volume share no scale.
	QuantitiesByUnit map[model.QuantityUnit][]bar
}

// activityChart has one period per column.
type activityChart struct {
	plot.ColumnChart
	PeriodName            string
	Periods               []period
	FirstLabel, LastLabel string
}

type period struct {
	Label            string
	TransactionCount int
}

// bar is one row of a horizontal bar chart. Percent is its length.
type bar struct {
	Label, Caption, Text string
	Percent              float64
}

func buildDashboardCharts(configuration *model.Configuration, dashboard model.Dashboard, dates model.DateRange) dashboardCharts {
	labels := display.Labels{configuration}
	charts := dashboardCharts{
		Activity:         buildActivityChart(dashboard.TransactionsPerDay, dates),
		QuantitiesByUnit: map[model.QuantityUnit][]bar{},
	}
	for _, day := range dashboard.TransactionsPerDay {
		charts.TransactionCount += day.TransactionCount
	}
	for _, count := range dashboard.UnitsByStatus {
		charts.UnitsByStatus = append(charts.UnitsByStatus, newCountBar(labels.GetStatusLabel(count.Status), "", count.UnitCount))
	}
	for _, count := range dashboard.AnomaliesByRule {
		charts.AnomaliesByRule = append(charts.AnomaliesByRule,
			newCountBar(display.GetKindName(count.Kind), describeRuleByID(configuration, count.RuleID), count.AnomalyCount))
	}
	for _, total := range dashboard.QuantityByLocation {
		charts.QuantitiesByUnit[total.QuantityUnit] = append(charts.QuantitiesByUnit[total.QuantityUnit], bar{
			Label: labels.GetLocationName(total.LocationID), Caption: labels.GetTxTypeName(total.TxTypeID),
			Text: display.FormatQuantity(total.Quantity, total.QuantityUnit), Percent: total.Quantity.InexactFloat64(),
		})
	}
	scaleBars(charts.UnitsByStatus)
	scaleBars(charts.AnomaliesByRule)
	for _, bars := range charts.QuantitiesByUnit {
		scaleBars(bars)
	}
	return charts
}

func newCountBar(label, caption string, count int) bar {
	return bar{Label: label, Caption: caption, Text: display.FormatCount(count), Percent: float64(count)}
}

// scaleBars sorts bars, longest first, and scales their lengths so that the longest is 100.
func scaleBars(bars []bar) {
	slices.SortStableFunc(bars, func(a, b bar) int { return cmp.Compare(b.Percent, a.Percent) })
	if len(bars) == 0 || bars[0].Percent == 0 {
		return
	}
	factor := 100 / bars[0].Percent
	for index := range bars {
		bars[index].Percent *= factor
	}
}

// describeRuleByID returns "" for a system anomaly and for a rule that configuration lacks.
func describeRuleByID(configuration *model.Configuration, ruleID *model.ID) string {
	if ruleID == nil {
		return ""
	}
	rule := configuration.FindRule(*ruleID)
	if rule == nil {
		return ""
	}
	sentence := projects.DescribeRule(configuration, *rule).String()
	if rule.TxTypeID == nil {
		return sentence
	}
	return projects.DescribeRuleScope(configuration, *rule) + ": " + sentence
}

func buildActivityChart(days []model.DailyCount, dates model.DateRange) activityChart {
	chart, labelLayout := activityChart{PeriodName: "day"}, "Mon 2 Jan"
	if !dates.To.Before(dates.From.AddDate(0, 0, maxDailyColumnCount)) {
		chart.PeriodName, labelLayout = "month", "Jan 2006"
	}
	countsByDate := make(map[string]int, len(days))
	for _, day := range days {
		countsByDate[day.Date] = day.TransactionCount
	}
	for date := dates.From; !date.After(dates.To); date = date.AddDate(0, 0, 1) {
		if label := date.Format(labelLayout); label != chart.LastLabel {
			chart.Periods, chart.LastLabel = append(chart.Periods, period{Label: label}), label
		}
		chart.Periods[len(chart.Periods)-1].TransactionCount += countsByDate[date.Format(time.DateOnly)]
	}
	counts := make([]int, len(chart.Periods))
	for index, period := range chart.Periods {
		counts[index] = period.TransactionCount
	}
	chart.ColumnChart, chart.FirstLabel = plot.NewColumnChart(counts), chart.Periods[0].Label
	return chart
}
