package homework_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/bank/banktest"
	"ashore/internal/reminder"
)

func TestGetHomework_WithholdsKeysUntilSubmission(t *testing.T) {
	f := newFixture(t)

	for _, question := range f.getDetail().Questions {
		assert.Empty(t, question.Answer)
		assert.Empty(t, question.AcceptedAnswers)
		assert.Empty(t, question.Explanation)
	}
	assert.Equal(t, []string{"B"}, f.submit(nil).Questions[0].Answer)
}

func TestGetHomework_CountsTheBlanksOfAFillIn(t *testing.T) {
	assert.Equal(t, 2, newFixture(t).getDetail().Questions[1].BlankCount)
}

func TestGetHomework_RefusesAStudentWhoDoesNotOwnTheCourse(t *testing.T) {
	f := newFixture(t)
	nonOwner := f.server.CreateUser(auth.RoleStudent)

	nonOwner.Get(f.path).RequireError(http.StatusForbidden, "course_not_owned")
	f.sendSubmission(nonOwner, nil).RequireError(http.StatusForbidden, "course_not_owned")
	assert.Empty(t, apitest.Decode[api.HomeworkList](nonOwner.Get("/homework"), http.StatusOK).Items)
}

func TestGetHomework_KeepsThePinnedVersion(t *testing.T) {
	f := newFixture(t)

	banktest.PublishVersion(t, f.server.DB, f.singleID, banktest.NewSingle("Reworded", "C"))

	actual := f.submit(responses{f.singleID: {"B"}})
	assert.Equal(t, "Pick", actual.Questions[0].Stem)
	assert.Equal(t, new(1.0), actual.Homework.Score)
}

func TestCreateAttempts_DoesNotGradeAHomeworkQuestionBeforeSubmission(t *testing.T) {
	f := newFixture(t)
	attempt := map[string]any{
		"id": uuid.New(), "questionId": f.singleID, "questionVersion": 1, "context": "practice",
		"response": []string{"B"}, "at": f.server.Clock.Now(),
	}

	actual := f.student.Post("/attempts", map[string]any{"attempts": []any{attempt}}).RequireStatus(http.StatusOK)

	assert.Contains(t, actual.Body.String(), "question_not_found")
}

func TestListHomework_ShowsADraftWithoutAScore(t *testing.T) {
	f := newFixture(t)
	f.saveAnswer(f.singleID, f.server.Clock.Now(), "B")

	actual := apitest.Decode[api.HomeworkList](f.student.Get("/homework"), http.StatusOK).Items[0]

	assert.Equal(t, api.HomeworkStateDraft, actual.State)
	assert.InDelta(t, 12, actual.TotalPoints, 0)
	assert.Nil(t, actual.Score)
}

func TestSaveHomeworkAnswer_KeepsTheLatestInAnyOrder(t *testing.T) {
	f := newFixture(t)
	now := f.server.Clock.Now()

	f.saveAnswer(f.singleID, now.Add(-time.Hour), "C")
	f.saveAnswer(f.singleID, now, "B")
	f.saveAnswer(f.singleID, now.Add(-time.Minute), "A")

	assert.Equal(t, []string{"B"}, f.getDetail().Answers[0].Response)
}

func TestSubmitHomework_MergesFinalAnswersIntoTheDraft(t *testing.T) {
	f := newFixture(t)
	f.saveAnswer(f.singleID, f.server.Clock.Now(), "A")
	f.saveAnswer(f.fillID, f.server.Clock.Now(), "２", " 3")

	actual := f.submit(responses{f.singleID: {"B"}}).Homework

	assert.Equal(t, api.HomeworkStateSubmitted, actual.State)
	assert.Equal(t, new(2.0), actual.Score)
	assert.Zero(t, actual.UnmarkedCount)
}

func TestSubmitHomework_LocksTheAnswers(t *testing.T) {
	f := newFixture(t)
	f.submit(responses{f.singleID: {"A"}})
	f.server.Clock.Advance(time.Minute)

	f.saveAnswer(f.singleID, f.server.Clock.Now(), "B")

	assert.Equal(t, []string{"A"}, f.submit(responses{f.singleID: {"B"}}).Answers[0].Response)
}

func TestSubmitHomework_ScoresSimultaneousSubmitsOnce(t *testing.T) {
	f := newFixture(t)
	statuses := make([]int, 4)

	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = f.sendSubmission(f.student, responses{f.singleID: {"A"}}).Code })
	}
	group.Wait()

	assert.Equal(t, []int{200, 200, 200, 200}, statuses)
	assert.Equal(t, []int{1}, f.listTimesWrong())
}

func TestSubmitHomework_MarksLateAfterDueAt(t *testing.T) {
	f := newFixture(t)
	f.saveAnswer(f.singleID, f.server.Clock.Now(), "B")
	f.server.Clock.Advance(dueIn + time.Second)

	assert.Equal(t, api.HomeworkStateLate, f.submit(nil).Homework.State)
}

func TestSubmitHomework_IsOnTimeAtDueAt(t *testing.T) {
	f := newFixture(t)
	f.server.Clock.Advance(dueIn)

	assert.Equal(t, api.HomeworkStateSubmitted, f.submit(nil).Homework.State)
}

func TestSubmitHomework_SumsFractionalPointsExactly(t *testing.T) {
	f := newFixture(t)
	given := responses{}
	var ids []uuid.UUID
	for index := range 20 {
		content := banktest.NewSingle(fmt.Sprint("Question ", index), "A")
		content.Points = 0.5
		ids = append(ids, banktest.Publish(t, f.server.DB, content))
		given[ids[index]] = []string{"A"}
	}

	assert.Equal(t, new(10.0), f.withHomework(ids...).submit(given).Homework.Score)
}

func TestReminderMail_EndsOnSubmission(t *testing.T) {
	f := newFixture(t)
	id := f.getDetail().Homework.ID
	classmate := f.AddOwner()
	for _, client := range []*apitest.Client{f.student, classmate} {
		setting := map[string]any{"enabled": true, "at": f.server.Clock.Now()}
		client.Put("/me/reminder-mail", setting)
		setting["type"], setting["refId"] = "homework", id
		client.Put("/reminders/"+id.String(), setting)
	}
	f.submit(nil)
	f.server.Clock.Advance(dueIn - 24*time.Hour)

	f.server.RunJob(reminder.ReminderJob)

	messages := f.server.DeliverMail()
	require.Len(t, messages, 1)
	assert.Equal(t, classmate.User.Email, messages[0].To)
}
