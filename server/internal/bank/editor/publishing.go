package editor

import (
	"context"
	"reflect"

	"github.com/google/uuid"

	"ashore/internal/apperror"
	"ashore/internal/bank"
)

var errNotPublished = apperror.Conflict("not_published", "a question that was never published cannot be retired")

// PublishQuestion publishes the draft and reinstates a retired question, unless the question has
// changed since revision.
func (s *Service) PublishQuestion(ctx context.Context, id uuid.UUID, revision int) error {
	return s.changeQuestion(ctx, "question.publish", id, func(current change, question Question) error {
		if err := question.checkRevision(revision); err != nil {
			return err
		}
		if refusal := question.checkPublishable(); refusal != nil {
			return refusal
		}
		_, err := current.publishQuestions([]Question{question})
		return err
	})
}

// RetireQuestion takes a question out of use. It stays in notebooks.
func (s *Service) RetireQuestion(ctx context.Context, id uuid.UUID) error {
	return s.changeQuestion(ctx, "question.retire", id, func(current change, question Question) error {
		if refusal := question.checkRetirable(); refusal != nil {
			return refusal
		}
		_, err := current.retireQuestions([]Question{question})
		return err
	})
}

// SetInPracticeBank puts a question and its passage group in the practice bank, or keeps them out.
func (s *Service) SetInPracticeBank(ctx context.Context, id uuid.UUID, inPracticeBank bool) error {
	action := "question.remove_from_practice"
	if inPracticeBank {
		action = "question.add_to_practice"
	}
	return s.changeQuestion(ctx, action, id, func(current change, _ Question) error {
		_, err := current.setGroupsInPracticeBank([]uuid.UUID{id}, inPracticeBank)
		return err
	})
}

func (q Question) checkPublishable() *apperror.Error {
	return q.GetContent().CheckPublishable()
}

func (q Question) checkRetirable() *apperror.Error {
	if q.State == bank.StateDraft {
		return errNotPublished
	}
	return nil
}

// The methods below return the number of questions that they changed.

func (c change) publishQuestions(questions []Question) (int, error) {
	var versions []bank.NewVersion
	var changedIDs, retiredIDs []uuid.UUID
	for _, question := range questions {
		if question.Draft != nil {
			versions = append(versions, bank.NewVersion{QuestionID: question.ID, Content: *question.Draft})
		}
		if question.State == bank.StateRetired {
			retiredIDs = append(retiredIDs, question.ID)
		}
		if question.Draft != nil || question.State == bank.StateRetired {
			changedIDs = append(changedIDs, question.ID)
		}
	}
	if err := c.publishVersions(versions); err != nil {
		return 0, err
	}
	if err := c.tx.Model(&bank.Question{}).Where("id IN ?", changedIDs).Update("draft", nil).Error; err != nil {
		return 0, err
	}
	return len(changedIDs), bank.SetState(c.tx, c.subject.Code, retiredIDs, bank.StatePublished, c.at)
}

func (c change) retireQuestions(questions []Question) (int, error) {
	ids := selectIDs(questions, func(question Question) bool { return question.State == bank.StatePublished })
	return len(ids), bank.SetState(c.tx, c.subject.Code, ids, bank.StateRetired, c.at)
}

func (c change) setGroupsInPracticeBank(ids []uuid.UUID, inPracticeBank bool) (int, error) {
	questions, err := c.loadGroups(ids)
	if err != nil {
		return 0, err
	}
	changedIDs := selectIDs(questions, func(question Question) bool { return question.InPracticeBank != inPracticeBank })
	return len(changedIDs), bank.SetInPracticeBank(c.tx, c.subject.Code, changedIDs, inPracticeBank, c.at)
}

// rewriteQuestions applies rewrite to each draft and to each latest version, which it publishes
// again. A draft's other edits stay unpublished.
func (c change) rewriteQuestions(questions []Question, rewrite func(bank.Content) bank.Content) (int, error) {
	var drafts []Question
	var versions []bank.NewVersion
	isChanged := map[uuid.UUID]bool{}
	for _, question := range questions {
		if draft, isRewritten := rewriteContent(question.Draft, rewrite); isRewritten {
			question.Draft = &draft
			drafts = append(drafts, question)
			isChanged[question.ID] = true
		}
		if content, isRewritten := rewriteContent(question.Published, rewrite); isRewritten {
			versions = append(versions, bank.NewVersion{QuestionID: question.ID, Content: content})
			isChanged[question.ID] = true
		}
	}
	if err := c.writeDrafts(drafts); err != nil {
		return 0, err
	}
	return len(isChanged), c.publishVersions(versions)
}

func rewriteContent(content *bank.Content, rewrite func(bank.Content) bank.Content) (bank.Content, bool) {
	if content == nil {
		return bank.Content{}, false
	}
	rewritten := rewrite(*content)
	return rewritten, !reflect.DeepEqual(rewritten, *content)
}

func (c change) publishVersions(versions []bank.NewVersion) error {
	return bank.PublishVersions(c.tx, bank.Publication{SubjectCode: c.subject.Code, Versions: versions, PublisherID: &c.userID, At: c.at})
}

func selectIDs(questions []Question, isSelected func(Question) bool) []uuid.UUID {
	var ids []uuid.UUID
	for _, question := range questions {
		if isSelected(question) {
			ids = append(ids, question.ID)
		}
	}
	return ids
}
