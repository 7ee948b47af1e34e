package rules

import (
	"math"

	"lodeline/internal/model"
)

const maxGPSAccuracyM = 100

// EvaluateSystemChecks returns the breaches that need no rule and no history.
func EvaluateSystemChecks(txType *model.TxType, transaction *model.Transaction) []Breach {
	var breaches []Breach
	addBreach := func(kind model.Kind, severity model.Severity, measurement model.Measurement) {
		breaches = append(breaches, Breach{Kind: kind, Severity: severity, Measurement: measurement})
	}
	if txType.RequiresGPS && !transaction.IsLateEntry {
		if transaction.Lat == nil {
			addBreach(model.KindGPSMissing, model.SeverityWarn, model.Measurement{})
		} else if accuracyM := transaction.GPSAccuracyM; accuracyM != nil && *accuracyM > maxGPSAccuracyM {
			addBreach(model.KindGPSInaccurate, model.SeverityWarn, model.Measurement{AccuracyM: new(math.Round(*accuracyM))})
		}
		if transaction.GPSMocked {
			addBreach(model.KindGPSMocked, model.SeverityServerFlag, model.Measurement{})
		}
	}
	if transaction.ClockSkewSeconds != nil {
		addBreach(model.KindClockSkew, model.SeverityServerFlag, model.Measurement{SkewSeconds: transaction.ClockSkewSeconds})
	}
	if transaction.IsAfterDeactivation {
		addBreach(model.KindReceivedAfterDeactivation, model.SeverityServerFlag, model.Measurement{})
	}
	if transaction.IsOutsideAssignment {
		addBreach(model.KindLocationNotAssigned, model.SeverityServerFlag, model.Measurement{})
	}
	return breaches
}
