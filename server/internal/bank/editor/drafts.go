package editor

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ashore/internal/audit"
	"ashore/internal/bank"
)

// draftBatchSize keeps a statement under PostgreSQL's limit of 65,535 parameters.
const draftBatchSize = 1000

// CreateQuestion stores a draft, which may be incomplete, and returns its id.
func (s *Service) CreateQuestion(ctx context.Context, subjectCode string, content bank.Content, inPracticeBank bool) (uuid.UUID, error) {
	id := bank.NewQuestionID()
	return id, audit.RunChange(ctx, s.db, "question.create", s.now(), func(tx *gorm.DB, entry *audit.Entry) error {
		current, err := s.beginChange(tx, subjectCode)
		if err != nil {
			return err
		}
		question := Question{Question: bank.Question{
			ID: id, SubjectCode: subjectCode, State: bank.StateDraft, Draft: &content,
			InPracticeBank: inPracticeBank, SyllabusYear: current.subject.SyllabusYear,
		}}
		entry.TargetID = id.String()
		entry.Details = describeQuestion(question)
		return current.saveDraft(question, content)
	})
}

// SaveDraft replaces the draft, unless the question has changed since revision.
func (s *Service) SaveDraft(ctx context.Context, id uuid.UUID, revision int, content bank.Content) error {
	return s.changeQuestion(ctx, "question.save_draft", id, func(current change, question Question) error {
		if err := question.checkRevision(revision); err != nil {
			return err
		}
		return current.saveDraft(question, content)
	})
}

// SaveExplanation is SaveDraft for the explanation alone.
func (s *Service) SaveExplanation(ctx context.Context, id uuid.UUID, revision int, explanation string) error {
	return s.changeQuestion(ctx, "question.save_explanation", id, func(current change, question Question) error {
		if err := question.checkRevision(revision); err != nil {
			return err
		}
		content := question.GetContent()
		content.Explanation = explanation
		return current.saveDraft(question, content)
	})
}

// DiscardDraft returns a question to its latest version, or deletes it if it has none.
func (s *Service) DiscardDraft(ctx context.Context, id uuid.UUID, revision int) error {
	return s.changeQuestion(ctx, "question.discard_draft", id, func(current change, question Question) error {
		if err := question.checkRevision(revision); err != nil {
			return err
		}
		if question.Published == nil {
			return current.tx.Delete(&question.Question).Error
		}
		return current.saveDraft(question, *question.Published)
	})
}

func (c change) saveDraft(question Question, content bank.Content) error {
	chapter, err := c.subject.ResolveChapter(c.tx, content.ChapterID)
	if err != nil {
		return err
	}
	content.ChapterID = chapter.ID
	question.Draft = new(content.Normalize())
	if question.Published != nil && question.Draft.Summarize(c.subject.Code).ContentHash == question.ContentHash {
		question.Draft = nil
	}
	return c.writeDrafts([]Question{question})
}

// writeDrafts stores each question's Draft field as its next revision.
func (c change) writeDrafts(questions []Question) error {
	rows := make([]bank.Question, len(questions))
	for index, question := range questions {
		question.Revision++
		question.UpdatedAt = c.at
		if question.Published == nil {
			question.Summary = question.Draft.Summarize(c.subject.Code)
		}
		rows[index] = question.Question
	}
	return c.tx.Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(rows, draftBatchSize).Error
}
