package exam

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/apperror"
	"ashore/internal/audit"
	"ashore/internal/bank"
	"ashore/internal/database"
)

const maxQuestionCount = 200

// GetPaper returns any paper, published or not.
func (s *Service) GetPaper(ctx context.Context, paperID uuid.UUID) (PaperDetail, error) {
	db := s.db.WithContext(ctx)
	var paper Paper
	if err := db.Take(&paper, "id = ?", paperID).Error; err != nil {
		return PaperDetail{}, database.ReplaceNotFound(err, errPaperNotFound)
	}
	return loadPaperDetail(db, paper)
}

// CreatePaper stores content as a new unpublished paper.
func (s *Service) CreatePaper(ctx context.Context, content Paper) (PaperDetail, error) {
	content.ID, content.Revision, content.CreatedAt = uuid.New(), 1, s.now()
	err := audit.RunChange(ctx, s.db, "paper.create", s.now(), func(tx *gorm.DB, entry *audit.Entry) error {
		describePaper(entry, content)
		if err := validateContent(tx, content); err != nil {
			return err
		}
		return tx.Create(&content).Error
	})
	if err != nil {
		return PaperDetail{}, err
	}
	return s.GetPaper(ctx, content.ID)
}

// UpdatePaper replaces the content of a paper that is still at revision.
func (s *Service) UpdatePaper(ctx context.Context, paperID uuid.UUID, revision int, content Paper) (PaperDetail, error) {
	err := s.changePaper(ctx, "paper.update", paperID, func(tx *gorm.DB, stored Paper) error {
		if stored.Revision != revision {
			return apperror.Conflict("stale_revision", fmt.Sprintf("revision %d is not the current revision %d", revision, stored.Revision))
		}
		if err := validateContent(tx, content); err != nil {
			return err
		}
		if stored.Published {
			if err := requirePublishable(tx, content); err != nil {
				return err
			}
		}
		content.ID, content.Revision = paperID, revision+1
		return tx.Select("*").Omit("published", "created_at").Updates(&content).Error
	})
	if err != nil {
		return PaperDetail{}, err
	}
	return s.GetPaper(ctx, paperID)
}

// PublishPaper shows a paper that has no problems to students.
func (s *Service) PublishPaper(ctx context.Context, paperID uuid.UUID) error {
	return s.changePaper(ctx, "paper.publish", paperID, func(tx *gorm.DB, paper Paper) error {
		if err := requirePublishable(tx, paper); err != nil {
			return err
		}
		return tx.Model(&paper).Update("published", true).Error
	})
}

// UnpublishPaper stops new starts. Results that have started are unaffected.
func (s *Service) UnpublishPaper(ctx context.Context, paperID uuid.UUID) error {
	return s.changePaper(ctx, "paper.unpublish", paperID, func(tx *gorm.DB, paper Paper) error {
		return tx.Model(&paper).Update("published", false).Error
	})
}

// DeletePaper deletes a paper that has no results.
func (s *Service) DeletePaper(ctx context.Context, paperID uuid.UUID) error {
	err := s.changePaper(ctx, "paper.delete", paperID, func(tx *gorm.DB, paper Paper) error {
		return tx.Delete(&paper).Error
	})
	if errors.Is(err, gorm.ErrForeignKeyViolated) {
		return apperror.Conflict("mock_paper_has_results", "a paper that has results can only be unpublished")
	}
	return err
}

func (s *Service) changePaper(ctx context.Context, action string, paperID uuid.UUID, change func(*gorm.DB, Paper) error) error {
	return audit.RunChange(ctx, s.db, action, s.now(), func(tx *gorm.DB, entry *audit.Entry) error {
		var paper Paper
		if err := tx.Clauses(forUpdate).Take(&paper, "id = ?", paperID).Error; err != nil {
			return database.ReplaceNotFound(err, errPaperNotFound)
		}
		describePaper(entry, paper)
		return change(tx, paper)
	})
}

func describePaper(entry *audit.Entry, paper Paper) {
	entry.TargetID = paper.ID.String()
	entry.Details = audit.Details{"title": paper.Title, "subject": paper.SubjectCode}
}

// validateContent checks what even an unpublished paper must satisfy.
func validateContent(db *gorm.DB, paper Paper) error {
	if len(listItems(paper.Sections)) > maxQuestionCount {
		return apperror.InvalidField("invalid_request", "sections", fmt.Sprintf("must hold at most %d questions", maxQuestionCount))
	}
	subject, err := bank.FindSubject(db, paper.SubjectCode)
	if err != nil {
		return err
	}
	isPaperVariant := func(variant bank.SubjectVariant) bool { return variant.Code == paper.Variant }
	if paper.Variant != "" && !slices.ContainsFunc(subject.Variants, isPaperVariant) {
		return apperror.InvalidField("invalid_request", "variant", "must be a variant of the subject")
	}
	return nil
}

// requirePublishable refuses a paper that has problems. The error's fields hold their codes.
func requirePublishable(db *gorm.DB, paper Paper) error {
	detail, err := loadPaperDetail(db, paper)
	if err != nil || len(detail.Problems) == 0 {
		return err
	}
	refusal := apperror.Invalid("mock_paper_incomplete", "the paper cannot be published: "+detail.Problems[0].Code)
	refusal.Fields = map[string]string{}
	for _, problem := range detail.Problems {
		refusal.Fields[problem.getField()] = problem.Code
	}
	return refusal
}
