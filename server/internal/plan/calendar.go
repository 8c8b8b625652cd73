package plan

import "time"

const (
	daysPerWeek = 7

	// A plan of fewer days than this has only the Sprint phase.
	minPhasedDayCount    = 14
	foundationPercent    = 45
	strengtheningPercent = 35
)

// PhaseName identifies a stage of revision.
type PhaseName string

// The phases, in chronological order.
const (
	Foundation    PhaseName = "foundation"
	Strengthening PhaseName = "strengthening"
	Sprint        PhaseName = "sprint"
)

// Phase is a range of consecutive days. Like every date in this package, StartDate is a
// calendar date represented as midnight UTC.
type Phase struct {
	Name      PhaseName `json:"name"`
	StartDate time.Time `json:"startDate"`
	DayCount  int       `json:"dayCount"`
}

// splitPhases divides the days from today to the day before examDate. Foundation and
// Strengthening are rounded, and Sprint takes the remainder.
func splitPhases(today, examDate time.Time) []Phase {
	dayCount := countDays(today, examDate)
	if dayCount < minPhasedDayCount {
		return []Phase{{Sprint, today, dayCount}}
	}
	foundationDays := roundPercent(dayCount, foundationPercent)
	strengtheningDays := roundPercent(dayCount, strengtheningPercent)
	sprintOffset := foundationDays + strengtheningDays
	return []Phase{
		{Foundation, today, foundationDays},
		{Strengthening, addDays(today, foundationDays), strengtheningDays},
		{Sprint, addDays(today, sprintOffset), dayCount - sprintOffset},
	}
}

// toDate returns the calendar date that instant has in location.
func toDate(instant time.Time, location *time.Location) time.Time {
	year, month, day := instant.In(location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

func addDays(date time.Time, dayCount int) time.Time {
	return date.AddDate(0, 0, dayCount)
}

func countDays(from, to time.Time) int {
	return int(to.Sub(from) / (24 * time.Hour))
}

// findMonday returns the first day of the week that contains date.
func findMonday(date time.Time) time.Time {
	daysSinceMonday := (int(date.Weekday()) + daysPerWeek - 1) % daysPerWeek
	return addDays(date, -daysSinceMonday)
}
