package backoffice

import (
	"net/http"
	"slices"
	"time"

	"lodeline/internal/display"
	"lodeline/internal/model"
)

// unitInTransit is a row of the in-transit template.
type unitInTransit struct {
	model.Unit
	Quantity  string
	Elapsed   time.Duration
	IsOverdue bool
}

func (s *Server) showUnitsInTransit(w http.ResponseWriter, r *request) error {
	units, err := s.Store.ListUnitsInTransit(r.Context(), r.Scope, r.Form.Get("cursor"))
	if err != nil {
		return err
	}
	overdueUnitIDs, err := s.Store.ListOverdueInTransit(r.Context(), r.Scope, units.Items)
	if err != nil {
		return err
	}
	rows := make([]unitInTransit, len(units.Items))
	for index, unit := range units.Items {
		rows[index] = unitInTransit{Unit: unit, Elapsed: s.Now().Sub(*unit.DispatchedAt), IsOverdue: slices.Contains(overdueUnitIDs, unit.ID)}
		if unitType := r.Configuration.FindUnitType(unit.UnitTypeID); unitType != nil && unit.DispatchedQuantity != nil {
			rows[index].Quantity = display.FormatQuantity(*unit.DispatchedQuantity, unitType.QuantityUnit)
		}
	}
	return s.render(w, r, page{Template: "in_transit", Data: map[string]any{"Units": rows, "NextCursor": units.NextCursor}})
}
