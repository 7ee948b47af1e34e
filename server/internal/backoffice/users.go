package backoffice

import (
	"net/http"
	"strings"

	"lodeline/internal/display"
	"lodeline/internal/model"
	"lodeline/internal/projects"
)

const usersPath = "/users"

var roles = projects.Labels[model.Role]{
	{Value: model.RoleOperator, Text: "Operator", Description: "Records loads on a phone."},
	{Value: model.RoleSupervisor, Text: "Supervisor", Description: "Also reviews anomalies and exports."},
	{Value: model.RoleAdmin, Text: "Administrator", Description: "Also sets up projects and users."},
}

func (s *Server) listUserRoutes() []route {
	const pattern = projectPattern + usersPath
	return []route{
		{"GET " + pattern, forAdministrators, s.showUsers},
		{"GET " + pattern + "/new", forAdministrators, s.showNewUser},
		{"POST " + pattern + "/new", forAdministrators, s.createUser},
		{"GET " + pattern + "/{userID}/edit", forAdministrators, s.showUser},
		{"POST " + pattern + "/{userID}/edit", forAdministrators, s.updateUser},
		{"POST " + pattern + "/{userID}/deactivate", forAdministrators, s.setUserActive(false, "Deactivated")},
		{"POST " + pattern + "/{userID}/reactivate", forAdministrators, s.setUserActive(true, "Reactivated")},
		{"POST " + pattern + "/{userID}/password-link", forAdministrators, s.resetPassword},
	}
}

type userRow struct {
	model.User
	RoleLabel, Locations string
	IsManaged            bool
}

// showUsers lists the project's members, then the other users whom the administrator can add to it.
func (s *Server) showUsers(w http.ResponseWriter, r *request) error {
	tenant, err := s.Store.GetTenant(r.Context(), r.Scope.TenantID)
	if err != nil {
		return err
	}
	tenantUsers, err := s.Store.ListUsers(r.Context(), tenant.ID)
	if err != nil {
		return err
	}
	draft, err := s.getDraft(r)
	if err != nil {
		return err
	}
	managedUsers, err := s.Users.ListManaged(r.Context(), r.User.Scope())
	if err != nil {
		return err
	}
	isManaged := map[model.ID]bool{}
	for _, user := range managedUsers {
		isManaged[user.ID] = true
	}
	var members, others []userRow
	for _, user := range tenantUsers {
		row := userRow{User: user, RoleLabel: roles.GetText(user.Role), IsManaged: isManaged[user.ID]}
		if membership, isMember := user.Scope().FindMembership(r.Configuration.Project.ID); isMember {
			row.Locations = describeMembership(draft.Configuration, membership)
			members = append(members, row)
		} else if row.IsManaged {
			others = append(others, row)
		}
	}
	return s.render(w, r, page{Template: "users", Data: map[string]any{"Members": members, "Others": others, "Tenant": tenant}})
}

func describeMembership(c *model.Configuration, membership model.Membership) string {
	const maxNameCount = 3
	if membership.HasAllLocations {
		return "All locations"
	}
	if count := len(membership.LocationIDs); count == 0 || count > maxNameCount {
		return pluralize(count, "location", "locations")
	}
	var names []string
	for _, locationID := range membership.LocationIDs {
		names = append(names, display.Labels{c}.GetLocationName(locationID))
	}
	return strings.Join(names, ", ")
}

// getManagedUser returns the user that the path names, if the administrator may manage them.
func (s *Server) getManagedUser(r *request) (model.User, error) {
	userID, err := r.getPathID("userID")
	if err != nil {
		return model.User{}, err
	}
	// r.Scope is narrowed to one project, and the check needs all of them.
	return s.Users.GetManaged(r.Context(), r.User.Scope(), userID)
}

func (s *Server) setUserActive(isActive bool, verb string) handlerFunc {
	return func(w http.ResponseWriter, r *request) error {
		user, err := s.getManagedUser(r)
		if err != nil {
			return err
		}
		if err := s.Users.SetActive(r.Context(), user.TenantID, new(r.User.Scope()), user.ID, isActive); err != nil {
			return err
		}
		summary := verb + " " + describeUser(user)
		if err := s.recordUserAudit(r, user, summary); err != nil {
			return err
		}
		return redirect(w, r, r.getProjectPath(usersPath), summary+".")
	}
}
