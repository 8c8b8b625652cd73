package reminder

import (
	"context"

	"github.com/google/uuid"

	"ashore/internal/api"
	"ashore/internal/apperror"
	"ashore/internal/auth"
	"ashore/internal/database"
	"ashore/internal/sliceutil"
)

// Handler implements the operations in openapi/reminder.yaml.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListReminders handles GET /reminders.
func (h *Handler) ListReminders(ctx context.Context, _ api.ListRemindersRequestObject) (api.ListRemindersResponseObject, error) {
	list, err := h.service.ListReminders(ctx, auth.CurrentUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	return api.ListReminders200JSONResponse{
		Items:           sliceutil.Map(list.Reminders, toAPIReminder),
		Courses:         sliceutil.Map(list.Courses, toAPICourseReminder),
		IsMailEnabled:   list.IsMailEnabled,
		IsMailAvailable: list.IsMailAvailable,
	}, nil
}

// SaveReminder handles PUT /reminders/{id}.
func (h *Handler) SaveReminder(ctx context.Context, request api.SaveReminderRequestObject) (api.SaveReminderResponseObject, error) {
	reminder, err := fromAPIReminder(auth.CurrentUser(ctx).ID, request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	if err := h.service.SaveReminder(ctx, reminder); err != nil {
		return nil, err
	}
	return api.SaveReminder204Response{}, nil
}

// DeleteReminder handles DELETE /reminders/{id}.
func (h *Handler) DeleteReminder(ctx context.Context, request api.DeleteReminderRequestObject) (api.DeleteReminderResponseObject, error) {
	if err := h.service.DeleteReminder(ctx, auth.CurrentUser(ctx).ID, request.ID, request.Params.At); err != nil {
		return nil, err
	}
	return api.DeleteReminder204Response{}, nil
}

// SetCourseReminder handles PUT /courses/{courseId}/reminder.
func (h *Handler) SetCourseReminder(ctx context.Context, request api.SetCourseReminderRequestObject) (api.SetCourseReminderResponseObject, error) {
	user := auth.CurrentUser(ctx)
	setting := CourseReminder{UserID: user.ID, CourseID: request.CourseID, Enabled: request.Body.Enabled, At: request.Body.At}
	if err := h.service.SetCourseReminder(ctx, user, setting); err != nil {
		return nil, err
	}
	return api.SetCourseReminder204Response{}, nil
}

// SetReminderMail handles PUT /me/reminder-mail.
func (h *Handler) SetReminderMail(ctx context.Context, request api.SetReminderMailRequestObject) (api.SetReminderMailResponseObject, error) {
	if err := h.service.SetMailPreference(ctx, auth.CurrentUser(ctx).ID, request.Body.Enabled, request.Body.At); err != nil {
		return nil, err
	}
	return api.SetReminderMail204Response{}, nil
}

// fromAPIReminder fills in the defaults and drops the fields that input's type does not use.
func fromAPIReminder(userID, id uuid.UUID, input api.ReminderInput) (Reminder, error) {
	reminder := Reminder{UserID: userID, ID: id, Type: Type(input.Type), Repeat: RepeatNone, Enabled: input.Enabled, At: input.At}
	reminder.LeadMin = leadRulesByType[reminder.Type].defaultMin
	if input.LeadMin != nil {
		reminder.LeadMin = *input.LeadMin
	}
	if input.Repeat != nil {
		reminder.Repeat = Repeat(*input.Repeat)
	}
	if reminder.Type != TypeCustom {
		if input.RefID == nil || *input.RefID != id {
			return Reminder{}, apperror.InvalidField("invalid_request", "refId", "must equal id unless type is custom")
		}
		return reminder, nil
	}
	reminder.FireAt = input.FireAt
	if input.Title != nil {
		reminder.Title = database.CleanText(*input.Title)
	}
	return reminder, nil
}

func toAPIReminder(reminder Reminder) api.Reminder {
	converted := api.Reminder{
		ID:      reminder.ID,
		Type:    api.ReminderType(reminder.Type),
		Title:   reminder.Title,
		FireAt:  reminder.FireAt,
		Repeat:  api.ReminderRepeat(reminder.Repeat),
		LeadMin: reminder.LeadMin,
		Enabled: reminder.Enabled,
		At:      reminder.At,
	}
	if reminder.Type != TypeCustom {
		converted.RefID = &reminder.ID
	}
	return converted
}

func toAPICourseReminder(setting CourseReminder) api.CourseReminder {
	return api.CourseReminder{CourseID: setting.CourseID, Enabled: setting.Enabled, At: setting.At}
}
