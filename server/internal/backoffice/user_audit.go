package backoffice

import (
	"cmp"
	"fmt"
	"slices"

	"lodeline/internal/model"
)

// recordUserAudit appends a change of subject to the log of each of their projects and of the
// request's project. On a page for guests, subject made the change.
func (s *Server) recordUserAudit(r *request, subject model.User, summary string) error {
	projectIDs := subject.Scope().ProjectIDs()
	if r.Configuration != nil && !slices.Contains(projectIDs, r.Configuration.Project.ID) {
		projectIDs = append(projectIDs, r.Configuration.Project.ID)
	}
	for _, projectID := range projectIDs {
		err := s.Store.CreateAuditEntry(r.Context(), model.AuditEntry{
			TenantID: subject.TenantID, ProjectID: projectID, UserID: new(cmp.Or(r.User.ID, subject.ID)),
			Summary: summary, CreatedAt: s.Now(),
		})
		if err != nil {
			return err
		}
	}
	return nil
}

// recordProfileAudit logs a saved profile in each project that the user was or is in. An entry
// names only its own project's locations, since its readers may not know the others.
func (s *Server) recordProfileAudit(r *request, data userForm, saved model.User, summary string) error {
	for _, project := range data.Projects {
		c := project.Configuration
		if c.Project.ID != r.Configuration.Project.ID && !data.User.Scope().HasProject(c.Project.ID) && !saved.Scope().HasProject(c.Project.ID) {
			continue
		}
		details := []string{"Now: " + describeProfile(c, saved)}
		if !data.User.ID.IsZero() {
			details = append(details, "Before: "+describeProfile(c, data.User))
		}
		err := s.Store.CreateAuditEntry(r.Context(), model.AuditEntry{
			TenantID: saved.TenantID, ProjectID: c.Project.ID, UserID: &r.User.ID, Summary: summary, Details: details, CreatedAt: s.Now(),
		})
		if err != nil {
			return err
		}
	}
	return nil
}

func describeProfile(c *model.Configuration, user model.User) string {
	access := "No access"
	if membership, isMember := user.Scope().FindMembership(c.Project.ID); isMember {
		access = describeMembership(c, membership)
	}
	return fmt.Sprintf("%s · %s · %s · %s", user.DisplayName, roles.GetText(user.Role), access, cmp.Or(user.Email, "No email"))
}

func describeUser(user model.User) string {
	return user.DisplayName + " (" + user.Username + ")"
}
