package note

import (
	"context"

	"ashore/internal/api"
	"ashore/internal/auth"
	"ashore/internal/database"
	"ashore/internal/sliceutil"
)

// Handler implements the operations in openapi/note.yaml.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListQuestionNotes handles GET /me/notes.
func (h *Handler) ListQuestionNotes(ctx context.Context, _ api.ListQuestionNotesRequestObject) (api.ListQuestionNotesResponseObject, error) {
	notes, err := h.service.ListNotes(ctx, auth.CurrentUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	return api.ListQuestionNotes200JSONResponse{Items: sliceutil.Map(notes, toAPINote)}, nil
}

// SaveQuestionNote handles PATCH /me/notes/{questionId}.
func (h *Handler) SaveQuestionNote(ctx context.Context, request api.SaveQuestionNoteRequestObject) (api.SaveQuestionNoteResponseObject, error) {
	change := Change{IsFavourite: request.Body.IsFavourite, At: request.Body.At}
	if request.Body.Text != nil {
		change.Text = new(database.CleanText(*request.Body.Text))
	}
	if request.Body.BaseText != nil {
		change.BaseText = new(database.CleanText(*request.Body.BaseText))
	}
	if err := h.service.SaveNote(ctx, auth.CurrentUser(ctx).ID, request.QuestionID, change); err != nil {
		return nil, err
	}
	return api.SaveQuestionNote204Response{}, nil
}

func toAPINote(note QuestionNote) api.QuestionNote {
	return api.QuestionNote{QuestionID: note.QuestionID, Text: note.Text, IsFavourite: note.IsFavourite}
}
