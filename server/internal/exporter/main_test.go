package exporter_test

import (
	"bytes"
	"encoding/csv"
	"errors"
	"slices"
	"strings"
	"testing"

	"lodeline/internal/exporter"
	"lodeline/internal/fixture"
	"lodeline/internal/ingesttest"
	"lodeline/internal/model"
	"lodeline/internal/photos"
	"lodeline/internal/testdb"
)

func TestMain(m *testing.M) {
	testdb.Run(m)
}

// firstDay is the local date of fixture.StartTime.
var firstDay = model.NewRecentDateRange(fixture.StartTime, 1)

type exportTest struct {
	*ingesttest.Tenant
	t        *testing.T
	photos   *photos.Service
	exporter *exporter.Service
	// scope is a supervisor's, with all locations.
	scope model.Scope
}

func newExportTest(t *testing.T) *exportTest {
	t.Helper()
	tenant := ingesttest.NewTenant(t)
	photoService, err := photos.NewService(tenant.Store, t.TempDir(), make([]byte, 32), tenant.GetNow)
	if err != nil {
		t.Fatal(err)
	}
	return &exportTest{
		Tenant: tenant, t: t, photos: photoService, scope: tenant.CreateScope(model.RoleSupervisor),
		exporter: exporter.NewService(tenant.Store, tenant.Projects, photoService, tenant.GetNow),
	}
}

// postCapture ingests one capture, the given number of hours after fixture.StartTime.
func (e *exportTest) postCapture(txType *model.TxType, unitID string, hours float64, options ...fixture.Option) model.Capture {
	e.t.Helper()
	capture := e.NewCapture(txType, unitID, fixture.AddHours(hours), options...)
	e.Post(capture)
	return capture
}

// correctCapture amends capture with values, or voids it if they are nil.
func (e *exportTest) correctCapture(capture model.Capture, values model.Values) model.Correction {
	e.t.Helper()
	correction := model.Correction{ID: model.NewID(), TransactionID: capture.ID, Kind: model.CorrectionAmend, Values: values, Reason: "Misread ticket"}
	if values == nil {
		correction.Kind = model.CorrectionVoid
	}
	if _, err := e.Ingest.Correct(e.t.Context(), e.scope, correction); err != nil {
		e.t.Fatal(err)
	}
	return correction
}

func (e *exportTest) readFile(file exporter.File, err error) []byte {
	e.t.Helper()
	var content bytes.Buffer
	if err == nil {
		err = file.Write(&content)
	}
	if err != nil {
		e.t.Fatal(err)
	}
	return content.Bytes()
}

func (e *exportTest) exportTransactions(format exporter.Format) []byte {
	e.t.Helper()
	return e.readFile(e.exporter.ExportTransactions(e.t.Context(), e.scope, exporter.Request{Dates: &firstDay, Format: format}))
}

// expectColumn compares one column of a CSV file, below its header.
func (e *exportTest) expectColumn(content []byte, title string, expected ...string) {
	e.t.Helper()
	records, err := csv.NewReader(bytes.NewReader(bytes.TrimPrefix(content, []byte("\uFEFF")))).ReadAll()
	if err != nil {
		e.t.Fatal(err)
	}
	index := slices.Index(records[0], title)
	if index < 0 {
		e.t.Fatalf("header %q has no column %q", records[0], title)
	}
	var actual []string
	for _, record := range records[1:] {
		actual = append(actual, record[index])
	}
	if !slices.Equal(actual, expected) {
		e.t.Errorf("column %q = %q, expected %q", title, actual, expected)
	}
}

func expectReason(t *testing.T, err error, expectedText string) {
	t.Helper()
	if !errors.Is(err, model.ErrInvalid) || !strings.Contains(err.Error(), expectedText) {
		t.Errorf("error = %v, expected invalid input that mentions %q", err, expectedText)
	}
}
