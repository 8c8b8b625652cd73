package practice

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/bank"
	"ashore/internal/sliceutil"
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

// insertAttempts stores attempts whose ids are new. A correct attempt changes the notebook only if
// it is a redo, so the other questions are not replayed.
func insertAttempts(tx *gorm.DB, userID uuid.UUID, attempts []Attempt) error {
	if err := createAttemptRows(tx, userID, attempts); err != nil {
		return err
	}
	notebookAttempts := slices.DeleteFunc(slices.Clone(attempts), func(attempt Attempt) bool { return attempt.Correct && !attempt.IsRedo })
	return replayQuestions(tx, userID, notebookAttempts)
}

func createAttemptRows(tx *gorm.DB, userID uuid.UUID, attempts []Attempt) error {
	if len(attempts) == 0 {
		return nil
	}
	for index, attempt := range attempts {
		attempts[index].UserID = userID
		if attempt.Response == nil {
			attempts[index].Response = []string{}
		}
	}
	return tx.Create(&attempts).Error
}

// replayQuestions rebuilds the user's notebook items for the questions of attempts.
func replayQuestions(tx *gorm.DB, userID uuid.UUID, attempts []Attempt) error {
	if len(attempts) == 0 {
		return nil
	}
	return rebuildWrongItems(tx, []uuid.UUID{userID}, listQuestionIDs(attempts))
}

func listQuestionIDs(attempts []Attempt) []uuid.UUID {
	return sliceutil.Map(attempts, func(attempt Attempt) uuid.UUID { return attempt.QuestionID })
}

// submission decides which attempts of one request are stored.
type submission struct {
	questions   map[bank.VersionID]bank.PublishedQuestion
	attemptByID map[uuid.UUID]Attempt
	// answeredQuestionIDs are the questions that the user has a stored attempt at.
	answeredQuestionIDs []uuid.UUID
	newAttempts         []Attempt
}

func loadSubmission(tx *gorm.DB, userID uuid.UUID, attempts []Attempt) (*submission, error) {
	questions, err := bank.LoadVersionsForGrading(tx, sliceutil.Map(attempts, Attempt.getVersionID))
	if err != nil {
		return nil, err
	}
	if err := lockUsers(tx, userID); err != nil {
		return nil, err
	}
	var stored []Attempt
	attemptIDs := sliceutil.Map(attempts, func(attempt Attempt) uuid.UUID { return attempt.ID })
	if err := tx.Omit("response").Find(&stored, "user_id = ? AND id IN ?", userID, attemptIDs).Error; err != nil {
		return nil, err
	}
	current := &submission{questions: questions, attemptByID: map[uuid.UUID]Attempt{}}
	for _, attempt := range stored {
		current.attemptByID[attempt.ID] = attempt
	}
	err = tx.Model(&Attempt{}).Where("user_id = ? AND question_id IN ?", userID, listQuestionIDs(attempts)).
		Distinct().Pluck("question_id", &current.answeredQuestionIDs).Error
	return current, err
}

func (s *submission) addAttempt(attempt Attempt) Result {
	if stored, isRepeated := s.attemptByID[attempt.ID]; isRepeated {
		if stored.QuestionID != attempt.QuestionID {
			return Result{AttemptID: attempt.ID, RefusalCode: refusalIDConflict}
		}
		return Result{AttemptID: attempt.ID, Correct: stored.Correct}
	}
	question, exists := s.questions[attempt.getVersionID()]
	if !exists || !s.hasSeenKey(question, attempt) {
		return Result{AttemptID: attempt.ID, RefusalCode: refusalQuestionNotFound}
	}
	if attempt.SelfMarkedPoints != nil && *attempt.SelfMarkedPoints > question.Content.Points {
		return Result{AttemptID: attempt.ID, RefusalCode: refusalInvalidPoints}
	}
	attempt.Correct = attempt.gradeAgainst(question.GetGradingKey())
	s.attemptByID[attempt.ID] = attempt
	s.newAttempts = append(s.newAttempts, attempt)
	return Result{AttemptID: attempt.ID, Correct: attempt.Correct}
}

// hasSeenKey reports whether grading the attempt reveals nothing new. That holds for a version that
// was in the practice bank when it was answered, and after a mock exam or homework has shown the key.
func (s *submission) hasSeenKey(question bank.PublishedQuestion, attempt Attempt) bool {
	if question.InPracticeBank || slices.Contains(s.answeredQuestionIDs, question.QuestionID) {
		return true
	}
	leftAt := question.LeftPracticeBankAt
	return leftAt != nil && attempt.At.Before(*leftAt) && question.PublishedAt.Before(*leftAt)
}
