package pages_test

import (
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ashore/internal/apitest"
)

func (b *browser) failSignIns(count int) {
	b.t.Helper()
	for range count {
		b.submitSignIn(email, "wrong").RequireStatus(http.StatusUnauthorized)
	}
}

func TestSignIn_GuessesFromOneAddressDoNotBlockAnother(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	b.createStudent(password)
	b.failSignIns(10)
	for range 50 {
		b.submitSignIn(email, "wrong").RequireStatus(http.StatusTooManyRequests)
	}

	b.clientIP = "192.0.2.2"

	b.submitSignIn(email, password).RequireStatus(http.StatusSeeOther)
}

func TestSignIn_EndsThrottlingAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	b.createStudent(password)
	b.failSignIns(10)

	b.Clock.Advance(15 * time.Minute)

	b.submitSignIn(email, password).RequireStatus(http.StatusSeeOther)
}

func TestSignIn_ClearsFailuresOnSuccess(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	b.createStudent(password)
	b.failSignIns(9)

	b.submitSignIn(email, password).RequireStatus(http.StatusSeeOther)

	b.failSignIns(9)
}

func TestSignIn_ChecksOnlyTenOfManyParallelGuesses(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	statuses := make([]int, 30)
	var guesses sync.WaitGroup

	for index := range statuses {
		guesses.Go(func() { statuses[index] = b.submitSignIn(email, "wrong").Code })
	}
	guesses.Wait()

	actual := map[int]int{}
	for _, status := range statuses {
		actual[status]++
	}
	assert.Equal(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 20}, actual)
}

func TestSignIn_ThrottlesAnIPv6NetworkAfterFiveHundredFailures(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	b.createStudent(password)
	overlongPassword := strings.Repeat("x", 73) // It is refused without the cost of bcrypt.

	for index := range 500 {
		b.clientIP = fmt.Sprintf("[2001:db8::%x]", index)
		b.submitSignIn(fmt.Sprintf("student%d@example.com", index), overlongPassword).RequireStatus(http.StatusUnauthorized)
	}

	b.submitSignIn(email, password).RequireStatus(http.StatusTooManyRequests)
}

// blockEmail exhausts the email's limit from five other addresses.
func (b *browser) blockEmail() {
	b.t.Helper()
	other := *b
	for index := range 5 {
		other.clientIP = fmt.Sprintf("198.51.100.%d", index+1)
		other.failSignIns(10)
	}
}

func TestSignIn_ThrottlesAnAccountAfterFiftyFailuresAcrossAddresses(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	b.createStudent(password)
	b.blockEmail()

	actual := b.submitSignIn(email, password).RequireStatus(http.StatusTooManyRequests)

	assert.Contains(t, actual.Body.String(), "reset your password")
}

func TestSignIn_AdmitsABlockedEmailFromAnEarlierNetwork(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	b.createStudent(password)
	b.submitSignIn(email, password).RequireStatus(http.StatusSeeOther)
	b.blockEmail()

	b.submitSignIn(email, password).RequireStatus(http.StatusSeeOther)
}

func TestSignIn_AdmitsABlockedEmailFromTheNetworkOfAReset(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	b.createStudent(password)
	b.resetPassword()
	b.blockEmail()

	b.submitSignIn(email, newPassword).RequireStatus(http.StatusSeeOther)
}

func TestSignIn_AnswersAWrongPasswordForABlockedEmailAlikeOnEveryNetwork(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	b.createStudent(password)
	b.submitSignIn(email, password).RequireStatus(http.StatusSeeOther)
	b.blockEmail()

	earlierNetwork := b.submitSignIn(email, "wrong").RequireStatus(http.StatusTooManyRequests)
	b.clientIP = "192.0.2.2"
	newNetwork := b.submitSignIn(email, "wrong").RequireStatus(http.StatusTooManyRequests)

	assert.Equal(t, newNetwork.Body.String(), earlierNetwork.Body.String())
}

func TestForgotPassword_IsNotBlockedByRegistrationsOfTheEmail(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	b.createStudent(password)
	for range 3 {
		b.startRegistration()
	}
	b.DeliverMail()

	assert.Contains(t, b.requestResetLink(), "token=")
}

func TestRegister_RevealsAtMostFiftyTakenEmailsWithoutMail(t *testing.T) {
	t.Parallel()
	b := newBrowser(t, apitest.WithMailSender(nil))
	b.createStudent(password)
	for range 50 {
		b.post(registerURL, buildRegistrationForm()).RequireStatus(http.StatusBadRequest)
	}

	b.post(registerURL, buildRegistrationForm()).RequireStatus(http.StatusTooManyRequests)
}

func TestRegister_AdmitsALectureHallBehindOneAddress(t *testing.T) {
	t.Parallel()
	b := newBrowser(t, apitest.WithMailSender(nil))

	for index := range 350 {
		form := buildRegistrationForm()
		form.Set("email", fmt.Sprintf("student%d@example.com", index))
		b.post(registerURL, form).RequireStatus(http.StatusSeeOther)
	}
}
