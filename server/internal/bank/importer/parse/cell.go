package parse

import (
	"html"
	"regexp"
	"slices"
	"strings"

	"golang.org/x/text/unicode/norm"

	"ashore/internal/bank/importer/problem"
	"ashore/internal/bank/importer/table"
)

var (
	spreadsheetErrorPattern = regexp.MustCompile(`^#(N/A|NAME\?|VALUE!|REF!|DIV/0!|NUM!|NULL!|SPILL!|#{3,})$`)
	// A CSV file holds Excel's display: a typed 1/2 as 2-Jan or 1月2日, and 1/40 as Jan-40.
	displayedDatePattern = regexp.MustCompile(`^(\d\d?-` + monthNames + `|` + monthNames + `-\d\d|\d\d?月\d\d?日)$`)
	// Excel never gives this format to a fraction, so it is a date that the editor meant.
	fullChineseDatePattern = regexp.MustCompile(`^\d{4}年`)
	shortenedNumberPattern = regexp.MustCompile(`^\d\.\d{3,5}E\+\d\d$`)
	htmlEntityPattern      = regexp.MustCompile(`&(#\d+|#[xX][0-9a-fA-F]+|[a-zA-Z]{2,8});`)
	// A program that read "\bar" or "\frac" as an escape sequence leaves a backspace or form feed.
	damagedCommandPattern  = regexp.MustCompile("[\b\f][a-z]")
	damagedCommandReplacer = strings.NewReplacer("\b", `\b`, "\f", `\f`)
)

// wpsPictureFormula is what remains of a WPS picture in a CSV file or a cell pasted as text.
const wpsPictureFormula = `DISPIMG("ID_`

const monthNames = `(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)`

func (r *Row) getCell(field Field) table.Cell {
	index, ok := r.header.columnIndexes[field]
	if !ok {
		return table.Cell{}
	}
	return r.cells.GetCell(index)
}

// isExported reports whether the row has an id. Such a row holds the bank's own text, which is
// taken literally so that an export imports back unchanged.
func (r *Row) isExported() bool {
	return !r.getCell(FieldQuestionID).IsEmpty()
}

// readText returns the cleaned text of a cell, followed by its pictures.
func (r *Row) readText(field Field) string {
	cell := r.getCell(field)
	text := strings.TrimSpace(cell.Text)
	if strings.Contains(text, wpsPictureFormula) {
		r.Reject(field, problem.New(problem.PictureMissing, nil))
	}
	if text != "" && !r.isExported() {
		if text[0] == '#' && spreadsheetErrorPattern.MatchString(text) {
			r.Reject(field, problem.ForValue(problem.CellIsError, text))
		}
		text = r.cleanText(field, table.NormalizeLineEnds(text))
	}
	if cell.Details == nil {
		return text
	}
	if cell.Details.IsError {
		r.Reject(field, problem.ForValue(problem.CellIsError, text))
	}
	if cell.Details.IsDate && (isAnswerField(field) || !fullChineseDatePattern.MatchString(text)) {
		r.Reject(field, problem.ForValue(problem.CellIsDate, text))
	}
	if displayed := cell.Details.RoundedText; displayed != "" {
		r.Warn(field, problem.New(problem.NumberRounded, problem.Params{"displayed": displayed, "value": text}))
	}
	return r.appendPictures(field, text, cell.Details.Pictures)
}

func (r *Row) cleanText(field Field, text string) string {
	if strings.ContainsFunc(text, isControlCharacter) {
		r.Warn(field, problem.New(problem.ControlCharacter, nil))
		text = damagedCommandPattern.ReplaceAllStringFunc(text, damagedCommandReplacer.Replace)
		text = strings.Map(func(character rune) rune {
			if isControlCharacter(character) {
				return -1
			}
			return character
		}, text)
	}
	// Word writes a manual line break as a vertical tab.
	text = strings.ReplaceAll(decodeHTMLEntities(text), "\v", "\n")
	if strings.ContainsFunc(text, isCombiningAccent) {
		text = norm.NFC.String(text)
	}
	return strings.TrimSpace(strings.ReplaceAll(text, "\u00a0", " "))
}

func isCombiningAccent(character rune) bool {
	return character >= '\u0300' && character <= '\u036f'
}

func isControlCharacter(character rune) bool {
	return character < ' ' && character != '\n' && character != '\t' && character != '\v'
}

// decodeHTMLEntities decodes a cell that a web system escaped. Such a cell has no bare angle
// bracket, so one that has, or that holds code, means its entities literally.
func decodeHTMLEntities(text string) string {
	if !strings.Contains(text, "&") || strings.ContainsAny(text, "<>`") {
		return text
	}
	return htmlEntityPattern.ReplaceAllStringFunc(text, func(entity string) string {
		// UnescapeString also decodes a prefix, as in "&notes;", and then leaves the semicolon.
		if decoded := html.UnescapeString(entity); !strings.HasSuffix(decoded, ";") {
			return decoded
		}
		return entity
	})
}

func isAnswerField(field Field) bool {
	return field == FieldAnswer || field == FieldAcceptedAnswers || slices.Contains(blankFields, field)
}

// checkDisplayedValues rejects answers and options of a CSV file that Excel changed before saving.
func (r *Row) checkDisplayedValues() {
	for _, fields := range [][]Field{{FieldAnswer, FieldAcceptedAnswers}, blankFields, optionFields} {
		for _, field := range fields {
			switch text := strings.TrimSpace(r.getCell(field).Text); {
			case text == "":
			case displayedDatePattern.MatchString(text):
				r.Reject(field, problem.ForValue(problem.CellIsDate, text))
			case shortenedNumberPattern.MatchString(text):
				r.Reject(field, problem.ForValue(problem.CellLostDigits, text))
			}
		}
	}
}
