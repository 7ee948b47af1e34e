// Package chain orders a unit's transactions and replays them to derive the unit's state, its
// anomalies and the provenance of its material. It performs no I/O.
package chain

import (
	"cmp"
	"slices"
	"time"

	"lodeline/internal/model"
)

// sortKey is the position of a transaction before predecessors are taken into account.
type sortKey struct {
	EffectiveAt time.Time `json:"effectiveAt"`
	ID          model.ID  `json:"id"`
}

func getSortKey(transaction *model.Transaction) sortKey {
	return sortKey{EffectiveAt: transaction.EffectiveAt, ID: transaction.ID}
}

func compareSortKeys(a, b sortKey) int {
	return cmp.Or(a.EffectiveAt.Compare(b.EffectiveAt), model.CompareIDs(a.ID, b.ID))
}

// getPredecessorID returns the transaction's predecessor in the chain of unitID, or nil. The
// reference of a merge or split concerns its own unit, never its stockpile.
func getPredecessorID(unitID string, transaction *model.Transaction) *model.ID {
	if transaction.UnitID != unitID {
		return nil
	}
	return transaction.PreviousTransactionID
}

// Order returns the transactions of a unit by effective time and then ID, each after its
// predecessor. It ignores a reference that is cyclic or names none of the transactions.
func Order(unitID string, transactions []*model.Transaction) []*model.Transaction {
	sorted := slices.Clone(transactions)
	slices.SortFunc(sorted, func(a, b *model.Transaction) int { return compareSortKeys(getSortKey(a), getSortKey(b)) })
	predecessors := findPredecessors(unitID, sorted)
	removeCycles(predecessors)

	ordered := make([]*model.Transaction, 0, len(sorted))
	isEmitted := make([]bool, len(sorted))
	for start := range sorted {
		pathStart := len(ordered)
		for index := start; index != noPredecessor && !isEmitted[index]; index = predecessors[index] {
			isEmitted[index] = true
			ordered = append(ordered, sorted[index])
		}
		slices.Reverse(ordered[pathStart:])
	}
	return ordered
}

const noPredecessor = -1

// findPredecessors returns, for each transaction, the index of its predecessor.
func findPredecessors(unitID string, transactions []*model.Transaction) []int {
	indexByID := make(map[model.ID]int, len(transactions))
	for index, transaction := range transactions {
		indexByID[transaction.ID] = index
	}
	predecessors := make([]int, len(transactions))
	for index, transaction := range transactions {
		predecessors[index] = noPredecessor
		if predecessorID := getPredecessorID(unitID, transaction); predecessorID != nil {
			if predecessorIndex, isPresent := indexByID[*predecessorID]; isPresent {
				predecessors[index] = predecessorIndex
			}
		}
	}
	return predecessors
}

// removeCycles deletes every reference that lies on a cycle.
func removeCycles(predecessors []int) {
	// walkNumbers[index] is the 1-based number of the walk that first reached index.
	walkNumbers := make([]int, len(predecessors))
	for start := range predecessors {
		index := start
		for index != noPredecessor && walkNumbers[index] == 0 {
			walkNumbers[index] = start + 1
			index = predecessors[index]
		}
		isCycle := index != noPredecessor && walkNumbers[index] == start+1
		for isCycle && predecessors[index] != noPredecessor {
			next := predecessors[index]
			predecessors[index] = noPredecessor
			index = next
		}
	}
}
