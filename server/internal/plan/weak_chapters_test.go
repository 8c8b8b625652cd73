package plan_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ashore/internal/api"
	"ashore/internal/apitest"
)

func setWeakChapters(student *apitest.Client, chapterIDs ...uuid.UUID) api.Plan {
	response := student.Put("/plans/current/weak-chapters", apitest.JSON{"chapterIds": chapterIDs})
	return apitest.Decode[api.Plan](response, http.StatusOK)
}

// listStrengtheningTasks returns the Strengthening tasks of the subject of the plan's first task.
func listStrengtheningTasks(plan api.Plan) []api.PlanTask {
	tasks := listTasks(plan)
	subject := tasks[0].Subject
	return slices.DeleteFunc(tasks, func(task api.PlanTask) bool {
		return task.Subject != subject || task.Date.Before(plan.Phases[1].StartDate.Time) || !task.Date.Before(plan.Phases[2].StartDate.Time)
	})
}

func getLastChapterID(plan api.Plan) uuid.UUID {
	tasks := listStrengtheningTasks(plan)
	return *tasks[len(tasks)-1].RefID
}

func TestSetWeakChapters_ReschedulesStrengtheningAndKeepsThePhases(t *testing.T) {
	t.Parallel()
	_, student := createStudent(t)
	previous := createPlan(student, nil)
	weakID := getLastChapterID(previous)

	setWeakChapters(student, weakID)

	actual := getPlan(student)
	assert.Equal(t, weakID, *listStrengtheningTasks(actual)[0].RefID)
	assert.Equal(t, previous.Phases, actual.Phases)
	assert.Equal(t, previous.Weeks[0], actual.Weeks[0])
}

func TestSetWeakChapters_KeepsADayWithADoneTask(t *testing.T) {
	t.Parallel()
	_, student := createStudent(t)
	previous := createPlan(student, nil)
	expected := listStrengtheningTasks(previous)[0].ID
	setDone(student, expected, true, apitest.StartTime)

	actual := setWeakChapters(student, getLastChapterID(previous))

	assert.Equal(t, expected, listStrengtheningTasks(actual)[0].ID)
}

func TestSetWeakChapters_IgnoresAnUnknownChapter(t *testing.T) {
	t.Parallel()
	_, student := createStudent(t)
	previous := createPlan(student, nil)

	assert.Equal(t, previous.Weeks, setWeakChapters(student, uuid.New()).Weeks)
}

func TestCreatePlan_KeepsTheWeakChapters(t *testing.T) {
	t.Parallel()
	_, student := createStudent(t)
	weakID := getLastChapterID(createPlan(student, nil))
	setWeakChapters(student, weakID)

	actual := createPlan(student, nil)

	assert.Equal(t, []uuid.UUID{weakID}, actual.WeakChapterIds)
	assert.Equal(t, weakID, *listStrengtheningTasks(actual)[0].RefID)
}
