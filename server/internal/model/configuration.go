package model

import (
	"slices"

	"github.com/shopspring/decimal"
)

// Configuration is one version of a project's configuration document.
type Configuration struct {
	Project   Project       `json:"project"`
	Locations []Location    `json:"locations"`
	UnitTypes []UnitType    `json:"unitTypes"`
	TxTypes   []TxType      `json:"txTypes"`
	Rules     []Rule        `json:"rules"`
	Statuses  []StatusLabel `json:"statuses,omitempty"`
}

// Project holds the project-wide settings of a configuration.
type Project struct {
	ID               ID       `json:"id" db:"id"`
	Name             string   `json:"name" db:"name"`
	MaterialKind     string   `json:"materialKind" db:"material_kind"`
	TimeZone         string   `json:"timeZone" db:"time_zone"`
	Active           bool     `json:"active" db:"is_active"`
	ConfigVersion    int      `json:"configVersion,omitempty" db:"config_version"`
	AllowCorrections bool     `json:"allowCorrections,omitempty" db:"-"`
	OverrideReasons  []string `json:"overrideReasons,omitempty" db:"-"`
}

// LocationKind is the role of a location in the supply chain.
type LocationKind string

// Location kinds.
const (
	LocationExtraction LocationKind = "extraction"
	LocationTransfer   LocationKind = "transfer"
	LocationTreatment  LocationKind = "treatment"
	LocationDisposal   LocationKind = "disposal"
)

// Location is a site where transactions are captured.
type Location struct {
	ID               ID           `json:"id"`
	Name             string       `json:"name"`
	Kind             LocationKind `json:"kind"`
	Lat              float64      `json:"lat"`
	Lng              float64      `json:"lng"`
	RadiusM          int          `json:"radiusM"`
	AllowedTxTypeIDs []ID         `json:"allowedTxTypeIds"`
	Active           bool         `json:"active"`
}

// UnitType describes a class of units and the form of their IDs.
type UnitType struct {
	ID           ID           `json:"id"`
	Name         string       `json:"name"`
	IDPattern    string       `json:"idPattern"`
	IDPrefix     string       `json:"idPrefix,omitempty"`
	QuantityUnit QuantityUnit `json:"quantityUnit"`
	IsStockpile  bool         `json:"isStockpile,omitempty"`
}

// TxKind is the meaning of a transaction type for custody.
type TxKind string

// Transaction kinds.
const (
	TxDispatch TxKind = "dispatch"
	TxReceive  TxKind = "receive"
	TxMeasure  TxKind = "measure"
	TxTerminal TxKind = "terminal"
	TxReject   TxKind = "reject"
	TxMerge    TxKind = "merge"
	TxSplit    TxKind = "split"
	TxOther    TxKind = "other"
)

// UsesStockpile reports whether transactions of kind k move material to or from a stockpile.
func (k TxKind) UsesStockpile() bool {
	return k == TxMerge || k == TxSplit
}

// Values of TxType.DestinationMode. An empty mode hides the destination in the app.
const (
	DestinationOptional = "optional"
	DestinationRequired = "required"
)

// TxType describes a transaction type and its form.
type TxType struct {
	ID              ID       `json:"id"`
	Code            string   `json:"code"`
	Name            string   `json:"name"`
	Kind            TxKind   `json:"kind"`
	NextStatus      string   `json:"nextStatus"`
	PhotoMin        int      `json:"photoMin"`
	RequiresGPS     bool     `json:"requiresGps"`
	Active          bool     `json:"active"`
	QuantityField   string   `json:"quantityField,omitempty"`
	DeductionFields []string `json:"deductionFields,omitempty"`
	DestinationMode string   `json:"destinationMode,omitempty"`
	OffersTicket    bool     `json:"offersTicket,omitempty"`
	Fields          []Field  `json:"fields"`
}

// FieldKind is the data type of a field.
type FieldKind string

// Field kinds.
const (
	FieldNumber    FieldKind = "number"
	FieldText      FieldKind = "text"
	FieldList      FieldKind = "list"
	FieldBool      FieldKind = "bool"
	FieldSignature FieldKind = "signature"
)

// Field defines one input of a transaction type's form.
type Field struct {
	Key         string           `json:"key"`
	Label       string           `json:"label"`
	Kind        FieldKind        `json:"kind"`
	Required    bool             `json:"required"`
	Options     []string         `json:"options,omitempty"`
	Min         *decimal.Decimal `json:"min,omitempty"`
	Max         *decimal.Decimal `json:"max,omitempty"`
	RetainValue bool             `json:"retainValue,omitempty"`
}

// StatusLabel gives the display label of a unit status.
type StatusLabel struct {
	Key   string `json:"key"`
	Label string `json:"label"`
}

// FindLocation returns the location with the given id, or nil.
func (c *Configuration) FindLocation(id ID) *Location {
	return findElement(c.Locations, func(location *Location) bool { return location.ID == id })
}

// FindUnitType returns the unit type with the given id, or nil.
func (c *Configuration) FindUnitType(id ID) *UnitType {
	return findElement(c.UnitTypes, func(unitType *UnitType) bool { return unitType.ID == id })
}

// FindTxType returns the transaction type with the given id, or nil.
func (c *Configuration) FindTxType(id ID) *TxType {
	return findElement(c.TxTypes, func(txType *TxType) bool { return txType.ID == id })
}

// FindRule returns the rule with the given id, or nil.
func (c *Configuration) FindRule(id ID) *Rule {
	return findElement(c.Rules, func(rule *Rule) bool { return rule.ID == id })
}

// FindField returns the field with the given key, or nil.
func (t *TxType) FindField(key string) *Field {
	return findElement(t.Fields, func(field *Field) bool { return field.Key == key })
}

// IsQuantityOperand reports whether the field with the given key is the quantity or a deduction from it.
func (t *TxType) IsQuantityOperand(key string) bool {
	return key == t.QuantityField || slices.Contains(t.DeductionFields, key)
}

func findElement[T any](elements []T, isMatch func(*T) bool) *T {
	for index := range elements {
		if isMatch(&elements[index]) {
			return &elements[index]
		}
	}
	return nil
}
