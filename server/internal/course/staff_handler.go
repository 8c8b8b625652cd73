package course

import (
	"context"

	"github.com/google/uuid"

	"ashore/internal/api"
	"ashore/internal/auth"
	"ashore/internal/database"
	"ashore/internal/media"
	"ashore/internal/sliceutil"
)

// ListStaffCourses handles GET /staff/courses.
func (h *Handler) ListStaffCourses(ctx context.Context, _ api.ListStaffCoursesRequestObject) (api.ListStaffCoursesResponseObject, error) {
	summaries, err := h.service.ListTaughtCourses(ctx)
	if err != nil {
		return nil, err
	}
	return api.ListStaffCourses200JSONResponse{Items: sliceutil.Map(summaries, toAPICourse)}, nil
}

// CreateCourse handles POST /staff/courses.
func (h *Handler) CreateCourse(ctx context.Context, request api.CreateCourseRequestObject) (api.CreateCourseResponseObject, error) {
	courseID, err := h.service.CreateCourse(ctx, fromAPICourse(uuid.Nil, *request.Body), request.Body.TeacherIds)
	if err != nil {
		return nil, err
	}
	detail, err := h.service.GetTaughtDetail(ctx, courseID)
	if err != nil {
		return nil, err
	}
	return api.CreateCourse201JSONResponse(toAPIDetail(detail)), nil
}

// GetStaffCourse handles GET /staff/courses/{courseId}.
func (h *Handler) GetStaffCourse(ctx context.Context, request api.GetStaffCourseRequestObject) (api.GetStaffCourseResponseObject, error) {
	detail, err := h.service.GetTaughtDetail(ctx, request.CourseID)
	if err != nil {
		return nil, err
	}
	return api.GetStaffCourse200JSONResponse(toAPIDetail(detail)), nil
}

// UpdateCourse handles PUT /staff/courses/{courseId}.
func (h *Handler) UpdateCourse(ctx context.Context, request api.UpdateCourseRequestObject) (api.UpdateCourseResponseObject, error) {
	if err := h.service.UpdateCourse(ctx, fromAPICourse(request.CourseID, *request.Body), request.Body.TeacherIds); err != nil {
		return nil, err
	}
	detail, err := h.service.GetTaughtDetail(ctx, request.CourseID)
	if err != nil {
		return nil, err
	}
	return api.UpdateCourse200JSONResponse(toAPIDetail(detail)), nil
}

// PublishCourse handles PUT /staff/courses/{courseId}/publication.
func (h *Handler) PublishCourse(ctx context.Context, request api.PublishCourseRequestObject) (api.PublishCourseResponseObject, error) {
	if err := h.service.SetPublished(ctx, request.CourseID, true); err != nil {
		return nil, err
	}
	return api.PublishCourse204Response{}, nil
}

// UnpublishCourse handles DELETE /staff/courses/{courseId}/publication.
func (h *Handler) UnpublishCourse(ctx context.Context, request api.UnpublishCourseRequestObject) (api.UnpublishCourseResponseObject, error) {
	if err := h.service.SetPublished(ctx, request.CourseID, false); err != nil {
		return nil, err
	}
	return api.UnpublishCourse204Response{}, nil
}

// CreateSessionSeries handles POST /staff/courses/{courseId}/sessions.
func (h *Handler) CreateSessionSeries(ctx context.Context, request api.CreateSessionSeriesRequestObject) (api.CreateSessionSeriesResponseObject, error) {
	body := request.Body
	series := Series{Titles: body.Titles, FirstStart: body.FirstDate.String() + " " + body.Time, TimeZone: body.TimeZone, DurationMin: body.DurationMin}
	sessions, err := h.service.CreateSeries(ctx, request.CourseID, series)
	if err != nil {
		return nil, err
	}
	return api.CreateSessionSeries201JSONResponse{Items: sliceutil.Map(sessions, toAPISession)}, nil
}

// UpdateCourseSession handles PUT /staff/sessions/{sessionId}.
func (h *Handler) UpdateCourseSession(ctx context.Context, request api.UpdateCourseSessionRequestObject) (api.UpdateCourseSessionResponseObject, error) {
	body := request.Body
	if err := h.service.UpdateSession(ctx, request.SessionID, body.Title, body.StartAt, body.DurationMin); err != nil {
		return nil, err
	}
	session, err := h.service.GetSessionSummary(ctx, auth.CurrentUser(ctx), request.SessionID)
	if err != nil {
		return nil, err
	}
	return api.UpdateCourseSession200JSONResponse(toAPISession(session)), nil
}

// CancelCourseSession handles PUT /staff/sessions/{sessionId}/cancellation.
func (h *Handler) CancelCourseSession(ctx context.Context, request api.CancelCourseSessionRequestObject) (api.CancelCourseSessionResponseObject, error) {
	if err := h.service.CancelSession(ctx, request.SessionID); err != nil {
		return nil, err
	}
	return api.CancelCourseSession204Response{}, nil
}

// UploadMaterial handles POST /staff/courses/{courseId}/materials.
func (h *Handler) UploadMaterial(ctx context.Context, request api.UploadMaterialRequestObject) (api.UploadMaterialResponseObject, error) {
	part, err := media.FindFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	upload := Upload{CourseID: request.CourseID, SessionID: request.Params.SessionID, FileName: part.FileName, Content: part}
	material, err := h.service.AddMaterial(ctx, upload)
	if err != nil {
		return nil, err
	}
	return api.UploadMaterial201JSONResponse(toAPIMaterial(material)), nil
}

// DeleteMaterial handles DELETE /staff/materials/{materialId}.
func (h *Handler) DeleteMaterial(ctx context.Context, request api.DeleteMaterialRequestObject) (api.DeleteMaterialResponseObject, error) {
	if err := h.service.DeleteMaterial(ctx, request.MaterialID); err != nil {
		return nil, err
	}
	return api.DeleteMaterial204Response{}, nil
}

// ListRoster handles GET /staff/courses/{courseId}/roster.
func (h *Handler) ListRoster(ctx context.Context, request api.ListRosterRequestObject) (api.ListRosterResponseObject, error) {
	page := database.Page{Number: request.Params.Page, Size: request.Params.PageSize}
	owners, totalCount, err := h.service.ListRoster(ctx, request.CourseID, request.Params.Search, page)
	if err != nil {
		return nil, err
	}
	return api.ListRoster200JSONResponse{Items: sliceutil.Map(owners, toAPIRosterEntry), TotalCount: int(totalCount)}, nil
}

// GrantCourse handles POST /staff/courses/{courseId}/roster.
func (h *Handler) GrantCourse(ctx context.Context, request api.GrantCourseRequestObject) (api.GrantCourseResponseObject, error) {
	if err := h.service.GrantByEmail(ctx, request.CourseID, request.Body.Email); err != nil {
		return nil, err
	}
	return api.GrantCourse204Response{}, nil
}

// RevokeCourse handles DELETE /staff/courses/{courseId}/roster/{userId}.
func (h *Handler) RevokeCourse(ctx context.Context, request api.RevokeCourseRequestObject) (api.RevokeCourseResponseObject, error) {
	if err := h.service.RevokeByStaff(ctx, request.CourseID, request.UserID); err != nil {
		return nil, err
	}
	return api.RevokeCourse204Response{}, nil
}
