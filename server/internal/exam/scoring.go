package exam

import (
	"context"

	"github.com/google/uuid"

	"ashore/internal/timeutil"
)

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
	mark.MarkedAt = timeutil.ClampToNow(mark.MarkedAt, s.now())
	return s.changeResult(ctx, userID, resultID, forUpdate, func(result *lockedResult) error {
		if err := result.mergeSelfMark(questionID, mark); err != nil {
			return err
		}
		return result.saveScore()
	})
}
