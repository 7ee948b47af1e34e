package chain

import (
	"cmp"
	"maps"
	"slices"
	"strings"

	"github.com/shopspring/decimal"

	"lodeline/internal/model"
)

// Network holds the chains that one provenance query follows, by unit ID, within one project.
type Network struct {
	Chains         map[string][]*model.Transaction
	Configurations Configurations
}

// ListSources returns the units whose material flowed into unitID.
func ListSources(unitID string, transactions []*model.Transaction) []string {
	return listFlowPartners(transactions, func(sourceID, targetID string) (string, bool) { return sourceID, targetID == unitID })
}

// ListTargets returns the units into which material of unitID flowed.
func ListTargets(unitID string, transactions []*model.Transaction) []string {
	return listFlowPartners(transactions, func(sourceID, targetID string) (string, bool) { return targetID, sourceID == unitID })
}

func listFlowPartners(transactions []*model.Transaction, selectPartner func(sourceID, targetID string) (string, bool)) []string {
	var partnerIDs []string
	for _, transaction := range transactions {
		if transaction.IsVoided || !transaction.TxKind.UsesStockpile() {
			continue
		}
		if partnerID, isPartner := selectPartner(GetFlowEnds(transaction)); isPartner {
			partnerIDs = append(partnerIDs, partnerID)
		}
	}
	return partnerIDs
}

// TraceOrigins returns where the content of unitID came from, largest share first, in quantityUnit.
// network must hold the unit and, transitively, its sources.
func TraceOrigins(network Network, unitID string, quantityUnit model.QuantityUnit) []model.Origin {
	content := newMixer(network, "").applyRemainingTransactions(unitID).content
	origins := []model.Origin{}
	for locationID, share := range content.shares {
		origin := model.Origin{
			Quantity: roundQuantity(share*content.quantity, quantityUnit),
			Percent:  decimal.NewFromFloat(share * 100).Round(1),
		}
		if locationID != unknownOrigin {
			origin.LocationID = &locationID
		}
		if !origin.Quantity.IsZero() || !origin.Percent.IsZero() {
			origins = append(origins, origin)
		}
	}
	slices.SortFunc(origins, func(a, b model.Origin) int {
		return cmp.Or(b.Quantity.Cmp(a.Quantity), model.CompareIDs(getOriginKey(a), getOriginKey(b)))
	})
	return origins
}

func getOriginKey(origin model.Origin) model.ID {
	if origin.LocationID == nil {
		return unknownOrigin
	}
	return *origin.LocationID
}

// TraceDestinations returns the other units that hold material of unitID, largest quantity first,
// in quantityUnit and without their statuses. network must hold the unit and, transitively, its targets.
func TraceDestinations(network Network, unitID string, quantityUnit model.QuantityUnit) []model.Destination {
	mixer := newMixer(network, unitID)
	destinations := []model.Destination{}
	for _, holderID := range slices.Sorted(maps.Keys(network.Chains)) {
		if holderID == unitID {
			continue
		}
		for _, held := range mixer.applyRemainingTransactions(holderID).listHoldings() {
			if quantity := roundQuantity(held.shares[tracedOrigin]*held.quantity, quantityUnit); !quantity.IsZero() {
				destinations = append(destinations, model.Destination{UnitID: holderID, LocationID: held.locationID, Quantity: quantity})
			}
		}
	}
	slices.SortStableFunc(destinations, func(a, b model.Destination) int {
		return cmp.Or(b.Quantity.Cmp(a.Quantity), strings.Compare(a.UnitID, b.UnitID))
	})
	return destinations
}

// roundQuantity converts from the total unit of quantityUnit and keeps 3 fraction digits.
func roundQuantity(quantity float64, quantityUnit model.QuantityUnit) decimal.Decimal {
	converted, _ := model.ConvertQuantity(decimal.NewFromFloat(quantity), quantityUnit.GetTotalUnit(), quantityUnit)
	return converted.Round(3)
}

// GetQuantityUnit returns the unit of measure under which the non-empty chain of unitID starts.
func GetQuantityUnit(network Network, unitID string) model.QuantityUnit {
	ordered := Order(unitID, network.Chains[unitID])
	first := ordered[max(0, slices.IndexFunc(ordered, func(transaction *model.Transaction) bool { return !transaction.IsVoided }))]
	return findUnitType(network.Configurations[first.ConfigVersion], unitID, first).QuantityUnit
}
