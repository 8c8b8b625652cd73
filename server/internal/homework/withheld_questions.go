package homework

import (
	"context"

	"ashore/internal/api"
)

// ListWithheldQuestions returns the bank's questions of subjectCode whose keys homework still
// withholds: it is not yet due, or an owner can still submit it late.
func (s *Service) ListWithheldQuestions(ctx context.Context, subjectCode string) ([]api.WithheldQuestion, error) {
	items := []api.WithheldQuestion{}
	err := queryHomework(s.db.WithContext(ctx)).
		Select("DISTINCT ON (question_id) question_id, homework.title AS homework_title, courses.title AS course_title, due_at").
		Joins("JOIN homework_questions ON homework_id = homework.id").
		Joins("JOIN questions ON questions.id = question_id").
		Where("questions.subject_code = ? AND questions.course_id IS NULL", subjectCode).
		Where("due_at > ? OR EXISTS (SELECT FROM homework_progress WHERE homework_id = homework.id AND submitted_at IS NULL)", s.now()).
		Order("question_id, due_at DESC").Scan(&items).Error
	return items, err
}
