package syllabus

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ashore/internal/apperror"
	"ashore/internal/audit"
	"ashore/internal/bank"
)

// CreateSubject adds a subject and its variants after the existing subjects.
func (s *Service) CreateSubject(ctx context.Context, subject bank.Subject) (bank.Subject, error) {
	if err := checkSubject(subject); err != nil {
		return bank.Subject{}, err
	}
	err := audit.RunChange(ctx, s.db, "subject.create", s.now(), func(tx *gorm.DB, entry *audit.Entry) error {
		entry.TargetID = subject.Code
		entry.Details = audit.Details{"name": subject.Name}
		if err := tx.Raw("SELECT coalesce(max(position), 0) + 1 FROM subjects").Scan(&subject.Position).Error; err != nil {
			return err
		}
		return tx.Create(&subject).Error
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return bank.Subject{}, apperror.Conflict("subject_exists", fmt.Sprintf("a subject has the code %q already", subject.Code))
	}
	return subject, err
}

// UpdateSubject replaces a subject's names, category, marks and variants.
func (s *Service) UpdateSubject(ctx context.Context, subject bank.Subject) (bank.Subject, error) {
	if err := checkSubject(subject); err != nil {
		return bank.Subject{}, err
	}
	details := audit.Details{"name": subject.Name, "fullMarks": subject.FullMarks}
	err := s.changeSubject(ctx, "subject.update", subject.Code, details, func(tx *gorm.DB, stored bank.Subject) error {
		var presets []bank.PaperPreset
		if err := tx.Find(&presets).Error; err != nil {
			return err
		}
		if err := checkVariantsInUse(stored, presets, subject.Variants); err != nil {
			return err
		}
		subject.Position, subject.SyllabusYear, subject.Chapters = stored.Position, stored.SyllabusYear, stored.Chapters
		if err := tx.Select("*").Omit(clause.Associations).Updates(&subject).Error; err != nil {
			return err
		}
		return replaceRows(tx, subject.Variants, "subject_code = ?", subject.Code)
	})
	return subject, err
}

// ReplacePresets replaces the presets of a specialised subject.
func (s *Service) ReplacePresets(ctx context.Context, code string, presets []bank.PaperPreset) error {
	details := audit.Details{"presetCount": len(presets)}
	err := s.changeSubject(ctx, "subject.replace_presets", code, details, func(tx *gorm.DB, subject bank.Subject) error {
		subjects, err := bank.ListSubjects(tx)
		if err != nil {
			return err
		}
		for index := range presets {
			presets[index].SpecialSubject = subject.Code
			if err := checkPreset(presets[index], subjects); err != nil {
				return err
			}
		}
		return replaceRows(tx, presets, "special_subject = ?", code)
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return refuseField("items", "has two presets for one track")
	}
	return err
}

// StartSyllabusYear sets the year that new versions are published under, retires the published
// questions of the given chapters and their children, and returns how many those were.
func (s *Service) StartSyllabusYear(ctx context.Context, code string, year int, retiredChapterIDs []uuid.UUID) (int, error) {
	var retiredIDs []uuid.UUID
	details := audit.Details{"syllabusYear": year, "retiredChapterIds": retiredChapterIDs}
	err := s.changeSubject(ctx, "subject.start_year", code, details, func(tx *gorm.DB, subject bank.Subject) error {
		if year <= subject.SyllabusYear {
			return apperror.InvalidField("year_not_later", "syllabusYear", fmt.Sprintf("must be after %d", subject.SyllabusYear))
		}
		for _, chapterID := range retiredChapterIDs {
			if _, err := subject.FindChapter(chapterID); err != nil {
				return err
			}
		}
		err := tx.Model(&bank.Question{}).Scopes(bank.QuestionFilter{State: new(bank.StatePublished)}.Apply).
			Where("chapter_id IN (SELECT id FROM chapters WHERE id IN ? OR parent_id IN ?)", retiredChapterIDs, retiredChapterIDs).
			Pluck("id", &retiredIDs).Error
		if err != nil {
			return err
		}
		if err := bank.SetState(tx, code, retiredIDs, bank.StateRetired, s.now()); err != nil {
			return err
		}
		return tx.Model(&bank.Subject{Code: code}).Update("syllabus_year", year).Error
	})
	return len(retiredIDs), err
}

func replaceRows[Row any](tx *gorm.DB, rows []Row, condition string, args ...any) error {
	if err := tx.Where(condition, args...).Delete(new(Row)).Error; err != nil || len(rows) == 0 {
		return err
	}
	return tx.Create(&rows).Error
}
