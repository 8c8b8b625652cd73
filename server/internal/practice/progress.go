package practice

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// StudyDay counts a user's attempts on one date.
type StudyDay struct {
	Date         time.Time
	AttemptCount int
	CorrectCount int
}

// ListStudyDays returns the dates in location on which the user made attempts, oldest first.
func (s *Service) ListStudyDays(ctx context.Context, userID uuid.UUID, location *time.Location) ([]StudyDay, error) {
	var days []StudyDay
	err := s.db.WithContext(ctx).Model(&Attempt{}).
		Select("(at AT TIME ZONE ?)::date AS date, count(*) AS attempt_count, count(*) FILTER (WHERE correct) AS correct_count", location.String()).
		Where("user_id = ?", userID).Group("date").Order("date").
		Scan(&days).Error
	return days, err
}

// ListLatestAttempts returns the user's last attempt at each question of a subject, with only
// QuestionID, Correct and At set.
func (s *Service) ListLatestAttempts(ctx context.Context, userID uuid.UUID, subjectCode string) ([]Attempt, error) {
	var attempts []Attempt
	err := s.db.WithContext(ctx).
		Select("DISTINCT ON (question_id) question_id, correct, at").
		Joins("JOIN questions ON questions.id = question_id").
		Where("user_id = ? AND subject_code = ?", userID, subjectCode).
		Order("question_id, at DESC, attempts.id DESC").
		Find(&attempts).Error
	return attempts, err
}
