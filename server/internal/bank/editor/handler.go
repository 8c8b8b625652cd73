package editor

import (
	"context"

	"github.com/google/uuid"

	"ashore/internal/api"
	"ashore/internal/apperror"
	"ashore/internal/bank"
	"ashore/internal/database"
	"ashore/internal/sliceutil"
)

// Handler implements the operations in openapi/staff-questions.yaml.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListStaffQuestions handles GET /staff/questions.
func (h *Handler) ListStaffQuestions(ctx context.Context, request api.ListStaffQuestionsRequestObject) (api.ListStaffQuestionsResponseObject, error) {
	page := database.Page{Number: request.Params.Page, Size: request.Params.PageSize}
	filter, err := bank.FromAPIFilter(request.Params)
	if err != nil {
		return nil, err
	}
	questions, totalCount, err := h.service.ListQuestions(ctx, filter, page)
	if err != nil {
		return nil, err
	}
	return api.ListStaffQuestions200JSONResponse{Items: sliceutil.Map(questions, toAPIQuestion), TotalCount: totalCount}, nil
}

// CreateQuestion handles POST /staff/questions.
func (h *Handler) CreateQuestion(ctx context.Context, request api.CreateQuestionRequestObject) (api.CreateQuestionResponseObject, error) {
	body := request.Body
	inPracticeBank := body.InPracticeBank == nil || *body.InPracticeBank
	id, err := h.service.CreateQuestion(ctx, body.Subject, bank.FromAPIContent(body.Content), inPracticeBank)
	if err != nil {
		return nil, err
	}
	question, err := h.loadQuestion(ctx, id)
	return api.CreateQuestion201JSONResponse(question), err
}

// GetStaffQuestion handles GET /staff/questions/{id}.
func (h *Handler) GetStaffQuestion(ctx context.Context, request api.GetStaffQuestionRequestObject) (api.GetStaffQuestionResponseObject, error) {
	question, err := h.loadQuestion(ctx, request.ID)
	return api.GetStaffQuestion200JSONResponse(question), err
}

// SaveQuestionDraft handles PUT /staff/questions/{id}/draft.
func (h *Handler) SaveQuestionDraft(ctx context.Context, request api.SaveQuestionDraftRequestObject) (api.SaveQuestionDraftResponseObject, error) {
	if err := h.service.SaveDraft(ctx, request.ID, request.Body.Revision, bank.FromAPIContent(request.Body.Content)); err != nil {
		return nil, err
	}
	question, err := h.loadQuestion(ctx, request.ID)
	return api.SaveQuestionDraft200JSONResponse(question), err
}

// DiscardQuestionDraft handles DELETE /staff/questions/{id}/draft.
func (h *Handler) DiscardQuestionDraft(ctx context.Context, request api.DiscardQuestionDraftRequestObject) (api.DiscardQuestionDraftResponseObject, error) {
	return api.DiscardQuestionDraft204Response{}, h.service.DiscardDraft(ctx, request.ID, request.Params.Revision)
}

// SaveQuestionExplanation handles PUT /staff/questions/{id}/explanation.
func (h *Handler) SaveQuestionExplanation(ctx context.Context, request api.SaveQuestionExplanationRequestObject) (api.SaveQuestionExplanationResponseObject, error) {
	if err := h.service.SaveExplanation(ctx, request.ID, request.Body.Revision, request.Body.Explanation); err != nil {
		return nil, err
	}
	question, err := h.loadQuestion(ctx, request.ID)
	return api.SaveQuestionExplanation200JSONResponse(question), err
}

// PublishQuestion handles POST /staff/questions/{id}/publish.
func (h *Handler) PublishQuestion(ctx context.Context, request api.PublishQuestionRequestObject) (api.PublishQuestionResponseObject, error) {
	if err := h.service.PublishQuestion(ctx, request.ID, request.Body.Revision); err != nil {
		return nil, err
	}
	question, err := h.loadQuestion(ctx, request.ID)
	return api.PublishQuestion200JSONResponse(question), err
}

