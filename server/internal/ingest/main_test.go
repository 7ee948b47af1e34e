package ingest_test

import (
	"encoding/json"
	"errors"
	"slices"
	"testing"

	"github.com/google/go-cmp/cmp"
	"github.com/google/go-cmp/cmp/cmpopts"

	"lodeline/internal/fixture"
	"lodeline/internal/ingesttest"
	"lodeline/internal/model"
	"lodeline/internal/testdb"
)

func TestMain(m *testing.M) {
	testdb.Run(m)
}

// harness adds unscoped reads of the stored rows to a tenant.
type harness struct {
	*ingesttest.Tenant
	t *testing.T
}

func newHarness(t *testing.T, edits ...func(*fixture.Project)) harness {
	t.Helper()
	return harness{Tenant: ingesttest.NewTenant(t, edits...), t: t}
}

// selectRows runs a query whose first parameter is the tenant. It ignores columns that T lacks.
func selectRows[T any](h harness, query string, args ...any) []T {
	h.t.Helper()
	var rows []T
	if err := testdb.Connect(h.t).Unsafe().Select(&rows, query, append([]any{h.TenantID}, args...)...); err != nil {
		h.t.Fatal(err)
	}
	return rows
}

func (h harness) getUnit(unitID string) model.Unit {
	h.t.Helper()
	return getOnly(h.t, selectRows[model.Unit](h, "SELECT * FROM units WHERE tenant_id = ? AND id = ?", unitID))
}

func (h harness) listTransactions() []*model.Transaction {
	h.t.Helper()
	return selectRows[*model.Transaction](h, "SELECT * FROM transactions WHERE tenant_id = ? ORDER BY effective_at")
}

func (h harness) listAnomalies() []model.Anomaly {
	h.t.Helper()
	return selectRows[model.Anomaly](h, "SELECT * FROM anomalies WHERE tenant_id = ? ORDER BY kind, occurred_at")
}

func (h harness) listUnclearedAnomalies() []model.Anomaly {
	h.t.Helper()
	return slices.DeleteFunc(h.listAnomalies(), func(anomaly model.Anomaly) bool { return anomaly.IsCleared })
}

func (h harness) listHistory(anomalyID model.ID) []model.AnomalyAction {
	h.t.Helper()
	return selectRows[model.AnomalyAction](h,
		"SELECT action FROM anomaly_events WHERE tenant_id = ? AND anomaly_id = ? ORDER BY created_at, id", anomalyID)
}

func (h harness) listRejections() []model.RejectedTransaction {
	h.t.Helper()
	return selectRows[model.RejectedTransaction](h, "SELECT * FROM rejected_transactions WHERE tenant_id = ?")
}

// assertKinds compares the kinds of the uncleared anomalies, in alphabetical order.
func (h harness) assertKinds(expected ...model.Kind) {
	h.t.Helper()
	var kinds []model.Kind
	for _, anomaly := range h.listUnclearedAnomalies() {
		kinds = append(kinds, anomaly.Kind)
	}
	assertEqual(h.t, expected, kinds)
}

// amendGross replaces the gross weight, as the capture's author.
func (h harness) amendGross(capture model.Capture, gross string) error {
	return h.correctAsAuthor(buildAmendment(capture, model.Values{"gross": json.Number(gross)}))
}

func (h harness) voidTransaction(capture model.Capture) {
	h.t.Helper()
	_, err := h.Ingest.Correct(h.t.Context(), h.CreateScope(model.RoleSupervisor), model.Correction{
		ID: model.NewID(), TransactionID: capture.ID, Kind: model.CorrectionVoid, Reason: "Wrong truck",
	})
	assertNoError(h.t, err)
}

func getOnly[T any](t *testing.T, elements []T) T {
	t.Helper()
	if len(elements) != 1 {
		t.Fatalf("expected 1 element, got %d: %+v", len(elements), elements)
	}
	return elements[0]
}

func assertEqual[T any](t *testing.T, expected, actual T) {
	t.Helper()
	if difference := cmp.Diff(expected, actual, cmpopts.EquateEmpty()); difference != "" {
		t.Errorf("mismatch (-expected +actual):\n%s", difference)
	}
}

func assertNoError(t *testing.T, err error) {
	t.Helper()
	if err != nil {
		t.Fatal(err)
	}
}

func assertCode(t *testing.T, expectedCode string, err error) {
	t.Helper()
	if cause, _ := errors.AsType[*model.Error](err); cause == nil || cause.Code != expectedCode {
		t.Errorf("expected error code %s, got %#v", expectedCode, err)
	}
}
