package course_test

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/course"
	"ashore/internal/course/coursetest"
)

func TestJoinCourse_GrantsFreeCourseOnce(t *testing.T) {
	f := createFixture(t, coursetest.MakeFree)
	student := f.server.CreateUser(auth.RoleStudent)
	var changes []course.EntitlementChange
	f.server.Courses.OnEntitlementChange(func(_ context.Context, change course.EntitlementChange) { changes = append(changes, change) })

	student.Post(f.path+"/join", nil).RequireStatus(http.StatusNoContent)
	student.Post(f.path+"/join", nil).RequireStatus(http.StatusNoContent)

	assert.True(t, f.getDetail(student).Course.IsOwned)
	assert.Equal(t, []course.EntitlementChange{{UserID: student.User.ID, CourseID: f.ID, IsActive: true, IsChanged: true}}, changes)
}

func TestJoinCourse_RefusesPaidCourse(t *testing.T) {
	f := createFixture(t)

	f.server.CreateUser(auth.RoleStudent).Post(f.path+"/join", nil).RequireError(http.StatusForbidden, "course_not_free")
}

func TestJoinCourse_RefusesUnpublishedCourse(t *testing.T) {
	f := createFixture(t, coursetest.MakeFree, func(stored *course.Course) { stored.Published = false })

	f.server.CreateUser(auth.RoleStudent).Post(f.path+"/join", nil).RequireError(http.StatusNotFound, "course_not_found")
}

func TestJoinCourse_RefusesStudentRemovedByStaff(t *testing.T) {
	f := createFixture(t, coursetest.MakeFree)
	owner := f.AddOwner()
	f.revoke(owner)

	owner.Post(f.path+"/join", nil).RequireError(http.StatusForbidden, "course_access_revoked")
}

func TestGrantCourse_AcceptsEmailAsTyped(t *testing.T) {
	f := createFixture(t)
	student := f.server.CreateUser(auth.RoleStudent)
	typedEmail := " " + strings.ToUpper(strings.NewReplacer("@", "＠", ".", "。").Replace(student.User.Email))

	f.admin.Post(f.staffPath+"/roster", api.GrantInput{Email: typedEmail}).RequireStatus(http.StatusNoContent)

	assert.True(t, f.getDetail(student).Course.IsOwned)
}

func TestGrantCourse_RefusesUnknownEmail(t *testing.T) {
	f := createFixture(t)

	f.admin.Post(f.staffPath+"/roster", api.GrantInput{Email: "nobody@example.com"}).RequireError(http.StatusBadRequest, "email_unknown")
}

func TestRevokeCourse_IsAuditedOnce(t *testing.T) {
	f := createFixture(t)
	owner := f.AddOwner()

	f.revoke(owner)
	f.revoke(owner)

	assert.Equal(t, []string{"course.revoke"}, f.listAuditActions())
}

func TestRevokeCourse_RollsBackWhenHookFails(t *testing.T) {
	f := createFixture(t)
	owner := f.AddOwner()
	f.server.Courses.OnStaffRevocation(func(*gorm.DB, course.EntitlementChange) error { return errors.New("hook failed") })

	f.admin.Delete(f.staffPath + "/roster/" + owner.User.ID.String()).RequireStatus(http.StatusInternalServerError)

	assert.True(t, f.getDetail(owner).Course.IsOwned)
}

func TestListRoster_ListsActiveOwnersWithProgress(t *testing.T) {
	f := createFixture(t)
	owner := f.AddOwner()
	f.revoke(f.AddOwner())
	savePosition(owner, f.AddSession(tomorrow), 90*60, apitest.StartTime)

	actual := apitest.Decode[api.RosterPage](f.Teacher.Get(f.staffPath+"/roster"), http.StatusOK)

	expected := api.RosterEntry{
		UserID: owner.User.ID, DisplayName: "Test student", Email: owner.User.Email, Source: "staff", GrantedAt: apitest.StartTime, CompletedCount: 1,
	}
	assert.Equal(t, api.RosterPage{Items: []api.RosterEntry{expected}, TotalCount: 1}, actual)
}

func TestListRoster_SearchesWithinTheCourse(t *testing.T) {
	f := createFixture(t)
	owner := f.AddOwner()
	coursetest.CreateCourse(t, f.server).AddOwner()

	actual := apitest.Decode[api.RosterPage](f.Teacher.Get(f.staffPath+"/roster?search=STUDENT"), http.StatusOK)

	require.Len(t, actual.Items, 1)
	assert.Equal(t, owner.User.ID, actual.Items[0].UserID)
}
