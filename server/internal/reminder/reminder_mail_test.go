package reminder_test

import (
	"context"
	"errors"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/mail"
	"ashore/internal/reminder"
)

// liveFireDelay is when the default reminder of the fixture's session is due.
const liveFireDelay = 45 * time.Minute

func newMailFixture(t *testing.T, options ...apitest.Option) fixture {
	t.Helper()
	f := newFixture(t, options...)
	f.optInToMail()
	return f
}

func TestReminderMail_IsSentOnceAtTheLeadTime(t *testing.T) {
	f := newMailFixture(t)
	f.saveReminder(f.session.ID, f.buildLiveInput())

	assert.Empty(t, f.sendReminders(liveFireDelay-time.Second))
	actual := f.sendReminders(liveFireDelay)
	assert.Empty(t, f.sendReminders(liveFireDelay+time.Minute))

	require.Len(t, actual, 1)
	assert.Equal(t, f.student.User.Email, actual[0].To)
	assert.Contains(t, actual[0].Body, "“Limits” in Calculus starts on Monday 1 June at 11:00 (UTC+08:00)")
}

func TestReminderMail_WaitsForTheStartWithALeadTimeOfZero(t *testing.T) {
	f := newMailFixture(t)
	input := f.buildLiveInput()
	input.LeadMin = new(0)
	f.saveReminder(f.session.ID, input)

	assert.Empty(t, f.sendReminders(59*time.Minute))
	assert.Len(t, f.sendReminders(time.Hour+reminder.JobInterval), 1)
}

func TestReminderMail_UsesTheStudentsLanguageAndTimeZone(t *testing.T) {
	f := newMailFixture(t)
	f.setCourseReminder(true)
	f.updateStudent("UPDATE users SET language = 'zh' WHERE id = ?")
	f.moveStudentToNewYork()

	actual := f.sendReminders(liveFireDelay)

	require.Len(t, actual, 1)
	assert.Equal(t, "即将开课：Limits", actual[0].Subject)
	assert.Contains(t, actual[0].Body, "5月31日 周日 23:00（UTC-04:00）")
}

func TestReminderMail_IsNotSent(t *testing.T) {
	changesByName := map[string]func(fixture){
		"after opting out":          func(f fixture) { f.setSwitch("/me/reminder-mail", false) },
		"to an unconfirmed address": func(f fixture) { f.updateStudent("UPDATE users SET email_confirmed = false WHERE id = ?") },
		"to a former owner":         func(f fixture) { f.updateStudent("UPDATE entitlements SET active = false WHERE user_id = ?") },
		"for a cancelled session":   func(f fixture) { f.cancelSession() },
		"for a deleted reminder":    func(f fixture) { f.deleteReminder(f.session.ID, f.Clock.Now()) },
		"after the course is off":   func(f fixture) { f.setCourseReminder(false) },
	}
	for name, applyChange := range changesByName {
		t.Run(name, func(t *testing.T) {
			f := newMailFixture(t)
			f.saveReminder(f.session.ID, f.buildLiveInput())
			f.Clock.Advance(time.Minute)

			applyChange(f)

			assert.Empty(t, f.sendReminders(liveFireDelay))
		})
	}
}

func TestReminderMail_TheCourseSwitchCoversASessionAddedLater(t *testing.T) {
	f := newMailFixture(t)
	f.setCourseReminder(true)

	f.course.AddSession(getTime(5 * time.Hour))

	assert.Len(t, f.sendReminders(4*time.Hour+liveFireDelay), 1)
}

func TestReminderMail_ALaterSessionReminderOverridesTheCourseSwitch(t *testing.T) {
	f := newMailFixture(t)
	f.setCourseReminder(true)
	f.Clock.Advance(time.Minute)
	input := f.buildLiveInput()
	input.Enabled = false

	f.saveReminder(f.session.ID, input)

	assert.Empty(t, f.sendReminders(liveFireDelay))
}

func TestReminderMail_IsSentAgainForARescheduledSession(t *testing.T) {
	f := newMailFixture(t)
	f.setCourseReminder(true)
	require.Len(t, f.sendReminders(liveFireDelay), 1)

	f.rescheduleSession(getTime(3 * time.Hour))

	assert.Len(t, f.sendReminders(2*time.Hour+liveFireDelay), 1)
}

