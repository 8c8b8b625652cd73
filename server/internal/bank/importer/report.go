package importer

import (
	"github.com/google/uuid"

	"ashore/internal/bank/importer/parse"
	"ashore/internal/bank/importer/problem"
)

// Status is what an import does with a row.
type Status string

// The statuses. A row that repeats an earlier one is unchanged.
const (
	StatusCreated   Status = "created"
	StatusUpdated   Status = "updated"
	StatusUnchanged Status = "unchanged"
	StatusRejected  Status = "rejected"
)

// RowResult is a row with its outcome. Unless the row is rejected, QuestionID is its question.
type RowResult struct {
	*parse.Row
	Status Status

	matchKey uuid.UUID
	// existing is the question that the row matches, or nil.
	existing *existingQuestion
}

// Report is the outcome of an import or a dry run.
type Report struct {
	Rows []*RowResult
	// FileWarnings concern sheets, columns and rows that are not questions.
	FileWarnings []*problem.Problem
}

// CountRows returns the number of rows with status.
func (r *Report) CountRows(status Status) int {
	rowCount := 0
	for _, row := range r.Rows {
		if row.Status == status {
			rowCount++
		}
	}
	return rowCount
}
