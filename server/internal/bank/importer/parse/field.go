package parse

import (
	"slices"
	"strconv"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// Field is the canonical header of a column.
type Field string

// The fields. Each option and blank also has a field of its own, such as "optionA" or "blank1".
const (
	FieldQuestionID      Field = "questionId"
	FieldSubject         Field = "subject"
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
	maxHeaderBytes  = 200

	acceptedHeaders = "questionId (题目ID), chapter (章节), type (题型), passage (材料), stem (题干), " +
		"optionA–optionH (选项A–选项H), options (选项), answer (答案), blank1–blank10 (空1–空10), " +
		"acceptedAnswers (其他答案), explanation (解析), points (分值), examYear (年份), sourcePaper (来源)"
)

var headerAliases = map[Field]string{
	FieldQuestionID:      "题目ID 试题ID",
	FieldSubject:         "科目 学科",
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

// LanguageChinese selects Chinese headers; any other language selects the canonical ones.
const LanguageChinese = "zh"

// GetHeader returns the header that an export in language gives the field.
func (f Field) GetHeader(language string) string {
	if language != LanguageChinese {
		return string(f)
	}
	if index := slices.Index(optionFields, f); index >= 0 {
		return "选项" + toLetter(index)
	}
	firstAlias, _, _ := strings.Cut(headerAliases[f], " ")
	return firstAlias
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
