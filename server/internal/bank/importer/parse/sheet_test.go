package parse

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/bank"
	"ashore/internal/bank/importer/problem"
	"ashore/internal/bank/importer/table"
)

func parseLines(t *testing.T, lines ...string) *Document {
	t.Helper()
	document, err := parseText(strings.Join(lines, "\n"))
	require.NoError(t, err)
	return document
}

// parseValidRow returns the content of a file's only question.
func parseValidRow(t *testing.T, lines ...string) bank.Content {
	t.Helper()
	rows := parseLines(t, lines...).Rows
	require.Len(t, rows, 1)
	require.Nil(t, rows[0].Error)
	return rows[0].Content.Normalize()
}

func requireRefusal(t *testing.T, expectedCode problem.Code, err error) problem.Problem {
	t.Helper()
	var actual *problem.Problem
	require.ErrorAs(t, err, &actual)
	require.Equal(t, expectedCode, actual.Code, actual.Message)
	return *actual
}

func newSheet(name string, lines ...string) table.Sheet {
	sheet, _ := table.SplitDelimited(strings.Join(lines, "\n"), ',')
	return table.Sheet{Name: name, Rows: sheet.Rows}
}

func TestParseText_ReadsEachLayoutAlike(t *testing.T) {
	expected := bank.Content{Type: bank.TypeSingle, Stem: "Q", Options: []string{"x", "y"}, Answer: []string{"B"}}.Normalize()
	cases := map[string][]string{
		"canonical headers":    {"type,stem,optionA,optionB,answer", "single,Q,x,y,B"},
		"Chinese headers":      {"试题类型,题目内容*,选项 A,选项  Ｂ,正确答案（必填）", "单项选择题,Q,x,y,B"},
		"no type column":       {"Question,A,B,Answer", "Q,x,y,b"},
		"semicolons":           {"题干;A;B;答案", "Q;x;y;B"},
		"tabs":                 {"题干\tA\tB\t解析\t答案", "Q\tx\ty\t\tB"},
		"spaces after commas":  {"stem, A, B, answer", `Q, "x", y, B`},
		"columns out of order": {"answer,B,A,stem", "B,y,x,Q"},
		"unnamed index column": {",题干,A,B,答案", "0,Q,x,y,B"},
		"title rows":           {"2027 题库", "编写：甲,日期", "", "题干,A,B,答案", "Q,x,y,B"},
		"note below the data":  {"题干,A,B,答案", "Q,x,y,B", "注：答案填字母"},
		"note after a gap":     {"题干,A,B,答案", "Q,x,y,B", "", "Checked in May"},
		"totals row":           {"题干,A,B,答案,分值", "Q,x,y,B,1", "合计,,,,1"},
		"repeated header":      {"题干,A,B,答案", "题干,B,A,答案", "Q,y,x,B"},
		"labels inside cells":  {"题干,A,B,答案", "Q,A. x,B. y,B"},
		"options in one cell":  {"题干,选项,答案", "Q,A-x|B-y,B"},
	}
	for name, lines := range cases {
		t.Run(name, func(t *testing.T) { assert.Equal(t, expected, parseValidRow(t, lines...)) })
	}
}

func TestParseText_RejectsABadRowWithItsColumnAndCause(t *testing.T) {
	cases := []struct {
		line           string
		expectedCode   problem.Code
		expectedColumn string
	}{
		{"单选,,x,y,,A,,", problem.StemMissing, "题干"},
		{"连线题,Q,x,y,,A,,", problem.TypeUnknown, "题型"},
		{"单选,Q,x,y,,,,", problem.AnswerMissing, "答案"},
		{"填空,Q,,,,,,", problem.AnswerMissing, "答案"},
		{"单选,Q,x,y,,C,,", problem.AnswerNotAnOption, "答案"},
		{"单选,Q,x,y,,AB,,", problem.AnswerNotSingle, "答案"},
		{"单选,Q,2,1,,1,,", problem.AnswerUnreadable, "答案"},
		{"单选,Q,x,y,,A或B,,", problem.AnswerUnreadable, "答案"},
		{"单选,Q,x,,z,A,,", problem.OptionMissing, "选项B"},
		{",Q,,,,B,,", problem.OptionsMissing, "选项A"},
		{"填空,Q,x,y,,A,,", problem.OptionsUnexpected, "题型"},
		{"填空,____ 和 ____,,,,甲，乙,,", problem.BlankCountMismatch, "答案"},
		{"填空,Q,,,,1月2日,,", problem.CellIsDate, "答案"},
		{"单选,Q,1,2-Jan,,A,,", problem.CellIsDate, "选项B"},
		{"填空,Q,,,,1.23457E+11,,", problem.CellLostDigits, "答案"},
		{"填空,Q,,,,#NAME?,,", problem.CellIsError, "答案"},
		{`填空,Q,,,,"=DISPIMG(""ID_1A"",1)",,`, problem.PictureMissing, "答案"},
		{"单选,Q,x,y,,A,NaN,", problem.PointsInvalid, "分值"},
		{"单选,Q,x,y,,A,,去年", problem.YearInvalid, "年份"},
		{"填空,Q,,,,(0,1),,", problem.TooManyCells, ""},
		{`单选,"Q,x,y,,A,,`, problem.QuoteMismatch, ""},
	}
	for _, testCase := range cases {
		t.Run(testCase.line, func(t *testing.T) {
			rows := parseLines(t, "题型,题干,选项A,选项B,选项C,答案,分值,年份", testCase.line, "单选,Q,x,y,,A,2分,2020年").Rows

			require.NotNil(t, rows[0].Error)
			assert.Equal(t, testCase.expectedCode, rows[0].Error.Code)
			assert.Equal(t, problem.Location{RowNumber: 2, Column: testCase.expectedColumn}, rows[0].Error.Location)
			assert.Nil(t, rows[1].Error)
		})
	}
}

