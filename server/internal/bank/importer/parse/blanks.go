package parse

import (
	"encoding/json"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"ashore/internal/bank"
	"ashore/internal/bank/importer/problem"
)

var (
	blankPattern = regexp.MustCompile(`_{2,}\d+_{2,}|[_＿]{3,}`)
	// A separator inside a formula or brackets is part of the key. "$20; $30" is not a formula.
	protectedPattern = regexp.MustCompile(`(?s)\$\$.+?\$\$|\$[^$]+\$\d?|\\\(.+?\\\)|\\\[.+?\\\]|\([^()\[\]]*\)|\\[;|]`)
	// "x<0 或 x>4" is one answer, and these words only contain 或.
	singleAnswerPattern = regexp.MustCompile(`[<>=≤≥＜＞＝]|\\[lg]eq?|[异同与可]或|或(非|门|然|运算|操作)`)
)

func countBlanks(stem string) int {
	if !strings.ContainsAny(stem, "_＿") {
		return 0
	}
	return len(blankPattern.FindAllStringIndex(stem, -1))
}

// readBlanks reads a fill-in's keys from the answer cell or from one column per blank.
func (r *Row) readBlanks(answer string) {
	field, blanks := FieldAnswer, r.splitBlanks(answer)
	if answer == "" {
		field = blankFields[0]
		for _, text := range r.readSeries(blankFields) {
			blanks = append(blanks, splitAlternatives(text))
		}
	}
	content := &r.Content
	for _, forms := range blanks {
		if len(forms) == 0 {
			r.Reject(field, problem.New(problem.AnswerMissing, nil))
			forms = []string{""}
		}
		content.Answer = append(content.Answer, forms[0])
		content.AcceptedAnswers = append(content.AcceptedAnswers, forms[1:])
	}
	hasAlternatives := slices.ContainsFunc(blanks, func(forms []string) bool { return len(forms) > 1 })
	if hasAlternatives && strings.Contains(answer, "或") {
		r.Warn(field, problem.ForValue(problem.AnswerSplit, answer))
	}
	if expectedCount := countBlanks(content.Stem); expectedCount > 0 && len(blanks) > 0 && !r.isExported() {
		r.checkBlankCount(field, len(blanks) == expectedCount, len(blanks), expectedCount)
	}

	acceptedBlanks := r.splitBlanks(r.readText(FieldAcceptedAnswers))
	r.checkBlankCount(FieldAcceptedAnswers, len(acceptedBlanks) <= len(blanks), len(acceptedBlanks), len(blanks))
	for index := range min(len(acceptedBlanks), len(blanks)) {
		content.AcceptedAnswers[index] = append(content.AcceptedAnswers[index], acceptedBlanks[index]...)
	}
}

func (r *Row) checkBlankCount(field Field, isValid bool, count, expectedCount int) {
	if !isValid {
		r.Reject(field, problem.New(problem.BlankCountMismatch,
			problem.Params{"count": strconv.Itoa(count), "expected": strconv.Itoa(expectedCount)}))
	}
}

// splitBlanks returns the forms of each blank in a cell.
func (r *Row) splitBlanks(text string) [][]string {
	if blanks, ok := parseJSONBlanks(text); ok && r.isExported() {
		return blanks
	}
	return splitPlainBlanks(text)
}

func splitPlainBlanks(text string) [][]string {
	var blanks [][]string
	for _, blank := range trimEmptyTail(splitOutsideFormulas(text, ";", "；")) {
		blanks = append(blanks, splitAlternatives(blank))
	}
	return blanks
}

func splitAlternatives(blank string) []string {
	separators := []string{" | "}
	if strings.Contains(blank, "或") && !singleAnswerPattern.MatchString(blank) {
		separators = append(separators, "或者", "或")
	}
	forms := splitOutsideFormulas(blank, separators...)
	if len(forms) > 1 && slices.Contains(forms, "") {
		return []string{blank}
	}
	return trimEmptyTail(forms)
}

func parseJSONBlanks(text string) ([][]string, bool) {
	var blanks [][]string
	ok := strings.HasPrefix(text, "[[") && json.Unmarshal([]byte(text), &blanks) == nil
	return blanks, ok
}

// FormatBlanks writes the forms of each blank as an editor would type them, or as JSON when a
// form holds a separator itself. Only a row with an id is read as JSON.
func FormatBlanks(blanks [][]string) string {
	for len(blanks) > 0 && len(blanks[len(blanks)-1]) == 0 {
		blanks = blanks[:len(blanks)-1]
	}
	texts := make([]string, len(blanks))
	for index, forms := range blanks {
		texts[index] = strings.Join(forms, " | ")
	}
	text := strings.Join(texts, "; ")
	if _, isJSON := parseJSONBlanks(text); !isJSON && slices.EqualFunc(splitPlainBlanks(text), blanks, slices.Equal) {
		return text
	}
	var encoded strings.Builder
	encoder := json.NewEncoder(&encoded)
	encoder.SetEscapeHTML(false)
	_ = encoder.Encode(blanks) // Strings always encode, and a Builder never fails.
	return strings.TrimSpace(encoded.String())
}

// FormatAnswer writes content's answer as the answer cell of a row with an id.
func FormatAnswer(content bank.Content) string {
	if content.Type != bank.TypeFill {
		return strings.Join(content.Answer, "")
	}
	return FormatBlanks(slices.Collect(slices.Chunk(content.Answer, 1)))
}

// splitOutsideFormulas splits text at the first of separators that matches, and trims the parts.
func splitOutsideFormulas(text string, separators ...string) []string {
	protectedEnds := map[int]int{}
	for _, span := range protectedPattern.FindAllStringIndex(text, -1) {
		lastCharacter := text[span[1]-1]
		if isMoney := lastCharacter >= '0' && lastCharacter <= '9'; !isMoney {
			protectedEnds[span[0]] = span[1]
		}
	}
	var parts []string
	start := 0
	for offset := 0; offset < len(text); {
		separatorIndex := slices.IndexFunc(separators, func(separator string) bool {
			return strings.HasPrefix(text[offset:], separator)
		})
		if end, isProtected := protectedEnds[offset]; isProtected {
			offset = end
		} else if separatorIndex >= 0 {
			parts = append(parts, text[start:offset])
			offset += len(separators[separatorIndex])
			start = offset
		} else {
			_, size := utf8.DecodeRuneInString(text[offset:])
			offset += size
		}
	}
	return trimEach(append(parts, text[start:]))
}
