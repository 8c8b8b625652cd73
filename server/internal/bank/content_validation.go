package bank

import (
	"fmt"
	"slices"
	"strings"
	"unicode/utf8"

	"ashore/internal/apperror"
)

// OptionLetters are the labels of a choice question's options, in order.
const OptionLetters = "ABCDEFGH"

// Limits on a question's content. Lengths count characters.
const (
	MinOptionCount       = 2
	MaxOptionCount       = len(OptionLetters)
	MaxBlankCount        = 20
	MaxAcceptedFormCount = 20
	MaxTextLength        = 20000
	MaxOptionLength      = 4000
	MaxBlankLength       = 1000
	MaxSourcePaperLength = 200
	MaxPassageIndex      = 100
	MaxPoints            = 300
	MinExamYear          = 1977
	MaxExamYear          = 2100
)

// Problem is one reason why content is invalid.
type Problem struct {
	// Field is the JSON name of a Content field.
	Field string
	// Code is stable, for clients to translate.
	Code    string
	Message string
}

type problemList []Problem

func (list *problemList) add(field, code, format string, args ...any) {
	*list = append(*list, Problem{Field: field, Code: code, Message: fmt.Sprintf(format, args...)})
}

func (list *problemList) checkLength(field string, maxLength int, texts ...string) {
	for _, text := range texts {
		if length := utf8.RuneCountInString(text); length > maxLength {
			list.add(field, "too_long", "%s has %d characters; the limit is %d", field, length, maxLength)
			return
		}
	}
}

// Validate lists what keeps normalized content from being published. It does not check ChapterID,
// which needs the syllabus.
func (c Content) Validate() []Problem {
	var problems problemList
	if c.Stem == "" {
		problems.add("stem", "required", "stem is empty")
	}
	problems.checkLength("stem", MaxTextLength, c.Stem)
	problems.checkLength("passage", MaxTextLength, c.Passage)
	problems.checkLength("explanation", MaxTextLength, c.Explanation)
	problems.checkLength("sourcePaper", MaxSourcePaperLength, c.SourcePaper)
	c.validateNumbers(&problems)

	if len(c.Answer) == 0 || slices.Contains(c.Answer, "") {
		problems.add("answer", "required", "answer is empty")
	}
	switch c.Type {
	case TypeSingle, TypeMulti:
		c.validateChoice(&problems)
	case TypeFill:
		c.validateFill(&problems)
	case TypeWritten:
		c.validateWritten(&problems)
	default:
		problems.add("type", "unknown_type", "type %q is not single, multi, fill or written", c.Type)
	}
	if len(c.Options) > 0 && !c.Type.IsChoice() {
		problems.add("options", "unexpected_options", "a %s question has no options, but %d are given", c.Type, len(c.Options))
	}
	return problems
}

func (c Content) validateNumbers(problems *problemList) {
	if isInRange := c.Points > 0 && c.Points <= MaxPoints; !isInRange {
		problems.add("points", "out_of_range", "points is %v; it must be above 0 and at most %d", c.Points, MaxPoints)
	}
	if c.ExamYear != 0 && (c.ExamYear < MinExamYear || c.ExamYear > MaxExamYear) {
		problems.add("examYear", "out_of_range", "examYear is %d; it must be from %d to %d", c.ExamYear, MinExamYear, MaxExamYear)
	}
	if c.Passage != "" && (c.PassageIndex < 1 || c.PassageIndex > MaxPassageIndex) {
		problems.add("passageIndex", "out_of_range", "passageIndex is %d; it must be from 1 to %d", c.PassageIndex, MaxPassageIndex)
	}
}

func (c Content) validateChoice(problems *problemList) {
	if len(c.Options) < MinOptionCount || len(c.Options) > MaxOptionCount {
		problems.add("options", "option_count", "a choice question needs %d to %d options, but has %d", MinOptionCount, MaxOptionCount, len(c.Options))
		return
	}
	if index := slices.Index(c.Options, ""); index >= 0 {
		problems.add("options", "empty_option", "option %c is empty", OptionLetters[index])
	}
	problems.checkLength("options", MaxOptionLength, c.Options...)

	letters := OptionLetters[:len(c.Options)]
	for _, letter := range c.Answer {
		if len(letter) > 1 || !strings.Contains(letters, letter) {
			problems.add("answer", "unknown_option", "answer %q is not one of the options A to %c", letter, letters[len(letters)-1])
			return
		}
	}
	if c.Type == TypeSingle && len(c.Answer) > 1 {
		problems.add("answer", "answer_count", "a single-choice question has one answer, but %d are given", len(c.Answer))
	}
}

func (c Content) validateFill(problems *problemList) {
	if len(c.Answer) > MaxBlankCount {
		problems.add("answer", "answer_count", "answer has %d blanks; the limit is %d", len(c.Answer), MaxBlankCount)
	}
	problems.checkLength("answer", MaxBlankLength, c.Answer...)
	if len(c.AcceptedAnswers) > len(c.Answer) {
		problems.add("acceptedAnswers", "answer_count", "acceptedAnswers has %d blanks, but answer has %d", len(c.AcceptedAnswers), len(c.Answer))
	}
	for index, forms := range c.AcceptedAnswers {
		if len(forms) > MaxAcceptedFormCount {
			problems.add("acceptedAnswers", "answer_count", "blank %d has %d accepted answers; the limit is %d", index+1, len(forms), MaxAcceptedFormCount)
		}
		problems.checkLength("acceptedAnswers", MaxBlankLength, forms...)
	}
}

func (c Content) validateWritten(problems *problemList) {
	if len(c.Answer) > 1 {
		problems.add("answer", "answer_count", "a written question has one model answer, but %d are given", len(c.Answer))
	}
	problems.checkLength("answer", MaxTextLength, c.Answer...)
}

// CheckPublishable returns the problems of Validate as a refusal, or nil if there are none.
func (c Content) CheckPublishable() *apperror.Error {
	problems := c.Validate()
	if len(problems) == 0 {
		return nil
	}
	refusal := apperror.Invalid("invalid_question", problems[0].Message)
	refusal.Fields = map[string]string{}
	for _, problem := range problems {
		refusal.Fields["content."+problem.Field] = problem.Message
	}
	return refusal
}
