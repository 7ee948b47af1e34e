package projects

import (
	"bytes"
	"cmp"
	"encoding/json"
	"fmt"
	"slices"
	"strings"

	"lodeline/internal/model"
)

// Action is what happened to an element between two configurations.
type Action string

// The actions, as the administrator reads them.
const (
	Added   Action = "Added"
	Changed Action = "Changed"
	Removed Action = "Removed"
)

// LocationNoun is the Noun of a change to a location.
const LocationNoun = "location"

// Change describes how one element differs between two configurations.
type Change struct {
	Action Action
	// Noun is the kind of element, such as "location".
	Noun string
	// Key is the element's ID, a status key, or the result of FormatFieldKey.
	Key  string
	Name string
	// Properties lists what differs; for an added element, every property that has a value.
	Properties []PropertyChange
}

// PropertyChange is one property of an element, before and after.
type PropertyChange struct {
	Label, Before, After string
}

// String returns the change as one line.
func (c Change) String() string {
	line := fmt.Sprintf("%s %s “%s”", c.Action, c.Noun, c.Name)
	if c.Action != Changed {
		return line
	}
	var properties []string
	for _, property := range c.Properties {
		text := fmt.Sprintf("%s from %s to %s", property.Label, cmp.Or(property.Before, "none"), cmp.Or(property.After, "none"))
		if property.After == c.Name {
			text = fmt.Sprintf("was “%s”", property.Before)
		}
		properties = append(properties, text)
	}
	return line + ": " + strings.Join(properties, "; ")
}

// Diff returns the changes that turn before into after.
func Diff(before, after *model.Configuration) []Change {
	var changes []Change
	for _, section := range sections {
		changes = append(changes, diffElements(section.noun, section.listElements(before), section.listElements(after))...)
	}
	return append(changes, diffOrders(before, after)...)
}

func diffElements(noun string, before, after []element) (changes []Change) {
	unmatched := make(map[string]element, len(before))
	for _, previous := range before {
		unmatched[previous.key] = previous
	}
	for _, current := range after {
		previous, isKnown := unmatched[current.key]
		delete(unmatched, current.key)
		if !isKnown {
			properties := slices.DeleteFunc(current.listProperties(), func(property [2]string) bool { return property[1] == current.name })
			changes = append(changes, Change{Added, noun, current.key, current.name, diffProperties(nil, properties)})
		} else if !bytes.Equal(encodeElement(previous.value), encodeElement(current.value)) {
			properties := diffProperties(previous.listProperties(), current.listProperties())
			changes = append(changes, Change{Changed, noun, current.key, current.name, properties})
		}
	}
	for _, previous := range before {
		if _, isRemoved := unmatched[previous.key]; isRemoved {
			changes = append(changes, Change{Removed, noun, previous.key, previous.name, nil})
		}
	}
	return changes
}

// diffProperties compares two lists with the same labels; before is nil for an added element.
func diffProperties(before, after [][2]string) (changes []PropertyChange) {
	for index, property := range after {
		change := PropertyChange{Label: property[0], After: property[1]}
		if before != nil {
			change.Before = before[index][1]
		}
		if change.Before != change.After {
			changes = append(changes, change)
		}
	}
	return changes
}

// diffOrders reports the lists whose order a phone shows: the transaction types and each one's fields.
func diffOrders(before, after *model.Configuration) (changes []Change) {
	if property, isChanged := diffOrder(before.TxTypes, after.TxTypes, func(txType model.TxType) (string, string) {
		return txType.ID.String(), txType.Name
	}); isChanged {
		changes = append(changes, Change{Changed, "order of", "", "Transaction types", []PropertyChange{property}})
	}
	for _, txType := range after.TxTypes {
		previous := before.FindTxType(txType.ID)
		if previous == nil {
			continue
		}
		if property, isChanged := diffOrder(previous.Fields, txType.Fields, func(field model.Field) (string, string) {
			return field.Key, field.Label
		}); isChanged {
			changes = append(changes, Change{Changed, "field order of", "", txType.Name, []PropertyChange{property}})
		}
	}
	return changes
}

// diffOrder compares the order of the elements that both lists have.
func diffOrder[T any](before, after []T, identify func(T) (key, name string)) (PropertyChange, bool) {
	namesByKey, listCounts := map[string]string{}, map[string]int{}
	for _, element := range slices.Concat(before, after) {
		key, name := identify(element)
		namesByKey[key] = name
		listCounts[key]++
	}
	describeOrder := func(elements []T) string {
		var names []string
		for _, element := range elements {
			if key, _ := identify(element); listCounts[key] == 2 {
				names = append(names, namesByKey[key])
			}
		}
		return strings.Join(names, ", ")
	}
	change := PropertyChange{"Order", describeOrder(before), describeOrder(after)}
	return change, change.Before != change.After
}

func encodeElement(value any) []byte {
	// Elements hold only strings, finite numbers and IDs, which always encode.
	encoded, _ := json.Marshal(value)
	return encoded
}
