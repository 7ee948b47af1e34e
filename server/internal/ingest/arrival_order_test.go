package ingest_test

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"sync"
	"testing"

	"lodeline/internal/fixture"
	"lodeline/internal/ingesttest"
	"lodeline/internal/model"
)

func listPermutations(indexes []int) [][]int {
	if len(indexes) <= 1 {
		return [][]int{indexes}
	}
	var permutations [][]int
	for position, first := range indexes {
		for _, rest := range listPermutations(slices.Delete(slices.Clone(indexes), position, position+1)) {
			permutations = append(permutations, append([]int{first}, rest...))
		}
	}
	return permutations
}

// buildTrip returns Load out, Receive, Weigh and Dispose, an hour apart, each naming its predecessor.
func (h harness) buildTrip(unitID string, startHour float64) []model.Capture {
	var trip []model.Capture
	for index, txType := range []*model.TxType{h.LoadOut, h.Receive, h.Weigh, h.Dispose} {
		capture := h.NewCapture(txType, unitID, fixture.AddHours(startHour+float64(index)))
		if index > 0 {
			capture.PreviousTransactionID = &trip[index-1].ID
		}
		trip = append(trip, capture)
	}
	return trip
}

func TestAll24ArrivalOrdersGiveTheSameResult(t *testing.T) {
	permutations := listPermutations([]int{0, 1, 2, 3})
	assertEqual(t, 24, len(permutations))
	for _, order := range permutations {
		t.Run(fmt.Sprint(order), func(t *testing.T) {
			h := newHarness(t)
			h.SetNow(fixture.AddHours(48))
			trip := h.buildTrip("TL-1", 0)

			for _, index := range order {
				h.Post(trip[index])
				h.FlagOverdueUnits()
			}

			assertEqual(t, fixture.StatusDisposed, h.getUnit("TL-1").Status)
			h.assertKinds()
			h.assertConsistent()
		})
	}
}

func TestLoadOutThatArrivesNineDaysLateClearsTheAnomalyOfItsReceive(t *testing.T) {
	h := newHarness(t)
	trip := h.buildTrip("TL-1", 0)
	opened := getOnly(t, h.Post(trip[1])[0].Anomalies)
	assertEqual(t, model.AnomalyOpen, opened.Status)

	h.SetNow(fixture.AddHours(9 * 24))
	h.Post(trip[0])

	anomaly := getOnly(t, h.listAnomalies())
	assertEqual(t, model.AnomalyResolved, anomaly.Status)
	assertEqual(t, []model.AnomalyAction{model.ActionOpened, model.ActionCleared}, h.listHistory(opened.ID))
	assertEqual(t, fixture.StatusReceived, h.getUnit("TL-1").Status)
}

// buildShuffledTraffic returns trips over several days, with breaches, bins and a shared stockpile.
func (h harness) buildShuffledTraffic(unitCount int) []model.Capture {
	random := rand.New(rand.NewPCG(1, 2))
	var captures []model.Capture
	for number := range unitCount {
		unitID, startHour := fmt.Sprintf("%s-%d", []string{"TL", "TL", "BIN"}[number%3], number), -random.Float64()*72
		trip := h.buildTrip(unitID, startHour)
		fixture.WithGross(fmt.Sprintf("%.3f", 16+random.Float64()*8))(&trip[1])
		switch number % 5 {
		case 0:
			trip = trip[1:]
		case 1:
			trip = trip[:1]
		case 2:
			trip[3] = h.NewCapture(h.Deposit, unitID, fixture.AddHours(startHour+3))
		case 3:
			trip = append(trip, h.NewCapture(h.Withdraw, unitID, fixture.AddHours(startHour-1)))
		}
		captures = append(captures, trip...)
	}
	random.Shuffle(len(captures), func(a, b int) { captures[a], captures[b] = captures[b], captures[a] })
	return captures
}

// postConcurrently sends each request twice, from 16 clients.
func (h harness) postConcurrently(requests [][]model.Capture) {
	queue := make(chan []model.Capture, 2*len(requests))
	for _, request := range requests {
		queue <- request
		queue <- request
	}
	close(queue)
	var clients sync.WaitGroup
	for range 16 {
		clients.Go(func() {
			for request := range queue {
				if _, err := h.Ingest.Submit(h.t.Context(), h.Operator, nil, ingesttest.Encode(h.t, request...)); err != nil {
					h.t.Error(err)
				}
			}
		})
	}
	clients.Wait()
}

func TestSixteenConcurrentClientsLeaveEveryUnitEqualToAReplay(t *testing.T) {
	for _, requestSize := range []int{1, 2, 7} {
		t.Run(fmt.Sprintf("%d per request", requestSize), func(t *testing.T) {
			h := newHarness(t)
			captures := h.buildShuffledTraffic(60)

			h.postConcurrently(slices.Collect(slices.Chunk(captures, requestSize)))

			assertEqual(t, len(captures), len(h.listTransactions()))
			h.assertConsistent()
		})
	}
}

func TestRollupsEqualARecountAfterOutOfOrderArrivals(t *testing.T) {
	h := newHarness(t)

	for _, capture := range h.buildShuffledTraffic(30) {
		h.Post(capture)
	}

	h.assertRollupsEqualRecount()
}

func TestPublishingAnotherTimeZoneRebuildsTheRollups(t *testing.T) {
	h := newHarness(t)
	h.Post(h.buildShuffledTraffic(30)...)

	h.Configuration.Project.TimeZone = "Australia/Perth"
	h.Publish()

	h.assertRollupsEqualRecount()
}

func TestRollupsStayExactWhenTheTimeZoneChangesDuringIngest(t *testing.T) {
	h := newHarness(t)
	requests := slices.Collect(slices.Chunk(h.buildShuffledTraffic(40), 2))
	var clients sync.WaitGroup

	clients.Go(func() { h.postConcurrently(requests) })
	// A failed Publish ends the test, which must not happen while the clients can still report.
	defer clients.Wait()
	for _, zone := range []string{"Australia/Perth", "UTC", "Pacific/Honolulu"} {
		h.Configuration.Project.TimeZone = zone
		h.Publish()
	}
	clients.Wait()

	h.assertRollupsEqualRecount()
}
