package table

import (
	"errors"
	"strconv"

	"github.com/xuri/excelize/v2"
	"golang.org/x/sync/errgroup"
)

// Excel's built-in number formats that display a value unchanged.
const (
	generalFormatID = 0
	// TextFormatID keeps whatever is typed into a cell as text.
	TextFormatID = 49
)

type cellPosition struct {
	rowNumber   int
	columnIndex int
}

// readRows returns the non-empty rows of a sheet. excelize streams either displayed or stored
// values, so with a storedFile the two passes run side by side and are then reconciled.
func readRows(file, storedFile *excelize.File, sheetName string) ([]Row, error) {
	var storedNumbers map[cellPosition]string
	var storedPass errgroup.Group
	if storedFile != nil {
		storedPass.Go(func() (err error) {
			defer recoverAsError(&err)
			storedNumbers, err = readStoredNumbers(storedFile, sheetName)
			return err
		})
	}
	var rows []Row
	err := visitRows(file, sheetName, excelize.Options{}, func(number int, texts []string) {
		if row := newRow(number, texts); !row.isEmpty() {
			rows = append(rows, row)
		}
	})
	if err := errors.Join(err, storedPass.Wait()); err != nil {
		return nil, err
	}
	for _, row := range rows {
		for index, cell := range row.Cells {
			if stored, isNumber := storedNumbers[cellPosition{row.Number, index}]; isNumber {
				row.Cells[index] = newFormattedCell(stored, cell.Text)
			}
		}
	}
	return rows, nil
}

func readStoredNumbers(file *excelize.File, sheetName string) (map[cellPosition]string, error) {
	numbers := map[cellPosition]string{}
	err := visitRows(file, sheetName, excelize.Options{RawCellValue: true}, func(number int, texts []string) {
		for index, text := range texts[:min(len(texts), maxColumnCount)] {
			if _, err := strconv.ParseFloat(text, 64); err == nil {
				numbers[cellPosition{number, index}] = text
			}
		}
	})
	return numbers, err
}

func visitRows(file *excelize.File, sheetName string, options excelize.Options, visit func(number int, texts []string)) error {
	rows, err := file.Rows(sheetName)
	if err != nil {
		return err
	}
	defer func() { _ = rows.Close() }()

	rowCount := 0
	for number := 1; rows.Next(); number++ {
		texts, err := rows.Columns(options)
		if err != nil {
			return err
		}
		if len(texts) == 0 {
			continue
		}
		if rowCount++; rowCount > maxRawRowCount {
			return NewTooManyRowsError()
		}
		visit(number, texts)
	}
	return rows.Error()
}

// hasNumberFormats reports whether any style can make a cell's display differ from its value.
func hasNumberFormats(file *excelize.File) bool {
	for styleID := 0; ; styleID++ {
		style, err := file.GetStyle(styleID)
		if err != nil {
			return false
		}
		if style.CustomNumFmt != nil || (style.NumFmt != generalFormatID && style.NumFmt != TextFormatID) {
			return true
		}
	}
}
