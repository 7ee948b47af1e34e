package httpapi

import (
	"context"
	"net/http"

	"lodeline/api"
	"lodeline/internal/auth"
	"lodeline/internal/model"
)

func (s *server) Login(w http.ResponseWriter, r *http.Request) {
	var request api.LoginRequest
	if err := decodeJSON(w, r, &request); err != nil {
		s.writeError(w, r, err)
		return
	}
	response, err := s.signIn(r.Context(), request)
	s.writeResult(w, r, response, err)
}

func (s *server) Logout(w http.ResponseWriter, r *http.Request) {
	if err := s.Auth.CloseDeviceSession(r.Context(), getPrincipal(r).Device); err != nil {
		s.writeError(w, r, err)
		return
	}
	w.WriteHeader(http.StatusNoContent)
}

func (s *server) GetConfig(w http.ResponseWriter, r *http.Request, params api.GetConfigParams) {
	response, err := s.refreshSession(r.Context(), getPrincipal(r), params.Project)
	s.writeResult(w, r, response, err)
}

func (s *server) GetConfigVersion(w http.ResponseWriter, r *http.Request, version int, params api.GetConfigVersionParams) {
	scope, err := getScope(r, &params.Project)
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	configuration, err := s.Projects.GetVersion(r.Context(), scope.TenantID, params.Project, version)
	s.writeResult(w, r, configuration, err)
}

func (s *server) signIn(ctx context.Context, request api.LoginRequest) (*api.LoginResponse, error) {
	user, err := s.Auth.CheckCredentials(ctx, request.Username, request.Password, auth.GetClientAddress(ctx))
	if err != nil {
		return nil, err
	}
	configurations, err := s.listConfigurations(ctx, user)
	if err != nil {
		return nil, err
	}
	principal, err := s.Auth.OpenDeviceSession(ctx, user, request.DeviceName)
	if err != nil {
		return nil, err
	}
	tokens, err := s.Auth.IssueTokens(principal)
	if err != nil {
		return nil, err
	}
	return &api.LoginResponse{
		Token:          tokens.Session,
		UploadToken:    tokens.Upload,
		User:           toWireUser(user, configurations),
		Configurations: configurations,
		DeviceNumber:   principal.Device.DeviceNumber,
		ServerTime:     s.Now().UTC(),
	}, nil
}

func (s *server) refreshSession(ctx context.Context, principal model.Principal, projectID *model.ID) (*api.ConfigResponse, error) {
	if _, err := principal.User.Scope().NarrowToProject(projectID); err != nil {
		return nil, err
	}
	configurations, err := s.listConfigurations(ctx, principal.User)
	if err != nil {
		return nil, err
	}
	if err := s.Auth.RecordSync(ctx, principal.Device); err != nil {
		return nil, err
	}
	tokens, err := s.Auth.IssueTokens(principal)
	if err != nil {
		return nil, err
	}
	response := &api.ConfigResponse{
		Token:        tokens.Session,
		UploadToken:  tokens.Upload,
		User:         toWireUser(principal.User, configurations),
		Projects:     make([]model.Project, len(configurations)),
		DeviceNumber: principal.Device.DeviceNumber,
		ServerTime:   s.Now().UTC(),
	}
	for index, configuration := range configurations {
		response.Projects[index] = configuration.Project
		if projectID != nil && *projectID == configuration.Project.ID {
			response.Project = &configuration.Project
			response.Statuses = configuration.Statuses
			response.Locations = &configuration.Locations
			response.UnitTypes = &configuration.UnitTypes
			response.TxTypes = &configuration.TxTypes
			response.Rules = &configuration.Rules
		}
	}
	return response, nil
}

// listConfigurations returns the current configuration of each of the user's projects, by name.
func (s *server) listConfigurations(ctx context.Context, user model.User) ([]model.Configuration, error) {
	projects, err := s.Store.ListProjects(ctx, user.TenantID, user.Scope().ProjectIDs())
	if err != nil {
		return nil, err
	}
	configurations := make([]model.Configuration, len(projects))
	for index, project := range projects {
		configuration, err := s.Projects.GetVersion(ctx, user.TenantID, project.ID, project.ConfigVersion)
		if err != nil {
			return nil, err
		}
		configurations[index] = *configuration
	}
	return configurations, nil
}

func toWireUser(user model.User, configurations []model.Configuration) api.User {
	memberships := make([]api.Membership, len(user.Memberships))
	for index, membership := range user.Memberships {
		memberships[index] = api.Membership{
			ProjectID:       membership.ProjectID,
			HasAllLocations: membership.HasAllLocations,
			LocationIds:     append([]model.ID{}, membership.LocationIDs...),
		}
	}
	return api.User{
		ID:          user.ID,
		TenantID:    user.TenantID,
		Username:    user.Username,
		DisplayName: user.DisplayName,
		Role:        api.UserRole(user.Role),
		Active:      user.IsActive(),
		ProjectIds:  user.Scope().ProjectIDs(),
		LocationIds: listAssignedLocationIDs(user, configurations),
		Memberships: memberships,
	}
}

// listAssignedLocationIDs returns an empty list for a user who is limited in no
// project, and otherwise every location that the user has in any project.
func listAssignedLocationIDs(user model.User, configurations []model.Configuration) []model.ID {
	locationIDs := []model.ID{}
	if !user.HasLocationLimit() {
		return locationIDs
	}
	scope := user.Scope()
	for _, configuration := range configurations {
		for _, location := range configuration.Locations {
			if scope.HasLocation(configuration.Project.ID, location.ID) {
				locationIDs = append(locationIDs, location.ID)
			}
		}
	}
	return locationIDs
}
