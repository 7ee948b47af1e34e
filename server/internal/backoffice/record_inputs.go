package backoffice

import (
	"time"

	"lodeline/internal/model"
	"lodeline/internal/rules"
)

// localTimeLayout is the format of a datetime-local input.
const localTimeLayout = "2006-01-02T15:04"

// getOptionalID returns nil for a blank or malformed ID.
func (f *form) getOptionalID(name string) *model.ID {
	if ids := f.readIDs(name); len(ids) > 0 {
		return &ids[0]
	}
	return nil
}

func (f *form) readChosenID(name string, options []option) model.ID {
	// readOption has recorded the error of any value that does not parse.
	id, _ := model.ParseID(f.readOption(name, options))
	return id
}

func (f *form) readUnitID(name string) string {
	unitID, err := rules.NormalizeUnitID(f.readText(name, model.MaxUnitIDLength))
	if err != nil {
		f.addError(name, "%v", err)
	}
	return unitID
}

func (f *form) readLocalTime(name string, zone *time.Location) time.Time {
	instant, err := time.ParseInLocation(localTimeLayout, f.getText(name), zone)
	if err != nil {
		f.addError(name, "Enter the date and the time.")
	} else if instant.Format(localTimeLayout) != f.getText(name) {
		f.addError(name, "The clocks skipped that time when they were put forward.")
	}
	return instant
}

// readDayBounds returns the start and end of an optional date in zone, or zero times if it is blank.
func (f *form) readDayBounds(name string, zone *time.Location) (start, end time.Time) {
	date := f.getText(name)
	if date == "" {
		return start, end
	}
	day, err := model.ParseDateRange(date, date)
	if err != nil {
		f.addError(name, "Enter a date such as 2027-01-31.")
		return start, end
	}
	return day.GetBounds(zone)
}
