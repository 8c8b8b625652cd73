package gateway

import (
	"context"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/zishang520/socket.io/servers/engine/v3"
	"github.com/zishang520/socket.io/servers/socket/v3"

	"ashore/internal/auth"
	"ashore/internal/chat"
)

// closeDelay gives the last packets time to leave before the transport closes.
const closeDelay = time.Second

// connection is one authenticated socket. It is in at most one room.
type connection struct {
	gateway   *Gateway
	socket    *socket.Socket
	transport engine.Socket
	user      auth.User

	// mutex is held during a join, so an access check sees the room that the join was allowed.
	mutex    sync.Mutex
	room     *room
	isClosed bool
}

func (g *Gateway) authenticateSocket(client *socket.Socket, next func(*socket.ExtendedError)) {
	ctx, cancel := context.WithTimeout(g.ctx, operationTimeout)
	defer cancel()
	token, _ := client.Handshake().Auth["token"].(string)
	user, err := g.options.Authenticate(ctx, token)
	if err != nil {
		refusal := g.toAPIError(err)
		next(socket.NewExtendedError(refusal.Message, refusal))
		return
	}
	client.SetData(user)
	next(nil)

	// The library confirms a connection before it registers it, and disconnects a client whose
	// first event arrives in between. This goroutine reads the events, so it waits for that task.
	registered := make(chan struct{})
	client.Enqueue(func() { close(registered) })
	select {
	case <-registered:
	case <-ctx.Done():
	}
}

func (g *Gateway) acceptSocket(client *socket.Socket) {
	c := &connection{gateway: g, socket: client, transport: client.Conn(), user: client.Data().(auth.User)}
	g.mutex.Lock()
	g.connections[c] = struct{}{}
	g.mutex.Unlock()

	c.registerEvents()
	_ = client.On("disconnect", func(...any) { go c.close() })
	if c.transport.ReadyState() != "open" {
		c.close() // It closed before the listener was added.
	}
}

func (c *connection) sendFrame(encoded frame) {
	c.transport.Write(strings.NewReader(string(encoded)), nil, nil)
}

type joinRequest struct {
	SessionID      uuid.UUID `json:"sessionId"`
	AcceptsBatches bool      `json:"acceptsBatches"`
}

type joinResponse struct {
	// Sequence is where live events begin. History that is fetched afterwards covers the rest.
	Sequence int64       `json:"sequence"`
	IsHost   bool        `json:"isHost"`
	Mutes    []chat.Mute `json:"mutes"`
}

// joinRoom costs three indexed reads and no write, so that a whole class can reconnect at once.
func (c *connection) joinRoom(ctx context.Context, request joinRequest) (any, error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	service := c.gateway.options.Service
	head, err := service.GetHead(ctx, request.SessionID)
	if err != nil {
		return nil, err
	}
	isHost, err := c.requireAccess(ctx, head.CourseID)
	if err != nil {
		return nil, err
	}
	mutes, err := service.ListMutes(ctx, head.ID, c.user.ID, isHost)
	if err != nil {
		return nil, err
	}
	if c.isClosed {
		return nil, errNotJoined
	}
	c.leaveRoom()
	c.room = c.gateway.acquireRoom(head)
	sequence := c.room.addMember(c, membership{isHost: isHost, acceptsBatches: request.AcceptsBatches})
	return joinResponse{Sequence: sequence, IsHost: isHost, Mutes: mutes}, nil
}

// leaveRoom requires c.mutex.
func (c *connection) leaveRoom() {
	if c.room != nil {
		c.room.removeMember(c)
		c.gateway.releaseRoom(c.room)
		c.room = nil
	}
}

// getRoom returns nil before a join.
func (c *connection) getRoom() *room {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.room
}

// close may be called more than once.
func (c *connection) close() {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.isClosed {
		return
	}
	c.isClosed = true
	c.leaveRoom()
	c.gateway.mutex.Lock()
	delete(c.gateway.connections, c)
	c.gateway.mutex.Unlock()
	time.AfterFunc(closeDelay, func() { c.transport.Close(true) })
}
