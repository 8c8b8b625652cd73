package practice_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/bank/banktest"
)

// fixture is a server with one student and one single-choice question whose answer is A.
type fixture struct {
	*apitest.Server
	student    *apitest.Client
	questionID uuid.UUID
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	server := apitest.NewServer(t)
	return fixture{
		Server:     server,
		student:    server.CreateUser(auth.RoleStudent),
		questionID: banktest.Publish(t, server.DB, banktest.NewSingle("A stem", "A")),
	}
}

// getTimeAtMinute returns a time in the hour before the server's clock.
func getTimeAtMinute(minute int) time.Time {
	return apitest.StartTime.Add(time.Duration(minute-60) * time.Minute)
}

func newAttempt(questionID uuid.UUID, response string, minute int) api.AttemptInput {
	return api.AttemptInput{
		ID: uuid.New(), QuestionID: questionID, QuestionVersion: 1,
		Context: api.AttemptContextPractice, Response: []string{response}, At: getTimeAtMinute(minute),
	}
}

func newRedo(questionID uuid.UUID, response string, minute int) api.AttemptInput {
	attempt := newAttempt(questionID, response, minute)
	attempt.IsRedo = true
	return attempt
}

func submitAttempts(client *apitest.Client, attempts ...api.AttemptInput) []api.AttemptResult {
	response := client.Post("/attempts", api.SubmitAttemptsJSONBody{Attempts: attempts})
	return apitest.Decode[api.AttemptResultList](response, http.StatusOK).Results
}

func listWrongItems(client *apitest.Client) []api.WrongItem {
	return apitest.Decode[api.WrongItemList](client.Get("/wrong-items"), http.StatusOK).Items
}

func deleteWrongItem(client *apitest.Client, questionID uuid.UUID, at time.Time) *apitest.Response {
	return client.Delete("/wrong-items/" + questionID.String() + "?at=" + url.QueryEscape(at.Format(time.RFC3339)))
}

func getProgress(client *apitest.Client, query string) api.Progress {
	return apitest.Decode[api.Progress](client.Get("/me/progress"+query), http.StatusOK)
}
