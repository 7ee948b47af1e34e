package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"strings"

	"github.com/gorilla/websocket"

	"lodeline/internal/auth"
	"lodeline/internal/model"
)

// accessLevel is what a route requires of its caller. Project and location
// access is checked by the reads, which take the caller's scope.
type accessLevel int

const (
	// accessPublic needs no token.
	accessPublic accessLevel = iota
	// accessIngest takes either token, even of a revoked device, so that ingest
	// can keep the refused payload.
	accessIngest
	// accessDevice takes either token of a device that is not revoked.
	accessDevice
	// accessUser takes the session token of an active user.
	accessUser
	// accessSupervisor is accessUser for supervisors and administrators only.
	accessSupervisor
)

var accessLevels = map[string]accessLevel{
	"GET /health":      accessPublic,
	"HEAD /health":     accessPublic,
	"GET /ready":       accessPublic,
	"POST /auth/login": accessPublic,

	"POST /transactions":       accessIngest,
	"POST /transactions/batch": accessIngest,

	"POST /auth/logout":          accessDevice,
	"POST /photos":               accessDevice,
	"POST /transactions/missing": accessDevice,

	"GET /config":                         accessUser,
	"GET /config-versions/{version}":      accessUser,
	"GET /events":                         accessUser,
	"GET /photos/{id}":                    accessUser,
	"GET /unit-statuses":                  accessUser,
	"GET /units":                          accessUser,
	"GET /units/{id}":                     accessUser,
	"GET /units/{id}/chain":               accessUser,
	"GET /units/{id}/custody.pdf":         accessUser,
	"GET /units/{id}/origins":             accessUser,
	"POST /transactions/{id}/corrections": accessUser,

	"GET /anomalies":                   accessSupervisor,
	"GET /anomalies/count":             accessSupervisor,
	"GET /anomalies/{id}":              accessSupervisor,
	"PATCH /anomalies/{id}":            accessSupervisor,
	"PATCH /anomaly-groups/{groupKey}": accessSupervisor,
	"GET /dashboard":                   accessSupervisor,
	"GET /exports/movements":           accessSupervisor,
	"GET /exports/transactions":        accessSupervisor,
	"GET /units-in-transit":            accessSupervisor,
}

// tokenSubprotocolPrefix marks the token of a WebSocket client that cannot set headers.
const tokenSubprotocolPrefix = "bearer."

type principalKey struct{}

// guardedMux puts the access check in front of each generated route, so it runs
// before the parameters are parsed.
type guardedMux struct {
	*http.ServeMux
	server *server
}

// HandleFunc panics for a pattern that accessLevels lacks, so no route is open by omission.
func (m guardedMux) HandleFunc(pattern string, handle func(http.ResponseWriter, *http.Request)) {
	level, ok := accessLevels[pattern]
	if !ok {
		panic(fmt.Sprintf("httpapi: accessLevels has no entry for %q", pattern))
	}
	m.ServeMux.HandleFunc(pattern, func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Cache-Control", "no-store")
		w.Header().Set("X-Content-Type-Options", "nosniff")
		principal, err := m.server.authorize(r, level)
		if err != nil {
			m.server.writeError(w, r, err)
			return
		}
		removeBlankParameters(r.URL)
		handle(w, r.WithContext(context.WithValue(r.Context(), principalKey{}, principal)))
	})
}

func (s *server) authorize(r *http.Request, level accessLevel) (model.Principal, error) {
	switch level {
	case accessPublic:
		return model.Principal{}, nil
	case accessIngest, accessDevice:
		principal, err := s.Auth.AuthenticateUploader(r.Context(), getBearerToken(r))
		if err == nil && level == accessDevice && principal.Device.IsRevoked() {
			err = auth.ErrInvalidToken
		}
		return principal, err
	default:
		principal, err := s.Auth.AuthenticateSession(r.Context(), getBearerToken(r))
		if err == nil && level == accessSupervisor && !principal.User.Role.CanSupervise() {
			err = model.ErrForbidden
		}
		return principal, err
	}
}

func getBearerToken(r *http.Request) string {
	if scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " "); strings.EqualFold(scheme, "Bearer") {
		return token
	}
	for _, subprotocol := range websocket.Subprotocols(r) {
		if token, ok := strings.CutPrefix(subprotocol, tokenSubprotocolPrefix); ok {
			return token
		}
	}
	return ""
}

// getPrincipal returns the authenticated caller.
func getPrincipal(r *http.Request) model.Principal {
	return r.Context().Value(principalKey{}).(model.Principal)
}

// getScope returns the caller's scope, narrowed to projectID unless that is nil.
func getScope(r *http.Request, projectID *model.ID) (model.Scope, error) {
	return getPrincipal(r).User.Scope().NarrowToProject(projectID)
}
