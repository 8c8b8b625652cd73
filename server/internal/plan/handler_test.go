package plan_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/bank"
)

const day = 24 * time.Hour

// buildProfile returns a profile whose exam is 200 days after apitest.StartTime.
func buildProfile(overrides apitest.JSON) apitest.JSON {
	profile := apitest.JSON{
		"targetTier":     "top",
		"track":          "academic",
		"specialSubject": "cs-408",
		"levels":         apitest.JSON{"politics": 2, "english": 4, "maths": 2, "cs-408": 3},
		"variants":       apitest.JSON{"english": "english-1", "maths": "maths-1"},
		"examDate":       "2026-12-18",
		"hoursPerDay":    6,
		"timeZone":       "Asia/Shanghai",
	}
	maps.Copy(profile, overrides)
	return profile
}

func createStudent(t *testing.T) (*apitest.Server, *apitest.Client) {
	t.Helper()
	server := apitest.NewServer(t)
	return server, server.CreateUser(auth.RoleStudent)
}

func createPlan(student *apitest.Client, profileOverrides apitest.JSON) api.Plan {
	student.Put("/me/profile", buildProfile(profileOverrides)).RequireStatus(http.StatusOK)
	return apitest.Decode[api.Plan](student.Post("/plans", nil), http.StatusCreated)
}

func getPlan(student *apitest.Client) api.Plan {
	return apitest.Decode[api.Plan](student.Get("/plans/current"), http.StatusOK)
}

func setDone(student *apitest.Client, taskID uuid.UUID, done bool, at time.Time) {
	student.Put("/plan-tasks/"+taskID.String(), apitest.JSON{"done": done, "at": at}).RequireStatus(http.StatusNoContent)
}

func listTasks(plan api.Plan) []api.PlanTask {
	var tasks []api.PlanTask
	for _, week := range plan.Weeks {
		tasks = append(tasks, week.Tasks...)
	}
	return tasks
}

func TestGetProfile_IsNotFoundBeforeOnboarding(t *testing.T) {
	t.Parallel()
	_, student := createStudent(t)

	student.Get("/me/profile").RequireError(http.StatusNotFound, "profile_not_found")
}

func TestSaveProfile_ReplacesTheStoredProfile(t *testing.T) {
	t.Parallel()
	_, student := createStudent(t)
	student.Put("/me/profile", buildProfile(nil)).RequireStatus(http.StatusOK)

	changes := apitest.JSON{"levels": apitest.JSON{"cs-408": 1}, "variants": apitest.JSON{}, "examDate": "2027-12-18"}
	expected := apitest.Decode[api.Profile](student.Put("/me/profile", buildProfile(changes)), http.StatusOK)

	assert.Equal(t, expected, apitest.Decode[api.Profile](student.Get("/me/profile"), http.StatusOK))
}

func TestSaveProfile_RejectsInvalidFields(t *testing.T) {
	t.Parallel()
	_, student := createStudent(t)
	testCases := []struct {
		overrides    apitest.JSON
		expectedCode string
	}{
		{apitest.JSON{"examDate": "2026-05-31"}, "exam_date_past"},
		{apitest.JSON{"examDate": "2026-06-01"}, "exam_date_past"},
		{apitest.JSON{"examDate": "2029-06-02"}, "exam_date_too_far"},
		{apitest.JSON{"examDate": "2027-02-30"}, "invalid_request"},
		{apitest.JSON{"hoursPerDay": 15}, "invalid_request"},
		{apitest.JSON{"levels": apitest.JSON{}}, "invalid_request"},
		{apitest.JSON{"levels": apitest.JSON{"maths": 6}}, "invalid_request"},
		{apitest.JSON{"levels": apitest.JSON{"latin": 3}}, "paper_unknown"},
		{apitest.JSON{"variants": apitest.JSON{"maths": "english-1"}}, "paper_unknown"},
		{apitest.JSON{"specialSubject": "latin"}, "paper_unknown"},
		{apitest.JSON{"timeZone": "Asia/Beijing"}, "time_zone_unknown"},
		{apitest.JSON{"timeZone": "Local"}, "time_zone_unknown"},
	}
	for _, testCase := range testCases {
		student.Put("/me/profile", buildProfile(testCase.overrides)).RequireError(http.StatusBadRequest, testCase.expectedCode)
	}

	student.Get("/me/profile").RequireStatus(http.StatusNotFound)
}

func TestCreatePlan_RequiresProfile(t *testing.T) {
	t.Parallel()
	_, student := createStudent(t)

	student.Post("/plans", nil).RequireError(http.StatusNotFound, "profile_not_found")
	student.Get("/plans/current").RequireError(http.StatusNotFound, "plan_not_found")
}

func TestCreatePlan_Splits200DaysInto90And70And40(t *testing.T) {
	t.Parallel()
	_, student := createStudent(t)

	var actual []int
	for _, phase := range createPlan(student, nil).Phases {
		actual = append(actual, phase.DayCount)
	}

	assert.Equal(t, []int{90, 70, 40}, actual)
}

func TestCreatePlan_StoresThePlanThatItReturns(t *testing.T) {
	t.Parallel()
	_, student := createStudent(t)
	createPlan(student, nil)

	expected := createPlan(student, apitest.JSON{"hoursPerDay": 14})

	assert.Equal(t, expected, getPlan(student))
}

