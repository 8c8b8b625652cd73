package homework_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/bank"
	"ashore/internal/bank/banktest"
	"ashore/internal/course/coursetest"
)

func createCourseQuestion(course coursetest.Fixture) api.CourseQuestion {
	content := bank.ToAPIContent(banktest.NewSingle("Own", "A").Normalize())
	return apitest.Decode[api.CourseQuestion](course.Teacher.Post("/staff/courses/"+course.ID.String()+"/questions", content), http.StatusCreated)
}

func TestStaffOperations_RefuseAnotherCoursesTeacher(t *testing.T) {
	f := newFixture(t)
	other := coursetest.CreateCourse(t, f.server).Teacher
	coursePath := "/staff/courses/" + f.ID.String()

	for _, response := range []*apitest.Response{
		f.setHomework(other, f.singleID),
		other.Get(coursePath + "/homework"),
		other.Get(coursePath + "/questions"),
		other.Post(coursePath+"/questions", bank.ToAPIContent(banktest.NewSingle("Own", "A").Normalize())),
		other.Get(f.staffPath),
		other.Delete(f.staffPath),
		other.Get(f.staffPath + "/submissions"),
		other.Get(f.staffPath + "/export?timeZone=UTC"),
		other.Get(f.getSubmissionPath()),
		other.Put(f.getSubmissionPath()+"/marks/"+f.writtenID.String(), api.HomeworkMark{}),
	} {
		response.RequireError(http.StatusForbidden, "course_not_taught")
	}
}

func TestCreateHomework_RefusesAnotherCoursesQuestion(t *testing.T) {
	f := newFixture(t)
	question := createCourseQuestion(coursetest.CreateCourse(t, f.server))

	f.setHomework(f.Teacher, question.ID).RequireError(http.StatusBadRequest, "homework_question_unavailable")
}

func TestCreateHomework_RefusesAFillInWithNoTypeableForm(t *testing.T) {
	f := newFixture(t)
	id := banktest.Publish(t, f.server.DB, banktest.NewFill("Solve", `$\sqrt[3]{x}$`))

	f.setHomework(f.Teacher, id).RequireError(http.StatusBadRequest, "homework_answer_not_typeable")
}

func TestCreateHomework_TakesAPassageGroupWhole(t *testing.T) {
	f := newFixture(t)
	first, second := banktest.NewSingle("First", "A"), banktest.NewSingle("Second", "A")
	first.Passage, first.PassageIndex, second.Passage, second.PassageIndex = "Text", 1, "Text", 2
	ids := banktest.PublishAll(t, f.server.DB, second, first)

	actual := f.withHomework(ids[0]).getDetail().Questions

	require.Len(t, actual, 2)
	assert.Equal(t, []string{"First", "Second"}, []string{actual[0].Stem, actual[1].Stem})
}

func TestUpdateHomework_ClearsLateWithinTheNewDueDate(t *testing.T) {
	f := newFixture(t)
	f.server.Clock.Advance(dueIn + time.Hour)
	f.submit(nil)

	f.moveDueDate(f.server.Clock.Now().Add(time.Hour))

	assert.Equal(t, api.HomeworkStateSubmitted, f.getDetail().Homework.State)
}

func TestUpdateHomework_NeverMakesASubmissionLate(t *testing.T) {
	f := newFixture(t)
	f.submit(nil)

	f.moveDueDate(f.server.Clock.Now().Add(-time.Hour))

	assert.Equal(t, api.HomeworkStateSubmitted, f.getDetail().Homework.State)
}

func TestDeleteHomework_RefusesAfterASubmission(t *testing.T) {
	f := newFixture(t)
	f.submit(nil)

	f.Teacher.Delete(f.staffPath).RequireError(http.StatusConflict, "homework_has_submissions")
}

func TestDeleteHomework_DeletesItsDrafts(t *testing.T) {
	f := newFixture(t)
	f.saveAnswer(f.singleID, f.server.Clock.Now(), "B")

	f.Teacher.Delete(f.staffPath).RequireStatus(http.StatusNoContent)

	f.student.Get(f.path).RequireError(http.StatusNotFound, "homework_not_found")
}

func TestGetHomeworkSubmission_KeepsADraftPrivate(t *testing.T) {
	f := newFixture(t)
	f.saveAnswer(f.writtenID, f.server.Clock.Now(), "Half a proof")

	f.Teacher.Get(f.getSubmissionPath()).RequireError(http.StatusNotFound, "submission_not_found")
}

