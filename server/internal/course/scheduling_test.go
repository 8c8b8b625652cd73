package course_test

import (
	"context"
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/course"
	"ashore/internal/sliceutil"
)

func buildSeries(overrides apitest.JSON) apitest.JSON {
	series := apitest.JSON{
		"titles": []string{"One", "Two"}, "firstDate": "2026-10-19", "time": "19:00", "timeZone": "Europe/London", "durationMin": 90,
	}
	maps.Copy(series, overrides)
	return series
}

func (f fixture) rescheduleSession(session course.Session, startAt time.Time) *apitest.Response {
	return f.Teacher.Put(getStaffSessionPath(session), api.SessionInput{Title: "Renamed", StartAt: startAt, DurationMin: session.DurationMin})
}

func (f fixture) transitionSession(session course.Session, next course.State) error {
	_, err := course.TransitionSession(f.server.DB, session.ID, next, f.server.Clock.Now())
	return err
}

func TestCreateSessionSeries_KeepsLocalTimeAcrossDaylightSaving(t *testing.T) {
	f := createFixture(t)

	sessions := apitest.Decode[api.CourseSessionList](f.Teacher.Post(f.staffPath+"/sessions", buildSeries(nil)), http.StatusCreated).Items

	actual := sliceutil.Map(sessions, func(session api.CourseSession) string { return session.StartAt.Format(time.RFC3339) })
	assert.Equal(t, []string{"2026-10-19T18:00:00Z", "2026-10-26T19:00:00Z"}, actual)
}

func TestCreateSessionSeries_NamesInvalidFieldAndCreatesNothing(t *testing.T) {
	f := createFixture(t)
	overridesByField := map[string]apitest.JSON{
		"titles.1":  {"titles": []string{"One", " "}},
		"timeZone":  {"timeZone": "Local"},
		"firstDate": {"firstDate": "2206-10-19"},
		"time":      {"time": "24:00"},
	}

	for field, overrides := range overridesByField {
		actual := apitest.Decode[api.Error](f.Teacher.Post(f.staffPath+"/sessions", buildSeries(overrides)), http.StatusBadRequest)

		assert.Contains(t, *actual.Fields, field)
	}
	assert.Empty(t, f.getDetail(f.Teacher).Sessions)
}

func TestUpdateCourseSession_NotifiesAfterCommit(t *testing.T) {
	f := createFixture(t)
	session, expectedStart := f.AddSession(tomorrow), tomorrow.Add(time.Hour)
	var committed course.Session
	f.server.Courses.OnSessionChange(func(_ context.Context, change course.SessionChange) {
		assert.True(t, change.IsRescheduled())
		committed, _ = course.GetSession(f.server.DB, change.Current.ID)
	})

	f.rescheduleSession(session, expectedStart).RequireStatus(http.StatusOK)

	assert.Equal(t, expectedStart, committed.StartAt.UTC())
}

func TestUpdateCourseSession_RefusesPastStart(t *testing.T) {
	f := createFixture(t)

	f.rescheduleSession(f.AddSession(tomorrow), apitest.StartTime).RequireError(http.StatusBadRequest, "start_in_past")
}

func TestUpdateCourseSession_RenamesButDoesNotMoveStartedSession(t *testing.T) {
	f := createFixture(t)
	session := f.AddSession(apitest.StartTime)
	require.NoError(t, f.transitionSession(session, course.StateLive))

	f.rescheduleSession(session, tomorrow).RequireError(http.StatusConflict, "invalid_session_state")
	f.rescheduleSession(session, session.StartAt).RequireStatus(http.StatusOK)
}

func TestCancelCourseSession_NotifiesOnce(t *testing.T) {
	f := createFixture(t)
	path := getStaffSessionPath(f.AddSession(tomorrow)) + "/cancellation"
	var states []course.State
	f.server.Courses.OnSessionChange(func(_ context.Context, change course.SessionChange) { states = append(states, change.Current.State) })

	f.Teacher.Put(path, nil).RequireStatus(http.StatusNoContent)
	f.Teacher.Put(path, nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []course.State{course.StateCancelled}, states)
}

func TestTransitionSession_AllowsOnlyTheNextStep(t *testing.T) {
	f := createFixture(t)
	states := []course.State{course.StateScheduled, course.StateLive, course.StateEnded, course.StateReplayReady, course.StateCancelled}

	var actual []course.State
	for _, previous := range states {
		for _, next := range states {
			session := f.AddSession(tomorrow)
			require.NoError(t, f.server.DB.Model(&session).Update("state", previous).Error)
			if f.transitionSession(session, next) == nil {
				actual = append(actual, previous+" → "+next)
			}
		}
	}

	assert.Equal(t, []course.State{"scheduled → live", "scheduled → cancelled", "live → ended", "ended → replay_ready"}, actual)
}
