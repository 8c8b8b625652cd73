// Package quality finds faulty questions, from students' answers and from their reports.
package quality

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/bank"
	"ashore/internal/database"
)

// Service holds the use cases of statistics and reports.
type Service struct {
	db  *gorm.DB
	now func() time.Time
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// ListFilter selects one page of a staff list. A nil SubjectCode selects every subject.
type ListFilter struct {
	SubjectCode *string
	Page        database.Page
}

// ListedQuestion is the latest version of the question in a row of a staff list.
type ListedQuestion struct {
	QuestionID  uuid.UUID
	SubjectCode string
	Content     bank.Content `gorm:"serializer:json"`
}

// findPage counts the rows of matches, which have a question_id, and reads one page of them. Only
// the page's rows are joined with questions. columns and order call the rows of matches "listed".
func findPage[Row any](db, matches *gorm.DB, filter ListFilter, columns, order string) (rows []Row, totalCount int64, err error) {
	matches = db.Table("(?) AS listed", matches)
	if filter.SubjectCode != nil {
		matches = matches.Where("question_id IN (SELECT id FROM questions WHERE subject_code = ?)", *filter.SubjectCode)
	}
	matches = matches.Session(&gorm.Session{})
	if err := matches.Count(&totalCount).Error; err != nil {
		return nil, 0, err
	}
	err = db.Table("(?) AS listed", filter.Page.Apply(matches).Order(order)).
		Joins("JOIN questions ON questions.id = listed.question_id").
		Joins("JOIN question_versions latest ON latest.question_id = questions.id AND latest.version = questions.version").
		Select("subject_code, latest.content, " + columns).Order(order).Find(&rows).Error
	return rows, totalCount, err
}
