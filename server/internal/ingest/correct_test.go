package ingest_test

import (
	"encoding/json"
	"errors"
	"strconv"
	"sync"
	"testing"

	"lodeline/internal/fixture"
	"lodeline/internal/ingest"
	"lodeline/internal/model"
	"lodeline/internal/rules"
	"lodeline/internal/testdb"
)

func (h harness) postLoadOut(options ...fixture.Option) model.Capture {
	h.t.Helper()
	capture := h.buildLoadOut(options...)
	h.Post(capture)
	return capture
}

func buildAmendment(capture model.Capture, values model.Values) model.Correction {
	return model.Correction{ID: model.NewID(), TransactionID: capture.ID, Kind: model.CorrectionAmend, Values: values, Reason: "Misread"}
}

func (h harness) correctAsAuthor(correction model.Correction) error {
	_, err := h.Ingest.Correct(h.t.Context(), h.Operator.User.Scope(), correction)
	return err
}

func (h harness) countCorrections() int {
	return len(selectRows[model.ID](h, "SELECT id FROM corrections WHERE tenant_id = ?"))
}

func TestAmendingDerivesAnomaliesAndTotalsAgain(t *testing.T) {
	h := newHarness(t)
	loadOut := h.postLoadOut(fixture.WithGross("200"))
	h.Post(h.NewCapture(h.Receive, "TL-1", fixture.AddHours(1)))
	h.assertKinds(model.KindMaxQuantityDifference, model.KindMaxValue)

	assertNoError(t, h.amendGross(loadOut, "20"))

	h.assertKinds()
	h.assertConsistent()
}

func TestTheOriginalValuesSurviveSeveralAmendments(t *testing.T) {
	h := newHarness(t)
	loadOut := h.postLoadOut()

	assertNoError(t, errors.Join(h.amendGross(loadOut, "21"), h.amendGross(loadOut, "22")))

	stored := getOnly(t, h.listTransactions())
	assertEqual(t, []any{json.Number("20"), json.Number("22")}, []any{stored.OriginalValues["gross"], stored.Values["gross"]})
}

func TestARetryOfACorrectedTransactionDoesNotUndoTheCorrection(t *testing.T) {
	h := newHarness(t)
	loadOut := h.postLoadOut()
	assertNoError(t, h.amendGross(loadOut, "21"))

	h.Post(loadOut)

	assertEqual(t, "21", getOnly(t, h.listTransactions()).Quantity.String())
}

func TestVoidingTheOnlyTransactionMakesItsUnitNewAgain(t *testing.T) {
	h := newHarness(t)

	h.voidTransaction(h.postLoadOut(fixture.WithDistantFix()))

	assertEqual(t, model.Unit{ID: "TL-1", ProjectID: h.ID, UnitTypeID: h.Truckload.ID, Status: model.StatusNew}, h.getUnit("TL-1"))
	h.assertConsistent()
}

func TestVoidingAMergeOverdrawsTheStockpile(t *testing.T) {
	h := newHarness(t)
	deposit := h.NewCapture(h.Deposit, "TL-1", fixture.StartTime)
	h.Post(deposit, h.NewCapture(h.Withdraw, "TL-2", fixture.AddHours(1)))

	h.voidTransaction(deposit)

	h.assertKinds(model.KindStockpileOverdrawn)
}

func TestAVoidedTransactionCannotBeAmended(t *testing.T) {
	h := newHarness(t)
	loadOut := h.postLoadOut()
	h.voidTransaction(loadOut)

	assertCode(t, ingest.CodeTransactionVoided, h.amendGross(loadOut, "21"))
}

func TestRepeatingACorrectionAppendsItOnce(t *testing.T) {
	h := newHarness(t)
	correction := buildAmendment(h.postLoadOut(), model.Values{"gross": json.Number("21.50")})

	assertNoError(t, errors.Join(h.correctAsAuthor(correction), h.correctAsAuthor(correction)))

	assertEqual(t, 1, h.countCorrections())
}

func TestACorrectionIDCannotBeReusedForOtherContent(t *testing.T) {
	h := newHarness(t)
	correction := buildAmendment(h.postLoadOut(), model.Values{"gross": json.Number("21")})
	assertNoError(t, h.correctAsAuthor(correction))

	correction.Kind = model.CorrectionVoid

	assertCode(t, ingest.CodeIDConflict, h.correctAsAuthor(correction))
}

