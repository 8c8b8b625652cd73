package gateway_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/chat"
)

func TestEvents_WorkWithoutAcknowledgementsOrIDs(t *testing.T) {
	f := newFixture(t)
	teacher := f.join(f.Teacher)
	student := f.replica.connect(f.AddOwner())

	student.emit("join", apitest.JSON{"sessionId": f.session.ID})
	student.emit("message", apitest.JSON{"text": "为什么？", "isQuestion": true})
	actual := receiveEvent[api.ChatMessage](teacher, "message")
	teacher.emit("mark_answered", apitest.JSON{"messageId": actual.ID})

	assert.Equal(t, "为什么？", actual.Text)
	assert.True(t, actual.IsQuestion)
	assert.Equal(t, actual.ID.String(), receiveEvent[apitest.JSON](student, "answered")["messageId"])
}

func TestJoin_RefusesAnUnknownSession(t *testing.T) {
	f := newFixture(t)

	actual := f.replica.connect(f.AddOwner()).request("join", apitest.JSON{"sessionId": uuid.New()})

	assert.Equal(t, "session_not_found", actual.Error.Code)
}

func TestJoin_ReportsTheSequenceTheRoleAndTheState(t *testing.T) {
	f := newFixture(t)
	student := f.join(f.AddOwner())
	student.send("First")
	receiveEvent[api.ChatMessage](student, "message")
	teacher := f.replica.connect(f.Teacher)

	actual := teacher.request("join", apitest.JSON{"sessionId": f.session.ID})

	assert.Equal(t, acknowledgement{Sequence: 1, IsHost: true, Mutes: []chat.Mute{}}, actual)
	assert.Equal(t, "scheduled", receiveEvent[apitest.JSON](teacher, "session_state")["state"])
}

func TestJoin_LeavesThePreviousRoom(t *testing.T) {
	f := newFixture(t)
	student := f.join(f.AddOwner())

	student.request("join", apitest.JSON{"sessionId": f.AddSession(f.session.StartAt).ID})

	assert.Equal(t, 1, f.replica.Gateway.GetStats().RoomCount)
}

func TestMessage_RequiresAJoin(t *testing.T) {
	f := newFixture(t)

	actual := f.replica.connect(f.AddOwner()).send("Hello")

	assert.Equal(t, "not_joined", actual.Error.Code)
}

func TestDeleteMessage_TellsTheRoomWithoutTheText(t *testing.T) {
	f := newFixture(t)
	student := f.join(f.AddOwner())
	message := student.send("Advertisement").Message

	f.join(f.Teacher).request("delete_message", apitest.JSON{"messageId": message.ID})

	actual := receiveEvent[acknowledgement](student, "message_deleted").Message
	assert.Equal(t, message.ID, actual.ID)
	assert.Empty(t, actual.Text)
}

func TestMute_RefusesMessagesUntilItIsLifted(t *testing.T) {
	f := newFixture(t)
	owner := f.AddOwner()
	student, teacher := f.join(owner), f.join(f.Teacher)

	teacher.request("mute", apitest.JSON{"userId": owner.User.ID, "isMuted": true})
	assert.Equal(t, true, receiveEvent[apitest.JSON](student, "muted")["isMuted"])
	assert.Equal(t, "chat_muted", student.send("Hello").Error.Code)

	teacher.request("mute", apitest.JSON{"userId": owner.User.ID, "isMuted": false})
	assert.Empty(t, student.send("Hello").Error.Code)
}

func TestJoin_ShowsAMuteToHostsAndTheMutedStudentOnly(t *testing.T) {
	f := newFixture(t)
	muted := f.AddOwner()
	f.join(f.Teacher).request("mute", apitest.JSON{"userId": muted.User.ID, "isMuted": true})
	listMutes := func(user *apitest.Client) []chat.Mute {
		return f.replica.connect(user).request("join", apitest.JSON{"sessionId": f.session.ID}).Mutes
	}

	expected := []chat.Mute{{UserID: muted.User.ID, DisplayName: muted.User.DisplayName, IsMuted: true}}
	assert.Equal(t, expected, listMutes(f.Teacher))
	assert.Equal(t, expected, listMutes(muted))
	assert.Empty(t, listMutes(f.AddOwner()))
}
