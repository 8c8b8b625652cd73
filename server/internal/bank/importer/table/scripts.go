package table

import (
	"strings"

	"github.com/xuri/excelize/v2"
)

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
