package table

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"strconv"
	"strings"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/simplifiedchinese"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"ashore/internal/bank/importer/problem"
)

// Encoding names the character encoding of a text file that has no byte-order mark.
type Encoding string

// The supported encodings. GB18030 covers GBK.
const (
	UTF8    Encoding = "utf-8"
	GB18030 Encoding = "gb18030"
)

var encodings = map[Encoding]encoding.Encoding{UTF8: unicode.UTF8, GB18030: simplifiedchinese.GB18030}

const replacementCharacter = "\uFFFD"

// DecodeText returns data as text with "\n" line ends. A byte-order mark overrides name.
func DecodeText(data []byte, name Encoding) (string, error) {
	textEncoding, ok := encodings[name]
	if !ok {
		return "", fmt.Errorf("encoding must be %s or %s, got %q", UTF8, GB18030, name)
	}
	var decoded strings.Builder
	decoded.Grow(len(data))
	reader := transform.NewReader(bytes.NewReader(data), unicode.BOMOverride(textEncoding.NewDecoder()))
	if _, err := io.Copy(&decoded, reader); err != nil {
		return "", fmt.Errorf("decode text as %s: %w", name, err)
	}
	// The decoders substitute U+FFFD for invalid bytes; scanned text may hold some already.
	originalReplacementCount := bytes.Count(data, []byte(replacementCharacter))
	text := NormalizeLineEnds(decoded.String())
	if strings.Count(text, replacementCharacter) > originalReplacementCount {
		validText, _, _ := strings.Cut(text, replacementCharacter)
		return "", problem.New(problem.EncodingMismatch, problem.Params{
			"encoding": strings.ToUpper(string(name)),
			"line":     strconv.Itoa(strings.Count(validText, "\n") + 1),
		})
	}
	return text, nil
}

// NormalizeLineEnds replaces "\r\n" and "\r" with "\n".
func NormalizeLineEnds(text string) string {
	return strings.ReplaceAll(strings.ReplaceAll(text, "\r\n", "\n"), "\r", "\n")
}

// SplitDelimited splits CSV or TSV text into rows. A record with broken quoting becomes a row
// with an Error, and reading resumes on its next line, so that it cannot swallow later rows.
func SplitDelimited(text string, delimiter rune) (Sheet, error) {
	sheet := Sheet{IsDelimited: true}
	reader := newCSVReader(text, delimiter)
	rowNumber := 0
	for {
		remainingText := text[reader.InputOffset():]
		recordText := strings.TrimLeft(remainingText, "\n")
		rowNumber += 1 + len(remainingText) - len(recordText)

		record, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return sheet, nil
		}
		row := newRow(rowNumber, record)
		if err != nil {
			line, laterText, _ := strings.Cut(recordText, "\n")
			row, text = readMisquotedLine(line, rowNumber, delimiter, err), laterText
			reader = newCSVReader(text, delimiter)
		}
		if !row.isEmpty() {
			sheet.Rows = append(sheet.Rows, row)
		}
		if len(sheet.Rows) > maxRawRowCount {
			return Sheet{}, NewTooManyRowsError()
		}
	}
}

// readMisquotedLine reads the first line of a record that failed with cause. A quote inside an
// unquoted cell, as in 5" disk, is ordinary text.
func readMisquotedLine(line string, rowNumber int, delimiter rune, cause error) Row {
	if errors.Is(cause, csv.ErrBareQuote) {
		reader := newCSVReader(line+"\n", delimiter)
		reader.LazyQuotes = true
		// A quoted cell that is still open takes in the line end.
		if record, err := reader.Read(); err == nil && !strings.HasSuffix(record[len(record)-1], "\n") {
			return newRow(rowNumber, record)
		}
	}
	row := newRow(rowNumber, strings.SplitN(line, string(delimiter), maxColumnCount))
	row.Error = problem.New(problem.QuoteMismatch, nil)
	return row
}

func newCSVReader(text string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.ReuseRecord = true
	// With a tab delimiter, trimming would drop empty cells.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}
