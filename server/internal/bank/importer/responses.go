package importer

import (
	"maps"

	"ashore/internal/api"
	"ashore/internal/bank"
	"ashore/internal/bank/importer/problem"
	"ashore/internal/database"
	"ashore/internal/sliceutil"
)

const maxFileWarningCount = 100

// rowPage selects the rows of a report to return. A nil field matches everything.
type rowPage struct {
	status      *Status
	hasWarnings *bool
	database.Page
}

func (p rowPage) matches(row *RowResult) bool {
	return (p.status == nil || *p.status == row.Status) && (p.hasWarnings == nil || *p.hasWarnings == (len(row.Warnings) > 0))
}

func toAPIReport(report *Report, page rowPage) api.ImportReport {
	converted := api.ImportReport{
		CreatedCount:   report.CountRows(StatusCreated),
		UpdatedCount:   report.CountRows(StatusUpdated),
		UnchangedCount: report.CountRows(StatusUnchanged),
		RejectedCount:  report.CountRows(StatusRejected),
		FileWarnings:   sliceutil.Map(report.FileWarnings[:min(len(report.FileWarnings), maxFileWarningCount)], toAPIProblem),
		Items:          []api.ImportRow{},
	}
	for _, row := range report.Rows {
		if len(row.Warnings) > 0 {
			converted.WarnedCount++
		}
		if !page.matches(row) {
			continue
		}
		if converted.TotalCount >= page.GetOffset() && len(converted.Items) < page.GetSize() {
			converted.Items = append(converted.Items, toAPIRow(row))
		}
		converted.TotalCount++
	}
	return converted
}

func toAPIRow(row *RowResult) api.ImportRow {
	converted := api.ImportRow{
		Sheet:     row.Sheet,
		RowNumber: row.Number,
		Status:    api.ImportRowStatus(row.Status),
		Draft:     api.ImportDraft(bank.ToAPIContent(row.Content)),
		Warnings:  sliceutil.Map(row.Warnings, toAPIProblem),
	}
	if row.existing != nil {
		converted.QuestionID = &row.existing.ID
	}
	if row.Error != nil {
		converted.Error = new(toAPIProblem(row.Error))
	}
	return converted
}

func toAPIProblem(source *problem.Problem) api.ImportProblem {
	params := map[string]string{}
	maps.Copy(params, source.Params)
	return api.ImportProblem{
		Code:      string(source.Code),
		Message:   source.Message,
		Params:    params,
		Sheet:     source.Sheet,
		RowNumber: source.RowNumber,
		Column:    source.Column,
	}
}

func toAPIRefusal(refusal *problem.Problem) api.ImportRefusedJSONResponse {
	return api.ImportRefusedJSONResponse(toAPIProblem(refusal))
}
