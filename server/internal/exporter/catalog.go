package exporter

import (
	"context"
	"time"

	"lodeline/internal/display"
	"lodeline/internal/model"
)

// catalog names everything that the records of one project refer to, including what has been
// removed from the configuration. Its maps keep the cost of a row independent of the project's size.
type catalog struct {
	project model.Project
	zone    *time.Location
	// versions lists every published version, newest first.
	versions  display.Labels
	locations map[model.ID]*model.Location
	userNames map[model.ID]string
}

func (c *catalog) getLocationName(id *model.ID) string {
	if id == nil || c.locations[*id] == nil {
		return ""
	}
	return c.locations[*id].Name
}

func (c *catalog) getVersion(version int) *model.Configuration {
	return c.versions[len(c.versions)-version]
}

// findCapturedType returns the type of transaction as it was defined at capture.
func (c *catalog) findCapturedType(transaction *model.Transaction) *model.TxType {
	return c.getVersion(transaction.ConfigVersion).FindTxType(transaction.TxTypeID)
}

// loadReportCatalogs returns the catalog of each project of a supervisor's scope.
func (s *Service) loadReportCatalogs(ctx context.Context, scope model.Scope) ([]*catalog, error) {
	if !scope.Role.CanSupervise() {
		return nil, model.ErrForbidden
	}
	catalogs := make([]*catalog, len(scope.Memberships))
	for index, projectID := range scope.ProjectIDs() {
		var err error
		if catalogs[index], err = s.loadCatalog(ctx, scope.TenantID, projectID); err != nil {
			return nil, err
		}
	}
	return catalogs, nil
}

func (s *Service) loadCatalog(ctx context.Context, tenantID, projectID model.ID) (*catalog, error) {
	project, err := s.store.GetProject(ctx, tenantID, projectID)
	if err != nil {
		return nil, err
	}
	zone, err := model.LoadTimeZone(project.TimeZone)
	if err != nil {
		return nil, err
	}

	source := &catalog{project: project, zone: zone, locations: map[model.ID]*model.Location{}, userNames: map[model.ID]string{}}

	for version := project.ConfigVersion; version >= 1; version-- {
		configuration, err := s.configurations.GetVersion(ctx, tenantID, projectID, version)
		if err != nil {
			return nil, err
		}
		source.versions = append(source.versions, configuration)
		for index, location := range configuration.Locations {
			if source.locations[location.ID] == nil {
				source.locations[location.ID] = &configuration.Locations[index]
			}
		}
	}

	users, err := s.store.ListUsers(ctx, tenantID)
	for _, user := range users {
		source.userNames[user.ID] = user.DisplayName
	}
	return source, err
}
