package practice

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// LockUser takes the lock that RecordAttempts takes, for a caller that must hold it earlier.
// A transaction that also locks question versions locks them first.
func LockUser(tx *gorm.DB, userID uuid.UUID) error {
	return lockUsers(tx, userID)
}

// WithdrawAttempts deletes those of the attempts that exist and corrects the notebook. The caller
// holds LockUser.
func WithdrawAttempts(tx *gorm.DB, userID uuid.UUID, attemptIDs []uuid.UUID) error {
	var withdrawn []Attempt
	err := tx.Clauses(clause.Returning{Columns: []clause.Column{{Name: "question_id"}}}).
		Where("user_id = ? AND id IN ?", userID, attemptIDs).Delete(&withdrawn).Error
	if err != nil || len(withdrawn) == 0 {
		return err
	}
	return rebuildWrongItems(tx, []uuid.UUID{userID}, listQuestionIDs(withdrawn))
}
