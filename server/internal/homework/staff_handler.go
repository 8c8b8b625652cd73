package homework

import (
	"context"

	"ashore/internal/api"
	"ashore/internal/apperror"
	"ashore/internal/bank"
	"ashore/internal/database"
	"ashore/internal/timeutil"
)

// ListCourseHomework handles GET /staff/courses/{courseId}/homework.
func (h *Handler) ListCourseHomework(ctx context.Context, request api.ListCourseHomeworkRequestObject) (api.ListCourseHomeworkResponseObject, error) {
	items, err := h.service.ListCourseHomework(ctx, request.CourseID)
	return api.ListCourseHomework200JSONResponse{Items: items}, err
}

// ListWithheldQuestions handles GET /staff/withheld-questions.
func (h *Handler) ListWithheldQuestions(ctx context.Context, request api.ListWithheldQuestionsRequestObject) (api.ListWithheldQuestionsResponseObject, error) {
	items, err := h.service.ListWithheldQuestions(ctx, request.Params.Subject)
	return api.ListWithheldQuestions200JSONResponse{Items: items}, err
}

// CreateHomework handles POST /staff/homework.
func (h *Handler) CreateHomework(ctx context.Context, request api.CreateHomeworkRequestObject) (api.CreateHomeworkResponseObject, error) {
	id, err := h.service.CreateHomework(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	detail, err := h.service.GetClassResults(ctx, id)
	return api.CreateHomework201JSONResponse(detail), err
}

// GetStaffHomework handles GET /staff/homework/{homeworkId}.
func (h *Handler) GetStaffHomework(ctx context.Context, request api.GetStaffHomeworkRequestObject) (api.GetStaffHomeworkResponseObject, error) {
	detail, err := h.service.GetClassResults(ctx, request.HomeworkID)
	return api.GetStaffHomework200JSONResponse(detail), err
}

// UpdateHomework handles PUT /staff/homework/{homeworkId}.
func (h *Handler) UpdateHomework(ctx context.Context, request api.UpdateHomeworkRequestObject) (api.UpdateHomeworkResponseObject, error) {
	return api.UpdateHomework204Response{}, h.service.UpdateHomework(ctx, request.HomeworkID, *request.Body)
}

// DeleteHomework handles DELETE /staff/homework/{homeworkId}.
func (h *Handler) DeleteHomework(ctx context.Context, request api.DeleteHomeworkRequestObject) (api.DeleteHomeworkResponseObject, error) {
	return api.DeleteHomework204Response{}, h.service.DeleteHomework(ctx, request.HomeworkID)
}

// ListHomeworkSubmissions handles GET /staff/homework/{homeworkId}/submissions.
func (h *Handler) ListHomeworkSubmissions(ctx context.Context, request api.ListHomeworkSubmissionsRequestObject) (api.ListHomeworkSubmissionsResponseObject, error) {
	page := database.Page{Number: request.Params.Page, Size: request.Params.PageSize}
	students, err := h.service.ListStudents(ctx, request.HomeworkID, request.Params.State, page)
	return api.ListHomeworkSubmissions200JSONResponse(students), err
}

// GetHomeworkSubmission handles GET /staff/homework/{homeworkId}/submissions/{userId}.
func (h *Handler) GetHomeworkSubmission(ctx context.Context, request api.GetHomeworkSubmissionRequestObject) (api.GetHomeworkSubmissionResponseObject, error) {
	result, err := h.service.GetSubmission(ctx, request.HomeworkID, request.UserID)
	return api.GetHomeworkSubmission200JSONResponse(result), err
}

// MarkHomeworkAnswer handles PUT /staff/homework/{homeworkId}/submissions/{userId}/marks/{questionId}.
func (h *Handler) MarkHomeworkAnswer(ctx context.Context, request api.MarkHomeworkAnswerRequestObject) (api.MarkHomeworkAnswerResponseObject, error) {
	return api.MarkHomeworkAnswer204Response{}, h.service.MarkAnswer(ctx, request.HomeworkID, request.UserID, request.QuestionID, *request.Body)
}

// ExportHomeworkScores handles GET /staff/homework/{homeworkId}/export.
func (h *Handler) ExportHomeworkScores(ctx context.Context, request api.ExportHomeworkScoresRequestObject) (api.ExportHomeworkScoresResponseObject, error) {
	location, err := timeutil.LoadLocation(request.Params.TimeZone)
	if err != nil {
		return nil, apperror.InvalidField("invalid_request", "timeZone", "is not an IANA time zone")
	}
	content, err := h.service.ExportScores(ctx, request.HomeworkID, location)
	if err != nil {
		return nil, err
	}
	return api.ExportHomeworkScores200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{
		WorkbookApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse: api.WorkbookApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{
			Body:          content,
			ContentLength: int64(content.Len()),
			Headers:       api.WorkbookResponseHeaders{ContentDisposition: "attachment; filename=ashore-homework-scores.xlsx"},
		},
	}, nil
}

// ListCourseQuestions handles GET /staff/courses/{courseId}/questions.
func (h *Handler) ListCourseQuestions(ctx context.Context, request api.ListCourseQuestionsRequestObject) (api.ListCourseQuestionsResponseObject, error) {
	page := database.Page{Number: request.Params.Page, Size: request.Params.PageSize}
	questions, err := h.service.ListCourseQuestions(ctx, request.CourseID, page)
	return api.ListCourseQuestions200JSONResponse(questions), err
}

// CreateCourseQuestion handles POST /staff/courses/{courseId}/questions.
func (h *Handler) CreateCourseQuestion(ctx context.Context, request api.CreateCourseQuestionRequestObject) (api.CreateCourseQuestionResponseObject, error) {
	question, err := h.service.CreateCourseQuestion(ctx, request.CourseID, bank.FromAPIContent(*request.Body))
	return api.CreateCourseQuestion201JSONResponse(question), err
}

// UpdateCourseQuestion handles PUT /staff/courses/{courseId}/questions/{questionId}.
func (h *Handler) UpdateCourseQuestion(ctx context.Context, request api.UpdateCourseQuestionRequestObject) (api.UpdateCourseQuestionResponseObject, error) {
	question, err := h.service.UpdateCourseQuestion(ctx, request.CourseID, request.QuestionID, bank.FromAPIContent(*request.Body))
	return api.UpdateCourseQuestion200JSONResponse(question), err
}
