package importer_test

import (
	"archive/zip"
	"bytes"
	"errors"
	"fmt"
	"maps"
	"slices"
	"testing"

	"github.com/xuri/excelize/v2"

	"lodeline/internal/importer"
	"lodeline/internal/model"
)

// buildWorkbook returns a workbook, its sheets in name order, that displays numbers with two decimals.
func buildWorkbook(t testing.TB, rowsBySheet map[string][][]any) string {
	t.Helper()
	const twoDecimalsFormat = 2
	workbook := excelize.NewFile()
	style, err := workbook.NewStyle(&excelize.Style{NumFmt: twoDecimalsFormat})
	for _, name := range slices.Sorted(maps.Keys(rowsBySheet)) {
		_, sheetErr := workbook.NewSheet(name)
		err = errors.Join(err, sheetErr, workbook.SetColStyle(name, "A:E", style))
		for index, row := range rowsBySheet[name] {
			err = errors.Join(err, workbook.SetSheetRow(name, fmt.Sprintf("A%d", index+1), &row))
		}
	}
	var content bytes.Buffer
	if err := errors.Join(err, workbook.Write(&content)); err != nil {
		t.Fatal(err)
	}
	return content.String()
}

func TestWorkbookCoordinatesKeepTheDigitsThatTheCellHides(t *testing.T) {
	content := buildWorkbook(t, map[string][][]any{"Sheet1": {{"Name", "Lat", "Lng"}, {"Dépôt", 44.804335, -73.612345}}})

	expectOnlyLocation(t, content, model.Location{Name: "Dépôt", Lat: 44.804335, Lng: -73.612345})
}

func TestSheetWithLocationsIsFoundAmongOthers(t *testing.T) {
	content := buildWorkbook(t, map[string][][]any{
		"Budget": {{"Name", "Cost", "Tax"}, {"Trucks", 12, 3}},
		"Sites":  {{"Harbour works"}, {}, {nil, "Name", "Lat", "Lng"}, {nil, "Dépôt", "45,5", -73.6}},
	})

	expectOnlyLocation(t, content, depot)
}

func TestChosenSheetIsRead(t *testing.T) {
	content := buildWorkbook(t, map[string][][]any{"Notes": {{"A note"}}, "Sites": {{"Name", "Lat", "Lng"}}})

	sheet, err := importer.ReadSheet([]byte(content), "Notes")

	if err != nil || sheet.Rows[0].GetCell(0) != "A note" {
		t.Errorf("sheet = %+v, error = %v, expected the sheet Notes", sheet, err)
	}
}

func TestWorkbookPastTheUnzippedLimitIsRefused(t *testing.T) {
	original := buildWorkbook(t, map[string][][]any{"Sheet1": {{"Name", "Lat", "Lng"}, {"Dépôt", 45.5, -73.6}}})
	reader, err := zip.NewReader(bytes.NewReader([]byte(original)), int64(len(original)))
	if err != nil {
		t.Fatal(err)
	}
	var content bytes.Buffer
	writer := zip.NewWriter(&content)
	for _, file := range reader.File {
		err = errors.Join(err, writer.Copy(file))
	}
	part, createErr := writer.Create("xl/media/large.bin")
	megabyte := make([]byte, 1<<20)
	for range 101 {
		_, writeErr := part.Write(megabyte)
		err = errors.Join(err, writeErr)
	}
	if err := errors.Join(err, createErr, writer.Close()); err != nil {
		t.Fatal(err)
	}

	expectFileError(t, content.String(), "more than 100 MB")
}
