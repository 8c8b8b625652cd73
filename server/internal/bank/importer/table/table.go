// Package table reads workbooks and delimited text into rows of cells. It knows nothing of questions.
package table

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"os"
	"strconv"
	"strings"

	"ashore/internal/bank/importer/problem"
)

// Limits on one imported file.
const (
	MaxFileBytes     = 100 << 20
	MaxUnzippedBytes = 300 << 20
	MaxRowCount      = 100_000
)

// maxRawRowCount leaves room for titles, headers and notes beside MaxRowCount questions.
const maxRawRowCount = MaxRowCount + 200

// maxColumnCount bounds the memory of a row with a stray cell far to the right.
const maxColumnCount = 100

// Sheet is a worksheet, or the whole of a delimited file, without its empty rows.
type Sheet struct {
	Name     string
	IsHidden bool
	// IsDelimited means that cell boundaries come from separators, which a typist can misplace.
	IsDelimited bool
	Rows        []Row
}

// Row is one row of a sheet.
type Row struct {
	// Number is the 1-based row number that a spreadsheet shows.
	Number int
	Cells  []Cell
	// Error is set when the row could not be split into cells.
	Error *problem.Problem
}

// Cell is the text of one cell. Details is nil for plain text.
type Cell struct {
	Text    string
	Details *CellDetails
}

// CellDetails is what a workbook knows about a cell beyond its text.
type CellDetails struct {
	// IsDate means that the cell stores a date or time, of which Text is the display.
	IsDate bool
	// RoundedText is the display of a number whose format hides digits; Text has all of them.
	RoundedText string
	// IsError means that the cell stores an error value, such as #NAME?, and not that text.
	IsError bool
	// IsPictureMissing means that the cell refers to a picture that the workbook does not hold.
	IsPictureMissing bool
	Pictures         [][]byte
}

// IsEmpty reports whether the cell has neither text nor a picture.
func (c Cell) IsEmpty() bool {
	return c.Details == nil && strings.TrimSpace(c.Text) == ""
}

// GetCell returns the cell at a 0-based column index, which may be past the row's end.
func (r Row) GetCell(index int) Cell {
	if index >= len(r.Cells) {
		return Cell{}
	}
	return r.Cells[index]
}

func (r Row) isEmpty() bool {
	for _, cell := range r.Cells {
		if !cell.IsEmpty() {
			return false
		}
	}
	return r.Error == nil
}

func newRow(number int, texts []string) Row {
	cells := make([]Cell, min(len(texts), maxColumnCount))
	for index := range cells {
		cells[index].Text = texts[index]
	}
	return Row{Number: number, Cells: cells}
}

// NewFileTooLargeError returns the refusal of a file above MaxFileBytes.
func NewFileTooLargeError() *problem.Problem {
	return problem.New(problem.FileTooLarge, problem.Params{"limit": strconv.Itoa(MaxFileBytes >> 20)})
}

// NewTooManyRowsError returns the refusal of a file above MaxRowCount.
func NewTooManyRowsError() *problem.Problem {
	return problem.New(problem.TooManyRows, problem.Params{"limit": strconv.Itoa(MaxRowCount)})
}

var (
	zipSignature          = []byte("PK\x03\x04")
	unsupportedSignatures = [][]byte{[]byte("\xD0\xCF\x11\xE0"), []byte("%PDF"), []byte(`{\rtf`)}
)

// IsWorkbook tells a workbook from text by the file's signature, since extensions are often wrong.
// It refuses an oversized file and the binary formats that are not supported.
func IsWorkbook(path string) (bool, error) {
	file, err := os.Open(path)
	if err != nil {
		return false, err
	}
	defer func() { _ = file.Close() }()

	info, err := file.Stat()
	if err != nil {
		return false, err
	}
	if info.Size() > MaxFileBytes {
		return false, NewFileTooLargeError()
	}
	signature := make([]byte, 8)
	if _, err := file.ReadAt(signature, 0); err != nil && !errors.Is(err, io.EOF) {
		return false, fmt.Errorf("read file signature: %w", err)
	}
	for _, unsupported := range unsupportedSignatures {
		if bytes.HasPrefix(signature, unsupported) {
			return false, problem.New(problem.FormatUnsupported, nil)
		}
	}
	return bytes.HasPrefix(signature, zipSignature), nil
}
