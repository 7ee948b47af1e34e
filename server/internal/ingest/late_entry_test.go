package ingest_test

import (
	"errors"
	"testing"

	"lodeline/internal/fixture"
	"lodeline/internal/ingest"
	"lodeline/internal/model"
	"lodeline/internal/rules"
)

func (h harness) buildPaperTicket(options ...fixture.Option) model.Capture {
	capture := h.buildLoadOut(options...)
	capture.Lat, capture.Lng, capture.GPSAccuracyM = nil, nil, nil
	return capture
}

func (h harness) submitLateEntry(capture model.Capture) error {
	return h.Ingest.SubmitLateEntry(h.t.Context(), h.CreateScope(model.RoleSupervisor), capture)
}

func TestALateEntryCompletesTheChainAtItsRealTimeWithoutAGPSAnomaly(t *testing.T) {
	h := newHarness(t)
	h.Post(h.NewCapture(h.Receive, "TL-1", fixture.AddHours(1)))

	assertNoError(t, h.submitLateEntry(h.buildPaperTicket()))

	entry := h.listTransactions()[0]
	assertEqual(t, []any{true, fixture.StartTime}, []any{entry.IsLateEntry, entry.EffectiveAt})
	h.assertKinds()
}

func TestALateEntryThatIsSentTwiceCountsOnce(t *testing.T) {
	h := newHarness(t)
	ticket, supervisor := h.buildPaperTicket(), h.CreateScope(model.RoleSupervisor)

	assertNoError(t, errors.Join(
		h.Ingest.SubmitLateEntry(t.Context(), supervisor, ticket), h.Ingest.SubmitLateEntry(t.Context(), supervisor, ticket)))

	getOnly(t, h.listTransactions())
}

func TestAnInvalidLateEntryIsReturnedAndNotKeptAsRejected(t *testing.T) {
	h := newHarness(t)

	assertCode(t, rules.CodeInvalidValue, h.submitLateEntry(h.buildPaperTicket(fixture.WithGross("-1"))))

	assertEqual(t, nil, h.listRejections())
}

func TestALateEntryCannotLieInTheFuture(t *testing.T) {
	h := newHarness(t)

	assertCode(t, ingest.CodeInvalidTime, h.submitLateEntry(h.NewCapture(h.LoadOut, "TL-1", fixture.AddHours(13))))
}

func TestALateEntryNeedsASupervisorOfItsLocation(t *testing.T) {
	h := newHarness(t)
	for _, scope := range []model.Scope{h.CreateScope(model.RoleOperator), h.CreateScope(model.RoleSupervisor, h.Landfill)} {
		assertCode(t, ingest.CodeCorrectionForbidden, h.Ingest.SubmitLateEntry(t.Context(), scope, h.buildPaperTicket()))
	}
}

func TestAProjectWithoutCorrectionsRefusesLateEntries(t *testing.T) {
	h := newHarness(t, disableCorrections)

	assertCode(t, ingest.CodeCorrectionsDisabled, h.submitLateEntry(h.buildPaperTicket()))
}
