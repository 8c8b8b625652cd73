package gateway

import (
	"sync/atomic"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/zishang520/socket.io/parsers/socket/v3/parser"
	"github.com/zishang520/socket.io/servers/engine/v3"
	"github.com/zishang520/socket.io/servers/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"
	"golang.org/x/time/rate"
)

const (
	// maxIncomingBytes fits 500 characters even when each is escaped as a surrogate pair.
	maxIncomingBytes = 16 << 10
	connectTimeout   = 20 * time.Second

	// MaxQueuedPackets bounds the memory of a client that has stopped reading. Queued broadcasts
	// share their bytes with the rest of the room.
	MaxQueuedPackets = 1000

	// MaxIncomingBurst and incomingPacketsPerSecond bound the library's queue of received events.
	MaxIncomingBurst         = 100
	incomingPacketsPerSecond = 20
)

func newSocketServer() *socket.Server {
	options := socket.DefaultServerOptions()
	options.SetTransports(types.NewSet(socket.WebSocket))
	options.SetMaxHttpBufferSize(maxIncomingBytes)
	options.SetConnectTimeout(connectTimeout)
	// The handshake carries a token and no cookie, so another origin gains nothing, as with HTTP.
	options.SetCors(&types.Cors{Origin: true})
	return socket.NewServer(nil, options)
}

func newUpgradeHandler(server *socket.Server) gin.HandlerFunc {
	handler := server.ServeHandler(nil)
	_ = server.Engine().On("connection", func(args ...any) { limitQueues(args[0].(engine.Socket)) })
	return gin.WrapH(handler)
}

// limitQueues closes a connection that floods the server or does not read. The library limits
// neither queue.
func limitQueues(transport engine.Socket) {
	// The listeners run under the library's locks, so closing needs its own goroutine.
	closeTransport := func() { go transport.Close(true) }

	limiter := rate.NewLimiter(incomingPacketsPerSecond, MaxIncomingBurst)
	_ = transport.On("packet", func(...any) {
		if !limiter.Allow() {
			closeTransport()
		}
	})

	// The library drains its queue only once the previous write has completed.
	var queuedCount atomic.Int32
	_ = transport.On("drain", func(...any) { queuedCount.Store(0) })
	_ = transport.On("packetCreate", func(...any) {
		if queuedCount.Add(1) == MaxQueuedPackets {
			closeTransport()
		}
	})
}

// frame is an encoded event. Encoding it once for a whole room, and writing it to each transport
// directly, avoids the library's broadcast, which allocates 8 KB for each recipient.
type frame string

func encodeFrame(eventName string, payload any) frame {
	packet := &parser.Packet{Type: parser.EVENT, Data: []any{eventName, payload}}
	return frame(parser.NewEncoder().Encode(packet)[0].String())
}
