package editor_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/bank/banktest"
)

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

func newContent(stem string) api.QuestionContent {
	return api.QuestionContent{
		Type: api.QuestionTypeSingle, Stem: stem, Options: []string{"one", "two"},
		Answer: []string{"A"}, AcceptedAnswers: [][]string{},
	}
}

func buildPath(id uuid.UUID, suffix string) string {
	return "/staff/questions/" + id.String() + suffix
}

func decodeQuestion(response *apitest.Response) api.StaffQuestion {
	return apitest.Decode[api.StaffQuestion](response, http.StatusOK)
}

func (f fixture) getQuestion(id uuid.UUID) api.StaffQuestion {
	return decodeQuestion(f.editor.Get(buildPath(id, "")))
}

func (f fixture) createDraft(content api.QuestionContent) api.StaffQuestion {
	response := f.editor.Post("/staff/questions", apitest.JSON{"subject": "maths", "content": content})
	return apitest.Decode[api.StaffQuestion](response, http.StatusCreated)
}

func (f fixture) createPublished(stem string) api.StaffQuestion {
	return f.getQuestion(banktest.Publish(f.t, f.DB, banktest.NewSingle(stem, "A")))
}

// createGroup publishes two questions on one passage.
func (f fixture) createGroup(passage string) []uuid.UUID {
	first, second := banktest.NewSingle("First", "A"), banktest.NewSingle("Second", "B")
	first.Passage, first.PassageIndex = passage, 1
	second.Passage, second.PassageIndex = passage, 2
	return banktest.PublishAll(f.t, f.DB, first, second)
}

// saveDraft sends question.Content as an edit of question.Revision.
func (f fixture) saveDraft(question api.StaffQuestion) *apitest.Response {
	return f.editor.Put(buildPath(question.ID, "/draft"), apitest.JSON{"revision": question.Revision, "content": question.Content})
}

func (f fixture) editStem(question api.StaffQuestion, stem string) api.StaffQuestion {
	question.Content.Stem = stem
	return decodeQuestion(f.saveDraft(question))
}

func (f fixture) publishQuestion(question api.StaffQuestion) *apitest.Response {
	return f.editor.Post(buildPath(question.ID, "/publish"), apitest.JSON{"revision": question.Revision})
}

func (f fixture) syncQuestions(cursor string) api.QuestionPage {
	return apitest.Decode[api.QuestionPage](f.editor.Get("/questions?subject=maths&cursor="+cursor), http.StatusOK)
}
