package plan_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/course"
	"ashore/internal/course/coursetest"
)

// classStart is 19:00 on 10 June in Beijing.
var classStart = time.Date(2026, time.June, 10, 11, 0, 0, 0, time.UTC)

type plannedClass struct {
	server  *apitest.Server
	student *apitest.Client
	course  coursetest.Fixture
	session course.Session
	// plan was generated before the student owned the course.
	plan api.Plan
}

func createPlannedClass(t *testing.T, startAt time.Time) plannedClass {
	t.Helper()
	server, student := createStudent(t)
	fixture := coursetest.CreateCourse(t, server)
	return plannedClass{server, student, fixture, fixture.AddSession(startAt), createPlan(student, nil)}
}

func listSessionDates(plan api.Plan) (dates []string) {
	for _, task := range listTasks(plan) {
		if task.Kind == api.PlanTaskKindSession {
			dates = append(dates, task.Date.String())
		}
	}
	return dates
}

func filterTasks(plan api.Plan, isIncluded func(date string) bool) []api.PlanTask {
	return slices.DeleteFunc(listTasks(plan), func(task api.PlanTask) bool { return !isIncluded(task.Date.String()) })
}

func TestCreatePlan_PutsOwnedSessionsFirst(t *testing.T) {
	t.Parallel()
	class := createPlannedClass(t, classStart)
	class.course.Grant(class.student)

	tasks := filterTasks(createPlan(class.student, nil), func(date string) bool { return date == "2026-06-10" })

	assert.Equal(t, &class.session.ID, tasks[0].RefID)
	totalMinutes := 0
	for _, task := range tasks {
		totalMinutes += task.Minutes
	}
	assert.Equal(t, 360, totalMinutes)
}

func TestGetPlan_AddsSessionsOfNewCourseAndChangesNothingElse(t *testing.T) {
	t.Parallel()
	class := createPlannedClass(t, classStart)
	class.server.Clock.Advance(5 * day)
	class.course.Grant(class.student)

	actual := getPlan(class.student)

	isOtherDay := func(date string) bool { return date != "2026-06-10" }
	assert.Equal(t, []string{"2026-06-10"}, listSessionDates(actual))
	assert.Equal(t, class.plan.Phases, actual.Phases)
	assert.Equal(t, filterTasks(class.plan, isOtherDay), filterTasks(actual, isOtherDay))
}

func TestGetPlan_DatesSessionInProfileTimeZone(t *testing.T) {
	t.Parallel()
	class := createPlannedClass(t, time.Date(2026, time.June, 10, 23, 0, 0, 0, time.UTC))
	class.course.Grant(class.student)

	assert.Equal(t, []string{"2026-06-11"}, listSessionDates(getPlan(class.student)))
}

func TestGetPlan_FollowsReschedule(t *testing.T) {
	t.Parallel()
	class := createPlannedClass(t, classStart)
	class.course.Grant(class.student)
	getPlan(class.student)

	input := api.SessionInput{Title: "Limits", StartAt: classStart.Add(2 * day), DurationMin: 90}
	class.course.Teacher.Put("/staff/sessions/"+class.session.ID.String(), input).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"2026-06-12"}, listSessionDates(getPlan(class.student)))
}

func TestGetPlan_RestoresDayOfCancelledSession(t *testing.T) {
	t.Parallel()
	class := createPlannedClass(t, classStart)
	class.course.Grant(class.student)
	getPlan(class.student)

	class.course.Teacher.Put("/staff/sessions/"+class.session.ID.String()+"/cancellation", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, class.plan, getPlan(class.student))
}

func TestGetPlan_KeepsOnlyPastSessionsAfterRevocation(t *testing.T) {
	t.Parallel()
	class := createPlannedClass(t, classStart)
	class.course.AddSession(apitest.StartTime.Add(day))
	class.course.Grant(class.student)
	getPlan(class.student)
	class.server.Clock.Advance(3 * day)

	rosterPath := "/staff/courses/" + class.course.ID.String() + "/roster/" + class.student.User.ID.String()
	class.server.CreateUser(auth.RoleAdmin).Delete(rosterPath).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"2026-06-02"}, listSessionDates(getPlan(class.student)))
}

func TestGetPlan_KeepsDoneTaskOnADayFilledBySessions(t *testing.T) {
	t.Parallel()
	class := createPlannedClass(t, apitest.StartTime)
	for range 3 {
		class.course.AddSession(apitest.StartTime)
	}
	doneTask := listTasks(class.plan)[0]
	setDone(class.student, doneTask.ID, true, apitest.StartTime)
	class.course.Grant(class.student)

	tasks := filterTasks(getPlan(class.student), func(date string) bool { return date == "2026-06-01" })

	require.Len(t, tasks, 5)
	assert.Equal(t, doneTask.ID, tasks[4].ID)
}

func TestGetPlan_ReturnsStoredPlanWhenProfileNamesRemovedPaper(t *testing.T) {
	t.Parallel()
	class := createPlannedClass(t, classStart)
	class.course.Grant(class.student)
	require.NoError(t, class.server.DB.Exec("DELETE FROM subject_variants WHERE code = 'maths-1'").Error)

	assert.Equal(t, class.plan, getPlan(class.student))
}
