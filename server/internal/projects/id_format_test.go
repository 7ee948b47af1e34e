package projects_test

import (
	"slices"
	"testing"

	"pgregory.net/rapid"

	"lodeline/internal/model"
	"lodeline/internal/projects"
	"lodeline/internal/rules"
)

func TestPatternAcceptsExactlyItsFormatsAndGeneratedIDs(t *testing.T) {
	pattern := projects.BuildPattern([]string{"TL.##@", "SP-*"}, "N+")

	for unitID, expected := range map[string]bool{
		"TL.12A": true, "SP-NORTH 2": true, "N+12-0001": true,
		"TLX12A": false, "TL.123": false, "TL.12AB": false, "SP-": false, "NN12-0001": false,
	} {
		if actual := rules.MatchesPattern(pattern, unitID); actual != expected {
			t.Errorf("%q matches %q = %t, expected %t", pattern, unitID, actual, expected)
		}
	}
}

func TestFormatsAreRecoveredFromTheirPattern(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		formats := rapid.SliceOfN(rapid.StringMatching(`[ -~]{1,8}`), 1, 3).Draw(t, "formats")
		prefix := rapid.StringMatching(`[A-Z.|-]{0,3}`).Draw(t, "prefix")

		actual, ok := projects.ListIDFormats(model.UnitType{IDPattern: projects.BuildPattern(formats, prefix), IDPrefix: prefix})

		if !ok || !slices.Equal(actual, formats) {
			t.Fatalf("formats = %q, %t, expected %q", actual, ok, formats)
		}
	})
}

func TestPatternBeyondTheNotationHasNoFormats(t *testing.T) {
	for _, pattern := range []string{`TL-\d+`, `(A|B)\d`, `\d{2,4}`, `#\d`, `A?`} {
		if formats, ok := projects.ListIDFormats(model.UnitType{IDPattern: pattern}); ok {
			t.Errorf("formats of %q = %q, expected none", pattern, formats)
		}
	}
}
