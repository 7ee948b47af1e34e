package chain

import (
	"slices"
	"time"

	"github.com/shopspring/decimal"

	"lodeline/internal/model"
	"lodeline/internal/rules"
)

// State is the result of replaying a chain, and the starting point for transactions that extend it.
type State struct {
	Unit       model.Unit
	Checkpoint Checkpoint
}

// Checkpoint is what a replay needs, besides the unit, to resume after the end of a chain.
type Checkpoint struct {
	History               rules.History `json:"history"`
	LastSortKey           sortKey       `json:"lastSortKey"`
	HasOwnTransaction     bool          `json:"hasOwnTransaction,omitempty"`
	MissingPredecessorIDs []model.ID    `json:"missingPredecessorIds,omitempty"`
	OpenGaps              []gap         `json:"openGaps,omitempty"`
	// BalanceUnit is set once the unit has been used as a stockpile.
	BalanceUnit model.QuantityUnit `json:"balanceUnit,omitempty"`
}

// Configurations maps a version number to that version of a project's configuration.
type Configurations map[int]*model.Configuration

// NewState returns the state of a unit with an empty chain.
func NewState(key model.UnitKey) State {
	return State{
		Unit:       model.Unit{ProjectID: key.ProjectID, ID: key.UnitID, Status: model.StatusNew},
		Checkpoint: Checkpoint{History: rules.History{Status: model.StatusNew}},
	}
}

// CanResume reports whether s.Replay(added) equals a replay of the whole chain from NewState.
func (s *State) CanResume(added []*model.Transaction) bool {
	if s.Checkpoint.LastSortKey.ID.IsZero() {
		return true
	}
	knownIDs := s.collectKnownIDs(added)
	for _, transaction := range added {
		predecessorID := getPredecessorID(s.Unit.ID, transaction)
		// The checkpoint cannot tell an older predecessor from a missing one.
		isPredecessorUnknown := predecessorID != nil && !knownIDs[*predecessorID]
		if isPredecessorUnknown ||
			compareSortKeys(getSortKey(transaction), s.Checkpoint.LastSortKey) < 0 ||
			slices.Contains(s.Checkpoint.MissingPredecessorIDs, transaction.ID) {
			return false
		}
	}
	return true
}

// Replay applies transactions, given in any order, to s. It returns their findings and those
// of the gaps that were open in s. configurations must hold the version of each transaction.
func (s *State) Replay(transactions []*model.Transaction, configurations Configurations, now time.Time) []model.Finding {
	var findings []model.Finding
	knownIDs := s.collectKnownIDs(transactions)
	for _, transaction := range Order(s.Unit.ID, transactions) {
		if key := getSortKey(transaction); compareSortKeys(key, s.Checkpoint.LastSortKey) > 0 {
			s.Checkpoint.LastSortKey = key
		}
		predecessorID := getPredecessorID(s.Unit.ID, transaction)
		isPredecessorMissing := predecessorID != nil && !knownIDs[*predecessorID]
		if isPredecessorMissing {
			s.Checkpoint.MissingPredecessorIDs = append(s.Checkpoint.MissingPredecessorIDs, *predecessorID)
		}
		configuration := configurations[transaction.ConfigVersion]
		s.assignUnitType(configuration, transaction)
		if transaction.IsVoided {
			continue
		}
		if transaction.UnitID == s.Unit.ID {
			findings = append(findings, s.evaluateChecks(configuration, transaction, isPredecessorMissing)...)
			findings = append(findings, s.updateGaps(configuration, transaction)...)
			s.updateCustody(configuration.FindTxType(transaction.TxTypeID), transaction)
		}
		findings = append(findings, s.updateBalance(configuration, transaction)...)
		s.Unit.LastTransactionID = new(transaction.ID)
		s.Unit.LastTxTypeID = new(transaction.TxTypeID)
		s.Unit.LastLocationID = new(transaction.LocationID)
		s.Unit.LastTxAt = new(transaction.EffectiveAt)
	}
	return append(findings, s.flagOverdueGaps(now)...)
}

