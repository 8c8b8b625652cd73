package exam

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ashore/internal/bank"
	"ashore/internal/practice"
)

// ClosingJob is the name under which CloseOverdueResults is scheduled.
const ClosingJob = "close-mock-results"

const regradeBatchSize = 500

// scoredColumns are the columns that change when a result is scored.
var scoredColumns = []string{"state", "answers", "self_marks", "score", "self_marked_score", "is_ranked", "submitted_at"}

// SaveAnswers merges a batch of answers. A result that has ended is scored again.
func (s *Service) SaveAnswers(ctx context.Context, userID, resultID uuid.UUID, answers []Answer) error {
	mergeAnswers := func(result *Result) error { return result.mergeAnswers(answers, s.now()) }
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var result Result
		if err := tx.Clauses(forUpdate).Take(&result, "id = ? AND user_id = ? AND state = 'open'", resultID, userID).Error; err != nil {
			return err
		}
		if err := mergeAnswers(&result); err != nil {
			return err
		}
		return tx.Select("answers").Updates(&result).Error
	})
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return s.changeAndScore(ctx, userID, resultID, forUpdate, mergeAnswers)
	}
	return err
}

// SubmitExam merges the final answers and scores the result, whether it is open or has ended.
func (s *Service) SubmitExam(ctx context.Context, userID, resultID uuid.UUID, answers []Answer, submittedAt time.Time) error {
	return s.changeAndScore(ctx, userID, resultID, forUpdate, func(result *Result) error {
		if err := result.mergeAnswers(answers, s.now()); err != nil {
			return err
		}
		result.submit(submittedAt, s.now())
		return nil
	})
}

// SaveSelfMark merges the student's own mark for a written question.
func (s *Service) SaveSelfMark(ctx context.Context, userID, resultID, questionID uuid.UUID, mark SelfMark) error {
	mark.MarkedAt = minTime(mark.MarkedAt, s.now())
	return s.changeAndScore(ctx, userID, resultID, forUpdate, func(result *Result) error {
		return result.mergeSelfMark(questionID, mark)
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
		err := s.changeAndScore(ctx, due.UserID, due.ID, skipLocked, func(result *Result) error {
			result.close()
			return nil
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

// lockVersionsSQL locks a result's question versions. A regrade locks versions, users and results
// in that order, and so does changeAndScore, so the two cannot deadlock.
const lockVersionsSQL = `
SELECT FROM mock_results
CROSS JOIN jsonb_path_query(sections, '$[*].questions[*]') AS question
CROSS JOIN LATERAL (
	SELECT FROM question_versions
	WHERE question_id = (question->>'id')::uuid AND version = (question->>'version')::int
	FOR KEY SHARE) AS locked
WHERE mock_results.id = ? AND user_id = ?`

// changeAndScore applies change to the locked result, which must leave it ended, and then brings
// its attempts, the notebook and its scores into line with its answers.
func (s *Service) changeAndScore(ctx context.Context, userID, resultID uuid.UUID, locking clause.Locking, change func(*Result) error) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec(lockVersionsSQL, resultID, userID).Error; err != nil {
			return err
		}
		if err := practice.LockUser(tx, userID); err != nil {
			return err
		}
		var result Result
		if err := tx.Clauses(locking).Take(&result, "id = ? AND user_id = ?", resultID, userID).Error; err != nil {
			return replaceNotFound(err, errResultNotFound)
		}
		hasAttempts := result.State != StateOpen
		if err := change(&result); err != nil {
			return err
		}
		attempts, blankAttemptIDs := buildAttempts(result)
		if hasAttempts {
			if err := practice.WithdrawAttempts(tx, userID, blankAttemptIDs); err != nil {
				return err
			}
		}
		graded, err := practice.RecordAttempts(tx, userID, attempts)
		if err != nil {
			return err
		}
		for _, attempt := range graded {
			result.setCorrect(attempt.QuestionID, attempt.Correct)
		}
		result.updateScores()
		return tx.Select(scoredColumns).Updates(&result).Error
	})
}

func (r *Result) setCorrect(questionID uuid.UUID, isCorrect bool) {
	if answer, exists := r.Answers[questionID]; exists {
		answer.Correct = isCorrect
		r.Answers[questionID] = answer
	}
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
		case item.isWritten() || answer.isBlank():
			blankAttemptIDs = append(blankAttemptIDs, attempt.ID)
			continue
		}
		attempts = append(attempts, attempt)
	}
	return attempts, blankAttemptIDs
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
