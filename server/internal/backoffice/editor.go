package backoffice

import (
	"errors"
	"maps"
	"net/http"

	"lodeline/internal/model"
	"lodeline/internal/projects"
)

// editor is the form page of one kind of element of the draft, such as a location.
type editor[T any] struct {
	template string
	// find returns the element that the path names, or nil.
	find func(e *editing) *T
	// add appends an element with default values and returns it, or nil if its parent is gone.
	add func(e *editing) *T
	// fill sets the form's values from an element, and read does the reverse.
	fill, read func(e *editing, element *T)
	// describe returns the template's data.
	describe func(e *editing, element *T) map[string]any
	// getNextPath returns the project's page to open after saving.
	getNextPath func(e *editing, element *T) string
}

// editing is one request's work on the draft.
type editing struct {
	projects.Draft
	request *request
	form    *form
	isNew   bool
}

// errFormNotSaved makes EditDraft store nothing; the form says why.
var errFormNotSaved = errors.New("form not saved")

// listEditorRoutes returns the routes of an editor's pages below the project's listPath.
func listEditorRoutes[T any](s *Server, ed editor[T], listPath, wildcard string) []route {
	newPattern := projectPattern + listPath + "/new"
	editPattern := projectPattern + listPath + "/{" + wildcard + "}/edit"
	return []route{
		{"GET " + newPattern, forAdministrators, ed.showForm(s, true)},
		{"POST " + newPattern, forAdministrators, ed.saveForm(s, true)},
		{"GET " + editPattern, forAdministrators, ed.showForm(s, false)},
		{"POST " + editPattern, forAdministrators, ed.saveForm(s, false)},
	}
}

func (ed editor[T]) showForm(s *Server, isNew bool) handlerFunc {
	return func(w http.ResponseWriter, r *request) error {
		draft, err := s.getDraft(r)
		if err != nil {
			return err
		}
		e := &editing{Draft: draft, request: r, isNew: isNew}
		element, err := ed.openElement(e)
		if err != nil {
			return err
		}
		return s.render(w, r, ed.buildPage(e, element))
	}
}

// saveForm stores the form in the draft. For a preview it only renders the form again.
func (ed editor[T]) saveForm(s *Server, isNew bool) handlerFunc {
	return func(w http.ResponseWriter, r *request) error {
		var formPage page
		var nextPath string
		err := s.Projects.EditDraft(r.Context(), r.Scope, r.Configuration.Project.ID, func(draft projects.Draft) error {
			e := &editing{Draft: draft, request: r, isNew: isNew}
			element, err := ed.openElement(e)
			if err != nil {
				return err
			}
			if err := ed.applyForm(e, element); err != nil {
				return err
			}
			if !e.form.isValid() || r.isPreview() {
				formPage = ed.buildPage(e, element)
				return errFormNotSaved
			}
			nextPath = ed.getNextPath(e, element)
			return nil
		})
		if errors.Is(err, errFormNotSaved) {
			return s.render(w, r, formPage)
		}
		if err != nil {
			return err
		}
		return redirect(w, r, r.getProjectPath(nextPath), "Saved to the draft.")
	}
}

// openElement returns the element to edit, and sets e.form to its current values.
func (ed editor[T]) openElement(e *editing) (*T, error) {
	open := ed.find
	if e.isNew {
		open = ed.add
	}
	element := open(e)
	if element == nil {
		return nil, model.ErrNotFound
	}
	e.form = newForm(nil)
	ed.fill(e, element)
	e.form.addFingerprint()
	return element, nil
}

// applyForm replaces e.form with the submitted form and reads it into element.
func (ed editor[T]) applyForm(e *editing, element *T) error {
	before, err := projects.Clone(e.Configuration)
	if err != nil {
		return err
	}
	current := e.form
	e.form = newForm(maps.Clone(e.request.PostForm))
	ed.read(e, element)
	if !e.form.isValid() {
		return nil
	}
	e.form.Problems = projects.Validate(e.Configuration)
	if e.form.isValid() && !e.isNew && e.form.checkFingerprint(current) {
		for _, change := range projects.Diff(before, e.Configuration) {
			e.form.Problems = append(e.form.Problems, "Saving again would do this: "+change.String()+".")
		}
	}
	return nil
}

func (ed editor[T]) buildPage(e *editing, element *T) page {
	data := ed.describe(e, element)
	data["IsNew"], data["Element"] = e.isNew, element
	return page{Template: ed.template, Form: e.form, Data: data}
}

// changeDraft returns the handler of a button that changes the draft without a form. change
// returns the project's page to open next.
func (s *Server) changeDraft(message string, change func(e *editing) (nextPath string, err error)) handlerFunc {
	return func(w http.ResponseWriter, r *request) error {
		var nextPath string
		err := s.Projects.EditDraft(r.Context(), r.Scope, r.Configuration.Project.ID, func(draft projects.Draft) (err error) {
			if nextPath, err = change(&editing{Draft: draft, request: r}); err != nil {
				return err
			}
			if problems := projects.Validate(draft.Configuration); len(problems) > 0 {
				return newInUseError("Something else still needs this, so nothing was changed. Without it: %s", problems[0])
			}
			return nil
		})
		if err != nil {
			return err
		}
		return redirect(w, r, r.getProjectPath(nextPath), message)
	}
}

func newInUseError(format string, args ...any) error {
	return model.NewInvalidError("inUse", format, args...)
}

func (s *Server) getDraft(r *request) (projects.Draft, error) {
	return s.Projects.GetDraft(r.Context(), r.Scope, r.Configuration.Project.ID)
}
