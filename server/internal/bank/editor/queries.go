package editor

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/bank"
	"ashore/internal/database"
)

const listOrder = "updated_at DESC, number"

// Version is a published version with the name of its publisher, if known.
type Version struct {
	bank.QuestionVersion
	PublisherName *string
}

// ListQuestions returns one page of the matching questions and the number of all of them.
func (s *Service) ListQuestions(ctx context.Context, filter bank.QuestionFilter, page database.Page) ([]Question, int, error) {
	db := s.db.WithContext(ctx)
	var totalCount int64
	if err := db.Model(&bank.Question{}).Scopes(filter.Apply).Count(&totalCount).Error; err != nil || totalCount == 0 {
		return nil, 0, err
	}
	// Selecting the ids first keeps the bodies of skipped rows from being read.
	var ids []uuid.UUID
	if err := db.Model(&bank.Question{}).Scopes(filter.Apply, page.Apply).Order(listOrder).Pluck("id", &ids).Error; err != nil {
		return nil, 0, err
	}
	var questions []Question
	err := queryQuestions(db).Where("id IN ?", ids).Order(listOrder).Find(&questions).Error
	return questions, int(totalCount), err
}

// GetQuestion returns a question, or bank.ErrQuestionNotFound.
func (s *Service) GetQuestion(ctx context.Context, id uuid.UUID) (Question, error) {
	return findQuestion(s.db.WithContext(ctx), id)
}

// ListVersions returns a question's versions, newest first.
func (s *Service) ListVersions(ctx context.Context, id uuid.UUID) ([]Version, error) {
	if _, err := s.GetQuestion(ctx, id); err != nil {
		return nil, err
	}
	var versions []Version
	err := s.db.WithContext(ctx).Table("question_versions").
		Select("question_versions.*, users.display_name AS publisher_name").
		Joins("LEFT JOIN users ON users.id = published_by").
		Where("question_id = ?", id).Order("version DESC").Find(&versions).Error
	return versions, err
}

// FindRegradable returns those of ids whose answer key was corrected without a regrade.
func (s *Service) FindRegradable(ctx context.Context, ids ...uuid.UUID) ([]uuid.UUID, error) {
	return bank.FindRegradable(s.db.WithContext(ctx), ids)
}

func queryQuestions(db *gorm.DB) *gorm.DB {
	return db.Table("questions").
		Select("questions.*, question_versions.content AS published").
		Joins("LEFT JOIN question_versions ON question_id = id AND question_versions.version = questions.version").
		Where("course_id IS NULL")
}

func findQuestion(db *gorm.DB, id uuid.UUID) (Question, error) {
	var question Question
	err := queryQuestions(db).Take(&question, "id = ?", id).Error
	return question, database.ReplaceNotFound(err, bank.ErrQuestionNotFound)
}

// loadQuestions returns the subject's questions that match a condition, oldest first.
func (c change) loadQuestions(condition string, args ...any) ([]Question, error) {
	var questions []Question
	err := queryQuestions(c.tx).Where("subject_code = ?", c.subject.Code).Where(condition, args...).
		Order("number").Find(&questions).Error
	return questions, err
}

// loadGroups returns the given questions and all that share a passage with one of them.
func (c change) loadGroups(ids []uuid.UUID) ([]Question, error) {
	return c.loadQuestions(`id IN (
		SELECT id FROM questions WHERE id IN ?
		UNION SELECT id FROM questions WHERE passage_id IN (SELECT passage_id FROM questions WHERE id IN ?))`, ids, ids)
}
