package exam

import (
	"context"

	"ashore/internal/api"
	"ashore/internal/auth"
	"ashore/internal/sliceutil"
)

// Handler implements the operations in openapi/exam.yaml and openapi/staff-exams.yaml.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListMockPapers handles GET /mock-papers.
func (h *Handler) ListMockPapers(ctx context.Context, _ api.ListMockPapersRequestObject) (api.ListMockPapersResponseObject, error) {
	papers, err := h.service.ListPublishedPapers(ctx)
	if err != nil {
		return nil, err
	}
	return api.ListMockPapers200JSONResponse{Items: sliceutil.Map(papers, toAPIPaper)}, nil
}

// StartMockExam handles POST /mock-papers/{paperId}/results.
func (h *Handler) StartMockExam(ctx context.Context, request api.StartMockExamRequestObject) (api.StartMockExamResponseObject, error) {
	detail, err := h.service.StartExam(ctx, auth.CurrentUser(ctx), request.PaperID)
	if err != nil {
		return nil, err
	}
	return api.StartMockExam200JSONResponse(toAPIResult(detail)), nil
}

// ListMockResults handles GET /mock-results.
func (h *Handler) ListMockResults(ctx context.Context, _ api.ListMockResultsRequestObject) (api.ListMockResultsResponseObject, error) {
	results, err := h.service.ListResults(ctx, auth.CurrentUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	return api.ListMockResults200JSONResponse{Items: sliceutil.Map(results, toAPIResultSummary)}, nil
}

// GetMockResult handles GET /mock-results/{resultId}.
func (h *Handler) GetMockResult(ctx context.Context, request api.GetMockResultRequestObject) (api.GetMockResultResponseObject, error) {
	detail, err := h.service.GetResult(ctx, auth.CurrentUser(ctx).ID, request.ResultID)
	if err != nil {
		return nil, err
	}
	return api.GetMockResult200JSONResponse(toAPIResult(detail)), nil
}

// SaveMockAnswers handles POST /mock-results/{resultId}/answers.
func (h *Handler) SaveMockAnswers(ctx context.Context, request api.SaveMockAnswersRequestObject) (api.SaveMockAnswersResponseObject, error) {
	answers := sliceutil.Map(request.Body.Answers, fromAPIAnswer)
	return api.SaveMockAnswers204Response{}, h.service.SaveAnswers(ctx, auth.CurrentUser(ctx).ID, request.ResultID, answers)
}

// SubmitMockExam handles PUT /mock-results/{resultId}/submission.
func (h *Handler) SubmitMockExam(ctx context.Context, request api.SubmitMockExamRequestObject) (api.SubmitMockExamResponseObject, error) {
	submission := Submission{Answers: sliceutil.Map(request.Body.Answers, fromAPIAnswer), SubmittedAt: request.Body.SubmittedAt}
	err := h.service.SubmitExam(ctx, auth.CurrentUser(ctx).ID, request.ResultID, submission)
	return api.SubmitMockExam204Response{}, err
}

// SaveMockSelfMark handles POST /mock-results/{resultId}/self-marks.
func (h *Handler) SaveMockSelfMark(ctx context.Context, request api.SaveMockSelfMarkRequestObject) (api.SaveMockSelfMarkResponseObject, error) {
	mark := SelfMark{Points: toPoints(request.Body.Points), MarkedAt: request.Body.MarkedAt.UTC()}
	err := h.service.SaveSelfMark(ctx, auth.CurrentUser(ctx).ID, request.ResultID, request.Body.QuestionID, mark)
	return api.SaveMockSelfMark204Response{}, err
}