func (s *State) collectKnownIDs(transactions []*model.Transaction) map[model.ID]bool {
	knownIDs := make(map[model.ID]bool, len(transactions)+1)
	for _, transaction := range transactions {
		knownIDs[transaction.ID] = true
	}
	if s.Unit.LastTransactionID != nil {
		knownIDs[*s.Unit.LastTransactionID] = true
	}
	return knownIDs
}

// assignUnitType takes the type from the unit's first own transaction that is not voided, and
// until then from the first transaction that names the unit.
func (s *State) assignUnitType(configuration *model.Configuration, transaction *model.Transaction) {
	isDefinitive := transaction.UnitID == s.Unit.ID && !transaction.IsVoided
	if s.Unit.UnitTypeID.IsZero() || (isDefinitive && !s.Checkpoint.HasOwnTransaction) {
		s.Unit.UnitTypeID = findUnitType(configuration, s.Unit.ID, transaction).ID
		s.Checkpoint.HasOwnTransaction = isDefinitive
	}
}

// findUnitType returns the type under which transaction names unitID.
func findUnitType(configuration *model.Configuration, unitID string, transaction *model.Transaction) *model.UnitType {
	if transaction.UnitID == unitID {
		return configuration.FindUnitType(transaction.UnitTypeID)
	}
	return rules.FindStockpileType(configuration, unitID)
}

// updateCustody applies one of the unit's own transactions to its status and movement.
func (s *State) updateCustody(txType *model.TxType, transaction *model.Transaction) {
	unit, history := &s.Unit, &s.Checkpoint.History
	nextStatus := getNextStatus(txType, unit.Status)
	if nextStatus != unit.Status {
		unit.Status, history.Status = nextStatus, nextStatus
		unit.StatusSince = new(transaction.EffectiveAt)
	}
	if history.LastTimeByTxType == nil {
		history.LastTimeByTxType = map[model.ID]time.Time{}
	}
	history.LastTimeByTxType[txType.ID] = transaction.EffectiveAt

	switch {
	case transaction.TxKind == model.TxDispatch:
		history.LastDispatch = &rules.Dispatch{
			OriginID:      transaction.LocationID,
			DestinationID: transaction.DestinationLocationID,
			Quantity:      transaction.Quantity,
			QuantityUnit:  transaction.QuantityUnit,
		}
		unit.DispatchedAt = new(transaction.EffectiveAt)
		unit.OriginLocationID = new(transaction.LocationID)
		unit.DestinationLocationID = transaction.DestinationLocationID
		unit.DispatchedQuantity = transaction.Quantity
		unit.DispatchDestinationID = transaction.DestinationLocationID
	case isArrival(transaction):
		unit.DispatchedAt, unit.OriginLocationID, unit.DestinationLocationID = nil, nil, nil
	}
}

func getNextStatus(txType *model.TxType, status string) string {
	if txType.NextStatus == "" {
		return status
	}
	return txType.NextStatus
}

// updateBalance applies a merge or split to a stockpile. The balance stops at zero.
func (s *State) updateBalance(configuration *model.Configuration, transaction *model.Transaction) []model.Finding {
	unitType := findUnitType(configuration, s.Unit.ID, transaction)
	if !unitType.IsStockpile {
		return nil
	}
	if s.Unit.Balance == nil {
		s.Unit.Balance, s.Checkpoint.BalanceUnit = new(decimal.Zero), unitType.QuantityUnit
	}
	if !transaction.TxKind.UsesStockpile() {
		return nil
	}
	quantity, _ := model.ConvertQuantity(*transaction.Quantity, transaction.QuantityUnit, s.Checkpoint.BalanceUnit)
	if sourceUnitID, _ := GetFlowEnds(transaction); sourceUnitID == s.Unit.ID {
		quantity = quantity.Neg()
	}
	balance := s.Unit.Balance.Add(quantity)
	s.Unit.Balance = new(decimal.Max(balance, decimal.Zero))
	if !balance.IsNegative() {
		return nil
	}
	return []model.Finding{s.buildFinding(getSubject(transaction), rules.Breach{
		Kind:     model.KindStockpileOverdrawn,
		Severity: model.SeverityServerFlag,
		Measurement: model.Measurement{
			StockpileUnitID: s.Unit.ID,
			ExcessQuantity:  new(balance.Neg()),
			QuantityUnit:    s.Checkpoint.BalanceUnit,
		},
	})}
}
