package chain

import (
	"time"

	"lodeline/internal/model"
	"lodeline/internal/rules"
)

// syncWaitDuration is how long a finding waits for a predecessor that another device holds.
const syncWaitDuration = 72 * time.Hour

// subject is the part of a transaction that its findings repeat.
type subject struct {
	TransactionID model.ID  `json:"transactionId"`
	UnitID        string    `json:"unitId"`
	TxTypeID      model.ID  `json:"txTypeId"`
	LocationID    model.ID  `json:"locationId"`
	OccurredAt    time.Time `json:"occurredAt"`
	// DeviceDayID is shared by the transactions of one project, device and day.
	DeviceDayID model.ID `json:"deviceDayId"`
}

func getSubject(transaction *model.Transaction) subject {
	deviceID := transaction.UserID
	if transaction.DeviceID != nil {
		deviceID = *transaction.DeviceID
	}
	// The day is that of the device's UTC offset, which no later configuration can change.
	_, offsetSeconds := transaction.CapturedAt.Zone()
	day := model.FormatLocalDate(transaction.EffectiveAt, time.FixedZone("", offsetSeconds))
	return subject{
		TransactionID: transaction.ID,
		UnitID:        transaction.UnitID,
		TxTypeID:      transaction.TxTypeID,
		LocationID:    transaction.LocationID,
		OccurredAt:    transaction.EffectiveAt,
		DeviceDayID:   model.DeriveID(transaction.ProjectID, deviceID.String()+day),
	}
}

func deriveFindingID(transactionID model.ID, rule *model.Rule, kind model.Kind) model.ID {
	if rule != nil {
		return model.DeriveID(transactionID, rule.ID.String())
	}
	return model.DeriveID(transactionID, string(kind))
}

func (s *State) buildFinding(subject subject, breach rules.Breach) model.Finding {
	finding := model.Finding{
		ID:            deriveFindingID(subject.TransactionID, breach.Rule, breach.Kind),
		ProjectID:     s.Unit.ProjectID,
		ChainUnitID:   s.Unit.ID,
		TransactionID: subject.TransactionID,
		UnitID:        subject.UnitID,
		TxTypeID:      subject.TxTypeID,
		LocationID:    subject.LocationID,
		OccurredAt:    subject.OccurredAt,
		GroupKey:      model.DeriveID(subject.DeviceDayID, string(breach.Kind)),
		Kind:          breach.Kind,
		Severity:      breach.Severity,
		Measurement:   breach.Measurement,
	}
	if breach.Rule != nil {
		finding.RuleID, finding.Message = new(breach.Rule.ID), breach.Rule.Message
	}
	return finding
}

// evaluateChecks returns the findings of one of the unit's own transactions, gaps and balance aside.
func (s *State) evaluateChecks(configuration *model.Configuration, transaction *model.Transaction, isPredecessorMissing bool) []model.Finding {
	breaches := append(
		rules.EvaluateRules(configuration, s.Checkpoint.History, transaction),
		rules.EvaluateSystemChecks(configuration.FindTxType(transaction.TxTypeID), transaction)...)
	findings := make([]model.Finding, len(breaches))
	for index, breach := range breaches {
		finding := s.buildFinding(getSubject(transaction), breach)
		if breach.Rule != nil && breach.Rule.Severity == model.SeverityBlock {
			finding.OverrideReason = transaction.OverrideReason
		}
		if isAboutMovement(breach.Kind) {
			dispatch := s.Checkpoint.History.LastDispatch
			finding.OriginLocationID, finding.DestinationLocationID = new(dispatch.OriginID), dispatch.DestinationID
		}
		if isPredecessorMissing && dependsOnPredecessor(breach.Kind) {
			finding.WaitingUntil = new(transaction.ReceivedAt.Add(syncWaitDuration))
		}
		findings[index] = finding
	}
	return findings
}

func isAboutMovement(kind model.Kind) bool {
	return kind == model.KindDestinationMatch || kind == model.KindMaxQuantityDifference
}

// dependsOnPredecessor reports whether the arrival of an earlier transaction can clear the kind.
func dependsOnPredecessor(kind model.Kind) bool {
	return kind == model.KindRequiredPrior || kind == model.KindForbiddenPrior || isAboutMovement(kind)
}
