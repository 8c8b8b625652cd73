package account_test

import (
	"context"
	"net/http"
	"net/url"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/account"
	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
)

func newServerWithAdmin(t *testing.T) (*apitest.Server, *apitest.Client) {
	t.Parallel()
	server := apitest.NewServer(t)
	return server, server.CreateUser(auth.RoleAdmin)
}

func getSuspensionPath(target *apitest.Client) string {
	return "/staff/users/" + target.User.ID.String() + "/suspension"
}

func setRole(admin, target *apitest.Client, role auth.Role) *apitest.Response {
	return admin.Put("/staff/users/"+target.User.ID.String()+"/role", apitest.JSON{"role": role})
}

func listUserIDs(admin *apitest.Client, query string) []uuid.UUID {
	var ids []uuid.UUID
	for _, user := range apitest.Decode[api.ManagedUserPage](admin.Get("/staff/users?"+query), http.StatusOK).Items {
		ids = append(ids, user.ID)
	}
	return ids
}

func listAuditEntries(admin *apitest.Client) []api.AuditEntry {
	return apitest.Decode[api.AuditEntryPage](admin.Get("/staff/audit-log"), http.StatusOK).Items
}

func TestListUsers_SearchesNamesAndEmails(t *testing.T) {
	server, admin := newServerWithAdmin(t)
	student := server.CreateUser(auth.RoleStudent)
	require.NoError(t, server.DB.Model(&student.User).Updates(map[string]any{"display_name": "林晓 Lin 100%", "email": "xiao@school.test"}).Error)

	for _, search := range []string{"林晓", " LIN ", "XIAO＠school", "%"} {
		assert.Equal(t, []uuid.UUID{student.User.ID}, listUserIDs(admin, "search="+url.QueryEscape(search)), search)
	}
}

func TestListUsers_AppliesTheRoleToEverySearchMatch(t *testing.T) {
	server, admin := newServerWithAdmin(t)
	teacher := server.CreateUser(auth.RoleTeacher)

	assert.Equal(t, []uuid.UUID{teacher.User.ID}, listUserIDs(admin, "search=example.com&role=teacher"))
}

func TestListUsers_FiltersByState(t *testing.T) {
	server, admin := newServerWithAdmin(t)
	student := server.CreateUser(auth.RoleStudent)
	admin.Put(getSuspensionPath(student), nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []uuid.UUID{student.User.ID}, listUserIDs(admin, "state=suspended"))
	assert.Equal(t, []uuid.UUID{admin.User.ID}, listUserIDs(admin, "state=active"))
}

func TestListUsers_PagesNewestFirst(t *testing.T) {
	server, admin := newServerWithAdmin(t)
	server.Clock.Advance(day)
	server.CreateUser(auth.RoleStudent)

	assert.Equal(t, []uuid.UUID{admin.User.ID}, listUserIDs(admin, "page=2&pageSize=1"))
}

func TestSetUserRole_RevokesTheTokens(t *testing.T) {
	server, admin := newServerWithAdmin(t)
	student := server.CreateUser(auth.RoleStudent)

	setRole(admin, student, auth.RoleEditor).RequireStatus(http.StatusNoContent)

	student.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestSetUserRole_AuditsBothRoles(t *testing.T) {
	server, admin := newServerWithAdmin(t)
	teacher := server.CreateUser(auth.RoleTeacher)

	setRole(admin, teacher, auth.RoleEditor).RequireStatus(http.StatusNoContent)

	actual := listAuditEntries(admin)[0]
	assert.Equal(t, &teacher.User.DisplayName, actual.TargetName)
	assert.Equal(t, apitest.JSON{"previousRole": "teacher", "role": "editor"}, actual.Details)
}

func TestSetUserRole_DoesNothingForTheSameRole(t *testing.T) {
	_, admin := newServerWithAdmin(t)

	setRole(admin, admin, auth.RoleAdmin).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listAuditEntries(admin))
}

func TestSetUserRole_KeepsOneAdminWhenTwoDemoteEachOther(t *testing.T) {
	server, first := newServerWithAdmin(t)
	second := server.CreateUser(auth.RoleAdmin)

	var requests sync.WaitGroup
	requests.Go(func() { setRole(first, second, auth.RoleEditor) })
	requests.Go(func() { setRole(second, first, auth.RoleEditor) })
	requests.Wait()

	var adminCount int64
	require.NoError(t, server.DB.Model(&account.User{}).Where("role = ?", auth.RoleAdmin).Count(&adminCount).Error)
	assert.EqualValues(t, 1, adminCount)
}

func TestSuspendUser_RevokesTheTokensAndReportsIt(t *testing.T) {
	server, admin := newServerWithAdmin(t)
	student := server.CreateUser(auth.RoleStudent)
	var actual account.Revocation
	server.Accounts.OnRevocation(func(_ context.Context, revocation account.Revocation) { actual = revocation })

	admin.Put(getSuspensionPath(student), nil).RequireStatus(http.StatusNoContent)

	student.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
	assert.Equal(t, account.Revocation{UserID: student.User.ID}, actual)
}

func TestSuspendUser_RefusesAnUnknownUser(t *testing.T) {
	_, admin := newServerWithAdmin(t)

	admin.Put("/staff/users/"+uuid.NewString()+"/suspension", nil).RequireError(http.StatusNotFound, "user_not_found")
}

func TestOnlyActiveAdmin_CannotBeRemoved(t *testing.T) {
	server, admin := newServerWithAdmin(t)
	admin.Put(getSuspensionPath(server.CreateUser(auth.RoleAdmin)), nil).RequireStatus(http.StatusNoContent)

	setRole(admin, admin, auth.RoleEditor).RequireError(http.StatusConflict, "last_admin")
	admin.Put(getSuspensionPath(admin), nil).RequireError(http.StatusConflict, "last_admin")
	admin.Delete("/me").RequireError(http.StatusConflict, "last_admin")
}
