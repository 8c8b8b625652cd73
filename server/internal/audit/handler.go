package audit

import (
	"context"

	"gorm.io/gorm"

	"ashore/internal/api"
	"ashore/internal/database"
)

// Handler implements the operation in openapi/audit.yaml.
type Handler struct {
	db *gorm.DB
}

// NewHandler returns a Handler.
func NewHandler(db *gorm.DB) *Handler {
	return &Handler{db: db}
}

// ListAuditEntries handles GET /staff/audit-log.
func (h *Handler) ListAuditEntries(ctx context.Context, request api.ListAuditEntriesRequestObject) (api.ListAuditEntriesResponseObject, error) {
	params := request.Params
	var totalCount int64
	if err := h.filterEntries(ctx, params).Count(&totalCount).Error; err != nil {
		return nil, err
	}
	var rows []struct {
		Entry
		ActorName, TargetName *string
	}
	err := h.filterEntries(ctx, params).
		Select(`audit_entries.*, users.display_name AS actor_name,
			CASE WHEN starts_with(action, 'user.')
				THEN (SELECT display_name FROM users WHERE id = target_id::uuid)
			WHEN action IN ('course.publish', 'course.unpublish', 'course.add_sessions')
				THEN (SELECT title FROM courses WHERE id = target_id::uuid) END AS target_name`).
		Joins("LEFT JOIN users ON users.id = actor_id").
		Order("audit_entries.id DESC").
		Scopes(database.Page{Number: params.Page, Size: params.PageSize}.Apply).
		Find(&rows).Error
	if err != nil {
		return nil, err
	}

	items := make([]api.AuditEntry, len(rows))
	for index, row := range rows {
		items[index] = api.AuditEntry{
			ID: row.ID, At: row.At.UTC(), ActorID: row.ActorID, ActorName: row.ActorName,
			Action: row.Action, TargetID: row.TargetID, TargetName: row.TargetName, Details: row.Details,
		}
	}
	return api.ListAuditEntries200JSONResponse{Items: items, TotalCount: int(totalCount)}, nil
}

func (h *Handler) filterEntries(ctx context.Context, params api.ListAuditEntriesParams) *gorm.DB {
	query := h.db.WithContext(ctx).Model(&Entry{})
	if params.ActorID != nil {
		query = query.Where("actor_id = ?", *params.ActorID)
	}
	if params.Action != nil {
		query = query.Where("starts_with(action, ?)", *params.Action)
	}
	if params.TargetID != nil {
		query = query.Where("target_id = ?", *params.TargetID)
	}
	return query
}
