package practice

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"ashore/internal/api"
	"ashore/internal/apperror"
	"ashore/internal/auth"
	"ashore/internal/sliceutil"
	"ashore/internal/timeutil"
)

const defaultTimeZone = "Asia/Shanghai"

// Handler implements the operations in openapi/practice.yaml.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// SubmitAttempts handles POST /attempts.
func (h *Handler) SubmitAttempts(ctx context.Context, request api.SubmitAttemptsRequestObject) (api.SubmitAttemptsResponseObject, error) {
	results, err := h.service.SubmitAttempts(ctx, auth.CurrentUser(ctx).ID, sliceutil.Map(request.Body.Attempts, fromAPIAttempt))
	if err != nil {
		return nil, err
	}
	return api.SubmitAttempts200JSONResponse{Results: sliceutil.Map(results, toAPIResult)}, nil
}

// ListWrongItems handles GET /wrong-items.
func (h *Handler) ListWrongItems(ctx context.Context, _ api.ListWrongItemsRequestObject) (api.ListWrongItemsResponseObject, error) {
	entries, err := h.service.ListNotebook(ctx, auth.CurrentUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	return api.ListWrongItems200JSONResponse{Items: sliceutil.Map(entries, toAPIWrongItem)}, nil
}

// DeleteWrongItem handles DELETE /wrong-items/{questionId}.
func (h *Handler) DeleteWrongItem(ctx context.Context, request api.DeleteWrongItemRequestObject) (api.DeleteWrongItemResponseObject, error) {
	event := NotebookEvent{UserID: auth.CurrentUser(ctx).ID, QuestionID: request.QuestionID, Kind: EventDelete, At: h.service.now()}
	if request.Params.At != nil {
		event.At = *request.Params.At
	}
	event.ID = uuid.NewSHA1(event.QuestionID, []byte(event.At.UTC().Format(time.RFC3339Nano)))
	if request.Params.ID != nil {
		event.ID = *request.Params.ID
	}
	if err := h.service.RecordNotebookEvent(ctx, event); err != nil {
		return nil, err
	}
	return api.DeleteWrongItem204Response{}, nil
}

// MarkWrongItem handles PUT /wrong-items/{questionId}/mastered.
func (h *Handler) MarkWrongItem(ctx context.Context, request api.MarkWrongItemRequestObject) (api.MarkWrongItemResponseObject, error) {
	err := h.service.RecordNotebookEvent(ctx, NotebookEvent{
		UserID:     auth.CurrentUser(ctx).ID,
		ID:         request.Body.ID,
		QuestionID: request.QuestionID,
		Kind:       EventMark,
		Mastered:   request.Body.Mastered,
		At:         request.Body.At,
	})
	if err != nil {
		return nil, err
	}
	return api.MarkWrongItem204Response{}, nil
}

// GetProgress handles GET /me/progress.
func (h *Handler) GetProgress(ctx context.Context, request api.GetProgressRequestObject) (api.GetProgressResponseObject, error) {
	timeZone := defaultTimeZone
	if request.Params.TimeZone != nil {
		timeZone = *request.Params.TimeZone
	}
	location, err := timeutil.LoadLocation(timeZone)
	if err != nil {
		return nil, apperror.InvalidField("invalid_request", "timeZone", "must be an IANA time zone")
	}
	days, err := h.service.ListStudyDays(ctx, auth.CurrentUser(ctx).ID, location)
	if err != nil {
		return nil, err
	}
	progress := api.GetProgress200JSONResponse{StudyDays: []api.StudyDay{}}
	for _, day := range days {
		progress.AttemptCount += day.AttemptCount
		progress.CorrectCount += day.CorrectCount
		progress.StudyDays = append(progress.StudyDays, api.StudyDay{
			Date:         types.Date{Time: day.Date},
			AttemptCount: day.AttemptCount,
			CorrectCount: day.CorrectCount,
		})
	}
	return progress, nil
}

// ListQuestionResults handles GET /question-results.
func (h *Handler) ListQuestionResults(ctx context.Context, request api.ListQuestionResultsRequestObject) (api.ListQuestionResultsResponseObject, error) {
	attempts, err := h.service.ListLatestAttempts(ctx, auth.CurrentUser(ctx).ID, request.Params.Subject)
	if err != nil {
		return nil, err
	}
	items := sliceutil.Map(attempts, func(attempt Attempt) api.QuestionResult {
		return api.QuestionResult{QuestionID: attempt.QuestionID, Correct: attempt.Correct, At: attempt.At.UTC()}
	})
	return api.ListQuestionResults200JSONResponse{Items: items}, nil
}

// RegradeQuestion handles POST /staff/questions/{id}/regrade.
func (h *Handler) RegradeQuestion(ctx context.Context, request api.RegradeQuestionRequestObject) (api.RegradeQuestionResponseObject, error) {
	counts, err := h.service.RegradeQuestion(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.RegradeQuestion200JSONResponse(counts), nil
}
