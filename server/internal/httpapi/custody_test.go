package httpapi_test

import (
	"net/http"
	"testing"

	"lodeline/internal/apitest"
	"lodeline/internal/fixture"
	"lodeline/internal/model"
)

func postCorrection(author session, capture model.Capture, body map[string]any) apitest.Response {
	return author.Post("/transactions/"+capture.ID.String()+"/corrections", body)
}

func newAmendment(gross float64) map[string]any {
	return map[string]any{"id": model.NewID(), "kind": "amend", "values": map[string]any{"gross": gross}, "reason": "Typing mistake"}
}

func TestCorrectionReturnsTheNewValuesWithTheOriginalAndItsAuthor(t *testing.T) {
	h := newRecordsHarness(t)
	loadOut := h.postCapture(h.LoadOut, "TL-1", 0, fixture.WithGross("12.6"))

	corrected := apitest.Decode[model.TransactionDetail](postCorrection(h.supervisor, loadOut, newAmendment(21.6)))

	expectEqual(t, "quantity", corrected.Quantity.String(), "21.6")
	expectEqual(t, "original values", corrected.OriginalValues, loadOut.Values)
	expectEqual(t, "author", corrected.Corrections[0].UserName, h.supervisor.user.DisplayName)
}

func TestRepeatedCorrectionIsAppendedOnce(t *testing.T) {
	h := newRecordsHarness(t)
	loadOut, amendment := h.postCapture(h.LoadOut, "TL-1", 0), newAmendment(21.6)
	postCorrection(h.supervisor, loadOut, amendment).ExpectStatus(http.StatusOK)

	corrected := apitest.Decode[model.TransactionDetail](postCorrection(h.supervisor, loadOut, amendment))

	expectEqual(t, "correction count", len(corrected.Corrections), 1)
}

func TestAnotherOperatorCannotCorrect(t *testing.T) {
	h := newRecordsHarness(t)
	loadOut := h.postCapture(h.LoadOut, "TL-1", 0)

	postCorrection(h.signInAt(model.RoleOperator), loadOut, newAmendment(1)).ExpectError(http.StatusForbidden, "correctionForbidden")
}

func TestAuthorWhoLostTheLocationGetsTheResultOfTheirCorrection(t *testing.T) {
	h := newRecordsHarness(t)
	h.operator = h.signInAt(model.RoleOperator, h.Yard)
	loadOut := h.postCapture(h.LoadOut, "TL-1", 0)

	postCorrection(h.operator, loadOut, newAmendment(21.6)).ExpectStatus(http.StatusOK)
}

func TestVoidedTransactionStaysInTheChain(t *testing.T) {
	h := newRecordsHarness(t)
	loadOut := h.postCapture(h.LoadOut, "TL-1", 0)
	postCorrection(h.operator, loadOut, map[string]any{"id": model.NewID(), "kind": "void", "reason": "Wrong truck"}).ExpectStatus(http.StatusOK)

	chain := apitest.Decode[model.Chain](h.operator.Get("/units/TL-1/chain"))

	expectEqual(t, "reason", chain.Transactions[0].Corrections[0].Reason, "Wrong truck")
}

func TestOriginsOfADrawnLoadAreThoseOfItsStockpile(t *testing.T) {
	h := newRecordsHarness(t)
	h.postCapture(h.LoadOut, "TL-1", 0, fixture.WithGross("30"))
	h.postCapture(h.Deposit, "TL-1", 1, fixture.WithGross("30"))
	h.postCapture(h.LoadOut, "TL-2", 0, fixture.WithGross("10"), fixture.WithLocation(h.SecondPit))
	h.postCapture(h.Deposit, "TL-2", 1, fixture.WithGross("10"))
	h.postCapture(h.Withdraw, "TL-3", 2)

	percentByLocation := map[model.ID]string{}
	for _, origin := range apitest.Decode[model.Provenance](h.operator.Get("/units/TL-3/origins")).Origins {
		percentByLocation[*origin.LocationID] = origin.Percent.String()
	}

	expectEqual(t, "origins", percentByLocation, map[model.ID]string{h.Pit.ID: "75", h.SecondPit.ID: "25"})
}
