package editor

import (
	"github.com/google/uuid"

	"ashore/internal/api"
	"ashore/internal/bank"
	"ashore/internal/sliceutil"
)

func toAPIQuestion(question Question) api.StaffQuestion {
	content := question.GetContent()
	return api.StaffQuestion{
		ID:             question.ID,
		Subject:        question.SubjectCode,
		State:          api.QuestionState(question.State),
		Version:        question.Version,
		Revision:       question.Revision,
		HasDraft:       question.Draft != nil,
		InPracticeBank: question.InPracticeBank,
		SyllabusYear:   question.SyllabusYear,
		PassageID:      getGroupID(question),
		UpdatedAt:      question.UpdatedAt.UTC(),
		Content:        bank.ToAPIContent(content),
		Problems: sliceutil.Map(content.Validate(), func(problem bank.Problem) api.QuestionProblem {
			return api.QuestionProblem{Field: problem.Field, Code: problem.Code, Message: problem.Message}
		}),
	}
}

// getGroupID returns nil for a draft that has left its published group, so that an edit of the
// draft's passage is not applied to that group.
func getGroupID(question Question) *uuid.UUID {
	if question.Published != nil && question.GetContent().Passage != question.Published.Passage {
		return nil
	}
	return question.PassageID
}

func toAPIVersion(version Version) api.QuestionVersion {
	return api.QuestionVersion{
		Version:       version.Version,
		Content:       bank.ToAPIContent(version.Content),
		SyllabusYear:  version.SyllabusYear,
		PublishedAt:   version.PublishedAt.UTC(),
		PublisherName: version.PublisherName,
		IsRegraded:    version.CorrectedKey != nil,
	}
}

func toAPIBulkResult(ids []uuid.UUID, result BulkResult) api.BulkQuestionResult {
	converted := api.BulkQuestionResult{
		ChangedCount:  result.ChangedCount,
		Failures:      []api.BulkQuestionFailure{},
		RegradableIds: []uuid.UUID{},
	}
	for _, id := range ids {
		if refusal, isRefused := result.RefusalByID[id]; isRefused {
			converted.Failures = append(converted.Failures, api.BulkQuestionFailure{ID: id, Code: refusal.Code, Message: refusal.Message})
		}
	}
	return converted
}

func toAPIPassage(passage Passage) api.StaffPassage {
	return api.StaffPassage{ID: passage.ID, Text: passage.Text, QuestionCount: passage.QuestionCount}
}
