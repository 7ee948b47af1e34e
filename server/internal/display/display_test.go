package display_test

import (
	"encoding/json"
	"testing"

	"github.com/shopspring/decimal"

	"lodeline/internal/display"
	"lodeline/internal/model"
)

var (
	receiveID  = model.NewID()
	landfillID = model.NewID()
	yardID     = model.NewID()
	labels     = display.Labels{{
		Locations: []model.Location{{ID: landfillID, Name: "Ridge landfill"}, {ID: yardID, Name: "Riverside yard"}},
		TxTypes:   []model.TxType{{ID: receiveID, Name: "Receive", Fields: []model.Field{{Key: "gross", Label: "Gross weight"}}}},
		Statuses:  []model.StatusLabel{{Key: "disposed", Label: "Landfilled"}},
	}}
)

func TestDescribeAnomalyStatesTheMeasuredFact(t *testing.T) {
	cases := []struct {
		kind        model.Kind
		measurement string
		expected    string
	}{
		{model.KindRequiredPrior, `{"priorStatus":"new"}`, "Receive with no earlier record"},
		{model.KindForbiddenPrior, `{"priorStatus":"disposed"}`, "Receive while the status was Landfilled"},
		{model.KindMaxValue, `{"fieldKey":"gross","value":41.5,"limitValue":40}`, "Gross weight 41.5 is above the limit of 40"},
		{model.KindMinValue, `{"fieldKey":"gross","value":0,"limitValue":1}`, "Gross weight 0 is below the limit of 1"},
		{model.KindGeofence, `{"distanceM":2003,"radiusM":200}`, "2.0 km from the site"},
		{model.KindDuplicateWithinMinutes, `{"minutes":4}`, "Receive repeated after 4 min"},
		{model.KindMaxGapHours, `{"hours":26.2,"hasArrived":false}`, "Not arrived after 26 h"},
		{model.KindMaxGapHours, `{"hours":216,"hasArrived":true}`, "Arrived after 9 days"},
		{model.KindDestinationMatch, `{"expectedLocationId":"` + yardID.String() + `"}`, "Arrived at Ridge landfill instead of Riverside yard"},
		{
			model.KindMaxQuantityDifference, `{"dispatchedQuantity":22.1,"receivedQuantity":19.01,"percent":14,"quantityUnit":"t"}`,
			"14% less on arrival: 22.1 t sent, 19.01 t received",
		},
		{model.KindClockSkew, `{"skewSeconds":-2520}`, "Phone clock 42 min fast"},
		{model.KindClockSkew, `{"skewSeconds":0}`, "Phone clock is wrong"},
		{model.KindGPSInaccurate, `{"accuracyM":340}`, "GPS accurate only to 340 m"},
		{model.KindGPSMissing, `{}`, "No GPS position"},
		{model.KindStockpileOverdrawn, `{"stockpileUnitId":"SP-1","excessQuantity":3,"quantityUnit":"m3"}`, "3 m³ more than SP-1 held"},
	}
	for _, testCase := range cases {
		t.Run(testCase.expected, func(t *testing.T) {
			finding := model.Finding{Kind: testCase.kind, TxTypeID: receiveID, LocationID: landfillID}
			if err := json.Unmarshal([]byte(testCase.measurement), &finding.Measurement); err != nil {
				t.Fatal(err)
			}
			if actual := labels.DescribeAnomaly(finding); actual != testCase.expected {
				t.Errorf("DescribeAnomaly = %q", actual)
			}
		})
	}
}

func TestFormatNumberIsExact(t *testing.T) {
	for input, expected := range map[string]string{
		"0": "0", "21.400": "21.4", "-0.5": "-0.5", "999999999999.999": "999,999,999,999.999",
	} {
		if actual := display.FormatNumber(decimal.RequireFromString(input)); actual != expected {
			t.Errorf("FormatNumber(%s) = %q, expected %q", input, actual, expected)
		}
	}
}

func TestRemovedTypeIsNamedByAnEarlierVersion(t *testing.T) {
	versions := display.Labels{{}, labels[0]}
	if actual := versions.GetTxTypeName(receiveID); actual != "Receive" {
		t.Errorf("GetTxTypeName = %q, expected Receive", actual)
	}
}

func TestStatusWithoutLabelReadsAsWords(t *testing.T) {
	if actual := labels.GetStatusLabel("in_transit"); actual != "In transit" {
		t.Errorf("GetStatusLabel = %q, expected In transit", actual)
	}
}

func TestFormatValueTellsNoFromAbsent(t *testing.T) {
	values := model.Values{"covered": false}
	if no, absent := display.FormatValue(values, "covered"), display.FormatValue(values, "sealed"); no != "No" || absent != "" {
		t.Errorf("FormatValue = %q and %q, expected No and an empty string", no, absent)
	}
}
