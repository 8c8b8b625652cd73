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

// findPage counts the rows of query, which joins questions, and reads one page of them.
func findPage[Row any](query *gorm.DB, filter ListFilter, columns, order string) (rows []Row, totalCount int64, err error) {
	if filter.SubjectCode != nil {
		query = query.Where("subject_code = ?", *filter.SubjectCode)
	}
	query = query.Session(&gorm.Session{})
	if err := query.Count(&totalCount).Error; err != nil {
		return nil, 0, err
	}
	err = filter.Page.Apply(query).
		Joins("JOIN question_versions latest ON latest.question_id = questions.id AND latest.version = questions.version").
		Select("subject_code, latest.content, " + columns).Order(order).Find(&rows).Error
	return rows, totalCount, err
}
