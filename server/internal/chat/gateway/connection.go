package gateway

import (
	"context"
	"sync"
	"time"

	"github.com/zishang520/socket.io/servers/socket/v3"

	"ashore/internal/auth"
)

// closeDelay gives the last packets time to leave before the transport closes.
const closeDelay = time.Second

// connection is one authenticated socket. It is in at most one room.
type connection struct {
	gateway   *Gateway
	socket    *socket.Socket
	transport *transport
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
	c := &connection{gateway: g, socket: client, transport: client.Conn().Transport().(*transport), user: client.Data().(auth.User)}
	g.mutex.Lock()
	g.connections[c] = struct{}{}
	g.mutex.Unlock()

	c.registerEvents()
	_ = client.On("disconnect", func(...any) { go c.close() })
	if client.Conn().ReadyState() != "open" {
		c.close() // It closed before the listener was added.
	}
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

// revoke tells the client why it lost access, and disconnects it.
func (c *connection) revoke(refusal error) {
	c.close()
	c.transport.sendFrame(encodeFrame("revoked", c.gateway.toAPIError(refusal)))
	c.socket.Disconnect(false)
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
	time.AfterFunc(closeDelay, func() { c.socket.Conn().Close(true) })
}
