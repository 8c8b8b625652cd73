package pages_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"golang.org/x/text/width"

	"ashore/internal/api"
	"ashore/internal/apitest"
)

var resendForm = url.Values{"intent": {"resend"}}

func buildRegistrationForm() url.Values {
	return url.Values{"email": {email}, "displayName": {"林"}, "password": {password}}
}

// startRegistration returns the URL of the confirmation page.
func (b *browser) startRegistration() string {
	b.t.Helper()
	return getLocation(b.post(registerURL, buildRegistrationForm()))
}

func (b *browser) submitCode(confirmURL, code string) *apitest.Response {
	b.t.Helper()
	return b.post(confirmURL, url.Values{"code": {code}})
}

func TestRegister_ContinuesIntoTheAppWithTheMailedCode(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	confirmURL := b.startRegistration()

	actual := b.finishFlow(b.submitCode(confirmURL, b.receiveMail().Code)).User

	assert.Equal(t, "林", actual.DisplayName)
	assert.True(t, actual.EmailConfirmed)
}

func TestRegister_ContinuesIntoTheAppAtOnceWithoutMail(t *testing.T) {
	t.Parallel()
	b := newBrowser(t, apitest.WithMailSender(nil))

	actual := b.finishFlow(b.post(registerURL, buildRegistrationForm())).User

	assert.Equal(t, api.RoleStudent, actual.Role)
	assert.False(t, actual.EmailConfirmed)
}

func TestRegister_RefusesTakenEmailWithoutMail(t *testing.T) {
	t.Parallel()
	b := newBrowser(t, apitest.WithMailSender(nil))
	b.createStudent("another password")

	actual := b.post(registerURL, buildRegistrationForm()).RequireStatus(http.StatusBadRequest)

	assert.Contains(t, actual.Body.String(), "already has an account")
}

func TestRegister_CreatesNoAccountBeforeConfirmation(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)

	b.startRegistration()

	b.submitSignIn(email, password).RequireStatus(http.StatusUnauthorized)
}

func TestRegister_TellsOnlyTheOwnerThatTheEmailIsTaken(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	b.createStudent("another password")

	page := b.get(b.startRegistration()).RequireStatus(http.StatusOK)

	assert.Contains(t, page.Body.String(), "Enter the 6-digit code")
	message := b.receiveMail()
	assert.Equal(t, "You already have an Ashore account", message.Subject)
	assert.Empty(t, message.Code)
}

func TestRegister_ReportsEveryInvalidField(t *testing.T) {
	t.Parallel()
	form := url.Values{"email": {"lin@"}, "displayName": {"a\x00b"}, "password": {strings.Repeat("岸", 25)}}

	actual := newBrowser(t).post(registerURL, form).RequireStatus(http.StatusBadRequest).Body.String()

	assert.Contains(t, actual, "Enter an email address")
	assert.Contains(t, actual, "Enter a name")
	assert.Contains(t, actual, "24 Chinese characters")
}

func TestRegister_MailsInTheLanguageOfThePage(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)

	b.post(registerURL+"&language=zh", buildRegistrationForm())

	assert.Equal(t, "你的上岸验证码", b.receiveMail().Subject)
}

func TestConfirmEmail_AcceptsFullWidthDigitsAndSpaces(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	confirmURL := b.startRegistration()
	code := b.receiveMail().Code

	b.submitCode(confirmURL, width.Widen.String(code[:3]+" "+code[3:])).RequireStatus(http.StatusSeeOther)
}

func TestConfirmEmail_ThrottlesWrongCodes(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	confirmURL := b.startRegistration()

	for range 10 {
		b.submitCode(confirmURL, "wrong").RequireStatus(http.StatusBadRequest)
	}

	b.submitCode(confirmURL, b.receiveMail().Code).RequireStatus(http.StatusTooManyRequests)
}

func TestConfirmEmail_RefusesExpiredRegistration(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	confirmURL := b.startRegistration()
	code := b.receiveMail().Code

	b.Clock.Advance(30 * time.Minute)

	b.submitCode(confirmURL, code).RequireStatus(http.StatusNotFound)
}

func TestConfirmEmail_RefusesSecondUse(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	confirmURL := b.startRegistration()
	code := b.receiveMail().Code
	b.submitCode(confirmURL, code).RequireStatus(http.StatusSeeOther)

	b.submitCode(confirmURL, code).RequireStatus(http.StatusNotFound)
}

func TestConfirmEmail_ExplainsThatTheEmailWasTakenMeanwhile(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	confirmURL := b.startRegistration()
	b.createStudent(password)

	actual := b.submitCode(confirmURL, b.receiveMail().Code).RequireStatus(http.StatusConflict)

	assert.Contains(t, actual.Body.String(), "already has an account")
}

func TestResendConfirmation_MailsTheSameCode(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	confirmURL := b.startRegistration()
	expected := b.receiveMail().Code

	b.post(confirmURL, resendForm).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, b.receiveMail().Code)
}

func TestResendConfirmation_StopsAtThreeMails(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	confirmURL := b.startRegistration()
	b.post(confirmURL, resendForm)
	b.post(confirmURL, resendForm)

	b.post(confirmURL, resendForm).RequireStatus(http.StatusTooManyRequests)

	assert.Len(t, b.DeliverMail(), 3)
}
