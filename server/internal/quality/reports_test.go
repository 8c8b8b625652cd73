package quality_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/bank/banktest"
)

func (f fixture) createReport(id uuid.UUID) *apitest.Response {
	return f.student.Post("/question-reports", api.CreateQuestionReportJSONBody{
		ID: id, QuestionID: f.questionID, QuestionVersion: 1, Reason: api.ReportReasonAnswer, Comment: "应该选 <B>",
	})
}

func (f fixture) listReports(query string) []api.QuestionReport {
	return apitest.Decode[api.QuestionReportPage](f.editor.Get("/staff/question-reports"+query), http.StatusOK).Items
}

func (f fixture) setResolved(id uuid.UUID, isResolved bool) *apitest.Response {
	return f.editor.Put("/staff/question-reports/"+id.String()+"/resolved", apitest.JSON{"isResolved": isResolved})
}

func TestCreateQuestionReport_ReachesTheQueueOnce(t *testing.T) {
	f := newFixture(t)
	id := uuid.New()

	f.createReport(id).RequireStatus(http.StatusNoContent)
	f.createReport(id).RequireStatus(http.StatusNoContent)

	actual := f.listReports("")
	require.Len(t, actual, 1)
	assert.Equal(t, "应该选 <B>", actual[0].Comment)
	assert.Equal(t, f.questionID, actual[0].QuestionID)
	assert.Equal(t, f.student.User.DisplayName, actual[0].ReporterName)
}

func TestCreateQuestionReport_ReportsAnUnknownQuestion(t *testing.T) {
	f := newFixture(t)
	f.questionID = uuid.New()

	f.createReport(uuid.New()).RequireError(http.StatusNotFound, "question_not_found")
}

func TestCreateQuestionReport_LimitsTheOpenReportsOfAUser(t *testing.T) {
	f := newFixture(t)
	for range 50 {
		f.createReport(uuid.New()).RequireStatus(http.StatusNoContent)
	}

	f.createReport(uuid.New()).RequireError(http.StatusConflict, "too_many_reports")
}

func TestListQuestionReports_MarksAQuestionThatWasEditedSince(t *testing.T) {
	f := newFixture(t)
	f.createReport(uuid.New())
	assert.False(t, f.listReports("")[0].IsEditedSince)

	banktest.PublishVersion(t, f.DB, f.questionID, banktest.NewSingle("A stem", "B"))

	assert.True(t, f.listReports("")[0].IsEditedSince)
}

func TestListQuestionReports_RefusesAStudent(t *testing.T) {
	newFixture(t).student.Get("/staff/question-reports").RequireStatus(http.StatusForbidden)
}

func TestSetQuestionReportResolved_MovesAReportBetweenTheLists(t *testing.T) {
	f := newFixture(t)
	id := uuid.New()
	f.createReport(id)

	f.setResolved(id, true).RequireStatus(http.StatusNoContent)
	assert.Empty(t, f.listReports(""))
	assert.Len(t, f.listReports("?isResolved=true"), 1)

	f.setResolved(id, false).RequireStatus(http.StatusNoContent)
	assert.Len(t, f.listReports(""), 1)
}

func TestSetQuestionReportResolved_ReportsAnUnknownReport(t *testing.T) {
	newFixture(t).setResolved(uuid.New(), true).RequireError(http.StatusNotFound, "report_not_found")
}
