package importer

import (
	"cmp"
	"strings"

	"lodeline/internal/model"
	"lodeline/internal/projects"
)

// Defaults completes a new location whose row has no kind or no radius.
type Defaults struct {
	Kind    model.LocationKind
	RadiusM int
}

// Result is the effect of an import, by row.
type Result struct {
	// Imported holds the valid rows, each with its location as it now is.
	Imported []ImportedEntry
	Skipped  []Entry
}

// ImportedEntry is a row that added or updated a location.
type ImportedEntry struct {
	Entry
	IsNew bool
}

// Merge adds the valid entries to c. One that has the name of an existing location updates it
// instead, so importing a file twice adds nothing. It removes no location.
func Merge(c *model.Configuration, entries []Entry, defaults Defaults) Result {
	indexesByName := make(map[string]int, len(c.Locations))
	for index, location := range c.Locations {
		indexesByName[strings.ToLower(location.Name)] = index
	}
	var result Result
	for _, entry := range entries {
		if entry.Problem != "" {
			result.Skipped = append(result.Skipped, entry)
			continue
		}
		parsed := entry.Location
		index, isKnown := indexesByName[strings.ToLower(parsed.Name)]
		if !isKnown {
			index = len(c.Locations)
			c.Locations = append(c.Locations, model.Location{
				ID: model.NewID(), Name: parsed.Name, Kind: defaults.Kind, RadiusM: defaults.RadiusM, Active: true,
				AllowedTxTypeIDs: projects.ListUsualTxTypeIDs(c, defaults.Kind),
			})
		}
		location := &c.Locations[index]
		location.Lat, location.Lng = parsed.Lat, parsed.Lng
		hadUsualTxTypes := projects.HasUsualTxTypes(c, *location)
		location.Kind = cmp.Or(parsed.Kind, location.Kind)
		if hadUsualTxTypes {
			location.AllowedTxTypeIDs = projects.ListUsualTxTypeIDs(c, location.Kind)
		}
		location.RadiusM = cmp.Or(parsed.RadiusM, location.RadiusM)
		entry.Location = *location
		result.Imported = append(result.Imported, ImportedEntry{entry, !isKnown})
	}
	return result
}
