package course_test

import (
	"net/http"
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

func savePosition(client *apitest.Client, session course.Session, seconds int, at time.Time) *apitest.Response {
	return client.Put("/sessions/"+session.ID.String()+"/position", api.PlaybackPosition{Seconds: seconds, At: at})
}

func TestListCourses_SummarisesSessionsThatAreNotCancelled(t *testing.T) {
	f := createFixture(t)
	yesterday := apitest.StartTime.AddDate(0, 0, -1)
	f.AddSession(yesterday)
	f.AddSession(tomorrow)
	cancelled := f.AddSession(tomorrow.Add(-time.Hour))
	f.Teacher.Put(getStaffSessionPath(cancelled)+"/cancellation", nil).RequireStatus(http.StatusNoContent)

	actual := listCourses(f.server.CreateUser(auth.RoleStudent), "/courses")

	expected := api.Course{
		ID: f.ID, Title: "Calculus", Category: "public", Subject: "maths", ProductID: f.ProductID, PriceLabel: "¥199", Published: true,
		Teachers:     []api.CourseTeacher{{ID: f.Teacher.User.ID, DisplayName: "Test teacher"}},
		SessionCount: 2, TotalMinutes: 180, FirstStartAt: &yesterday, NextStartAt: &tomorrow,
	}
	assert.Equal(t, []api.Course{expected}, actual)
}

func TestUnpublishCourse_HidesItFromNonOwners(t *testing.T) {
	f := createFixture(t)
	session := f.AddSession(tomorrow)
	student := f.server.CreateUser(auth.RoleStudent)

	f.admin.Delete(f.staffPath + "/publication").RequireStatus(http.StatusNoContent)

	assert.Empty(t, listCourses(student, "/courses"))
	student.Get(f.path).RequireError(http.StatusNotFound, "course_not_found")
	student.Get("/sessions/"+session.ID.String()).RequireError(http.StatusNotFound, "session_not_found")
}

func TestUnpublishCourse_KeepsOwnersAccess(t *testing.T) {
	f := createFixture(t)
	owner, material := f.AddOwner(), f.addMaterial()

	f.admin.Delete(f.staffPath + "/publication").RequireStatus(http.StatusNoContent)

	assert.True(t, f.getDetail(owner).Course.IsOwned)
	requestLink(owner, material).RequireStatus(http.StatusOK)
}

func TestListOwnedSessions_ListsOnlyOwnedCoursesInStartOrder(t *testing.T) {
	f := createFixture(t)
	second, first := f.AddSession(tomorrow.Add(time.Hour)), f.AddSession(tomorrow)
	coursetest.CreateCourse(t, f.server).AddSession(tomorrow)

	for _, client := range []*apitest.Client{f.AddOwner(), f.Teacher} {
		actual := apitest.Decode[api.CourseSessionList](client.Get("/me/sessions"), http.StatusOK).Items

		require.Len(t, actual, 2)
		assert.Equal(t, first.ID, actual[0].ID)
		assert.Equal(t, second.ID, actual[1].ID)
	}
}

func TestSavePosition_KeepsLatestWhateverTheArrivalOrder(t *testing.T) {
	f := createFixture(t)
	owner, session := f.AddOwner(), f.AddSession(tomorrow)

	savePosition(owner, session, 60, apitest.StartTime).RequireStatus(http.StatusNoContent)
	savePosition(owner, session, 900, apitest.StartTime.Add(-time.Minute)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 60, f.getDetail(owner).Sessions[0].Position.Seconds)
}

func TestSavePosition_ClampsFutureTimestamp(t *testing.T) {
	f := createFixture(t)
	owner, session := f.AddOwner(), f.AddSession(tomorrow)
	savePosition(owner, session, 60, tomorrow)
	f.server.Clock.Advance(time.Minute)

	savePosition(owner, session, 120, f.server.Clock.Now())

	assert.Equal(t, 120, f.getDetail(owner).Sessions[0].Position.Seconds)
}

func TestSavePosition_CompletesSessionAtNinetyPercent(t *testing.T) {
	f := createFixture(t)
	owner := f.AddOwner()

	savePosition(owner, f.AddSession(tomorrow), 81*60, apitest.StartTime)
	savePosition(owner, f.AddSession(tomorrow), 81*60-1, apitest.StartTime)

	assert.Equal(t, 1, f.getDetail(owner).Course.CompletedCount)
}

func TestSavePosition_KeepsCompletionAfterStartingOver(t *testing.T) {
	f := createFixture(t)
	owner, session := f.AddOwner(), f.AddSession(tomorrow)
	savePosition(owner, session, 90*60, apitest.StartTime.Add(-time.Hour))

	savePosition(owner, session, 0, apitest.StartTime)

	assert.True(t, f.getDetail(owner).Sessions[0].IsCompleted)
}

func TestSavePosition_RefusesNonOwner(t *testing.T) {
	f := createFixture(t)

	savePosition(f.server.CreateUser(auth.RoleStudent), f.AddSession(tomorrow), 60, apitest.StartTime).
		RequireError(http.StatusForbidden, "course_not_owned")
}
