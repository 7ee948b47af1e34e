package ingest

import (
	"context"
	"encoding/json"

	"lodeline/internal/model"
	"lodeline/internal/rules"
)

// SubmitLateEntry ingests a paper ticket that a supervisor of its location types in afterwards.
// capture.CapturedAt is the real time. A zero ConfigVersion stands for the current one.
func (s *Service) SubmitLateEntry(ctx context.Context, scope model.Scope, capture model.Capture) error {
	if !scope.HasProject(capture.ProjectID) {
		return model.ErrNotFound
	}
	current, err := s.configurations.GetCurrent(ctx, scope.TenantID, capture.ProjectID)
	if err != nil {
		return err
	}
	origin := &sender{channel: channelLateEntry, scope: scope, receivedAt: s.now()}
	switch {
	case !current.Project.AllowCorrections:
		return errCorrectionsDisabled
	case !scope.Role.CanSupervise() || !scope.HasLocation(capture.ProjectID, capture.LocationID):
		return model.NewError(model.ErrForbidden, CodeCorrectionForbidden, "Only a supervisor of the location can make a late entry.")
	case !rules.IsPlausibleTime(capture.CapturedAt.Time, origin.receivedAt):
		return model.NewInvalidError(CodeInvalidTime, "The time must be between 2020 and now.")
	}
	if capture.ConfigVersion == 0 {
		capture.ConfigVersion = current.Project.ConfigVersion
	}
	payload, err := json.Marshal(capture)
	if err != nil {
		return rules.NewMalformedError(err.Error())
	}
	_, err = s.commitSubmissions(ctx, scope.TenantID, []*submission{decodeSubmission(origin, payload)})
	return err
}
