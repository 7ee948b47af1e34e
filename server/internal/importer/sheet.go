// Package importer reads locations from CSV and XLSX files. It changes no stored data.
package importer

import (
	"bytes"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"lodeline/internal/model"
)

// Limits on an imported file.
const (
	MaxFileBytes     = 20 << 20
	maxRowCount      = 10_000
	maxUnzippedBytes = 100 << 20
	maxColumnCount   = 200
	// sampleRowCount is the number of leading rows that are searched for the header.
	sampleRowCount = 30
	// readRowLimit is enough to tell that a sheet exceeds maxRowCount below any header.
	readRowLimit = sampleRowCount + maxRowCount + 1
)

var (
	errFileTooLarge = model.NewError(model.ErrTooLarge, "tooLarge",
		"The file is larger than 20 MB. Remove the sheets and columns that you do not need.")
	errTooManyRows = model.NewError(model.ErrTooLarge, "tooLarge",
		"The file has more than 10,000 rows. Keep only the locations of this project.")
	errEmptyFile = newFileError("The file has no rows.")
	errNotUTF8   = newFileError("The file is not UTF-8 text. In Excel, choose Save As, then “CSV UTF-8” or “Excel Workbook (.xlsx)”.")
	errNotXLSX   = newFileError("The workbook cannot be read: it is damaged, has a password, is in another format or " +
		"holds more than 100 MB of data. Copy the locations into a new workbook and save it as “Excel Workbook (.xlsx)”.")
)

var (
	zipSignature = []byte("PK\x03\x04")
	// oleSignature starts an .xls file or an encrypted workbook.
	oleSignature = []byte("\xD0\xCF\x11\xE0")
)

// Sheet is one table of a file, without its empty rows.
type Sheet struct {
	// Name and SheetNames are empty for a CSV file.
	Name       string
	SheetNames []string
	Rows       []Row

	hasCommaDelimiter bool
}

// Row is a row with its 1-based number in the file. Trailing empty cells are dropped.
type Row struct {
	Number int
	Cells  []string
}

// ReadSheet reads a CSV file, or the sheet sheetName of an XLSX file.
// If the workbook has no such sheet, it reads the one that looks most like a list of locations.
func ReadSheet(content []byte, sheetName string) (Sheet, error) {
	switch {
	case len(content) > MaxFileBytes:
		return Sheet{}, errFileTooLarge
	case bytes.HasPrefix(content, oleSignature):
		return Sheet{}, errNotXLSX
	case bytes.HasPrefix(content, zipSignature):
		return readXLSX(content, sheetName)
	default:
		return readCSV(content)
	}
}

// GetCell returns the cell at a 0-based column index, or "" if the row has none there.
func (r Row) GetCell(columnIndex int) string {
	if columnIndex < 0 || columnIndex >= len(r.Cells) {
		return ""
	}
	return r.Cells[columnIndex]
}

// appendRow appends the normalized cells to rows, unless all of them are empty.
func appendRow(rows []Row, number int, rawCells []string) []Row {
	cells := make([]string, min(len(rawCells), maxColumnCount))
	cellCount := 0
	for index := range cells {
		if cells[index] = normalizeCell(rawCells[index]); cells[index] != "" {
			cellCount = index + 1
		}
	}
	if cellCount == 0 {
		return rows
	}
	return append(rows, Row{Number: number, Cells: cells[:cellCount]})
}

// normalizeCell composes accents and collapses white space, control characters and zero-width spaces.
func normalizeCell(cell string) string {
	isSeparator := func(r rune) bool {
		return unicode.IsSpace(r) || unicode.IsControl(r) || r == '\u200b' || r == '\ufeff'
	}
	return norm.NFC.String(strings.Join(strings.FieldsFunc(cell, isSeparator), " "))
}

func newFileError(format string, args ...any) error {
	return model.NewInvalidError("invalidImport", format, args...)
}
