package homework

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ashore/internal/api"
	"ashore/internal/bank"
	"ashore/internal/database"
	"ashore/internal/practice"
	"ashore/internal/sliceutil"
	"ashore/internal/timeutil"
)

func queryOwnHomework(db *gorm.DB) *gorm.DB {
	return queryHomework(db).
		Select(summaryColumns+", progress.state, progress.submitted_at, progress.score, progress.unmarked_count").
		Joins("JOIN homework_progress progress ON progress.homework_id = homework.id").
		Where("progress.user_id = ?", getUser(db).ID)
}

// ListHomework returns the homework of the user's courses, by due date.
func (s *Service) ListHomework(ctx context.Context) ([]api.Homework, error) {
	items := []api.Homework{}
	err := queryOwnHomework(s.db.WithContext(ctx)).Order("due_at, homework.id").Scan(&items).Error
	return items, err
}

// GetHomework returns the questions and the user's answers. Keys are withheld until submission.
func (s *Service) GetHomework(ctx context.Context, id uuid.UUID) (detail api.HomeworkDetail, err error) {
	db := s.db.WithContext(ctx)
	homework, err := getOwnedHomework(db, id)
	if err != nil {
		return detail, err
	}
	if err := queryOwnHomework(db).Where("homework.id = ?", id).Scan(&detail.Homework).Error; err != nil {
		return detail, err
	}
	questions, err := loadQuestions(db, id)
	if err != nil {
		return detail, err
	}
	convertQuestion := bank.ToAPIQuestionWithoutKey
	if detail.Homework.SubmittedAt != nil {
		convertQuestion = bank.ToAPIQuestionWithGradingKey
	}
	detail.Questions = sliceutil.Map(questions, convertQuestion)
	detail.Answers, err = s.loadAPIAnswers(db, homework, getUser(db).ID, questions)
	return detail, err
}

// changeSubmission runs change with the user's submission locked, creating it as a draft if needed.
func (s *Service) changeSubmission(ctx context.Context, id uuid.UUID, change func(*gorm.DB, Homework, submission) error) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockHomework(tx, id, clause.LockingStrengthShare); err != nil {
			return err
		}
		homework, err := getOwnedHomework(tx, id)
		if err != nil {
			return err
		}
		current := submission{HomeworkID: id, UserID: getUser(tx).ID}
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&current).Error; err != nil {
			return err
		}
		if err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&current).Error; err != nil {
			return err
		}
		return change(tx, homework, current)
	})
}

// SaveAnswer stores a draft answer unless a later one is stored. After submission it does nothing,
// so that a second device's queue can drain.
func (s *Service) SaveAnswer(ctx context.Context, id, questionID uuid.UUID, response []string, at time.Time) error {
	return s.changeSubmission(ctx, id, func(tx *gorm.DB, _ Homework, current submission) error {
		if current.SubmittedAt != nil {
			return nil
		}
		var matchCount int64
		if err := tx.Model(&pinnedQuestion{}).Where("homework_id = ? AND question_id = ?", id, questionID).Count(&matchCount).Error; err != nil {
			return err
		}
		if matchCount == 0 {
			return bank.ErrQuestionNotFound
		}
		draft := current.newAnswer(questionID)
		draft.Response, draft.SavedAt = sliceutil.Map(response, database.RemoveNUL), timeutil.ClampToNow(at, s.now())
		return tx.Clauses(clause.OnConflict{
			UpdateAll: true,
			Where:     clause.Where{Exprs: []clause.Expression{gorm.Expr("homework_answers.saved_at <= excluded.saved_at")}},
		}).Create(&draft).Error
	})
}

// SubmitHomework merges finalAnswers into the draft, grades it and locks it. A second call does nothing.
func (s *Service) SubmitHomework(ctx context.Context, id uuid.UUID, finalAnswers []api.HomeworkFinalAnswer) error {
	now := s.now()
	return s.changeSubmission(ctx, id, func(tx *gorm.DB, homework Homework, current submission) error {
		if current.SubmittedAt != nil {
			return nil
		}
		questions, err := loadQuestions(tx, id)
		if err != nil {
			return err
		}
		answers, err := loadAnswers(tx, current, questions)
		if err != nil {
			return err
		}
		for _, final := range finalAnswers {
			index, err := findQuestionIndex(questions, final.QuestionID)
			if err != nil {
				return err
			}
			answers[index].Response = sliceutil.Map(final.Response, database.RemoveNUL)
		}
		current.SubmittedAt, current.IsLate = &now, now.After(homework.DueAt)
		if err := gradeAnswers(tx, current, questions, answers); err != nil {
			return err
		}
		return tx.Save(&current).Error
	})
}

// gradeAnswers stores every answer. A blank one scores zero and makes no attempt, and a written one
// waits for the teacher.
func gradeAnswers(tx *gorm.DB, submitted submission, questions []bank.PublishedQuestion, answers []answer) error {
	var attempts []practice.Attempt
	var attemptedIndexes []int
	for index, question := range questions {
		switch {
		case answers[index].isBlank():
			answers[index].setVerdict(question, false)
		case question.Content.Type != bank.TypeWritten:
			attempts = append(attempts, buildAttempt(submitted, question, answers[index]))
			attemptedIndexes = append(attemptedIndexes, index)
		}
	}
	graded, err := practice.RecordAttempts(tx, submitted.UserID, attempts)
	if err != nil {
		return err
	}
	for attemptIndex, index := range attemptedIndexes {
		answers[index].setVerdict(questions[index], graded[attemptIndex].Correct)
	}
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&answers).Error
}

func buildAttempt(submitted submission, question bank.PublishedQuestion, given answer) practice.Attempt {
	return practice.Attempt{
		ID:               given.AttemptID,
		QuestionID:       question.QuestionID,
		QuestionVersion:  question.Version,
		Context:          practice.ContextHomework,
		Response:         given.Response,
		SelfMarkedPoints: given.Points,
		At:               *submitted.SubmittedAt,
	}
}
