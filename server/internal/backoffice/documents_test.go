package backoffice_test

import (
	"net/http"
	"testing"

	"lodeline/internal/model"
)

func TestSupervisorDownloadsEachDocument(t *testing.T) {
	s := newSite(t)
	b := s.signInAs(model.RoleSupervisor)

	for path, expectedText := range map[string]string{
		"/exports/transactions?format=csv":                            "Transaction type",
		"/exports/movements?format=csv&from=2026-06-01&to=2026-06-30": "Dispatched quantity",
		"/exports/labels?firstId=TL-00001&labelCount=10&paperSize=A4": "%PDF",
	} {
		b.get(s.projectPath + path).expectStatus(http.StatusOK).expectText(expectedText)
	}
}

func TestRefusedDownloadShowsItsCauseOnTheDocumentsPage(t *testing.T) {
	s := newSite(t)

	s.signInAs(model.RoleSupervisor).get(s.projectPath + "/exports/labels?firstId=XX-1&labelCount=10&paperSize=A4").
		expectStatus(http.StatusUnprocessableEntity).expectText("XX-1 fits no unit type").expectText("QR labels")
}

func TestRegisterDownloadRefusesAnInvalidDate(t *testing.T) {
	s := newSite(t)

	s.signInAs(model.RoleSupervisor).get(s.projectPath + "/exports/transactions?format=csv&from=June").
		expectStatus(http.StatusUnprocessableEntity).expectText("Enter a date")
}
