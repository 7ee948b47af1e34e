package backoffice_test

import (
	"maps"
	"net/http"
	"net/url"
	"testing"

	"lodeline/internal/fixture"
	"lodeline/internal/model"
)

func getCorrectionPath(capture model.Capture) string {
	return "/transactions/" + capture.ID.String() + "/correction"
}

func newAmendment(gross string) url.Values {
	return url.Values{"kind": {"amend"}, "reason": {"Typing mistake"}, "values.gross": {gross}}
}

// submitForm opens the form at pathSuffix and posts it there with overrides.
func (s *recordSite) submitForm(pathSuffix string, overrides url.Values) response {
	s.t.Helper()
	return s.admin.post(s.projectPath+pathSuffix, s.openPage(pathSuffix).fillForm(overrides))
}

func TestCorrectionShowsBesideTheOriginalValue(t *testing.T) {
	s := newRecordSite(t)
	weigh := s.postCapture(s.Weigh, "TL-1", 0, fixture.WithGross("12.6"))

	s.submitForm(getCorrectionPath(weigh), newAmendment("21,6")).followRedirect().expectText("Gross weight: 12.6 changed to 21.6")
}

func TestCorrectionKeepsTheOtherValuesAndTheSignature(t *testing.T) {
	s := newRecordSite(t)
	weigh := s.postCapture(s.Weigh, "TL-1", 0, fixture.WithValue("plate", "L52 4107"), fixture.WithValue("signature", fixture.NewSignature("R. Bouchard")))

	s.submitForm(getCorrectionPath(weigh), newAmendment("21")).followRedirect().
		expectText("L52 4107").expectText("R. Bouchard").expectNoText("blank")
}

func TestCorrectionRefusesAnAmbiguousNumberWithBothReadings(t *testing.T) {
	s := newRecordSite(t)

	s.submitForm(getCorrectionPath(s.postCapture(s.Weigh, "TL-1", 0)), newAmendment("21,600")).
		expectStatus(http.StatusUnprocessableEntity).expectText("Write 21600 or 21.600")
}

func TestCorrectionFromAStaleFormDoesNotUndoAnother(t *testing.T) {
	s := newRecordSite(t)
	path := getCorrectionPath(s.postCapture(s.Weigh, "TL-1", 0))
	staleValues := s.openPage(path).fillForm(newAmendment("22"))
	s.submitForm(path, newAmendment("21")).expectStatus(http.StatusSeeOther)

	s.admin.post(s.projectPath+path, staleValues).expectStatus(http.StatusConflict).expectText("Someone else corrected")
}

func TestCorrectionSubmittedTwiceSucceedsTwice(t *testing.T) {
	s := newRecordSite(t)
	path := getCorrectionPath(s.postCapture(s.Weigh, "TL-1", 0))
	values := s.openPage(path).fillForm(newAmendment("21"))

	for range 2 {
		s.admin.post(s.projectPath+path, values).expectStatus(http.StatusSeeOther)
	}
}

func TestVoidedTransactionLeavesTheTotals(t *testing.T) {
	s := newRecordSite(t)

	s.submitForm(getCorrectionPath(s.postCapture(s.Weigh, "TL-1", 0)), url.Values{"kind": {"void"}, "reason": {"Wrong truck"}}).
		followRedirect().expectText("Voided: Wrong truck")

	s.openPage("").expectText("No quantity was recorded")
}

func TestProjectWithoutCorrectionsOffersNone(t *testing.T) {
	s := newRecordSite(t, func(project *fixture.Project) { project.Configuration.Project.AllowCorrections = false })
	s.postCapture(s.Weigh, "TL-1", 0)

	s.openPage("/units/TL-1").expectNoText("Correct")
	s.openPage("/transactions").expectNoText("paper ticket")
}

// submitLateLoadOut enters a Load out of TL-1 at Pit.
func (s *recordSite) submitLateLoadOut(overrides url.Values) response {
	s.t.Helper()
	values := url.Values{"unit": {"tl-1"}, "location": {s.Pit.ID.String()}, "time": {"2026-06-01T07:15"}, "values.gross": {"20"}}
	maps.Copy(values, overrides)
	return s.submitForm("/transactions/late-entry?type="+s.LoadOut.ID.String(), values)
}

func TestLateEntryJoinsTheChainAtItsLocalTime(t *testing.T) {
	s := newRecordSite(t)
	s.postCapture(s.Receive, "TL-1", 1)

	s.submitLateLoadOut(nil).followRedirect().
		expectText("1 Load out Late entry").expectText("North pit · 1 Jun 2026, 07:15").expectText("No longer applies")
}

func TestLateEntryRefuses(t *testing.T) {
	s := newRecordSite(t)

	for expected, overrides := range map[string]url.Values{
		"This ID does not match any unit type": {"unit": {"XX-1"}},
		"between 2020 and now":                 {"time": {"2026-06-03T07:15"}},
		"The clocks skipped that time":         {"time": {"2026-03-08T02:30"}},
		"Enter at least 0.":                    {"values.gross": {"-1"}},
		"The net quantity is negative":         {"values.tare": {"25"}},
	} {
		s.submitLateLoadOut(overrides).expectStatus(http.StatusUnprocessableEntity).expectText(expected)
	}
}

func TestLateEntryAsksForTheUnitTypeWhenSeveralPatternsMatch(t *testing.T) {
	s := newRecordSite(t, func(project *fixture.Project) { project.Bin.IDPattern = `.+` })

	s.submitLateLoadOut(nil).expectStatus(http.StatusUnprocessableEntity).expectText("Unit type Truckload Bin")
	s.submitLateLoadOut(url.Values{"unitType": {s.Bin.ID.String()}}).followRedirect().expectText("20 kg")
}
