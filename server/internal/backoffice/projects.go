package backoffice

import (
	"net/http"
)

const projectListPath = "/admin/projects"

func (s *Server) listProjectRoutes() []route {
	return []route{
		{"GET " + homePath + "{$}", forSupervisors, s.showHome},
		{"GET " + projectListPath, forSupervisors, s.showProjects},
		{"GET " + newProjectPath, forAdministrators, s.showNewProject},
		{"POST " + newProjectPath, forAdministrators, s.createProject},
		{"GET " + projectPattern + settingsPath, forAdministrators, settingsEditor.showForm(s, false)},
		{"POST " + projectPattern + settingsPath, forAdministrators, settingsEditor.saveForm(s, false)},
		{"GET " + projectPattern + "/configuration.json", forAdministrators, s.downloadConfiguration},
		{"GET " + projectPattern + "/audit-log", forAdministrators, s.showAuditLog},
	}
}

// showHome opens the user's project if they have only one.
func (s *Server) showHome(w http.ResponseWriter, r *request) error {
	if projectIDs := r.Scope.ProjectIDs(); len(projectIDs) == 1 {
		return redirect(w, r, formatProjectPath(projectIDs[0], ""), "")
	}
	return redirect(w, r, projectListPath, "")
}

func (s *Server) showProjects(w http.ResponseWriter, r *request) error {
	return s.render(w, r, page{Template: "projects"})
}
