package homework

import (
	"context"

	"ashore/internal/api"
	"ashore/internal/media"
)

// Handler implements the operations in openapi/homework.yaml and openapi/staff-homework.yaml.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListHomework handles GET /homework.
func (h *Handler) ListHomework(ctx context.Context, _ api.ListHomeworkRequestObject) (api.ListHomeworkResponseObject, error) {
	items, err := h.service.ListHomework(ctx)
	return api.ListHomework200JSONResponse{Items: items}, err
}

// GetHomework handles GET /homework/{homeworkId}.
func (h *Handler) GetHomework(ctx context.Context, request api.GetHomeworkRequestObject) (api.GetHomeworkResponseObject, error) {
	detail, err := h.service.GetHomework(ctx, request.HomeworkID)
	return api.GetHomework200JSONResponse(detail), err
}

// SaveHomeworkAnswer handles PUT /homework/{homeworkId}/answers/{questionId}.
func (h *Handler) SaveHomeworkAnswer(ctx context.Context, request api.SaveHomeworkAnswerRequestObject) (api.SaveHomeworkAnswerResponseObject, error) {
	return api.SaveHomeworkAnswer204Response{}, h.service.SaveAnswer(ctx, request.HomeworkID, request.QuestionID, request.Body.Response, request.Body.At)
}

// UploadHomeworkPhoto handles POST /homework/{homeworkId}/answers/{questionId}/photos.
func (h *Handler) UploadHomeworkPhoto(ctx context.Context, request api.UploadHomeworkPhotoRequestObject) (api.UploadHomeworkPhotoResponseObject, error) {
	part, err := media.FindFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	if err := h.service.AddPhoto(ctx, request.HomeworkID, request.QuestionID, part); err != nil {
		return nil, err
	}
	detail, err := h.service.GetHomework(ctx, request.HomeworkID)
	return api.UploadHomeworkPhoto201JSONResponse(detail), err
}

// DeleteHomeworkPhoto handles DELETE /homework/{homeworkId}/photos/{photoId}.
func (h *Handler) DeleteHomeworkPhoto(ctx context.Context, request api.DeleteHomeworkPhotoRequestObject) (api.DeleteHomeworkPhotoResponseObject, error) {
	if err := h.service.DeletePhoto(ctx, request.HomeworkID, request.PhotoID); err != nil {
		return nil, err
	}
	detail, err := h.service.GetHomework(ctx, request.HomeworkID)
	return api.DeleteHomeworkPhoto200JSONResponse(detail), err
}

// SubmitHomework handles POST /homework/{homeworkId}/submission.
func (h *Handler) SubmitHomework(ctx context.Context, request api.SubmitHomeworkRequestObject) (api.SubmitHomeworkResponseObject, error) {
	if err := h.service.SubmitHomework(ctx, request.HomeworkID, request.Body.Answers); err != nil {
		return nil, err
	}
	detail, err := h.service.GetHomework(ctx, request.HomeworkID)
	return api.SubmitHomework200JSONResponse(detail), err
}
