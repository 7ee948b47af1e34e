package rules_test

import (
	"math/big"
	"strings"
	"testing"
	"unicode"
	"unicode/utf8"

	"lodeline/internal/model"
	"lodeline/internal/rules"
)

func TestParseNumberAcceptsExactDecimals(t *testing.T) {
	for text, expected := range map[string]string{
		"12.5": "12.5", "12.5000": "12.5", "0": "0", "-0.001": "-0.001", ".5": "0.5", "1e3": "1000", "125E-1": "12.5",
		"999999999999.999": "999999999999.999",
	} {
		if number, err := rules.ParseNumber(text); err != nil || number.String() != expected {
			t.Errorf("ParseNumber(%q) = %s, %v; expected %s", text, number, err, expected)
		}
	}
}

func TestParseNumberRefusesOtherText(t *testing.T) {
	for _, text := range []string{"", "12,5,1", "0x10", "NaN", "1.2345", "1e12", "-1e12", "1e999999999", "1e-99", " 1", strings.Repeat("1", 9999)} {
		if number, err := rules.ParseNumber(text); err == nil {
			t.Errorf("ParseNumber(%.20q) = %s; expected an error", text, number)
		}
	}
}

func TestCompilePatternRefusesAPatternThatEscapesItsAnchors(t *testing.T) {
	if _, err := rules.CompilePattern("A)|(B"); err == nil {
		t.Error("expected an error")
	}
}

func FuzzParseNumber(f *testing.F) {
	for _, seed := range []string{"12.5", "-.5e2", "1e-3", "0x10", "999999999999.999", "1e99"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		number, err := rules.ParseNumber(text)
		if err != nil {
			return
		}
		if expected, ok := new(big.Rat).SetString(text); !ok || expected.Cmp(number.Rat()) != 0 {
			t.Errorf("ParseNumber(%q) = %s; expected %s", text, number, expected)
		}
		if reparsed, err := rules.ParseNumber(number.String()); err != nil || !reparsed.Equal(number) {
			t.Errorf("ParseNumber(%q) = %s, which parses as %s, %v", text, number, reparsed, err)
		}
	})
}

func FuzzNormalizeUnitID(f *testing.F) {
	for _, seed := range []string{" tl-1 ", "]C101\x1d21abc", "]\u200bC1]c1 a", "..", "\xff\xfe", "dépôt"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		unitID, err := rules.NormalizeUnitID(text)
		if err != nil {
			return
		}
		if !utf8.ValidString(unitID) || utf8.RuneCountInString(unitID) > model.MaxUnitIDLength || strings.ContainsFunc(unitID, unicode.IsControl) {
			t.Errorf("NormalizeUnitID(%q) = %q, which cannot be stored", text, unitID)
		}
		if renormalized, err := rules.NormalizeUnitID(unitID); err != nil || renormalized != unitID {
			t.Errorf("NormalizeUnitID(%q) = %q, which normalizes to %q, %v", text, unitID, renormalized, err)
		}
	})
}
