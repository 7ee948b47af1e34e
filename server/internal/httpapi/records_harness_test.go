package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"

	"lodeline/internal/apitest"
	"lodeline/internal/fixture"
	"lodeline/internal/model"
)

// recordsHarness is a harness with the sample project. Its clock starts at fixture.AddHours(12).
type recordsHarness struct {
	*harness
	*fixture.Project
	// operator and supervisor have all locations.
	operator, supervisor session
}

func newRecordsHarness(t *testing.T, edits ...func(*fixture.Project)) *recordsHarness {
	t.Helper()
	h := &recordsHarness{harness: newHarness(t), Project: fixture.NewProject()}
	h.advanceClock(time.Until(fixture.AddHours(12)))
	for _, edit := range edits {
		edit(h.Project)
	}
	h.publishConfiguration(h.Configuration)
	h.operator, h.supervisor = h.signInAt(model.RoleOperator), h.signInAt(model.RoleSupervisor)
	return h
}

// signInAt signs in a new member of the project, who has all locations if none is given.
func (h *recordsHarness) signInAt(role model.Role, locations ...*model.Location) session {
	h.t.Helper()
	var locationIDs []model.ID
	for _, location := range locations {
		locationIDs = append(locationIDs, location.ID)
	}
	return h.signInAs(role, newMembership(h.ID, locationIDs...))
}

// postCapture posts a capture of the operator, made hours after fixture.StartTime.
func (h *recordsHarness) postCapture(txType *model.TxType, unitID string, hours float64, options ...fixture.Option) model.Capture {
	h.t.Helper()
	capture := h.NewCapture(txType, unitID, fixture.AddHours(hours), options...)
	h.operator.Post("/transactions", capture).ExpectStatus(http.StatusOK)
	return capture
}

func listItems[T any](reader session, path string) []T {
	return apitest.Decode[model.Page[T]](reader.Get(path)).Items
}

func expectEqual[T any](t *testing.T, name string, actual, expected T) {
	t.Helper()
	if diff := cmp.Diff(expected, actual); diff != "" {
		t.Errorf("%s (-expected +actual):\n%s", name, diff)
	}
}
