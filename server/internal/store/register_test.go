package store_test

import (
	"slices"
	"testing"

	"github.com/google/go-cmp/cmp"

	"lodeline/internal/fixture"
	"lodeline/internal/ingesttest"
	"lodeline/internal/model"
	"lodeline/internal/store"
)

func listRegisterUnitIDs(t *testing.T, tenant *ingesttest.Tenant, scope model.Scope, filter model.TransactionFilter) (unitIDs []string) {
	t.Helper()
	filter.ProjectID = tenant.ID
	for _, transaction := range collectPages(t, func(cursor string) (model.Page[model.TransactionDetail], error) {
		return tenant.Store.ListTransactions(t.Context(), scope, filter, cursor)
	}) {
		unitIDs = append(unitIDs, transaction.UnitID)
	}
	return unitIDs
}

func TestRegisterFilters(t *testing.T) {
	tenant := ingesttest.NewTenant(t)
	tenant.Post(
		tenant.NewCapture(tenant.LoadOut, "TL-1", fixture.AddHours(1), fixture.WithValue("plate", "L52 4107")),
		tenant.NewCapture(tenant.Weigh, "TL-2", fixture.AddHours(2), fixture.WithValue("plate", "Dépôt 100%")),
		tenant.NewCapture(tenant.Deposit, "TL-3", fixture.AddHours(3)),
	)
	scope := tenant.CreateScope(model.RoleSupervisor)
	cases := map[string]struct {
		filter   model.TransactionFilter
		expected []string
	}{
		"none, newest first":         {model.TransactionFilter{}, []string{"TL-3", "TL-2", "TL-1"}},
		"start in, end out":          {model.TransactionFilter{Start: fixture.AddHours(2), End: fixture.AddHours(3)}, []string{"TL-2"}},
		"location":                   {model.TransactionFilter{LocationID: &tenant.Pit.ID}, []string{"TL-1"}},
		"type":                       {model.TransactionFilter{TxTypeID: &tenant.Weigh.ID}, []string{"TL-2"}},
		"part of a value, any case":  {model.TransactionFilter{Query: "l52 41"}, []string{"TL-1"}},
		"value without its accents":  {model.TransactionFilter{Query: "depot"}, []string{"TL-2"}},
		"wildcard taken literally":   {model.TransactionFilter{Query: "%"}, []string{"TL-2"}},
		"unit ID in lower case":      {model.TransactionFilter{Query: "tl-1"}, []string{"TL-1"}},
		"stockpile ID":               {model.TransactionFilter{Query: "sp-1"}, []string{"TL-3"}},
		"field key, which is hidden": {model.TransactionFilter{Query: "plate"}, nil},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			if diff := cmp.Diff(testCase.expected, listRegisterUnitIDs(t, tenant, scope, testCase.filter)); diff != "" {
				t.Error(diff)
			}
		})
	}
}

func TestRegisterPagesThroughTransactionsWithOneTime(t *testing.T) {
	tenant := ingesttest.NewTenant(t)
	expected := postLoadOuts(tenant, 2*store.PageSize+1)

	actual := listRegisterUnitIDs(t, tenant, tenant.CreateScope(model.RoleSupervisor), model.TransactionFilter{})

	if diff := cmp.Diff(expected, slices.Sorted(slices.Values(actual))); diff != "" {
		t.Error(diff)
	}
}

func TestStreamTransactionsVisitsTheScopesLocationsOldestFirst(t *testing.T) {
	tenant := ingesttest.NewTenant(t)
	tenant.Post(
		tenant.NewCapture(tenant.Weigh, "TL-1", fixture.AddHours(3)),
		tenant.NewCapture(tenant.LoadOut, "TL-2", fixture.AddHours(2)),
		tenant.NewCapture(tenant.Weigh, "TL-3", fixture.AddHours(1)),
	)

	var unitIDs []string
	err := tenant.Store.StreamTransactions(t.Context(), tenant.CreateScope(model.RoleSupervisor, tenant.Landfill),
		model.TransactionFilter{ProjectID: tenant.ID}, func(transaction *model.Transaction) error {
			unitIDs = append(unitIDs, transaction.UnitID)
			return nil
		})

	if err != nil || !slices.Equal(unitIDs, []string{"TL-3", "TL-1"}) {
		t.Errorf("unit IDs = %v, error = %v, expected TL-3 and TL-1", unitIDs, err)
	}
}

func TestMembershipWithoutLocationsListsNoTransaction(t *testing.T) {
	tenant := ingesttest.NewTenant(t)
	postLoadOuts(tenant, 1)
	scope := model.Scope{TenantID: tenant.TenantID, Memberships: []model.Membership{{ProjectID: tenant.ID}}}

	if unitIDs := listRegisterUnitIDs(t, tenant, scope, model.TransactionFilter{}); len(unitIDs) != 0 {
		t.Errorf("unit IDs = %v, expected none", unitIDs)
	}
}
