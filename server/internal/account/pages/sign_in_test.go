package pages_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ashore/internal/account"
	"ashore/internal/apitest"
	"ashore/internal/application"
)

func withRedirectURI(uri string) apitest.Option {
	return func(dependencies *application.Dependencies) { dependencies.Config.AuthRedirectURIs = []string{uri} }
}

func TestSignIn_RedirectsToTheAppWithCodeAndState(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	b.createStudent(password)

	actual := getLocation(b.submitSignIn(email, password))

	assert.Regexp(t, `^ashore://auth\?code=\w+&state=state1$`, actual)
}

func TestSignIn_AcceptsEmailFromChineseKeyboard(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	b.createStudent(password)

	actual := b.finishFlow(b.submitSignIn(" Ｌin＠Example。com ", password))

	assert.Equal(t, email, actual.User.Email)
}

func TestSignIn_AnswersUnknownEmailLikeWrongPassword(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	unknownEmail := b.submitSignIn(email, "wrong")
	b.createStudent(password)

	wrongPassword := b.submitSignIn(email, "wrong").RequireStatus(http.StatusUnauthorized)

	assert.Equal(t, wrongPassword.Code, unknownEmail.Code)
	assert.Equal(t, wrongPassword.Body.String(), unknownEmail.Body.String())
}

func TestSignIn_RefusesPasswordThatMatchesOnlyInItsFirst72Bytes(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	longestPassword := strings.Repeat("岸", 24)
	b.createStudent(longestPassword)

	b.submitSignIn(email, longestPassword+"x").RequireStatus(http.StatusUnauthorized)
}

func TestSignIn_RefusesRedirectURIOutsideTheAllowList(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	b.createStudent(password)

	for _, uri := range []string{"https://other.example/", "ashore://auth.other.example", "ashore://auth/x", ""} {
		b.post(strings.Replace(signInURL, "ashore://auth", uri, 1), buildCredentials(email, password)).RequireStatus(http.StatusBadRequest)
	}
}

func TestSignIn_KeepsTheQueryOfAConfiguredRedirectURI(t *testing.T) {
	t.Parallel()
	const uri = "http://localhost:8081/?from=auth"
	b := newBrowser(t, withRedirectURI(uri))
	b.createStudent(password)

	actual := getLocation(b.post(strings.Replace(signInURL, "ashore://auth", uri, 1), buildCredentials(email, password)))

	assert.Regexp(t, `^http://localhost:8081/\?code=\w+&from=auth&state=state1$`, actual)
}

func TestSignIn_RequiresCodeChallenge(t *testing.T) {
	t.Parallel()
	newBrowser(t).get(strings.Replace(signInURL, codeChallenge, "", 1)).RequireStatus(http.StatusBadRequest)
}

func TestCreateAuthSession_ReturnsWorkingToken(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	b.createStudent(password)
	client := b.NewClient()

	client.Token = b.finishFlow(b.submitSignIn(email, password)).Token

	client.Get("/me").RequireStatus(http.StatusOK)
}

func TestCreateAuthSession_RefusesUsedCode(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	b.createStudent(password)
	code := b.getCode(b.submitSignIn(email, password))
	b.exchangeCode(code, codeVerifier).RequireStatus(http.StatusOK)

	b.exchangeCode(code, codeVerifier).RequireError(http.StatusBadRequest, "invalid_code")
}

func TestCreateAuthSession_RefusesWrongVerifier(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	b.createStudent(password)
	code := b.getCode(b.submitSignIn(email, password))

	b.exchangeCode(code, codeChallenge).RequireError(http.StatusBadRequest, "invalid_code")
}

func TestCreateAuthSession_RefusesExpiredCode(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	b.createStudent(password)
	code := b.getCode(b.submitSignIn(email, password))

	b.Clock.Advance(5 * time.Minute)

	b.exchangeCode(code, codeVerifier).RequireError(http.StatusBadRequest, "invalid_code")
}

func TestCleanupJob_DeletesOnlyExpiredRows(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	student := b.createStudent(password)
	b.submitSignIn(email, password)
	b.Clock.Advance(time.Hour)

	b.RunJob(account.CleanupJob)

	var codeCount int64
	assert.NoError(t, b.DB.Table("auth_codes").Count(&codeCount).Error)
	assert.Zero(t, codeCount)
	student.Get("/me").RequireStatus(http.StatusOK)
}
