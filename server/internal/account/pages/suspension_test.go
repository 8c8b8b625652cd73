package pages_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ashore/internal/apitest"
	"ashore/internal/auth"
)

func getSuspensionPath(target *apitest.Client) string {
	return "/staff/users/" + target.User.ID.String() + "/suspension"
}

func TestSignIn_TellsASuspendedUserWhy(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	b.CreateUser(auth.RoleAdmin).Put(getSuspensionPath(b.createStudent(password)), nil)

	actual := b.submitSignIn(email, password).RequireStatus(http.StatusForbidden)

	assert.Contains(t, actual.Body.String(), "This account is suspended.")
}

func TestSignIn_CodeEndsWithASuspension(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	student := b.createStudent(password)
	code := b.getCode(b.submitSignIn(email, password))

	b.CreateUser(auth.RoleAdmin).Put(getSuspensionPath(student), nil)

	b.exchangeCode(code, codeVerifier).RequireError(http.StatusBadRequest, "invalid_code")
}

func TestSignIn_AdmitsAReinstatedUser(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	admin, path := b.CreateUser(auth.RoleAdmin), getSuspensionPath(b.createStudent(password))
	admin.Put(path, nil).RequireStatus(http.StatusNoContent)

	admin.Delete(path).RequireStatus(http.StatusNoContent)

	assert.Equal(t, email, b.finishFlow(b.submitSignIn(email, password)).User.Email)
}
