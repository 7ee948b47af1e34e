package rules_test

import (
	"testing"
	"time"

	"lodeline/internal/rules"
)

func TestComputeEffectiveTime(t *testing.T) {
	receivedAt := time.Date(2026, time.June, 4, 12, 0, 0, 0, time.UTC)
	hourAgo, epoch := receivedAt.Add(-time.Hour), time.Unix(0, 0)
	for _, testCase := range []struct {
		name                   string
		capturedAt, deviceTime time.Time
		expectedAt             time.Time
		isFlagged              bool
	}{
		{"keeps the time of a correct clock that syncs days late", receivedAt.AddDate(0, 0, -3), receivedAt, receivedAt.AddDate(0, 0, -3), false},
		{"ignores a skew of 60 seconds", hourAgo, receivedAt.Add(-time.Minute), hourAgo, false},
		{"corrects a skew of 10 minutes without a flag", hourAgo, receivedAt.Add(-10 * time.Minute), hourAgo.Add(10 * time.Minute), false},
		{"corrects and flags a larger skew", receivedAt.Add(time.Hour), receivedAt.Add(2 * time.Hour), hourAgo, true},
		{"corrects a clock that runs from 1970", epoch, epoch.Add(time.Hour), hourAgo, true},
		{"corrects a clock that is centuries ahead", hourAgo.AddDate(4000, 0, 0), receivedAt.AddDate(4000, 0, 0), hourAgo, true},
		{"keeps a time captured before the clock reset", hourAgo, epoch, hourAgo, true},
		{"uses the time of receipt for 1970 after the clock was repaired", epoch, receivedAt, receivedAt, true},
		{"uses the time of receipt for the future", receivedAt.Add(61 * time.Second), receivedAt, receivedAt, true},
		{"truncates to the millisecond", hourAgo.Add(999 * time.Microsecond), receivedAt, hourAgo, false},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			skewSeconds := rules.ComputeSkewSeconds(receivedAt, &testCase.deviceTime)

			effectiveAt, isFlagged := rules.ComputeEffectiveTime(testCase.capturedAt, receivedAt, skewSeconds)

			if !effectiveAt.Equal(testCase.expectedAt) || isFlagged != testCase.isFlagged {
				t.Errorf("got %v, %t; expected %v, %t", effectiveAt, isFlagged, testCase.expectedAt, testCase.isFlagged)
			}
		})
	}
}
