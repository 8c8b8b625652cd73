package exam_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/auth"
	"ashore/internal/bank"
	"ashore/internal/bank/banktest"
)

func TestStartMockExam_GivesSimultaneousStartsOneResult(t *testing.T) {
	f := newFixture(t)
	paper := f.publishSingles(1)

	runConcurrently(4, func() { startExam(f.student, paper) })

	assert.Len(t, listResults(f.student), 1)
}

func TestStartMockExam_ResumesWithTheOriginalDeadlineAndAnswers(t *testing.T) {
	f := newFixture(t)
	paper := f.publishSingles(1)
	exam := startExam(f.student, paper)
	exam.saveAnswers(exam.buildAnswer(0, 0, "C"))
	f.setMinute(30)

	actual := startExam(f.student, paper)

	assert.Equal(t, getTimeAtMinute(durationMin), actual.DeadlineAt)
	assert.Equal(t, []string{"C"}, actual.Answers[0].Response)
}

func TestStartMockExam_RefusesAnUnpublishedPaper(t *testing.T) {
	f := newFixture(t)
	paper := f.createPaper(5, f.buildSection(5, buildSingles(1)...))

	f.student.Post("/mock-papers/"+paper.ID.String()+"/results", nil).RequireError(http.StatusNotFound, "mock_paper_not_found")
}

func TestStartMockExam_RefusesAPaperThatAQuestionEditMadeInvalid(t *testing.T) {
	f := newFixture(t)
	paper := f.publishSingles(1)

	banktest.PublishVersion(t, f.DB, paper.Questions[0].ID, banktest.NewWritten("Prove it."))

	f.student.Post("/mock-papers/"+paper.ID.String()+"/results", nil).RequireError(http.StatusConflict, "mock_paper_unavailable")
}

func TestStartMockExam_ResumesAnOpenResultOfAnInvalidPaper(t *testing.T) {
	f := newFixture(t)
	paper := f.publishSingles(1)
	expected := startExam(f.student, paper)

	banktest.PublishVersion(t, f.DB, paper.Questions[0].ID, banktest.NewWritten("Prove it."))

	assert.Equal(t, expected.ID, startExam(f.student, paper).ID)
}

func TestStartMockExam_PinsVersionsAndPoints(t *testing.T) {
	f := newFixture(t)
	paper := f.publishSingles(1)
	exam := startExam(f.student, paper)
	banktest.PublishVersion(t, f.DB, exam.Questions[0].ID, banktest.NewSingle("Another stem", "D"))
	paper.Content.FullMarks, paper.Content.Sections[0].Points = 9, 9
	f.editor.Put(getStaffPath(paper), api.MockPaperUpdate{Revision: paper.Revision, Content: paper.Content}).RequireStatus(http.StatusOK)

	actual := exam.submitExam(0, exam.buildAnswer(0, 0, "A"))

	assert.Exactly(t, 5.0, actual.Score)
	assert.Equal(t, exam.Questions, actual.Questions)
}

func TestStartMockExam_UsesAQuestionEditedAfterAnotherStart(t *testing.T) {
	f := newFixture(t)
	paper := f.publishSingles(1)
	startExam(f.CreateUser(auth.RoleStudent), paper)

	banktest.PublishVersion(t, f.DB, paper.Questions[0].ID, banktest.NewSingle("Another stem", "D"))

	assert.Equal(t, "Another stem", startExam(f.student, paper).Questions[0].Stem)
}

func TestStartMockExam_UsesAPaperEditedAfterAnotherStart(t *testing.T) {
	f := newFixture(t)
	paper := f.publishSingles(1)
	paper.Content.Sections[0] = f.buildSection(5, banktest.NewSingle("Another stem", "D"))
	startExam(f.CreateUser(auth.RoleStudent), paper)

	f.editor.Put(getStaffPath(paper), api.MockPaperUpdate{Revision: paper.Revision, Content: paper.Content}).RequireStatus(http.StatusOK)

	assert.Equal(t, "Another stem", startExam(f.student, paper).Questions[0].Stem)
}

func TestStartMockExam_RefusesAQuestionRetiredAfterAnotherStart(t *testing.T) {
	f := newFixture(t)
	paper := f.publishSingles(1)
	startExam(f.CreateUser(auth.RoleStudent), paper)

	require.NoError(t, bank.SetState(f.DB, banktest.SubjectCode, []uuid.UUID{paper.Questions[0].ID}, bank.StateRetired, f.Now()))

	f.student.Post("/mock-papers/"+paper.ID.String()+"/results", nil).RequireError(http.StatusConflict, "mock_paper_unavailable")
}

func TestMockResult_IsHiddenFromOtherStudents(t *testing.T) {
	f := newFixture(t)
	path := startExam(f.student, f.publishSingles(1)).getPath()
	other := f.CreateUser(auth.RoleStudent)

	other.Get(path).RequireError(http.StatusNotFound, "mock_result_not_found")
	other.Post(path+"/answers", api.MockAnswerBatch{Answers: []api.MockAnswer{}}).RequireError(http.StatusNotFound, "mock_result_not_found")
}