func TestReminderMail_CoversAnAddedSource(t *testing.T) {
	f := newMailFixture(t)
	f.Reminders.AddSource(reminder.Source{Type: reminder.TypeHomework, TargetsSQL: `
		SELECT user_id, id AS ref_id, course_id, title, start_at + interval '48 hours' AS target_at
		FROM sessions JOIN entitlements USING (course_id)`})
	input := f.buildLiveInput()
	input.Type = api.ReminderTypeHomework
	f.saveReminder(f.session.ID, input)

	assert.Empty(t, f.sendReminders(24*time.Hour))
	actual := f.sendReminders(25 * time.Hour)

	require.Len(t, actual, 1)
	assert.Equal(t, "Homework due: Limits", actual[0].Subject)
}

func TestReminderMail_ACustomReminderIsSentOnce(t *testing.T) {
	f := newMailFixture(t)
	f.saveReminder(uuid.New(), f.buildCustomInput("Vocabulary"))

	assert.Len(t, f.sendReminders(time.Hour), 1)
	assert.Empty(t, f.sendReminders(25*time.Hour))
}

func TestReminderMail_ADailyReminderKeepsItsLocalTimeAcrossDST(t *testing.T) {
	f := newMailFixture(t)
	f.moveStudentToNewYork()
	input := f.buildCustomInput("Vocabulary")
	input.Repeat = new(api.ReminderRepeatDaily)
	input.FireAt = new(time.Date(2026, time.October, 31, 11, 30, 0, 0, time.UTC))
	f.saveReminder(uuid.New(), input)

	assert.Len(t, f.runJobAt(reminder.ReminderJob, *input.FireAt), 1)
	assert.Empty(t, f.runJobAt(reminder.ReminderJob, input.FireAt.Add(24*time.Hour)))
	assert.Len(t, f.runJobAt(reminder.ReminderJob, input.FireAt.Add(25*time.Hour)), 1)
}

func TestReminderMail_SendsNoBacklogAfterAnOutage(t *testing.T) {
	f := newMailFixture(t)
	f.setCourseReminder(true)
	f.saveReminder(uuid.New(), f.buildCustomInput("Vocabulary"))

	assert.Empty(t, f.sendReminders(5*time.Hour))
}

func TestJobs_SendEachMessageOnceFromConcurrentReplicas(t *testing.T) {
	f := newMailFixture(t)
	f.setCourseReminder(true)
	f.saveReminder(uuid.New(), f.buildCustomInput("Vocabulary"))
	f.rescheduleSession(getTime(70 * time.Minute))
	f.Clock.Set(getTime(time.Hour))

	var replicas sync.WaitGroup
	for range 4 {
		replica := reminder.NewService(f.DB, f.Clock.Now, f.Outbox)
		replicas.Go(func() {
			assert.NoError(t, replica.QueueDueReminders(t.Context()))
			assert.NoError(t, replica.QueueSessionNotices(t.Context()))
		})
	}
	replicas.Wait()

	var actual []string
	for _, message := range f.DeliverMail() {
		actual = append(actual, message.Subject)
	}
	assert.ElementsMatch(t, []string{"Class starting: Limits", "Class moved: Limits", "Reminder: Vocabulary"}, actual)
}

// unreliableSender fails until isUp is set.
type unreliableSender struct {
	apitest.MailRecorder
	isUp bool
}

func (s *unreliableSender) Send(ctx context.Context, message mail.Message) error {
	if !s.isUp {
		return errors.New("connection refused")
	}
	return s.MailRecorder.Send(ctx, message)
}

func TestReminderMail_IsRetriedWhenSMTPIsDown(t *testing.T) {
	sender := &unreliableSender{}
	f := newMailFixture(t, apitest.WithMailSender(sender))
	f.setCourseReminder(true)
	f.sendReminders(liveFireDelay)

	sender.isUp = true
	f.sendReminders(liveFireDelay + time.Minute)

	assert.Len(t, sender.TakeMessages(), 1)
}
