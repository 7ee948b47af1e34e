package exporter

import (
	"cmp"
	"fmt"
	"strings"

	"lodeline/internal/display"
	"lodeline/internal/model"
)

func (d *custodyDocument) writeTransaction(chainUnitID string, transaction *model.TransactionDetail, anomalies []model.Anomaly) {
	if transaction.IsVoided {
		d.writeRow("", dangerStyle, "Voided: this record does not count.")
	}
	d.writeCircumstances(chainUnitID, transaction)

	fields := d.source.findCapturedType(&transaction.Transaction).Fields
	for _, field := range fields {
		d.writeRow(field.Label, bodyStyle, display.FormatValue(transaction.Values, field.Key))
		if signature, isSignature := transaction.Values.GetSignature(field.Key); isSignature {
			d.drawSignature(signature)
		}
	}
	if transaction.Quantity != nil {
		d.writeRow("Net quantity", textStyle{boldFont, bodyStyle.sizePt, textColor},
			display.FormatQuantity(*transaction.Quantity, transaction.QuantityUnit))
	}
	d.writeRow("Exception", warningStyle, transaction.OverrideReason)
	d.writeCorrections(transaction, fields)
	for _, anomaly := range anomalies {
		d.writeRow("Anomaly", warningStyle, d.describeAnomaly(anomaly))
	}
	d.writeRow("Record", mutedStyle, transaction.ID.String())
	d.drawPhotos(transaction.PhotoIDs)
}

func (d *custodyDocument) writeCircumstances(chainUnitID string, transaction *model.TransactionDetail) {
	if transaction.UnitID != chainUnitID {
		d.writeRow("Unit", bodyStyle, transaction.UnitID)
	} else if transaction.StockpileUnitID != nil {
		d.writeRow("Stockpile", bodyStyle, *transaction.StockpileUnitID)
	}
	d.writeRow("Time", bodyStyle, d.formatTime(transaction.EffectiveAt))
	if transaction.IsLateEntry {
		d.writeRow("Late entry", warningStyle, "Entered from paper on "+d.formatTime(transaction.ReceivedAt))
	}
	d.writeRow("Location", bodyStyle, d.source.getLocationName(&transaction.LocationID))
	d.writeRow("Destination", bodyStyle, d.source.getLocationName(transaction.DestinationLocationID))
	if transaction.Lat != nil && transaction.Lng != nil {
		position := fmt.Sprintf("%.5f, %.5f", *transaction.Lat, *transaction.Lng)
		if transaction.GPSAccuracyM != nil {
			position += " ±" + display.FormatDistance(*transaction.GPSAccuracyM)
		}
		d.writeRow("GPS", bodyStyle, position)
	}
	d.writeRow("Recorded by", bodyStyle, transaction.UserName)
}

func (d *custodyDocument) writeCorrections(transaction *model.TransactionDetail, fields []model.Field) {
	previousValues := transaction.OriginalValues
	for _, correction := range transaction.Corrections {
		label := "Voided"
		lines := []string{fmt.Sprintf("%s, %s: %s", d.formatTime(correction.CreatedAt), correction.UserName, correction.Reason)}
		if correction.Kind == model.CorrectionAmend {
			label = "Corrected"
			lines = append(lines, describeChanges(fields, previousValues, correction.Values)...)
			previousValues = correction.Values
		}
		d.writeRow(label, bodyStyle, strings.Join(lines, "\n"))
	}
}

func describeChanges(fields []model.Field, before, after model.Values) []string {
	var changes []string
	for _, field := range fields {
		oldText, newText := display.FormatValue(before, field.Key), display.FormatValue(after, field.Key)
		if oldText != newText {
			changes = append(changes, fmt.Sprintf("%s changed from %s to %s", field.Label, cmp.Or(oldText, "blank"), cmp.Or(newText, "blank")))
		}
	}
	return changes
}

func (d *custodyDocument) describeAnomaly(anomaly model.Anomaly) string {
	status := string(anomaly.Status)
	if anomaly.IsCleared {
		status = "no longer applies"
	}
	description := fmt.Sprintf("%s (%s)", d.source.versions.DescribeAnomaly(anomaly.Finding), status)
	if anomaly.Comment != nil {
		description += "\n" + *anomaly.Comment
	}
	return description
}
