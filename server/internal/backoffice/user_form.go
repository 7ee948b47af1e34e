package backoffice

import (
	"errors"
	"net/http"

	"lodeline/internal/model"
	"lodeline/internal/projects"
	"lodeline/internal/users"
)

// Values of the select that gives a user access to a project. The empty value is no access.
const (
	accessAll  = "all"
	accessSome = "some"
)

var accessOptions = []option{{Label: "No access"}, {Value: accessAll, Label: "All locations"}, {Value: accessSome, Label: "Only some locations"}}

// inputsByErrorCode places an error of package users under its input.
var inputsByErrorCode = map[string]string{
	"invalidUsername": "username", "usernameTaken": "username", "invalidName": "name", "invalidEmail": "email", "invalidRole": "role",
}

// userForm is the data of the user page.
type userForm struct {
	// User is zero for a new user.
	User                 model.User
	Tenant               model.Tenant
	Roles, AccessOptions []option
	Projects             []projectAccess
}

// projectAccess is the part of the form for one of the administrator's projects.
type projectAccess struct {
	// Configuration is the draft, so that a location can be assigned before it is published.
	Configuration               *model.Configuration
	AccessInput, LocationsInput string
	Locations                   []option
}

func (s *Server) loadUserForm(r *request, user model.User) (data userForm, err error) {
	data = userForm{User: user, Roles: listOptions(roles), AccessOptions: accessOptions}
	actor := r.User.Scope()
	if data.Tenant, err = s.Store.GetTenant(r.Context(), actor.TenantID); err != nil {
		return data, err
	}
	ownProjects, err := s.Store.ListProjects(r.Context(), actor.TenantID, actor.ProjectIDs())
	if err != nil {
		return data, err
	}
	for _, project := range ownProjects {
		draft, err := s.Projects.GetDraft(r.Context(), actor, project.ID)
		if err != nil {
			return data, err
		}
		access := projectAccess{
			Configuration: draft.Configuration, AccessInput: "access-" + project.ID.String(), LocationsInput: "locations-" + project.ID.String(),
		}
		for _, location := range sortLocations(draft.Configuration) {
			access.Locations = append(access.Locations, option{Value: location.ID.String(), Label: location.Name})
		}
		data.Projects = append(data.Projects, access)
	}
	return data, nil
}

func (u userForm) buildPage(f *form) page {
	return page{Template: "user_form", Form: f, Data: u}
}

// fillForm returns the form with the current values of user.
func (u userForm) fillForm(user model.User) *form {
	f := newForm(nil)
	f.setValue("name", user.DisplayName)
	f.setValue("email", user.Email)
	f.setValue("role", user.Role)
	for _, project := range u.Projects {
		membership, isMember := user.Scope().FindMembership(project.Configuration.Project.ID)
		if membership.HasAllLocations {
			f.setValue(project.AccessInput, accessAll)
		} else if isMember {
			f.setValue(project.AccessInput, accessSome)
			f.setValue(project.LocationsInput, membership.LocationIDs)
		}
	}
	f.addFingerprint()
	return f
}

func (u userForm) readProfile(f *form) users.Profile {
	profile := users.Profile{
		Username:    f.getText("username"),
		DisplayName: f.readText("name", projects.MaxNameLength),
		Email:       f.getText("email"),
		Role:        readLabel(f, "role", roles),
	}
	for _, project := range u.Projects {
		access := f.readOption(project.AccessInput, accessOptions)
		membership := model.Membership{ProjectID: project.Configuration.Project.ID, HasAllLocations: access == accessAll}
		if access == accessSome {
			if membership.LocationIDs = f.readIDs(project.LocationsInput); len(membership.LocationIDs) == 0 {
				f.addError(project.LocationsInput, "Choose at least one location.")
			}
		}
		if access != "" {
			profile.Memberships = append(profile.Memberships, membership)
		}
	}
	return profile
}

func (s *Server) showNewUser(w http.ResponseWriter, r *request) error {
	data, err := s.loadUserForm(r, model.User{})
	if err != nil {
		return err
	}
	return s.render(w, r, data.buildPage(data.fillForm(model.User{
		Role: model.RoleOperator, Memberships: []model.Membership{{ProjectID: r.Configuration.Project.ID, HasAllLocations: true}},
	})))
}

func (s *Server) createUser(w http.ResponseWriter, r *request) error {
	data, err := s.loadUserForm(r, model.User{})
	if err != nil {
		return err
	}
	f := newForm(r.PostForm)
	f.readText("username", projects.MaxNameLength)
	profile := data.readProfile(f)
	if !f.isValid() {
		return s.render(w, r, data.buildPage(f))
	}
	user, err := s.Users.Create(r.Context(), r.Scope.TenantID, new(r.User.Scope()), profile, "")
	if err != nil {
		return s.renderProfileError(w, r, data.buildPage(f), err)
	}
	if err := s.recordProfileAudit(r, data, user, "Added "+describeUser(user)); err != nil {
		return err
	}
	return s.issuePasswordLink(w, r, user)
}

func (s *Server) showUser(w http.ResponseWriter, r *request) error {
	data, err := s.loadManagedUserForm(r)
	if err != nil {
		return err
	}
	return s.render(w, r, data.buildPage(data.fillForm(data.User)))
}

func (s *Server) updateUser(w http.ResponseWriter, r *request) error {
	data, err := s.loadManagedUserForm(r)
	if err != nil {
		return err
	}
	f := newForm(r.PostForm)
	profile := data.readProfile(f)
	if !f.isValid() || f.checkFingerprint(data.fillForm(data.User)) {
		return s.render(w, r, data.buildPage(f))
	}
	user, err := s.Users.Update(r.Context(), r.Scope.TenantID, new(r.User.Scope()), data.User.ID, profile)
	if err != nil {
		return s.renderProfileError(w, r, data.buildPage(f), err)
	}
	if err := s.recordProfileAudit(r, data, user, "Changed "+describeUser(user)); err != nil {
		return err
	}
	if user.ID == r.User.ID && (user.Role != model.RoleAdmin || !user.Scope().HasProject(r.Configuration.Project.ID)) {
		return redirect(w, r, homePath, "Saved.")
	}
	return redirect(w, r, r.getProjectPath(usersPath), "Saved. It applies at once.")
}

func (s *Server) loadManagedUserForm(r *request) (userForm, error) {
	user, err := s.getManagedUser(r)
	if err != nil {
		return userForm{}, err
	}
	return s.loadUserForm(r, user)
}

func (s *Server) renderProfileError(w http.ResponseWriter, r *request, p page, err error) error {
	if known, ok := errors.AsType[*model.Error](err); ok && inputsByErrorCode[known.Code] != "" {
		p.Form.addError(inputsByErrorCode[known.Code], "%s", known.Reason)
		return s.render(w, r, p)
	}
	return s.renderFormError(w, r, p, err)
}
