package backoffice

import (
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"lodeline/internal/display"
	"lodeline/internal/model"
	"lodeline/internal/store"
)

// view is the root value of every template.
type view struct {
	page
	Assets assetIndex
	// User is nil on a page for guests.
	User    *model.User
	IsAdmin bool
	// Configuration, ProjectPath and Navigation are set on the pages of a project.
	Configuration *model.Configuration
	ProjectPath   string
	Navigation    []navigationGroup
	// Projects lists the user's projects.
	Projects []model.Project
	// Draft is set for an administrator while the project has unpublished changes.
	Draft *store.DraftSummary
	Flash string
	URL   *url.URL

	zone *time.Location
	now  time.Time
}

type navigationGroup struct {
	Title   string
	Entries []navigationEntry
}

type navigationEntry struct {
	Label, Icon, PathSuffix string
	access                  accessLevel
}

var navigation = []navigationGroup{
	{"", []navigationEntry{
		{"Overview", "layout-dashboard", "", forSupervisors},
		{"Transactions", "list", "/transactions", forSupervisors},
		{"Anomalies", "triangle-alert", "/anomalies", forSupervisors},
		{"In transit", "truck", "/in-transit", forSupervisors},
		{"Rejected", "file-x", "/rejected", forAdministrators},
		{"Documents", "file-text", "/documents", forSupervisors},
	}},
	{"Set-up", []navigationEntry{
		{"Locations", "map-pin", "/locations", forAdministrators},
		{"Unit types", "package", "/unit-types", forAdministrators},
		{"Transaction types", "clipboard-list", "/transaction-types", forAdministrators},
		{"Statuses", "tags", "/statuses", forAdministrators},
		{"Rules", "shield-check", "/rules", forAdministrators},
		{"Project settings", "settings", "/settings", forAdministrators},
	}},
	{"Access", []navigationEntry{
		{"Users", "users", "/users", forAdministrators},
		{"Devices", "smartphone", "/devices", forAdministrators},
		{"Audit log", "history", "/audit-log", forAdministrators},
	}},
}

func (s *Server) buildView(w http.ResponseWriter, r *request, p page) (v view, err error) {
	v = view{page: p, Assets: s.assets, Flash: takeFlash(w, r), URL: r.URL, zone: r.Zone, now: s.Now()}
	if r.User.ID.IsZero() {
		return v, nil
	}
	v.User, v.IsAdmin = &r.User, r.User.Role == model.RoleAdmin
	v.Projects, err = s.Store.ListProjects(r.Context(), r.User.TenantID, r.User.Scope().ProjectIDs())
	if err != nil || r.Configuration == nil {
		return v, err
	}
	v.Configuration, v.ProjectPath, v.Navigation = r.Configuration, r.getProjectPath(""), listNavigation(v.IsAdmin)
	if !v.IsAdmin {
		return v, nil
	}
	draft, err := s.Store.GetDraftSummary(r.Context(), r.User.TenantID, r.Configuration.Project.ID)
	if errors.Is(err, model.ErrNotFound) {
		return v, nil
	}
	v.Draft = &draft
	return v, err
}

func listNavigation(isAdmin bool) []navigationGroup {
	if isAdmin {
		return navigation
	}
	var entries []navigationEntry
	for _, entry := range navigation[0].Entries {
		if entry.access == forSupervisors {
			entries = append(entries, entry)
		}
	}
	return []navigationGroup{{Entries: entries}}
}

// IsWithin reports whether the page is the project's page at pathSuffix, or one below it.
func (v view) IsWithin(pathSuffix string) bool {
	suffix := strings.TrimPrefix(v.URL.Path, v.ProjectPath)
	return suffix == pathSuffix || pathSuffix != "" && strings.HasPrefix(suffix, pathSuffix+"/")
}

// FormatTime returns an instant in the project's time zone.
func (v view) FormatTime(instant time.Time) string {
	return instant.In(v.zone).Format("2 Jan 2006, 15:04")
}

// FormatAge returns the time since an instant, such as "3 h ago".
func (v view) FormatAge(instant time.Time) string {
	age := v.now.Sub(instant)
	if age < time.Minute {
		return "Just now"
	}
	return display.FormatDuration(age) + " ago"
}

// ReplaceQuery returns the page's URL with one query parameter set to value, or removed if value is empty.
func (v view) ReplaceQuery(name string, value any) string {
	query := v.URL.Query()
	query.Del(name)
	if text := fmt.Sprint(value); text != "" {
		query.Set(name, text)
	}
	return v.URL.EscapedPath() + "?" + query.Encode()
}