// RetireQuestion handles POST /staff/questions/{id}/retire.
func (h *Handler) RetireQuestion(ctx context.Context, request api.RetireQuestionRequestObject) (api.RetireQuestionResponseObject, error) {
	if err := h.service.RetireQuestion(ctx, request.ID); err != nil {
		return nil, err
	}
	question, err := h.loadQuestion(ctx, request.ID)
	return api.RetireQuestion200JSONResponse(question), err
}

// SetQuestionInPracticeBank handles PUT /staff/questions/{id}/practice-bank.
func (h *Handler) SetQuestionInPracticeBank(ctx context.Context, request api.SetQuestionInPracticeBankRequestObject) (api.SetQuestionInPracticeBankResponseObject, error) {
	if err := h.service.SetInPracticeBank(ctx, request.ID, request.Body.InPracticeBank); err != nil {
		return nil, err
	}
	question, err := h.loadQuestion(ctx, request.ID)
	return api.SetQuestionInPracticeBank200JSONResponse(question), err
}

// ListQuestionVersions handles GET /staff/questions/{id}/versions.
func (h *Handler) ListQuestionVersions(ctx context.Context, request api.ListQuestionVersionsRequestObject) (api.ListQuestionVersionsResponseObject, error) {
	versions, err := h.service.ListVersions(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.ListQuestionVersions200JSONResponse{Items: sliceutil.Map(versions, toAPIVersion)}, nil
}

// ChangeQuestions handles POST /staff/bulk-question-changes.
func (h *Handler) ChangeQuestions(ctx context.Context, request api.ChangeQuestionsRequestObject) (api.ChangeQuestionsResponseObject, error) {
	bulk := BulkChange{Action: BulkAction(request.Body.Action), IDs: request.Body.Ids, ChapterID: request.Body.ChapterID}
	if bulk.Action == ActionMove && bulk.ChapterID == uuid.Nil {
		return nil, apperror.InvalidField("invalid_request", "chapterId", "is required for a move")
	}
	result, err := h.service.ChangeQuestions(ctx, bulk)
	if err != nil {
		return nil, err
	}
	response := toAPIBulkResult(bulk.IDs, result)
	if bulk.Action == ActionPublish {
		response.RegradableIds, err = h.service.FindRegradable(ctx, bulk.IDs...)
	}
	return api.ChangeQuestions200JSONResponse(response), err
}

// PreviewDerivedAnswers handles POST /staff/derived-answers.
func (h *Handler) PreviewDerivedAnswers(_ context.Context, request api.PreviewDerivedAnswersRequestObject) (api.PreviewDerivedAnswersResponseObject, error) {
	return api.PreviewDerivedAnswers200JSONResponse{DerivedAnswers: sliceutil.Map(request.Body.Answer, bank.DeriveForms)}, nil
}

// ListPassages handles GET /staff/passages.
func (h *Handler) ListPassages(ctx context.Context, request api.ListPassagesRequestObject) (api.ListPassagesResponseObject, error) {
	page := database.Page{Number: request.Params.Page, Size: request.Params.PageSize}
	passages, totalCount, err := h.service.ListPassages(ctx, request.Params.Subject, page)
	if err != nil {
		return nil, err
	}
	return api.ListPassages200JSONResponse{Items: sliceutil.Map(passages, toAPIPassage), TotalCount: totalCount}, nil
}

// UpdatePassage handles PUT /staff/passages/{id}.
func (h *Handler) UpdatePassage(ctx context.Context, request api.UpdatePassageRequestObject) (api.UpdatePassageResponseObject, error) {
	passage, err := h.service.UpdatePassage(ctx, request.ID, request.Body.Text)
	return api.UpdatePassage200JSONResponse(toAPIPassage(passage)), err
}

func (h *Handler) loadQuestion(ctx context.Context, id uuid.UUID) (api.StaffQuestion, error) {
	question, err := h.service.GetQuestion(ctx, id)
	if err != nil {
		return api.StaffQuestion{}, err
	}
	regradableIDs, err := h.service.FindRegradable(ctx, id)
	converted := toAPIQuestion(question)
	converted.CanRegrade = new(len(regradableIDs) > 0)
	return converted, err
}
