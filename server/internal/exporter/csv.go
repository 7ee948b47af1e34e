package exporter

import (
	"bufio"
	"encoding/csv"
	"encoding/json"
	"io"
	"regexp"
	"strings"
	"time"
)

// Without a byte order mark, Excel reads the file in a legacy encoding.
const byteOrderMark = "\uFEFF"

// formulaStart also matches after a semicolon, tab or line break: a spreadsheet set to another
// separator starts a cell there.
var formulaStart = regexp.MustCompile(`(^|[;\t\r\n])([\s"]*[=+\-@])`)

func writeCSV(output io.Writer, report table) error {
	buffer := bufio.NewWriterSize(output, outputBufferBytes)
	_, _ = buffer.WriteString(byteOrderMark)
	writer := csv.NewWriter(buffer)
	writer.UseCRLF = true

	record := make([]string, len(report.header))
	for index, title := range report.header {
		record[index] = escapeFormula(title)
	}
	if err := writer.Write(record); err != nil {
		return err
	}
	err := report.listRows(func(row []cell) error {
		for index, value := range row {
			record[index] = formatCSVCell(value)
		}
		return writer.Write(record)
	})
	if err != nil {
		return err
	}
	writer.Flush()
	return writer.Error()
}

func formatCSVCell(value cell) string {
	switch value := value.(type) {
	case json.Number:
		return value.String()
	case time.Time:
		return value.Format(time.DateTime)
	default:
		return escapeFormula(value.(string))
	}
}

// escapeFormula puts an apostrophe before whatever a spreadsheet could evaluate.
func escapeFormula(text string) string {
	// Nearly all text is ruled out here, at a tenth of the cost of the expression.
	if text == "" || (!strings.ContainsAny(text[:1], "=+-@\" \f") && !strings.ContainsAny(text, ";\t\r\n")) {
		return text
	}
	return formulaStart.ReplaceAllString(text, "$1'$2")
}
