// Package note keeps each user's private notes and favourite questions.
package note

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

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

// Change sets those fields of a note that are not nil, as of At.
type Change struct {
	Text        *string
	IsFavourite *bool
	At          time.Time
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

// SaveNote applies each field of change unless a later change has set it.
func (s *Service) SaveNote(ctx context.Context, userID, questionID uuid.UUID, change Change) error {
	change.At = timeutil.ClampToNow(change.At, s.now())
	note := QuestionNote{UserID: userID, QuestionID: questionID}
	if change.Text != nil {
		note.Text, note.TextAt = *change.Text, &change.At
	}
	if change.IsFavourite != nil {
		note.IsFavourite, note.FavouriteAt = *change.IsFavourite, &change.At
	}
	err := s.db.WithContext(ctx).Exec(mergeNoteSQL, note).Error
	if errors.Is(err, gorm.ErrForeignKeyViolated) {
		return bank.ErrQuestionNotFound
	}
	return err
}

const mergeNoteSQL = `
INSERT INTO question_notes AS stored (user_id, question_id, text, text_at, is_favourite, favourite_at)
VALUES (@UserID, @QuestionID, @Text, @TextAt, @IsFavourite, @FavouriteAt)
ON CONFLICT (user_id, question_id) DO UPDATE SET
	text = CASE WHEN excluded.text_at >= coalesce(stored.text_at, '-infinity')
		THEN excluded.text ELSE stored.text END,
	text_at = greatest(stored.text_at, excluded.text_at),
	is_favourite = CASE WHEN excluded.favourite_at >= coalesce(stored.favourite_at, '-infinity')
		THEN excluded.is_favourite ELSE stored.is_favourite END,
	favourite_at = greatest(stored.favourite_at, excluded.favourite_at)`