func TestParseText_RejectsALastRowWithOnlyAStem(t *testing.T) {
	rows := parseLines(t, "题干,答案", "Q ____,1", "Unfinished ____").Rows

	assert.Equal(t, problem.AnswerMissing, rows[1].Error.Code)
}

func TestParseText_NamesAnUnknownHeaderWithTheAcceptedOnes(t *testing.T) {
	_, err := parseText("题面,选项A,选项B,答案\nQ,x,y,A")

	actual := requireRefusal(t, problem.HeaderIncomplete, err)
	assert.Regexp(t, "no stem column.*题面.*题干", actual.Message)
}

func TestParseText_WarnsOfAnIgnoredColumn(t *testing.T) {
	warnings := parseLines(t, "题干,答案,讲解", "Q ____,1,because").Warnings

	require.Len(t, warnings, 1)
	assert.Equal(t, problem.HeaderUnknown, warnings[0].Code)
	assert.Equal(t, "讲解", warnings[0].Column)
}

func TestParseText_RefusesTwoAnswerColumns(t *testing.T) {
	_, err := parseText("题干,答案,正确答案\nQ,1,2")

	requireRefusal(t, problem.HeaderRepeated, err)
}

func TestParseText_RefusesAFileWithoutQuestions(t *testing.T) {
	_, err := parseText("题干,答案\n")

	requireRefusal(t, problem.NoQuestions, err)
}

func TestParseText_CleansText(t *testing.T) {
	expectedStems := map[string]string{
		"100B&gt;1KB":        "100B>1KB",
		"<b> is &lt;b&gt;":   "<b> is &lt;b&gt;",
		"p = &notes; *p":     "p = &notes; *p",
		"$20 and a*b*c":      "$20 and a*b*c",
		"$z\\cdot\bar{z}$":   `$z\cdot\bar{z}$`,
		"a\u00a0b\x00":       "a b",
		"cafe\u0301 2\u00b3": "café 2³",
	}
	for stem, expected := range expectedStems {
		assert.Equal(t, expected, parseValidRow(t, "stem,answer", stem+",1").Stem)
	}
}

func TestParseText_RepeatsADittoPassage(t *testing.T) {
	rows := parseLines(t, "材料,题干,A,B,答案", "Text,Q1,x,y,A", "同上,Q2,x,y,B").Rows

	assert.Equal(t, "Text", rows[1].Content.Passage)
}

func TestParseWorkbook_TakesTheTypeFromTheSheetName(t *testing.T) {
	document, err := parseWorkbook(table.Workbook{Sheets: []table.Sheet{
		newSheet("多选题", "题干,A,B,答案", "Q,x,y,A"),
		newSheet("简答题", "题干,答案", "Q,short"),
	}})

	require.NoError(t, err)
	assert.Equal(t, bank.TypeMulti, document.Rows[0].Content.Type)
	assert.Equal(t, bank.TypeWritten, document.Rows[1].Content.Type)
}

func TestParseWorkbook_SkipsAHelpSheetWithAWarning(t *testing.T) {
	document, err := parseWorkbook(table.Workbook{Sheets: []table.Sheet{
		newSheet("说明", "列,说明", "题干,必填"),
		newSheet("题库", "题干,答案", "Q ____,1"),
	}})

	require.NoError(t, err)
	assert.Len(t, document.Rows, 1)
	assert.Equal(t, problem.SheetSkipped, document.Warnings[0].Code)
}

func TestParseWorkbook_RefusesASheetWithAMisspeltHeader(t *testing.T) {
	_, err := parseWorkbook(table.Workbook{Sheets: []table.Sheet{
		newSheet("一", "题干,答案", "Q ____,1"),
		newSheet("二", "题干,A,B,答桉", "Q,x,y,A"),
	}})

	assert.Equal(t, "二", requireRefusal(t, problem.HeaderIncomplete, err).Sheet)
}

func TestParseWorkbook_RejectsADateAnswerButKeepsAFullDateOption(t *testing.T) {
	sheet := newSheet("题库", "题干,A,B,答案", "Q ____,,,2027年1月2日", "Q,1949年10月1日,y,A")
	sheet.Rows[1].Cells[3].Details = &table.CellDetails{IsDate: true}
	sheet.Rows[2].Cells[1].Details = &table.CellDetails{IsDate: true}

	document, err := parseWorkbook(table.Workbook{Sheets: []table.Sheet{sheet}})

	require.NoError(t, err)
	assert.Equal(t, problem.CellIsDate, document.Rows[0].Error.Code)
	assert.Nil(t, document.Rows[1].Error)
}

func TestParseWorkbook_RejectsACellWhosePictureIsLost(t *testing.T) {
	for expected, cell := range map[problem.Code]table.Cell{
		problem.CellIsError:    {Text: "#VALUE!", Details: &table.CellDetails{IsError: true}},
		problem.PictureMissing: {Details: &table.CellDetails{IsPictureMissing: true}},
	} {
		sheet := newSheet("Sheet1", "questionId,stem,answer,figure", "01a30097-dea3-7572-8ab1-900dea9e466c,Q,1,")
		sheet.Rows[1].Cells[3] = cell

		document, err := parseWorkbook(table.Workbook{Sheets: []table.Sheet{sheet}})

		require.NoError(t, err)
		require.NotNil(t, document.Rows[0].Error)
		assert.Equal(t, expected, document.Rows[0].Error.Code)
	}
}
