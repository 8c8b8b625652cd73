package parse

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/width"

	"ashore/internal/bank"
	"ashore/internal/bank/importer/problem"
)

var truthValues = map[string]bool{
	"对": true, "正确": true, "是": true, "√": true, "✓": true, "✔": true, "true": true, "yes": true, "right": true,
	"错": false, "错误": false, "否": false, "不正确": false, "×": false, "✗": false, "✘": false, "false": false, "no": false, "wrong": false,
}

// shortTruthValues could also be fill-in keys, so they count only in a question typed as true/false.
var shortTruthValues = map[string]bool{"t": true, "y": true, "1": true, "f": false, "n": false, "x": false, "0": false}

var labelledAnswerPattern = regexp.MustCompile(`(?s)^([A-H])\s*[.．、:：)）]\s*(.+)$`)

func (r *Row) readTypeAndAnswer(typeHint string) {
	content := &r.Content
	answer := r.readText(FieldAnswer)
	content.Type = r.readType(typeHint, answer)
	if content.Type == bank.TypeFill || content.Type == bank.TypeWritten {
		if len(content.Options) > 0 {
			r.Reject(FieldType, problem.New(problem.OptionsUnexpected, nil))
		}
	}
	switch content.Type {
	case bank.TypeFill:
		r.readBlanks(answer)
	case bank.TypeWritten:
		content.Answer = []string{answer}
	default:
		r.readChoice(answer)
	}
	if answer == "" && (content.Type != bank.TypeFill || len(content.Answer) == 0) {
		r.Reject(FieldAnswer, problem.New(problem.AnswerMissing, nil))
	}
}

func (r *Row) readChoice(answer string) {
	content := &r.Content
	declaredType := content.Type
	if declaredType == typeTrueFalse && len(content.Options) == 0 {
		content.Options = getTrueFalseOptions(content.Stem)
	}
	content.Answer = resolveLetters(answer, content.Options, declaredType)
	content.Type = bank.TypeSingle
	if declaredType == bank.TypeMulti || (declaredType == typeChoice && len(content.Answer) > 1) {
		content.Type = bank.TypeMulti
	}

	switch {
	case len(content.Options) < bank.MinOptionCount:
		r.Reject(r.getOptionsField(), problem.New(problem.OptionsMissing, nil))
	case answer == "":
	case len(content.Answer) == 0:
		r.Reject(FieldAnswer, problem.ForValue(problem.AnswerUnreadable, answer))
	case int(slices.Max(content.Answer)[0]-'A') >= len(content.Options):
		r.Reject(FieldAnswer, problem.New(problem.AnswerNotAnOption,
			problem.Params{"value": slices.Max(content.Answer), "last": toLetter(len(content.Options) - 1)}))
	case content.Type == bank.TypeSingle && len(content.Answer) > 1:
		r.Reject(FieldAnswer, problem.ForValue(problem.AnswerNotSingle, answer))
	}
}

func getTrueFalseOptions(stem string) []string {
	if strings.ContainsFunc(stem, func(character rune) bool { return unicode.Is(unicode.Han, character) }) {
		return []string{"正确", "错误"}
	}
	return []string{"True", "False"}
}

// resolveLetters returns the options that answer names by letter, text or truth value, or nil
// when it names none or could be read in two ways.
func resolveLetters(answer string, options []string, declaredType bank.QuestionType) []string {
	if index := findTruthOption(answer, options, declaredType); index >= 0 {
		return []string{toLetter(index)}
	}
	if parts := labelledAnswerPattern.FindStringSubmatch(answer); parts != nil {
		if index := int(parts[1][0] - 'A'); index < len(options) && options[index] == parts[2] {
			return []string{parts[1]}
		}
	}
	letters := parseLetters(answer)
	textIndex := slices.Index(options, answer)
	// An option such as "bad" or "AC" also reads as letters, which only a multiple choice can mean.
	if len(letters) == 1 || (letters != nil && (textIndex < 0 || declaredType == bank.TypeMulti)) {
		return letters
	}
	// A digit could be an option's text or its position.
	isDigit := len(answer) == 1 && unicode.IsDigit(rune(answer[0]))
	isAmbiguous := isDigit || (letters != nil && declaredType == typeChoice)
	if textIndex < 0 || isAmbiguous || slices.Contains(options[textIndex+1:], answer) {
		return nil
	}
	return []string{toLetter(textIndex)}
}

// parseLetters reads "ABD", "a b d", "Ａ、Ｂ" or "(B)." into sorted letters, and other text as nil.
func parseLetters(text string) []string {
	var letters []string
	for _, character := range strings.ToUpper(width.Fold.String(text)) {
		switch {
		case strings.ContainsRune(optionLabels, character):
			letters = append(letters, string(character))
		case !unicode.IsSpace(character) && !strings.ContainsRune(",、;.。()[]【】|和\u200b", character):
			return nil
		}
	}
	slices.Sort(letters)
	return slices.Compact(letters)
}

// findTruthOption returns the index of the option that means the same as a true/false answer.
func findTruthOption(answer string, options []string, declaredType bank.QuestionType) int {
	const trueFalseOptionCount = 2
	if len(options) != trueFalseOptionCount {
		return -1
	}
	expected, ok := parseTruthValue(answer, declaredType)
	if !ok {
		return -1
	}
	return slices.IndexFunc(options, func(option string) bool {
		value, ok := parseTruthValue(option, declaredType)
		return ok && value == expected
	})
}

func parseTruthValue(text string, declaredType bank.QuestionType) (value, ok bool) {
	key := toTruthKey(text)
	if value, ok = truthValues[key]; ok || declaredType != typeTrueFalse {
		return value, ok
	}
	value, ok = shortTruthValues[key]
	return value, ok
}

func toTruthKey(text string) string {
	return strings.Trim(strings.ToLower(width.Fold.String(text)), " .。()\ufe0f")
}

func toLetter(index int) string {
	return string(rune('A' + index))
}
