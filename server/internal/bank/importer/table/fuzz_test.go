package table

import (
	"math"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"ashore/internal/bank/importer/problem"
)

// A number cell is either a date, or text that denotes the stored value.
func FuzzNewFormattedCell(f *testing.F) {
	f.Add(0.125, "0.13")
	f.Add(46024.0, "1/2")
	f.Add(-5.0, "(5)")
	f.Add(1234.0, "1,234")
	f.Fuzz(func(t *testing.T, value float64, displayed string) {
		if isOrdinary := math.Abs(value) < 1e12; !isOrdinary || !displayedNumberPattern.MatchString(displayed) {
			return
		}
		cell := newFormattedCell(strconv.FormatFloat(value, 'f', -1, 64), displayed)

		actual, err := strconv.ParseFloat(cell.Text, 64)
		if isDate := cell.Details != nil && cell.Details.IsDate; err == nil && !isDate {
			require.InDelta(t, value, actual, 1e-9*math.Max(1, math.Abs(value)))
		}
	})
}

// A worksheet is either read or refused with a Problem. The number format adds the pass that reads
// stored values.
func FuzzReadWorksheet(f *testing.F) {
	const styles = `<styleSheet ` + namespace + `><cellXfs><xf numFmtId="0"/><xf numFmtId="2"/><xf numFmtId="14"/></cellXfs></styleSheet>`
	f.Add(`<row r="1"><c r="A1" t="s"><v>0</v></c><c r="B1" s="1"><v>0.125</v></c><c r="C1" s="2"><v>46024</v></c></row>`, "")
	f.Add(`<row><c t="s"><v>-1</v></c><c s="-1"><v>1</v></c><c s="9"><v>1</v></c></row>`, "")
	f.Add(`<row r="2"><c r="A2" t="e"><v>#N/A</v></c></row>`+validRow, `<mergeCells><mergeCell ref="A2:A3"/></mergeCells>`)
	f.Add(`<row r="1"><c r="A1" t="inlineStr"><is><r><rPr><vertAlign val="superscript"/></rPr><t>2</t></r></is></c></row>`, "")
	f.Add(`<row r="1"><c r="A1" t="str"><f>_xlfn.DISPIMG("ID_1",1)</f><v>x</v></c></row>`, `<drawing r:id="rId1"/>`)
	f.Fuzz(func(t *testing.T, rows, afterRows string) {
		worksheet := sheetStart + rows + "</sheetData>" + afterRows + "</worksheet>"

		_, err := ReadWorkbook(writeWorkbookWithParts(t, map[string]string{sheetPart: worksheet, stylesPart: styles}))

		if err != nil {
			require.IsType(t, &problem.Problem{}, err)
		}
	})
}
