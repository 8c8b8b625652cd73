package gateway

import (
	"sync"

	"github.com/gorilla/websocket"
	"github.com/zishang520/socket.io/parsers/engine/v3/packet"
	"github.com/zishang520/socket.io/servers/engine/v3/transports"
	"github.com/zishang520/socket.io/v3/pkg/types"
)

// MaxQueuedFrames bounds the memory of a client that has stopped reading. Queued broadcasts share
// their bytes with the rest of the room.
const MaxQueuedFrames = 500

// transportBuilder makes the library use a transport for each WebSocket.
type transportBuilder struct {
	transports.WebSocketBuilder
}

// New implements transports.TransportCtor.
func (*transportBuilder) New(ctx *types.HttpContext) transports.Transport {
	t := &transport{webSocket: ctx.Websocket, frames: make(chan *frame, MaxQueuedFrames)}
	// nil ends writeFrames. If the queue is full, the next write to the closed socket does.
	_ = t.webSocket.Once("close", func(...any) { t.sendFrame(nil) })
	t.Websocket = transports.NewWebSocket(ctx)
	go t.writeFrames()
	return t
}

// transport is the library's WebSocket transport with a bounded write queue of encoded frames.
// The library's own queue has no bound, and for each recipient it starts a goroutine, copies the
// packet and splits it into writes of 1 KB.
type transport struct {
	transports.Websocket
	webSocket *types.WebSocketConn
	frames    chan *frame
	abortOnce sync.Once
}

// Send queues the library's own packets: handshakes, heartbeats and acknowledgements.
func (t *transport) Send(packets []*packet.Packet) {
	for _, enginePacket := range packets {
		t.sendFrame(encodePacket(enginePacket))
	}
	t.Emit("drain") // The library keeps a record of each Send until this event.
}

// sendFrame never blocks. It closes the connection if the queue is full.
func (t *transport) sendFrame(encoded *frame) {
	select {
	case t.frames <- encoded:
	default:
		t.abort()
	}
}

// abort closes the connection on another goroutine, since the caller may hold the library's locks.
func (t *transport) abort() {
	t.abortOnce.Do(func() { go t.webSocket.Close() })
}

func (t *transport) writeFrames() {
	defer t.abort()
	// When a handshake fails, the library writes a close frame, and a concurrent write panics.
	defer func() { _ = recover() }()
	for encoded := range t.frames {
		if encoded == nil || t.webSocket.WriteMessage(websocket.TextMessage, encoded.data) != nil {
			return
		}
	}
}
