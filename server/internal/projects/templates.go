package projects

import (
	"embed"
	"fmt"

	"github.com/shopspring/decimal"

	"lodeline/internal/model"
)

//go:embed templates/*.json
var templateFiles embed.FS

// Templates lists the configurations that a project can start from. Each has a file in templates/.
var Templates = Labels[string]{
	{"soil", "Contaminated soil", "Truckloads with a soil class. Overdue after 24 hours."},
	{"ore", "Ore", "Sealed loads, grades and stockpiles. Overdue after 72 hours."},
	{"waste", "Residual waste", "Reusable containers and waste codes. Overdue after 48 hours."},
}

// LoadTemplate returns the template with new IDs and a warning above weightLimit tonnes.
func LoadTemplate(name string, weightLimit decimal.Decimal) (*model.Configuration, error) {
	document, err := templateFiles.ReadFile("templates/" + name + ".json")
	if err != nil {
		return nil, fmt.Errorf("read template %q: %w", name, err)
	}
	c, err := Parse(document)
	if err != nil {
		return nil, fmt.Errorf("parse template %q: %w", name, err)
	}
	for index, rule := range c.Rules {
		if rule.Kind == model.KindMaxValue {
			c.Rules[index].Params.LimitValue = &weightLimit
		}
	}
	ReplaceIDs(c)
	return c, nil
}

// ReplaceIDs gives the project and each of its elements a new ID, and updates the references to them.
func ReplaceIDs(c *model.Configuration) {
	newIDs := map[model.ID]model.ID{}
	for _, id := range listIDs(c) {
		newIDs[*id] = model.NewID()
		*id = newIDs[*id]
	}
	replaceReference := func(id *model.ID) {
		if newID, isKnown := newIDs[*id]; isKnown {
			*id = newID
		}
	}
	for _, location := range c.Locations {
		for index := range location.AllowedTxTypeIDs {
			replaceReference(&location.AllowedTxTypeIDs[index])
		}
	}
	for _, rule := range c.Rules {
		if rule.TxTypeID != nil {
			replaceReference(rule.TxTypeID)
		}
	}
}
