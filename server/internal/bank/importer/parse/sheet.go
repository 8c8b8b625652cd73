package parse

import (
	"regexp"
	"slices"
	"strconv"
	"strings"

	"ashore/internal/bank/importer/problem"
	"ashore/internal/bank/importer/table"
)

var (
	notePattern  = regexp.MustCompile(`(?i)^\PL*(注|注意|备注|说明|填写说明|提示|notes?|source)\s*\d*[:：]`)
	totalPattern = regexp.MustCompile(`(?i)^(合计|总计|total)[\d\s.,:：]*$`)
)

// addTable adds the rows below a sheet's header. A later header row starts a new table.
func (d *Document) addTable(sheet table.Sheet, header *header, headerIndex int) error {
	rows := sheet.Rows[headerIndex:]
	for len(rows) > 0 {
		if header.repeatError != nil {
			return header.repeatError.At(problem.Location{Sheet: sheet.Name, RowNumber: header.row.Number})
		}
		rows = rows[1:]
		rowCount := slices.IndexFunc(rows, isHeaderRow)
		if rowCount < 0 {
			rowCount = len(rows)
		}
		d.addRows(sheet, header, rows[:rowCount])
		if rows = rows[rowCount:]; len(rows) > 0 {
			header = newHeader(rows[0])
		}
	}
	return nil
}

// isHeaderRow first looks for the word "answer", since looking up every cell of every row is slow.
func isHeaderRow(row table.Row) bool {
	hasAnswerHeader := slices.ContainsFunc(row.Cells, func(cell table.Cell) bool {
		return strings.HasSuffix(cell.Text, "答案") || strings.EqualFold(cell.Text, string(FieldAnswer))
	})
	if !hasAnswerHeader {
		return false
	}
	header := newHeader(row)
	return header.isComplete() && len(header.unknownIndexes) < len(header.columnIndexes)
}

func (d *Document) addRows(sheet table.Sheet, header *header, rows []table.Row) {
	d.Warnings = append(d.Warnings, header.listIgnoredColumns(sheet.Name, rows)...)
	notesIndex := findNotesIndex(header, rows)
	isHeaderWidthUsual := slices.ContainsFunc(rows, func(row table.Row) bool {
		return len(row.Cells) == len(header.row.Cells)
	})
	previousPassage := ""
	for index, cells := range rows {
		row := &Row{Sheet: sheet.Name, Number: cells.Number, header: header, cells: cells}
		if index >= notesIndex || !row.hasQuestionCells() {
			d.warn(problem.ForValue(problem.RowSkipped, joinCells(cells)), row.locate(""))
			continue
		}
		if cells.Error != nil {
			row.Reject("", cells.Error)
		}
		if sheet.IsDelimited {
			row.checkWidth(isHeaderWidthUsual)
			row.checkDisplayedValues()
		}
		row.readQuestion(sheet.Name, previousPassage)
		previousPassage = row.Content.Passage
		d.Rows = append(d.Rows, row)
	}
}

// findNotesIndex returns the index of what stands below the data: a row of totals, or trailing
// rows of one cell each that follow an empty row or start like a note.
func findNotesIndex(header *header, rows []table.Row) int {
	notesIndex := len(rows)
	for index, row := range slices.Backward(rows) {
		isTotal := totalPattern.MatchString(joinCells(row))
		if !isTotal && countCells(row) > 1 {
			break
		}
		previousNumber := header.row.Number
		if index > 0 {
			previousNumber = rows[index-1].Number
		}
		if isTotal || row.Number > previousNumber+1 || notePattern.MatchString(joinCells(row)) {
			notesIndex = index
		}
	}
	return notesIndex
}

func countCells(row table.Row) int {
	cellCount := 0
	for _, cell := range row.Cells {
		if !cell.IsEmpty() {
			cellCount++
		}
	}
	return cellCount
}

func joinCells(row table.Row) string {
	var texts []string
	for _, cell := range row.Cells {
		if !cell.IsEmpty() {
			texts = append(texts, strings.TrimSpace(cell.Text))
		}
	}
	return strings.Join(texts, " ")
}

// hasQuestionCells is false for a row that holds only an index, a type or a heading.
func (r *Row) hasQuestionCells() bool {
	fields := []Field{FieldStem, FieldPassage, FieldAnswer, FieldOptions, optionFields[0], blankFields[0]}
	return r.cells.Error != nil || slices.ContainsFunc(fields, func(field Field) bool { return !r.getCell(field).IsEmpty() })
}

// checkWidth rejects a row that an unquoted separator has shifted to the right. Empty surplus
// cells are harmless only where no row is as wide as the header.
func (r *Row) checkWidth(isHeaderWidthUsual bool) {
	expectedCount, cellCount := len(r.header.row.Cells), len(r.cells.Cells)
	if cellCount <= expectedCount {
		return
	}
	if isHeaderWidthUsual || countCells(table.Row{Cells: r.cells.Cells[expectedCount:]}) > 0 {
		r.Reject("", problem.New(problem.TooManyCells,
			problem.Params{"count": strconv.Itoa(cellCount), "expected": strconv.Itoa(expectedCount)}))
	}
}
