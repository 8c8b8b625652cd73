package practice

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ashore/internal/bank"
	"ashore/internal/timeutil"
)

// NotebookEntry is a notebook item with the latest version of its question.
type NotebookEntry struct {
	bank.PublishedQuestion
	TimesWrong       int
	LastWrongAt      time.Time
	LastRedoAt       *time.Time
	CorrectRedoCount int
	Mastered         bool
}

// ListNotebook returns a user's notebook, latest mistake first.
func (s *Service) ListNotebook(ctx context.Context, userID uuid.UUID) ([]NotebookEntry, error) {
	var entries []NotebookEntry
	err := s.db.WithContext(ctx).
		Table("(?) AS latest", bank.QueryLatestVersions(s.db)).
		Joins("JOIN wrong_items USING (question_id)").
		Select("latest.*, times_wrong, last_wrong_at, last_redo_at, correct_redo_count, mastered").
		Where("user_id = ?", userID).
		Order("last_wrong_at DESC, question_id").
		Find(&entries).Error
	return entries, err
}

// RecordNotebookEvent stores a deletion or a mark once for its id. The event is kept even if there
// is no item, because the attempt that it follows may still be on another device.
func (s *Service) RecordNotebookEvent(ctx context.Context, event NotebookEvent) error {
	event.At = timeutil.ClampToNow(event.At, s.now())
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockUsers(tx, event.UserID); err != nil {
			return err
		}
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&event).Error; err != nil {
			return err
		}
		return rebuildWrongItems(tx, []uuid.UUID{event.UserID}, []uuid.UUID{event.QuestionID})
	})
	if errors.Is(err, gorm.ErrForeignKeyViolated) {
		return bank.ErrQuestionNotFound
	}
	return err
}
