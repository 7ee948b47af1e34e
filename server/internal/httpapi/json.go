package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strconv"

	"lodeline/internal/model"
)

const maxJSONBodyBytes = 1 << 20

// decodeJSON reads a request body of at most maxJSONBodyBytes into destination.
func decodeJSON(w http.ResponseWriter, r *http.Request, destination any) error {
	return decodeLimitedJSON(w, r, maxJSONBodyBytes, destination)
}

func decodeLimitedJSON(w http.ResponseWriter, r *http.Request, maxBytes int64, destination any) error {
	body, err := readBody(w, r, maxBytes)
	if err != nil {
		return err
	}
	err = json.Unmarshal(body, destination)
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeError.Field != "" {
		return newBadRequestError("%q has the wrong JSON type.", typeError.Field)
	}
	if err != nil {
		return newBadRequestError("The body is not the expected JSON object: %.200s", err.Error())
	}
	return nil
}

func readBody(w http.ResponseWriter, r *http.Request, maxBytes int64) ([]byte, error) {
	if r.ContentLength > maxBytes {
		return nil, newBodyTooLargeError(maxBytes)
	}
	body, err := io.ReadAll(http.MaxBytesReader(w, r.Body, maxBytes))
	return body, describeBodyError(err)
}

// describeBodyError turns a failure to read a request body into the client's error.
func describeBodyError(err error) error {
	if limitError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return newBodyTooLargeError(limitError.Limit)
	}
	if err != nil {
		return newBadRequestError("The body is incomplete or malformed: %.200s", err.Error())
	}
	return nil
}

func newBodyTooLargeError(maxBytes int64) error {
	return model.NewError(model.ErrTooLarge, "tooLarge", "The body can have at most %d MB.", maxBytes>>20)
}

// writeJSON encodes body before it writes the status, so a failure is still answered with a 500.
func (s *server) writeJSON(w http.ResponseWriter, r *http.Request, status int, body any) {
	encoded, err := json.Marshal(body)
	if err != nil {
		s.writeError(w, r, fmt.Errorf("encode response: %w", err))
		return
	}
	writeContent(w, status, "application/json", encoded)
}

// writeResult answers with err if there is one, and otherwise with body and status 200.
func (s *server) writeResult(w http.ResponseWriter, r *http.Request, body any, err error) {
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	s.writeJSON(w, r, http.StatusOK, body)
}

func writeContent(w http.ResponseWriter, status int, contentType string, content []byte) {
	w.Header().Set("Content-Type", contentType)
	w.Header().Set("Content-Length", strconv.Itoa(len(content)))
	w.WriteHeader(status)
	// A write fails only when the client is gone.
	_, _ = w.Write(content)
}
