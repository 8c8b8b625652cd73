package editor

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/apperror"
	"ashore/internal/audit"
	"ashore/internal/bank"
	"ashore/internal/database"
)

var errStalePassage = apperror.Conflict(codeStaleRevision, "no question has this passage; it may have been edited since it was read")

// Passage is the text that a group of questions shares.
type Passage struct {
	ID            uuid.UUID
	Text          string
	QuestionCount int
}

// ListPassages returns one page of a subject's passages and the number of all of them.
func (s *Service) ListPassages(ctx context.Context, subjectCode string, page database.Page) ([]Passage, int, error) {
	db := s.db.WithContext(ctx)
	groups := db.Model(&bank.Question{}).
		Select("passage_id, count(*) AS question_count, max(updated_at) AS updated_at").
		Where("subject_code = ? AND passage_id IS NOT NULL AND course_id IS NULL", subjectCode).
		Group("passage_id")
	var totalCount int64
	if err := db.Table("(?) AS groups", groups).Count(&totalCount).Error; err != nil {
		return nil, 0, err
	}
	var passages []Passage
	err := db.Table("(?) AS groups", page.Apply(groups.Order("updated_at DESC, passage_id"))).
		Joins("CROSS JOIN LATERAL (?) AS sample", queryQuestions(db).Where("passage_id = groups.passage_id").Limit(1)).
		Select("groups.passage_id AS id, question_count, coalesce(published, draft) ->> 'passage' AS text").
		Order("groups.updated_at DESC, groups.passage_id").
		Scan(&passages).Error
	return passages, int(totalCount), err
}

// UpdatePassage replaces the text in all questions of a group at once, so the group is not split.
func (s *Service) UpdatePassage(ctx context.Context, id uuid.UUID, text string) (Passage, error) {
	replacement := bank.Content{Passage: text}.Normalize()
	if replacement.Passage == "" {
		return Passage{}, apperror.InvalidField("invalid_request", "text", "must not be blank")
	}
	passage := Passage{Text: replacement.Passage}
	err := audit.RunChange(ctx, s.db, "passage.update", s.now(), func(tx *gorm.DB, entry *audit.Entry) error {
		current, questions, err := s.lockGroup(tx, id)
		if err != nil {
			return err
		}
		passage.ID = *replacement.ComputePassageID(current.subject.Code)
		passage.QuestionCount = len(questions)
		entry.TargetID = passage.ID.String()
		entry.Details = audit.Details{"subject": current.subject.Code, "questionCount": len(questions)}
		_, err = current.rewriteQuestions(questions, func(content bank.Content) bank.Content {
			// A draft may have left the group for another passage.
			if passageID := content.ComputePassageID(current.subject.Code); passageID != nil && *passageID == id {
				content.Passage = passage.Text
			}
			return content
		})
		return err
	})
	return passage, err
}

func (s *Service) lockGroup(tx *gorm.DB, passageID uuid.UUID) (change, []Question, error) {
	var member bank.Question
	err := tx.Take(&member, "passage_id = ?", passageID).Error
	if err != nil {
		return change{}, nil, database.ReplaceNotFound(err, errStalePassage)
	}
	current, err := s.beginChange(tx, member.SubjectCode)
	if err != nil {
		return change{}, nil, err
	}
	questions, err := current.loadQuestions("passage_id = ?", passageID)
	if err == nil && len(questions) == 0 {
		return change{}, nil, errStalePassage
	}
	return current, questions, err
}
