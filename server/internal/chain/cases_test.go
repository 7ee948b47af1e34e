package chain_test

import (
	"encoding/json"
	"os"
	"regexp"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"
	"github.com/google/go-cmp/cmp/cmpopts"
	"github.com/shopspring/decimal"

	"lodeline/internal/chain"
	"lodeline/internal/fixture"
	"lodeline/internal/model"
	"lodeline/internal/rules"
)

type caseBreach struct {
	Kind        model.Kind
	Measurement model.Measurement
}

// sharedCases is the content of the file that the app's tests also read.
type sharedCases struct {
	Configuration model.Configuration
	UnitIDs       []struct {
		Name, Input string
		Expected    *string
	}
	Patterns []struct {
		Name, IDPattern, UnitID string
		Expected                bool
	}
	Quantities []struct {
		Name     string
		TxTypeID model.ID
		Values   model.Values
		Expected *decimal.Decimal
	}
	ChainOrders []struct {
		Name         string
		Transactions []*model.Transaction
		Expected     []model.ID
	}
	Rules []struct {
		Name        string
		Rules       []model.Rule
		History     []model.Transaction
		Transaction model.Transaction
		Expected    []caseBreach
	}
}

func loadCases(t *testing.T) sharedCases {
	t.Helper()
	content, err := os.ReadFile("../../testdata/cases.json")
	if err != nil {
		t.Fatal(err)
	}
	// A symbol's bytes become those of a UUID, which keeps the order of the symbols.
	content = regexp.MustCompile(`"@\w+"`).ReplaceAllFunc(content, func(symbol []byte) []byte {
		var id model.ID
		copy(id[:], symbol)
		return []byte(`"` + id.String() + `"`)
	})
	var cases sharedCases
	if err := json.Unmarshal(content, &cases); err != nil {
		t.Fatal(err)
	}
	return cases
}

func assertEqual[T any](t interface{ Errorf(string, ...any) }, expected, actual T) {
	if difference := cmp.Diff(expected, actual, cmpopts.EquateEmpty()); difference != "" {
		t.Errorf("mismatch (-expected +actual):\n%s", difference)
	}
}

func TestSharedUnitIDCases(t *testing.T) {
	for _, testCase := range loadCases(t).UnitIDs {
		t.Run(testCase.Name, func(t *testing.T) {
			var actual *string
			if unitID, err := rules.NormalizeUnitID(testCase.Input); err == nil {
				actual = &unitID
			}
			assertEqual(t, testCase.Expected, actual)
		})
	}
}

func TestSharedPatternCases(t *testing.T) {
	for _, testCase := range loadCases(t).Patterns {
		t.Run(testCase.Name, func(t *testing.T) {
			assertEqual(t, testCase.Expected, rules.MatchesPattern(testCase.IDPattern, testCase.UnitID))
		})
	}
}

func TestSharedQuantityCases(t *testing.T) {
	cases := loadCases(t)
	for _, testCase := range cases.Quantities {
		t.Run(testCase.Name, func(t *testing.T) {
			txType := cases.Configuration.FindTxType(testCase.TxTypeID)
			assertEqual(t, testCase.Expected, rules.ComputeQuantity(txType, testCase.Values))
		})
	}
}

func TestSharedChainOrderCases(t *testing.T) {
	for _, testCase := range loadCases(t).ChainOrders {
		t.Run(testCase.Name, func(t *testing.T) {
			var orderedIDs []model.ID
			for _, transaction := range chain.Order("", testCase.Transactions) {
				orderedIDs = append(orderedIDs, transaction.ID)
			}
			assertEqual(t, testCase.Expected, orderedIDs)
		})
	}
}

func TestSharedRuleCases(t *testing.T) {
	cases := loadCases(t)
	for _, testCase := range cases.Rules {
		t.Run(testCase.Name, func(t *testing.T) {
			configuration := cases.Configuration
			configuration.Rules = testCase.Rules
			state := chain.NewState(model.UnitKey{})
			replay := func(transaction model.Transaction) []model.Finding {
				capture := transaction.Capture
				capture.ID, capture.UnitTypeID = model.NewID(), configuration.UnitTypes[0].ID
				capture.CapturedAt.Time = transaction.EffectiveAt
				accepted := []*model.Transaction{fixture.Accept(&configuration, capture)}
				return state.Replay(accepted, chain.Configurations{0: &configuration}, time.Time{})
			}
			for _, earlier := range testCase.History {
				replay(earlier)
			}

			var breaches []caseBreach
			for _, finding := range replay(testCase.Transaction) {
				breaches = append(breaches, caseBreach{Kind: finding.Kind, Measurement: finding.Measurement})
			}

			assertEqual(t, testCase.Expected, breaches)
		})
	}
}
