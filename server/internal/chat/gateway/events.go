package gateway

import (
	"context"
	"encoding/json"
	"errors"

	"github.com/google/uuid"
	"github.com/zishang520/socket.io/servers/socket/v3"

	"ashore/internal/api"
	"ashore/internal/apperror"
	"ashore/internal/chat"
)

var (
	errNotJoined      = apperror.Conflict("not_joined", "emit join first")
	errInvalidPayload = apperror.Invalid("invalid_request", "the event's payload does not have the documented shape")
)

type messageRequest struct {
	MessageID uuid.UUID `json:"messageId"`
}

type messageResponse struct {
	Message api.ChatMessage `json:"message"`
}

type errorResponse struct {
	Error api.Error `json:"error"`
}

func (c *connection) registerEvents() {
	service := c.gateway.options.Service
	handleEvent(c, "join", c.joinRoom)
	handleEvent(c, "message", func(ctx context.Context, draft chat.Draft) (any, error) {
		room := c.getRoom()
		if room == nil {
			return nil, errNotJoined
		}
		return toMessageResponse(service.SendMessage(ctx, c.user, room.sessionID, draft))
	})
	handleEvent(c, "mark_answered", func(ctx context.Context, request messageRequest) (any, error) {
		return toMessageResponse(service.MarkAnswered(ctx, c.user, request.MessageID))
	})
	handleEvent(c, "delete_message", func(ctx context.Context, request messageRequest) (any, error) {
		return toMessageResponse(service.DeleteMessage(ctx, c.user, request.MessageID))
	})
	handleEvent(c, "mute", func(ctx context.Context, mute chat.Mute) (any, error) {
		room := c.getRoom()
		if room == nil {
			return nil, errNotJoined
		}
		return service.SetMute(ctx, c.user, room.sessionID, mute.UserID, mute.IsMuted)
	})
}

func toMessageResponse(message chat.Message, err error) (any, error) {
	return messageResponse{Message: chat.ToAPIMessage(message)}, err
}

// handleEvent decodes an event's payload for handle, and acknowledges the event if the client
// asked for it. The library runs one socket's events one at a time, in order.
func handleEvent[Request any](c *connection, eventName string, handle func(context.Context, Request) (any, error)) {
	_ = c.socket.On(eventName, func(args ...any) {
		ctx, cancel := context.WithTimeout(c.gateway.ctx, operationTimeout)
		defer cancel()
		var response any
		request, err := decodePayload[Request](args)
		if err == nil {
			response, err = handle(ctx, request)
		}
		if err != nil {
			response = errorResponse{Error: c.gateway.toAPIError(err)}
		}
		if len(args) == 0 {
			return
		}
		if acknowledge, ok := args[len(args)-1].(socket.Ack); ok {
			acknowledge([]any{response}, nil)
		}
	})
}

func decodePayload[Request any](args []any) (Request, error) {
	var request Request
	if len(args) == 0 {
		return request, errInvalidPayload
	}
	encoded, err := json.Marshal(args[0])
	if err != nil || json.Unmarshal(encoded, &request) != nil {
		return request, errInvalidPayload
	}
	return request, nil
}

// toAPIError logs an unexpected error and keeps its text from the client.
func (g *Gateway) toAPIError(err error) api.Error {
	if known, ok := errors.AsType[*apperror.Error](err); ok {
		return api.Error{Code: known.Code, Message: known.Message}
	}
	if g.ctx.Err() == nil {
		g.options.Logger.Error("handle a chat event", "error", err)
	}
	return api.Error{Code: "internal", Message: "internal server error"}
}
