package parse

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"ashore/internal/bank"
	"ashore/internal/bank/importer/problem"
	"ashore/internal/bank/importer/table"
)

func FuzzParseText(f *testing.F) {
	f.Add("题型,题干,A,B,答案,分值\n单选,\"Q,1\",x,y,B,2\n判断,Q,,,√,\n")
	f.Add("stem;options;answer\nQ;A-x|B-y;AB\n")
	f.Add("stem\tblank1\tblank2\tacceptedAnswers\n____ ____\t1或2\t$x$\t; y\n")
	f.Add("一、单选题\n材料：文\n1. 题\nA.甲 B.乙\n答案：B 解析：因为\n1. 步骤\n")
	f.Fuzz(func(t *testing.T, data string) {
		text, err := table.DecodeText([]byte(data), table.UTF8)
		if err != nil {
			return
		}
		document, err := parseText(text)
		if err != nil {
			require.IsType(t, &problem.Problem{}, err)
			return
		}
		for _, row := range document.Rows {
			require.Positive(t, row.Number)
			if row.Error == nil {
				requireAnswerable(t, row.Content)
			}
		}
	})
}

func requireAnswerable(t *testing.T, content bank.Content) {
	require.NotEmpty(t, content.Answer)
	require.True(t, utf8.ValidString(content.Stem+strings.Join(content.Options, "")))
	if content.Type.IsChoice() {
		for _, letter := range content.Answer {
			require.Less(t, int(letter[0]-'A'), len(content.Options))
		}
	}
}

func FuzzFormatAnswer(f *testing.F) {
	f.Add("1/2", "(0,1)")
	f.Add("i++;", "1或2")
	f.Add("0", "0\r0")
	f.Add("$20", "a | b$")
	f.Add(`[["x"`, `"y"]]`)
	f.Fuzz(func(t *testing.T, firstKey, secondKey string) {
		content := bank.Content{Type: bank.TypeFill, Stem: "Q", Answer: []string{firstKey, secondKey}}.Normalize()
		if len(content.Validate()) > 0 || !utf8.ValidString(firstKey) || !utf8.ValidString(secondKey) {
			return
		}
		sheet := newSheet("", "questionId,type,stem,answer", bank.NewQuestionID().String()+",fill,Q,")
		sheet.Rows[1].Cells[3].Text = FormatAnswer(content)

		document, err := parseWorkbook(table.Workbook{Sheets: []table.Sheet{sheet}})

		require.NoError(t, err)
		require.Equal(t, content, document.Rows[0].Content.Normalize())
	})
}
