package homework_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/bank/banktest"
	"ashore/internal/course/coursetest"
)

const dueIn = 48 * time.Hour

// fixture is homework of a single choice (B), a fill-in (2, 3) and a written question of 10 points.
type fixture struct {
	coursetest.Fixture
	t       *testing.T
	server  *apitest.Server
	student *apitest.Client

	sessionID, singleID, fillID, writtenID uuid.UUID
	path, staffPath                        string
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	server := apitest.NewServer(t)
	f := fixture{Fixture: coursetest.CreateCourse(t, server), t: t, server: server}
	f.student, f.sessionID = f.AddOwner(), f.AddSession(server.Clock.Now()).ID
	f.singleID = banktest.PublishReserved(t, server.DB, banktest.NewSingle("Pick", "B"))
	f.fillID = banktest.PublishReserved(t, server.DB, banktest.NewFill("Name both roots", "2", "3"))
	f.writtenID = banktest.PublishReserved(t, server.DB, banktest.NewWritten("Prove it"))
	return f.withHomework(f.singleID, f.fillID, f.writtenID)
}

func (f fixture) setHomework(client *apitest.Client, questionIDs ...uuid.UUID) *apitest.Response {
	return client.Post("/staff/homework", api.HomeworkInput{
		SessionID: f.sessionID, Title: "Limits", DueAt: f.server.Clock.Now().Add(dueIn), QuestionIds: questionIDs,
	})
}

func (f fixture) withHomework(questionIDs ...uuid.UUID) fixture {
	created := apitest.Decode[api.StaffHomeworkDetail](f.setHomework(f.Teacher, questionIDs...), http.StatusCreated)
	f.path = "/homework/" + created.Homework.ID.String()
	f.staffPath = "/staff" + f.path
	return f
}

func (f fixture) getDetail() api.HomeworkDetail {
	return apitest.Decode[api.HomeworkDetail](f.student.Get(f.path), http.StatusOK)
}

func (f fixture) saveAnswer(questionID uuid.UUID, at time.Time, response ...string) {
	f.student.Put(f.path+"/answers/"+questionID.String(), api.HomeworkDraftAnswer{Response: response, At: at}).RequireStatus(http.StatusNoContent)
}

type responses map[uuid.UUID][]string

func (f fixture) sendSubmission(client *apitest.Client, given responses) *apitest.Response {
	answers := []api.HomeworkFinalAnswer{}
	for questionID, response := range given {
		answers = append(answers, api.HomeworkFinalAnswer{QuestionID: questionID, Response: response})
	}
	return client.Post(f.path+"/submission", api.HomeworkSubmissionInput{Answers: answers})
}

func (f fixture) submit(given responses) api.HomeworkDetail {
	return apitest.Decode[api.HomeworkDetail](f.sendSubmission(f.student, given), http.StatusOK)
}

func (f fixture) getSubmissionPath() string {
	return f.staffPath + "/submissions/" + f.student.User.ID.String()
}

func (f fixture) markWritten(points float64, comment string) *apitest.Response {
	return f.Teacher.Put(f.getSubmissionPath()+"/marks/"+f.writtenID.String(), api.HomeworkMark{Points: points, Comment: comment})
}

func (f fixture) moveDueDate(dueAt time.Time) {
	f.Teacher.Put(f.staffPath, api.HomeworkChange{Title: "Limits", DueAt: dueAt}).RequireStatus(http.StatusNoContent)
}

func (f fixture) listTimesWrong() (counts []int) {
	require.NoError(f.t, f.server.DB.Table("wrong_items").Pluck("times_wrong", &counts).Error)
	return counts
}

func (f fixture) uploadPhoto(content []byte) *apitest.Response {
	return f.student.UploadFile(http.MethodPost, f.path+"/answers/"+f.writtenID.String()+"/photos", "photo.jpg", content)
}

func (f fixture) addPhoto() api.HomeworkPhoto {
	return apitest.Decode[api.HomeworkDetail](f.uploadPhoto(apitest.EncodePNG(f.t)), http.StatusCreated).Answers[2].Photos[0]
}
