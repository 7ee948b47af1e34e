package backoffice_test

import (
	"net/http"
	"net/url"
	"slices"
	"testing"

	"lodeline/internal/model"
)

func newAdminSite(t *testing.T) (*site, *browser) {
	t.Helper()
	s := newSite(t)
	return s, s.signInAs(model.RoleAdmin)
}

func expectNoDraft(b *browser) {
	b.site.t.Helper()
	if changes := b.getDraft().ListChanges(); len(changes) > 0 {
		b.site.t.Errorf("draft changes = %q, expected none", changes)
	}
}

func TestSavingAnUntouchedFormChangesNothing(t *testing.T) {
	s, admin := newAdminSite(t)
	c := s.configuration
	paths := []string{s.projectPath + "/settings"}
	for _, location := range c.Locations {
		paths = append(paths, s.getElementPath("/locations", location.ID, "edit"))
	}
	for _, unitType := range c.UnitTypes {
		paths = append(paths, s.getElementPath("/unit-types", unitType.ID, "edit"))
	}
	for _, txType := range c.TxTypes {
		paths = append(paths, s.getElementPath("/transaction-types", txType.ID, "edit"))
		for _, field := range txType.Fields {
			paths = append(paths, s.getElementPath("/transaction-types", txType.ID, "fields/"+field.Key+"/edit"))
		}
	}
	for _, status := range c.Statuses {
		paths = append(paths, s.projectPath+"/statuses/"+status.Key+"/edit")
	}
	for _, rule := range c.Rules {
		paths = append(paths, s.getElementPath("/rules", rule.ID, "edit"))
	}

	for _, path := range paths {
		admin.saveForm(path, nil)
	}

	expectNoDraft(admin)
}

func TestAddedLocationWaitsInTheDraft(t *testing.T) {
	s, admin := newAdminSite(t)

	admin.saveForm(s.projectPath+"/locations/new", url.Values{"name": {"Quay"}, "lat": {"45,5"}, "lng": {"73.6 W"}, "kind": {"disposal"}}).
		expectText("1 change is not on the phones yet. They run version 1.").
		expectText("Quay New Disposal site 45.50000, -73.60000 200 m Weigh, Receive, Refuse, Dispose")
}

func TestInvalidFormKeepsWhatWasTyped(t *testing.T) {
	s, admin := newAdminSite(t)

	result := admin.openForm(s.projectPath + "/locations/new").submit(url.Values{"name": {`<Quay "4">`}, "lat": {"95"}})

	result.expectStatus(http.StatusUnprocessableEntity).expectText("The latitude 95 is not between -90 and 90.")
	if name := result.getFormValues().Get("name"); name != `<Quay "4">` {
		t.Errorf("name = %q, expected it as typed", name)
	}
}

func TestLocationNameMustBeUnique(t *testing.T) {
	s, admin := newAdminSite(t)

	admin.openForm(s.projectPath + "/locations/new").submit(url.Values{"name": {"north PIT"}}).expectText("already has this name")
}

func TestSecondEditOfOneElementIsRefused(t *testing.T) {
	s, admin := newAdminSite(t)
	path := s.getElementPath("/locations", s.configuration.Locations[0].ID, "edit")
	staleForm := s.signInAs(model.RoleAdmin).openForm(path)
	admin.saveForm(path, url.Values{"radius": {"300"}})

	staleForm.submit(url.Values{"name": {"Pit 1"}}).expectText("Someone else changed this").expectText("Radius from 300 m to 200 m")

	if location := admin.getDraft().Configuration.Locations[0]; location.RadiusM != 300 || location.Name != "North pit" {
		t.Errorf("location = %+v, expected only the first edit", location)
	}
}

func TestSavingAgainAfterAConflictOverwrites(t *testing.T) {
	s, admin := newAdminSite(t)
	path := s.getElementPath("/locations", s.configuration.Locations[0].ID, "edit")
	staleForm := admin.openForm(path)
	admin.saveForm(path, url.Values{"radius": {"300"}})
	conflict := staleForm.submit(url.Values{"radius": {"400"}})

	admin.post(path, conflict.getFormValues()).followRedirect().expectText("400 m")
}

func TestEditsOfDifferentElementsAreBothKept(t *testing.T) {
	s, admin := newAdminSite(t)
	otherForm := s.signInAs(model.RoleAdmin).openForm(s.getElementPath("/locations", s.configuration.Locations[1].ID, "edit"))
	admin.saveForm(s.getElementPath("/locations", s.configuration.Locations[0].ID, "edit"), url.Values{"radius": {"300"}})

	otherForm.submit(url.Values{"radius": {"400"}}).followRedirect().expectText("300 m").expectText("400 m")
}

func TestUnusedLocationCanBeRemoved(t *testing.T) {
	s, admin := newAdminSite(t)

	admin.post(s.getElementPath("/locations", s.configuration.Locations[0].ID, "remove"), nil).followRedirect().expectNoText("North pit")
}

