package projects_test

import (
	"strings"
	"testing"

	"lodeline/internal/model"
	"lodeline/internal/projects"
)

func mustParse(t *testing.T, document string) *model.Configuration {
	t.Helper()
	configuration, err := projects.Parse([]byte(document))
	if err != nil {
		t.Fatal(err)
	}
	return configuration
}

func TestOmittedActiveFlagMeansActive(t *testing.T) {
	c := mustParse(t, `{"project": {}, "locations": [{}, {"active": false}]}`)

	if !c.Project.Active || !c.Locations[0].Active || c.Locations[1].Active {
		t.Errorf("configuration = %+v, expected only the second location to be inactive", c)
	}
}

func TestParseAcceptsAByteOrderMark(t *testing.T) {
	if name := mustParse(t, "\ufeff"+`{"project": {"name": "Dépôt"}}`).Project.Name; name != "Dépôt" {
		t.Errorf("name = %q, expected Dépôt", name)
	}
}

func TestParseAcceptsAnElementsProjectID(t *testing.T) {
	c := mustParse(t, `{"rules": [{"projectId": "`+model.NewID().String()+`", "kind": "geofence"}]}`)

	if c.Rules[0].Kind != model.KindGeofence {
		t.Errorf("rule = %+v, expected a geofence", c.Rules[0])
	}
}

func TestParseNamesTheCauseOfARefusal(t *testing.T) {
	for document, expected := range map[string]string{
		"":                                   "empty or cut short",
		"{\n\"project\": {,}}":               "Line 2",
		`{"txTypes": [{"photoMinimum": 1}]}`: `unknown field "photoMinimum"`,
		"{\"locations\": [\n{\"lat\": \"north\"}]}": "Line 2 of the configuration file: “lat” cannot be a JSON string",
		`{"project": {"id": "7"}}`:                  `ID "7"`,
		"{} {}":                                     "text after its closing brace",
		"{\"project\": {\"name\": \"D\xe9p\"}}":     "not UTF-8",
	} {
		if _, err := projects.Parse([]byte(document)); err == nil || !strings.Contains(err.Error(), expected) {
			t.Errorf("error for %q = %v, expected one with %q", document, err, expected)
		}
	}
}

func FuzzParseAndValidate(f *testing.F) {
	f.Add(`{"project": {"name": "A", "timeZone": "UTC"}, "rules": [{"kind": "maxValue", "params": {"limitValue": 1e9}}]}`)
	f.Fuzz(func(t *testing.T, document string) {
		c, err := projects.Parse([]byte(document))
		if err == nil && len(projects.Validate(c)) == 0 && len(projects.Diff(c, c)) > 0 {
			t.Error("a valid configuration differs from itself")
		}
	})
}
