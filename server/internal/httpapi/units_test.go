package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"lodeline/internal/apitest"
	"lodeline/internal/fixture"
	"lodeline/internal/model"
)

func TestAcceptanceCheck12UnitOfAnotherTenantIsNotFound(t *testing.T) {
	tenantB := newRecordsHarness(t)
	tenantB.postCapture(tenantB.LoadOut, "TL-1", 0)
	// Project IDs are unique only within a tenant, so tenant A can even have the same one.
	tenantA := newRecordsHarness(t, func(project *fixture.Project) { project.ID, project.Configuration.Project.ID = tenantB.ID, tenantB.ID })

	expectEqual(t, "search results", listItems[model.Unit](tenantA.supervisor, "/units?query=TL-1"), []model.Unit{})
	expectEqual(t, "statuses", listItems[model.Unit](tenantA.supervisor, "/unit-statuses"), []model.Unit{})
	for _, path := range []string{"/units/TL-1", "/units/TL-1/chain", "/units/TL-1/origins"} {
		tenantA.supervisor.Get(path).ExpectError(http.StatusNotFound, "notFound")
	}
}

func TestAdministratorFindsNoUnitOfAProjectTheyAreNotAMemberOf(t *testing.T) {
	h := newRecordsHarness(t)
	h.postCapture(h.LoadOut, "TL-1", 0)
	outsider := h.signInAs(model.RoleAdmin)

	expectEqual(t, "search results", listItems[model.Unit](outsider, "/units?query=TL"), []model.Unit{})
	outsider.Get("/units/TL-1/chain").ExpectError(http.StatusNotFound, "notFound")
	outsider.Get("/units?project="+h.ID.String()).ExpectError(http.StatusNotFound, "notFound")
}

func TestSearchNormalizesTheQuery(t *testing.T) {
	h := newRecordsHarness(t)
	h.postCapture(h.LoadOut, "TL-12", 0)

	expectEqual(t, "result count", len(listItems[model.Unit](h.operator, "/units?query=%5DC1tl-1%20")), 1)
}

func TestSearchForTextThatIsNoIDFindsNothing(t *testing.T) {
	h := newRecordsHarness(t)
	h.postCapture(h.LoadOut, "TL-1", 0)

	for _, query := range []string{"%00", "%FF", "'", strings.Repeat("%FF", 200)} {
		expectEqual(t, "results for "+query, listItems[model.Unit](h.operator, "/units?query="+query), []model.Unit{})
	}
}

func TestUnitIDMayContainASlash(t *testing.T) {
	h := newRecordsHarness(t, func(project *fixture.Project) { project.Bin.IDPattern = `BIN/\d+` })
	h.postCapture(h.LoadOut, "BIN/7", 0)

	expectEqual(t, "unit ID", apitest.Decode[model.Chain](h.operator.Get("/units/BIN%2F7/chain")).Unit.ID, "BIN/7")
}

func TestUnitStatusIsVisibleAcrossItsProject(t *testing.T) {
	h := newRecordsHarness(t)
	h.postCapture(h.LoadOut, "TL-1", 0, fixture.WithDestination(h.Landfill))

	unit := apitest.Decode[model.Unit](h.signInAt(model.RoleOperator, h.Yard).Get("/units/TL-1"))

	expectEqual(t, "status", unit.Status, fixture.StatusInTransit)
}

func TestUnitsInTransitNameBothEnds(t *testing.T) {
	h := newRecordsHarness(t)
	h.postCapture(h.LoadOut, "TL-1", 0, fixture.WithDestination(h.Landfill))

	unit := listItems[model.Unit](h.supervisor, "/units-in-transit")[0]

	expectEqual(t, "ends", []model.ID{*unit.OriginLocationID, *unit.DestinationLocationID}, []model.ID{h.Pit.ID, h.Landfill.ID})
}

func TestChainPutsAPredecessorFirstWhateverItsTime(t *testing.T) {
	h := newRecordsHarness(t)
	loadOut := h.postCapture(h.LoadOut, "TL-1", 2)
	receive := h.postCapture(h.Receive, "TL-1", 1, fixture.WithPrevious(loadOut))

	transactions := apitest.Decode[model.Chain](h.operator.Get("/units/TL-1/chain")).Transactions

	expectEqual(t, "order", []model.ID{transactions[0].ID, transactions[1].ID}, []model.ID{loadOut.ID, receive.ID})
}

func TestChainAndPhotosAreVisibleWhereTheUnitWasOrIsDispatchedTo(t *testing.T) {
	h := newRecordsHarness(t)
	photoID := model.NewID()
	h.operator.Post("/photos", apitest.NewPhotoUpload(photoID, apitest.GenerateJPEG(8, 8))).ExpectStatus(http.StatusOK)
	h.postCapture(h.LoadOut, "TL-1", 0, fixture.WithDestination(h.Landfill), fixture.WithPhotos(photoID))
	h.postCapture(h.Weigh, "TL-1", 1, fixture.WithLocation(h.Yard))

	for location, expectedStatus := range map[*model.Location]int{
		h.Pit: http.StatusOK, h.Yard: http.StatusOK, h.Landfill: http.StatusOK, h.SecondPit: http.StatusNotFound,
	} {
		reader := h.signInAt(model.RoleOperator, location)
		for _, path := range []string{"/units/TL-1/chain", "/units/TL-1/origins", "/photos/" + photoID.String()} {
			expectEqual(t, path+" at "+location.Name, reader.Get(path).Status, expectedStatus)
		}
	}
}

func TestStockpileChainIsVisibleWhereItWasFilled(t *testing.T) {
	h := newRecordsHarness(t)
	h.postCapture(h.Deposit, "TL-1", 0)

	chain := apitest.Decode[model.Chain](h.signInAt(model.RoleOperator, h.Yard).Get("/units/SP-1/chain"))

	expectEqual(t, "transaction count", len(chain.Transactions), 1)
}

func TestChainHasOnlyTheAnomaliesOfTheReadersLocations(t *testing.T) {
	h := newRecordsHarness(t)
	h.postCapture(h.LoadOut, "TL-1", 0, fixture.WithDistantFix())
	receive := h.postCapture(h.Receive, "TL-1", 1, fixture.WithDistantFix())

	anomalies := apitest.Decode[model.Chain](h.signInAt(model.RoleSupervisor, h.Landfill).Get("/units/TL-1/chain")).Anomalies

	if len(anomalies) != 1 || anomalies[0].TransactionID != receive.ID {
		t.Errorf("anomalies = %+v, expected only that of the Receive", anomalies)
	}
}
