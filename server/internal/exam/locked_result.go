package exam

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ashore/internal/bank"
	"ashore/internal/database"
	"ashore/internal/practice"
)

// scoredColumns are the columns that change when a result is scored.
var scoredColumns = []string{"state", "answers", "self_marks", "score", "self_marked_score", "is_ranked", "submitted_at"}

// lockedResult is a result inside the transaction that scores it.
type lockedResult struct {
	Result
	tx       *gorm.DB
	recorder practice.Recorder
	// isScored is true if an earlier transaction stored attempts for the result.
	isScored bool
}

// changeResult locks question versions, the user and the result in that order, as a regrade does,
// so the two cannot deadlock.
func (s *Service) changeResult(ctx context.Context, userID, resultID uuid.UUID, locking clause.Locking, change func(*lockedResult) error) error {
	db := s.db.WithContext(ctx)
	terms, err := s.loadResultTerms(db, userID, resultID)
	if err != nil {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error {
		recorder, err := practice.NewRecorder(tx, userID, listVersionIDs(terms.sections))
		if err != nil {
			return err
		}
		var result Result
		if err := queryOwnResult(tx, userID, resultID).Omit("sections").Clauses(locking).Take(&result).Error; err != nil {
			return database.ReplaceNotFound(err, errResultNotFound)
		}
		result.Sections = terms.sections
		return change(&lockedResult{Result: result, tx: tx, recorder: recorder, isScored: result.State != StateOpen})
	})
}

// saveScore grades an ended result and updates its attempts, the notebook and its row.
func (r *lockedResult) saveScore() error {
	attempts, blankAttemptIDs := buildAttempts(r.Result)
	storeAttempts := r.recorder.InsertAttempts
	if r.isScored {
		storeAttempts = r.recorder.UpsertAttempts
		if err := r.recorder.DeleteAttempts(blankAttemptIDs); err != nil {
			return err
		}
	}
	graded, err := storeAttempts(attempts)
	if err != nil {
		return err
	}
	for _, attempt := range graded {
		r.setCorrect(attempt.QuestionID, attempt.Correct)
	}
	r.updateScores()
	return r.tx.Select(scoredColumns).Updates(&r.Result).Error
}

// saveConflictingSubmission stores a submission that would change a submitted result as a retake.
// The student may have seen the keys, and the server cannot verify the times of offline answers.
// The retake's id derives from the answers, so a repeated delivery stores nothing.
func (r *lockedResult) saveConflictingSubmission(submission Submission, now time.Time) error {
	id := uuid.NewSHA1(r.ID, fmt.Append(nil, submission.Answers))
	retake := lockedResult{Result: r.copyAsRetake(id), tx: r.tx, recorder: r.recorder}
	if err := retake.submit(submission, now); err != nil || retake.hasSameResponses(r.Result) {
		return err
	}
	insertion := r.tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&retake.Result)
	if insertion.Error != nil || insertion.RowsAffected == 0 {
		return insertion.Error
	}
	return retake.saveScore()
}

// buildAttempts returns an attempt for each answered objective question and each marked written
// one, and the attempt ids of the others. An id derives from result and question, so scoring again
// replaces an attempt.
func buildAttempts(result Result) (attempts []practice.Attempt, blankAttemptIDs []uuid.UUID) {
	for _, item := range listItems(result.Sections) {
		answer := result.Answers[item.QuestionID]
		attempt := practice.Attempt{
			ID:         uuid.NewSHA1(result.ID, item.QuestionID[:]),
			QuestionID: item.QuestionID, QuestionVersion: item.Version,
			Context: practice.ContextMock, Response: answer.Response, At: answer.AnsweredAt,
		}
		mark, isMarked := result.SelfMarks[item.QuestionID]
		switch {
		case isMarked:
			// The mark is out of the paper's points, which may differ from the question's own.
			key := bank.AnswerKey{Type: bank.TypeWritten, Points: float64(item.points)}
			attempt.SelfMarkedCorrect = new(bank.GradeResponse(key, bank.Response{SelfMarkedPoints: new(float64(mark.Points))}))
			attempt.At = mark.MarkedAt
		case item.isWritten() || bank.IsBlankResponse(answer.Response):
			blankAttemptIDs = append(blankAttemptIDs, attempt.ID)
			continue
		}
		attempts = append(attempts, attempt)
	}
	return attempts, blankAttemptIDs
}
