package table

import (
	"bytes"
	"image"
	"image/png"
	"maps"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
)

const (
	relationshipsNamespace = "http://schemas.openxmlformats.org/officeDocument/2006/relationships"

	excelPictureCell = `<c r="B1" t="e" vm="1"><v>#VALUE!</v></c>`
	wpsPictureCell   = `<c r="B1" t="str"><f>_xlfn.DISPIMG(&quot;ID_2&quot;,1)</f><v>=DISPIMG(&quot;ID_2&quot;,1)</v></c>`
	// A library that saves a workbook again keeps formulas and drops their values.
	wpsCellWithoutValue = `<c r="B1"><f>_xlfn.DISPIMG("ID_2",1)</f><v/></c>`
)

// Each set of parts holds two pictures and refers to the second.
var (
	pictureParts = map[string]string{"xl/media/image1.png": "first", "xl/media/image2.png": "second"}

	excelParts = map[string]string{
		"xl/metadata.xml":             `<metadata><valueMetadata count="1"><bk><rc t="1" v="0"/></bk></valueMetadata></metadata>`,
		"xl/richData/rdrichvalue.xml": `<rvData count="1"><rv s="0"><v>1</v><v>5</v></rv></rvData>`,
		"xl/richData/rdrichvaluestructure.xml": `<rvStructures count="1"><s t="_localImage">` +
			`<k n="_rvRel:LocalImageIdentifier" t="i"/><k n="CalcOrigin" t="i"/></s></rvStructures>`,
		"xl/richData/richValueRel.xml": `<richValueRels xmlns:r="` + relationshipsNamespace + `">` +
			`<rel r:id="rId1"/><rel r:id="rId2"/></richValueRels>`,
		"xl/richData/_rels/richValueRel.xml.rels": buildImageRelationships("../media"),
	}

	wpsParts = map[string]string{
		"xl/cellimages.xml": `<cellImages xmlns="http://www.wps.cn/officeDocument/2017/etCustomData" xmlns:r="` + relationshipsNamespace + `">` +
			`<cellImage>` + buildPictureElement("1") + `</cellImage><cellImage>` + buildPictureElement("2") + `</cellImage></cellImages>`,
		"xl/_rels/cellimages.xml.rels": buildImageRelationships("media"),
	}

	groupedDrawingParts = map[string]string{
		"xl/worksheets/_rels/sheet1.xml.rels": `<Relationships><Relationship Id="rId1" Target="../drawings/drawing1.xml"/></Relationships>`,
		"xl/drawings/drawing1.xml": `<wsDr><twoCellAnchor><from><col>1</col><row>0</row></from>` +
			`<grpSp>` + buildPictureElement("2") + `</grpSp></twoCellAnchor></wsDr>`,
		"xl/drawings/_rels/drawing1.xml.rels": buildImageRelationships("../media"),
	}
)

func buildPictureElement(number string) string {
	return `<pic><nvPicPr><cNvPr name="ID_` + number + `"/></nvPicPr><blipFill><blip r:embed="rId` + number + `"/></blipFill></pic>`
}

func buildImageRelationships(directory string) string {
	return `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">` +
		`<Relationship Id="rId1" Type="` + excelize.SourceRelationshipImage + `" Target="` + directory + `/image1.png"/>` +
		`<Relationship Id="rId2" Type="` + excelize.SourceRelationshipImage + `" Target="` + directory + `/image2.png"/></Relationships>`
}

// readCellB1 reads a workbook whose only row holds cellXML.
func readCellB1(t *testing.T, cellXML string, extraParts ...map[string]string) Cell {
	t.Helper()
	parts := map[string]string{
		sheetPart: `<worksheet xmlns="` + excelize.NameSpaceSpreadSheet.Value + `"><sheetData><row r="1">` + cellXML + `</row>` + sheetEnd,
	}
	for _, extra := range extraParts {
		maps.Copy(parts, extra)
	}
	workbook, err := ReadWorkbook(writeWorkbookWithParts(t, parts))
	require.NoError(t, err)
	return workbook.Sheets[0].Rows[0].GetCell(1)
}

func TestReadWorkbook_AttachesAFloatingPictureToItsCell(t *testing.T) {
	var picture bytes.Buffer
	require.NoError(t, png.Encode(&picture, image.NewGray(image.Rect(0, 0, 2, 2))))
	file := excelize.NewFile()
	require.NoError(t, file.AddPictureFromBytes(sheetName, "B3", &excelize.Picture{Extension: ".png", File: picture.Bytes()}))

	row := readFirstSheet(t, file).Rows[0]

	assert.Equal(t, 3, row.Number)
	assert.Equal(t, [][]byte{picture.Bytes()}, row.Cells[1].Details.Pictures)
}

func TestReadWorkbook_ReadsEachKindOfPicture(t *testing.T) {
	expected := Cell{Details: &CellDetails{Pictures: [][]byte{[]byte("second")}}}

	assert.Equal(t, expected, readCellB1(t, excelPictureCell, excelParts, pictureParts))
	assert.Equal(t, expected, readCellB1(t, wpsPictureCell, wpsParts, pictureParts))
	assert.Equal(t, expected, readCellB1(t, wpsCellWithoutValue, wpsParts, pictureParts))
	assert.Equal(t, expected, readCellB1(t, "", groupedDrawingParts, pictureParts))
}

func TestReadWorkbook_MarksAWPSCellWithoutItsPicture(t *testing.T) {
	expected := Cell{Details: &CellDetails{IsPictureMissing: true}}

	assert.Equal(t, expected, readCellB1(t, wpsPictureCell, pictureParts))
	assert.Equal(t, expected, readCellB1(t, wpsCellWithoutValue))
}

func TestReadWorkbook_MarksAnExcelCellWithoutItsPictureAsAnError(t *testing.T) {
	expected := Cell{Text: "#VALUE!", Details: &CellDetails{IsError: true}}

	assert.Equal(t, expected, readCellB1(t, excelPictureCell, pictureParts))
	assert.Equal(t, expected, readCellB1(t, excelPictureCell))
}

func TestReadWorkbook_KeepsTextThatReadsLikeAnError(t *testing.T) {
	assert.Equal(t, Cell{Text: "#VALUE!"}, readCellB1(t, `<c r="B1" t="inlineStr"><is><t>#VALUE!</t></is></c>`))
}
