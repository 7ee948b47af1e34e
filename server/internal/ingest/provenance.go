package ingest

import (
	"context"
	"maps"
	"slices"

	"lodeline/internal/chain"
	"lodeline/internal/model"
)

// TraceProvenance computes where a unit's material came from and where it went. It performs no
// access check, and returns model.ErrNotFound for an unknown unit.
func (s *Service) TraceProvenance(ctx context.Context, tenantID model.ID, key model.UnitKey) (model.Provenance, error) {
	chains, err := s.store.ListFlowChains(ctx, tenantID, []model.UnitKey{key})
	if err != nil {
		return model.Provenance{}, err
	}
	transactions := chains[key]
	if len(transactions) == 0 {
		return model.Provenance{}, model.ErrNotFound
	}
	upstream, err := s.loadNetwork(ctx, tenantID, key, transactions, chain.ListSources)
	if err != nil {
		return model.Provenance{}, err
	}
	downstream, err := s.loadNetwork(ctx, tenantID, key, transactions, chain.ListTargets)
	if err != nil {
		return model.Provenance{}, err
	}
	units, err := s.store.FindUnits(ctx, tenantID, model.BuildUnitKeys(key.ProjectID, slices.Collect(maps.Keys(downstream.Chains))))
	if err != nil {
		return model.Provenance{}, err
	}

	quantityUnit := chain.GetQuantityUnit(upstream, key.UnitID)
	provenance := model.Provenance{
		Balance:      units[key].Balance,
		QuantityUnit: quantityUnit,
		Origins:      chain.TraceOrigins(upstream, key.UnitID, quantityUnit),
		Destinations: chain.TraceDestinations(downstream, key.UnitID, quantityUnit),
	}
	for index := range provenance.Destinations {
		destination := &provenance.Destinations[index]
		destination.Status = units[model.UnitKey{ProjectID: key.ProjectID, UnitID: destination.UnitID}].Status
	}
	return provenance, nil
}

// loadNetwork loads, breadth first and each once, the chains that listNeighbors reaches from a unit.
func (s *Service) loadNetwork(
	ctx context.Context, tenantID model.ID, start model.UnitKey, startChain []*model.Transaction,
	listNeighbors func(unitID string, transactions []*model.Transaction) []string,
) (chain.Network, error) {
	chains := map[string][]*model.Transaction{start.UnitID: startChain}
	for frontier := []string{start.UnitID}; len(frontier) > 0; {
		var neighborIDs []string
		for _, unitID := range frontier {
			for _, neighborID := range listNeighbors(unitID, chains[unitID]) {
				if _, isReached := chains[neighborID]; !isReached {
					chains[neighborID] = nil
					neighborIDs = append(neighborIDs, neighborID)
				}
			}
		}
		loaded, err := s.store.ListFlowChains(ctx, tenantID, model.BuildUnitKeys(start.ProjectID, neighborIDs))
		if err != nil {
			return chain.Network{}, err
		}
		for key, transactions := range loaded {
			chains[key.UnitID] = transactions
		}
		frontier = neighborIDs
	}
	configurations, err := loadConfigurations(ctx, s.configurations, tenantID, slices.Concat(slices.Collect(maps.Values(chains))...))
	return chain.Network{Chains: chains, Configurations: configurations}, err
}
