package parse

import (
	"slices"
	"strconv"
	"strings"
	"unicode"

	"github.com/xuri/excelize/v2"
	"golang.org/x/text/unicode/norm"

	"ashore/internal/bank/importer/problem"
	"ashore/internal/bank/importer/table"
)

// Field is the canonical header of a column.
type Field string

// The fields. Each option and blank also has a field of its own, such as "optionA" or "blank1".
const (
	FieldQuestionID      Field = "questionId"
	FieldChapter         Field = "chapter"
	FieldType            Field = "type"
	FieldPassage         Field = "passage"
	FieldPassageIndex    Field = "passageIndex"
	FieldStem            Field = "stem"
	FieldFigure          Field = "figure"
	FieldOptions         Field = "options"
	FieldAnswer          Field = "answer"
	FieldAcceptedAnswers Field = "acceptedAnswers"
	FieldExplanation     Field = "explanation"
	FieldPoints          Field = "points"
	FieldPointsPerBlank  Field = "pointsPerBlank"
	FieldExamYear        Field = "examYear"
	FieldSourcePaper     Field = "sourcePaper"

	// fieldIgnored is a column that other systems export and that the bank has no use for.
	fieldIgnored Field = "ignored"
)

const (
	// optionLabels runs past the bank's limit, so that a ninth option is refused instead of dropped.
	optionLabels    = "ABCDEFGHIJ"
	chineseNumerals = "一二三四五六七八九十"
	// maxTitleRowCount is the number of non-empty rows in which the header is looked for.
	maxTitleRowCount = 30
	maxHeaderBytes   = 200

	acceptedHeaders = "questionId (题目ID), chapter (章节), type (题型), passage (材料), stem (题干), " +
		"optionA–optionH (选项A–选项H), options (选项), answer (答案), blank1–blank10 (空1–空10), " +
		"acceptedAnswers (其他答案), explanation (解析), points (分值), examYear (年份), sourcePaper (来源)"
)

var headerAliases = map[Field]string{
	FieldQuestionID:      "题目ID 试题ID",
	FieldChapter:         "章节 所属章节 章节路径 章节名称 章",
	FieldType:            "题型 题目类型 试题类型 类型 questionType",
	FieldPassage:         "材料 阅读材料 文章 篇章 原文 公共题干 共用题干",
	FieldPassageIndex:    "小题序号",
	FieldStem:            "题干 题目 题目内容 题目名称 题干内容 试题 试题内容 试题题干 问题 question questionText questionStem",
	FieldFigure:          "图片 配图 题干图片 题目图片 image picture",
	FieldOptions:         "选项 备选项 选择项 choices",
	FieldAnswer:          "答案 正确答案 标准答案 参考答案 正确选项 answers correctAnswer answerKey correctOption",
	FieldAcceptedAnswers: "其他答案 可接受答案 备选答案",
	FieldExplanation:     "解析 答案解析 题目解析 试题解析 分析 详解 rationale solution",
	FieldPoints:          "分值 分数 score marks",
	FieldPointsPerBlank:  "单空分数 每空分数 每空分值",
	FieldExamYear:        "年份 真题年份 考试年份 year",
	FieldSourcePaper:     "来源 试卷 来源试卷 出处 题目来源 source paper",
	fieldIgnored:         "序号 编号 题号 题目编号 难度 难度等级 难易度 标签 备注 id no index number difficulty tags note notes",
}

// GetOptionField returns the field of the option at a 0-based index.
func GetOptionField(index int) Field {
	return optionFields[index]
}

var optionFields, blankFields, fieldsByKey = indexFields()

func indexFields() (options, blanks []Field, fields map[string]Field) {
	fields = map[string]Field{}
	add := func(field Field, aliases ...string) {
		for _, alias := range append(aliases, string(field)) {
			fields[ToKey(alias)] = field
		}
	}
	for field, aliases := range headerAliases {
		add(field, strings.Fields(aliases)...)
	}
	for index, numeral := range []rune(chineseNumerals) {
		letter, number := optionLabels[index:index+1], strconv.Itoa(index+1)
		options = append(options, Field("option"+letter))
		add(options[index], letter, "选项"+letter, letter+"选项", "choice"+letter, "选项"+number, "option"+number, "选项"+string(numeral))
		blanks = append(blanks, Field("blank"+number))
		add(blanks[index], "空"+number, "填空"+number, "第"+number+"空", "第"+string(numeral)+"空")
	}
	return options, blanks, fields
}

// ToKey folds a keyword to lower-case letters and digits, so that "选项 Ａ*" equals "选项a".
func ToKey(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, norm.NFKC.String(text))
}

// findField returns the field that a header names, ignoring a hint such as "（必填）" after it.
func findField(text string) (Field, bool) {
	if len(text) > maxHeaderBytes {
		return "", false
	}
	if field, ok := fieldsByKey[ToKey(text)]; ok {
		return field, true
	}
	if hintIndex := strings.IndexAny(text, "(（[【\n"); hintIndex > 0 {
		field, ok := fieldsByKey[ToKey(text[:hintIndex])]
		return field, ok
	}
	return "", false
}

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
