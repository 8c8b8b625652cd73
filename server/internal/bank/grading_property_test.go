package bank_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"ashore/internal/bank"
)

var blankKeyGenerator = rapid.StringMatching(`[a-zA-Z0-9+/().-]{1,12}`)

func gradeBlank(key string, response bank.Response) bool {
	return bank.GradeResponse(bank.AnswerKey{Type: bank.TypeFill, Answer: []string{key}}, response)
}

func TestGradeResponse_AcceptsExactlyTheLettersOfTheKey(t *testing.T) {
	letters := rapid.SliceOfNDistinct(rapid.SampledFrom([]string{"A", "B", "C", "D"}), 1, 4, rapid.ID)
	rapid.Check(t, func(t *rapid.T) {
		answer, values := letters.Draw(t, "answer"), letters.Draw(t, "values")
		expected := slices.Equal(slices.Sorted(slices.Values(answer)), slices.Sorted(slices.Values(values)))

		actual := bank.GradeResponse(bank.AnswerKey{Type: bank.TypeMulti, Answer: answer}, bank.Response{Values: values})

		assert.Equal(t, expected, actual)
	})
}

func TestGradeResponse_IgnoresWidthAndSurroundingSpace(t *testing.T) {
	padding := rapid.StringOf(rapid.SampledFrom([]rune{' ', '\u3000', '\u00a0', '\u200b'}))
	rapid.Check(t, func(t *rapid.T) {
		key := blankKeyGenerator.Draw(t, "key")
		fullWidthKey := strings.Map(func(character rune) rune { return character + '！' - '!' }, key)
		typed := padding.Draw(t, "prefix") + fullWidthKey + padding.Draw(t, "suffix")

		assert.True(t, gradeBlank(key, bank.Response{Values: []string{typed}}))
	})
}

func TestGradeResponse_RefusesExtraTextDespiteASelfMark(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		key := blankKeyGenerator.Draw(t, "key")
		typed := key + blankKeyGenerator.Draw(t, "extraText")

		assert.False(t, gradeBlank(key, bank.Response{Values: []string{typed}, IsPractice: true, SelfMarkedCorrect: new(true)}))
	})
}
