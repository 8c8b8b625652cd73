package homework

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/api"
	"ashore/internal/apperror"
	"ashore/internal/bank"
	"ashore/internal/database"
	"ashore/internal/practice"
)

var errSubmissionNotFound = apperror.NotFound("submission_not_found", "this student has not submitted the homework")

// GetSubmission returns a student's submitted answers to their teacher.
func (s *Service) GetSubmission(ctx context.Context, id, userID uuid.UUID) (result api.HomeworkSubmission, err error) {
	db := s.db.WithContext(ctx)
	homework, err := getTaughtHomework(db, id)
	if err != nil {
		return result, err
	}
	if err := queryStudents(db, id).Where("user_id = ?", userID).Scan(&result.Student).Error; err != nil {
		return result, err
	}
	if result.Student.SubmittedAt == nil {
		return result, errSubmissionNotFound
	}
	var unmarked []api.HomeworkStudent
	if err := querySubmitters(db, homework).Where("needs_marking AND user_id <> ?", userID).Limit(1).Scan(&unmarked).Error; err != nil {
		return result, err
	}
	if len(unmarked) > 0 {
		result.NextUnmarkedUserID = &unmarked[0].UserID
	}
	questions, err := loadQuestions(db, id)
	if err != nil {
		return result, err
	}
	result.Answers, err = s.loadAPIAnswers(db, homework, userID, questions)
	return result, err
}

// MarkAnswer gives a written answer its points and comment, and corrects the student's notebook.
func (s *Service) MarkAnswer(ctx context.Context, id, userID, questionID uuid.UUID, mark api.HomeworkMark) error {
	return s.changeHomework(ctx, "homework.mark", id, func(tx *gorm.DB, _ Homework) error {
		var submitted submission
		err := tx.Take(&submitted, "homework_id = ? AND user_id = ? AND submitted_at IS NOT NULL", id, userID).Error
		if err != nil {
			return database.ReplaceNotFound(err, errSubmissionNotFound)
		}
		questions, err := loadQuestions(tx, id)
		if err != nil {
			return err
		}
		index, err := findWrittenQuestionIndex(questions, questionID)
		if err != nil {
			return err
		}
		return saveMark(tx, submitted, questions[index], mark)
	})
}

func saveMark(tx *gorm.DB, submitted submission, question bank.PublishedQuestion, mark api.HomeworkMark) error {
	if mark.Points > question.Content.Points {
		return apperror.InvalidField("invalid_request", "points", fmt.Sprintf("must be at most %v", question.Content.Points))
	}
	marked := answer{HomeworkID: submitted.HomeworkID, UserID: submitted.UserID, QuestionID: question.QuestionID}
	if err := tx.Take(&marked).Error; err != nil {
		return err
	}
	marked.Points, marked.Comment = &mark.Points, strings.TrimSpace(mark.Comment)
	graded, err := practice.RecordAttempts(tx, submitted.UserID, []practice.Attempt{buildAttempt(submitted, question, marked)})
	if err != nil {
		return err
	}
	marked.Correct = &graded[0].Correct
	return tx.Save(&marked).Error
}

// RegradeAnswers is a practice.RegradeListener. It copies the corrected verdicts from the attempts.
func RegradeAnswers(tx *gorm.DB, correction bank.KeyCorrection) error {
	return tx.Exec(`
		UPDATE homework_answers answer
		SET correct = attempts.correct, points = CASE WHEN attempts.correct THEN pinned.points ELSE 0 END
		FROM attempts, homework_questions pinned
		WHERE answer.question_id = ?
		  AND (attempts.user_id, attempts.id) = (answer.user_id, answer.attempt_id)
		  AND (pinned.homework_id, pinned.question_id) = (answer.homework_id, answer.question_id)
		  AND attempts.correct <> answer.correct`, correction.QuestionID).Error
}
