// Package syllabus holds the staff's use cases for subjects, presets, chapters and syllabus years.
package syllabus

import (
	"context"
	"time"

	"gorm.io/gorm"

	"ashore/internal/audit"
	"ashore/internal/bank"
)

// Service holds the use cases.
type Service struct {
	db  *gorm.DB
	now func() time.Time
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// changeSubject runs apply on the locked subject, and writes the action and details to the audit log.
func (s *Service) changeSubject(ctx context.Context, action, code string, details audit.Details, apply func(*gorm.DB, bank.Subject) error) error {
	return audit.RunChange(ctx, s.db, action, s.now(), func(tx *gorm.DB, entry *audit.Entry) error {
		subject, err := bank.LockSubject(tx, code)
		if err != nil {
			return err
		}
		entry.TargetID = code
		entry.Details = details
		return apply(tx, subject)
	})
}
