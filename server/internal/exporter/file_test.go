package exporter_test

import (
	"errors"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"lodeline/internal/exporter"
)

var errDatabase = errors.New("database is unreachable")

func TestFailureBeforeTheFirstByteLeavesTheResponseUntouched(t *testing.T) {
	file := exporter.File{Name: "a.csv", Write: func(io.Writer) error { return errDatabase }}
	recorder := httptest.NewRecorder()

	err := file.Serve(recorder, httptest.NewRequest(http.MethodGet, "/", nil))

	if !errors.Is(err, errDatabase) || len(recorder.Header()) > 0 {
		t.Errorf("error = %v, headers = %v", err, recorder.Header())
	}
}

func TestFailureDuringADownloadIsAnErrorForTheClient(t *testing.T) {
	file := exporter.File{Name: "a.csv", Write: func(output io.Writer) error {
		_, _ = output.Write(make([]byte, 1<<16))
		return errDatabase
	}}
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) { _ = file.Serve(w, r) }))
	defer server.Close()
	response, err := http.Get(server.URL)
	if err != nil {
		t.Fatal(err)
	}
	defer response.Body.Close()

	if _, err := io.ReadAll(response.Body); !errors.Is(err, io.ErrUnexpectedEOF) {
		t.Errorf("error = %v, expected io.ErrUnexpectedEOF", err)
	}
}
