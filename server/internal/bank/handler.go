package bank

import (
	"context"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"ashore/internal/api"
	"ashore/internal/apperror"
	"ashore/internal/sliceutil"
)

// Handler implements the operations in openapi/bank.yaml.
type Handler struct {
	db  *gorm.DB
	now func() time.Time
}

// NewHandler returns a Handler.
func NewHandler(db *gorm.DB, now func() time.Time) *Handler {
	return &Handler{db: db, now: now}
}

// ListSubjects handles GET /subjects.
func (h *Handler) ListSubjects(ctx context.Context, _ api.ListSubjectsRequestObject) (api.ListSubjectsResponseObject, error) {
	db := h.db.WithContext(ctx)
	subjects, err := ListSubjects(db)
	if err != nil {
		return nil, err
	}
	var presets []PaperPreset
	if err := db.Joins("JOIN subjects ON code = special_subject").Order("position, track").Find(&presets).Error; err != nil {
		return nil, err
	}
	return api.ListSubjects200JSONResponse{
		Items:           sliceutil.Map(subjects, ToAPISubject),
		Presets:         sliceutil.Map(presets, toAPIPreset),
		DefaultExamDate: types.Date{Time: FindNextExamDate(h.now())},
	}, nil
}

// SyncQuestions handles GET /questions.
func (h *Handler) SyncQuestions(ctx context.Context, request api.SyncQuestionsRequestObject) (api.SyncQuestionsResponseObject, error) {
	cursor, err := parseCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	page, err := LoadSyncPage(h.db.WithContext(ctx), request.Params.Subject, cursor)
	if err != nil {
		return nil, err
	}
	response := api.SyncQuestions200JSONResponse{
		Items:          []api.Question{},
		RemovedIds:     []uuid.UUID{},
		Cursor:         strconv.FormatInt(page.Cursor, 10),
		HasMore:        page.RemainingCount > 0,
		RemainingCount: int(page.RemainingCount),
	}
	for _, question := range page.Questions {
		if question.InPracticeBank {
			response.Items = append(response.Items, ToAPIQuestion(question))
		} else {
			response.RemovedIds = append(response.RemovedIds, question.QuestionID)
		}
	}
	return response, nil
}

func parseCursor(text *string) (int64, error) {
	if text == nil || *text == "" {
		return 0, nil
	}
	cursor, err := strconv.ParseInt(*text, 10, 64)
	if err != nil {
		return 0, apperror.InvalidField("invalid_request", "cursor", "must be the cursor of an earlier page")
	}
	return cursor, nil
}

// ToAPISubject converts a subject with its variants and chapters.
func ToAPISubject(subject Subject) api.Subject {
	scores := subject.TargetScores
	return api.Subject{
		Code:         subject.Code,
		Name:         api.LocalizedName(subject.Name),
		ShortName:    api.LocalizedName(subject.ShortName),
		Category:     api.SubjectCategory(subject.Category),
		FullMarks:    subject.FullMarks,
		SyllabusYear: subject.SyllabusYear,
		TargetScores: api.TargetScores{Top: scores.Top, Key: scores.Key, Regular: scores.Regular},
		Variants: sliceutil.Map(subject.Variants, func(variant SubjectVariant) api.SubjectVariant {
			return api.SubjectVariant{Code: variant.Code, Name: api.LocalizedName(variant.Name)}
		}),
		Chapters: sliceutil.Map(subject.Chapters, ToAPIChapter),
	}
}

// ToAPIChapter converts a chapter.
func ToAPIChapter(chapter Chapter) api.Chapter {
	return api.Chapter{
		ID:       chapter.ID,
		ParentID: chapter.ParentID,
		Name:     api.LocalizedName(chapter.Name),
		Weight:   chapter.Weight,
		Variants: chapter.Variants,
	}
}

func toAPIPreset(preset PaperPreset) api.PaperPreset {
	return api.PaperPreset{
		SpecialSubject: preset.SpecialSubject,
		Name:           api.LocalizedName(preset.Name),
		Track:          api.PresetTrack(preset.Track),
		Papers:         sliceutil.Map(preset.Papers, func(paper PresetPaper) api.PresetPaper { return api.PresetPaper(paper) }),
	}
}
