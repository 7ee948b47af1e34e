package exporter

import (
	"cmp"
	"fmt"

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
	for _, correction := range display.ListCorrections(*transaction, fields) {
		d.writeCorrection(correction)
	}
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

func (d *custodyDocument) writeCorrection(correction display.Correction) {
	label := "Corrected"
	if correction.Kind == model.CorrectionVoid {
		label = "Voided"
	}
	text := fmt.Sprintf("%s, %s: %s", d.formatTime(correction.CreatedAt), correction.UserName, correction.Reason)
	for _, change := range correction.Changes {
		text += fmt.Sprintf("\n%s changed from %s to %s", change.Label, cmp.Or(change.Before, "blank"), cmp.Or(change.After, "blank"))
	}
	d.writeRow(label, bodyStyle, text)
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
