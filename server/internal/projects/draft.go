package projects

import (
	"context"
	"errors"
	"fmt"

	"lodeline/internal/model"
	"lodeline/internal/store"
)

const maxEditAttemptCount = 5

// Draft is a project's configuration as administrators edit it. All of them share one draft.
type Draft struct {
	store.DraftSummary
	// Configuration is a copy of Published while nothing is edited. The caller owns it.
	Configuration *model.Configuration
	// Published is the current version. It is shared and must not be modified.
	Published *model.Configuration
}

// ListChanges returns what publishing the draft would change.
func (d Draft) ListChanges() []Change {
	return Diff(d.Published, d.Configuration)
}

// IsOutdated reports whether a version was published from a file after the draft was started.
func (d Draft) IsOutdated() bool {
	return d.BaseVersion != d.Published.Project.ConfigVersion
}

// GetStamp identifies the draft together with the version that it is compared with.
func (d Draft) GetStamp() string {
	return fmt.Sprintf("%d-%s", d.Published.Project.ConfigVersion, d.Revision)
}

// GetDraft returns the draft of a project that scope administers.
func (s *Service) GetDraft(ctx context.Context, scope model.Scope, projectID model.ID) (Draft, error) {
	if scope.Role != model.RoleAdmin || !scope.HasProject(projectID) {
		return Draft{}, model.ErrNotFound
	}
	published, err := s.GetCurrent(ctx, scope.TenantID, projectID)
	if err != nil {
		return Draft{}, err
	}
	stored, err := s.store.GetDraft(ctx, scope.TenantID, projectID)
	draft := Draft{DraftSummary: stored.DraftSummary, Published: published}
	if errors.Is(err, model.ErrNotFound) {
		draft.BaseVersion = published.Project.ConfigVersion
		draft.Configuration, err = Clone(published)
	} else if err == nil {
		draft.Configuration, err = decodeDocument([]byte(stored.Document))
	}
	return draft, err
}

// EditDraft calls edit, which modifies the draft's Configuration, and stores the result. The result
// need not be valid until it is published. After a concurrent edit it calls edit again on the new draft.
func (s *Service) EditDraft(ctx context.Context, scope model.Scope, projectID model.ID, edit func(Draft) error) error {
	for range maxEditAttemptCount {
		draft, err := s.GetDraft(ctx, scope, projectID)
		if err != nil {
			return err
		}
		before, err := Clone(draft.Configuration)
		if err != nil {
			return err
		}
		if err := edit(draft); err != nil {
			return err
		}
		changes := Diff(before, draft.Configuration)
		if len(changes) == 0 {
			return nil
		}
		if err := s.replaceDraft(ctx, scope, draft, "Edited the draft", changes); !errors.Is(err, ErrConcurrentEdit) {
			return err
		}
	}
	return ErrConcurrentEdit
}

// PublishDraft publishes the draft whose stamp the administrator reviewed, and returns the version's number.
func (s *Service) PublishDraft(ctx context.Context, scope model.Scope, projectID model.ID, stamp string) (int, error) {
	draft, err := s.getReviewedDraft(ctx, scope, projectID, stamp)
	if err != nil {
		return 0, err
	}
	return s.publishAfter(ctx, scope.TenantID, draft.Published, draft.Configuration, draft.Revision, &scope.UserID)
}

// DiscardDraft deletes the draft whose stamp the administrator reviewed.
func (s *Service) DiscardDraft(ctx context.Context, scope model.Scope, projectID model.ID, stamp string) error {
	draft, err := s.getReviewedDraft(ctx, scope, projectID, stamp)
	if err != nil {
		return err
	}
	discardedChanges := draft.ListChanges()
	draft.Configuration = draft.Published
	return s.replaceDraft(ctx, scope, draft, "Discarded the draft", discardedChanges)
}

func (s *Service) getReviewedDraft(ctx context.Context, scope model.Scope, projectID model.ID, stamp string) (Draft, error) {
	draft, err := s.GetDraft(ctx, scope, projectID)
	if err == nil && (draft.Revision.IsZero() || draft.GetStamp() != stamp) {
		err = ErrConcurrentEdit
	}
	return draft, err
}

// replaceDraft stores draft, or deletes it if it equals the published version.
func (s *Service) replaceDraft(ctx context.Context, scope model.Scope, draft Draft, summary string, changes []Change) error {
	replacement := store.DraftReplacement{
		ExpectedVersion:  draft.Published.Project.ConfigVersion,
		ExpectedRevision: draft.Revision,
		AuditEntry: model.AuditEntry{
			TenantID: scope.TenantID, ProjectID: draft.Published.Project.ID, UserID: &scope.UserID,
			Summary: summary, Details: listAuditDetails(changes), CreatedAt: s.now(),
		},
	}
	if changeCount := len(draft.ListChanges()); changeCount > 0 {
		document, err := encodeDocument(draft.Configuration)
		if err != nil {
			return err
		}
		replacement.Draft = &store.Draft{
			DraftSummary: store.DraftSummary{Revision: model.NewID(), BaseVersion: draft.BaseVersion, ChangeCount: changeCount},
			Document:     document,
		}
	}
	err := s.store.ReplaceDraft(ctx, replacement)
	if errors.Is(err, model.ErrConflict) {
		return ErrConcurrentEdit
	}
	return err
}
