package httpapi_test

import (
	"net/http"
	"testing"

	"lodeline/internal/fixture"
	"lodeline/internal/model"
)

func TestDownloadsAreNamedAttachments(t *testing.T) {
	h := newHarness(t)
	project := h.publishSampleProject()
	supervisor := h.signInAs(model.RoleSupervisor, newMembership(project.ID))
	supervisor.Post("/transactions", project.NewCapture(project.Weigh, "TL-1", fixture.StartTime)).ExpectStatus(http.StatusOK)
	const dates = "?from=2026-06-01&to=2026-06-30"

	for path, expectedName := range map[string]string{
		"/exports/transactions" + dates:                   "transactions-2026-06-01-to-2026-06-30.csv",
		"/exports/transactions" + dates + "&format=epcis": "transactions-2026-06-01-to-2026-06-30.jsonld",
		"/exports/movements" + dates + "&format=xlsx":     "movements-2026-06-01-to-2026-06-30.xlsx",
		"/units/tl-1/custody.pdf":                         "custody-TL-1.pdf",
	} {
		disposition := supervisor.Get(path).Header.Get("Content-Disposition")
		if disposition != "attachment; filename="+expectedName {
			t.Errorf("%s: Content-Disposition = %q", path, disposition)
		}
	}
}
