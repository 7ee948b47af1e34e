package backoffice

import (
	"fmt"
	"net/http"
	"slices"

	"lodeline/internal/model"
)

const devicesPath = "/devices"

func (s *Server) listDeviceRoutes() []route {
	return []route{
		{"GET " + projectPattern + devicesPath, forAdministrators, s.showDevices},
		{"POST " + projectPattern + devicesPath + "/{deviceID}/revoke", forAdministrators, s.revokeDevice},
	}
}

func (s *Server) showDevices(w http.ResponseWriter, r *request) error {
	principals, err := s.Users.ListDevices(r.Context(), r.User.Scope())
	if err != nil {
		return err
	}
	principals = slices.DeleteFunc(principals, func(principal model.Principal) bool {
		return !principal.User.Scope().HasProject(r.Configuration.Project.ID)
	})
	pager := newPager(r)
	principals = selectPage(&pager, principals)
	return s.render(w, r, page{Template: "devices", Data: map[string]any{"Principals": principals, "Pager": pager}})
}

func (s *Server) revokeDevice(w http.ResponseWriter, r *request) error {
	deviceID, err := r.getPathID("deviceID")
	if err != nil {
		return err
	}
	if err := s.Users.RevokeDevice(r.Context(), r.User.Scope(), deviceID); err != nil {
		return err
	}
	principal, err := s.Store.GetPrincipal(r.Context(), r.Scope.TenantID, deviceID)
	if err != nil {
		return err
	}
	summary := fmt.Sprintf("Revoked phone %d of %s", principal.Device.DeviceNumber, describeUser(principal.User))
	if err := s.recordUserAudit(r, principal.User, summary); err != nil {
		return err
	}
	return redirect(w, r, r.getProjectPath(devicesPath), summary+".")
}
