package backoffice

import (
	"net/http"
	"slices"

	"lodeline/internal/model"
)

// projectPattern starts the path of every page of one project.
const projectPattern = "/admin/projects/{projectID}"

// accessLevel is the least role that a route admits. A route under projectPattern also requires
// membership of that project.
type accessLevel int

const (
	forAdministrators accessLevel = iota
	forSupervisors
	forGuests
)

// handlerFunc serves a request. The error that it returns, before writing, becomes the error page.
type handlerFunc func(w http.ResponseWriter, r *request) error

type route struct {
	pattern string
	access  accessLevel
	handle  handlerFunc
}

func (s *Server) listRoutes() []route {
	return slices.Concat(
		[]route{
			{"GET /admin/assets/{assetVersion}/{assetPath...}", forGuests, s.serveAsset},
			{"/admin/", forSupervisors, func(http.ResponseWriter, *request) error { return model.ErrNotFound }},
		},
		s.listSessionRoutes(),
		s.listPasswordRoutes(),
		s.listProjectRoutes(),
		s.listDocumentRoutes(),
		s.listPublishRoutes(),
		s.listLocationRoutes(),
		s.listUnitTypeRoutes(),
		s.listTxTypeRoutes(),
		s.listFieldRoutes(),
		s.listStatusRoutes(),
		s.listRuleRoutes(),
		s.listUserRoutes(),
		s.listDeviceRoutes(),
		s.listRecordRoutes(),
	)
}
