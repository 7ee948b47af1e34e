package ingest

import (
	"context"
	"errors"
	"fmt"

	"lodeline/internal/model"
)

// overdueBatchSize bounds how many units one database transaction keeps locked.
const overdueBatchSize = 200

// FlagOverdueUnits opens the maxGapHours anomalies that have become due in active projects.
// It catches up after any downtime, and a repeated or concurrent call opens none twice.
func (s *Service) FlagOverdueUnits(ctx context.Context) error {
	activeProjects, err := s.store.ListActiveProjects(ctx)
	if err != nil {
		return err
	}
	var failures []error
	for _, project := range activeProjects {
		if err := s.flagOverdueUnitsOf(ctx, project.TenantID, project.ID); err != nil {
			failures = append(failures, fmt.Errorf("flag overdue units of project %s: %w", project.ID, err))
		}
	}
	return errors.Join(failures...)
}

func (s *Service) flagOverdueUnitsOf(ctx context.Context, tenantID, projectID model.ID) error {
	for {
		unitIDs, err := s.store.ListOverdueUnitIDs(ctx, tenantID, projectID, s.now(), overdueBatchSize)
		if err != nil || len(unitIDs) == 0 {
			return err
		}
		err = s.writeChains(ctx, tenantID, func(w *writer) error {
			if _, err := w.LockProjects(ctx, []model.ID{projectID}); err != nil {
				return err
			}
			units, err := w.LockUnits(ctx, model.BuildUnitKeys(projectID, unitIDs))
			if err != nil {
				return err
			}
			_, err = w.replayUnits(ctx, units, nil, nil)
			return err
		})
		if err != nil {
			return err
		}
	}
}
