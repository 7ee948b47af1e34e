package ingest

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"lodeline/internal/model"
	"lodeline/internal/rules"
)

// Result is the outcome of one payload.
type Result struct {
	// ID is empty if the payload has no readable id.
	ID string
	// Anomalies are those that hold for an accepted transaction; never nil in that case.
	Anomalies []model.Anomaly
	// Rejection is nil if the transaction is stored.
	Rejection *model.Error
}

// Submit ingests the payloads of one request and returns one result for each, after the commit.
// principal may be deactivated or revoked. deviceTime is the device's clock at the time of the
// request, or nil. After an error the outcome is unknown, and the call can safely be repeated.
func (s *Service) Submit(ctx context.Context, principal model.Principal, deviceTime *time.Time, payloads []json.RawMessage) ([]Result, error) {
	receivedAt := s.now()
	origin := &sender{
		channel:         channelDevice,
		scope:           principal.User.Scope(),
		deactivatedAt:   principal.User.DeactivatedAt,
		deviceID:        &principal.Device.ID,
		isDeviceRevoked: principal.Device.IsRevoked(),
		receivedAt:      receivedAt,
		skewSeconds:     rules.ComputeSkewSeconds(receivedAt, deviceTime),
	}
	submissions := make([]*submission, len(payloads))
	for index, payload := range payloads {
		submissions[index] = decodeSubmission(origin, payload)
	}
	if len(submissions) == 1 {
		if result, isCommitted := s.commitQueue.share(ctx, origin.scope.TenantID, submissions[0]); isCommitted {
			return []Result{result}, nil
		}
	}
	return s.commitSubmissions(ctx, origin.scope.TenantID, submissions)
}

func (s *Service) commitSubmissions(ctx context.Context, tenantID model.ID, submissions []*submission) ([]Result, error) {
	var results []Result
	err := s.writeChains(ctx, tenantID, func(w *writer) (err error) {
		results, err = w.ingestSubmissions(ctx, submissions)
		return err
	})
	if err != nil {
		return nil, err
	}
	return results, nil
}

// ingestSubmissions is the one path by which transactions enter a chain.
func (w *writer) ingestSubmissions(ctx context.Context, submissions []*submission) ([]Result, error) {
	admission, err := w.loadAdmission(ctx, submissions)
	if err != nil {
		return nil, err
	}
	var (
		results    = make([]Result, len(submissions))
		accepted   []*model.Transaction
		rejections []model.RejectedTransaction
		// flaggedIDs are the transactions that may have anomalies.
		flaggedIDs []model.ID
	)
	for index, submission := range submissions {
		transaction, isRepeat, err := admission.admit(ctx, submission)
		cause, isRejected := errors.AsType[*model.Error](err)
		results[index] = Result{ID: submission.postedID, Rejection: cause}
		switch {
		case isRejected && submission.sender.channel == channelDevice:
			_, isProjectKnown := admission.projectByID[submission.capture.ProjectID]
			rejections = append(rejections, submission.buildRejection(cause, isProjectKnown))
		case err != nil:
			return nil, err
		case isRepeat:
			flaggedIDs = append(flaggedIDs, submission.capture.ID)
		default:
			accepted = append(accepted, transaction)
		}
	}
	findings, err := w.appendTransactions(ctx, accepted)
	if err != nil {
		return nil, err
	}
	for _, finding := range findings {
		if _, isPosted := admission.identityByID[finding.TransactionID]; isPosted {
			flaggedIDs = append(flaggedIDs, finding.TransactionID)
		}
	}
	if err := w.InsertRejections(ctx, rejections); err != nil {
		return nil, err
	}
	return results, w.attachAnomalies(ctx, results, flaggedIDs)
}

func (w *writer) attachAnomalies(ctx context.Context, results []Result, transactionIDs []model.ID) error {
	anomalies, err := w.ListUnclearedAnomalies(ctx, transactionIDs)
	if err != nil {
		return err
	}
	anomaliesByTransaction := map[string][]model.Anomaly{}
	for _, anomaly := range anomalies {
		anomaly.Refresh(w.now())
		transactionID := anomaly.TransactionID.String()
		anomaliesByTransaction[transactionID] = append(anomaliesByTransaction[transactionID], anomaly)
	}
	for index := range results {
		if result := &results[index]; result.Rejection == nil {
			result.Anomalies = append([]model.Anomaly{}, anomaliesByTransaction[result.ID]...)
		}
	}
	return nil
}
