package exam

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ashore/internal/bank"
)

// ClosingJob is the name under which CloseOverdueResults is scheduled.
const ClosingJob = "close-mock-results"

const regradeBatchSize = 500

// scoredColumns are the columns that change when a result is scored.
var scoredColumns = []string{"state", "answers", "self_marks", "score", "self_marked_score", "is_ranked", "submitted_at"}

// SubmitExam merges a submission into an open or closed result and scores it.
func (s *Service) SubmitExam(ctx context.Context, userID, resultID uuid.UUID, submission Submission) error {
	return s.changeResult(ctx, userID, resultID, forUpdate, func(result *lockedResult) error {
		if result.State == StateSubmitted {
			return result.saveConflictingSubmission(submission, s.now())
		}
		if err := result.submit(submission, s.now()); err != nil {
			return err
		}
		return result.saveScore()
	})
}

// SaveSelfMark merges the student's own mark for a written question.
func (s *Service) SaveSelfMark(ctx context.Context, userID, resultID, questionID uuid.UUID, mark SelfMark) error {
	mark.MarkedAt = minTime(mark.MarkedAt, s.now())
	return s.changeResult(ctx, userID, resultID, forUpdate, func(result *lockedResult) error {
		if err := result.mergeSelfMark(questionID, mark); err != nil {
			return err
		}
		return result.saveScore()
	})
}

// CloseOverdueResults scores the open results whose grace period has passed, from their saved
// answers. It skips those that a request or another replica has locked.
func (s *Service) CloseOverdueResults(ctx context.Context) error {
	var overdue []Result
	err := s.db.WithContext(ctx).Select("id", "user_id").Order("closes_at").
		Find(&overdue, "state = 'open' AND closes_at <= ?", s.now()).Error
	if err != nil {
		return err
	}
	skipLocked := clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}
	var failures []error
	for _, due := range overdue {
		err := s.changeResult(ctx, due.UserID, due.ID, skipLocked, func(result *lockedResult) error {
			result.close()
			return result.saveScore()
		})
		if ctx.Err() != nil {
			return ctx.Err()
		}
		if err != nil && !errors.Is(err, errResultNotFound) {
			failures = append(failures, fmt.Errorf("close mock result %s: %w", due.ID, err))
		}
	}
	return errors.Join(failures...)
}

// RegradeResults is a practice.RegradeListener. Open results need no change, because they are
// graded against the corrected key when they end.
func RegradeResults(tx *gorm.DB, correction bank.KeyCorrection) error {
	var batch []Result
	return tx.Clauses(forUpdate).
		Where(`state <> 'open' AND user_id IN (SELECT user_id FROM attempts WHERE question_id = ? AND context = 'mock')`, correction.QuestionID).
		Where("answers -> ? IS NOT NULL", correction.QuestionID.String()).
		FindInBatches(&batch, regradeBatchSize, func(*gorm.DB, int) error {
			for index := range batch {
				batch[index].regrade(correction)
			}
			upsert := clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoUpdates: clause.AssignmentColumns(scoredColumns)}
			return tx.Clauses(upsert).Create(&batch).Error
		}).Error
}

func (r *Result) regrade(correction bank.KeyCorrection) {
	for _, item := range listItems(r.Sections) {
		if item.QuestionID == correction.QuestionID && slices.Contains(correction.Versions, item.Version) {
			response := bank.Response{Values: r.Answers[item.QuestionID].Response}
			r.setCorrect(item.QuestionID, bank.GradeResponse(correction.Key, response))
		}
	}
	r.updateScores()
}