func TestMarkHomeworkAnswer_ShowsTheStudentPointsAndComment(t *testing.T) {
	f := newFixture(t)
	f.submit(responses{f.singleID: {"B"}, f.writtenID: {"A proof"}})

	f.markWritten(7.5, "Check the endpoint.").RequireStatus(http.StatusNoContent)

	actual := f.getDetail()
	assert.Equal(t, new(8.5), actual.Homework.Score)
	assert.Equal(t, "Check the endpoint.", actual.Answers[2].Comment)
}

func TestMarkHomeworkAnswer_RefusesMoreThanFullPoints(t *testing.T) {
	f := newFixture(t)
	f.submit(responses{f.writtenID: {"A proof"}})

	f.markWritten(10.5, "").RequireError(http.StatusBadRequest, "invalid_request")
}

func TestMarkHomeworkAnswer_ReplacesTheNotebookEntry(t *testing.T) {
	f := newFixture(t)
	f.submit(responses{f.writtenID: {"A proof"}})

	f.markWritten(2, "")
	f.markWritten(3, "")
	assert.Equal(t, []int{1}, f.listTimesWrong())

	f.markWritten(9, "")
	assert.Empty(t, f.listTimesWrong())
}

func TestRegradeQuestion_CorrectsTheScoreOfACourseQuestion(t *testing.T) {
	f := newFixture(t)
	question := createCourseQuestion(f.Fixture)
	f = f.withHomework(question.ID)
	f.submit(responses{question.ID: {"C"}})
	question.Content.Answer = []string{"C"}
	response := f.Teacher.Put("/staff/courses/"+f.ID.String()+"/questions/"+question.ID.String(), question.Content)
	require.True(t, apitest.Decode[api.CourseQuestion](response, http.StatusOK).CanRegrade)

	f.Teacher.Post("/staff/questions/"+question.ID.String()+"/regrade", nil).RequireStatus(http.StatusOK)

	actual := f.getDetail()
	assert.Equal(t, new(1.0), actual.Homework.Score)
	assert.Equal(t, []string{"C"}, actual.Questions[0].Answer)
}

func TestRegradeQuestion_RefusesATeacherForABankQuestion(t *testing.T) {
	f := newFixture(t)

	f.Teacher.Post("/staff/questions/"+f.singleID.String()+"/regrade", nil).RequireError(http.StatusNotFound, "question_not_found")
}

func TestGetStaffHomework_CountsSubmissionsAndMisses(t *testing.T) {
	f := newFixture(t)
	f.AddOwner()
	f.submit(responses{f.singleID: {"A"}})
	f.sendSubmission(f.AddOwner(), responses{f.singleID: {"B"}, f.writtenID: {"A proof"}})

	actual := apitest.Decode[api.StaffHomeworkDetail](f.Teacher.Get(f.staffPath), http.StatusOK)

	assert.Equal(t, []int{3, 2, 1}, []int{actual.Homework.StudentCount, actual.Homework.SubmittedCount, actual.Homework.UnmarkedCount})
	assert.Equal(t, []int{2, 1}, []int{actual.Questions[0].GradedCount, actual.Questions[0].MissedCount})
}

func TestListHomeworkSubmissions_FiltersByState(t *testing.T) {
	f := newFixture(t)
	absent := f.AddOwner()
	f.submit(nil)

	actual := apitest.Decode[api.HomeworkStudentPage](f.Teacher.Get(f.staffPath+"/submissions?state=not_started"), http.StatusOK)

	require.Equal(t, 1, actual.TotalCount)
	assert.Equal(t, absent.User.ID, actual.Items[0].UserID)
}

func TestExportHomeworkScores_KeepsANameAsText(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.server.DB.Exec("UPDATE users SET display_name = '=1+1' WHERE id = ?", f.student.User.ID).Error)
	f.submit(responses{f.singleID: {"B"}})

	workbook, err := excelize.OpenReader(f.Teacher.Get(f.staffPath + "/export?timeZone=Asia/Shanghai").RequireStatus(http.StatusOK).Body)

	require.NoError(t, err)
	rows, err := workbook.GetRows("Sheet1")
	require.NoError(t, err)
	formula, err := workbook.GetCellFormula("Sheet1", "A2")
	require.NoError(t, err)
	assert.Empty(t, formula)
	assert.Equal(t, "=1+1", rows[1][0])
	assert.Equal(t, []string{"1", "0", "1", "0", "0"}, rows[1][4:])
}