func TestTryingAnIDUsesTheUnsavedFormat(t *testing.T) {
	s, admin := newAdminSite(t)
	form := admin.openForm(s.getElementPath("/unit-types", s.configuration.UnitTypes[0].ID, "edit"))

	for sample, expected := range map[string]string{"bin-07a": "BIN-07A is accepted", "TL-00421": "TL-00421 is refused"} {
		form.submit(url.Values{"preview": {"on"}, "formats": {"BIN-##@"}, "sample": {sample}}).expectText(expected)
	}
	expectNoDraft(admin)
}

func TestInvalidRegularExpressionIsRefused(t *testing.T) {
	s, admin := newAdminSite(t)

	admin.openForm(s.projectPath + "/unit-types/new").submit(url.Values{"name": {"Bin"}, "usesPattern": {"on"}, "pattern": {"("}}).
		expectText("not a valid regular expression")
}

func TestNewTypeIsOfferedAtTheChosenKindsOfLocation(t *testing.T) {
	s, admin := newAdminSite(t)

	admin.saveForm(s.projectPath+"/transaction-types/new", url.Values{"name": {"Échantillon"}, "locationKinds": {"disposal"}})

	c := admin.getDraft().Configuration
	txType := c.TxTypes[len(c.TxTypes)-1]
	if slices.Contains(c.Locations[0].AllowedTxTypeIDs, txType.ID) || !slices.Contains(c.Locations[1].AllowedTxTypeIDs, txType.ID) {
		t.Errorf("locations = %+v, expected only the landfill to allow %s", c.Locations, txType.ID)
	}
}

func TestNewTypeGetsTheFieldThatItsKindNeeds(t *testing.T) {
	s, admin := newAdminSite(t)

	for kind, expected := range map[string]string{"reject": "Reason New Text Required", "merge": "Quantity New Number Required"} {
		admin.saveForm(s.projectPath+"/transaction-types/new", url.Values{"name": {"Type " + kind}, "kind": {kind}}).expectText(expected)
	}
}

func TestRemovingATypeRemovesItsRules(t *testing.T) {
	s, admin := newAdminSite(t)

	admin.post(s.getElementPath("/transaction-types", s.configuration.TxTypes[0].ID, "remove"), nil).followRedirect()

	admin.get(s.projectPath + "/rules").expectNoText("Gross weight is at most").expectText("Recorded within")
}

func TestNumberFieldCanBeSubtractedFromTheQuantity(t *testing.T) {
	s, admin := newAdminSite(t)

	admin.saveForm(s.getElementPath("/transaction-types", s.configuration.TxTypes[0].ID, "fields/new"),
		url.Values{"name": {"Water"}, "kind": {"number"}, "role": {"deduction"}}).expectText("Gross weight − Tare − Water")
}

func TestFieldCanBeMovedUp(t *testing.T) {
	s, admin := newAdminSite(t)

	admin.post(s.getElementPath("/transaction-types", s.configuration.TxTypes[0].ID, "fields/tare/move-up"), nil).followRedirect()

	if key := admin.getDraft().Configuration.TxTypes[0].Fields[0].Key; key != "tare" {
		t.Errorf("first field = %q, expected tare", key)
	}
}

func TestFieldThatARuleChecksCannotBeRemoved(t *testing.T) {
	s, admin := newAdminSite(t)

	admin.post(s.getElementPath("/transaction-types", s.configuration.TxTypes[0].ID, "fields/gross/remove"), nil).
		expectText("Something else still needs this")

	expectNoDraft(admin)
}

func TestStatusThatATypeSetsCannotBeRemoved(t *testing.T) {
	s, admin := newAdminSite(t)

	admin.post(s.projectPath+"/statuses/received/remove", nil).expectText("Loads still get the status “Received”")
}

func TestAddedStatusIsOfferedToRules(t *testing.T) {
	s, admin := newAdminSite(t)
	admin.saveForm(s.projectPath+"/statuses/new", url.Values{"name": {"On hold"}})

	admin.saveForm(s.projectPath+"/rules/new", url.Values{"kind": {"forbiddenPrior"}, "statuses": {"on_hold"}, "severity": {"block"}}).
		expectText("All types The unit must not be On hold New Block")
}

func TestAmbiguousLimitIsRefusedWithBothReadings(t *testing.T) {
	s, admin := newAdminSite(t)

	admin.openForm(s.projectPath + "/rules/new").submit(url.Values{"limit": {"1,500"}}).expectText("Write 1500 or 1.500")
}

func TestRuleCannotCheckAFieldThatItsTypeLacks(t *testing.T) {
	s, admin := newAdminSite(t)

	admin.openForm(s.projectPath + "/rules/new").
		submit(url.Values{"txTypeID": {s.configuration.TxTypes[0].ID.String()}, "fieldKey": {"net"}, "limit": {"5"}}).
		expectText("does not have this field")
}

func TestLocationWithRecordsCannotBeRemoved(t *testing.T) {
	s := newRecordSite(t)
	capture := s.postCapture(s.LoadOut, "TL-00001", 1)

	s.admin.post(s.getElementPath("/locations", capture.LocationID, "remove"), nil).expectText("Loads were recorded at this location")
}
