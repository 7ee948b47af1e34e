package backoffice

import (
	"net/http"
	"net/url"
	"slices"

	"lodeline/internal/display"
	"lodeline/internal/model"
)

func (s *Server) listRecordRoutes() []route {
	return []route{
		{"GET " + projectPattern, forSupervisors, s.showOverview},
		{"GET " + projectPattern + "/transactions", forSupervisors, s.showRegister},
		{"GET " + projectPattern + "/transactions/late-entry", forSupervisors, s.showLateEntry},
		{"POST " + projectPattern + "/transactions/late-entry", forSupervisors, s.submitLateEntry},
		{"GET " + projectPattern + "/transactions/{transactionID}/correction", forSupervisors, s.showCorrection},
		{"POST " + projectPattern + "/transactions/{transactionID}/correction", forSupervisors, s.submitCorrection},
		{"GET " + projectPattern + "/units/{unitID}", forSupervisors, s.showUnit},
		{"GET " + projectPattern + "/photos/{photoID}", forSupervisors, s.servePhoto},
		{"GET " + projectPattern + "/in-transit", forSupervisors, s.showUnitsInTransit},
		{"GET " + projectPattern + "/anomalies", forSupervisors, s.showAnomalies},
		{"POST " + projectPattern + "/anomalies", forSupervisors, s.reviewAnomalies},
		{"GET " + projectPattern + "/anomalies/{anomalyID}", forSupervisors, s.showAnomaly},
		{"POST " + projectPattern + "/anomalies/{anomalyID}", forSupervisors, s.reviewAnomaly},
		{"GET " + projectPattern + "/rejected", forAdministrators, s.showRejectedTransactions},
		{"GET " + projectPattern + "/rejected/{rejectedID}", forAdministrators, s.showRejectedTransaction},
		{"POST " + projectPattern + "/rejected/{rejectedID}/resubmit", forAdministrators, s.resubmitRejectedTransaction},
		{"POST " + projectPattern + "/rejected/{rejectedID}/dismiss", forAdministrators, s.dismissRejectedTransaction},
	}
}

// GetLabels returns the names of the project's published configuration.
func (v view) GetLabels() display.Labels {
	return display.Labels{v.Configuration}
}

// UsesDestinations reports whether a dispatch of the project can name its destination.
func (v view) UsesDestinations() bool {
	return slices.ContainsFunc(v.Configuration.TxTypes, func(txType model.TxType) bool { return txType.DestinationMode != "" })
}

// GetUnitPath returns the path of a unit's page.
func (v view) GetUnitPath(unitID string) string {
	return v.ProjectPath + formatUnitPathSuffix(unitID)
}

// FormatDistance returns a distance such as "2.0 km".
func (view) FormatDistance(distanceM float64) string {
	return display.FormatDistance(distanceM)
}

// GetCursorPath returns the URL of the list's page that follows cursor.
func (v view) GetCursorPath(cursor string) string {
	return v.ReplaceQuery("cursor", cursor)
}

func formatUnitPathSuffix(unitID string) string {
	return "/units/" + url.PathEscape(unitID)
}

// getVersion returns one published version of the request's project.
func (s *Server) getVersion(r *request, version int) (*model.Configuration, error) {
	return s.Projects.GetVersion(r.Context(), r.Scope.TenantID, r.Configuration.Project.ID, version)
}

// listAssignedLocations returns the project's locations that are in the request's scope.
func (r *request) listAssignedLocations() []model.Location {
	return slices.DeleteFunc(slices.Clone(r.Configuration.Locations), func(location model.Location) bool {
		return !r.Scope.HasLocation(r.Configuration.Project.ID, location.ID)
	})
}

// listLocationChoices returns the options of a select whose blank option reads blankLabel.
func listLocationChoices(blankLabel string, locations []model.Location) []option {
	options := []option{{Label: blankLabel}}
	for _, location := range locations {
		options = append(options, option{Value: location.ID.String(), Label: location.Name})
	}
	return options
}

func (s *Server) servePhoto(w http.ResponseWriter, r *request) error {
	photoID, err := r.getPathID("photoID")
	if err != nil {
		return err
	}
	photo, content, err := s.Photos.Read(r.Context(), r.Scope, photoID)
	if err != nil {
		return err
	}
	w.Header().Set("Content-Type", photo.ContentType)
	// A write fails only when the client has gone.
	_, _ = w.Write(content)
	return nil
}
