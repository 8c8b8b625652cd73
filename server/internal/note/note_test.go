package note_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/bank/banktest"
)

type fixture struct {
	*apitest.Server
	student    *apitest.Client
	questionID uuid.UUID
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	server := apitest.NewServer(t)
	return fixture{server, server.CreateUser(auth.RoleStudent), banktest.Publish(t, server.DB, banktest.NewSingle("A stem", "A"))}
}

func (f fixture) saveNote(minutesAgo int, fields apitest.JSON) *apitest.Response {
	fields["at"] = apitest.StartTime.Add(-time.Duration(minutesAgo) * time.Minute)
	return f.student.Patch("/me/notes/"+f.questionID.String(), fields)
}

func listNotes(client *apitest.Client) []api.QuestionNote {
	return apitest.Decode[api.QuestionNoteList](client.Get("/me/notes"), http.StatusOK).Items
}

func TestSaveQuestionNote_KeepsTheLatestChangeOfEachField(t *testing.T) {
	f := newFixture(t)

	f.saveNote(1, apitest.JSON{"text": " 先泰勒展开\x00 "})
	f.saveNote(3, apitest.JSON{"isFavourite": true})
	f.saveNote(2, apitest.JSON{"text": "An older note"})

	assert.Equal(t, []api.QuestionNote{{QuestionID: f.questionID, Text: "先泰勒展开", IsFavourite: true}}, listNotes(f.student))
}

func TestSaveQuestionNote_DoesNotRestoreAnEmptiedNote(t *testing.T) {
	f := newFixture(t)

	f.saveNote(1, apitest.JSON{"text": ""}).RequireStatus(http.StatusNoContent)
	f.saveNote(2, apitest.JSON{"text": "An older note"}).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listNotes(f.student))
}

func TestSaveQuestionNote_KeepsTextThatTheEditorHadNotSeen(t *testing.T) {
	f := newFixture(t)
	type edit struct{ baseText, text string }
	testCases := []struct {
		name     string
		edits    []edit
		expected string
	}{
		{"an edit of the stored text replaces it", []edit{{"tablet", "phone"}}, "phone"},
		{"an edit of other text is appended", []edit{{"", "phone"}}, "tablet\n\nphone"},
		{"a retry is appended once", []edit{{"", "phone"}, {"", "phone"}}, "tablet\n\nphone"},
		{"a second edit replaces the first", []edit{{"", "phone"}, {"phone", "phone 2"}}, "tablet\n\nphone 2"},
		{"a deletion removes only its own text", []edit{{"", "phone"}, {"phone", ""}}, "tablet"},
		{"a deletion of outdated text removes nothing", []edit{{"outdated", ""}}, "tablet"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			f.saveNote(1, apitest.JSON{"text": "tablet"}).RequireStatus(http.StatusNoContent)

			for _, edit := range testCase.edits {
				f.saveNote(2, apitest.JSON{"baseText": edit.baseText, "text": edit.text}).RequireStatus(http.StatusNoContent)
			}

			assert.Equal(t, testCase.expected, listNotes(f.student)[0].Text)
		})
	}
}

func TestSaveQuestionNote_RefusesAnOversizedMerge(t *testing.T) {
	f := newFixture(t)
	appendText := func(character string) *apitest.Response {
		return f.saveNote(0, apitest.JSON{"baseText": "", "text": strings.Repeat(character, 2000)})
	}
	for _, character := range []string{"一", "二", "三", "四"} {
		appendText(character).RequireStatus(http.StatusNoContent)
	}

	appendText("五").RequireError(http.StatusConflict, "note_too_long")
}

func TestSaveQuestionNote_ClampsAFutureTime(t *testing.T) {
	f := newFixture(t)

	f.saveNote(-60, apitest.JSON{"text": "From a fast clock"})
	f.saveNote(0, apitest.JSON{"text": "A later note"})

	assert.Equal(t, "A later note", listNotes(f.student)[0].Text)
}

func TestSaveQuestionNote_RefusesOversizedText(t *testing.T) {
	f := newFixture(t)

	f.saveNote(0, apitest.JSON{"text": strings.Repeat("字", 2001)}).RequireStatus(http.StatusBadRequest)
}

func TestSaveQuestionNote_ReportsAnUnknownQuestion(t *testing.T) {
	f := newFixture(t)
	f.questionID = uuid.New()

	f.saveNote(0, apitest.JSON{"isFavourite": true}).RequireError(http.StatusNotFound, "question_not_found")
}

func TestListQuestionNotes_IsPrivate(t *testing.T) {
	f := newFixture(t)
	f.saveNote(0, apitest.JSON{"text": "Mine"}).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listNotes(f.CreateUser(auth.RoleAdmin)))
}
