package ingest_test

import (
	"encoding/json"
	"errors"
	"strings"
	"testing"

	"lodeline/internal/fixture"
	"lodeline/internal/ingest"
	"lodeline/internal/ingesttest"
	"lodeline/internal/model"
	"lodeline/internal/rules"
	"lodeline/internal/testdb"
)

// rejectLoadOut posts a valid Load out from a revoked device and returns the stored rejection.
func (h harness) rejectLoadOut() model.RejectedTransaction {
	h.t.Helper()
	h.Operator.Device.RevokedAt = new(h.GetNow())
	h.assertRejected(ingest.CodeDeviceRevoked, h.Operator, h.buildLoadOut())
	return getOnly(h.t, h.listRejections())
}

func TestDeactivationAcceptsEarlierCapturesAndKeepsLaterOnesAsRejected(t *testing.T) {
	h := newHarness(t)
	h.Operator.User.DeactivatedAt = new(fixture.AddHours(2))

	h.Submit(h.Operator, nil, h.NewCapture(h.LoadOut, "TL-1", fixture.AddHours(1)), h.NewCapture(h.LoadOut, "TL-2", fixture.AddHours(3)))

	assertEqual(t, "TL-1", getOnly(t, h.listTransactions()).UnitID)
	h.assertKinds(model.KindReceivedAfterDeactivation)
	rejection := getOnly(t, h.listRejections())
	assertEqual(t, []string{"TL-2", ingest.CodeUserDeactivated}, []string{rejection.UnitID, rejection.Code})
}

func TestARejectedPayloadIsKeptOnceWithItsReason(t *testing.T) {
	h := newHarness(t)
	capture := h.buildLoadOut(fixture.WithGross("-1"))

	h.Submit(h.Operator, nil, capture)
	h.Submit(h.Operator, nil, capture)

	rejection := getOnly(t, h.listRejections())
	assertEqual(t, string(ingesttest.Encode(t, capture)[0]), string(rejection.Payload))
	assertEqual(t, "Gross weight must be at least 0.", rejection.Reason)
}

func TestARejectedTransactionCreatesNoUnit(t *testing.T) {
	h := newHarness(t)

	h.rejectLoadOut()

	assertEqual(t, nil, selectRows[string](h, "SELECT id FROM units WHERE tenant_id = ?"))
}

func TestAMalformedItemOfABatchFailsAlone(t *testing.T) {
	for _, malformed := range []string{`null`, `[]`, `"text"`, `{"id":7}`, `{"lat":1e999}`, "{\"unitId\":\"\xff\",\"capturedAt\":\"\xfe\"}"} {
		t.Run(malformed, func(t *testing.T) {
			h := newHarness(t)
			payloads := append(ingesttest.Encode(t, h.buildLoadOut()), json.RawMessage(malformed))

			results, err := h.Ingest.Submit(t.Context(), h.Operator, nil, payloads)

			assertNoError(t, err)
			assertEqual(t, nil, results[0].Rejection)
			assertCode(t, rules.CodeMalformed, results[1].Rejection)
			assertEqual(t, malformed, string(getOnly(t, h.listRejections()).Payload))
		})
	}
}

func TestAMalformedPayloadKeepsItsReadableIdentifiers(t *testing.T) {
	h := newHarness(t)
	payload := `{"capturedAt":"yesterday","id":"abc","unitId":"tl-9","projectId":"` + h.ID.String() + `"}`

	results, err := h.Ingest.Submit(t.Context(), h.Operator, nil, []json.RawMessage{[]byte(payload)})

	assertNoError(t, err)
	rejection := getOnly(t, h.listRejections())
	assertEqual(t, []any{"abc", "TL-9", &h.ID}, []any{results[0].ID, rejection.UnitID, rejection.ProjectID})
}

func TestAMalformedPayloadIsAnsweredWithTheMemberAtFault(t *testing.T) {
	h := newHarness(t)

	results, err := h.Ingest.Submit(t.Context(), h.Operator, nil, []json.RawMessage{[]byte(`{"unitId":"TL-1","batchId":"7"}`)})

	assertNoError(t, err)
	assertEqual(t, `The transaction is malformed: batchId has the wrong type or format: "7".`, results[0].Rejection.Reason)
}

