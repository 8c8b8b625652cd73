package quality

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ashore/internal/apperror"
	"ashore/internal/audit"
	"ashore/internal/bank"
)

// maxOpenReportCount keeps one user from flooding the editors' queue.
const maxOpenReportCount = 50

var (
	errTooManyReports = apperror.Conflict("too_many_reports", "the user has too many unresolved reports")
	errReportNotFound = apperror.NotFound("report_not_found", "no report has this id")
)

// QuestionReport is a user's complaint about the version of a question that they saw.
type QuestionReport struct {
	ID              uuid.UUID
	UserID          uuid.UUID
	QuestionID      uuid.UUID
	QuestionVersion int
	Reason          string
	Comment         string
	CreatedAt       time.Time
	ResolvedAt      *time.Time
}

// ListedReport is a row of the editors' queue.
type ListedReport struct {
	ListedQuestion
	ID            uuid.UUID
	Reason        string
	Comment       string
	ReporterName  string
	CreatedAt     time.Time
	IsEditedSince bool
}

// CreateReport stores a report once for its id.
func (s *Service) CreateReport(ctx context.Context, report QuestionReport) error {
	report.CreatedAt = s.now()
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&report)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		var openCount int64
		err := tx.Model(&QuestionReport{}).Where("user_id = ? AND resolved_at IS NULL", report.UserID).Count(&openCount).Error
		if err == nil && openCount > maxOpenReportCount {
			return errTooManyReports
		}
		return err
	})
	if errors.Is(err, gorm.ErrForeignKeyViolated) {
		return bank.ErrQuestionNotFound
	}
	return err
}

// ListReports returns one page of open reports, oldest first, or of resolved ones, latest first,
// and their total count.
func (s *Service) ListReports(ctx context.Context, isResolved bool, filter ListFilter) ([]ListedReport, int64, error) {
	db, condition := s.db.WithContext(ctx), "resolved_at IS NULL"
	if isResolved {
		condition = "resolved_at IS NOT NULL"
	}
	return findPage[ListedReport](db, db.Table("question_reports").Where(condition), filter,
		`listed.*, question_version < questions.version AS is_edited_since,
		(SELECT display_name FROM users WHERE users.id = user_id) AS reporter_name`,
		"resolved_at DESC, created_at, listed.id")
}

// SetReportResolved resolves or reopens a report.
func (s *Service) SetReportResolved(ctx context.Context, id uuid.UUID, isResolved bool) error {
	action, resolvedAt := "question.reopen_report", (*time.Time)(nil)
	if isResolved {
		action, resolvedAt = "question.resolve_report", new(s.now())
	}
	return audit.RunChange(ctx, s.db, action, s.now(), func(tx *gorm.DB, entry *audit.Entry) error {
		var report QuestionReport
		result := tx.Model(&report).Clauses(clause.Returning{}).Where("id = ?", id).Update("resolved_at", resolvedAt)
		if result.Error == nil && result.RowsAffected == 0 {
			return errReportNotFound
		}
		entry.TargetID = report.QuestionID.String()
		return result.Error
	})
}
