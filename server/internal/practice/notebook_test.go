package practice_test

import (
	"encoding/json"
	"net/http"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/practice"
	"ashore/internal/propertytest"
)

func TestReplayEvents_MatchesTheSharedCases(t *testing.T) {
	encoded, err := os.ReadFile("../../../common/testdata/notebookCases.json")
	require.NoError(t, err)
	var testCases []struct {
		Name     string
		Events   []practice.NotebookEvent
		Expected *practice.WrongItem
	}
	require.NoError(t, json.Unmarshal(encoded, &testCases))
	require.NotEmpty(t, testCases)

	for _, testCase := range testCases {
		t.Run(testCase.Name, func(t *testing.T) {
			assert.Equal(t, testCase.Expected, practice.ReplayEvents(testCase.Events))
		})
	}
}

func TestListWrongItems_ReturnsOnlyTheUsersItemsWithTheirQuestions(t *testing.T) {
	f := newFixture(t)
	submitAttempts(f.student, newAttempt(f.questionID, "B", 1))
	submitAttempts(f.CreateUser(auth.RoleStudent), newAttempt(f.questionID, "B", 2))

	actual := listWrongItems(f.student)

	require.Len(t, actual, 1)
	assert.Equal(t, getTimeAtMinute(1), actual[0].LastWrongAt)
	assert.Equal(t, "A stem", actual[0].Question.Stem)
}

func TestDeleteWrongItem_KeepsTheAttempts(t *testing.T) {
	f := newFixture(t)
	submitAttempts(f.student, newAttempt(f.questionID, "B", 1))

	deleteWrongItem(f.student, f.questionID, getTimeAtMinute(2)).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listWrongItems(f.student))
	assert.Equal(t, 1, getProgress(f.student, "").AttemptCount)
}

func TestDeleteWrongItem_ClampsAFutureTimeOnlyOnFirstReceipt(t *testing.T) {
	f := newFixture(t)
	deleteWrongItem(f.student, f.questionID, getTimeAtMinute(600)).RequireStatus(http.StatusNoContent)
	f.Clock.Advance(time.Hour)
	submitAttempts(f.student, newAttempt(f.questionID, "B", 90))

	deleteWrongItem(f.student, f.questionID, getTimeAtMinute(600)).RequireStatus(http.StatusNoContent)

	assert.Len(t, listWrongItems(f.student), 1)
}

func TestDeleteWrongItem_ReportsAnUnknownQuestion(t *testing.T) {
	f := newFixture(t)

	deleteWrongItem(f.student, uuid.New(), getTimeAtMinute(1)).RequireError(http.StatusNotFound, "question_not_found")
}

func TestDeleteCurrentUser_ErasesAttemptsAndTheNotebook(t *testing.T) {
	f := newFixture(t)
	deleteWrongItem(f.student, f.questionID, getTimeAtMinute(1)).RequireStatus(http.StatusNoContent)
	submitAttempts(f.student, newAttempt(f.questionID, "B", 2))

	f.student.Delete("/me").RequireStatus(http.StatusNoContent)

	for _, table := range []string{"attempts", "notebook_events", "wrong_items"} {
		var rowCount int64
		require.NoError(t, f.DB.Table(table).Count(&rowCount).Error)
		assert.Zero(t, rowCount, table)
	}
}

func TestNotebook_DoesNotDependOnDeliveryOrder(t *testing.T) {
	f := newFixture(t)
	propertytest.Check(t, func(t *rapid.T) {
		student := f.CreateUser(auth.RoleStudent)
		devices := []*apitest.Client{student, f.SignIn(student.User)}
		events := rapid.SliceOfN(generateEvent(f.questionID), 1, 8).Draw(t, "events")
		for index := range events {
			// Unique, in no particular order, and the same when rapid replays a failure.
			events[index].ID = uuid.NewSHA1(uuid.Nil, []byte{byte(index)})
		}
		expected := practice.ReplayEvents(events)

		withRetry := append(slices.Clone(events), rapid.SampledFrom(events).Draw(t, "retriedEvent"))
		for index, event := range rapid.Permutation(withRetry).Draw(t, "deliveryOrder") {
			deliverEvent(devices[index%len(devices)], event)
		}

		var actual *practice.WrongItem
		for _, item := range listWrongItems(student) {
			actual = &practice.WrongItem{
				QuestionID: item.QuestionID, TimesWrong: item.TimesWrong, LastWrongAt: item.LastWrongAt,
				LastRedoAt: item.LastRedoAt, CorrectRedoCount: item.CorrectRedoCount, Mastered: item.Mastered,
			}
		}
		require.Equal(t, expected, actual)
	})
}

// generateEvent draws from few distinct times, so that ties are common.
func generateEvent(questionID uuid.UUID) *rapid.Generator[practice.NotebookEvent] {
	kinds := []practice.EventKind{practice.EventAttempt, practice.EventAttempt, practice.EventAttempt, practice.EventDelete, practice.EventMark}
	return rapid.Custom(func(t *rapid.T) practice.NotebookEvent {
		return practice.NotebookEvent{
			QuestionID: questionID,
			Kind:       rapid.SampledFrom(kinds).Draw(t, "kind"),
			At:         getTimeAtMinute(rapid.IntRange(0, 5).Draw(t, "minute")),
			Correct:    rapid.Bool().Draw(t, "correct"),
			IsRedo:     rapid.Bool().Draw(t, "isRedo"),
			Mastered:   rapid.Bool().Draw(t, "mastered"),
		}
	})
}

func deliverEvent(device *apitest.Client, event practice.NotebookEvent) {
	itemPath := "/wrong-items/" + event.QuestionID.String()
	switch event.Kind {
	case practice.EventDelete:
		device.Delete(itemPath + "?id=" + event.ID.String() + "&at=" + event.At.Format(time.RFC3339)).RequireStatus(http.StatusNoContent)
	case practice.EventMark:
		device.Put(itemPath+"/mastered", apitest.JSON{"id": event.ID, "mastered": event.Mastered, "at": event.At}).RequireStatus(http.StatusNoContent)
	case practice.EventAttempt:
		attempt := newAttempt(event.QuestionID, "B", 0)
		attempt.ID, attempt.At, attempt.IsRedo = event.ID, event.At, event.IsRedo
		if event.Correct {
			attempt.Response = []string{"A"}
		}
		submitAttempts(device, attempt)
	}
}
