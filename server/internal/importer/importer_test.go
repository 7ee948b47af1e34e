package importer_test

import (
	"math"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"

	"lodeline/internal/importer"
	"lodeline/internal/model"
)

const header = "Name,Latitude,Longitude\n"

var depot = model.Location{Name: "Dépôt", Lat: 45.5, Lng: -73.6}

// parseFile reads content with the detected sheet, header and columns.
func parseFile(content string) ([]importer.Entry, error) {
	sheet, err := importer.ReadSheet([]byte(content), "")
	if err != nil {
		return nil, err
	}
	return importer.ParseEntries(sheet, importer.DetectMapping(sheet, importer.DetectHeaderRow(sheet)))
}

func mustParseFile(t testing.TB, content string) []importer.Entry {
	t.Helper()
	entries, err := parseFile(content)
	if err != nil {
		t.Fatal(err)
	}
	return entries
}

func expectOnlyLocation(t *testing.T, content string, expected model.Location) {
	t.Helper()
	entries := mustParseFile(t, content)
	if len(entries) != 1 || entries[0].Problem != "" {
		t.Fatalf("entries = %+v, expected one without a problem", entries)
	}
	if diff := cmp.Diff(expected, entries[0].Location); diff != "" {
		t.Errorf("location (-expected +actual):\n%s", diff)
	}
}

func expectFileError(t *testing.T, content, expectedText string) {
	t.Helper()
	if _, err := parseFile(content); err == nil || !strings.Contains(err.Error(), expectedText) {
		t.Errorf("error = %v, expected one with %q", err, expectedText)
	}
}

func TestCSVIsReadAsPeopleSaveIt(t *testing.T) {
	for name, content := range map[string]string{
		"plain":                   header + "Dépôt,45.5,-73.6\n",
		"French Excel":            "\ufeffNom;Latitude;Longitude\r\nDépôt;45,5;-73,6\r\n",
		"tabs":                    "Name\tLat\tLng\nDépôt\t45,5\t-73,6",
		"quoted decimal commas":   header + `Dépôt,"45,5","-73,6"`,
		"longitude first":         "LONG,lat,site name\n-73.6,45.5,Dépôt",
		"title and empty rows":    "Sites, north shore, 2027\n\n;;\nName;Lat;Lon\n;;\nDépôt;45,5;-73,6\n\n",
		"delimiter directive":     "sep=;\nName;Lat;Lon\nDépôt;45,5;-73,6",
		"carriage returns only":   "Name,Lat,Lon\rDépôt,45.5,-73.6\r",
		"padded cells":            " Name , Lat , Lon \n Dépôt\u00a0, 45.5 , -73.6 ",
		"decomposed accents":      header + "De\u0301po\u0302t,45.5,-73.6",
		"repeated header":         header + "Dépôt,45.5,-73.6\n" + header,
		"hemisphere letters":      header + "Dépôt,45.5° N,73.6 W",
		"degrees and minutes":     header + "Dépôt,45°30′00″N,73°36′O",
		"typographic minus":       header + "Dépôt,+45.5,−73.6",
		"similar column titles":   "Owner name of record,Site name,Ownership type,lat,lng\nAcme,Dépôt,Public,45.5,-73.6",
		"units in the titles":     "Name,Latitude (°),Longitude (°)\nDépôt,45.5,-73.6",
		"float with binary noise": header + "Dépôt,45.500000000000002,-7.36E+1",
	} {
		t.Run(name, func(t *testing.T) { expectOnlyLocation(t, content, depot) })
	}
}

func TestKindAndRadiusAreReadIfPresent(t *testing.T) {
	expectOnlyLocation(t, "Name;Lat;Lon;Type;Rayon\nDépôt;45,5;-73,6;Site d’enfouissement;1 500 m",
		model.Location{Name: "Dépôt", Lat: 45.5, Lng: -73.6, Kind: model.LocationDisposal, RadiusM: 1500})
}

func TestFileWithoutHeaderIsReadWithChosenColumns(t *testing.T) {
	sheet, err := importer.ReadSheet([]byte("Dépôt;45,5;-73,6\r\n"), "")
	if err != nil {
		t.Fatal(err)
	}

	entries, err := importer.ParseEntries(sheet, importer.Mapping{
		HeaderRowNumber: importer.DetectHeaderRow(sheet),
		ColumnIndexes:   map[importer.Attribute]int{importer.Name: 0, importer.Latitude: 1, importer.Longitude: 2},
	})

	if diff := cmp.Diff([]importer.Entry{{RowNumber: 1, Location: depot}}, entries); err != nil || diff != "" {
		t.Errorf("error = %v, entries (-expected +actual):\n%s", err, diff)
	}
}

