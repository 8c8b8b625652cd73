package parse

import (
	"slices"
	"strings"

	"github.com/xuri/excelize/v2"

	"ashore/internal/bank/importer/problem"
	"ashore/internal/bank/importer/table"
)

// maxTitleRowCount is the number of non-empty rows in which the header is looked for.
const maxTitleRowCount = 30

// header maps the columns of one table to fields.
type header struct {
	row           table.Row
	columnIndexes map[Field]int
	// unknownIndexes are the columns with text that names no field.
	unknownIndexes []int
	repeatError    *problem.Problem
}

func newHeader(row table.Row) *header {
	result := &header{row: row, columnIndexes: map[Field]int{}}
	for index, cell := range row.Cells {
		field, isKnown := findField(cell.Text)
		firstIndex, isRepeated := result.columnIndexes[field]
		switch {
		case cell.IsEmpty() || field == fieldIgnored:
		case !isKnown:
			result.unknownIndexes = append(result.unknownIndexes, index)
		case isRepeated:
			result.repeatError = problem.New(problem.HeaderRepeated,
				problem.Params{"first": result.getColumnName(firstIndex), "value": result.getColumnName(index)})
		default:
			result.columnIndexes[field] = index
		}
	}
	return result
}

// findHeader returns the first complete header among the top rows and its index. Without one, it
// returns the row that names the most fields.
func findHeader(rows []table.Row) (*header, int) {
	best, bestIndex := newHeader(table.Row{}), 0
	for index, row := range rows[:min(len(rows), maxTitleRowCount)] {
		candidate := newHeader(row)
		if candidate.isComplete() {
			return candidate, index
		}
		if index == 0 || len(candidate.columnIndexes) > len(best.columnIndexes) {
			best, bestIndex = candidate, index
		}
	}
	return best, bestIndex
}

func (h *header) has(field Field) bool {
	_, ok := h.columnIndexes[field]
	return ok
}

func (h *header) isComplete() bool {
	return h.has(FieldStem) && (h.has(FieldAnswer) || h.has(blankFields[0]))
}

// isAttempted reports whether the row was meant as a header, whether or not it is complete.
func (h *header) isAttempted() bool {
	const minFieldCount = 2
	return len(h.columnIndexes) >= minFieldCount
}

// getColumnName returns a column's header text, or its letter when it has none.
func (h *header) getColumnName(index int) string {
	if cell := h.row.GetCell(index); !cell.IsEmpty() {
		return strings.TrimSpace(cell.Text)
	}
	letter, _ := excelize.ColumnNumberToName(index + 1)
	return letter
}

// describeIncomplete explains why the header cannot be used.
func (h *header) describeIncomplete() *problem.Problem {
	var unknownNames []string
	for _, index := range h.unknownIndexes {
		unknownNames = append(unknownNames, h.getColumnName(index))
	}
	params := problem.Params{"value": strings.Join(unknownNames, ", "), "accepted": acceptedHeaders}
	if len(h.columnIndexes) == 0 {
		return problem.New(problem.HeaderMissing, params)
	}
	params["missing"] = string(FieldAnswer)
	if !h.has(FieldStem) {
		params["missing"] = string(FieldStem)
	}
	if len(unknownNames) == 0 {
		params["value"] = "–"
	}
	return problem.New(problem.HeaderIncomplete, params)
}

// listIgnoredColumns warns of each column whose content is not imported, except a leading index.
func (h *header) listIgnoredColumns(sheetName string, rows []table.Row) []*problem.Problem {
	var warnings []*problem.Problem
	warn := func(code problem.Code, index int, params problem.Params) {
		params["value"] = h.getColumnName(index)
		location := problem.Location{Sheet: sheetName, RowNumber: h.row.Number, Column: params["value"]}
		warnings = append(warnings, problem.New(code, params).At(location))
	}
	for _, index := range h.unknownIndexes {
		warn(problem.HeaderUnknown, index, problem.Params{"accepted": acceptedHeaders})
	}
	var unnamedIndexes []int
	for _, row := range rows {
		for index, cell := range row.Cells {
			if index > 0 && !cell.IsEmpty() && h.row.GetCell(index).IsEmpty() && !slices.Contains(unnamedIndexes, index) {
				unnamedIndexes = append(unnamedIndexes, index)
				warn(problem.ColumnUnnamed, index, problem.Params{})
			}
		}
	}
	return warnings
}
