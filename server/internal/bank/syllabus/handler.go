package syllabus

import (
	"context"
	"strings"

	"ashore/internal/api"
	"ashore/internal/bank"
	"ashore/internal/sliceutil"
)

// Handler implements the operations in openapi/staff-syllabus.yaml.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// CreateSubject handles POST /staff/subjects.
func (h *Handler) CreateSubject(ctx context.Context, request api.CreateSubjectRequestObject) (api.CreateSubjectResponseObject, error) {
	subject := fromAPISubject(request.Body.Code, request.Body.Settings)
	subject.SyllabusYear = request.Body.SyllabusYear
	created, err := h.service.CreateSubject(ctx, subject)
	return api.CreateSubject201JSONResponse(bank.ToAPISubject(created)), err
}

// UpdateSubject handles PUT /staff/subjects/{code}.
func (h *Handler) UpdateSubject(ctx context.Context, request api.UpdateSubjectRequestObject) (api.UpdateSubjectResponseObject, error) {
	updated, err := h.service.UpdateSubject(ctx, fromAPISubject(request.Code, *request.Body))
	return api.UpdateSubject200JSONResponse(bank.ToAPISubject(updated)), err
}

// ReplacePresets handles PUT /staff/subjects/{code}/presets.
func (h *Handler) ReplacePresets(ctx context.Context, request api.ReplacePresetsRequestObject) (api.ReplacePresetsResponseObject, error) {
	return api.ReplacePresets204Response{}, h.service.ReplacePresets(ctx, request.Code, sliceutil.Map(request.Body.Items, fromAPIPreset))
}

// StartSyllabusYear handles POST /staff/subjects/{code}/syllabus-years.
func (h *Handler) StartSyllabusYear(ctx context.Context, request api.StartSyllabusYearRequestObject) (api.StartSyllabusYearResponseObject, error) {
	retiredCount, err := h.service.StartSyllabusYear(ctx, request.Code, request.Body.SyllabusYear, request.Body.RetiredChapterIds)
	return api.StartSyllabusYear200JSONResponse{RetiredCount: retiredCount}, err
}

// CreateChapter handles POST /staff/subjects/{code}/chapters.
func (h *Handler) CreateChapter(ctx context.Context, request api.CreateChapterRequestObject) (api.CreateChapterResponseObject, error) {
	created, err := h.service.CreateChapter(ctx, fromAPIChapter(request.Code, *request.Body))
	return api.CreateChapter201JSONResponse(bank.ToAPIChapter(created)), err
}

// UpdateChapter handles PUT /staff/subjects/{code}/chapters/{id}.
func (h *Handler) UpdateChapter(ctx context.Context, request api.UpdateChapterRequestObject) (api.UpdateChapterResponseObject, error) {
	chapter := fromAPIChapter(request.Code, *request.Body)
	chapter.ID = request.ID
	updated, err := h.service.UpdateChapter(ctx, chapter)
	return api.UpdateChapter200JSONResponse(bank.ToAPIChapter(updated)), err
}

// DeleteChapter handles DELETE /staff/subjects/{code}/chapters/{id}.
func (h *Handler) DeleteChapter(ctx context.Context, request api.DeleteChapterRequestObject) (api.DeleteChapterResponseObject, error) {
	return api.DeleteChapter204Response{}, h.service.DeleteChapter(ctx, request.Code, request.ID)
}

// ReorderChapters handles PUT /staff/subjects/{code}/chapter-order.
func (h *Handler) ReorderChapters(ctx context.Context, request api.ReorderChaptersRequestObject) (api.ReorderChaptersResponseObject, error) {
	subject, err := h.service.ReorderChapters(ctx, request.Code, request.Body.Ids)
	return api.ReorderChapters200JSONResponse(bank.ToAPISubject(subject)), err
}

// ListChapterCoverage handles GET /staff/chapter-coverage.
func (h *Handler) ListChapterCoverage(ctx context.Context, request api.ListChapterCoverageRequestObject) (api.ListChapterCoverageResponseObject, error) {
	coverage, err := h.service.ListCoverage(ctx, request.Params.Subject)
	return api.ListChapterCoverage200JSONResponse{Items: sliceutil.Map(coverage, toAPICoverage), MinQuestionCount: minQuestionCount}, err
}

func fromAPIName(name api.LocalizedName) bank.Name {
	return bank.Name{En: strings.TrimSpace(name.En), Zh: strings.TrimSpace(name.Zh)}
}

func fromAPISubject(code string, settings api.SubjectSettings) bank.Subject {
	scores := settings.TargetScores
	subject := bank.Subject{
		Code:         code,
		Name:         fromAPIName(settings.Name),
		ShortName:    fromAPIName(settings.ShortName),
		Category:     string(settings.Category),
		FullMarks:    settings.FullMarks,
		TargetScores: bank.TargetScores{Top: scores.Top, Key: scores.Key, Regular: scores.Regular},
	}
	for index, variant := range settings.Variants {
		subject.Variants = append(subject.Variants,
			bank.SubjectVariant{SubjectCode: code, Code: variant.Code, Position: index + 1, Name: fromAPIName(variant.Name)})
	}
	return subject
}

func fromAPIPreset(settings api.PresetSettings) bank.PaperPreset {
	return bank.PaperPreset{
		Track:  string(settings.Track),
		Name:   fromAPIName(settings.Name),
		Papers: sliceutil.Map(settings.Papers, func(paper api.PresetPaper) bank.PresetPaper { return bank.PresetPaper(paper) }),
	}
}

func fromAPIChapter(subjectCode string, settings api.ChapterSettings) bank.Chapter {
	return bank.Chapter{
		SubjectCode: subjectCode,
		ParentID:    settings.ParentID,
		Name:        fromAPIName(settings.Name),
		Weight:      settings.Weight,
		Variants:    settings.Variants,
	}
}

func toAPICoverage(coverage Coverage) api.ChapterCoverage {
	return api.ChapterCoverage{
		ChapterID:               coverage.ChapterID,
		Subject:                 coverage.SubjectCode,
		PublishedCount:          coverage.PublishedCount,
		DraftCount:              coverage.DraftCount,
		MissingExplanationCount: coverage.MissingExplanationCount,
		IsShortOfQuestions:      coverage.IsShortOfQuestions(),
	}
}
