package exam

import (
	"context"

	"ashore/internal/api"
	"ashore/internal/database"
	"ashore/internal/sliceutil"
)

// ListMockBlueprints handles GET /staff/mock-blueprints.
func (h *Handler) ListMockBlueprints(ctx context.Context, _ api.ListMockBlueprintsRequestObject) (api.ListMockBlueprintsResponseObject, error) {
	blueprints, err := h.service.ListBlueprints(ctx)
	if err != nil {
		return nil, err
	}
	items := sliceutil.Map(blueprints, func(blueprint Blueprint) api.MockBlueprint {
		return api.MockBlueprint{Subject: blueprint.SubjectCode, Variant: blueprint.Variant, DurationMin: blueprint.DurationMin, Sections: blueprint.Sections}
	})
	return api.ListMockBlueprints200JSONResponse{Items: items}, nil
}

// ListStaffMockPapers handles GET /staff/mock-papers.
func (h *Handler) ListStaffMockPapers(ctx context.Context, request api.ListStaffMockPapersRequestObject) (api.ListStaffMockPapersResponseObject, error) {
	params := request.Params
	rows, totalCount, err := h.service.ListPapers(ctx, params.Subject, params.Published, database.Page{Number: params.Page, Size: params.PageSize})
	if err != nil {
		return nil, err
	}
	items := sliceutil.Map(rows, func(row PaperRow) api.StaffMockPaperRow {
		return api.StaffMockPaperRow{Paper: toAPIPaper(row.Paper), Published: row.Published, HasProblems: row.HasProblems, ResultCount: row.ResultCount}
	})
	return api.ListStaffMockPapers200JSONResponse{Items: items, TotalCount: int(totalCount)}, nil
}

// ListMockPaperQuestions handles GET /staff/mock-paper-questions.
func (h *Handler) ListMockPaperQuestions(ctx context.Context, request api.ListMockPaperQuestionsRequestObject) (api.ListMockPaperQuestionsResponseObject, error) {
	ids, err := h.service.ListPublishedQuestionIDs(ctx, request.Params.Subject)
	return api.ListMockPaperQuestions200JSONResponse{Ids: ids}, err
}

// CreateMockPaper handles POST /staff/mock-papers.
func (h *Handler) CreateMockPaper(ctx context.Context, request api.CreateMockPaperRequestObject) (api.CreateMockPaperResponseObject, error) {
	content, err := fromAPIPaper(*request.Body)
	if err != nil {
		return nil, err
	}
	detail, err := h.service.CreatePaper(ctx, content)
	if err != nil {
		return nil, err
	}
	return api.CreateMockPaper201JSONResponse(toAPIStaffPaper(detail)), nil
}

// GetStaffMockPaper handles GET /staff/mock-papers/{paperId}.
func (h *Handler) GetStaffMockPaper(ctx context.Context, request api.GetStaffMockPaperRequestObject) (api.GetStaffMockPaperResponseObject, error) {
	detail, err := h.service.GetPaper(ctx, request.PaperID)
	if err != nil {
		return nil, err
	}
	return api.GetStaffMockPaper200JSONResponse(toAPIStaffPaper(detail)), nil
}

// UpdateMockPaper handles PUT /staff/mock-papers/{paperId}.
func (h *Handler) UpdateMockPaper(ctx context.Context, request api.UpdateMockPaperRequestObject) (api.UpdateMockPaperResponseObject, error) {
	content, err := fromAPIPaper(request.Body.Content)
	if err != nil {
		return nil, err
	}
	detail, err := h.service.UpdatePaper(ctx, request.PaperID, request.Body.Revision, content)
	if err != nil {
		return nil, err
	}
	return api.UpdateMockPaper200JSONResponse(toAPIStaffPaper(detail)), nil
}

// DeleteMockPaper handles DELETE /staff/mock-papers/{paperId}.
func (h *Handler) DeleteMockPaper(ctx context.Context, request api.DeleteMockPaperRequestObject) (api.DeleteMockPaperResponseObject, error) {
	return api.DeleteMockPaper204Response{}, h.service.DeletePaper(ctx, request.PaperID)
}

// PublishMockPaper handles PUT /staff/mock-papers/{paperId}/publication.
func (h *Handler) PublishMockPaper(ctx context.Context, request api.PublishMockPaperRequestObject) (api.PublishMockPaperResponseObject, error) {
	return api.PublishMockPaper204Response{}, h.service.PublishPaper(ctx, request.PaperID)
}

// UnpublishMockPaper handles DELETE /staff/mock-papers/{paperId}/publication.
func (h *Handler) UnpublishMockPaper(ctx context.Context, request api.UnpublishMockPaperRequestObject) (api.UnpublishMockPaperResponseObject, error) {
	return api.UnpublishMockPaper204Response{}, h.service.UnpublishPaper(ctx, request.PaperID)
}

// GetMockScoreDistribution handles GET /staff/mock-papers/{paperId}/scores.
func (h *Handler) GetMockScoreDistribution(ctx context.Context, request api.GetMockScoreDistributionRequestObject) (api.GetMockScoreDistributionResponseObject, error) {
	distribution, err := h.service.GetDistribution(ctx, request.PaperID)
	if err != nil {
		return nil, err
	}
	return api.GetMockScoreDistribution200JSONResponse{
		StudentCount: distribution.StudentCount,
		MeanScore:    distribution.MeanScore.toMarks(),
		MedianScore:  distribution.MedianScore.toMarks(),
		HighestScore: distribution.HighestScore.toMarks(),
		BucketCounts: distribution.BucketCounts,
	}, nil
}
