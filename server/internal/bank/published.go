package bank

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/api"
	"ashore/internal/apperror"
	"ashore/internal/database"
)

// ErrQuestionNotFound is returned for a question that does not exist for the user.
var ErrQuestionNotFound = apperror.NotFound("question_not_found", "no question has this id")

// PublishedQuestion is one version of a question, with the question's current state.
type PublishedQuestion struct {
	QuestionVersion
	SubjectCode        string
	State              State
	InPracticeBank     bool
	LeftPracticeBankAt *time.Time
	SyncSequence       int64
}

// VersionID identifies one version of a question.
type VersionID struct {
	QuestionID uuid.UUID
	Version    int
}

// QueryLatestVersions starts a query for PublishedQuestion rows, over the tables questions and
// question_versions. Drafts have no row.
func QueryLatestVersions(db *gorm.DB) *gorm.DB {
	return queryVersions(db).Where("question_versions.version = questions.version")
}

// LoadVersions returns those of the given versions that exist.
func LoadVersions(db *gorm.DB, ids []VersionID) ([]PublishedQuestion, error) {
	var questions []PublishedQuestion
	err := queryVersionsByID(db, ids).Find(&questions).Error
	return questions, err
}

func queryVersionsByID(db *gorm.DB, ids []VersionID) *gorm.DB {
	return queryVersions(db).Where("(question_id, question_versions.version) IN (SELECT * FROM unnest(?::uuid[], ?::integer[]))",
		database.Column(ids, func(id VersionID) uuid.UUID { return id.QuestionID }),
		database.Column(ids, func(id VersionID) int { return id.Version }))
}

func queryVersions(db *gorm.DB) *gorm.DB {
	return db.Table("question_versions").
		Joins("JOIN questions ON questions.id = question_versions.question_id").
		Select(`question_versions.*, questions.subject_code, questions.state, questions.in_practice_bank,
			questions.left_practice_bank_at, questions.sync_sequence`)
}

// ToAPIQuestion converts a question with its answer key and explanation.
func ToAPIQuestion(question PublishedQuestion) api.Question {
	content := question.Content
	converted := api.Question{
		ID:              question.QuestionID,
		Version:         question.Version,
		Subject:         question.SubjectCode,
		Chapter:         content.ChapterID,
		Type:            api.QuestionType(content.Type),
		Stem:            content.Stem,
		Options:         content.Options,
		Answer:          content.Answer,
		AcceptedAnswers: question.BuildAnswerKey().AcceptedAnswers,
		Explanation:     content.Explanation,
		Points:          content.Points,
		SyllabusYear:    question.SyllabusYear,
		ExamYear:        content.ExamYear,
		SourcePaper:     content.SourcePaper,
		PassageIndex:    content.PassageIndex,
		Retired:         question.State == StateRetired,
		PublishedAt:     question.PublishedAt.UTC(),
	}
	if passageID := content.ComputePassageID(question.SubjectCode); passageID != nil {
		converted.Passage = &api.Passage{ID: *passageID, Text: content.Passage}
	}
	return converted
}
