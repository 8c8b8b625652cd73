package bank

import (
	"time"

	"github.com/google/uuid"
)

// State is a question's stage of publication.
type State string

// A question is a draft until its first version is published.
const (
	StateDraft     State = "draft"
	StatePublished State = "published"
	StateRetired   State = "retired"
)

// Question is the identity and state of a question. Its published text is in QuestionVersion.
type Question struct {
	ID uuid.UUID
	// Number increases in order of creation.
	Number      int64 `gorm:"->"`
	SubjectCode string
	State       State
	// Version is the latest published version, or 0 for a draft.
	Version int
	// Revision increases with every change and detects a stale edit.
	Revision int
	// Draft is content that is not published yet, or nil.
	Draft *Content `gorm:"serializer:json"`
	// InPracticeBank is false for a question that is reserved for papers and homework.
	InPracticeBank bool
	// LeftPracticeBankAt is when a published question was last taken out of the practice bank.
	LeftPracticeBankAt *time.Time
	// CourseID is set for a question that was written for one course's homework.
	CourseID     *uuid.UUID
	SyllabusYear int
	// SyncSequence orders the changes that devices sync. It is nil for a draft.
	SyncSequence *int64
	Summary      `gorm:"embedded"`
	UpdatedAt    time.Time `gorm:"autoUpdateTime:false"`
}

// Summary is what lists, searches and re-imports need of a question's latest version, or of its
// draft before the first version.
type Summary struct {
	ChapterID      uuid.UUID
	Type           QuestionType
	ExamYear       *int
	PassageID      *uuid.UUID
	HasExplanation bool
	SearchText     string
	// MatchKey is a digest of passage, stem and options. It identifies an imported row with no id.
	MatchKey uuid.UUID
	// ContentHash is a digest of the whole Content.
	ContentHash uuid.UUID
}

// QuestionVersion is a question as it was published once. Its content never changes.
type QuestionVersion struct {
	QuestionID uuid.UUID `gorm:"primaryKey"`
	Version    int       `gorm:"primaryKey"`
	Content    Content   `gorm:"serializer:json"`
	// DerivedAnswers are the typeable forms of each blank's key. They are kept apart from
	// Content.AcceptedAnswers so that correcting a key leaves none of its old forms behind.
	DerivedAnswers [][]string `gorm:"serializer:json"`
	// CorrectedKey replaces the version's own key in grading once an editor has asked for a regrade.
	CorrectedKey *AnswerKey `gorm:"serializer:json"`
	SyllabusYear int
	PublishedAt  time.Time
	PublishedBy  *uuid.UUID
}
