package table

import (
	"bufio"
	"bytes"
	"regexp"
	"strconv"
)

// partSummary is the result of one fast pass over a worksheet or the shared strings.
type partSummary struct {
	// rowCount counts the rows that hold a value. The last of them starts at lastRowOffset.
	rowCount      int
	lastRowOffset int64
	mergedRanges  []string
	// errorCellNames are the cells that store an error value, as a picture placed by Excel does.
	errorCellNames []string
	// wpsPictureCellNames are the cells with WPS's DISPIMG formula.
	wpsPictureCellNames []string
	// hasScripts means that some text is formatted as superscript or subscript.
	hasScripts bool
	// stringCount counts the shared strings in a plain <si> element.
	stringCount int
	// missingStringCellName is the first cell whose shared string index is out of range.
	missingStringCellName string
	// hasNonFiniteNumber means that a number cell stores NaN or an infinity.
	hasNonFiniteNumber bool
}

var namedCellStart = []byte(`<c r="`)

var (
	mergedRangePattern    = regexp.MustCompile(`mergeCell ref="([A-Z]+\d+:[A-Z]+\d+)"`)
	errorCellPattern      = regexp.MustCompile(`<c r="([A-Z]+\d+)"[^>]* t="e"`)
	wpsPictureCellPattern = regexp.MustCompile(`<c r="([A-Z]+\d+)"[^>]*>\s*<f[^>]*>[^<]*DISPIMG\(`)
	nonFiniteValuePattern = regexp.MustCompile(`<v>[+-]?[NnIi]`)
	nonFiniteCellPattern  = regexp.MustCompile(`<c(?: [rs]="\w+"| t="n")*>(?:<f[^>]*>[^<]*</f>)?<v>[+-]?(?i:nan|inf)`)
)

// summarizePart scans a part in chunks that end with endTag, without parsing its XML. The
// part's cells may refer to sharedStringCount strings.
func (a archive) summarizePart(name, endTag string, sharedStringCount int) (partSummary, error) {
	var summary partSummary
	file, err := a.Open(name)
	if err != nil {
		return summary, err
	}
	defer func() { _ = file.Close() }()

	scanner := bufio.NewScanner(file)
	scanner.Buffer(make([]byte, 1<<20), MaxUnzippedBytes)
	scanner.Split(func(data []byte, isAtEOF bool) (int, []byte, error) {
		if chunk, _, found := bytes.Cut(data, []byte(endTag)); found {
			return len(chunk) + len(endTag), chunk, nil
		}
		if isAtEOF {
			return 0, data, bufio.ErrFinalToken
		}
		return 0, nil, nil
	})
	var offset int64
	for scanner.Scan() && summary.rowCount <= maxRawRowCount {
		summary.addChunk(scanner.Bytes(), offset)
		if summary.missingStringCellName == "" {
			summary.missingStringCellName = findMissingStringCell(scanner.Bytes(), sharedStringCount)
		}
		offset += int64(len(scanner.Bytes()) + len(endTag))
	}
	return summary, scanner.Err()
}

func (s *partSummary) addChunk(chunk []byte, offset int64) {
	contains := func(text string) bool { return bytes.Contains(chunk, []byte(text)) }
	if contains("</v>") || contains("</is>") {
		s.rowCount++
		s.lastRowOffset = offset
	}
	if contains("<si>") {
		s.stringCount++
	}
	s.hasScripts = s.hasScripts || contains(`vertAlign val="su`)
	s.mergedRanges = appendMatches(s.mergedRanges, mergedRangePattern, chunk)
	// The cell patterns are too slow to run on every row.
	if contains(`"e"`) {
		s.errorCellNames = appendMatches(s.errorCellNames, errorCellPattern, chunk)
	}
	if nonFiniteValuePattern.Match(chunk) && nonFiniteCellPattern.Match(chunk) {
		s.hasNonFiniteNumber = true
	}
	if contains("DISPIMG(") {
		s.wpsPictureCellNames = appendMatches(s.wpsPictureCellNames, wpsPictureCellPattern, chunk)
	}
}

// findMissingStringCell returns the name of the first cell in chunk whose shared string index is
// negative or at least stringCount, or "" if there is none.
func findMissingStringCell(chunk []byte, stringCount int) string {
	_, cells, _ := bytes.Cut(chunk, namedCellStart)
	for cell := range bytes.SplitSeq(cells, namedCellStart) {
		startTag, content, _ := bytes.Cut(cell, []byte("><v>"))
		if !bytes.Contains(startTag, []byte(`t="s"`)) {
			continue
		}
		value, _, _ := bytes.Cut(content, []byte("<"))
		if index, err := strconv.Atoi(string(value)); err == nil && (index < 0 || index >= stringCount) {
			name, _, _ := bytes.Cut(startTag, []byte(`"`))
			return string(name)
		}
	}
	return ""
}

// appendMatches appends the first group of each match of pattern in chunk.
func appendMatches(texts []string, pattern *regexp.Regexp, chunk []byte) []string {
	for _, match := range pattern.FindAllSubmatch(chunk, -1) {
		texts = append(texts, string(match[1]))
	}
	return texts
}
