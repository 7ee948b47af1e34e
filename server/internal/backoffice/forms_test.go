package backoffice_test

import (
	"maps"
	"net/http"
	"net/url"
	"strings"

	"golang.org/x/net/html"

	"lodeline/internal/model"
	"lodeline/internal/projects"
)

// openForm is a page's form as a browser holds it.
type openForm struct {
	browser *browser
	path    string
	values  url.Values
}

func (b *browser) openForm(path string) openForm {
	b.site.t.Helper()
	return openForm{b, path, b.get(path).expectStatus(http.StatusOK).getFormValues()}
}

// submit posts the form with changes. A nil change clears a checkbox.
func (f openForm) submit(changes url.Values) response {
	values := maps.Clone(f.values)
	maps.Copy(values, changes)
	return f.browser.post(f.path, values)
}

// saveForm submits changes to the form at path, expects success, and returns the next page.
func (b *browser) saveForm(path string, changes url.Values) response {
	b.site.t.Helper()
	return b.openForm(path).submit(changes).followRedirect()
}

// getDraft returns the draft of the site's project, as the browser's administrator sees it.
func (b *browser) getDraft() projects.Draft {
	s := b.site
	s.t.Helper()
	draft, err := s.Projects.GetDraft(s.t.Context(), b.user.Scope(), s.configuration.Project.ID)
	if err != nil {
		s.t.Fatal(err)
	}
	return draft
}

func (s *site) getElementPath(listPath string, id model.ID, action string) string {
	return s.projectPath + listPath + "/" + id.String() + "/" + action
}

// getFormValues returns what a browser would submit for the inputs of the page.
func (r response) getFormValues() url.Values {
	document, err := html.Parse(strings.NewReader(r.Body.String()))
	if err != nil {
		r.browser.site.t.Fatal(err)
	}
	values := url.Values{}
	for node := range document.Descendants() {
		attributes := getAttributes(node)
		name, hasName := attributes["name"]
		_, isChecked := attributes["checked"]
		isChoice := attributes["type"] == "checkbox" || attributes["type"] == "radio"
		switch {
		case !hasName:
		case node.Data == "textarea" && node.FirstChild != nil:
			values.Add(name, strings.ReplaceAll(node.FirstChild.Data, "\n", "\r\n"))
		case node.Data == "select":
			values.Add(name, getSelectedValue(node))
		case node.Data == "input" && !isChoice:
			values.Add(name, attributes["value"])
		case node.Data == "input" && isChecked:
			value, hasValue := attributes["value"]
			if !hasValue {
				value = "on"
			}
			values.Add(name, value)
		}
	}
	return values
}

func getSelectedValue(selectNode *html.Node) string {
	var values []string
	for node := range selectNode.ChildNodes() {
		attributes := getAttributes(node)
		if _, isSelected := attributes["selected"]; isSelected {
			return attributes["value"]
		}
		if node.Data == "option" {
			values = append(values, attributes["value"])
		}
	}
	return append(values, "")[0]
}

func getAttributes(node *html.Node) map[string]string {
	attributes := map[string]string{}
	for _, attribute := range node.Attr {
		attributes[attribute.Key] = attribute.Val
	}
	return attributes
}
