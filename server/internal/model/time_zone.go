package model

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // Zone names must resolve on hosts without a zone database.
)

// timeZones maps an IANA name to its *time.Location, because each load parses a file.
var timeZones sync.Map

// LoadTimeZone returns the zone with the given IANA name.
func LoadTimeZone(name string) (*time.Location, error) {
	if zone, ok := timeZones.Load(name); ok {
		return zone.(*time.Location), nil
	}
	zone, err := time.LoadLocation(name)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", name, err)
	}
	timeZones.Store(name, zone)
	return zone, nil
}

// FormatLocalDate returns the calendar date of instant in zone as YYYY-MM-DD.
func FormatLocalDate(instant time.Time, zone *time.Location) string {
	return instant.In(zone).Format(time.DateOnly)
}
