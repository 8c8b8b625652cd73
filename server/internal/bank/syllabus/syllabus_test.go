package syllabus_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/bank"
	"ashore/internal/bank/banktest"
	"ashore/internal/sliceutil"
)

const mathsPath = "/staff/subjects/maths"

type fixture struct {
	*apitest.Server
	t      *testing.T
	editor *apitest.Client
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	server := apitest.NewServer(t)
	return fixture{Server: server, t: t, editor: server.CreateUser(auth.RoleEditor)}
}

func (f fixture) listSubjects() api.SubjectList {
	return apitest.Decode[api.SubjectList](f.editor.Get("/subjects"), http.StatusOK)
}

func (f fixture) getSubject(code string) api.Subject {
	subjects := f.listSubjects().Items
	return subjects[slices.IndexFunc(subjects, func(subject api.Subject) bool { return subject.Code == code })]
}

func (f fixture) listChapterNames() []string {
	return sliceutil.Map(f.getSubject("maths").Chapters, func(chapter api.Chapter) string { return chapter.Name.En })
}

func (f fixture) getChapterID(name string) uuid.UUID {
	return banktest.FindChapter(f.t, f.DB, name).ID
}

func (f fixture) buildChapterPath(name string) string {
	return mathsPath + "/chapters/" + f.getChapterID(name).String()
}

func (f fixture) newChapter(name, parentName string) api.ChapterSettings {
	return api.ChapterSettings{ParentID: new(f.getChapterID(parentName)), Name: api.LocalizedName{En: name, Zh: name}, Variants: []string{}}
}

func TestCreateSubject_ListsTheSubjectWithItsVariants(t *testing.T) {
	f := newFixture(t)
	settings := f.getSubject("english")

	expected := apitest.Decode[api.Subject](f.editor.Post("/staff/subjects",
		apitest.JSON{"code": "japanese", "syllabusYear": 2030, "settings": settings}), http.StatusCreated)

	assert.Equal(t, settings.Variants, expected.Variants)
	assert.Equal(t, expected, f.getSubject("japanese"))
}

func TestCreateSubject_RefusesACodeInUse(t *testing.T) {
	f := newFixture(t)

	f.editor.Post("/staff/subjects", apitest.JSON{"code": "maths", "syllabusYear": 2030, "settings": f.getSubject("english")}).
		RequireError(http.StatusConflict, "subject_exists")
}

func TestUpdateSubject_ReplacesNamesScoresAndVariants(t *testing.T) {
	f := newFixture(t)
	expected := f.getSubject("maths")
	expected.Name.En = "Advanced Mathematics"
	expected.TargetScores.Regular = 0
	expected.Variants = append(expected.Variants, api.SubjectVariant{Code: "maths-4", Name: api.LocalizedName{En: "Maths IV", Zh: "数学（四）"}})

	f.editor.Put(mathsPath, expected).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, f.getSubject("maths"))
}

func TestUpdateSubject_RefusesToRemoveAVariantInUse(t *testing.T) {
	f := newFixture(t)
	subject := f.getSubject("maths")
	subject.Variants = subject.Variants[1:]

	f.editor.Put(mathsPath, subject).RequireError(http.StatusConflict, "variant_in_use")
}

func TestUpdateSubject_RefusesATargetAboveFullMarks(t *testing.T) {
	f := newFixture(t)
	subject := f.getSubject("maths")
	subject.TargetScores.Top = subject.FullMarks + 1

	f.editor.Put(mathsPath, subject).RequireError(http.StatusBadRequest, "invalid_request")
}

func TestReplacePresets_ReplacesBothTracks(t *testing.T) {
	f := newFixture(t)
	expected := f.listSubjects().Presets[0]
	expected.Papers = []api.PresetPaper{{Subject: "cs-408"}}

	f.editor.Put("/staff/subjects/cs-408/presets", apitest.JSON{"items": []api.PaperPreset{expected}}).RequireStatus(http.StatusNoContent)

	actual := slices.DeleteFunc(f.listSubjects().Presets, func(preset api.PaperPreset) bool { return preset.SpecialSubject != "cs-408" })
	assert.Equal(t, []api.PaperPreset{expected}, actual)
}

func TestReplacePresets_RefusesAVariantOfAnotherSubject(t *testing.T) {
	f := newFixture(t)
	preset := f.listSubjects().Presets[0]
	preset.Papers = []api.PresetPaper{{Subject: "cs-408", Variant: new("maths-1")}}

	f.editor.Put("/staff/subjects/cs-408/presets", apitest.JSON{"items": []api.PaperPreset{preset}}).
		RequireError(http.StatusBadRequest, "invalid_request")
}

func TestCreateChapter_AddsTheChapterAfterItsSiblings(t *testing.T) {
	f := newFixture(t)

	f.editor.Post(mathsPath+"/chapters", f.newChapter("Added", "Calculus")).RequireStatus(http.StatusCreated)

	names := f.listChapterNames()
	assert.Equal(t, "Added", names[slices.Index(names, "Linear algebra")-1])
}

func TestCreateChapter_RefusesAThirdLevel(t *testing.T) {
	f := newFixture(t)

	f.editor.Post(mathsPath+"/chapters", f.newChapter("Added", "Matrices")).RequireError(http.StatusBadRequest, "invalid_request")
}

