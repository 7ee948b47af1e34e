package store_test

import (
	"errors"
	"fmt"
	"slices"
	"testing"

	"github.com/google/go-cmp/cmp"

	"lodeline/internal/fixture"
	"lodeline/internal/ingesttest"
	"lodeline/internal/model"
	"lodeline/internal/store"
	"lodeline/internal/testdb"
)

// postLoadOuts dispatches the units TL-0001 to TL-<count>, all at the same time.
func postLoadOuts(tenant *ingesttest.Tenant, count int) (unitIDs []string) {
	var captures []model.Capture
	for number := 1; number <= count; number++ {
		unitIDs = append(unitIDs, fmt.Sprintf("TL-%04d", number))
		captures = append(captures, tenant.NewCapture(tenant.LoadOut, unitIDs[number-1], fixture.StartTime))
	}
	for batch := range slices.Chunk(captures, 200) {
		tenant.Post(batch...)
	}
	return unitIDs
}

func collectPages[T any](t *testing.T, listPage func(cursor string) (model.Page[T], error)) (items []T) {
	t.Helper()
	for cursor := new(""); cursor != nil; {
		page, err := listPage(*cursor)
		if err != nil {
			t.Fatal(err)
		}
		items, cursor = append(items, page.Items...), page.NextCursor
	}
	return items
}

func expectUnitIDs(t *testing.T, units []model.Unit, expected ...string) {
	t.Helper()
	var actual []string
	for _, unit := range units {
		actual = append(actual, unit.ID)
	}
	if diff := cmp.Diff(expected, actual); diff != "" {
		t.Errorf("unit IDs (-expected +actual):\n%s", diff)
	}
}

// downloadUnits reads all pages that follow cursor and returns the cursor of the next sync.
func downloadUnits(t *testing.T, scope model.Scope, cursor string) (units []model.Unit, nextCursor string) {
	t.Helper()
	for {
		changes, err := testdb.Open(t).ListUnitChanges(t.Context(), scope, cursor)
		if err != nil {
			t.Fatal(err)
		}
		units, cursor = append(units, changes.Items...), changes.NextCursor
		if !changes.HasMore {
			return units, cursor
		}
	}
}

// backdateUnits moves the tenant's changes out of the overlap between two downloads.
func backdateUnits(t *testing.T, tenantID model.ID) {
	t.Helper()
	testdb.Connect(t).MustExec("UPDATE units SET updated_at = NOW(3) - INTERVAL 1 HOUR WHERE tenant_id = ?", tenantID)
}

func TestUnitDownloadPagesThroughUnitsWithOneTimestamp(t *testing.T) {
	tenant := ingesttest.NewTenant(t)
	unitIDs := postLoadOuts(tenant, store.UnitChangesPageSize+1)
	backdateUnits(t, tenant.TenantID)

	units, _ := downloadUnits(t, tenant.Operator.User.Scope(), "")

	expectUnitIDs(t, units, unitIDs...)
}

func TestUnitDownloadResumesWithChangedUnitsOnly(t *testing.T) {
	tenant := ingesttest.NewTenant(t)
	postLoadOuts(tenant, 2)
	backdateUnits(t, tenant.TenantID)
	_, cursor := downloadUnits(t, tenant.Operator.User.Scope(), "")
	tenant.Post(tenant.NewCapture(tenant.Receive, "TL-0002", fixture.AddHours(1)))

	units, _ := downloadUnits(t, tenant.Operator.User.Scope(), cursor)

	expectUnitIDs(t, units, "TL-0002")
}

func TestUnitDownloadIncludesAChangeThatCommitsAfterALaterOne(t *testing.T) {
	tenant := ingesttest.NewTenant(t)
	postLoadOuts(tenant, 1)
	backdateUnits(t, tenant.TenantID)
	slowWrite := testdb.Connect(t).MustBeginTx(t.Context(), nil)
	slowWrite.MustExec("UPDATE units SET status = 'received' WHERE tenant_id = ? AND project_id = ? AND id = 'TL-0001'", tenant.TenantID, tenant.ID)
	tenant.Post(tenant.NewCapture(tenant.LoadOut, "TL-0002", fixture.StartTime))
	_, cursor := downloadUnits(t, tenant.Operator.User.Scope(), "")
	if err := slowWrite.Commit(); err != nil {
		t.Fatal(err)
	}

	units, _ := downloadUnits(t, tenant.Operator.User.Scope(), cursor)

	if !slices.ContainsFunc(units, func(unit model.Unit) bool { return unit.ID == "TL-0001" && unit.Status == "received" }) {
		t.Errorf("units = %+v, expected TL-0001 as received", units)
	}
}

