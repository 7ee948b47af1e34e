package chain_test

import (
	"testing"

	"github.com/shopspring/decimal"

	"lodeline/internal/chain"
	"lodeline/internal/fixture"
	"lodeline/internal/model"
)

func acceptCaptures(p *fixture.Project, captures ...model.Capture) []*model.Transaction {
	transactions := make([]*model.Transaction, len(captures))
	for index, capture := range captures {
		transactions[index] = fixture.Accept(p.Configuration, capture)
	}
	return transactions
}

func replayCaptures(p *fixture.Project, unitID string, nowHour float64, captures ...model.Capture) (chain.State, []model.Finding) {
	state := chain.NewState(model.UnitKey{ProjectID: p.ID, UnitID: unitID})
	findings := state.Replay(acceptCaptures(p, captures...), chain.Configurations{1: p.Configuration}, fixture.AddHours(nowHour))
	return state, findings
}

func getOnlyFinding(t *testing.T, findings []model.Finding) model.Finding {
	t.Helper()
	if len(findings) != 1 {
		t.Fatalf("expected 1 finding, got %+v", findings)
	}
	return findings[0]
}

func parseDecimal(text string) *decimal.Decimal {
	return new(decimal.RequireFromString(text))
}

func TestAWeighingLeavesADispatchedUnitInTransit(t *testing.T) {
	p := fixture.NewProject()
	weigh := p.NewCapture(p.Weigh, "TL-1", fixture.AddHours(1), fixture.WithLocation(p.Yard), fixture.WithGross("21.5"))

	state, _ := replayCaptures(p, "TL-1", 2, p.NewCapture(p.LoadOut, "TL-1", fixture.AddHours(0), fixture.WithDestination(p.Landfill)), weigh)

	assertEqual(t, model.Unit{
		ID: "TL-1", ProjectID: p.ID, UnitTypeID: p.Truckload.ID, Status: fixture.StatusInTransit, StatusSince: &fixture.StartTime,
		LastLocationID: &p.Yard.ID, LastTxAt: new(fixture.AddHours(1)), LastTransactionID: &weigh.ID, LastTxTypeID: &p.Weigh.ID,
		DispatchedAt: &fixture.StartTime, OriginLocationID: &p.Pit.ID, DestinationLocationID: &p.Landfill.ID,
		DispatchedQuantity: parseDecimal("20"), DispatchDestinationID: &p.Landfill.ID,
	}, state.Unit)
}

func TestEachKindOfArrivalEndsTheTransit(t *testing.T) {
	p := fixture.NewProject()
	for _, txType := range []*model.TxType{p.Receive, p.Refuse, p.Dispose, p.Deposit} {
		t.Run(string(txType.Kind), func(t *testing.T) {
			state, _ := replayCaptures(p, "TL-1", 2,
				p.NewCapture(p.LoadOut, "TL-1", fixture.AddHours(0)), p.NewCapture(txType, "TL-1", fixture.AddHours(1)))

			assertEqual(t, nil, state.Unit.DispatchedAt)
		})
	}
}

func TestATransactionThatBreachesABlockRuleStillSetsTheStatus(t *testing.T) {
	p := fixture.NewProject()

	state, findings := replayCaptures(p, "TL-1", 1, p.NewCapture(p.Receive, "TL-1", fixture.StartTime))

	assertEqual(t, fixture.StatusReceived, state.Unit.Status)
	assertEqual(t, model.SeverityServerFlag, getOnlyFinding(t, findings).Severity)
}

func TestTheFirstTransactionDecidesTheUnitType(t *testing.T) {
	p := fixture.NewProject()
	weigh := p.NewCapture(p.Weigh, "TL-1", fixture.AddHours(1))
	weigh.UnitTypeID = p.Bin.ID

	state, _ := replayCaptures(p, "TL-1", 2, weigh, p.NewCapture(p.LoadOut, "TL-1", fixture.AddHours(0)))

	assertEqual(t, p.Truckload.ID, state.Unit.UnitTypeID)
}

func TestAFindingAboutAMovementNamesBothEnds(t *testing.T) {
	p := fixture.NewProject()

	_, findings := replayCaptures(p, "TL-1", 2,
		p.NewCapture(p.LoadOut, "TL-1", fixture.AddHours(0), fixture.WithDestination(p.Yard)),
		p.NewCapture(p.Receive, "TL-1", fixture.AddHours(1)))

	finding := getOnlyFinding(t, findings)
	assertEqual(t, []*model.ID{&p.Pit.ID, &p.Yard.ID}, []*model.ID{finding.OriginLocationID, finding.DestinationLocationID})
}

