// Package backoffice serves the pages under /admin/, where administrators set projects up and
// supervisors read their records.
package backoffice

import (
	"html/template"
	"log/slog"
	"net/http"
	"time"

	"lodeline/internal/anomalies"
	"lodeline/internal/auth"
	"lodeline/internal/exporter"
	"lodeline/internal/ingest"
	"lodeline/internal/model"
	"lodeline/internal/photos"
	"lodeline/internal/projects"
	"lodeline/internal/store"
	"lodeline/internal/users"
)

const contentSecurityPolicy = "default-src 'none'; style-src 'self'; script-src 'self'; img-src 'self'; " +
	"font-src 'self'; connect-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"

var errCrossOrigin = model.NewError(model.ErrForbidden, "crossOrigin",
	"This form was sent from another website, so nothing was changed.")

// Options holds the dependencies and settings of the back office.
type Options struct {
	Store     *store.Store
	Auth      *auth.Service
	Users     *users.Service
	Projects  *projects.Service
	Photos    *photos.Service
	Ingest    *ingest.Service
	Anomalies *anomalies.Service
	Exporter  *exporter.Service
	Logger    *slog.Logger
	Now       func() time.Time
	// PublicURL is the server's address as users reach it, or "" to take it from each request.
	PublicURL     string
	IsMailEnabled bool
}

// Server is the http.Handler of the back office.
type Server struct {
	Options
	mux         *http.ServeMux
	crossOrigin *http.CrossOriginProtection
	assets      assetIndex
	templates   map[string]func() *template.Template
}

// New returns the back office. It panics if the embedded layout is malformed.
func New(options Options) *Server {
	s := &Server{
		Options:     options,
		mux:         http.NewServeMux(),
		crossOrigin: http.NewCrossOriginProtection(),
		assets:      indexAssets(),
		templates:   parseTemplates(),
	}
	for _, route := range s.listRoutes() {
		s.mux.HandleFunc(route.pattern, func(w http.ResponseWriter, httpRequest *http.Request) {
			r := &request{Request: httpRequest, Zone: time.UTC}
			if err := s.serveRoute(w, r, route); err != nil {
				s.renderError(w, r, err)
			}
		})
	}
	return s
}

// ServeHTTP implements http.Handler.
func (s *Server) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	header := w.Header()
	header.Set("Content-Security-Policy", contentSecurityPolicy)
	header.Set("X-Content-Type-Options", "nosniff")
	header.Set("Referrer-Policy", "same-origin")
	header.Set("Cross-Origin-Resource-Policy", "same-origin")
	header.Set("Cache-Control", "no-store")
	s.mux.ServeHTTP(w, r)
}

// Patterns returns the ServeMux pattern of every route.
func (s *Server) Patterns() []string {
	var patterns []string
	for _, route := range s.listRoutes() {
		patterns = append(patterns, route.pattern)
	}
	return patterns
}

func (s *Server) serveRoute(w http.ResponseWriter, r *request, route route) error {
	if s.crossOrigin.Check(r.Request) != nil {
		return errCrossOrigin
	}
	if route.access != forGuests {
		if err := s.authorize(r, route.access); err != nil {
			return err
		}
	}
	if err := r.parseForm(w); err != nil {
		return err
	}
	return route.handle(w, r)
}
