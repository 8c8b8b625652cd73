package table

import (
	"archive/zip"
	"io/fs"
	"os"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"ashore/internal/bank/importer/problem"
)

const (
	sheetPart  = "xl/worksheets/sheet1.xml"
	stylesPart = "xl/styles.xml"
	// excelize refuses a root element without namespace, unless it only streams the part.
	namespace    = `xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"`
	sheetStart   = `<worksheet ` + namespace + `><sheetData>`
	sheetEnd     = `</sheetData></worksheet>`
	validRow     = `<row><c t="str"><v>a</v></c></row>`
	malformedRow = `<row><c t="str"><v>a</v></c><c t="str"><v>b & c</v></c></row>`
)

// writeWorkbookWithParts returns the path of a one-cell workbook with parts added or replaced.
func writeWorkbookWithParts(t *testing.T, contentByName map[string]string) string {
	t.Helper()
	file := excelize.NewFile()
	require.NoError(t, file.SetCellStr(sheetName, "A1", "a"))
	original, err := zip.OpenReader(saveWorkbook(t, file))
	require.NoError(t, err)
	defer original.Close()
	parts := fstest.MapFS{}
	for _, part := range original.File {
		data, err := fs.ReadFile(original, part.Name)
		require.NoError(t, err)
		parts[part.Name] = &fstest.MapFile{Data: data}
	}
	for name, content := range contentByName {
		parts[name] = &fstest.MapFile{Data: []byte(content)}
	}
	return writeArchive(t, func(writer *zip.Writer) error { return writer.AddFS(parts) })
}

func TestReadWorkbook_RefusesASheetWithASyntaxError(t *testing.T) {
	for name, content := range map[string]string{
		"in the only row": sheetStart + malformedRow + sheetEnd,
		"in a middle row": sheetStart + validRow + malformedRow + validRow + sheetEnd,
		"in the last row": sheetStart + validRow + malformedRow + sheetEnd,
		"after the rows":  sheetStart + validRow + validRow + "</sheetData>&</worksheet>",
		"truncated":       sheetStart + validRow + strings.TrimSuffix(validRow, "</row>"),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := ReadWorkbook(writeWorkbookWithParts(t, map[string]string{sheetPart: content}))

			requireProblem(t, problem.WorkbookDamaged, err)
		})
	}
}

func TestReadWorkbook_RefusesSharedStringsWithASyntaxError(t *testing.T) {
	for name, paddingBytes := range map[string]int{"buffered": 0, "streamed": maxBufferedPartBytes} {
		t.Run(name, func(t *testing.T) {
			content := `<sst><si><t>a & b</t></si></sst>` + strings.Repeat(" ", paddingBytes)

			_, err := ReadWorkbook(writeWorkbookWithParts(t, map[string]string{sharedStringsPart: content}))

			requireProblem(t, problem.WorkbookDamaged, err)
		})
	}
}

func TestReadWorkbook_AcceptsARowWhoseValueIsEmpty(t *testing.T) {
	content := sheetStart + validRow + `<row><c t="str"><v></v></c></row>` + validRow + sheetEnd

	actual, err := ReadWorkbook(writeWorkbookWithParts(t, map[string]string{sheetPart: content}))

	require.NoError(t, err)
	assert.Len(t, actual.Sheets[0].Rows, 2)
}

func TestReadWorkbook_RefusesASharedStringIndexOutOfRange(t *testing.T) {
	for _, index := range []string{"-1", "1"} {
		content := sheetStart + `<row r="1"><c r="A1" t="s"><v>0</v></c><c r="B1" t="s"><v>` + index + `</v></c></row>` + sheetEnd

		_, err := ReadWorkbook(writeWorkbookWithParts(t, map[string]string{sheetPart: content}))

		requireProblem(t, problem.WorkbookDamaged, err)
		assert.ErrorContains(t, err, "shared string index "+index)
	}
}

func TestReadWorkbook_AcceptsSharedStringsWithANamespacePrefix(t *testing.T) {
	content := `<x:sst ` + strings.Replace(namespace, "xmlns", "xmlns:x", 1) + `><x:si><x:t>b</x:t></x:si></x:sst>`

	actual, err := ReadWorkbook(writeWorkbookWithParts(t, map[string]string{sharedStringsPart: content}))

	require.NoError(t, err)
	assert.Equal(t, "b", actual.Sheets[0].Rows[0].Cells[0].Text)
}

func TestReadWorkbook_RefusesAFileThatMakesExcelizePanic(t *testing.T) {
	const negativeColorFill = `<fill><patternFill patternType="solid"><fgColor indexed="-1"/></patternFill></fill>`
	content := `<styleSheet ` + namespace + `><fills>` + negativeColorFill + `</fills><cellXfs><xf fillId="0"/></cellXfs></styleSheet>`

	_, err := ReadWorkbook(writeWorkbookWithParts(t, map[string]string{stylesPart: content}))

	requireProblem(t, problem.WorkbookDamaged, err)
}

func TestReadWorkbook_RemovesTheTemporaryFilesOfADamagedFile(t *testing.T) {
	largeSheet := sheetStart + validRow + sheetEnd + strings.Repeat(" ", maxBufferedPartBytes)
	path := writeWorkbookWithParts(t, map[string]string{sheetPart: largeSheet, stylesPart: "<styleSheet"})
	temporaryDirectory := t.TempDir()
	t.Setenv("TMPDIR", temporaryDirectory)

	_, err := ReadWorkbook(path)

	requireProblem(t, problem.WorkbookDamaged, err)
	actual, err := os.ReadDir(temporaryDirectory)
	require.NoError(t, err)
	assert.Empty(t, actual)
}

func TestReadWorkbook_RefusesANumberThatIsNotFinite(t *testing.T) {
	const fractionStyles = `<styleSheet ` + namespace + `><cellXfs><xf numFmtId="0"/><xf numFmtId="12"/></cellXfs></styleSheet>`
	for _, value := range []string{"NaN", "nan", "-Infinity"} {
		content := sheetStart + `<row r="1"><c r="A1" s="1"><v>` + value + `</v></c></row>` + sheetEnd

		_, err := ReadWorkbook(writeWorkbookWithParts(t, map[string]string{sheetPart: content, stylesPart: fractionStyles}))

		requireProblem(t, problem.WorkbookDamaged, err)
		assert.ErrorContains(t, err, "NaN or an infinity")
	}
}

func TestReadWorkbook_AcceptsNaNAsText(t *testing.T) {
	content := sheetStart + `<row r="1"><c r="A1" t="str"><v>NaN</v></c></row>` + sheetEnd

	actual, err := ReadWorkbook(writeWorkbookWithParts(t, map[string]string{sheetPart: content}))

	require.NoError(t, err)
	assert.Equal(t, "NaN", actual.Sheets[0].Rows[0].Cells[0].Text)
}
