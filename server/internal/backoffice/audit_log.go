package backoffice

import (
	"net/http"

	"lodeline/internal/model"
)

// recordAudit appends a change by the request's user to the audit log of its project.
func (s *Server) recordAudit(r *request, summary string, details ...string) error {
	return s.Store.CreateAuditEntry(r.Context(), model.AuditEntry{
		TenantID: r.User.TenantID, ProjectID: r.Configuration.Project.ID, UserID: &r.User.ID,
		Summary: summary, Details: details, CreatedAt: s.Now(),
	})
}

func (s *Server) showAuditLog(w http.ResponseWriter, r *request) error {
	pager := newPager(r)
	entries, err := s.Store.ListAuditEntries(r.Context(), r.User.TenantID, r.Configuration.Project.ID, pager.getOffset(), rowsPerPage+1)
	if err != nil {
		return err
	}
	entries = takePage(&pager, entries)
	return s.render(w, r, page{Template: "audit_log", Data: map[string]any{"Entries": entries, "Pager": pager}})
}
