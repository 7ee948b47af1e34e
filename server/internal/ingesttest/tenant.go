// Package ingesttest stores the sample project of package fixture in a test database and
// ingests its captures. The calling package's TestMain must call testdb.Run.
package ingesttest

import (
	"encoding/json"
	"sync/atomic"
	"testing"
	"time"

	"lodeline/internal/fixture"
	"lodeline/internal/ingest"
	"lodeline/internal/model"
	"lodeline/internal/projects"
	"lodeline/internal/store"
	"lodeline/internal/testdb"
)

// Tenant is a new tenant with the published sample project, and services on a settable clock.
type Tenant struct {
	*fixture.Project
	TenantID model.ID
	Store    *store.Store
	Projects *projects.Service
	Ingest   *ingest.Service
	// Operator has all locations, and is the author of what Post sends.
	Operator model.Principal

	t   testing.TB
	now atomic.Pointer[time.Time]
}

// NewTenant publishes the sample project after edits. The clock stands at fixture.AddHours(12).
func NewTenant(t testing.TB, edits ...func(*fixture.Project)) *Tenant {
	t.Helper()
	tenant := &Tenant{Project: fixture.NewProject(), TenantID: testdb.CreateTenant(t).ID, Store: testdb.Open(t), t: t}
	tenant.SetNow(fixture.AddHours(12))
	tenant.Projects = projects.NewService(tenant.Store, tenant.GetNow)
	tenant.Ingest = ingest.NewService(tenant.Store, tenant.Projects, tenant.GetNow)
	for _, edit := range edits {
		edit(tenant.Project)
	}
	tenant.Publish()
	tenant.Operator = tenant.CreatePrincipal(model.RoleOperator)
	return tenant
}

// GetNow returns the time of the services' clock.
func (f *Tenant) GetNow() time.Time {
	return *f.now.Load()
}

// SetNow sets the services' clock.
func (f *Tenant) SetNow(now time.Time) {
	f.now.Store(&now)
}

// Publish stores Configuration as the project's next version, which later captures then use.
func (f *Tenant) Publish() {
	f.t.Helper()
	if _, err := f.Projects.Publish(f.t.Context(), f.TenantID, f.Configuration, nil); err != nil {
		f.t.Fatal(err)
	}
}

// CreatePrincipal adds a signed-in member of the project. Without locations the member has all.
func (f *Tenant) CreatePrincipal(role model.Role, locations ...*model.Location) model.Principal {
	f.t.Helper()
	membership := model.Membership{ProjectID: f.ID, HasAllLocations: len(locations) == 0}
	for _, location := range locations {
		membership.LocationIDs = append(membership.LocationIDs, location.ID)
	}
	return testdb.CreatePrincipal(f.t, testdb.CreateUser(f.t, f.TenantID, role, membership))
}

// CreateScope adds a member like CreatePrincipal and returns the member's scope.
func (f *Tenant) CreateScope(role model.Role, locations ...*model.Location) model.Scope {
	f.t.Helper()
	return f.CreatePrincipal(role, locations...).User.Scope()
}

// Post ingests captures as one request of Operator, and fails the test if one is rejected.
func (f *Tenant) Post(captures ...model.Capture) []ingest.Result {
	f.t.Helper()
	results := f.Submit(f.Operator, nil, captures...)
	for _, result := range results {
		if result.Rejection != nil {
			f.t.Fatalf("transaction %s was rejected: %v", result.ID, result.Rejection)
		}
	}
	return results
}

// Submit ingests captures as one request of principal and returns the results, rejections included.
func (f *Tenant) Submit(principal model.Principal, deviceTime *time.Time, captures ...model.Capture) []ingest.Result {
	f.t.Helper()
	results, err := f.Ingest.Submit(f.t.Context(), principal, deviceTime, Encode(f.t, captures...))
	if err != nil {
		f.t.Fatal(err)
	}
	return results
}

// FlagOverdueUnits runs the overdue job. It spans the tenants of all tests of the package, so
// the tests that call it, or whose units could be overdue at its time, must not be parallel.
func (f *Tenant) FlagOverdueUnits() {
	f.t.Helper()
	if err := f.Ingest.FlagOverdueUnits(f.t.Context()); err != nil {
		f.t.Fatal(err)
	}
}

// Encode returns the payloads of captures.
func Encode(t testing.TB, captures ...model.Capture) []json.RawMessage {
	t.Helper()
	payloads := make([]json.RawMessage, len(captures))
	for index, capture := range captures {
		var err error
		if payloads[index], err = json.Marshal(capture); err != nil {
			t.Fatal(err)
		}
	}
	return payloads
}
