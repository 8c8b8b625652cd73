package media

import (
	"context"
	"errors"
	"io"
	"mime"
	"mime/multipart"
	"net/http"
	"path"

	"ashore/internal/api"
	"ashore/internal/apperror"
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
	content, err := readFilePart(request.Body)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, err
	}
	if err != nil {
		return nil, apperror.InvalidField("invalid_request", "file", "the form has no complete part with this name")
	}
	figure, err := h.store.SaveFigure(content)
	if err != nil {
		return nil, err
	}
	return api.UploadFigure201JSONResponse{URL: figure.URL(), Width: figure.Width, Height: figure.Height}, nil
}

func readFilePart(form *multipart.Reader) ([]byte, error) {
	for {
		part, err := form.NextPart()
		if err != nil {
			return nil, err
		}
		if part.FormName() == "file" {
			return io.ReadAll(part)
		}
	}
}
