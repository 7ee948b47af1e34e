package store_test

import (
	"testing"

	"github.com/google/go-cmp/cmp"

	"lodeline/internal/model"
	"lodeline/internal/testdb"
)

func TestGetPrincipalReturnsDeviceUserAndMemberships(t *testing.T) {
	tenant := testdb.CreateTenant(t)
	membership := model.Membership{ProjectID: model.NewID(), LocationIDs: []model.ID{model.NewID()}}
	expected := testdb.CreatePrincipal(t, testdb.CreateUser(t, tenant.ID, model.RoleOperator, membership))

	actual, err := testdb.Open(t).GetPrincipal(t.Context(), tenant.ID, expected.Device.ID)
	if err != nil {
		t.Fatal(err)
	}

	if diff := cmp.Diff(expected, actual); diff != "" {
		t.Errorf("principal (-expected +actual):\n%s", diff)
	}
}

func TestDeviceNumbersCountUpWithinATenant(t *testing.T) {
	user := testdb.CreateUser(t, testdb.CreateTenant(t).ID, model.RoleOperator)

	first, second := testdb.CreatePrincipal(t, user), testdb.CreatePrincipal(t, user)

	if first.Device.DeviceNumber != 1 || second.Device.DeviceNumber != 2 {
		t.Errorf("device numbers = %d, %d, expected 1, 2", first.Device.DeviceNumber, second.Device.DeviceNumber)
	}
}
