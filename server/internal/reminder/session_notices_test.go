package reminder_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/auth"
	"ashore/internal/course"
)

func TestSessionNotice_TellsEveryOwnerOfARescheduleOnce(t *testing.T) {
	f := newFixture(t)
	f.course.AddOwner()
	f.CreateUser(auth.RoleStudent)
	f.rescheduleSession(getTime(26 * time.Hour))

	actual := f.sendNotices()

	require.Len(t, actual, 2)
	assert.Contains(t, actual[0].Body, "now starts on Tuesday 2 June at 12:00 (UTC+08:00), instead of Monday 1 June at 11:00")
	assert.Empty(t, f.sendNotices())
}

func TestSessionNotice_IsLeftToTheJob(t *testing.T) {
	f := newFixture(t)

	f.rescheduleSession(getTime(2 * time.Hour))

	assert.Empty(t, f.DeliverMail())
}

func TestSessionNotice_MergesAMoveAndACancellation(t *testing.T) {
	f := newFixture(t)
	f.rescheduleSession(getTime(2 * time.Hour))
	f.cancelSession()

	actual := f.sendNotices()

	require.Len(t, actual, 1)
	assert.Contains(t, actual[0].Body, "planned for Monday 1 June at 11:00 (UTC+08:00), is cancelled")
}

func TestSessionNotice_IsNotSentForAMoveThatWasUndone(t *testing.T) {
	f := newFixture(t)
	f.rescheduleSession(getTime(2 * time.Hour))
	f.rescheduleSession(f.session.StartAt)

	assert.Empty(t, f.sendNotices())
}

func TestSessionNotice_IsNotSentForARename(t *testing.T) {
	f := newFixture(t)
	f.session.Title = "Limits and continuity"
	f.rescheduleSession(f.session.StartAt)

	assert.Empty(t, f.sendNotices())
}

func TestSessionNotice_SkipsAnUnconfirmedAddress(t *testing.T) {
	f := newFixture(t)
	f.updateStudent("UPDATE users SET email_confirmed = false WHERE id = ?")
	f.cancelSession()

	assert.Empty(t, f.sendNotices())
}

func TestSessionNotice_CommitsWithItsChange(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.DB.Exec("ALTER TABLE session_notices ADD CHECK (false)").Error)

	f.course.Teacher.Put("/staff/sessions/"+f.session.ID.String()+"/cancellation", nil).RequireStatus(http.StatusInternalServerError)

	actual, err := course.GetSession(f.DB, f.session.ID)
	require.NoError(t, err)
	assert.Equal(t, course.StateScheduled, actual.State)
}
