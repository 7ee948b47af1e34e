package projects_test

import (
	"slices"
	"testing"

	"github.com/shopspring/decimal"

	"lodeline/internal/model"
	"lodeline/internal/projects"
)

func loadTemplate(t testing.TB, name string) *model.Configuration {
	t.Helper()
	configuration, err := projects.LoadTemplate(name, decimal.NewFromInt(38))
	if err != nil {
		t.Fatal(err)
	}
	return configuration
}

func findRule(c *model.Configuration, kind model.Kind) *model.Rule {
	return &c.Rules[slices.IndexFunc(c.Rules, func(rule model.Rule) bool { return rule.Kind == kind })]
}

func TestEveryTemplateIsValid(t *testing.T) {
	for _, name := range projects.Templates.ListValues() {
		if problems := projects.Validate(loadTemplate(t, name)); len(problems) > 0 {
			t.Errorf("template %s has problems: %q", name, problems)
		}
	}
}

func TestTemplateWarnsAboveTheGivenWeightLimit(t *testing.T) {
	configuration := loadTemplate(t, "soil")

	actual := projects.DescribeRule(configuration, *findRule(configuration, model.KindMaxValue)).String()

	if expected := "Gross weight is at most 38 t"; actual != expected {
		t.Errorf("rule = %q, expected %q", actual, expected)
	}
}

func TestTemplatesHaveTheirTradesOverdueTime(t *testing.T) {
	for name, expectedHours := range map[string]float64{"soil": 24, "ore": 72, "waste": 48} {
		if hours := findRule(loadTemplate(t, name), model.KindMaxGapHours).Params.MaxHours; hours != expectedHours {
			t.Errorf("template %s is overdue after %g hours, expected %g", name, hours, expectedHours)
		}
	}
}

func TestTwoProjectsFromOneTemplateShareNoID(t *testing.T) {
	first, second := loadTemplate(t, "soil"), loadTemplate(t, "soil")

	if first.Project.ID == second.Project.ID || first.FindTxType(second.TxTypes[0].ID) != nil {
		t.Error("both configurations have the same project or transaction type ID")
	}
}
