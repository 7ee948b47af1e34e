package exporter

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/xuri/excelize/v2"

	"lodeline/internal/display"
	"lodeline/internal/model"
)

// MaxXLSXRowCount is the most rows that a workbook holds below its header.
const MaxXLSXRowCount = 100_000

const xlsxColumnWidth = 20

var errTooManyRows = model.NewInvalidError("tooManyRows",
	"An Excel file holds at most %s rows. Download CSV, which has no limit, or choose fewer days.",
	display.FormatCount(MaxXLSXRowCount))

// sheetWriter appends rows to the only sheet of a workbook. Strings are stored as text cells,
// which a spreadsheet neither evaluates nor converts to numbers.
type sheetWriter struct {
	stream      *excelize.StreamWriter
	timeStyleID int
	rowCount    int
}

func writeXLSX(output io.Writer, report table) error {
	workbook := excelize.NewFile()
	defer func() { _ = workbook.Close() }()

	sheet, err := newSheetWriter(workbook, report)
	if err != nil {
		return fmt.Errorf("create sheet %q: %w", report.name, err)
	}
	if err := report.listRows(sheet.appendRow); err != nil {
		return err
	}
	if err := sheet.stream.Flush(); err != nil {
		return fmt.Errorf("finish sheet %q: %w", report.name, err)
	}
	return workbook.Write(output)
}

func newSheetWriter(workbook *excelize.File, report table) (*sheetWriter, error) {
	renameErr := workbook.SetSheetName(workbook.GetSheetName(0), report.name)
	headerStyleID, headerErr := workbook.NewStyle(&excelize.Style{Font: &excelize.Font{Bold: true}})
	timeStyleID, timeErr := workbook.NewStyle(&excelize.Style{CustomNumFmt: new("yyyy-mm-dd hh:mm:ss")})
	stream, streamErr := workbook.NewStreamWriter(report.name)
	if err := errors.Join(renameErr, headerErr, timeErr, streamErr); err != nil {
		return nil, err
	}

	header := make([]cell, len(report.header))
	for index, title := range report.header {
		header[index] = excelize.Cell{StyleID: headerStyleID, Value: title}
	}
	return &sheetWriter{stream: stream, timeStyleID: timeStyleID}, errors.Join(
		stream.SetColWidth(1, len(header), xlsxColumnWidth),
		stream.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}),
		stream.SetRow("A1", header),
	)
}

func (w *sheetWriter) appendRow(row []cell) error {
	if w.rowCount++; w.rowCount > MaxXLSXRowCount {
		return errTooManyRows
	}
	values := make([]any, len(row))
	for index, value := range row {
		switch value := value.(type) {
		case json.Number:
			// A number has at most 15 significant digits, which float64 keeps.
			number, err := value.Float64()
			if err != nil {
				return fmt.Errorf("convert number %q: %w", value, err)
			}
			values[index] = number
		case time.Time:
			values[index] = excelize.Cell{StyleID: w.timeStyleID, Value: value}
		case string:
			if value != "" {
				values[index] = value
			}
		}
	}
	return w.stream.SetRow(fmt.Sprintf("A%d", w.rowCount+1), values)
}
