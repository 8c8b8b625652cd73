package bank

import (
	"encoding/json"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/api"
)

// QuestionFilter selects questions for a staff list or an export. A nil field matches everything.
// Questions that belong to a course never match.
type QuestionFilter struct {
	SubjectCode *string `json:"subject"`
	// ChapterID matches the chapter and its children.
	ChapterID      *uuid.UUID    `json:"chapterId"`
	Type           *QuestionType `json:"type"`
	State          *State        `json:"state"`
	ExamYear       *int          `json:"examYear"`
	SyllabusYear   *int          `json:"syllabusYear"`
	PassageID      *uuid.UUID    `json:"passageId"`
	HasDraft       *bool         `json:"hasDraft"`
	HasExplanation *bool         `json:"hasExplanation"`
	InPracticeBank *bool         `json:"inPracticeBank"`
	// Search holds a question's id, or terms that must all occur in its stem, in any case or width.
	Search *string `json:"search"`
}

// FromAPIFilter reads the filter that the list and the export share. Their generated parameter
// types differ, so the fields are matched by their JSON names.
func FromAPIFilter[Params api.ListStaffQuestionsParams | api.ExportQuestionsParams](params Params) (filter QuestionFilter, err error) {
	encoded, err := json.Marshal(params)
	if err == nil {
		err = json.Unmarshal(encoded, &filter)
	}
	return filter, err
}

// Apply adds the filter's conditions to a query that includes the table questions.
func (f QuestionFilter) Apply(db *gorm.DB) *gorm.DB {
	db = db.Where("questions.course_id IS NULL")
	db = whereIfSet(db, "questions.subject_code = ?", f.SubjectCode)
	db = whereIfSet(db, "questions.chapter_id IN (SELECT id FROM chapters WHERE ? IN (id, parent_id))", f.ChapterID)
	db = whereIfSet(db, "questions.type = ?", f.Type)
	db = whereIfSet(db, "questions.state = ?", f.State)
	db = whereIfSet(db, "questions.exam_year = ?", f.ExamYear)
	db = whereIfSet(db, "questions.syllabus_year = ?", f.SyllabusYear)
	db = whereIfSet(db, "questions.passage_id = ?", f.PassageID)
	db = whereIfSet(db, "(questions.draft IS NOT NULL) = ?", f.HasDraft)
	db = whereIfSet(db, "questions.has_explanation = ?", f.HasExplanation)
	db = whereIfSet(db, "questions.in_practice_bank = ?", f.InPracticeBank)
	if f.Search != nil {
		db = applySearch(db, strings.TrimSpace(*f.Search))
	}
	return db
}

func whereIfSet[T any](db *gorm.DB, condition string, value *T) *gorm.DB {
	if value == nil {
		return db
	}
	return db.Where(condition, *value)
}

// applySearch scans the narrow questions table. A trigram index would not serve the two-character
// terms that Chinese searches mostly use.
func applySearch(db *gorm.DB, search string) *gorm.DB {
	if id, err := uuid.Parse(search); err == nil {
		return db.Where("questions.id = ?", id)
	}
	for term := range strings.FieldsSeq(foldSearchText(search)) {
		db = db.Where("strpos(questions.search_text, ?) > 0", term)
	}
	return db
}