func TestConcurrentAmendmentsKeepTheTotalsExact(t *testing.T) {
	h := newHarness(t)
	loadOut := h.postLoadOut()
	var clients sync.WaitGroup

	for number := range 8 {
		clients.Go(func() {
			if err := h.amendGross(loadOut, strconv.Itoa(47+number)); err != nil {
				t.Error(err)
			}
		})
	}
	clients.Wait()

	assertEqual(t, 8, h.countCorrections())
	h.assertConsistent()
}

func TestAnAmendmentKeepsASignatureThatItOmits(t *testing.T) {
	h := newHarness(t)
	signature := fixture.NewSignature("Luc Roy")

	assertNoError(t, h.amendGross(h.postLoadOut(fixture.WithValue("signature", signature)), "21"))

	assertEqual(t, any(signature), getOnly(t, h.listTransactions()).Values["signature"])
}

func TestInvalidCorrectionsAreRefused(t *testing.T) {
	h := newHarness(t)
	loadOut := h.postLoadOut(fixture.WithValue("signature", fixture.NewSignature("Luc Roy")))
	for name, testCase := range map[string]struct {
		edit         func(*model.Correction)
		expectedCode string
	}{
		"blank reason":      {func(c *model.Correction) { c.Reason = " " }, ingest.CodeReasonRequired},
		"unknown kind":      {func(c *model.Correction) { c.Kind = "delete" }, ingest.CodeInvalidCorrection},
		"no values":         {func(c *model.Correction) { c.Values = nil }, ingest.CodeInvalidCorrection},
		"unchanged values":  {func(c *model.Correction) { c.Values["gross"] = json.Number("20.0") }, ingest.CodeInvalidCorrection},
		"another signature": {func(c *model.Correction) { c.Values["signature"] = fixture.NewSignature("Ana Roy") }, ingest.CodeInvalidCorrection},
		"negative net":      {func(c *model.Correction) { c.Values["tare"] = json.Number("30") }, rules.CodeNegativeQuantity},
	} {
		t.Run(name, func(t *testing.T) {
			correction := buildAmendment(loadOut, model.Values{"gross": json.Number("21")})
			testCase.edit(&correction)

			assertCode(t, testCase.expectedCode, h.correctAsAuthor(correction))
		})
	}
}

func TestTheAuthorCanCorrectUntilLocalMidnight(t *testing.T) {
	h := newHarness(t)
	loadOut := h.postLoadOut()

	h.SetNow(fixture.AddHours(15.99))
	assertNoError(t, h.amendGross(loadOut, "21"))
	h.SetNow(fixture.AddHours(16))
	assertCode(t, ingest.CodeCorrectionForbidden, h.amendGross(loadOut, "22"))
}

func TestOtherMembersCannotCorrect(t *testing.T) {
	h := newHarness(t)
	correction := buildAmendment(h.postLoadOut(), model.Values{"gross": json.Number("21")})
	for name, scope := range map[string]model.Scope{
		"another operator":                 h.CreateScope(model.RoleOperator),
		"a supervisor of another location": h.CreateScope(model.RoleSupervisor, h.Landfill),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := h.Ingest.Correct(t.Context(), scope, correction)

			assertCode(t, ingest.CodeCorrectionForbidden, err)
		})
	}
}

func TestATransactionOutsideTheUsersProjectsIsNotFound(t *testing.T) {
	h := newHarness(t)
	outsider := testdb.CreateUser(t, h.TenantID, model.RoleAdmin)

	_, err := h.Ingest.Correct(t.Context(), outsider.Scope(), buildAmendment(h.postLoadOut(), model.Values{}))

	assertEqual(t, true, errors.Is(err, model.ErrNotFound))
}

func disableCorrections(p *fixture.Project) {
	p.Configuration.Project.AllowCorrections = false
}

func TestAProjectWithoutCorrectionsRefusesThem(t *testing.T) {
	h := newHarness(t, disableCorrections)

	assertCode(t, ingest.CodeCorrectionsDisabled, h.amendGross(h.postLoadOut(), "21"))
}
