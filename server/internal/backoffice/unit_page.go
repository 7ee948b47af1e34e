package backoffice

import (
	"net/http"
	"slices"

	"lodeline/internal/display"
	"lodeline/internal/model"
	"lodeline/internal/plot"
	"lodeline/internal/rules"
)

// maxMarkerCount keeps the map of a reusable bin legible.
const maxMarkerCount = 12

// unitPage is the data of the unit template.
type unitPage struct {
	model.Unit
	// Labels also covers the version of the latest transaction on the page.
	Labels display.Labels
	// Transactions is one page of the chain, in chain order. The first page holds its end.
	Transactions     []transactionView
	TransactionCount int
	Pager            pager
	Map              *plot.Map
	// Provenance is nil unless the unit's material went through a stockpile.
	Provenance *model.Provenance
	Origins    []bar
}

func (s *Server) showUnit(w http.ResponseWriter, r *request) error {
	chain, err := s.Store.GetChain(r.Context(), r.Scope, rules.NormalizeLookup(r.PathValue("unitID")), s.Now())
	if err != nil {
		return err
	}
	data := unitPage{Unit: chain.Unit, TransactionCount: len(chain.Transactions), Pager: newChainPager(r, chain.Transactions)}
	end := len(chain.Transactions) - data.Pager.getOffset()
	if end <= 0 {
		return model.ErrNotFound
	}
	start := max(end-rowsPerPage, 0)
	if start > 0 {
		data.Pager.NextNumber = data.Pager.Number + 1
	}
	if data.Transactions, err = s.buildTransactionViews(r, chain.Transactions[start:end], chain.Anomalies); err != nil {
		return err
	}
	for index := range data.Transactions {
		data.Transactions[index].Number = start + index + 1
	}
	data.Labels, data.Map = data.Transactions[len(data.Transactions)-1].Labels, buildMap(data.Transactions)

	if slices.ContainsFunc(chain.Transactions, isStockpileMovement) {
		provenance, err := s.Ingest.TraceProvenance(r.Context(), r.Scope.TenantID, chain.Unit.GetKey())
		if err != nil {
			return err
		}
		data.Provenance, data.Origins = &provenance, buildOriginBars(r.Configuration, provenance)
	}
	return s.render(w, r, page{Template: "unit", Data: data})
}

// newChainPager takes the page that the query names, else the one with the query's transaction.
func newChainPager(r *request, transactions []model.TransactionDetail) pager {
	index := slices.IndexFunc(transactions, func(transaction model.TransactionDetail) bool {
		return transaction.ID.String() == r.Form.Get("transaction")
	})
	if index < 0 || r.Form.Has("page") {
		return newPager(r)
	}
	laterPageCount := (len(transactions) - 1 - index) / rowsPerPage
	return pager{Number: laterPageCount + 1, PreviousNumber: laterPageCount}
}

func isStockpileMovement(transaction model.TransactionDetail) bool {
	return transaction.StockpileUnitID != nil && !transaction.IsVoided
}

func buildOriginBars(configuration *model.Configuration, provenance model.Provenance) []bar {
	bars := make([]bar, len(provenance.Origins))
	for index, origin := range provenance.Origins {
		bars[index] = bar{
			Label: "Unknown", Caption: display.FormatQuantity(origin.Quantity, provenance.QuantityUnit),
			Text: display.FormatNumber(origin.Percent) + "%", Percent: origin.Percent.InexactFloat64(),
		}
		if origin.LocationID != nil {
			bars[index].Label = display.Labels{configuration}.GetLocationName(*origin.LocationID)
		}
	}
	return bars
}

// buildMap plots the latest positions of transactions and their locations. It returns nil without a position.
func buildMap(transactions []transactionView) *plot.Map {
	transactions = slices.DeleteFunc(slices.Clone(transactions), func(transaction transactionView) bool {
		return transaction.Lat == nil || transaction.IsVoided
	})
	var sites []plot.Site
	var markers []plot.Marker
	isPlotted := map[model.ID]bool{}
	for _, transaction := range transactions[max(len(transactions)-maxMarkerCount, 0):] {
		markers = append(markers, plot.Marker{
			Number:     transaction.Number,
			HasAnomaly: transaction.CountUnresolvedAnomalies() > 0,
			Position:   plot.Position{Lat: *transaction.Lat, Lng: *transaction.Lng},
		})
		if location := transaction.Labels.FindLocation(transaction.LocationID); !isPlotted[location.ID] {
			isPlotted[location.ID] = true
			sites = append(sites, plot.Site{
				Name: location.Name, Position: plot.Position{Lat: location.Lat, Lng: location.Lng}, RadiusM: float64(location.RadiusM),
			})
		}
	}
	return plot.NewMap(sites, markers)
}
