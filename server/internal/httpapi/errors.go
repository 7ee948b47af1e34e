package httpapi

import (
	"errors"
	"net/http"

	"lodeline/api"
	"lodeline/internal/model"
	"lodeline/internal/photos"
)

// Error classes that only the HTTP layer raises.
var (
	errBadRequest = errors.New("bad request")
	errNotReady   = errors.New("not ready")
)

// errorResponses gives the status of each error class, and the body of an error
// that is not a *model.Error.
var errorResponses = []struct {
	class  error
	status int
	code   string
	reason string
}{
	{errBadRequest, http.StatusBadRequest, "badRequest", "The request is malformed."},
	{model.ErrUnauthenticated, http.StatusUnauthorized, "unauthorized", "Sign in first."},
	{model.ErrForbidden, http.StatusForbidden, "forbidden", "Your role does not allow this."},
	{model.ErrNotFound, http.StatusNotFound, "notFound", "Nothing was found."},
	{model.ErrConflict, http.StatusConflict, "conflict", "The request contradicts what is stored."},
	{model.ErrTooLarge, http.StatusRequestEntityTooLarge, "tooLarge", "The request is too large."},
	{model.ErrInvalid, http.StatusUnprocessableEntity, "invalid", "The request is not valid."},
	{model.ErrRateLimited, http.StatusTooManyRequests, "rateLimited", "Too many attempts."},
	{photos.ErrStorageUnavailable, http.StatusServiceUnavailable, "storageUnavailable", "The server cannot store photos now."},
	{errNotReady, http.StatusServiceUnavailable, "notReady", "The database or the photo directory is unavailable."},
}

func newBadRequestError(format string, args ...any) error {
	return model.NewError(errBadRequest, "badRequest", format, args...)
}

// writeError answers with the status and body of err. The cause of a server
// fault goes to the log and never to the client.
func (s *server) writeError(w http.ResponseWriter, r *http.Request, err error) {
	status, body := describeError(err)
	if status >= http.StatusInternalServerError && r.Context().Err() == nil {
		s.Logger.ErrorContext(r.Context(), "request failed", "route", r.Pattern, "error", err)
	}
	s.writeJSON(w, r, status, body)
}

func describeError(err error) (int, api.Error) {
	for _, response := range errorResponses {
		if !errors.Is(err, response.class) {
			continue
		}
		if clientError, ok := errors.AsType[*model.Error](err); ok {
			return response.status, api.Error{Code: clientError.Code, Reason: clientError.Reason}
		}
		return response.status, api.Error{Code: response.code, Reason: response.reason}
	}
	return http.StatusInternalServerError, api.Error{Code: "internalError", Reason: "The server failed. Try again later."}
}
