// Package reminder stores the reminders that phones turn into notifications, and sends reminder,
// reschedule and cancellation mail.
package reminder

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"ashore/internal/apperror"
)

// Type says what a reminder is about.
type Type string

// The types of Reminder.
const (
	TypeLive     Type = "live"
	TypeHomework Type = "homework"
	TypeCustom   Type = "custom"
)

// Repeat is how often a custom reminder fires.
type Repeat string

// The values of Repeat.
const (
	RepeatNone   Repeat = "none"
	RepeatDaily  Repeat = "daily"
	RepeatWeekly Repeat = "weekly"
)

const (
	day           = 24 * time.Hour
	minutesPerDay = 24 * 60
	// maxFireYears catches a mistyped year.
	maxFireYears = 10
)

var periodDaysByRepeat = map[Repeat]int{RepeatDaily: 1, RepeatWeekly: 7}

var leadRulesByType = map[Type]struct{ defaultMin, maxMin int }{
	TypeLive:     {defaultMin: 15, maxMin: 120},
	TypeHomework: {defaultMin: minutesPerDay, maxMin: 7 * minutesPerDay},
	TypeCustom:   {defaultMin: 0, maxMin: 0},
}

// Reminder is a stored reminder. Unless it is custom, its ID is its target's.
type Reminder struct {
	UserID uuid.UUID
	ID     uuid.UUID
	Type   Type
	// Title and FireAt are set on a custom reminder only.
	Title   string
	FireAt  *time.Time
	Repeat  Repeat
	LeadMin int
	Enabled bool
	// At is when the user saved it.
	At time.Time
}

// CourseReminder decides for each session of a course whose own Reminder is absent or older.
type CourseReminder struct {
	UserID   uuid.UUID
	CourseID uuid.UUID
	Enabled  bool
	At       time.Time
}

func (r Reminder) validate(now time.Time) error {
	if maxMin := leadRulesByType[r.Type].maxMin; r.LeadMin > maxMin {
		return apperror.InvalidField("invalid_request", "leadMin", fmt.Sprintf("must be at most %d for a %s reminder", maxMin, r.Type))
	}
	if r.Type != TypeCustom {
		if r.Repeat != RepeatNone {
			return apperror.InvalidField("invalid_request", "repeat", "must be none unless type is custom")
		}
		return nil
	}
	if r.Title == "" {
		return apperror.InvalidField("invalid_request", "title", "is required for a custom reminder")
	}
	if r.FireAt == nil {
		return apperror.InvalidField("invalid_request", "fireAt", "is required for a custom reminder")
	}
	if r.FireAt.Before(now.AddDate(-maxFireYears, 0, 0)) || r.FireAt.After(now.AddDate(maxFireYears, 0, 0)) {
		return apperror.InvalidField("invalid_request", "fireAt", fmt.Sprintf("must be within %d years of today", maxFireYears))
	}
	return nil
}

// findNextOccurrence returns the first occurrence after now, or nil if there is none. A repeat
// keeps its time of day in location across changes of daylight saving time.
func findNextOccurrence(fireAt time.Time, repeat Repeat, location *time.Location, now time.Time) *time.Time {
	if fireAt.After(now) {
		return &fireAt
	}
	periodDays, repeats := periodDaysByRepeat[repeat]
	if !repeats {
		return nil
	}
	for periodCount := int(now.Sub(fireAt)/day) / periodDays; ; periodCount++ {
		if occurrence := fireAt.In(location).AddDate(0, 0, periodCount*periodDays); occurrence.After(now) {
			return &occurrence
		}
	}
}
