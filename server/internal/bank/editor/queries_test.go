package editor_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/bank"
	"ashore/internal/bank/banktest"
	"ashore/internal/course/coursetest"
	"ashore/internal/sliceutil"
)

func (f fixture) listQuestions(query string) api.StaffQuestionPage {
	return apitest.Decode[api.StaffQuestionPage](f.editor.Get("/staff/questions?"+query), http.StatusOK)
}

func (f fixture) listStems(query string) []string {
	return sliceutil.Map(f.listQuestions(query).Items, func(question api.StaffQuestion) string { return question.Content.Stem })
}

func TestListQuestions_AppliesEachFilter(t *testing.T) {
	f := newFixture(t)
	pastQuestion := banktest.NewFill("Past", "1")
	pastQuestion.ExamYear = 2024
	banktest.Publish(t, f.DB, pastQuestion)
	banktest.PublishReserved(t, f.DB, banktest.NewSingle("Reserved", "A"))
	f.createDraft(newContent("Draft"))
	parentID := banktest.FindChapter(t, f.DB, "Linear algebra").ID

	for query, expected := range map[string][]string{
		"subject=maths&search=":          {"Draft", "Past", "Reserved"},
		"subject=english":                {},
		"chapterId=" + parentID.String(): {"Past", "Reserved"},
		"type=fill":                      {"Past"},
		"examYear=2024":                  {"Past"},
		"syllabusYear=2001":              {},
		"state=draft":                    {"Draft"},
		"hasDraft=true":                  {"Draft"},
		"hasExplanation=false":           {"Draft"},
		"inPracticeBank=false":           {"Reserved"},
	} {
		assert.Equal(t, expected, f.listStems(query), query)
	}
}

func TestListQuestions_SearchesStems(t *testing.T) {
	f := newFixture(t)
	matrix := f.createPublished("求矩阵的秩")
	f.createPublished("TCP keeps 100% of packets")

	for search, expected := range map[string][]string{
		"矩阵":               {"求矩阵的秩"},
		"秩 矩阵":             {"求矩阵的秩"},
		"矩阵 极限":            {},
		"ｔｃｐ":              {"TCP keeps 100% of packets"},
		"%":                {"TCP keeps 100% of packets"},
		matrix.ID.String(): {"求矩阵的秩"},
	} {
		assert.Equal(t, expected, f.listStems("search="+url.QueryEscape(search)), search)
	}
}

func TestListQuestions_ReturnsOnePageAndTheTotal(t *testing.T) {
	f := newFixture(t)
	for _, stem := range []string{"First", "Second", "Third"} {
		f.createPublished(stem)
	}

	actual := f.listQuestions("page=2&pageSize=2")

	assert.Equal(t, 3, actual.TotalCount)
	require.Len(t, actual.Items, 1)
	assert.Equal(t, "Third", actual.Items[0].Content.Stem)
}

func TestListPassages_CountsTheQuestionsOfEachGroup(t *testing.T) {
	f := newFixture(t)
	passageID := f.getQuestion(f.createGroup("A passage.")[0]).PassageID
	f.createPublished("No passage")

	actual := apitest.Decode[api.StaffPassagePage](f.editor.Get("/staff/passages?subject=maths"), http.StatusOK)

	assert.Equal(t, api.StaffPassagePage{Items: []api.StaffPassage{{ID: *passageID, Text: "A passage.", QuestionCount: 2}}, TotalCount: 1}, actual)
}

func TestCourseQuestion_IsInNeitherTheStaffListNorTheSync(t *testing.T) {
	f := newFixture(t)
	id := banktest.PublishReserved(t, f.DB, banktest.NewSingle("Homework", "A"))
	require.NoError(t, f.DB.Model(&bank.Question{ID: id}).Update("course_id", coursetest.CreateCourse(t, f.Server).ID).Error)

	assert.Empty(t, f.listStems(""))
	assert.Empty(t, f.syncQuestions("").RemovedIds)
	f.editor.Get(buildPath(id, "")).RequireError(http.StatusNotFound, "question_not_found")
}
