package syllabus

import (
	"context"
	"reflect"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ashore/internal/apperror"
	"ashore/internal/audit"
	"ashore/internal/bank"
)

// CreateChapter adds a chapter after its siblings.
func (s *Service) CreateChapter(ctx context.Context, chapter bank.Chapter) (bank.Chapter, error) {
	chapter.ID = uuid.New()
	err := s.changeSubject(ctx, "chapter.create", chapter.SubjectCode, describeChapter(chapter), func(tx *gorm.DB, subject bank.Subject) error {
		if err := checkChapter(subject, chapter); err != nil {
			return err
		}
		subject.Chapters = append(subject.Chapters, chapter)
		return saveChapters(tx, subject)
	})
	return chapter, err
}

// UpdateChapter replaces a chapter's parent, names, weight and variants. Under a new parent it
// comes after its siblings.
func (s *Service) UpdateChapter(ctx context.Context, chapter bank.Chapter) (bank.Chapter, error) {
	err := s.changeSubject(ctx, "chapter.update", chapter.SubjectCode, describeChapter(chapter), func(tx *gorm.DB, subject bank.Subject) error {
		index := slices.IndexFunc(subject.Chapters, func(stored bank.Chapter) bool { return stored.ID == chapter.ID })
		if index < 0 {
			return bank.ErrChapterNotFound
		}
		stored := subject.Chapters[index]
		chapter.IsUnsorted = stored.IsUnsorted
		if err := checkChapter(subject, chapter); err != nil {
			return err
		}
		if reflect.DeepEqual(chapter.ParentID, stored.ParentID) {
			subject.Chapters[index] = chapter
		} else {
			subject.Chapters = append(slices.Delete(subject.Chapters, index, index+1), chapter)
		}
		return saveChapters(tx, subject)
	})
	return chapter, err
}

// DeleteChapter deletes a chapter that has no children, and that no question or draft is in.
func (s *Service) DeleteChapter(ctx context.Context, code string, id uuid.UUID) error {
	details := audit.Details{}
	return s.changeSubject(ctx, "chapter.delete", code, details, func(tx *gorm.DB, subject bank.Subject) error {
		chapter, err := subject.FindChapter(id)
		if err != nil {
			return err
		}
		details["name"] = chapter.Name
		var questionCount int64
		err = tx.Model(&bank.Question{}).Where("chapter_id = ? OR draft ->> 'chapterId' = ?", id, id.String()).Count(&questionCount).Error
		if err != nil {
			return err
		}
		if questionCount > 0 || len(listChildren(subject, &id)) > 0 {
			return apperror.Conflict("chapter_in_use", "the chapter has children or questions; move them first")
		}
		return tx.Delete(&chapter).Error
	})
}

// ReorderChapters puts a set of siblings in the order of ids and returns the subject.
func (s *Service) ReorderChapters(ctx context.Context, code string, ids []uuid.UUID) (bank.Subject, error) {
	err := s.changeSubject(ctx, "chapter.reorder", code, nil, func(tx *gorm.DB, subject bank.Subject) error {
		first, err := subject.FindChapter(ids[0])
		if err != nil {
			return err
		}
		for _, sibling := range listChildren(subject, first.ParentID) {
			if !sibling.IsUnsorted && !slices.Contains(ids, sibling.ID) {
				return refuseField("ids", "lacks the sibling %s", sibling.ID)
			}
		}
		slices.SortStableFunc(subject.Chapters, func(first, second bank.Chapter) int {
			return slices.Index(ids, first.ID) - slices.Index(ids, second.ID)
		})
		return saveChapters(tx, subject)
	})
	if err != nil {
		return bank.Subject{}, err
	}
	return bank.FindSubject(s.db.WithContext(ctx), code)
}

// saveChapters stores the subject's chapters with each parent before its children, and siblings in
// the order that they have in subject.Chapters.
func saveChapters(tx *gorm.DB, subject bank.Subject) error {
	var chapters []bank.Chapter
	for _, parent := range listChildren(subject, nil) {
		chapters = slices.Concat(chapters, []bank.Chapter{parent}, listChildren(subject, &parent.ID))
	}
	for index := range chapters {
		chapters[index].Position = index + 1
	}
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&chapters).Error
}

func describeChapter(chapter bank.Chapter) audit.Details {
	return audit.Details{"chapterId": chapter.ID, "name": chapter.Name, "weight": chapter.Weight}
}
