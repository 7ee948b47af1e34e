package store_test

import (
	"encoding/json"
	"errors"
	"fmt"
	"testing"

	"github.com/google/go-cmp/cmp"

	"lodeline/internal/fixture"
	"lodeline/internal/ingesttest"
	"lodeline/internal/model"
)

// streamedRowCount is more than the scanner can hold in its batches.
const streamedRowCount = 600

func TestEachStreamedTransactionKeepsItsOwnValues(t *testing.T) {
	tenant := ingesttest.NewTenant(t)
	var captures []model.Capture
	var expected []string
	for number := range streamedRowCount {
		gross := fmt.Sprint(number + 1)
		captures = append(captures, tenant.NewCapture(tenant.Weigh, "TL-"+gross, fixture.AddHours(float64(number)/100), fixture.WithGross(gross)))
		expected = append(expected, "TL-"+gross+" "+gross+" "+gross)
	}
	tenant.Post(captures...)

	var transactions []*model.Transaction
	err := tenant.Store.StreamTransactions(t.Context(), tenant.CreateScope(model.RoleSupervisor),
		model.TransactionFilter{ProjectID: tenant.ID}, func(transaction *model.Transaction) error {
			transactions = append(transactions, transaction)
			return nil
		})
	if err != nil {
		t.Fatal(err)
	}

	var actual []string
	for _, transaction := range transactions {
		actual = append(actual, fmt.Sprintf("%s %s %s", transaction.UnitID, transaction.Values["gross"].(json.Number), transaction.Quantity))
	}
	if diff := cmp.Diff(expected, actual); diff != "" {
		t.Error(diff)
	}
}

func TestStreamTransactionsStopsAtTheFirstErrorOfVisit(t *testing.T) {
	tenant := ingesttest.NewTenant(t)
	postLoadOuts(tenant, streamedRowCount)
	visitErr, visitCount := errors.New("broken pipe"), 0

	err := tenant.Store.StreamTransactions(t.Context(), tenant.CreateScope(model.RoleSupervisor),
		model.TransactionFilter{ProjectID: tenant.ID}, func(*model.Transaction) error {
			visitCount++
			return visitErr
		})

	if !errors.Is(err, visitErr) || visitCount != 1 {
		t.Errorf("error = %v after %d visits, expected %v after 1", err, visitCount, visitErr)
	}
}
