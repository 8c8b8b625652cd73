package practice

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// The reasons for refusing an attempt.
const (
	refusalQuestionNotFound = "question_not_found"
	refusalInvalidPoints    = "invalid_points"
	refusalIDConflict       = "id_conflict"
)

// Result is the outcome of one submitted attempt.
type Result struct {
	AttemptID uuid.UUID
	Correct   bool
	// RefusalCode is empty for an accepted attempt.
	RefusalCode string
}

// SubmitAttempts grades and stores a device's attempts, in a number of queries that does not depend
// on how many there are. An id that is stored already keeps its attempt and returns its result.
func (s *Service) SubmitAttempts(ctx context.Context, userID uuid.UUID, attempts []Attempt) ([]Result, error) {
	attempts = clampTimes(attempts, s.now())
	results := make([]Result, len(attempts))
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		current, err := loadSubmission(tx, userID, attempts)
		if err != nil {
			return err
		}
		for index, attempt := range attempts {
			results[index] = current.addAttempt(attempt)
		}
		return insertAttempts(tx, userID, current.newAttempts)
	})
	return results, err
}

// clampTimes moves times in the future back to now. They stay a microsecond apart, so that the
// attempts of a device with a fast clock keep their order.
func clampTimes(attempts []Attempt, now time.Time) []Attempt {
	clamped := slices.Clone(attempts)
	latestAllowed := now
	for index, attempt := range slices.Backward(clamped) {
		if attempt.At.After(now) {
			clamped[index].At = latestAllowed
			latestAllowed = latestAllowed.Add(-time.Microsecond)
		}
	}
	return clamped
}
