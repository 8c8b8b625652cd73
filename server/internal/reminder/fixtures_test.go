package reminder_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/course"
	"ashore/internal/course/coursetest"
	"ashore/internal/mail"
	"ashore/internal/reminder"
)

// fixture is a student who owns a course whose one session starts an hour after StartTime.
type fixture struct {
	*apitest.Server
	course  coursetest.Fixture
	session course.Session
	student *apitest.Client

	t *testing.T
}

func newFixture(t *testing.T, options ...apitest.Option) fixture {
	t.Helper()
	t.Parallel()
	server := apitest.NewServer(t, options...)
	owned := coursetest.CreateCourse(t, server)
	return fixture{Server: server, course: owned, session: owned.AddSession(getTime(time.Hour)), student: owned.AddOwner(), t: t}
}

func getTime(sinceStart time.Duration) time.Time {
	return apitest.StartTime.Add(sinceStart)
}

func (f fixture) buildLiveInput() api.ReminderInput {
	return api.ReminderInput{Type: api.ReminderTypeLive, RefID: &f.session.ID, Enabled: true, At: f.Clock.Now()}
}

func (f fixture) buildCustomInput(title string) api.ReminderInput {
	return api.ReminderInput{Type: api.ReminderTypeCustom, Title: &title, FireAt: new(getTime(time.Hour)), Enabled: true, At: f.Clock.Now()}
}

func (f fixture) saveReminder(id uuid.UUID, input api.ReminderInput) {
	f.t.Helper()
	f.student.Put("/reminders/"+id.String(), input).RequireStatus(http.StatusNoContent)
}

func (f fixture) deleteReminder(id uuid.UUID, at time.Time) {
	f.t.Helper()
	query := url.Values{"at": {at.Format(time.RFC3339)}}
	f.student.Delete("/reminders/" + id.String() + "?" + query.Encode()).RequireStatus(http.StatusNoContent)
}

func (f fixture) listReminders() api.ReminderList {
	f.t.Helper()
	return apitest.Decode[api.ReminderList](f.student.Get("/reminders"), http.StatusOK)
}

func (f fixture) setSwitch(path string, enabled bool) {
	f.t.Helper()
	f.student.Put(path, api.ReminderSwitch{Enabled: enabled, At: f.Clock.Now()}).RequireStatus(http.StatusNoContent)
}

func (f fixture) setCourseReminder(enabled bool) {
	f.t.Helper()
	f.setSwitch("/courses/"+f.course.ID.String()+"/reminder", enabled)
}

func (f fixture) optInToMail() {
	f.t.Helper()
	f.setSwitch("/me/reminder-mail", true)
}

func (f fixture) rescheduleSession(startAt time.Time) {
	f.t.Helper()
	body := apitest.JSON{"title": f.session.Title, "startAt": startAt, "durationMin": f.session.DurationMin}
	require.Less(f.t, f.course.Teacher.Put("/staff/sessions/"+f.session.ID.String(), body).Code, http.StatusMultipleChoices)
}

func (f fixture) cancelSession() {
	f.t.Helper()
	require.Less(f.t, f.course.Teacher.Put("/staff/sessions/"+f.session.ID.String()+"/cancellation", nil).Code, http.StatusMultipleChoices)
}

// updateStudent runs a statement whose one parameter is the student's id.
func (f fixture) updateStudent(statement string) {
	f.t.Helper()
	require.NoError(f.t, f.DB.Exec(statement, f.student.User.ID).Error)
}

func (f fixture) moveStudentToNewYork() {
	f.t.Helper()
	f.updateStudent("INSERT INTO profiles VALUES (?, 'top', 'academic', 'cs-408', '{}', '{}', '2026-12-19', 4, 'America/New_York')")
}

// runJobAt returns the mail that job sends at now.
func (f fixture) runJobAt(job string, now time.Time) []mail.Message {
	f.t.Helper()
	f.Clock.Set(now)
	f.RunJob(job)
	return f.DeliverMail()
}

func (f fixture) sendReminders(sinceStart time.Duration) []mail.Message {
	f.t.Helper()
	return f.runJobAt(reminder.ReminderJob, getTime(sinceStart))
}

func (f fixture) sendNotices() []mail.Message {
	f.t.Helper()
	return f.runJobAt(reminder.NoticeJob, f.Clock.Now())
}
