package bank_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/bank"
)

func TestGradeResponse_MatchesTheSharedCases(t *testing.T) {
	encoded, err := os.ReadFile("../../../common/testdata/gradingCases.json")
	require.NoError(t, err)
	var testCases []struct {
		Name              string
		Question          bank.AnswerKey
		Context           string
		Response          []string
		SelfMarkedCorrect *bool
		SelfMarkedPoints  *float64
		Expected          struct{ Correct bool }
	}
	require.NoError(t, json.Unmarshal(encoded, &testCases))
	require.NotEmpty(t, testCases)

	for _, testCase := range testCases {
		t.Run(testCase.Name, func(t *testing.T) {
			actual := bank.GradeResponse(testCase.Question, bank.Response{
				Values:            testCase.Response,
				IsPractice:        testCase.Context == "practice",
				SelfMarkedCorrect: testCase.SelfMarkedCorrect,
				SelfMarkedPoints:  testCase.SelfMarkedPoints,
			})

			assert.Equal(t, testCase.Expected.Correct, actual)
		})
	}
}
