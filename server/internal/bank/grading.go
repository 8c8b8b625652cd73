package bank

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
)

// A written answer is correct at 3/5 of the question's points or more.
const (
	passNumerator   = 3
	passDenominator = 5
)

// A dollar sign before a digit is money and closes no formula.
var formulaPattern = regexp.MustCompile(`(?s)\$[^$]+\$(\D|$)|\\\(.+\\\)|\\\[.+\\\]`)

// AnswerKey is what grading needs of a question version.
type AnswerKey struct {
	Type   QuestionType `json:"type"`
	Answer []string     `json:"answer"`
	// AcceptedAnswers are the derived and the added forms of each blank.
	AcceptedAnswers [][]string `json:"acceptedAnswers"`
	Points          float64    `json:"points"`
}

// Response is a student's answer to one question.
type Response struct {
	Values []string
	// IsPractice allows self-marking of a fill-in whose key is a formula.
	IsPractice        bool
	SelfMarkedCorrect *bool
	SelfMarkedPoints  *float64
}

// IsBlankResponse reports whether values hold nothing but white space.
func IsBlankResponse(values []string) bool {
	return !slices.ContainsFunc(values, func(value string) bool { return strings.TrimSpace(value) != "" })
}

// BuildAnswerKey merges each blank's key, derived forms and added forms.
func (v QuestionVersion) BuildAnswerKey() AnswerKey {
	content := v.Content
	acceptedAnswers := make([][]string, len(v.DerivedAnswers))
	for index, derived := range v.DerivedAnswers {
		forms := slices.Concat([]string{content.Answer[index]}, derived, content.AcceptedAnswers[index])
		acceptedAnswers[index] = removeEmptyAndRepeated(forms)
	}
	return AnswerKey{Type: content.Type, Answer: content.Answer, AcceptedAnswers: acceptedAnswers, Points: content.Points}
}

// GradeResponse reports whether the response is correct. The app grades by the same rules;
// common/testdata/gradingCases.json runs against both.
func GradeResponse(key AnswerKey, response Response) bool {
	switch key.Type {
	case TypeFill:
		return gradeFill(key, response)
	case TypeWritten:
		if response.SelfMarkedPoints != nil {
			return *response.SelfMarkedPoints*passDenominator >= key.Points*passNumerator
		}
		return response.isSelfMarkedCorrect()
	default:
		return slices.Equal(normalizeLetters(response.Values), normalizeLetters(key.Answer))
	}
}

func (r Response) isSelfMarkedCorrect() bool {
	return r.SelfMarkedCorrect != nil && *r.SelfMarkedCorrect
}

func gradeFill(key AnswerKey, response Response) bool {
	if len(response.Values) != len(key.Answer) {
		return false
	}
	for index, typed := range response.Values {
		isSelfMarked := response.IsPractice && response.isSelfMarkedCorrect() && isFormula(key.Answer[index])
		if !isSelfMarked && !key.matchBlank(index, typed) {
			return false
		}
	}
	return true
}

func (key AnswerKey) matchBlank(index int, typed string) bool {
	normalize := normalizeBlank
	if isFormula(key.Answer[index]) {
		normalize = func(text string) string { return removeSpaces(normalizeBlank(text)) }
	}
	forms := []string{key.Answer[index]}
	if index < len(key.AcceptedAnswers) {
		forms = append(forms, key.AcceptedAnswers[index]...)
	}
	typed = normalize(typed)
	return typed != "" && slices.ContainsFunc(forms, func(form string) bool { return normalize(form) == typed })
}

func isFormula(text string) bool {
	return formulaPattern.MatchString(text)
}

// normalizeBlank folds full-width ASCII, drops invisible characters and trims. It is not NFKC,
// which would turn 2³ into 23.
func normalizeBlank(text string) string {
	const fullWidthOffset = '！' - '!'
	return strings.TrimSpace(strings.Map(func(character rune) rune {
		switch {
		case character >= '！' && character <= '～':
			return character - fullWidthOffset
		case character == '\u3000' || character == '\u00a0':
			return ' '
		case character == '\u2212':
			return '-'
		case unicode.Is(unicode.Cf, character):
			return -1
		default:
			return character
		}
	}, text))
}

func removeSpaces(text string) string {
	return strings.Join(strings.Fields(text), "")
}
