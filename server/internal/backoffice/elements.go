package backoffice

import (
	"cmp"
	"fmt"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"lodeline/internal/model"
	"lodeline/internal/projects"
)

const (
	removedMessage = "Removed from the draft."
	// maxKeyStemLength leaves room for a numeric suffix within the limit on keys.
	maxKeyStemLength = 40
)

// showDraftList returns the handler of a page that lists elements of the draft.
func (s *Server) showDraftList(template string, describe func(r *request, c *model.Configuration) (map[string]any, error)) handlerFunc {
	return func(w http.ResponseWriter, r *request) error {
		draft, err := s.getDraft(r)
		if err != nil {
			return err
		}
		data, err := describe(r, draft.Configuration)
		if err != nil {
			return err
		}
		data["Badges"] = listBadges(draft)
		return s.render(w, r, page{Template: template, Form: newForm(r.Form), Data: data})
	}
}

// listBadges returns "New" or "Changed" by the projects.Change.Key of each unpublished element.
func listBadges(draft projects.Draft) map[string]string {
	badges := map[string]string{}
	for _, change := range draft.ListChanges() {
		badges[change.Key] = "Changed"
		if change.Action == projects.Added {
			badges[change.Key] = "New"
		}
	}
	return badges
}

// getPathID returns the ID in a path wildcard or, if it is malformed, the zero ID, which no element has.
func (e *editing) getPathID(wildcard string) model.ID {
	id, _ := e.request.getPathID(wildcard)
	return id
}

// appendElement appends element and returns its address in the list.
func appendElement[T any](elements *[]T, element T) *T {
	*elements = append(*elements, element)
	return &(*elements)[len(*elements)-1]
}

// findIndex returns the index of the element at an address in elements, or -1.
func findIndex[T any](elements []T, element *T) int {
	for index := range elements {
		if &elements[index] == element {
			return index
		}
	}
	return -1
}

// removeElement gives model.ErrNotFound for a nil element.
func removeElement[T any](elements *[]T, element *T) error {
	index := findIndex(*elements, element)
	if index < 0 {
		return model.ErrNotFound
	}
	*elements = slices.Delete(*elements, index, index+1)
	return nil
}

// moveElementUp swaps element with the one before it. It gives model.ErrNotFound for a nil element.
func moveElementUp[T any](elements []T, element *T) error {
	index := findIndex(elements, element)
	if index < 0 {
		return model.ErrNotFound
	}
	if index > 0 {
		elements[index-1], elements[index] = elements[index], elements[index-1]
	}
	return nil
}

// readUniqueName reads the input "name" of element, which no other of elements may have.
func readUniqueName[T any](f *form, elements []T, element *T, getName func(T) string) string {
	name := f.readText("name", projects.MaxNameLength)
	for index, other := range elements {
		if &elements[index] != element && name != getName(*element) && strings.EqualFold(getName(other), name) {
			f.addError("name", "Another one already has this name.")
		}
	}
	return name
}

// generateKey derives a free snake_case key from a label: "Dépôt final" gives "depot_final".
func generateKey(label string, isTaken func(key string) bool) string {
	words := strings.FieldsFunc(strings.Map(func(r rune) rune {
		if unicode.Is(unicode.Mn, r) {
			return -1
		}
		return unicode.ToLower(r)
	}, norm.NFD.String(label)), func(r rune) bool { return !unicode.IsLetter(r) && !unicode.IsDigit(r) })
	stem := cmp.Or(fmt.Sprintf("%.*s", maxKeyStemLength, strings.Join(words, "_")), "item")
	key := stem
	for suffix := 2; isTaken(key); suffix++ {
		key = stem + "_" + strconv.Itoa(suffix)
	}
	return key
}

func listTxTypeOptions(c *model.Configuration) []option {
	options := make([]option, len(c.TxTypes))
	for index, txType := range c.TxTypes {
		options[index] = option{Value: txType.ID.String(), Label: txType.Name}
	}
	return options
}

func listTxTypeFilterOptions(c *model.Configuration) []option {
	return append([]option{{Label: "All types"}}, listTxTypeOptions(c)...)
}

func listStatusOptions(c *model.Configuration) []option {
	var options []option
	for _, status := range projects.ListStatuses(c) {
		options = append(options, option{Value: status.Key, Label: status.Label})
	}
	return options
}
