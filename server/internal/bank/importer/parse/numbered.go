package parse

import (
	"maps"
	"slices"
	"strconv"
	"strings"

	"ashore/internal/bank/importer/problem"
	"ashore/internal/bank/importer/table"
)

// numberedQuestion collects the lines of one question by field.
type numberedQuestion struct {
	lineNumber int
	itemNumber int
	heading    string
	lines      map[Field][]string
	// currentField receives unlabelled lines.
	currentField Field
	// listNumber is the last number of a list inside the current field, or 0.
	listNumber int
	// hasLaterOptions means that an "A." line stands outside the options.
	hasLaterOptions bool
	// secondAnswerLineNumber is set when another question has run into this one.
	secondAnswerLineNumber int
}

// numberedReader reads text as it is pasted from Word: "1." stem, "A." options, 答案：, 解析：.
type numberedReader struct {
	document *Document
	question *numberedQuestion
	// heading and passageLines apply to the questions that follow them.
	heading      string
	passageLines []string
	isInPassage  bool
}

func (d *Document) addNumberedText(text string) error {
	const maxLineCount = 20 * table.MaxRowCount
	if strings.Count(text, "\n") > maxLineCount {
		return table.NewTooManyRowsError()
	}
	reader := numberedReader{document: d}
	lines := classifyLines(text)
	for index, line := range lines {
		reader.readLine(line, lines[index+1:])
		if len(d.Rows) > table.MaxRowCount {
			return table.NewTooManyRowsError()
		}
	}
	reader.finishQuestion()
	return nil
}

func (r *numberedReader) readLine(line textLine, laterLines []textLine) {
	switch {
	case line.kind == lineHeading:
		r.finishQuestion()
		r.heading, r.passageLines, r.isInPassage = line.text, nil, false
	case line.field == FieldPassage && (r.question == nil || r.question.has(FieldAnswer)):
		r.finishQuestion()
		r.passageLines, r.isInPassage = []string{line.body}, true
	case line.kind == lineNumbered && r.startsQuestion(line, laterLines):
		r.finishQuestion()
		r.isInPassage = false
		r.question = &numberedQuestion{
			lineNumber: line.lineNumber, itemNumber: line.itemNumber, heading: r.heading,
			lines: map[Field][]string{FieldStem: {line.body}}, currentField: FieldStem,
		}
	case r.isInPassage:
		r.passageLines = append(r.passageLines, line.text)
	case r.question != nil:
		r.question.addLine(line)
	case line.text != "":
		r.document.warn(problem.ForValue(problem.RowSkipped, line.text), problem.Location{RowNumber: line.lineNumber})
	}
}

// startsQuestion tells a question's number from a numbered list or a decimal inside a question.
func (r *numberedReader) startsQuestion(line textLine, laterLines []textLine) bool {
	question := r.question
	if question == nil {
		return !r.isInPassage || isFollowedByAnswer(laterLines)
	}
	if (question.has(FieldAnswer) || question.currentField == FieldOptions) && isFollowedByAnswer(laterLines) {
		return true
	}
	isDecimal := decimalStartPattern.MatchString(line.text)
	return line.itemNumber == question.itemNumber+1 && line.itemNumber != question.listNumber+1 && !isDecimal
}

func (q *numberedQuestion) has(field Field) bool {
	return len(q.lines[field]) > 0
}

func (q *numberedQuestion) addLine(line textLine) {
	switch {
	case line.kind == lineFirstOption && q.currentField == FieldStem:
		q.startField(FieldOptions, line.text)
	case line.kind == lineLabelled && line.field != FieldPassage && !q.has(line.field):
		q.startField(line.field, line.body)
	case line.field == FieldAnswer && !q.restatesAnswer(line):
		q.secondAnswerLineNumber = line.lineNumber
	default:
		if line.kind == lineNumbered && line.itemNumber == q.listNumber+1 {
			q.listNumber++
		}
		q.hasLaterOptions = q.hasLaterOptions || line.kind == lineFirstOption
		q.lines[q.currentField] = append(q.lines[q.currentField], line.text)
	}
}

// restatesAnswer reports whether line is an explanation's closing "答案：B", with no options before it.
func (q *numberedQuestion) restatesAnswer(line textLine) bool {
	return q.currentField == FieldExplanation && !q.hasLaterOptions && ToKey(line.body) == ToKey(q.lines[FieldAnswer][0])
}

func (q *numberedQuestion) startField(field Field, text string) {
	q.currentField, q.listNumber = field, 0
	q.lines[field] = []string{text}
	if span := inlineExplanationPattern.FindStringIndex(text); span != nil && field == FieldAnswer {
		q.lines[field] = []string{text[:span[0]]}
		q.startField(FieldExplanation, text[span[1]:])
	}
}

// finishQuestion reads the collected fields as a table row, so that both share every rule.
func (r *numberedReader) finishQuestion() {
	question := r.question
	if question == nil {
		return
	}
	r.question = nil
	question.lines[FieldPassage] = r.passageLines

	row := &Row{Number: question.lineNumber, header: &header{columnIndexes: map[Field]int{}}}
	for index, field := range slices.Sorted(maps.Keys(question.lines)) {
		row.header.columnIndexes[field] = index
		row.header.row.Cells = append(row.header.row.Cells, table.Cell{Text: string(field)})
		row.cells.Cells = append(row.cells.Cells, table.Cell{Text: strings.Join(question.lines[field], "\n")})
	}
	if lineNumber := question.secondAnswerLineNumber; lineNumber > 0 {
		row.Reject(FieldAnswer, problem.ForValue(problem.AnswerRepeated, strconv.Itoa(lineNumber)))
	}
	row.readQuestion(question.heading, "")
	r.document.Rows = append(r.document.Rows, row)
}