func TestAMissingPredecessorMakesAPriorStatusFindingWait72Hours(t *testing.T) {
	p := fixture.NewProject()
	loadOut := p.NewCapture(p.LoadOut, "TL-1", fixture.AddHours(0))

	_, findings := replayCaptures(p, "TL-1", 2, p.NewCapture(p.Receive, "TL-1", fixture.AddHours(1), fixture.WithPrevious(loadOut)))

	assertEqual(t, new(fixture.AddHours(73)), getOnlyFinding(t, findings).WaitingUntil)
}

func TestAMissingPredecessorDoesNotDelayAGeofenceFinding(t *testing.T) {
	p := fixture.NewProject()
	loadOut := p.NewCapture(p.LoadOut, "TL-1", fixture.AddHours(0))

	_, findings := replayCaptures(p, "TL-1", 2,
		p.NewCapture(p.Weigh, "TL-1", fixture.AddHours(1), fixture.WithPrevious(loadOut), fixture.WithDistantFix()))

	assertEqual(t, nil, getOnlyFinding(t, findings).WaitingUntil)
}

func TestFindingsOfOneKindAndDeviceShareAGroupOnlyWithinADay(t *testing.T) {
	p := fixture.NewProject()
	var captures []model.Capture
	for _, hour := range []float64{0, 1, 24} {
		captures = append(captures, p.NewCapture(p.Weigh, "TL-1", fixture.AddHours(hour), fixture.WithDistantFix()))
	}

	_, findings := replayCaptures(p, "TL-1", 24, captures...)

	assertEqual(t, []bool{true, false}, []bool{findings[0].GroupKey == findings[1].GroupKey, findings[0].GroupKey == findings[2].GroupKey})
}

func TestAStockpileBalanceConvertsKilograms(t *testing.T) {
	p := fixture.NewProject()

	state, _ := replayCaptures(p, "SP-1", 3,
		p.NewCapture(p.Deposit, "TL-1", fixture.AddHours(0)),
		p.NewCapture(p.Deposit, "BIN-1", fixture.AddHours(1), fixture.WithGross("750.5")),
		p.NewCapture(p.Withdraw, "TL-2", fixture.AddHours(2), fixture.WithGross("5")))

	assertEqual(t, parseDecimal("15.7505"), state.Unit.Balance)
}

func TestAnOverdrawnStockpileStopsAtZeroAndFlagsTheExcess(t *testing.T) {
	p := fixture.NewProject()

	state, findings := replayCaptures(p, "SP-1", 3,
		p.NewCapture(p.Deposit, "TL-1", fixture.AddHours(0)),
		p.NewCapture(p.Withdraw, "TL-2", fixture.AddHours(1), fixture.WithGross("26")),
		p.NewCapture(p.Deposit, "TL-3", fixture.AddHours(2), fixture.WithGross("4")))

	assertEqual(t, parseDecimal("4"), state.Unit.Balance)
	assertEqual(t, model.Measurement{StockpileUnitID: "SP-1", ExcessQuantity: parseDecimal("6"), QuantityUnit: model.Tonnes},
		getOnlyFinding(t, findings).Measurement)
}

func TestMergingAStockpileIntoAnotherLowersItsBalance(t *testing.T) {
	p := fixture.NewProject()

	state, _ := replayCaptures(p, "SP-1", 2,
		p.NewCapture(p.Deposit, "TL-1", fixture.AddHours(0)),
		p.NewCapture(p.Deposit, "SP-1", fixture.AddHours(1), fixture.WithStockpile("SP-2"), fixture.WithGross("8")))

	assertEqual(t, parseDecimal("12"), state.Unit.Balance)
}

func TestListMovementsPairsEachDispatchWithItsFirstArrival(t *testing.T) {
	p := fixture.NewProject()
	var captures []model.Capture
	for hour, txType := range []*model.TxType{p.Receive, p.LoadOut, p.Weigh, p.Refuse, p.Receive, p.Dispose, p.LoadOut} {
		captures = append(captures, p.NewCapture(txType, "BIN-1", fixture.AddHours(float64(hour))))
	}
	ordered := acceptCaptures(p, captures...)
	ordered[3].IsVoided = true

	movements := chain.ListMovements("BIN-1", ordered)

	assertEqual(t, []chain.Movement{{Dispatch: ordered[1], Arrival: ordered[4]}, {Dispatch: ordered[6]}}, movements)
}
