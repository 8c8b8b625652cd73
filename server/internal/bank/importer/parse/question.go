package parse

import (
	"math"
	"regexp"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/text/width"

	"ashore/internal/bank"
	"ashore/internal/bank/importer/problem"
)

var (
	dittoPattern = regexp.MustCompile(`(?i)^[(（]?(同上|见上|〃|ditto|same as above)[)）]?$`)
	// A comma is a decimal comma only before one or two digits; 1,000 is ambiguous.
	decimalCommaPattern = regexp.MustCompile(`^\d+,\d\d?$`)
)

// readQuestion fills in the row from its cells. typeHint is a sheet name or section heading.
func (r *Row) readQuestion(typeHint, previousPassage string) {
	r.readID()
	r.checkPictureColumns()
	r.SubjectCode = r.readText(FieldSubject)
	r.ChapterPath = r.readText(FieldChapter)

	content := &r.Content
	content.Passage = r.readPassage(previousPassage)
	content.Stem = strings.TrimSpace(r.readText(FieldStem) + "\n" + r.readText(FieldFigure))
	content.Options = r.readOptions()
	// A cloze question has no stem of its own: the importer names it after its blank.
	if isCloze := content.Passage != "" && len(content.Options) > 0; content.Stem == "" && !isCloze {
		r.Reject(FieldStem, problem.New(problem.StemMissing, nil))
	}
	r.readTypeAndAnswer(typeHint)
	content.Explanation = r.readText(FieldExplanation)
	content.SourcePaper = r.readText(FieldSourcePaper)
	r.readNumbers()
}

func (r *Row) readID() {
	if !r.isExported() {
		return
	}
	text := r.readText(FieldQuestionID)
	id, err := uuid.Parse(text)
	if err != nil {
		r.Reject(FieldQuestionID, problem.ForValue(problem.IDInvalid, text))
		return
	}
	r.QuestionID = id
}

func (r *Row) readPassage(previousPassage string) string {
	passage := r.readText(FieldPassage)
	if passage == "" || !dittoPattern.MatchString(passage) {
		return passage
	}
	if previousPassage == "" {
		r.Reject(FieldPassage, problem.ForValue(problem.PassageMissing, passage))
	}
	return previousPassage
}

func (r *Row) readNumbers() {
	content := &r.Content
	content.Points = r.readPositiveNumber(FieldPoints, "分", problem.PointsInvalid)
	if content.Points == 0 {
		blankCount := 1
		if content.Type == bank.TypeFill {
			blankCount = len(content.Answer)
		}
		content.Points = r.readPositiveNumber(FieldPointsPerBlank, "分", problem.PointsInvalid) * float64(blankCount)
	}
	content.ExamYear = r.readPositiveInteger(FieldExamYear, "年", problem.YearInvalid)
	content.PassageIndex = r.readPositiveInteger(FieldPassageIndex, "", problem.PassageIndexInvalid)
}

// readPositiveNumber returns 0 for an empty cell, and rejects the row with code for a bad one.
func (r *Row) readPositiveNumber(field Field, unit string, code problem.Code) float64 {
	const maxValue = 10_000
	text := r.readText(field)
	if text == "" {
		return 0
	}
	digits := strings.TrimSpace(strings.TrimSuffix(width.Fold.String(text), unit))
	if decimalCommaPattern.MatchString(digits) {
		digits = strings.Replace(digits, ",", ".", 1)
	}
	value, err := strconv.ParseFloat(digits, 64)
	if isInRange := value > 0 && value < maxValue; err != nil || !isInRange {
		r.Reject(field, problem.ForValue(code, text))
		return 0
	}
	return value
}

func (r *Row) readPositiveInteger(field Field, unit string, code problem.Code) int {
	value := r.readPositiveNumber(field, unit, code)
	if value != math.Trunc(value) {
		r.Reject(field, problem.ForValue(code, r.getCell(field).Text))
		return 0
	}
	return int(value)
}
