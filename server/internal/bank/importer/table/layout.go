package table

import (
	"cmp"
	"slices"
	"strings"

	"github.com/xuri/excelize/v2"
)

func (s *Sheet) searchRows(number int) (index int, found bool) {
	return slices.BinarySearchFunc(s.Rows, number, func(row Row, number int) int {
		return cmp.Compare(row.Number, number)
	})
}

// ensureCell returns the cell at index, extending the row when it is shorter.
func (r *Row) ensureCell(index int) *Cell {
	index = min(max(index, 0), maxColumnCount-1)
	for len(r.Cells) <= index {
		r.Cells = append(r.Cells, Cell{})
	}
	return &r.Cells[index]
}

func (c *Cell) addPicture(data []byte) {
	if c.Details == nil {
		c.Details = &CellDetails{}
	}
	c.Details.Pictures = append(c.Details.Pictures, data)
}

// fillMergedRanges repeats a cell that is merged downwards, such as a passage or a chapter, in
// each row that it spans.
func fillMergedRanges(sheet *Sheet, mergedRanges []string) error {
	for _, mergedRange := range mergedRanges {
		firstCellName, lastCellName, _ := strings.Cut(mergedRange, ":")
		columnNumber, firstRowNumber, err := excelize.CellNameToCoordinates(firstCellName)
		if err != nil {
			return err
		}
		_, lastRowNumber, err := excelize.CellNameToCoordinates(lastCellName)
		if err != nil {
			return err
		}
		firstIndex, found := sheet.searchRows(firstRowNumber)
		if !found || columnNumber > maxColumnCount {
			continue
		}
		cell := sheet.Rows[firstIndex].GetCell(columnNumber - 1)
		for index := firstIndex + 1; index < len(sheet.Rows) && sheet.Rows[index].Number <= lastRowNumber; index++ {
			*sheet.Rows[index].ensureCell(columnNumber - 1) = cell
		}
	}
	return nil
}

func attachFloatingPictures(sheet *Sheet, pictures []anchoredPicture) {
	for _, picture := range pictures {
		index, found := sheet.searchRows(picture.rowNumber)
		if !found {
			sheet.Rows = slices.Insert(sheet.Rows, index, Row{Number: picture.rowNumber})
		}
		sheet.Rows[index].ensureCell(picture.columnIndex).addPicture(picture.data)
	}
}

// attachCellPictures reads pictures placed in a cell, whose value is a DISPIMG formula in WPS
// and #VALUE! in Excel.
func attachCellPictures(file *excelize.File, sheet *Sheet) error {
	return visitCells(sheet, func(name string, cell *Cell) error {
		if cell.Text != "#VALUE!" && !strings.Contains(cell.Text, "DISPIMG(") {
			return nil
		}
		pictures, err := file.GetPictures(sheet.Name, name)
		for _, picture := range pictures {
			if picture.InsertType != excelize.PictureInsertTypePlaceOverCells {
				cell.Text = ""
				cell.addPicture(picture.File)
			}
		}
		return err
	})
}

// applyScripts rewrites text formatted as superscript or subscript, which would otherwise turn
// 2³ into 23.
func applyScripts(file *excelize.File, sheet *Sheet) error {
	return visitCells(sheet, func(name string, cell *Cell) error {
		runs, err := file.GetCellRichText(sheet.Name, name)
		if err != nil || len(runs) < 2 {
			return err
		}
		var text strings.Builder
		for _, run := range runs {
			if run.Font != nil {
				run.Text = formatScript(run.Text, run.Font.VertAlign)
			}
			text.WriteString(run.Text)
		}
		cell.Text = text.String()
		return nil
	})
}

const scriptCharacters = "0123456789+-=()n "

var scripts = map[string]struct {
	characters  []rune
	texOperator string
}{
	"superscript": {[]rune("⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁼⁽⁾ⁿ "), "^"},
	"subscript":   {[]rune("₀₁₂₃₄₅₆₇₈₉₊₋₌₍₎ₙ "), "_"},
}

// formatScript uses Unicode's script characters where they exist, and a formula otherwise.
func formatScript(text, verticalAlignment string) string {
	script, ok := scripts[verticalAlignment]
	if !ok {
		return text
	}
	if strings.Trim(text, scriptCharacters) != "" {
		return `\({}` + script.texOperator + "{" + text + `}\)`
	}
	return strings.Map(func(character rune) rune {
		return script.characters[strings.IndexRune(scriptCharacters, character)]
	}, text)
}

func visitCells(sheet *Sheet, visit func(name string, cell *Cell) error) error {
	for _, row := range sheet.Rows {
		for index := range row.Cells {
			if row.Cells[index].Text == "" {
				continue
			}
			name, err := excelize.CoordinatesToCellName(index+1, row.Number)
			if err != nil {
				return err
			}
			if err := visit(name, &row.Cells[index]); err != nil {
				return err
			}
		}
	}
	return nil
}
