package chat

import (
	"context"

	"github.com/google/uuid"

	"ashore/internal/api"
	"ashore/internal/apperror"
	"ashore/internal/auth"
	"ashore/internal/course"
	"ashore/internal/sliceutil"
)

const defaultPageSize = 100

var errAfterCombined = apperror.InvalidField("invalid_request", "after", "cannot be combined with before or filter")

// Handler implements the operations in openapi/chat.yaml.
type Handler struct {
	service     *Service
	getTimeline TimelineLoader
}

// TimelineLoader returns the Timeline of a session.
type TimelineLoader func(ctx context.Context, sessionID uuid.UUID) (Timeline, error)

// NewHandler returns a Handler.
func NewHandler(service *Service, getTimeline TimelineLoader) *Handler {
	return &Handler{service: service, getTimeline: getTimeline}
}

// ListChatMessages handles GET /sessions/{sessionId}/messages.
func (h *Handler) ListChatMessages(ctx context.Context, request api.ListChatMessagesRequestObject) (api.ListChatMessagesResponseObject, error) {
	session, _, err := course.GetAccessibleSession(h.service.db.WithContext(ctx), auth.CurrentUser(ctx), request.SessionID)
	if err != nil {
		return nil, err
	}
	messages, hasMore, err := h.listPage(ctx, session.ID, request.Params)
	if err != nil {
		return nil, err
	}
	items := sliceutil.Map(messages, ToAPIMessage)
	if filter := request.Params.Filter; filter != nil && *filter == api.ChatFilterAnswered {
		timeline, err := h.getTimeline(ctx, session.ID)
		if err != nil {
			return nil, err
		}
		for index, question := range messages {
			items[index].OffsetSeconds = getOffsetSeconds(question, session, timeline)
		}
	}
	return api.ListChatMessages200JSONResponse{Items: items, HasMore: hasMore}, nil
}

func (h *Handler) listPage(ctx context.Context, sessionID uuid.UUID, params api.ListChatMessagesParams) (messages []Message, hasMore bool, err error) {
	limit, filter := defaultPageSize, api.ChatFilterAll
	if params.Limit != nil {
		limit = *params.Limit
	}
	if params.Filter != nil {
		filter = *params.Filter
	}
	if params.After == nil {
		return h.service.listHistory(ctx, sessionID, filter, params.Before, limit)
	}
	if params.Before != nil || params.Filter != nil {
		return nil, false, errAfterCombined
	}
	messages, err = h.service.ListChanges(ctx, sessionID, *params.After, limit+1)
	messages, hasMore = cutPage(messages, limit)
	return messages, hasMore, err
}

// SaveChatReply handles PUT /staff/messages/{messageId}/reply.
func (h *Handler) SaveChatReply(ctx context.Context, request api.SaveChatReplyRequestObject) (api.SaveChatReplyResponseObject, error) {
	message, err := h.service.SaveReply(ctx, auth.CurrentUser(ctx), request.MessageID, request.Body.Text)
	if err != nil {
		return nil, err
	}
	return api.SaveChatReply200JSONResponse(ToAPIMessage(message)), nil
}
