package backoffice

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"

	"lodeline/internal/model"
	"lodeline/internal/projects"
)

const settingsPath = "/settings"

var settingsEditor = editor[model.Project]{
	template: "project_settings",
	find:     func(e *editing) *model.Project { return &e.Configuration.Project },
	fill:     fillSettings,
	read:     readSettings,
	describe: func(e *editing, _ *model.Project) map[string]any {
		return map[string]any{"TimeZones": listTimeZoneOptions(e.form)}
	},
	getNextPath: func(*editing, *model.Project) string { return settingsPath },
}

func fillSettings(e *editing, project *model.Project) {
	f := e.form
	f.setValue("name", project.Name)
	f.setValue("materialKind", project.MaterialKind)
	f.setValue("timeZone", project.TimeZone)
	f.setValue("active", project.Active)
	f.setValue("allowCorrections", project.AllowCorrections)
	f.setValue("overrideReasons", strings.Join(project.OverrideReasons, "\n"))
}

func readSettings(e *editing, project *model.Project) {
	f := e.form
	project.Name = f.readText("name", projects.MaxNameLength)
	project.MaterialKind = f.readOptionalText("materialKind", projects.MaxNameLength)
	project.TimeZone = readTimeZone(f)
	project.Active = f.isChecked("active")
	project.AllowCorrections = f.isChecked("allowCorrections")
	project.OverrideReasons = f.readLines("overrideReasons", projects.MaxNameLength)
}

func readTimeZone(f *form) string {
	name := f.getText("timeZone")
	if !projects.IsTimeZone(name) {
		f.addError("timeZone", "Choose a time zone.")
	}
	return name
}

// listTimeZoneOptions returns only the chosen zone. Go cannot list zones, so assets/timeZones.js adds the others.
func listTimeZoneOptions(f *form) []option {
	name := f.getText("timeZone")
	return []option{{Value: name, Label: name}}
}

// downloadConfiguration sends the published version as a file that publish-config accepts.
func (s *Server) downloadConfiguration(w http.ResponseWriter, r *request) error {
	document, err := json.MarshalIndent(r.Configuration, "", "  ")
	if err != nil {
		return fmt.Errorf("encode configuration: %w", err)
	}
	w.Header().Set("Content-Type", "application/json")
	w.Header().Set("Content-Disposition",
		fmt.Sprintf(`attachment; filename="configuration-v%d.json"`, r.Configuration.Project.ConfigVersion))
	// A write fails only when the client has gone.
	_, _ = w.Write(document)
	return nil
}
