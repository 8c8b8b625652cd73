// Package practice grades and stores attempts, and derives the wrong-answer notebook from them.
package practice

import (
	"time"

	"github.com/google/uuid"

	"ashore/internal/bank"
)

// AttemptContext is where a question was answered.
type AttemptContext string

// The contexts of an attempt.
const (
	ContextPractice AttemptContext = "practice"
	ContextHomework AttemptContext = "homework"
	ContextMock     AttemptContext = "mock"
)

// Attempt is one answer to one version of a question.
type Attempt struct {
	UserID          uuid.UUID `gorm:"primaryKey"`
	ID              uuid.UUID `gorm:"primaryKey"`
	QuestionID      uuid.UUID
	QuestionVersion int
	Context         AttemptContext
	// IsRedo is true for an attempt that was started from the notebook.
	IsRedo            bool
	Response          []string `gorm:"serializer:json"`
	SelfMarkedCorrect *bool
	// SelfMarkedPoints are the points of a written answer, out of the question's own points.
	SelfMarkedPoints *float64
	Correct          bool
	At               time.Time
}

func (a Attempt) getVersionID() bank.VersionID {
	return bank.VersionID{QuestionID: a.QuestionID, Version: a.QuestionVersion}
}

func (a Attempt) gradeAgainst(key bank.AnswerKey) bool {
	return bank.GradeResponse(key, bank.Response{
		Values:            a.Response,
		IsPractice:        a.Context == ContextPractice,
		SelfMarkedCorrect: a.SelfMarkedCorrect,
		SelfMarkedPoints:  a.SelfMarkedPoints,
	})
}

// EventKind is the type of a NotebookEvent.
type EventKind string

// The kinds of NotebookEvent.
const (
	EventAttempt EventKind = "attempt"
	EventDelete  EventKind = "delete"
	EventMark    EventKind = "mark"
)

// NotebookEvent is something that changes a notebook item. Deletions and marks are stored as
// events; attempts are read from their own table.
type NotebookEvent struct {
	UserID     uuid.UUID `gorm:"primaryKey"`
	ID         uuid.UUID `gorm:"primaryKey"`
	QuestionID uuid.UUID
	Kind       EventKind
	At         time.Time
	// Mastered is set for an EventMark.
	Mastered bool
	// Correct and IsRedo are set for an EventAttempt.
	Correct bool `gorm:"->"`
	IsRedo  bool `gorm:"->"`
}

// WrongItem is a question in a user's notebook.
type WrongItem struct {
	UserID           uuid.UUID `gorm:"primaryKey"`
	QuestionID       uuid.UUID `gorm:"primaryKey"`
	TimesWrong       int
	LastWrongAt      time.Time
	LastRedoAt       *time.Time
	CorrectRedoCount int
	Mastered         bool
}
