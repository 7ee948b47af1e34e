package importer

import (
	"encoding/csv"
	"errors"
	"io"
	"strings"
	"unicode/utf8"
)

func readCSV(content []byte) (Sheet, error) {
	text := strings.TrimPrefix(string(content), "\ufeff")
	if !utf8.ValidString(text) || strings.ContainsRune(text, 0) {
		return Sheet{}, errNotUTF8
	}
	text = strings.NewReplacer("\r\n", "\n", "\r", "\n").Replace(text)
	delimiter := detectDelimiter(text)
	rows, err := readCSVRows(text, delimiter, readRowLimit)
	if err != nil {
		return Sheet{}, err
	}
	if len(rows) == 0 {
		return Sheet{}, errEmptyFile
	}
	return Sheet{Rows: rows, hasCommaDelimiter: delimiter == ','}, nil
}

// detectDelimiter returns the delimiter that yields the most column titles and numbers.
// Counting delimiters is not enough: "Dépôt;45,5;-73,6" has two of each.
func detectDelimiter(text string) rune {
	bestDelimiter, bestScore := ',', 0
	for _, delimiter := range ",;\t|" {
		// A syntax error ends the sample; readCSV reports it if this delimiter wins.
		rows, _ := readCSVRows(text, delimiter, sampleRowCount)
		score := 0
		for _, row := range rows {
			score += countTitles(row) + countNumbers(row)
		}
		if score > bestScore {
			bestDelimiter, bestScore = delimiter, score
		}
	}
	return bestDelimiter
}

// readCSVRows reads up to rowLimit rows. With an error it returns the rows before it.
func readCSVRows(text string, delimiter rune, rowLimit int) ([]Row, error) {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.TrimLeadingSpace = delimiter != '\t'
	var rows []Row
	for len(rows) < rowLimit {
		record, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		// LazyQuotes stays off: it would merge every row after an unclosed quote into one cell.
		if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
			return rows, newFileError("Row %d has a quotation mark (\") without its pair. Remove it, or save the file again from your spreadsheet.",
				parseError.StartLine)
		}
		lineNumber, _ := reader.FieldPos(0)
		rows = appendRow(rows, lineNumber, record)
	}
	return rows, nil
}
