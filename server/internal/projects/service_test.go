package projects_test

import (
	"errors"
	"fmt"
	"sync"
	"testing"
	"time"

	"lodeline/internal/model"
	"lodeline/internal/projects"
	"lodeline/internal/testdb"
)

func TestMain(m *testing.M) {
	testdb.Run(m)
}

// project is a published soil project with the scope of its administrator.
type project struct {
	*projects.Service
	t             *testing.T
	id            model.ID
	scope         model.Scope
	configuration *model.Configuration
}

func publishProject(t *testing.T) project {
	t.Helper()
	configuration := loadTemplate(t, "soil")
	admin := testdb.CreateUser(t, testdb.CreateTenant(t).ID, model.RoleAdmin,
		model.Membership{ProjectID: configuration.Project.ID, HasAllLocations: true})
	p := project{projects.NewService(testdb.Open(t), time.Now), t, configuration.Project.ID, admin.Scope(), configuration}
	p.publishFile()
	return p
}

func (p project) publishFile() int {
	p.t.Helper()
	version, err := p.Publish(p.t.Context(), p.scope.TenantID, p.configuration, nil)
	if err != nil {
		p.t.Fatal(err)
	}
	return version
}

func (p project) renameProject(name string) {
	p.t.Helper()
	err := p.EditDraft(p.t.Context(), p.scope, p.id, func(draft projects.Draft) error {
		draft.Configuration.Project.Name = name
		return nil
	})
	if err != nil {
		p.t.Fatal(err)
	}
}

func (p project) getDraft() projects.Draft {
	p.t.Helper()
	draft, err := p.GetDraft(p.t.Context(), p.scope, p.id)
	if err != nil {
		p.t.Fatal(err)
	}
	return draft
}

func TestPublishingLeavesEarlierVersionsUnchanged(t *testing.T) {
	p := publishProject(t)
	p.configuration.Project.Name = "Renamed"

	version := p.publishFile()

	first, err := p.GetVersion(t.Context(), p.scope.TenantID, p.id, 1)
	if err != nil {
		t.Fatal(err)
	}
	if version != 2 || first.Project.Name != "Contaminated soil" {
		t.Errorf("published version %d and version 1 is named %q, expected 2 and the first name", version, first.Project.Name)
	}
}

func TestAnotherInstanceSeesANewVersion(t *testing.T) {
	p := publishProject(t)
	otherInstance := p
	otherInstance.Service = projects.NewService(testdb.Open(t), time.Now)
	otherInstance.getDraft()

	p.publishFile()

	if version := otherInstance.getDraft().Published.Project.ConfigVersion; version != 2 {
		t.Errorf("current version = %d, expected 2", version)
	}
}

func TestCachedVersionIsNotFoundForAnotherTenant(t *testing.T) {
	p := publishProject(t)
	p.getDraft()

	if _, err := p.GetVersion(t.Context(), model.NewID(), p.id, 1); !errors.Is(err, model.ErrNotFound) {
		t.Errorf("error = %v, expected ErrNotFound", err)
	}
}

func TestInvalidConfigurationIsNotPublished(t *testing.T) {
	p := publishProject(t)
	p.configuration.UnitTypes[0].IDPattern = "("

	_, err := p.Publish(t.Context(), p.scope.TenantID, p.configuration, nil)

	if version := p.getDraft().Published.Project.ConfigVersion; !errors.Is(err, model.ErrInvalid) || version != 1 {
		t.Errorf("error = %v and current version = %d, expected ErrInvalid and 1", err, version)
	}
}

func TestIDOfAnotherProjectIsRefused(t *testing.T) {
	p := publishProject(t)
	p.configuration.Project.ID = model.NewID()

	if _, err := p.Publish(t.Context(), p.scope.TenantID, p.configuration, nil); !errors.Is(err, model.ErrInvalid) {
		t.Errorf("error = %v, expected ErrInvalid", err)
	}
}

func TestDraftEditIsNotPublished(t *testing.T) {
	p := publishProject(t)

	p.renameProject("Renamed")

	if draft := p.getDraft(); draft.Published.Project.Name == "Renamed" || draft.Configuration.Project.Name != "Renamed" {
		t.Errorf("published %q and draft %q, expected only the draft to be renamed", draft.Published.Project.Name, draft.Configuration.Project.Name)
	}
}

func TestUndoingTheOnlyEditDeletesTheDraft(t *testing.T) {
	p := publishProject(t)
	p.renameProject("Renamed")

	p.renameProject(p.configuration.Project.Name)

	if draft := p.getDraft(); !draft.Revision.IsZero() {
		t.Errorf("draft = %+v, expected none", draft.DraftSummary)
	}
}

func TestConcurrentEditsAreAllKept(t *testing.T) {
	const editCount = 4
	p := publishProject(t)

	var group sync.WaitGroup
	for index := range editCount {
		group.Go(func() {
			err := p.EditDraft(t.Context(), p.scope, p.id, func(draft projects.Draft) error {
				draft.Configuration.Locations = append(draft.Configuration.Locations, model.Location{ID: model.NewID(), Name: fmt.Sprint(index)})
				return nil
			})
			if err != nil {
				t.Error(err)
			}
		})
	}
	group.Wait()

	if locationCount := len(p.getDraft().Configuration.Locations); locationCount != editCount {
		t.Errorf("location count = %d, expected %d", locationCount, editCount)
	}
}

func TestDraftThatChangedAfterItsReviewIsNotPublished(t *testing.T) {
	p := publishProject(t)
	p.renameProject("Reviewed")
	stamp := p.getDraft().GetStamp()
	p.renameProject("Not reviewed")

	if _, err := p.PublishDraft(t.Context(), p.scope, p.id, stamp); !errors.Is(err, projects.ErrConcurrentEdit) {
		t.Errorf("error = %v, expected ErrConcurrentEdit", err)
	}
}

func TestDraftIsNotPublishedOverAVersionThatItsReviewDidNotShow(t *testing.T) {
	p := publishProject(t)
	p.renameProject("Reviewed")
	stamp := p.getDraft().GetStamp()
	p.publishFile()

	if _, err := p.PublishDraft(t.Context(), p.scope, p.id, stamp); !errors.Is(err, projects.ErrConcurrentEdit) {
		t.Errorf("error = %v, expected ErrConcurrentEdit", err)
	}
}

func TestSupervisorHasNoDraft(t *testing.T) {
	p := publishProject(t)
	p.scope.Role = model.RoleSupervisor

	if _, err := p.GetDraft(t.Context(), p.scope, p.id); !errors.Is(err, model.ErrNotFound) {
		t.Errorf("error = %v, expected ErrNotFound", err)
	}
}
