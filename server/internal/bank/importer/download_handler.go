package importer

import (
	"bytes"
	"context"
	"mime"
	"time"

	"ashore/internal/api"
	"ashore/internal/auth"
	"ashore/internal/bank"
)

// DownloadImportTemplate handles GET /staff/import-template.
func (h *Handler) DownloadImportTemplate(ctx context.Context, request api.DownloadImportTemplateRequestObject) (api.DownloadImportTemplateResponseObject, error) {
	subject, err := bank.FindSubject(h.db.WithContext(ctx), request.Params.Subject)
	if err != nil {
		return nil, err
	}
	content, err := BuildTemplate(subject, auth.CurrentUser(ctx).Language)
	if err != nil {
		return nil, err
	}
	download := toDownload(content, "ashore-template-"+subject.Code+".xlsx")
	return api.DownloadImportTemplate200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{
		WorkbookApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse: download,
	}, nil
}

// ExportQuestions handles GET /staff/question-export.
func (h *Handler) ExportQuestions(ctx context.Context, request api.ExportQuestionsRequestObject) (api.ExportQuestionsResponseObject, error) {
	filter, err := bank.FromAPIFilter(request.Params)
	if err != nil {
		return nil, err
	}
	if err := h.openFiles.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer h.openFiles.Release(1)

	content, err := Export(h.db.WithContext(ctx), h.store, filter, auth.CurrentUser(ctx).Language)
	if err != nil {
		return nil, err
	}
	download := toDownload(content, "ashore-questions-"+h.now().Format(time.DateOnly)+".xlsx")
	return api.ExportQuestions200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{
		WorkbookApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse: download,
	}, nil
}

type workbookResponse = api.WorkbookApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse

func toDownload(content *bytes.Buffer, fileName string) workbookResponse {
	return workbookResponse{
		Body:          content,
		ContentLength: int64(content.Len()),
		Headers: api.WorkbookResponseHeaders{
			ContentDisposition: mime.FormatMediaType("attachment", map[string]string{"filename": fileName}),
		},
	}
}
