package importer_test

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"ashore/internal/apitest"
	"ashore/internal/bank"
	"ashore/internal/bank/banktest"
	"ashore/internal/bank/importer"
	"ashore/internal/bank/importer/problem"
	"ashore/internal/bank/importer/table"
	"ashore/internal/course/coursetest"
)

func newRequest(t *testing.T, lines ...string) importer.Request {
	t.Helper()
	path := filepath.Join(t.TempDir(), "questions")
	require.NoError(t, os.WriteFile(path, []byte(strings.Join(lines, "\n")), 0o600))
	return importer.Request{Path: path, Encoding: table.UTF8, SubjectCode: banktest.SubjectCode, At: apitest.StartTime}
}

func runImport(t *testing.T, server *apitest.Server, request importer.Request) *importer.Report {
	t.Helper()
	report, err := importer.Import(t.Context(), server.DB, server.Media, request)
	require.NoError(t, err)
	return report
}

func importLines(t *testing.T, server *apitest.Server, lines ...string) *importer.Report {
	t.Helper()
	return runImport(t, server, newRequest(t, lines...))
}

func getStatuses(report *importer.Report) []importer.Status {
	var statuses []importer.Status
	for _, row := range report.Rows {
		statuses = append(statuses, row.Status)
	}
	return statuses
}

// listQuestions returns the latest version of every question, oldest first.
func listQuestions(t *testing.T, server *apitest.Server) []bank.PublishedQuestion {
	t.Helper()
	var questions []bank.PublishedQuestion
	require.NoError(t, bank.QueryLatestVersions(server.DB).Order("number").Find(&questions).Error)
	return questions
}

func TestImport_PublishesValidRowsBesideARejectedOne(t *testing.T) {
	server := apitest.NewServer(t)

	report := importLines(t, server, "stem,A,B,answer", "Q1,x,y,A", "Q2,x,y,C", "Q3,x,y,B")

	assert.Equal(t, []importer.Status{"created", "rejected", "created"}, getStatuses(report))
	assert.Len(t, listQuestions(t, server), 2)
}

func TestImport_RejectsARowThatBreaksTheBanksLimits(t *testing.T) {
	report := importLines(t, apitest.NewServer(t), "题干,答案,年份", "Q ____,1,1900")

	assert.Equal(t, problem.ContentInvalid, report.Rows[0].Error.Code)
	assert.Equal(t, "年份", report.Rows[0].Error.Column)
}

func TestImport_DryRunWritesNothing(t *testing.T) {
	server := apitest.NewServer(t)
	request := newRequest(t, "stem,answer", "Q ____,1")
	request.IsDryRun = true

	assert.Equal(t, []importer.Status{"created"}, getStatuses(runImport(t, server, request)))
	assert.Empty(t, listQuestions(t, server))
}

func TestImport_FindsAChapterByPathOrName(t *testing.T) {
	server := apitest.NewServer(t)

	importLines(t, server, "chapter,stem,answer", "线性代数/矩阵,Q1,1", "Linear algebra > Matrices,Q2,1", "第二章 矩阵,Q3,1")

	questions := listQuestions(t, server)
	require.Len(t, questions, 3)
	for _, question := range questions {
		assert.Equal(t, banktest.FindChapter(t, server.DB, "Matrices").ID, question.Content.ChapterID)
	}
}

func TestImport_FilesAnUnknownChapterUnderUnsortedWithAWarning(t *testing.T) {
	server := apitest.NewServer(t)

	report := importLines(t, server, "chapter,stem,answer", "高等数学/矩阵,Q,1")

	assert.Equal(t, problem.ChapterUnknown, report.Rows[0].Warnings[0].Code)
	assert.Equal(t, banktest.FindChapter(t, server.DB, "Unsorted").ID, listQuestions(t, server)[0].Content.ChapterID)
}

func TestImport_ChangesNothingTheSecondTime(t *testing.T) {
	server := apitest.NewServer(t)
	lines := []string{"passage,stem,A,B,answer", "Text,,x,y,A", "Text,,x,y,B", ",Q ____,,,1或2"}
	importLines(t, server, lines...)
	expected := listQuestions(t, server)

	report := importLines(t, server, lines...)

	assert.Equal(t, 3, report.CountRows(importer.StatusUnchanged))
	assert.Equal(t, expected, listQuestions(t, server))
}

func TestImport_ConcurrentImportsCreateOneQuestion(t *testing.T) {
	server := apitest.NewServer(t)
	request := newRequest(t, "stem,answer", "Q ____,1")
	var imports errgroup.Group

	for range 3 {
		imports.Go(func() error {
			_, err := importer.Import(t.Context(), server.DB, server.Media, request)
			return err
		})
	}

	require.NoError(t, imports.Wait())
	assert.Len(t, listQuestions(t, server), 1)
}

