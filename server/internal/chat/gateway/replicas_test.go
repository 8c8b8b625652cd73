package gateway_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/chat"
)

func TestReplicas_RelayMessagesAndTicks(t *testing.T) {
	f := newFixture(t)
	teacher, student := f.join(f.Teacher), f.joinOn(f.addReplica(), f.AddOwner())

	expected := student.send("Why?").Message
	assert.Equal(t, expected, receiveEvent[api.ChatMessage](teacher, "message"))

	teacher.request("mark_answered", apitest.JSON{"messageId": expected.ID})
	assert.True(t, receiveEvent[acknowledgement](student, "answered").Message.Answered)
}

func TestReplicas_DeliverConcurrentMessagesInSequenceOrder(t *testing.T) {
	const messageCount = 40
	f := newFixture(t)
	replicas := []replica{f.replica, f.addReplica()}
	students := []*socketClient{f.joinOn(replicas[0], f.AddOwner()), f.joinOn(replicas[1], f.AddOwner())}
	teacher := auth.User{ID: f.Teacher.User.ID, Role: auth.RoleTeacher}

	var group sync.WaitGroup
	for index := range messageCount {
		group.Go(func() {
			_, err := replicas[index%2].Chat.SendMessage(t.Context(), teacher, f.session.ID, chat.Draft{Text: "Hello"})
			assert.NoError(t, err)
		})
	}
	group.Wait()

	for _, student := range students {
		for index := range int64(messageCount) {
			require.Equal(t, index+1, receiveEvent[api.ChatMessage](student, "message").Sequence)
		}
	}
}

func TestReplicas_RelayTheSessionState(t *testing.T) {
	f := newFixture(t)
	student := f.joinOn(f.addReplica(), f.AddOwner())
	receiveEvent[apitest.JSON](student, "session_state")

	f.Teacher.Put("/staff/sessions/"+f.session.ID.String()+"/cancellation", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, "cancelled", receiveEvent[apitest.JSON](student, "session_state")["state"])
}

func TestReplicas_DisconnectARevokedOwner(t *testing.T) {
	f := newFixture(t)
	owner := f.AddOwner()
	student := f.joinOn(f.addReplica(), owner)

	f.server.CreateUser(auth.RoleAdmin).Delete("/staff/courses/" + f.ID.String() + "/roster/" + owner.User.ID.String()).
		RequireStatus(http.StatusNoContent)

	assert.Equal(t, "course_not_owned", receiveEvent[api.Error](student, "revoked").Code)
	student.requireClosed()
}

func TestReplicas_DisconnectOnlyTheTokenThatSignedOut(t *testing.T) {
	f := newFixture(t)
	second := f.addReplica()
	owner := f.AddOwner()
	signedOutDevice, otherDevice := f.joinOn(second, owner), f.joinOn(second, f.server.SignIn(owner.User))

	owner.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	assert.Equal(t, "unauthenticated", receiveEvent[api.Error](signedOutDevice, "revoked").Code)
	signedOutDevice.requireClosed()
	assert.Empty(t, otherDevice.send("Still here").Error.Code)
}

func TestReplicas_AddUpTheirStudents(t *testing.T) {
	f := newFixture(t)
	teacher := f.join(f.Teacher)
	f.join(f.AddOwner())
	f.joinOn(f.addReplica(), f.AddOwner())

	actual := 0
	for actual < 2 {
		actual = receiveEvent[struct{ Count int }](teacher, "viewer_count").Count
	}

	assert.Equal(t, 2, actual)
}

func TestReplicas_CatchUpAfterLosingTheListener(t *testing.T) {
	f := newFixture(t)
	owner := f.AddOwner()
	second := f.addReplica()
	teacher, student, leaver := f.join(f.Teacher), f.joinOn(second, f.AddOwner()), f.joinOn(second, owner)

	require.NoError(t, f.server.DB.Exec("SELECT pg_terminate_backend(pid, 5000) "+selectListeners).Error)
	teacher.send("Sent without a listener")
	owner.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	assert.Equal(t, "Sent without a listener", receiveEvent[api.ChatMessage](student, "message").Text)
	leaver.requireClosed()
}

func TestReplicas_ContinueAClassWhenOneStops(t *testing.T) {
	f := newFixture(t)
	second := f.addReplica()
	owner := f.AddOwner()
	teacher, student := f.join(f.Teacher), f.joinOn(second, owner)

	second.stop()
	student.requireClosed()
	student = f.join(owner)
	teacher.send("Welcome back")

	assert.Equal(t, "Welcome back", receiveEvent[api.ChatMessage](student, "message").Text)
}
