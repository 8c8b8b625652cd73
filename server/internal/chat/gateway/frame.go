package gateway

import (
	"github.com/zishang520/socket.io/parsers/engine/v3/packet"
	engineparser "github.com/zishang520/socket.io/parsers/engine/v3/parser"
	socketparser "github.com/zishang520/socket.io/parsers/socket/v3/parser"
)

// frame is the text of one WebSocket message. A room encodes an event once for all its members.
type frame struct {
	data []byte
}

func encodeFrame(eventName string, payload any) *frame {
	event := &socketparser.Packet{Type: socketparser.EVENT, Data: []any{eventName, payload}}
	return encodePacket(&packet.Packet{Type: packet.MESSAGE, Data: socketparser.NewEncoder().Encode(event)[0]})
}

func encodePacket(enginePacket *packet.Packet) *frame {
	// Encoding fails only for a nil packet or an unknown type.
	encoded, _ := engineparser.Parserv4().EncodePacket(enginePacket, false)
	return &frame{data: encoded.Bytes()}
}
