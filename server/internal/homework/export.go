package homework

import (
	"bytes"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/xuri/excelize/v2"

	"ashore/internal/api"
	"ashore/internal/auth"
	"ashore/internal/bank"
)

const (
	exportSheet           = "Sheet1"
	exportTextColumnCount = 4
	exportTextColumnWidth = 24
)

type exportText struct {
	headings       []any
	questionFormat string
	states         map[api.HomeworkState]string
}

var exportTextByLanguage = map[string]exportText{
	"en": {
		headings:       []any{"Name", "Email", "State", "Submitted", "Score", "To mark"},
		questionFormat: "Q%d (%v)",
		states:         map[api.HomeworkState]string{"not_started": "Not started", "draft": "Draft", "submitted": "Submitted", "late": "Late"},
	},
	"zh": {
		headings:       []any{"姓名", "邮箱", "状态", "提交时间", "得分", "待批改"},
		questionFormat: "第%d题（%v分）",
		states:         map[api.HomeworkState]string{"not_started": "未开始", "draft": "草稿", "submitted": "已提交", "late": "迟交"},
	},
}

type answerID struct{ userID, questionID uuid.UUID }

// ExportScores returns a workbook with a row for each owner. Names are string cells, never formulas.
func (s *Service) ExportScores(ctx context.Context, id uuid.UUID, location *time.Location) (*bytes.Buffer, error) {
	db := s.db.WithContext(ctx)
	if _, err := getTaughtHomework(db, id); err != nil {
		return nil, err
	}
	questions, err := loadQuestions(db, id)
	if err != nil {
		return nil, err
	}
	var students []api.HomeworkStudent
	if err := queryStudents(db, id).Order("display_name, user_id").Scan(&students).Error; err != nil {
		return nil, err
	}
	var graded []answer
	if err := db.Select("user_id, question_id, points").Find(&graded, "homework_id = ? AND points IS NOT NULL", id).Error; err != nil {
		return nil, err
	}
	pointsByAnswer := map[answerID]any{}
	for _, row := range graded {
		pointsByAnswer[answerID{row.UserID, row.QuestionID}] = *row.Points
	}

	text := exportTextByLanguage[auth.CurrentUser(ctx).Language]
	rows := [][]any{text.buildHeadingRow(questions)}
	for _, student := range students {
		row := text.buildStudentRow(student, location)
		for _, question := range questions {
			row = append(row, pointsByAnswer[answerID{student.UserID, question.QuestionID}])
		}
		rows = append(rows, row)
	}
	return writeWorkbook(rows)
}

func (t exportText) buildHeadingRow(questions []bank.PublishedQuestion) []any {
	row := append([]any{}, t.headings...)
	for index, question := range questions {
		row = append(row, fmt.Sprintf(t.questionFormat, index+1, question.Content.Points))
	}
	return row
}

func (t exportText) buildStudentRow(student api.HomeworkStudent, location *time.Location) []any {
	row := []any{student.DisplayName, student.Email, t.states[student.State]}
	if student.SubmittedAt == nil {
		return append(row, nil, nil, nil)
	}
	return append(row, student.SubmittedAt.In(location).Format(time.DateTime), *student.Score, student.UnmarkedCount)
}

func writeWorkbook(rows [][]any) (*bytes.Buffer, error) {
	workbook := excelize.NewFile()
	defer workbook.Close()
	sheet, err := workbook.NewStreamWriter(exportSheet)
	if err != nil {
		return nil, err
	}
	if err := sheet.SetColWidth(1, exportTextColumnCount, exportTextColumnWidth); err != nil {
		return nil, err
	}
	for index, row := range rows {
		if err := sheet.SetRow(fmt.Sprintf("A%d", index+1), row); err != nil {
			return nil, err
		}
	}
	if err := sheet.Flush(); err != nil {
		return nil, err
	}
	return workbook.WriteToBuffer()
}
