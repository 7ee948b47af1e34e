package importer

import (
	"bytes"
	"slices"

	"github.com/xuri/excelize/v2"
)

const maxSheetCount = 50

func readXLSX(content []byte, sheetName string) (Sheet, error) {
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{UnzipSizeLimit: maxUnzippedBytes})
	if err != nil {
		return Sheet{}, errNotXLSX
	}
	defer func() { _ = workbook.Close() }()

	sheetNames := workbook.GetSheetList()
	if len(sheetNames) == 0 {
		return Sheet{}, errNotXLSX
	}
	if !slices.Contains(sheetNames, sheetName) {
		sheetName = findLocationSheet(workbook, sheetNames)
	}
	rows, err := readXLSXRows(workbook, sheetName, readRowLimit)
	if err != nil {
		return Sheet{}, errNotXLSX
	}
	return Sheet{Name: sheetName, SheetNames: sheetNames, Rows: rows}, nil
}

// findLocationSheet returns the visible sheet with the most known column titles, then the most numbers.
func findLocationSheet(workbook *excelize.File, sheetNames []string) string {
	bestName, bestScore := sheetNames[0], []int{0, 0}
	for _, name := range sheetNames[:min(len(sheetNames), maxSheetCount)] {
		isVisible, _ := workbook.GetSheetVisible(name)
		// A chart sheet has no rows and returns an error.
		rows, err := readXLSXRows(workbook, name, sampleRowCount)
		if !isVisible || err != nil {
			continue
		}
		titleCount, numberCount := 0, 0
		for _, row := range rows {
			titleCount = max(titleCount, countTitles(row))
			numberCount += countNumbers(row)
		}
		if score := []int{titleCount, numberCount}; slices.Compare(score, bestScore) > 0 {
			bestName, bestScore = name, score
		}
	}
	return bestName
}

func readXLSXRows(workbook *excelize.File, sheetName string, rowLimit int) ([]Row, error) {
	iterator, err := workbook.Rows(sheetName)
	if err != nil {
		return nil, err
	}
	defer func() { _ = iterator.Close() }()

	var rows []Row
	for number := 1; len(rows) < rowLimit && number <= excelize.TotalRows && iterator.Next(); number++ {
		// A formatted value is rounded to the digits that the cell displays.
		cells, err := iterator.Columns(excelize.Options{RawCellValue: true})
		if err != nil {
			return nil, err
		}
		rows = appendRow(rows, number, cells)
	}
	return rows, iterator.Error()
}
