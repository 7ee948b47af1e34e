package ingest_test

import (
	"errors"
	"fmt"
	"math/rand/v2"
	"testing"

	"github.com/shopspring/decimal"

	"lodeline/internal/fixture"
	"lodeline/internal/model"
)

// buildCustodyScenario takes 31 t from Pit and 19 t from SecondPit through SP-1, and a lot of
// 20 t to Landfill, where it arrives short. Each capture names its predecessor, as it does after
// an offline hand-over. The first merge has a typing mistake: 3.1 for 31.
func (h harness) buildCustodyScenario() (captures []model.Capture, mistypedMerge model.Capture) {
	record := func(txType *model.TxType, unitID, gross string, options ...fixture.Option) model.Capture {
		capture := h.NewCapture(txType, unitID, fixture.AddHours(float64(len(captures))), append(options, fixture.WithGross(gross))...)
		if count := len(captures); count > 0 && captures[count-1].UnitID == unitID {
			capture.PreviousTransactionID = new(captures[count-1].ID)
		}
		captures = append(captures, capture)
		return capture
	}
	record(h.LoadOut, "TL-1", "31", fixture.WithDestination(h.Yard))
	record(h.Receive, "TL-1", "31", fixture.WithLocation(h.Yard))
	mistypedMerge = record(h.Deposit, "TL-1", "3.1")
	record(h.LoadOut, "TL-2", "19", fixture.WithLocation(h.SecondPit), fixture.WithDestination(h.Yard))
	record(h.Receive, "TL-2", "19", fixture.WithLocation(h.Yard))
	record(h.Deposit, "TL-2", "19")
	record(h.Withdraw, "TL-3", "20")
	record(h.LoadOut, "TL-3", "20", fixture.WithLocation(h.Yard), fixture.WithDestination(h.Landfill))
	record(h.Receive, "TL-3", "17")
	record(h.Dispose, "TL-3", "17")
	return captures, mistypedMerge
}

func (h harness) traceProvenance(unitID string) model.Provenance {
	h.t.Helper()
	provenance, err := h.Ingest.TraceProvenance(h.t.Context(), h.TenantID, model.UnitKey{ProjectID: h.ID, UnitID: unitID})
	assertNoError(h.t, err)
	return provenance
}

func TestLoadsFromTwoPitsThroughAStockpileAreTracedInAnyArrivalOrder(t *testing.T) {
	parse := decimal.RequireFromString
	for seed := range uint64(20) {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			h := newHarness(t)
			captures, mistypedMerge := h.buildCustodyScenario()

			for _, index := range rand.New(rand.NewPCG(seed, 0)).Perm(len(captures)) {
				h.Post(captures[index])
				if captures[index].ID == mistypedMerge.ID {
					assertNoError(t, h.amendGross(mistypedMerge, "31"))
				}
			}

			assertEqual(t, new(parse("30")), h.traceProvenance("SP-1").Balance)
			assertEqual(t, []model.Origin{
				{LocationID: &h.Pit.ID, Quantity: parse("12.4"), Percent: parse("62")},
				{LocationID: &h.SecondPit.ID, Quantity: parse("7.6"), Percent: parse("38")},
			}, h.traceProvenance("TL-3").Origins)
			assertEqual(t, []model.Destination{
				{UnitID: "SP-1", LocationID: h.Yard.ID, Status: model.StatusNew, Quantity: parse("18.6")},
				{UnitID: "TL-3", LocationID: h.Landfill.ID, Status: fixture.StatusDisposed, Quantity: parse("12.4")},
			}, h.traceProvenance("TL-1").Destinations)
			h.assertKinds(model.KindMaxQuantityDifference)
			h.assertConsistent()
		})
	}
}

func TestAnUnknownUnitHasNoProvenance(t *testing.T) {
	h := newHarness(t)

	_, err := h.Ingest.TraceProvenance(t.Context(), h.TenantID, model.UnitKey{ProjectID: h.ID, UnitID: "TL-1"})

	assertEqual(t, true, errors.Is(err, model.ErrNotFound))
}