func TestUnitDownloadStartsOverAfterTheUserJoinsAProject(t *testing.T) {
	tenant := ingesttest.NewTenant(t)
	postLoadOuts(tenant, 1)
	backdateUnits(t, tenant.TenantID)
	_, cursor := downloadUnits(t, model.Scope{TenantID: tenant.TenantID}, "")

	units, _ := downloadUnits(t, tenant.Operator.User.Scope(), cursor)

	expectUnitIDs(t, units, "TL-0001")
}

func TestUnitDownloadCoversTheProjectForAUserLimitedToOneLocation(t *testing.T) {
	tenant := ingesttest.NewTenant(t)
	postLoadOuts(tenant, 1)

	units, _ := downloadUnits(t, tenant.CreateScope(model.RoleOperator, tenant.Landfill), "")

	expectUnitIDs(t, units, "TL-0001")
}

func TestMalformedCursorIsInvalid(t *testing.T) {
	tenant := ingesttest.NewTenant(t)
	if _, err := tenant.Store.ListUnitChanges(t.Context(), tenant.Operator.User.Scope(), "not a cursor"); !errors.Is(err, model.ErrInvalid) {
		t.Errorf("error = %v, expected ErrInvalid", err)
	}
}

func TestSearchUnitsPagesThroughEveryMatch(t *testing.T) {
	tenant := ingesttest.NewTenant(t)
	unitIDs := postLoadOuts(tenant, 100)

	units := collectPages(t, func(cursor string) (model.Page[model.Unit], error) {
		return tenant.Store.SearchUnits(t.Context(), tenant.Operator.User.Scope(), "TL-00", cursor)
	})

	expectUnitIDs(t, units, unitIDs[:99]...)
}

func TestSearchUnitsTakesWildcardsLiterally(t *testing.T) {
	tenant := ingesttest.NewTenant(t)
	postLoadOuts(tenant, 1)

	for _, prefix := range []string{"%", "TL_", `\`} {
		expectUnitIDs(t, collectPages(t, func(cursor string) (model.Page[model.Unit], error) {
			return tenant.Store.SearchUnits(t.Context(), tenant.Operator.User.Scope(), prefix, cursor)
		}))
	}
}

func listUnitsInTransit(t *testing.T, scope model.Scope) []model.Unit {
	t.Helper()
	return collectPages(t, func(cursor string) (model.Page[model.Unit], error) {
		return testdb.Open(t).ListUnitsInTransit(t.Context(), scope, cursor)
	})
}

func TestUnitsInTransitPageThroughOneDispatchTime(t *testing.T) {
	tenant := ingesttest.NewTenant(t)
	unitIDs := postLoadOuts(tenant, store.PageSize+1)

	expectUnitIDs(t, listUnitsInTransit(t, tenant.CreateScope(model.RoleSupervisor)), unitIDs...)
}

func TestUnitsInTransitAreThoseLeavingOrApproachingTheScopeLongestFirst(t *testing.T) {
	tenant := ingesttest.NewTenant(t)
	tenant.Post(
		tenant.NewCapture(tenant.LoadOut, "TL-1", fixture.AddHours(2), fixture.WithDestination(tenant.Yard)),
		tenant.NewCapture(tenant.LoadOut, "TL-2", fixture.AddHours(1), fixture.WithLocation(tenant.Yard)),
		tenant.NewCapture(tenant.LoadOut, "TL-3", fixture.AddHours(1), fixture.WithDestination(tenant.Landfill)),
		tenant.NewCapture(tenant.LoadOut, "TL-4", fixture.AddHours(1), fixture.WithDestination(tenant.Yard)),
		tenant.NewCapture(tenant.Receive, "TL-4", fixture.AddHours(2), fixture.WithLocation(tenant.Yard)),
	)

	expectUnitIDs(t, listUnitsInTransit(t, tenant.CreateScope(model.RoleSupervisor, tenant.Yard)), "TL-2", "TL-1")
}
