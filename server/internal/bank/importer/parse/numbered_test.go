package parse

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/bank"
	"ashore/internal/bank/importer/problem"
)

func TestNumberedText_ReadsEachSpellingAlike(t *testing.T) {
	expected := bank.Content{
		Type: bank.TypeSingle, Stem: "题", Options: []string{"甲", "乙"}, Answer: []string{"B"}, Explanation: "因为",
	}.Normalize()
	cases := map[string][]string{
		"one option a line":   {"1. 题", "A. 甲", "B. 乙", "答案：B", "解析：因为"},
		"options on one line": {"1、题", "A．甲\tB．乙", "【答案】B", "【解析】因为"},
		"inline explanation":  {"１．题", "A、甲 B、乙", "参考答案: B 解析：因为"},
		"title and gaps":      {"模拟卷", "", "1.题", "", "　　A.甲", "　　B.乙", "", "答案：B", "解析：", "因为", ""},
		"English labels":      {"1. 题", "(A) 甲", "(B) 乙", "Answer: B", "Explanation: 因为"},
	}
	for name, lines := range cases {
		t.Run(name, func(t *testing.T) { assert.Equal(t, expected, parseValidRow(t, lines...)) })
	}
}

func TestNumberedText_TakesTypesFromHeadings(t *testing.T) {
	rows := parseLines(t, "一、多项选择题（每题2分）", "1. 题", "A.甲 B.乙", "答案：A", "二、简答题", "1. 问", "答案：略").Rows

	require.Len(t, rows, 2)
	assert.Equal(t, bank.TypeMulti, rows[0].Content.Type)
	assert.Equal(t, bank.TypeWritten, rows[1].Content.Type)
}

func TestNumberedText_KeepsAListInsideAnExplanation(t *testing.T) {
	rows := parseLines(t, "1. 一 ____", "答案：1", "解析：步骤", "1. 求导", "2. 代入", "2. 二 ____", "答案：2").Rows

	require.Len(t, rows, 2)
	assert.Equal(t, "步骤\n1. 求导\n2. 代入", rows[0].Content.Explanation)
}

func TestNumberedText_KeepsAListInsideAStem(t *testing.T) {
	rows := parseLines(t, "1. 一 ____", "答案：1", "2. 正确的是", "1. 甲", "2. 乙", "3. 丙", "A. 1 B. 2", "答案：A").Rows

	require.Len(t, rows, 2)
	assert.Equal(t, "正确的是\n1. 甲\n2. 乙\n3. 丙", rows[1].Content.Stem)
}

func TestNumberedText_KeepsAnExplanationListBeforeItsAnswerLine(t *testing.T) {
	actual := parseValidRow(t, "5. 题", "A.甲 B.乙", "解析：步骤", "1. 求导", "2. 代入", "答案：B")

	assert.Equal(t, "步骤\n1. 求导\n2. 代入", actual.Explanation)
}

func TestNumberedText_KeepsALineThatStartsWithADecimal(t *testing.T) {
	actual := parseValidRow(t, "1. 计算", "2.5 + 1 = ____", "答案：3.5")

	assert.Equal(t, "计算\n2.5 + 1 = ____", actual.Stem)
}

func TestNumberedText_KeepsCodeAsTyped(t *testing.T) {
	actual := parseValidRow(t, "1. 输出 ____", "```", "2. x", "  A: y", "```", "答案：1")

	assert.Equal(t, "输出 ____\n```\n2. x\n  A: y\n```", actual.Stem)
}

func TestNumberedText_SharesAPassage(t *testing.T) {
	rows := parseLines(t, "材料：第一段", "第二段", "1. 一", "A.甲 B.乙", "答案：A", "2. 二", "A.甲 B.乙", "答案：B").Rows

	require.Len(t, rows, 2)
	assert.Equal(t, "第一段\n第二段", rows[1].Content.Passage)
}

func TestNumberedText_RejectsAQuestionWithoutAnAnswerAtItsLine(t *testing.T) {
	rows := parseLines(t, "1. 一 ____", "答案：1", "", "2. 二", "A.甲 B.乙", "3. 三", "A.甲 B.乙", "答案：B").Rows

	require.Len(t, rows, 3)
	assert.Equal(t, problem.AnswerMissing, rows[1].Error.Code)
	assert.Equal(t, 4, rows[1].Error.RowNumber)
	assert.Nil(t, rows[2].Error)
}

func TestNumberedText_RejectsAQuestionThatRunsIntoAnUnnumberedOne(t *testing.T) {
	rows := parseLines(t, "1. 一", "A.甲 B.乙", "答案：A", "解析：因为", "二", "A.丙 B.丁", "答案：B").Rows

	require.NotNil(t, rows[0].Error)
	assert.Equal(t, problem.AnswerRepeated, rows[0].Error.Code)
}
