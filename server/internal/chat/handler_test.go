package chat_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ashore/internal/auth"
	"ashore/internal/chat"
	"ashore/internal/course"
)

func TestListChatMessages_RefusesANonOwner(t *testing.T) {
	f := newFixture(t)

	f.server.CreateUser(auth.RoleStudent).Get(f.getMessagesPath()).RequireError(http.StatusForbidden, "course_not_owned")
}

func TestListChatMessages_PagesBackwards(t *testing.T) {
	f := newFixture(t)
	for _, text := range []string{"1", "2", "3"} {
		f.send(chat.Draft{Text: text})
	}

	latest, earlier := f.getPage("limit=2"), f.getPage("limit=2&before=2")

	assert.Equal(t, []string{"2", "3"}, listTexts(latest))
	assert.True(t, latest.HasMore)
	assert.Equal(t, []string{"1"}, listTexts(earlier))
	assert.False(t, earlier.HasMore)
}

func TestListChatMessages_FiltersAndOmitsDeletedMessages(t *testing.T) {
	f := newFixture(t)
	f.send(chat.Draft{Text: "Remark"})
	f.send(chat.Draft{Text: "Open", IsQuestion: true})
	f.markAnswered(f.send(chat.Draft{Text: "Answered", IsQuestion: true}))
	f.deleteMessage(f.markAnswered(f.send(chat.Draft{Text: "Deleted", IsQuestion: true})))

	assert.Equal(t, []string{"Remark", "Open", "Answered"}, listTexts(f.getPage("filter=all")))
	assert.Equal(t, []string{"Open", "Answered"}, listTexts(f.getPage("filter=questions")))
	assert.Equal(t, []string{"Answered"}, listTexts(f.getPage("filter=answered")))
}

func TestListChatMessages_CatchesUpOnMessagesTicksAndDeletions(t *testing.T) {
	f := newFixture(t)
	question, advertisement := f.send(chat.Draft{Text: "Why?", IsQuestion: true}), f.send(chat.Draft{Text: "Buy now"})
	f.send(chat.Draft{Text: "Already seen"})
	f.send(chat.Draft{Text: "Missed"})
	f.markAnswered(question)
	f.deleteMessage(advertisement)

	actual := f.getPage("after=3")

	assert.Equal(t, []string{"Missed", "Why?", ""}, listTexts(actual))
	assert.True(t, actual.Items[1].Answered)
	assert.Equal(t, new(true), actual.Items[2].Deleted)
}

func TestListChatMessages_RefusesAfterWithBefore(t *testing.T) {
	f := newFixture(t)

	f.student.Get(f.getMessagesPath()+"?after=1&before=5").RequireError(http.StatusBadRequest, "invalid_request")
}

func TestListChatMessages_LocatesALiveAnswerAMinuteBeforeItsTick(t *testing.T) {
	f := newFixture(t)
	question := f.send(chat.Draft{Text: "Why?", IsQuestion: true})
	f.server.Clock.Advance(10 * time.Minute)
	f.markAnswered(question)

	assert.Equal(t, new(9*60), f.getPage("filter=answered").Items[0].OffsetSeconds)
}

func TestListChatMessages_LocatesALaterAnswerAtItsQuestion(t *testing.T) {
	f := newFixture(t)
	f.server.Clock.Advance(5 * time.Minute)
	question := f.send(chat.Draft{Text: "Why?", IsQuestion: true})
	f.setState(course.StateEnded)
	f.server.Clock.Advance(time.Hour)
	f.markAnswered(question)

	assert.Equal(t, new(5*60), f.getPage("filter=answered").Items[0].OffsetSeconds)
}
