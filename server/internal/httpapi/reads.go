package httpapi

import (
	"maps"
	"net/http"
	"net/url"

	"lodeline/internal/model"
)

// serveRead answers with the result of read, called with the caller's scope for projectID, or
// for all of their projects if that is nil.
func (s *server) serveRead(w http.ResponseWriter, r *http.Request, projectID *model.ID, read func(model.Scope) (any, error)) {
	scope, err := getScope(r, projectID)
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	body, err := read(scope)
	s.writeResult(w, r, body, err)
}

// getValue returns an optional parameter, or the zero value if it is absent.
func getValue[T any](parameter *T) (value T) {
	if parameter != nil {
		value = *parameter
	}
	return value
}

// removeBlankParameters makes "?location=&status=open" mean the same as "?status=open".
func removeBlankParameters(requestURL *url.URL) {
	query := requestURL.Query()
	maps.DeleteFunc(query, func(_ string, values []string) bool { return len(values) == 1 && values[0] == "" })
	requestURL.RawQuery = query.Encode()
}
