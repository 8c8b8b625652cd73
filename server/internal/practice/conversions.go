package practice

import (
	"ashore/internal/api"
	"ashore/internal/bank"
	"ashore/internal/database"
	"ashore/internal/sliceutil"
)

func fromAPIAttempt(input api.AttemptInput) Attempt {
	return Attempt{
		ID:              input.ID,
		QuestionID:      input.QuestionID,
		QuestionVersion: input.QuestionVersion,
		Context:         AttemptContext(input.Context),
		IsRedo:          input.IsRedo,
		// PostgreSQL cannot store NUL, and one pasted NUL must not fail the whole batch.
		Response:          sliceutil.Map(input.Response, database.RemoveNUL),
		SelfMarkedCorrect: input.SelfMarkedCorrect,
		SelfMarkedPoints:  input.SelfMarkedPoints,
		At:                input.At,
	}
}

func toAPIResult(result Result) api.AttemptResult {
	status := api.AttemptResultStatusAccepted
	if result.RefusalCode != "" {
		status = api.AttemptResultStatusRefused
	}
	return api.AttemptResult{ID: result.AttemptID, Status: status, Correct: result.Correct, Code: result.RefusalCode}
}

func toAPIWrongItem(entry NotebookEntry) api.WrongItem {
	if entry.LastRedoAt != nil {
		entry.LastRedoAt = new(entry.LastRedoAt.UTC())
	}
	return api.WrongItem{
		QuestionID:       entry.QuestionID,
		TimesWrong:       entry.TimesWrong,
		LastWrongAt:      entry.LastWrongAt.UTC(),
		LastRedoAt:       entry.LastRedoAt,
		Mastered:         entry.Mastered,
		CorrectRedoCount: entry.CorrectRedoCount,
		Question:         bank.ToAPIQuestion(entry.PublishedQuestion),
	}
}
