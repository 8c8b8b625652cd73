package exam_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/auth"
	"ashore/internal/exam"
	"ashore/internal/sliceutil"
)

// A save compares the times in SQL, and a submission in Go.
func TestMockAnswers_MergeAlikeInASaveAndASubmission(t *testing.T) {
	const storedMinute = 5
	newMinutes := []int{storedMinute - 1, storedMinute, storedMinute + 1, durationMin + 1}
	expected := [][]string{{"A"}, {"B"}, {"B"}, {"A"}}
	f := newFixture(t)
	paper := f.publishSingles(len(newMinutes))
	saved, submitted := startExam(f.student, paper), startExam(f.CreateUser(auth.RoleStudent), paper)
	f.setMinute(durationMin + 1)
	var storedAnswers, newAnswers []api.MockAnswer
	for index, minute := range newMinutes {
		storedAnswers = append(storedAnswers, saved.buildAnswer(index, storedMinute, "A"))
		newAnswers = append(newAnswers, saved.buildAnswer(index, minute, "B"))
	}
	saved.saveAnswers(storedAnswers...)
	submitted.saveAnswers(storedAnswers...)

	saved.saveAnswers(newAnswers...)
	submitted.submitExam(durationMin, newAnswers...)

	assert.Equal(t, expected, listResponses(saved.getResult()))
	assert.Equal(t, expected, listResponses(submitted.getResult()))
}

func TestSaveAnswers_StoresAnAnswerOnAReplicaThatDidNotStartTheExam(t *testing.T) {
	f := newFixture(t)
	started := startExam(f.student, f.publishSingles(1))
	answer := exam.Answer{QuestionID: started.Questions[0].ID, Response: []string{"A"}, AnsweredAt: f.Now()}

	err := exam.NewService(f.DB, f.Now).SaveAnswers(t.Context(), f.student.User.ID, started.ID, []exam.Answer{answer})

	require.NoError(t, err)
	assert.Equal(t, [][]string{{"A"}}, listResponses(started.getResult()))
}

func listResponses(result api.MockResult) [][]string {
	return sliceutil.Map(result.Answers, func(answer api.MockAnswer) []string { return answer.Response })
}
