package backoffice

import (
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"lodeline/internal/model"
)

const (
	maxFormBytes  = 1 << 20
	uploadTimeout = 5 * time.Minute
)

var (
	errMalformedForm = model.NewInvalidError("badRequest", "The form did not arrive complete. Go back and send it again.")
	errRoleTooLow    = model.NewError(model.ErrForbidden, "forbidden", "Only an administrator can open this page.")
)

// request is an HTTP request with what its route's access check established.
type request struct {
	*http.Request
	// User and Scope are zero on a route for guests. Under projectPattern, Scope holds only that project.
	User  model.User
	Scope model.Scope
	// Configuration is the project's published version, or nil outside projectPattern. It is shared.
	Configuration *model.Configuration
	// Zone is the project's time zone, or UTC.
	Zone *time.Location
}

// authorize fills in r from its session cookie and its path, or returns the reason to refuse it.
func (s *Server) authorize(r *request, access accessLevel) (err error) {
	if r.User, err = s.getSessionUser(r); err != nil {
		return err
	}
	r.Scope = r.User.Scope()
	if r.PathValue("projectID") != "" {
		if err := s.enterProject(r); err != nil {
			return err
		}
	}
	if access == forAdministrators && r.User.Role != model.RoleAdmin {
		return errRoleTooLow
	}
	return nil
}

func (s *Server) enterProject(r *request) error {
	projectID, err := r.getPathID("projectID")
	if err != nil {
		return err
	}
	if r.Scope, err = r.Scope.NarrowToProject(&projectID); err != nil {
		return err
	}
	configuration, err := s.Projects.GetCurrent(r.Context(), r.Scope.TenantID, projectID)
	if err != nil {
		return err
	}
	zone, err := model.LoadTimeZone(configuration.Project.TimeZone)
	if err != nil {
		return fmt.Errorf("load time zone of project %s: %w", projectID, err)
	}
	r.Configuration, r.Zone = configuration, zone
	return nil
}

// getPathID returns the ID in a path wildcard. A malformed one gives model.ErrNotFound.
func (r *request) getPathID(wildcard string) (model.ID, error) {
	id, err := model.ParseID(r.PathValue(wildcard))
	if err != nil {
		return model.ID{}, model.ErrNotFound
	}
	return id, nil
}

// getProjectPath returns the path of a page of the request's project, such as "/rules".
func (r *request) getProjectPath(suffix string) string {
	return formatProjectPath(r.Configuration.Project.ID, suffix)
}

func formatProjectPath(projectID model.ID, suffix string) string {
	return "/admin/projects/" + projectID.String() + suffix
}

// parseForm parses the query and a URL-encoded body. It leaves a multipart body to readUpload.
func (r *request) parseForm(w http.ResponseWriter) error {
	body := r.Body
	r.Body = http.MaxBytesReader(w, body, maxFormBytes)
	err := r.ParseForm()
	r.Body = body
	return convertBodyError(err, maxFormBytes)
}

// readUpload parses a multipart body in memory and returns the file of inputName, or nil if none was chosen.
func (r *request) readUpload(w http.ResponseWriter, inputName string, maxBytes int64) ([]byte, error) {
	// A writer without deadlines has none to extend.
	controller := http.NewResponseController(w)
	_ = controller.SetReadDeadline(time.Now().Add(uploadTimeout))
	_ = controller.SetWriteDeadline(time.Now().Add(uploadTimeout))

	maxBodyBytes := maxBytes + maxFormBytes
	if r.ContentLength > maxBodyBytes {
		return nil, newTooLargeError(maxBytes)
	}
	r.Body = http.MaxBytesReader(w, r.Body, maxBodyBytes)
	if err := r.ParseMultipartForm(maxBodyBytes); err != nil && !errors.Is(err, http.ErrNotMultipart) {
		return nil, convertBodyError(err, maxBytes)
	}
	file, _, err := r.FormFile(inputName)
	if errors.Is(err, http.ErrMissingFile) || errors.Is(err, http.ErrNotMultipart) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("open upload %q: %w", inputName, err)
	}
	defer func() { _ = file.Close() }()
	return io.ReadAll(file)
}

func convertBodyError(err error, maxBytes int64) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return newTooLargeError(maxBytes)
	}
	if err != nil {
		return errMalformedForm
	}
	return nil
}

func newTooLargeError(maxBytes int64) error {
	return model.NewError(model.ErrTooLarge, "tooLarge", "That is more than the limit of %d MB.", maxBytes>>20)
}

// isPreview reports whether assets/preview.js sent the form only to show its effect.
func (r *request) isPreview() bool {
	return r.PostForm.Has("preview")
}
