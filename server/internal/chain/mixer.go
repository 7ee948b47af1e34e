package chain

import (
	"maps"

	"lodeline/internal/model"
)

// Keys of a mixture's shares that are not locations.
var (
	unknownOrigin = model.ID{}
	tracedOrigin  = model.DeriveID(model.ID{}, "traced")
)

// negligibleQuantity is below the smallest quantity that can be recorded (1 g) and above the
// rounding error of a float64 balance.
const negligibleQuantity = 1e-7

// mixture is a quantity, in t or m3, and the share of each origin in it. Shares are proportions
// and need no exact arithmetic. A shares map is never modified, so mixtures may share one.
type mixture struct {
	quantity   float64
	shares     map[model.ID]float64
	locationID model.ID
}

func newPureMixture(origin model.ID, quantity float64) mixture {
	return mixture{quantity: quantity, shares: map[model.ID]float64{origin: 1}}
}

func (m mixture) add(added mixture) mixture {
	total := m.quantity + added.quantity
	if m.quantity == 0 || total == 0 {
		return added
	}
	shares := maps.Clone(m.shares)
	for origin, share := range shares {
		shares[origin] = share * m.quantity / total
	}
	for origin, share := range added.shares {
		shares[origin] += share * added.quantity / total
	}
	return mixture{quantity: total, shares: shares}
}

// holder is the progress of one unit through its chain.
type holder struct {
	unitID    string
	remaining []*model.Transaction
	// isAdvancing is true while the holder is on the call stack, which reveals a cycle.
	isAdvancing bool
	content     mixture
	// custodyKind is the kind of the latest dispatch, split or arrival of a unit that is not a stockpile.
	custodyKind model.TxKind
	// earlierContents are what a reusable unit delivered on its earlier trips.
	earlierContents []mixture
}

// listHoldings returns the contents that did not pass on into a stockpile.
func (h *holder) listHoldings() []mixture {
	if h.custodyKind == model.TxMerge {
		return h.earlierContents
	}
	return append(h.earlierContents, h.content)
}

// mixer follows material through a network. It applies each transaction of each chain at most
// once, so its work is linear and a cycle cannot make it loop.
type mixer struct {
	network Network
	// All material that leaves tracedUnitID has the origin tracedOrigin.
	tracedUnitID string
	holders      map[string]*holder
	outflows     map[model.ID]mixture
}

func newMixer(network Network, tracedUnitID string) *mixer {
	return &mixer{network: network, tracedUnitID: tracedUnitID, holders: map[string]*holder{}, outflows: map[model.ID]mixture{}}
}

func (m *mixer) getHolder(unitID string) *holder {
	if m.holders[unitID] == nil {
		m.holders[unitID] = &holder{unitID: unitID, remaining: Order(unitID, m.network.Chains[unitID])}
	}
	return m.holders[unitID]
}

func (m *mixer) applyRemainingTransactions(unitID string) *holder {
	unit := m.getHolder(unitID)
	for len(unit.remaining) > 0 {
		m.applyNextTransaction(unit)
	}
	return unit
}

// getInflow returns what a merge or split moves, advancing its source unit as far as needed.
func (m *mixer) getInflow(transaction *model.Transaction) mixture {
	sourceUnitID, _ := GetFlowEnds(transaction)
	if sourceUnitID == m.tracedUnitID {
		return newPureMixture(tracedOrigin, getTotalQuantity(transaction))
	}
	source := m.getHolder(sourceUnitID)
	for {
		if outflow, isKnown := m.outflows[transaction.ID]; isKnown {
			return outflow
		}
		if source.isAdvancing || len(source.remaining) == 0 {
			return newPureMixture(unknownOrigin, getTotalQuantity(transaction))
		}
		m.applyNextTransaction(source)
	}
}

func (m *mixer) applyNextTransaction(unit *holder) {
	transaction := unit.remaining[0]
	unit.remaining = unit.remaining[1:]
	if transaction.IsVoided {
		return
	}
	unit.isAdvancing = true
	if findUnitType(m.network.Configurations[transaction.ConfigVersion], unit.unitID, transaction).IsStockpile {
		m.applyToStockpile(unit, transaction)
	} else {
		m.applyToLoad(unit, transaction)
	}
	unit.content.locationID = transaction.LocationID
	unit.isAdvancing = false
}

func (m *mixer) applyToStockpile(stockpile *holder, transaction *model.Transaction) {
	if !transaction.TxKind.UsesStockpile() {
		return
	}
	if _, targetUnitID := GetFlowEnds(transaction); targetUnitID == stockpile.unitID {
		stockpile.content = stockpile.content.add(m.getInflow(transaction))
		return
	}
	quantity := getTotalQuantity(transaction)
	outflow := mixture{quantity: min(quantity, stockpile.content.quantity), shares: stockpile.content.shares}
	if excess := quantity - outflow.quantity; excess > negligibleQuantity {
		outflow = outflow.add(newPureMixture(unknownOrigin, excess))
	}
	m.outflows[transaction.ID] = outflow
	if stockpile.content.quantity -= quantity; stockpile.content.quantity < negligibleQuantity {
		stockpile.content = mixture{}
	}
}

func (m *mixer) applyToLoad(load *holder, transaction *model.Transaction) {
	kind, quantity := transaction.TxKind, getTotalQuantity(transaction)
	if startsNewTrip(load, transaction) {
		load.earlierContents, load.content = load.listHoldings(), mixture{}
	}
	switch {
	case kind == model.TxSplit && load.custodyKind == model.TxSplit:
		load.content = load.content.add(m.getInflow(transaction))
	case kind == model.TxSplit:
		load.content = m.getInflow(transaction)
	case load.content.shares == nil && (kind == model.TxReceive || kind == model.TxReject || kind == model.TxTerminal):
		// The unit arrived from somewhere that recorded nothing.
		load.content = newPureMixture(unknownOrigin, quantity)
	case load.content.shares == nil || (kind == model.TxDispatch && load.custodyKind == ""):
		load.content = newPureMixture(transaction.LocationID, quantity)
	case load.content.quantity == 0:
		load.content.quantity = quantity
	}
	if kind == model.TxMerge {
		m.outflows[transaction.ID] = mixture{quantity: quantity, shares: load.content.shares}
	}
	if kind == model.TxDispatch || kind == model.TxSplit || isArrival(transaction) {
		load.custodyKind = kind
	}
}

// startsNewTrip reports whether transaction fills a reusable unit again: the unit was emptied,
// or it leaves from another location than the one that received it.
func startsNewTrip(load *holder, transaction *model.Transaction) bool {
	switch load.custodyKind {
	case model.TxMerge, model.TxTerminal:
		return transaction.TxKind == model.TxDispatch || transaction.TxKind == model.TxSplit
	case model.TxReceive:
		return transaction.TxKind == model.TxSplit ||
			(transaction.TxKind == model.TxDispatch && transaction.LocationID != load.content.locationID)
	default:
		return false
	}
}

// getTotalQuantity returns the transaction's quantity in t or m3, or 0 if it has none.
func getTotalQuantity(transaction *model.Transaction) float64 {
	if transaction.Quantity == nil {
		return 0
	}
	quantity, _ := model.ConvertQuantity(*transaction.Quantity, transaction.QuantityUnit, transaction.QuantityUnit.GetTotalUnit())
	return quantity.InexactFloat64()
}
