package exporter_test

import (
	"bytes"
	"compress/zlib"
	"encoding/json"
	"errors"
	"image"
	"image/png"
	"io"
	"strings"
	"testing"

	"golang.org/x/text/encoding/unicode"

	"lodeline/internal/apitest"
	"lodeline/internal/exporter"
	"lodeline/internal/fixture"
	"lodeline/internal/model"
	"lodeline/internal/photos"
)

// expectPDFText searches the compressed streams of a PDF, where fpdf writes text as UTF-16.
func expectPDFText(t *testing.T, document []byte, expectedTexts ...string) {
	t.Helper()
	var streams bytes.Buffer
	for section := range bytes.SplitSeq(document, []byte("stream\n")) {
		if reader, err := zlib.NewReader(bytes.NewReader(section)); err == nil {
			_, _ = io.Copy(&streams, reader)
		}
	}
	for _, text := range expectedTexts {
		encoded, err := unicode.UTF16(unicode.BigEndian, unicode.IgnoreBOM).NewEncoder().String(text)
		if err != nil || !strings.Contains(streams.String(), encoded) {
			t.Errorf("the document lacks %q", text)
		}
	}
}

func (e *exportTest) exportCustody(unitID string) []byte {
	e.t.Helper()
	return e.readFile(e.exporter.ExportCustody(e.t.Context(), e.scope, unitID))
}

func (e *exportTest) exportLabels(firstID string, labelCount int) (exporter.File, error) {
	request := exporter.LabelRequest{ProjectID: e.ID, FirstID: firstID, LabelCount: labelCount, PaperSize: "A4"}
	return e.exporter.ExportLabels(e.t.Context(), e.scope, request)
}

func TestCustodyDocumentListsValuesSignersAndAnomalies(t *testing.T) {
	e := newExportTest(t)
	e.postCapture(e.LoadOut, "TL-1", 0, fixture.WithValue("plate", "L52 4107"), fixture.WithDistantFix())
	e.postCapture(e.Receive, "TL-1", 1, fixture.WithValue("signature", fixture.NewSignature("Hélène Côté")))

	expectPDFText(t, e.exportCustody("TL-1"), "1. Load out", "L52 4107", "2.0 km from the site", "2. Receive", "Hélène Côté")
}

func TestCustodyDocumentShowsWhatACorrectionChanged(t *testing.T) {
	e := newExportTest(t)
	e.correctCapture(e.postCapture(e.Weigh, "TL-1", 0), model.Values{"gross": json.Number("21.5")})

	expectPDFText(t, e.exportCustody("TL-1"), "Gross weight changed from 20 to 21.5", "Misread ticket")
}

// postPhoto records a Load out of TL-1 with one photo.
func (e *exportTest) postPhoto(content []byte) {
	e.t.Helper()
	upload := photos.Upload{ID: model.NewID(), TransactionID: model.NewID(), Content: bytes.Clone(content)}
	if err := e.photos.Save(e.t.Context(), e.Operator.User, upload); err != nil {
		e.t.Fatal(err)
	}
	e.postCapture(e.LoadOut, "TL-1", 0, fixture.WithPhotos(upload.ID))
}

func TestCustodyDocumentEmbedsPhotos(t *testing.T) {
	e := newExportTest(t)
	content := apitest.GenerateJPEG(64, 48)
	e.postPhoto(content)

	if !bytes.Contains(e.exportCustody("TL-1"), content) {
		t.Error("the document lacks the photo")
	}
}

func TestCustodyDocumentEmbedsA16BitPNG(t *testing.T) {
	e := newExportTest(t)
	var content bytes.Buffer
	if err := png.Encode(&content, image.NewNRGBA64(image.Rect(0, 0, 3200, 48))); err != nil {
		t.Fatal(err)
	}
	e.postPhoto(content.Bytes())

	if !bytes.Contains(e.exportCustody("TL-1"), []byte("/Width 1600\n/Height 24")) {
		t.Error("the document lacks the scaled photo")
	}
}

func TestCustodyDocumentKeepsTheUnitOfABalanceWhenTheTypeChanges(t *testing.T) {
	e := newExportTest(t)
	e.postCapture(e.Deposit, "TL-1", 0, fixture.WithGross("12"))
	e.postCapture(e.Deposit, "TL-2", 1, fixture.WithGross("19"))
	e.Stockpile.QuantityUnit = model.Kilograms
	e.Publish()

	expectPDFText(t, e.exportCustody("SP-1"), "31 t")
}

func TestCustodyDocumentSaysWhenItLeavesOutAnomaliesOfOtherLocations(t *testing.T) {
	e := newExportTest(t)
	e.postCapture(e.LoadOut, "TL-1", 0)
	e.scope = e.CreateScope(model.RoleSupervisor, e.Pit)

	expectPDFText(t, e.exportCustody("TL-1"), "This copy lists only those at the locations")
}

func TestCustodyFileNameHasNoPathSeparator(t *testing.T) {
	e := newExportTest(t)
	e.Bin.IDPattern = `B/\d+`
	e.Publish()
	e.postCapture(e.Weigh, "B/7", 0)

	file, err := e.exporter.ExportCustody(t.Context(), e.scope, "B/7")

	if err != nil || file.Name != "custody-B_7.pdf" {
		t.Errorf("name = %q, error = %v, expected custody-B_7.pdf", file.Name, err)
	}
}

func TestCustodyDocumentMarksCharactersThatTheFontLacks(t *testing.T) {
	e := newExportTest(t)
	e.postCapture(e.Weigh, "TL-1", 0, fixture.WithValue("plate", "truck\u202F🚚"))

	expectPDFText(t, e.exportCustody("TL-1"), "truck ?")
}

func TestCustodyDocumentFollowsChainAccess(t *testing.T) {
	e := newExportTest(t)
	e.postCapture(e.LoadOut, "TL-1", 0)

	_, err := e.exporter.ExportCustody(t.Context(), e.CreateScope(model.RoleSupervisor, e.Yard), "TL-1")

	if !errors.Is(err, model.ErrNotFound) {
		t.Errorf("error = %v, expected ErrNotFound", err)
	}
}

func TestLabelsCountUpAndKeepLeadingZeros(t *testing.T) {
	e := newExportTest(t)

	expectPDFText(t, e.readFile(e.exportLabels(" tl-00099", 12)), "TL-00099", "TL-00100", "TL-00110")
}

func TestLabelRangeIsRefusedWithItsCause(t *testing.T) {
	e := newExportTest(t)
	e.postCapture(e.Weigh, "TL-12", 0)
	testCases := map[string]struct {
		firstID      string
		labelCount   int
		expectedText string
	}{
		"ID in use":             {"TL-10", 5, "TL-12 is already in use"},
		"no matching unit type": {"XX-1", 5, "XX-1 fits no unit type"},
		"IDs that phones build": {"TL-3-0001", 5, "New ID"},
		"no number":             {"TL-", 5, "needs a number"},
		"too many labels":       {"TL-20", exporter.MaxLabelCount + 1, "2,000"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := e.exportLabels(testCase.firstID, testCase.labelCount)
			expectReason(t, err, testCase.expectedText)
		})
	}
}
