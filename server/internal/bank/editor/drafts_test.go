package editor_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/bank/banktest"
)

func TestCreateQuestion_KeepsAnIncompleteDraftAndListsItsProblems(t *testing.T) {
	f := newFixture(t)

	actual := f.createDraft(newContent(""))

	require.Len(t, actual.Problems, 1)
	assert.Equal(t, "stem", actual.Problems[0].Field)
}

func TestCreateQuestion_DefaultsToTheUnsortedChapter(t *testing.T) {
	f := newFixture(t)

	actual := f.createDraft(newContent("A stem"))

	assert.Equal(t, banktest.FindChapter(t, f.DB, "Unsorted").ID, *actual.Content.ChapterID)
}

func TestCreateQuestion_RefusesAChapterOfAnotherSubject(t *testing.T) {
	f := newFixture(t)
	content := newContent("A stem")
	content.ChapterID = new(banktest.FindChapter(t, f.DB, "Matrices").ID)

	f.editor.Post("/staff/questions", apitest.JSON{"subject": "english", "content": content}).
		RequireError(http.StatusNotFound, "chapter_not_found")
}

func TestSaveDraft_DoesNotReachStudents(t *testing.T) {
	f := newFixture(t)
	f.createDraft(newContent("New"))
	f.editStem(f.createPublished("Published"), "Edited")

	actual := f.syncQuestions("").Items

	require.Len(t, actual, 1)
	assert.Equal(t, "Published", actual[0].Stem)
}

func TestSaveDraft_DropsADraftThatEqualsTheLatestVersion(t *testing.T) {
	f := newFixture(t)
	edited := f.editStem(f.createPublished("Published"), "Edited")

	assert.False(t, f.editStem(edited, "Published").HasDraft)
}

func TestSaveDraft_RefusesAStaleEditAndKeepsTheFirst(t *testing.T) {
	f := newFixture(t)
	question := f.createPublished("Published")
	f.editStem(question, "First edit")

	f.saveDraft(question).RequireError(http.StatusConflict, "stale_revision")

	assert.Equal(t, "First edit", f.getQuestion(question.ID).Content.Stem)
}

func TestSaveDraft_AcceptsOneOfTwoSimultaneousEdits(t *testing.T) {
	f := newFixture(t)
	question := f.createDraft(newContent("A stem"))

	statuses := make([]int, 2)
	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() { statuses[index] = f.saveDraft(question).Code })
	}
	requests.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
}

func TestSaveDraft_SurvivesAnImportOfTheSameQuestion(t *testing.T) {
	f := newFixture(t)
	question := f.editStem(f.createPublished("Published"), "Edited")

	banktest.PublishVersion(t, f.DB, question.ID, banktest.NewSingle("Imported", "A"))

	assert.Equal(t, "Edited", f.getQuestion(question.ID).Content.Stem)
}

func TestSaveExplanation_LetsATeacherChangeOnlyTheExplanation(t *testing.T) {
	f := newFixture(t)
	question := f.createPublished("Published")
	expected := question.Content
	expected.Explanation = "By a teacher."

	actual := decodeQuestion(f.CreateUser(auth.RoleTeacher).Put(buildPath(question.ID, "/explanation"),
		apitest.JSON{"revision": question.Revision, "explanation": expected.Explanation}))

	assert.Equal(t, expected, actual.Content)
	assert.True(t, actual.HasDraft)
}

func TestSaveDraft_RefusesATeacher(t *testing.T) {
	f := newFixture(t)
	question := f.createPublished("Published")
	f.editor = f.CreateUser(auth.RoleTeacher)

	f.saveDraft(question).RequireError(http.StatusForbidden, "forbidden")
}

func (f fixture) discardDraft(id uuid.UUID, revision int) {
	f.editor.Delete(buildPath(id, fmt.Sprint("/draft?revision=", revision))).RequireStatus(http.StatusNoContent)
}

func TestDiscardDraft_RestoresTheLatestVersion(t *testing.T) {
	f := newFixture(t)
	question := f.editStem(f.createPublished("Published"), "Edited")

	f.discardDraft(question.ID, question.Revision)

	assert.Equal(t, "Published", f.getQuestion(question.ID).Content.Stem)
}

func TestDiscardDraft_DeletesAQuestionThatWasNeverPublished(t *testing.T) {
	f := newFixture(t)
	question := f.createDraft(newContent("A stem"))

	f.discardDraft(question.ID, question.Revision)

	f.editor.Get(buildPath(question.ID, "")).RequireError(http.StatusNotFound, "question_not_found")
}

func TestPreviewDerivedAnswers_ReturnsTheFormsOfEachKey(t *testing.T) {
	f := newFixture(t)

	response := f.editor.Post("/staff/derived-answers", apitest.JSON{"answer": []string{`$\frac{1}{2}$.`, `$x_1$`}})

	assert.JSONEq(t, `{"derivedAnswers": [["1/2", "0.5"], []]}`, response.Body.String())
}
