package model_test

import (
	"errors"
	"testing"
	"time"

	"lodeline/internal/model"
)

func TestParseDateRangeRefuses(t *testing.T) {
	for name, dates := range map[string][2]string{
		"a missing date":      {"", "2026-06-01"},
		"an impossible date":  {"2026-02-30", "2026-06-01"},
		"the year 9999":       {"9999-12-31", "9999-12-31"},
		"a reversed range":    {"2026-06-02", "2026-06-01"},
		"more than ten years": {"2016-06-01", "2026-06-02"},
	} {
		t.Run(name, func(t *testing.T) {
			if _, err := model.ParseDateRange(dates[0], dates[1]); !errors.Is(err, model.ErrInvalid) {
				t.Errorf("error = %v, expected ErrInvalid", err)
			}
		})
	}
}

func TestDateRangeBoundsFollowDaylightSavingTime(t *testing.T) {
	cases := []struct{ zoneName, date, expectedStart, expectedEnd string }{
		{"America/Toronto", "2026-03-08", "2026-03-08T00:00:00-05:00", "2026-03-09T00:00:00-04:00"},
		// This zone skips midnight.
		{"America/Santiago", "2026-09-06", "2026-09-06T01:00:00-03:00", "2026-09-07T00:00:00-03:00"},
	}
	for _, testCase := range cases {
		t.Run(testCase.zoneName, func(t *testing.T) {
			zone, zoneErr := model.LoadTimeZone(testCase.zoneName)
			dates, datesErr := model.ParseDateRange(testCase.date, testCase.date)
			if err := errors.Join(zoneErr, datesErr); err != nil {
				t.Fatal(err)
			}
			start, end := dates.GetBounds(zone)
			if start.Format(time.RFC3339) != testCase.expectedStart || end.Format(time.RFC3339) != testCase.expectedEnd {
				t.Errorf("bounds = %v to %v", start, end)
			}
		})
	}
}
