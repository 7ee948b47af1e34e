package chain

import "lodeline/internal/model"

// Movement is a dispatch and the transaction that ended it. Arrival is nil if none did.
type Movement struct {
	Dispatch *model.Transaction
	Arrival  *model.Transaction
}

// ListMovements returns the movements of unitID from its ordered chain, without voided transactions.
func ListMovements(unitID string, ordered []*model.Transaction) []Movement {
	var movements []Movement
	for _, transaction := range ordered {
		last := len(movements) - 1
		switch {
		case transaction.IsVoided || transaction.UnitID != unitID:
			continue
		case transaction.TxKind == model.TxDispatch:
			movements = append(movements, Movement{Dispatch: transaction})
		case isArrival(transaction) && last >= 0 && movements[last].Arrival == nil:
			movements[last].Arrival = transaction
		}
	}
	return movements
}

// isArrival reports whether transaction ends a movement of its unit.
func isArrival(transaction *model.Transaction) bool {
	switch transaction.TxKind {
	case model.TxReceive, model.TxReject, model.TxTerminal, model.TxMerge:
		return true
	default:
		return false
	}
}

// GetFlowEnds returns the units that a merge or split moves material from and to.
func GetFlowEnds(transaction *model.Transaction) (sourceUnitID, targetUnitID string) {
	if transaction.TxKind == model.TxMerge {
		return transaction.UnitID, *transaction.StockpileUnitID
	}
	return *transaction.StockpileUnitID, transaction.UnitID
}
