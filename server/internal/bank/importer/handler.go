package importer

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"ashore/internal/api"
	"ashore/internal/apperror"
	"ashore/internal/auth"
	"ashore/internal/bank"
	"ashore/internal/bank/importer/problem"
	"ashore/internal/bank/importer/table"
	"ashore/internal/course"
	"ashore/internal/database"
	"ashore/internal/media"
)

// maxConcurrentFileCount bounds memory: an import or export holds its whole file.
const maxConcurrentFileCount = 2

// Handler implements the operations in openapi/staff-import.yaml.
type Handler struct {
	db        *gorm.DB
	store     *media.Store
	uploads   *Uploads
	now       func() time.Time
	openFiles *semaphore.Weighted
}

// NewHandler returns a Handler.
func NewHandler(db *gorm.DB, store *media.Store, uploads *Uploads, now func() time.Time) *Handler {
	return &Handler{db: db, store: store, uploads: uploads, now: now, openFiles: semaphore.NewWeighted(maxConcurrentFileCount)}
}

// UploadImportFile handles POST /staff/imports.
func (h *Handler) UploadImportFile(ctx context.Context, request api.UploadImportFileRequestObject) (api.UploadImportFileResponseObject, error) {
	uploadID, err := h.uploads.Save(auth.CurrentUser(ctx).ID, request.Body)
	if err != nil {
		return nil, err
	}
	return api.UploadImportFile201JSONResponse{ID: uploadID, ExpiresAt: h.now().Add(UploadLifetime).UTC()}, nil
}

// PreviewImport handles GET /staff/imports/{id}/preview.
func (h *Handler) PreviewImport(ctx context.Context, request api.PreviewImportRequestObject) (api.PreviewImportResponseObject, error) {
	params := request.Params
	report, err := h.importUpload(ctx, request.ID, Request{
		SubjectCode:          params.Subject,
		CourseID:             params.CourseID,
		Encoding:             toEncoding(params.Encoding),
		IsDryRun:             true,
		SavesPreviewPictures: true,
	})
	if refusal, ok := errors.AsType[*problem.Problem](err); ok {
		return api.PreviewImport422JSONResponse{ImportRefusedJSONResponse: toAPIRefusal(refusal)}, nil
	}
	if err != nil {
		return nil, err
	}
	page := rowPage{status: (*Status)(params.Status), hasWarnings: params.HasWarnings, Page: database.Page{Number: params.Page, Size: params.PageSize}}
	return api.PreviewImport200JSONResponse(toAPIReport(report, page)), nil
}

// ConfirmImport handles POST /staff/imports/{id}/confirm.
func (h *Handler) ConfirmImport(ctx context.Context, request api.ConfirmImportRequestObject) (api.ConfirmImportResponseObject, error) {
	report, err := h.importUpload(ctx, request.ID, Request{
		SubjectCode: request.Body.Subject,
		CourseID:    request.Body.CourseID,
		Encoding:    toEncoding(request.Body.Encoding),
		FileName:    request.Body.FileName,
	})
	if refusal, ok := errors.AsType[*problem.Problem](err); ok {
		return api.ConfirmImport422JSONResponse{ImportRefusedJSONResponse: toAPIRefusal(refusal)}, nil
	}
	if err != nil {
		return nil, err
	}
	response := toAPIReport(report, rowPage{status: new(StatusRejected)})
	response.RegradableIds, err = bank.FindRegradable(h.db.WithContext(ctx), listUpdatedIDs(report))
	return api.ConfirmImport200JSONResponse(response), err
}

func listUpdatedIDs(report *Report) []uuid.UUID {
	var ids []uuid.UUID
	for _, row := range report.Rows {
		if row.Status == StatusUpdated {
			ids = append(ids, row.QuestionID)
		}
	}
	return ids
}

// checkTarget lets a teacher import only into a course of their own.
func (h *Handler) checkTarget(ctx context.Context, courseID *uuid.UUID) error {
	user := auth.CurrentUser(ctx)
	if courseID != nil {
		return course.RequireTeaching(h.db.WithContext(ctx), user, *courseID)
	}
	if user.Role == auth.RoleTeacher {
		return apperror.Forbidden("forbidden", "a teacher must give courseId")
	}
	return nil
}

func (h *Handler) importUpload(ctx context.Context, uploadID uuid.UUID, request Request) (report *Report, err error) {
	if err := h.checkTarget(ctx, request.CourseID); err != nil {
		return nil, err
	}
	userID := auth.CurrentUser(ctx).ID
	if request.Path, err = h.uploads.FindPath(userID, uploadID); err != nil {
		return nil, err
	}
	if err := h.openFiles.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer h.openFiles.Release(1)

	request.ImporterID, request.At = &userID, h.now()
	return Import(ctx, h.db, h.store, request)
}

func toEncoding(encoding *api.ImportEncoding) table.Encoding {
	if encoding == nil {
		return table.UTF8
	}
	return table.Encoding(*encoding)
}
