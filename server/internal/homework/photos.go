package homework

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"path"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/api"
	"ashore/internal/apperror"
	"ashore/internal/auth"
	"ashore/internal/media"
)

const (
	// PhotoCleanupJob names the job that calls RemoveDeletedPhotos.
	PhotoCleanupJob = "remove-deleted-homework-photos"

	maxPhotosPerAnswer = 4
	photoLinkLifetime  = time.Hour
)

var (
	errSubmitted     = apperror.Conflict("homework_submitted", "the homework is submitted and its answers are locked")
	errTooManyPhotos = apperror.Conflict("too_many_photos", fmt.Sprintf("an answer takes at most %d photos", maxPhotosPerAnswer))
)

// getPhotoDirectory gives each photo its own directory, because a signed link opens a whole one.
func getPhotoDirectory(photoID uuid.UUID) string {
	return path.Join("homework", photoID.String())
}

func (p photo) getStoredName() string {
	return path.Join(getPhotoDirectory(p.ID), "photo."+p.Extension)
}

// AddPhoto adds a photo, without its metadata, to a written answer of the user's draft.
func (s *Service) AddPhoto(ctx context.Context, id, questionID uuid.UUID, upload io.Reader) error {
	if _, err := getOwnedHomework(s.db.WithContext(ctx), id); err != nil {
		return err
	}
	content, err := io.ReadAll(upload)
	if err != nil {
		return err
	}
	content, extension, err := removeMetadata(ctx, content)
	if err != nil {
		return err
	}

	added := photo{ID: uuid.New(), HomeworkID: id, UserID: auth.CurrentUser(ctx).ID, QuestionID: questionID, Extension: extension}
	if err := s.store.WriteFile(added.getStoredName(), bytes.NewReader(content)); err != nil {
		return errors.Join(err, s.store.RemoveAll(getPhotoDirectory(added.ID)))
	}
	err = s.changeSubmission(ctx, id, func(tx *gorm.DB, _ Homework, current submission) error {
		if err := checkAcceptsPhoto(tx, current, questionID); err != nil {
			return err
		}
		return tx.Create(&added).Error
	})
	if err != nil {
		return errors.Join(err, s.store.RemoveAll(getPhotoDirectory(added.ID)))
	}
	return nil
}

func checkAcceptsPhoto(tx *gorm.DB, current submission, questionID uuid.UUID) error {
	if current.SubmittedAt != nil {
		return errSubmitted
	}
	questions, err := loadQuestions(tx, current.HomeworkID)
	if err != nil {
		return err
	}
	index, err := findWrittenQuestionIndex(questions, questionID)
	if err != nil {
		return err
	}
	answers, err := loadAnswers(tx, current, questions)
	if err == nil && len(answers[index].Photos) >= maxPhotosPerAnswer {
		return errTooManyPhotos
	}
	return err
}

// DeletePhoto deletes a photo of the user's draft. A photo that is already deleted is no error.
func (s *Service) DeletePhoto(ctx context.Context, id, photoID uuid.UUID) error {
	err := s.changeSubmission(ctx, id, func(tx *gorm.DB, _ Homework, current submission) error {
		if current.SubmittedAt != nil {
			return errSubmitted
		}
		return tx.Delete(&photo{}, "id = ? AND homework_id = ? AND user_id = ?", photoID, id, current.UserID).Error
	})
	if err != nil {
		return err
	}
	return s.RemoveDeletedPhotos(ctx)
}

// RemoveDeletedPhotos removes the files of photos whose rows were deleted, by a cascade too.
func (s *Service) RemoveDeletedPhotos(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	var ids []uuid.UUID
	if err := db.Table("deleted_homework_photos").Pluck("id", &ids).Error; err != nil {
		return err
	}
	for _, id := range ids {
		if err := s.store.RemoveAll(getPhotoDirectory(id)); err != nil {
			return err
		}
		if err := db.Exec("DELETE FROM deleted_homework_photos WHERE id = ?", id).Error; err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) signPhotos(user auth.User, courseID uuid.UUID, photos []photo) ([]api.HomeworkPhoto, error) {
	signed := make([]api.HomeworkPhoto, len(photos))
	for index, row := range photos {
		link, err := s.links.Sign(user, media.Target{CourseID: courseID, Name: row.getStoredName(), Lifetime: photoLinkLifetime})
		if err != nil {
			return nil, err
		}
		signed[index] = api.HomeworkPhoto{ID: row.ID, URL: link.URL}
	}
	return signed, nil
}
