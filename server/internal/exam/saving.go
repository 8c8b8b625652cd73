package exam

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/database"
)

// SaveAnswers merges a batch of answers into an open result. A batch for an ended one is dropped,
// because the device's submission follows it and holds the same answers.
func (s *Service) SaveAnswers(ctx context.Context, userID, resultID uuid.UUID, answers []Answer) error {
	for {
		isStale, err := s.trySaveAnswers(s.db.WithContext(ctx), userID, resultID, answers)
		if err != nil || !isStale {
			return err
		}
	}
}

// trySaveAnswers stores nothing and reports isStale if the row changes between its read and its
// write. This optimistic lock takes half the round trips of a transaction with a row lock.
func (s *Service) trySaveAnswers(db *gorm.DB, userID, resultID uuid.UUID, answers []Answer) (isStale bool, err error) {
	var row struct {
		Result
		// RowVersion is PostgreSQL's xmin, which every update of the row changes.
		RowVersion uint32
	}
	err = queryOwnResult(db, userID, resultID).Select("state, sections, answers, deadline_at, xmin AS row_version").Take(&row).Error
	if err != nil {
		return false, database.ReplaceNotFound(err, errResultNotFound)
	}
	if row.State != StateOpen {
		return false, nil
	}
	if err := row.mergeAnswers(answers, s.now()); err != nil {
		return false, err
	}
	update := db.Where("id = ? AND xmin = ?", resultID, row.RowVersion).Select("answers").Updates(&row.Result)
	return update.RowsAffected == 0, update.Error
}