func TestAnOversizedPayloadIsRejectedAndKeptUpToTheLimit(t *testing.T) {
	h := newHarness(t)
	// Each quotation mark doubles in size inside an SQL statement.
	payload := strings.Repeat(`"`, 8*ingest.MaxPayloadBytes)

	results, err := h.Ingest.Submit(t.Context(), h.Operator, nil, []json.RawMessage{[]byte(payload)})

	assertNoError(t, err)
	assertEqual(t, "The transaction is malformed: it is larger than 1 MB.", results[0].Rejection.Reason)
	assertEqual(t, ingest.MaxPayloadBytes, len(getOnly(t, h.listRejections()).Payload))
}

func TestAPayloadWithTooManyValuesIsRejectedAndKept(t *testing.T) {
	h := newHarness(t)
	payload := `{"values":{"junk":[` + strings.Repeat(`{},`, 20_000) + `{}]}}`

	results, err := h.Ingest.Submit(t.Context(), h.Operator, nil, []json.RawMessage{[]byte(payload)})

	assertNoError(t, err)
	assertEqual(t, "The transaction is malformed: it holds too many values.", results[0].Rejection.Reason)
	assertEqual(t, payload, string(getOnly(t, h.listRejections()).Payload))
}

func TestResubmittingStoresTheTransactionUnderItsAuthorAndTimeOfReceipt(t *testing.T) {
	h := newHarness(t)
	rejection := h.rejectLoadOut()
	h.SetNow(fixture.AddHours(20))

	assertNoError(t, h.Ingest.Resubmit(t.Context(), h.CreateScope(model.RoleAdmin), rejection.ID))

	transaction := getOnly(t, h.listTransactions())
	assertEqual(t, []any{h.Operator.User.ID, rejection.ReceivedAt}, []any{transaction.UserID, transaction.ReceivedAt})
	assertEqual(t, model.RejectionResubmitted, getOnly(t, h.listRejections()).Status)
}

func TestResubmittingAPayloadThatIsStillInvalidLeavesItPending(t *testing.T) {
	h := newHarness(t)
	h.Submit(h.Operator, nil, h.buildLoadOut(fixture.WithGross("-1")))

	err := h.Ingest.Resubmit(t.Context(), h.CreateScope(model.RoleAdmin), getOnly(t, h.listRejections()).ID)

	assertCode(t, rules.CodeInvalidValue, err)
	assertEqual(t, model.RejectionPending, getOnly(t, h.listRejections()).Status)
}

func TestADismissedPayloadCannotBeResubmitted(t *testing.T) {
	h := newHarness(t)
	rejection, admin := h.rejectLoadOut(), h.CreateScope(model.RoleAdmin)
	assertNoError(t, h.Ingest.Dismiss(t.Context(), admin, rejection.ID))

	err := h.Ingest.Resubmit(t.Context(), admin, rejection.ID)

	assertCode(t, ingest.CodeAlreadyReviewed, err)
	assertEqual(t, nil, h.listTransactions())
}

func TestASupervisorCannotReviewARejectedPayload(t *testing.T) {
	h := newHarness(t)

	err := h.Ingest.Dismiss(t.Context(), h.CreateScope(model.RoleSupervisor), h.rejectLoadOut().ID)

	assertEqual(t, true, errors.Is(err, model.ErrForbidden))
}

func TestAnAdministratorOfAnotherProjectFindsNoRejectedPayload(t *testing.T) {
	h := newHarness(t)
	outsider := testdb.CreateUser(t, h.TenantID, model.RoleAdmin, model.Membership{ProjectID: model.NewID(), HasAllLocations: true})

	err := h.Ingest.Resubmit(t.Context(), outsider.Scope(), h.rejectLoadOut().ID)

	assertEqual(t, true, errors.Is(err, model.ErrNotFound))
}
