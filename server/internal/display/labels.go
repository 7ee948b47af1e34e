package display

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"lodeline/internal/model"
)

// Labels resolves IDs and keys through versions of one configuration, in order. List the current
// version first and then the version that a record was captured under, which still names what
// has been removed since.
type Labels []*model.Configuration

// FindLocation returns the location with the given id, or nil.
func (l Labels) FindLocation(id model.ID) *model.Location {
	return findFirst(l, func(c *model.Configuration) *model.Location { return c.FindLocation(id) })
}

// GetLocationName returns the name of a location.
func (l Labels) GetLocationName(id model.ID) string {
	if location := l.FindLocation(id); location != nil {
		return location.Name
	}
	return "Removed location"
}

// GetTxTypeName returns the name of a transaction type.
func (l Labels) GetTxTypeName(id model.ID) string {
	if txType := findFirst(l, func(c *model.Configuration) *model.TxType { return c.FindTxType(id) }); txType != nil {
		return txType.Name
	}
	return "Removed type"
}

// FindUnitType returns the unit type with the given id, or nil.
func (l Labels) FindUnitType(id model.ID) *model.UnitType {
	return findFirst(l, func(c *model.Configuration) *model.UnitType { return c.FindUnitType(id) })
}

// GetUnitTypeName returns the name of a unit type.
func (l Labels) GetUnitTypeName(id model.ID) string {
	if unitType := l.FindUnitType(id); unitType != nil {
		return unitType.Name
	}
	return "Removed type"
}

// GetFieldLabel returns the label of a transaction type's field.
func (l Labels) GetFieldLabel(txTypeID model.ID, key string) string {
	for _, configuration := range l {
		if txType := configuration.FindTxType(txTypeID); txType != nil {
			if field := txType.FindField(key); field != nil {
				return field.Label
			}
		}
	}
	return convertKeyToLabel(key)
}

// GetStatusLabel returns the label of a unit status. Without one, "in_transit" reads "In transit".
func (l Labels) GetStatusLabel(status string) string {
	for _, configuration := range l {
		for _, statusLabel := range configuration.Statuses {
			if statusLabel.Key == status {
				return statusLabel.Label
			}
		}
	}
	return convertKeyToLabel(status)
}

func findFirst[T any](labels Labels, find func(*model.Configuration) *T) *T {
	for _, configuration := range labels {
		if element := find(configuration); element != nil {
			return element
		}
	}
	return nil
}

func convertKeyToLabel(key string) string {
	first, size := utf8.DecodeRuneInString(key)
	if size == 0 {
		return ""
	}
	return string(unicode.ToUpper(first)) + strings.ReplaceAll(key[size:], "_", " ")
}

// FormatValue formats the value of a field, or returns "" if it is absent. A signature reads as
// its signer's name.
func FormatValue(values model.Values, key string) string {
	if number, ok := values.GetNumber(key); ok {
		return FormatNumber(number)
	}
	if signature, ok := values.GetSignature(key); ok {
		return signature.SignerName
	}
	switch value := values[key].(type) {
	case string:
		return value
	case bool:
		if value {
			return "Yes"
		}
		return "No"
	default:
		return ""
	}
}
