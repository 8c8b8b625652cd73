package gateway

import (
	"time"

	"github.com/gin-gonic/gin"
	"github.com/zishang520/socket.io/servers/engine/v3"
	"github.com/zishang520/socket.io/servers/engine/v3/transports"
	"github.com/zishang520/socket.io/servers/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"
	"golang.org/x/time/rate"
)

const (
	// maxIncomingBytes fits 500 characters even when each is escaped as a surrogate pair.
	maxIncomingBytes = 16 << 10
	connectTimeout   = 20 * time.Second

	// MaxIncomingBurst and incomingPacketsPerSecond bound the library's queue of received events.
	MaxIncomingBurst         = 100
	incomingPacketsPerSecond = 20
)

func newSocketServer() *socket.Server {
	options := socket.DefaultServerOptions()
	options.SetTransports(types.NewSet[transports.TransportCtor](&transportBuilder{}))
	options.SetMaxHttpBufferSize(maxIncomingBytes)
	options.SetConnectTimeout(connectTimeout)
	// The handshake carries a token and no cookie, so another origin gains nothing, as with HTTP.
	options.SetCors(&types.Cors{Origin: true})
	return socket.NewServer(nil, options)
}

func newUpgradeHandler(server *socket.Server) gin.HandlerFunc {
	handler := server.ServeHandler(nil)
	_ = server.Engine().On("connection", func(args ...any) { limitIncomingRate(args[0].(engine.Socket)) })
	return gin.WrapH(handler)
}

// limitIncomingRate closes a connection that exceeds incomingPacketsPerSecond.
func limitIncomingRate(engineSocket engine.Socket) {
	limiter := rate.NewLimiter(incomingPacketsPerSecond, MaxIncomingBurst)
	_ = engineSocket.On("packet", func(...any) {
		if !limiter.Allow() {
			go engineSocket.Close(true) // A listener may run under the library's locks.
		}
	})
}
