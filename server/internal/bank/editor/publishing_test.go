package editor_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/bank/banktest"
)

func TestPublishQuestion_SendsTheDraftToStudents(t *testing.T) {
	f := newFixture(t)

	published := decodeQuestion(f.publishQuestion(f.createDraft(newContent("A stem"))))

	assert.False(t, published.HasDraft)
	assert.Equal(t, "A stem", f.syncQuestions("").Items[0].Stem)
}

func TestPublishQuestion_RefusesADraftWithProblems(t *testing.T) {
	f := newFixture(t)

	actual := f.publishQuestion(f.createDraft(newContent(""))).RequireError(http.StatusBadRequest, "invalid_question")

	assert.Contains(t, *actual.Fields, "content.stem")
}

func TestPublishQuestion_RefusesADraftThatTheEditorHasNotSeen(t *testing.T) {
	f := newFixture(t)
	question := f.createDraft(newContent("A stem"))
	f.editStem(question, "Edited")

	f.publishQuestion(question).RequireError(http.StatusConflict, "stale_revision")
}

func TestPublishQuestion_KeepsEveryVersion(t *testing.T) {
	f := newFixture(t)
	question := decodeQuestion(f.publishQuestion(f.editStem(f.createPublished("First"), "Second")))

	actual := apitest.Decode[api.QuestionVersionList](f.editor.Get(buildPath(question.ID, "/versions")), http.StatusOK).Items

	require.Len(t, actual, 2)
	assert.Equal(t, []string{"Second", "First"}, []string{actual[0].Content.Stem, actual[1].Content.Stem})
	assert.Equal(t, &f.editor.User.DisplayName, actual[0].PublisherName)
}

func TestPublishQuestion_OffersARegradeUntilItIsDone(t *testing.T) {
	f := newFixture(t)
	question := f.createPublished("A stem")
	question.Content.Answer = []string{"B"}

	published := decodeQuestion(f.publishQuestion(decodeQuestion(f.saveDraft(question))))
	f.editor.Post(buildPath(question.ID, "/regrade"), nil).RequireStatus(http.StatusOK)

	assert.True(t, *published.CanRegrade)
	assert.False(t, *f.getQuestion(question.ID).CanRegrade)
}

func TestPublishQuestion_OffersNoRegradeWhenTheKeyIsUnchanged(t *testing.T) {
	f := newFixture(t)

	actual := decodeQuestion(f.publishQuestion(f.editStem(f.createPublished("First"), "Second")))

	assert.False(t, *actual.CanRegrade)
}

func (f fixture) retireQuestion(id uuid.UUID) *apitest.Response {
	return f.editor.Post(buildPath(id, "/retire"), nil)
}

func TestPublishQuestion_ReinstatesARetiredQuestion(t *testing.T) {
	f := newFixture(t)
	retired := decodeQuestion(f.retireQuestion(f.createPublished("A stem").ID))
	cursor := f.syncQuestions("").Cursor

	f.publishQuestion(retired).RequireStatus(http.StatusOK)

	assert.False(t, f.syncQuestions(cursor).Items[0].Retired)
}

func TestRetireQuestion_ReachesADeviceThatHasSynced(t *testing.T) {
	f := newFixture(t)
	question := f.createPublished("A stem")
	cursor := f.syncQuestions("").Cursor

	f.retireQuestion(question.ID).RequireStatus(http.StatusOK)

	assert.True(t, f.syncQuestions(cursor).Items[0].Retired)
}

func TestRetireQuestion_IsNotUndoneByAnImportedVersion(t *testing.T) {
	f := newFixture(t)
	question := decodeQuestion(f.retireQuestion(f.createPublished("A stem").ID))

	banktest.PublishVersion(t, f.DB, question.ID, banktest.NewSingle("Imported", "A"))

	assert.Equal(t, api.QuestionStateRetired, f.getQuestion(question.ID).State)
}

func TestRetireQuestion_RefusesADraft(t *testing.T) {
	f := newFixture(t)

	f.retireQuestion(f.createDraft(newContent("A stem")).ID).RequireError(http.StatusConflict, "not_published")
}

func (f fixture) removeFromPractice(id uuid.UUID) {
	f.editor.Put(buildPath(id, "/practice-bank"), apitest.JSON{"inPracticeBank": false}).RequireStatus(http.StatusOK)
}

func TestSetInPracticeBank_RemovesTheWholeGroupFromDevices(t *testing.T) {
	f := newFixture(t)
	expected := f.createGroup("A passage.")
	cursor := f.syncQuestions("").Cursor

	f.removeFromPractice(expected[0])

	assert.Equal(t, expected, f.syncQuestions(cursor).RemovedIds)
}

func TestSetInPracticeBank_AcceptsOnlyAttemptsFromBeforeTheRemoval(t *testing.T) {
	f := newFixture(t)
	question := f.createPublished("A stem")
	f.removeFromPractice(question.ID)
	f.Clock.Advance(time.Hour)

	for offset, expected := range map[time.Duration]api.AttemptResultStatus{
		-time.Minute: api.AttemptResultStatusAccepted,
		time.Minute:  api.AttemptResultStatusRefused,
	} {
		response := f.CreateUser(auth.RoleStudent).Post("/attempts", api.SubmitAttemptsJSONBody{Attempts: []api.AttemptInput{{
			ID: uuid.New(), QuestionID: question.ID, QuestionVersion: 1,
			Context: api.AttemptContextPractice, Response: []string{"A"}, At: apitest.StartTime.Add(offset),
		}}})

		assert.Equal(t, expected, apitest.Decode[api.AttemptResultList](response, http.StatusOK).Results[0].Status)
	}
}

func (f fixture) updatePassage(id *uuid.UUID, text string) *apitest.Response {
	return f.editor.Put("/staff/passages/"+id.String(), apitest.JSON{"text": text})
}

func TestUpdatePassage_ChangesTheWholeGroupAndPublishesNoDraft(t *testing.T) {
	f := newFixture(t)
	question := f.editStem(f.getQuestion(f.createGroup("Old text.")[0]), "Edited")

	passage := apitest.Decode[api.StaffPassage](f.updatePassage(question.PassageID, "New text."), http.StatusOK)

	actual := f.syncQuestions("").Items
	expected := &api.Passage{ID: passage.ID, Text: "New text."}
	assert.Equal(t, []*api.Passage{expected, expected}, []*api.Passage{actual[0].Passage, actual[1].Passage})
	assert.Equal(t, "First", actual[0].Stem)
	assert.Equal(t, "New text.", f.getQuestion(question.ID).Content.Passage)
}

func TestSaveDraft_HasNoPassageIDOnceItLeavesItsPublishedGroup(t *testing.T) {
	f := newFixture(t)
	question := f.getQuestion(f.createGroup("Old text.")[0])
	question.Content.Passage = "Another text."

	actual := decodeQuestion(f.saveDraft(question))

	assert.Nil(t, actual.PassageID)
}

func TestUpdatePassage_RefusesAStaleEdit(t *testing.T) {
	f := newFixture(t)
	passageID := f.getQuestion(f.createGroup("Old text.")[0]).PassageID
	f.updatePassage(passageID, "First edit.").RequireStatus(http.StatusOK)

	f.updatePassage(passageID, "Second edit.").RequireError(http.StatusConflict, "stale_revision")
}