func TestUnreadableFileGetsAMessageThatNamesTheCause(t *testing.T) {
	for name, testCase := range map[string]struct{ content, expectedText string }{
		"Windows-1252":   {"Nom;Lat;Lon\r\nD\xe9p\xf4t;45,5;-73,6", "“CSV UTF-8”"},
		"UTF-16":         {"N\x00a\x00m\x00e\x00", "“CSV UTF-8”"},
		"xls":            {"\xD0\xCF\x11\xE0\xA1\xB1", "Excel Workbook (.xlsx)"},
		"truncated xlsx": {"PK\x03\x04\x14", "Excel Workbook (.xlsx)"},
		"empty":          {"\n\n", "no rows"},
		"header only":    {header, "no rows below the column titles"},
		"unclosed quote": {header + "Pit,45,-73\n\"Dépôt,45.5,-73.6\nQuay,45,-73", "Row 3 has a quotation mark"},
		"unknown titles": {"Name,X,Y\nDépôt,45.5,-73.6", "column that holds the latitude"},
		"too many rows":  {header + strings.Repeat("Dépôt,45.5,-73.6\n", 10_001), "more than 10,000 rows"},
		"too many bytes": {strings.Repeat(" ", importer.MaxFileBytes+1), "larger than 20 MB"},
	} {
		t.Run(name, func(t *testing.T) { expectFileError(t, testCase.content, testCase.expectedText) })
	}
}

func TestInvalidRowGetsAProblemThatNamesTheCause(t *testing.T) {
	for row, expectedText := range map[string]string{
		",45.5,-73.6":               "name is missing",
		"Dépôt,,-73.6":              "latitude is missing",
		"Dépôt,145.5,-73.6":         "latitude 145.5 is not between -90 and 90",
		"Dépôt,45.5,NaN":            "“NaN” is not a longitude",
		"Dépôt,45.5,-73.6 W":        "is not a longitude",
		"Dépôt,73.6 W,45.5 N":       "is not a latitude",
		"Dépôt,0,0":                 "Both coordinates are 0",
		"Dépôt,45,5,-73,6,pit":      "more cells than there are column titles",
		"Dépôt,45.5,-73.6,1.500":    "can mean 1500 m or about 1 m",
		"Dépôt,45.5,-73.6,0":        "is not a radius",
		"Dépôt,45.5,-73.6,200,barn": "“barn” is not a kind of location",
		"Total,45.5,-73.6":          "row of totals",
	} {
		entries := mustParseFile(t, "Name,Lat,Lng,Radius,Kind\nPit,45.1,-73.1\n"+row)

		if problem := entries[1].Problem; !strings.Contains(problem, expectedText) {
			t.Errorf("problem of %q = %q, expected %q in it", row, problem, expectedText)
		}
	}
}

func TestRepeatedRowIsSkipped(t *testing.T) {
	entries := mustParseFile(t, header+"Dépôt,45.5,-73.6\n\ndépôt,45.5,-73.6")

	if entries[1].RowNumber != 4 || entries[1].Problem != "It repeats row 2." {
		t.Errorf("entry = %+v, expected row 4 to repeat row 2", entries[1])
	}
}

func TestAnotherSiteOfTheSameNameIsNumbered(t *testing.T) {
	entries := mustParseFile(t, header+"Market,45.5,-73.6\nMarket,45.6,-73.6")

	if entries[1].Location.Name != "Market (2)" || entries[1].Problem != "" {
		t.Errorf("entry = %+v, expected the name Market (2)", entries[1])
	}
}

func FuzzParseFile(f *testing.F) {
	f.Add(header + "Dépôt,45.5,-73.6\n")
	f.Add("\ufeffTitle\r\nNom;Lat;Lon;Type;Rayon\r\n\"a;b\";45°30′N;-73,6;pit;1 500 m")
	f.Add(buildWorkbook(f, map[string][][]any{"Sheet1": {{"Name", "Lat", "Lng"}, {"Dépôt", 45.5, -73.6}}}))
	f.Fuzz(func(t *testing.T, content string) {
		entries, _ := parseFile(content)
		for _, entry := range entries {
			location := entry.Location
			isValid := location.Name != "" && math.Abs(location.Lat) <= 90 && math.Abs(location.Lng) <= 180 && location.RadiusM >= 0
			if entry.Problem == "" && !isValid {
				t.Errorf("accepted the invalid location %+v", location)
			}
		}
	})
}
