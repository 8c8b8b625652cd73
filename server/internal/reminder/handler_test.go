package reminder_test

import (
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/reminder"
)

func TestSaveReminder_DefaultsTheLeadTimeByType(t *testing.T) {
	f := newFixture(t)
	for reminderType, expected := range map[api.ReminderType]int{api.ReminderTypeLive: 15, api.ReminderTypeHomework: 1440} {
		input := f.buildLiveInput()
		input.Type = reminderType
		f.saveReminder(f.session.ID, input)

		assert.Equal(t, expected, f.listReminders().Items[0].LeadMin)
	}
}

func TestSaveReminder_KeepsALeadTimeOfZero(t *testing.T) {
	f := newFixture(t)
	input := f.buildLiveInput()
	input.LeadMin = new(0)

	f.saveReminder(f.session.ID, input)

	assert.Zero(t, f.listReminders().Items[0].LeadMin)
}

func TestSaveReminder_IsIdempotent(t *testing.T) {
	f := newFixture(t)
	id := uuid.New()

	f.saveReminder(id, f.buildCustomInput("Vocabulary"))
	f.saveReminder(id, f.buildCustomInput("Vocabulary"))

	assert.Len(t, f.listReminders().Items, 1)
}

func TestSaveReminder_IgnoresAnOlderWriteThatArrivesLater(t *testing.T) {
	f := newFixture(t)
	id, older := uuid.New(), f.buildCustomInput("Older")
	f.Clock.Advance(time.Minute)

	f.saveReminder(id, f.buildCustomInput("Newer"))
	f.saveReminder(id, older)

	assert.Equal(t, "Newer", f.listReminders().Items[0].Title)
}

func TestSaveReminder_AFastClockDoesNotBlockLaterWrites(t *testing.T) {
	f := newFixture(t)
	id, fast := uuid.New(), f.buildCustomInput("Fast clock")
	fast.At = getTime(24 * time.Hour)
	f.saveReminder(id, fast)
	f.Clock.Advance(time.Minute)

	f.saveReminder(id, f.buildCustomInput("Later"))

	assert.Equal(t, "Later", f.listReminders().Items[0].Title)
}

func TestSaveReminder_NamesTheInvalidField(t *testing.T) {
	f := newFixture(t)
	cases := []struct {
		expectedField string
		changes       apitest.JSON
	}{
		{"leadMin", apitest.JSON{"leadMin": 121}},
		{"leadMin", apitest.JSON{"leadMin": -1}},
		{"repeat", apitest.JSON{"repeat": "daily"}},
		{"refId", apitest.JSON{"refId": uuid.New()}},
		{"title", apitest.JSON{"type": "custom", "title": " ", "fireAt": getTime(0)}},
		{"title", apitest.JSON{"type": "custom", "title": strings.Repeat("词", 81), "fireAt": getTime(0)}},
		{"fireAt", apitest.JSON{"type": "custom", "title": "Vocabulary"}},
		{"fireAt", apitest.JSON{"type": "custom", "title": "Vocabulary", "fireAt": "0026-06-01T00:00:00Z"}},
	}
	for _, testCase := range cases {
		body := apitest.JSON{"type": "live", "refId": f.session.ID, "enabled": true, "at": getTime(0)}
		maps.Copy(body, testCase.changes)

		actual := f.student.Put("/reminders/"+f.session.ID.String(), body).RequireError(http.StatusBadRequest, "invalid_request")

		assert.Contains(t, actual.Message, testCase.expectedField)
	}
}

func TestSaveReminder_RefusesOneOverTheLimit(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.DB.Exec("INSERT INTO reminders (user_id, id, type, at) SELECT ?, gen_random_uuid(), 'live', now() FROM generate_series(1, ?)",
		f.student.User.ID, reminder.MaxReminderCount).Error)

	f.student.Put("/reminders/"+uuid.NewString(), f.buildCustomInput("One more")).RequireError(http.StatusConflict, "too_many_reminders")
}

func TestDeleteReminder_ACustomReminderStaysDeletedAfterALaterEdit(t *testing.T) {
	f := newFixture(t)
	id := uuid.New()
	f.saveReminder(id, f.buildCustomInput("Vocabulary"))
	f.deleteReminder(id, f.Clock.Now())
	f.Clock.Advance(time.Minute)

	f.saveReminder(id, f.buildCustomInput("Edited on another phone"))

	assert.Empty(t, f.listReminders().Items)
}

func TestDeleteReminder_AnOlderSaveThatArrivesLaterIsIgnored(t *testing.T) {
	f := newFixture(t)
	older := f.buildLiveInput()
	f.Clock.Advance(time.Minute)

	f.deleteReminder(f.session.ID, f.Clock.Now())
	f.saveReminder(f.session.ID, older)

	assert.Empty(t, f.listReminders().Items)
}

func TestDeleteReminder_ALiveReminderCanBeSavedAgain(t *testing.T) {
	f := newFixture(t)
	f.deleteReminder(f.session.ID, f.Clock.Now())
	f.Clock.Advance(time.Minute)

	f.saveReminder(f.session.ID, f.buildLiveInput())

	assert.Len(t, f.listReminders().Items, 1)
}

func TestReminders_AreSeparateForEachUser(t *testing.T) {
	f := newFixture(t)
	f.saveReminder(f.session.ID, f.buildLiveInput())
	classmate := f
	classmate.student = f.course.AddOwner()
	assert.Empty(t, classmate.listReminders().Items)

	classmate.deleteReminder(f.session.ID, f.Clock.Now())

	assert.Len(t, f.listReminders().Items, 1)
}

func TestSetCourseReminder_RefusesAnUnknownCourse(t *testing.T) {
	f := newFixture(t)

	f.student.Put("/courses/"+uuid.NewString()+"/reminder", api.ReminderSwitch{At: getTime(0)}).RequireError(http.StatusNotFound, "course_not_found")
}

func TestSetCourseReminder_RefusesAnUnpublishedCourse(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.DB.Model(&f.course.Course).Update("published", false).Error)

	actual := f.CreateUser(auth.RoleStudent).Put("/courses/"+f.course.ID.String()+"/reminder", api.ReminderSwitch{At: getTime(0)})

	actual.RequireError(http.StatusNotFound, "course_not_found")
}

func TestSetCourseReminder_AcceptsAFormerOwnerOfAnUnpublishedCourse(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.DB.Model(&f.course.Course).Update("published", false).Error)
	f.updateStudent("UPDATE entitlements SET active = false WHERE user_id = ?")

	f.setCourseReminder(false)

	assert.Len(t, f.listReminders().Courses, 1)
}

func TestListReminders_ReturnsTheSwitches(t *testing.T) {
	f := newFixture(t)
	f.setCourseReminder(true)
	f.optInToMail()

	actual := f.listReminders()

	require.Len(t, actual.Courses, 1)
	assert.True(t, actual.Courses[0].Enabled)
	assert.True(t, actual.IsMailEnabled)
	assert.True(t, actual.IsMailAvailable)
}

func TestListReminders_OffersNoMailWithoutSMTP(t *testing.T) {
	f := newFixture(t, apitest.WithMailSender(nil))

	assert.False(t, f.listReminders().IsMailAvailable)
}
