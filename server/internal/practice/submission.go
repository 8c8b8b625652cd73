package practice

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/bank"
	"ashore/internal/database"
	"ashore/internal/sliceutil"
)

// submission decides which attempts of one request are stored.
type submission struct {
	userID      uuid.UUID
	versions    map[bank.VersionID]bank.GradingVersion
	attemptByID map[uuid.UUID]Attempt
	// answeredQuestionIDs are the questions outside the practice bank that the user has attempted.
	answeredQuestionIDs []uuid.UUID
	newAttempts         []Attempt
}

func loadSubmission(tx *gorm.DB, userID uuid.UUID, attempts []Attempt) (*submission, error) {
	versions, err := bank.LockVersionsForGrading(tx, sliceutil.Map(attempts, Attempt.getVersionID))
	if err != nil {
		return nil, err
	}
	if err := lockUsers(tx, userID); err != nil {
		return nil, err
	}
	var stored []Attempt
	attemptIDs := database.Column(attempts, func(attempt Attempt) uuid.UUID { return attempt.ID })
	if err := tx.Select("id, question_id, correct").Find(&stored, "user_id = ? AND id = ANY(?)", userID, attemptIDs).Error; err != nil {
		return nil, err
	}
	current := &submission{userID: userID, versions: versions, attemptByID: map[uuid.UUID]Attempt{}}
	for _, attempt := range stored {
		current.attemptByID[attempt.ID] = attempt
	}
	return current, current.loadAnsweredQuestionIDs(tx)
}

func (s *submission) loadAnsweredQuestionIDs(tx *gorm.DB) error {
	var reservedIDs []uuid.UUID
	for id, version := range s.versions {
		if !version.InPracticeBank {
			reservedIDs = append(reservedIDs, id.QuestionID)
		}
	}
	if len(reservedIDs) == 0 {
		return nil
	}
	return tx.Model(&Attempt{}).Where("user_id = ? AND question_id IN ?", s.userID, reservedIDs).
		Distinct().Pluck("question_id", &s.answeredQuestionIDs).Error
}

func (s *submission) addAttempt(attempt Attempt) Result {
	if stored, isRepeated := s.attemptByID[attempt.ID]; isRepeated {
		if stored.QuestionID != attempt.QuestionID {
			return Result{AttemptID: attempt.ID, RefusalCode: refusalIDConflict}
		}
		return Result{AttemptID: attempt.ID, Correct: stored.Correct}
	}
	version, exists := s.versions[attempt.getVersionID()]
	if !exists || !s.hasSeenKey(version, attempt) {
		return Result{AttemptID: attempt.ID, RefusalCode: refusalQuestionNotFound}
	}
	if attempt.SelfMarkedPoints != nil && *attempt.SelfMarkedPoints > version.Key.Points {
		return Result{AttemptID: attempt.ID, RefusalCode: refusalInvalidPoints}
	}
	attempt.UserID, attempt.Correct = s.userID, attempt.gradeAgainst(version.Key)
	s.attemptByID[attempt.ID] = attempt
	s.newAttempts = append(s.newAttempts, attempt)
	return Result{AttemptID: attempt.ID, Correct: attempt.Correct}
}

// hasSeenKey reports whether grading the attempt reveals nothing new. That holds for a version that
// was in the practice bank when it was answered, and after a mock exam or homework has shown the key.
func (s *submission) hasSeenKey(version bank.GradingVersion, attempt Attempt) bool {
	if version.InPracticeBank || slices.Contains(s.answeredQuestionIDs, attempt.QuestionID) {
		return true
	}
	leftAt := version.LeftPracticeBankAt
	return leftAt != nil && attempt.At.Before(*leftAt) && version.PublishedAt.Before(*leftAt)
}
