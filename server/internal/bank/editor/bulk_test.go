package editor_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/bank/banktest"
	"ashore/internal/sliceutil"
)

const bulkPath = "/staff/bulk-question-changes"

func (f fixture) changeQuestions(body apitest.JSON, ids ...uuid.UUID) api.BulkQuestionResult {
	body["ids"] = ids
	return apitest.Decode[api.BulkQuestionResult](f.editor.Post(bulkPath, body), http.StatusOK)
}

func listFailureCodes(result api.BulkQuestionResult) []string {
	return sliceutil.Map(result.Failures, func(failure api.BulkQuestionFailure) string { return failure.Code })
}

func TestChangeQuestions_PublishesTheValidDraftsAndReportsTheRest(t *testing.T) {
	f := newFixture(t)
	valid, invalid := f.createDraft(newContent("A stem")), f.createDraft(newContent(""))

	actual := f.changeQuestions(apitest.JSON{"action": "publish"}, valid.ID, invalid.ID, uuid.New())

	assert.Equal(t, 1, actual.ChangedCount)
	assert.Equal(t, []string{"invalid_question", "question_not_found"}, listFailureCodes(actual))
	assert.Len(t, f.syncQuestions("").Items, 1)
}

func TestChangeQuestions_ReportsCorrectedKeys(t *testing.T) {
	f := newFixture(t)
	corrected := f.createPublished("Corrected")
	corrected.Content.Answer = []string{"B"}
	f.saveDraft(corrected).RequireStatus(http.StatusOK)

	actual := f.changeQuestions(apitest.JSON{"action": "publish"}, corrected.ID, f.createPublished("Unchanged").ID)

	assert.Equal(t, []uuid.UUID{corrected.ID}, actual.RegradableIds)
}

func TestChangeQuestions_RetiresOnlyPublishedQuestions(t *testing.T) {
	f := newFixture(t)

	actual := f.changeQuestions(apitest.JSON{"action": "retire"}, f.createPublished("A stem").ID, f.createDraft(newContent("A draft")).ID)

	assert.Equal(t, []string{"not_published"}, listFailureCodes(actual))
	assert.True(t, f.syncQuestions("").Items[0].Retired)
}

func TestChangeQuestions_MovesWholeGroupsAndDrafts(t *testing.T) {
	f := newFixture(t)
	groupIDs, draft := f.createGroup("A passage."), f.createDraft(newContent("A draft"))
	chapterID := banktest.FindChapter(t, f.DB, "Vectors").ID

	actual := f.changeQuestions(apitest.JSON{"action": "move", "chapterId": chapterID}, groupIDs[0], draft.ID)

	assert.Equal(t, 3, actual.ChangedCount)
	assert.Equal(t, chapterID, f.syncQuestions("").Items[1].Chapter)
	assert.ElementsMatch(t, []string{"First", "Second", "A draft"}, f.listStems("chapterId="+chapterID.String()))
}

func TestChangeQuestions_RefusesAMoveToAnUnknownChapter(t *testing.T) {
	f := newFixture(t)

	actual := f.changeQuestions(apitest.JSON{"action": "move", "chapterId": uuid.New()}, f.createPublished("A stem").ID)

	assert.Equal(t, []string{"chapter_not_found"}, listFailureCodes(actual))
}

func TestChangeQuestions_RefusesAMoveWithoutAChapter(t *testing.T) {
	f := newFixture(t)

	f.editor.Post(bulkPath, apitest.JSON{"action": "move", "ids": []uuid.UUID{uuid.New()}}).RequireError(http.StatusBadRequest, "invalid_request")
}

func TestChangeQuestions_AddsAReservedQuestionToThePracticeBank(t *testing.T) {
	f := newFixture(t)
	id := banktest.PublishReserved(t, f.DB, banktest.NewSingle("A stem", "A"))
	cursor := f.syncQuestions("").Cursor

	f.changeQuestions(apitest.JSON{"action": "addToPractice"}, id)

	assert.Len(t, f.syncQuestions(cursor).Items, 1)
}
