// Package course holds courses, their sessions and materials, and who owns them.
package course

import (
	"time"

	"github.com/google/uuid"
)

// Course is a series of sessions on one subject.
type Course struct {
	ID          uuid.UUID
	Title       string
	Description string
	SubjectCode string
	// ProductID is nil for a free course.
	ProductID  *string
	PriceLabel string
	CoverURL   *string
	Published  bool
	CreatedAt  time.Time
}

// Session is one class of a course.
type Session struct {
	ID          uuid.UUID
	CourseID    uuid.UUID
	Title       string
	StartAt     time.Time
	DurationMin int
	State       State
	// StartedAt and EndedAt are set by TransitionSession.
	StartedAt *time.Time
	EndedAt   *time.Time
	// ReplaySeconds is the length of the replay, set by whoever stores it.
	ReplaySeconds *int
	// IsReplayMissing means that the session ended without usable video and awaits an upload.
	IsReplayMissing bool
}

// Source says how a user came to own a course.
type Source string

// The sources of an Entitlement.
const (
	SourceStore Source = "store"
	SourceFree  Source = "free"
	SourceStaff Source = "staff"
)

// Entitlement is a user's ownership of a course. Revoking it clears Active and keeps the row.
type Entitlement struct {
	UserID    uuid.UUID `gorm:"primaryKey"`
	CourseID  uuid.UUID `gorm:"primaryKey"`
	Source    Source
	GrantedAt time.Time
	Active    bool
}

// Material is a file attached to a course or to one of its sessions.
type Material struct {
	ID        uuid.UUID
	CourseID  uuid.UUID
	SessionID *uuid.UUID
	Title     string
	Extension string
	ByteCount int64
	CreatedAt time.Time
}

type courseTeacher struct {
	CourseID uuid.UUID
	UserID   uuid.UUID
	Position int
}
