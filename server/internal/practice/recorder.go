package practice

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ashore/internal/bank"
	"ashore/internal/sliceutil"
)

// Recorder grades and stores one user's attempts in the transaction of a mock exam or homework, and
// keeps the notebook in step. The caller validates At and the user's access to the questions.
type Recorder struct {
	tx       *gorm.DB
	userID   uuid.UUID
	versions map[bank.VersionID]bank.GradingVersion
}

// NewRecorder locks the question versions that will be graded, and then the user.
func NewRecorder(tx *gorm.DB, userID uuid.UUID, versionIDs []bank.VersionID) (Recorder, error) {
	versions, err := bank.LockVersionsForGrading(tx, versionIDs)
	if err != nil {
		return Recorder{}, err
	}
	return Recorder{tx: tx, userID: userID, versions: versions}, lockUsers(tx, userID)
}

// RecordAttempts is NewRecorder and UpsertAttempts, for a caller that takes no lock between them.
func RecordAttempts(tx *gorm.DB, userID uuid.UUID, attempts []Attempt) ([]Attempt, error) {
	recorder, err := NewRecorder(tx, userID, sliceutil.Map(attempts, Attempt.getVersionID))
	if err != nil {
		return nil, err
	}
	return recorder.UpsertAttempts(attempts)
}

// InsertAttempts stores attempts whose ids are new, and returns them with Correct set.
func (r Recorder) InsertAttempts(attempts []Attempt) ([]Attempt, error) {
	graded, err := r.gradeAttempts(attempts)
	if err != nil {
		return nil, err
	}
	return graded, insertAttempts(r.tx, r.userID, graded)
}

// UpsertAttempts is InsertAttempts for attempts that may replace stored ones with the same id and
// question.
func (r Recorder) UpsertAttempts(attempts []Attempt) ([]Attempt, error) {
	graded, err := r.gradeAttempts(attempts)
	if err != nil {
		return nil, err
	}
	if err := writeAttemptRows(r.tx, upsertAttemptsSQL, graded); err != nil {
		return nil, err
	}
	return graded, replayQuestions(r.tx, r.userID, graded)
}

// DeleteAttempts deletes those of the attempts that exist.
func (r Recorder) DeleteAttempts(attemptIDs []uuid.UUID) error {
	var deleted []Attempt
	err := r.tx.Clauses(clause.Returning{Columns: []clause.Column{{Name: "question_id"}}}).
		Where("user_id = ? AND id IN ?", r.userID, attemptIDs).Delete(&deleted).Error
	if err != nil {
		return err
	}
	return replayQuestions(r.tx, r.userID, deleted)
}

func (r Recorder) gradeAttempts(attempts []Attempt) ([]Attempt, error) {
	graded := slices.Clone(attempts)
	for index, attempt := range graded {
		version, exists := r.versions[attempt.getVersionID()]
		if !exists {
			return nil, fmt.Errorf("%w: %s version %d", bank.ErrQuestionNotFound, attempt.QuestionID, attempt.QuestionVersion)
		}
		graded[index].UserID = r.userID
		graded[index].Correct = attempt.gradeAgainst(version.Key)
	}
	return graded, nil
}
