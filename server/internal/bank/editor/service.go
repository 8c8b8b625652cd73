// Package editor holds the staff's use cases for questions: drafts, publishing and bulk changes.
// Every change locks the question's subject first and is written to the audit log.
package editor

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/apperror"
	"ashore/internal/audit"
	"ashore/internal/auth"
	"ashore/internal/bank"
)

const codeStaleRevision = "stale_revision"

// Service holds the use cases. It does not reach questions that belong to a course.
type Service struct {
	db  *gorm.DB
	now func() time.Time
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// Question is a question with the content of its latest version.
type Question struct {
	bank.Question
	// Published is nil before the first version.
	Published *bank.Content `gorm:"->;serializer:json"`
}

// GetContent returns the draft if there is one, and otherwise the latest version.
func (q Question) GetContent() bank.Content {
	if q.Draft != nil {
		return *q.Draft
	}
	return *q.Published
}

func (q Question) checkRevision(revision int) error {
	if revision != q.Revision {
		return apperror.Conflict(codeStaleRevision,
			fmt.Sprintf("the question is at revision %d, but this change is based on revision %d", q.Revision, revision))
	}
	return nil
}

// change is one transaction's access to a locked subject.
type change struct {
	tx      *gorm.DB
	subject bank.Subject
	userID  uuid.UUID
	at      time.Time
}

func (s *Service) beginChange(tx *gorm.DB, subjectCode string) (change, error) {
	subject, err := bank.LockSubject(tx, subjectCode)
	return change{tx: tx, subject: subject, userID: auth.CurrentUser(tx.Statement.Context).ID, at: s.now()}, err
}

// changeQuestion runs apply on the question as it is once its subject is locked.
func (s *Service) changeQuestion(ctx context.Context, action string, id uuid.UUID, apply func(change, Question) error) error {
	return audit.RunChange(ctx, s.db, action, s.now(), func(tx *gorm.DB, entry *audit.Entry) error {
		question, err := findQuestion(tx, id)
		if err != nil {
			return err
		}
		current, err := s.beginChange(tx, question.SubjectCode)
		if err != nil {
			return err
		}
		if question, err = findQuestion(tx, id); err != nil {
			return err
		}
		entry.TargetID = id.String()
		entry.Details = describeQuestion(question)
		return apply(current, question)
	})
}

func describeQuestion(question Question) audit.Details {
	const maxStemLength = 80
	return audit.Details{"subject": question.SubjectCode, "stem": fmt.Sprintf("%.*s", maxStemLength, question.GetContent().Stem)}
}
