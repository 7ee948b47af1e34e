package exporter

import (
	"context"
	"encoding/json"
	"io"
	"strconv"
	"time"

	"lodeline/internal/model"
)

var registerHeader = []string{
	"Time", "Unit ID", "Unit type", "Transaction type", "Location", "Destination", "Stockpile",
	"Quantity", "Quantity unit", "Recorded by", "Voided", "Corrected", "Late entry", "Exception reason",
	"Latitude", "Longitude", "GPS accuracy (m)", "Photos", "Phone time", "Received at",
	"Project", "Time zone", "Transaction ID", "Batch ID",
}

// ExportTransactions returns the transactions at the scope's locations, oldest first per project.
func (s *Service) ExportTransactions(ctx context.Context, scope model.Scope, request Request) (File, error) {
	catalogs, err := s.loadReportCatalogs(ctx, scope)
	if err != nil {
		return File{}, err
	}
	baseName := request.getFileName("transactions")
	switch request.Format {
	case FormatEPCIS:
		return s.newFile(ctx, baseName, FormatEPCIS, func(output io.Writer) error {
			return s.writeEPCIS(ctx, output, scope, request, catalogs)
		}), nil
	case FormatXLSX:
		if err := s.checkRowLimit(ctx, scope, request, catalogs); err != nil {
			return File{}, err
		}
	}

	fields := newFieldColumns(catalogs, func(*model.TxType) bool { return true })
	return s.newTableFile(ctx, baseName, request.Format, table{
		name:   "Transactions",
		header: fields.appendTitles(registerHeader),
		listRows: func(emit func([]cell) error) error {
			var row []cell
			return s.visitTransactions(ctx, scope, request, catalogs, func(source *catalog, transaction *model.Transaction) error {
				row = fields.appendCells(appendRegisterCells(row[:0], source, transaction), transaction)
				return emit(row)
			})
		},
	})
}

// checkRowLimit refuses an oversized workbook before any of it is built.
func (s *Service) checkRowLimit(ctx context.Context, scope model.Scope, request Request, catalogs []*catalog) error {
	for _, source := range catalogs {
		isOverLimit, err := s.store.HasMoreTransactions(ctx, scope, request.getFilter(source), MaxXLSXRowCount)
		if err != nil {
			return err
		}
		if isOverLimit {
			return errTooManyRows
		}
	}
	return nil
}

func (s *Service) visitTransactions(
	ctx context.Context, scope model.Scope, request Request, catalogs []*catalog, visit func(*catalog, *model.Transaction) error,
) error {
	for _, source := range catalogs {
		err := s.store.StreamTransactions(ctx, scope, request.getFilter(source), func(transaction *model.Transaction) error {
			// The catalog cannot name a record captured under a version published during the export.
			if transaction.ConfigVersion > source.project.ConfigVersion {
				return nil
			}
			return visit(source, transaction)
		})
		if err != nil {
			return err
		}
	}
	return nil
}

func appendRegisterCells(row []cell, source *catalog, transaction *model.Transaction) []cell {
	var stockpileUnitID, batchID, quantityUnit string
	if transaction.StockpileUnitID != nil {
		stockpileUnitID = *transaction.StockpileUnitID
	}
	if transaction.BatchID != nil {
		batchID = transaction.BatchID.String()
	}
	// A voided row has no quantity, so that a sum of the column leaves it out.
	quantity := cell("")
	if transaction.Quantity != nil && !transaction.IsVoided {
		quantity, quantityUnit = newDecimalCell(transaction.Quantity), string(transaction.QuantityUnit)
	}

	return append(row,
		newTimeCell(transaction.EffectiveAt, source.zone),
		transaction.UnitID,
		source.versions.GetUnitTypeName(transaction.UnitTypeID),
		source.versions.GetTxTypeName(transaction.TxTypeID),
		source.getLocationName(&transaction.LocationID),
		source.getLocationName(transaction.DestinationLocationID),
		stockpileUnitID,
		quantity,
		quantityUnit,
		source.userNames[transaction.UserID],
		newFlagCell(transaction.IsVoided),
		newFlagCell(transaction.OriginalValues != nil),
		newFlagCell(transaction.IsLateEntry),
		transaction.OverrideReason,
		newFloatCell(transaction.Lat),
		newFloatCell(transaction.Lng),
		newFloatCell(transaction.GPSAccuracyM),
		json.Number(strconv.Itoa(len(transaction.PhotoIDs))),
		transaction.CapturedAt.Format(time.RFC3339),
		newTimeCell(transaction.ReceivedAt, source.zone),
		source.project.Name,
		source.project.TimeZone,
		transaction.ID.String(),
		batchID,
	)
}
