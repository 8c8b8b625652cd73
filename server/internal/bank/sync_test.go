package bank_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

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

func syncQuestions(student *apitest.Client, cursor string) api.QuestionPage {
	return apitest.Decode[api.QuestionPage](student.Get("/questions?subject=maths&cursor="+cursor), http.StatusOK)
}

func listIDs(questions []api.Question) []uuid.UUID {
	return sliceutil.Map(questions, func(question api.Question) uuid.UUID { return question.ID })
}

func TestSyncQuestions_PagesThroughTheBankInOrder(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	student := server.CreateUser(auth.RoleStudent)
	expected := banktest.PublishAll(t, server.DB, slices.Repeat([]bank.Content{banktest.NewSingle("A stem", "A")}, 502)...)

	first := syncQuestions(student, "")
	second := syncQuestions(student, first.Cursor)

	assert.True(t, first.HasMore)
	assert.Equal(t, 2, first.RemainingCount)
	assert.False(t, second.HasMore)
	assert.Equal(t, expected, listIDs(slices.Concat(first.Items, second.Items)))
}

func TestSyncQuestions_KeepsTheCursorWhenNothingChanged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	student := server.CreateUser(auth.RoleStudent)
	banktest.Publish(t, server.DB, banktest.NewSingle("A stem", "A"))
	cursor := syncQuestions(student, "").Cursor

	actual := syncQuestions(student, cursor)

	assert.Empty(t, actual.Items)
	assert.Equal(t, cursor, actual.Cursor)
}

func TestSyncQuestions_SendsAQuestionPublishedAfterARestore(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	student := server.CreateUser(auth.RoleStudent)
	banktest.Publish(t, server.DB, banktest.NewSingle("Lost in the restore", "A"))
	cursor := syncQuestions(student, "").Cursor
	require.NoError(t, server.DB.Exec("DELETE FROM questions; UPDATE subjects SET sync_sequence = 0").Error)

	expected := banktest.Publish(t, server.DB, banktest.NewSingle("A stem", "A"))

	assert.Equal(t, []uuid.UUID{expected}, listIDs(syncQuestions(student, cursor).Items))
}

func TestSyncQuestions_SendsOnlyTheEditedQuestion(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	student := server.CreateUser(auth.RoleStudent)
	ids := banktest.PublishAll(t, server.DB, banktest.NewSingle("First", "A"), banktest.NewSingle("Second", "A"))
	cursor := syncQuestions(student, "").Cursor
	banktest.PublishVersion(t, server.DB, ids[0], banktest.NewSingle("Edited", "A"))

	actual := syncQuestions(student, cursor).Items

	require.Len(t, actual, 1)
	assert.Equal(t, "Edited", actual[0].Stem)
	assert.Equal(t, 2, actual[0].Version)
}

func TestSyncQuestions_DoesNotSkipALateCommit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	student := server.CreateUser(auth.RoleStudent)
	slowTransaction := server.DB.Begin()
	defer slowTransaction.Rollback()
	slowID := banktest.Publish(t, slowTransaction, banktest.NewSingle("Slow", "A"))
	var fastID uuid.UUID
	var fastWriter sync.WaitGroup
	fastWriter.Go(func() { fastID = banktest.Publish(t, server.DB, banktest.NewSingle("Fast", "A")) })
	require.Eventually(t, func() bool {
		const query = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
		return server.DB.Exec(query).RowsAffected > 0
	}, time.Minute, 10*time.Millisecond, "the second writer must wait for the first")

	first := syncQuestions(student, "")
	require.NoError(t, slowTransaction.Commit().Error)
	fastWriter.Wait()
	second := syncQuestions(student, first.Cursor)

	assert.Equal(t, []uuid.UUID{slowID, fastID}, listIDs(slices.Concat(first.Items, second.Items)))
}

func TestSyncQuestions_SendsOnlyTheIDOfAReservedQuestion(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	id := banktest.PublishReserved(t, server.DB, banktest.NewSingle("A stem", "A"))

	actual := syncQuestions(server.CreateUser(auth.RoleStudent), "")

	assert.Empty(t, actual.Items)
	assert.Equal(t, []uuid.UUID{id}, actual.RemovedIds)
}

func TestSyncQuestions_MergesDerivedAndAddedForms(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	content := banktest.NewFill("A stem", `$\frac{1}{2}$`, "栈")
	content.AcceptedAnswers = [][]string{{"50%"}}
	banktest.Publish(t, server.DB, content)

	actual := syncQuestions(server.CreateUser(auth.RoleStudent), "").Items[0]

	assert.Equal(t, [][]string{{`$\frac{1}{2}$`, "1/2", "0.5", "50%"}, {"栈"}}, actual.AcceptedAnswers)
}

func TestSyncQuestions_GivesAGroupOnePassageID(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first, second := banktest.NewSingle("First", "A"), banktest.NewSingle("Second", "B")
	first.Passage, first.PassageIndex = "A passage.", 1
	second.Passage, second.PassageIndex = "A passage.", 2
	banktest.PublishAll(t, server.DB, first, second)

	actual := syncQuestions(server.CreateUser(auth.RoleStudent), "").Items

	require.NotNil(t, actual[0].Passage)
	assert.Equal(t, actual[0].Passage, actual[1].Passage)
}

func TestSyncQuestions_RefusesAnUnknownSubject(t *testing.T) {
	t.Parallel()
	student := apitest.NewServer(t).CreateUser(auth.RoleStudent)

	student.Get("/questions?subject=alchemy").RequireError(http.StatusNotFound, "subject_not_found")
}

func TestSyncQuestions_RefusesAMalformedCursor(t *testing.T) {
	t.Parallel()
	student := apitest.NewServer(t).CreateUser(auth.RoleStudent)

	student.Get("/questions?subject=maths&cursor=abc").RequireError(http.StatusBadRequest, "invalid_request")
}
