package backoffice_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"lodeline/internal/importer"
)

const sitesCSV = "Name;Lat;Lon\nDépôt;45,5;-73,6\nOld yard;;-73,6\n"

// previewImport sends content as the page's script does, with the inputs of the previous preview.
func previewImport(b *browser, previous response, changes url.Values, content string) response {
	values := previous.getFormValues()
	for name := range changes {
		values.Set(name, changes.Get(name))
	}
	values.Set("preview", "on")
	return b.uploadFile(b.site.projectPath+"/locations/import", values, content)
}

func chooseImportFile(b *browser, content string) response {
	return previewImport(b, b.get(b.site.projectPath+"/locations/import"), nil, content)
}

func confirmImport(b *browser, preview response, content string) response {
	return b.uploadFile(b.site.projectPath+"/locations/import", preview.getFormValues(), content)
}

func TestPreviewShowsRowsAndProblemsAndChangesNothing(t *testing.T) {
	_, admin := newAdminSite(t)

	chooseImportFile(admin, sitesCSV).
		expectText("Dépôt 2 Extraction site 45.50000 -73.60000 200 m").
		expectText("3 Old yard The latitude is missing.")

	expectNoDraft(admin)
}

func TestConfirmedImportAddsTheValidRows(t *testing.T) {
	_, admin := newAdminSite(t)

	confirmImport(admin, chooseImportFile(admin, sitesCSV), sitesCSV).followRedirect().
		expectText("Imported 1 location into the draft.").expectText("Dépôt New").expectNoText("Old yard")
}

func TestFileThatWasNotPreviewedIsNotImported(t *testing.T) {
	_, admin := newAdminSite(t)

	confirmImport(admin, chooseImportFile(admin, sitesCSV), "Name,Lat,Lon\nOther,1,2").expectStatus(http.StatusOK)

	expectNoDraft(admin)
}

func TestExcelRowWithoutTitlesIsImportedWithChosenColumns(t *testing.T) {
	const content = "\ufeffDépôt;45,5;-73,6\r\n"
	_, admin := newAdminSite(t)
	unmatched := chooseImportFile(admin, content).expectText("Choose the column that holds the name.")
	matched := previewImport(admin, unmatched, url.Values{"nameColumn": {"0"}, "latitudeColumn": {"1"}, "longitudeColumn": {"2"}}, content)

	confirmImport(admin, matched, content).followRedirect().expectText("Dépôt New Extraction site 45.50000, -73.60000")
}

func TestColumnsAreMatchedAgainForAnotherFile(t *testing.T) {
	_, admin := newAdminSite(t)

	previewImport(admin, chooseImportFile(admin, sitesCSV), nil, "Name;Lon;Lat\nDépôt;-73,6;45,5").expectText("45.50000 -73.60000")
}

func TestFileInExcelsLegacyEncodingSaysHowToSaveIt(t *testing.T) {
	_, admin := newAdminSite(t)

	chooseImportFile(admin, "D\xe9p\xf4t;45,5;-73,6\r\n").expectText("choose Save As, then “CSV UTF-8”")
}

func TestOversizedUploadIsRefused(t *testing.T) {
	_, admin := newAdminSite(t)

	chooseImportFile(admin, strings.Repeat(" ", 2*importer.MaxFileBytes)).
		expectStatus(http.StatusRequestEntityTooLarge).expectText("limit of 20 MB")
}
