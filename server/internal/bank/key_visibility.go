package bank

import "ashore/internal/api"

// ToAPIQuestionWithoutKey converts a question for a student who may not see its answer yet.
func ToAPIQuestionWithoutKey(question PublishedQuestion) api.Question {
	converted := ToAPIQuestion(question)
	if question.Content.Type == TypeFill {
		converted.BlankCount = len(converted.Answer)
	}
	converted.Answer, converted.AcceptedAnswers, converted.Explanation = []string{}, [][]string{}, ""
	return converted
}

// ToAPIQuestionWithGradingKey converts a pinned version with the key that it is graded against,
// which a regrade may have corrected.
func ToAPIQuestionWithGradingKey(question PublishedQuestion) api.Question {
	converted := ToAPIQuestion(question)
	key := question.GetGradingKey()
	converted.Answer, converted.AcceptedAnswers = key.Answer, key.AcceptedAnswers
	return converted
}
