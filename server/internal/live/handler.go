package live

import (
	"context"
	"io"
	"time"

	"ashore/internal/api"
	"ashore/internal/media"
)

// Handler implements the operations in openapi/live.yaml.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// CreatePlaybackLink handles POST /sessions/{sessionId}/playback-link.
func (h *Handler) CreatePlaybackLink(ctx context.Context, request api.CreatePlaybackLinkRequestObject) (api.CreatePlaybackLinkResponseObject, error) {
	link, err := h.service.CreatePlaybackLink(ctx, request.SessionID)
	return api.CreatePlaybackLink200JSONResponse(link), err
}

// GetBroadcastStatus handles GET /staff/sessions/{sessionId}/broadcast.
func (h *Handler) GetBroadcastStatus(ctx context.Context, request api.GetBroadcastStatusRequestObject) (api.GetBroadcastStatusResponseObject, error) {
	status, err := h.service.GetStatus(ctx, request.SessionID)
	return api.GetBroadcastStatus200JSONResponse(status), err
}

// StartBroadcast handles PUT /staff/sessions/{sessionId}/broadcast.
func (h *Handler) StartBroadcast(ctx context.Context, request api.StartBroadcastRequestObject) (api.StartBroadcastResponseObject, error) {
	return api.StartBroadcast204Response{}, h.service.StartBroadcast(ctx, request.SessionID)
}

// StopBroadcast handles DELETE /staff/sessions/{sessionId}/broadcast.
func (h *Handler) StopBroadcast(ctx context.Context, request api.StopBroadcastRequestObject) (api.StopBroadcastResponseObject, error) {
	return api.StopBroadcast204Response{}, h.service.StopBroadcast(ctx, request.SessionID)
}

// StoreRecordingChunk handles PUT /staff/sessions/{sessionId}/recordings/{recordingId}/chunks/{chunkIndex}.
func (h *Handler) StoreRecordingChunk(ctx context.Context, request api.StoreRecordingChunkRequestObject) (api.StoreRecordingChunkResponseObject, error) {
	content, err := io.ReadAll(media.NewUploadReader(request.Body))
	if err != nil {
		return nil, err
	}
	chunk := Chunk{SessionID: request.SessionID, RecordingID: request.RecordingID, Index: request.ChunkIndex, Content: content}
	if elapsedMs := request.Params.ElapsedMs; elapsedMs != nil {
		chunk.Elapsed = time.Duration(*elapsedMs) * time.Millisecond
	}
	needsNewRecording, err := h.service.StoreChunk(ctx, chunk)
	return api.StoreRecordingChunk200JSONResponse{NeedsNewRecording: needsNewRecording}, err
}

// UploadReplay handles PUT /staff/sessions/{sessionId}/replay.
func (h *Handler) UploadReplay(ctx context.Context, request api.UploadReplayRequestObject) (api.UploadReplayResponseObject, error) {
	part, err := media.FindFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	return api.UploadReplay204Response{}, h.service.UploadReplay(ctx, request.SessionID, part)
}
