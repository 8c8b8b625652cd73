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

// checkSheet returns the first syntax error in a worksheet of which excelize read readRowCount
// non-empty rows. When those are all its rows, an error can only be in the last one or after it.
func (a archive) checkSheet(part string, summary partSummary, readRowCount int) error {
	if readRowCount != summary.rowCount || summary.lastRowOffset == 0 {
		return a.decodePart(part, &struct{}{})
	}
	file, err := a.Open(part)
	if err != nil {
		return err
	}
	defer func() { _ = file.Close() }()
	if _, err := io.CopyN(io.Discard, file, summary.lastRowOffset); err != nil {
		return err
	}
	return xml.NewDecoder(io.MultiReader(strings.NewReader("<worksheet><sheetData>"), file)).Decode(&struct{}{})
}
