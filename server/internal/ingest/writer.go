package ingest

import (
	"context"
	"maps"
	"slices"
	"time"

	"lodeline/internal/chain"
	"lodeline/internal/model"
	"lodeline/internal/projects"
	"lodeline/internal/store"
)

// writer adds replay to one database transaction of one tenant.
type writer struct {
	*store.ChainWriter
	tenantID       model.ID
	configurations *projects.Service
	now            func() time.Time
}

// lockedUnits maps each locked unit to its stored state.
type lockedUnits = map[model.UnitKey]*chain.State

// appendTransactions stores new transactions and replays their units. It returns the findings
// that the replay produced.
func (w *writer) appendTransactions(ctx context.Context, transactions []*model.Transaction) ([]model.Finding, error) {
	added := store.Chains{}
	for _, transaction := range transactions {
		for _, key := range transaction.ListUnitKeys() {
			added[key] = append(added[key], transaction)
		}
	}
	units, err := w.LockUnits(ctx, slices.Collect(maps.Keys(added)))
	if err != nil {
		return nil, err
	}
	if err := w.InsertTransactions(ctx, transactions); err != nil {
		return nil, err
	}
	var restartedKeys []model.UnitKey
	for key, state := range units {
		if !state.CanResume(added[key]) {
			restartedKeys = append(restartedKeys, key)
		}
	}
	return w.replayUnits(ctx, units, restartedKeys, added)
}

// replayUnits replays restartedKeys from the start of their stored chains, and resumes the other
// units with their added transactions. It saves the resulting units and anomalies.
func (w *writer) replayUnits(ctx context.Context, units lockedUnits, restartedKeys []model.UnitKey, added store.Chains) ([]model.Finding, error) {
	wholeChains, err := w.ListChains(ctx, restartedKeys)
	if err != nil {
		return nil, err
	}
	// The time is read under the unit locks, so that it never goes back between two replays of a unit.
	now := w.now()
	var (
		changes      []store.UnitChange
		findings     []model.Finding
		revisableIDs []model.ID
	)
	for key, state := range units {
		before := state.Unit
		transactions, isRestarted := wholeChains[key]
		if isRestarted {
			state = new(chain.NewState(key))
		} else {
			transactions = added[key]
			revisableIDs = append(revisableIDs, state.ListRevisableFindingIDs()...)
		}
		configurations, err := loadConfigurations(ctx, w.configurations, w.tenantID, transactions)
		if err != nil {
			return nil, err
		}
		findings = append(findings, state.Replay(transactions, configurations, now)...)
		changes = append(changes, store.UnitChange{Before: before, After: state})
	}
	stored, err := w.ListRevisableAnomalies(ctx, restartedKeys, revisableIDs)
	if err != nil {
		return nil, err
	}
	if err := w.ReconcileAnomalies(ctx, stored, findings, now); err != nil {
		return nil, err
	}
	return findings, w.SaveUnits(ctx, changes)
}

// loadConfigurations returns the versions under which the transactions of one project were captured.
func loadConfigurations(ctx context.Context, source *projects.Service, tenantID model.ID, transactions []*model.Transaction) (chain.Configurations, error) {
	configurations := chain.Configurations{}
	for _, transaction := range transactions {
		if configurations[transaction.ConfigVersion] != nil {
			continue
		}
		configuration, err := source.GetVersion(ctx, tenantID, transaction.ProjectID, transaction.ConfigVersion)
		if err != nil {
			return nil, err
		}
		configurations[transaction.ConfigVersion] = configuration
	}
	return configurations, nil
}
