package ingest

import (
	"context"

	"lodeline/internal/model"
)

// Resubmit ingests a rejected payload again, under its author and with its original time of
// receipt. The administrator's decision overrides the author's deactivation, revoked device or
// lost membership. Any other cause of rejection is returned, and the payload stays pending.
func (s *Service) Resubmit(ctx context.Context, scope model.Scope, rejectionID model.ID) error {
	rejection, err := s.getReviewableRejection(ctx, scope, rejectionID)
	if err != nil {
		return err
	}
	author, err := s.store.GetUser(ctx, scope.TenantID, rejection.UserID)
	if err != nil {
		return err
	}
	resubmission := decodeSubmission(&sender{
		channel:       channelResubmission,
		scope:         author.Scope(),
		deactivatedAt: author.DeactivatedAt,
		deviceID:      rejection.DeviceID,
		receivedAt:    rejection.ReceivedAt,
		skewSeconds:   rejection.SkewSeconds,
	}, rejection.Payload)
	if resubmission.decodeErr == nil && !scope.HasProject(resubmission.capture.ProjectID) {
		return model.NewInvalidError(CodeUnknownProject, "Unknown project.")
	}
	return s.writeChains(ctx, scope.TenantID, func(w *writer) error {
		if _, err := w.ingestSubmissions(ctx, []*submission{resubmission}); err != nil {
			return err
		}
		return w.closeRejection(ctx, scope, rejectionID, model.RejectionResubmitted)
	})
}

// Dismiss marks a rejected transaction as reviewed. Its payload is kept.
func (s *Service) Dismiss(ctx context.Context, scope model.Scope, rejectionID model.ID) error {
	if _, err := s.getReviewableRejection(ctx, scope, rejectionID); err != nil {
		return err
	}
	return s.writeChains(ctx, scope.TenantID, func(w *writer) error {
		return w.closeRejection(ctx, scope, rejectionID, model.RejectionDismissed)
	})
}

func (s *Service) getReviewableRejection(ctx context.Context, scope model.Scope, id model.ID) (model.RejectionDetail, error) {
	if scope.Role != model.RoleAdmin {
		return model.RejectionDetail{}, model.ErrForbidden
	}
	return s.store.GetRejection(ctx, scope, id)
}

func (w *writer) closeRejection(ctx context.Context, scope model.Scope, id model.ID, status model.RejectionStatus) error {
	isClosed, err := w.CloseRejection(ctx, id, status, scope.UserID, w.now())
	if err == nil && !isClosed {
		return model.NewError(model.ErrConflict, CodeAlreadyReviewed, "This transaction has already been reviewed.")
	}
	return err
}
