package chain

import (
	"slices"
	"time"

	"lodeline/internal/model"
	"lodeline/internal/rules"
)

// gap is a period that a unit spends in the statuses of a maxGapHours rule. Its subject is the
// transaction that entered them, and its rule is that of the subject's configuration version.
type gap struct {
	Subject       subject    `json:"subject"`
	Rule          model.Rule `json:"rule"`
	DestinationID *model.ID  `json:"destinationId,omitempty"`
	IsFlagged     bool       `json:"isFlagged,omitempty"`
}

func (g *gap) getDueTime() time.Time {
	maxDuration := time.Duration(g.Rule.Params.MaxHours * float64(time.Hour))
	return g.Subject.OccurredAt.Add(maxDuration).Truncate(time.Millisecond)
}

// GetOverdueTime returns the time after which a replay would flag another gap, or nil.
func (s *State) GetOverdueTime() *time.Time {
	var overdueAt *time.Time
	for _, openGap := range s.Checkpoint.OpenGaps {
		if dueAt := openGap.getDueTime(); !openGap.IsFlagged && (overdueAt == nil || dueAt.Before(*overdueAt)) {
			overdueAt = &dueAt
		}
	}
	return overdueAt
}

// ListRevisableFindingIDs returns the earlier findings that a resumed replay reports again if
// they still hold. It cannot affect any other earlier finding.
func (s *State) ListRevisableFindingIDs() []model.ID {
	var findingIDs []model.ID
	for _, openGap := range s.Checkpoint.OpenGaps {
		if openGap.IsFlagged {
			findingIDs = append(findingIDs, deriveFindingID(openGap.Subject.TransactionID, &openGap.Rule, openGap.Rule.Kind))
		}
	}
	return findingIDs
}

// updateGaps closes the gaps that transaction leaves and opens those that it enters. It returns
// the findings of the closed gaps that lasted too long.
func (s *State) updateGaps(configuration *model.Configuration, transaction *model.Transaction) []model.Finding {
	nextStatus := getNextStatus(configuration.FindTxType(transaction.TxTypeID), s.Unit.Status)
	var findings []model.Finding
	var openGaps []gap
	for _, openGap := range s.Checkpoint.OpenGaps {
		if slices.Contains(openGap.Rule.Params.Statuses, nextStatus) {
			openGaps = append(openGaps, openGap)
		} else if transaction.EffectiveAt.After(openGap.getDueTime()) {
			findings = append(findings, s.buildGapFinding(openGap, transaction))
		}
	}
	for _, rule := range configuration.Rules {
		statuses := rule.Params.Statuses
		if rule.Kind == model.KindMaxGapHours && rule.AppliesTo(transaction.TxTypeID) &&
			slices.Contains(statuses, nextStatus) && !slices.Contains(statuses, s.Unit.Status) {
			openGaps = append(openGaps, gap{Subject: getSubject(transaction), Rule: rule, DestinationID: transaction.DestinationLocationID})
		}
	}
	s.Checkpoint.OpenGaps = openGaps
	return findings
}

func (s *State) flagOverdueGaps(now time.Time) []model.Finding {
	var findings []model.Finding
	for index := range s.Checkpoint.OpenGaps {
		openGap := &s.Checkpoint.OpenGaps[index]
		openGap.IsFlagged = now.After(openGap.getDueTime())
		if openGap.IsFlagged {
			findings = append(findings, s.buildGapFinding(*openGap, nil))
		}
	}
	return findings
}

// buildGapFinding takes the transaction that ended the gap, or nil. The duration of an open gap
// is not stored, so that the finding does not depend on the time of the replay.
func (s *State) buildGapFinding(overdueGap gap, arrival *model.Transaction) model.Finding {
	finding := s.buildFinding(overdueGap.Subject, rules.Breach{
		Rule:     &overdueGap.Rule,
		Kind:     model.KindMaxGapHours,
		Severity: model.SeverityServerFlag,
		Measurement: model.Measurement{
			MaxHours:              overdueGap.Rule.Params.MaxHours,
			HasArrived:            new(arrival != nil),
			DestinationLocationID: overdueGap.DestinationID,
		},
	})
	finding.DestinationLocationID = overdueGap.DestinationID
	if arrival != nil {
		finding.Measurement.Hours = new(model.RoundToTenth(arrival.EffectiveAt.Sub(finding.OccurredAt).Hours()))
		if finding.DestinationLocationID == nil {
			finding.DestinationLocationID = new(arrival.LocationID)
		}
	}
	return finding
}
