package backoffice

import (
	"bytes"
	"errors"
	"fmt"
	"html/template"
	"io/fs"
	"maps"
	"net/http"
	"net/url"
	"path"
	"strings"
	"sync"

	"lodeline/internal/display"
	"lodeline/internal/model"
)

// page is what a handler renders.
type page struct {
	// Template names a file of templates/pages, without its extension.
	Template string
	// Form holds the inputs' values and errors. A form with an error makes the status 422.
	Form *form
	Data any
	// Status is 200 if zero.
	Status int
}

// parseTemplates returns one template per page, each with the layout and all parts.
// parseTemplates defers each page to its first use, because each holds a copy of the layout and
// all parts.
func parseTemplates() map[string]func() *template.Template {
	functions := template.FuncMap{
		"icon":           readIcon,
		"pluralize":      pluralize,
		"formatCount":    display.FormatCount,
		"formatNumber":   display.FormatNumber,
		"formatQuantity": display.FormatQuantity,
		"formatDuration": display.FormatDuration,
		"pathEscape":     url.PathEscape,
		"join":           strings.Join,
	}
	maps.Copy(functions, fieldFunctions)
	layout := template.Must(template.New("layout.html").Funcs(functions).
		ParseFS(embeddedFiles, "templates/layout.html", "templates/parts/*.html"))

	templates := map[string]func() *template.Template{}
	// Glob fails only on a malformed pattern.
	pagePaths, _ := fs.Glob(embeddedFiles, "templates/pages/*.html")
	for _, pagePath := range pagePaths {
		name := strings.TrimSuffix(path.Base(pagePath), ".html")
		templates[name] = sync.OnceValue(func() *template.Template {
			return template.Must(template.Must(layout.Clone()).ParseFS(embeddedFiles, pagePath))
		})
	}
	return templates
}

func (s *Server) render(w http.ResponseWriter, r *request, p page) error {
	v, err := s.buildView(w, r, p)
	if err != nil {
		return err
	}
	getTemplate, isKnown := s.templates[p.Template]
	if !isKnown {
		return fmt.Errorf("render page: no template %q", p.Template)
	}
	// A template error must not leave half a page with status 200.
	var body bytes.Buffer
	if err := getTemplate().Execute(&body, v); err != nil {
		return fmt.Errorf("render page %q: %w", p.Template, err)
	}
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	if p.Status != 0 {
		w.WriteHeader(p.Status)
	} else if p.Form != nil && !p.Form.isValid() {
		w.WriteHeader(http.StatusUnprocessableEntity)
	}
	// A write fails only when the client has gone.
	_, _ = body.WriteTo(w)
	return nil
}

// errorPage is the data of the error template.
type errorPage struct {
	class  error
	status int
	Title  string
	Reason string
}

var errorPages = []errorPage{
	{model.ErrNotFound, http.StatusNotFound, "Page not found", "It does not exist, or you do not have access to it."},
	{model.ErrForbidden, http.StatusForbidden, "Not allowed", "Your role does not allow this."},
	{model.ErrConflict, http.StatusConflict, "Changed in the meantime", "Someone else changed this. Go back and reload the page."},
	{model.ErrTooLarge, http.StatusRequestEntityTooLarge, "Too large", "That is more than the server accepts."},
	{model.ErrRateLimited, http.StatusTooManyRequests, "Too many attempts", "Try again in a minute."},
	{model.ErrInvalid, http.StatusUnprocessableEntity, "That did not work", "Go back and check what you entered."},
}

// describeError returns the page for err, and false if err is a failure of the server.
func describeError(err error) (errorPage, bool) {
	for _, description := range errorPages {
		if !errors.Is(err, description.class) {
			continue
		}
		if known, ok := errors.AsType[*model.Error](err); ok {
			description.Reason = known.Reason
		}
		return description, true
	}
	return errorPage{
		status: http.StatusInternalServerError, Title: "Something went wrong",
		Reason: "The server could not finish this request. Try again in a moment.",
	}, false
}

func (s *Server) renderError(w http.ResponseWriter, r *request, err error) {
	if errors.Is(err, model.ErrUnauthenticated) {
		redirectToSignIn(w, r)
		return
	}
	description, isExpected := describeError(err)
	if !isExpected {
		s.Logger.ErrorContext(r.Context(), "back-office request failed", "route", r.Pattern, "error", err)
		// The navigation needs the database, which may be what failed.
		r = &request{Request: r.Request, Zone: r.Zone}
	}
	w.Header().Del("Content-Disposition")
	if err := s.render(w, r, page{Template: "error", Data: description, Status: description.status}); err != nil {
		s.Logger.ErrorContext(r.Context(), "render error page", "error", err)
		http.Error(w, description.Reason, description.status)
	}
}

// pluralize returns a count with its noun: "1 anomaly", "1,200 anomalies".
func pluralize(count int, singular, plural string) string {
	if count == 1 {
		return "1 " + singular
	}
	return display.FormatCount(count) + " " + plural
}

// renderFormError renders p again with the reason of a *model.Error above its form, so that
// nothing typed is lost. It returns any other error.
func (s *Server) renderFormError(w http.ResponseWriter, r *request, p page, err error) error {
	known, ok := errors.AsType[*model.Error](err)
	if !ok {
		return err
	}
	p.Form.Problems = append(p.Form.Problems, strings.Split(known.Reason, "\n")...)
	if description, isExpected := describeError(err); isExpected {
		p.Status = description.status
	}
	return s.render(w, r, p)
}