func TestSaveMockAnswers_ScoresOnlyTheLatestAnswerInAnyOrder(t *testing.T) {
	f := newFixture(t)
	exam := startExam(f.student, f.publishSingles(1))
	f.setMinute(10)
	exam.saveAnswers(exam.buildAnswer(0, 3, "A"))
	exam.saveAnswers(exam.buildAnswer(0, 2, "B"))

	assert.Exactly(t, 5.0, exam.submitExam(10).Score)
	assert.Empty(t, listWrongItems(f.student))
}

func TestSaveMockAnswers_KeepsEachOfSimultaneousBatches(t *testing.T) {
	const questionCount = 12
	f := newFixture(t)
	exam := startExam(f.student, f.publishSingles(questionCount))
	var devices sync.WaitGroup

	for index := range questionCount {
		devices.Go(func() { exam.saveAnswers(exam.buildAnswer(index, 0, "A")) })
	}
	devices.Wait()

	assert.Len(t, exam.getResult().Answers, questionCount)
}

func TestSaveMockAnswers_AcceptsAnEmptyBatch(t *testing.T) {
	f := newFixture(t)
	path := startExam(f.student, f.publishSingles(1)).getPath()

	f.student.Post(path+"/answers", api.MockAnswerBatch{Answers: []api.MockAnswer{}}).RequireStatus(http.StatusNoContent)
}

func TestSubmitMockExam_CountsAnswersUpToTheDeadline(t *testing.T) {
	f := newFixture(t)
	exam := startExam(f.student, f.publishSingles(2))
	f.setMinute(durationMin + 1)

	actual := exam.submitExam(durationMin+1, exam.buildAnswer(0, durationMin, "A"), exam.buildAnswer(1, durationMin+1, "A"))

	assert.Exactly(t, 5.0, actual.Score)
	assert.Equal(t, exam.DeadlineAt, *actual.SubmittedAt)
}

func TestCloseOverdueResults_ScoresSavedAnswersAfterTwoMinutes(t *testing.T) {
	f := newFixture(t)
	exam := startExam(f.student, f.publishSingles(3))
	exam.saveAnswers(exam.buildAnswer(0, 0, "A"), exam.buildAnswer(1, 0, "B"))
	f.setMinute(durationMin + 1)
	f.RunJob(closingJob)
	require.Equal(t, api.MockResultStateOpen, exam.getResult().State)

	f.setMinute(durationMin + 2)
	f.RunJob(closingJob)

	actual := exam.getResult()
	assert.Equal(t, api.MockResultStateClosed, actual.State)
	assert.Exactly(t, 5.0, actual.Score)
	assert.Len(t, listWrongItems(f.student), 1)
}

func TestCloseOverdueResults_ClosesAResultOnceFromConcurrentReplicas(t *testing.T) {
	f := newFixture(t)
	exam := startExam(f.student, f.publishSingles(1))
	exam.saveAnswers(exam.buildAnswer(0, 0, "B"))
	f.setMinute(durationMin + 2)

	runConcurrently(4, func() { f.RunJob(closingJob) })

	assert.Equal(t, 1, countAttempts(f.student))
	assert.Equal(t, 1, listWrongItems(f.student)[0].TimesWrong)
}

func TestSubmitMockExam_MergesAnOfflineSubmissionIntoAClosedResult(t *testing.T) {
	f := newFixture(t)
	paper := f.publishSingles(3)
	phone, tablet := startExam(f.student, paper), startExam(f.SignIn(f.student.User), paper)
	f.setMinute(10)
	phone.saveAnswers(phone.buildAnswer(0, 1, "B"))
	tablet.saveAnswers(tablet.buildAnswer(1, 5, "A"))
	f.setMinute(durationMin + 30)
	f.RunJob(closingJob)

	actual := phone.submitExam(20, phone.buildAnswer(0, 15, "A"), phone.buildAnswer(2, 16, "A"))

	assert.Len(t, listResults(f.student), 1)
	assert.Exactly(t, 15.0, actual.Score)
	assert.Equal(t, getTimeAtMinute(20), *actual.SubmittedAt)
	assert.Empty(t, listWrongItems(f.student))
}

func TestSubmitMockExam_WithdrawsTheAttemptOfAnAnswerClearedOffline(t *testing.T) {
	f := newFixture(t)
	exam := startExam(f.student, f.publishSingles(1))
	exam.saveAnswers(exam.buildAnswer(0, 0, "B"))
	f.setMinute(durationMin + 30)
	f.RunJob(closingJob)

	exam.submitExam(20, exam.buildAnswer(0, 15))

	assert.Empty(t, listWrongItems(f.student))
	assert.Zero(t, countAttempts(f.student))
}
