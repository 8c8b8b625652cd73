package plan

import (
	"context"

	"ashore/internal/api"
	"ashore/internal/auth"
)

// Handler implements the operations in openapi/plan.yaml.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// GetProfile handles GET /me/profile.
func (h *Handler) GetProfile(ctx context.Context, _ api.GetProfileRequestObject) (api.GetProfileResponseObject, error) {
	profile, err := h.service.GetProfile(ctx, auth.CurrentUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	return api.GetProfile200JSONResponse(toAPIProfile(profile)), nil
}

// SaveProfile handles PUT /me/profile.
func (h *Handler) SaveProfile(ctx context.Context, request api.SaveProfileRequestObject) (api.SaveProfileResponseObject, error) {
	profile := fromAPIProfile(auth.CurrentUser(ctx).ID, *request.Body)
	if err := h.service.SaveProfile(ctx, profile); err != nil {
		return nil, err
	}
	return api.SaveProfile200JSONResponse(toAPIProfile(profile)), nil
}

// CreatePlan handles POST /plans.
func (h *Handler) CreatePlan(ctx context.Context, _ api.CreatePlanRequestObject) (api.CreatePlanResponseObject, error) {
	plan, err := h.service.CreatePlan(ctx, auth.CurrentUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	return api.CreatePlan201JSONResponse(toAPIPlan(plan)), nil
}

// GetCurrentPlan handles GET /plans/current.
func (h *Handler) GetCurrentPlan(ctx context.Context, _ api.GetCurrentPlanRequestObject) (api.GetCurrentPlanResponseObject, error) {
	plan, err := h.service.GetPlan(ctx, auth.CurrentUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	return api.GetCurrentPlan200JSONResponse(toAPIPlan(plan)), nil
}

// SetWeakChapters handles PUT /plans/current/weak-chapters.
func (h *Handler) SetWeakChapters(ctx context.Context, request api.SetWeakChaptersRequestObject) (api.SetWeakChaptersResponseObject, error) {
	plan, err := h.service.SetWeakChapters(ctx, auth.CurrentUser(ctx).ID, request.Body.ChapterIds)
	if err != nil {
		return nil, err
	}
	return api.SetWeakChapters200JSONResponse(toAPIPlan(plan)), nil
}

// SetPlanTaskDone handles PUT /plan-tasks/{id}.
func (h *Handler) SetPlanTaskDone(ctx context.Context, request api.SetPlanTaskDoneRequestObject) (api.SetPlanTaskDoneResponseObject, error) {
	tick := Tick{UserID: auth.CurrentUser(ctx).ID, TaskID: request.ID, At: request.Body.At, Done: request.Body.Done}
	if err := h.service.SaveTick(ctx, tick); err != nil {
		return nil, err
	}
	return api.SetPlanTaskDone204Response{}, nil
}
