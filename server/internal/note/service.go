// Package note keeps each user's private notes and favourite questions.
package note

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

// QuestionNote is what one user keeps on one question. The row outlives an emptied note, so that
// an older change from another device cannot restore it.
type QuestionNote struct {
	UserID      uuid.UUID `gorm:"primaryKey"`
	QuestionID  uuid.UUID `gorm:"primaryKey"`
	Text        string
	TextAt      *time.Time
	IsFavourite bool
	FavouriteAt *time.Time
}

// Service holds the use cases of notes.
type Service struct {
	db  *gorm.DB
	now func() time.Time
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// ListNotes returns a user's notes and favourites, latest change first.
func (s *Service) ListNotes(ctx context.Context, userID uuid.UUID) ([]QuestionNote, error) {
	var notes []QuestionNote
	err := s.db.WithContext(ctx).
		Where("user_id = ? AND (text <> '' OR is_favourite)", userID).
		Order("greatest(text_at, favourite_at) DESC, question_id").
		Find(&notes).Error
	return notes, err
}

// SaveNote applies change to a user's note on a question, creating the note if there is none.
func (s *Service) SaveNote(ctx context.Context, userID, questionID uuid.UUID, change Change) error {
	change.At = timeutil.ClampToNow(change.At, s.now())
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		note := QuestionNote{UserID: userID, QuestionID: questionID}
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&note).Error; err != nil {
			return err
		}
		if err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&note).Error; err != nil {
			return err
		}
		if err := note.applyChange(change); err != nil {
			return err
		}
		return tx.Save(&note).Error
	})
	if errors.Is(err, gorm.ErrForeignKeyViolated) {
		return bank.ErrQuestionNotFound
	}
	return err
}