func TestCreateChapter_RefusesTheNameOfASibling(t *testing.T) {
	f := newFixture(t)

	f.editor.Post(mathsPath+"/chapters", f.newChapter("Matrices", "Linear algebra")).RequireError(http.StatusConflict, "chapter_exists")
}

func TestUpdateChapter_KeepsItsPositionUnderTheSameParent(t *testing.T) {
	f := newFixture(t)
	index := slices.Index(f.listChapterNames(), "Matrices")

	expected := apitest.Decode[api.Chapter](f.editor.Put(f.buildChapterPath("Matrices"), f.newChapter("Renamed", "Linear algebra")), http.StatusOK)

	assert.Equal(t, expected, f.getSubject("maths").Chapters[index])
}

func TestUpdateChapter_RefusesToNestAParent(t *testing.T) {
	f := newFixture(t)

	f.editor.Put(f.buildChapterPath("Calculus"), f.newChapter("Calculus", "Linear algebra")).RequireError(http.StatusBadRequest, "invalid_request")
}

func TestReorderChapters_MovesChildrenWithTheirParent(t *testing.T) {
	f := newFixture(t)
	ids := sliceutil.Map([]string{"Linear algebra", "Probability and statistics", "Calculus"}, f.getChapterID)

	f.editor.Put(mathsPath+"/chapter-order", apitest.JSON{"ids": ids}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Linear algebra", "Determinants", "Matrices"}, f.listChapterNames()[:3])
}

func TestReorderChapters_RefusesAnIncompleteList(t *testing.T) {
	f := newFixture(t)

	f.editor.Put(mathsPath+"/chapter-order", apitest.JSON{"ids": []uuid.UUID{f.getChapterID("Calculus")}}).
		RequireError(http.StatusBadRequest, "invalid_request")
}

func TestDeleteChapter_DeletesAnEmptyChapter(t *testing.T) {
	f := newFixture(t)

	f.editor.Delete(f.buildChapterPath("Vectors")).RequireStatus(http.StatusNoContent)

	assert.NotContains(t, f.listChapterNames(), "Vectors")
}

func TestDeleteChapter_RefusesAChapterWithQuestionsOrChildren(t *testing.T) {
	f := newFixture(t)
	banktest.Publish(t, f.DB, banktest.NewSingle("A stem", "A"))

	for _, name := range []string{"Matrices", "Calculus"} {
		f.editor.Delete(f.buildChapterPath(name)).RequireError(http.StatusConflict, "chapter_in_use")
	}
}

func (f fixture) startYear(year int, retiredChapterNames ...string) *apitest.Response {
	return f.editor.Post(mathsPath+"/syllabus-years",
		apitest.JSON{"syllabusYear": year, "retiredChapterIds": sliceutil.Map(retiredChapterNames, f.getChapterID)})
}

func (f fixture) syncQuestions() []api.Question {
	return apitest.Decode[api.QuestionPage](f.editor.Get("/questions?subject=maths"), http.StatusOK).Items
}

func TestStartSyllabusYear_RetiresOnlyTheGivenChapters(t *testing.T) {
	f := newFixture(t)
	kept := banktest.NewSingle("Kept", "A")
	kept.ChapterID = f.getChapterID("Calculus")
	banktest.PublishAll(t, f.DB, kept, banktest.NewSingle("Outdated", "A"))

	result := apitest.Decode[api.SyllabusYearResult](f.startYear(2099, "Linear algebra"), http.StatusOK)

	assert.Equal(t, 1, result.RetiredCount)
	assert.Equal(t, []bool{false, true}, sliceutil.Map(f.syncQuestions(), func(question api.Question) bool { return question.Retired }))
}

func TestStartSyllabusYear_AppliesToNewVersions(t *testing.T) {
	f := newFixture(t)
	f.startYear(2099).RequireStatus(http.StatusOK)

	banktest.Publish(t, f.DB, banktest.NewSingle("A stem", "A"))

	assert.Equal(t, 2099, f.syncQuestions()[0].SyllabusYear)
}

func TestStartSyllabusYear_RefusesTheCurrentYear(t *testing.T) {
	f := newFixture(t)

	f.startYear(f.getSubject("maths").SyllabusYear).RequireError(http.StatusBadRequest, "year_not_later")
}

func TestListChapterCoverage_CountsAChapterAndItsParent(t *testing.T) {
	f := newFixture(t)
	banktest.PublishAll(t, f.DB, slices.Repeat([]bank.Content{banktest.NewSingle("A stem", "A")}, 19)...)
	banktest.Publish(t, f.DB, banktest.NewWritten("No explanation"))

	actual := apitest.Decode[api.ChapterCoverageList](f.editor.Get("/staff/chapter-coverage?subject=maths"), http.StatusOK).Items

	require.Len(t, actual, len(f.listChapterNames()))
	assert.Subset(t, actual, []api.ChapterCoverage{
		{ChapterID: f.getChapterID("Matrices"), Subject: "maths", PublishedCount: 20, MissingExplanationCount: 1},
		{ChapterID: f.getChapterID("Linear algebra"), Subject: "maths", PublishedCount: 20, MissingExplanationCount: 1},
		{ChapterID: f.getChapterID("Vectors"), Subject: "maths", IsShortOfQuestions: true},
	})
}
