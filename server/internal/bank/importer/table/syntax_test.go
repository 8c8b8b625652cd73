package table

import (
	"archive/zip"
	"io/fs"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"ashore/internal/bank/importer/problem"
)

const (
	sheetPart    = "xl/worksheets/sheet1.xml"
	sheetStart   = `<worksheet><sheetData>`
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
