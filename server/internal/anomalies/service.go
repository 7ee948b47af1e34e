// Package anomalies lets supervisors and administrators read and review anomalies.
package anomalies

import (
	"context"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"lodeline/internal/model"
	"lodeline/internal/store"
)

var (
	filterStatuses   = []model.AnomalyStatus{"", model.AnomalyOpen, model.AnomalyAcknowledged, model.AnomalyResolved}
	filterSeverities = []model.Severity{"", model.SeverityWarn, model.SeverityServerFlag}
)

// Service checks the input of each operation; the store limits it to the scope's locations.
type Service struct {
	store *store.Store
	now   func() time.Time
}

// NewService returns a Service.
func NewService(st *store.Store, now func() time.Time) *Service {
	return &Service{store: st, now: now}
}

// List returns a page of the anomalies that match filter, newest first.
func (s *Service) List(ctx context.Context, scope model.Scope, filter model.AnomalyFilter, cursor string) (model.Page[model.Anomaly], error) {
	if !slices.Contains(filterStatuses, filter.Status) || !slices.Contains(filterSeverities, filter.Severity) {
		return model.Page[model.Anomaly]{}, model.NewInvalidError("invalidFilter",
			"The status must be open, acknowledged or resolved, and the severity warn or serverFlag.")
	}
	return s.store.ListAnomalies(ctx, scope, filter, cursor, s.now())
}

// Review acknowledges or resolves one anomaly and returns it.
func (s *Service) Review(ctx context.Context, scope model.Scope, anomalyID model.ID, review model.AnomalyReview) (model.Anomaly, error) {
	review, err := validateReview(scope, review)
	if err != nil {
		return model.Anomaly{}, err
	}
	if err := s.store.ReviewAnomaly(ctx, scope, anomalyID, review, s.now()); err != nil {
		return model.Anomaly{}, err
	}
	return s.store.GetAnomaly(ctx, scope, anomalyID, s.now())
}

// ReviewSelection acknowledges or resolves the unresolved anomalies that match filter, which must
// name groups or IDs, and returns how many changed.
func (s *Service) ReviewSelection(ctx context.Context, scope model.Scope, filter model.AnomalyFilter, review model.AnomalyReview) (int, error) {
	review, err := validateReview(scope, review)
	if err != nil {
		return 0, err
	}
	if len(filter.GroupKeys) == 0 && len(filter.IDs) == 0 {
		return 0, model.NewInvalidError("selectionRequired", "Select at least one anomaly.")
	}
	reviewedCount, err := s.store.ReviewPendingAnomalies(ctx, scope, filter, review, s.now())
	if err != nil || reviewedCount > 0 {
		return reviewedCount, err
	}
	// No change is a success only for a selection that exists in the scope, as when a request is repeated.
	members, err := s.store.ListAnomalies(ctx, scope, model.AnomalyFilter{GroupKeys: filter.GroupKeys, IDs: filter.IDs}, "", s.now())
	if err == nil && len(members.Items) == 0 {
		err = model.ErrNotFound
	}
	return 0, err
}

// validateReview returns review with its comment trimmed.
func validateReview(scope model.Scope, review model.AnomalyReview) (model.AnomalyReview, error) {
	review.Comment = strings.TrimSpace(review.Comment)
	switch {
	case !scope.Role.CanSupervise():
		return review, model.ErrForbidden
	case review.Status != model.AnomalyAcknowledged && review.Status != model.AnomalyResolved:
		return review, model.NewInvalidError("invalidStatus", "The status must be acknowledged or resolved.")
	case review.Comment == "":
		return review, model.NewInvalidError("commentRequired", "Add a comment that says what happened.")
	case utf8.RuneCountInString(review.Comment) > model.MaxTextLength:
		return review, model.NewInvalidError("commentTooLong", "Keep the comment to %d characters.", model.MaxTextLength)
	}
	return review, nil
}
