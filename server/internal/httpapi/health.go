package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"
)

const readinessTimeout = 3 * time.Second

func (s *server) GetHealth(w http.ResponseWriter, _ *http.Request) {
	w.WriteHeader(http.StatusNoContent)
}

func (s *server) HeadHealth(w http.ResponseWriter, r *http.Request) {
	s.GetHealth(w, r)
}

func (s *server) GetReadiness(w http.ResponseWriter, r *http.Request) {
	ctx, cancel := context.WithTimeout(r.Context(), readinessTimeout)
	defer cancel()
	if err := errors.Join(s.Store.Ping(ctx), s.Photos.CheckStorage()); err != nil {
		s.writeError(w, r, fmt.Errorf("%w: %w", errNotReady, err))
		return
	}
	w.WriteHeader(http.StatusNoContent)
}
