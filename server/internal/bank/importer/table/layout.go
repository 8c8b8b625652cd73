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

// ensureCell returns the cell at a position, adding its row when that is empty.
func (s *Sheet) ensureCell(position cellPosition) *Cell {
	index, found := s.searchRows(position.rowNumber)
	if !found {
		s.Rows = slices.Insert(s.Rows, index, Row{Number: position.rowNumber})
	}
	return s.Rows[index].ensureCell(position.columnIndex)
}

// ensureNamedCell is ensureCell for a name such as "B3".
func (s *Sheet) ensureNamedCell(name string) (*Cell, error) {
	columnNumber, rowNumber, err := excelize.CellNameToCoordinates(name)
	if err != nil {
		return nil, err
	}
	return s.ensureCell(cellPosition{rowNumber: rowNumber, columnIndex: columnNumber - 1}), nil
}

// ensureCell returns the cell at index, extending the row when it is shorter.
func (r *Row) ensureCell(index int) *Cell {
	index = min(max(index, 0), maxColumnCount-1)
	for len(r.Cells) <= index {
		r.Cells = append(r.Cells, Cell{})
	}
	return &r.Cells[index]
}

// markErrorCells tells an error value from text that reads the same, such as an option "#N/A".
func markErrorCells(sheet *Sheet, cellNames []string) error {
	for _, name := range cellNames {
		cell, err := sheet.ensureNamedCell(name)
		if err != nil {
			return err
		}
		cell.Details = &CellDetails{IsError: true}
	}
	return nil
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
