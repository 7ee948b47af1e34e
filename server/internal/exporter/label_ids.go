package exporter

import (
	"fmt"
	"regexp"
	"strconv"

	"lodeline/internal/display"
	"lodeline/internal/model"
	"lodeline/internal/projects"
	"lodeline/internal/rules"
)

// MaxLabelCount is the most labels in one document.
const MaxLabelCount = 2000

// lastNumber splits an ID around its last digits, of which an int64 holds 18.
var lastNumber = regexp.MustCompile(`^(.*?)(\d{1,18})(\D*)$`)

// listLabelIDs counts up from firstID and keeps its leading zeros.
func listLabelIDs(unitTypes []model.UnitType, firstID string, labelCount int) ([]string, error) {
	if labelCount < 1 || labelCount > MaxLabelCount {
		return nil, model.NewInvalidError("invalidLabelCount", "Choose from 1 to %s labels.", display.FormatCount(MaxLabelCount))
	}
	normalizedID, err := rules.NormalizeUnitID(firstID)
	parts := lastNumber.FindStringSubmatch(normalizedID)
	if err != nil || parts == nil {
		return nil, model.NewInvalidError("invalidLabelRange", "The first ID needs a number to count up from, as in TL-00001.")
	}
	prefix, digits, suffix := parts[1], parts[2], parts[3]
	firstNumber, err := strconv.ParseInt(digits, 10, 64)
	if err != nil {
		return nil, fmt.Errorf("parse number of ID %q: %w", normalizedID, err)
	}

	unitIDs := make([]string, labelCount)
	for index := range unitIDs {
		unitIDs[index] = fmt.Sprintf("%s%0*d%s", prefix, len(digits), firstNumber+int64(index), suffix)
		if err := checkLabelID(unitTypes, unitIDs[index]); err != nil {
			return nil, err
		}
	}
	return unitIDs, nil
}

func checkLabelID(unitTypes []model.UnitType, unitID string) error {
	isAccepted := false
	for _, unitType := range unitTypes {
		if unitType.IDPrefix != "" && rules.MatchesPattern(projects.BuildPattern(nil, unitType.IDPrefix), unitID) {
			return model.NewInvalidError("invalidLabelRange", "IDs like %s are kept for “New ID” on the phones. Choose another range.", unitID)
		}
		isAccepted = isAccepted || rules.MatchesPattern(unitType.IDPattern, unitID)
	}
	if !isAccepted {
		return model.NewInvalidError("invalidLabelRange", "%s fits no unit type of this project, so phones would refuse it.", unitID)
	}
	return nil
}
