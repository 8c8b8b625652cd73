package pages_test

import (
	"context"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ashore/internal/account"
	"ashore/internal/apitest"
)

const newPassword = "battery staple"

func (b *browser) submitForgotPassword() *apitest.Response {
	b.t.Helper()
	return b.post(account.ForgotPasswordPath, url.Values{"email": {email}}).RequireStatus(http.StatusOK)
}

func (b *browser) requestResetLink() string {
	b.t.Helper()
	b.submitForgotPassword()
	return b.receiveMail().ActionURL
}

func (b *browser) submitNewPassword(link, typedPassword string) *apitest.Response {
	b.t.Helper()
	return b.post(link, url.Values{"password": {typedPassword}})
}

func (b *browser) resetPassword() {
	b.t.Helper()
	b.submitNewPassword(b.requestResetLink(), newPassword).RequireStatus(http.StatusOK)
}

func TestResetPassword_ReplacesThePassword(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	b.createStudent(password)

	b.resetPassword()

	b.submitSignIn(email, password).RequireStatus(http.StatusUnauthorized)
	b.submitSignIn(email, newPassword).RequireStatus(http.StatusSeeOther)
}

func TestResetPassword_RevokesTokens(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	student := b.createStudent(password)

	b.resetPassword()

	student.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestResetPassword_RevokesUnusedCodes(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	b.createStudent(password)
	code := b.getCode(b.submitSignIn(email, password))

	b.resetPassword()

	b.exchangeCode(code, codeVerifier).RequireError(http.StatusBadRequest, "invalid_code")
}

func TestResetPassword_StopsASignInThatCheckedTheOldPassword(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	userBeforeReset := b.createStudent(password).User
	b.resetPassword()

	_, err := b.Accounts.IssueCode(t.Context(), userBeforeReset, codeChallenge, "")

	assert.ErrorContains(t, err, "password is incorrect")
}

func TestResetPassword_RunsRevocationCallbacks(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	student := b.createStudent(password)
	var actual []account.Revocation
	b.Accounts.OnRevocation(func(_ context.Context, revocation account.Revocation) { actual = append(actual, revocation) })

	b.resetPassword()

	assert.Equal(t, []account.Revocation{{UserID: student.User.ID}}, actual)
}

func TestResetPassword_EndsThrottling(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	b.createStudent(password)
	b.failSignIns(10)

	b.resetPassword()

	b.submitSignIn(email, newPassword).RequireStatus(http.StatusSeeOther)
}

func TestResetPassword_RefusesUsedLink(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	b.createStudent(password)
	link := b.requestResetLink()
	b.submitNewPassword(link, newPassword).RequireStatus(http.StatusOK)

	b.submitNewPassword(link, "third password").RequireStatus(http.StatusNotFound)
}

func TestResetPassword_RefusesExpiredLink(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	b.createStudent(password)
	link := b.requestResetLink()

	b.Clock.Advance(time.Hour)

	b.submitNewPassword(link, newPassword).RequireStatus(http.StatusNotFound)
}

func TestResetPassword_KeepsTheLinkUntilAPasswordIsAccepted(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	b.createStudent(password)
	link := b.requestResetLink()

	b.get(link).RequireStatus(http.StatusOK)
	b.submitNewPassword(link, "short").RequireStatus(http.StatusBadRequest)

	b.submitNewPassword(link, newPassword).RequireStatus(http.StatusOK)
}

func TestForgotPassword_AnswersUnknownEmailLikeKnownEmail(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	unknownEmail := b.submitForgotPassword()
	assert.Empty(t, b.DeliverMail())
	b.createStudent(password)

	knownEmail := b.submitForgotPassword()

	assert.Equal(t, knownEmail.Body.String(), unknownEmail.Body.String())
}

func TestForgotPassword_LinksToPublicURLWhateverTheHostHeader(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	b.createStudent(password)

	assert.Regexp(t, "^"+apitest.PublicURL+"/auth/reset-password", b.requestResetLink())
}

func TestForgotPassword_RefersToTheAdministratorWithoutMail(t *testing.T) {
	t.Parallel()
	b := newBrowser(t, apitest.WithMailSender(nil))

	assert.Contains(t, b.get(account.ForgotPasswordPath).Body.String(), "Ask your administrator")
}
