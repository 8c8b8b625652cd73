package media

import (
	"context"
	"io"
	"mime"
	"path"

	"ashore/internal/api"
)

const immutableCacheControl = "public, max-age=31536000, immutable"

// Handler implements the operations in openapi/media.yaml.
type Handler struct {
	store *Store
}

// NewHandler returns a Handler.
func NewHandler(store *Store) *Handler {
	return &Handler{store: store}
}

// GetFigure handles GET /figures/{name}. The generated response closes the file.
func (h *Handler) GetFigure(_ context.Context, request api.GetFigureRequestObject) (api.GetFigureResponseObject, error) {
	file, err := h.store.OpenFigure(request.Name)
	if err != nil {
		return nil, err
	}
	return api.GetFigure200ImageResponse{
		Body:        file,
		ContentType: mime.TypeByExtension(path.Ext(request.Name)),
		Headers:     api.GetFigure200ResponseHeaders{CacheControl: immutableCacheControl},
	}, nil
}

// UploadFigure handles POST /staff/figures.
func (h *Handler) UploadFigure(_ context.Context, request api.UploadFigureRequestObject) (api.UploadFigureResponseObject, error) {
	part, err := FindFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	content, err := io.ReadAll(part)
	if err != nil {
		return nil, err
	}
	figure, err := h.store.SaveFigure(content)
	if err != nil {
		return nil, err
	}
	return api.UploadFigure201JSONResponse{URL: figure.URL(), Width: figure.Width, Height: figure.Height}, nil
}
