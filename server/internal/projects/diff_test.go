package projects_test

import (
	"slices"
	"testing"

	"github.com/shopspring/decimal"

	"lodeline/internal/model"
	"lodeline/internal/projects"
)

func mustClone(t testing.TB, c *model.Configuration) *model.Configuration {
	t.Helper()
	clone, err := projects.Clone(c)
	if err != nil {
		t.Fatal(err)
	}
	return clone
}

func TestDiffDescribesExactlyWhatChanged(t *testing.T) {
	type configuration = *model.Configuration
	for expected, change := range map[string]func(configuration){
		"Changed project settings “Contaminated soil”: Time zone from UTC to Europe/Paris": func(c configuration) {
			c.Project.TimeZone = "Europe/Paris"
		},
		"Added location “Pit”": func(c configuration) {
			c.Locations = append(c.Locations, model.Location{ID: model.NewID(), Name: "Pit"})
		},
		"Removed rule “The unit must be In transit”": func(c configuration) { c.Rules = c.Rules[1:] },
		"Changed status “On the road”: was “In transit”": func(c configuration) {
			c.Statuses[2].Label = "On the road"
		},
		"Changed field “Load out: Tare”: Maximum from none to 20": func(c configuration) {
			c.TxTypes[0].Fields[1].Max = new(decimal.NewFromInt(20))
		},
		"Changed field order of “Weigh”: Order from Gross weight, Tare, Scale ticket to Scale ticket, Tare, Gross weight": func(c configuration) {
			slices.Reverse(c.TxTypes[1].Fields)
		},
	} {
		before := loadTemplate(t, "soil")
		after := mustClone(t, before)
		change(after)

		if changes := projects.Diff(before, after); len(changes) != 1 || changes[0].String() != expected {
			t.Errorf("changes = %q, expected only %q", changes, expected)
		}
	}
}

func TestEveryRuleKindHasASentence(t *testing.T) {
	c := loadTemplate(t, "soil")
	params := model.RuleParams{
		Statuses: []string{"new", "in_transit"}, FieldKey: "tare", LimitValue: new(decimal.NewFromInt(5)),
		WindowMinutes: 1, MaxHours: 1.5, MaxPercent: new(decimal.NewFromInt(10)),
	}
	expectedSentences := map[model.Kind]string{
		model.KindRequiredPrior:          "The unit must be New or In transit",
		model.KindForbiddenPrior:         "The unit must not be New or In transit",
		model.KindMaxValue:               "Tare is at most 5 t",
		model.KindMinValue:               "Tare is at least 5 t",
		model.KindGeofence:               "Recorded within the location’s radius",
		model.KindDuplicateWithinMinutes: "Not repeated within 1 minute",
		model.KindMaxGapHours:            "New or In transit for at most 1.5 hours",
		model.KindDestinationMatch:       "Arrives at the destination that was named at dispatch",
		model.KindMaxQuantityDifference:  "The quantity is within 10% of what was dispatched",
	}

	for _, kind := range projects.RuleKinds {
		actual := projects.DescribeRule(c, model.Rule{Kind: kind.Value, Params: params}).String()
		if expected := expectedSentences[kind.Value]; actual != expected {
			t.Errorf("sentence of %s = %q, expected %q", kind.Value, actual, expected)
		}
	}
}
