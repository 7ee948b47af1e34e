package backoffice

import (
	"net/http"

	"lodeline/internal/model"
	"lodeline/internal/projects"
)

const (
	newProjectPath = "/admin/new-project"
	sourceCopy     = "copy"
	sourceFile     = "file"
)

func (s *Server) showNewProject(w http.ResponseWriter, r *request) error {
	f := newForm(nil)
	f.setValue("source", projects.Templates[0].Value)
	formPage, err := s.buildNewProjectPage(r, f)
	if err != nil {
		return err
	}
	return s.render(w, r, formPage)
}

func (s *Server) buildNewProjectPage(r *request, f *form) (page, error) {
	ownProjects, err := s.Store.ListProjects(r.Context(), r.Scope.TenantID, r.Scope.ProjectIDs())
	var projectOptions []option
	for _, project := range ownProjects {
		projectOptions = append(projectOptions, option{Value: project.ID.String(), Label: project.Name})
	}
	sources := listOptions(projects.Templates)
	if len(ownProjects) > 0 {
		sources = append(sources, option{sourceCopy, "Another project", "A copy of its set-up, without its records or users."})
	}
	sources = append(sources, option{sourceFile, "A configuration file", "Downloaded from a project’s settings."})
	return page{Template: "new_project", Form: f, Data: map[string]any{
		"Sources": sources, "Projects": projectOptions, "TimeZones": listTimeZoneOptions(f),
		"TemplateNames": projects.Templates.ListValues(),
	}}, err
}

func (s *Server) createProject(w http.ResponseWriter, r *request) error {
	document, err := r.readUpload(w, "file", projects.MaxDocumentBytes)
	if err != nil {
		return err
	}
	f := newForm(r.PostForm)
	formPage, err := s.buildNewProjectPage(r, f)
	if err != nil {
		return err
	}
	name, timeZone := f.readText("name", projects.MaxNameLength), readTimeZone(f)
	c, err := s.readProjectSource(r, f, document)
	if err != nil {
		return s.renderFormError(w, r, formPage, err)
	}
	if !f.isValid() {
		return s.render(w, r, formPage)
	}
	projects.ReplaceIDs(c)
	c.Project.Name, c.Project.TimeZone, c.Project.Active = name, timeZone, true
	if _, err := s.Projects.Publish(r.Context(), r.Scope.TenantID, c, &r.User.ID); err != nil {
		return s.renderFormError(w, r, formPage, err)
	}
	return redirect(w, r, formatProjectPath(c.Project.ID, locationsPath), "The project is created.")
}

// readProjectSource returns the configuration to start from. It may be nil if f has an error.
func (s *Server) readProjectSource(r *request, f *form, document []byte) (*model.Configuration, error) {
	switch source := f.getText("source"); {
	case projects.Templates.Has(source):
		return projects.LoadTemplate(source, f.readPositiveNumber("weightLimit"))
	case source == sourceCopy:
		return s.copyProject(r, f)
	case source == sourceFile && document != nil:
		return projects.Parse(document)
	case source == sourceFile:
		f.addError("file", "Choose a file.")
	default:
		f.addError("source", "Choose one.")
	}
	return nil, nil
}

func (s *Server) copyProject(r *request, f *form) (*model.Configuration, error) {
	projectID, err := model.ParseID(f.getText("projectID"))
	if err != nil || !r.Scope.HasProject(projectID) {
		return nil, model.ErrNotFound
	}
	original, err := s.Projects.GetCurrent(r.Context(), r.Scope.TenantID, projectID)
	if err != nil {
		return nil, err
	}
	c, err := projects.Clone(original)
	if err == nil && !f.isChecked("copiesLocations") {
		c.Locations = nil
	}
	return c, err
}
