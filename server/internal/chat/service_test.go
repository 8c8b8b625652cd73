package chat_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/chat"
	"ashore/internal/course"
)

func TestSendMessage_KeepsUpTo500CodePointsAsTyped(t *testing.T) {
	f := newFixture(t)
	expected := []string{"?", "<b>a*b*c</b> $20", strings.Repeat("😀", 500)}

	for _, text := range expected {
		f.send(chat.Draft{Text: text})
	}

	assert.Equal(t, expected, listTexts(f.getPage("")))
}

func TestSendMessage_RefusesBlankOverlongAndUnstorableText(t *testing.T) {
	f := newFixture(t)

	for _, text := range []string{"", " \u3000\n", "\u200b", "a\x00", strings.Repeat("数", 501)} {
		_, err := f.trySend(f.student, chat.Draft{Text: text})

		requireErrorCode(t, "message_text_invalid", err)
	}
}

func TestSendMessage_StoresARepeatedIDOnce(t *testing.T) {
	f := newFixture(t)
	draft := chat.Draft{ID: new(uuid.New()), Text: "Why?"}
	expected := chat.ToAPIMessage(f.send(draft))

	actual := chat.ToAPIMessage(f.send(draft))

	assert.Equal(t, expected, actual)
	assert.EqualValues(t, 2, f.send(chat.Draft{Text: "Next"}).Sequence)
}

func TestSendMessage_ConfirmsARepeatedIDAfterTheChatClosed(t *testing.T) {
	f := newFixture(t)
	draft := chat.Draft{ID: new(uuid.New()), Text: "Why?"}
	expected := f.send(draft).Sequence
	f.setState(course.StateEnded)
	f.server.Clock.Advance(time.Hour)

	assert.Equal(t, expected, f.send(draft).Sequence)
}

func TestSendMessage_RefusesTheIDOfAnotherUsersMessage(t *testing.T) {
	f := newFixture(t)
	message := f.send(chat.Draft{Text: "Mine"})

	_, err := f.trySend(f.AddOwner(), chat.Draft{ID: &message.ID, Text: "Also mine"})

	requireErrorCode(t, "message_id_taken", err)
}

func TestSendMessage_LimitsEachStudentWithinTheWindow(t *testing.T) {
	f := newFixture(t)
	draft := chat.Draft{Text: "Hello"}
	for range chat.RateLimitCount {
		f.send(draft)
	}

	_, err := f.trySend(f.student, draft)
	requireErrorCode(t, "chat_rate_limited", err)

	_, err = f.trySend(f.AddOwner(), draft)
	require.NoError(t, err)
	f.server.Clock.Advance(chat.RateLimitWindow)
	f.send(draft)
}

func TestSendMessage_Closes15MinutesAfterTheClass(t *testing.T) {
	f := newFixture(t)
	f.setState(course.StateEnded)
	f.server.Clock.Advance(15 * time.Minute)
	f.send(chat.Draft{Text: "One last question"})
	f.server.Clock.Advance(time.Second)

	_, err := f.trySend(f.student, chat.Draft{Text: "Too late"})

	requireErrorCode(t, "chat_closed", err)
}

func TestMarkAnswered_ChangesNothingTheSecondTime(t *testing.T) {
	f := newFixture(t)
	question := f.send(chat.Draft{Text: "Why?", IsQuestion: true})
	expected := f.markAnswered(question).ChangeSequence

	assert.Equal(t, expected, f.markAnswered(question).ChangeSequence)
}

func TestSaveReply_TicksTheQuestion(t *testing.T) {
	f := newFixture(t)
	question := f.send(chat.Draft{Text: "Why?", IsQuestion: true})

	f.Teacher.Put("/staff/messages/"+question.ID.String()+"/reply", apitest.JSON{"text": " Because. "}).RequireStatus(http.StatusOK)

	actual := f.getPage("filter=answered").Items
	require.Len(t, actual, 1)
	assert.Equal(t, new("Because."), actual[0].Reply)
}

func TestSaveReply_RefusesATeacherOfAnotherCourse(t *testing.T) {
	f := newFixture(t)
	question := f.send(chat.Draft{Text: "Why?", IsQuestion: true})

	f.server.CreateUser(auth.RoleTeacher).Put("/staff/messages/"+question.ID.String()+"/reply", apitest.JSON{"text": "Because."}).
		RequireError(http.StatusForbidden, "course_not_taught")
}

func TestDeleteAccount_ErasesItsMessages(t *testing.T) {
	f := newFixture(t)
	leaver := f.AddOwner()
	_, err := f.trySend(leaver, chat.Draft{Text: "Goodbye"})
	require.NoError(t, err)

	leaver.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.getPage("").Items)
}
