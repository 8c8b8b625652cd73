package gateway

import (
	"context"

	"github.com/google/uuid"

	"ashore/internal/api"
	"ashore/internal/apperror"
	"ashore/internal/chat"
)

var errNotJoined = apperror.Conflict("not_joined", "emit join first")

// handlersByEventName lists what clients may emit. Each event needs a rule in access_test.go.
var handlersByEventName = map[string]eventHandler{
	"join":           newEventHandler(joinRoom), // Its batch checks the token.
	"message":        requireToken(newEventHandler(sendMessage)),
	"mark_answered":  requireToken(newEventHandler(markAnswered)),
	"delete_message": requireToken(newEventHandler(deleteMessage)),
	"mute":           requireToken(newEventHandler(setMute)),
}

type messageRequest struct {
	MessageID uuid.UUID `json:"messageId"`
}

type messageResponse struct {
	Message api.ChatMessage `json:"message"`
}

type muteRequest struct {
	UserID  uuid.UUID `json:"userId"`
	IsMuted bool      `json:"isMuted"`
}

func sendMessage(ctx context.Context, c *connection, draft chat.Draft) (any, error) {
	room := c.getRoom()
	if room == nil {
		return nil, errNotJoined
	}
	return toMessageResponse(c.gateway.options.Service.SendMessage(ctx, c.user, room.sessionID, draft))
}

func markAnswered(ctx context.Context, c *connection, request messageRequest) (any, error) {
	return toMessageResponse(c.gateway.options.Service.MarkAnswered(ctx, c.user, request.MessageID))
}

func deleteMessage(ctx context.Context, c *connection, request messageRequest) (any, error) {
	return toMessageResponse(c.gateway.options.Service.DeleteMessage(ctx, c.user, request.MessageID))
}

func setMute(ctx context.Context, c *connection, request muteRequest) (any, error) {
	room := c.getRoom()
	if room == nil {
		return nil, errNotJoined
	}
	return c.gateway.options.Service.SetMute(ctx, c.user, room.sessionID, request.UserID, request.IsMuted)
}

func toMessageResponse(message chat.Message, err error) (any, error) {
	return messageResponse{Message: chat.ToAPIMessage(message)}, err
}
