// Package export writes questions as a workbook that the importer reads back unchanged.
package export

import (
	"bytes"
	"errors"
	"slices"
	"strconv"

	"github.com/google/uuid"
	"github.com/xuri/excelize/v2"

	"ashore/internal/bank"
	"ashore/internal/bank/importer/parse"
	"ashore/internal/bank/importer/table"
)

const (
	questionsSheetName = "题目 Questions"

	narrowColumnWidth = 14
	mediumColumnWidth = 26
	wideColumnWidth   = 56
)

// Question is one exported row.
type Question struct {
	ID          uuid.UUID
	SubjectCode string
	ChapterPath string
	Content     bank.Content
}

type column struct {
	field   parse.Field
	width   float64
	getText func(Question) string
}

var columns = slices.Concat(
	[]column{
		{parse.FieldQuestionID, narrowColumnWidth, func(q Question) string { return q.ID.String() }},
		{parse.FieldSubject, narrowColumnWidth, func(q Question) string { return q.SubjectCode }},
		{parse.FieldChapter, mediumColumnWidth, func(q Question) string { return q.ChapterPath }},
		{parse.FieldType, narrowColumnWidth, func(q Question) string { return string(q.Content.Type) }},
		{parse.FieldPassage, mediumColumnWidth, func(q Question) string { return q.Content.Passage }},
		{parse.FieldPassageIndex, narrowColumnWidth, func(q Question) string { return formatNumber(float64(q.Content.PassageIndex)) }},
		{parse.FieldStem, wideColumnWidth, func(q Question) string { return q.Content.Stem }},
	},
	listOptionColumns(),
	[]column{
		{parse.FieldAnswer, narrowColumnWidth, func(q Question) string { return parse.FormatAnswer(q.Content) }},
		{parse.FieldAcceptedAnswers, mediumColumnWidth, func(q Question) string { return parse.FormatBlanks(q.Content.AcceptedAnswers) }},
		{parse.FieldExplanation, wideColumnWidth, func(q Question) string { return q.Content.Explanation }},
		{parse.FieldPoints, narrowColumnWidth, func(q Question) string { return formatNumber(q.Content.Points) }},
		{parse.FieldExamYear, narrowColumnWidth, func(q Question) string { return formatNumber(float64(q.Content.ExamYear)) }},
		{parse.FieldSourcePaper, mediumColumnWidth, func(q Question) string { return q.Content.SourcePaper }},
	},
)

func listOptionColumns() []column {
	optionColumns := make([]column, bank.MaxOptionCount)
	for index := range optionColumns {
		optionColumns[index] = column{parse.GetOptionField(index), narrowColumnWidth, func(q Question) string {
			if index >= len(q.Content.Options) {
				return ""
			}
			return q.Content.Options[index]
		}}
	}
	return optionColumns
}

// formatNumber leaves a number that is not set empty.
func formatNumber(value float64) string {
	if value == 0 {
		return ""
	}
	return strconv.FormatFloat(value, 'f', -1, 64)
}

// Workbook is an export in progress. Every cell has the Text format, so that Excel neither
// evaluates "=1+1" nor turns a typed 1/2 into a date.
type Workbook struct {
	file        *excelize.File
	questions   *excelize.StreamWriter
	textStyleID int
	rowCount    int
	figureCount int
}

// NewWorkbook returns a workbook with a header row in language, "en" or "zh". The caller closes it.
func NewWorkbook(language string) (*Workbook, error) {
	workbook := &Workbook{file: excelize.NewFile()}
	if err := workbook.startQuestionsSheet(language); err != nil {
		return nil, errors.Join(err, workbook.Close())
	}
	return workbook, nil
}

func (w *Workbook) startQuestionsSheet(language string) (err error) {
	if err = w.file.SetSheetName(w.file.GetSheetName(0), questionsSheetName); err != nil {
		return err
	}
	w.textStyleID, err = w.file.NewStyle(&excelize.Style{NumFmt: table.TextFormatID, Alignment: &excelize.Alignment{Vertical: "top"}})
	if err != nil {
		return err
	}
	headerStyleID, err := w.file.NewStyle(&excelize.Style{NumFmt: table.TextFormatID, Font: &excelize.Font{Bold: true}})
	if err != nil {
		return err
	}
	if w.questions, err = w.file.NewStreamWriter(questionsSheetName); err != nil {
		return err
	}
	header := make([]any, len(columns))
	for index, column := range columns {
		header[index] = excelize.Cell{StyleID: headerStyleID, Value: column.field.GetHeader(language)}
		err = errors.Join(err, w.questions.SetColWidth(index+1, index+1, column.width))
	}
	return errors.Join(err,
		w.questions.SetColStyle(1, len(columns), w.textStyleID),
		w.questions.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}),
		w.addRow(header),
	)
}

// AddQuestion appends a row.
func (w *Workbook) AddQuestion(question Question) error {
	cells := make([]any, len(columns))
	for index, column := range columns {
		if text := column.getText(question); text != "" {
			cells[index] = excelize.Cell{StyleID: w.textStyleID, Value: text}
		}
	}
	return w.addRow(cells)
}

func (w *Workbook) addRow(cells []any) error {
	w.rowCount++
	return w.questions.SetRow("A"+strconv.Itoa(w.rowCount), cells)
}

// Encode returns the finished XLSX file.
func (w *Workbook) Encode() (*bytes.Buffer, error) {
	if err := w.questions.Flush(); err != nil {
		return nil, err
	}
	return w.file.WriteToBuffer()
}

// Close removes the workbook's temporary files.
func (w *Workbook) Close() error {
	return w.file.Close()
}
