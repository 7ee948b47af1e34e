package model

import "time"

// MaxDateRangeYears is the longest DateRange.
const MaxDateRangeYears = 10

// These years keep the bounds of a range within what a DATETIME column accepts, in every zone.
const (
	minDateYear = 1900
	maxDateYear = 2999
)

// DateRange is an inclusive range of calendar dates in a project's time zone.
// From and To are midnight UTC of their dates.
type DateRange struct {
	From time.Time
	To   time.Time
}

// ParseDateRange parses two YYYY-MM-DD dates.
func ParseDateRange(from, to string) (DateRange, error) {
	fromDate, fromErr := time.Parse(time.DateOnly, from)
	toDate, toErr := time.Parse(time.DateOnly, to)
	switch {
	case fromErr != nil || toErr != nil:
		return DateRange{}, NewInvalidError("invalidDateRange", "Give a first and a last date, as YYYY-MM-DD.")
	case fromDate.Year() < minDateYear || toDate.Year() > maxDateYear:
		return DateRange{}, NewInvalidError("invalidDateRange", "Choose years between %d and %d.", minDateYear, maxDateYear)
	case toDate.Before(fromDate):
		return DateRange{}, NewInvalidError("invalidDateRange", "The last date is before the first date.")
	case toDate.After(fromDate.AddDate(MaxDateRangeYears, 0, 0)):
		return DateRange{}, NewInvalidError("invalidDateRange", "Choose a range of at most %d years.", MaxDateRangeYears)
	}
	return DateRange{From: fromDate, To: toDate}, nil
}

// NewRecentDateRange returns the dayCount dates that end with the date of now in its own zone.
func NewRecentDateRange(now time.Time, dayCount int) DateRange {
	today := time.Date(now.Year(), now.Month(), now.Day(), 0, 0, 0, 0, time.UTC)
	return DateRange{From: today.AddDate(0, 0, 1-dayCount), To: today}
}

// GetBounds returns the first instant of the range in zone, and the first instant after it.
func (r DateRange) GetBounds(zone *time.Location) (start, end time.Time) {
	return getStartOfDay(r.From, zone), getStartOfDay(r.To.AddDate(0, 0, 1), zone)
}

func getStartOfDay(date time.Time, zone *time.Location) time.Time {
	start := time.Date(date.Year(), date.Month(), date.Day(), 0, 0, 0, 0, zone)
	// Where daylight saving time skips midnight, time.Date may answer with the previous evening.
	if start.Day() != date.Day() {
		_, start = start.ZoneBounds()
	}
	return start
}
