package bank

import (
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ashore/internal/apperror"
)

// ErrSubjectNotFound is returned for an unknown subject code.
var ErrSubjectNotFound = apperror.NotFound("subject_not_found", "no subject has this code")

// ErrChapterNotFound is returned for a chapter id that the subject does not have.
var ErrChapterNotFound = apperror.NotFound("chapter_not_found", "the subject has no chapter with this id")

// ListSubjects returns every subject with its variants and chapters, all in syllabus order.
func ListSubjects(db *gorm.DB) ([]Subject, error) {
	var subjects []Subject
	err := preloadSyllabus(db).Order("position, code").Find(&subjects).Error
	return subjects, err
}

// FindSubject returns one subject with its variants and chapters, or ErrSubjectNotFound.
func FindSubject(db *gorm.DB, code string) (Subject, error) {
	var subject Subject
	err := preloadSyllabus(db).Take(&subject, "code = ?", code).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Subject{}, fmt.Errorf("%w: %q", ErrSubjectNotFound, code)
	}
	return subject, err
}

// LockSubject is FindSubject, and makes every other writer of the subject's questions and syllabus
// wait until tx ends. Readers do not wait.
func LockSubject(tx *gorm.DB, code string) (Subject, error) {
	return FindSubject(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), code)
}

func preloadSyllabus(db *gorm.DB) *gorm.DB {
	return db.
		Preload("Variants", func(db *gorm.DB) *gorm.DB { return db.Order("position") }).
		Preload("Chapters", func(db *gorm.DB) *gorm.DB { return db.Order("is_unsorted, position") })
}

// EnsureUnsortedChapter returns the chapter for questions that name none, and creates it on first
// use. The caller holds LockSubject.
func EnsureUnsortedChapter(tx *gorm.DB, subjectCode string) (Chapter, error) {
	var chapter Chapter
	err := tx.Where(Chapter{SubjectCode: subjectCode, IsUnsorted: true}).
		Attrs(Chapter{ID: uuid.New(), Name: Name{En: "Unsorted", Zh: "未分类"}, Variants: []string{}}).
		FirstOrCreate(&chapter).Error
	return chapter, err
}

// FindChapter returns the subject's chapter with the given id, or ErrChapterNotFound.
func (s Subject) FindChapter(id uuid.UUID) (Chapter, error) {
	index := slices.IndexFunc(s.Chapters, func(chapter Chapter) bool { return chapter.ID == id })
	if index < 0 {
		return Chapter{}, ErrChapterNotFound
	}
	return s.Chapters[index], nil
}

// ResolveChapter returns the subject's chapter with this id, or its unsorted chapter for uuid.Nil.
func (s Subject) ResolveChapter(tx *gorm.DB, id uuid.UUID) (Chapter, error) {
	if id == uuid.Nil {
		return EnsureUnsortedChapter(tx, s.Code)
	}
	return s.FindChapter(id)
}
