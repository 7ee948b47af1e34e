package exporter

import (
	"context"
	"slices"

	"github.com/shopspring/decimal"

	"lodeline/internal/chain"
	"lodeline/internal/model"
)

// unitsPerQuery bounds the number of chains that one query reads.
const unitsPerQuery = 500

var movementHeader = []string{
	"Unit ID", "Origin", "Declared destination", "Arrived at", "Outcome", "Departure time", "Arrival time",
	"Dispatched quantity", "Received quantity", "Difference", "Difference (%)", "Quantity unit",
	"Dispatched by", "Received by", "Project", "Time zone",
}

// ExportMovements returns one row per dispatch on the given dates that starts or ends at a
// location of the scope, with its arrival on whatever date.
func (s *Service) ExportMovements(ctx context.Context, scope model.Scope, dates model.DateRange, format Format) (File, error) {
	catalogs, err := s.loadReportCatalogs(ctx, scope)
	if err != nil {
		return File{}, err
	}
	fields := newFieldColumns(catalogs, func(txType *model.TxType) bool { return txType.Kind == model.TxDispatch })
	return s.newTableFile(ctx, Request{Dates: &dates}.getFileName("movements"), format, table{
		name:   "Movements",
		header: fields.appendTitles(movementHeader),
		listRows: func(emit func([]cell) error) error {
			for _, source := range catalogs {
				err := s.visitMovements(ctx, scope, source, dates, func(movement chain.Movement) error {
					return emit(fields.appendCells(listMovementCells(source, movement), movement.Dispatch))
				})
				if err != nil {
					return err
				}
			}
			return nil
		},
	})
}

func (s *Service) visitMovements(ctx context.Context, scope model.Scope, source *catalog, dates model.DateRange, visit func(chain.Movement) error) error {
	start, end := dates.GetBounds(source.zone)
	unitIDs, err := s.store.ListDispatchedUnitIDs(ctx, scope.TenantID, source.project.ID, start, end)
	if err != nil {
		return err
	}
	for chunk := range slices.Chunk(unitIDs, unitsPerQuery) {
		var movements []chain.Movement
		err := s.store.VisitChains(ctx, scope.TenantID, source.project.ID, chunk, func(transactions []*model.Transaction) {
			unitID := transactions[0].UnitID
			for _, movement := range chain.ListMovements(unitID, chain.Order(unitID, transactions)) {
				departure := movement.Dispatch.EffectiveAt
				if !departure.Before(start) && departure.Before(end) && isMovementInScope(scope, movement) {
					movements = append(movements, movement)
				}
			}
		})
		if err != nil {
			return err
		}
		slices.SortStableFunc(movements, func(a, b chain.Movement) int {
			return a.Dispatch.EffectiveAt.Compare(b.Dispatch.EffectiveAt)
		})
		for _, movement := range movements {
			if err := visit(movement); err != nil {
				return err
			}
		}
	}
	return nil
}

func isMovementInScope(scope model.Scope, movement chain.Movement) bool {
	dispatch := movement.Dispatch
	return scope.HasLocation(dispatch.ProjectID, dispatch.LocationID) ||
		(dispatch.DestinationLocationID != nil && scope.HasLocation(dispatch.ProjectID, *dispatch.DestinationLocationID)) ||
		(movement.Arrival != nil && scope.HasLocation(dispatch.ProjectID, movement.Arrival.LocationID))
}

func listMovementCells(source *catalog, movement chain.Movement) []cell {
	dispatch, arrival := movement.Dispatch, movement.Arrival
	var arrivalLocation, outcome, arrivalTime, receiver cell = "", "Not arrived", "", ""
	if arrival != nil {
		arrivalLocation = source.getLocationName(&arrival.LocationID)
		outcome = source.versions.GetTxTypeName(arrival.TxTypeID)
		arrivalTime = newTimeCell(arrival.EffectiveAt, source.zone)
		receiver = source.userNames[arrival.UserID]
	}
	received := getReceivedQuantity(movement)
	difference, percent := computeDifference(dispatch.Quantity, received)

	return []cell{
		dispatch.UnitID,
		source.getLocationName(&dispatch.LocationID),
		source.getLocationName(dispatch.DestinationLocationID),
		arrivalLocation,
		outcome,
		newTimeCell(dispatch.EffectiveAt, source.zone),
		arrivalTime,
		newDecimalCell(dispatch.Quantity),
		newDecimalCell(received),
		newDecimalCell(difference),
		newDecimalCell(percent),
		string(dispatch.QuantityUnit),
		source.userNames[dispatch.UserID],
		receiver,
		source.project.Name,
		source.project.TimeZone,
	}
}

// getReceivedQuantity returns the quantity of the arrival in the unit of the dispatch, or nil.
func getReceivedQuantity(movement chain.Movement) *decimal.Decimal {
	arrival := movement.Arrival
	if arrival == nil || arrival.Quantity == nil || arrival.TxKind == model.TxReject {
		return nil
	}
	quantity, isComparable := model.ConvertQuantity(*arrival.Quantity, arrival.QuantityUnit, movement.Dispatch.QuantityUnit)
	if !isComparable {
		return nil
	}
	return &quantity
}

func computeDifference(dispatched, received *decimal.Decimal) (difference, percent *decimal.Decimal) {
	if dispatched == nil || received == nil {
		return nil, nil
	}
	difference = new(received.Sub(*dispatched))
	if dispatched.IsZero() {
		return difference, nil
	}
	return difference, new(difference.Shift(2).DivRound(*dispatched, 1))
}
