package parse

import (
	"slices"
	"strings"
	"unicode/utf8"

	"ashore/internal/bank"
	"ashore/internal/bank/importer/problem"
)

// Types that files name and that the bank stores as one of its own.
const (
	typeTrueFalse bank.QuestionType = "trueFalse"
	// typeChoice is single or multi, as the number of answer letters decides.
	typeChoice bank.QuestionType = "choice"
)

// maxFillAnswerLength is the longest answer that makes an untyped question without blanks a fill-in.
const maxFillAnswerLength = 30

// typeNames is in the order in which a heading is searched: 多项选择 contains 选择.
var typeNames = []struct {
	questionType bank.QuestionType
	chinese      string
	english      string
}{
	{bank.TypeMulti, "多选 多项选择 多项 不定项 不定项选择", "multi multiple multiselect multichoice multipleanswer multipleanswers"},
	{bank.TypeSingle, "单选 单项选择 单项 完形填空 完型填空", "single singlechoice singleselect cloze"},
	{typeTrueFalse, "判断 是非", "truefalse trueorfalse tf judge"},
	{typeChoice, "选择 阅读理解", "choice multiplechoice mcq"},
	{bank.TypeFill, "填空", "fill fillin fillblank fillintheblank fillintheblanks blank"},
	{bank.TypeWritten, "简答 问答 解答 论述 材料分析 分析 计算 证明 综合应用 名词解释 翻译 写作 作文 主观", "written essay shortanswer writing translation"},
}

var typesByKey = indexTypes()

func indexTypes() map[string]bank.QuestionType {
	types := map[string]bank.QuestionType{}
	for _, names := range typeNames {
		for _, name := range strings.Fields(names.chinese + " " + names.english) {
			types[name], types[name+"题"] = names.questionType, names.questionType
		}
	}
	return types
}

// findTypeInHeading returns the type that a sheet name or heading such as "一、单项选择题" gives.
func findTypeInHeading(heading string) (bank.QuestionType, bool) {
	key := ToKey(heading)
	if questionType, ok := typesByKey[key]; ok {
		return questionType, true
	}
	for _, names := range typeNames {
		if slices.ContainsFunc(strings.Fields(names.chinese), func(name string) bool { return strings.Contains(key, name+"题") }) {
			return names.questionType, true
		}
	}
	return "", false
}

// readType takes the type from its cell, else from typeHint, else from the shape of the row.
func (r *Row) readType(typeHint, answer string) bank.QuestionType {
	if text := r.readText(FieldType); text != "" {
		if questionType, ok := typesByKey[ToKey(text)]; ok {
			return questionType
		}
		r.Reject(FieldType, problem.ForValue(problem.TypeUnknown, text))
	}
	if questionType, ok := findTypeInHeading(typeHint); ok {
		return questionType
	}
	return r.inferType(answer)
}

func (r *Row) inferType(answer string) bank.QuestionType {
	_, isTruthValue := truthValues[toTruthKey(answer)]
	switch {
	case len(r.Content.Options) > 0:
		return typeChoice
	case answer == "" || countBlanks(r.Content.Stem) > 0:
		return bank.TypeFill
	case isTruthValue:
		return typeTrueFalse
	case answer == strings.ToUpper(answer) && parseLetters(answer) != nil:
		// The options are missing, which is reported instead of making "B" a fill-in key.
		return typeChoice
	case utf8.RuneCountInString(answer) <= maxFillAnswerLength:
		return bank.TypeFill
	default:
		return bank.TypeWritten
	}
}
