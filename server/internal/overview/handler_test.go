package overview_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/bank/banktest"
)

const day = 24 * time.Hour

// fixture is a server with one question. Its clock stands at 10:00 on 1 June in Beijing.
type fixture struct {
	*apitest.Server
	questionID uuid.UUID
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	server := apitest.NewServer(t)
	return fixture{Server: server, questionID: banktest.Publish(t, server.DB, banktest.NewSingle("A stem", "A"))}
}

func (f fixture) newAttempt(age time.Duration) api.AttemptInput {
	return api.AttemptInput{
		ID: uuid.New(), QuestionID: f.questionID, QuestionVersion: 1,
		Context: api.AttemptContextPractice, Response: []string{"A"}, At: apitest.StartTime.Add(-age),
	}
}

func (f fixture) getThreeDays() api.StudentActivity {
	return apitest.Decode[api.StudentActivity](f.CreateUser(auth.RoleTeacher).Get("/staff/activity?dayCount=3"), http.StatusOK)
}

func submitAttempts(client *apitest.Client, attempts ...api.AttemptInput) {
	client.Post("/attempts", api.SubmitAttemptsJSONBody{Attempts: attempts}).RequireStatus(http.StatusOK)
}

func TestGetStudentActivity_ListsEveryDayInBeijingTime(t *testing.T) {
	f := newFixture(t)
	midnightAge := 10 * time.Hour
	submitAttempts(f.CreateUser(auth.RoleStudent), f.newAttempt(0), f.newAttempt(midnightAge), f.newAttempt(midnightAge+time.Second))

	actual := map[string]int{}
	for _, counts := range f.getThreeDays().Days {
		actual[counts.Date.String()] = counts.AttemptCount
	}

	assert.Equal(t, map[string]int{"2026-05-30": 0, "2026-05-31": 1, "2026-06-01": 2}, actual)
}

func TestGetStudentActivity_CountsAStudentOnceInAPeriod(t *testing.T) {
	f := newFixture(t)
	submitAttempts(f.CreateUser(auth.RoleStudent), f.newAttempt(0), f.newAttempt(day))
	f.CreateUser(auth.RoleStudent)

	expected := api.ActivityTotals{ActiveStudentCount: 1, NewStudentCount: 2, AttemptCount: 2}
	assert.Equal(t, expected, f.getThreeDays().Current)
}

func TestGetStudentActivity_CountsThePreviousPeriodSeparately(t *testing.T) {
	f := newFixture(t)
	submitAttempts(f.CreateUser(auth.RoleStudent), f.newAttempt(2*day), f.newAttempt(3*day), f.newAttempt(5*day), f.newAttempt(6*day))

	assert.Equal(t, api.ActivityTotals{ActiveStudentCount: 1, AttemptCount: 2}, f.getThreeDays().Previous)
}

func TestGetStudentActivity_CountsAResentAttemptOnce(t *testing.T) {
	f := newFixture(t)
	student, attempt := f.CreateUser(auth.RoleStudent), f.newAttempt(0)
	submitAttempts(student, attempt)

	submitAttempts(student, attempt, f.newAttempt(0))

	assert.Equal(t, 2, f.getThreeDays().Current.AttemptCount)
}

func TestGetStudentActivity_IgnoresStaff(t *testing.T) {
	f := newFixture(t)
	submitAttempts(f.CreateUser(auth.RoleEditor), f.newAttempt(0))

	assert.Zero(t, f.getThreeDays().Current)
}

func TestGetStudentActivity_CountsAStudentOnceAfterALateUpload(t *testing.T) {
	f := newFixture(t)
	student := f.CreateUser(auth.RoleStudent)
	submitAttempts(student, f.newAttempt(0), f.newAttempt(4*day))

	submitAttempts(student, f.newAttempt(2*day), f.newAttempt(5*day))

	actual := f.getThreeDays()
	assert.Equal(t, []int{1, 1}, []int{actual.Current.ActiveStudentCount, actual.Previous.ActiveStudentCount})
}
