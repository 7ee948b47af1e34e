package exporter

import (
	"context"
	"encoding/json"
	"io"
	"strconv"
	"time"

	"github.com/shopspring/decimal"

	"lodeline/internal/display"
	"lodeline/internal/model"
)

// A cell is a string, a json.Number or a time.Time in its display zone. An empty cell is "".
type cell = any

// table is a report of any length. The row passed to emit is valid only during the call.
type table struct {
	name     string
	header   []string
	listRows func(emit func(row []cell) error) error
}

func (s *Service) newTableFile(ctx context.Context, baseName string, format Format, report table) (File, error) {
	write, isTableFormat := map[Format]func(io.Writer, table) error{FormatCSV: writeCSV, FormatXLSX: writeXLSX}[format]
	if !isTableFormat {
		return File{}, newFormatError(format)
	}
	return s.newFile(ctx, baseName, format, func(output io.Writer) error { return write(output, report) }), nil
}

func newDecimalCell(number *decimal.Decimal) cell {
	if number == nil {
		return ""
	}
	return json.Number(number.String())
}

func newFloatCell(number *float64) cell {
	if number == nil {
		return ""
	}
	return json.Number(strconv.FormatFloat(*number, 'f', -1, 64))
}

func newTimeCell(instant time.Time, zone *time.Location) cell {
	return instant.In(zone).Truncate(time.Second)
}

func newFlagCell(isSet bool) cell {
	if isSet {
		return "Yes"
	}
	return ""
}

func newValueCell(values model.Values, key string) cell {
	switch value := values[key].(type) {
	case json.Number, string:
		return value
	default:
		return display.FormatValue(values, key)
	}
}
