package quality

import (
	"context"

	"ashore/internal/api"
	"ashore/internal/auth"
	"ashore/internal/bank"
	"ashore/internal/database"
	"ashore/internal/sliceutil"
)

// Handler implements the operations in openapi/quality.yaml.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// GetQuestionStatistics handles GET /questions/{questionId}/statistics.
func (h *Handler) GetQuestionStatistics(ctx context.Context, request api.GetQuestionStatisticsRequestObject) (api.GetQuestionStatisticsResponseObject, error) {
	statistics, err := h.service.FindStatistics(ctx, request.QuestionID)
	if err != nil {
		return nil, err
	}
	return api.GetQuestionStatistics200JSONResponse{Statistics: (*api.QuestionStatistics)(statistics)}, nil
}

// ListSuspectKeys handles GET /staff/suspect-keys.
func (h *Handler) ListSuspectKeys(ctx context.Context, request api.ListSuspectKeysRequestObject) (api.ListSuspectKeysResponseObject, error) {
	params := request.Params
	filter := ListFilter{SubjectCode: params.Subject, Page: database.Page{Number: params.Page, Size: params.PageSize}}
	keys, totalCount, err := h.service.ListSuspectKeys(ctx, filter)
	if err != nil {
		return nil, err
	}
	return api.ListSuspectKeys200JSONResponse{Items: sliceutil.Map(keys, toAPISuspectKey), TotalCount: int(totalCount)}, nil
}

// ConfirmAnswerKey handles POST /staff/suspect-keys/{questionId}/confirm.
func (h *Handler) ConfirmAnswerKey(ctx context.Context, request api.ConfirmAnswerKeyRequestObject) (api.ConfirmAnswerKeyResponseObject, error) {
	if err := h.service.ConfirmKey(ctx, request.QuestionID, request.Body.Version); err != nil {
		return nil, err
	}
	return api.ConfirmAnswerKey204Response{}, nil
}

// CreateQuestionReport handles POST /question-reports.
func (h *Handler) CreateQuestionReport(ctx context.Context, request api.CreateQuestionReportRequestObject) (api.CreateQuestionReportResponseObject, error) {
	err := h.service.CreateReport(ctx, QuestionReport{
		ID:              request.Body.ID,
		UserID:          auth.CurrentUser(ctx).ID,
		QuestionID:      request.Body.QuestionID,
		QuestionVersion: request.Body.QuestionVersion,
		Reason:          string(request.Body.Reason),
		Comment:         database.CleanText(request.Body.Comment),
	})
	if err != nil {
		return nil, err
	}
	return api.CreateQuestionReport204Response{}, nil
}

// ListQuestionReports handles GET /staff/question-reports.
func (h *Handler) ListQuestionReports(ctx context.Context, request api.ListQuestionReportsRequestObject) (api.ListQuestionReportsResponseObject, error) {
	params := request.Params
	filter := ListFilter{SubjectCode: params.Subject, Page: database.Page{Number: params.Page, Size: params.PageSize}}
	reports, totalCount, err := h.service.ListReports(ctx, params.IsResolved != nil && *params.IsResolved, filter)
	if err != nil {
		return nil, err
	}
	return api.ListQuestionReports200JSONResponse{Items: sliceutil.Map(reports, toAPIReport), TotalCount: int(totalCount)}, nil
}

// SetQuestionReportResolved handles PUT /staff/question-reports/{id}/resolved.
func (h *Handler) SetQuestionReportResolved(ctx context.Context, request api.SetQuestionReportResolvedRequestObject) (api.SetQuestionReportResolvedResponseObject, error) {
	if err := h.service.SetReportResolved(ctx, request.ID, request.Body.IsResolved); err != nil {
		return nil, err
	}
	return api.SetQuestionReportResolved204Response{}, nil
}

func toAPISuspectKey(key SuspectKey) api.SuspectKey {
	return api.SuspectKey{
		QuestionID: key.QuestionID,
		Subject:    key.SubjectCode,
		Content:    bank.ToAPIContent(key.Content),
		Statistics: api.QuestionStatistics(key.Statistics),
	}
}

func toAPIReport(report ListedReport) api.QuestionReport {
	return api.QuestionReport{
		ID:            report.ID,
		QuestionID:    report.QuestionID,
		Subject:       report.SubjectCode,
		Content:       bank.ToAPIContent(report.Content),
		Reason:        api.ReportReason(report.Reason),
		Comment:       report.Comment,
		ReporterName:  report.ReporterName,
		CreatedAt:     report.CreatedAt.UTC(),
		IsEditedSince: report.IsEditedSince,
	}
}
