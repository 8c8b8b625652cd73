package application_test

import (
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/account"
	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/billing"
	"ashore/internal/homework"
	"ashore/internal/reminder"
)

// fillRemainingTables adds the student's rows that newFixture does not.
func (f *fixture) fillRemainingTables() {
	ctx, user := f.t.Context(), f.student.User
	_, err := f.Chat.SetMute(ctx, toUser(f.course.Teacher), f.liveSessionID, user.ID, true)
	require.NoError(f.t, err)
	purchase := billing.Purchase{ID: uuid.New(), Store: "app_store", TransactionID: "1", UserID: user.ID, CourseID: f.course.ID}
	require.NoError(f.t, f.DB.Create(&purchase).Error)
	f.sendSample("markHomeworkAnswer")
	f.Clock.Advance(55 * time.Minute)
	f.RunJob(reminder.ReminderJob)

	f.sendSample("suspendUser")
	f.sendSample("reinstateUser")
	f.student = f.SignIn(user)
	_, err = f.Accounts.IssueCode(ctx, user, codeChallenge, "")
	require.NoError(f.t, err)
	postForm(f.Server, account.ForgotPasswordPath, url.Values{"email": {user.Email}}).RequireStatus(http.StatusOK)
	postForm(f.Server, registerURL, url.Values{"email": {user.Email}, "displayName": {"Lin"}, "password": {password}}).
		RequireStatus(http.StatusSeeOther)
}

func (f *fixture) deleteStudent() {
	f.sendSample("deleteCurrentUser")
	f.RunJob(homework.PhotoCleanupJob)
}

// A new table with a user_id column fails this test until the fixture gives the student a row in it.
func TestDeleteAccount_LeavesNoRowOfTheUser(t *testing.T) {
	f := newFixture(t)
	f.fillRemainingTables()
	user := f.student.User
	var userTableNames []string
	require.NoError(t, f.DB.Raw(`SELECT table_name FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
		WHERE table_schema = current_schema() AND table_type = 'BASE TABLE' AND column_name = 'user_id'
		AND table_name <> 'course_teachers'`).Scan(&userTableNames).Error)
	require.Subset(t, slices.Collect(maps.Keys(f.findRows(user.ID.String()))), userTableNames)

	f.deleteStudent()

	for _, value := range []string{user.ID.String(), user.Email, user.DisplayName, user.AuthSubject} {
		assert.Empty(t, f.findRows(value), "rows that hold %s", value)
	}
}

func TestDeleteAccount_LeavesNoRowOfAStaffMember(t *testing.T) {
	f := newFixture(t)
	f.fillRemainingTables()
	f.sendSample("updateCourse")
	f.sendSample("saveChatReply")
	f.CreateUser(auth.RoleAdmin) // The only admin cannot be deleted.

	for _, client := range []*apitest.Client{f.course.Teacher, f.admin} {
		client.Delete("/me").RequireStatus(http.StatusNoContent)

		for _, value := range []string{client.User.ID.String(), client.User.Email} {
			assert.Empty(t, f.findRows(value), "rows that hold %s of the %s", value, client.User.Role)
		}
	}
}

func TestDeleteAccount_LeavesNoFileOfTheUser(t *testing.T) {
	f := newFixture(t)
	const staffFileCount, photoCount = 3, 2 // The staff uploaded a figure, a material and an import.
	require.Len(t, f.ListMediaFiles(), staffFileCount+photoCount)

	f.deleteStudent()

	actual := f.ListMediaFiles()
	assert.Len(t, actual, staffFileCount)
	assert.NotContains(t, strings.Join(actual, " "), f.photoID.String())
}
