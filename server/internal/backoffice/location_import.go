package backoffice

import (
	"crypto/sha256"
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"strings"

	"lodeline/internal/importer"
	"lodeline/internal/model"
	"lodeline/internal/projects"
)

const (
	previewRowCount    = 20
	maxSkippedRowCount = 500
)

var importAttributes = []importer.Attribute{importer.Name, importer.Latitude, importer.Longitude, importer.Kind, importer.Radius}

// locationImport is the data of the import page. The file stays in the browser, which sends it
// with each preview, so the server stores nothing before the import is confirmed.
type locationImport struct {
	Kinds, Sheets, HeaderRows, Columns []option
	// Imported and Skipped are the leading rows of the result.
	Imported                                  []importedRow
	Skipped                                   []importer.Entry
	ImportedCount, SkippedCount, RenamedCount int
	// isReviewed is whether the submitted form showed a preview of this file, sheet and header.
	isReviewed bool
}

type importedRow struct {
	importer.ImportedEntry
	KindLabel string
}

func (s *Server) showLocationImport(w http.ResponseWriter, r *request) error {
	f := newForm(nil)
	f.setValue("defaultKind", model.LocationExtraction)
	f.setValue("defaultRadius", defaultRadiusM)
	return s.render(w, r, page{Template: "location_import", Form: f, Data: locationImport{Kinds: listOptions(projects.LocationKinds)}})
}

func (s *Server) importLocations(w http.ResponseWriter, r *request) error {
	content, err := r.readUpload(w, "file", importer.MaxFileBytes)
	f, data := newForm(r.PostForm), &locationImport{Kinds: listOptions(projects.LocationKinds)}
	if err == nil && content != nil {
		err = s.runImport(r, f, content, data)
		if err == nil {
			return redirect(w, r, r.getProjectPath(locationsPath),
				fmt.Sprintf("Imported %s into the draft.", pluralize(data.ImportedCount, "location", "locations")))
		}
	}
	importPage := page{Template: "location_import", Form: f, Data: data}
	if err == nil || errors.Is(err, errFormNotSaved) {
		return s.render(w, r, importPage)
	}
	return s.renderFormError(w, r, importPage, err)
}

// runImport fills in data, and stores the locations unless the request is a preview.
func (s *Server) runImport(r *request, f *form, content []byte, data *locationImport) error {
	sheet, mapping, err := data.matchColumns(f, content)
	if err != nil {
		return err
	}
	entries, err := importer.ParseEntries(sheet, mapping)
	if err != nil {
		return err
	}
	defaults := importer.Defaults{
		Kind:    readLabel(f, "defaultKind", projects.LocationKinds),
		RadiusM: readParsed(f, "defaultRadius", importer.ParseRadius),
	}
	if !f.isValid() {
		return errFormNotSaved
	}
	return s.Projects.EditDraft(r.Context(), r.Scope, r.Configuration.Project.ID, func(draft projects.Draft) error {
		result := importer.Merge(draft.Configuration, entries, defaults)
		if problems := projects.Validate(draft.Configuration); len(problems) > 0 {
			return projects.NewValidationError(problems)
		}
		data.setResult(result)
		if r.isPreview() || !data.isReviewed {
			return errFormNotSaved
		}
		return nil
	})
}

// matchColumns reads the chosen sheet and the chosen columns. A choice that was made for another
// file, sheet or header row is replaced by a detected one; the form's stamps tell which.
func (i *locationImport) matchColumns(f *form, content []byte) (importer.Sheet, importer.Mapping, error) {
	isStampCurrent := func(name, stamp string) bool {
		isCurrent := f.Values.Get(name) == stamp
		f.setValue(name, stamp)
		return isCurrent
	}
	stamp := fmt.Sprintf("%.12x", sha256.Sum256(content))
	if !isStampCurrent("fileStamp", stamp) {
		f.Values.Del("sheet")
	}
	sheet, err := importer.ReadSheet(content, f.Values.Get("sheet"))
	if err != nil {
		return sheet, importer.Mapping{}, err
	}
	f.setValue("sheet", sheet.Name)

	stamp += "/" + sheet.Name
	headerRowNumber, err := strconv.Atoi(f.getText("headerRow"))
	if !isStampCurrent("sheetStamp", stamp) || err != nil {
		headerRowNumber = importer.DetectHeaderRow(sheet)
	}
	f.setValue("headerRow", headerRowNumber)

	mapping := importer.DetectMapping(sheet, headerRowNumber)
	i.isReviewed = isStampCurrent("headerStamp", stamp+"/"+strconv.Itoa(headerRowNumber))
	for _, attribute := range importAttributes {
		syncColumnInput(f, mapping, attribute, i.isReviewed)
	}
	i.setOptions(sheet, headerRowNumber)
	return sheet, mapping, nil
}

// syncColumnInput copies an attribute's column from the form to mapping if isChosen, else the other way.
func syncColumnInput(f *form, mapping importer.Mapping, attribute importer.Attribute, isChosen bool) {
	name := string(attribute) + "Column"
	if isChosen {
		delete(mapping.ColumnIndexes, attribute)
		if index, err := strconv.Atoi(f.getText(name)); err == nil {
			mapping.ColumnIndexes[attribute] = index
		}
	}
	f.Values.Del(name)
	if index, isMapped := mapping.ColumnIndexes[attribute]; isMapped {
		f.setValue(name, index)
	}
}

func (i *locationImport) setOptions(sheet importer.Sheet, headerRowNumber int) {
	for _, name := range sheet.SheetNames {
		i.Sheets = append(i.Sheets, option{Value: name, Label: name})
	}
	i.HeaderRows = []option{{Value: "0", Label: "There are none"}}
	for _, row := range sheet.GetLeadingRows() {
		label := fmt.Sprintf("Row %d: %.50s", row.Number, strings.Join(row.Cells, ", "))
		i.HeaderRows = append(i.HeaderRows, option{Value: strconv.Itoa(row.Number), Label: label})
	}
	i.Columns = []option{{Label: "No column"}}
	for index, label := range sheet.ListColumnLabels(headerRowNumber) {
		i.Columns = append(i.Columns, option{Value: strconv.Itoa(index), Label: label})
	}
}

func (i *locationImport) setResult(result importer.Result) {
	i.ImportedCount, i.SkippedCount = len(result.Imported), len(result.Skipped)
	i.Skipped = result.Skipped[:min(i.SkippedCount, maxSkippedRowCount)]
	i.Imported, i.RenamedCount = nil, 0
	for index, entry := range result.Imported {
		if index < previewRowCount {
			i.Imported = append(i.Imported, importedRow{entry, projects.LocationKinds.GetText(entry.Location.Kind)})
		}
		if entry.IsRenamed {
			i.RenamedCount++
		}
	}
}
