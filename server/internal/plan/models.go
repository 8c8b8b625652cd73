package plan

import (
	"time"

	"github.com/google/uuid"
)

// Profile is the student's target, level and available time.
type Profile struct {
	UserID         uuid.UUID `gorm:"primaryKey"`
	TargetTier     Tier
	Track          string
	SpecialSubject string
	// Levels is keyed by subject code. Its keys are the student's subjects.
	Levels map[string]int `gorm:"serializer:json"`
	// Variants maps a subject code to a variant code.
	Variants    map[string]string `gorm:"serializer:json"`
	ExamDate    time.Time
	HoursPerDay int
	TimeZone    string
}

// Plan is a student's current plan. Each generation replaces the row and gets a new ID.
type Plan struct {
	UserID      uuid.UUID `gorm:"primaryKey"`
	ID          uuid.UUID
	GeneratedAt time.Time
	ExamDate    time.Time
	Phases      []Phase  `gorm:"serializer:json"`
	Shares      []Share  `gorm:"serializer:json"`
	DayRuns     []dayRun `gorm:"serializer:json"`
	// WeakChapterIDs come from the app, which computes mastery. It is never nil.
	WeakChapterIDs []uuid.UUID `gorm:"serializer:json"`
	// DoneTaskIDs is loaded from plan_ticks.
	DoneTaskIDs map[uuid.UUID]bool `gorm:"-"`
}

// Tick is the latest change of a task's done state.
type Tick struct {
	UserID uuid.UUID
	TaskID uuid.UUID
	At     time.Time
	Done   bool
}
