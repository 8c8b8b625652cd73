package table

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/bank/importer/problem"
)

const gbkStemHeader = "\xcc\xe2\xb8\xc9"

func requireProblem(t *testing.T, expectedCode problem.Code, err error) {
	t.Helper()
	var actual *problem.Problem
	require.ErrorAs(t, err, &actual)
	require.Equal(t, expectedCode, actual.Code, actual.Message)
}

func getTexts(row Row) []string {
	var texts []string
	for _, cell := range row.Cells {
		texts = append(texts, cell.Text)
	}
	return texts
}

func TestDecodeText_ReadsEachEncoding(t *testing.T) {
	cases := map[string]struct {
		data     string
		encoding Encoding
	}{
		"UTF-8":                        {"题干", UTF8},
		"UTF-8 with a byte-order mark": {"\xef\xbb\xbf题干", UTF8},
		"UTF-16 with a mark":           {"\xff\xfe\x98\x98\x72\x5e", UTF8},
		"GBK":                          {gbkStemHeader, GB18030},
		"a mark overrides GB18030":     {"\xef\xbb\xbf题干", GB18030},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			actual, err := DecodeText([]byte(testCase.data), testCase.encoding)
			require.NoError(t, err)
			assert.Equal(t, "题干", actual)
		})
	}
}

func TestDecodeText_RefusesGBKReadAsUTF8(t *testing.T) {
	_, err := DecodeText([]byte("stem\n"+gbkStemHeader), UTF8)

	requireProblem(t, problem.EncodingMismatch, err)
	assert.Regexp(t, "Line 2 .*GBK.*--encoding gb18030", err.Error())
}

func TestDecodeText_KeepsAnEncodedReplacementCharacter(t *testing.T) {
	actual, err := DecodeText([]byte("a\uFFFDb"), UTF8)

	require.NoError(t, err)
	assert.Equal(t, "a\uFFFDb", actual)
}

func TestSplitDelimited_NumbersRowsAsASpreadsheetDoes(t *testing.T) {
	sheet, err := SplitDelimited("a\n\n\"two\nlines\"\n,,\nb", ',')

	require.NoError(t, err)
	require.Len(t, sheet.Rows, 3)
	assert.Equal(t, []int{1, 3, 5}, []int{sheet.Rows[0].Number, sheet.Rows[1].Number, sheet.Rows[2].Number})
}

func TestSplitDelimited_KeepsAQuoteInsideAnUnquotedCell(t *testing.T) {
	sheet, err := SplitDelimited("a 5\" disk,\"b,c\"\n", ',')

	require.NoError(t, err)
	assert.Equal(t, []string{`a 5" disk`, "b,c"}, getTexts(sheet.Rows[0]))
}

func TestSplitDelimited_ConfinesAnUnclosedQuoteToItsRow(t *testing.T) {
	sheet, err := SplitDelimited("a,\"open\nb,c\nd,\"e\"\n", ',')

	require.NoError(t, err)
	require.Len(t, sheet.Rows, 3)
	assert.Equal(t, problem.QuoteMismatch, sheet.Rows[0].Error.Code)
	assert.Equal(t, []string{"b", "c"}, getTexts(sheet.Rows[1]))
}

func TestSplitDelimited_RefusesTooManyRows(t *testing.T) {
	_, err := SplitDelimited(strings.Repeat("a\n", 2*MaxRowCount), ',')

	requireProblem(t, problem.TooManyRows, err)
}

func TestIsWorkbook_RefusesAnOversizedFile(t *testing.T) {
	path := filepath.Join(t.TempDir(), "large.csv")
	require.NoError(t, os.WriteFile(path, nil, 0o600))
	require.NoError(t, os.Truncate(path, MaxFileBytes+1))

	_, err := IsWorkbook(path)

	requireProblem(t, problem.FileTooLarge, err)
}

func TestIsWorkbook_RefusesALegacyWorkbook(t *testing.T) {
	path := filepath.Join(t.TempDir(), "old.xls")
	require.NoError(t, os.WriteFile(path, []byte("\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1"), 0o600))

	_, err := IsWorkbook(path)

	requireProblem(t, problem.FormatUnsupported, err)
}
