// Package ingest accepts transactions and corrections, and keeps units, anomalies and rollups
// equal to a replay of the chains.
package ingest

import (
	"context"
	"slices"
	"time"

	"golang.org/x/sync/semaphore"

	"lodeline/internal/model"
	"lodeline/internal/projects"
	"lodeline/internal/store"
)

// Error codes, besides those of package rules.
const (
	CodeIDConflict           = "idConflict"
	CodeDeviceRevoked        = "deviceRevoked"
	CodeUserDeactivated      = "userDeactivated"
	CodeUnknownProject       = "unknownProject"
	CodeUnknownConfigVersion = "unknownConfigVersion"
	CodeTypeRemoved          = "typeRemoved"
	CodeUnknownPhoto         = "unknownPhoto"
	CodeCorrectionsDisabled  = "correctionsDisabled"
	CodeCorrectionForbidden  = "correctionForbidden"
	CodeReasonRequired       = "reasonRequired"
	CodeInvalidCorrection    = "invalidCorrection"
	CodeTransactionVoided    = "transactionVoided"
	CodeInvalidTime          = "invalidTime"
	CodeAlreadyRecorded      = "alreadyRecorded"
	CodeAlreadyReviewed      = "alreadyReviewed"
)

// maxConcurrentWriteCount is below the size of the connection pool, because a write needs a
// second connection to load a configuration version that is not cached.
const maxConcurrentWriteCount = 12

// Service writes the chains of all tenants. It is safe for concurrent use.
type Service struct {
	store          *store.Store
	configurations *projects.Service
	now            func() time.Time
	writeSlots     *semaphore.Weighted
	commitQueue    *commitQueue
}

// NewService returns a Service on st.
func NewService(st *store.Store, configurations *projects.Service, now func() time.Time) *Service {
	service := &Service{
		store:          st,
		configurations: configurations,
		now:            func() time.Time { return now().UTC().Truncate(time.Millisecond) },
		writeSlots:     semaphore.NewWeighted(maxConcurrentWriteCount),
	}
	service.commitQueue = newCommitQueue(service.commitSubmissions)
	return service
}

// ListMissingIDs returns those of ids that name no transaction of the tenant. The result is never nil.
func (s *Service) ListMissingIDs(ctx context.Context, tenantID model.ID, ids []model.ID) ([]model.ID, error) {
	storedIDs, err := s.store.ListStoredTransactionIDs(ctx, tenantID, ids)
	if err != nil {
		return nil, err
	}
	return slices.DeleteFunc(append([]model.ID{}, ids...), func(id model.ID) bool { return slices.Contains(storedIDs, id) }), nil
}

// writeChains runs operation in one database transaction, possibly more than once.
func (s *Service) writeChains(ctx context.Context, tenantID model.ID, operation func(*writer) error) error {
	if err := s.writeSlots.Acquire(ctx, 1); err != nil {
		return err
	}
	defer s.writeSlots.Release(1)
	return s.store.WriteChains(ctx, tenantID, func(chainWriter *store.ChainWriter) error {
		return operation(&writer{ChainWriter: chainWriter, tenantID: tenantID, configurations: s.configurations, now: s.now})
	})
}
