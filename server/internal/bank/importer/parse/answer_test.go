package parse

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ashore/internal/bank"
)

func TestParseText_ReadsAnswerLettersInEachSpelling(t *testing.T) {
	for _, answer := range []string{"AC", "A、C", "A,C", "a c", "ＡＣ", "C；A。", "(A)(C)"} {
		actual := parseValidRow(t, "题干\tA\tB\tC\t答案", "Q\tx\ty\tz\t"+answer)

		assert.Equal(t, bank.TypeMulti, actual.Type, answer)
		assert.Equal(t, []string{"A", "C"}, actual.Answer, answer)
	}
}

func TestParseText_ReadsAnAnswerGivenAsOptionText(t *testing.T) {
	for _, answer := range []string{"bad", "B. bad"} {
		assert.Equal(t, []string{"B"}, parseValidRow(t, "type,stem,A,B,answer", "single,Q,good,bad,"+answer).Answer)
	}
}

func TestParseText_GivesATrueFalseQuestionItsOptions(t *testing.T) {
	expectedLetters := map[string]string{"对": "A", "正确": "A", "√": "A", "TRUE": "A", "A": "A", "错": "B", "×": "B", "F": "B"}
	for answer, expected := range expectedLetters {
		actual := parseValidRow(t, "题型,题干,答案", "判断题,地球是圆的,"+answer)

		assert.Equal(t, []string{"正确", "错误"}, actual.Options)
		assert.Equal(t, []string{expected}, actual.Answer, answer)
	}
}

func TestParseText_MatchesATruthValueToReversedOptions(t *testing.T) {
	assert.Equal(t, []string{"B"}, parseValidRow(t, "题型,题干,A,B,答案", "判断题,Q,错误,正确,√").Answer)
}

func TestParseText_ReadsOneColumnPerBlank(t *testing.T) {
	actual := parseValidRow(t, "题干,空 1,空 2,空 3,单空分数", "Q,a;b,栈或堆栈,,2.5")

	assert.Equal(t, []string{"a;b", "栈"}, actual.Answer)
	assert.Equal(t, [][]string{{}, {"堆栈"}}, actual.AcceptedAnswers)
	assert.Equal(t, 5.0, actual.Points)
}

func TestSplitPlainBlanks(t *testing.T) {
	expectedBlanks := map[string][][]string{
		"a; b；c;":       {{"a"}, {"b"}, {"c"}},
		"(0,1)":         {{"(0,1)"}},
		"$f(x;y)$; 2":   {{"$f(x;y)$"}, {"2"}},
		"$20; $30":      {{"$20"}, {"$30"}},
		"[0,1); (1,2]":  {{"[0,1)"}, {"(1,2]"}},
		"栈或堆栈; a | b":   {{"栈", "堆栈"}, {"a", "b"}},
		"|x|":           {{"|x|"}},
		`$\{x | x>0\}$`: {{`$\{x | x>0\}$`}},
		"x<0 或 x>4":     {{"x<0 或 x>4"}},
		"异或门":           {{"异或门"}},
		"或":             {{"或"}},
	}
	for text, expected := range expectedBlanks {
		assert.Equal(t, expected, splitPlainBlanks(text), text)
	}
}

func TestSplitOptions(t *testing.T) {
	expectedOptions := map[string][]string{
		"A-甲|B-乙|C-丙":            {"甲", "乙", "丙"},
		"A.甲 B.乙\nC.丙":           {"甲", "乙", "丙"},
		"Ａ．甲Ｂ．乙":                 {"甲", "乙"},
		"(A) 1 (B) 2":            {"1", "2"},
		"甲|乙":                    {"甲", "乙"},
		"甲\n乙":                   {"甲", "乙"},
		"$|x|$|$|y|$":            {"$|x|$", "$|y|$"},
		"A. |x|\nB. |y|":         {"|x|", "|y|"},
		"A. Vitamin B. \nB. Tin": {"Vitamin B.", "Tin"},
		"A. x\nB. y\nD. z":       {"x", "y", "", "z"},
	}
	for text, expected := range expectedOptions {
		assert.Equal(t, expected, splitOptions(text), text)
	}
}

func TestRemoveOwnLabels_KeepsLettersThatAreContent(t *testing.T) {
	for _, expected := range [][]string{{"A-B", "B-C"}, {"A、B", "B、C"}, {"A. Smith", "J. Mill"}} {
		assert.Equal(t, expected, removeOwnLabels(expected))
	}
}
