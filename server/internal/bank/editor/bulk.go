package editor

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/apperror"
	"ashore/internal/audit"
	"ashore/internal/bank"
	"ashore/internal/sliceutil"
)

// BulkAction is what a BulkChange does to each question.
type BulkAction string

// The actions of a BulkChange.
const (
	ActionMove               BulkAction = "move"
	ActionPublish            BulkAction = "publish"
	ActionRetire             BulkAction = "retire"
	ActionAddToPractice      BulkAction = "addToPractice"
	ActionRemoveFromPractice BulkAction = "removeFromPractice"
)

// BulkChange is one action on questions of any subjects.
type BulkChange struct {
	Action BulkAction
	IDs    []uuid.UUID
	// ChapterID is the destination of an ActionMove.
	ChapterID uuid.UUID
}

// BulkResult is the outcome of a BulkChange.
type BulkResult struct {
	ChangedCount int
	RefusalByID  map[uuid.UUID]*apperror.Error
}

// ChangeQuestions applies a BulkChange to every question that allows it.
func (s *Service) ChangeQuestions(ctx context.Context, bulk BulkChange) (BulkResult, error) {
	result := BulkResult{RefusalByID: map[uuid.UUID]*apperror.Error{}}
	for _, id := range bulk.IDs {
		// changeSubject replaces this for each question that it finds.
		result.RefusalByID[id] = bank.ErrQuestionNotFound
	}
	err := audit.RunChange(ctx, s.db, "question.bulk_change", s.now(), func(tx *gorm.DB, entry *audit.Entry) error {
		// Locking subjects in order of code prevents a deadlock between two bulk changes.
		var subjectCodes []string
		err := tx.Model(&bank.Question{}).Where("id IN ?", bulk.IDs).Distinct().Order("subject_code").Pluck("subject_code", &subjectCodes).Error
		if err != nil {
			return err
		}
		for _, subjectCode := range subjectCodes {
			if err := s.changeSubject(tx, subjectCode, bulk, &result); err != nil {
				return err
			}
		}
		entry.Details = audit.Details{"action": bulk.Action, "changedCount": result.ChangedCount, "questionIds": bulk.IDs}
		return nil
	})
	return result, err
}

func (s *Service) changeSubject(tx *gorm.DB, subjectCode string, bulk BulkChange, result *BulkResult) error {
	current, err := s.beginChange(tx, subjectCode)
	if err != nil {
		return err
	}
	questions, err := current.loadQuestions("id IN ?", bulk.IDs)
	if err != nil {
		return err
	}
	var allowed []Question
	for _, question := range questions {
		if refusal := current.checkBulkChange(bulk, question); refusal != nil {
			result.RefusalByID[question.ID] = refusal
			continue
		}
		delete(result.RefusalByID, question.ID)
		allowed = append(allowed, question)
	}
	changedCount, err := current.applyBulkChange(bulk, allowed)
	result.ChangedCount += changedCount
	return err
}

func (c change) checkBulkChange(bulk BulkChange, question Question) *apperror.Error {
	switch bulk.Action {
	case ActionPublish:
		return question.checkPublishable()
	case ActionRetire:
		return question.checkRetirable()
	case ActionMove:
		if !slices.ContainsFunc(c.subject.Chapters, func(chapter bank.Chapter) bool { return chapter.ID == bulk.ChapterID }) {
			return bank.ErrChapterNotFound
		}
	}
	return nil
}

func (c change) applyBulkChange(bulk BulkChange, questions []Question) (int, error) {
	ids := sliceutil.Map(questions, func(question Question) uuid.UUID { return question.ID })
	switch bulk.Action {
	case ActionMove:
		return c.moveGroups(ids, bulk.ChapterID)
	case ActionPublish:
		return c.publishQuestions(questions)
	case ActionRetire:
		return c.retireQuestions(questions)
	case ActionAddToPractice, ActionRemoveFromPractice:
		return c.setGroupsInPracticeBank(ids, bulk.Action == ActionAddToPractice)
	default:
		return 0, fmt.Errorf("unknown bulk action %q", bulk.Action)
	}
}

func (c change) moveGroups(ids []uuid.UUID, chapterID uuid.UUID) (int, error) {
	questions, err := c.loadGroups(ids)
	if err != nil {
		return 0, err
	}
	return c.rewriteQuestions(questions, func(content bank.Content) bank.Content {
		content.ChapterID = chapterID
		return content
	})
}
