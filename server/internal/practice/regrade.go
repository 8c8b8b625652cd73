package practice

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/audit"
	"ashore/internal/auth"
	"ashore/internal/bank"
	"ashore/internal/course"
	"ashore/internal/sliceutil"
)

// regradeBatchSize is the number of students whose attempts are in memory at once.
const regradeBatchSize = 1000

// RegradeCounts says what a regrade changed.
type RegradeCounts struct {
	AttemptCount int
	ChangedCount int
	StudentCount int
}

// RegradeQuestion grades the attempts at a question's earlier versions against its latest key, and
// corrects the notebooks. Repeating it changes nothing.
func (s *Service) RegradeQuestion(ctx context.Context, questionID uuid.UUID) (RegradeCounts, error) {
	var counts RegradeCounts
	err := audit.RunChange(ctx, s.db, "question.regrade", s.now(), func(tx *gorm.DB, entry *audit.Entry) error {
		if err := checkMayRegrade(tx, auth.CurrentUser(ctx), questionID); err != nil {
			return err
		}
		correction, err := bank.CorrectKeys(tx, questionID)
		if err != nil {
			return err
		}
		var userIDs []uuid.UUID
		if err := queryCorrectedAttempts(tx, correction).Distinct().Order("user_id").Pluck("user_id", &userIDs).Error; err != nil {
			return err
		}
		for batch := range slices.Chunk(userIDs, regradeBatchSize) {
			if err := regradeUsers(tx, correction, batch, &counts); err != nil {
				return err
			}
		}
		entry.TargetID = questionID.String()
		entry.Details = audit.Details{"changedCount": counts.ChangedCount, "studentCount": counts.StudentCount}
		return s.notifyRegradeListeners(tx, correction)
	})
	return counts, err
}

// checkMayRegrade limits a teacher to the questions of their own courses.
func checkMayRegrade(tx *gorm.DB, user auth.User, questionID uuid.UUID) error {
	if user.Role != auth.RoleTeacher {
		return nil
	}
	var matchCount int64
	err := tx.Model(&bank.Question{}).Where("id = ? AND course_id IN (?)", questionID, course.SelectTaughtCourseIDs(tx, user)).Count(&matchCount).Error
	if err == nil && matchCount == 0 {
		return bank.ErrQuestionNotFound
	}
	return err
}

func queryCorrectedAttempts(tx *gorm.DB, correction bank.KeyCorrection) *gorm.DB {
	return tx.Model(&Attempt{}).Where("question_id = ? AND question_version IN ?", correction.QuestionID, correction.Versions)
}

func regradeUsers(tx *gorm.DB, correction bank.KeyCorrection, userIDs []uuid.UUID, counts *RegradeCounts) error {
	if err := lockUsers(tx, userIDs...); err != nil {
		return err
	}
	var attempts []Attempt
	if err := queryCorrectedAttempts(tx, correction).Where("user_id IN ?", userIDs).Order("user_id").Find(&attempts).Error; err != nil {
		return err
	}
	var changed []Attempt
	for _, attempt := range attempts {
		if isCorrect := attempt.gradeAgainst(correction.Key); isCorrect != attempt.Correct {
			attempt.Correct = isCorrect
			changed = append(changed, attempt)
		}
	}
	changedUserIDs := slices.Compact(sliceutil.Map(changed, func(attempt Attempt) uuid.UUID { return attempt.UserID }))
	counts.AttemptCount += len(attempts)
	counts.ChangedCount += len(changed)
	counts.StudentCount += len(changedUserIDs)
	if len(changed) == 0 {
		return nil
	}

	if err := writeAttemptRows(tx, upsertAttemptsSQL, changed); err != nil {
		return err
	}
	return rebuildWrongItems(tx, changedUserIDs, []uuid.UUID{correction.QuestionID})
}

func (s *Service) notifyRegradeListeners(tx *gorm.DB, correction bank.KeyCorrection) error {
	for _, listener := range s.regradeListeners {
		if err := listener(tx, correction); err != nil {
			return err
		}
	}
	return nil
}
