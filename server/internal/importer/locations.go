package importer

import (
	"fmt"
	"slices"
	"strings"
	"unicode/utf8"

	"lodeline/internal/model"
	"lodeline/internal/projects"
)

// kindWords lists the words, in English and French, that identify each kind of location.
var kindWords = map[model.LocationKind][]string{
	model.LocationExtraction: {"extraction", "excavation", "pit", "mine", "quarry", "carriere"},
	model.LocationTransfer:   {"transfer", "transfert"},
	model.LocationTreatment:  {"treatment", "traitement", "mill"},
	model.LocationDisposal:   {"disposal", "landfill", "elimination", "enfouissement"},
}

// Entry is the location that one row describes.
type Entry struct {
	RowNumber int
	// Location has no ID. Its Kind and RadiusM are zero where the row gives none.
	Location model.Location
	// IsRenamed is whether a number was appended to a name that an earlier row has.
	IsRenamed bool
	// Problem says why the row cannot be imported. It is empty for a valid row.
	Problem string
}

// ParseEntries reads every row below the header.
func ParseEntries(sheet Sheet, mapping Mapping) ([]Entry, error) {
	if err := checkMapping(mapping); err != nil {
		return nil, err
	}
	header := sheet.getRow(mapping.HeaderRowNumber)
	var entries []Entry
	for _, row := range sheet.Rows {
		if row.Number <= header.Number || slices.Equal(row.Cells, header.Cells) {
			continue
		}
		entry := Entry{RowNumber: row.Number}
		entry.Location, entry.Problem = parseLocation(row, mapping)
		// An unquoted comma in a name or a number shifts every later cell.
		if sheet.hasCommaDelimiter && header.Number > 0 && len(row.Cells) > len(header.Cells) {
			entry.Problem = "It has more cells than there are column titles. Put quotation marks around a value that holds a comma."
		}
		entries = append(entries, entry)
	}
	if len(entries) > maxRowCount {
		return nil, errTooManyRows
	}
	if len(entries) == 0 {
		return nil, newFileError("There are no rows below the column titles.")
	}
	resolveRepeatedNames(entries)
	return entries, nil
}

// resolveRepeatedNames refuses a row that repeats an earlier one's name and coordinates, and
// numbers a different site of the same name, since a phone lists locations by name.
func resolveRepeatedNames(entries []Entry) {
	type site struct {
		name     string
		lat, lng float64
	}
	rowNumbersBySite, siteCountsByName := map[site]int{}, map[string]int{}
	for _, entry := range entries {
		siteCountsByName[strings.ToLower(entry.Location.Name)] = 0
	}
	for index := range entries {
		entry := &entries[index]
		key := site{strings.ToLower(entry.Location.Name), entry.Location.Lat, entry.Location.Lng}
		if entry.Problem != "" {
			continue
		}
		if rowNumber, isRepeated := rowNumbersBySite[key]; isRepeated {
			entry.Problem = fmt.Sprintf("It repeats row %d.", rowNumber)
			continue
		}
		rowNumbersBySite[key] = entry.RowNumber
		siteCountsByName[key.name]++
		entry.IsRenamed = siteCountsByName[key.name] > 1
		if !entry.IsRenamed {
			continue
		}
		entry.Location.Name = fmt.Sprintf("%s (%d)", entry.Location.Name, siteCountsByName[key.name])
		entry.Problem = checkName(entry.Location.Name)
		if _, isTaken := siteCountsByName[strings.ToLower(entry.Location.Name)]; isTaken {
			entry.Problem = "Another row has the same name."
		}
	}
}

func checkMapping(mapping Mapping) error {
	for _, attribute := range []Attribute{Name, Latitude, Longitude} {
		if _, isMapped := mapping.ColumnIndexes[attribute]; !isMapped {
			return newFileError("Choose the column that holds the %s.", attribute)
		}
	}
	if mapping.ColumnIndexes[Latitude] == mapping.ColumnIndexes[Longitude] {
		return newFileError("The latitude and the longitude must come from different columns.")
	}
	return nil
}

// parseLocation returns as much of the location as it could read, and the row's problems.
func parseLocation(row Row, mapping Mapping) (model.Location, string) {
	getCell := func(attribute Attribute) string {
		if index, isMapped := mapping.ColumnIndexes[attribute]; isMapped {
			return row.GetCell(index)
		}
		return ""
	}
	location := model.Location{Name: getCell(Name)}
	var latProblem, lngProblem, kindProblem, radiusProblem string
	location.Lat, latProblem = LatitudeAxis.ParseCoordinate(getCell(Latitude))
	location.Lng, lngProblem = LongitudeAxis.ParseCoordinate(getCell(Longitude))
	if latProblem+lngProblem == "" && location.Lat == 0 && location.Lng == 0 {
		latProblem = "Both coordinates are 0."
	}
	if text := getCell(Kind); text != "" {
		location.Kind, kindProblem = parseKind(text)
	}
	if text := getCell(Radius); text != "" {
		location.RadiusM, radiusProblem = ParseRadius(text)
	}
	problems := []string{checkName(location.Name), latProblem, lngProblem, kindProblem, radiusProblem}
	return location, strings.Join(slices.DeleteFunc(problems, func(problem string) bool { return problem == "" }), " ")
}

func checkName(name string) (problem string) {
	if name == "" {
		return "The name is missing."
	}
	if strings.EqualFold(name, "total") {
		return "It is a row of totals."
	}
	if utf8.RuneCountInString(name) > projects.MaxNameLength {
		return fmt.Sprintf("The name is longer than %d characters.", projects.MaxNameLength)
	}
	return ""
}

func parseKind(text string) (kind model.LocationKind, problem string) {
	var kinds []model.LocationKind
	for candidate, words := range kindWords {
		if slices.ContainsFunc(splitWords(text), func(word string) bool { return slices.Contains(words, word) }) {
			kinds = append(kinds, candidate)
		}
	}
	if len(kinds) != 1 {
		return "", fmt.Sprintf("“%.40s” is not a kind of location. Write extraction, transfer, treatment or disposal.", text)
	}
	return kinds[0], ""
}
