package parse

import (
	"regexp"
	"slices"
	"strings"

	"golang.org/x/text/width"

	"ashore/internal/bank/importer/problem"
)

const optionLabelExpression = `(?:[(（\[]([A-JＡ-Ｊ])[)）\]][.．]?|([A-JＡ-Ｊ]) ?[.．、)）:：-])`

var (
	leadingLabelPattern = regexp.MustCompile(`^` + optionLabelExpression)
	// An inner label follows a space, a bar or Chinese text.
	labelPattern = regexp.MustCompile(`(^|[\s|]|[^\x00-\x7f])` + optionLabelExpression)
)

// optionLabel is a label such as "B." or "(B)" and its byte range in a text.
type optionLabel struct {
	index       int
	start, end  int
	isLineStart bool
}

func (r *Row) getOptionsField() Field {
	if r.header.has(FieldOptions) && !r.header.has(optionFields[0]) {
		return FieldOptions
	}
	return optionFields[0]
}

// readOptions reads one column per option, or else all options from one cell.
func (r *Row) readOptions() []string {
	options := r.readSeries(optionFields)
	if len(options) == 0 {
		options = splitOptions(r.readText(FieldOptions))
	} else if !r.isExported() {
		options = removeOwnLabels(options)
	}
	if index := slices.Index(options, ""); index >= 0 {
		field := r.getOptionsField()
		if field != FieldOptions && index < len(optionFields) {
			field = optionFields[index]
		}
		r.Reject(field, problem.ForValue(problem.OptionMissing, toLetter(index)))
	}
	return options
}

// readSeries returns the text of each field, without the empty ones at the end.
func (r *Row) readSeries(fields []Field) []string {
	texts := make([]string, len(fields))
	for index, field := range fields {
		texts[index] = r.readText(field)
	}
	return trimEmptyTail(texts)
}

func trimEmptyTail(texts []string) []string {
	for len(texts) > 0 && texts[len(texts)-1] == "" {
		texts = texts[:len(texts)-1]
	}
	return texts
}

// removeOwnLabels strips "A.", "B." and so on when every option starts with its own letter.
// "A-B" and "A、B" are an option's content.
func removeOwnLabels(options []string) []string {
	texts := make([]string, len(options))
	for index, option := range options {
		label := leadingLabelPattern.FindString(option)
		texts[index] = strings.TrimSpace(option[len(label):])
		isContent := strings.HasSuffix(label, "-") || (strings.HasSuffix(label, "、") && parseLetters(texts[index]) != nil)
		if !strings.Contains(width.Fold.String(label), toLetter(index)) || texts[index] == "" || isContent {
			return options
		}
	}
	return texts
}

// splitOptions splits a cell that holds every option: at labels, else at line breaks, else at bars.
func splitOptions(text string) []string {
	if text == "" {
		return nil
	}
	if labels := selectLabels(findLabels(text)); len(labels) > 1 {
		return splitAtLabels(text, labels)
	}
	if strings.Contains(text, "\n") {
		return slices.DeleteFunc(trimEach(strings.Split(text, "\n")), func(line string) bool { return line == "" })
	}
	return trimEmptyTail(splitOutsideFormulas(text, "|", "｜"))
}

func findLabels(text string) []optionLabel {
	// The limit keeps selectLabels, which is quadratic, fast on any cell.
	const maxLabelCount = 500
	var labels []optionLabel
	for _, match := range labelPattern.FindAllStringSubmatchIndex(text, maxLabelCount) {
		start, end := match[3], match[1]
		letter := width.Fold.String(text[max(match[4], match[6]):max(match[5], match[7])])
		precedingText := strings.TrimRight(text[:start], " \t\u3000")
		isLineStart := precedingText == "" || strings.HasSuffix(precedingText, "\n")
		labels = append(labels, optionLabel{int(letter[0] - 'A'), start, end, isLineStart})
	}
	return labels
}

// selectLabels picks the labels that start options, from a leading A upwards. A label at the start
// of a line wins over the same letter inside one, as in "A. Vitamin B. \nB. Iron".
func selectLabels(labels []optionLabel) []optionLabel {
	if len(labels) == 0 || labels[0].index != 0 || labels[0].start != 0 {
		return nil
	}
	selected := labels[:1:1]
	for position, label := range labels {
		lastIndex := selected[len(selected)-1].index
		if label.index <= lastIndex {
			continue
		}
		startsLaterLine := slices.ContainsFunc(labels[position+1:], func(later optionLabel) bool {
			return later.isLineStart && later.index > lastIndex && later.index <= label.index
		})
		if label.isLineStart || (label.index == lastIndex+1 && !startsLaterLine) {
			selected = append(selected, label)
		}
	}
	return selected
}

// splitAtLabels leaves an option empty when its letter is skipped.
func splitAtLabels(text string, labels []optionLabel) []string {
	options := make([]string, labels[len(labels)-1].index+1)
	end := len(text)
	for _, label := range slices.Backward(labels) {
		option := strings.TrimSpace(text[label.end:end])
		if end < len(text) && strings.Count(option, "|")%2 == 1 {
			option = strings.TrimSuffix(option, "|")
		}
		options[label.index] = strings.TrimSpace(option)
		end = label.start
	}
	return options
}

func trimEach(texts []string) []string {
	for index, text := range texts {
		texts[index] = strings.TrimSpace(text)
	}
	return texts
}
