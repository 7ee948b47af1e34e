package exporter

import (
	"bytes"
	"encoding/json"
	"errors"
	"testing"
	"time"

	"github.com/xuri/excelize/v2"
)

func newSingleCellTable(value cell) table {
	return table{name: "Sheet", header: []string{"Value"}, listRows: func(emit func([]cell) error) error {
		return emit([]cell{value})
	}}
}

func TestCSVTextCannotRunAsAFormula(t *testing.T) {
	for text, expected := range map[string]string{
		"=1+1": "'=1+1", "+1": "'+1", "-1": "'-1", "@SUM(A1)": "'@SUM(A1)", " =1": "' =1", "\t=1": "'\t=1",
		"a;=1": "a;'=1", "a\n=1": "a\n'=1", `a;"=1"`: `a;'"=1"`, "TL-1": "TL-1", "a=b; c": "a=b; c", "": "",
	} {
		if actual := formatCSVCell(text); actual != expected {
			t.Errorf("formatCSVCell(%q) = %q, expected %q", text, actual, expected)
		}
	}
}

func TestCSVKeepsANegativeNumber(t *testing.T) {
	if actual := formatCSVCell(json.Number("-0.06")); actual != "-0.06" {
		t.Errorf("cell = %q, expected -0.06", actual)
	}
}

func TestCSVHeaderCannotRunAsAFormula(t *testing.T) {
	report := newSingleCellTable("")
	report.header = []string{"=1+1"}
	var content bytes.Buffer

	if err := writeCSV(&content, report); err != nil || !bytes.HasPrefix(content.Bytes(), []byte(byteOrderMark+"'=1+1")) {
		t.Errorf("content = %q, error = %v", content.String(), err)
	}
}

func TestXLSXCellsKeepTheirType(t *testing.T) {
	testCases := map[string]struct {
		value        cell
		expectedText string
		expectedType excelize.CellType
	}{
		"ID with leading zeros": {"00123", "00123", excelize.CellTypeInlineString},
		"formula-like text":     {"=1+1", "=1+1", excelize.CellTypeInlineString},
		"number":                {json.Number("21.52"), "21.52", excelize.CellTypeUnset},
		"local time": {
			time.Date(2026, time.June, 1, 8, 0, 0, 0, time.FixedZone("EDT", -4*3600)), "2026-06-01 08:00:00", excelize.CellTypeUnset,
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			var content bytes.Buffer
			if err := writeXLSX(&content, newSingleCellTable(testCase.value)); err != nil {
				t.Fatal(err)
			}
			workbook, err := excelize.OpenReader(&content)
			if err != nil {
				t.Fatal(err)
			}
			text, textErr := workbook.GetCellValue("Sheet", "A2")
			cellType, typeErr := workbook.GetCellType("Sheet", "A2")
			if err := errors.Join(textErr, typeErr); err != nil || text != testCase.expectedText || cellType != testCase.expectedType {
				t.Errorf("cell = %q of type %d, error = %v", text, cellType, err)
			}
		})
	}
}

func TestXLSXPastTheRowLimitWritesNothing(t *testing.T) {
	report := newSingleCellTable("")
	report.listRows = func(emit func([]cell) error) (err error) {
		for range MaxXLSXRowCount + 1 {
			err = emit([]cell{""})
		}
		return err
	}
	var content bytes.Buffer

	if err := writeXLSX(&content, report); !errors.Is(err, errTooManyRows) || content.Len() > 0 {
		t.Errorf("error = %v after %d bytes, expected errTooManyRows", err, content.Len())
	}
}
