package gateway_test

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/application"
	"ashore/internal/chat"
	"ashore/internal/course"
	"ashore/internal/course/coursetest"
)

const testTimeout = 20 * time.Second

// replica is an application instance that listens on loopback.
type replica struct {
	*application.Application
	url  string
	stop func()
	t    *testing.T
}

// fixture is a course with one session, served by one replica.
type fixture struct {
	coursetest.Fixture
	server  *apitest.Server
	session course.Session
	replica replica
	t       *testing.T
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	server := apitest.NewServer(t)
	f := fixture{Fixture: coursetest.CreateCourse(t, server), server: server, t: t}
	f.session = f.AddSession(server.Clock.Now())
	f.replica = f.startReplica(server.Application, 1)
	return f
}

// addReplica starts a second application instance on the same database.
func (f fixture) addReplica() replica {
	app, err := application.New(f.server.Dependencies)
	require.NoError(f.t, err)
	f.t.Cleanup(app.Live.Close)
	return f.startReplica(app, 2)
}

const selectListeners = "FROM pg_stat_activity WHERE datname = current_database() AND state = 'idle' AND query LIKE 'listen %'"

func (f fixture) startReplica(app *application.Application, expectedListenerCount int) replica {
	ctx, cancel := context.WithCancel(context.Background())
	var group sync.WaitGroup
	group.Go(func() { app.Gateway.Run(ctx) })
	httpServer := httptest.NewServer(app.Router)
	stop := sync.OnceFunc(func() {
		cancel()
		group.Wait()
		httpServer.Close()
	})
	f.t.Cleanup(stop)
	waitUntil(f.t, func() bool {
		var listenerCount int
		return app.DB.Raw("SELECT count(*) "+selectListeners).Scan(&listenerCount).Error == nil && listenerCount == expectedListenerCount
	})
	url := "ws" + strings.TrimPrefix(httpServer.URL, "http") + "/socket.io/?EIO=4&transport=websocket"
	return replica{Application: app, url: url, stop: stop, t: f.t}
}

func waitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, testTimeout, 10*time.Millisecond)
}

// join connects user to the fixture's first replica and session.
func (f fixture) join(user *apitest.Client) *socketClient {
	return f.joinOn(f.replica, user)
}

// joinMany sends every join before it waits, so that the joins share their admission queries.
func (f fixture) joinMany(user *apitest.Client, clientCount int) []*socketClient {
	clients := make([]*socketClient, clientCount)
	for index := range clients {
		clients[index] = f.replica.connect(user)
		clients[index].emit("join", apitest.JSON{"sessionId": f.session.ID})
	}
	for _, client := range clients {
		receiveEvent[apitest.JSON](client, "session_state")
	}
	return clients
}

func (f fixture) joinOn(replica replica, user *apitest.Client) *socketClient {
	client := replica.connect(user)
	require.Empty(f.t, client.request("join", apitest.JSON{"sessionId": f.session.ID}).Error.Code)
	return client
}

// socketClient speaks the Socket.IO protocol. It reads only while a test waits for a packet.
type socketClient struct {
	t             *testing.T
	connection    *websocket.Conn
	unreadPackets []string
	lastRequestID int
}

// acknowledgement has the fields of every event's acknowledgement.
type acknowledgement struct {
	Error    api.Error
	Message  api.ChatMessage
	Sequence int64
	IsHost   bool
	Mutes    []chat.Mute
}

func (r replica) dial(token any) *socketClient {
	connection, response, err := websocket.DefaultDialer.Dial(r.url, map[string][]string{"Origin": {"https://app.test"}})
	require.NoError(r.t, err)
	require.NoError(r.t, response.Body.Close())
	r.t.Cleanup(func() { connection.Close() })
	client := &socketClient{t: r.t, connection: connection}
	client.readPacket("0")
	client.writePacket("40", apitest.JSON{"token": token})
	return client
}

func (r replica) connect(user *apitest.Client) *socketClient {
	client := r.dial(user.Token)
	client.readPacket("40")
	return client
}

func (c *socketClient) writePacket(prefix string, payload any) {
	encoded, err := json.Marshal(payload)
	require.NoError(c.t, err)
	require.NoError(c.t, c.connection.WriteMessage(websocket.TextMessage, append([]byte(prefix), encoded...)))
}

// readPacket returns the rest of the first unread packet that starts with prefix.
func (c *socketClient) readPacket(prefix string) string {
	c.t.Helper()
	require.NoError(c.t, c.connection.SetReadDeadline(time.Now().Add(testTimeout)))
	for index := 0; ; index++ {
		if index == len(c.unreadPackets) {
			_, packet, err := c.connection.ReadMessage()
			require.NoError(c.t, err, "wait for a packet that starts with %s", prefix)
			c.unreadPackets = append(c.unreadPackets, string(packet))
		}
		if rest, ok := strings.CutPrefix(c.unreadPackets[index], prefix); ok {
			c.unreadPackets = append(c.unreadPackets[:index], c.unreadPackets[index+1:]...)
			return rest
		}
	}
}

// emit sends an event without asking for an acknowledgement.
func (c *socketClient) emit(eventName string, payload any) {
	c.writePacket("42", []any{eventName, payload})
}

func (c *socketClient) request(eventName string, payload any) acknowledgement {
	c.t.Helper()
	c.lastRequestID++
	c.writePacket(fmt.Sprint("42", c.lastRequestID), []any{eventName, payload})
	return decodeArgument[acknowledgement](c.t, c.readPacket(fmt.Sprintf("43%d[", c.lastRequestID)))
}

func (c *socketClient) send(text string) acknowledgement {
	c.t.Helper()
	return c.request("message", apitest.JSON{"text": text, "isQuestion": true})
}

// requireClosed reads until the server closes the connection.
func (c *socketClient) requireClosed() {
	c.t.Helper()
	require.NoError(c.t, c.connection.SetReadDeadline(time.Now().Add(testTimeout)))
	for {
		if _, _, err := c.connection.ReadMessage(); err != nil {
			require.NotContains(c.t, err.Error(), "i/o timeout")
			return
		}
	}
}

func receiveEvent[Payload any](c *socketClient, eventName string) Payload {
	c.t.Helper()
	return decodeArgument[Payload](c.t, c.readPacket(`42["`+eventName+`",`))
}

func decodeArgument[Payload any](t *testing.T, restOfPacket string) Payload {
	var payload Payload
	require.NoError(t, json.Unmarshal([]byte(strings.TrimSuffix(restOfPacket, "]")), &payload))
	return payload
}
