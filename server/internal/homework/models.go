// Package homework holds the homework of course sessions: drafts, submission, marking and results.
package homework

import (
	"time"

	"github.com/google/uuid"

	"ashore/internal/bank"
)

// Homework is a fixed list of question versions that is set on a session.
type Homework struct {
	ID        uuid.UUID
	SessionID uuid.UUID
	Title     string
	DueAt     time.Time
	CourseID  uuid.UUID `gorm:"->"`
}

// TableName implements gorm's schema.Tabler.
func (Homework) TableName() string { return "homework" }

type pinnedQuestion struct {
	HomeworkID      uuid.UUID
	QuestionID      uuid.UUID
	QuestionVersion int
	Position        int
	Points          float64
}

func (pinnedQuestion) TableName() string { return "homework_questions" }

// submission is a draft while SubmittedAt is nil.
type submission struct {
	HomeworkID  uuid.UUID `gorm:"primaryKey"`
	UserID      uuid.UUID `gorm:"primaryKey"`
	SubmittedAt *time.Time
	IsLate      bool
}

func (submission) TableName() string { return "homework_submissions" }

type answer struct {
	HomeworkID uuid.UUID `gorm:"primaryKey"`
	UserID     uuid.UUID `gorm:"primaryKey"`
	QuestionID uuid.UUID `gorm:"primaryKey"`
	Response   []string  `gorm:"serializer:json"`
	SavedAt    time.Time
	// AttemptID is fixed, so that marking again replaces the attempt and its notebook entry.
	AttemptID uuid.UUID
	// Correct and Points are nil until the answer is graded.
	Correct *bool
	Points  *float64
	Comment string
	Photos  []photo `gorm:"-"`
}

func (answer) TableName() string { return "homework_answers" }

func (s submission) newAnswer(questionID uuid.UUID) answer {
	return answer{HomeworkID: s.HomeworkID, UserID: s.UserID, QuestionID: questionID, Response: []string{}, AttemptID: uuid.New()}
}

func (a answer) isBlank() bool {
	return bank.IsBlankResponse(a.Response) && len(a.Photos) == 0
}

func (a *answer) setVerdict(question bank.PublishedQuestion, isCorrect bool) {
	a.Correct, a.Points = &isCorrect, new(0.0)
	if isCorrect {
		a.Points = &question.Content.Points
	}
}

type photo struct {
	ID         uuid.UUID
	HomeworkID uuid.UUID
	UserID     uuid.UUID
	QuestionID uuid.UUID
	Extension  string
}

func (photo) TableName() string { return "homework_photos" }
