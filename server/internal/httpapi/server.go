// Package httpapi serves the JSON API that api/openapi.yaml describes. A handler
// decodes its request, calls a service and writes the response.
package httpapi

import (
	"log/slog"
	"net/http"
	"time"

	"lodeline/api"
	"lodeline/internal/anomalies"
	"lodeline/internal/auth"
	"lodeline/internal/events"
	"lodeline/internal/exporter"
	"lodeline/internal/ingest"
	"lodeline/internal/model"
	"lodeline/internal/photos"
	"lodeline/internal/projects"
	"lodeline/internal/store"
)

// Options holds the dependencies of the handlers.
type Options struct {
	Store     *store.Store
	Auth      *auth.Service
	Projects  *projects.Service
	Photos    *photos.Service
	Ingest    *ingest.Service
	Anomalies *anomalies.Service
	Events    *events.Hub
	Exporter  *exporter.Service
	Logger    *slog.Logger
	Now       func() time.Time
}

// server implements api.ServerInterface.
type server struct {
	Options
}

// New returns the handler of every API route.
func New(options Options) http.Handler {
	s := &server{Options: options}
	mux := http.NewServeMux()
	mux.HandleFunc("/", func(w http.ResponseWriter, r *http.Request) {
		s.writeError(w, r, model.ErrNotFound)
	})
	api.HandlerWithOptions(s, api.StdHTTPServerOptions{
		BaseRouter: guardedMux{ServeMux: mux, server: s},
		ErrorHandlerFunc: func(w http.ResponseWriter, r *http.Request, err error) {
			s.writeError(w, r, newBadRequestError("%.200s", err.Error()))
		},
	})
	return mux
}
