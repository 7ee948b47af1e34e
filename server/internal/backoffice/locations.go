package backoffice

import (
	"slices"
	"strings"

	"golang.org/x/text/collate"
	"golang.org/x/text/language"

	"lodeline/internal/importer"
	"lodeline/internal/model"
	"lodeline/internal/projects"
)

const (
	locationsPath  = "/locations"
	defaultRadiusM = 200
)

var locationEditor = editor[model.Location]{
	template: "location_form",
	find:     findLocation,
	add: func(e *editing) *model.Location {
		return appendElement(&e.Configuration.Locations, model.Location{
			ID: model.NewID(), Kind: model.LocationExtraction, RadiusM: defaultRadiusM, Active: true,
			AllowedTxTypeIDs: projects.ListUsualTxTypeIDs(e.Configuration, model.LocationExtraction),
		})
	},
	fill: fillLocation,
	read: readLocation,
	describe: func(e *editing, _ *model.Location) map[string]any {
		return map[string]any{"Kinds": listLocationKindOptions(e.Configuration), "TxTypes": listTxTypeOptions(e.Configuration)}
	},
	getNextPath: func(*editing, *model.Location) string { return locationsPath },
}

func (s *Server) listLocationRoutes() []route {
	const pattern = projectPattern + locationsPath
	return append(listEditorRoutes(s, locationEditor, locationsPath, "locationID"),
		route{"GET " + pattern, forAdministrators, s.showDraftList("locations", describeLocations)},
		route{"POST " + pattern + "/{locationID}/remove", forAdministrators, s.changeDraft(removedMessage, s.removeLocation)},
		route{"GET " + pattern + "/import", forAdministrators, s.showLocationImport},
		route{"POST " + pattern + "/import", forAdministrators, s.importLocations},
	)
}

type locationRow struct {
	model.Location
	KindLabel, TxTypeNames string
}

func describeLocations(r *request, c *model.Configuration) (map[string]any, error) {
	query := strings.ToLower(strings.TrimSpace(r.Form.Get("query")))
	matches := slices.DeleteFunc(sortLocations(c), func(location model.Location) bool {
		return !strings.Contains(strings.ToLower(location.Name), query)
	})
	pager := newPager(r)
	var rows []locationRow
	for _, location := range selectPage(&pager, matches) {
		rows = append(rows,
			locationRow{location, projects.LocationKinds.GetText(location.Kind), projects.DescribeTxTypes(c, location.AllowedTxTypeIDs)})
	}
	return map[string]any{"Rows": rows, "Pager": pager, "LocationCount": len(c.Locations)}, nil
}

// sortLocations returns a copy of the locations of c, by name.
func sortLocations(c *model.Configuration) []model.Location {
	collator := collate.New(language.English, collate.Numeric)
	return slices.SortedStableFunc(slices.Values(c.Locations), func(a, b model.Location) int {
		return collator.CompareString(a.Name, b.Name)
	})
}

func listLocationKindOptions(c *model.Configuration) []option {
	options := listOptions(projects.LocationKinds)
	for index, kind := range projects.LocationKinds {
		options[index].Description = projects.DescribeTxTypes(c, projects.ListUsualTxTypeIDs(c, kind.Value))
	}
	return options
}

func findLocation(e *editing) *model.Location {
	return e.Configuration.FindLocation(e.getPathID("locationID"))
}

func fillLocation(e *editing, location *model.Location) {
	f := e.form
	f.setValue("name", location.Name)
	f.setValue("kind", location.Kind)
	if !e.isNew {
		f.setValue("lat", location.Lat)
		f.setValue("lng", location.Lng)
	}
	f.setValue("radius", location.RadiusM)
	f.setValue("txTypeIDs", location.AllowedTxTypeIDs)
	f.setValue("hasOwnTxTypes", !projects.HasUsualTxTypes(e.Configuration, *location))
	f.setValue("active", location.Active)
}

func readLocation(e *editing, location *model.Location) {
	f, c := e.form, e.Configuration
	location.Name = readUniqueName(f, c.Locations, location, func(other model.Location) string { return other.Name })
	location.Kind = readLabel(f, "kind", projects.LocationKinds)
	location.Lat = readParsed(f, "lat", importer.LatitudeAxis.ParseCoordinate)
	location.Lng = readParsed(f, "lng", importer.LongitudeAxis.ParseCoordinate)
	location.RadiusM = readParsed(f, "radius", importer.ParseRadius)
	location.Active = f.isChecked("active")
	location.AllowedTxTypeIDs = projects.ListUsualTxTypeIDs(c, location.Kind)
	if f.isChecked("hasOwnTxTypes") {
		location.AllowedTxTypeIDs = f.readIDs("txTypeIDs")
	}
}

func readParsed[T any](f *form, name string, parse func(text string) (value T, problem string)) T {
	value, problem := parse(f.readText(name, projects.MaxNameLength))
	if problem != "" {
		f.addError(name, "%s", problem)
	}
	return value
}

func (s *Server) removeLocation(e *editing) (string, error) {
	r := e.request
	isUsed, err := s.Store.HasLocationTransactions(r.Context(), r.Scope.TenantID, e.Published.Project.ID, e.getPathID("locationID"))
	if err != nil {
		return "", err
	}
	if isUsed {
		return "", newInUseError("Loads were recorded at this location, so it stays in the project. To hide it from the phones, clear “Active”.")
	}
	return locationsPath, removeElement(&e.Configuration.Locations, findLocation(e))
}
