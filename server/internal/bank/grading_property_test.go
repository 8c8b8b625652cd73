package bank_test

import (
	"fmt"
	"math/big"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"ashore/internal/bank"
	"ashore/internal/propertytest"
)

var blankKeyGenerator = rapid.StringMatching(`[a-zA-Z0-9+/().-]{1,12}`)

func buildAnswerKey(content bank.Content) bank.AnswerKey {
	content = content.Normalize()
	return bank.QuestionVersion{Content: content, DerivedAnswers: content.DeriveAnswers()}.BuildAnswerKey()
}

func gradeBlank(key string, response bank.Response) bool {
	return bank.GradeResponse(bank.AnswerKey{Type: bank.TypeFill, Answer: []string{key}}, response)
}

func TestGradeResponse_AcceptsExactlyTheLettersOfTheKey(t *testing.T) {
	letters := rapid.SliceOfNDistinct(rapid.SampledFrom([]string{"A", "B", "C", "D"}), 1, 4, rapid.ID)
	propertytest.Check(t, func(t *rapid.T) {
		answer, values := letters.Draw(t, "answer"), letters.Draw(t, "values")
		expected := slices.Equal(slices.Sorted(slices.Values(answer)), slices.Sorted(slices.Values(values)))

		actual := bank.GradeResponse(bank.AnswerKey{Type: bank.TypeMulti, Answer: answer}, bank.Response{Values: values})

		assert.Equal(t, expected, actual)
	})
}

func TestGradeResponse_IgnoresWidthAndSurroundingSpace(t *testing.T) {
	padding := rapid.StringOf(rapid.SampledFrom([]rune{' ', '\u3000', '\u00a0', '\u200b'}))
	propertytest.Check(t, func(t *rapid.T) {
		key := blankKeyGenerator.Draw(t, "key")
		fullWidthKey := strings.Map(func(character rune) rune { return character + '！' - '!' }, key)
		typed := padding.Draw(t, "prefix") + fullWidthKey + padding.Draw(t, "suffix")

		assert.True(t, gradeBlank(key, bank.Response{Values: []string{typed}}))
	})
}

func TestGradeResponse_RefusesExtraTextDespiteASelfMark(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		key := blankKeyGenerator.Draw(t, "key")
		typed := key + blankKeyGenerator.Draw(t, "extraText")

		assert.False(t, gradeBlank(key, bank.Response{Values: []string{typed}, IsPractice: true, SelfMarkedCorrect: new(true)}))
	})
}

func TestGradeResponse_AcceptsOnlyFormsWithTheValueOfAFraction(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		numerator, denominator := rapid.Int64Range(-999, 999).Draw(t, "numerator"), rapid.Int64Range(1, 200).Draw(t, "denominator")
		key := buildAnswerKey(bank.Content{Type: bank.TypeFill, Answer: []string{fmt.Sprintf(`$\frac{%d}{%d}$`, numerator, denominator)}})

		require.True(t, bank.GradeResponse(key, bank.Response{Values: []string{fmt.Sprintf("%d/%d", numerator, denominator)}}))
		for _, form := range key.AcceptedAnswers[0][1:] {
			actual, isNumber := new(big.Rat).SetString(form)
			require.True(t, isNumber, form)
			require.Zero(t, big.NewRat(numerator, denominator).Cmp(actual), form)
		}
	})
}

func TestGradeResponse_PassesAWrittenAnswerFromThreeFifthsOfItsPoints(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		fullHalfPoints := rapid.IntRange(1, 2*bank.MaxPoints).Draw(t, "fullHalfPoints")
		markedHalfPoints := rapid.IntRange(0, fullHalfPoints).Draw(t, "markedHalfPoints")
		key := bank.AnswerKey{Type: bank.TypeWritten, Points: float64(fullHalfPoints) / 2}

		actual := bank.GradeResponse(key, bank.Response{SelfMarkedPoints: new(float64(markedHalfPoints) / 2)})

		require.Equal(t, 100*markedHalfPoints >= 60*fullHalfPoints, actual)
	})
}