func TestCreatePlan_StartsOnTodayInTheProfileTimeZone(t *testing.T) {
	t.Parallel()
	_, student := createStudent(t)

	actual := createPlan(student, apitest.JSON{"timeZone": "America/Los_Angeles"})

	assert.Equal(t, "2026-05-31", actual.Phases[0].StartDate.String())
	assert.Equal(t, "2026-05-25", actual.Weeks[0].StartDate.String())
}

func TestCreatePlan_RejectsExamDateThatHasSincePassed(t *testing.T) {
	t.Parallel()
	server, student := createStudent(t)
	expected := createPlan(student, apitest.JSON{"examDate": "2026-06-03"})
	server.Clock.Advance(2 * day)

	student.Post("/plans", nil).RequireError(http.StatusBadRequest, "exam_date_past")

	assert.Equal(t, expected, getPlan(student))
}

func TestCreatePlan_NamesOnlyChaptersOfTheVariant(t *testing.T) {
	t.Parallel()
	server, student := createStudent(t)
	maths, err := bank.FindSubject(server.DB, "maths")
	require.NoError(t, err)

	plan := createPlan(student, apitest.JSON{"variants": apitest.JSON{"maths": "maths-2"}})

	var actual []string
	for _, chapter := range maths.Chapters {
		if slices.ContainsFunc(listTasks(plan), func(task api.PlanTask) bool { return task.RefID != nil && *task.RefID == chapter.ID }) {
			actual = append(actual, chapter.Name.Zh)
		}
	}
	assert.Contains(t, actual, "行列式")
	assert.NotContains(t, actual, "无穷级数")
	assert.NotContains(t, actual, "参数估计")
}

func TestCreatePlan_KeepsPastDaysAndTicks(t *testing.T) {
	t.Parallel()
	server, student := createStudent(t)
	setDone(student, listTasks(createPlan(student, nil))[0].ID, true, server.Clock.Now())
	expected := getPlan(student).Weeks[0]
	server.Clock.Advance(7 * day)

	actual := createPlan(student, apitest.JSON{"hoursPerDay": 2, "levels": apitest.JSON{"english": 1}})

	assert.Equal(t, expected, actual.Weeks[0])
	assert.Equal(t, "2026-06-08", actual.Phases[0].StartDate.String())
}

func TestCreatePlan_KeepsTodaysTickOnDroppedSubject(t *testing.T) {
	t.Parallel()
	server, student := createStudent(t)
	expected := listTasks(createPlan(student, nil))[0]
	setDone(student, expected.ID, true, server.Clock.Now())
	expected.Done = true

	actual := createPlan(student, apitest.JSON{"levels": apitest.JSON{"cs-408": 1}})

	assert.Contains(t, actual.Weeks[0].Tasks, expected)
}

func TestSetPlanTaskDone_LatestTimestampWins(t *testing.T) {
	t.Parallel()
	type tick struct {
		done   bool
		offset time.Duration
	}
	testCases := map[string]struct {
		ticks    []tick
		expected bool
	}{
		"repeated tick":             {[]tick{{true, -time.Hour}, {true, -time.Hour}}, true},
		"later untick":              {[]tick{{true, -time.Hour}, {false, -time.Minute}}, false},
		"earlier tick arrives last": {[]tick{{false, -time.Minute}, {true, -time.Hour}}, false},
		"done wins a tie":           {[]tick{{true, -time.Hour}, {false, -time.Hour}}, true},
		"future timestamp":          {[]tick{{true, day}, {false, time.Second}}, false},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			server, student := createStudent(t)
			taskID := listTasks(createPlan(student, nil))[0].ID

			for _, tick := range testCase.ticks {
				setDone(student, taskID, tick.done, apitest.StartTime.Add(tick.offset))
				server.Clock.Advance(time.Second)
			}

			assert.Equal(t, testCase.expected, listTasks(getPlan(student))[0].Done)
		})
	}
}

func TestSetPlanTaskDone_AcceptsLateTickOnRemovedTask(t *testing.T) {
	t.Parallel()
	server, student := createStudent(t)
	removedTaskID := listTasks(createPlan(student, nil))[0].ID
	createPlan(student, apitest.JSON{"levels": apitest.JSON{"cs-408": 1}})

	setDone(student, removedTaskID, true, server.Clock.Now())

	assert.True(t, listTasks(createPlan(student, nil))[0].Done)
}

func TestSetPlanTaskDone_LeavesOtherStudentsUnchanged(t *testing.T) {
	t.Parallel()
	server, student := createStudent(t)
	otherStudent := server.CreateUser(auth.RoleStudent)

	setDone(student, listTasks(createPlan(otherStudent, nil))[0].ID, true, server.Clock.Now())

	assert.False(t, listTasks(getPlan(otherStudent))[0].Done)
}

func TestDeleteCurrentUser_ErasesProfilePlanAndTicks(t *testing.T) {
	t.Parallel()
	server, student := createStudent(t)
	setDone(student, listTasks(createPlan(student, nil))[0].ID, true, server.Clock.Now())

	student.Delete("/me").RequireStatus(http.StatusNoContent)

	for _, table := range []string{"profiles", "plans", "plan_ticks"} {
		var rowCount int64
		require.NoError(t, server.DB.Table(table).Count(&rowCount).Error)
		assert.Zero(t, rowCount, table)
	}
}
