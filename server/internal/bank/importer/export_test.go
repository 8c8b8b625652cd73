package importer_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/bank"
	"ashore/internal/bank/banktest"
	"ashore/internal/bank/importer"
	"ashore/internal/bank/importer/problem"
	"ashore/internal/bank/importer/table"
)

func encodePicture(t *testing.T) []byte {
	t.Helper()
	var picture bytes.Buffer
	require.NoError(t, png.Encode(&picture, image.NewGray(image.Rect(0, 0, 4, 3))))
	return picture.Bytes()
}

// publishEachShape publishes questions whose text a careless export or import would change, and
// returns the URL of their figure.
func publishEachShape(t *testing.T, server *apitest.Server) string {
	t.Helper()
	figure, err := server.Media.SaveFigure(encodePicture(t))
	require.NoError(t, err)

	literal := banktest.NewSingle("=1+1 &gt; _x000D_ \u00a0\n\ta <b>", "B")
	literal.Options = []string{"A. 007", "B. 1/2", "C. +1", "D. #N/A"}
	secondOfGroup := banktest.NewSingle("![tree]("+figure.URL()+")", "A")
	secondOfGroup.Passage, secondOfGroup.PassageIndex = "A passage __2__", 2
	multi := banktest.NewSingle("Multi", "A")
	multi.Type, multi.Points, multi.ExamYear, multi.SourcePaper = bank.TypeMulti, 0.5, 2020, "数学一"
	fill := banktest.NewFill("____ ____ ____", "i++;", "1或2", "$20")
	fill.AcceptedAnswers = [][]string{{}, {"a | b"}, {"20", "twenty"}}
	banktest.PublishAll(t, server.DB, literal, secondOfGroup, multi, fill, banktest.NewFill("____", "1/2"), banktest.NewWritten("Prove it"))
	return figure.URL()
}

func download(client *apitest.Client, path string) string {
	return client.Get(path).RequireStatus(http.StatusOK).Body.String()
}

func openWorkbook(t *testing.T, content string) *excelize.File {
	t.Helper()
	file, err := excelize.OpenReader(strings.NewReader(content))
	require.NoError(t, err)
	return file
}

func encodeWorkbook(t *testing.T, file *excelize.File) string {
	t.Helper()
	content, err := file.WriteToBuffer()
	require.NoError(t, err)
	return content.String()
}

func TestExport_ImportsBackUnchangedInEachLanguage(t *testing.T) {
	server := apitest.NewServer(t)
	publishEachShape(t, server)
	editor := server.CreateUser(auth.RoleEditor)

	for _, language := range []string{"en", "zh"} {
		editor.Patch("/me", apitest.JSON{"language": language}).RequireStatus(http.StatusOK)
		actual := previewFile(editor, download(editor, "/staff/question-export"), "")

		assert.Equal(t, 6, actual.UnchangedCount, language)
		assert.Zero(t, actual.WarnedCount)
		assert.Empty(t, actual.FileWarnings)
	}
}

func TestExport_CarriesIDsContentAndFiguresToAnotherServer(t *testing.T) {
	source, target := apitest.NewServer(t), apitest.NewServer(t)
	figureURL := publishEachShape(t, source)

	importLines(t, target, download(source.CreateUser(auth.RoleEditor), "/staff/question-export"))

	expectedQuestions, actualQuestions := listQuestions(t, source), listQuestions(t, target)
	require.Len(t, actualQuestions, len(expectedQuestions))
	for index, expected := range expectedQuestions {
		expected.Content.ChapterID = banktest.FindChapter(t, target.DB, "Matrices").ID
		assert.Equal(t, expected.QuestionID, actualQuestions[index].QuestionID)
		assert.Equal(t, expected.Content, actualQuestions[index].Content)
	}
	assert.Equal(t, string(encodePicture(t)), download(target.NewClient(), figureURL))
}

func TestExport_WritesAFormulaAsText(t *testing.T) {
	server := apitest.NewServer(t)
	banktest.Publish(t, server.DB, banktest.NewFill("=1+1", "2"))
	const stemCell = "G2"

	file := openWorkbook(t, download(server.CreateUser(auth.RoleEditor), "/staff/question-export"))

	value, err := file.GetCellValue(file.GetSheetName(0), stemCell)
	require.NoError(t, err)
	cellType, err := file.GetCellType(file.GetSheetName(0), stemCell)
	require.NoError(t, err)
	assert.Equal(t, "=1+1", value)
	assert.Equal(t, excelize.CellTypeInlineString, cellType)
}

func TestExport_HoldsOnlyTheFilteredQuestions(t *testing.T) {
	server := apitest.NewServer(t)
	publishEachShape(t, server)
	editor := server.CreateUser(auth.RoleEditor)

	actual := previewFile(editor, download(editor, "/staff/question-export?type=written"), "")

	require.Len(t, actual.Items, 1)
	assert.Equal(t, api.QuestionTypeWritten, actual.Items[0].Draft.Type)
}

func TestTemplate_FormatsEmptyCellsAsText(t *testing.T) {
	editor := apitest.NewServer(t).CreateUser(auth.RoleEditor)
	file := openWorkbook(t, download(editor, "/staff/import-template?subject=maths"))

	styleID, err := file.GetColStyle(file.GetSheetName(0), "P")
	require.NoError(t, err)
	style, err := file.GetStyle(styleID)
	require.NoError(t, err)
	assert.Equal(t, table.TextFormatID, style.NumFmt)
}

func fillTemplate(t *testing.T, server *apitest.Server, pictureCell string) string {
	t.Helper()
	file := openWorkbook(t, download(server.CreateUser(auth.RoleEditor), "/staff/import-template?subject=maths"))
	sheet := file.GetSheetName(0)
	require.NoError(t, file.SetSheetRow(sheet, "G2", &[]string{"Q", "x", "y"}))
	require.NoError(t, file.SetCellStr(sheet, "P2", "B"))
	require.NoError(t, file.AddPictureFromBytes(sheet, pictureCell, &excelize.Picture{Extension: ".png", File: encodePicture(t)}))
	return encodeWorkbook(t, file)
}

func TestTemplate_ImportsWithAPictureInTheStem(t *testing.T) {
	server := apitest.NewServer(t)

	report := importLines(t, server, fillTemplate(t, server, "G2"))

	assert.Empty(t, report.FileWarnings)
	figureURL, hasFigure := strings.CutPrefix(listQuestions(t, server)[0].Content.Stem, "Q\n![](")
	require.True(t, hasFigure)
	assert.Equal(t, string(encodePicture(t)), download(server.NewClient(), strings.TrimSuffix(figureURL, ")")))
}

func TestTemplate_RejectsARowWhosePictureWouldBeLost(t *testing.T) {
	server := apitest.NewServer(t)

	row := importLines(t, server, fillTemplate(t, server, "Z2")).Rows[0]

	assert.Equal(t, importer.StatusRejected, row.Status)
	assert.Equal(t, problem.PictureMisplaced, row.Error.Code)
}
