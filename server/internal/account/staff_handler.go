package account

import (
	"context"

	"ashore/internal/api"
	"ashore/internal/auth"
	"ashore/internal/database"
	"ashore/internal/sliceutil"
)

// ListUsers handles GET /staff/users.
func (h *Handler) ListUsers(ctx context.Context, request api.ListUsersRequestObject) (api.ListUsersResponseObject, error) {
	params := request.Params
	filter := UserFilter{Search: params.Search, Role: (*auth.Role)(params.Role)}
	if params.State != nil {
		filter.IsSuspended = new(*params.State == api.UserStateSuspended)
	}
	users, totalCount, err := h.service.ListUsers(ctx, filter, database.Page{Number: params.Page, Size: params.PageSize})
	if err != nil {
		return nil, err
	}
	return api.ListUsers200JSONResponse{Items: sliceutil.Map(users, toManagedUser), TotalCount: int(totalCount)}, nil
}

// SetUserRole handles PUT /staff/users/{userId}/role.
func (h *Handler) SetUserRole(ctx context.Context, request api.SetUserRoleRequestObject) (api.SetUserRoleResponseObject, error) {
	if err := h.service.SetRole(ctx, request.UserID, auth.Role(request.Body.Role)); err != nil {
		return nil, err
	}
	return api.SetUserRole204Response{}, nil
}

// SuspendUser handles PUT /staff/users/{userId}/suspension.
func (h *Handler) SuspendUser(ctx context.Context, request api.SuspendUserRequestObject) (api.SuspendUserResponseObject, error) {
	if err := h.service.SuspendUser(ctx, request.UserID); err != nil {
		return nil, err
	}
	return api.SuspendUser204Response{}, nil
}

// ReinstateUser handles DELETE /staff/users/{userId}/suspension.
func (h *Handler) ReinstateUser(ctx context.Context, request api.ReinstateUserRequestObject) (api.ReinstateUserResponseObject, error) {
	if err := h.service.ReinstateUser(ctx, request.UserID); err != nil {
		return nil, err
	}
	return api.ReinstateUser204Response{}, nil
}

// ListInvitations handles GET /staff/invitations.
func (h *Handler) ListInvitations(ctx context.Context, _ api.ListInvitationsRequestObject) (api.ListInvitationsResponseObject, error) {
	invitations, err := h.service.ListInvitations(ctx)
	if err != nil {
		return nil, err
	}
	return api.ListInvitations200JSONResponse{Items: sliceutil.Map(invitations, toAPIInvitation)}, nil
}

// CreateInvitation handles POST /staff/invitations.
func (h *Handler) CreateInvitation(ctx context.Context, request api.CreateInvitationRequestObject) (api.CreateInvitationResponseObject, error) {
	body := request.Body
	invitation, link, err := h.service.CreateInvitation(ctx, body.Email, auth.Role(body.Role), string(body.Language))
	if err != nil {
		return nil, err
	}
	response := toAPIInvitation(invitation)
	if !h.service.IsMailEnabled() {
		response.Link = &link
	}
	return api.CreateInvitation201JSONResponse(response), nil
}

// RevokeInvitation handles DELETE /staff/invitations/{invitationId}.
func (h *Handler) RevokeInvitation(ctx context.Context, request api.RevokeInvitationRequestObject) (api.RevokeInvitationResponseObject, error) {
	if err := h.service.RevokeInvitation(ctx, request.InvitationID); err != nil {
		return nil, err
	}
	return api.RevokeInvitation204Response{}, nil
}

func toManagedUser(user User) api.ManagedUser {
	state := api.UserStateActive
	if user.SuspendedAt != nil {
		state = api.UserStateSuspended
	}
	return api.ManagedUser{
		ID: user.ID, DisplayName: user.DisplayName, Email: user.Email,
		Role: api.Role(user.Role), State: state, CreatedAt: user.CreatedAt.UTC(),
	}
}

func toAPIInvitation(invitation Invitation) api.Invitation {
	return api.Invitation{
		ID: invitation.ID, Email: invitation.Email, Role: api.Role(invitation.Role),
		Language: api.Language(invitation.Language), ExpiresAt: invitation.ExpiresAt.UTC(),
	}
}
