package gateway_test

import (
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/chat/gateway"
)

func TestRoom_BatchesAboveTheThresholdForClientsThatAcceptIt(t *testing.T) {
	f := newFixture(t)
	owner := f.AddOwner()
	batchClient := f.replica.connect(owner)
	batchClient.request("join", apitest.JSON{"sessionId": f.session.ID, "acceptsBatches": true})
	teacher := f.join(f.Teacher)
	teacher.send("Small room")
	assert.Equal(t, "Small room", receiveEvent[api.ChatMessage](batchClient, "message").Text)

	plainClient := f.joinMany(owner, gateway.BatchThreshold-1)[0]
	expected := teacher.send("Large room").Message

	assert.Equal(t, []api.ChatMessage{expected}, receiveEvent[[]api.ChatMessage](batchClient, "messages"))
	assert.Equal(t, expected, receiveEvent[api.ChatMessage](plainClient, "message"))
}

func TestRoom_DeliversInOrderToEveryMemberAboveTheThreshold(t *testing.T) {
	f := newFixture(t)
	teacher := f.join(f.Teacher)
	viewers := f.joinMany(f.AddOwner(), gateway.BatchThreshold)

	expected := []api.ChatMessage{teacher.send("First").Message, teacher.send("Second").Message}

	for _, viewer := range viewers {
		actual := []api.ChatMessage{receiveEvent[api.ChatMessage](viewer, "message"), receiveEvent[api.ChatMessage](viewer, "message")}
		require.Equal(t, expected, actual)
	}
}

func TestConnection_ClosesWhenTheClientStopsReading(t *testing.T) {
	f := newFixture(t)
	f.join(f.AddOwner())

	// 10,000 messages of 1.5 KB overflow the socket's buffers, and then the queue.
	const messageCount = 20 * gateway.MaxQueuedFrames
	require.NoError(t, f.server.DB.Exec(`
		INSERT INTO chat_messages (id, session_id, user_id, is_teacher, text, is_question, sent_at, deleted, sequence, change_sequence)
		SELECT gen_random_uuid(), ?, ?, true, repeat('数', 500), false, now(), false, n, n FROM generate_series(1, ?::int) AS n`,
		f.session.ID, f.Teacher.User.ID, messageCount).Error)
	require.NoError(t, f.server.DB.Exec("INSERT INTO chat_counters VALUES (?, ?)", f.session.ID, messageCount).Error)

	waitUntil(t, func() bool { return f.replica.Gateway.GetStats().SocketCount == 0 })
}

func TestConnection_ClosesWhenTheClientSendsTooManyPackets(t *testing.T) {
	f := newFixture(t)
	student := f.join(f.AddOwner())

	for range 10 * gateway.MaxIncomingBurst {
		if student.connection.WriteMessage(websocket.TextMessage, []byte(`42["typing"]`)) != nil {
			break
		}
	}

	student.requireClosed()
}

func TestGetStats_FollowsConnectionsAndRooms(t *testing.T) {
	f := newFixture(t)
	student := f.join(f.AddOwner())
	assert.Equal(t, gateway.Stats{SocketCount: 1, RoomCount: 1}, f.replica.Gateway.GetStats())

	require.NoError(t, student.connection.Close())

	waitUntil(t, func() bool { return f.replica.Gateway.GetStats() == gateway.Stats{} })
}
