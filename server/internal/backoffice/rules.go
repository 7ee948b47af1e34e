package backoffice

import (
	"cmp"
	"slices"

	"lodeline/internal/model"
	"lodeline/internal/projects"
)

const (
	rulesPath      = "/rules"
	recentDayCount = 30
)

// defaultRuleMessages is what the operator reads if the administrator writes no message.
var defaultRuleMessages = map[model.Kind]string{
	model.KindRequiredPrior:          "An earlier step is missing for this load.",
	model.KindForbiddenPrior:         "This cannot be recorded for a load in this status.",
	model.KindMaxValue:               "This value is over the limit.",
	model.KindMinValue:               "This value is under the limit.",
	model.KindGeofence:               "You are outside this location.",
	model.KindDuplicateWithinMinutes: "This was already recorded a moment ago.",
	model.KindMaxGapHours:            "This load is overdue.",
	model.KindDestinationMatch:       "This load was sent to another location.",
	model.KindMaxQuantityDifference:  "The quantity differs from what was loaded.",
}

var ruleEditor = editor[model.Rule]{
	template: "rule_form",
	find:     findRule,
	add: func(e *editing) *model.Rule {
		return appendElement(&e.Configuration.Rules, model.Rule{ID: model.NewID(), Kind: model.KindMaxValue, Severity: model.SeverityWarn})
	},
	fill:        fillRule,
	read:        readRule,
	describe:    describeRule,
	getNextPath: func(*editing, *model.Rule) string { return rulesPath },
}

func (s *Server) listRuleRoutes() []route {
	const pattern = projectPattern + rulesPath
	return append(listEditorRoutes(s, ruleEditor, rulesPath, "ruleID"),
		route{"GET " + pattern, forAdministrators, s.showDraftList("rules", s.describeRules)},
		route{"POST " + pattern + "/{ruleID}/remove", forAdministrators, s.changeDraft(removedMessage, removeRule)},
	)
}

type ruleRow struct {
	model.Rule
	AppliesTo    string
	Sentence     projects.Sentence
	AnomalyCount int
}

func newRuleRow(c *model.Configuration, rule model.Rule) ruleRow {
	return ruleRow{Rule: rule, AppliesTo: projects.DescribeRuleScope(c, rule), Sentence: projects.DescribeRule(c, rule)}
}

func (s *Server) describeRules(r *request, c *model.Configuration) (map[string]any, error) {
	dashboard, err := s.Store.GetDashboard(r.Context(), r.Scope, model.NewRecentDateRange(s.Now().In(r.Zone), recentDayCount))
	if err != nil {
		return nil, err
	}
	var rows []ruleRow
	for _, rule := range c.Rules {
		row := newRuleRow(c, rule)
		for _, total := range dashboard.AnomaliesByRule {
			if total.RuleID != nil && *total.RuleID == rule.ID {
				row.AnomalyCount += total.AnomalyCount
			}
		}
		rows = append(rows, row)
	}
	return map[string]any{"Rows": rows}, nil
}

func describeRule(e *editing, rule *model.Rule) map[string]any {
	c := e.Configuration
	data := map[string]any{
		"Kinds":      listOptions(projects.RuleKinds),
		"Severities": listOptions(projects.Severities),
		"TxTypes":    listTxTypeFilterOptions(c),
		"Statuses":   listStatusOptions(c),
		"Fields":     listNumberFieldOptions(c),
	}
	// A new rule has no message until its form was read.
	if e.form.isValid() && rule.Message != "" {
		data["Preview"] = newRuleRow(c, *rule)
	}
	return data
}

func listNumberFieldOptions(c *model.Configuration) []option {
	var options []option
	for _, txType := range c.TxTypes {
		for _, field := range txType.Fields {
			isListed := slices.ContainsFunc(options, func(listed option) bool { return listed.Value == field.Key })
			if field.Kind == model.FieldNumber && !isListed {
				options = append(options, option{Value: field.Key, Label: field.Label})
			}
		}
	}
	return options
}

func findRule(e *editing) *model.Rule {
	return e.Configuration.FindRule(e.getPathID("ruleID"))
}

func fillRule(e *editing, rule *model.Rule) {
	f, params := e.form, rule.Params
	f.setValue("kind", rule.Kind)
	if rule.TxTypeID != nil {
		f.setValue("txTypeID", rule.TxTypeID)
	}
	f.setValue("statuses", params.Statuses)
	f.setValue("fieldKey", params.FieldKey)
	f.setValue("limit", params.LimitValue)
	f.setValue("percent", params.MaxPercent)
	f.setValue("minutes", cmp.Or(params.WindowMinutes, 10))
	f.setValue("hours", cmp.Or(params.MaxHours, 24))
	f.setValue("severity", rule.Severity)
	f.setValue("allowOverride", rule.AllowOverride)
	f.setValue("message", rule.Message)
}

func readRule(e *editing, rule *model.Rule) {
	f, c := e.form, e.Configuration
	rule.Kind = readLabel(f, "kind", projects.RuleKinds)
	rule.TxTypeID = nil
	if txTypeID, err := model.ParseID(f.readOption("txTypeID", listTxTypeFilterOptions(c))); err == nil {
		rule.TxTypeID = &txTypeID
	}
	readRuleParams(f, c, rule)
	rule.Severity = model.SeverityWarn
	// An overdue load is found on the server, where there is nothing to block.
	if rule.Kind != model.KindMaxGapHours {
		rule.Severity = readLabel(f, "severity", projects.Severities)
	}
	rule.AllowOverride = rule.Severity == model.SeverityBlock && f.isChecked("allowOverride")
	rule.Message = cmp.Or(f.readOptionalText("message", projects.MaxMessageLength), defaultRuleMessages[rule.Kind])
}

func readRuleParams(f *form, c *model.Configuration, rule *model.Rule) {
	rule.Params = model.RuleParams{}
	params := &rule.Params
	switch rule.Kind {
	case model.KindRequiredPrior, model.KindForbiddenPrior:
		params.Statuses = readRuleStatuses(f)
	case model.KindMaxGapHours:
		params.Statuses, params.MaxHours = readRuleStatuses(f), f.readPositiveNumber("hours").InexactFloat64()
	case model.KindDuplicateWithinMinutes:
		params.WindowMinutes = f.readPositiveNumber("minutes").InexactFloat64()
	case model.KindMaxQuantityDifference:
		if params.MaxPercent = new(f.readNumber("percent")); params.MaxPercent.IsNegative() {
			f.addError("percent", "Enter 0 or more.")
		}
	case model.KindMaxValue, model.KindMinValue:
		params.FieldKey, params.LimitValue = f.getText("fieldKey"), new(f.readNumber("limit"))
		if _, field := projects.FindRuleField(c, *rule); field == nil {
			f.addError("fieldKey", "The transaction type that the rule applies to does not have this field.")
		}
	}
}

func readRuleStatuses(f *form) []string {
	if len(f.Values["statuses"]) == 0 {
		f.addError("statuses", "Choose at least one status.")
	}
	return f.Values["statuses"]
}

func removeRule(e *editing) (string, error) {
	return rulesPath, removeElement(&e.Configuration.Rules, findRule(e))
}
