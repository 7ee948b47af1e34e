package chain_test

import (
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"slices"
	"testing"
	"time"

	"pgregory.net/rapid"

	"lodeline/internal/chain"
	"lodeline/internal/fixture"
	"lodeline/internal/model"
)

// drawChain returns transactions of unitID with nearly increasing times, some voided, and
// references that may be absent, missing, backward, forward or cyclic.
func drawChain(t *rapid.T, p *fixture.Project, unitID string) []*model.Transaction {
	ids := make([]model.ID, rapid.IntRange(1, 10).Draw(t, "length")+1)
	for index := range ids {
		ids[index] = model.DeriveID(model.ID{}, fmt.Sprint(index))
	}
	var transactions []*model.Transaction
	hour := 0
	for index, id := range ids[:len(ids)-1] {
		txType := rapid.SampledFrom(p.Configuration.TxTypes).Draw(t, "txType")
		hour += rapid.SampledFrom([]int{1, 1, 1, 30, 0, -3}).Draw(t, "hourStep")
		capture := p.NewCapture(&txType, unitID, fixture.AddHours(float64(hour)),
			fixture.WithGross(rapid.SampledFrom([]string{"20", "12.5", "60"}).Draw(t, "gross")))
		capture.ID = id
		if txType.Kind.UsesStockpile() && unitID == "SP-1" {
			capture.UnitID, capture.UnitTypeID = "TL-1", p.Truckload.ID
		}
		capture.PreviousTransactionID = rapid.SampledFrom([]*model.ID{
			nil, &ids[max(0, index-1)], &ids[max(0, index-1)], &ids[rapid.IntRange(0, len(ids)-1).Draw(t, "reference")],
		}).Draw(t, "previous")
		transaction := fixture.Accept(p.Configuration, capture)
		transaction.IsVoided = rapid.IntRange(0, 9).Draw(t, "voidRoll") == 9
		transactions = append(transactions, transaction)
	}
	return transactions
}

func indexFindings(findings []model.Finding) map[model.ID]model.Finding {
	findingByID := map[model.ID]model.Finding{}
	for _, finding := range findings {
		findingByID[finding.ID] = finding
	}
	return findingByID
}

func TestResumingFromAStoredCheckpointEqualsAReplayOfTheWholeChain(t *testing.T) {
	p := fixture.NewProject()
	configurations := chain.Configurations{1: p.Configuration}
	rapid.Check(t, func(t *rapid.T) {
		key := model.UnitKey{ProjectID: p.ID, UnitID: rapid.SampledFrom([]string{"TL-1", "SP-1"}).Draw(t, "unitID")}
		transactions := drawChain(t, p, key.UnitID)
		state, findingByID, now := chain.NewState(key), map[model.ID]model.Finding{}, fixture.StartTime

		for index := range transactions {
			now = now.Add(rapid.SampledFrom([]time.Duration{0, time.Hour, 40 * time.Hour}).Draw(t, "delay"))
			whole := chain.NewState(key)
			expectedByID := indexFindings(whole.Replay(transactions[:index+1], configurations, now))
			if added := transactions[index : index+1]; state.CanResume(added) {
				for _, findingID := range state.ListRevisableFindingIDs() {
					delete(findingByID, findingID)
				}
				maps.Copy(findingByID, indexFindings(state.Replay(added, configurations, now)))
				assertEqual(t, whole, state)
				assertEqual(t, expectedByID, findingByID)
			}
			state, findingByID = reloadState(t, whole), expectedByID
		}
	})
}

func reloadState(t *rapid.T, state chain.State) chain.State {
	encoded, err := json.Marshal(state.Checkpoint)
	reloaded := chain.State{Unit: state.Unit}
	if err := errors.Join(err, json.Unmarshal(encoded, &reloaded.Checkpoint)); err != nil {
		t.Fatal(err)
	}
	return reloaded
}

func TestOrderDoesNotDependOnTheOrderOfItsInput(t *testing.T) {
	p := fixture.NewProject()
	rapid.Check(t, func(t *rapid.T) {
		transactions := drawChain(t, p, "TL-1")
		shuffled := rapid.Permutation(transactions).Draw(t, "shuffled")

		ordered := chain.Order("TL-1", shuffled)

		if len(ordered) != len(transactions) || !slices.Equal(ordered, chain.Order("TL-1", transactions)) {
			t.Fatal("the two orders differ")
		}
	})
}

func TestTheNextTransactionOfAChainResumesTheReplay(t *testing.T) {
	p := fixture.NewProject()
	loadOut := p.NewCapture(p.LoadOut, "TL-1", fixture.AddHours(0))
	receive := p.NewCapture(p.Receive, "TL-1", fixture.AddHours(1), fixture.WithPrevious(loadOut))

	state, _ := replayCaptures(p, "TL-1", 1, loadOut)

	assertEqual(t, true, state.CanResume(acceptCaptures(p, receive)))
}