func TestImport_MakesANewVersionOfAChangedRow(t *testing.T) {
	server := apitest.NewServer(t)
	importLines(t, server, "stem,A,B,answer", "Q,x,y,A")

	importLines(t, server, "stem,A,B,answer", "Q,x,y,B")

	questions := listQuestions(t, server)
	require.Len(t, questions, 1)
	assert.Equal(t, 2, questions[0].Version)
	assert.Equal(t, []string{"B"}, questions[0].Content.Answer)
}

func TestImport_MatchesOnIDWhenTheStemChanges(t *testing.T) {
	server := apitest.NewServer(t)
	id := banktest.Publish(t, server.DB, banktest.NewFill("Old ____", "1"))

	importLines(t, server, "questionId,stem,answer", id.String()+",New ____,1")

	questions := listQuestions(t, server)
	require.Len(t, questions, 1)
	assert.Equal(t, "New ____", questions[0].Content.Stem)
}

func TestImport_RejectsTheIDOfAnotherSubject(t *testing.T) {
	server := apitest.NewServer(t)
	id := banktest.Publish(t, server.DB, banktest.NewFill("Q ____", "1"))
	request := newRequest(t, "questionId,stem,answer", id.String()+",Q ____,2")
	request.SubjectCode = "english"

	assert.Equal(t, problem.IDElsewhere, runImport(t, server, request).Rows[0].Error.Code)
}

func TestImport_KeepsFieldsThatTheFileHasNoColumnFor(t *testing.T) {
	server := apitest.NewServer(t)
	content := banktest.NewFill("Q ____", "1")
	content.Points, content.ExamYear, content.AcceptedAnswers = 5, 2020, [][]string{{"one"}}
	banktest.Publish(t, server.DB, content)

	assert.Equal(t, []importer.Status{"unchanged"}, getStatuses(importLines(t, server, "stem,answer", "Q ____,1")))
}

func TestImport_DropsTheAcceptedFormsOfACorrectedKey(t *testing.T) {
	server := apitest.NewServer(t)
	importLines(t, server, "stem,answer", "Q ____,1 | one")

	importLines(t, server, "stem,answer", "Q ____,2")

	assert.Equal(t, [][]string{{}}, listQuestions(t, server)[0].Content.AcceptedAnswers)
}

func TestImport_RevivesNoRetiredQuestion(t *testing.T) {
	server := apitest.NewServer(t)
	id := banktest.Publish(t, server.DB, banktest.NewFill("Q ____", "1"))
	require.NoError(t, server.DB.Model(&bank.Question{ID: id}).Update("state", bank.StateRetired).Error)

	importLines(t, server, "stem,answer", "Q ____,2")

	questions := listQuestions(t, server)
	require.Len(t, questions, 1)
	assert.Equal(t, bank.StateRetired, questions[0].State)
}

func TestImport_TakesARepeatedRowOnceAndRejectsAConflictingOne(t *testing.T) {
	report := importLines(t, apitest.NewServer(t), "stem,answer", "Q ____,1", "Q ____,1", "Q ____,2")

	assert.Equal(t, []importer.Status{"created", "unchanged", "rejected"}, getStatuses(report))
	assert.Equal(t, problem.RowConflict, report.Rows[2].Error.Code)
}

func TestImport_PutsACorrectedRowBackAtItsPassageIndex(t *testing.T) {
	server := apitest.NewServer(t)
	importLines(t, server, "passage,stem,A,B,answer", "Text,Q1,x,y,A", "Text,Q2,x,y,?", "Text,Q3,x,y,A")

	importLines(t, server, "passage,stem,A,B,answer", "Text,Q2,x,y,B")

	actual := map[string]int{}
	for _, question := range listQuestions(t, server) {
		actual[question.Content.Stem] = question.Content.PassageIndex
	}
	assert.Equal(t, map[string]int{"Q1": 1, "Q2": 2, "Q3": 3}, actual)
}

func TestImport_KeepsACoursesQuestionsApartFromThePracticeBank(t *testing.T) {
	server := apitest.NewServer(t)
	request := newRequest(t, "stem,answer", "Q ____,1")
	runImport(t, server, request)
	request.CourseID = new(coursetest.CreateCourse(t, server).ID)

	runImport(t, server, request)
	runImport(t, server, request)

	questions := listQuestions(t, server)
	require.Len(t, questions, 2)
	assert.False(t, questions[1].InPracticeBank)
}

func TestImport_SkipsTheRowsOfAnotherSubject(t *testing.T) {
	report := importLines(t, apitest.NewServer(t), "subject,stem,answer", "maths,Q1 ____,1", "english,Q2 ____,a word")

	assert.Len(t, report.Rows, 1)
	assert.Equal(t, problem.SubjectSkipped, report.FileWarnings[0].Code)
}
