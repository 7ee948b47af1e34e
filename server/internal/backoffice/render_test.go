package backoffice

import "testing"

func TestEveryPageTemplateParses(t *testing.T) {
	for name, getTemplate := range parseTemplates() {
		if getTemplate().Lookup(name+".html") == nil {
			t.Errorf("the template of page %q lacks its file", name)
		}
	}
}
