package quality_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/bank"
	"ashore/internal/bank/banktest"
	"ashore/internal/quality"
)

// fixture is a server with one single-choice question whose answer is A.
type fixture struct {
	*apitest.Server
	student    *apitest.Client
	editor     *apitest.Client
	questionID uuid.UUID
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	server := apitest.NewServer(t)
	return fixture{
		Server:     server,
		student:    server.CreateUser(auth.RoleStudent),
		editor:     server.CreateUser(auth.RoleEditor),
		questionID: banktest.Publish(t, server.DB, banktest.NewSingle("A stem", "A")),
	}
}

func (f fixture) submitAttempt(client *apitest.Client, letters string, minutesAgo time.Duration) {
	attempt := api.AttemptInput{
		ID: uuid.New(), QuestionID: f.questionID, QuestionVersion: 1, Context: api.AttemptContextPractice,
		Response: strings.Split(letters, ""), At: apitest.StartTime.Add(-minutesAgo * time.Minute),
	}
	client.Post("/attempts", api.SubmitAttemptsJSONBody{Attempts: []api.AttemptInput{attempt}}).RequireStatus(http.StatusOK)
}

// addStudents has new students answer with each choice, as many as its count.
func (f fixture) addStudents(countByChoice map[string]int) {
	for letters, studentCount := range countByChoice {
		for range studentCount {
			f.submitAttempt(f.CreateUser(auth.RoleStudent), letters, 0)
		}
	}
}

func (f fixture) getStatistics() *api.QuestionStatistics {
	response := f.student.Get("/questions/" + f.questionID.String() + "/statistics")
	return apitest.Decode[api.QuestionStatisticsResult](response, http.StatusOK).Statistics
}

func (f fixture) refreshStatistics() *api.QuestionStatistics {
	f.RunJob(quality.RefreshJob)
	return f.getStatistics()
}

func (f fixture) listSuspectKeys(query string) []api.SuspectKey {
	f.RunJob(quality.RefreshJob)
	return apitest.Decode[api.SuspectKeyPage](f.editor.Get("/staff/suspect-keys"+query), http.StatusOK).Items
}

func TestStatistics_CountTheAttemptsInTheJobOnly(t *testing.T) {
	f := newFixture(t)
	f.addStudents(map[string]int{"A": 11, "B": 3, "C": 6})
	assert.Nil(t, f.getStatistics())

	expected := api.QuestionStatistics{Version: 1, StudentCount: 20, CorrectCount: 11, CommonWrongChoice: "C", CommonWrongCount: 6}
	assert.Equal(t, &expected, f.refreshStatistics())
}

func TestStatistics_NeedTwentyStudentsAndIgnoreStaff(t *testing.T) {
	f := newFixture(t)
	f.addStudents(map[string]int{"A": 19})
	f.submitAttempt(f.editor, "A", 0)

	assert.Nil(t, f.refreshStatistics())
}

func TestStatistics_CountOnlyTheEarliestAttemptOfAStudent(t *testing.T) {
	f := newFixture(t)
	f.addStudents(map[string]int{"A": 19})
	f.submitAttempt(f.student, "A", 1)
	f.RunJob(quality.RefreshJob)

	f.submitAttempt(f.student, "D", 2)

	expected := api.QuestionStatistics{Version: 1, StudentCount: 20, CorrectCount: 19, CommonWrongChoice: "D", CommonWrongCount: 1}
	assert.Equal(t, &expected, f.refreshStatistics())
}

func TestStatistics_TreatAMultipleChoiceAsASet(t *testing.T) {
	f := newFixture(t)
	content := banktest.NewSingle("A stem", "A")
	content.Type, content.Answer = bank.TypeMulti, []string{"A", "B"}
	f.questionID = banktest.Publish(t, f.DB, content)
	f.addStudents(map[string]int{"AB": 7, "AC": 4, "CA": 4, "D": 5})

	expected := api.QuestionStatistics{Version: 1, StudentCount: 20, CorrectCount: 7, CommonWrongChoice: "AC", CommonWrongCount: 8}
	assert.Equal(t, &expected, f.refreshStatistics())
}

func TestStatistics_SurviveAnEditOfTheExplanation(t *testing.T) {
	f := newFixture(t)
	f.addStudents(map[string]int{"A": 20})
	f.RunJob(quality.RefreshJob)
	content := banktest.NewSingle("A stem", "A")
	content.Explanation = "A better explanation."

	banktest.PublishVersion(t, f.DB, f.questionID, content)

	assert.Equal(t, &api.QuestionStatistics{Version: 2, StudentCount: 20, CorrectCount: 20}, f.refreshStatistics())
}

func TestStatistics_FollowACorrectedKeyAfterTheRegrade(t *testing.T) {
	f := newFixture(t)
	f.addStudents(map[string]int{"A": 4, "B": 16})
	banktest.PublishVersion(t, f.DB, f.questionID, banktest.NewSingle("A stem", "B"))
	assert.Nil(t, f.refreshStatistics())

	f.editor.Post("/staff/questions/"+f.questionID.String()+"/regrade", nil).RequireStatus(http.StatusOK)

	expected := api.QuestionStatistics{Version: 2, StudentCount: 20, CorrectCount: 16, CommonWrongChoice: "A", CommonWrongCount: 4}
	assert.Equal(t, &expected, f.refreshStatistics())
}

func TestStatistics_DropADeletedAccount(t *testing.T) {
	f := newFixture(t)
	deletedStudent := f.CreateUser(auth.RoleStudent)
	f.submitAttempt(deletedStudent, "B", 0)
	f.addStudents(map[string]int{"A": 20})
	f.RunJob(quality.RefreshJob)

	require.NoError(t, f.DB.Delete(&deletedStudent.User).Error)

	assert.Equal(t, 20, f.refreshStatistics().StudentCount)
}

func TestStatistics_AreWithheldOutsideThePracticeBank(t *testing.T) {
	f := newFixture(t)
	f.addStudents(map[string]int{"A": 20})

	require.NoError(t, f.DB.Model(&bank.Question{ID: f.questionID}).Update("in_practice_bank", false).Error)

	assert.Nil(t, f.refreshStatistics())
}

func TestListSuspectKeys_ListsAKeyOnceAWrongChoiceOvertakesIt(t *testing.T) {
	f := newFixture(t)
	f.addStudents(map[string]int{"A": 7, "B": 7, "C": 6})
	assert.Empty(t, f.listSuspectKeys(""))

	f.addStudents(map[string]int{"B": 1})

	actual := f.listSuspectKeys("?subject=maths")
	require.Len(t, actual, 1)
	assert.Equal(t, "A stem", actual[0].Content.Stem)
	assert.Equal(t, api.QuestionStatistics{Version: 1, StudentCount: 21, CorrectCount: 7, CommonWrongChoice: "B", CommonWrongCount: 8}, actual[0].Statistics)
	assert.Empty(t, f.listSuspectKeys("?subject=politics"))
}

func TestConfirmAnswerKey_KeepsTheQuestionOffTheList(t *testing.T) {
	f := newFixture(t)
	f.addStudents(map[string]int{"B": 20})
	require.Len(t, f.listSuspectKeys(""), 1)

	f.editor.Post("/staff/suspect-keys/"+f.questionID.String()+"/confirm", apitest.JSON{"version": 1}).RequireStatus(http.StatusNoContent)
	f.addStudents(map[string]int{"B": 1})

	assert.Empty(t, f.listSuspectKeys(""))
}
