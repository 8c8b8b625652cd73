package account

import (
	"context"

	"ashore/internal/api"
	"ashore/internal/auth"
)

// Handler implements the operations in openapi/account.yaml.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// CreateAuthSession handles POST /auth/session.
func (h *Handler) CreateAuthSession(ctx context.Context, request api.CreateAuthSessionRequestObject) (api.CreateAuthSessionResponseObject, error) {
	token, user, err := h.service.ExchangeCode(ctx, request.Body.Code, request.Body.CodeVerifier)
	if err != nil {
		return nil, err
	}
	return api.CreateAuthSession200JSONResponse{Token: token, User: toAPIUser(user)}, nil
}

// DeleteAuthSession handles DELETE /auth/session.
func (h *Handler) DeleteAuthSession(ctx context.Context, _ api.DeleteAuthSessionRequestObject) (api.DeleteAuthSessionResponseObject, error) {
	if err := h.service.SignOut(ctx, auth.CurrentUser(ctx)); err != nil {
		return nil, err
	}
	return api.DeleteAuthSession204Response{}, nil
}

// GetCurrentUser handles GET /me.
func (h *Handler) GetCurrentUser(ctx context.Context, _ api.GetCurrentUserRequestObject) (api.GetCurrentUserResponseObject, error) {
	user, err := h.service.GetUser(ctx, auth.CurrentUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	return api.GetCurrentUser200JSONResponse(toAPIUser(user)), nil
}

// UpdateCurrentUser handles PATCH /me.
func (h *Handler) UpdateCurrentUser(ctx context.Context, request api.UpdateCurrentUserRequestObject) (api.UpdateCurrentUserResponseObject, error) {
	user, err := h.service.UpdateUser(ctx, auth.CurrentUser(ctx).ID, request.Body.DisplayName, (*string)(request.Body.Language))
	if err != nil {
		return nil, err
	}
	return api.UpdateCurrentUser200JSONResponse(toAPIUser(user)), nil
}

// DeleteCurrentUser handles DELETE /me.
func (h *Handler) DeleteCurrentUser(ctx context.Context, _ api.DeleteCurrentUserRequestObject) (api.DeleteCurrentUserResponseObject, error) {
	if err := h.service.DeleteUser(ctx, auth.CurrentUser(ctx).ID); err != nil {
		return nil, err
	}
	return api.DeleteCurrentUser204Response{}, nil
}

func toAPIUser(user User) api.User {
	return api.User{
		ID:             user.ID,
		AuthSubject:    user.AuthSubject,
		DisplayName:    user.DisplayName,
		Email:          user.Email,
		EmailConfirmed: user.EmailConfirmed,
		Role:           api.Role(user.Role),
		Language:       api.Language(user.Language),
		CreatedAt:      user.CreatedAt.UTC(),
	}
}
