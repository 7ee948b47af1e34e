package ingest_test

import (
	"encoding/json"
	"fmt"
	"sync"
	"testing"
	"time"

	"lodeline/internal/fixture"
	"lodeline/internal/ingest"
	"lodeline/internal/ingesttest"
	"lodeline/internal/model"
)

// rejectOriginal has a valid Load out rejected, then restores the device's access a minute later.
func (h harness) rejectOriginal() (original model.Capture, rejectionID model.ID) {
	h.t.Helper()
	rejection := h.rejectLoadOut()
	assertNoError(h.t, json.Unmarshal(rejection.Payload, &original))
	h.Operator.Device.RevokedAt = nil
	h.SetNow(h.GetNow().Add(time.Minute))
	return original, rejection.ID
}

// buildEdit changes the unit and the type, so that only the original's ID links the two.
func (h harness) buildEdit(original model.Capture, unitID string) model.Capture {
	edit := h.NewCapture(h.Weigh, unitID, original.CapturedAt.Time)
	edit.OriginalTransactionID = &original.ID
	return edit
}

func (h harness) resubmitRejection(id model.ID) error {
	return h.Ingest.Resubmit(h.t.Context(), h.CreateScope(model.RoleAdmin), id)
}

func (h harness) listRejectionCodes(status model.RejectionStatus) []string {
	h.t.Helper()
	page, err := h.Store.ListRejections(h.t.Context(), h.CreateScope(model.RoleAdmin), status, "")
	assertNoError(h.t, err)
	var codes []string
	for _, rejection := range page.Items {
		codes = append(codes, rejection.Code)
	}
	return codes
}

func TestAnEditOfAResubmittedTransactionIsRejectedAndAwaitsReview(t *testing.T) {
	h := newHarness(t)
	original, rejectionID := h.rejectOriginal()
	assertNoError(t, h.resubmitRejection(rejectionID))

	h.Submit(h.Operator, nil, h.buildEdit(original, "TL-2"))

	assertEqual(t, original.ID, getOnly(t, h.listTransactions()).ID)
	assertEqual(t, []string{ingest.CodeAlreadyRecorded}, h.listRejectionCodes(model.RejectionPending))
}

func TestAnOriginalCannotBeResubmittedAfterItsEdit(t *testing.T) {
	h := newHarness(t)
	original, rejectionID := h.rejectOriginal()
	edit := h.buildEdit(original, "TL-2")
	h.Post(edit)

	err := h.resubmitRejection(rejectionID)

	assertCode(t, ingest.CodeAlreadyRecorded, err)
	assertEqual(t, edit.ID, getOnly(t, h.listTransactions()).ID)
}

func TestABatchWithTwoEditsOfOneOriginalStoresTheFirst(t *testing.T) {
	h := newHarness(t)
	original := h.buildLoadOut()

	results := h.Submit(h.Operator, nil, h.buildEdit(original, "TL-2"), h.buildEdit(original, "TL-3"))

	assertCode(t, ingest.CodeAlreadyRecorded, results[1].Rejection)
	assertEqual(t, "TL-2", getOnly(t, h.listTransactions()).UnitID)
}

func TestARepeatedEditSucceeds(t *testing.T) {
	h := newHarness(t)
	edit := h.buildEdit(h.buildLoadOut(), "TL-2")
	h.Post(edit)

	results := h.Submit(h.Operator, nil, edit)

	assertEqual(t, nil, results[0].Rejection)
}

func TestAnEditByAnotherUserDoesNotBlockTheOriginal(t *testing.T) {
	h := newHarness(t)
	original := h.buildLoadOut()
	h.Submit(h.CreatePrincipal(model.RoleOperator), nil, h.buildEdit(original, "TL-2"))

	h.Post(original)

	assertEqual(t, 2, len(h.listTransactions()))
}

func TestAResubmissionThatRacesWithEditsStoresOneVersion(t *testing.T) {
	const editCount = 8
	h := newHarness(t)
	original, rejectionID := h.rejectOriginal()
	admin := h.CreateScope(model.RoleAdmin)

	var group sync.WaitGroup
	group.Go(func() {
		if err := h.Ingest.Resubmit(t.Context(), admin, rejectionID); err != nil {
			assertCode(t, ingest.CodeAlreadyRecorded, err)
		}
	})
	for index := range editCount {
		edit := h.buildEdit(original, fmt.Sprintf("TL-10%d", index))
		// A batch bypasses the commit queue, so each request has its own database transaction.
		payloads := ingesttest.Encode(t, edit, edit)
		group.Go(func() {
			if _, err := h.Ingest.Submit(t.Context(), h.Operator, nil, payloads); err != nil {
				t.Error(err)
			}
		})
	}
	group.Wait()

	assertEqual(t, 1, len(h.listTransactions()))
}

func TestAnAcceptedRetrySupersedesItsRejection(t *testing.T) {
	h := newHarness(t)
	original, _ := h.rejectOriginal()

	h.Post(original)

	assertEqual(t, nil, h.listRejectionCodes(model.RejectionPending))
	assertEqual(t, []string{ingest.CodeDeviceRevoked}, h.listRejectionCodes(model.RejectionSuperseded))
}

func TestAnAcceptedEditSupersedesAllEarlierVersions(t *testing.T) {
	h := newHarness(t)
	original, _ := h.rejectOriginal()
	malformedEdit := h.buildEdit(original, "TL-2")
	malformedEdit.Values = nil
	h.Submit(h.Operator, nil, malformedEdit)
	h.SetNow(h.GetNow().Add(time.Minute))

	h.Post(h.buildEdit(original, "TL-3"))

	pendingCount, err := h.Store.CountPendingRejections(t.Context(), h.CreateScope(model.RoleAdmin))
	assertNoError(t, err)
	assertEqual(t, 0, pendingCount)
}

func TestResubmittingAnOriginalLeavesItsRejectedEditPending(t *testing.T) {
	h := newHarness(t)
	original, rejectionID := h.rejectOriginal()
	invalidEdit := h.buildLoadOut(fixture.WithGross("-1"))
	invalidEdit.OriginalTransactionID = &original.ID
	h.Submit(h.Operator, nil, invalidEdit)

	assertNoError(t, h.resubmitRejection(rejectionID))

	assertEqual(t, 1, len(h.listRejectionCodes(model.RejectionPending)))
}
