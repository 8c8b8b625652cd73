package table

import (
	"archive/zip"
	"bytes"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"ashore/internal/bank/importer/problem"
)

const sheetName = "Sheet1"

func saveWorkbook(t *testing.T, file *excelize.File) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "questions.xlsx")
	require.NoError(t, file.SaveAs(path))
	return path
}

func readFirstSheet(t *testing.T, file *excelize.File) Sheet {
	t.Helper()
	workbook, err := ReadWorkbook(saveWorkbook(t, file))
	require.NoError(t, err)
	return workbook.Sheets[0]
}

func writeEmptyPart(t *testing.T, header *zip.FileHeader) string {
	t.Helper()
	return writeArchive(t, func(writer *zip.Writer) error {
		_, err := writer.CreateRaw(header)
		return err
	})
}

func writeArchive(t *testing.T, addParts func(*zip.Writer) error) string {
	t.Helper()
	var buffer bytes.Buffer
	writer := zip.NewWriter(&buffer)
	require.NoError(t, addParts(writer))
	require.NoError(t, writer.Close())
	path := filepath.Join(t.TempDir(), "archive.xlsx")
	require.NoError(t, os.WriteFile(path, buffer.Bytes(), 0o600))
	return path
}

func TestReadWorkbook_ReconcilesValueAndNumberFormat(t *testing.T) {
	const januarySecond = 46024
	builtIn := func(id int) *excelize.Style { return &excelize.Style{NumFmt: id} }
	custom := func(format string) *excelize.Style { return &excelize.Style{CustomNumFmt: &format} }
	cases := map[string]struct {
		value    any
		style    *excelize.Style
		expected Cell
	}{
		"rounded decimal":      {0.125, builtIn(2), newRoundedCell("0.125", "0.13")},
		"rounded percentage":   {0.125, builtIn(9), newRoundedCell("12.5%", "13%")},
		"rounded fraction":     {0.3125, builtIn(12), newRoundedCell("0.3125", "1/3")},
		"rounded exponent":     {123456, builtIn(11), newRoundedCell("123456", "1.23E+05")},
		"exact decimal":        {0.5, builtIn(2), Cell{Text: "0.50"}},
		"exact percentage":     {0.07, builtIn(9), Cell{Text: "7%"}},
		"exact fraction":       {1.0 / 3, builtIn(12), Cell{Text: "1/3"}},
		"currency":             {67.4, custom(`"$"0.00`), Cell{Text: "$67.40"}},
		"thousands separator":  {1234, builtIn(3), Cell{Text: "1234"}},
		"negative in brackets": {-5, custom(`0;(0)`), Cell{Text: "-5"}},
		"binary rounding":      {0.30000000000000004, builtIn(0), Cell{Text: "0.3"}},
		"boolean":              {true, builtIn(2), Cell{Text: "TRUE"}},
		"text":                 {"007", builtIn(2), Cell{Text: "007"}},
		"fraction as date":     {januarySecond, builtIn(16), newDateCell("2-Jan")},
		"fraction as m/d":      {januarySecond, custom("m/d"), newDateCell("1/2")},
		"fraction as Chinese":  {januarySecond, builtIn(58), newDateCell("1月2日")},
		"ratio as time of day": {62.0 / 1440, builtIn(20), newDateCell("01:02")},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			file := excelize.NewFile(excelize.Options{CultureInfo: excelize.CultureNameZhCN})
			styleID, err := file.NewStyle(testCase.style)
			require.NoError(t, err)
			require.NoError(t, file.SetCellValue(sheetName, "A1", testCase.value))
			require.NoError(t, file.SetCellStyle(sheetName, "A1", "A1", styleID))

			assert.Equal(t, testCase.expected, readFirstSheet(t, file).Rows[0].Cells[0])
		})
	}
}

func TestReadWorkbook_RepeatsACellMergedDownwards(t *testing.T) {
	file := excelize.NewFile()
	require.NoError(t, file.SetCellStr(sheetName, "A1", "passage"))
	require.NoError(t, file.SetSheetCol(sheetName, "B1", &[]string{"first", "second", "third"}))
	require.NoError(t, file.MergeCell(sheetName, "A1", "A2"))

	rows := readFirstSheet(t, file).Rows

	assert.Equal(t, []string{"passage", "second"}, getTexts(rows[1]))
	assert.Equal(t, []string{"", "third"}, getTexts(rows[2]))
}

func TestReadWorkbook_KeepsSuperscriptsAndSubscripts(t *testing.T) {
	file := excelize.NewFile()
	require.NoError(t, file.SetCellRichText(sheetName, "A1", []excelize.RichTextRun{
		{Text: "2"}, {Text: "3", Font: &excelize.Font{VertAlign: "superscript"}},
		{Text: "+a"}, {Text: "k", Font: &excelize.Font{VertAlign: "subscript"}},
	}))

	assert.Equal(t, `2³+a\({}_{k}\)`, readFirstSheet(t, file).Rows[0].Cells[0].Text)
}

func TestReadWorkbook_RefusesTooManyRows(t *testing.T) {
	file := excelize.NewFile()
	writer, err := file.NewStreamWriter(sheetName)
	require.NoError(t, err)
	for rowNumber := 1; rowNumber <= maxRawRowCount+1; rowNumber++ {
		cellName, _ := excelize.CoordinatesToCellName(1, rowNumber)
		require.NoError(t, writer.SetRow(cellName, []any{1}))
	}
	require.NoError(t, writer.Flush())

	_, err = ReadWorkbook(saveWorkbook(t, file))

	requireProblem(t, problem.TooManyRows, err)
}

func TestReadWorkbook_RefusesAnOversizedArchiveUnread(t *testing.T) {
	_, err := ReadWorkbook(writeEmptyPart(t, &zip.FileHeader{Name: workbookPart, UncompressedSize64: MaxUnzippedBytes + 1}))

	requireProblem(t, problem.UnzippedTooLarge, err)
}

func TestReadWorkbook_RefusesAWordDocument(t *testing.T) {
	_, err := ReadWorkbook(writeEmptyPart(t, &zip.FileHeader{Name: "word/document.xml"}))

	requireProblem(t, problem.FormatUnsupported, err)
}

func TestReadWorkbook_RefusesATruncatedFile(t *testing.T) {
	path := saveWorkbook(t, excelize.NewFile())
	require.NoError(t, os.Truncate(path, 500))

	_, err := ReadWorkbook(path)

	requireProblem(t, problem.WorkbookDamaged, err)
}
