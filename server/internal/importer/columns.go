package importer

import (
	"fmt"
	"slices"
	"strings"
	"unicode"

	"github.com/xuri/excelize/v2"
	"golang.org/x/text/unicode/norm"
)

// Attribute is a property of a location that a column can hold.
type Attribute string

// The attributes that an import reads. Kind and Radius are optional.
const (
	Name      Attribute = "name"
	Latitude  Attribute = "latitude"
	Longitude Attribute = "longitude"
	Kind      Attribute = "kind"
	Radius    Attribute = "radius"
)

// Mapping says where a sheet holds each attribute.
type Mapping struct {
	// HeaderRowNumber is 0 for a sheet without a header.
	HeaderRowNumber int
	// ColumnIndexes has no entry for an attribute that is not mapped.
	ColumnIndexes map[Attribute]int
}

// titleWords lists, best first, the words that identify each attribute's column in English and French.
var titleWords = []struct {
	attribute Attribute
	words     []string
}{
	{Latitude, []string{"latitude", "lat"}},
	{Longitude, []string{"longitude", "long", "lng", "lon"}},
	{Radius, []string{"radius", "rayon"}},
	{Kind, []string{"kind", "type"}},
	{Name, []string{"name", "nom", "site", "location", "lieu", "facility"}},
}

// DetectHeaderRow returns the number of the header row, or 0 if the sheet has none. It is the row
// with the most known titles; failing that, the row of text right above the first coordinates.
func DetectHeaderRow(sheet Sheet) int {
	rows := sheet.GetLeadingRows()
	headerRowNumber, bestTitleCount := 0, 1
	for _, row := range rows {
		if titleCount := countTitles(row); titleCount > bestTitleCount && hasCoordinateTitle(row) {
			headerRowNumber, bestTitleCount = row.Number, titleCount
		}
	}
	firstDataIndex := slices.IndexFunc(rows, func(row Row) bool { return countNumbers(row) >= 2 })
	if headerRowNumber == 0 && firstDataIndex > 0 && len(rows[firstDataIndex-1].Cells) >= 3 {
		return rows[firstDataIndex-1].Number
	}
	return headerRowNumber
}

// DetectMapping maps the columns whose titles it knows. It never infers a coordinate column
// from values, because most pairs are valid in either order.
func DetectMapping(sheet Sheet, headerRowNumber int) Mapping {
	return Mapping{HeaderRowNumber: headerRowNumber, ColumnIndexes: matchTitles(sheet.getRow(headerRowNumber))}
}

// GetLeadingRows returns the rows that may be the header.
func (s Sheet) GetLeadingRows() []Row {
	return s.Rows[:min(len(s.Rows), sampleRowCount)]
}

// ListColumnLabels returns a label for each column: its letter with its title or, without one, a sample value.
func (s Sheet) ListColumnLabels(headerRowNumber int) []string {
	var labels []string
	for _, row := range s.GetLeadingRows() {
		for index := len(labels); row.Number >= headerRowNumber && index < len(row.Cells); index++ {
			letter, _ := excelize.ColumnNumberToName(index + 1)
			labels = append(labels, fmt.Sprintf("%s: %.40s", letter, row.Cells[index]))
		}
	}
	return labels
}

func (s Sheet) getRow(number int) Row {
	for _, row := range s.GetLeadingRows() {
		if row.Number == number {
			return row
		}
	}
	return Row{}
}

func matchTitles(row Row) map[Attribute]int {
	wordsByColumn := make([][]string, len(row.Cells))
	for index, cell := range row.Cells {
		wordsByColumn[index] = splitWords(cell)
	}
	columnIndexes := map[Attribute]int{}
	for _, candidate := range titleWords {
		index := findColumn(wordsByColumn, candidate.words)
		// "Ownership type" is not the kind of a location, "Site type" is.
		if index < 0 || candidate.attribute == Kind && !isKindTitle(wordsByColumn[index]) {
			continue
		}
		columnIndexes[candidate.attribute] = index
		wordsByColumn[index] = nil
	}
	return columnIndexes
}

// findColumn returns the index of the shortest title that holds the best of words, or -1.
func findColumn(wordsByColumn [][]string, words []string) int {
	for _, word := range words {
		bestIndex := -1
		for index, title := range wordsByColumn {
			if slices.Contains(title, word) && (bestIndex < 0 || len(title) < len(wordsByColumn[bestIndex])) {
				bestIndex = index
			}
		}
		if bestIndex >= 0 {
			return bestIndex
		}
	}
	return -1
}

func isKindTitle(title []string) bool {
	return len(title) == 1 || slices.ContainsFunc(title, func(word string) bool {
		return slices.Contains([]string{"site", "location", "lieu"}, word)
	})
}

// splitWords returns the words of text in lower case and without accents. It splits camelCase too.
func splitWords(text string) []string {
	var builder strings.Builder
	previous := ' '
	for _, current := range norm.NFD.String(text) {
		if unicode.Is(unicode.Mn, current) {
			continue
		}
		if unicode.IsLower(previous) && unicode.IsUpper(current) {
			builder.WriteByte(' ')
		}
		builder.WriteRune(unicode.ToLower(current))
		previous = current
	}
	return strings.FieldsFunc(builder.String(), func(r rune) bool { return !unicode.IsLetter(r) })
}

func hasCoordinateTitle(row Row) bool {
	_, isMapped := matchTitles(row)[Latitude]
	return isMapped
}

func countTitles(row Row) int {
	return len(matchTitles(row))
}

func countNumbers(row Row) int {
	numberCount := 0
	for _, cell := range row.Cells {
		if decimalPattern.MatchString(cell) {
			numberCount++
		}
	}
	return numberCount
}
