package chat_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/apperror"
	"ashore/internal/auth"
	"ashore/internal/chat"
	"ashore/internal/course"
	"ashore/internal/course/coursetest"
	"ashore/internal/sliceutil"
)

// fixture is a course with one owner and one live session.
type fixture struct {
	coursetest.Fixture
	server  *apitest.Server
	session course.Session
	student *apitest.Client
	t       *testing.T
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	server := apitest.NewServer(t)
	f := fixture{Fixture: coursetest.CreateCourse(t, server), server: server, t: t}
	f.session, f.student = f.AddSession(server.Clock.Now()), f.AddOwner()
	f.setState(course.StateLive)
	return f
}

func (f fixture) setState(state course.State) {
	_, err := course.TransitionSession(f.server.DB, f.session.ID, state, f.server.Clock.Now())
	require.NoError(f.t, err)
}

func toUser(client *apitest.Client) auth.User {
	return auth.User{ID: client.User.ID, Role: client.User.Role, DisplayName: client.User.DisplayName}
}

func (f fixture) trySend(sender *apitest.Client, draft chat.Draft) (chat.Message, error) {
	return f.server.Chat.SendMessage(f.t.Context(), toUser(sender), f.session.ID, draft)
}

func (f fixture) send(draft chat.Draft) chat.Message {
	message, err := f.trySend(f.student, draft)
	require.NoError(f.t, err)
	return message
}

func (f fixture) markAnswered(message chat.Message) chat.Message {
	answered, err := f.server.Chat.MarkAnswered(f.t.Context(), toUser(f.Teacher), message.ID)
	require.NoError(f.t, err)
	return answered
}

func (f fixture) deleteMessage(message chat.Message) {
	_, err := f.server.Chat.DeleteMessage(f.t.Context(), toUser(f.Teacher), message.ID)
	require.NoError(f.t, err)
}

func (f fixture) getMessagesPath() string {
	return "/sessions/" + f.session.ID.String() + "/messages"
}

func (f fixture) getPage(query string) api.ChatMessagePage {
	return apitest.Decode[api.ChatMessagePage](f.student.Get(f.getMessagesPath()+"?"+query), http.StatusOK)
}

func listTexts(page api.ChatMessagePage) []string {
	return sliceutil.Map(page.Items, func(message api.ChatMessage) string { return message.Text })
}

func requireErrorCode(t *testing.T, expectedCode string, err error) {
	t.Helper()
	var actual *apperror.Error
	require.ErrorAs(t, err, &actual)
	require.Equal(t, expectedCode, actual.Code)
}
