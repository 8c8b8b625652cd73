package table

import (
	"encoding/xml"
	"io"
	"io/fs"
	"strings"
)

// excelize ends a part that it streams at a syntax error without reporting it, which would drop the
// later rows. The checks here parse as little of the XML again as they can.

// maxBufferedPartBytes is the size above which excelize streams the shared strings too.
const maxBufferedPartBytes = 16 << 20

// checkSharedStrings returns the first syntax error in shared strings that excelize streams.
func (a archive) checkSharedStrings() error {
	if info, err := fs.Stat(a, sharedStringsPart); err == nil && info.Size() > maxBufferedPartBytes {
		return a.decodePart(sharedStringsPart, &struct{}{})
	}
	return nil
}

// checkRowCount returns the first syntax error in a worksheet, unless excelize has read all its
// non-empty rows. An error can then only be in the last row or after it.
func (a archive) checkRowCount(part string, summary partSummary, readRowCount int) error {
	if readRowCount == summary.rowCount {
		return nil
	}
	return a.decodePart(part, &struct{}{})
}

// checkStringIndex returns an error for a cell whose shared string does not exist, which excelize
// streams as empty. The summary can undercount the strings, so excelize confirms it.
func (r *workbookReader) checkStringIndex(sheetName string, summary partSummary) error {
	if summary.missingStringCellName == "" {
		return nil
	}
	_, err := r.file.GetCellValue(sheetName, summary.missingStringCellName)
	return err
}

// checkSheetEnds returns the first syntax error in or after the last non-empty row of a worksheet.
func (r *workbookReader) checkSheetEnds() error {
	for _, part := range r.sheetParts {
		if err := r.archive.checkFromOffset(part, r.summaries[part].lastRowOffset); err != nil {
			return err
		}
	}
	return nil
}

func (a archive) checkFromOffset(part string, rowOffset int64) error {
	if rowOffset == 0 {
		return a.decodePart(part, &struct{}{})
	}
	file, err := a.Open(part)
	if err != nil {
		return err
	}
	defer func() { _ = file.Close() }()
	if _, err := io.CopyN(io.Discard, file, rowOffset); err != nil {
		return err
	}
	return xml.NewDecoder(io.MultiReader(strings.NewReader("<worksheet><sheetData>"), file)).Decode(&struct{}{})
}
