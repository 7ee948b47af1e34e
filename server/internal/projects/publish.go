package projects

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"lodeline/internal/model"
	"lodeline/internal/store"
)

const maxAuditDetailCount = 50

// ErrConcurrentEdit reports that the configuration changed after the caller read it.
var ErrConcurrentEdit = model.NewError(model.ErrConflict, "configurationConflict",
	"Someone else changed the configuration in the meantime. Check it and try again.")

// Publish validates c and stores it as the first or the next version of its project, whose number
// it returns and sets in c. publishedBy is nil for the command line; otherwise that user becomes a
// member of a new project.
func (s *Service) Publish(ctx context.Context, tenantID model.ID, c *model.Configuration, publishedBy *model.ID) (int, error) {
	previous, err := s.GetCurrent(ctx, tenantID, c.Project.ID)
	if errors.Is(err, model.ErrNotFound) {
		previous = &model.Configuration{}
	} else if err != nil {
		return 0, err
	}
	return s.publishAfter(ctx, tenantID, previous, c, model.ID{}, publishedBy)
}

func (s *Service) publishAfter(
	ctx context.Context, tenantID model.ID, previous, c *model.Configuration, draftRevision model.ID, publishedBy *model.ID,
) (int, error) {
	if problems := Validate(c); len(problems) > 0 {
		return 0, NewValidationError(problems)
	}
	if err := s.checkIDsAreUnused(ctx, tenantID, c); err != nil {
		return 0, err
	}
	c.Project.ConfigVersion = previous.Project.ConfigVersion + 1
	document, err := encodeDocument(c)
	if err != nil {
		return 0, err
	}
	entry := model.AuditEntry{
		TenantID: tenantID, ProjectID: c.Project.ID, UserID: publishedBy, CreatedAt: s.now(),
		Summary: "Created the project and published version 1",
	}
	if c.Project.ConfigVersion > 1 {
		entry.Summary = fmt.Sprintf("Published version %d", c.Project.ConfigVersion)
		entry.Details = listAuditDetails(Diff(previous, c))
	}
	err = s.store.PublishConfiguration(ctx,
		store.Publication{Project: c.Project, Document: document, DraftRevision: draftRevision, AuditEntry: entry})
	if errors.Is(err, model.ErrConflict) {
		return 0, ErrConcurrentEdit
	}
	return c.Project.ConfigVersion, err
}

// NewValidationError returns the error for the problems that Validate found, one on each line.
func NewValidationError(problems []string) error {
	return model.NewInvalidError("invalidConfiguration", "%s", strings.Join(problems, "\n"))
}

// checkIDsAreUnused refuses an ID of c that the current version of another project of the tenant has.
func (s *Service) checkIDsAreUnused(ctx context.Context, tenantID model.ID, c *model.Configuration) error {
	tenantProjects, err := s.store.ListTenantProjects(ctx, tenantID)
	if err != nil {
		return err
	}
	isOwnID := map[model.ID]bool{}
	for _, id := range listIDs(c) {
		isOwnID[*id] = true
	}
	for _, project := range tenantProjects {
		if project.ID == c.Project.ID {
			continue
		}
		other, err := s.GetVersion(ctx, tenantID, project.ID, project.ConfigVersion)
		if err != nil {
			return err
		}
		for _, id := range listIDs(other) {
			if isOwnID[*id] {
				return NewValidationError([]string{fmt.Sprintf("The id %s is already used by another project.", id)})
			}
		}
	}
	return nil
}

// listIDs returns a pointer to the ID of the project and of each of its elements.
func listIDs(c *model.Configuration) []*model.ID {
	ids := []*model.ID{&c.Project.ID}
	for index := range c.Locations {
		ids = append(ids, &c.Locations[index].ID)
	}
	for index := range c.UnitTypes {
		ids = append(ids, &c.UnitTypes[index].ID)
	}
	for index := range c.TxTypes {
		ids = append(ids, &c.TxTypes[index].ID)
	}
	for index := range c.Rules {
		ids = append(ids, &c.Rules[index].ID)
	}
	return ids
}

func listAuditDetails(changes []Change) []string {
	var details []string
	for _, change := range changes[:min(len(changes), maxAuditDetailCount)] {
		details = append(details, change.String())
	}
	if omittedCount := len(changes) - len(details); omittedCount > 0 {
		details = append(details, fmt.Sprintf("and %d more", omittedCount))
	}
	return details
}
