package main

import (
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"lodeline/internal/anomalies"
	"lodeline/internal/auth"
	"lodeline/internal/backoffice"
	"lodeline/internal/events"
	"lodeline/internal/exporter"
	"lodeline/internal/httpapi"
	"lodeline/internal/ingest"
	"lodeline/internal/photos"
	"lodeline/internal/projects"
	"lodeline/internal/store"
	"lodeline/internal/users"
)

const changePollInterval = time.Second

// services is the object graph of one server instance.
type services struct {
	settings  serveSettings
	logger    *slog.Logger
	store     *store.Store
	auth      *auth.Service
	projects  *projects.Service
	photos    *photos.Service
	ingest    *ingest.Service
	anomalies *anomalies.Service
	events    *events.Hub
	exporter  *exporter.Service
}

func newServices(settings serveSettings, st *store.Store, logger *slog.Logger) (*services, error) {
	signingKey, err := decodeKey("TOKEN_SIGNING_KEY", settings.TokenSigningKey)
	if err != nil {
		return nil, err
	}
	encryptionKey, err := decodeKey("PHOTO_ENCRYPTION_KEY", settings.PhotoEncryptionKey)
	if err != nil {
		return nil, err
	}
	s := &services{settings: settings, logger: logger, store: st}
	s.photos, err = photos.NewService(st, settings.PhotoDirectory, encryptionKey, time.Now)
	if err != nil {
		return nil, fmt.Errorf("PHOTO_DIRECTORY: %w", err)
	}
	s.auth = auth.NewService(st, signingKey, time.Now)
	s.projects = projects.NewService(st, time.Now)
	s.ingest = ingest.NewService(st, s.projects, time.Now)
	s.anomalies = anomalies.NewService(st, time.Now)
	s.exporter = exporter.NewService(st, s.projects, s.photos, time.Now)
	s.events = events.NewHub(st, logger, changePollInterval)
	return s, nil
}

// newRouter serves the API at the root and the back office under /admin/.
func (s *services) newRouter() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", httpapi.New(httpapi.Options{
		Store:     s.store,
		Auth:      s.auth,
		Projects:  s.projects,
		Photos:    s.photos,
		Ingest:    s.ingest,
		Anomalies: s.anomalies,
		Events:    s.events,
		Exporter:  s.exporter,
		Logger:    s.logger,
		Now:       time.Now,
	}))
	mux.Handle("/admin/", s.newBackOffice())
	return mux
}

func (s *services) newBackOffice() *backoffice.Server {
	return backoffice.New(backoffice.Options{
		Store:         s.store,
		Auth:          s.auth,
		Users:         users.NewService(s.store, time.Now),
		Projects:      s.projects,
		Exporter:      s.exporter,
		Photos:        s.photos,
		Ingest:        s.ingest,
		Anomalies:     s.anomalies,
		Logger:        s.logger,
		Now:           time.Now,
		PublicURL:     s.settings.PublicURL,
		IsMailEnabled: s.settings.SMTPURL != "",
	})
}
