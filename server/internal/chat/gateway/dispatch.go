package gateway

import (
	"context"
	"encoding/json"
	"errors"
	"maps"
	"slices"

	"github.com/zishang520/socket.io/servers/socket/v3"

	"ashore/internal/api"
	"ashore/internal/apperror"
)

var errPayloadNotObject = apperror.Invalid("invalid_request", "the event's payload must be an object")

// eventHandler takes an event's decoded JSON payload and returns its acknowledgement.
type eventHandler func(ctx context.Context, c *connection, payload any) (any, error)

type errorResponse struct {
	Error api.Error `json:"error"`
}

func (c *connection) registerEvents() {
	for eventName, handle := range handlersByEventName {
		_ = c.socket.On(eventName, func(args ...any) { c.dispatchEvent(handle, args) })
	}
}

// dispatchEvent acknowledges the event if the client asked for it. The library runs one socket's
// events one at a time, in order.
func (c *connection) dispatchEvent(handle eventHandler, args []any) {
	if len(args) == 0 {
		return
	}
	ctx, cancel := context.WithTimeout(c.gateway.ctx, operationTimeout)
	defer cancel()
	response, err := handle(ctx, c, args[0])
	if err != nil {
		response = errorResponse{Error: c.gateway.toAPIError(err)}
	}
	if acknowledge, ok := args[len(args)-1].(socket.Ack); ok {
		acknowledge([]any{response}, nil)
	}
}

// newEventHandler returns a handler that decodes the payload into a Request for handle.
func newEventHandler[Request any](handle func(context.Context, *connection, Request) (any, error)) eventHandler {
	return func(ctx context.Context, c *connection, payload any) (any, error) {
		var request Request
		if err := decodePayload(payload, &request); err != nil {
			return nil, err
		}
		return handle(ctx, c, request)
	}
}

// decodePayload decodes one field at a time, because the error for an invalid UUID names no field.
func decodePayload(payload, request any) error {
	fields, isObject := payload.(map[string]any)
	if !isObject {
		return errPayloadNotObject
	}
	for _, name := range slices.Sorted(maps.Keys(fields)) {
		encoded, err := json.Marshal(map[string]any{name: fields[name]})
		if err != nil || json.Unmarshal(encoded, request) != nil {
			return apperror.InvalidField("invalid_request", name, "has the wrong type or format")
		}
	}
	return nil
}

// toAPIError logs an unexpected error and keeps its text from the client.
func (g *Gateway) toAPIError(err error) api.Error {
	known, isKnown := errors.AsType[*apperror.Error](err)
	if !isKnown {
		if g.ctx.Err() == nil {
			g.options.Logger.Error("handle a chat event", "error", err)
		}
		return api.Error{Code: "internal", Message: "internal server error"}
	}
	converted := api.Error{Code: known.Code, Message: known.Message}
	if len(known.Fields) > 0 {
		converted.Fields = &known.Fields
	}
	return converted
}
