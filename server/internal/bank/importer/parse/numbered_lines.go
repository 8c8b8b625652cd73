package parse

import (
	"regexp"
	"slices"
	"strconv"
	"strings"

	"golang.org/x/text/width"
)

type lineKind int

const (
	linePlain lineKind = iota
	lineNumbered
	lineFirstOption
	lineLabelled
	lineHeading
)

// textLine is a classified line of numbered text.
type textLine struct {
	kind       lineKind
	lineNumber int
	text       string
	// itemNumber is the n of "n." in a numbered line.
	itemNumber int
	// field is what a labelled line starts.
	field Field
	// body is the text after the number or label.
	body string
}

var (
	numberedLinePattern = regexp.MustCompile(`^(?:第\s*)?([0-9０-９]{1,6})\s*(?:[.．、]|题[.．、:：]?)\s*(.*)$`)
	decimalStartPattern = regexp.MustCompile(`^\d+\.\d`)
	labelledLinePattern = regexp.MustCompile(`^(?:[【\[]([^】\]]{1,20})[】\]][:：]?|([^:：]{1,20})[:：])\s*(.*)$`)
	headingLinePattern  = regexp.MustCompile(`^([一二三四五六七八九十]+\s*[、.．]|第[一二三四五六七八九十]+部分)`)
	// "答案：B 解析：…" is often typed on one line.
	inlineExplanationPattern = regexp.MustCompile(`【(?:答案)?解析】[:：]?|(?:答案)?解析[:：]`)
)

// labelFields are the fields that a line such as "答案：B" can start.
var labelFields = []Field{
	FieldAnswer, FieldExplanation, FieldPassage, FieldType, FieldChapter,
	FieldPoints, FieldExamYear, FieldSourcePaper, FieldAcceptedAnswers,
}

func classifyLines(text string) []textLine {
	var lines []textLine
	lineNumber, isInCodeFence := 0, false
	for lineText := range strings.SplitSeq(text, "\n") {
		lineNumber++
		trimmed := strings.TrimSpace(lineText)
		if trimmed == "" && (len(lines) == 0 || lines[len(lines)-1].text == "") && !isInCodeFence {
			continue
		}
		line := textLine{text: lineText}
		if strings.HasPrefix(trimmed, "```") {
			isInCodeFence = !isInCodeFence
		} else if !isInCodeFence {
			line = classifyLine(trimmed)
		}
		line.lineNumber = lineNumber
		lines = append(lines, line)
	}
	return lines
}

func classifyLine(text string) textLine {
	if parts := numberedLinePattern.FindStringSubmatch(text); parts != nil {
		itemNumber, _ := strconv.Atoi(width.Fold.String(parts[1]))
		return textLine{kind: lineNumbered, text: text, itemNumber: itemNumber, body: parts[2]}
	}
	if label := leadingLabelPattern.FindString(text); strings.ContainsAny(label, "AＡ") && !strings.HasSuffix(label, "-") {
		return textLine{kind: lineFirstOption, text: text}
	}
	if parts := labelledLinePattern.FindStringSubmatch(text); parts != nil {
		if field, _ := findField(parts[1] + parts[2]); slices.Contains(labelFields, field) {
			return textLine{kind: lineLabelled, text: text, field: field, body: parts[3]}
		}
	}
	if headingLinePattern.MatchString(text) && strings.ContainsAny(text, "题解空") {
		if _, namesType := findTypeInHeading(text + "题"); namesType {
			return textLine{kind: lineHeading, text: text}
		}
	}
	return textLine{text: text}
}

func isNumberedText(text string) bool {
	for lineText := range strings.SplitSeq(text, "\n") {
		if numberedLinePattern.MatchString(strings.TrimSpace(lineText)) {
			return true
		}
	}
	return false
}

// isFollowedByAnswer reports whether an answer comes before the next numbered line or heading.
func isFollowedByAnswer(laterLines []textLine) bool {
	for _, line := range laterLines {
		if line.kind == lineNumbered || line.kind == lineHeading {
			return false
		}
		if line.field == FieldAnswer {
			return true
		}
	}
	return false
}
