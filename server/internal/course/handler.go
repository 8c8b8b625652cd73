package course

import (
	"context"

	"ashore/internal/api"
	"ashore/internal/auth"
	"ashore/internal/sliceutil"
)

// Handler implements the operations in openapi/course.yaml and openapi/staff-courses.yaml.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListCourses handles GET /courses.
func (h *Handler) ListCourses(ctx context.Context, _ api.ListCoursesRequestObject) (api.ListCoursesResponseObject, error) {
	summaries, err := h.service.ListCourses(ctx, auth.CurrentUser(ctx))
	if err != nil {
		return nil, err
	}
	return api.ListCourses200JSONResponse{Items: sliceutil.Map(summaries, toAPICourse)}, nil
}

// GetCourse handles GET /courses/{courseId}.
func (h *Handler) GetCourse(ctx context.Context, request api.GetCourseRequestObject) (api.GetCourseResponseObject, error) {
	detail, err := h.service.GetDetail(ctx, auth.CurrentUser(ctx), request.CourseID)
	if err != nil {
		return nil, err
	}
	return api.GetCourse200JSONResponse(toAPIDetail(detail)), nil
}

// JoinCourse handles POST /courses/{courseId}/join.
func (h *Handler) JoinCourse(ctx context.Context, request api.JoinCourseRequestObject) (api.JoinCourseResponseObject, error) {
	if err := h.service.JoinCourse(ctx, auth.CurrentUser(ctx).ID, request.CourseID); err != nil {
		return nil, err
	}
	return api.JoinCourse204Response{}, nil
}

// ListOwnedSessions handles GET /me/sessions.
func (h *Handler) ListOwnedSessions(ctx context.Context, _ api.ListOwnedSessionsRequestObject) (api.ListOwnedSessionsResponseObject, error) {
	sessions, err := ListOwnedSessions(h.service.db.WithContext(ctx), auth.CurrentUser(ctx))
	if err != nil {
		return nil, err
	}
	return api.ListOwnedSessions200JSONResponse{Items: sliceutil.Map(sessions, toAPISession)}, nil
}

// GetCourseSession handles GET /sessions/{sessionId}.
func (h *Handler) GetCourseSession(ctx context.Context, request api.GetCourseSessionRequestObject) (api.GetCourseSessionResponseObject, error) {
	session, err := h.service.GetSessionSummary(ctx, auth.CurrentUser(ctx), request.SessionID)
	if err != nil {
		return nil, err
	}
	return api.GetCourseSession200JSONResponse(toAPISession(session)), nil
}

// SavePlaybackPosition handles PUT /sessions/{sessionId}/position.
func (h *Handler) SavePlaybackPosition(ctx context.Context, request api.SavePlaybackPositionRequestObject) (api.SavePlaybackPositionResponseObject, error) {
	if err := h.service.SavePosition(ctx, auth.CurrentUser(ctx), request.SessionID, request.Body.Seconds, request.Body.At); err != nil {
		return nil, err
	}
	return api.SavePlaybackPosition204Response{}, nil
}

// CreateMaterialLink handles POST /materials/{materialId}/link.
func (h *Handler) CreateMaterialLink(ctx context.Context, request api.CreateMaterialLinkRequestObject) (api.CreateMaterialLinkResponseObject, error) {
	link, err := h.service.SignMaterialLink(ctx, auth.CurrentUser(ctx), request.MaterialID)
	if err != nil {
		return nil, err
	}
	return api.CreateMaterialLink200JSONResponse(link), nil
}
