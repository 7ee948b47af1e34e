package projects

import (
	"fmt"
	"slices"
	"strconv"
	"strings"

	"github.com/shopspring/decimal"

	"lodeline/internal/display"
	"lodeline/internal/model"
)

// element is one part of a configuration, as Diff compares and describes it.
type element struct {
	key  string
	name string
	// value is compared as JSON, so that renaming a status does not mark the rules that name it.
	value any
	// listProperties returns label and value pairs, the same labels for every element of a section.
	listProperties func() [][2]string
}

// section is one kind of element.
type section struct {
	noun         string
	listElements func(c *model.Configuration) []element
}

var sections = []section{
	{"project settings", listProjectElements},
	{LocationNoun, listLocationElements},
	{"unit type", listUnitTypeElements},
	{"transaction type", listTxTypeElements},
	{"field", listFieldElements},
	{"status", listStatusElements},
	{"rule", listRuleElements},
}

func listProjectElements(c *model.Configuration) []element {
	project := c.Project
	project.ConfigVersion = 0
	return []element{{project.ID.String(), project.Name, project, func() [][2]string {
		return [][2]string{
			{"Name", project.Name},
			{"Material", project.MaterialKind},
			{"Time zone", project.TimeZone},
			{"Active", describeBool(project.Active)},
			{"Corrections allowed", describeBool(project.AllowCorrections)},
			{"Exception reasons", strings.Join(project.OverrideReasons, ", ")},
		}
	}}}
}

func listLocationElements(c *model.Configuration) (elements []element) {
	for _, location := range c.Locations {
		location.AllowedTxTypeIDs = slices.SortedFunc(slices.Values(location.AllowedTxTypeIDs), model.CompareIDs)
		elements = append(elements, element{location.ID.String(), location.Name, location, func() [][2]string {
			return [][2]string{
				{"Name", location.Name},
				{"Kind", LocationKinds.GetText(location.Kind)},
				{"Coordinates", fmt.Sprintf("%g, %g", location.Lat, location.Lng)},
				{"Radius", fmt.Sprintf("%d m", location.RadiusM)},
				{"Transaction types", DescribeTxTypes(c, location.AllowedTxTypeIDs)},
				{"Active", describeBool(location.Active)},
			}
		}})
	}
	return elements
}

func listUnitTypeElements(c *model.Configuration) (elements []element) {
	for _, unitType := range c.UnitTypes {
		elements = append(elements, element{unitType.ID.String(), unitType.Name, unitType, func() [][2]string {
			return [][2]string{
				{"Name", unitType.Name},
				{"IDs", DescribeIDs(unitType)},
				{"New IDs start with", unitType.IDPrefix},
				{"Measured in", QuantityUnits.GetText(unitType.QuantityUnit)},
				{"Stockpile", describeBool(unitType.IsStockpile)},
			}
		}})
	}
	return elements
}

func listTxTypeElements(c *model.Configuration) (elements []element) {
	for _, txType := range c.TxTypes {
		withoutFields := txType
		withoutFields.Fields = nil
		elements = append(elements, element{txType.ID.String(), txType.Name, withoutFields, func() [][2]string {
			return [][2]string{
				{"Name", txType.Name},
				{"Code", txType.Code},
				{"Kind", TxKinds.GetText(txType.Kind)},
				{"Sets the status", display.Labels{c}.GetStatusLabel(txType.NextStatus)},
				{"Quantity", DescribeQuantity(txType)},
				{"Required photos", strconv.Itoa(txType.PhotoMin)},
				{"GPS expected", describeBool(txType.RequiresGPS)},
				{"Destination", DestinationModes.GetText(txType.DestinationMode)},
				{"QR ticket", describeBool(txType.OffersTicket)},
				{"Active", describeBool(txType.Active)},
			}
		}})
	}
	return elements
}

func listFieldElements(c *model.Configuration) (elements []element) {
	for _, txType := range c.TxTypes {
		for _, field := range txType.Fields {
			name := txType.Name + ": " + field.Label
			elements = append(elements, element{FormatFieldKey(txType.ID, field.Key), name, field, func() [][2]string {
				return [][2]string{
					{"Label", field.Label},
					{"Kind", FieldKinds.GetText(field.Kind)},
					{"Required", describeBool(field.Required)},
					{"Choices", strings.Join(field.Options, ", ")},
					{"Minimum", describeNumber(field.Min)},
					{"Maximum", describeNumber(field.Max)},
					{"Offered for the next load", describeBool(field.RetainValue)},
				}
			}})
		}
	}
	return elements
}

func listStatusElements(c *model.Configuration) (elements []element) {
	for _, status := range ListStatuses(c) {
		elements = append(elements, element{status.Key, status.Label, status, func() [][2]string {
			return [][2]string{{"Label", status.Label}}
		}})
	}
	return elements
}

func listRuleElements(c *model.Configuration) (elements []element) {
	for _, rule := range c.Rules {
		sentence := DescribeRule(c, rule).String()
		elements = append(elements, element{rule.ID.String(), sentence, rule, func() [][2]string {
			return [][2]string{
				{"Rule", sentence},
				{"Applies to", DescribeRuleScope(c, rule)},
				{"If broken", Severities.GetText(rule.Severity)},
				{"Exception allowed", describeBool(rule.AllowOverride)},
				{"Message", rule.Message},
			}
		}})
	}
	return elements
}

// FormatFieldKey returns the Change.Key of a field.
func FormatFieldKey(txTypeID model.ID, fieldKey string) string {
	return txTypeID.String() + "/" + fieldKey
}

// DescribeQuantity states how txType derives its quantity, such as "Gross weight − Tare".
func DescribeQuantity(txType model.TxType) string {
	var labels []string
	for _, key := range slices.Concat([]string{txType.QuantityField}, txType.DeductionFields) {
		if field := txType.FindField(key); field != nil {
			labels = append(labels, field.Label)
		}
	}
	return strings.Join(labels, " − ")
}

// DescribeTxTypes lists the names of the transaction types with the given ids, in the order of c.
func DescribeTxTypes(c *model.Configuration, ids []model.ID) string {
	var names []string
	for _, txType := range c.TxTypes {
		if slices.Contains(ids, txType.ID) {
			names = append(names, txType.Name)
		}
	}
	return strings.Join(names, ", ")
}

func describeBool(value bool) string {
	if value {
		return "Yes"
	}
	return "No"
}

func describeNumber(number *decimal.Decimal) string {
	if number == nil {
		return ""
	}
	return number.String()
}
