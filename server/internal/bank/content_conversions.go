package bank

import (
	"github.com/google/uuid"

	"ashore/internal/api"
)

// FromAPIContent converts an editor's input, which is not normalized yet.
func FromAPIContent(input api.QuestionContent) Content {
	content := Content{
		Type:            QuestionType(input.Type),
		Passage:         input.Passage,
		PassageIndex:    input.PassageIndex,
		Stem:            input.Stem,
		Options:         input.Options,
		Answer:          input.Answer,
		AcceptedAnswers: input.AcceptedAnswers,
		Explanation:     input.Explanation,
		Points:          input.Points,
		ExamYear:        input.ExamYear,
		SourcePaper:     input.SourcePaper,
	}
	if input.ChapterID != nil {
		content.ChapterID = *input.ChapterID
	}
	return content
}

// ToAPIContent converts content for an editor.
func ToAPIContent(content Content) api.QuestionContent {
	converted := api.QuestionContent{
		Type:            api.QuestionType(content.Type),
		Passage:         content.Passage,
		PassageIndex:    content.PassageIndex,
		Stem:            content.Stem,
		Options:         content.Options,
		Answer:          content.Answer,
		AcceptedAnswers: content.AcceptedAnswers,
		Explanation:     content.Explanation,
		Points:          content.Points,
		ExamYear:        content.ExamYear,
		SourcePaper:     content.SourcePaper,
	}
	if content.ChapterID != uuid.Nil {
		converted.ChapterID = &content.ChapterID
	}
	return converted
}
