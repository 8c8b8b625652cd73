package account_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ashore/internal/account"
	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
)

const day = 24 * time.Hour

func TestGetCurrentUser_ReturnsTheOwnerOfTheToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateUser(auth.RoleAdmin)
	student := server.CreateUser(auth.RoleStudent)

	actual := apitest.Decode[api.User](student.Get("/me"), http.StatusOK)

	assert.Equal(t, student.User.ID, actual.ID)
	assert.Equal(t, api.RoleStudent, actual.Role)
}

func TestUpdateCurrentUser_ChangesOnlyTheGivenField(t *testing.T) {
	t.Parallel()
	student := apitest.NewServer(t).CreateUser(auth.RoleStudent)

	actual := apitest.Decode[api.User](student.Patch("/me", apitest.JSON{"language": "zh"}), http.StatusOK)

	assert.Equal(t, api.LanguageZh, actual.Language)
	assert.Equal(t, student.User.DisplayName, actual.DisplayName)
}

func TestUpdateCurrentUser_IgnoresRole(t *testing.T) {
	t.Parallel()
	student := apitest.NewServer(t).CreateUser(auth.RoleStudent)

	actual := apitest.Decode[api.User](student.Patch("/me", apitest.JSON{"role": "admin"}), http.StatusOK)

	assert.Equal(t, api.RoleStudent, actual.Role)
}

func TestUpdateCurrentUser_RefusesBlankName(t *testing.T) {
	t.Parallel()
	student := apitest.NewServer(t).CreateUser(auth.RoleStudent)

	student.Patch("/me", apitest.JSON{"displayName": " \u3000"}).RequireError(http.StatusBadRequest, "display_name_invalid")
}

func TestDeleteAuthSession_RevokesOnlyThatToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone := server.CreateUser(auth.RoleStudent)
	tablet := server.SignIn(phone.User)

	phone.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	phone.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
	tablet.Get("/me").RequireStatus(http.StatusOK)
}

func TestDeleteCurrentUser_ReportsAccountDeletedToOtherDevices(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone := server.CreateUser(auth.RoleStudent)
	tablet := server.SignIn(phone.User)

	phone.Delete("/me").RequireStatus(http.StatusNoContent)

	tablet.Get("/me").RequireError(http.StatusUnauthorized, "account_deleted")
}

func TestDeleteCurrentUser_RunsRevocationCallbacks(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	student := server.CreateUser(auth.RoleStudent)
	var actual []account.Revocation
	server.Accounts.OnRevocation(func(_ context.Context, revocation account.Revocation) { actual = append(actual, revocation) })

	student.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Equal(t, []account.Revocation{{UserID: student.User.ID}}, actual)
}

func TestAuthenticate_AcceptsStudentTokenAfterOneYear(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	student := server.CreateUser(auth.RoleStudent)

	server.Clock.Advance(366 * day)

	student.Get("/me").RequireStatus(http.StatusOK)
}

func TestAuthenticate_RefusesStaffTokenAfterThirtyDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	editor := server.CreateUser(auth.RoleEditor)

	server.Clock.Advance(31 * day)

	editor.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestAuthenticate_RefusesTokenWithAnotherSignature(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	student := server.CreateUser(auth.RoleStudent)
	otherService := account.NewService(account.Options{DB: server.DB, Now: server.Now, SecretKey: "another key"})
	token, err := otherService.IssueToken(t.Context(), student.User)
	assert.NoError(t, err)

	student.Token = token

	student.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
}
