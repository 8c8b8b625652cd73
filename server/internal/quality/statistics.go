package quality

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/audit"
	"ashore/internal/bank"
)

// minStudentCount is the smallest sample whose figures are shown. The index
// question_statistics_suspect_idx has the same limit.
const minStudentCount = 20

// Statistics describe students' first answers to a question.
type Statistics struct {
	CommonWrongChoice string
	CommonWrongCount  int
	CorrectCount      int
	StudentCount      int
	Version           int
}

// SuspectKey is a question where more students chose one wrong answer than the key.
type SuspectKey struct {
	ListedQuestion
	Statistics
}

// FindStatistics returns nil for a small sample, and for a question outside the practice bank,
// whose figures would hint at the answer to a paper or homework.
func (s *Service) FindStatistics(ctx context.Context, questionID uuid.UUID) (*Statistics, error) {
	var rows []Statistics
	err := s.db.WithContext(ctx).Table("question_statistics").Select("question_statistics.*").
		Joins("JOIN questions ON questions.id = question_statistics.question_id AND questions.version = question_statistics.version").
		Where("questions.id = ? AND in_practice_bank AND student_count >= ?", questionID, minStudentCount).Find(&rows).Error
	if err != nil || len(rows) == 0 {
		return nil, err
	}
	return &rows[0], nil
}

// ListSuspectKeys returns one page of published questions, widest gap first, and their total count.
func (s *Service) ListSuspectKeys(ctx context.Context, filter ListFilter) ([]SuspectKey, int64, error) {
	db := s.db.WithContext(ctx)
	// With a join, or with the limit as a parameter, the planner would read every question.
	matches := db.Table("question_statistics").
		Where(fmt.Sprintf("common_wrong_count > correct_count AND student_count >= %d", minStudentCount)).
		Where("confirmed_version IS DISTINCT FROM version").
		Where("version = (SELECT version FROM questions WHERE id = question_id AND state = ? AND course_id IS NULL)", bank.StatePublished)
	return findPage[SuspectKey](db, matches, filter, "listed.*",
		"(common_wrong_count - correct_count)::float / student_count DESC, listed.question_id")
}

// ConfirmKey takes a question off the list of suspect keys for as long as version is its latest.
func (s *Service) ConfirmKey(ctx context.Context, questionID uuid.UUID, version int) error {
	return audit.RunChange(ctx, s.db, "question.confirm_key", s.now(), func(tx *gorm.DB, entry *audit.Entry) error {
		entry.TargetID = questionID.String()
		result := tx.Table("question_statistics").Where("question_id = ?", questionID).Update("confirmed_version", version)
		if result.Error == nil && result.RowsAffected == 0 {
			return bank.ErrQuestionNotFound
		}
		return result.Error
	})
}
