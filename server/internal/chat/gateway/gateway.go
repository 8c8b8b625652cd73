// Package gateway serves chat over Socket.IO. docs/chat.md lists the events.
//
// It keeps its own rooms instead of the library's, whose concurrent broadcasts can reorder and
// whose joins can be lost while a room empties.
package gateway

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/zishang520/socket.io/servers/socket/v3"

	"ashore/internal/auth"
	"ashore/internal/chat"
)

const operationTimeout = 10 * time.Second

// Options holds the dependencies of a Gateway.
type Options struct {
	Service      *chat.Service
	Relay        *chat.Relay
	Logger       *slog.Logger
	Authenticate func(ctx context.Context, token string) (auth.User, error)
}

// Gateway holds this replica's connections and rooms.
type Gateway struct {
	options         Options
	server          *socket.Server
	replicaID       uuid.UUID
	admissionLoader *admissionLoader
	// ctx ends when Run returns, which stops the rooms and the requests in flight.
	ctx    context.Context
	cancel context.CancelFunc

	mutex       sync.Mutex
	rooms       map[uuid.UUID]*room
	connections map[*connection]struct{}
	// uncheckedUserIDs are the users whose access may have ended. uuid.Nil stands for everyone.
	uncheckedUserIDs map[uuid.UUID]bool
	accessSignal     signal
}

// New returns a Gateway. It delivers changes promptly only while Run is running.
func New(options Options) *Gateway {
	ctx, cancel := context.WithCancel(context.Background())
	gateway := &Gateway{
		options: options, server: newSocketServer(), replicaID: uuid.New(), ctx: ctx, cancel: cancel,
		rooms: map[uuid.UUID]*room{}, connections: map[*connection]struct{}{},
		uncheckedUserIDs: map[uuid.UUID]bool{}, accessSignal: newSignal(),
		admissionLoader: newAdmissionLoader(ctx, options.Service),
	}
	gateway.server.Use(gateway.authenticateSocket)
	_ = gateway.server.On("connection", func(args ...any) { gateway.acceptSocket(args[0].(*socket.Socket)) })
	return gateway
}

// Register mounts the Socket.IO endpoint.
func (g *Gateway) Register(router gin.IRouter) {
	router.GET("/socket.io/", newUpgradeHandler(g.server))
}

// Run relays notices until ctx is done, and then closes every connection. Clients reconnect.
func (g *Gateway) Run(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { g.options.Relay.Listen(ctx, g.handleNotice) })
	group.Go(func() { g.runAccessChecks(ctx) })
	group.Wait()
	g.cancel()
	g.server.Close(nil)
}

// Stats describes this replica, for metrics.
type Stats struct {
	SocketCount int
	RoomCount   int
}

// GetStats returns the current Stats.
func (g *Gateway) GetStats() Stats {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return Stats{SocketCount: len(g.connections), RoomCount: len(g.rooms)}
}

func (g *Gateway) handleNotice(notice chat.Notice) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	switch notice.Kind {
	case chat.NoticeAccess, chat.NoticeListening:
		g.uncheckedUserIDs[notice.UserID] = true
		g.accessSignal.raise()
	default:
		if room, ok := g.rooms[notice.SessionID]; ok {
			room.enqueueNotice(notice)
		}
	}
}

// acquireRoom returns the room of head's session, which runs until the last releaseRoom.
func (g *Gateway) acquireRoom(head chat.Head) *room {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	room, ok := g.rooms[head.ID]
	if !ok {
		room = startRoom(g, head)
		g.rooms[head.ID] = room
	}
	room.referenceCount++
	return room
}

func (g *Gateway) releaseRoom(room *room) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	room.referenceCount--
	if room.referenceCount == 0 {
		delete(g.rooms, room.sessionID)
		room.stop()
	}
}
