// Package parse turns an editor's file into question rows. It reads no database.
package parse

import (
	"os"
	"strings"

	"github.com/google/uuid"

	"ashore/internal/bank"
	"ashore/internal/bank/importer/problem"
	"ashore/internal/bank/importer/table"
)

// Document is everything that a file says.
type Document struct {
	Rows []*Row
	// Warnings concern sheets, columns and rows that are not questions.
	Warnings []*problem.Problem
	// Media holds the images embedded in a workbook.
	Media [][]byte
}

// Row is one question of a file. When Error is set, Content holds as much as could be read.
type Row struct {
	Sheet  string
	Number int
	// QuestionID is uuid.Nil when the row has none.
	QuestionID  uuid.UUID
	SubjectCode string
	ChapterPath string
	// Content has no ChapterID, and zero Points and PassageIndex where the file gives none.
	Content  bank.Content
	Error    *problem.Problem
	Warnings []*problem.Problem

	header *header
	cells  table.Row
}

// HasColumn reports whether the row's table has a column for field, even an empty one.
func (r *Row) HasColumn(field Field) bool {
	return r.header.has(field)
}

// Reject records the row's first error.
func (r *Row) Reject(field Field, cause *problem.Problem) {
	if r.Error == nil {
		r.Error = cause.At(r.locate(field))
	}
}

// Warn records something that the editor should check.
func (r *Row) Warn(field Field, cause *problem.Problem) {
	r.Warnings = append(r.Warnings, cause.At(r.locate(field)))
}

func (r *Row) locate(field Field) problem.Location {
	location := problem.Location{Sheet: r.Sheet, RowNumber: r.Number, Column: string(field)}
	if index, ok := r.header.columnIndexes[field]; ok {
		location.Column = r.header.getColumnName(index)
	}
	return location
}

// ReadFile parses a workbook, delimited text or numbered text. An error that the file itself
// causes is a *problem.Problem.
func ReadFile(path string, encoding table.Encoding) (*Document, error) {
	isWorkbook, err := table.IsWorkbook(path)
	if err != nil {
		return nil, err
	}
	if isWorkbook {
		workbook, err := table.ReadWorkbook(path)
		if err != nil {
			return nil, err
		}
		return parseWorkbook(workbook)
	}
	data, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	text, err := table.DecodeText(data, encoding)
	if err != nil {
		return nil, err
	}
	return parseText(text)
}

func parseWorkbook(workbook table.Workbook) (*Document, error) {
	document := &Document{Media: workbook.Media}
	var firstHeaderError *problem.Problem
	for _, sheet := range workbook.Sheets {
		header, headerIndex := findHeader(sheet.Rows)
		location := problem.Location{Sheet: sheet.Name, RowNumber: header.row.Number}
		switch {
		case len(sheet.Rows) == 0 || (!header.isComplete() && isGeneratedSheet(sheet.Name)):
		case sheet.IsHidden:
			document.warn(problem.New(problem.SheetHidden, nil), location)
		case header.isComplete():
			if err := document.addTable(sheet, header, headerIndex); err != nil {
				return nil, err
			}
		case header.isAttempted():
			// Skipping a sheet of questions over a misspelt header would lose them unnoticed.
			return nil, header.describeIncomplete().At(location)
		default:
			document.warn(problem.New(problem.SheetSkipped, nil), location)
			if firstHeaderError == nil {
				firstHeaderError = header.describeIncomplete().At(location)
			}
		}
	}
	if len(document.Rows) == 0 && firstHeaderError != nil {
		return nil, firstHeaderError
	}
	return document.checkRowCount()
}

// The sheets that the template and the export add beside the questions.
const (
	HelpSheetName    = "填写说明 Help"
	FiguresSheetName = "图片 Figures"
)

func isGeneratedSheet(name string) bool {
	return name == HelpSheetName || name == FiguresSheetName
}

func parseText(text string) (*Document, error) {
	document := &Document{}
	delimiter, header := findDelimiter(text)
	switch {
	case header.isComplete():
		sheet, err := table.SplitDelimited(text, delimiter)
		if err != nil {
			return nil, err
		}
		header, headerIndex := findHeader(sheet.Rows)
		if err := document.addTable(sheet, header, headerIndex); err != nil {
			return nil, err
		}
	case !header.isAttempted() && isNumberedText(text):
		if err := document.addNumberedText(text); err != nil {
			return nil, err
		}
	case len(header.row.Cells) > 0:
		return nil, header.describeIncomplete().At(problem.Location{RowNumber: header.row.Number})
	}
	return document.checkRowCount()
}

// findDelimiter returns the delimiter under which the top of text names the most fields.
func findDelimiter(text string) (rune, *header) {
	const maxSampleBytes = 32 << 10
	sample := strings.ToValidUTF8(text[:min(len(text), maxSampleBytes)], "")
	var bestDelimiter rune
	var best *header
	for _, delimiter := range ",\t;" {
		// The only error is the row limit, which the sample is too short to reach.
		sheet, _ := table.SplitDelimited(sample, delimiter)
		candidate, _ := findHeader(sheet.Rows)
		if best == nil || len(candidate.columnIndexes) > len(best.columnIndexes) {
			bestDelimiter, best = delimiter, candidate
		}
	}
	return bestDelimiter, best
}

func (d *Document) warn(cause *problem.Problem, location problem.Location) {
	d.Warnings = append(d.Warnings, cause.At(location))
}

func (d *Document) checkRowCount() (*Document, error) {
	if len(d.Rows) == 0 {
		return nil, problem.New(problem.NoQuestions, nil)
	}
	if len(d.Rows) > table.MaxRowCount {
		return nil, table.NewTooManyRowsError()
	}
	return d, nil
}
