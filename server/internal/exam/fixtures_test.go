package exam_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/bank"
	"ashore/internal/bank/banktest"
	"ashore/internal/exam"
	"ashore/internal/sliceutil"
)

const (
	durationMin = 60
	closingJob  = exam.ClosingJob
)

type fixture struct {
	*apitest.Server
	t       *testing.T
	student *apitest.Client
	editor  *apitest.Client
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	server := apitest.NewServer(t)
	return fixture{Server: server, t: t, student: server.CreateUser(auth.RoleStudent), editor: server.CreateUser(auth.RoleEditor)}
}

// buildSingles returns single-choice questions whose answer is A.
func buildSingles(count int) []bank.Content {
	contents := make([]bank.Content, count)
	for index := range contents {
		contents[index] = banktest.NewSingle(fmt.Sprintf("Stem %d", index), "A")
	}
	return contents
}

// buildSection publishes contents and returns a section that holds them.
func (f fixture) buildSection(points float64, contents ...bank.Content) api.MockSectionInput {
	ids := banktest.PublishAll(f.t, f.DB, contents...)
	return api.MockSectionInput{
		Name: "A section", Type: api.QuestionType(contents[0].Type), Points: points,
		Questions: sliceutil.Map(ids, func(id uuid.UUID) api.MockQuestionInput { return api.MockQuestionInput{ID: id} }),
	}
}

func buildPaper(fullMarks float64, sections ...api.MockSectionInput) api.MockPaperInput {
	return api.MockPaperInput{Title: "Mock 1", Subject: banktest.SubjectCode, DurationMin: durationMin, FullMarks: fullMarks, Sections: sections}
}

func (f fixture) createPaper(fullMarks float64, sections ...api.MockSectionInput) api.StaffMockPaper {
	return apitest.Decode[api.StaffMockPaper](f.editor.Post("/staff/mock-papers", buildPaper(fullMarks, sections...)), http.StatusCreated)
}

func (f fixture) publishPaper(fullMarks float64, sections ...api.MockSectionInput) api.StaffMockPaper {
	paper := f.createPaper(fullMarks, sections...)
	f.editor.Put(getStaffPath(paper)+"/publication", nil).RequireStatus(http.StatusNoContent)
	return paper
}

// publishSingles publishes a paper of single-choice questions worth 5 marks each.
func (f fixture) publishSingles(count int) api.StaffMockPaper {
	return f.publishPaper(float64(count*5), f.buildSection(5, buildSingles(count)...))
}

func getStaffPath(paper api.StaffMockPaper) string {
	return "/staff/mock-papers/" + paper.ID.String()
}

func getTimeAtMinute(minute int) time.Time {
	return apitest.StartTime.Add(time.Duration(minute) * time.Minute)
}

func (f fixture) setMinute(minute int) {
	f.Clock.Set(getTimeAtMinute(minute))
}

// sitting is one client's view of a started result.
type sitting struct {
	api.MockResult
	client *apitest.Client
}

func startExam(client *apitest.Client, paper api.StaffMockPaper) sitting {
	response := client.Post("/mock-papers/"+paper.ID.String()+"/results", nil)
	return sitting{MockResult: apitest.Decode[api.MockResult](response, http.StatusOK), client: client}
}

func (s sitting) getPath() string {
	return "/mock-results/" + s.ID.String()
}

func (s sitting) buildAnswer(questionIndex, minute int, response ...string) api.MockAnswer {
	return api.MockAnswer{QuestionID: s.Questions[questionIndex].ID, Response: append([]string{}, response...), AnsweredAt: getTimeAtMinute(minute)}
}

func (s sitting) saveAnswers(answers ...api.MockAnswer) {
	s.client.Post(s.getPath()+"/answers", api.MockAnswerBatch{Answers: answers}).RequireStatus(http.StatusNoContent)
}

func (s sitting) submitExam(minute int, answers ...api.MockAnswer) api.MockResult {
	submission := api.MockSubmission{Answers: append([]api.MockAnswer{}, answers...), SubmittedAt: getTimeAtMinute(minute)}
	s.client.Put(s.getPath()+"/submission", submission).RequireStatus(http.StatusNoContent)
	return s.getResult()
}

func (s sitting) postSelfMark(questionIndex int, points float64) *apitest.Response {
	mark := api.MockSelfMark{QuestionID: s.Questions[questionIndex].ID, Points: points, MarkedAt: apitest.StartTime}
	return s.client.Post(s.getPath()+"/self-marks", mark)
}

func (s sitting) getResult() api.MockResult {
	return apitest.Decode[api.MockResult](s.client.Get(s.getPath()), http.StatusOK)
}

func listResults(client *apitest.Client) []api.MockResultSummary {
	return apitest.Decode[api.MockResultList](client.Get("/mock-results"), http.StatusOK).Items
}

func listWrongItems(client *apitest.Client) []api.WrongItem {
	return apitest.Decode[api.WrongItemList](client.Get("/wrong-items"), http.StatusOK).Items
}

func countAttempts(client *apitest.Client) int {
	return apitest.Decode[api.Progress](client.Get("/me/progress"), http.StatusOK).AttemptCount
}

func runConcurrently(count int, run func()) {
	var group sync.WaitGroup
	for range count {
		group.Go(run)
	}
	group.Wait()
}
